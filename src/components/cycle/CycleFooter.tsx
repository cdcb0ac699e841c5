import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { canStartPeriod } from '@/domain/cycle/edits';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { useCycleActions } from '@/hooks/cycle/useCycleActions';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { Button } from '../Button';
import { Row } from '../Layout';

/** Below this width, at 100% text, the icon would crowd the label. */
const MIN_WIDTH_FOR_ICON = 360;

interface Props {
  analysis: CycleAnalysis;
  onLogToday: () => void;
}

/** Its first button starts a period today, or edits the latest while it is too recent for a new one. */
export function CycleFooter({ analysis, onLogToday }: Props): ReactNode {
  const navigation = useNavigation();
  const { startPeriod } = useCycleActions(analysis);
  const { width } = useWindowDimensions();
  const textScale = useTotalTextScale();
  const isNarrow = width < MIN_WIDTH_FOR_ICON * textScale;
  const { cycles, days, status, today } = analysis;
  const start = cycles.at(-1)?.start;
  const canStart = start !== today && canStartPeriod(days, today);
  return (
    <Row gap="sm">
      {status !== 'paused' && (
        <Button
          fill
          variant="secondary"
          icon={isNarrow ? undefined : 'water'}
          iconColor="period"
          label={canStart ? 'Period started' : 'Edit period'}
          style={styles.button}
          onPress={canStart ? startPeriod : () => navigation.navigate('PeriodEditor', { start })}
        />
      )}
      <Button fill label="Log today" style={styles.button} onPress={onLogToday} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
