import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/coach/messages';
import { formatNumber } from '@/domain/numbers';
import type { Composer } from '@/hooks/coach/useComposer';

import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { Column, Row } from '../Layout';
import { TextField } from '../TextField';
import { RoundButton } from './RoundButton';

interface Props {
  composer: Composer;
  quickPrompts: string[];
  onStartVoice: () => void;
}

export function MessageComposer({ composer, quickPrompts, onStartVoice }: Props): ReactNode {
  const { text, pendingText, setText, sendMessage } = composer;
  const isEmpty = text.trim() === '';
  const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;
  const isSending = pendingText !== undefined;

  return (
    <>
      {quickPrompts.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.prompts}
          contentContainerStyle={styles.promptRow}
        >
          {quickPrompts.map((prompt) => (
            <Chip
              key={prompt}
              label={prompt}
              disabled={isSending}
              onPress={() => sendMessage(prompt)}
            />
          ))}
        </ScrollView>
      )}
      {isTooLong && (
        <FieldError
          message={`That’s ${formatNumber(text.trim().length)} characters. Keep it to ${formatNumber(MAX_MESSAGE_LENGTH)}.`}
        />
      )}
      <Row gap="sm" align="flex-end">
        <Column fill>
          <TextField
            isLabelHidden
            multiline
            numberOfLines={isEmpty ? 1 : undefined}
            label="Message"
            placeholder="Ask your coach"
            value={text}
            onChangeText={setText}
          />
        </Column>
        {isEmpty ? (
          <RoundButton
            icon="mic"
            label="Talk to your coach"
            disabled={isSending}
            onPress={onStartVoice}
          />
        ) : (
          <RoundButton
            icon="arrow-up"
            label="Send"
            disabled={isTooLong || isSending}
            onPress={() => sendMessage(text)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  prompts: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  promptRow: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
