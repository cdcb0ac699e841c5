import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { DayMark } from '@/domain/cycle/calendar';
import { formatDate, formatLongDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { DAY_KINDS, DayDisc } from './DayDisc';

const MAX_DISC_SIZE = 37;
/** A disc's share of the window's width, which leaves a gap between discs at 320 pt. */
const DISC_WIDTH_RATIO = 0.108;

interface Props extends TouchableProps {
  date: LocalDate;
  mark: DayMark;
  isToday: boolean;
  isInMonth: boolean;
}

export function CalendarDay({ date, mark, isToday, isInMonth, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const discSize = Math.min(
    MAX_DISC_SIZE,
    Math.floor(useWindowDimensions().width * DISC_WIDTH_RATIO),
  );
  const appearance = mark.kind && DAY_KINDS[mark.kind];
  const color = appearance?.content ?? (isInMonth ? 'text' : 'textSecondary');
  const labelParts = [
    formatLongDate(date),
    isToday && 'today',
    appearance?.label.toLowerCase(),
    mark.hasSpotting && 'spotting',
    mark.hasObservations && 'has entries',
  ];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} style={styles.target} {...props}>
      <DayDisc kind={mark.kind} size={discSize} isToday={isToday}>
        <Text variant={isInMonth ? 'bodyStrong' : 'body'} color={color} maxScale={1.15}>
          {formatDate(date, 'd')}
        </Text>
        {mark.hasObservations && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      </DayDisc>
      {mark.hasSpotting && (
        <View style={styles.spotting}>
          <Icon name="water" size={12} color="period" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: RADIUS.full },
  spotting: { position: 'absolute', top: 2, right: 1 },
});
