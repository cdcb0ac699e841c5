import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatDate } from '@/domain/dateFormats';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getWeekStart,
  isInRange,
  type LocalDate,
} from '@/domain/dates';
import type { Catalogue } from '@/domain/exercises/catalogue';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { type ActivePlan, findMissedDay, listUpcomingDays } from '@/domain/workouts/plan';
import { useGentleStage } from '@/hooks/exercises/useGentleStage';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Banner } from '../../Banner';
import { ListGroup } from '../../ListGroup';
import { RangeNavigator } from '../../RangeNavigator';
import { SessionRow } from '../history/SessionRow';
import { PlanCompleteCard } from '../PlanCompleteCard';
import { PlanDayCard } from './PlanDayCard';
import { RestDayCards } from './RestDayCards';
import { WeekStrip } from './WeekStrip';

interface Props {
  activePlan: ActivePlan;
  /** The selected date's day, if it has one. */
  adaptedDay: AdaptedDay | undefined;
  catalogue: Catalogue;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function formatWeek({ start, end }: DateRange, today: LocalDate): string {
  const name = ['Last week', 'This week', 'Next week'][
    countDaysBetween(getWeekStart(today), start) / 7 + 1
  ];
  return name ?? `${formatDate(start, 'd MMM')} – ${formatDate(end, 'd MMM')}`;
}

export function PlanWeek({
  activePlan,
  adaptedDay,
  catalogue,
  selectedDate,
  onSelectDate,
}: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isGentle = useGentleStage() !== null;
  const { plan, days } = activePlan;
  const weekStart = getWeekStart(selectedDate);
  const week = { start: weekStart, end: addDays(weekStart, 6) };
  const sessions = useRecords('workoutSession', week) ?? [];
  const daySession =
    adaptedDay && sessions.find(({ data }) => data.planDayId === adaptedDay.day.id);
  const otherSessions = sessions.filter(
    (session) => session.date === selectedDate && session !== daySession,
  );
  const hasEnded = listUpcomingDays(days, today).length === 0;

  function stepWeek(direction: number): void {
    const range = {
      start: addDays(week.start, 7 * direction),
      end: addDays(week.end, 7 * direction),
    };
    onSelectDate(
      isInRange(today, range)
        ? today
        : (days.find(({ date }) => isInRange(date, range))?.date ?? range.start),
    );
  }

  return (
    <>
      {hasEnded && <PlanCompleteCard />}
      {!hasEnded && isGentle !== plan.data.isGentle && (
        <Banner
          icon="refresh"
          tone="primary"
          text="Your life stage has changed since this plan was made."
          action={{ label: 'Update plan', onPress: () => navigation.navigate('NewPlan') }}
        />
      )}
      <RangeNavigator
        isCompact
        title={formatWeek(week, today)}
        unit="week"
        hasPrevious={week.start > plan.data.startDate || week.start > today}
        hasNext={week.end < today || days.some(({ date }) => date > week.end)}
        onStep={stepWeek}
      />
      <WeekStrip
        week={week}
        days={days}
        sessions={sessions}
        selectedDate={selectedDate}
        today={today}
        onSelect={onSelectDate}
      />
      {otherSessions.length > 0 && (
        <ListGroup>
          {otherSessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ListGroup>
      )}
      {adaptedDay && (
        <PlanDayCard
          key={selectedDate}
          activePlan={activePlan}
          adaptedDay={adaptedDay}
          session={daySession}
          catalogue={catalogue}
          onMoved={onSelectDate}
        />
      )}
      {!adaptedDay && !hasEnded && otherSessions.length === 0 && (
        <RestDayCards
          missedDay={selectedDate === today ? findMissedDay(days, today) : undefined}
          onSelectDate={onSelectDate}
        />
      )}
    </>
  );
}
