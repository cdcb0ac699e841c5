import { defineFamily, loopPoses, POSE, type Pose, PROP } from '../../../tools/animation/kit.ts';

const JACK_APEX: Pose = {
  hips: [0, 1.02, 0],
  legs: { at: [0.22, 0.07, 0.11], heel: 30 },
  arms: { abduct: 88 },
};

export default defineFamily(
  {
    type: 'hiit',
    pattern: 'jump',
    targetMuscles: ['calves', 'quads'],
    bodyParts: ['full_body'],
    impact: 'high',
    pregnancy: 'avoid',
    tier: 1,
  },
  [
    {
      name: 'Jumping jack',
      view: 20,
      steps: [
        'Stand tall with your arms by your sides.',
        'Jump your feet wide and sweep your arms overhead.',
        'Jump back in and keep a steady rhythm.',
      ],
      mistakes: ['Landing with stiff knees.', 'Knees caving inward.'],
      levelNote: 'Step out one foot at a time for a low-impact version.',
      motion: loopPoses(
        [
          [POSE.stand, { hips: [0, 0.89, -0.02], arms: { turn: 20 } }],
          JACK_APEX,
          {
            hips: [0, 0.84, -0.02],
            legs: { at: [0.4, 0, 0.12], toeOut: 20 },
            arms: { abduct: 162 },
          },
          JACK_APEX,
        ],
        1.2,
      ),
    },
    {
      name: 'Jump rope',
      aliases: ['Skipping'],
      type: 'cardio',
      met: 11,
      defaultSeconds: 60,
      view: 40,
      props: [PROP.jumpRope()],
      steps: [
        'Hold the handles at hip height with elbows close.',
        'Turn the rope with your wrists.',
        'Hop just high enough to clear it, landing on the balls of your feet.',
      ],
      mistakes: ['Jumping too high.', 'Swinging from your shoulders.'],
      levelNote: 'Start with twenty-second rounds.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.9, 0],
              legs: { at: [0.08, 0, 0.125], heel: 12 },
              arms: { abduct: 18, rotate: 45, bend: 60, turn: 20 },
            },
          ],
          { hips: [0, 1.07, 0.02], legs: { at: [0.08, 0.1, 0.11], heel: 35 } },
        ],
        0.75,
      ),
    },
  ],
);
