import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { ArcKind, RingArc } from '@/domain/cycle/ring';

import { Text } from '../Text';

const SIZE = 136;
/** The share of the window's width that the ring takes at most, which leaves room for its text. */
const MAX_WIDTH_SHARE = 0.35;
const RADIUS = 57;
const STROKE_WIDTH = 11;
const MARKER_RADIUS = 9;

/** The share of the circle that each end of an arc gives up to its round cap and a gap. */
const ARC_INSET = (STROKE_WIDTH / 2 + 1) / (2 * Math.PI * RADIUS);

const ARC_COLORS: Record<ArcKind, ColorName> = {
  menstrual: 'period',
  follicular: 'fertileSoft',
  ovulatory: 'fertile',
  luteal: 'lutealSoft',
  possible: 'periodSoft',
  unknown: 'outline',
};

/** `turn` is the share of the circle, clockwise from the top. */
function getPoint(turn: number): { x: number; y: number } {
  const angle = 2 * Math.PI * turn;
  return { x: SIZE / 2 + RADIUS * Math.sin(angle), y: SIZE / 2 - RADIUS * Math.cos(angle) };
}

function getArcPath({ startIndex, dayCount }: RingArc, totalDayCount: number): string {
  const middleTurn = (startIndex + dayCount / 2) / totalDayCount;
  const halfTurn = Math.max(0.001, dayCount / totalDayCount / 2 - ARC_INSET);
  const start = getPoint(middleTurn - halfTurn);
  const end = getPoint(middleTurn + halfTurn);
  const largeArcFlag = halfTurn > 0.25 ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** The marker rests at the end of the ring while a period is late. */
export function CycleRing({ arcs, cycleDay }: { arcs: RingArc[]; cycleDay: number }): ReactNode {
  const { colors } = useTheme();
  const size = Math.min(SIZE, MAX_WIDTH_SHARE * useWindowDimensions().width);
  const totalDayCount = sumBy(arcs, ({ dayCount }) => dayCount);
  const marker = getPoint(Math.min(1, (cycleDay - 0.5) / totalDayCount));
  return (
    <View
      accessible
      role="img"
      aria-label={`Cycle day ${cycleDay}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {arcs.map((arc) => (
          <Path
            key={arc.kind}
            d={getArcPath(arc, totalDayCount)}
            fill="none"
            stroke={colors[ARC_COLORS[arc.kind]]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={3}
        />
      </Svg>
      <Text variant="overline" maxScale={1.2}>
        Day
      </Text>
      <Text variant="numeralLarge" maxScale={1.2}>
        {cycleDay}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
