import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CompletedCycle, CycleAnalysis } from '@/domain/cycle/types';
import { formatPastDate } from '@/domain/dateFormats';
import { formatCount } from '@/domain/numbers';
import { useCycleActions } from '@/hooks/cycle/useCycleActions';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';

interface Props {
  analysis: CycleAnalysis;
  cycle: CompletedCycle;
  onClose: () => void;
}

export function CycleSheet({ analysis, cycle, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { setExcluded } = useCycleActions(analysis);

  function openEditor(): void {
    onClose();
    navigation.navigate('PeriodEditor', { start: cycle.start });
  }

  return (
    <Sheet
      title={`Cycle from ${formatPastDate(cycle.start, analysis.today)}`}
      subtitle={formatCount(cycle.length, 'day')}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow icon="water" tone="period" title="Edit period dates" onPress={openEditor} />
        <SwitchRow
          icon="eye-off"
          tone="neutral"
          title="Exclude this cycle"
          subtitle="For a one-off, such as illness or a pregnancy. It won’t affect estimates or patterns."
          value={cycle.isExcluded}
          onChange={(value) => setExcluded(cycle, value)}
        />
      </ListGroup>
    </Sheet>
  );
}
