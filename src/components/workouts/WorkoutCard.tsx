import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatRelativeDate } from '@/domain/dateFormats';
import type { Catalogue } from '@/domain/exercises/catalogue';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { listExercises, listItems, summarizeSections } from '@/domain/workouts/items';
import { listUpcomingDays } from '@/domain/workouts/plan';
import { describeSession, getSessionTitle } from '@/domain/workouts/sessions';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useClipPrefetch } from '@/hooks/exercises/useClips';
import { useDayRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useActivePlan } from '@/hooks/workouts/useActivePlan';
import { useActiveWorkout } from '@/hooks/workouts/useActiveWorkout';
import { useDayAdapter } from '@/hooks/workouts/useDayAdapter';
import { useFirstPlan } from '@/hooks/workouts/useFirstPlan';
import { useStartWorkout } from '@/hooks/workouts/useStartWorkout';

import { Button } from '../Button';
import { Skeleton } from '../Skeleton';
import { PlanCompleteCard } from './PlanCompleteCard';
import { ResumeCard } from './ResumeCard';
import { StatusCard } from './StatusCard';
import { WorkoutTeaser } from './WorkoutTeaser';

interface PendingCardProps {
  adaptedDay: AdaptedDay;
  catalogue: Catalogue;
  onPress: () => void;
}

function PendingCard({ adaptedDay, catalogue, onPress }: PendingCardProps): ReactNode {
  const { startDay } = useStartWorkout();
  useClipPrefetch(listExercises(listItems(adaptedDay), catalogue));
  const summary = summarizeSections(adaptedDay, catalogue);
  return (
    <WorkoutTeaser
      overline="Today’s workout"
      title={adaptedDay.day.data.title}
      caption={
        adaptedDay.constraints.gentleStage
          ? `${summary}\nAsk your clinician before you start.`
          : summary
      }
      exercise={listExercises(adaptedDay.items, catalogue)[0]}
      onPress={onPress}
    >
      <Button
        isCompact
        icon="play"
        label="Start"
        aria-label="Start today’s workout"
        onPress={() => startDay(adaptedDay)}
      />
    </WorkoutTeaser>
  );
}

/** Today's card: the workout in progress, to do or done, a rest day, or the offer of a plan. */
export function WorkoutCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { catalogue, status } = useCatalogue();
  const { workout } = useActiveWorkout();
  const activePlan = useActivePlan();
  const adaptDay = useDayAdapter(activePlan?.plan);
  const session = useDayRecords('workoutSession', today)?.at(-1);
  const isCreatingPlan = useFirstPlan();
  const openWorkouts = (): void => navigation.navigate('Tabs', { screen: 'Workouts' });

  if (workout) return <ResumeCard workout={workout} />;
  if (!catalogue && status !== 'loading') {
    return (
      <StatusCard
        icon="cloud-download-outline"
        tone="neutral"
        title="Your plan is on its way"
        caption="Go online once to download the exercises."
        onPress={openWorkouts}
      />
    );
  }
  if (!catalogue || activePlan === undefined || isCreatingPlan || (activePlan && !adaptDay))
    return <Skeleton height={140} />;

  const [nextDay] = listUpcomingDays(activePlan?.days ?? [], today);
  if (adaptDay && nextDay?.date === today)
    return (
      <PendingCard adaptedDay={adaptDay(nextDay)} catalogue={catalogue} onPress={openWorkouts} />
    );
  if (session) {
    const openSession = (): void =>
      navigation.navigate('WorkoutSession', { sessionId: session.id, date: today });
    return (
      <StatusCard
        icon="checkmark-circle"
        tone="success"
        title={`${getSessionTitle(session.data)} done`}
        caption={describeSession(session.data)}
        onPress={openSession}
      />
    );
  }
  if (nextDay) {
    const caption = `Next: ${nextDay.data.title} · ${formatRelativeDate(nextDay.date, today)}`;
    return (
      <StatusCard
        icon="leaf"
        tone="fertile"
        title="Rest day"
        caption={caption}
        onPress={openWorkouts}
      />
    );
  }
  if (activePlan) return <PlanCompleteCard />;
  return (
    <StatusCard
      icon="barbell"
      title="Create your plan"
      caption="Four weeks, made for your goal."
      onPress={() => navigation.navigate('NewPlan')}
    />
  );
}
