import {
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const SEAT_GRIP: Pose = { arms: { hips: [0.25, -0.04, 0.06], hand: 'grip' } };

export default defineFamily({ pregnancy: 'modify', tier: 1 }, [
  {
    name: 'Leg press',
    aliases: ['45-degree leg press'],
    pattern: 'squat',
    targetMuscles: ['quads', 'glutes'],
    props: [PROP.legPress()],
    view: 72,
    steps: [
      'Sit back with your feet shoulder-width apart on the platform.',
      'Lower the sled until your knees reach a right angle.',
      'Press back up without locking your knees.',
    ],
    mistakes: ['Hips curling off the seat.', 'Heels lifting from the platform.'],
    levelNote: 'Add depth before you add plates.',
    motion: repeatPoses([
      [
        POSE.seated,
        SEAT_GRIP,
        { hips: [0, 0.45, 0], pitch: -55, nod: 20, legs: { at: [0.16, 1.13, 0.6], heel: -125 } },
      ],
      { legs: { at: [0.16, 0.91, 0.35] } },
    ]),
  },
  {
    name: 'Leg extension',
    aliases: ['Machine leg extension'],
    pattern: 'knee_extension',
    targetMuscles: ['quads'],
    props: [PROP.legExtension()],
    steps: [
      'Sit with your knees in line with the pivot and the pad above your ankles.',
      'Straighten your legs and squeeze your thighs.',
      'Lower slowly to the start.',
    ],
    mistakes: ['Kicking the weight up.', 'Lifting your hips off the seat.'],
    levelNote: 'Use a weight that you can pause with at the top.',
    motion: repeatPoses([
      [
        POSE.seated,
        SEAT_GRIP,
        { hips: [0, 0.66, 0], pitch: -10, legs: { flex: 80, bend: 95, point: 0 } },
      ],
      { legs: { bend: 6 } },
    ]),
  },
  {
    name: 'Lying leg curl',
    aliases: ['Prone leg curl'],
    pattern: 'knee_flexion',
    targetMuscles: ['hamstrings'],
    pregnancy: 'avoid',
    props: [PROP.lyingLegCurl()],
    steps: [
      'Lie face down with the roller just above your heels.',
      'Curl your heels toward your glutes.',
      'Lower until your legs are almost straight.',
    ],
    mistakes: ['Hips lifting off the pad.', 'Dropping the weight on the way down.'],
    levelNote: 'Go lighter if your lower back arches.',
    motion: repeatPoses([
      [
        POSE.prone,
        {
          hips: [0, 0.75, 0],
          pitch: 98,
          nod: -25,
          legs: { flex: 15, bend: 6, point: 5 },
          arms: { reach: [0.06, -0.28, 0.25], hand: 'grip' },
        },
      ],
      { legs: { bend: 115 } },
    ]),
  },
  {
    name: 'Hip abduction machine',
    aliases: ['Abductor machine'],
    pattern: 'hip_abduction',
    targetMuscles: ['abductors', 'glutes'],
    defaultReps: 15,
    view: 28,
    props: [PROP.hipMachine('outside')],
    steps: [
      'Sit with the pads against the outside of your knees.',
      'Push your knees apart as far as is comfortable.',
      'Bring them back without letting the stack touch down.',
    ],
    mistakes: ['Bouncing out of the start.', 'Arching away from the backrest.'],
    levelNote: 'Pause when open to make a light weight work harder.',
    motion: repeatPoses([
      [
        POSE.seated,
        SEAT_GRIP,
        {
          hips: [0, 0.62, 0],
          pitch: -12,
          legs: { upright: true, flex: 90, abduct: 3, bend: 85, point: 0 },
        },
      ],
      { legs: { abduct: 40 } },
    ]),
  },
  {
    name: 'Hack squat',
    aliases: ['Machine hack squat'],
    tier: 2,
    level: 'intermediate',
    pattern: 'squat',
    targetMuscles: ['quads', 'glutes'],
    props: [PROP.hackSquat()],
    steps: [
      'Set your back on the pad and your shoulders under the supports.',
      'Slide down until your thighs are level with the platform.',
      'Push through your whole foot to rise.',
    ],
    mistakes: ['Lower back peeling off the pad.', 'Locking your knees at the top.'],
    levelNote: 'Try the empty sled first, as it is heavy by itself.',
    motion: repeatPoses([
      [
        POSE.stand,
        ARMS.shoulderRack,
        {
          hips: [0, 0.93, -0.2],
          pitch: -30,
          nod: 15,
          arms: { hand: 'grip' },
          legs: { at: [0.17, 0.17, 0.5], heel: -20 },
        },
      ],
      { hips: [0, 0.57, 0.008] },
    ]),
  },
  {
    name: '45-degree back extension',
    aliases: ['Hyperextension'],
    tier: 2,
    pattern: 'back_extension',
    targetMuscles: ['lower_back', 'glutes', 'hamstrings'],
    pregnancy: 'avoid',
    view: 72,
    props: [PROP.backExtension()],
    steps: [
      'Set the pad just below your hip bones and cross your arms.',
      'Fold forward from your hips with a long spine.',
      'Rise until your body forms a straight line.',
    ],
    mistakes: ['Swinging past a straight line.', 'Setting the pad too high to hinge.'],
    levelNote: 'Hold a plate at your chest when fifteen feel easy.',
    motion: repeatPoses([
      [
        POSE.stand,
        ARMS.crossed,
        { hips: [0, 0.88, 0], pitch: 45, legs: { upright: true, flex: -45, point: 0 } },
      ],
      { pitch: 125 },
    ]),
  },
  {
    name: 'Standing calf raise machine',
    tier: 2,
    pattern: 'calf_raise',
    targetMuscles: ['calves'],
    defaultReps: 15,
    view: 80,
    props: [PROP.standingCalf()],
    steps: [
      'Stand under the pads with the balls of your feet on the step.',
      'Rise as high as you can onto your toes.',
      'Lower your heels below the step.',
    ],
    mistakes: ['Bouncing at the bottom.', 'Bending your knees to lift.'],
    levelNote: 'Work through the full range before you add weight.',
    motion: repeatPoses([
      [
        POSE.stand,
        ARMS.shoulderRack,
        { hips: [0, 1.2, 0], arms: { hand: 'grip' }, legs: { at: [0.11, 0.12, 0.125], heel: -15 } },
      ],
      { hips: [0, 1.2, 0.05], legs: { heel: 40 } },
    ]),
  },
]);
