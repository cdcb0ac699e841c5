import {
  ARMS,
  defineFamily,
  enterPose,
  POSE,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

export default defineFamily(
  {
    type: 'mobility',
    pattern: 'pelvic_floor',
    targetMuscles: ['pelvic_floor'],
    pregnancy: 'suitable',
    tier: 1,
    met: 1.5,
  },
  [
    {
      name: 'Seated Kegel',
      defaultReps: 10,
      view: 40,
      props: [PROP.chair()],
      steps: [
        'Sit tall with your feet flat and your belly soft.',
        'Breathe out and gently close and lift, as if stopping wind and urine.',
        'Hold for a few seconds, then let go completely.',
      ],
      mistakes: ['Clenching your glutes or thighs.', 'Skipping the full release.'],
      levelNote: 'Start with three-second holds and build toward ten.',
      motion: enterPose([
        [POSE.seated, { arms: { touch: 'thigh', offset: [0.01, 0.1, -0.05], palm: 'down' } }],
        { squeeze: 1 },
      ]),
    },
    {
      name: 'Diaphragmatic breathing',
      aliases: ['Belly breathing'],
      pattern: 'breathing',
      targetMuscles: ['pelvic_floor', 'abs'],
      defaultSeconds: 60,
      view: 35,
      steps: [
        'Sit comfortably with your hands on your belly.',
        'Breathe in through your nose and let your belly and lower ribs widen.',
        'Breathe out slowly and feel them settle.',
      ],
      mistakes: ['Lifting your shoulders to breathe in.', 'Forcing the breath.'],
      levelNote: 'Lie on your side or back if sitting is tiring.',
      motion: repeatPoses([[POSE.crossLegged, ARMS.belly], { breath: 1, curl: -3 }], 5),
    },
  ],
);
