import {
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { EZ_BAR } from './shared/props.ts';
import {
  BENT_OVER,
  FREE_HAND_ON_HIP,
  leanForward,
  SHOULDER_WIDTH,
  STAGGERED,
} from './shared/stances.ts';

const OVERHEAD_BENT: Pose = {
  nod: 8,
  arms: { chest: [0.045, 0.22, -0.22], turn: 90, elbow: [0.3, 0.7, 1] },
};
const OVERHEAD_EXTENSION: [Pose, Pose] = [
  { arms: { chest: [0.045, 0.48, -0.2] } },
  { arms: { chest: [0.045, 0.62, 0] } },
];
const BEHIND_HEAD = {
  arms: { flex: 168, abduct: 4, rotate: -8, bend: 122, turn: 90 },
} satisfies Pose;
const STRAIGHT = { arms: { bend: 6 } } satisfies Pose;
const SKULL_CRUSHER_TOP: Pose = { arms: { flex: 100, abduct: 3, bend: 5, turn: 90 } };
const SKULL_CRUSHER_BOTTOM: Pose = { arms: { flex: 104, bend: 104 } };
const KICKBACK_START = {
  arms: { upright: true, flex: -84, abduct: 10, bend: 88, turn: 90 },
} satisfies Pose;
const AT_TOWER: Pose = [POSE.stand, { hips: [0, 0.91, -0.04], pitch: 10 }];
const PUSHDOWN_START = { arms: { flex: 14, abduct: 2, bend: 108, turn: 180 } } satisfies Pose;
const PUSHDOWN_END = { arms: { flex: 22, bend: 5 } } satisfies Pose;

export default defineFamily(
  {
    pattern: 'elbow_extension',
    targetMuscles: ['triceps'],
    pregnancy: 'suitable',
    met: 3.5,
    view: 75,
  },
  [
    {
      name: 'Cable rope pushdown',
      aliases: ['Triceps rope pushdown', 'Rope pushdown'],
      pattern: 'elbow_extension',
      targetMuscles: ['triceps'],
      view: 75,
      props: [PROP.cable([0, 1.95, 0.65], 'rope')],
      tier: 1,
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
      name: 'Overhead triceps extension',
      aliases: [
        'Dumbbell overhead triceps extension',
        'Tricep extension',
        'Overhead tricep extension',
        'Standing dumbbell triceps extension',
      ],
      tier: 1,
      view: 100,
      props: [PROP.gobletDumbbell()],
      steps: [
        'Hold one dumbbell overhead with both hands cupped under its top end.',
        'Bend your elbows to lower it behind your head.',
        'Straighten your arms toward the ceiling.',
      ],
      mistakes: ['Elbows spreading wide.', 'Ribs flaring as the weight drops.'],
      levelNote: 'Tie your hair low and lower only as far as your elbows are comfortable.',
      motion: repeatPoses([[POSE.stand, OVERHEAD_BENT], ...OVERHEAD_EXTENSION]),
    },
    {
      name: 'Seated overhead triceps extension',
      aliases: ['Seated dumbbell triceps extension', 'Seated triceps press'],
      view: 100,
      props: [PROP.bench(-0.4), PROP.gobletDumbbell()],
      steps: [
        'Sit tall on a bench and lift one dumbbell above your head in both hands.',
        'Let it sink toward the back of your neck.',
        'Press it up with your upper arms still.',
      ],
      mistakes: ['Pushing your head forward.', 'Moving from the shoulders.'],
      levelNote: 'Sitting makes it easier to keep your back neutral.',
      motion: repeatPoses([[POSE.seated, OVERHEAD_BENT], ...OVERHEAD_EXTENSION]),
    },
    {
      name: 'Single-arm overhead triceps extension',
      aliases: ['One-arm dumbbell triceps extension'],
      isUnilateral: true,
      view: 95,
      props: [PROP.dumbbells('right')],
      steps: [
        'Raise a light dumbbell so that your upper arm is beside your ear.',
        'Bend that elbow to take the weight behind your head.',
        'Extend it again, and change arms after the set.',
      ],
      mistakes: ['Letting your elbow fall outward.', 'Leaning away from the weight.'],
      levelNote: 'Steady the elbow with your free hand if it wanders.',
      motion: repeatPoses([
        [POSE.stand, FREE_HAND_ON_HIP, { rightArm: BEHIND_HEAD.arms }],
        { rightArm: STRAIGHT.arms },
      ]),
    },
    {
      name: 'EZ-bar overhead triceps extension',
      aliases: ['French press', 'Seated French press'],
      level: 'intermediate',
      tier: 3,
      defaultReps: 10,
      view: 125,
      props: [PROP.bench(-0.4), EZ_BAR],
      steps: [
        'Sit and hold an EZ bar overhead by its inner bends.',
        'Lower it behind your head until your forearms pass level.',
        'Drive it back to straight arms.',
      ],
      mistakes: ['Bouncing out of the stretch.', 'Arching your lower back.'],
      levelNote: 'Warm your elbows up with pushdowns first.',
      motion: repeatPoses([
        [POSE.seated, BEHIND_HEAD, { arms: { abduct: 0, rotate: 0, bend: 112, turn: 165 } }],
        STRAIGHT,
      ]),
    },
    {
      name: 'Kettlebell overhead triceps extension',
      tier: 3,
      defaultReps: 10,
      view: 100,
      props: [PROP.kettlebell('both', 'swing')],
      steps: [
        'Hold a kettlebell by the horns and raise it overhead.',
        'Hinge at your elbows to lower the bell behind you.',
        'Lift it until your arms are long.',
      ],
      mistakes: ['Letting the bell tap your neck.', 'Loosening your grip at the top.'],
      levelNote: 'The bell sits far from your hands, so it feels heavier than it is.',
      motion: repeatPoses([[SHOULDER_WIDTH, OVERHEAD_BENT], ...OVERHEAD_EXTENSION]),
    },
    {
      name: 'Cable overhead triceps extension',
      aliases: ['Overhead rope extension'],
      view: 85,
      props: [PROP.cable([0, 1.75, -0.85], 'rope')],
      steps: [
        'Face away from the pulley in a split stance with the rope behind your head.',
        'Lean forward and straighten your arms in line with your body.',
        'Let your hands return behind your head.',
      ],
      mistakes: ['Pulling your elbows down as you extend.', 'Letting the stack arch your back.'],
      levelNote: 'Works the triceps at full stretch, so use less than for pushdowns.',
      motion: repeatPoses([
        [
          STAGGERED,
          BEHIND_HEAD,
          { pitch: 28, nod: 8, arms: { flex: 158, abduct: 0, rotate: -12, bend: 115 } },
        ],
        STRAIGHT,
      ]),
    },
    {
      name: 'Resistance band overhead triceps extension',
      aliases: ['Band overhead extension'],
      view: 100,
      props: [PROP.band('rightHeel')],
      steps: [
        'Trap a band under your back heel and hold its ends behind your head.',
        'Reach your hands to the ceiling.',
        'Bend your elbows slowly.',
      ],
      mistakes: ['Lifting the heel that holds the band.', 'Being pulled into a backbend.'],
      levelNote: 'Leave more band above your foot for less tension.',
      motion: repeatPoses([
        [STAGGERED, OVERHEAD_BENT, { pitch: 3, rightLeg: { at: [0.06, 0, -0.22], heel: 0 } }],
        OVERHEAD_EXTENSION[0],
        { arms: { chest: [0.045, 0.6, -0.12] } },
      ]),
    },
    {
      name: 'Dumbbell skull crusher',
      aliases: ['Lying dumbbell triceps extension'],
      pregnancy: 'modify',
      view: 68,
      props: [PROP.bench(), PROP.dumbbells()],
      steps: [
        'Lie on a bench with the dumbbells above your shoulders, palms facing.',
        'Bend only your elbows to lower them beside your head.',
        'Straighten your arms again.',
      ],
      mistakes: ['Upper arms swinging back and forth.', 'Lowering toward your face.'],
      levelNote: 'Tilt your arms slightly toward your head to ease your elbows.',
      motion: repeatPoses([[POSE.benchLying, SKULL_CRUSHER_TOP], SKULL_CRUSHER_BOTTOM]),
    },
    {
      name: 'EZ-bar skull crusher',
      aliases: ['Skull crusher', 'Lying triceps extension', 'Barbell skull crusher'],
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 10,
      view: 55,
      elevation: 18,
      props: [PROP.bench(), EZ_BAR],
      steps: [
        'Lie back and hold the bar overhand above your upper chest.',
        'Fold your elbows to bring it just past your forehead.',
        'Extend until your arms are straight.',
      ],
      mistakes: ['Elbows flaring into a press.', 'Lowering faster than you can stop.'],
      levelNote: 'Use collars, and finish the set with a rep to spare.',
      motion: repeatPoses([
        [POSE.benchLying, SKULL_CRUSHER_TOP, { arms: { turn: 165 } }],
        { arms: { flex: 104, bend: 92 } },
      ]),
    },
    {
      name: 'Floor skull crusher',
      aliases: ['Floor triceps extension'],
      pregnancy: 'modify',
      view: 68,
      props: [PROP.dumbbells()],
      steps: [
        'Lie on a mat with your knees bent and dumbbells pointing at the ceiling.',
        'Lower them toward the floor on either side of your head.',
        'Lift them back with your elbows still.',
      ],
      mistakes: ['Elbows drifting apart.', 'Dropping the weights onto the mat.'],
      levelNote: 'A safe first version, since the floor is right there.',
      motion: repeatPoses([[POSE.hookLying, SKULL_CRUSHER_TOP], SKULL_CRUSHER_BOTTOM]),
    },
    {
      name: 'Tate press',
      aliases: ['Elbows-out triceps extension'],
      level: 'advanced',
      tier: 3,
      pregnancy: 'modify',
      defaultReps: 10,
      view: 22,
      elevation: 24,
      props: [PROP.bench(), PROP.dumbbells()],
      steps: [
        'Lie with dumbbells over your chest, palms toward your feet.',
        'Point your elbows out and fold the weights inward until they hover over your chest.',
        'Unfold your arms to lift them.',
      ],
      mistakes: ['Resting the dumbbells on your chest.', 'Dropping your elbows into a press.'],
      levelNote: 'Start very light, since the path is unfamiliar.',
      motion: repeatPoses([
        [POSE.benchLying, { arms: { flex: 88, abduct: 12, rotate: -90, bend: 6, turn: 90 } }],
        { arms: { abduct: 58, bend: 125 } },
      ]),
    },
    {
      name: 'Dumbbell triceps kickback',
      aliases: ['Tricep kickback', 'Triceps kickback', 'Bent-over triceps extension'],
      tier: 1,
      props: [PROP.dumbbells()],
      steps: [
        'Hinge forward and lift your elbows until your upper arms are level with your back.',
        'Straighten both arms behind you.',
        'Bend them to a right angle again.',
      ],
      mistakes: ['Elbows sinking as you tire.', 'Swinging the weights from your shoulders.'],
      levelNote: 'Choose a weight that you can hold still with straight arms.',
      motion: repeatPoses([[BENT_OVER, KICKBACK_START, { pitch: 64 }], STRAIGHT]),
    },
    {
      name: 'Single-arm triceps kickback',
      aliases: ['Bench-supported triceps kickback', 'One-arm dumbbell kickback'],
      isUnilateral: true,
      props: [PROP.bench(-0.1, 0.1), PROP.dumbbells('right')],
      steps: [
        'Support one knee and hand on a bench and pin your other elbow to your side.',
        'Extend that forearm back until the arm is straight.',
        'Lower it to vertical, and change sides after the set.',
      ],
      mistakes: ['Curling the weight forward for a run-up.', 'Rotating your chest open.'],
      levelNote: 'The bench spares your lower back.',
      motion: repeatPoses([
        [
          POSE.stand,
          {
            hips: [0, 0.92, -0.22],
            pitch: 80,
            nod: -14,
            leftLeg: { upright: true, flex: 4, bend: 93, point: 62 },
            rightLeg: { at: [0.24, 0, -0.16], toeOut: 12 },
            leftArm: { at: [0.13, 0.45, 0.29], hand: 'flat' },
            rightArm: { ...KICKBACK_START.arms, flex: -90 },
          },
        ],
        { rightArm: STRAIGHT.arms },
      ]),
    },
    {
      name: 'Cable triceps kickback',
      isUnilateral: true,
      props: [PROP.cable([-0.25, 0.6, 1], 'right')],
      steps: [
        'Hinge facing a low pulley with the handle in one hand and that elbow high.',
        'Push your hand back past your hip.',
        'Let the cable bend your elbow slowly.',
      ],
      mistakes: ['Letting your elbow follow the cable forward.', 'Standing up to finish.'],
      levelNote: 'Stays hard through the whole range, unlike a dumbbell.',
      motion: repeatPoses([
        [
          BENT_OVER,
          {
            pitch: 64,
            leftArm: { touch: 'thigh', offset: [0.02, 0.03, 0.1] },
            rightArm: KICKBACK_START.arms,
          },
        ],
        { rightArm: STRAIGHT.arms },
      ]),
    },
    {
      name: 'Resistance band triceps kickback',
      aliases: ['Band triceps kickback'],
      props: [PROP.band()],
      steps: [
        'Stand on a band, hinge and draw your elbows up to your ribs.',
        'Stretch the band by straightening your arms behind you.',
        'Release only as far as a right angle.',
      ],
      mistakes: ['Using a band too heavy to lock out.', 'Bending your wrists back.'],
      levelNote: 'Hold the very ends for the lightest pull.',
      motion: repeatPoses([
        [BENT_OVER, KICKBACK_START, { pitch: 64, arms: { abduct: 14 } }],
        STRAIGHT,
      ]),
    },
    {
      name: 'Straight-bar triceps pushdown',
      aliases: ['Triceps pushdown', 'Tricep pushdown', 'Triceps pressdown', 'Cable pushdown'],
      tier: 1,
      view: 62,
      props: [PROP.cable([0, 1.95, 0.65], 'bar')],
      steps: [
        'Hold a bar on a high pulley overhand, elbows tucked.',
        'Push it down to your thighs.',
        'Let it come up to your lower chest.',
      ],
      mistakes: ['Hunching over the bar.', 'Wrists bending backward.'],
      levelNote: 'Most people can use a little more weight than with the rope.',
      motion: repeatPoses([[AT_TOWER, PUSHDOWN_START], PUSHDOWN_END]),
    },
    {
      name: 'Reverse-grip triceps pushdown',
      aliases: ['Underhand pushdown'],
      tier: 3,
      view: 62,
      props: [PROP.cable([0, 1.95, 0.65], 'bar')],
      steps: [
        'Take the bar with your palms facing up.',
        'Pull it down until your elbows are straight.',
        'Allow it to rise while your upper arms stay put.',
      ],
      mistakes: ['Letting the bar peel your fingers open.', 'Elbows sliding behind you.'],
      levelNote: 'Your grip is the limit, so keep it light.',
      motion: repeatPoses([
        [AT_TOWER, PUSHDOWN_START, { arms: { abduct: 5, turn: 0 } }],
        PUSHDOWN_END,
      ]),
    },
    {
      name: 'Single-arm cable pushdown',
      aliases: ['One-arm triceps pushdown'],
      isUnilateral: true,
      props: [PROP.cable([-0.17, 1.95, 0.65], 'right')],
      steps: [
        'Line one shoulder up with a high pulley and hold a single handle.',
        'Straighten that arm down by your side.',
        'Bend it slowly, and change arms after the set.',
      ],
      mistakes: ['Dropping your shoulder to push.', 'Turning toward the cable.'],
      levelNote: 'Shows up any difference between your arms.',
      motion: repeatPoses([
        [AT_TOWER, FREE_HAND_ON_HIP, { rightArm: PUSHDOWN_START.arms }],
        { rightArm: { ...PUSHDOWN_END.arms, flex: 16, abduct: 8 } },
      ]),
    },
    {
      name: 'Resistance band triceps pushdown',
      aliases: ['Band pushdown', 'Band triceps extension'],
      tier: 1,
      props: [PROP.band([0, 1.95, 0.65])],
      steps: [
        'Anchor a band overhead and hold it with your elbows bent at your sides.',
        'Press your hands down and slightly apart.',
        'Come back up without moving your elbows.',
      ],
      mistakes: [
        'Letting the band lift your upper arms.',
        'Stopping before your arms are straight.',
      ],
      levelNote: 'Hold higher on the band to add resistance.',
      motion: repeatPoses([
        [AT_TOWER, PUSHDOWN_START, { arms: { rotate: -12, turn: 90 } }],
        [PUSHDOWN_END, { arms: { flex: 16, abduct: 9 } }],
      ]),
    },
    {
      name: 'Machine triceps extension',
      aliases: ['Arm extension machine'],
      view: 65,
      props: [
        {
          equipment: 'machine',
          isSupport: true,
          heldBy: ['left', 'right'],
          shapes: [
            ...PROP.inclineBench().shapes,
            ...SHAPE.weightStack(0.6, 0.25, 1.3),
            SHAPE.box(
              { on: 'elbows', keyframe: 0, offset: [0, -0.04, -0.06] },
              [0.5, 0.05, 0.18],
              'pad',
              35,
            ),
            ...SHAPE.post({ on: 'elbows', keyframe: 0, offset: [0, -0.06, 0] }, 0.1),
            SHAPE.tube({ on: 'elbows', x: 0.27 }, { on: 'elbows', x: 0.45 }),
            ...[-0.27, 0.27].flatMap((x) => [
              ...SHAPE.pipe(
                [
                  { on: 'elbows', x },
                  { on: 'hands', x },
                  { on: 'hands', x: x / 2 },
                ],
                0.016,
              ),
              SHAPE.disc({ on: 'elbows', x }, 0.045, 0.04, 'dark'),
            ]),
          ],
        },
      ],
      steps: [
        'Rest your upper arms on the pad with your elbows beside the pivot.',
        'Push the handles forward and down until your arms are straight.',
        'Let them come back toward your shoulders.',
      ],
      mistakes: ['Elbows lifting from the pad.', 'Leaning your chest into the push.'],
      levelNote: 'Set the seat so that your shoulders can stay relaxed.',
      motion: repeatPoses([[POSE.seated, { arms: { flex: 55, bend: 110, turn: 90 } }], STRAIGHT]),
    },
    {
      name: 'Suspension triceps extension',
      aliases: ['TRX triceps extension', 'TRX triceps press'],
      level: 'intermediate',
      tier: 3,
      pregnancy: 'modify',
      defaultReps: 10,
      met: 4,
      props: [PROP.suspension([0, 2.3, -0.2])],
      steps: [
        'Face away from the anchor and lean on the handles with your arms at eye level.',
        'Bend your elbows until your hands are by your forehead.',
        'Press back to straight arms.',
      ],
      mistakes: ['Elbows opening sideways.', 'Hips sagging forward.'],
      levelNote: 'Walk forward for a gentler angle.',
      motion: repeatPoses([
        [POSE.stand, leanForward(22), { arms: { flex: 108, abduct: 4, bend: 6, turn: 180 } }],
        [leanForward(36), { arms: { flex: 112, bend: 105 } }],
      ]),
    },
    {
      name: 'Wall triceps extension',
      aliases: ['Wall triceps press', 'Wall skull crusher'],
      tier: 1,
      met: 3,
      view: 100,
      props: [PROP.wall(0.78)],
      steps: [
        'Place your palms on a wall at face height, shoulder-width apart, and step back.',
        'Bend your elbows down until your forearms nearly touch the wall.',
        'Push through your hands to straighten them.',
      ],
      mistakes: ['Elbows pointing out.', 'Sticking your hips back.'],
      levelNote: 'Lower your hands or step further away to progress.',
      motion: repeatPoses([
        [
          POSE.stand,
          {
            pin: ['ankles', [0, 0.075, 0]],
            pitch: 11,
            arms: {
              at: [0.15, 1.5, 0.78],
              hand: 'flat',
              fingers: 'up',
              palm: 'forward',
              elbow: [0.05, -1, 0.2],
            },
          },
        ],
        { pitch: 21 },
      ]),
    },
    {
      name: 'Sphinx push-up',
      aliases: ['Bodyweight triceps extension', 'Bodyweight skull crusher'],
      level: 'advanced',
      tier: 3,
      pregnancy: 'avoid',
      targetMuscles: ['triceps', 'abs'],
      defaultReps: 6,
      met: 5,
      steps: [
        'Start in a forearm plank with your palms flat.',
        'Press into your hands to lift both elbows at once until your arms are straight.',
        'Lower your elbows softly together.',
      ],
      mistakes: ['Piking your hips to get up.', 'Crashing onto your elbows.'],
      levelNote: 'Do it from your knees first.',
      motion: repeatPoses([
        [POSE.forearmPlank, { arms: { at: [0.15, 0, 0.77], elbow: [0.05, -1, 0.4] } }],
        { level: ['shoulders', 0.47] },
      ]),
    },
    {
      name: 'Side-lying triceps push-up',
      aliases: ['Side push-up', 'One-arm side triceps press'],
      level: 'intermediate',
      pregnancy: 'modify',
      isUnilateral: true,
      targetMuscles: ['triceps', 'obliques'],
      defaultReps: 8,
      view: 80,
      steps: [
        'Lie on your side, hug your waist with the bottom arm and plant your top hand in front of your chest.',
        'Press the floor away to lift your upper body.',
        'Lower until your shoulder almost touches.',
      ],
      mistakes: ['Rolling onto your front.', 'Kicking your legs to get up.'],
      levelNote: 'Bend your knees for a steadier base.',
      motion: repeatPoses([
        [
          POSE.sideLying,
          {
            side: -8,
            legs: { flex: 25, bend: 45 },
            leftArm: { chest: [-0.06, -0.25, 0.15], elbow: [0.2, -0.6, 1], palm: 'back' },
            rightArm: {
              at: [0.27, 0, 0.42],
              fingers: 'forward',
              palm: 'down',
              elbow: [1, -0.4, 1],
            },
          },
        ],
        { side: -52 },
      ]),
    },
  ],
);
