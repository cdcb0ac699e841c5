import {
  ARMS,
  defineFamily,
  loopPoses,
  mirrorPose,
  POSE,
  type Pose,
  PROP,
} from '../../../tools/animation/kit.ts';
import { HEAVY_LIFT_CAUTION } from './shared/cautions.ts';

const STRIDE: Pose = {
  hips: [0, 0.9, 0],
  effort: 0.8,
  leftLeg: { at: [0.09, 0, 0.36], heel: 0 },
  rightLeg: { at: [0.09, 0, -0.17], heel: 28 },
};
const MID_STANCE: Pose = {
  hips: [0, 0.925, 0],
  effort: 0.8,
  leftLeg: { at: [0.09, 0, 0.1], heel: 0 },
  rightLeg: { at: [0.09, 0.06, 0.08], heel: 22 },
};
const AT_SIDES = { arms: { abduct: 12, bend: 4, turn: 90 } } satisfies Pose;
const OVERHEAD = {
  arms: { reach: [0.05, 0.62, 0], thumb: [-1, 0, -0.6], elbow: [1, -0.3, 0.6] },
} satisfies Pose;
const RACKED = {
  arms: { reach: [-0.02, 0.02, 0.19], thumb: [-0.4, 0, -1], elbow: [0.4, -1, 0.5] },
} satisfies Pose;
const FREE_ARM_OUT: Pose = { leftArm: { abduct: 24, bend: 10 } };

/** Walks on the spot while the arms stay in `hold`. */
function createWalk(hold: Pose): ReturnType<typeof loopPoses> {
  return loopPoses(
    [[POSE.stand, hold, STRIDE], MID_STANCE, mirrorPose(STRIDE), mirrorPose(MID_STANCE)],
    1.5,
  );
}

export default defineFamily(
  {
    pattern: 'carry',
    targetMuscles: ['forearms', 'upper_back', 'abs'],
    pregnancy: 'modify',
    met: 5,
    defaultSeconds: 30,
    canSlide: true,
    view: 50,
  },
  [
    {
      name: "Farmer's carry",
      aliases: ["Farmer's walk", 'Farmer carry', "Dumbbell farmer's carry"],
      tier: 1,
      props: [PROP.dumbbells()],
      steps: [
        'Lift two heavy dumbbells from the floor with a flat back.',
        'Walk with short, even steps and your head tall.',
        'Stop, then squat to put them down.',
      ],
      mistakes: ['Leaning forward.', 'Letting the weights swing into your legs.'],
      levelNote: 'Work toward a quarter of your body weight in each hand.',
      motion: createWalk(AT_SIDES),
    },
    {
      name: "Kettlebell farmer's carry",
      aliases: ["Kettlebell farmer's walk"],
      props: [PROP.kettlebell('left'), PROP.kettlebell('right')],
      steps: [
        'Stand between two kettlebells and pick them up by the middle of the handles.',
        'Walk steadily, holding them just clear of your legs.',
        'Turn in small steps and walk back.',
      ],
      mistakes: ['Letting the bells bump your knees.', 'Twisting sharply at the turn.'],
      levelNote: 'Thick handles tire your grip sooner than dumbbells do.',
      motion: createWalk([AT_SIDES, { arms: { abduct: 14 } }]),
    },
    {
      name: 'Suitcase carry',
      aliases: ["Single-arm farmer's carry", 'Suitcase walk'],
      tier: 1,
      isUnilateral: true,
      targetMuscles: ['obliques', 'forearms'],
      view: 35,
      props: [PROP.dumbbells('right')],
      steps: [
        'Hold one dumbbell at your side like a suitcase.',
        'Walk with your shoulders and hips level.',
        'Change hands and walk the same distance.',
      ],
      mistakes: ['Tilting toward or away from the weight.', 'Resting it on your thigh.'],
      levelNote: 'Your waist works hardest on the empty side.',
      motion: createWalk([AT_SIDES, FREE_ARM_OUT]),
    },
    {
      name: 'Goblet carry',
      targetMuscles: ['upper_back', 'abs', 'biceps'],
      props: [PROP.gobletDumbbell()],
      steps: [
        'Cup one dumbbell upright in front of your chest.',
        'Walk with your elbows tucked and your ribs over your hips.',
        'Lower it with bent knees when the time is up.',
      ],
      mistakes: ['Leaning back to shelf the weight.', 'Letting it sink to your stomach.'],
      levelNote: 'Good practice for carrying a child or shopping in front of you.',
      motion: createWalk(ARMS.goblet),
    },
    {
      name: 'Front rack carry',
      aliases: ['Double kettlebell rack carry'],
      level: 'intermediate',
      targetMuscles: ['upper_back', 'abs', 'shoulders'],
      met: 5.5,
      phaseCaution: HEAVY_LIFT_CAUTION,
      props: [PROP.kettlebell('left', 'rack'), PROP.kettlebell('right', 'rack')],
      steps: [
        'Bring two kettlebells to your chest with your fists under your chin.',
        'Walk tall while breathing into the sides of your ribs.',
        'Lower the bells one at a time.',
      ],
      mistakes: ['Elbows winging out.', 'Pushing your hips ahead of you.'],
      levelNote: 'Start with one bell and swap sides.',
      motion: createWalk(RACKED),
    },
    {
      name: "Waiter's carry",
      aliases: ["Waiter's walk", 'Single-arm overhead carry'],
      level: 'intermediate',
      isUnilateral: true,
      targetMuscles: ['shoulders', 'obliques', 'upper_back'],
      view: 40,
      props: [PROP.kettlebell('right', 'rack')],
      steps: [
        'Press a kettlebell overhead and lock your elbow.',
        'Walk slowly with your arm beside your ear.',
        'Bring it down to your shoulder and change sides.',
      ],
      mistakes: ['Letting the arm drift forward.', 'Looking up at the bell.'],
      levelNote: 'Use a weight that you can press at least five times.',
      motion: createWalk([FREE_ARM_OUT, { rightArm: OVERHEAD.arms }]),
    },
    {
      name: 'Dumbbell overhead carry',
      aliases: ['Overhead carry'],
      level: 'advanced',
      tier: 3,
      pregnancy: 'avoid',
      targetMuscles: ['shoulders', 'abs', 'upper_back'],
      met: 5.5,
      props: [PROP.dumbbells()],
      steps: [
        'Press two dumbbells to straight arms.',
        'Take small steps while reaching the weights to the ceiling.',
        'Stand still before you lower them.',
      ],
      mistakes: ['Arching your back.', 'Walking on once your elbows bend.'],
      levelNote: 'You need to reach straight overhead without flaring your ribs.',
      motion: createWalk(OVERHEAD),
    },
    {
      name: 'Bottoms-up kettlebell carry',
      level: 'intermediate',
      tier: 3,
      isUnilateral: true,
      targetMuscles: ['forearms', 'shoulders'],
      met: 4,
      view: 75,
      props: [PROP.kettlebell('right', 'swing')],
      steps: [
        'Hold a light kettlebell upside down with your elbow bent in front of you.',
        'Walk smoothly so that the bell stays balanced.',
        'Catch it with your free hand and swap sides.',
      ],
      mistakes: ['Relaxing your grip.', 'Letting your forearm tilt.'],
      levelNote: 'Choose the lightest bell, and keep it away from your face.',
      motion: createWalk({ rightArm: { flex: 72, abduct: 10, bend: 104, turn: 90 } }),
    },
  ],
);
