import { alternateSides, ARMS, defineFamily, POSE } from '../../../tools/animation/kit.ts';

export default defineFamily(
  { pattern: 'core_rotation', targetMuscles: ['abs', 'obliques'], pregnancy: 'avoid' },
  [
    {
      name: 'Bicycle crunch',
      tier: 1,
      defaultReps: 16,
      steps: [
        'Lie on your back with hands behind your head and shoulders lifted.',
        'Draw one knee in and turn the opposite shoulder toward it as the other leg extends.',
        'Switch sides smoothly.',
      ],
      mistakes: ['Pulling on your neck.', 'Lower back arching off the floor.'],
      levelNote: 'Keep the straight leg higher to make it easier.',
      motion: alternateSides(
        [
          [
            POSE.supine,
            ARMS.behindHead,
            {
              curl: 42,
              twist: 32,
              nod: 18,
              leftLeg: { flex: 108, bend: 105 },
              rightLeg: { flex: 22, bend: 4 },
            },
          ],
        ],
        2.4,
      ),
    },
  ],
);
