import {
  alternateSides,
  ARMS,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
  type Timeline,
} from '../../../tools/animation/kit.ts';
import {
  ARMS_AT_SIDES,
  HANDS_ON_CHAIR,
  HANDS_ON_THIGHS,
  HANDS_ON_WALL,
  SEAT_GRIP,
  TIPTOE,
} from './shared/poses.ts';
import { CHAIR_IN_FRONT, createAnchoredBand } from './shared/props.ts';

const STEP = PROP.box(0.31, 0.16);
const HEELS_BELOW_STEP: Pose = [
  POSE.stand,
  { hips: [0, 1.06, 0.02], legs: { at: [0.11, 0.16, 0.125], heel: -18 } },
];
const TIPTOE_ON_STEP: Pose = { hips: [0, 1.18, 0.07], legs: { heel: 42 } };
const LEFT_FOOT_LIFTED: Pose = { leftLeg: { upright: true, flex: 5, bend: 75, point: 20 } };
const ON_RIGHT_LEG: Pose = [
  POSE.stand,
  LEFT_FOOT_LIFTED,
  { hips: [-0.06, 0.925, 0], rightLeg: { at: [0.09, 0, 0.125] } },
];
const RIGHT_TIPTOE: Pose = { hips: [-0.06, 1.02, 0.07], rightLeg: { heel: 42 } };
const LEFT_HAND_ON_WALL: Pose = {
  leftArm: { at: [0.15, 1.3, 0.475], hand: 'flat', fingers: 'up', palm: 'forward' },
};
const LONG_SIT_ONE_KNEE_BENT: Pose = [
  POSE.longSit,
  { leftLeg: { at: [0.14, 0, 0.6] }, rightLeg: { flex: 89 } },
];
/** The kit's platform tilts with the foot; this one keeps its angle while the ankles move. */
const CALF_PRESS: Prop = {
  ...PROP.legPress(),
  shapes: [
    ...PROP.inclineBench().shapes,
    SHAPE.box({ on: 'feet', offset: [0, 0.17, -0.08] }, [0.6, 0.04, 0.46], 'dark', -125),
    SHAPE.disc({ on: 'feet', offset: [0, 0.24, 0.06] }, 0.016, 0.9, 'steel'),
    ...[-1, 1].flatMap((sign) => [
      SHAPE.disc({ on: 'feet', offset: [0.38 * sign, 0.24, 0.06] }, 0.14, 0.05),
      SHAPE.tube(
        { on: 'feet', offset: [0.25 * sign, 0.24, 0.06] },
        { on: 'feet', offset: [0.25 * sign, -0.2, 0.26] },
      ),
      ...SHAPE.pipe([
        [0.25 * sign, 0, 0.2],
        [0.25 * sign, 0.38, 0.2],
        [0.25 * sign, 1.15, 1.1],
        [0.25 * sign, 0, 1.1],
      ]),
    ]),
  ],
};

/** The camera follows the hips, so the planted feet glide; the entry must set `canSlide`. */
function createAnkleWalk(heel: number, ballY: number, hipsY: number): Timeline {
  return alternateSides(
    [
      [
        POSE.stand,
        ARMS.hips,
        {
          hips: [0, hipsY, 0],
          leftLeg: { at: [0.1, ballY, 0.26], heel },
          rightLeg: { at: [0.1, ballY, -0.06], heel },
        },
      ],
      {
        hips: [0.02, hipsY + 0.015, 0],
        leftLeg: { at: [0.1, ballY, 0.1] },
        rightLeg: { at: [0.1, ballY + 0.06, 0.1] },
      },
    ],
    1.6,
  );
}

export default defineFamily(
  {
    pattern: 'calf_raise',
    targetMuscles: ['calves'],
    pregnancy: 'suitable',
    defaultReps: 15,
    met: 3,
    view: 78,
  },
  [
    {
      name: 'Calf raise',
      aliases: ['Standing calf raise', 'Heel raise'],
      tier: 1,
      steps: [
        'Stand with your feet hip-width apart and your hands on your hips.',
        'Rise as high as you can onto the balls of your feet.',
        'Pause, then lower your heels slowly.',
      ],
      mistakes: ['Rolling out onto your little toes.', 'Bouncing through the repetitions.'],
      levelNote: 'Touch a wall for balance if you sway.',
      motion: repeatPoses([[POSE.stand, ARMS.hips], TIPTOE], 2),
    },
    {
      name: 'Single-leg calf raise',
      aliases: ['Single-leg heel raise'],
      tier: 1,
      level: 'intermediate',
      isUnilateral: true,
      defaultReps: 12,
      props: [PROP.wall(0.5)],
      steps: [
        'Stand on one foot with your hands lightly on a wall.',
        'Push up through your big toe with the knee straight.',
        'Lower until the heel just touches.',
      ],
      mistakes: ['Leaning into the wall to get up.', 'Losing height as the set goes on.'],
      levelNote: 'Rise on two feet and lower on one to build up.',
      motion: repeatPoses([[ON_RIGHT_LEG, HANDS_ON_WALL], RIGHT_TIPTOE], 2),
    },
    {
      name: 'Calf raise on a step',
      aliases: ['Deficit calf raise', 'Stair calf raise'],
      props: [STEP],
      steps: [
        'Stand with the balls of your feet on the edge of a step.',
        'Let your heels sink below it for a stretch.',
        'Press all the way up to tiptoe.',
      ],
      mistakes: ['Springing out of the stretch.', 'Standing so near the edge that you slip.'],
      levelNote: 'Keep a rail or a wall within reach.',
      motion: repeatPoses([[HEELS_BELOW_STEP, ARMS.hips], TIPTOE_ON_STEP], 2.4),
    },
    {
      name: 'Eccentric heel drop',
      aliases: ['Heel drop'],
      level: 'intermediate',
      isUnilateral: true,
      defaultReps: 12,
      props: [STEP, PROP.wall(0.56)],
      steps: [
        'Rise onto your toes on the edge of a step with both feet.',
        'Lift one foot and lower the other heel below the step over three seconds.',
        'Put both feet down to rise again.',
      ],
      mistakes: ['Dropping quickly.', 'Pushing up on the one leg.'],
      levelNote: 'Often used for Achilles tendons; ask a physiotherapist if yours hurts.',
      motion: loopPoses(
        [
          [HEELS_BELOW_STEP, HANDS_ON_WALL, { arms: { at: [0.2, 1.45, 0.535] } }],
          TIPTOE_ON_STEP,
          {
            hips: [-0.05, 1.18, 0.07],
            rightLeg: { heel: 42 },
            leftLeg: { at: [0.11, 0.36, -0.22], heel: 75 },
          },
          {
            hips: [-0.05, 1.12, 0.04],
            rightLeg: { heel: 12 },
            leftLeg: { at: [0.11, 0.33, -0.25], heel: 75 },
          },
          { hips: [-0.05, 1.06, 0.02], leftLeg: { at: [0.11, 0.3, -0.26], heel: 75 } },
        ],
        4.5,
      ),
    },
    {
      name: 'Bent-knee calf raise',
      aliases: ['Soleus raise'],
      props: [CHAIR_IN_FRONT],
      steps: [
        'Hold a chair back and bend your knees about a quarter of the way.',
        'Keep that bend and lift your heels.',
        'Lower them without straightening up.',
      ],
      mistakes: ['Standing taller with each lift.', 'Letting your knees knock together.'],
      levelNote: 'The bent knee targets the deep calf muscle that runners rely on.',
      motion: repeatPoses(
        [
          [POSE.stand, HANDS_ON_CHAIR, { hips: [0, 0.81, -0.09], pitch: 12 }],
          { hips: [0, 0.87, -0.03], legs: { heel: 40 } },
        ],
        2,
      ),
    },
    {
      name: 'Dumbbell calf raise',
      aliases: ['Standing dumbbell calf raise'],
      tier: 1,
      met: 3.5,
      view: 68,
      props: [PROP.dumbbells()],
      steps: [
        'Stand tall with a dumbbell hanging at each side.',
        'Lift both heels as far as they will go.',
        'Hold for a second and lower over two.',
      ],
      mistakes: ['Shrugging the weights up.', 'Dipping your knees to start the lift.'],
      levelNote: 'Calves are strong, so expect to go fairly heavy.',
      motion: repeatPoses([[POSE.stand, ARMS_AT_SIDES], TIPTOE], 2),
    },
    {
      name: 'Dumbbell single-leg calf raise',
      level: 'intermediate',
      isUnilateral: true,
      defaultReps: 12,
      met: 3.5,
      props: [PROP.dumbbells('right'), PROP.wall(0.5)],
      steps: [
        'Hold a dumbbell on the working side and rest your other hand on a wall.',
        'Rise onto the ball of that foot.',
        'Come down slowly with your body upright.',
      ],
      mistakes: ['Tilting toward the weight.', 'Letting the ankle roll outward.'],
      levelNote: 'Add the dumbbell once you can do twenty without it.',
      motion: repeatPoses([[ON_RIGHT_LEG, ARMS_AT_SIDES, LEFT_HAND_ON_WALL], RIGHT_TIPTOE], 2),
    },
    {
      name: 'Barbell calf raise',
      aliases: ['Standing barbell calf raise'],
      tier: 3,
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 12,
      met: 4,
      view: 52,
      props: [PROP.barbell()],
      steps: [
        'Stand inside a rack with the bar on your upper back.',
        'Press up onto your toes without leaning.',
        'Lower your heels softly.',
      ],
      mistakes: ['Tipping forward at the top.', 'Loading more than you can balance.'],
      levelNote: 'The Smith machine version is steadier.',
      motion: repeatPoses([[POSE.stand, ARMS.backRack], TIPTOE], 2),
    },
    {
      name: 'Smith machine calf raise',
      pregnancy: 'modify',
      defaultReps: 12,
      met: 3.5,
      view: 52,
      equipment: ['machine'],
      props: [PROP.smith(), STEP],
      steps: [
        'Put a step under the bar and stand on its edge with the bar on your back.',
        'Sink your heels, then push the bar up the rails with your ankles.',
        'Pause at both ends.',
      ],
      mistakes: ['Bending your knees.', 'Using a step that can tip.'],
      levelNote: 'Set the stops just under your lowest position.',
      motion: repeatPoses(
        [
          [HEELS_BELOW_STEP, ARMS.backRack, { hips: [0, 1.06, 0.04] }],
          [TIPTOE_ON_STEP, { hips: [0, 1.18, 0.04] }],
        ],
        2.4,
      ),
    },
    {
      name: 'Seated calf raise',
      aliases: ['Seated heel raise'],
      met: 2,
      defaultReps: 20,
      props: [PROP.chair()],
      steps: [
        'Sit with your feet flat and directly under your knees.',
        'Lift both heels high, keeping your toes down.',
        'Lower them to the floor.',
      ],
      mistakes: ['Pulling your knees up from the hips.', 'Setting your feet too far forward.'],
      levelNote: 'It keeps the blood moving on long days at a desk.',
      motion: repeatPoses([[POSE.seated, HANDS_ON_THIGHS], { legs: { heel: 42 } }], 1.8),
    },
    {
      name: 'Seated dumbbell calf raise',
      view: 64,
      props: [PROP.bench(-0.4), PROP.dumbbells()],
      steps: [
        'Sit on a bench and stand a dumbbell on each thigh, just behind the knee.',
        'Push the weights up by lifting your heels.',
        'Lower slowly.',
      ],
      mistakes: ['Helping with your arms.', 'Resting the weights on your kneecaps.'],
      levelNote: 'Put your toes on a thick book for more range.',
      motion: repeatPoses(
        [
          [
            POSE.seated,
            { pitch: 10, arms: { touch: 'knee', offset: [0, 0.19, -0.07], thumb: 'up' } },
          ],
          { legs: { heel: 42 } },
        ],
        2,
      ),
    },
    {
      name: 'Seated calf raise machine',
      aliases: ['Machine seated calf raise'],
      tier: 1,
      view: 70,
      props: [PROP.seatedCalf()],
      steps: [
        'Sit with the pad on your lower thighs and your toes on the platform.',
        'Release the catch and let your heels sink.',
        'Press up to full height and pause.',
      ],
      mistakes: ['Pulling on the pad with your hands.', 'Bouncing in a short range.'],
      levelNote: 'This muscle responds well to slow sets of fifteen or more.',
      motion: repeatPoses(
        [
          [
            POSE.seated,
            {
              hips: [0, 0.6, 0],
              arms: { touch: 'knee', offset: [0.02, 0.16, -0.08], palm: 'down' },
              legs: { at: [0.13, 0.1, 0.55], heel: -15 },
            },
          ],
          { legs: { heel: 40 } },
        ],
        2.2,
      ),
    },
    {
      name: 'Leg press calf raise',
      aliases: ['Calf press'],
      pregnancy: 'modify',
      met: 3.5,
      view: 82,
      props: [CALF_PRESS],
      steps: [
        "Sit in the leg press with the balls of your feet on the platform's lower edge.",
        'With your knees almost straight, push the platform away with your toes.',
        'Let it come back until your calves stretch.',
      ],
      mistakes: ['Letting your feet creep off the edge.', 'Locking your knees.'],
      levelNote: 'Leave the safety catches engaged.',
      motion: repeatPoses(
        [
          [
            POSE.seated,
            SEAT_GRIP,
            {
              hips: [0, 0.45, 0],
              pitch: -55,
              nod: 20,
              legs: { at: [0.12, 1.14, 0.58], heel: -140 },
            },
          ],
          { legs: { at: [0.12, 1.18, 0.7], heel: -88 } },
        ],
        2.2,
      ),
    },
    {
      name: 'Donkey calf raise',
      tier: 3,
      level: 'intermediate',
      pregnancy: 'modify',
      props: [PROP.chair(0.68, 1)],
      steps: [
        'Hinge forward and rest your hands on a chair back, legs straight.',
        'Lift your heels so that your hips rise toward the ceiling.',
        'Lower them into the stretch.',
      ],
      mistakes: ['Rocking forward onto your arms.', 'Rounding your back.'],
      levelNote: 'Stand on a low step to deepen the stretch.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.925, -0.1],
              pitch: 68,
              nod: -10,
              arms: { at: [0.16, 0.92, 0.48], hand: 'grip', thumb: 'in' },
            },
          ],
          { hips: [0, 1.02, -0.06], pitch: 72, legs: { heel: 42 } },
        ],
        2,
      ),
    },
    {
      name: 'Toe walk',
      aliases: ['Tiptoe walk'],
      defaultSeconds: 30,
      canSlide: true,
      steps: [
        'Rise high onto the balls of your feet.',
        'Walk forward in short steps with your knees nearly straight.',
        'Keep your heels up until the time ends.',
      ],
      mistakes: ['Letting your heels sink with each step.', 'Leaning forward.'],
      levelNote: 'Carry dumbbells to make it harder.',
      motion: createAnkleWalk(42, 0, 0.97),
    },
    {
      name: 'Heel walk',
      defaultSeconds: 30,
      canSlide: true,
      targetMuscles: ['shins'],
      steps: [
        'Pull your toes up so that you stand on your heels.',
        'Take short steps with your body upright.',
        'Keep the fronts of your feet off the floor throughout.',
      ],
      mistakes: ['Sticking your bottom out.', 'Stamping your heels.'],
      levelNote: 'Walk beside a wall in case you lose balance.',
      motion: createAnkleWalk(-25, 0.07, 0.92),
    },
    {
      name: 'Tibialis raise',
      aliases: ['Wall toe raise', 'Shin raise'],
      targetMuscles: ['shins'],
      defaultReps: 20,
      props: [PROP.wall(-0.42)],
      steps: [
        'Lean your back on a wall with your heels a step away from it.',
        'Lift the fronts of both feet as high as you can.',
        'Lower them without slapping the floor.',
      ],
      mistakes: ['Bending your knees.', 'Pushing your hips off the wall.'],
      levelNote: 'Move your feet further out to make it harder.',
      motion: repeatPoses(
        [
          [POSE.stand, ARMS.crossed, { hips: [0, 0.87, -0.315], legs: { at: [0.11, 0, 0.13] } }],
          { hips: [0, 0.89, -0.315], legs: { at: [0.11, 0.095, 0.1], heel: -35 } },
        ],
        1.8,
      ),
    },
    {
      name: 'Seated toe raise',
      aliases: ['Seated toe lift'],
      targetMuscles: ['shins'],
      defaultReps: 20,
      met: 2,
      props: [PROP.chair()],
      steps: [
        'Sit with your feet flat and a little ahead of your knees.',
        'Keep your heels down and pull your toes up toward your shins.',
        'Hold for a moment and lower.',
      ],
      mistakes: ['Curling only your toes.', 'Leaning back to help.'],
      levelNote: 'Alternate with heel raises to ease swollen ankles.',
      motion: repeatPoses(
        [
          [POSE.seated, HANDS_ON_THIGHS, { legs: { at: [0.15, 0, 0.65] } }],
          { legs: { at: [0.15, 0.095, 0.62], heel: -35 } },
        ],
        1.8,
      ),
    },
    {
      name: 'Resistance band calf press',
      aliases: ['Banded plantar flexion'],
      isUnilateral: true,
      met: 2.5,
      props: [PROP.band('rightFoot')],
      steps: [
        'Sit with one leg straight and a band around the ball of that foot.',
        'Hold the ends taut and point your foot away.',
        'Let it return slowly.',
      ],
      mistakes: ['Pushing with only your toes.', 'Letting your hands follow the band.'],
      levelNote: 'A gentle start before standing calf work.',
      motion: repeatPoses(
        [
          [
            LONG_SIT_ONE_KNEE_BENT,
            { arms: { reach: [-0.03, -0.3, 0.3], thumb: 'up' }, rightLeg: { point: -12 } },
          ],
          { rightLeg: { point: 55 } },
        ],
        2,
      ),
    },
    {
      name: 'Resistance band dorsiflexion',
      aliases: ['Banded ankle dorsiflexion'],
      isUnilateral: true,
      met: 2.3,
      targetMuscles: ['shins'],
      props: [createAnchoredBand('rightFoot', [-0.1, 0.12, 1.45])],
      steps: [
        'Sit facing an anchored band that is looped over the top of one foot.',
        'Pull your toes toward your knee.',
        'Let the band draw them away again.',
      ],
      mistakes: ['Bending your knee to pull.', 'Turning the foot in or out.'],
      levelNote: 'Shuffle back from the anchor to add tension.',
      motion: repeatPoses(
        [[LONG_SIT_ONE_KNEE_BENT, { rightLeg: { point: 50 } }], { rightLeg: { point: -15 } }],
        2,
      ),
    },
  ],
);
