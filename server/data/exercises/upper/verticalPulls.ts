import { defineFamily, POSE, type Pose, PROP, repeatPoses } from '../../../tools/animation/kit.ts';

const CHIN_OVER_BAR: Pose = { hips: [0, 1.62, -0.05], pitch: -10, nod: -8 };

export default defineFamily(
  {
    pattern: 'vertical_pull',
    targetMuscles: ['lats', 'biceps', 'upper_back'],
    pregnancy: 'modify',
    tier: 1,
    view: 140,
  },
  [
    {
      name: 'Pull-up',
      level: 'advanced',
      defaultReps: 5,
      met: 6,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang from the bar with an overhand grip just wider than your shoulders.',
        'Pull your elbows down until your chin clears the bar.',
        'Lower all the way with control.',
      ],
      mistakes: ['Kicking or swinging.', 'Craning your neck to reach the bar.'],
      levelNote: 'Build up with assisted or lowering-only reps.',
      motion: repeatPoses([POSE.hang, CHIN_OVER_BAR]),
    },
    {
      name: 'Assisted pull-up machine',
      defaultReps: 8,
      props: [PROP.assistedPullUp()],
      steps: [
        'Kneel on the pad and take an overhand grip.',
        'Pull until your chin is level with your hands.',
        'Lower slowly until your arms are straight.',
      ],
      mistakes: ['Letting the pad bounce you up.', 'Stopping short at the bottom.'],
      levelNote: 'More weight on the stack means more help, so reduce it over time.',
      motion: repeatPoses([
        [POSE.hang, { legs: { upright: true, flex: 0, bend: 90 } }],
        CHIN_OVER_BAR,
      ]),
    },
    {
      name: 'Lat pulldown',
      aliases: ['Wide-grip lat pulldown'],
      pregnancy: 'suitable',
      view: 125,
      props: [PROP.latPulldown()],
      steps: [
        'Sit with your thighs under the pad and take a wide overhand grip.',
        'Lean back slightly and pull the bar to your upper chest.',
        'Let it rise until your arms are long.',
      ],
      mistakes: ['Pulling the bar behind your neck.', 'Leaning far back to heave the weight.'],
      levelNote: 'Think of leading with your elbows before you add weight.',
      motion: repeatPoses([
        [
          POSE.seated,
          { pitch: -4, arms: { at: [0.36, 1.56, 0.1], thumb: 'in', elbow: [1, -1, 0] } },
        ],
        { pitch: -14, arms: { at: [0.36, 1.02, 0.08] } },
      ]),
    },
  ],
);
