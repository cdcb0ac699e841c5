import {
  ARMS,
  defineFamily,
  enterPose,
  holdPose,
  POSE,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

export default defineFamily({ type: 'yoga', pregnancy: 'modify', tier: 1 }, [
  {
    name: 'Downward dog',
    aliases: ['Adho Mukha Svanasana', 'Downward-facing dog'],
    pattern: 'forward_fold',
    targetMuscles: ['hamstrings', 'calves', 'shoulders'],
    view: 78,
    steps: [
      'From hands and knees, tuck your toes and lift your hips up and back.',
      'Press the floor away and lengthen your spine.',
      'Let your heels sink as you breathe.',
    ],
    mistakes: [
      'Rounding your back to straighten your legs.',
      'Sinking your weight into your wrists.',
    ],
    levelNote: 'Bend your knees as much as you need.',
    motion: repeatPoses(
      [[POSE.downwardDog, { hips: [0, 0.76, -0.1], legs: { heel: 42 } }], POSE.downwardDog],
      3.5,
    ),
  },
  {
    name: 'Warrior II',
    aliases: ['Virabhadrasana II', 'Warrior 2'],
    pattern: 'standing_pose',
    targetMuscles: ['quads', 'glutes', 'shoulders'],
    pregnancy: 'suitable',
    isUnilateral: true,
    view: 12,
    steps: [
      'Step your feet wide and turn your front foot out.',
      'Bend your front knee over your ankle and reach your arms long.',
      'Gaze past your front hand and breathe.',
    ],
    mistakes: ['Front knee falling inward.', 'Leaning your torso over the front leg.'],
    levelNote: 'Shorten your stance for less intensity.',
    motion: enterPose([
      [
        POSE.stand,
        ARMS.hips,
        {
          rightLeg: { at: [0.66, 0, 0], toeOut: 88 },
          leftLeg: { at: [0.52, 0, 0.12], toeOut: -5 },
        },
      ],
      [ARMS.out, { hips: [-0.08, 0.63, 0], look: -70 }],
    ]),
  },
  {
    name: 'Tree pose',
    aliases: ['Vrksasana', 'Vrikshasana'],
    pattern: 'balance',
    targetMuscles: ['abductors', 'calves'],
    isUnilateral: true,
    view: 15,
    steps: [
      'Shift your weight onto one foot.',
      'Place the other sole on your inner thigh with the knee turned out.',
      'Bring your palms together and fix your gaze.',
    ],
    mistakes: ['Pressing your foot into your knee.', 'Jutting the standing hip out.'],
    levelNote: 'Rest your toes on the floor or stand by a wall at first.',
    motion: holdPose([
      POSE.stand,
      ARMS.prayer,
      {
        hips: [0.04, 0.925, 0],
        leftLeg: { at: [0.05, 0, 0.125] },
        rightLeg: { hips: [0.04, -0.24, 0.05], knee: [1, 0, 0.4], point: 40 },
      },
    ]),
  },
  {
    name: 'Cobra pose',
    aliases: ['Bhujangasana', 'Cobra stretch'],
    pattern: 'backbend',
    targetMuscles: ['lower_back', 'abs'],
    pregnancy: 'avoid',
    steps: [
      'Lie face down with your hands under your shoulders.',
      'Press your feet down and peel your chest off the floor.',
      'Keep your elbows bent and shoulders low as you breathe.',
    ],
    mistakes: ['Throwing your head back.', 'Pushing so high that your lower back pinches.'],
    levelNote: 'Lift only a little, with almost no weight in your hands, to start.',
    motion: enterPose([
      [POSE.prone, { arms: { at: [0.22, 0, 0.36], elbow: [0.3, -0.6, -1] } }],
      { pitch: 74, curl: -42, legs: { flex: -14 } },
    ]),
  },
]);
