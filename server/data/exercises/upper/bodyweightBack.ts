import {
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { BENT_OVER, HINGED, leanBack } from './shared/stances.ts';

// In the chest frame of a prone figure, the floor is at about z 0.1 and a negative z lifts the hand.
const FACE_DOWN: Pose = [
  POSE.prone,
  { curl: -3, nod: -4, arms: { chest: [0.6, 0.5, 0.08], elbow: [1, -0.3, -0.4] } },
];
const CHEST_LIFT: Pose = { curl: -10 };
const Y_LOWERED: Pose = { arms: { chest: [0.53, 0.45, 0.07], thumb: 'back' } };
const Y_LIFTED: Pose = { arms: { chest: [0.53, 0.45, -0.15] } };
const T_LIFTED: Pose = { arms: { chest: [0.72, 0, -0.18] } };
const W_LIFTED: Pose = { arms: { chest: [0.46, 0.06, -0.16], elbow: [0.6, -1, 0.35] } };
const STANDING_FIELDS = { pregnancy: 'suitable', elevation: 12 } satisfies Parameters<
  typeof defineFamily
>[0];

export default defineFamily(
  {
    pattern: 'rear_shoulder',
    targetMuscles: ['upper_back', 'shoulders'],
    pregnancy: 'avoid',
    met: 3,
    view: 50,
    elevation: 28,
  },
  [
    {
      name: 'Prone Y raise',
      aliases: ['Floor Y raise'],
      tier: 1,
      view: 82,
      elevation: 24,
      steps: [
        'Lie face down with your arms overhead in a Y and thumbs up.',
        'Draw your shoulder blades down and lift your arms off the floor.',
        'Hold for a breath and lower.',
      ],
      mistakes: ['Arching your back to get higher.', 'Looking forward.'],
      levelNote: 'A lift of a few centimetres is a full rep.',
      motion: repeatPoses([[FACE_DOWN, Y_LOWERED], Y_LIFTED]),
    },
    {
      name: 'Prone T raise',
      aliases: ['Floor T raise', 'Prone reverse fly'],
      tier: 1,
      view: 30,
      steps: [
        'Lie on your front with your arms straight out to the sides.',
        'Squeeze your shoulder blades and raise both hands.',
        'Lower until they just brush the mat.',
      ],
      mistakes: ['Arms sliding down toward your hips.', 'Pushing your chin into the floor.'],
      levelNote: 'Rest your forehead on a folded towel for comfort.',
      motion: repeatPoses([
        [FACE_DOWN, { arms: { chest: [0.72, 0, 0.08], thumb: 'up' } }],
        T_LIFTED,
      ]),
    },
    {
      name: 'Prone W raise',
      aliases: ['Floor W raise'],
      view: 35,
      steps: [
        'Lie face down with your elbows bent by your ribs so that your arms make a W.',
        'Lift your hands and elbows together.',
        'Pinch your shoulder blades, then release.',
      ],
      mistakes: ['Leaving your hands lower than your elbows.', 'Shrugging.'],
      levelNote: 'The easiest of the floor raises, so start with this one.',
      motion: repeatPoses([
        [
          FACE_DOWN,
          { arms: { chest: [0.46, 0.08, 0.07], palm: 'forward', elbow: [0.6, -1, 0.5] } },
        ],
        [W_LIFTED, { curl: -6 }],
      ]),
    },
    {
      name: 'Prone I raise',
      aliases: ['Prone overhead arm lift'],
      tier: 3,
      level: 'intermediate',
      view: 70,
      elevation: 18,
      steps: [
        'Lie on your front with your arms straight beside your ears.',
        'Reach long and float both hands off the floor.',
        'Set them down softly.',
      ],
      mistakes: ['Bending your elbows to lift.', 'Raising your ribs instead of your arms.'],
      levelNote: 'Widen toward a Y if your hands will not leave the floor.',
      motion: repeatPoses([
        [FACE_DOWN, { arms: { chest: [0.2, 0.6, 0.08], thumb: 'back' } }],
        { arms: { chest: [0.2, 0.6, -0.13] } },
      ]),
    },
    {
      name: 'Prone Y-T-W raise',
      aliases: ['YTW', 'YTW raise'],
      defaultReps: 6,
      view: 35,
      steps: [
        'Face down, lift your arms in a Y.',
        'Keep them off the floor and move them out to a T.',
        'Bend your elbows into a W, then lower and start again.',
      ],
      mistakes: ['Rushing past each letter.', 'Tightening your neck.'],
      levelNote: 'Touch down between letters to make it easier.',
      motion: loopPoses(
        [[FACE_DOWN, Y_LOWERED, { arms: { palm: 'forward' } }], Y_LIFTED, T_LIFTED, W_LIFTED],
        4.4,
      ),
    },
    {
      name: 'Reverse snow angel',
      aliases: ['Prone snow angel'],
      defaultReps: 10,
      targetMuscles: ['upper_back', 'shoulders', 'lower_back'],
      elevation: 36,
      steps: [
        'Lie face down and hover your hands beside your hips, palms down.',
        'Sweep your straight arms out and overhead without touching the floor.',
        'Sweep them back to your hips.',
      ],
      mistakes: ['Hands dragging as they pass your shoulders.', 'Kicking your feet up.'],
      levelNote: 'Go only as far as a T at first.',
      motion: repeatPoses(
        [
          [POSE.prone, CHEST_LIFT, { nod: -2, arms: { flex: 0, abduct: 18, bend: 3, turn: 0 } }],
          { arms: { abduct: 165 } },
        ],
        3.6,
      ),
    },
    {
      name: 'Prone lat pulldown',
      aliases: ['Superman pull', 'Floor lat pulldown', 'Superman row'],
      pattern: 'vertical_pull',
      tier: 1,
      targetMuscles: ['lats', 'upper_back', 'lower_back'],
      met: 3.5,
      elevation: 32,
      steps: [
        'Lie on your front, reach overhead and lift your chest and arms slightly.',
        'Pull your elbows down to your ribs as if on a pulldown bar.',
        'Reach forward again, keeping your hands off the floor.',
      ],
      mistakes: ['Throwing your head back.', 'Moving your arms without squeezing your back.'],
      levelNote: 'Pull a towel taut between your hands for more tension.',
      motion: repeatPoses([
        [
          FACE_DOWN,
          CHEST_LIFT,
          {
            arms: { chest: [0.28, 0.6, 0], hand: 'grip', palm: 'forward', elbow: [1, -0.7, -0.2] },
          },
        ],
        { curl: -18, arms: { chest: [0.38, 0.06, -0.02] } },
      ]),
    },
    {
      name: 'Prone shoulder extension',
      aliases: ['Prone A raise'],
      tier: 3,
      targetMuscles: ['shoulders', 'lats', 'triceps'],
      view: 75,
      elevation: 18,
      steps: [
        'Lie face down with your arms along your sides.',
        'Roll your shoulders away from the floor and lift your straight arms behind you.',
        'Lower them slowly.',
      ],
      mistakes: ['Shoulders tipping into the mat.', 'Swinging your arms up.'],
      levelNote: 'Hold a small bottle in each hand when it gets easy.',
      motion: repeatPoses([
        [POSE.prone, { nod: -4, arms: { flex: 4, abduct: 18, bend: 3, turn: 90 } }],
        { curl: -4, arms: { flex: -36 } },
      ]),
    },
    {
      name: 'Reverse elbow push-up',
      aliases: ['Supine elbow press', 'Back widow'],
      pattern: 'horizontal_pull',
      pregnancy: 'modify',
      targetMuscles: ['upper_back', 'lats', 'shoulders'],
      defaultReps: 10,
      view: 70,
      elevation: 16,
      steps: [
        'Lie on your back with knees bent, elbows on the floor by your ribs and fists up.',
        'Drive your elbows down to lift your shoulder blades off the mat.',
        'Hold briefly and lower.',
      ],
      mistakes: ['Crunching up with your abs.', 'Tucking your chin hard.'],
      levelNote: 'If you cannot lift yet, just press down for five seconds.',
      motion: repeatPoses([
        [
          POSE.hookLying,
          {
            hips: [0, 0.1, 0],
            pitch: -92,
            arms: { flex: -6, abduct: 35, bend: 95, hand: 'grip', turn: 90 },
          },
        ],
        { pitch: -76, curl: -4, nod: 8, arms: { flex: -60, bend: 122 } },
      ]),
    },
    {
      ...STANDING_FIELDS,
      name: 'Bodyweight bent-over row',
      aliases: ['Air row', 'No-equipment row'],
      pattern: 'horizontal_pull',
      tier: 1,
      targetMuscles: ['upper_back', 'lats'],
      defaultReps: 15,
      view: 75,
      steps: [
        'Hinge forward with a long back and your fists hanging under your shoulders.',
        'Pull your elbows past your ribs and squeeze hard for two seconds.',
        'Reach back toward the floor.',
      ],
      mistakes: ['Pumping your arms without the squeeze.', 'Letting your back round.'],
      levelNote: 'Hold a filled backpack or bottles as soon as you can.',
      motion: repeatPoses([
        [
          BENT_OVER,
          {
            arms: {
              reach: [0.04, -0.6, 0.02],
              hand: 'grip',
              thumb: 'forward',
              elbow: [0.2, -0.6, -1],
            },
          },
        ],
        { arms: { reach: [0.08, -0.25, -0.17] } },
      ]),
    },
    {
      ...STANDING_FIELDS,
      name: 'Bodyweight reverse fly',
      aliases: ['Bent-over T raise'],
      defaultReps: 15,
      view: 28,
      steps: [
        'Tip forward from your hips and let your arms dangle.',
        'Spread them like wings until they are level with your back.',
        'Hold for a beat and lower.',
      ],
      mistakes: ['Bobbing up and down.', 'Letting your arms fall.'],
      levelNote: 'A standing alternative when lying on your front is uncomfortable.',
      motion: repeatPoses([
        [HINGED, { arms: { upright: true, abduct: 5, bend: 6, turn: 90 } }],
        { arms: { abduct: 92 } },
      ]),
    },
    {
      ...STANDING_FIELDS,
      name: 'Standing W pulldown',
      aliases: ['Bodyweight lat pulldown', 'Standing Y to W'],
      pattern: 'vertical_pull',
      targetMuscles: ['lats', 'upper_back'],
      defaultReps: 15,
      met: 2.5,
      view: 160,
      steps: [
        'Stand and reach your arms up into a Y.',
        'Drag your elbows down and back toward your waist to make a W.',
        'Squeeze, then reach up again.',
      ],
      mistakes: ['Letting your hands come forward.', 'Flaring your ribs.'],
      levelNote: 'Imagine a heavy bar, since the effort is all self-made.',
      motion: repeatPoses([
        [
          POSE.stand,
          { arms: { flex: 0, abduct: 152, rotate: 88, bend: 8, turn: 90, hand: 'grip' } },
        ],
        { arms: { abduct: 36, bend: 122 } },
      ]),
    },
    {
      ...STANDING_FIELDS,
      name: 'Shoulder blade squeeze',
      aliases: ['Scapular squeeze', 'Scapular retraction'],
      targetMuscles: ['upper_back'],
      met: 2,
      view: 140,
      steps: [
        'Stand tall with your elbows bent at your sides.',
        'Slide your shoulder blades toward each other and hold for three seconds.',
        'Let them spread apart again.',
      ],
      mistakes: ['Lifting your shoulders as you squeeze.', 'Jutting your chin.'],
      levelNote: 'Gentle enough to do several times a day.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            { curl: 4, arms: { flex: 8, abduct: 10, bend: 85, turn: 90, protract: 0.025 } },
          ],
          { curl: -4, arms: { flex: -28, rotate: 20, bend: 105, protract: -0.04 } },
        ],
        3,
      ),
    },
    {
      ...STANDING_FIELDS,
      name: 'Doorway row',
      aliases: ['Door frame row'],
      pattern: 'horizontal_pull',
      targetMuscles: ['lats', 'upper_back', 'biceps'],
      met: 3.5,
      view: 115,
      props: [
        {
          equipment: 'wall',
          isSupport: true,
          heldBy: ['left', 'right'],
          shapes: [
            SHAPE.box([0.36, 1, 0.17], [0.06, 2, 0.08], 'wood'),
            SHAPE.box([-0.36, 1, 0.17], [0.06, 2, 0.08], 'wood'),
            SHAPE.box([0, 2.03, 0.17], [0.78, 0.06, 0.08], 'wood'),
          ],
        },
      ],
      steps: [
        'Stand in a doorway, grip both sides of the frame and lean back to straight arms.',
        'Pull your chest toward the opening.',
        'Lower yourself back in one line.',
      ],
      mistakes: ['Holding with damp hands or only your fingertips.', 'Leading with your hips.'],
      levelNote: 'Move your feet further through the doorway to make it harder.',
      motion: repeatPoses([
        [
          POSE.stand,
          leanBack(18),
          { arms: { at: [0.32, 1.2, 0.15], thumb: 'up', elbow: [0.4, -0.7, -1] } },
        ],
        leanBack(3),
      ]),
    },
  ],
);
