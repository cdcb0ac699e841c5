import {
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { HANDS_ON_CHAIR, LEFT_LEG_STANCE } from './shared/poses.ts';
import { CHAIR_IN_FRONT } from './shared/props.ts';

const KNEE_LIFTED: Pose = [POSE.allFours, { rightLeg: { flex: 12, bend: 108, point: 10 } }];
const HEEL_TO_CEILING: Pose = { rightLeg: { flex: -88, bend: 88, point: 0 } };
const KNEE_TUCKED: Pose = [POSE.allFours, { rightLeg: { reach: [0.01, -0.3, -0.26], point: 45 } }];
const LEG_LONG: Pose = { rightLeg: { reach: [0.01, 0, -0.85], point: 5 } };
const STANDING_START: Pose = [
  LEFT_LEG_STANCE,
  { pitch: 8, rightLeg: { upright: true, flex: 8, bend: 35, point: 0 } },
];
const STANDING_KICK: Pose = { pitch: 16, rightLeg: { flex: -32, bend: 4 } };
const HEAD_ON_HANDS: Pose = {
  nod: -14,
  arms: { at: [0.08, 0, 0.66], elbow: [1, 0.3, 0.1], fingers: [-1, 0, 0.4], palm: 'down' },
};
const KICKBACK_MACHINE: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    SHAPE.box([0, 1, 0.42], [0.46, 0.06, 0.3]),
    ...SHAPE.post([0, 0.97, 0.45]),
    ...SHAPE.weightStack(0, 0.85, 1.5),
    {
      kind: 'box',
      at: { on: 'rightFoot', local: [0, -0.02, -0.06] },
      size: [0.2, 0.03, 0.3],
      frame: 'rightFoot',
      color: 'dark',
    },
    ...SHAPE.pipe(
      [
        { on: 'rightFoot', local: [0, -0.03, -0.06] },
        { on: 'rightFoot', local: [-0.16, -0.03, -0.06] },
        [-0.26, 0.9, 0],
        [-0.26, 0.9, 0.45],
        [0, 0.9, 0.45],
      ],
      0.018,
    ),
  ],
};
const BACK_EXTENSION_TOP: Pose = [
  POSE.stand,
  { hips: [0, 0.88, 0], pitch: 45, legs: { upright: true, flex: -45, point: 0 } },
];

export default defineFamily(
  {
    pattern: 'hip_extension',
    targetMuscles: ['glutes', 'hamstrings'],
    pregnancy: 'suitable',
    isUnilateral: true,
    met: 3.5,
    defaultReps: 15,
    view: 74,
  },
  [
    {
      name: 'Donkey kick',
      aliases: ['Quadruped hip extension', 'Bent-knee glute kickback'],
      tier: 1,
      steps: [
        'Start on all fours with one knee just off the mat.',
        'Keep it bent and press the sole of that foot toward the ceiling.',
        'Stop when your thigh is in line with your back, then lower.',
      ],
      mistakes: ['Arching your back to kick higher.', 'Leaning onto the supporting hip.'],
      levelNote: 'Rest on your forearms if your wrists are sore.',
      motion: repeatPoses([KNEE_LIFTED, HEEL_TO_CEILING], 2.2),
    },
    {
      name: 'Donkey kick pulse',
      aliases: ['Glute pulse'],
      defaultReps: 20,
      steps: [
        'On your forearms and knees, lift one bent leg to hip height.',
        'Nudge the heel up a few centimetres and let it back.',
        'Keep pulsing without lowering the knee.',
      ],
      mistakes: ['Bouncing from your lower back.', 'Letting the knee drift outward.'],
      levelNote: 'Add it to the end of a set of full kicks.',
      motion: repeatPoses(
        [
          [
            POSE.allFours,
            {
              pitch: 103,
              nod: -18,
              arms: { at: [0.13, 0, 0.7], elbow: [0.05, -0.3, 1] },
              rightLeg: { flex: -80, bend: 90, point: 0 },
            },
          ],
          { rightLeg: { flex: -100 } },
        ],
        1,
      ),
    },
    {
      name: 'Banded donkey kick',
      aliases: ['Mini band donkey kick'],
      tier: 1,
      props: [PROP.miniBand()],
      steps: [
        'Put a mini band above your knees and come onto all fours.',
        'Drive one heel upward against the band.',
        'Return slowly until the knee is beside the other.',
      ],
      mistakes: ['Twisting your pelvis to stretch the band.', 'Letting it yank your knee down.'],
      levelNote: 'A lighter band that allows full height beats a heavy one.',
      motion: repeatPoses([KNEE_LIFTED, [HEEL_TO_CEILING, { rightLeg: { flex: -76 } }]], 2.2),
    },
    {
      name: 'Dumbbell donkey kick',
      aliases: ['Weighted donkey kick'],
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 12,
      props: [PROP.dumbbellAt({ on: 'rightKnee', local: [0, -0.06, -0.085] })],
      steps: [
        'On all fours, clamp a light dumbbell in the crook of one knee.',
        'Lift that thigh to hip height, squeezing the weight in place.',
        'Lower without touching the floor.',
      ],
      mistakes: ['Relaxing the knee so that the dumbbell slips.', 'Swinging the leg.'],
      levelNote: 'Start with 2 to 4 kg.',
      motion: repeatPoses(
        [
          [KNEE_LIFTED, { rightLeg: { flex: -12, abduct: 8, bend: 112 } }],
          { rightLeg: { flex: -88, abduct: 3 } },
        ],
        2.4,
      ),
    },
    {
      name: 'Glute kickback',
      aliases: ['Quadruped glute kickback'],
      tier: 1,
      steps: [
        'From all fours, draw one knee in under your belly.',
        'Push that heel straight back until the leg is long and level.',
        'Bend the knee and bring it back under you.',
      ],
      mistakes: ['Flicking the knee straight.', 'Letting your belly sag.'],
      levelNote: 'Pause for two seconds with the leg long to make it harder.',
      motion: repeatPoses([KNEE_TUCKED, LEG_LONG], 2.2),
    },
    {
      name: 'Straight-leg donkey kick',
      aliases: ['Quadruped straight-leg lift'],
      steps: [
        'On all fours, reach one leg back with the toes near the floor.',
        'Lift it to hip height with the knee straight.',
        'Lower until the toes almost tap.',
      ],
      mistakes: ['Lifting beyond your hip by arching.', 'Turning the leg out.'],
      levelNote: 'The long leg makes it harder than the bent-knee kick.',
      motion: repeatPoses(
        [
          [POSE.allFours, { rightLeg: { flex: -66, bend: 2, point: 45 } }],
          { rightLeg: { flex: -96 } },
        ],
        2,
      ),
    },
    {
      name: 'Rainbow leg lift',
      aliases: ['Glute rainbow', 'Rainbow kicks'],
      defaultReps: 10,
      view: 125,
      elevation: 24,
      targetMuscles: ['glutes', 'abductors'],
      steps: [
        'On all fours, stretch one leg back and tap the floor out to the side.',
        'Lift it in a high arc over the other foot.',
        'Tap on the far side and arc back.',
      ],
      mistakes: ['Swaying your hips with the leg.', 'Bending the knee to make the arc.'],
      levelNote: 'Draw a smaller arc until your trunk stays still.',
      motion: repeatPoses(
        [
          [POSE.allFours, { rightLeg: { reach: [0.45, -0.31, -0.68], point: 45 } }],
          { rightLeg: { reach: [0.02, 0.1, -0.86] } },
          { rightLeg: { reach: [-0.4, -0.29, -0.72] } },
        ],
        3,
      ),
    },
    {
      name: 'Resistance band kickback',
      aliases: ['Quadruped band kickback'],
      defaultReps: 12,
      props: [
        PROP.bandBetween('rightWrist', 'rightFoot'),
        PROP.bandBetween('leftWrist', 'rightFoot'),
      ],
      steps: [
        'On all fours, pin the ends of a long band under your hands and loop it over one foot.',
        'Press that foot back until your leg is straight.',
        'Control the band as your knee returns.',
      ],
      mistakes: [
        'Pointing your toes so that the band slips off.',
        'Dipping your back at full stretch.',
      ],
      levelNote: 'Hook the band in the arch of a shoe to keep it secure.',
      motion: repeatPoses([KNEE_TUCKED, LEG_LONG], 2.4),
    },
    {
      name: 'Standing glute kickback',
      aliases: ['Standing hip extension'],
      tier: 1,
      met: 3,
      props: [CHAIR_IN_FRONT],
      steps: [
        'Stand tall with your hands on a chair back or a worktop.',
        'Sweep one straight leg behind you by squeezing that glute.',
        'Bring it back beside the other.',
      ],
      mistakes: ['Tipping far forward to lift higher.', 'Hollowing your lower back.'],
      levelNote: 'The movement is small; about thirty degrees is full range.',
      motion: repeatPoses(
        [[STANDING_START, HANDS_ON_CHAIR, { rightLeg: { flex: -2, bend: 34 } }], STANDING_KICK],
        2.2,
      ),
    },
    {
      name: 'Banded standing kickback',
      aliases: ['Mini band kickback'],
      tier: 1,
      props: [PROP.miniBand('Ankle')],
      steps: [
        'Stand with a mini band around your ankles and your hands on your hips.',
        'Press one heel back and slightly up.',
        'Return without letting the band go slack.',
      ],
      mistakes: ['Locking the standing knee.', 'Kicking from the knee.'],
      levelNote: 'Move the band above your knees to make it easier.',
      motion: repeatPoses(
        [[STANDING_START, ARMS.hips, { rightLeg: { flex: 0, bend: 32 } }], STANDING_KICK],
        2.2,
      ),
    },
    {
      name: 'Cable glute kickback',
      aliases: ['Cable kickback', 'Cable hip extension'],
      tier: 1,
      defaultReps: 12,
      met: 4,
      props: [PROP.cable([0, 0.15, 0.72], 'rightAnkle')],
      steps: [
        'Strap a low cable to one ankle, face the tower and hold it.',
        'Lean forward and drive that leg back and up.',
        'Let the knee come forward slowly.',
      ],
      mistakes: ['Arching your back at the top.', 'Swinging the stack up.'],
      levelNote: 'Go light enough to pause with the leg behind you.',
      motion: repeatPoses([
        [
          STANDING_START,
          {
            hips: [0.06, 0.91, -0.06],
            pitch: 38,
            nod: -14,
            arms: { at: [0.17, 1.12, 0.69], hand: 'grip', thumb: 'up' },
            rightLeg: { flex: 28, bend: 55 },
          },
        ],
        { rightLeg: { flex: -52, bend: 8 } },
      ]),
    },
    {
      name: 'Kneeling cable kickback',
      aliases: ['Cable donkey kick'],
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 12,
      met: 4,
      hasMat: true,
      props: [PROP.cable([0, 0.15, 1], 'rightAnkle')],
      steps: [
        'Face a low pulley on all fours with the cuff on one ankle.',
        'Push that heel back until your hip and knee are straight.',
        'Fold the leg under you again.',
      ],
      mistakes: ['Kneeling so close that the cable slackens.', 'Rolling your hip open.'],
      levelNote: 'Kneel on a bench for a longer range.',
      motion: repeatPoses([KNEE_TUCKED, LEG_LONG]),
    },
    {
      name: 'Glute kickback machine',
      aliases: ['Machine kickback'],
      pregnancy: 'modify',
      defaultReps: 12,
      met: 4,
      view: 80,
      props: [KICKBACK_MACHINE],
      steps: [
        'Rest your forearms on the pad and set one foot on the plate.',
        'Push the plate back through your heel.',
        'Return until the stack almost touches.',
      ],
      mistakes: ['Pushing with your toes.', 'Lifting your chest and arching.'],
      levelNote: 'Match the repetitions of your weaker side.',
      motion: repeatPoses([
        [
          STANDING_START,
          {
            hips: [0.05, 0.91, -0.08],
            pitch: 38,
            nod: -14,
            arms: { at: [0.12, 1.07, 0.58], hand: 'grip', thumb: 'up', elbow: 'down' },
            rightLeg: { flex: 25, bend: 88 },
          },
        ],
        { rightLeg: { flex: -48, bend: 14 } },
      ]),
    },
    {
      name: 'Prone hip extension',
      aliases: ['Prone leg raise'],
      pregnancy: 'avoid',
      met: 3,
      defaultReps: 12,
      steps: [
        'Lie face down with your head over your hands.',
        'Tighten one glute and float that straight leg off the mat.',
        'Lower it with both hip bones still down.',
      ],
      mistakes: ['Rolling onto the other hip.', 'Lifting from your lower back.'],
      levelNote: 'A cushion under your hips eases your back.',
      motion: repeatPoses([[POSE.prone, HEAD_ON_HANDS], { rightLeg: { flex: -22 } }]),
    },
    {
      name: 'Frog reverse hyperextension',
      aliases: ['Prone frog lift'],
      tier: 3,
      level: 'intermediate',
      pregnancy: 'avoid',
      isUnilateral: false,
      view: 60,
      elevation: 22,
      targetMuscles: ['glutes', 'lower_back'],
      steps: [
        'Lie face down with your knees wide and bent and your heels together.',
        'Press your heels toward the ceiling so that your thighs lift.',
        'Lower your knees softly.',
      ],
      mistakes: ['Raising your chest at the same time.', 'Letting your heels part.'],
      levelNote: 'A lift of a few centimetres is enough.',
      motion: repeatPoses(
        [
          [
            POSE.prone,
            HEAD_ON_HANDS,
            { legs: { hips: [0.04, -0.4, -0.3], knee: [0.7, -0.6, 0.5], point: 0 } },
          ],
          { legs: { hips: [0.04, -0.3, -0.44] } },
        ],
        2.2,
      ),
    },
    {
      name: 'Reverse hyperextension',
      aliases: ['Reverse hyper', 'Bench reverse hyperextension'],
      level: 'intermediate',
      pregnancy: 'avoid',
      isUnilateral: false,
      defaultReps: 12,
      met: 4,
      targetMuscles: ['glutes', 'hamstrings', 'lower_back'],
      props: [PROP.bench(0.62)],
      steps: [
        'Lie face down with your hips at the end of a bench and grip its sides.',
        'Straighten and lift both legs until they are level with your back.',
        'Lower them, bending your knees to clear the floor.',
      ],
      mistakes: [
        'Swinging above the line of your body.',
        'Lying too far up the bench to bend at the hips.',
      ],
      levelNote: 'Keep your knees bent throughout to make it easier.',
      motion: repeatPoses(
        [
          [
            POSE.prone,
            {
              hips: [0, 0.55, 0],
              pitch: 90,
              legs: { flex: 68, bend: 80, point: 20 },
              arms: { at: [0.18, 0.42, 0.72], hand: 'grip', elbow: [1, -0.3, 0.3] },
            },
          ],
          { legs: { flex: -3, bend: 4 } },
        ],
        2.6,
      ),
    },
    {
      name: 'Stability ball reverse hyperextension',
      aliases: ['Swiss ball reverse hyper'],
      level: 'intermediate',
      pregnancy: 'avoid',
      isUnilateral: false,
      defaultReps: 12,
      met: 4,
      targetMuscles: ['glutes', 'hamstrings', 'lower_back'],
      props: [PROP.stabilityBall([0, 0.26, 0.06], 0.26)],
      steps: [
        'Lie over a ball with your hips on top and your hands on the floor.',
        'Lift both straight legs into line with your torso.',
        'Lower your toes toward the floor.',
      ],
      mistakes: ['Rocking forward to throw the legs up.', 'Shrugging into your arms.'],
      levelNote: 'Lift one leg at a time to begin with.',
      motion: repeatPoses(
        [
          [
            POSE.prone,
            {
              hips: [0, 0.61, 0],
              pitch: 101,
              legs: { upright: true, flex: -58, point: 20 },
              arms: { at: [0.22, 0, 0.56], elbow: [0.5, -1, 0] },
            },
          ],
          { legs: { flex: -100 } },
        ],
        2.6,
      ),
    },
    {
      name: 'Glute-focused back extension',
      aliases: ['45-degree hip extension', 'Glute hyperextension'],
      level: 'intermediate',
      pregnancy: 'avoid',
      isUnilateral: false,
      defaultReps: 12,
      met: 4,
      view: 72,
      props: [PROP.backExtension()],
      steps: [
        'Set the pad below your hips, tuck your chin and round your upper back.',
        'Fold down, then push your hips into the pad to rise.',
        'Stop when your glutes are fully squeezed, still rounded.',
      ],
      mistakes: [
        'Uncurling and arching at the top.',
        'Coming up higher than your glutes can take you.',
      ],
      levelNote: 'Hug a plate once twenty repetitions are easy.',
      motion: repeatPoses(
        [[BACK_EXTENSION_TOP, ARMS.crossed, { pitch: 118, curl: 32, nod: 25 }], { pitch: 46 }],
        2.8,
      ),
    },
  ],
);
