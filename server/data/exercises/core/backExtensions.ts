import {
  alternateSides,
  ARMS,
  defineFamily,
  holdPose,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const STRETCHED: Pose = [POSE.prone, { arms: { flex: 172, abduct: 12, bend: 3 } }];
const LIFTED: Pose = { curl: -28, nod: 0, legs: { flex: -14 }, arms: { flex: 176 } };
const ON_ROMAN_CHAIR: Pose = [
  POSE.stand,
  ARMS.crossed,
  { hips: [0, 0.88, 0], pitch: 45, legs: { upright: true, flex: -45, point: 0 } },
];

export default defineFamily(
  {
    pattern: 'back_extension',
    targetMuscles: ['lower_back', 'glutes'],
    bodyParts: ['back', 'core'],
    pregnancy: 'avoid',
    met: 3,
  },
  [
    {
      name: 'Superman',
      aliases: ['Superwoman', 'Superman raise'],
      tier: 1,
      steps: [
        'Lie face down with your arms stretched ahead.',
        'Lift your arms, chest and legs a little way off the floor.',
        'Pause with your eyes down, then lower.',
      ],
      mistakes: ['Cranking your head up.', 'Jerking for height instead of reaching long.'],
      levelNote: 'Lift only your upper half, then only your legs, to build up.',
      motion: repeatPoses([STRETCHED, LIFTED], 2.8),
    },
    {
      name: 'Alternating superman',
      aliases: ['Prone opposite arm and leg lift'],
      defaultReps: 16,
      steps: [
        'Lie on your front with arms long overhead.',
        'Raise one arm and the opposite leg while both hip bones stay down.',
        'Lower them and lift the other pair.',
      ],
      mistakes: ['Rolling onto one side.', 'Bending the knee to get higher.'],
      levelNote: 'A folded towel under your hips eases the lower back.',
      motion: alternateSides(
        [
          STRETCHED,
          { curl: -14, rightLeg: { flex: -18 }, leftArm: { flex: 188 }, rightArm: { flex: 156 } },
        ],
        3.8,
      ),
    },
    {
      name: 'Prone back extension',
      aliases: ['Floor back extension', 'Dorsal raise'],
      tier: 1,
      targetMuscles: ['lower_back', 'upper_back'],
      steps: [
        'Lie face down with your fingertips at your ears.',
        'Keep your feet on the floor and peel your chest up.',
        'Lower until your nose almost touches.',
      ],
      mistakes: ['Feet flying up.', 'Leading with your chin.'],
      levelNote: 'Keep your arms by your sides for a lighter lift.',
      motion: repeatPoses([
        [POSE.prone, ARMS.behindHead, { nod: 0, arms: { elbow: [1, 0.2, 0] } }],
        { curl: -34 },
      ]),
    },
    {
      name: 'Stability ball back extension',
      aliases: ['Swiss ball hyperextension'],
      props: [PROP.stabilityBall([0, 0.28, 0.1], 0.28)],
      steps: [
        'Lie with your hips and belly over the ball and your feet wide.',
        'With hands behind your head, lift your chest into line with your legs.',
        'Drape back over the ball.',
      ],
      mistakes: ['Arching past a straight line.', 'Feet sliding as you lift.'],
      levelNote: 'Brace your soles against a wall for stability.',
      motion: repeatPoses(
        [
          [
            POSE.prone,
            ARMS.behindHead,
            {
              hips: [0, 0.6, -0.07],
              pitch: 72,
              curl: 38,
              nod: 0,
              legs: { at: [0.24, 0, -0.78], heel: 60 },
            },
          ],
          { pitch: 58, curl: -6 },
        ],
        2.8,
      ),
    },
    {
      name: 'Weighted back extension',
      aliases: ['Weighted hyperextension'],
      level: 'intermediate',
      met: 4,
      defaultReps: 10,
      view: 72,
      props: [
        PROP.backExtension(),
        {
          equipment: 'plate',
          shapes: [
            {
              kind: 'tube',
              from: { on: 'shoulders', local: [0, -0.12, 0.14] },
              to: { on: 'shoulders', local: [0, -0.12, 0.17] },
              radius: 0.15,
              color: 'iron',
            },
          ],
        },
      ],
      steps: [
        'Settle on the 45-degree bench and hug a plate to your chest.',
        'Hinge down over the pad for a count of two.',
        'Raise your torso until it lines up with your legs.',
      ],
      mistakes: ['Letting the plate sag away from you.', 'Whipping up into an arch.'],
      levelNote: 'Start with five kilograms.',
      motion: repeatPoses(
        [[ON_ROMAN_CHAIR, { arms: { chest: [0.02, -0.1, 0.21] } }], { pitch: 120 }],
        3,
      ),
    },
    {
      name: 'Back extension hold',
      aliases: ['Isometric back extension'],
      level: 'intermediate',
      tier: 3,
      defaultSeconds: 30,
      view: 72,
      props: [PROP.backExtension()],
      steps: [
        'Lock your ankles into the back extension bench.',
        'Lift until your ears, hips and heels line up.',
        'Cross your arms and stay there, breathing normally.',
      ],
      mistakes: ['Drifting up into an arch.', 'Holding on through sharp back pain.'],
      levelNote: 'Add five seconds a week, up to a minute.',
      motion: holdPose(ON_ROMAN_CHAIR),
    },
  ],
);
