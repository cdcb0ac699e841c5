import type { Exercise } from '../../../src/features/exercises/schemas.ts';
import type { Timeline } from '../motion/movement.ts';
import type { Prop } from '../props/shapes.ts';

interface Staging {
  props: Prop[];
  /** Camera yaw in degrees: 0 is her front, 90 her right side and 180 her back. */
  view: number;
  /** Downward camera tilt in degrees. */
  elevation: number;
  hasMat: boolean;
  isBarefoot: boolean;
  /** Planted hands and feet glide instead of stepping. */
  canSlide: boolean;
  /** Momentum holds the poses, so the balance check does not apply. */
  isDynamic: boolean;
}

type SharedFields = Partial<
  Omit<Exercise, 'id' | 'name' | 'steps' | 'animationUrl' | 'posterUrl'> & Staging
>;

/** docs/exercises.md lists the default of each optional field. */
export interface Entry extends SharedFields {
  id?: string;
  name: string;
  steps: string[];
  motion: Timeline;
}

/** The default export of a catalogue file. Each entry overrides `shared`. */
export function defineFamily(shared: SharedFields, entries: Entry[]): Entry[] {
  return entries.map((entry) => ({ ...shared, ...entry }));
}
