import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  { pattern: 'hinge', targetMuscles: ['glutes', 'hamstrings'], pregnancy: 'modify' },
  [
    {
      name: 'Kettlebell swing',
      aliases: ['Russian kettlebell swing'],
      tier: 1,
      level: 'intermediate',
      met: 8,
      defaultReps: 15,
      isDynamic: true,
      props: [PROP.kettlebell('both', 'swing')],
      steps: [
        'Hinge and hike the bell back between your thighs.',
        'Snap your hips forward so that it floats to chest height.',
        'Let it fall, and hinge again as your arms meet your body.',
      ],
      mistakes: ['Squatting instead of hinging.', 'Lifting the bell with your arms.'],
      levelNote: 'Learn the kettlebell deadlift first.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            POSE.feetApart,
            POSE.bentOver,
            { pitch: 68, arms: { upright: true, flex: -28, abduct: -11, thumb: 'in' } },
          ],
          { hips: [0, 0.925, 0], pitch: -2, nod: 0, arms: { flex: 85 } },
        ],
        1.6,
      ),
    },
  ],
);
