import { alternateSides, defineFamily, holdPose, POSE } from '../../../tools/animation/kit.ts';

export default defineFamily(
  {
    pattern: 'core_stability',
    targetMuscles: ['abs', 'obliques'],
    pregnancy: 'modify',
    tier: 1,
    met: 3,
  },
  [
    {
      name: 'Forearm plank',
      aliases: ['Plank', 'Elbow plank'],
      defaultSeconds: 30,
      steps: [
        'Rest on your forearms with elbows under your shoulders.',
        'Step your feet back into a straight line from head to heels.',
        'Brace your middle and keep breathing.',
      ],
      mistakes: ['Hips sagging or piking.', 'Holding your breath.'],
      levelNote: 'Lower your knees to make it easier.',
      motion: holdPose(POSE.forearmPlank),
    },
    {
      name: 'Side plank',
      aliases: ['Forearm side plank'],
      elevation: 22,
      pattern: 'core_lateral',
      targetMuscles: ['obliques', 'abductors'],
      level: 'intermediate',
      isUnilateral: true,
      defaultSeconds: 20,
      view: 80,
      steps: [
        'Lie on your side with your elbow under your shoulder and feet stacked.',
        'Lift your hips into a straight line and reach your top arm up.',
        'Hold, then change sides.',
      ],
      mistakes: ['Hips dropping.', 'Sinking into the supporting shoulder.'],
      levelNote: 'Keep the bottom knee down to make it easier.',
      motion: holdPose(POSE.sidePlank),
    },
    {
      name: 'Bird dog',
      targetMuscles: ['abs', 'lower_back', 'glutes'],
      pregnancy: 'suitable',
      defaultReps: 10,
      steps: [
        'Start on hands and knees with a level back.',
        'Reach one arm forward and the opposite leg back.',
        'Return with control and change sides.',
      ],
      mistakes: ['Tipping your hips.', 'Lifting the leg so high that your back arches.'],
      levelNote: 'Move one limb at a time until you feel steady.',
      motion: alternateSides(
        [POSE.allFours, { rightLeg: { flex: -90, bend: 0, point: 30 }, leftArm: { flex: 172 } }],
        4.5,
      ),
    },
  ],
);
