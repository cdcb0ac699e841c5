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
import { HEAVY_LOAD_CAUTION } from './shared/cautions.ts';
import { ARMS_AT_SIDES, ARMS_CENTERED, SQUAT_STANCE, SUMO_STANCE } from './shared/poses.ts';

const FLOOR_BAR = PROP.barbell(0.22);
const PULL_START: Pose = { hips: [0, 0.61, -0.3], pitch: 66, curl: -4, nod: -18 };
const PULL_AT_KNEES: Pose = { hips: [0, 0.81, -0.24], pitch: 52, nod: -12 };
const LOCKOUT: Pose = { hips: [0, 0.925, 0], pitch: 0, curl: 0, nod: 0 };
const SUMO_START: Pose = { hips: [0, 0.53, -0.24], pitch: 52, curl: -4, nod: -20 };
const TRAP_BAR_CORNERS: [number, number][] = [
  [0.33, 0.14],
  [0.14, 0.36],
  [-0.14, 0.36],
  [-0.33, 0.14],
  [-0.33, -0.14],
  [-0.14, -0.42],
  [0.14, -0.42],
  [0.33, -0.14],
  [0.33, 0.14],
];
const TRAP_BAR: Prop = {
  equipment: 'barbell',
  heldBy: ['left', 'right'],
  shapes: [
    ...SHAPE.pipe(
      TRAP_BAR_CORNERS.map(([x, z]) => ({ on: 'hands', offset: [x, 0, z] })),
      0.015,
      'steel',
    ),
    ...[-1, 1].flatMap((sign) => [
      SHAPE.disc({ on: 'hands', offset: [0.51 * sign, 0, 0] }, 0.018, 0.38, 'steel'),
      SHAPE.disc({ on: 'hands', offset: [0.52 * sign, 0, 0] }, 0.22, 0.05),
    ]),
  ],
};
const RACK_PINS: Prop = {
  shapes: [-0.5, 0.5].flatMap((x) => [
    SHAPE.tube([x, 0.49, -0.35], [x, 0.49, 0.45], 0.018, 'dark'),
    ...[-0.35, 0.45].flatMap((z) => SHAPE.post([x, 0.75, z], 0.2)),
  ]),
};

/** Straight arms; `x` is outward from the shoulder and `z` is ahead of it. */
function createBarGrip(x: number, z: number): Pose {
  return { arms: { reach: [x, -0.62, z], elbow: 'back', thumb: 'in' } };
}

export default defineFamily(
  {
    pattern: 'hinge',
    targetMuscles: ['glutes', 'hamstrings', 'lower_back'],
    pregnancy: 'modify',
    level: 'intermediate',
    defaultReps: 8,
    met: 5.5,
    view: 50,
  },
  [
    {
      name: 'Barbell deadlift',
      aliases: ['Deadlift', 'Conventional deadlift'],
      tier: 1,
      defaultReps: 6,
      met: 6,
      phaseCaution: HEAVY_LOAD_CAUTION,
      props: [FLOOR_BAR],
      steps: [
        'Stand hip-width apart with the bar over mid-foot and grip it just outside your legs.',
        'Flatten your back, brace and push the floor away.',
        'Stand tall, then slide the bar down your legs to the floor.',
      ],
      mistakes: [
        'Rounding your back off the floor.',
        'Letting the bar drift away from your shins.',
        'Leaning back at the top.',
      ],
      levelNote: 'Raise light plates on blocks so that the bar starts at mid-shin.',
      motion: repeatPoses(
        [
          [POSE.stand, PULL_START, createBarGrip(0.07, 0)],
          [PULL_AT_KNEES, createBarGrip(0.07, 0.01)],
          [LOCKOUT, createBarGrip(0.07, 0.135)],
        ],
        3.2,
      ),
    },
    {
      name: 'Sumo deadlift',
      aliases: ['Barbell sumo deadlift'],
      defaultReps: 6,
      met: 6,
      view: 30,
      phaseCaution: HEAVY_LOAD_CAUTION,
      targetMuscles: ['glutes', 'adductors', 'hamstrings'],
      props: [FLOOR_BAR],
      steps: [
        'Stand wide with your toes out and grip the bar between your knees.',
        'Lift your chest and push the floor apart.',
        'Finish with hips and knees straight, then lower along the same line.',
      ],
      mistakes: ['Knees caving as the bar leaves the floor.', 'Hips shooting up first.'],
      levelNote: 'The more upright torso suits many people with sensitive backs.',
      motion: repeatPoses(
        [
          [SUMO_STANCE, SUMO_START, createBarGrip(0, 0)],
          [LOCKOUT, createBarGrip(0, 0.13)],
        ],
        3,
      ),
    },
    {
      name: 'Trap bar deadlift',
      aliases: ['Hex bar deadlift'],
      met: 6,
      view: 42,
      phaseCaution: HEAVY_LOAD_CAUTION,
      targetMuscles: ['glutes', 'quads', 'hamstrings'],
      props: [TRAP_BAR],
      steps: [
        'Step inside the bar and take the middle of each handle.',
        'Sit your hips down, brace and stand straight up.',
        'Bend hips and knees together to set it down.',
      ],
      mistakes: ['Gripping off-centre so that the bar tilts.', 'Jerking the weight off the floor.'],
      levelNote: 'Often the easiest heavy deadlift to learn; use the high handles first.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.5, -0.27],
              pitch: 50,
              curl: -4,
              nod: -20,
              legs: { at: [0.14, 0, 0.125] },
              arms: { reach: [0.18, -0.62, -0.04], thumb: 'forward' },
            },
          ],
          [LOCKOUT, { arms: { reach: [0.18, -0.62, 0.02] } }],
        ],
        3,
      ),
    },
    {
      name: 'Deficit deadlift',
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 5,
      met: 6,
      phaseCaution: HEAVY_LOAD_CAUTION,
      equipment: ['barbell', 'box'],
      props: [FLOOR_BAR, PROP.box(0.05, 0.07)],
      steps: [
        'Stand on a platform a few centimetres high with the bar on the floor.',
        'Bend your knees a little more than usual to take your grip.',
        'Push through your legs to stand, and lower all the way.',
      ],
      mistakes: ['Rounding down to reach the bar.', 'Using too high a platform.'],
      levelNote: 'Take about a tenth off your usual deadlift weight.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            PULL_START,
            createBarGrip(0.07, 0),
            { hips: [0, 0.64, -0.31], pitch: 70, legs: { at: [0.11, 0.07, 0.125] } },
          ],
          [PULL_AT_KNEES, createBarGrip(0.07, 0.01), { hips: [0, 0.88, -0.24] }],
          [LOCKOUT, createBarGrip(0.07, 0.135), { hips: [0, 0.995, 0] }],
        ],
        3.2,
      ),
    },
    {
      name: 'Rack pull',
      tier: 3,
      pregnancy: 'avoid',
      defaultReps: 6,
      view: 40,
      phaseCaution: HEAVY_LOAD_CAUTION,
      targetMuscles: ['glutes', 'lower_back', 'upper_back'],
      props: [PROP.barbell(), RACK_PINS],
      steps: [
        'Rest the bar on safety pins at about knee height.',
        'Hinge, grip it and pull your shoulders down.',
        'Drive your hips through to stand, then return it to the pins.',
      ],
      mistakes: ['Hitching the bar up your thighs.', 'Crashing it into the pins.'],
      levelNote: 'The short range allows heavy loads, so add them gradually.',
      motion: repeatPoses([
        [
          POSE.stand,
          PULL_AT_KNEES,
          createBarGrip(0.07, 0.02),
          { hips: [0, 0.82, -0.23], pitch: 50 },
        ],
        [LOCKOUT, createBarGrip(0.07, 0.135)],
      ]),
    },
    {
      name: 'Snatch-grip deadlift',
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 5,
      met: 6,
      view: 36,
      phaseCaution: HEAVY_LOAD_CAUTION,
      targetMuscles: ['glutes', 'upper_back', 'hamstrings'],
      props: [FLOOR_BAR],
      steps: [
        'Grip the bar very wide and sit lower than for a normal deadlift.',
        'Keep your upper back tight as you push the floor away.',
        'Finish with the bar at your hip crease.',
      ],
      mistakes: ['Letting your shoulders round forward.', 'Bending your elbows.'],
      levelNote: 'Lifting straps help, as the wide grip tires quickly.',
      motion: repeatPoses(
        [
          [POSE.stand, PULL_START, createBarGrip(0.29, 0), { hips: [0, 0.55, -0.3] }],
          [PULL_AT_KNEES, createBarGrip(0.29, 0.01), { hips: [0, 0.78, -0.25], pitch: 56 }],
          [LOCKOUT, createBarGrip(0.29, 0.14)],
        ],
        3.2,
      ),
    },
    {
      name: 'Dumbbell deadlift',
      tier: 1,
      level: 'beginner',
      defaultReps: 10,
      met: 5,
      view: 60,
      props: [PROP.dumbbells()],
      steps: [
        'Stand hip-width apart with a dumbbell beside each thigh.',
        'Push your hips back and bend your knees until the weights reach mid-shin.',
        'Press the floor away and stand tall.',
      ],
      mistakes: ['Rounding your back to touch the floor.', 'Turning it into an upright squat.'],
      levelNote: 'Stop higher if you cannot keep your back flat.',
      motion: repeatPoses(
        [
          [POSE.stand, ARMS_AT_SIDES],
          [PULL_START, { hips: [0, 0.66, -0.28], pitch: 60, arms: { flex: -4 } }],
        ],
        2.8,
      ),
    },
    {
      name: 'Dumbbell sumo deadlift',
      level: 'beginner',
      defaultReps: 10,
      met: 5,
      view: 35,
      targetMuscles: ['glutes', 'adductors', 'hamstrings'],
      props: [PROP.dumbbells()],
      steps: [
        'Stand wide with two dumbbells hanging in front of your hips.',
        'Hinge back and bend your knees to lower them between your feet.',
        'Drive your hips forward to stand.',
      ],
      mistakes: ['Letting the weights swing out in front.', 'Knees drifting inside your feet.'],
      levelNote: 'Use one dumbbell in both hands to begin with.',
      motion: repeatPoses(
        [
          [SUMO_STANCE, createBarGrip(-0.01, 0.17)],
          [SUMO_START, createBarGrip(-0.01, -0.02), { hips: [0, 0.62, -0.25], pitch: 56 }],
        ],
        2.8,
      ),
    },
    {
      name: 'Kettlebell deadlift',
      tier: 1,
      level: 'beginner',
      pregnancy: 'suitable',
      defaultReps: 10,
      met: 5,
      props: [PROP.kettlebell()],
      steps: [
        'Stand over a kettlebell so that it sits between your ankles.',
        'Hinge back and take the handle in both hands.',
        'Stand up by squeezing your glutes, then return it to the same spot.',
      ],
      mistakes: ['Starting with the bell in front of your toes.', 'Lifting with bent arms.'],
      levelNote: 'Put the bell on a step if the floor is too far to reach.',
      motion: repeatPoses(
        [
          [
            SQUAT_STANCE,
            ARMS_CENTERED,
            PULL_START,
            { hips: [0, 0.63, -0.29], arms: { reach: [-0.115, -0.62, -0.05] } },
          ],
          [LOCKOUT, { arms: { reach: [-0.115, -0.62, 0.19] } }],
        ],
        2.8,
      ),
    },
    {
      name: 'Kettlebell sumo deadlift',
      level: 'beginner',
      pregnancy: 'suitable',
      defaultReps: 10,
      met: 5,
      view: 32,
      targetMuscles: ['glutes', 'adductors', 'hamstrings'],
      props: [PROP.kettlebell()],
      steps: [
        'Straddle a kettlebell with a wide, turned-out stance.',
        'Send your hips back, knees out, and grip the handle.',
        'Push through your heels to stand, and set it down again.',
      ],
      mistakes: ['Looking up and kinking your neck.', 'Letting your knees roll in.'],
      levelNote: 'The wide stance leaves room for a bump in pregnancy.',
      motion: repeatPoses(
        [
          [
            SUMO_STANCE,
            ARMS_CENTERED,
            SUMO_START,
            { hips: [0, 0.55, -0.25], arms: { reach: [-0.115, -0.62, -0.04] } },
          ],
          [LOCKOUT, { arms: { reach: [-0.115, -0.62, 0.19] } }],
        ],
        2.8,
      ),
    },
    {
      name: 'Suitcase deadlift',
      aliases: ['Kettlebell suitcase deadlift'],
      isUnilateral: true,
      met: 5,
      view: 42,
      targetMuscles: ['glutes', 'obliques', 'hamstrings'],
      props: [PROP.kettlebell('right')],
      steps: [
        'Stand with a kettlebell just outside one foot.',
        'Hinge and bend your knees to take it, shoulders square.',
        'Stand without tilting, then lower it to the floor.',
      ],
      mistakes: ['Bending sideways to reach the handle.', 'Twisting as you rise.'],
      levelNote: 'Good practice for lifting shopping or a car seat.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            ARMS.hang,
            {
              hips: [0, 0.56, -0.28],
              pitch: 58,
              curl: -4,
              nod: -18,
              rightArm: { abduct: 14, flex: -4 },
              leftArm: { abduct: 35 },
            },
          ],
          LOCKOUT,
        ],
        2.8,
      ),
    },
    {
      name: 'Resistance band deadlift',
      aliases: ['Banded deadlift'],
      tier: 1,
      level: 'beginner',
      pregnancy: 'suitable',
      defaultReps: 15,
      met: 4,
      props: [PROP.band()],
      steps: [
        'Stand on a long band and grip it low enough that it is taut at your shins.',
        'With a flat back, push your hips forward to stand.',
        'Resist the band as you bend down again.',
      ],
      mistakes: ['Gripping so high that the band hangs slack.', 'Shrugging at the top.'],
      levelNote: 'Double the band over for more resistance.',
      motion: repeatPoses([
        [
          POSE.stand,
          PULL_START,
          createBarGrip(0.06, 0),
          { hips: [0, 0.7, -0.28], pitch: 58, legs: { at: [0.16, 0, 0.125] } },
        ],
        [LOCKOUT, createBarGrip(0.06, 0.1)],
      ]),
    },
  ],
);
