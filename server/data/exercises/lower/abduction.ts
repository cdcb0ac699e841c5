import {
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';
import { LEFT_LEG_STANCE, SEAT_GRIP } from './shared/poses.ts';
import { createDumbbellAlong } from './shared/props.ts';

const CLAM_CLOSED: Pose = [
  POSE.sideLying,
  {
    leftLeg: { hips: [0.08, -0.6, 0], knee: 'forward' },
    rightLeg: { hips: [0.01, -0.6, 0], knee: [-0.1, 0, 1] },
  },
];
const CLAM_OPEN: Pose = { rightLeg: { knee: [1, 0, 0.8] } };
const KNEE_SIDE_PLANK: Pose = [
  POSE.sidePlank,
  {
    pin: ['leftKnee', [-0.05, 0.06, -0.3]],
    pitch: 72,
    legs: { flex: 15, abduct: 0, bend: 90, point: 20 },
    leftLeg: { abduct: 4 },
    rightLeg: { abduct: -5 },
    rightArm: ARMS.hips.arms,
  },
];
const HYDRANT_START: Pose = [POSE.allFours, { rightLeg: { abduct: 6, bend: 100, point: 45 } }];
const HYDRANT_TOP: Pose = { roll: -6, rightLeg: { abduct: 74, bend: 92 } };
const RIGHT_FOOT_LIFTED: Pose = [
  LEFT_LEG_STANCE,
  ARMS.hips,
  { rightLeg: { at: [0.09, 0.035, 0.125] } },
];
const RIGHT_LEG_OUT: Pose = { lean: 5, rightLeg: { at: [0.53, 0.17, 0.1] } };
const HALF_SQUAT: Pose = [
  POSE.stand,
  ARMS.prayer,
  POSE.quarterSquat,
  { hips: [0, 0.76, -0.14], pitch: 26, legs: { at: [0.15, 0, 0.125] } },
];

export default defineFamily(
  {
    pattern: 'hip_abduction',
    targetMuscles: ['abductors', 'glutes'],
    pregnancy: 'suitable',
    defaultReps: 15,
    met: 3,
    isUnilateral: true,
  },
  [
    {
      name: 'Side-lying leg lift',
      aliases: ['Side-lying hip abduction', 'Side leg raise', 'Side-lying leg raise'],
      tier: 1,
      view: 80,
      steps: [
        'Lie on your side with your legs long and hips stacked.',
        'Lift your top leg with the toes pointing forward.',
        'Lower it slowly without rolling back.',
      ],
      mistakes: ['Turning your toes to the ceiling.', 'Hitching your hip toward your ribs.'],
      levelNote: 'Bend the bottom knee for a steadier base.',
      motion: repeatPoses([POSE.sideLying, { rightLeg: { abduct: 38 } }]),
    },
    {
      name: 'Banded side-lying leg lift',
      aliases: ['Banded side-lying hip abduction'],
      view: 80,
      props: [PROP.miniBand('Shin')],
      steps: [
        'Lie on your side with a mini band below your knees.',
        'Press the top leg up and slightly back, heel leading.',
        'Lower it against the pull.',
      ],
      mistakes: ['Letting the leg drift in front of you.', 'Lifting the bottom leg along with it.'],
      levelNote: 'Slide the band toward your ankles to make it harder.',
      motion: repeatPoses([POSE.sideLying, { rightLeg: { abduct: 28, flex: -5 } }]),
    },
    {
      name: 'Dumbbell side-lying leg lift',
      aliases: ['Weighted side-lying hip abduction'],
      level: 'intermediate',
      defaultReps: 12,
      met: 3.5,
      view: 78,
      elevation: 18,
      props: [
        createDumbbellAlong((distance) => ({ on: 'rightThigh', local: [-0.125, 0.08, distance] })),
      ],
      steps: [
        'Lie on your side and hold a dumbbell against the outside of your top thigh.',
        'Raise that leg under the weight, keeping the knee straight.',
        'Lower it until it hovers over the other.',
      ],
      mistakes: ['Lifting the dumbbell with your arm.', 'Resting it on the side of your knee.'],
      levelNote: 'The further down your thigh it sits, the heavier it feels.',
      motion: repeatPoses([
        [
          POSE.sideLying,
          { rightArm: { touch: 'thigh', offset: [0, 0.14, 0.09], hand: 'grip', elbow: 'out' } },
        ],
        { rightLeg: { abduct: 28 } },
      ]),
    },
    {
      name: 'Clamshell',
      aliases: ['Clam', 'Side-lying clam'],
      tier: 1,
      view: 80,
      elevation: 24,
      steps: [
        'Lie on your side with your knees bent and heels in line with your spine.',
        'Keep your feet touching and lift the top knee.',
        'Pause before your pelvis moves, then close.',
      ],
      mistakes: ['Rocking backward to open wider.', 'Drawing your knees too far up.'],
      levelNote: 'Lie with your back to a wall to keep your hips stacked.',
      motion: repeatPoses([CLAM_CLOSED, CLAM_OPEN]),
    },
    {
      name: 'Banded clamshell',
      tier: 1,
      view: 80,
      elevation: 24,
      props: [PROP.miniBand()],
      steps: [
        'Lie on your side with a mini band above your bent knees.',
        'Keep your feet together and open your top knee.',
        'Close slowly against the pull of the band.',
      ],
      mistakes: ['Rolling your top hip backward.', 'Letting the band snap your knees shut.'],
      levelNote: 'Drop the band if your hips start to rock.',
      motion: repeatPoses([CLAM_CLOSED, CLAM_OPEN]),
    },
    {
      name: 'Reverse clamshell',
      view: 110,
      elevation: 20,
      steps: [
        'Lie on your side with your knees bent and stacked.',
        'Keep your knees together and lift the top foot toward the ceiling.',
        'Lower it onto the other foot.',
      ],
      mistakes: ['Letting your knees separate.', 'Rolling your chest forward.'],
      levelNote: 'It trains inward hip rotation, so expect a small range.',
      motion: repeatPoses([
        [POSE.sideLying, { legs: { flex: 40, bend: 90 } }],
        { rightLeg: { rotate: -40 } },
      ]),
    },
    {
      name: 'Side plank clamshell',
      aliases: ['Side-lying hip raise'],
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 10,
      met: 4,
      view: 80,
      elevation: 18,
      targetMuscles: ['abductors', 'glutes', 'obliques'],
      steps: [
        'Prop yourself on one forearm with your knees bent and stacked.',
        'Push through the bottom knee to lift your hips as the top knee opens.',
        'Close the knee and lower your hips together.',
      ],
      mistakes: ['Sinking into your shoulder.', 'Leaving your hips folded behind you.'],
      levelNote: 'Both hips work at once, so master the plain clamshell first.',
      motion: repeatPoses(
        [
          [
            KNEE_SIDE_PLANK,
            { pitch: 78, side: -28, leftLeg: { abduct: -14 }, rightLeg: { abduct: 10 } },
          ],
          { pitch: 76, side: 0, leftLeg: { abduct: 4 }, rightLeg: { abduct: 24, rotate: 48 } },
        ],
        2.8,
      ),
    },
    {
      name: 'Fire hydrant',
      aliases: ['Quadruped hip abduction'],
      tier: 1,
      met: 3.5,
      view: 32,
      elevation: 22,
      steps: [
        'Start on all fours with your back flat.',
        'Lift one bent knee out to the side.',
        'Lower it without shifting your weight.',
      ],
      mistakes: ['Tipping your whole body away.', 'Bending the opposite elbow.'],
      levelNote: 'Lift only as high as your hips stay level.',
      motion: repeatPoses([HYDRANT_START, HYDRANT_TOP], 2.2),
    },
    {
      name: 'Banded fire hydrant',
      met: 3.5,
      defaultReps: 12,
      view: 32,
      elevation: 22,
      props: [PROP.miniBand()],
      steps: [
        'Come onto all fours with a mini band above your knees.',
        'Pull one knee sideways against it.',
        'Hold for a second and return slowly.',
      ],
      mistakes: ['Letting the supporting knee slide.', 'Twisting your spine for height.'],
      levelNote: 'Expect less range than without the band.',
      motion: repeatPoses([HYDRANT_START, [HYDRANT_TOP, { rightLeg: { abduct: 52 } }]], 2.2),
    },
    {
      name: 'Fire hydrant with kick',
      aliases: ['Fire hydrant kick-out'],
      level: 'intermediate',
      pregnancy: 'modify',
      met: 4,
      defaultReps: 10,
      view: 32,
      elevation: 22,
      steps: [
        'From all fours, raise one knee out to the side.',
        'Straighten the leg without letting the thigh drop.',
        'Bend it again, then lower.',
      ],
      mistakes: ['Snapping the knee.', 'Collapsing toward the supporting side.'],
      levelNote: 'Kick lower or further back if your hip cramps.',
      motion: repeatPoses(
        [HYDRANT_START, HYDRANT_TOP, [HYDRANT_TOP, { rightLeg: { bend: 4 } }]],
        3.4,
      ),
    },
    {
      name: 'Standing hip abduction',
      aliases: ['Standing side leg raise', 'Standing side leg lift'],
      tier: 1,
      view: 15,
      steps: [
        'Stand on one leg with your hands on your hips.',
        'Lift the other leg out to the side, toes forward.',
        'Lower it slowly without putting weight on it.',
      ],
      mistakes: ['Leaning your torso the other way.', 'Swinging the leg forward.'],
      levelNote: 'Hold a wall or a worktop for balance.',
      motion: repeatPoses([RIGHT_FOOT_LIFTED, RIGHT_LEG_OUT], 2.2),
    },
    {
      name: 'Banded standing hip abduction',
      aliases: ['Banded side leg raise'],
      view: 15,
      props: [PROP.miniBand('Ankle')],
      steps: [
        'Stand with a mini band around your ankles.',
        'Push one leg sideways, leading with the heel.',
        'Bring it in just until the band is about to slacken.',
      ],
      mistakes: ['Letting the standing knee cave.', 'Turning your toes out.'],
      levelNote: 'The standing hip works as hard as the moving one.',
      motion: repeatPoses(
        [RIGHT_FOOT_LIFTED, [RIGHT_LEG_OUT, { rightLeg: { at: [0.43, 0.11, 0.1] } }]],
        2.2,
      ),
    },
    {
      name: 'Cable hip abduction',
      aliases: ['Cable side kick'],
      tier: 1,
      pregnancy: 'modify',
      met: 3.5,
      defaultReps: 12,
      view: 12,
      props: [PROP.cable([0.72, 0.12, 0.2], 'rightAnkle')],
      steps: [
        'Stand side-on to a low pulley with the cuff on your far ankle.',
        'Hold the tower and sweep that leg out to the side.',
        'Let it return just in front of the standing leg.',
      ],
      mistakes: ['Hanging off the tower.', 'Rotating your hip open.'],
      levelNote: 'One or two plates is usually enough.',
      motion: repeatPoses([
        [
          RIGHT_FOOT_LIFTED,
          {
            leftArm: { at: [0.54, 1.15, 0.18], hand: 'grip', thumb: 'up' },
            rightLeg: { at: [-0.04, 0.05, 0.34] },
          },
        ],
        [RIGHT_LEG_OUT, { rightLeg: { at: [0.52, 0.18, 0.26] } }],
      ]),
    },
    {
      name: 'Lateral band walk',
      aliases: ['Banded side step', 'Banded crab walk'],
      tier: 1,
      isUnilateral: false,
      defaultReps: 20,
      met: 4,
      view: 12,
      props: [PROP.miniBand('Shin')],
      steps: [
        'Put a mini band below your knees and sit into a quarter squat.',
        'Step sideways, then follow with the other foot, keeping the band taut.',
        'Travel a few steps each way, counting every one.',
      ],
      mistakes: ['Dragging the trailing foot.', 'Rocking your shoulders from side to side.'],
      levelNote: 'Wear the band above your knees to make it easier.',
      motion: repeatPoses(
        [
          HALF_SQUAT,
          { hips: [-0.13, 0.73, -0.14], rightLeg: { at: [0.41, 0, 0.125] } },
          {
            hips: [-0.26, 0.76, -0.14],
            rightLeg: { at: [0.41, 0, 0.125] },
            leftLeg: { at: [-0.11, 0, 0.125] },
          },
          {
            hips: [-0.39, 0.73, -0.14],
            rightLeg: { at: [0.67, 0, 0.125] },
            leftLeg: { at: [-0.11, 0, 0.125] },
          },
          {
            hips: [-0.52, 0.76, -0.14],
            rightLeg: { at: [0.67, 0, 0.125] },
            leftLeg: { at: [-0.37, 0, 0.125] },
          },
        ],
        4.6,
      ),
    },
    {
      name: 'Monster walk',
      aliases: ['Banded monster walk'],
      isUnilateral: false,
      defaultReps: 20,
      met: 4,
      view: 42,
      props: [PROP.miniBand('Ankle')],
      steps: [
        'With a mini band at your ankles, bend your knees and set your feet wide.',
        'Walk forward in wide diagonal steps.',
        'Walk backward the same way, counting every step.',
      ],
      mistakes: ['Letting your feet come together.', 'Standing up as you tire.'],
      levelNote: 'Shorter steps keep the tension easier to hold.',
      motion: repeatPoses(
        [
          [HALF_SQUAT, { legs: { at: [0.22, 0, 0.125] } }],
          { hips: [-0.03, 0.74, 0], rightLeg: { at: [0.27, 0, 0.42] } },
          {
            hips: [0.03, 0.74, 0.28],
            rightLeg: { at: [0.27, 0, 0.42] },
            leftLeg: { at: [0.27, 0, 0.7] },
          },
          {
            hips: [0, 0.76, 0.435],
            rightLeg: { at: [0.22, 0, 0.7] },
            leftLeg: { at: [0.27, 0, 0.7] },
          },
        ],
        4.2,
      ),
    },
    {
      name: 'Banded lateral tap',
      aliases: ['Banded side tap'],
      met: 3.5,
      view: 15,
      props: [PROP.miniBand('Ankle')],
      steps: [
        'Hold a quarter squat with a mini band around your ankles.',
        'Keep your weight on one leg and tap the other foot out wide.',
        'Draw it back in without rising.',
      ],
      mistakes: [
        'Shifting your hips after the tapping foot.',
        'Letting the still knee fall inward.',
      ],
      levelNote: 'A band walk for when you have no room to travel.',
      motion: repeatPoses(
        [
          [
            HALF_SQUAT,
            { hips: [0.07, 0.76, -0.14], legs: { at: [0.12, 0, 0.125] }, rightLeg: { heel: 15 } },
          ],
          { rightLeg: { at: [0.5, 0, 0.125], heel: 25 } },
        ],
        1.8,
      ),
    },
    {
      name: 'Seated banded hip abduction',
      aliases: ['Seated band abduction'],
      tier: 1,
      isUnilateral: false,
      defaultReps: 20,
      view: 24,
      elevation: 20,
      props: [PROP.chair(-0.05), PROP.miniBand()],
      steps: [
        'Sit on the edge of a chair with a mini band above your knees.',
        'Push your knees apart, letting your feet roll slightly.',
        'Bring them back over your ankles.',
      ],
      mistakes: ['Slumping against the backrest.', 'Rushing the return.'],
      levelNote: 'Lean forward or back to work different parts of your glutes.',
      motion: repeatPoses(
        [
          [POSE.seated, SEAT_GRIP, { legs: { at: [0.16, 0, 0.55], knee: [0, 0.6, 1] } }],
          { legs: { knee: [0.85, 0.6, 1] } },
        ],
        2,
      ),
    },
    {
      name: 'Supine banded hip abduction',
      aliases: ['Supine clamshell'],
      pregnancy: 'modify',
      isUnilateral: false,
      view: 30,
      elevation: 28,
      props: [PROP.miniBand()],
      steps: [
        'Lie on your back with your knees bent and a mini band above them.',
        'Open both knees against the band with your feet together.',
        'Close them slowly.',
      ],
      mistakes: [
        'Arching your back as the knees open.',
        'Letting one knee travel further than the other.',
      ],
      levelNote: 'A good choice if lying on your side hurts your hip.',
      motion: repeatPoses([
        [POSE.hookLying, { legs: { at: [0.08, 0, 0.56], knee: [0.05, 0, 1] } }],
        { legs: { knee: [0.85, 0, 1] } },
      ]),
    },
    {
      name: 'Hip hike',
      aliases: ['Pelvic drop'],
      view: 10,
      targetMuscles: ['abductors', 'obliques'],
      props: [PROP.box(0.05, 0.16, 0.3)],
      steps: [
        'Stand sideways on a step with one foot hanging over the edge.',
        'Keep both knees straight and let the hanging hip sink.',
        'Use the standing hip to lift it above level.',
      ],
      mistakes: ['Bending the standing knee.', 'Tilting your shoulders.'],
      levelNote: 'A small, slow drill that runners often use.',
      motion: repeatPoses([
        [
          POSE.stand,
          ARMS.hips,
          {
            hips: [0.08, 1.07, 0],
            lean: -11,
            side: 13,
            leftLeg: { at: [0.09, 0.16, 0.125] },
            rightLeg: { upright: true, abduct: 7, point: 0 },
          },
        ],
        { hips: [0.03, 1.1, 0], lean: 11, side: -13, rightLeg: { abduct: 3 } },
      ]),
    },
  ],
);
