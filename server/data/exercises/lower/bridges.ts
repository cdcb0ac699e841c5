import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  { pattern: 'bridge', targetMuscles: ['glutes', 'hamstrings'], pregnancy: 'modify', tier: 1 },
  [
    {
      name: 'Glute bridge',
      aliases: ['Hip bridge'],
      defaultReps: 15,
      steps: [
        'Lie on your back with knees bent and feet hip-width apart.',
        'Press through your heels and lift your hips into line with your knees and shoulders.',
        'Squeeze your glutes, then lower slowly.',
      ],
      mistakes: ['Arching your lower back at the top.', 'Pushing through your toes.'],
      levelNote: 'Pause for three seconds at the top to make it harder.',
      motion: repeatPoses([POSE.hookLying, { level: ['hips', 0.33], curl: 6 }]),
    },
    {
      name: 'Barbell hip thrust',
      level: 'intermediate',
      pregnancy: 'avoid',
      met: 5,
      defaultReps: 10,
      view: 38,
      props: [PROP.crossBench(-0.62, 0.38), PROP.barbell()],
      steps: [
        'Rest your shoulder blades on a bench with a padded bar across your hips.',
        'Drive through your heels until your torso is level with the floor.',
        'Keep your chin tucked, squeeze, and lower with control.',
      ],
      mistakes: [
        'Flaring your ribs at the top.',
        'Feet so far out that your hamstrings take over.',
      ],
      levelNote: 'Master the bodyweight version before you load the bar.',
      motion: repeatPoses([
        [
          POSE.hookLying,
          {
            pin: ['shoulders', [0, 0.47, -0.48]],
            level: ['hips', 0.18],
            nod: 15,
            legs: { at: [0.17, 0, 0.53] },
            arms: { hips: [0.3, 0.03, 0.12], thumb: 'in', elbow: [1, 0, -0.5] },
          },
        ],
        { level: ['hips', 0.48], nod: 35 },
      ]),
    },
  ],
);
