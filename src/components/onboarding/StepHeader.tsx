import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAuth } from '@/core/auth/AuthProvider';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface Props {
  stepNumber: number;
  stepCount: number;
}

export function StepHeader({ stepNumber, stepCount }: Props): ReactNode {
  const navigation = useNavigation();
  const auth = useAuth();
  // Behind the first step of a signed-in member there is no screen, so going back signs out.
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : void auth.signOut());
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Column fill>
        <ProgressBar progress={stepNumber / stepCount} />
      </Column>
      <Text variant="caption" color="textSecondary">
        {stepNumber} of {stepCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    marginBottom: SPACING.sm,
  },
});
