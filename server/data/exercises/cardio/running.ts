import {
  alternateSides,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  type Prop,
  SHAPE,
} from '../../../tools/animation/kit.ts';

const TREADMILL_BELT_Y_M = 0.15;
const TREADMILL_INCLINE_DEGREES = 7;
const RUNNER: Pose = [
  POSE.stand,
  { pitch: 4, arms: { flex: 0, abduct: 10, bend: 88, hand: 'grip' } },
];

function swingArms(degrees: number): Pose {
  return { leftArm: { flex: degrees - 5 }, rightArm: { flex: -degrees - 5 } };
}

/** One step of a walk on a surface that is `surfaceY` meters high at z = 0 and rises by `inclineDegrees`. */
function createWalk(surfaceY: number, inclineDegrees: number): Pose[] {
  const getY = (z: number): number => surfaceY + z * Math.tan((inclineDegrees * Math.PI) / 180);
  return [
    [
      POSE.stand,
      swingArms(26),
      {
        hips: [0, surfaceY + 0.88, 0],
        pitch: 3 + inclineDegrees,
        arms: { bend: 40 },
        rightLeg: { at: [0.08, getY(0.44) + 0.03, 0.44], heel: -12 - inclineDegrees },
        leftLeg: { at: [0.08, getY(-0.28), -0.28], heel: 32 },
      },
    ],
    [
      swingArms(0),
      {
        hips: [0, surfaceY + 0.92, 0],
        rightLeg: { at: [0.08, getY(0.08), 0.08], heel: -inclineDegrees },
        leftLeg: { at: [0.08, surfaceY + 0.07, 0.02], heel: 26 },
      },
    ],
  ];
}

/** Contact, mid-stance, toe-off and flight of one stride; `scale` is 1 for a steady run. */
function createRun(surfaceY: number, scale: number): Pose[] {
  const placeFoot = (
    y: number,
    z: number,
    heel: number,
  ): { at: [number, number, number]; heel: number } => ({
    at: [0.07, surfaceY + y * scale, 0.06 + z * scale],
    heel: heel * Math.min(scale, 1.1),
  });
  return [
    [
      RUNNER,
      swingArms(22 * scale),
      {
        hips: [0, surfaceY + 0.9, 0],
        pitch: 8 * scale,
        rightLeg: placeFoot(0, 0.24, 4),
        leftLeg: placeFoot(0.32, -0.56, 105),
      },
    ],
    [
      swingArms(-8 * scale),
      {
        hips: [0, surfaceY + 0.87, 0],
        rightLeg: placeFoot(0, -0.08, 8),
        leftLeg: placeFoot(0.3, -0.18, 70),
      },
    ],
    [
      swingArms(-38 * scale),
      {
        hips: [0, surfaceY + 0.91, 0],
        rightLeg: placeFoot(0, -0.4, 52),
        leftLeg: placeFoot(0.24, 0.22, 22),
      },
    ],
    [
      swingArms(-40 * scale),
      {
        hips: [0, surfaceY + 0.96, 0],
        rightLeg: placeFoot(0.18, -0.6, 88),
        leftLeg: placeFoot(0.12, 0.36, 0),
      },
    ],
  ];
}

/** One step on the spot: `raisedLeg` is the right leg at its highest, and the arms swing by `armDegrees`. */
function createSpotRun(
  raisedLeg: { at: [number, number, number]; heel: number },
  armDegrees: number,
): Pose[] {
  return [
    [
      RUNNER,
      swingArms(armDegrees),
      { hips: [0.02, 0.92, 0], leftLeg: { at: [0.08, 0, 0.1], heel: 14 }, rightLeg: raisedLeg },
    ],
    [swingArms(0), { hips: [0, 1, 0], legs: { at: [0.08, 0.09, 0.08], heel: 35 } }],
  ];
}

const ATHLETIC: Pose = [
  RUNNER,
  {
    hips: [0, 0.76, -0.13],
    pitch: 26,
    nod: -18,
    legs: { at: [0.3, 0, 0.12], heel: 12 },
    arms: { flex: 25, hand: 'open' },
  },
];
const SLED: Prop = {
  equipment: 'machine',
  isSupport: true,
  heldBy: ['left', 'right'],
  shapes: [
    SHAPE.box([0, 0.04, 1.25], [0.6, 0.06, 0.8], 'frame'),
    SHAPE.tube([0, 0.07, 1.3], [0, 0.22, 1.3], 0.22, 'iron'),
    SHAPE.tube([0, 0.07, 1.3], [0, 0.55, 1.3], 0.02, 'steel'),
    ...[-0.24, 0.24].map((x) => SHAPE.tube([x, 0.04, 0.92], [x, 1.12, 0.92], 0.02)),
  ],
};

export default defineFamily(
  {
    type: 'cardio',
    pattern: 'steady_cardio',
    targetMuscles: ['quads', 'calves', 'glutes'],
    bodyParts: ['legs', 'full_body'],
    pregnancy: 'modify',
    impact: 'high',
    view: 70,
  },
  [
    {
      name: 'Brisk walk',
      aliases: ['Walking', 'Brisk walking', 'Outdoor walk'],
      tier: 1,
      impact: 'low',
      pregnancy: 'suitable',
      met: 4.3,
      defaultSeconds: 1200,
      canSlide: true,
      steps: [
        'Set off at an easy stroll for a few minutes.',
        'Speed up until you can talk but not sing.',
        'Roll from heel to toe and let your arms swing.',
      ],
      mistakes: [
        'Lengthening your stride instead of quickening it.',
        'Walking with your head bent over your phone.',
      ],
      levelNote: 'Ten minutes after a meal is a fine start.',
      motion: alternateSides(createWalk(0, 0), 1.1),
    },
    {
      name: 'Incline treadmill walk',
      aliases: ['Incline walk', '12-3-30', 'Uphill treadmill walk'],
      tier: 1,
      impact: 'low',
      pregnancy: 'suitable',
      met: 6.5,
      defaultSeconds: 900,
      targetMuscles: ['glutes', 'calves', 'hamstrings'],
      props: [PROP.treadmill(TREADMILL_INCLINE_DEGREES)],
      steps: [
        'Warm up on a flat belt, then raise the slope.',
        'Lean slightly from your ankles and push through each whole foot.',
        'Flatten the belt for the last two minutes.',
      ],
      mistakes: [
        'Holding the console and leaning back, which cancels the hill.',
        'Starting at the steepest setting.',
      ],
      levelNote: 'Begin at three to five percent and add one percent a week.',
      motion: alternateSides(createWalk(TREADMILL_BELT_Y_M, TREADMILL_INCLINE_DEGREES), 1.3),
    },
    {
      name: 'Jogging',
      aliases: ['Jog', 'Easy run'],
      tier: 1,
      met: 7,
      defaultSeconds: 900,
      canSlide: true,
      steps: [
        'Walk for five minutes, then break into a gentle trot.',
        'Take short, light steps that land under your hips.',
        'Keep to a pace at which you can speak in sentences.',
      ],
      mistakes: ['Setting off too fast.', 'Clenching your fists and shoulders.'],
      levelNote: 'Alternate one minute of jogging with two of walking at first.',
      motion: alternateSides(createRun(0, 0.68), 0.9),
    },
    {
      name: 'Running',
      aliases: ['Run', 'Outdoor run'],
      level: 'intermediate',
      met: 9.8,
      defaultSeconds: 1200,
      canSlide: true,
      steps: [
        'Jog until you are warm, then lift the pace.',
        'Run tall with a slight forward lean and elbows driving back.',
        'Ease down to a walk to finish.',
      ],
      mistakes: [
        'Reaching your heel far in front of you.',
        'Adding distance and speed in the same week.',
      ],
      levelNote: 'Keep most of your runs easy and make just one a week hard.',
      motion: alternateSides(createRun(0, 1), 0.8),
    },
    {
      name: 'Sprint',
      aliases: ['Sprints', 'Sprint intervals'],
      type: 'hiit',
      pattern: 'conditioning',
      level: 'advanced',
      pregnancy: 'avoid',
      met: 14,
      defaultSeconds: 15,
      canSlide: true,
      targetMuscles: ['hamstrings', 'glutes', 'quads'],
      steps: [
        'Warm up fully and choose a clear, flat stretch.',
        'Accelerate to near top speed with high knees and big arm swings.',
        'Slow down gradually and walk until your breath returns.',
      ],
      mistakes: ['Sprinting on cold hamstrings.', 'Stopping dead at the end.'],
      levelNote: 'Start with four efforts at about eighty percent.',
      motion: alternateSides(createRun(0, 1.3), 0.7),
    },
    {
      name: 'Treadmill run',
      aliases: ['Treadmill jog', 'Treadmill running'],
      tier: 1,
      level: 'intermediate',
      met: 8.5,
      defaultSeconds: 900,
      props: [PROP.treadmill()],
      steps: [
        'Attach the safety clip and build from a walk to a run.',
        'Stay in the middle of the belt with your eyes ahead.',
        'Bring the speed back to a walk before you step off.',
      ],
      mistakes: [
        'Crowding the console so that your arms cannot swing.',
        'Hopping onto the side rails at speed.',
      ],
      levelNote: 'A one percent slope feels closest to running outside.',
      motion: alternateSides(createRun(TREADMILL_BELT_Y_M, 0.88), 0.8),
    },
    {
      name: 'Jog in place',
      aliases: ['Jogging on the spot', 'Running in place', 'Spot jogging'],
      tier: 1,
      impact: 'moderate',
      met: 7,
      defaultSeconds: 60,
      view: 58,
      steps: [
        'Start by marching, then add a light spring.',
        'Hop from foot to foot, lifting each just clear of the floor.',
        'Keep your arms moving and your shoulders loose.',
      ],
      mistakes: ['Landing flat and heavy.', 'Hunching forward.'],
      levelNote: 'Drop back to a march whenever you need a breather.',
      motion: alternateSides(createSpotRun({ at: [0.08, 0.2, 0.06], heel: 50 }, 26), 0.8),
    },
    {
      name: 'High knees',
      aliases: ['High knee run'],
      type: 'hiit',
      pattern: 'conditioning',
      tier: 1,
      pregnancy: 'avoid',
      targetMuscles: ['hip_flexors', 'quads', 'calves'],
      view: 62,
      steps: [
        'Run on the spot on the balls of your feet.',
        'Punch each knee up to hip height.',
        'Drive your arms and keep your chest tall.',
      ],
      mistakes: ['Leaning back to get your knees up.', 'Knees getting lower as you speed up.'],
      levelNote: 'Hold your hands at hip height as a target.',
      motion: alternateSides(createSpotRun({ at: [0.08, 0.46, 0.48], heel: 20 }, 48), 0.8),
    },
    {
      name: 'Butt kicks',
      aliases: ['Heel flicks', 'Butt kickers'],
      type: 'hiit',
      pattern: 'conditioning',
      tier: 1,
      pregnancy: 'avoid',
      met: 7.5,
      targetMuscles: ['hamstrings', 'calves'],
      steps: [
        'Jog on the spot with your knees pointing down.',
        'Flick each heel up toward your bottom.',
        'Stay light and quick.',
      ],
      mistakes: ['Folding forward at the waist.', 'Arching your back to make contact.'],
      levelNote: 'Your heels need not touch; go as high as is comfortable.',
      motion: alternateSides(createSpotRun({ at: [0.08, 0.84, -0.42], heel: 168 }, 30), 0.8),
    },
    {
      name: 'Fast feet',
      aliases: ['Quick feet', 'Football run'],
      type: 'hiit',
      pattern: 'conditioning',
      impact: 'moderate',
      pregnancy: 'avoid',
      defaultSeconds: 20,
      view: 30,
      steps: [
        'Sit into a shallow, wide squat with your heels light.',
        'Patter your feet as fast as you can.',
        'Keep your head level and your hands ready.',
      ],
      mistakes: ['Standing up as you tire.', 'Lifting your feet so high that you slow down.'],
      levelNote: 'Ten-second bursts are enough at first.',
      motion: alternateSides(
        [[ATHLETIC, { hips: [0.015, 0.76, -0.13], rightLeg: { at: [0.3, 0.09, 0.12], heel: 22 } }]],
        0.4,
      ),
    },
    {
      name: 'A-skip',
      aliases: ['Skip drill'],
      pattern: 'conditioning',
      level: 'intermediate',
      tier: 3,
      pregnancy: 'avoid',
      met: 7,
      targetMuscles: ['hip_flexors', 'calves'],
      steps: [
        'Lift one knee to hip height with the toes pulled up, as you hop on the other foot.',
        'Strike the raised foot down under your hips.',
        'Skip straight onto the other side.',
      ],
      mistakes: ['Letting the raised foot dangle.', 'Swinging the same arm and leg.'],
      levelNote: 'March the pattern before you add the hop.',
      motion: alternateSides(
        [
          [RUNNER, { hips: [0, 0.91, 0], legs: { at: [0.08, 0, 0.12], heel: 12 } }],
          [
            swingArms(50),
            {
              hips: [0.03, 1.05, 0.02],
              leftLeg: { at: [0.08, 0.07, 0.1], heel: 38 },
              rightLeg: { at: [0.08, 0.58, 0.5], heel: -5 },
            },
          ],
          [swingArms(25), { hips: [0.03, 0.92, 0], rightLeg: { at: [0.08, 0.25, 0.32], heel: 0 } }],
        ],
        1.3,
      ),
    },
    {
      name: 'Lateral shuffle',
      aliases: ['Side shuffle'],
      type: 'hiit',
      pattern: 'conditioning',
      impact: 'moderate',
      pregnancy: 'avoid',
      met: 7,
      targetMuscles: ['abductors', 'quads', 'glutes'],
      view: 10,
      steps: [
        'Bend your knees and push your hips back.',
        'Take quick side steps without crossing your feet.',
        'Brake on the outside leg and shuffle back.',
      ],
      mistakes: ['Clicking your heels together.', 'Bobbing up between steps.'],
      levelNote: 'Walk it sideways in the same low stance for less impact.',
      motion: alternateSides(
        [
          [
            ATHLETIC,
            {
              hips: [-0.55, 0.72, -0.13],
              leftLeg: { at: [-0.22, 0, 0.12] },
              rightLeg: { at: [0.88, 0, 0.12] },
            },
          ],
          {
            hips: [-0.28, 0.84, -0.1],
            leftLeg: { at: [-0.1, 0.06, 0.12] },
            rightLeg: { at: [0.42, 0.05, 0.12] },
          },
          { hips: [0, 0.75, -0.13], legs: { at: [0.33, 0, 0.12] } },
          {
            hips: [0.28, 0.84, -0.1],
            leftLeg: { at: [0.42, 0.06, 0.12] },
            rightLeg: { at: [-0.1, 0.05, 0.12] },
          },
        ],
        2,
      ),
    },
    {
      name: 'Wall drive',
      aliases: ['Wall sprint', 'Wall knee drive'],
      type: 'hiit',
      pattern: 'conditioning',
      impact: 'moderate',
      level: 'intermediate',
      tier: 3,
      pregnancy: 'avoid',
      defaultSeconds: 15,
      view: 95,
      targetMuscles: ['glutes', 'hip_flexors', 'calves'],
      props: [PROP.wall(0.78)],
      steps: [
        'Lean on a wall with straight arms and your body in one line.',
        'Lift one knee toward the wall.',
        'Switch legs sharply, striking the floor behind your hips.',
      ],
      mistakes: ['Bending at the waist.', 'Feet creeping toward the wall.'],
      levelNote: 'Pause after each switch before you run it continuously.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.87, 0.04],
              pitch: 30,
              nod: -15,
              leftLeg: { at: [0.08, 0, -0.34], heel: 36 },
              rightLeg: { at: [0.08, 0.36, 0.24], heel: 30 },
              arms: { at: [0.2, 1.32, 0.78], hand: 'flat', fingers: 'up', palm: 'forward' },
            },
          ],
          { hips: [0, 0.9, 0.04], legs: { at: [0.08, 0.12, -0.14], heel: 40 } },
        ],
        0.9,
      ),
    },
    {
      name: 'Sled push',
      aliases: ['Prowler push'],
      type: 'hiit',
      pattern: 'conditioning',
      impact: 'low',
      level: 'intermediate',
      tier: 3,
      pregnancy: 'avoid',
      defaultSeconds: 20,
      canSlide: true,
      props: [SLED],
      steps: [
        'Grip the poles and lean in with long arms and a flat back.',
        'Drive through the ball of one foot, then the other.',
        'Keep the sled moving with short, strong steps.',
      ],
      mistakes: ['Hips higher than your shoulders.', 'Holding your breath to get it started.'],
      levelNote: 'Push the empty sled first; floors differ a lot.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.78, 0],
              pitch: 50,
              nod: -25,
              rightLeg: { at: [0.1, 0, 0.1], heel: 18 },
              leftLeg: { at: [0.1, 0, -0.56], heel: 58 },
              arms: { at: [0.24, 1, 0.92], thumb: 'up' },
            },
          ],
          {
            hips: [0, 0.8, 0],
            rightLeg: { at: [0.1, 0, -0.23], heel: 36 },
            leftLeg: { at: [0.1, 0.16, -0.16], heel: 55 },
          },
        ],
        1.4,
      ),
    },
  ],
);
