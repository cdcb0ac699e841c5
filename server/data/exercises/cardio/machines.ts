import {
  alternateSides,
  cyclePose,
  defineFamily,
  POSE,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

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
      aliases: ['Exercise bike'],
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
      aliases: ['Indoor rowing'],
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
      aliases: ['Cross trainer'],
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
      aliases: ['Stair stepper'],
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
  ],
);
