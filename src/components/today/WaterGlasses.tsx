import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { GLASS_ML } from '@/domain/water';

import { Row } from '../Layout';

const WIDTH = 17;
const HEIGHT = 23;
const TAPER = 3;
const MAX_GLASS_COUNT = 12;

/** The outline of the lowest `fraction` of a tapered glass. */
function createGlassPath(fraction: number): string {
  const inset = TAPER * (1 - fraction);
  return `M${inset} ${HEIGHT * (1 - fraction)}H${WIDTH - inset}L${WIDTH - TAPER} ${HEIGHT}H${TAPER}Z`;
}

interface Props {
  totalMl: number;
  targetMl: number;
}

/** One row of glasses, filled up to `totalMl`. Together they hold `targetMl`. */
export function WaterGlasses({ totalMl, targetMl }: Props): ReactNode {
  const { colors } = useTheme();
  const glassCount = Math.min(MAX_GLASS_COUNT, Math.ceil(targetMl / GLASS_ML));
  const filledGlassCount = (totalMl / targetMl) * glassCount;
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: glassCount }, (_, index) => (
        <View key={index} style={styles.glass}>
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Path d={createGlassPath(1)} fill={colors.waterContainer} />
            <Path d={createGlassPath(clamp(filledGlassCount - index, 0, 1))} fill={colors.water} />
          </Svg>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  glass: { flex: 1, maxWidth: WIDTH + 4 },
});
