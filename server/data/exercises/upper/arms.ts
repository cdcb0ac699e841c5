import { defineFamily, POSE, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily({ pregnancy: 'suitable', tier: 1, met: 3.5 }, [
  {
    name: 'Cable rope pushdown',
    aliases: ['Triceps rope pushdown'],
    pattern: 'elbow_extension',
    targetMuscles: ['triceps'],
    view: 75,
    props: [PROP.cable([0, 1.95, 0.65], 'rope')],
    steps: [
      'Face a high pulley and hold the rope with your elbows at your sides.',
      'Straighten your arms and part the ends of the rope.',
      'Let your hands rise to chest height.',
    ],
    mistakes: ['Elbows drifting forward.', 'Leaning your weight on the rope.'],
    levelNote: 'Keep it light enough that only your forearms move.',
    motion: repeatPoses([
      [
        POSE.stand,
        {
          hips: [0, 0.91, -0.04],
          pitch: 10,
          arms: { flex: 12, abduct: 4, rotate: -25, bend: 110 },
        },
      ],
      { arms: { flex: 20, bend: 5 } },
    ]),
  },
  {
    name: 'Resistance band biceps curl',
    aliases: ['Band curl'],
    pattern: 'elbow_flexion',
    targetMuscles: ['biceps', 'forearms'],
    props: [PROP.band()],
    steps: [
      'Stand on the band and hold its ends with your palms forward.',
      'Curl your hands toward your shoulders.',
      'Lower slowly against the pull.',
    ],
    mistakes: ['Swinging your elbows forward.', 'Letting the band go slack.'],
    levelNote: 'Widen your stance for more resistance.',
    motion: repeatPoses([
      [POSE.stand, { arms: { flex: 5, bend: 12, turn: 0 } }],
      { arms: { flex: 12, bend: 135 } },
    ]),
  },
]);
