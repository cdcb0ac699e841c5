import {
  alternateSides,
  cyclePose,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';

type Coordinates = [x: number, y: number, z: number];

const SIDES = ['left', 'right'] as const;
const CRANK_RADIUS_M = 0.15;
const RECUMBENT_CRANK: Coordinates = [0, 0.42, 0.76];
const UPRIGHT_CRANK: Coordinates = [0, 0.32, 0.22];
const HAND_CRANK: Coordinates = [0, 0.98, 0.44];

function createMachine(shapes: Prop['shapes']): Prop {
  return { equipment: 'cardio_machine', isSupport: true, heldBy: [...SIDES], shapes };
}

function createCrankShapes(crank: Coordinates, limb: 'Foot' | 'Hand'): Prop['shapes'] {
  return [
    SHAPE.disc(crank, 0.1, 0.08, 'dark'),
    ...SIDES.flatMap((side) => {
      const x = side === 'left' ? 0.06 : -0.06;
      return [
        SHAPE.tube({ on: crank, x }, { on: `${side}${limb}`, x }, 0.012, 'steel'),
        SHAPE.disc(`${side}${limb}`, 0.018, 0.14, 'dark'),
      ];
    }),
  ];
}

function createPedalPose([, y, z]: Coordinates, cosine: number, sine: number, heel: number): Pose {
  return {
    rightLeg: { at: [0.13, y + 0.02 + CRANK_RADIUS_M * cosine, z + CRANK_RADIUS_M * sine], heel },
    leftLeg: { at: [0.13, y + 0.02 - CRANK_RADIUS_M * cosine, z - CRANK_RADIUS_M * sine], heel },
  };
}

const RECUMBENT_BIKE = createMachine([
  ...PROP.inclineBench().shapes,
  SHAPE.box([0, 0.04, 0.35], [0.12, 0.08, 1.5], 'frame'),
  SHAPE.disc([0, 0.32, 0.84], 0.26, 0.07),
  ...SHAPE.post([0, 1.05, 0.98]),
  SHAPE.box([0, 1.1, 0.97], [0.34, 0.22, 0.05], 'dark', 30),
  ...SIDES.flatMap((side) =>
    SHAPE.pipe(
      [
        [0, 0.4, -0.1],
        { on: `${side}Hand`, offset: [0, -0.04, -0.15] },
        { on: `${side}Hand`, offset: [0, 0.02, 0.08] },
      ],
      0.016,
    ),
  ),
  ...createCrankShapes(RECUMBENT_CRANK, 'Foot'),
]);

const AIR_BIKE = createMachine([
  SHAPE.box([0, 0.865, -0.06], [0.2, 0.05, 0.26], 'dark'),
  ...SHAPE.pipe([[0, 0.85, -0.06], UPRIGHT_CRANK, [0, 0.4, 0.78]], 0.03),
  ...SHAPE.pipe([UPRIGHT_CRANK, [0, 0.03, -0.25]], 0.03),
  SHAPE.box([0, 0.02, -0.25], [0.5, 0.04, 0.07], 'frame'),
  SHAPE.disc([0, 0.4, 0.78], 0.34, 0.14),
  SHAPE.disc([0, 0.4, 0.78], 0.09, 0.16, 'amber'),
  ...SHAPE.post([0, 0.4, 0.78], 0.55),
  SHAPE.disc([0, 0.62, 0.56], 0.02, 0.54, 'frame'),
  ...SIDES.map((side) =>
    SHAPE.tube(
      { on: `${side}Hand`, offset: [0, 0.08, 0] },
      [side === 'left' ? 0.26 : -0.26, 0.62, 0.56],
      0.017,
    ),
  ),
  ...createCrankShapes(UPRIGHT_CRANK, 'Foot'),
]);

/** `PROP.bike` fits its saddle to the hips, so a standing rider needs a fixed frame. */
const STUDIO_BIKE = createMachine([
  SHAPE.box([0, 0.83, -0.16], [0.17, 0.05, 0.24], 'dark'),
  ...SHAPE.pipe([[0, 0.82, -0.16], UPRIGHT_CRANK, [0, 0.32, 0.67], [0, 1.1, 0.7]], 0.03),
  SHAPE.disc([0, 1.1, 0.7], 0.016, 0.52, 'dark'),
  SHAPE.disc([0, 0.32, 0.67], 0.23, 0.05),
  ...SHAPE.post([0, 0.32, 0.67], 0.5),
  ...SHAPE.pipe([UPRIGHT_CRANK, [0, 0.03, -0.25]], 0.03),
  SHAPE.box([0, 0.02, -0.25], [0.5, 0.04, 0.07], 'frame'),
  ...createCrankShapes(UPRIGHT_CRANK, 'Foot'),
]);

const SKI_ERGOMETER = createMachine([
  SHAPE.box([0, 1.05, 0.92], [0.14, 2.1, 0.08], 'frame'),
  SHAPE.box([0, 0.02, 0.85], [0.6, 0.04, 0.4], 'frame'),
  SHAPE.box([0, 2.1, 0.84], [0.5, 0.07, 0.2], 'dark'),
  SHAPE.box([0, 1.4, 0.86], [0.2, 0.16, 0.04], 'blue'),
  SHAPE.tube([0, 0.35, 0.76], [0, 0.35, 0.9], 0.24, 'iron'),
  ...SIDES.map((side) =>
    SHAPE.tube(`${side}Hand`, [side === 'left' ? 0.22 : -0.22, 2.08, 0.78], 0.006, 'dark'),
  ),
]);

const ARM_ERGOMETER = createMachine([
  ...PROP.inclineBench().shapes,
  ...SHAPE.post([0, 1.15, 0.8], 0.5),
  SHAPE.tube([0, 0.9, 0.8], HAND_CRANK, 0.035),
  SHAPE.box([0, 1.22, 0.78], [0.3, 0.2, 0.05], 'dark', 30),
  ...createCrankShapes(HAND_CRANK, 'Hand'),
]);

export default defineFamily(
  {
    type: 'cardio',
    pattern: 'steady_cardio',
    targetMuscles: ['quads', 'glutes', 'calves'],
    pregnancy: 'suitable',
    tier: 1,
    defaultSeconds: 600,
    view: 70,
  },
  [
    {
      name: 'Treadmill walk',
      aliases: ['Treadmill', 'Walking pad'],
      met: 4,
      props: [PROP.treadmill()],
      steps: [
        'Clip on the safety key and start the belt slowly.',
        'Raise the speed to a brisk walk.',
        'Stay tall and let your arms swing.',
      ],
      mistakes: ['Hanging on to the rails.', 'Looking down at your feet.'],
      levelNote: 'Aim for a pace at which you can still talk.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              hips: [0, 1.04, 0],
              pitch: 3,
              rightLeg: { at: [0.09, 0.18, 0.42], heel: -12 },
              leftLeg: { at: [0.09, 0.15, -0.26], heel: 30 },
              rightArm: { flex: -22, bend: 25 },
              leftArm: { flex: 22, bend: 45 },
            },
          ],
          {
            hips: [0, 1.07, 0],
            rightLeg: { at: [0.09, 0.15, 0.1], heel: 0 },
            leftLeg: { at: [0.09, 0.21, 0.04], heel: 22 },
            arms: { flex: 0, bend: 32 },
          },
        ],
        1.25,
      ),
    },
    {
      name: 'Stationary bike',
      aliases: ['Exercise bike', 'Upright bike', 'Indoor cycling', 'Spin bike'],
      met: 6.8,
      props: [PROP.bike()],
      steps: [
        'Set the saddle so that your knee stays slightly bent at the bottom.',
        'Pedal smoothly with a light grip on the bars.',
        'Add resistance until your breathing deepens.',
      ],
      mistakes: ['Riding with the saddle too low.', 'Rocking your hips.'],
      levelNote: 'Build up your time before your resistance.',
      motion: cyclePose(
        [
          POSE.seated,
          {
            hips: [0, 0.98, -0.05],
            pitch: 30,
            curl: 10,
            nod: -25,
            arms: { at: [0.2, 1.08, 0.6], thumb: 'in' },
          },
        ],
        (cosine, sine) => ({
          rightLeg: { at: [0.13, 0.34 + 0.16 * cosine, 0.22 + 0.16 * sine], heel: 15 },
          leftLeg: { at: [0.13, 0.34 - 0.16 * cosine, 0.22 - 0.16 * sine], heel: 15 },
        }),
        1.1,
      ),
    },
    {
      name: 'Rowing machine',
      aliases: ['Indoor rowing', 'Rower', 'Rowing ergometer'],
      met: 7,
      pregnancy: 'modify',
      targetMuscles: ['quads', 'lats', 'glutes'],
      props: [PROP.rower()],
      steps: [
        'Start with knees bent, shins upright and arms long.',
        'Push with your legs, lean back, then pull the handle to your ribs.',
        'Return in reverse: arms, body, then knees.',
      ],
      mistakes: ['Pulling with your arms first.', 'Rounding your back at the front.'],
      levelNote: 'Keep to about twenty strokes a minute while you learn the order.',
      motion: repeatPoses([
        [
          POSE.seated,
          {
            hips: [0, 0.43, 0.1],
            pitch: 20,
            curl: 10,
            nod: -20,
            legs: { at: [0.11, 0.3, 0.6], heel: -35 },
            arms: { reach: [0.04, -0.2, 0.56], thumb: 'in' },
          },
        ],
        { hips: [0, 0.43, -0.28], pitch: 3, nod: -8, legs: { heel: -45 } },
        {
          hips: [0, 0.43, -0.33],
          pitch: -25,
          nod: 8,
          legs: { heel: -45 },
          arms: { reach: [0.05, -0.15, 0.22] },
        },
      ]),
    },
    {
      name: 'Elliptical trainer',
      aliases: ['Cross trainer', 'Elliptical'],
      met: 5,
      props: [PROP.elliptical()],
      steps: [
        'Step onto the pedals and hold the moving handles.',
        'Stride smoothly, pushing and pulling with your arms.',
        'Keep your weight over your whole foot.',
      ],
      mistakes: ['Slumping onto the handles.', 'Spinning with no resistance.'],
      levelNote: 'Raise the resistance a level at a time.',
      motion: cyclePose([POSE.stand, { hips: [0, 1.1, -0.03], pitch: 6 }], (cosine, sine) => ({
        rightLeg: { at: [0.11, 0.29 + 0.06 * cosine, 0.1 + 0.22 * sine] },
        leftLeg: { at: [0.11, 0.29 - 0.06 * cosine, 0.1 - 0.22 * sine] },
        rightArm: { at: [0.26, 1.4, 0.4 - 0.13 * sine], thumb: 'up' },
        leftArm: { at: [0.26, 1.4, 0.4 + 0.13 * sine], thumb: 'up' },
      })),
    },
    {
      name: 'Stair climber',
      aliases: ['Stair stepper', 'StairMaster', 'Stepper'],
      met: 8,
      props: [PROP.stairClimber()],
      steps: [
        'Step on and rest your hands lightly on the rails.',
        'Press down through one whole foot as the other rises.',
        'Keep a steady pace with your chest lifted.',
      ],
      mistakes: ['Leaning your weight on the rails.', 'Taking tiny steps on your toes.'],
      levelNote: 'Start with five minutes at a slow pace.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              hips: [0, 1.08, -0.03],
              pitch: 10,
              rightLeg: { at: [0.12, 0.42, 0.24] },
              leftLeg: { at: [0.12, 0.18, 0.17] },
              arms: { at: [0.33, 1.33, 0.28], thumb: 'forward' },
            },
          ],
        ],
        1.5,
      ),
    },
    {
      name: 'Recumbent bike',
      aliases: ['Reclined exercise bike'],
      tier: 2,
      met: 5,
      props: [RECUMBENT_BIKE],
      steps: [
        'Slide the seat until your knee is just short of straight on the far pedal.',
        'Rest against the backrest and hold the side handles.',
        'Pedal in smooth circles at a pace that lets you talk.',
      ],
      mistakes: ['Sitting so close that your knees crowd your belly.', 'Sliding down in the seat.'],
      levelNote: 'The back support makes it a comfortable choice in pregnancy or with back ache.',
      motion: cyclePose(
        [
          POSE.seated,
          {
            hips: [0, 0.56, 0],
            pitch: -18,
            nod: 14,
            arms: { at: [0.28, 0.52, 0.1], thumb: 'forward' },
          },
        ],
        (cosine, sine) => createPedalPose(RECUMBENT_CRANK, cosine, sine, -40),
        1.2,
      ),
    },
    {
      name: 'Air bike',
      aliases: ['Assault bike', 'Fan bike'],
      type: 'hiit',
      pattern: 'conditioning',
      level: 'intermediate',
      tier: 2,
      met: 10,
      pregnancy: 'modify',
      defaultSeconds: 30,
      bodyParts: ['full_body'],
      targetMuscles: ['quads', 'shoulders', 'glutes'],
      props: [AIR_BIKE],
      steps: [
        'Set the saddle at hip height and take both handles.',
        'Push and pull with your arms while you drive the pedals.',
        'Go hard for the interval, then keep the fan ticking over.',
      ],
      mistakes: [
        'Sprinting so hard at the start that you fade.',
        'Letting your arms just ride along.',
      ],
      levelNote: 'The fan resists more the faster you go, so you set the level.',
      motion: cyclePose(
        [POSE.seated, { hips: [0, 0.98, -0.05], pitch: 16, nod: -10 }],
        (cosine, sine) => [
          createPedalPose(UPRIGHT_CRANK, cosine, sine, 12),
          {
            twist: -10 * sine,
            rightArm: { at: [0.26, 1.25, 0.47 - 0.15 * sine], thumb: 'up' },
            leftArm: { at: [0.26, 1.25, 0.47 + 0.15 * sine], thumb: 'up' },
          },
        ],
        0.9,
      ),
    },
    {
      name: 'Standing bike climb',
      aliases: ['Out-of-saddle climb'],
      level: 'intermediate',
      tier: 3,
      met: 8.5,
      pregnancy: 'modify',
      defaultSeconds: 60,
      props: [STUDIO_BIKE],
      steps: [
        'Add enough resistance for the pedals to carry your weight.',
        'Rise from the saddle with your hands at the front of the bars.',
        'Press down through each foot with your hips over the pedals.',
      ],
      mistakes: ['Standing with too little resistance.', 'Leaning your weight on the handlebar.'],
      levelNote: 'Alternate thirty seconds standing with a minute seated.',
      motion: cyclePose(
        [POSE.stand, { pitch: 38, nod: -28, arms: { at: [0.2, 1.1, 0.7], thumb: 'in' } }],
        (cosine, sine) => [
          createPedalPose(UPRIGHT_CRANK, cosine, sine, 18),
          { hips: [-0.04 * sine, 1.09, 0.05] },
        ],
        1.3,
      ),
    },
    {
      name: 'Ski ergometer',
      aliases: ['SkiErg', 'Ski machine'],
      level: 'intermediate',
      tier: 2,
      met: 7,
      pregnancy: 'modify',
      defaultSeconds: 300,
      bodyParts: ['full_body'],
      targetMuscles: ['lats', 'abs', 'triceps'],
      props: [SKI_ERGOMETER],
      steps: [
        'Stand tall holding the handles above your forehead.',
        'Crunch and hinge to drive them down past your thighs.',
        'Rise and let the cords draw your arms up again.',
      ],
      mistakes: [
        'Pulling with your arms before your body moves.',
        'Squatting deeply instead of hinging.',
      ],
      levelNote: 'Begin with the damper around three.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            { legs: { at: [0.15, 0, 0.12] }, arms: { upright: true, flex: 128, bend: 35 } },
          ],
          { hips: [0, 0.86, -0.1], pitch: 26, curl: 12, arms: { flex: 45, bend: 80 } },
          {
            hips: [0, 0.78, -0.2],
            pitch: 48,
            curl: 16,
            nod: -15,
            arms: { flex: -22, abduct: 16, bend: 12 },
          },
        ],
        1.7,
      ),
    },
    {
      name: 'Arm ergometer',
      aliases: ['Arm bike', 'Upper body ergometer'],
      tier: 3,
      met: 4,
      defaultSeconds: 300,
      targetMuscles: ['shoulders', 'triceps', 'biceps'],
      props: [ARM_ERGOMETER],
      steps: [
        'Adjust the seat so that your elbow stays soft at the far point of the crank.',
        'Turn the handles in even circles, pushing and pulling.',
        'Reverse direction every couple of minutes.',
      ],
      mistakes: [
        'Setting the crank above shoulder height.',
        'Gripping so hard that your forearms tire first.',
      ],
      levelNote: 'Keeps your cardio going while a leg or foot needs rest.',
      motion: cyclePose(
        POSE.seated,
        (cosine, sine) => ({
          rightArm: { at: [0.17, 0.98 + 0.13 * cosine, 0.44 + 0.13 * sine], thumb: 'in' },
          leftArm: { at: [0.17, 0.98 - 0.13 * cosine, 0.44 - 0.13 * sine], thumb: 'in' },
        }),
        1.2,
      ),
    },
  ],
);
