import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/dateFormats';
import { addDays, getMonth, type LocalDate } from '@/domain/dates';

import { Column, Row } from './Layout';
import { RangeNavigator } from './RangeNavigator';
import { Text } from './Text';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface Props {
  /** A date in the month that is shown first. */
  initialDate: LocalDate;
  /** A date in the last month that can be shown. */
  maxDate?: LocalDate;
  renderDay: (date: LocalDate, isInMonth: boolean) => ReactNode;
}

function EmptyHeader(): ReactNode {
  return null;
}

/** A month grid that starts on Monday, with the app's own header and day cells. */
export function MonthCalendar({ initialDate, maxDate, renderDay }: Props): ReactNode {
  const [month, setMonth] = useState(getMonth(initialDate));
  const firstDate = `${month}-01`;
  return (
    <Column>
      <RangeNavigator
        title={formatDate(firstDate, 'MMMM yyyy')}
        unit="month"
        hasNext={maxDate === undefined || month < getMonth(maxDate)}
        onStep={(direction) => setMonth(getMonth(addDays(firstDate, direction === 1 ? 31 : -1)))}
      />
      <Row aria-hidden style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align="center"
            maxScale={1.2}
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </Row>
      <Calendar
        key={month}
        current={firstDate}
        firstDay={1}
        theme={CALENDAR_THEME}
        style={styles.grid}
        customHeader={EmptyHeader}
        dayComponent={({ date }: { date?: DateData }) =>
          date && renderDay(date.dateString, getMonth(date.dateString) === month)
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
