import { defineFamily, POSE, type Pose, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

const LYING: Pose = [
  POSE.supine,
  {
    rightLeg: { at: [0.18, 0, 0.56] },
    leftLeg: { at: [0.34, 0.1, 0.95], heel: -55, toeOut: 20 },
    rightArm: { reach: [0, 0.62, 0], elbow: 'out' },
    leftArm: { at: [0.55, 0, -0.18], elbow: [0.1, 0.2, -1], fingers: [1, 0, 0.3] },
  },
];
const ON_ELBOW: Pose = { pitch: -70, curl: 14, roll: 14, twist: 18, side: 10 };
const ON_HAND: Pose = { pitch: -32, curl: 10, lean: 12, twist: 16, side: 10, nod: -10 };
const BRIDGED: Pose = {
  hips: [0.05, 0.38, 0.06],
  pitch: -62,
  roll: 28,
  lean: 12,
  twist: 22,
  leftLeg: { at: [0.34, 0.1, 0.98], heel: -45 },
};
const LEFT_FOOT_BEHIND = { at: [0.1, 0, -0.5], heel: 72, toeOut: 0 } satisfies {
  at: [number, number, number];
  heel: number;
  toeOut: number;
};
const FREE_ARM: Pose = { leftArm: { abduct: 30, bend: 10 } };

export default defineFamily(
  {
    pattern: 'core_stability',
    targetMuscles: ['obliques', 'abs', 'shoulders'],
    pregnancy: 'avoid',
    isUnilateral: true,
    view: 322,
    props: [PROP.kettlebell('right', 'rack')],
  },
  [
    {
      name: 'Half Turkish get-up',
      aliases: ['Half get-up'],
      level: 'intermediate',
      tier: 3,
      defaultReps: 5,
      steps: [
        'Lie with a kettlebell locked above one shoulder and that knee bent.',
        'Roll onto the opposite elbow, then press up onto the hand.',
        'Lower through the elbow to your back, with the arm vertical throughout.',
      ],
      mistakes: [
        'Crunching straight up instead of rolling diagonally.',
        'Sinking into the supporting shoulder.',
      ],
      levelNote: 'Learn it with an empty fist before you hold a bell.',
      motion: repeatPoses([LYING, ON_ELBOW, ON_HAND], 3.6),
    },
    {
      name: 'Turkish get-up',
      aliases: ['Kettlebell get-up', 'TGU'],
      level: 'advanced',
      met: 5,
      defaultReps: 3,
      bodyParts: ['core', 'full_body'],
      steps: [
        'Lie with the bell locked overhead, then rise to the opposite elbow and hand.',
        'Lift your hips and sweep the straight leg back to kneel.',
        'Bring your torso upright and stand.',
        'Retrace every step to the floor.',
      ],
      mistakes: ['Letting the loaded elbow bend.', 'Rushing through the positions.'],
      levelNote: 'Pause for a breath at each stage, and add weight only when all are steady.',
      motion: repeatPoses(
        [
          LYING,
          ON_ELBOW,
          ON_HAND,
          BRIDGED,
          {
            hips: [0.04, 0.55, 0.04],
            pitch: -26,
            lean: 62,
            side: 20,
            twist: 8,
            leftLeg: { at: [0.14, 0.08, 0.1], heel: 70, toeOut: 0 },
          },
          {
            hips: [0.02, 0.49, -0.02],
            pitch: -8,
            lean: 64,
            side: 18,
            look: -35,
            leftLeg: LEFT_FOOT_BEHIND,
          },
          [FREE_ARM, { hips: [0, 0.5, -0.02], pitch: 2, leftLeg: LEFT_FOOT_BEHIND }],
          [
            FREE_ARM,
            {
              hips: [-0.03, 0.92, 0.43],
              pitch: 0,
              leftLeg: { at: [0.1, 0, 0.56], heel: 0, toeOut: 5 },
            },
          ],
        ],
        9,
      ),
    },
  ],
);
