import {
  alternateSides,
  ARMS,
  cyclePose,
  defineFamily,
  loopPoses,
  mirrorPose,
  POSE,
  type Pose,
} from '../../../tools/animation/kit.ts';

const HANDS_DOWN: Pose = { arms: { at: [0.22, 0, 0.5], elbow: [0.25, -0.8, -0.5] } };
const MOUNTAIN: Pose = [
  POSE.stand,
  ARMS.prayer,
  { hips: [0, 0.925, 0.375], legs: { at: [0.08, 0, 0.5], toeOut: 0 } },
];
const SALUTE: Pose = [ARMS.overhead, { hips: [0, 0.925, 0.4], curl: -14, nod: -18 }];
const FOLD: Pose = [HANDS_DOWN, { hips: [0, 0.9, 0.26], pitch: 132, curl: 34 }];
const HALF_LIFT: Pose = {
  hips: [0, 0.92, 0.25],
  pitch: 94,
  nod: -8,
  arms: { touch: 'shin', offset: [0.02, 0.16, 0.08], elbow: 'back' },
};
const PLANK: Pose = [
  HANDS_DOWN,
  {
    hips: [0, 0.42, 0.075],
    pitch: 72,
    nod: -8,
    legs: { at: [0.08, 0, -0.77], heel: 72, toeOut: 0 },
  },
];
const LOW_PLANK: Pose = [PLANK, { hips: [0, 0.24, 0.15], pitch: 86, legs: { heel: 84 } }];
const UPWARD_DOG: Pose = [
  PLANK,
  { hips: [0, 0.2, 0.22], pitch: 66, curl: -54, legs: { heel: 150 } },
];
const DOWNWARD_DOG: Pose = [
  PLANK,
  { hips: [0, 0.72, -0.26], pitch: 129, curl: -6, nod: 4, legs: { heel: 32 } },
];
const LOW_LUNGE: Pose = [
  HANDS_DOWN,
  {
    hips: [0, 0.38, 0.03],
    pitch: 74,
    curl: -4,
    nod: -30,
    rightLeg: { at: [0.08, 0, -0.77], heel: 84, toeOut: 0 },
  },
];
const STEP_THROUGH: Pose = [
  PLANK,
  { hips: [0, 0.6, -0.02], pitch: 100, curl: 8, rightLeg: { at: [0.08, 0.12, -0.2], heel: 80 } },
];
const CHAIR: Pose = [ARMS.overhead, { hips: [0, 0.66, 0.18], pitch: 36, curl: -10 }];
const WARRIOR_ONE: Pose = [
  ARMS.overhead,
  { hips: [0, 0.62, -0.04], pitch: 10, curl: -16, leftLeg: { at: [0.16, 0, -0.62], toeOut: 45 } },
];
const WIDE_STANCE: Pose = [
  POSE.stand,
  ARMS.out,
  { hips: [0, 0.79, 0], legs: { at: [0.56, 0, 0.09], toeOut: 40 } },
];

export default defineFamily(
  { type: 'yoga', pattern: 'flow', pregnancy: 'modify', met: 3.3, view: 78 },
  [
    {
      name: 'Surya Namaskar',
      aliases: ['Sun salutation', 'Classical sun salutation', 'Hatha sun salutation'],
      targetMuscles: ['hamstrings', 'shoulders', 'hip_flexors'],
      tier: 1,
      pregnancy: 'avoid',
      defaultReps: 4,
      met: 3.8,
      steps: [
        'From prayer, reach up and back, fold forward, and step one leg back into a lunge.',
        'Step to plank, lower your knees, chest and chin, and slide into cobra.',
        'Lift to downward dog, step forward to a lunge, and fold.',
        'Rise with your arms overhead, return to prayer, and lead with the other leg next.',
      ],
      mistakes: ['Moving faster than your breath.', 'Letting your hips sag in plank.'],
      levelNote: 'Take one breath for each position, more slowly than the clip shows.',
      motion: loopPoses(
        [
          MOUNTAIN,
          [SALUTE, { curl: -30 }],
          FOLD,
          LOW_LUNGE,
          mirrorPose(STEP_THROUGH),
          PLANK,
          [PLANK, { hips: [0, 0.3, 0.05], pitch: 126, curl: -32, nod: -50 }],
          [
            UPWARD_DOG,
            {
              hips: [0, 0.1, 0.22],
              pitch: 78,
              curl: -46,
              legs: { at: [0.08, 0, -0.78], heel: 160 },
            },
          ],
          DOWNWARD_DOG,
          STEP_THROUGH,
          mirrorPose(LOW_LUNGE),
          FOLD,
          SALUTE,
        ],
        10,
      ),
    },
    {
      name: 'Sun salutation A',
      aliases: ['Surya Namaskar A'],
      targetMuscles: ['shoulders', 'hamstrings', 'triceps'],
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultReps: 4,
      met: 4,
      steps: [
        'Reach up, fold forward, and lift halfway.',
        'Step or hop back and lower to chaturanga.',
        'Roll through upward dog to downward dog.',
        'Step or hop forward, fold, and rise to stand.',
      ],
      mistakes: ['Diving your shoulders in chaturanga.', 'Landing with straight, stiff legs.'],
      levelNote: 'Step instead of hopping, and stay five breaths in downward dog.',
      motion: loopPoses(
        [
          MOUNTAIN,
          SALUTE,
          FOLD,
          HALF_LIFT,
          PLANK,
          LOW_PLANK,
          UPWARD_DOG,
          DOWNWARD_DOG,
          DOWNWARD_DOG,
          FOLD,
          SALUTE,
        ],
        10,
      ),
    },
    {
      name: 'Sun salutation B',
      aliases: ['Surya Namaskar B'],
      targetMuscles: ['quads', 'shoulders', 'triceps'],
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultReps: 3,
      met: 4.5,
      steps: [
        'Sit into chair pose, fold, and go through chaturanga and upward dog to downward dog.',
        'Step forward into warrior I, then flow back to downward dog.',
        'Repeat on the other side.',
        'Come forward, fold, and finish through chair pose.',
      ],
      mistakes: [
        'Rushing the back foot’s placement in warrior I.',
        'Losing your breath rhythm as you tire.',
      ],
      levelNote: 'The clip shows one side; leave out a chaturanga whenever your form fades.',
      motion: loopPoses(
        [
          MOUNTAIN,
          CHAIR,
          FOLD,
          PLANK,
          LOW_PLANK,
          UPWARD_DOG,
          DOWNWARD_DOG,
          STEP_THROUGH,
          WARRIOR_ONE,
          STEP_THROUGH,
          DOWNWARD_DOG,
          FOLD,
          CHAIR,
        ],
        10,
      ),
    },
    {
      name: 'Half sun salutation',
      aliases: ['Ardha Surya Namaskar'],
      targetMuscles: ['hamstrings', 'shoulders', 'lower_back'],
      tier: 1,
      defaultReps: 5,
      met: 2.8,
      steps: [
        'Breathe in and sweep your arms up.',
        'Breathe out and fold, then breathe in and lift halfway.',
        'Fold again, rise with your arms overhead, and bring your palms to your chest.',
      ],
      mistakes: ['Folding with locked knees.', 'Coming up so quickly that you feel dizzy.'],
      levelNote: 'Part your feet and fold only halfway in pregnancy.',
      motion: loopPoses([MOUNTAIN, SALUTE, FOLD, HALF_LIFT, FOLD, SALUTE], 8),
    },
    {
      name: 'Vinyasa',
      aliases: ['Chaturanga vinyasa', 'Chaturanga flow'],
      targetMuscles: ['triceps', 'shoulders', 'abs'],
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultReps: 5,
      met: 4,
      position: 'prone',
      steps: [
        'From plank, breathe out and lower halfway.',
        'Breathe in and roll over your toes to upward dog.',
        'Breathe out and lift your hips to downward dog.',
      ],
      mistakes: ['Sinking your chest below your elbows.', 'Dragging your thighs on the floor.'],
      levelNote: 'Swap in knees-down lowering and a low cobra.',
      motion: loopPoses([[POSE.stand, PLANK], LOW_PLANK, UPWARD_DOG, DOWNWARD_DOG], 6),
    },
    {
      name: 'Moon salutation',
      aliases: ['Chandra Namaskar'],
      targetMuscles: ['adductors', 'obliques', 'quads'],
      defaultReps: 3,
      view: 12,
      met: 3,
      steps: [
        'Bend to one side with your arms overhead, then step wide into star and goddess.',
        'Straighten your legs for triangle, and sink into a side lunge.',
        'Pass through the centre and repeat the sequence on the other side.',
      ],
      mistakes: [
        'Letting your knees roll in on the wide poses.',
        'Hurrying what is meant to be a slow sequence.',
      ],
      levelNote: 'Stay high in the side lunge, and give each pose a full breath.',
      motion: alternateSides(
        [
          [POSE.stand, ARMS.overhead, { hips: [-0.05, 0.92, 0], side: 30 }],
          [WIDE_STANCE],
          [WIDE_STANCE, ARMS.goalpost, { hips: [0, 0.58, -0.03] }],
          [
            WIDE_STANCE,
            {
              hips: [0.1, 0.83, 0],
              lean: -50,
              side: -28,
              rightArm: { reach: [0, -0.5, 0.08] },
              leftArm: { reach: [0, 0.6, 0] },
            },
          ],
          [WIDE_STANCE, ARMS.prayer, { hips: [-0.28, 0.45, -0.14], pitch: 28 }],
          [WIDE_STANCE],
        ],
        10,
      ),
    },
    {
      name: 'Dancing warrior',
      aliases: ['Warrior flow'],
      targetMuscles: ['quads', 'obliques', 'shoulders'],
      isUnilateral: true,
      pregnancy: 'suitable',
      defaultReps: 5,
      view: 12,
      steps: [
        'Settle into warrior II.',
        'Breathe in and tip back into reverse warrior.',
        'Breathe out and sweep forward into side angle, keeping your legs still.',
      ],
      mistakes: ['Bobbing up out of your front knee.', 'Flinging your arms ahead of your ribs.'],
      levelNote: 'Shorten your stance as your thigh tires.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            ARMS.out,
            {
              hips: [-0.08, 0.63, 0],
              look: -50,
              rightLeg: { at: [0.66, 0, 0], toeOut: 88 },
              leftLeg: { at: [0.52, 0, 0.12], toeOut: -5 },
            },
          ],
          { side: 36, look: -20, rightArm: { abduct: 170, bend: 14 }, leftArm: { abduct: 58 } },
          {},
          {
            lean: -38,
            side: -20,
            look: 20,
            leftArm: { abduct: 174 },
            rightArm: { touch: 'knee', offset: [-0.04, 0.09, 0.2], elbow: [0.6, -1, -0.4] },
          },
        ],
        6,
      ),
    },
    {
      name: 'Churning the mill',
      aliases: ['Chakki Chalanasana', 'Mill churning pose'],
      targetMuscles: ['obliques', 'lower_back', 'hamstrings'],
      defaultReps: 8,
      view: 35,
      elevation: 22,
      met: 2.8,
      steps: [
        'Sit with your legs wide and your fingers laced at arm’s length.',
        'Sweep your hands forward over one foot and across to the other.',
        'Lean back to complete the circle, then change direction.',
      ],
      mistakes: ['Bending your elbows.', 'Lifting your legs as you lean back.'],
      levelNote: 'In pregnancy make small circles and stay upright.',
      motion: cyclePose(
        [POSE.longSit, { legs: { abduct: 32 } }],
        (cosine, sine) => ({
          pitch: 8 + 28 * cosine,
          curl: 16,
          side: 14 * sine,
          twist: 22 * sine,
          leftArm: { reach: [-0.13 + 0.2 * sine, -0.06, 0.54], hand: 'grip' },
          rightArm: { reach: [-0.13 - 0.2 * sine, -0.06, 0.54], hand: 'grip' },
        }),
        3.5,
      ),
    },
    {
      name: 'Seated torso circles',
      aliases: ['Sufi grind', 'Sufi circles'],
      targetMuscles: ['lower_back', 'obliques'],
      pregnancy: 'suitable',
      defaultReps: 8,
      view: 25,
      met: 2,
      steps: [
        'Sit cross-legged with your hands on your knees.',
        'Circle your ribs forward, to the side and back.',
        'Let your spine arch and round, then reverse.',
      ],
      mistakes: ['Circling only your head.', 'Lifting your sitting bones.'],
      levelNote: 'Keep the circles small and slow when you have cramps.',
      motion: cyclePose(
        POSE.crossLegged,
        (cosine, sine) => ({
          pitch: 4 + 4 * cosine,
          curl: 12 + 24 * cosine,
          nod: -8 - 16 * cosine,
          side: 24 * sine,
          tilt: -14 * sine,
        }),
        3.5,
      ),
    },
  ],
);
