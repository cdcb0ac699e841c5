import { defineFamily, POSE, type Pose, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

const KNEELING: Pose = [
  POSE.kneel,
  { pitch: 56, curl: 18, legs: { upright: true, flex: -8, bend: 84 } },
];
const ROLLED_OUT: Pose = { pitch: 76, curl: 6, legs: { flex: -64, bend: 28 } };
const PLANK: Pose = [POSE.highPlank, { hips: [0, 0.39, 0.07], pitch: 73 }];
const FEET_RAISED: Pose = [
  POSE.highPlank,
  { hips: [0, 0.56, 0.02], pitch: 93, legs: { upright: true, flex: -91, bend: 0, point: 60 } },
];
const FEET_SUSPENDED: Pose = [
  POSE.highPlank,
  { hips: [0, 0.48, 0.02], pitch: 84, legs: { upright: true, flex: -84, bend: 0, point: 40 } },
];
const BALL_UNDER_SHINS = PROP.stabilityBall({ on: 'ankles', offset: [0, 0, 0.02], y: 0.26 }, 0.26);
const FOOT_STRAPS = PROP.suspension([0, 2, -0.6], 'Ankle');
const PRESSURE_CAUTION =
  'This builds a lot of pressure in your belly. With cramps or bloating, choose a plank today.';

export default defineFamily(
  {
    pattern: 'core_stability',
    targetMuscles: ['abs', 'obliques', 'shoulders'],
    pregnancy: 'avoid',
    level: 'intermediate',
    met: 4.5,
    defaultReps: 10,
  },
  [
    {
      name: 'Ab wheel rollout',
      aliases: ['Ab roller', 'Kneeling ab rollout'],
      tier: 1,
      defaultReps: 8,
      canSlide: true,
      phaseCaution: PRESSURE_CAUTION,
      props: [PROP.abWheel()],
      steps: [
        'Kneel with the wheel under your shoulders and your tailbone tucked.',
        'Roll forward, letting your hips follow, as far as your back stays flat.',
        'Pull the wheel back with your abs.',
      ],
      mistakes: [
        'Lower back sagging at full reach.',
        'Sitting your hips back first on the return.',
      ],
      levelNote: 'Roll toward a wall so that it limits your range.',
      motion: repeatPoses(
        [
          [KNEELING, { arms: { at: [0.1, 0.095, 0.55], thumb: 'in' } }],
          [ROLLED_OUT, { arms: { at: [0.1, 0.095, 1.38] } }],
        ],
        3.2,
      ),
    },
    {
      name: 'Standing ab wheel rollout',
      level: 'advanced',
      tier: 3,
      met: 6,
      defaultReps: 4,
      canSlide: true,
      phaseCaution: PRESSURE_CAUTION,
      props: [PROP.abWheel()],
      steps: [
        'Fold forward from standing and set the wheel ahead of your feet.',
        'Roll out until your body hovers almost flat.',
        'Pike your hips to drag the wheel back.',
      ],
      mistakes: ['Hips collapsing at the far end.', 'Trying it before kneeling rollouts are easy.'],
      levelNote: 'Lower from standing and return from your knees to build up.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.91, 0.02],
              pitch: 112,
              curl: 30,
              arms: { at: [0.1, 0.095, 0.56], thumb: 'in' },
            },
          ],
          {
            hips: [0, 0.74, 0.59],
            pitch: 104,
            curl: 16,
            legs: { heel: 35 },
            arms: { at: [0.1, 0.095, 1.33] },
          },
          {
            hips: [0, 0.36, 0.99],
            pitch: 88,
            curl: 6,
            legs: { heel: 75 },
            arms: { at: [0.1, 0.095, 2] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Barbell rollout',
      level: 'advanced',
      tier: 3,
      defaultReps: 8,
      canSlide: true,
      view: 42,
      phaseCaution: PRESSURE_CAUTION,
      props: [{ ...PROP.barbell(0.16, 0.7), isSupport: true }],
      steps: [
        'Load round plates, kneel and grip the bar at shoulder width.',
        'Roll it away until your arms are near your ears.',
        'Draw it back under your shoulders with straight arms.',
      ],
      mistakes: ['Leaving the collars off.', 'Bending your elbows to pull it home.'],
      levelNote: 'Bigger plates raise your hands and make it a little easier.',
      motion: repeatPoses(
        [
          [KNEELING, { pitch: 50, arms: { at: [0.2, 0.16, 0.52], thumb: 'in' } }],
          [ROLLED_OUT, { arms: { at: [0.2, 0.16, 1.4] } }],
        ],
        3.2,
      ),
    },
    {
      name: 'Stability ball rollout',
      aliases: ['Swiss ball rollout'],
      level: 'beginner',
      met: 3.8,
      hasMat: true,
      props: [PROP.stabilityBall({ on: [0, 0.28, 0.68], travel: [0, 0, 0.3] }, 0.28)],
      steps: [
        'Kneel tall with your hands on the ball.',
        'Lean forward from your knees and let it roll up your forearms.',
        'Press down into the ball to come back.',
      ],
      mistakes: ['Leaving your hips behind.', 'Reaching until your back arches.'],
      levelNote: 'The gentlest rollout; master it before the wheel.',
      motion: repeatPoses(
        [
          [
            KNEELING,
            {
              pitch: 22,
              curl: 6,
              arms: { at: [0.06, 0.59, 0.62], hand: 'grip', thumb: 'up', elbow: [0.2, -1, 0] },
            },
          ],
          { pitch: 46, legs: { flex: -42, bend: 50 }, arms: { at: [0.06, 0.63, 1.2] } },
        ],
        3,
      ),
    },
    {
      name: 'Stability ball knee tuck',
      aliases: ['Swiss ball jackknife', 'Ball tuck'],
      pattern: 'core_flexion',
      props: [BALL_UNDER_SHINS],
      steps: [
        'Walk out to a high plank with your shins on the ball.',
        'Pull your knees under your hips so that the ball rolls in.',
        'Push it back out to a straight line.',
      ],
      mistakes: ['Hips sagging when your legs are long.', 'Shoulders sliding behind your hands.'],
      levelNote: 'Start with the ball nearer your knees.',
      motion: repeatPoses([
        FEET_RAISED,
        { hips: [0, 0.84, 0.1], pitch: 120, curl: 22, legs: { flex: 24, bend: 131 } },
      ]),
    },
    {
      name: 'Stability ball pike',
      aliases: ['Swiss ball pike'],
      pattern: 'core_flexion',
      level: 'advanced',
      defaultReps: 8,
      props: [BALL_UNDER_SHINS],
      steps: [
        'Hold a high plank with your ankles on the ball.',
        'Keep your legs straight and lift your hips over your shoulders.',
        'Lower slowly to the plank.',
      ],
      mistakes: ['Bending your knees.', 'Rolling so far that you tip forward.'],
      levelNote: 'Lift only halfway until you trust your balance.',
      motion: repeatPoses(
        [
          FEET_RAISED,
          { hips: [0, 0.98, 0.3], pitch: 156, curl: 10, legs: { flex: -66, point: 25 } },
        ],
        3,
      ),
    },
    {
      name: 'Slider knee tuck',
      aliases: ['Sliding knee tuck'],
      pattern: 'core_flexion',
      hasMat: false,
      props: [PROP.sliders()],
      steps: [
        'Take a high plank with a slider under each foot.',
        'Glide both knees in under your hips.',
        'Slide back out without dipping.',
      ],
      mistakes: ['Knees scraping the floor.', 'Shooting your feet back too fast.'],
      levelNote: 'Towels work on a smooth floor; slide one leg at a time to start.',
      motion: repeatPoses([
        PLANK,
        { hips: [0, 0.6, 0.02], pitch: 90, curl: 20, legs: { at: [0.13, 0, -0.15], heel: 62 } },
      ]),
    },
    {
      name: 'Slider pike',
      aliases: ['Sliding pike'],
      pattern: 'core_flexion',
      level: 'advanced',
      defaultReps: 8,
      hasMat: false,
      props: [PROP.sliders()],
      steps: [
        'Start in a high plank with your toes on sliders.',
        'Lift your hips and drag your straight legs toward your hands.',
        'Glide back to the plank slowly.',
      ],
      mistakes: [
        'Pushing your shoulders back instead of lifting your hips.',
        'Overshooting into a sag.',
      ],
      levelNote: 'Soften your knees if your hamstrings stop you.',
      motion: repeatPoses(
        [
          PLANK,
          { hips: [0, 0.72, 0.03], pitch: 112, curl: 8, legs: { at: [0.1, 0, -0.62], heel: 60 } },
          { hips: [0, 0.94, 0.15], pitch: 140, curl: 16, legs: { at: [0.1, 0, -0.18], heel: 45 } },
        ],
        3,
      ),
    },
    {
      name: 'Slider body saw',
      aliases: ['Body saw'],
      level: 'advanced',
      defaultReps: 8,
      hasMat: false,
      props: [PROP.sliders()],
      steps: [
        'Hold a forearm plank with your feet on sliders.',
        'Push your body backward so that your elbows end up ahead of your shoulders.',
        'Pull yourself forward again.',
      ],
      mistakes: ['Sliding further than you can hold flat.', 'Piking to come back.'],
      levelNote: 'Ten centimetres of travel is a real start.',
      motion: repeatPoses(
        [
          [POSE.forearmPlank, { hips: [0, 0.26, 0.095], pitch: 82 }],
          { hips: [0, 0.22, -0.09], pitch: 86, legs: { at: [0.08, 0, -0.97] } },
        ],
        2.8,
      ),
    },
    {
      name: 'Suspension knee tuck',
      aliases: ['TRX crunch', 'TRX knee tuck'],
      pattern: 'core_flexion',
      props: [FOOT_STRAPS],
      steps: [
        'Put your feet in the cradles and walk out to a high plank.',
        'Raise your hips a little and pull both knees to your chest.',
        'Extend your legs with control.',
      ],
      mistakes: ['Letting the straps swing you.', 'Pressing unevenly so that they saw.'],
      levelNote: 'Set up directly under the anchor for the least resistance.',
      motion: repeatPoses([
        FEET_SUSPENDED,
        { hips: [0, 0.72, 0.06], pitch: 104, curl: 22, legs: { flex: 28, bend: 135 } },
      ]),
    },
    {
      name: 'Suspension pike',
      aliases: ['TRX pike'],
      pattern: 'core_flexion',
      level: 'advanced',
      tier: 3,
      defaultReps: 8,
      props: [FOOT_STRAPS],
      steps: [
        'Hold a high plank with both feet suspended.',
        'Hoist your hips into an upside-down V with locked knees.',
        'Come down to level and stop there.',
      ],
      mistakes: ['Dropping through the plank at the bottom.', 'Craning your neck to look ahead.'],
      levelNote: 'Be comfortable with twelve suspended knee tucks first.',
      motion: repeatPoses(
        [FEET_SUSPENDED, { hips: [0, 0.97, 0.26], pitch: 150, curl: 10, legs: { flex: -52 } }],
        3,
      ),
    },
    {
      name: 'Suspension fallout',
      aliases: ['TRX rollout', 'TRX fallout'],
      tier: 3,
      props: [PROP.suspension([0, 2.3, 0.2])],
      view: 78,
      steps: [
        'Stand facing away from the anchor with arms straight in front of you.',
        'Lean forward as your arms rise beside your ears.',
        'Press the handles down to return.',
      ],
      mistakes: ['Bending at the hips.', 'Letting your ribs flare at full stretch.'],
      levelNote: 'Walk your feet forward to reduce the lean.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.93, 0.22],
              pitch: 14,
              legs: { heel: 10 },
              arms: { upright: true, flex: 68, abduct: 6, bend: 3, turn: 180 },
            },
          ],
          { hips: [0, 0.82, 0.56], pitch: 38, legs: { heel: 35 }, arms: { flex: 122 } },
        ],
        3,
      ),
    },
  ],
);
