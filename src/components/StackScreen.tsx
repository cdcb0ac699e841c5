import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';
import { Text } from './Text';

interface Props extends Omit<ScreenLayoutProps, 'header'> {
  title?: string;
  /** Replaces the title with a control. */
  titleControl?: ReactNode;
  /** An icon button at the end of the header. */
  action?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  /** Replaces going back. */
  onBack?: () => void;
}

/** A pushed screen, with a back button and a centred title. */
export function StackScreen({
  title,
  titleControl,
  action,
  isModal,
  onBack,
  ...props
}: Props): ReactNode {
  const navigation = useNavigation();
  const header = (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {titleControl ?? (
        <Text
          variant="section"
          role={title ? 'heading' : undefined}
          align="center"
          numberOfLines={1}
          maxScale={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row style={styles.action}>{action}</Row>
    </Row>
  );
  return <Screen header={header} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE },
});
