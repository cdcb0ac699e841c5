import {
  alternateSides,
  ARMS,
  defineFamily,
  enterPose,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';

const KNEES_BENT: Pose = [
  POSE.hookLying,
  { hips: [0, 0.1, 0], pitch: -92, legs: { at: [0.12, 0, 0.62] } },
];
const CURLED: Pose = { curl: 42, nod: 16 };
const TABLETOP: Pose = [POSE.supine, { legs: { flex: 88, abduct: 2, bend: 90 } }];
const LEGS_VERTICAL: Pose = [POSE.supine, { legs: { flex: 86, bend: 5, point: 10 } }];
const ON_BALL: Pose = [
  POSE.benchLying,
  ARMS.behindHead,
  { hips: [0, 0.6, 0.13], pitch: -64, curl: -22, legs: { at: [0.2, 0, 0.72] } },
];
const BALL = PROP.stabilityBall([0, 0.3, -0.15]);
const HANDS_AT_TEMPLES: Pose = {
  arms: { head: [0.11, 0.04, 0.1], elbow: [0.2, -0.6, 1], thumb: 'up' },
};
const KNEELING_START: Pose = [
  POSE.kneel,
  HANDS_AT_TEMPLES,
  { pitch: 25, legs: { upright: true, flex: 18, bend: 108 } },
];
const KNEELING_END: Pose = { pitch: 40, curl: 66, nod: 12 };

const CRUNCH_MACHINE: Prop = {
  equipment: 'machine',
  isSupport: true,
  heldBy: ['left', 'right'],
  shapes: [
    SHAPE.box([0, 0.415, 0.06], [0.34, 0.07, 0.36]),
    SHAPE.box([0, 0.68, -0.15], [0.3, 0.26, 0.06]),
    ...SHAPE.post([0, 0.4, 0.06]),
    ...SHAPE.weightStack(0, -0.5, 1.35),
    SHAPE.box({ on: 'shoulders', local: [0, -0.05, -0.13] }, [0.3, 0.06, 0.06]),
    ...SHAPE.pipe([[0, 0.75, -0.5], [0, 0.75, -0.2], { on: 'shoulders', local: [0, 0.08, -0.16] }]),
    ...SHAPE.pipe(
      [
        'leftHand',
        { on: 'shoulders', local: [0.2, 0.2, 0.1] },
        { on: 'shoulders', local: [0.2, 0.08, -0.16] },
        { on: 'shoulders', local: [-0.2, 0.08, -0.16] },
        { on: 'shoulders', local: [-0.2, 0.2, 0.1] },
        'rightHand',
      ],
      0.016,
    ),
  ],
};

export default defineFamily(
  { pattern: 'core_flexion', targetMuscles: ['abs'], pregnancy: 'avoid', met: 3, defaultReps: 15 },
  [
    {
      name: 'Crunch',
      aliases: ['Ab crunch', 'Abdominal crunch', 'Stomach crunch'],
      tier: 1,
      steps: [
        'Lie with knees bent, feet flat and fingertips behind your ears.',
        'Breathe out and curl your ribs toward your hips until your shoulder blades leave the floor.',
        'Lower one part of your spine at a time.',
      ],
      mistakes: [
        'Tugging your head forward with your hands.',
        'Letting your belly dome as you lift.',
      ],
      levelNote: 'Slide your hands up your thighs if your neck tires first.',
      motion: repeatPoses([[KNEES_BENT, ARMS.behindHead], CURLED], 2.2),
    },
    {
      name: 'Bicycle crunch',
      aliases: ['Bicycle kicks', 'Criss-cross', 'Pilates criss-cross'],
      tier: 1,
      pattern: 'core_rotation',
      targetMuscles: ['abs', 'obliques'],
      met: 4,
      defaultReps: 16,
      steps: [
        'Lie on your back with hands behind your head and shoulders lifted.',
        'Draw one knee in and turn the opposite shoulder toward it as the other leg extends.',
        'Switch sides smoothly.',
      ],
      mistakes: ['Pulling on your neck.', 'Lower back arching off the floor.'],
      levelNote: 'Keep the straight leg higher to make it easier.',
      motion: alternateSides(
        [
          [
            POSE.supine,
            ARMS.behindHead,
            {
              curl: 42,
              twist: 32,
              nod: 18,
              leftLeg: { flex: 108, bend: 105 },
              rightLeg: { flex: 22, bend: 4 },
            },
          ],
        ],
        2.4,
      ),
    },
    {
      name: 'Reverse crunch',
      tier: 1,
      targetMuscles: ['abs', 'hip_flexors'],
      defaultReps: 12,
      steps: [
        'Lie with arms by your sides and knees bent above your hips.',
        'Roll your knees toward your chest until your tailbone peels off the floor.',
        'Unroll slowly until your hips touch down.',
      ],
      mistakes: ['Swinging your legs for momentum.', 'Dropping your hips back down with a thud.'],
      levelNote: 'A lift of a few centimetres is enough at first.',
      motion: repeatPoses([
        [TABLETOP, { legs: { bend: 105 } }],
        { hips: [0, 0.23, -0.05], pitch: -135, curl: 48, legs: { flex: 100 } },
      ]),
    },
    {
      name: 'Cross-body crunch',
      aliases: ['Oblique crunch', 'Twisting crunch'],
      pattern: 'core_rotation',
      targetMuscles: ['obliques', 'abs'],
      tier: 1,
      defaultReps: 16,
      steps: [
        'Lie with feet flat and hands lightly behind your head.',
        'Lift one knee and curl the opposite shoulder toward it.',
        'Lower both to the floor and change sides.',
      ],
      mistakes: [
        'Folding only the elbow across instead of turning your ribs.',
        'Rolling your whole pelvis to the side.',
      ],
      levelNote: 'Leave both feet down until the twist feels smooth.',
      motion: alternateSides(
        [
          [KNEES_BENT, ARMS.behindHead],
          { curl: 45, twist: 36, nod: 14, leftLeg: { at: [0.1, 0.55, 0.36], heel: -45 } },
        ],
        3.6,
      ),
    },
    {
      name: 'Tabletop crunch',
      aliases: ['Knees-up crunch'],
      steps: [
        'Lie with knees over your hips, shins level and hands behind your head.',
        'Keep your legs still and curl your shoulders up.',
        'Lower your head while your legs stay in place.',
      ],
      mistakes: [
        'Rocking your knees in to meet your elbows.',
        'Jamming your chin into your chest.',
      ],
      levelNote: 'Rest your calves on a sofa if your hips get tired.',
      motion: repeatPoses([[TABLETOP, ARMS.behindHead], CURLED], 2.2),
    },
    {
      name: 'Vertical leg crunch',
      level: 'intermediate',
      steps: [
        'Lie with your legs pointing at the ceiling and hands behind your head.',
        'Lift your chest straight up toward your feet.',
        'Lower your shoulders and keep your legs upright.',
      ],
      mistakes: [
        'Legs drifting away so that your back arches.',
        'Closing your elbows around your face.',
      ],
      levelNote: 'Soften your knees if your hamstrings are tight.',
      motion: repeatPoses([[LEGS_VERTICAL, ARMS.behindHead], CURLED], 2.2),
    },
    {
      name: 'Toe touch crunch',
      aliases: ['Lying toe touch', 'Toe reach', 'Toe touches'],
      steps: [
        'Lie with both legs and both arms pointing up.',
        'Curl up and reach your fingertips toward your toes.',
        'Lower your shoulder blades without moving your legs.',
      ],
      mistakes: [
        'Reaching with your neck instead of your ribs.',
        'Swinging your feet toward your hands.',
      ],
      levelNote: 'Aim for your shins first and work up to your laces.',
      motion: repeatPoses(
        [
          [LEGS_VERTICAL, { arms: { reach: [0, 0.58, 0.1], palm: 'forward' } }],
          { curl: 58, nod: 5, arms: { reach: [-0.03, 0.5, 0.3] } },
        ],
        2,
      ),
    },
    {
      name: 'Long-arm crunch',
      aliases: ['Overhead crunch'],
      level: 'intermediate',
      defaultReps: 12,
      steps: [
        'Lie with knees bent and arms stretched along the floor behind you.',
        'Keep your arms beside your ears and curl your shoulders up.',
        'Lower with your arms still long.',
      ],
      mistakes: ['Throwing your arms forward to get up.', 'Ribs flaring at the bottom.'],
      levelNote: 'The long lever is demanding, so master the basic crunch first.',
      motion: repeatPoses([[KNEES_BENT, ARMS.overhead], CURLED]),
    },
    {
      name: 'Double crunch',
      level: 'intermediate',
      targetMuscles: ['abs', 'hip_flexors'],
      defaultReps: 12,
      steps: [
        'Lie with hands behind your head and bent legs hovering.',
        'Curl your shoulders and hips up together so that elbows and knees close in.',
        'Open out again without resting your feet.',
      ],
      mistakes: [
        'Moving your knees without lifting your tailbone.',
        'Arching your back as you open out.',
      ],
      levelNote: 'Tap your feet down between reps to make it easier.',
      motion: repeatPoses([
        [POSE.supine, ARMS.behindHead, { legs: { flex: 55, bend: 85 } }],
        { hips: [0, 0.13, 0], pitch: -108, curl: 65, nod: 14, legs: { flex: 100, bend: 110 } },
      ]),
    },
    {
      name: 'Heel touch',
      aliases: ['Penguin crunch', 'Alternating heel touch', 'Ankle tap crunch'],
      pattern: 'core_lateral',
      targetMuscles: ['obliques', 'abs'],
      tier: 1,
      defaultReps: 20,
      view: 50,
      elevation: 38,
      steps: [
        'Lie with knees bent, then lift your head and shoulders slightly.',
        'Bend sideways to reach one hand toward the heel on that side.',
        'Sway to the other heel, keeping your shoulders up.',
      ],
      mistakes: [
        'Stretching only your arm without bending at the waist.',
        'Straining your chin forward.',
      ],
      levelNote: 'Bring your heels closer to shorten the reach.',
      motion: alternateSides(
        [
          [
            KNEES_BENT,
            {
              curl: 28,
              side: -28,
              nod: 18,
              legs: { at: [0.16, 0, 0.5] },
              rightArm: { reach: [0.02, -0.1, 0.55], palm: 'in' },
              leftArm: { reach: [0.22, -0.1, 0.48], palm: 'in' },
            },
          ],
        ],
        1.8,
      ),
    },
    {
      name: 'Butterfly crunch',
      aliases: ['Frog crunch'],
      view: 48,
      elevation: 26,
      steps: [
        'Lie with the soles of your feet together and knees dropped open.',
        'Support your head and curl your shoulder blades off the floor.',
        'Lower while your legs stay heavy.',
      ],
      mistakes: [
        'Squeezing your knees up as you lift.',
        'Letting your lower back arch between reps.',
      ],
      levelNote: 'Move your feet further away if your inner thighs feel tight.',
      motion: repeatPoses(
        [
          [POSE.supine, ARMS.behindHead, { legs: { flex: 14, abduct: 42, rotate: 76, bend: 98 } }],
          CURLED,
        ],
        2.2,
      ),
    },
    {
      name: 'Side crunch',
      aliases: ['Side-lying oblique crunch'],
      pattern: 'core_lateral',
      targetMuscles: ['obliques'],
      isUnilateral: true,
      defaultReps: 12,
      view: 80,
      elevation: 20,
      steps: [
        'Lie on your side with knees bent and your top hand behind your head.',
        'Lift your top ribs toward your top hip.',
        'Lower slowly, finish the set and turn over.',
      ],
      mistakes: [
        'Bending your neck instead of your waist.',
        'Pushing up hard with the bottom arm.',
      ],
      levelNote: 'The range is small; feel your waist shorten.',
      motion: repeatPoses(
        [
          [
            POSE.sideLying,
            {
              legs: { flex: 35, bend: 75 },
              rightArm: ARMS.behindHead.arms,
              leftArm: { at: [-0.42, 0, 0.55], fingers: 'in', elbow: [1, -0.3, 0] },
            },
          ],
          { side: -36, tilt: -6 },
        ],
        2.2,
      ),
    },
    {
      name: 'Reach-through crunch',
      aliases: ['Crunch with reach'],
      view: 55,
      steps: [
        'Lie with knees bent and apart, hands together above your belly.',
        'Curl up and push your hands through the gap between your thighs.',
        'Roll back until your shoulders touch.',
      ],
      mistakes: ['Jerking with your arms.', 'Letting your feet lift.'],
      levelNote: 'Reach a little further each week.',
      motion: repeatPoses(
        [
          [
            KNEES_BENT,
            {
              legs: { at: [0.22, 0, 0.6], toeOut: 18 },
              arms: { reach: [-0.11, 0.24, 0.47], palm: 'down' },
            },
          ],
          { pitch: -86, curl: 55, nod: 10, arms: { reach: [-0.11, 0, 0.53] } },
        ],
        2.2,
      ),
    },
    {
      name: 'McGill curl-up',
      aliases: ['Modified curl-up'],
      pattern: 'core_stability',
      defaultReps: 6,
      steps: [
        'Lie with one knee bent, one leg straight and your hands under your lower back.',
        'Brace, then hover your head and shoulders as one piece for ten seconds.',
        'Rest, and swap legs halfway through the set.',
      ],
      mistakes: ['Flattening your back onto your hands.', 'Tucking your chin and curling high.'],
      levelNote: 'Add more short holds rather than longer ones.',
      motion: enterPose(
        [
          [
            POSE.supine,
            {
              leftLeg: { at: [0.12, 0, 0.56] },
              arms: { at: [0.13, 0, -0.12], fingers: 'in', elbow: 'out' },
            },
          ],
          { curl: 18, nod: 8 },
        ],
        3.5,
      ),
    },
    {
      name: 'Starfish crunch',
      aliases: ['Star crunch'],
      pattern: 'core_rotation',
      targetMuscles: ['abs', 'obliques', 'hip_flexors'],
      level: 'intermediate',
      defaultReps: 12,
      view: 55,
      elevation: 24,
      steps: [
        'Lie in an X with arms and legs wide.',
        'Lift one leg and reach the opposite hand up to it, raising that shoulder.',
        'Return to the X and use the other diagonal.',
      ],
      mistakes: [
        'Lifting only your arm while your shoulder stays down.',
        'Letting the leg crash to the floor.',
      ],
      levelNote: 'Bend the lifted knee and reach for your shin.',
      motion: alternateSides(
        [
          [POSE.supine, { legs: { abduct: 18 }, arms: { flex: 175, abduct: 35 } }],
          {
            curl: 52,
            twist: 28,
            leftLeg: { flex: 88, abduct: 0 },
            rightArm: { flex: 92, abduct: -5 },
            leftArm: { flex: 200, abduct: 60 },
          },
        ],
        4,
      ),
    },
    {
      name: 'Dumbbell crunch',
      aliases: ['Weighted crunch'],
      level: 'intermediate',
      defaultReps: 12,
      met: 3.8,
      props: [PROP.gobletDumbbell([1, 0, 0])],
      steps: [
        'Lie with knees bent and hold one dumbbell on straight arms above your chest.',
        'Curl up, pushing the weight toward the ceiling.',
        'Lower your shoulders and keep the weight over your chest.',
      ],
      mistakes: [
        'Letting the dumbbell drift toward your knees.',
        'Bending your elbows to fake height.',
      ],
      levelNote: 'Begin with two or three kilograms.',
      motion: repeatPoses([
        [KNEES_BENT, { arms: { reach: [-0.07, 0.58, 0.04], palm: 'in' } }],
        CURLED,
      ]),
    },
    {
      name: 'Stability ball crunch',
      aliases: ['Swiss ball crunch', 'Exercise ball crunch'],
      props: [BALL],
      steps: [
        'Sit on the ball and walk out until it supports your lower back.',
        'Let your upper back drape over it, then curl your ribs up.',
        'Lower while the ball stays still.',
      ],
      mistakes: ['Rolling the ball by bending your knees.', 'Dropping your head back unsupported.'],
      levelNote: 'Wider feet give you more balance.',
      motion: repeatPoses([ON_BALL, { curl: 36, nod: 12 }]),
    },
    {
      name: 'Stability ball oblique crunch',
      aliases: ['Swiss ball twisting crunch'],
      pattern: 'core_rotation',
      targetMuscles: ['obliques', 'abs'],
      level: 'intermediate',
      tier: 3,
      defaultReps: 12,
      props: [BALL],
      steps: [
        'Lie back on the ball with feet wide and hands behind your head.',
        'Curl up and turn one shoulder toward the opposite hip.',
        'Unwind over the ball and turn the other way.',
      ],
      mistakes: ['Hips swivelling with your shoulders.', 'Bouncing off the ball.'],
      levelNote: 'Brace your toes against a wall while you learn.',
      motion: alternateSides([ON_BALL, { curl: 34, twist: 40, nod: 10 }], 4),
    },
    {
      name: 'Kneeling cable crunch',
      aliases: ['Cable crunch', 'Rope crunch'],
      level: 'intermediate',
      tier: 1,
      met: 3.8,
      defaultReps: 12,
      view: 78,
      props: [PROP.cable([0, 1.9, 0.85], 'rope')],
      steps: [
        'Kneel facing a high pulley and hold the rope beside your head.',
        'Keep your hips still and curl your elbows toward your thighs.',
        'Uncurl until your abs feel long.',
      ],
      mistakes: [
        'Sitting back onto your heels to move the stack.',
        'Pulling the rope down with your arms.',
      ],
      levelNote: 'Choose a weight that lets your spine round fully.',
      motion: repeatPoses([KNEELING_START, KNEELING_END]),
    },
    {
      name: 'Standing cable crunch',
      level: 'intermediate',
      tier: 3,
      met: 3.8,
      defaultReps: 12,
      view: 78,
      props: [PROP.cable([0, 2.05, -0.45], 'rope')],
      steps: [
        'Stand with your back to a high pulley and the rope over your shoulders.',
        'Soften your knees and curl your chest toward your hips.',
        'Rise slowly against the pull.',
      ],
      mistakes: [
        'Bowing from the hips with a flat back.',
        'Being pulled onto your heels at the top.',
      ],
      levelNote: 'A good choice when kneeling is uncomfortable.',
      motion: repeatPoses([
        [
          POSE.stand,
          POSE.feetApart,
          {
            hips: [0, 0.89, -0.04],
            pitch: 5,
            arms: { chest: [0.11, 0.07, 0.12], elbow: [0.2, -1, 0.3], thumb: 'up' },
          },
        ],
        { hips: [0, 0.87, -0.1], pitch: 8, curl: 52, nod: 10 },
      ]),
    },
    {
      name: 'Kneeling band crunch',
      aliases: ['Resistance band crunch'],
      view: 78,
      props: [PROP.band([0, 1.85, 0.85])],
      steps: [
        'Anchor a band high, kneel facing it and hold the ends at your temples.',
        'Round your spine down against the band.',
        'Come up slowly so that the band never goes slack.',
      ],
      mistakes: ['Letting the band snap you upright.', 'Moving your hands away from your head.'],
      levelNote: 'Kneel further from the anchor for more tension.',
      motion: repeatPoses([KNEELING_START, KNEELING_END]),
    },
    {
      name: 'Ab crunch machine',
      aliases: ['Machine crunch', 'Seated crunch machine'],
      met: 3.8,
      defaultReps: 12,
      view: 75,
      props: [CRUNCH_MACHINE],
      steps: [
        'Set the seat so that the pivot is level with your waist, and hold the handles.',
        'Curl your ribs down toward your pelvis.',
        'Return until the weights almost touch.',
      ],
      mistakes: ['Hauling on the handles with your arms.', 'Sliding forward on the seat.'],
      levelNote: 'Start light enough to pause at the bottom.',
      motion: repeatPoses([
        [
          POSE.seated,
          { pitch: -4, arms: { chest: [0.2, 0.1, 0.17], elbow: [0.2, -1, 0.4], thumb: 'up' } },
        ],
        { pitch: 2, curl: 55, nod: 8 },
      ]),
    },
    {
      name: 'Decline crunch',
      level: 'intermediate',
      met: 3.8,
      defaultReps: 12,
      props: [PROP.declineBench()],
      steps: [
        'Hook your legs under the rollers and lie back on the decline bench.',
        'Curl your shoulders up while your lower back stays on the pad.',
        'Lower until your shoulder blades touch.',
      ],
      mistakes: [
        'Pulling with your legs into a full sit-up.',
        'Getting off the bench too fast after lying head-down.',
      ],
      levelNote: 'Use the shallowest slope first.',
      motion: repeatPoses([[POSE.declineLying, ARMS.behindHead], { curl: 50, nod: 14 }]),
    },
    {
      name: 'Bench reverse crunch',
      level: 'intermediate',
      tier: 3,
      targetMuscles: ['abs', 'hip_flexors'],
      defaultReps: 12,
      props: [PROP.bench(-0.42)],
      steps: [
        'Lie on a flat bench and grip its edges behind your head.',
        'Roll your bent knees toward your face, lifting your hips and lower back.',
        'Lower your spine to the pad bit by bit.',
      ],
      mistakes: ['Rolling up onto your neck.', 'Pulling so hard that your arms do the work.'],
      levelNote: 'Take three seconds to lower before you add reps.',
      motion: repeatPoses([
        [
          POSE.benchLying,
          {
            legs: { flex: 80, bend: 105 },
            arms: { at: [0.16, 0.47, -0.76], hand: 'grip', elbow: [0.4, 0.3, 1] },
          },
        ],
        { hips: [0, 0.72, -0.07], pitch: -142, curl: 54, legs: { flex: 100 } },
      ]),
    },
  ],
);
