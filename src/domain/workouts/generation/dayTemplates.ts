import { createMobilitySlot, createSlot, createStretchSlot, type Slot } from './slots';

export interface DayTemplate {
  title: string;
  /** The regions that the day trains hard, and that rest on the next day. */
  regions: ('lower' | 'upper')[];
  warmUp: Slot[];
  /** In order. A day of lifts drops its last accessories at the lower levels. */
  items: Slot[];
  coolDown: Slot[];
}

const SQUAT = createSlot('lift', 'squat');
const LUNGE: Slot = { ...createSlot('lift', 'lunge', 'squat'), muscles: ['quads'] };
const HINGE = createSlot('lift', 'hinge', 'bridge', 'hip_extension');
const HAMSTRING_HINGE: Slot = { ...HINGE, muscles: ['hamstrings'] };
const BRIDGE = createSlot('lift', 'bridge', 'hip_extension');
const PUSH = createSlot('lift', 'horizontal_push');
const PRESS = createSlot('lift', 'vertical_push', 'horizontal_push');
const ROW = createSlot('lift', 'horizontal_pull', 'rear_shoulder', 'back_extension');
const PULL_DOWN = createSlot(
  'lift',
  'vertical_pull',
  'horizontal_pull',
  'rear_shoulder',
  'back_extension',
);
const ABDUCTION = createSlot('accessory', 'hip_abduction');
const ADDUCTION = createSlot('accessory', 'hip_adduction', 'hip_abduction');
const KICKBACK = createSlot('accessory', 'hip_extension');
const LEG_CURL = createSlot('accessory', 'knee_flexion', 'hip_extension');
const CALF_RAISE = createSlot('accessory', 'calf_raise');
const RAISE = createSlot('accessory', 'shoulder_raise');
const REAR_SHOULDER = createSlot('accessory', 'rear_shoulder', 'back_extension');
const CURL = createSlot('accessory', 'elbow_flexion');
const TRICEPS = createSlot('accessory', 'elbow_extension');
const PLANK = createSlot('core', 'core_stability');
const CRUNCH = createSlot('core', 'core_flexion', 'core_stability');
const SIDE_CORE = createSlot('core', 'core_lateral', 'core_rotation', 'core_stability');
const ROTATION = createSlot('core', 'core_rotation', 'core_stability');
const JUMP = createSlot('interval', 'jump', 'conditioning');
const PELVIC_FLOOR = createSlot('pelvicFloor', 'pelvic_floor');
const CARDIO = createSlot('cardio', 'steady_cardio', 'conditioning');
const CARDIO_MOVE = createSlot('cardio', 'conditioning');
const STANDING_POSE = createSlot('pose', 'standing_pose');
const BALANCE = createSlot('pose', 'balance', 'standing_pose');
const FOLD = createSlot('pose', 'forward_fold', 'hip_opener');
const BACKBEND = createSlot('pose', 'backbend', 'standing_pose');
const TWIST = createSlot('pose', 'twist', 'hip_opener');
const HIP_OPENER = createSlot('pose', 'hip_opener');
const INVERSION = createSlot('pose', 'inversion', 'forward_fold');
const FLOW = createSlot('pose', 'flow', 'standing_pose');
const FLOOR_POSES = [HIP_OPENER, FOLD, HIP_OPENER, TWIST].map((slot) => ({
  ...slot,
  prefersFloor: true,
}));
const RESTORATIVE = createSlot('pose', 'restorative', 'hip_opener');

export const INTERVAL = createSlot('interval', 'conditioning', 'jump');

const PULSE_RAISER = createSlot('warmUp', 'steady_cardio', 'conditioning');
const HIP_MUSCLES = ['hip_flexors', 'glutes', 'abductors', 'adductors', 'hamstrings'] as const;
const HIP_WARM_UP = createMobilitySlot('warmUp', ...HIP_MUSCLES);
const SHOULDER_WARM_UP = createMobilitySlot('warmUp', 'shoulders', 'chest');
const SPINE_WARM_UP = createMobilitySlot('warmUp', 'lower_back', 'obliques');
const HIP_DRILL = createMobilitySlot('drill', ...HIP_MUSCLES);
const SPINE_DRILL = createMobilitySlot('drill', 'lower_back', 'obliques');
const SHOULDER_DRILL = createMobilitySlot('drill', 'shoulders', 'chest');
const BREATHING = createSlot('relaxation', 'breathing', 'restorative');
const RELAXATION = createSlot('relaxation', 'restorative', 'breathing');

type Frame = Omit<DayTemplate, 'title' | 'items'>;

const LOWER_FRAME: Frame = {
  regions: ['lower'],
  warmUp: [PULSE_RAISER, HIP_WARM_UP, HIP_WARM_UP],
  coolDown: [
    createStretchSlot('quads', 'hip_flexors'),
    createStretchSlot('hamstrings'),
    createStretchSlot('glutes'),
  ],
};

const UPPER_FRAME: Frame = {
  regions: ['upper'],
  warmUp: [PULSE_RAISER, SHOULDER_WARM_UP, SPINE_WARM_UP],
  coolDown: [
    createStretchSlot('chest'),
    createStretchSlot('shoulders', 'triceps'),
    createStretchSlot('lats', 'upper_back'),
  ],
};

const FULL_BODY_FRAME: Frame = {
  regions: ['lower', 'upper'],
  warmUp: [PULSE_RAISER, SHOULDER_WARM_UP, HIP_WARM_UP],
  coolDown: [
    createStretchSlot('chest', 'shoulders'),
    createStretchSlot('quads', 'hip_flexors'),
    createStretchSlot('hamstrings', 'glutes'),
  ],
};

const INTERVAL_FRAME: Frame = {
  ...LOWER_FRAME,
  warmUp: [PULSE_RAISER, SHOULDER_WARM_UP, HIP_WARM_UP, HIP_WARM_UP],
  coolDown: [
    createStretchSlot('calves'),
    createStretchSlot('quads', 'hip_flexors'),
    createStretchSlot('hamstrings', 'glutes'),
  ],
};

const YOGA_FRAME: Frame = {
  regions: [],
  warmUp: [BREATHING, SPINE_WARM_UP],
  coolDown: [RELAXATION],
};

const EASY_FRAME: Frame = {
  regions: [],
  warmUp: [PULSE_RAISER, SHOULDER_WARM_UP],
  coolDown: [
    createStretchSlot('hip_flexors', 'calves'),
    createStretchSlot('glutes', 'hamstrings'),
    BREATHING,
  ],
};

export const DAY_TEMPLATES = {
  fullBodyA: {
    ...FULL_BODY_FRAME,
    title: 'Full body A',
    items: [SQUAT, PUSH, ROW, BRIDGE, RAISE, CALF_RAISE, PLANK],
  },
  fullBodyB: {
    ...FULL_BODY_FRAME,
    title: 'Full body B',
    items: [HINGE, PRESS, LUNGE, PULL_DOWN, ABDUCTION, TRICEPS, SIDE_CORE],
  },
  fullBodyC: {
    ...FULL_BODY_FRAME,
    title: 'Full body C',
    items: [SQUAT, ROW, HAMSTRING_HINGE, PUSH, KICKBACK, CURL, CRUNCH],
  },
  fullBody: {
    ...FULL_BODY_FRAME,
    title: 'Full body',
    items: [HINGE, PUSH, LUNGE, ROW, KICKBACK, RAISE, SIDE_CORE],
  },
  lowerA: {
    ...LOWER_FRAME,
    title: 'Glutes and legs',
    items: [SQUAT, HAMSTRING_HINGE, LUNGE, BRIDGE, ABDUCTION, CALF_RAISE, PLANK],
  },
  lowerB: {
    ...LOWER_FRAME,
    title: 'Glutes and hamstrings',
    items: [HINGE, BRIDGE, LUNGE, LEG_CURL, ADDUCTION, CALF_RAISE, SIDE_CORE],
  },
  lowerC: {
    ...LOWER_FRAME,
    title: 'Legs and core',
    items: [SQUAT, LUNGE, KICKBACK, ABDUCTION, CRUNCH, ROTATION],
  },
  upperA: {
    ...UPPER_FRAME,
    title: 'Upper body and core',
    items: [PUSH, ROW, PRESS, PULL_DOWN, TRICEPS, CURL, CRUNCH],
  },
  upperB: {
    ...UPPER_FRAME,
    title: 'Back, shoulders and arms',
    items: [ROW, PRESS, PULL_DOWN, REAR_SHOULDER, CURL, TRICEPS, RAISE, ROTATION],
  },
  intervalsA: {
    ...INTERVAL_FRAME,
    title: 'Cardio intervals',
    items: [INTERVAL, JUMP, INTERVAL, JUMP, INTERVAL, PLANK],
  },
  intervalsB: {
    ...INTERVAL_FRAME,
    title: 'Intervals and abs',
    items: [JUMP, INTERVAL, CRUNCH, INTERVAL, ROTATION, INTERVAL],
  },
  intervalsC: {
    ...INTERVAL_FRAME,
    title: 'Power intervals',
    items: [INTERVAL, JUMP, SIDE_CORE, INTERVAL, JUMP, INTERVAL],
  },
  cardio: {
    ...EASY_FRAME,
    title: 'Cardio and core',
    items: [CARDIO, CARDIO_MOVE, CARDIO_MOVE, PLANK, ROTATION],
  },
  mobility: {
    ...EASY_FRAME,
    title: 'Mobility and core',
    items: [HIP_DRILL, SHOULDER_DRILL, HIP_DRILL, SPINE_DRILL, PLANK, SIDE_CORE],
  },
  yogaFlow: {
    ...YOGA_FRAME,
    title: 'Energising flow',
    items: [FLOW, STANDING_POSE, STANDING_POSE, BALANCE, INVERSION, BACKBEND, FOLD, TWIST],
  },
  yogaHips: {
    ...YOGA_FRAME,
    title: 'Hips and hamstrings',
    items: [STANDING_POSE, STANDING_POSE, FOLD, HIP_OPENER, ...FLOOR_POSES],
  },
  yogaBalance: {
    ...YOGA_FRAME,
    title: 'Balance and strength',
    items: [FLOW, STANDING_POSE, STANDING_POSE, BALANCE, BALANCE, BACKBEND, HIP_OPENER, FOLD],
  },
  yogaBack: {
    ...YOGA_FRAME,
    title: 'Back and shoulders',
    items: [FLOW, STANDING_POSE, INVERSION, BACKBEND, BACKBEND, TWIST, FOLD, TWIST],
  },
  yogaRest: {
    ...YOGA_FRAME,
    title: 'Slow and restorative',
    items: [...FLOOR_POSES, RESTORATIVE, RESTORATIVE],
  },
  gentleA: {
    ...FULL_BODY_FRAME,
    title: 'Gentle strength A',
    items: [SQUAT, PUSH, ROW, ABDUCTION, PLANK, PELVIC_FLOOR],
  },
  gentleB: {
    ...FULL_BODY_FRAME,
    title: 'Gentle strength B',
    items: [HINGE, ROW, SQUAT, PUSH, KICKBACK, PELVIC_FLOOR],
  },
  gentleCardio: {
    ...EASY_FRAME,
    title: 'Easy cardio',
    items: [CARDIO, CARDIO_MOVE, HIP_DRILL, SPINE_DRILL, PELVIC_FLOOR],
  },
  gentleMobility: {
    ...EASY_FRAME,
    title: 'Mobility and pelvic floor',
    items: [SHOULDER_DRILL, HIP_DRILL, SPINE_DRILL, HIP_DRILL, PELVIC_FLOOR, PELVIC_FLOOR],
  },
  gentleYoga: {
    ...YOGA_FRAME,
    title: 'Gentle yoga',
    items: [STANDING_POSE, STANDING_POSE, STANDING_POSE, HIP_OPENER, HIP_OPENER, PELVIC_FLOOR],
  },
} satisfies Record<string, DayTemplate>;
