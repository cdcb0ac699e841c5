import {
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const STEP_BACK: Pose = [POSE.splitStance, { hips: [0, 0.78, -0.2], pitch: 14 }];

export default defineFamily(
  {
    pattern: 'lunge',
    targetMuscles: ['quads', 'glutes'],
    pregnancy: 'modify',
    isUnilateral: true,
    defaultReps: 10,
    view: 66,
  },
  [
    {
      name: 'Reverse lunge',
      aliases: ['Backward lunge'],
      tier: 1,
      steps: [
        'Stand tall with your hands on your hips.',
        'Step one foot back and lower that knee until it hovers above the floor.',
        'Push through your front heel to step back to standing.',
      ],
      mistakes: ['Taking too short a step.', 'Front knee drifting inward.'],
      levelNote: 'Hold a wall or shorten the depth while you find your balance.',
      motion: repeatPoses([[POSE.stand, ARMS.hips], STEP_BACK, POSE.lunge], 3),
    },
    {
      name: 'Dumbbell reverse lunge',
      tier: 1,
      level: 'intermediate',
      props: [PROP.dumbbells()],
      steps: [
        'Stand with a dumbbell in each hand, arms by your sides.',
        'Step back and lower until both knees are bent to about a right angle.',
        'Drive through your front foot to return, keeping the weights still.',
      ],
      mistakes: ['Swinging the dumbbells for momentum.', 'Pushing off mainly with the back foot.'],
      levelNote: 'Add weight once ten bodyweight lunges a side feel steady.',
      motion: repeatPoses(
        [[POSE.stand, ARMS.hang, { arms: { abduct: 12 } }], STEP_BACK, POSE.lunge],
        3,
      ),
    },
  ],
);
