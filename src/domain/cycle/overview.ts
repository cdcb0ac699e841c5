import { formatDate, formatPastDate } from '@/domain/dateFormats';
import { countDaysBetween, type DateRange, getMonth, type LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';

import { LIFE_STAGE_LABELS, PHASE_LABELS } from './labels';
import { getPeriodRange } from './phases';
import type { CycleAnalysis, Prediction } from './types';

const PREGNANCY_TEST_DAYS_LATE = 7;

/** The text beside the cycle ring. */
interface Overview {
  overline: string;
  headline: string;
  details: string[];
}

type Description = Omit<Overview, 'overline'>;

function describeRange({ start, end }: DateRange, today: LocalDate): string {
  if (start < today && today <= end) return `by ${formatDate(end, 'd MMM')}`;
  const startPattern = getMonth(start) === getMonth(end) ? 'd' : 'd MMM';
  return `between ${formatDate(start, startPattern)} and ${formatDate(end, 'd MMM')}`;
}

function getOverline({ phase, status, settings }: CycleAnalysis): string {
  if (phase) return `${PHASE_LABELS[phase]} phase`;
  return status === 'irregular' ? 'Irregular cycles' : LIFE_STAGE_LABELS[settings.lifeStage];
}

function getLateAdvice({ today }: CycleAnalysis, { range, daysLate }: Prediction): string {
  if (today <= range.end) return 'Still within your usual range';
  return daysLate >= PREGNANCY_TEST_DAYS_LATE
    ? 'If pregnancy is possible, a test can tell'
    : 'Log it whenever it starts';
}

function describeDate(analysis: CycleAnalysis, prediction: Prediction): Description {
  const { nextStart, range, daysLate } = prediction;
  const estimate = `${analysis.phase === 'menstrual' ? 'Next one around' : 'Estimated'} ${formatDate(nextStart)}`;
  if (daysLate > 0) {
    const advice = getLateAdvice(analysis, prediction);
    return { headline: `${formatCount(daysLate, 'day')} late`, details: [estimate, advice] };
  }
  const dayCount = countDaysBetween(analysis.today, nextStart);
  const dayName = ['today', 'tomorrow'][dayCount];
  return {
    headline: dayName ? `Period may start ${dayName}` : `Period in about ${dayCount} days`,
    details: [estimate, `Likely ${describeRange(range, analysis.today)}`],
  };
}

function describeSpan(analysis: CycleAnalysis, prediction: Prediction): Description {
  const { range, daysLate } = prediction;
  const lastStart = analysis.cycles.at(-1)?.start ?? analysis.today;
  const [shortest, longest] = [range.start, range.end].map((date) =>
    countDaysBetween(lastStart, date),
  );
  const details = [
    `Your cycles run ${shortest}–${longest} days`,
    `Next likely ${describeRange(range, analysis.today)}`,
  ];
  if (daysLate > 0) return { headline: `${formatCount(daysLate, 'day')} late`, details };
  if (analysis.today >= range.start) return { headline: 'Period could start any day', details };
  const [fewest, most] = [range.start, range.end].map((date) =>
    countDaysBetween(analysis.today, date),
  );
  return { headline: `Period in ${fewest}–${most} days`, details };
}

function describeMissingEstimate({
  status,
  cycles,
  today,
  staleDaysLate,
}: CycleAnalysis): Description {
  const lastStart = cycles.at(-1)?.start;
  if (staleDaysLate && lastStart) {
    return {
      headline: 'No recent period logged',
      details: [
        `Your last logged period began on ${formatPastDate(lastStart, today)}, so the next would be ${formatCount(staleDaysLate, 'day')} late.`,
        'If you’ve had one since, add it. If not, and pregnancy is possible, a test can tell.',
      ],
    };
  }
  return status === 'paused'
    ? {
        headline: 'Estimates are paused',
        details: ['You can still log symptoms, mood and energy.'],
      }
    : {
        headline: 'No estimate for now',
        details: ['Estimates return when you log your next period.'],
      };
}

export function getOverview(analysis: CycleAnalysis): Overview {
  const { prediction, status, cycles, cycleDay, today } = analysis;
  const overline = getOverline(analysis);
  if (!prediction) return { overline, ...describeMissingEstimate(analysis) };

  const { headline, details } =
    status === 'irregular'
      ? describeSpan(analysis, prediction)
      : describeDate(analysis, prediction);
  const cycle = cycles.at(-1);
  const isInPeriod = cycle !== undefined && today <= getPeriodRange(analysis, cycle).end;
  return { overline, headline: isInPeriod ? `Day ${cycleDay} of your period` : headline, details };
}

/** The text of Today's chip, or null when there is no cycle day. */
export function getChipLabel({ cycleDay, phase, prediction }: CycleAnalysis): string | null {
  if (!prediction) return null;
  if (prediction.daysLate > 0 && phase !== 'menstrual') {
    return `Day ${cycleDay} · ${formatCount(prediction.daysLate, 'day')} late`;
  }
  return phase ? `Day ${cycleDay} · ${PHASE_LABELS[phase]}` : `Cycle day ${cycleDay}`;
}
