import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import type { ChatMessage } from '@/domain/coach/messages';
import { formatRelativeDate } from '@/domain/dateFormats';
import { useToday } from '@/hooks/useToday';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { MessageBubble } from './MessageBubble';
import { ProposalCard } from './ProposalCard';

interface Props {
  /** Oldest first. */
  messages: ChatMessage[];
  pendingText: string | undefined;
  onLoadEarlier: (() => void) | undefined;
}

interface RowProps {
  message: ChatMessage;
  isFirstOfDay: boolean;
}

function MessageRow({ message, isFirstOfDay }: RowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { role, text, actionProposal, kind } = message.data;
  return (
    <Column gap="md" style={styles.row}>
      {isFirstOfDay && (
        <Text variant="overline" align="center">
          {formatRelativeDate(message.date, today)}
        </Text>
      )}
      <MessageBubble author={role} text={text} />
      {actionProposal && <ProposalCard reply={message} proposal={actionProposal} />}
      {kind === 'safety' && (
        <Row>
          <Button
            isCompact
            variant="secondary"
            icon="call"
            label="Help lines"
            onPress={() => navigation.navigate('HelpLines')}
          />
        </Row>
      )}
    </Column>
  );
}

/** The list is inverted, so it opens at the newest message and stays there as more arrive. */
export function MessageThread({ messages, pendingText, onLoadEarlier }: Props): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestFirst = [...messages].reverse();

  // She may send while she is reading earlier messages.
  useEffect(() => {
    if (pendingText !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingText]);

  const pendingExchange = pendingText !== undefined && (
    <Column gap="md" style={styles.row}>
      <MessageBubble author="user" text={pendingText} />
      <Row gap="sm" aria-live="polite">
        <Spinner />
        <Text variant="caption" color="textSecondary">
          Thinking…
        </Text>
      </Row>
    </Column>
  );
  return (
    <>
      <Divider />
      <FlatList
        ref={listRef}
        inverted
        data={newestFirst}
        keyExtractor={(message) => message.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={pendingExchange || null}
        ListFooterComponent={
          onLoadEarlier && (
            <Button variant="link" label="Show earlier messages" onPress={onLoadEarlier} />
          )
        }
        renderItem={({ item, index }) => (
          <MessageRow message={item} isFirstOfDay={item.date !== newestFirst[index + 1]?.date} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  row: { paddingTop: SPACING.md },
});
