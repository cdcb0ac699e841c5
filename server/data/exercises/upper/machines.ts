import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily({ pregnancy: 'suitable', tier: 1, view: 45 }, [
  {
    name: 'Machine chest press',
    aliases: ['Seated chest press', 'Chest press machine'],
    pattern: 'horizontal_push',
    targetMuscles: ['chest', 'triceps'],
    props: [PROP.chestPress()],
    steps: [
      'Set the seat so that the handles are level with your chest.',
      'Press forward until your arms are almost straight.',
      'Return slowly with your back on the pad.',
    ],
    mistakes: ['Shoulders rolling forward.', 'Letting the stack slam.'],
    levelNote: 'A steady way to learn pressing before free weights.',
    motion: repeatPoses([
      [
        POSE.seated,
        { pitch: -5, arms: { reach: [0.14, -0.08, 0.24], thumb: 'up', elbow: [1, -0.6, -0.6] } },
      ],
      { arms: { reach: [0.06, -0.05, 0.58] } },
    ]),
  },
  {
    name: 'Pec deck fly',
    aliases: ['Machine chest fly', 'Pec deck'],
    tier: 2,
    pattern: 'chest_fly',
    targetMuscles: ['chest', 'shoulders'],
    view: 30,
    props: [PROP.pecDeck()],
    steps: [
      'Sit tall and hold the handles out wide at chest height.',
      'Sweep them together with a soft bend in your elbows.',
      'Open slowly to a gentle stretch.',
    ],
    mistakes: ['Opening far behind your shoulders.', 'Bending your elbows to press.'],
    levelNote: 'Shorten the range if the front of your shoulder pinches.',
    motion: repeatPoses([
      [POSE.seated, { arms: { flex: 85, abduct: 78, rotate: -90, bend: 18, thumb: 'up' } }],
      { arms: { abduct: -2 } },
    ]),
  },
  {
    name: 'Machine shoulder press',
    pattern: 'vertical_push',
    targetMuscles: ['shoulders', 'triceps'],
    props: [PROP.shoulderPress()],
    steps: [
      'Set the seat so that the handles start at shoulder height.',
      'Press overhead without locking your elbows.',
      'Lower to ear level.',
    ],
    mistakes: ['Arching away from the backrest.', 'Shrugging as you press.'],
    levelNote: 'Use the palms-in handles if your shoulders prefer them.',
    motion: repeatPoses([
      [
        POSE.seated,
        { pitch: -5, arms: { reach: [0.22, 0.14, 0.1], thumb: 'in', elbow: [1, -1, 0.3] } },
      ],
      { arms: { reach: [0.14, 0.58, 0.05] } },
    ]),
  },
]);
