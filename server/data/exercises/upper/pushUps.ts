import { defineFamily, POSE, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  {
    pattern: 'horizontal_push',
    targetMuscles: ['chest', 'triceps', 'shoulders'],
    pregnancy: 'modify',
  },
  [
    {
      name: 'Push-up',
      aliases: ['Press-up'],
      tier: 1,
      level: 'intermediate',
      defaultReps: 8,
      steps: [
        'Start in a high plank with hands just wider than your shoulders.',
        'Lower your chest toward the floor with elbows angled back.',
        'Press up, keeping a straight line from head to heels.',
      ],
      mistakes: ['Hips sagging.', 'Elbows flaring straight out.'],
      levelNote: 'Put your hands on a bench or your knees down to make it easier.',
      motion: repeatPoses([POSE.highPlank, { level: ['shoulders', 0.24], nod: -14 }]),
    },
  ],
);
