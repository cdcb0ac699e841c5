import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { describeSession, getSessionTitle, type Session } from '@/domain/workouts/sessions';

import { ListRow } from '../../ListRow';
import { ACTIVITY_ICONS } from './activityIcons';

export function SessionRow({
  session,
  dateLabel,
}: {
  session: Session;
  dateLabel?: string;
}): ReactNode {
  const navigation = useNavigation();
  const { id, date, data } = session;
  return (
    <ListRow
      icon={data.activity ? ACTIVITY_ICONS[data.activity] : 'barbell'}
      tone={data.activity ? 'success' : 'primary'}
      title={getSessionTitle(data)}
      subtitle={[dateLabel, describeSession(data)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('WorkoutSession', { sessionId: id, date })}
    />
  );
}
