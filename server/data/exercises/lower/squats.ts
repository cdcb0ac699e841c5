import {
  ARMS,
  defineFamily,
  holdPose,
  POSE,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';
import { HEAVY_LOAD_CAUTION } from './shared/cautions.ts';
import { WALL_SIT } from './shared/poses.ts';

export default defineFamily(
  { pattern: 'squat', targetMuscles: ['quads', 'glutes'], pregnancy: 'suitable' },
  [
    {
      name: 'Goblet squat',
      aliases: ['Dumbbell goblet squat'],
      tier: 1,
      props: [PROP.gobletDumbbell()],
      steps: [
        'Stand with feet shoulder-width apart and hold one dumbbell upright at your chest.',
        'Sit down between your heels until your thighs are level with the floor.',
        'Push through your whole foot to stand tall.',
      ],
      mistakes: ['Letting the weight drift away from your chest.', 'Knees caving inward.'],
      levelNote: 'Start light, and add weight once you can keep your chest up at the bottom.',
      motion: repeatPoses([[POSE.stand, POSE.feetApart, ARMS.goblet], POSE.squat]),
    },
    {
      name: 'Barbell back squat',
      aliases: ['Back squat', 'Barbell squat', 'High-bar squat'],
      tier: 1,
      level: 'intermediate',
      pregnancy: 'modify',
      met: 5,
      phaseCaution: HEAVY_LOAD_CAUTION,
      defaultReps: 8,
      view: 42,
      props: [PROP.barbell()],
      steps: [
        'Rest the bar across your upper back and step out to shoulder width.',
        'Brace, then bend hips and knees until your thighs are level with the floor.',
        'Drive up with the bar over the middle of your feet.',
      ],
      mistakes: ['Resting the bar on your neck.', 'Hips rising before your chest.'],
      levelNote: 'Learn it with the empty bar, in a rack with the safety arms set.',
      motion: repeatPoses([[POSE.stand, POSE.feetApart, ARMS.backRack], POSE.squat]),
    },
    {
      name: 'Wall sit',
      aliases: ['Wall squat hold'],
      tier: 1,
      defaultSeconds: 30,
      props: [PROP.wall(-0.42)],
      steps: [
        'Lean your back on a wall and walk your feet forward.',
        'Slide down until your knees are bent to a right angle.',
        'Hold, breathing steadily, with your weight in your heels.',
      ],
      mistakes: ['Pushing on your thighs with your hands.', 'Feet too close to the wall.'],
      levelNote: 'Sit higher to make it easier.',
      motion: holdPose([WALL_SIT, ARMS.crossed]),
    },
  ],
);
