import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  {
    pattern: 'horizontal_push',
    targetMuscles: ['chest', 'triceps', 'shoulders'],
    pregnancy: 'modify',
    tier: 1,
    defaultReps: 10,
    view: 50,
  },
  [
    {
      name: 'Barbell bench press',
      aliases: ['Bench press'],
      level: 'intermediate',
      elevation: 18,
      props: [PROP.bench(), PROP.barbell()],
      steps: [
        'Lie on the bench and hold the bar over your shoulders, hands a little wider.',
        'Lower it to the middle of your chest.',
        'Press back up with your feet planted.',
      ],
      mistakes: ['Bouncing the bar off your chest.', 'Letting your wrists bend back.'],
      levelNote: 'Use a spotter or safety arms whenever the bar is loaded.',
      motion: repeatPoses([
        [
          POSE.benchLying,
          { arms: { at: [0.32, 1.11, -0.44], thumb: 'in', elbow: [1, -0.7, -0.6] } },
        ],
        { arms: { at: [0.32, 0.72, -0.33] } },
      ]),
    },
    {
      name: 'Incline dumbbell press',
      aliases: ['Incline dumbbell bench press'],
      props: [PROP.inclineBench(), PROP.dumbbells()],
      steps: [
        'Lie back on an inclined bench with the dumbbells beside your upper chest.',
        'Press them up until your arms are straight above your shoulders.',
        'Lower slowly to a gentle stretch.',
      ],
      mistakes: ['Setting the bench too steep.', 'Arching your back off the pad.'],
      levelNote: 'Start lighter than on the flat bench.',
      motion: repeatPoses([
        [
          POSE.inclineLying,
          { arms: { reach: [0.2, 0.17, 0.1], thumb: 'in', elbow: [1, -0.8, -0.4] } },
        ],
        { arms: { reach: [0.02, 0.59, 0.03] } },
      ]),
    },
  ],
);
