import {
  defineFamily,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { SEAT_GRIP, SQUAT_STANCE, UPRIGHT_SQUAT } from './shared/poses.ts';

const RECLINED: Pose = [
  POSE.seated,
  SEAT_GRIP,
  { hips: [0, 0.45, 0], pitch: -55, nod: 20, legs: { at: [0.16, 1.13, 0.6], heel: -125 } },
];
const SEATED_PRESS: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    ...PROP.inclineBench().shapes,
    SHAPE.box({ on: 'feet', offset: [0, -0.03, 0.025] }, [0.6, 0.04, 0.5], 'dark', -80),
    SHAPE.tube(
      { on: 'feet', offset: [0, -0.03, 0.05] },
      { on: 'feet', offset: [0, 0, 0.12], y: 0.06 },
      0.03,
    ),
    SHAPE.box([0, 0.03, 0.45], [0.12, 0.06, 1.3], 'frame'),
    ...SHAPE.weightStack(0.6, 0.2, 1.4),
  ],
};
const BELT_SQUAT_MACHINE: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    ...[-0.3, 0.3].map((x) => SHAPE.box([x, 0.1, 0.05], [0.34, 0.2, 0.6], 'dark')),
    {
      kind: 'ring',
      from: { on: 'hips', local: [-0.17, 0.08, 0] },
      to: { on: 'hips', local: [0.17, 0.08, 0] },
      radius: 0.13,
      thickness: 0.02,
      across: [0, -0.35, 1],
      color: 'amber',
    },
    SHAPE.tube({ on: 'hips', local: [0, 0.04, 0.12] }, [0, 0.05, 0.05], 0.008, 'steel'),
    ...SHAPE.pipe(
      [
        [-0.25, 0, 0.45],
        [-0.25, 1.15, 0.45],
        [0.25, 1.15, 0.45],
        [0.25, 0, 0.45],
      ],
      0.018,
    ),
    ...SHAPE.weightStack(0, 0.8, 1.3),
  ],
};

export default defineFamily(
  { pattern: 'squat', targetMuscles: ['quads', 'glutes'], pregnancy: 'modify', met: 4.5, view: 72 },
  [
    {
      name: 'Seated leg press',
      aliases: ['Horizontal leg press'],
      tier: 1,
      view: 66,
      props: [SEATED_PRESS],
      steps: [
        'Set the seat so that your knees start at about a right angle.',
        'Push the plate away through your whole foot.',
        'Stop just short of straight and return slowly.',
      ],
      mistakes: [
        'Sitting so close that your hips tuck under.',
        'Letting the stack crash between repetitions.',
      ],
      levelNote: 'The upright seat is easier to get in and out of than the sled.',
      motion: repeatPoses([
        [
          POSE.seated,
          SEAT_GRIP,
          { hips: [0, 0.56, 0], pitch: -22, nod: 12, legs: { at: [0.15, 0.76, 0.6], heel: -80 } },
        ],
        { legs: { at: [0.15, 0.76, 0.86] } },
      ]),
    },
    {
      name: 'Single-leg press',
      aliases: ['Single-leg leg press'],
      level: 'intermediate',
      isUnilateral: true,
      defaultReps: 10,
      props: [PROP.legPress()],
      steps: [
        'Put one foot on the platform in line with its hip and rest the other on the floor.',
        'Lower the sled until that knee reaches a right angle.',
        'Press it back with your pelvis square.',
      ],
      mistakes: [
        'Placing the foot in the centre of the platform.',
        'Pushing on your knee with your hands.',
      ],
      levelNote: 'Start with about a third of your two-leg weight.',
      motion: repeatPoses([
        [
          RECLINED,
          { leftLeg: { at: [0.14, 0, 0.62], heel: 0 }, rightLeg: { at: [0.11, 1.13, 0.6] } },
        ],
        { rightLeg: { at: [0.11, 0.91, 0.35] } },
      ]),
    },
    {
      name: 'Wide-stance leg press',
      aliases: ['Sumo leg press'],
      view: 128,
      elevation: 26,
      targetMuscles: ['glutes', 'adductors', 'quads'],
      props: [PROP.legPress()],
      steps: [
        'Set your feet near the edges of the platform.',
        'Lower the sled as your knees open toward your shoulders.',
        'Press through your heels.',
      ],
      mistakes: [
        'Letting your knees fall inside your feet.',
        'Going so deep that your tailbone lifts.',
      ],
      levelNote: 'The wide stance brings in more inner thigh.',
      motion: repeatPoses([
        [RECLINED, { legs: { at: [0.25, 1.12, 0.59], knee: [0.5, 0.6, 1] } }],
        { legs: { at: [0.25, 0.9, 0.34] } },
      ]),
    },
    {
      name: 'Narrow-stance leg press',
      aliases: ['Close-stance leg press'],
      view: 128,
      elevation: 26,
      targetMuscles: ['quads'],
      props: [PROP.legPress()],
      steps: [
        'Place your feet almost together in the middle of the platform.',
        'Bend your knees straight toward your chest.',
        'Push the sled away, stopping before they lock.',
      ],
      mistakes: ['Letting your heels lift at the bottom.', 'Squeezing your knees together.'],
      levelNote: 'Use less weight than with your usual stance.',
      motion: repeatPoses([
        [RECLINED, { legs: { at: [0.07, 1.13, 0.6] } }],
        { legs: { at: [0.07, 0.91, 0.35] } },
      ]),
    },
    {
      name: 'Belt squat',
      tier: 3,
      level: 'intermediate',
      defaultReps: 10,
      met: 5,
      view: 52,
      props: [BELT_SQUAT_MACHINE],
      steps: [
        'Fasten the belt around your hips, stand on the platform and release the load.',
        'Squat with a light hold on the rail.',
        'Stand up, letting your legs carry all the weight.',
      ],
      mistakes: ['Pulling on the rail.', 'Wearing the belt up at your waist.'],
      levelNote: 'It loads your legs without any weight on your spine.',
      motion: repeatPoses([
        [
          SQUAT_STANCE,
          {
            hips: [0, 1.125, 0],
            effort: 1,
            legs: { at: [0.25, 0.2, 0.12] },
            arms: { at: [0.17, 1.15, 0.43], hand: 'grip', thumb: 'in' },
          },
        ],
        [UPRIGHT_SQUAT, { hips: [0, 0.68, -0.17], effort: 0.2 }],
      ]),
    },
  ],
);
