import {
  ARMS,
  defineFamily,
  type Point,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { HEAVY_LOAD_CAUTION } from './shared/cautions.ts';
import { HANDS_ON_CHAIR, LEFT_LEG_STANCE, SEAT_GRIP } from './shared/poses.ts';
import { CHAIR_IN_FRONT, createAnchoredBand, createDumbbellAlong } from './shared/props.ts';

const STANDING_START: Pose = [
  LEFT_LEG_STANCE,
  { pitch: 5, rightLeg: { upright: true, flex: -4, bend: 34, point: 0 } },
];
const HEEL_UP: Pose = { rightLeg: { flex: -4, bend: 110 } };
const PRONE_ON_FOREARMS: Pose = [
  POSE.prone,
  {
    curl: -25,
    nod: 0,
    arms: { at: [0.13, 0, 0.74], elbow: [0.3, -0.4, 1] },
    legs: { bend: 12, point: 20 },
  },
];
const SLIDER_START: Pose = [
  POSE.hookLying,
  { level: ['hips', 0.15], legs: { at: [0.11, 0.14, 0.92], heel: -55 } },
];
const SLIDER_END: Pose = {
  level: ['hips', 0.33],
  curl: 6,
  legs: { at: [0.11, 0.09, 0.5], heel: -30 },
};
const BALL_START: Pose = [
  POSE.hookLying,
  { level: ['hips', 0.26], legs: { at: [0.08, 0.72, 0.815], heel: -95 } },
];
const BALL_END: Pose = {
  level: ['hips', 0.38],
  curl: 6,
  legs: { at: [0.08, 0.6, 0.52], heel: -25 },
};
const ROLLING_BALL = PROP.stabilityBall({ on: [0, 0.27, 0.76], travel: [0, 0, -0.27] }, 0.27);
const ANKLE_ANCHOR: Prop = {
  isSupport: true,
  shapes: [
    SHAPE.disc([0, 0.16, -0.38], 0.045, 0.44, 'pad'),
    ...[-0.24, 0.24].flatMap((x) => SHAPE.post([x, 0.18, -0.38], 0.12)),
  ],
};
const CURL_ROLLER = { on: 'rightShin', local: [0, -0.14, -0.085] } satisfies Point;
const STANDING_CURL_MACHINE: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    SHAPE.disc(CURL_ROLLER, 0.05, 0.2, 'pad'),
    ...SHAPE.pipe(
      [
        CURL_ROLLER,
        { on: CURL_ROLLER, x: -0.2 },
        [-0.2, 0.5, 0],
        [-0.2, 0.5, 0.25],
        [0, 0.5, 0.25],
      ],
      0.018,
    ),
    SHAPE.box([0, 0.66, 0.12], [0.4, 0.2, 0.07]),
    ...SHAPE.pipe([
      [0, 0.66, 0.12],
      [0, 0.66, 0.25],
      [0, 0, 0.25],
    ]),
    ...SHAPE.weightStack(0, 0.55, 1.4),
  ],
};
const GLUTE_HAM_DEVELOPER: Prop = {
  equipment: 'machine',
  isSupport: true,
  shapes: [
    SHAPE.disc([0, 0.66, 0.17], 0.13, 0.46, 'pad'),
    ...SHAPE.post([0, 0.6, 0.17]),
    ...[0.75, 0.92].map((y) => SHAPE.disc([0, y, -0.36], 0.045, 0.42, 'pad')),
    SHAPE.box([0, 0.8, -0.52], [0.44, 0.4, 0.03], 'dark'),
    ...SHAPE.post([0, 0.8, -0.55]),
    SHAPE.tube([0, 0.4, -0.55], [0, 0.4, 0.17]),
  ],
};
const TOWER_GRIP: Pose = { arms: { at: [0.17, 1.15, 0.52], hand: 'grip', thumb: 'up' } };
/** The handle passes between the insteps, with one head resting on the soles. */
const FOOT_DUMBBELL = createDumbbellAlong((distance) => ({
  on: 'ankles',
  local: [0, distance - 0.025, 0.08],
}));

export default defineFamily(
  {
    pattern: 'knee_flexion',
    targetMuscles: ['hamstrings', 'glutes'],
    pregnancy: 'modify',
    met: 4,
    view: 74,
  },
  [
    {
      name: 'Standing hamstring curl',
      aliases: ['Standing leg curl'],
      tier: 1,
      pregnancy: 'suitable',
      isUnilateral: true,
      met: 3,
      defaultReps: 15,
      targetMuscles: ['hamstrings'],
      props: [CHAIR_IN_FRONT],
      steps: [
        'Hold a chair back and shift your weight onto one leg.',
        'Bend the other knee to bring your heel toward your bottom.',
        'Lower it slowly with your thighs side by side.',
      ],
      mistakes: ['Letting the knee swing forward.', 'Arching your back.'],
      levelNote: 'Add an ankle weight when it gets easy.',
      motion: repeatPoses([[STANDING_START, HANDS_ON_CHAIR], HEEL_UP], 2.2),
    },
    {
      name: 'Banded standing hamstring curl',
      aliases: ['Mini band hamstring curl'],
      pregnancy: 'suitable',
      isUnilateral: true,
      met: 3.5,
      targetMuscles: ['hamstrings'],
      props: [PROP.miniBand('Ankle')],
      steps: [
        'Stand with a mini band around both ankles.',
        'Curl one heel up behind you against it.',
        'Straighten the knee under control.',
      ],
      mistakes: ['Folding forward at the hips.', 'Letting the band ride up your calf.'],
      levelNote: 'Trap the band under your standing foot to keep it in place.',
      motion: repeatPoses([[STANDING_START, ARMS.hips], { rightLeg: { bend: 92 } }], 2.2),
    },
    {
      name: 'Cable hamstring curl',
      aliases: ['Standing cable leg curl'],
      isUnilateral: true,
      met: 3.5,
      targetMuscles: ['hamstrings'],
      props: [PROP.cable([0, 0.15, 0.55], 'rightAnkle')],
      steps: [
        'Face a low pulley with the cuff on one ankle and hold the tower.',
        'Keep that thigh still and curl your heel up.',
        'Lower until the knee is almost straight.',
      ],
      mistakes: ['Turning it into a kickback.', 'Letting the stack drop.'],
      levelNote: 'Useful when the leg curl machine is taken.',
      motion: repeatPoses([
        [STANDING_START, TOWER_GRIP, { pitch: 10, rightLeg: { abduct: 5 } }],
        { rightLeg: { bend: 100 } },
      ]),
    },
    {
      name: 'Standing leg curl machine',
      aliases: ['Machine standing leg curl'],
      isUnilateral: true,
      met: 3.5,
      view: 80,
      targetMuscles: ['hamstrings'],
      props: [STANDING_CURL_MACHINE],
      steps: [
        'Stand with your thighs on the pad and the roller behind one ankle.',
        'Curl the roller up as far as it will go.',
        'Return slowly, then change legs after the set.',
      ],
      mistakes: ['Pulling your hips away from the pad.', 'Jerking the first part of the lift.'],
      levelNote: 'It shows up any difference between your legs.',
      motion: repeatPoses([[STANDING_START, TOWER_GRIP, { pitch: 14 }], HEEL_UP]),
    },
    {
      name: 'Seated leg curl',
      aliases: ['Seated hamstring curl'],
      tier: 1,
      view: 60,
      targetMuscles: ['hamstrings'],
      props: [PROP.seatedLegCurl()],
      steps: [
        'Sit with the roller behind your ankles and the thigh pad snug.',
        'Pull your heels down and under the seat.',
        'Let your legs rise slowly until almost straight.',
      ],
      mistakes: ['Leaving the thigh pad loose.', 'Sliding forward on the seat.'],
      levelNote: 'Lean forward a little for a deeper hamstring stretch.',
      motion: repeatPoses([
        [
          POSE.seated,
          SEAT_GRIP,
          { hips: [0, 0.66, 0], pitch: -10, legs: { flex: 80, bend: 8, point: 0 } },
        ],
        { legs: { bend: 100 } },
      ]),
    },
    {
      name: 'Prone hamstring curl',
      aliases: ['Bodyweight lying leg curl'],
      pregnancy: 'avoid',
      met: 2.8,
      defaultReps: 15,
      targetMuscles: ['hamstrings'],
      steps: [
        'Lie on your front, propped on your forearms.',
        'Bend both knees to draw your heels toward your bottom.',
        'Lower them slowly to just above the mat.',
      ],
      mistakes: ['Lifting your hips as you curl.', 'Letting your feet flop down.'],
      levelNote: 'Lie flat with your head on your hands if your back prefers it.',
      motion: repeatPoses([PRONE_ON_FOREARMS, { legs: { bend: 115 } }]),
    },
    {
      name: 'Resistance band lying leg curl',
      aliases: ['Banded hamstring curl'],
      tier: 1,
      pregnancy: 'avoid',
      met: 3.5,
      defaultReps: 15,
      targetMuscles: ['hamstrings'],
      props: [createAnchoredBand('ankles', [0, 0.14, -1.4])],
      steps: [
        'Lie face down with a low-anchored band around your ankles.',
        'Curl your heels in until your knees pass a right angle.',
        'Resist the band on the way back.',
      ],
      mistakes: ['Starting with slack in the band.', 'Letting it drag your knees along the floor.'],
      levelNote: 'Lie further from the anchor for more resistance.',
      motion: repeatPoses([PRONE_ON_FOREARMS, { legs: { bend: 105 } }]),
    },
    {
      name: 'Dumbbell leg curl',
      aliases: ['Dumbbell hamstring curl'],
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultReps: 10,
      targetMuscles: ['hamstrings'],
      props: [FOOT_DUMBBELL],
      steps: [
        'Lie face down and clamp a dumbbell between your feet.',
        'Bend your knees until your shins are upright.',
        'Lower it to just above the floor.',
      ],
      mistakes: ['Curling past vertical, where the weight can fall.', 'Loosening your feet.'],
      levelNote: 'Wear shoes and start with a light dumbbell.',
      motion: repeatPoses(
        [
          [PRONE_ON_FOREARMS, { legs: { abduct: -2, bend: 22, point: 10 } }],
          { legs: { bend: 88 } },
        ],
        2.8,
      ),
    },
    {
      name: 'Stability ball hamstring curl',
      aliases: ['Swiss ball leg curl'],
      tier: 1,
      level: 'intermediate',
      defaultReps: 10,
      props: [ROLLING_BALL],
      steps: [
        'Lie with your heels on a ball and lift your hips.',
        'Roll the ball toward you as your hips rise further.',
        'Roll it away without touching down.',
      ],
      mistakes: ['Letting your hips fold as your knees bend.', 'Rushing the roll out.'],
      levelNote: 'Lower your hips between repetitions to make it easier.',
      motion: repeatPoses([BALL_START, BALL_END], 2.8),
    },
    {
      name: 'Single-leg stability ball curl',
      aliases: ['Single-leg Swiss ball curl'],
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      isUnilateral: true,
      defaultReps: 6,
      met: 4.5,
      props: [ROLLING_BALL],
      steps: [
        'Bridge with one heel on the centre of a ball and the other leg in the air.',
        'Pull the ball in with that heel.',
        'Push it out with your hips still high.',
      ],
      mistakes: ['Letting the ball wander sideways.', 'Dropping the hip of the free leg.'],
      levelNote: 'Curl in with two legs and roll out with one to build up.',
      motion: repeatPoses(
        [
          [BALL_START, { leftLeg: { upright: true, flex: 165, bend: 10 } }],
          [BALL_END, { leftLeg: { upright: true, flex: 175, bend: 10 } }],
        ],
        3,
      ),
    },
    {
      name: 'Slider hamstring curl',
      aliases: ['Sliding leg curl', 'Towel hamstring curl'],
      level: 'intermediate',
      defaultReps: 10,
      props: [PROP.sliders(['leftHeel', 'rightHeel'])],
      steps: [
        'Lie with your heels on sliders and your legs almost straight.',
        'Lift your hips and drag your heels under your knees.',
        'Slide out again slowly.',
      ],
      mistakes: ['Pulling in with your hips on the floor.', 'Shooting your legs out.'],
      levelNote: 'Do only the slide out until you are strong enough to pull in.',
      motion: repeatPoses([SLIDER_START, SLIDER_END], 3),
    },
    {
      name: 'Single-leg slider curl',
      aliases: ['Single-leg sliding leg curl'],
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      isUnilateral: true,
      defaultReps: 6,
      met: 4.5,
      props: [PROP.sliders(['rightHeel'])],
      steps: [
        'Put one heel on a slider and hold the other knee above your hip.',
        'Bridge up as you pull the slider in.',
        'Lengthen the leg over three seconds.',
      ],
      mistakes: ['Twisting your pelvis.', 'Sliding further than you can control.'],
      levelNote: 'Use half the range at first, as cramp is common.',
      motion: repeatPoses(
        [
          [SLIDER_START, { leftLeg: { flex: 85, bend: 90 } }],
          [SLIDER_END, { leftLeg: { flex: 75, bend: 90 } }],
        ],
        3,
      ),
    },
    {
      name: 'Suspension hamstring curl',
      aliases: ['TRX hamstring curl'],
      level: 'intermediate',
      defaultReps: 10,
      props: [PROP.suspension([0, 1.7, 0.7], 'Ankle')],
      steps: [
        'Lie under the anchor with your heels in the cradles and lift your hips.',
        'Pull both heels toward your bottom.',
        'Extend your legs with even pressure on the straps.',
      ],
      mistakes: ['Sawing the straps back and forth.', 'Letting your hips sink.'],
      levelNote: 'Lie further from the anchor to make it harder.',
      motion: repeatPoses(
        [
          [POSE.hookLying, { level: ['hips', 0.19], legs: { at: [0.09, 0.5, 0.85], heel: -80 } }],
          { level: ['hips', 0.36], curl: 6, legs: { at: [0.09, 0.5, 0.48], heel: -35 } },
        ],
        2.8,
      ),
    },
    {
      name: 'Glute-ham raise',
      aliases: ['GHR'],
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 6,
      met: 5,
      view: 80,
      props: [GLUTE_HAM_DEVELOPER],
      steps: [
        'Lock your ankles between the rollers with your knees just behind the pad.',
        'Straighten your knees until your body is level with the floor.',
        'Push your toes into the plate and curl yourself upright.',
      ],
      mistakes: ['Breaking at the hips to get up.', 'Arching your lower back.'],
      levelNote: 'Move the foot plate further from the pad to make it easier.',
      motion: repeatPoses(
        [
          [
            POSE.kneel,
            ARMS.crossed,
            {
              pin: ['knees', [0, 0.72, 0]],
              pitch: 8,
              legs: { upright: true, flex: -8, bend: 98, point: 0 },
            },
          ],
          { pin: ['knees', [0, 0.85, 0]], pitch: 85, legs: { flex: -85, bend: 3 } },
        ],
        3.4,
      ),
    },
    {
      name: 'Nordic hamstring curl',
      aliases: ['Nordic curl'],
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 5,
      met: 5,
      view: 80,
      phaseCaution: HEAVY_LOAD_CAUTION,
      props: [ANKLE_ANCHOR],
      steps: [
        'Kneel on padding with your ankles held under something solid or by a partner.',
        'Tip forward from your knees as slowly as you can.',
        'Catch yourself on your hands and push off to return.',
      ],
      mistakes: ['Bending at the hips.', 'Doing many repetitions in your first sessions.'],
      levelNote: 'Start with three short-range repetitions; it causes a lot of soreness.',
      motion: repeatPoses(
        [
          [
            POSE.kneel,
            { legs: { upright: true }, arms: { reach: [0.05, -0.15, 0.25], palm: 'forward' } },
          ],
          {
            pitch: 66,
            nod: -14,
            legs: { flex: -64, bend: 26 },
            arms: { reach: [0.06, -0.34, 0.14], hand: 'flat', palm: 'down' },
          },
        ],
        4,
      ),
    },
  ],
);
