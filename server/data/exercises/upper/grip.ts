import {
  defineFamily,
  holdPose,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { SHORT_BARBELL } from './shared/props.ts';
import { SHOULDER_WIDTH } from './shared/stances.ts';

const FOREARMS_ON_THIGHS: Pose = [
  POSE.seated,
  {
    pitch: 38,
    nod: -8,
    arms: { upright: true, flex: -10, abduct: 0, bend: 96, turn: 0, wrist: -45 },
  },
];
const PALMS_DOWN: Pose = { arms: { turn: 180, wrist: 50 } };
const BENCH = PROP.bench(-0.4);

export default defineFamily(
  {
    pattern: 'grip',
    targetMuscles: ['forearms'],
    pregnancy: 'suitable',
    met: 2.5,
    defaultReps: 15,
    tier: 3,
    view: 70,
  },
  [
    {
      name: 'Dumbbell wrist curl',
      aliases: ['Wrist curl', 'Forearm curl'],
      tier: 2,
      props: [BENCH, PROP.dumbbells()],
      steps: [
        'Sit with your forearms on your thighs and your hands past your knees, palms up.',
        'Let the dumbbells tip your wrists down.',
        'Curl them up as far as your wrists go.',
      ],
      mistakes: ['Forearms lifting off your legs.', 'Bouncing at the bottom.'],
      levelNote: 'Light weights and high reps suit the wrists best.',
      motion: repeatPoses([FOREARMS_ON_THIGHS, { arms: { wrist: 50 } }], 2),
    },
    {
      name: 'Dumbbell reverse wrist curl',
      aliases: ['Reverse wrist curl', 'Dumbbell wrist extension'],
      tier: 2,
      props: [BENCH, PROP.dumbbells()],
      steps: [
        'Rest your forearms on your thighs with your palms facing the floor.',
        'Raise your knuckles toward the ceiling.',
        'Lower them over three seconds.',
      ],
      mistakes: ['Using your wrist curl weight.', 'Rolling your forearms outward.'],
      levelNote: 'One kilo is a sensible start.',
      motion: repeatPoses([[FOREARMS_ON_THIGHS, PALMS_DOWN], { arms: { wrist: -40 } }], 2),
    },
    {
      name: 'Barbell wrist curl',
      view: 50,
      props: [BENCH, SHORT_BARBELL],
      steps: [
        'Sit and hold a light bar underhand, wrists just beyond your knees.',
        'Lower it by opening your wrists.',
        'Roll it up and squeeze.',
      ],
      mistakes: ['Letting the bar slip to your fingertips.', 'Helping with your elbows.'],
      levelNote: 'Use dumbbells if a straight bar twists your wrists.',
      motion: repeatPoses([FOREARMS_ON_THIGHS, { arms: { wrist: 50 } }], 2),
    },
    {
      name: 'Barbell reverse wrist curl',
      view: 50,
      level: 'intermediate',
      props: [BENCH, SHORT_BARBELL],
      steps: [
        'Hold a light bar overhand with your forearms lying along your thighs.',
        'Lift it by bending your wrists back.',
        'Let it sink below your knees.',
      ],
      mistakes: ['Jerking the bar up.', 'Elbows sliding off your legs.'],
      levelNote: 'Stop if you feel a sharp pull on the outside of your elbow.',
      motion: repeatPoses([[FOREARMS_ON_THIGHS, PALMS_DOWN], { arms: { wrist: -40 } }], 2),
    },
    {
      name: 'Dumbbell forearm rotation',
      aliases: ['Pronation and supination', 'Dumbbell wrist twist'],
      view: 30,
      props: [PROP.dumbbells()],
      steps: [
        'Hold light dumbbells with your elbows bent to right angles at your sides.',
        'Turn your palms up.',
        'Turn them slowly over to face down, and keep alternating.',
      ],
      mistakes: ['Elbows lifting to gain range.', 'Spinning the weights quickly.'],
      levelNote: 'Hold each dumbbell off centre to make it harder.',
      motion: repeatPoses([
        [POSE.stand, { arms: { flex: 4, abduct: 8, rotate: 8, bend: 86, turn: 0 } }],
        { arms: { turn: 175 } },
      ]),
    },
    {
      name: 'Dead hang',
      aliases: ['Bar hang', 'Passive hang'],
      tier: 2,
      pregnancy: 'modify',
      targetMuscles: ['forearms', 'lats'],
      defaultSeconds: 20,
      met: 3,
      view: 40,
      props: [PROP.pullUpBar()],
      steps: [
        'Take an overhand grip with your thumbs around the bar.',
        'Lift your feet and hang from straight arms.',
        'Breathe slowly, and step down before your grip fails.',
      ],
      mistakes: ['Swinging.', 'Dropping from a height at the end.'],
      levelNote: 'Keep your toes on the floor or a box to begin with.',
      motion: holdPose([POSE.hang, { hips: [0, 1, 0], arms: { at: [0.24, 2.15, 0.03] } }]),
    },
    {
      name: 'Plate pinch',
      aliases: ['Plate pinch hold'],
      defaultSeconds: 20,
      view: 50,
      props: [
        {
          equipment: 'plate',
          heldBy: ['left', 'right'],
          shapes: (['leftHand', 'rightHand'] as const).flatMap((on) => [
            SHAPE.disc({ on, offset: [0, -0.12, 0] }, 0.14, 0.03),
            SHAPE.disc({ on, offset: [0, -0.12, 0] }, 0.028, 0.036, 'steel'),
          ]),
        },
      ],
      steps: [
        'Pinch a plate in each hand, thumb on one face and fingers on the other.',
        'Stand tall with the plates clear of your legs.',
        'Squeeze for the set time and put them down.',
      ],
      mistakes: ['Hooking a finger under the rim.', 'Holding the plates above your feet.'],
      levelNote: 'Start with 2.5 or 5 kg plates and dry hands.',
      motion: holdPose([POSE.stand, { arms: { abduct: 12, bend: 5, turn: 90 } }]),
    },
    {
      name: "Farmer's hold",
      aliases: ['Dumbbell static hold'],
      targetMuscles: ['forearms', 'upper_back'],
      pregnancy: 'modify',
      defaultSeconds: 30,
      met: 3,
      view: 35,
      props: [PROP.dumbbells()],
      steps: [
        'Squat to pick up two heavy dumbbells and stand upright.',
        'Crush the handles with your shoulders level.',
        'Hold still, then bend your knees to set them down.',
      ],
      mistakes: ['Propping the weights against your thighs.', 'Letting your shoulders slump.'],
      levelNote: 'Trains your grip when there is no room to walk.',
      motion: holdPose([SHOULDER_WIDTH, { arms: { abduct: 13, bend: 4, turn: 90 } }]),
    },
  ],
);
