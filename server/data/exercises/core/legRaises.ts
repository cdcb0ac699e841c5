import {
  alternateSides,
  defineFamily,
  holdPose,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';

const LEGS_LOW: Pose = [POSE.supine, { legs: { flex: 8, bend: 3, point: 40 } }];
const LEGS_HIGH: Pose = { legs: { flex: 88 } };
const ARMS_WIDE: Pose = { arms: { at: [0.64, 0, -0.4], fingers: 'out' } };
const BENCH_GRIP: Pose = [
  POSE.benchLying,
  {
    legs: { flex: 0, bend: 3, point: 40 },
    arms: { at: [0.16, 0.47, -0.76], hand: 'grip', elbow: [0.4, 0.3, 1] },
  },
];
const HANGING: Pose = [POSE.hang, { legs: { flex: 2, bend: 4 } }];
const HANGING_TUCK: Pose = {
  hips: [0, 1.1, 0.04],
  pitch: -22,
  curl: 22,
  legs: { flex: 92, bend: 105 },
};
const HANGING_PIKE: Pose = {
  hips: [0, 1.1, -0.02],
  pitch: -18,
  curl: 16,
  legs: { flex: 76, bend: 2 },
};
const ON_FOREARMS: Pose = [
  POSE.hang,
  {
    hips: [0, 1.12, 0],
    legs: { flex: 3, bend: 5 },
    arms: { reset: true, abduct: 14, bend: 90, hand: 'grip' },
  },
];
const INTENSE_CAUTION =
  'This builds a lot of pressure in your belly. With cramps or bloating, choose heel taps today.';

const CAPTAINS_CHAIR: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    SHAPE.box([0, 1.35, -0.15], [0.3, 0.6, 0.07]),
    SHAPE.disc([0, 1.2, -0.2], 0.022, 0.48, 'frame'),
    ...[-0.23, 0.23].flatMap((x) => [
      SHAPE.box([x, 1.235, 0.06], [0.1, 0.06, 0.3]),
      ...SHAPE.pipe(
        [
          [x, 0.02, 0.35],
          [x, 0.02, -0.4],
          [x, 1.2, -0.2],
          [x, 1.2, 0.32],
          [x, 1.38, 0.32],
        ],
        0.02,
      ),
    ]),
  ],
};

export default defineFamily(
  {
    pattern: 'core_flexion',
    targetMuscles: ['abs', 'hip_flexors'],
    pregnancy: 'avoid',
    level: 'intermediate',
    met: 3.8,
  },
  [
    {
      name: 'Lying leg raise',
      aliases: ['Leg raise', 'Double leg lift', 'Leg lowers'],
      tier: 1,
      steps: [
        'Lie with legs together and palms pressing down beside your hips.',
        'Raise your straight legs until they point at the ceiling.',
        'Lower only as far as your back stays on the floor.',
      ],
      mistakes: ['Lower back peeling up as the legs drop.', 'Bouncing your heels off the floor.'],
      levelNote: 'Slide your hands under your hips for support.',
      motion: repeatPoses([LEGS_LOW, LEGS_HIGH], 3),
    },
    {
      name: 'Single-leg lower',
      aliases: ['Alternating leg raise', 'Alternating leg lower'],
      level: 'beginner',
      pattern: 'core_stability',
      met: 3,
      steps: [
        'Lie with both legs pointing up and arms by your sides.',
        'Lower one leg toward the floor while the other stays upright.',
        'Bring it back and change legs.',
      ],
      mistakes: ['The top leg following the moving one.', 'Pelvis tipping forward at the bottom.'],
      levelNote: 'Bend the top knee if your hamstrings pull.',
      motion: alternateSides(
        [[LEGS_LOW, { legs: { flex: 84, bend: 8, point: 0 } }], { rightLeg: { flex: 14 } }],
        4.4,
      ),
    },
    {
      name: 'Bent-knee leg raise',
      aliases: ['Lying knee raise', 'Double heel tap'],
      level: 'beginner',
      met: 3,
      steps: [
        'Lie with knees bent and heels just off the floor.',
        'Keep the same bend and lift your knees over your hips.',
        'Lower until your heels brush the floor.',
      ],
      mistakes: ['Dropping only your feet by bending the knees more.', 'Letting your ribs lift.'],
      levelNote: 'Open the knee angle a little as you get stronger.',
      motion: repeatPoses([
        [POSE.supine, { legs: { flex: 46, bend: 88 } }],
        { legs: { flex: 96 } },
      ]),
    },
    {
      name: 'Leg raise with hip lift',
      defaultReps: 10,
      steps: [
        'Lie flat and raise your straight legs to vertical.',
        'Push your feet toward the ceiling so that your hips leave the floor.',
        'Set your hips down, then lower your legs.',
      ],
      mistakes: ['Swinging your feet over your face.', 'Landing heavily on your tailbone.'],
      levelNote: 'Learn the leg raise and the reverse crunch separately first.',
      motion: repeatPoses(
        [
          LEGS_LOW,
          LEGS_HIGH,
          { hips: [0, 0.26, -0.05], pitch: -135, curl: 44, legs: { flex: 52 } },
        ],
        3.4,
      ),
    },
    {
      name: 'Flutter kick',
      aliases: ['Flutters'],
      tier: 1,
      pattern: 'core_stability',
      defaultSeconds: 30,
      steps: [
        'Lie with your head and shoulders lifted and legs hovering.',
        'Kick up and down in small, quick strokes from your hips.',
        'Keep your lower back heavy and breathe evenly.',
      ],
      mistakes: ['Kicking from your knees.', 'Carrying on after your back has arched.'],
      levelNote: 'Raise your legs higher and rest your head to ease off.',
      motion: alternateSides(
        [[LEGS_LOW, { curl: 20, nod: 22, rightLeg: { flex: 28 }, leftLeg: { flex: 9 } }]],
        0.9,
      ),
    },
    {
      name: 'Scissor kick',
      aliases: ['Horizontal scissors', 'Leg crossovers'],
      pattern: 'core_stability',
      targetMuscles: ['abs', 'hip_flexors', 'adductors'],
      defaultSeconds: 30,
      view: 58,
      elevation: 24,
      steps: [
        'Lie with straight legs lifted a little off the floor.',
        'Open them wide, then cross one over the other.',
        'Open again and cross with the other leg on top.',
      ],
      mistakes: ['Legs sinking as you tire.', 'Hips rocking from side to side.'],
      levelNote: 'The higher your legs, the lighter the load.',
      motion: alternateSides(
        [
          [LEGS_LOW, { legs: { flex: 24, abduct: 20 } }],
          { rightLeg: { flex: 32, abduct: -13 }, leftLeg: { flex: 16, abduct: -13 } },
        ],
        2.2,
      ),
    },
    {
      name: 'Six-inch hold',
      aliases: ['Leg raise hold', 'Low leg hold'],
      pattern: 'core_stability',
      tier: 3,
      defaultSeconds: 20,
      steps: [
        'Lie with your head down and press your lower back into the floor.',
        'Lift both straight legs about a hand length.',
        'Hold them there and take short, steady breaths.',
      ],
      mistakes: ['A gap opening under your back.', 'Clenching your neck and jaw.'],
      levelNote: 'Start higher and inch down over the weeks.',
      motion: holdPose([LEGS_LOW, { legs: { flex: 12 } }]),
    },
    {
      name: 'Bench leg raise',
      aliases: ['Flat bench leg raise'],
      props: [PROP.bench(-0.45)],
      steps: [
        'Lie with your hips at the end of a bench and grip it behind your head.',
        'Lift your straight legs to vertical.',
        'Lower them until they are level with the bench.',
      ],
      mistakes: [
        'Letting your legs fall below the bench.',
        'Lying with your hips hanging off the edge.',
      ],
      levelNote: 'Keep a soft bend in your knees at first.',
      motion: repeatPoses([BENCH_GRIP, LEGS_HIGH], 3),
    },
    {
      name: 'Stability ball leg raise',
      aliases: ['Swiss ball leg lift'],
      targetMuscles: ['abs', 'adductors', 'hip_flexors'],
      defaultReps: 10,
      hasMat: true,
      props: [PROP.stabilityBall('ankles', 0.22)],
      view: 55,
      steps: [
        'Lie down and squeeze the ball between your ankles.',
        'Lift it until your feet are over your hips.',
        'Lower it to just above the floor.',
      ],
      mistakes: [
        'Relaxing the squeeze when the ball is overhead.',
        'Bouncing the ball off the floor.',
      ],
      levelNote: 'A smaller ball is easier to hold.',
      motion: repeatPoses([[LEGS_LOW, { legs: { flex: 11, abduct: 12 } }], LEGS_HIGH], 3),
    },
    {
      name: 'Dragon flag',
      level: 'advanced',
      tier: 3,
      pattern: 'core_stability',
      targetMuscles: ['abs', 'lats', 'hip_flexors'],
      defaultReps: 5,
      met: 5,
      phaseCaution: INTENSE_CAUTION,
      props: [PROP.bench(-0.45)],
      steps: [
        'Grip the bench behind your head and lift your body onto your shoulder blades.',
        'Lower in one rigid line from shoulders to toes.',
        'Stop above the bench and rise again.',
      ],
      mistakes: ['Folding at the hips.', 'Taking your weight on your neck.'],
      levelNote: 'Start with tucked knees and lowering only.',
      motion: repeatPoses(
        [
          [
            BENCH_GRIP,
            {
              pin: ['shoulders', [0, 0.55, -0.46]],
              pitch: -158,
              curl: 24,
              nod: 48,
              legs: { flex: 6 },
            },
          ],
          { pitch: -113, curl: 12, nod: 14, legs: { flex: 0 } },
        ],
        3.5,
      ),
    },
    {
      name: 'Lying windshield wiper',
      aliases: ['Straight-leg windshield wiper', 'Windshield wipers'],
      level: 'advanced',
      pattern: 'core_rotation',
      targetMuscles: ['obliques', 'abs'],
      defaultReps: 10,
      view: 22,
      elevation: 24,
      steps: [
        'Lie with arms wide and straight legs pointing up.',
        'Lower both legs to one side, stopping above the floor.',
        'Pull them back through the centre and over to the other side.',
      ],
      mistakes: ['The far shoulder lifting.', 'Feet drifting away from hip level.'],
      levelNote: 'Bend your knees to a right angle to halve the load.',
      motion: alternateSides(
        [
          [
            POSE.supine,
            ARMS_WIDE,
            { hips: [0, 0.13, 0], roll: 52, twist: -52, legs: { flex: 84, abduct: -2, bend: 4 } },
          ],
        ],
        4,
      ),
    },
    {
      name: 'Seated pike leg lift',
      aliases: ['Pike compression', 'Seated leg lift'],
      tier: 3,
      targetMuscles: ['hip_flexors', 'abs', 'quads'],
      defaultReps: 10,
      steps: [
        'Sit with straight legs and press your hands down beside your thighs.',
        'Lift both heels without leaning back.',
        'Pause, then lower them softly.',
      ],
      mistakes: ['Rocking backward to raise your legs.', 'Bending your knees.'],
      levelNote: 'Keep your hands nearer your hips, or lift one leg at a time.',
      motion: repeatPoses(
        [
          [
            POSE.longSit,
            { pitch: -4, curl: 24, legs: { point: 50 }, arms: { at: [0.23, 0, 0.2] } },
          ],
          { legs: { flex: 104 } },
        ],
        2,
      ),
    },
    {
      name: 'Chair knee lift',
      aliases: ['Seated knee lift', 'Chair knee raise'],
      level: 'beginner',
      pregnancy: 'modify',
      met: 2.5,
      defaultReps: 10,
      props: [PROP.chair(-0.08)],
      steps: [
        'Sit near the front of a steady chair and hold the sides of the seat.',
        'Lean back slightly and lift both knees as you breathe out.',
        'Lower your feet quietly.',
      ],
      mistakes: ['Slumping against the backrest.', 'Holding your breath on the lift.'],
      levelNote: 'Lift one knee at a time if you are starting out or pregnant.',
      motion: repeatPoses([
        [
          POSE.seated,
          {
            pitch: -12,
            legs: { at: [0.1, 0, 0.55] },
            arms: { at: [0.23, 0.45, -0.04], hand: 'grip' },
          },
        ],
        { pitch: -22, curl: 18, legs: { at: [0.1, 0.26, 0.5], heel: 20 } },
      ]),
    },
    {
      name: 'Hanging knee raise',
      aliases: ['Hanging knee tuck'],
      tier: 1,
      targetMuscles: ['abs', 'hip_flexors', 'forearms'],
      defaultReps: 10,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang from the bar with your shoulders gently pulled down.',
        'Draw your knees above hip height and curl your pelvis up.',
        'Lower slowly to a still hang.',
      ],
      mistakes: ['Swinging between reps.', 'Stopping before your pelvis tilts.'],
      levelNote: 'Use the captain’s chair if your grip gives out first.',
      motion: repeatPoses([HANGING, HANGING_TUCK]),
    },
    {
      name: 'Hanging leg raise',
      aliases: ['Hanging straight-leg raise'],
      level: 'advanced',
      defaultReps: 8,
      met: 4.5,
      phaseCaution: INTENSE_CAUTION,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang with your legs straight and together.',
        'Raise them to hip height or above without kicking.',
        'Take two seconds to lower them.',
      ],
      mistakes: ['Arching back to wind up.', 'Bending your arms to help.'],
      levelNote: 'Lift with bent knees and lower with straight legs to build up.',
      motion: repeatPoses([HANGING, HANGING_PIKE], 3),
    },
    {
      name: 'Hanging oblique knee raise',
      aliases: ['Hanging knee twist'],
      level: 'advanced',
      tier: 3,
      pattern: 'core_rotation',
      targetMuscles: ['obliques', 'abs'],
      defaultReps: 10,
      view: 5,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang still with your knees together.',
        'Lift your knees toward one armpit, hitching that hip.',
        'Lower to the centre and go to the other side.',
      ],
      mistakes: ['Spinning your shoulders with your knees.', 'Using a side-to-side swing.'],
      levelNote: 'Own ten strict hanging knee raises first.',
      motion: alternateSides(
        [HANGING, [HANGING_TUCK, { roll: -38, twist: 38, lean: 12, side: -14 }]],
        4.4,
      ),
    },
    {
      name: 'Toes-to-bar',
      aliases: ['T2B'],
      level: 'advanced',
      tier: 3,
      targetMuscles: ['abs', 'hip_flexors', 'lats'],
      defaultReps: 6,
      met: 6,
      phaseCaution: INTENSE_CAUTION,
      props: [PROP.pullUpBar()],
      steps: [
        'Hang with hands a little wider than your shoulders.',
        'Press the bar down with straight arms and fold until your toes reach it.',
        'Unfold under control.',
      ],
      mistakes: ['Dropping your legs into a wild swing.', 'Throwing your head back.'],
      levelNote: 'Bring your knees to your elbows as a stepping stone.',
      motion: repeatPoses(
        [
          HANGING,
          HANGING_PIKE,
          { hips: [0, 1.33, 0.26], pitch: -82, curl: 40, nod: 10, legs: { flex: 106, point: 10 } },
        ],
        3.2,
      ),
    },
    {
      name: 'Captain’s chair knee raise',
      aliases: ['Vertical knee raise', 'Captain’s chair'],
      level: 'beginner',
      props: [CAPTAINS_CHAIR],
      steps: [
        'Rest your forearms on the pads with your back against the support.',
        'Lift your knees toward your chest.',
        'Lower until your legs hang straight.',
      ],
      mistakes: [
        'Sinking until your shoulders touch your ears.',
        'Arching away from the back pad.',
      ],
      levelNote: 'Lift alternate knees if both are too heavy.',
      motion: repeatPoses([ON_FOREARMS, { legs: { flex: 108, bend: 108 } }]),
    },
    {
      name: 'Captain’s chair leg raise',
      aliases: ['Vertical leg raise'],
      defaultReps: 10,
      props: [CAPTAINS_CHAIR],
      steps: [
        'Press down through your forearms and let your legs hang long.',
        'Raise them straight until they are level with your hips.',
        'Lower slowly and stop before they swing behind you.',
      ],
      mistakes: ['Kicking up from the bottom.', 'Leaning your chest toward your legs.'],
      levelNote: 'Finish the set with bent knees when your form fades.',
      motion: repeatPoses([ON_FOREARMS, { legs: { flex: 92, bend: 2 } }], 3),
    },
    {
      name: 'L-sit',
      aliases: ['Parallel bar L-sit'],
      level: 'advanced',
      tier: 3,
      pattern: 'core_stability',
      targetMuscles: ['abs', 'hip_flexors', 'triceps'],
      defaultSeconds: 10,
      met: 4.5,
      phaseCaution: INTENSE_CAUTION,
      props: [PROP.dipBars()],
      steps: [
        'Support yourself on the bars with locked arms and shoulders pushed down.',
        'Raise your straight legs until they are level.',
        'Hold, then lower before your arms give way.',
      ],
      mistakes: ['Shrugging.', 'Letting your legs droop while you count.'],
      levelNote: 'Hold a tuck, then extend one leg at a time.',
      motion: holdPose([
        POSE.hang,
        {
          hips: [0, 1.25, -0.1],
          pitch: 0,
          curl: 14,
          legs: { upright: true, flex: 90, bend: 0, point: 55 },
          arms: { at: [0.27, 1.11, 0], thumb: 'forward', elbow: 'back' },
        },
      ]),
    },
  ],
);
