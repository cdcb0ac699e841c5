import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { GLASS_ML } from '@/domain/water';

import { Row } from '../Layout';

const WIDTH = 17;
const HEIGHT = 23;
const TAPER = 3;

/** The outline of the lowest `fraction` of a tapered glass. */
function createGlassPath(fraction: number): string {
  const inset = TAPER * (1 - fraction);
  return `M${inset} ${HEIGHT * (1 - fraction)}H${WIDTH - inset}L${WIDTH - TAPER} ${HEIGHT}H${TAPER}Z`;
}

/** One glass for each 250 ml of the target, filled up to `totalMl`. */
export function WaterGlasses({
  totalMl,
  targetMl,
}: {
  totalMl: number;
  targetMl: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden wrap gap="sm">
      {Array.from({ length: Math.ceil(targetMl / GLASS_ML) }, (_, index) => (
        <Svg key={index} width={WIDTH} height={HEIGHT}>
          <Path d={createGlassPath(1)} fill={colors.waterContainer} />
          <Path d={createGlassPath(clamp(totalMl / GLASS_ML - index, 0, 1))} fill={colors.water} />
        </Svg>
      ))}
    </Row>
  );
}
