import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  {
    pattern: 'hip_abduction',
    targetMuscles: ['abductors', 'glutes'],
    pregnancy: 'suitable',
    defaultReps: 15,
  },
  [
    {
      name: 'Side-lying leg lift',
      aliases: ['Side-lying hip abduction'],
      tier: 1,
      met: 3,
      isUnilateral: true,
      view: 80,
      steps: [
        'Lie on your side with your legs long and hips stacked.',
        'Lift your top leg with the toes pointing forward.',
        'Lower it slowly without rolling back.',
      ],
      mistakes: ['Turning your toes to the ceiling.', 'Hitching your hip toward your ribs.'],
      levelNote: 'Bend the bottom knee for a steadier base.',
      motion: repeatPoses([POSE.sideLying, { rightLeg: { abduct: 38 } }]),
    },
    {
      name: 'Banded clamshell',
      tier: 1,
      met: 3,
      isUnilateral: true,
      view: 80,
      elevation: 24,
      props: [PROP.miniBand()],
      steps: [
        'Lie on your side with a mini band above your bent knees.',
        'Keep your feet together and open your top knee.',
        'Close slowly against the pull of the band.',
      ],
      mistakes: ['Rolling your top hip backward.', 'Letting the band snap your knees shut.'],
      levelNote: 'Drop the band if your hips start to rock.',
      motion: repeatPoses([
        [
          POSE.sideLying,
          {
            leftLeg: { hips: [0.08, -0.6, 0], knee: 'forward' },
            rightLeg: { hips: [0.01, -0.6, 0], knee: [-0.1, 0, 1] },
          },
        ],
        { rightLeg: { knee: [1, 0, 0.8] } },
      ]),
    },
  ],
);
