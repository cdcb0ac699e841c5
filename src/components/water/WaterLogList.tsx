import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { formatTime } from '@/domain/dateFormats';
import { createDeletion, type StoredRecord } from '@/domain/records';
import { formatQuantity } from '@/domain/units';
import { useUnits } from '@/hooks/useProfile';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** The logs of one day, newest first. */
export function WaterLogList({ logs }: { logs: readonly StoredRecord<'waterLog'>[] }): ReactNode {
  const { volume } = useUnits();
  const saveRecords = useSaveRecords();
  if (logs.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="water-outline"
          tone="neutral"
          title="Nothing logged yet"
          subtitle="Add a glass below."
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {orderBy(logs, [(log) => Date.parse(log.data.at)], ['desc']).map((log) => {
        const amount = formatQuantity(log.data.ml, volume);
        const time = formatTime(log.data.at);
        return (
          <ListRow
            key={log.id}
            icon="water"
            tone="water"
            title={amount}
            subtitle={time}
            trailing={
              <IconButton
                icon="trash-outline"
                color="textSecondary"
                label={`Delete ${amount} at ${time}`}
                onPress={() => saveRecords([createDeletion(log)], `Removed ${amount}`)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
