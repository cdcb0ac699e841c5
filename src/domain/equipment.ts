import type { Schemas } from './records';

export type Equipment = Schemas['Equipment'];

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbell: 'Dumbbells',
  kettlebell: 'Kettlebell',
  barbell: 'Barbell',
  plate: 'Weight plate',
  resistance_band: 'Resistance band',
  mini_band: 'Mini band',
  cable: 'Cable',
  machine: 'Machine',
  cardio_machine: 'Cardio machine',
  bench: 'Bench',
  box: 'Step or box',
  chair: 'Chair',
  wall: 'Wall',
  pull_up_bar: 'Pull-up bar',
  dip_bars: 'Dip bars',
  suspension_trainer: 'Suspension trainer',
  stability_ball: 'Exercise ball',
  medicine_ball: 'Medicine ball',
  jump_rope: 'Skipping rope',
  battle_ropes: 'Battle ropes',
  sliders: 'Sliders',
  ab_wheel: 'Ab wheel',
  foam_roller: 'Foam roller',
  yoga_block: 'Yoga block',
  yoga_strap: 'Yoga strap',
  pilates_ring: 'Pilates ring',
  hula_hoop: 'Hula hoop',
  bicycle: 'Bicycle',
  pool: 'Swimming pool',
  stairs: 'Stairs',
};

/** The equipment that a member can list as hers at home. */
export const HOME_EQUIPMENT: Equipment[] = [
  'dumbbell',
  'resistance_band',
  'mini_band',
  'kettlebell',
  'jump_rope',
  'bench',
  'box',
  'stability_ball',
  'pull_up_bar',
  'barbell',
  'medicine_ball',
  'suspension_trainer',
  'foam_roller',
  'yoga_block',
];
