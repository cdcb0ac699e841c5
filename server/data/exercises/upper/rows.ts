import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  {
    pattern: 'horizontal_pull',
    targetMuscles: ['lats', 'upper_back', 'biceps'],
    pregnancy: 'suitable',
    tier: 1,
  },
  [
    {
      name: 'Dumbbell row',
      aliases: ['One-arm dumbbell row', 'Single-arm dumbbell row'],
      isUnilateral: true,
      defaultReps: 10,
      view: 68,
      props: [PROP.bench(-0.1, 0.1), PROP.dumbbells('right')],
      steps: [
        'Put one knee and hand on a bench and let the dumbbell hang from the other hand.',
        'Pull your elbow back toward your hip.',
        'Lower until your arm is long again.',
      ],
      mistakes: ['Twisting your torso to lift.', 'Shrugging toward your ear.'],
      levelNote: 'Choose a weight that you can pause with at the top.',
      motion: repeatPoses([
        [
          POSE.stand,
          {
            hips: [0, 0.92, -0.22],
            pitch: 80,
            nod: -14,
            leftLeg: { upright: true, flex: 4, bend: 93, point: 62 },
            rightLeg: { at: [0.24, 0, -0.16], toeOut: 12 },
            leftArm: { at: [0.13, 0.45, 0.29], hand: 'flat' },
            rightArm: { reach: [0.05, -0.59, 0], elbow: [0.12, -1, -0.6], thumb: 'forward' },
          },
        ],
        { rightArm: { reach: [0.07, -0.25, -0.2] } },
      ]),
    },
    {
      name: 'Seated cable row',
      aliases: ['Low cable row'],
      props: [PROP.seatedRow()],
      steps: [
        'Sit tall with your feet on the plate and knees soft.',
        'Pull the handle to your lower ribs, drawing your shoulder blades together.',
        'Reach forward again without rounding your back.',
      ],
      mistakes: ['Rocking backward to move the weight.', 'Elbows flaring wide.'],
      levelNote: 'Go lighter if your torso swings.',
      motion: repeatPoses([
        [
          POSE.seated,
          {
            hips: [0, 0.45, 0],
            pitch: 10,
            legs: { at: [0.12, 0.4, 0.82], heel: -65 },
            arms: { reach: [-0.09, -0.17, 0.56], thumb: 'up' },
          },
        ],
        { pitch: -5, arms: { reach: [-0.07, -0.27, 0.2] } },
      ]),
    },
  ],
);
