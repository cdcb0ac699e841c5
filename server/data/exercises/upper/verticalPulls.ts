import {
  ARMS,
  defineFamily,
  holdPose,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { HIGH_EFFORT_CAUTION } from './shared/cautions.ts';
import { createLeverMachine, HAND_BAND } from './shared/props.ts';

const CHIN_OVER_BAR: Pose = { hips: [0, 1.62, -0.05], pitch: -10, nod: -8 };
const UNDERHAND_HANG: Pose = [
  POSE.hang,
  { hips: [0, 1.04, 0], arms: { at: [0.18, 2.15, 0.03], thumb: 'out', elbow: [0.2, -0.6, 1] } },
];
const CHIN_UP_TOP: Pose = [CHIN_OVER_BAR, { hips: [0, 1.63, -0.08] }];
const BAR_OVERHEAD: Pose = [
  POSE.seated,
  { pitch: -4, arms: { at: [0.19, 1.6, 0.1], thumb: 'in', elbow: [0.4, -1, 0.6] } },
];
const BAR_AT_CHEST: Pose = { pitch: -14, arms: { at: [0.19, 1, 0.11] } };
const ARMS_HIGH: Pose = [
  POSE.stand,
  { hips: [0, 0.88, -0.13], pitch: 28, arms: { flex: 148, abduct: 2, bend: 8, turn: 180 } },
];
const ARMS_AT_THIGHS: Pose = { arms: { flex: 24 } };
const PULLDOWN_REACH = {
  arms: { reach: [0.04, 0.54, 0.27], thumb: 'in', elbow: [0.7, -1, 0.2] },
} satisfies Pose;
const PULLDOWN_FINISH = { arms: { reach: [0.14, 0.02, 0.15] } } satisfies Pose;
const PULLDOWN_SEAT: Prop = {
  equipment: 'machine',
  isSupport: true,
  heldBy: ['left', 'right'],
  shapes: [
    ...SHAPE.seat(),
    ...SHAPE.weightStack(0, 0.85, 1.95),
    SHAPE.tube([0, 1.95, 0.85], [0, 1.95, 0.12]),
    SHAPE.disc([0, 1.95, 0.12], 0.04, 0.03, 'dark'),
    SHAPE.disc({ on: 'knees', keyframe: 0, offset: [0, 0.12, -0.1] }, 0.05, 0.42, 'pad'),
    ...SHAPE.post({ on: 'knees', keyframe: 0, offset: [0, 0.12, -0.1] }, 0.1),
  ],
};
const V_HANDLE: Prop = {
  shapes: [
    ...SHAPE.pipe(['leftHand', { on: 'hands', offset: [0, 0.14, 0] }, 'rightHand'], 0.012, 'steel'),
    SHAPE.tube({ on: 'hands', offset: [0, 0.14, 0] }, [0, 1.95, 0.12], 0.005, 'dark'),
  ],
};

export default defineFamily(
  {
    pattern: 'vertical_pull',
    targetMuscles: ['lats', 'biceps', 'upper_back'],
    pregnancy: 'modify',
    view: 140,
  },
  [
    {
      name: 'Pull-up',
      level: 'advanced',
      defaultReps: 5,
      met: 6,
      props: [PROP.pullUpBar()],
      tier: 1,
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
      aliases: ['Assisted pull-up', 'Machine-assisted pull-up'],
      defaultReps: 8,
      props: [PROP.assistedPullUp()],
      tier: 1,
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
      tier: 1,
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

    {
      name: 'Chin-up',
      aliases: ['Underhand pull-up'],
      level: 'advanced',
      defaultReps: 5,
      met: 6,
      view: 50,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang with your palms toward you and hands shoulder-width apart.',
        'Pull your elbows to your ribs until your chin passes the bar.',
        'Lower to straight arms.',
      ],
      mistakes: ['Curling your shoulders forward at the top.', 'Dropping suddenly into the hang.'],
      levelNote: 'Most people get their first chin-up before their first pull-up.',
      motion: repeatPoses([UNDERHAND_HANG, CHIN_UP_TOP]),
    },
    {
      name: 'Neutral-grip pull-up',
      aliases: ['Hammer-grip pull-up', 'Parallel-grip pull-up'],
      level: 'advanced',
      defaultReps: 5,
      met: 6,
      view: 125,
      props: [
        PROP.pullUpBar(2.15, 0.22),
        {
          shapes: [-0.22, 0.22].map((x) =>
            SHAPE.tube([x, 2.15, 0.22], [x, 2.15, -0.08], 0.016, 'dark'),
          ),
        },
      ],
      steps: [
        'Hang from parallel handles with your palms facing each other.',
        'Pull until your shoulders are near your hands.',
        'Come down slowly to a full hang.',
      ],
      mistakes: ['Lifting your knees to get started.', 'Doing only the top half.'],
      levelNote: 'The gentlest grip for elbows and wrists.',
      motion: repeatPoses([
        [UNDERHAND_HANG, { arms: { at: [0.22, 2.15, 0.03], thumb: 'back' } }],
        CHIN_UP_TOP,
      ]),
    },
    {
      name: 'Wide-grip pull-up',
      level: 'advanced',
      tier: 3,
      defaultReps: 4,
      met: 6,
      view: 160,
      phaseCaution: HIGH_EFFORT_CAUTION,
      props: [PROP.pullUpBar()],
      steps: [
        'Take an overhand grip about one and a half times your shoulder width.',
        'Drive your elbows down to the sides and lift your chest toward the bar.',
        'Lower under control.',
      ],
      mistakes: ['Going so wide that the range is tiny.', 'Pulling the bar behind your head.'],
      levelNote: 'Wait until you can do five standard pull-ups.',
      motion: repeatPoses([
        [POSE.hang, { arms: { at: [0.44, 2.15, 0.03], elbow: [1, -0.7, 0.1] } }],
        CHIN_OVER_BAR,
      ]),
    },
    {
      name: 'Band-assisted pull-up',
      aliases: ['Banded pull-up'],
      level: 'intermediate',
      defaultReps: 6,
      met: 5,
      view: 120,
      props: [
        PROP.pullUpBar(),
        PROP.bandBetween([0.12, 2.15, 0.03], 'leftFoot'),
        PROP.bandBetween([-0.12, 2.15, 0.03], 'rightFoot'),
      ],
      steps: [
        'Loop a strong band over the bar and step into it from a box.',
        'Keep your legs straight and pull your chin above the bar.',
        'Lower fully, and step out one foot at a time when finished.',
      ],
      mistakes: ['Bouncing out of the bottom.', 'Letting the band slide off your feet.'],
      levelNote: 'Move to a thinner band when you reach eight reps.',
      motion: repeatPoses([
        [
          POSE.hang,
          { hips: [0, 1.06, -0.03], pitch: -6, legs: { flex: 16, abduct: -1, bend: 2, point: 0 } },
        ],
        [CHIN_OVER_BAR, { hips: [0, 1.62, -0.08] }],
      ]),
    },
    {
      name: 'Negative pull-up',
      aliases: ['Eccentric pull-up'],
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultReps: 4,
      met: 5,
      view: 125,
      isDynamic: true,
      props: [PROP.pullUpBar(), PROP.box(-0.2, 0.45)],
      steps: [
        'Stand on a box, hold the bar and hop up until your chin is over it.',
        'Bend your knees and take three to five seconds to lower to straight arms.',
        'Put your feet back on the box and hop up again.',
      ],
      mistakes: ['Falling through the last part.', 'Doing so many that your elbows ache.'],
      levelNote: 'The most direct route to a first pull-up. Keep the sets short.',
      motion: loopPoses(
        [
          [POSE.hang, { hips: [0, 1.3, -0.14], legs: { at: [0.11, 0.45, -0.05] } }],
          [CHIN_OVER_BAR, { legs: { flex: 15, bend: 60 } }],
          { hips: [0, 1.46, -0.1], pitch: -8, legs: { flex: 25, bend: 90 } },
          { hips: [0, 1.27, -0.07], pitch: -5, legs: { flex: 35, bend: 115 } },
          { hips: [0, 1.08, 0], legs: { flex: 50, bend: 135 } },
        ],
        5,
      ),
    },
    {
      name: 'Scapular pull-up',
      aliases: ['Scap pull', 'Hanging scapular depression'],
      targetMuscles: ['upper_back', 'lats', 'forearms'],
      level: 'intermediate',
      defaultReps: 8,
      met: 3.5,
      view: 155,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang with straight arms and let your shoulders rise to your ears.',
        'Pull your shoulder blades down so that your body lifts a little.',
        'Pause and sink back.',
      ],
      mistakes: ['Bending your elbows.', 'Swinging your legs.'],
      levelNote: 'Keep your toes on a box to take some weight.',
      motion: repeatPoses([
        [POSE.hang, { hips: [0, 1, 0], arms: { shrug: 0.04 } }],
        { hips: [0, 1.08, 0.04], pitch: -5, curl: -6, arms: { shrug: -0.04 } },
      ]),
    },
    {
      name: 'Flexed-arm hang',
      aliases: ['Chin-up hold', 'Chin-over-bar hold'],
      level: 'intermediate',
      tier: 3,
      defaultSeconds: 10,
      met: 4.5,
      view: 50,
      props: [PROP.pullUpBar()],
      steps: [
        'Step or jump to the top of a chin-up.',
        'Hold with your chin above the bar and elbows tight to your sides.',
        'Lower slowly when you start to slip.',
      ],
      mistakes: ['Hooking your chin on the bar.', 'Holding your breath.'],
      levelNote: 'Start with five seconds and build toward twenty.',
      motion: holdPose([UNDERHAND_HANG, CHIN_UP_TOP]),
    },
    {
      name: 'Assisted chin-up machine',
      aliases: ['Machine-assisted chin-up'],
      defaultReps: 8,
      view: 125,
      props: [PROP.assistedPullUp()],
      steps: [
        'Take a shoulder-width underhand grip and kneel on the pad.',
        'Pull your chest toward your hands.',
        'Straighten your arms, and step off only when the pad is at the top.',
      ],
      mistakes: ['Sitting back on the pad.', 'Choosing so much help that your arms barely work.'],
      levelNote: 'Start with help of about two-thirds of your body weight.',
      motion: repeatPoses([
        [UNDERHAND_HANG, { legs: { upright: true, flex: 0, bend: 90 } }],
        CHIN_UP_TOP,
      ]),
    },
    {
      name: 'Close-grip lat pulldown',
      aliases: ['V-bar pulldown', 'Neutral-grip lat pulldown'],
      pregnancy: 'suitable',
      view: 105,
      props: [PULLDOWN_SEAT, V_HANDLE],
      steps: [
        'Clip on a V-handle and sit with your arms stretched overhead, palms facing.',
        'Pull it to your breastbone with your elbows in front.',
        'Let it draw you up into a long stretch.',
      ],
      mistakes: ['Pulling down to your stomach.', 'Caving your chest to meet the handle.'],
      levelNote: 'Usually feels stronger and more comfortable than the wide grip.',
      motion: repeatPoses([
        [BAR_OVERHEAD, { arms: { at: [0.07, 1.6, 0.1], thumb: 'back' } }],
        [BAR_AT_CHEST, { arms: { at: [0.07, 0.98, 0.12] } }],
      ]),
    },
    {
      name: 'Underhand lat pulldown',
      aliases: ['Reverse-grip lat pulldown', 'Supinated pulldown'],
      pregnancy: 'suitable',
      view: 115,
      props: [PROP.latPulldown()],
      steps: [
        'Hold the bar at shoulder width with your palms toward you.',
        'Bring it to your upper chest, elbows brushing your sides.',
        'Return to straight arms.',
      ],
      mistakes: ['Curling your wrists over the bar.', 'Rocking back and forth.'],
      levelNote: 'Good practice for chin-ups.',
      motion: repeatPoses([[BAR_OVERHEAD, { arms: { thumb: 'out' } }], BAR_AT_CHEST]),
    },
    {
      name: 'Single-arm lat pulldown',
      aliases: ['One-arm cable pulldown'],
      pregnancy: 'suitable',
      isUnilateral: true,
      view: 115,
      props: [
        { ...PULLDOWN_SEAT, heldBy: ['right'] },
        {
          shapes: [
            SHAPE.tube('rightHand', [0, 1.95, 0.12], 0.005, 'dark'),
            SHAPE.tube(
              { on: 'rightHand', local: [-0.07, 0, 0] },
              { on: 'rightHand', local: [0.07, 0, 0] },
              0.016,
              'dark',
            ),
          ],
        },
      ],
      steps: [
        'Sit at the pulldown with a single handle in one raised hand.',
        'Draw that elbow down toward your hip.',
        'Reach up again, and change arms after the set.',
      ],
      mistakes: ['Crunching far to the side.', 'Letting your shoulder roll forward at the bottom.'],
      levelNote: 'Put your free hand on your side to feel the muscle work.',
      motion: repeatPoses([
        [
          POSE.seated,
          {
            pitch: -5,
            leftArm: ARMS.hips.arms,
            rightArm: { reach: [-0.02, 0.6, 0.12], thumb: 'back', elbow: [0.4, -1, 0.5] },
          },
        ],
        { rightArm: { reach: [0.07, 0.02, 0.17] } },
      ]),
    },
    {
      name: 'Kneeling cable pulldown',
      aliases: ['Kneeling lat pulldown'],
      tier: 3,
      pregnancy: 'suitable',
      view: 115,
      props: [PROP.cable([0, 2, 0.7], 'bar')],
      steps: [
        'Kneel tall in front of a high pulley and hold a bar overhead.',
        'Squeeze your glutes and pull it to your collarbones.',
        'Let it up without being lifted.',
      ],
      mistakes: ['Sitting back as you pull.', 'Arching when your arms go up.'],
      levelNote: 'A handy swap when the pulldown station is busy.',
      motion: repeatPoses([
        [POSE.kneel, PULLDOWN_REACH, { arms: { reach: [0.11, 0.53, 0.27] } }],
        { arms: { reach: [0.11, 0.02, 0.17] } },
      ]),
    },
    {
      name: 'Lever lat pulldown',
      aliases: ['Iso-lateral pulldown'],
      tier: 3,
      pregnancy: 'suitable',
      view: 125,
      props: [
        createLeverMachine(
          0.9,
          [0.34, 1.7, 0.75],
          [
            SHAPE.disc({ on: 'knees', keyframe: 0, offset: [0, 0.12, -0.1] }, 0.05, 0.42, 'pad'),
            ...SHAPE.post({ on: 'knees', keyframe: 0, offset: [0, 0.12, -0.1] }, 0.1),
          ],
        ),
      ],
      steps: [
        'Fix your thighs under the pad and take one lever in each hand.',
        'Pull both down beside your shoulders.',
        'Let them rise evenly.',
      ],
      mistakes: ['One arm leading the other.', 'Letting the levers crash at the top.'],
      levelNote: 'Separate levers stop your stronger side from taking over.',
      motion: repeatPoses([
        [POSE.seated, PULLDOWN_REACH, { pitch: -5, arms: { reach: [0.12, 0.58, 0.14] } }],
        PULLDOWN_FINISH,
      ]),
    },
    {
      name: 'Straight-arm pulldown',
      aliases: ['Cable pullover', 'Straight-arm lat pushdown', 'Lat prayer'],
      pregnancy: 'suitable',
      targetMuscles: ['lats', 'triceps'],
      met: 3.5,
      view: 75,
      props: [PROP.cable([0, 2, 1.15], 'bar')],
      steps: [
        'Face a high pulley, hinge slightly and hold the bar with long arms at head height.',
        'Sweep it down in an arc to your thighs.',
        'Let it float back up until your lats stretch.',
      ],
      mistakes: ['Bending your elbows into a pushdown.', 'Rounding your shoulders at the bottom.'],
      levelNote: 'Trains your back without tiring your biceps.',
      motion: repeatPoses([ARMS_HIGH, ARMS_AT_THIGHS]),
    },
    {
      name: 'Resistance band straight-arm pulldown',
      aliases: ['Band straight-arm pulldown'],
      pregnancy: 'suitable',
      targetMuscles: ['lats', 'triceps'],
      met: 3.5,
      view: 75,
      props: [PROP.band([0, 1.95, 1.15])],
      steps: [
        'Anchor a band above head height and step back with your arms reaching toward it.',
        'Press your straight arms down beside your legs.',
        'Raise them slowly.',
      ],
      mistakes: ['Standing up to stretch the band.', 'Letting your ribs flare at the top.'],
      levelNote: 'Move closer to the anchor if you cannot reach your thighs.',
      motion: repeatPoses([ARMS_HIGH, { arms: { flex: 12, abduct: 10 } }]),
    },
    {
      name: 'Resistance band lat pulldown',
      aliases: ['Band pulldown', 'Kneeling band pulldown'],
      tier: 1,
      pregnancy: 'suitable',
      met: 3.5,
      view: 120,
      props: [PROP.band([0, 2, 0.7])],
      steps: [
        'Fix a band high on a door or post and kneel facing it with arms raised.',
        'Pull your elbows down and out to your sides.',
        'Let the band lift your hands again slowly.',
      ],
      mistakes: [
        'Using a door that opens toward you.',
        'Pulling with your hands while your shoulders stay up.',
      ],
      levelNote: 'Sit on the floor to stretch the band further.',
      motion: repeatPoses([[POSE.kneel, PULLDOWN_REACH], PULLDOWN_FINISH]),
    },
    {
      name: 'Single-arm band pulldown',
      aliases: ['Mini band lat pulldown'],
      pregnancy: 'suitable',
      isUnilateral: true,
      met: 3,
      view: 20,
      props: [{ ...HAND_BAND, equipment: 'mini_band' }],
      steps: [
        'Hold a loop band overhead in both hands.',
        'Keep one arm still and pull the other elbow down to your ribs.',
        'Return it overhead, and swap roles after the set.',
      ],
      mistakes: ['Letting the top arm get dragged down.', 'Leaning toward the pulling side.'],
      levelNote: 'Needs no anchor, so it works anywhere.',
      motion: repeatPoses([
        [POSE.stand, { arms: { reach: [0, 0.6, 0.12], thumb: 'in', elbow: [1, -0.8, 0.2] } }],
        { rightArm: { reach: [0.2, 0.12, 0.1] } },
      ]),
    },
  ],
);
