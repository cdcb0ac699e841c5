import {
  defineFamily,
  holdPose,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { HIGH_EFFORT_CAUTION } from './shared/cautions.ts';
import { createLeverMachine } from './shared/props.ts';

const ON_EDGE: Pose = {
  position: 'seated',
  hips: [0, 0.53, 0.02],
  pitch: -12,
  nod: 8,
  legs: { at: [0.12, 0, 0.66] },
  arms: { at: [0.2, 0.45, -0.21], hand: 'flat', elbow: [0.15, 0, -1] },
};
const BELOW_EDGE: Pose = { hips: [0, 0.3, 0.01], pitch: -3, nod: 2 };
const SUPPORT: Pose = {
  position: 'hanging',
  pin: ['shoulders', [0, 1.7, 0.02]],
  pitch: 5,
  legs: { upright: true, flex: 5, bend: 70, point: 40 },
  arms: { at: [0.27, 1.1, 0], hand: 'grip', thumb: 'forward', elbow: [0.2, 0, -1] },
};
const BETWEEN_BARS: Pose = { pin: ['shoulders', [0, 1.42, 0.14]], pitch: 22 };
const KNEE_PAD: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    ...PROP.dipBars().shapes,
    ...SHAPE.weightStack(0, 0.65, 1.8),
    SHAPE.box({ on: 'knees', offset: [0, -0.085, -0.1] }, [0.36, 0.07, 0.4]),
    SHAPE.tube(
      { on: 'knees', offset: [0, -0.085, -0.1] },
      { on: 'knees', offset: [0, -0.085, 0], z: 0.65 },
    ),
  ],
};

export default defineFamily(
  {
    pattern: 'elbow_extension',
    targetMuscles: ['triceps', 'chest', 'shoulders'],
    pregnancy: 'modify',
    defaultReps: 10,
    view: 70,
  },
  [
    {
      name: 'Bench dip',
      aliases: ['Triceps dip', 'Tricep dips', 'Bench triceps dip'],
      tier: 1,
      props: [PROP.crossBench(-0.29)],
      steps: [
        'Hold the edge of a bench beside your hips and slide forward off it, knees bent.',
        'Bend your elbows straight back to about a right angle.',
        'Press up until your arms are straight.',
      ],
      mistakes: [
        'Drifting away from the bench.',
        'Sinking so low that your shoulders roll forward.',
      ],
      levelNote: 'Bring your feet closer so that your legs can help.',
      motion: repeatPoses([ON_EDGE, BELOW_EDGE]),
    },
    {
      name: 'Chair dip',
      aliases: ['Chair triceps dip'],
      tier: 1,
      props: [PROP.chair(-0.35)],
      steps: [
        'Back a sturdy chair against a wall, grip the front of the seat and lift your hips off.',
        'Lower with your back skimming the edge.',
        'Push through your palms to rise.',
      ],
      mistakes: ['Using a chair with wheels or one that tips.', 'Moving only your hips.'],
      levelNote: 'Begin with shallow dips and stop if your shoulders pinch.',
      motion: repeatPoses([[ON_EDGE, { arms: { at: [0.18, 0.45, -0.21] } }], BELOW_EDGE]),
    },
    {
      name: 'Straight-leg bench dip',
      level: 'intermediate',
      met: 4.5,
      props: [PROP.crossBench(-0.29)],
      steps: [
        'Support yourself on a bench edge with your legs straight and heels on the floor.',
        'Dip until your upper arms are nearly level.',
        'Lift yourself using your arms alone.',
      ],
      mistakes: ['Bending your knees to push.', 'Shoulders rising to your ears.'],
      levelNote: 'Move on to this after 15 bent-knee dips.',
      motion: repeatPoses([
        [
          ON_EDGE,
          {
            pin: ['ankles', [0, 0.08, 0.76]],
            legs: { upright: true, flex: 58, bend: 0, point: 15 },
          },
        ],
        { pitch: -1, legs: { flex: 74 }, pin: ['ankles', [0, 0.08, 0.79]] },
      ]),
    },
    {
      name: 'Feet-elevated bench dip',
      level: 'advanced',
      tier: 3,
      pregnancy: 'avoid',
      defaultReps: 8,
      met: 5,
      props: [PROP.crossBench(-0.29), PROP.box(0.95, 0.4)],
      steps: [
        'Put your hands on a bench behind you and your heels on a box in front.',
        'Lower your hips between the two.',
        'Press back up to locked arms.',
      ],
      mistakes: [
        'Going deeper than a right angle at the elbow.',
        'Setting the box so far away that your heels slip.',
      ],
      levelNote: 'Demanding on the front of the shoulder, so build up gradually.',
      motion: repeatPoses([
        [ON_EDGE, { legs: { upright: true, flex: 86, bend: 0, point: 15 } }],
        [BELOW_EDGE, { hips: [0, 0.3, 0.035], legs: { flex: 102 } }],
      ]),
    },
    {
      name: 'Floor triceps dip',
      aliases: ['Crab dip', 'Floor dip'],
      defaultReps: 12,
      met: 3.5,
      steps: [
        'Sit with your knees bent and hands behind you, fingers forward, then lift your hips.',
        'Bend your elbows until your seat nearly touches the mat.',
        'Straighten them again.',
      ],
      mistakes: ['Bobbing your hips while your elbows stay straight.', 'Letting your chest cave.'],
      levelNote: 'Turn your fingers out a little if your wrists are tight.',
      motion: repeatPoses([
        {
          position: 'seated',
          hips: [0, 0.3, 0.02],
          pitch: -56,
          nod: 25,
          legs: { at: [0.12, 0, 0.66] },
          arms: { at: [0.2, 0, -0.34], elbow: [0.15, 0.3, -1] },
        },
        { hips: [0, 0.14, 0.04], pitch: -52 },
      ]),
    },
    {
      name: 'Parallel bar dip',
      aliases: ['Dip', 'Bar dip', 'Bodyweight dip'],
      level: 'advanced',
      pattern: 'vertical_push',
      pregnancy: 'avoid',
      defaultReps: 6,
      met: 6,
      phaseCaution: HIGH_EFFORT_CAUTION,
      props: [PROP.dipBars()],
      steps: [
        'Hold yourself above parallel bars on straight arms.',
        'Lean slightly forward and lower until your shoulders are level with your elbows.',
        'Press back to the top.',
      ],
      mistakes: ['Dropping into the bottom.', 'Swinging your legs.'],
      levelNote: 'Prepare with assisted dips and support holds.',
      motion: repeatPoses([SUPPORT, BETWEEN_BARS]),
    },
    {
      name: 'Dip support hold',
      aliases: ['Parallel bar support hold'],
      level: 'intermediate',
      tier: 3,
      pattern: 'vertical_push',
      targetMuscles: ['triceps', 'shoulders', 'abs'],
      defaultSeconds: 15,
      props: [PROP.dipBars()],
      steps: [
        'Step up and lock your arms on the parallel bars.',
        'Push the bars down so that your neck is long, and lift your feet.',
        'Stay still, then step down.',
      ],
      mistakes: ['Sinking between your shoulders.', 'Letting your elbows soften.'],
      levelNote: 'Aim for 30 seconds before you try full dips.',
      motion: holdPose([SUPPORT, { pitch: 0, legs: { flex: 6, bend: 6 } }]),
    },
    {
      name: 'Assisted dip machine',
      aliases: ['Assisted dip', 'Machine-assisted dip'],
      pattern: 'vertical_push',
      props: [KNEE_PAD],
      steps: [
        'Grip the dip handles and kneel on the pad with your arms straight.',
        'Bend your elbows to a right angle.',
        'Push yourself back up.',
      ],
      mistakes: ['Shrugging at the bottom.', 'Stepping off while the pad is low.'],
      levelNote: 'A heavier stack gives more help.',
      motion: repeatPoses([
        [SUPPORT, { legs: { flex: 0, bend: 90, point: 60 } }],
        [BETWEEN_BARS, { pitch: 16 }],
      ]),
    },
    {
      name: 'Seated dip machine',
      aliases: ['Machine triceps press', 'Machine dip'],
      pregnancy: 'suitable',
      defaultReps: 12,
      view: 55,
      props: [createLeverMachine(-0.55, [0.3, 0.7, -0.55], PROP.inclineBench().shapes)],
      steps: [
        'Sit with the handles beside your ribs and your elbows pointing back.',
        'Press them down until your arms are straight.',
        'Let them rise slowly.',
      ],
      mistakes: ['Lifting off the seat.', 'Letting the handles push your shoulders up.'],
      levelNote: 'Gives you the dip movement at any weight.',
      motion: repeatPoses([
        [
          POSE.seated,
          { arms: { reach: [0.11, -0.28, 0.07], thumb: 'forward', elbow: [0.2, 0, -1] } },
        ],
        { arms: { reach: [0.11, -0.59, 0.05] } },
      ]),
    },
  ],
);
