import {
  alternateSides,
  ARMS,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
} from '../../../tools/animation/kit.ts';

const JACK_CLOSED: Pose = [POSE.stand, { hips: [0, 0.89, -0.02], arms: { turn: 20 } }];
const JACK_APEX: Pose = {
  hips: [0, 1.02, 0],
  legs: { at: [0.22, 0.07, 0.11], heel: 30 },
  arms: { abduct: 88 },
};
const JACK_OPEN: Pose = {
  hips: [0, 0.84, -0.02],
  legs: { at: [0.4, 0, 0.12], toeOut: 20 },
  arms: { abduct: 162 },
};
const ARMS_BENT: Pose = { arms: { bend: 85, hand: 'grip' } };
const SPRING: Pose = [
  POSE.stand,
  ARMS_BENT,
  { hips: [0, 0.86, -0.04], pitch: 8, legs: { at: [0.08, 0, 0.125], heel: 10 } },
];

/** A countermovement with the feet `halfWidth` meters from the midline, centered on `z`. */
function createCrouch(halfWidth: number, z = 0, y = 0): Pose {
  return {
    hips: [0, y + 0.6, z - 0.2],
    pitch: 42,
    nod: -22,
    legs: { at: [halfWidth, y, z + 0.12], toeOut: 12, heel: 0 },
    arms: { flex: -35, abduct: 12, bend: 15 },
  };
}

/** The body at full extension with the toes `height` meters above the floor. */
function createFlight(halfWidth: number, height: number, z = 0): Pose {
  return {
    hips: [0, height + 0.98, z + 0.04],
    pitch: 2,
    nod: 0,
    legs: { at: [halfWidth, height, z + 0.12], heel: 42 },
  };
}

function createLanding(z: number, y = 0): Pose {
  return [createCrouch(0.16, z, y), { pitch: 34, arms: { flex: 95, bend: 25 } }];
}

function createStance(z: number, y = 0): Pose {
  return {
    hips: [0, y + 0.92, z],
    pitch: 0,
    nod: 0,
    legs: { at: [0.16, y, z + 0.12] },
    arms: { flex: 0 },
  };
}

/** A step backward: the feet are at `leftZ` and `rightZ` on the floor. */
function createBackStep(leftZ: number, rightZ: number): Pose {
  return [
    createStance(0),
    {
      hips: [0, 0.87, (leftZ + rightZ) / 2],
      leftLeg: { at: [0.16, 0, leftZ + 0.12] },
      rightLeg: { at: [0.16, 0, rightZ + 0.12] },
    },
  ];
}

const CROUCH: Pose = [POSE.stand, createCrouch(0.16)];
const ARMS_UP: Pose = { arms: { flex: 155, bend: 15 } };

export default defineFamily(
  {
    type: 'hiit',
    pattern: 'jump',
    targetMuscles: ['quads', 'glutes', 'calves'],
    bodyParts: ['full_body', 'legs'],
    impact: 'high',
    pregnancy: 'avoid',
    level: 'intermediate',
  },
  [
    {
      name: 'Jumping jack',
      aliases: ['Side-straddle hop'],
      tier: 1,
      level: 'beginner',
      targetMuscles: ['calves', 'quads'],
      view: 20,
      steps: [
        'Stand tall with your arms by your sides.',
        'Jump your feet wide and sweep your arms overhead.',
        'Jump back in and keep a steady rhythm.',
      ],
      mistakes: ['Landing with stiff knees.', 'Knees caving inward.'],
      levelNote: 'Step out one foot at a time for a low-impact version.',
      motion: loopPoses([JACK_CLOSED, JACK_APEX, JACK_OPEN, JACK_APEX], 1.2),
    },
    {
      name: 'Seal jack',
      level: 'beginner',
      targetMuscles: ['calves', 'chest', 'shoulders'],
      view: 28,
      steps: [
        'Stand with your palms together in front of your chest, arms long.',
        'Jump your feet apart and open your arms wide.',
        'Jump in and clap.',
      ],
      mistakes: ['Arms sinking below shoulder height.', 'Flinging your arms far behind you.'],
      levelNote: 'Kinder than the classic jack if reaching overhead pinches.',
      motion: loopPoses(
        [
          [JACK_CLOSED, { arms: { flex: 88, abduct: -12, turn: 90 } }],
          [JACK_APEX, { arms: { abduct: 38 } }],
          [JACK_OPEN, { arms: { abduct: 88 } }],
          [JACK_APEX, { arms: { abduct: 38 } }],
        ],
        1.2,
      ),
    },
    {
      name: 'Cross jack',
      aliases: ['Criss-cross jack'],
      level: 'beginner',
      targetMuscles: ['calves', 'adductors', 'shoulders'],
      view: 15,
      steps: [
        'Start with feet wide and arms out to the sides.',
        'Jump and land with one foot crossed in front, crossing your arms too.',
        'Jump wide again and cross the other way.',
      ],
      mistakes: ['Clipping your ankles together.', 'Landing flat-footed.'],
      levelNote: 'Land with your feet side by side until the timing clicks.',
      motion: alternateSides(
        [
          [JACK_CLOSED, JACK_OPEN, { arms: { flex: 80, abduct: 85, turn: 170 } }],
          [JACK_APEX, { arms: { abduct: 30 } }],
          {
            hips: [0, 0.9, 0],
            rightLeg: { at: [-0.06, 0, 0.27], heel: 10 },
            leftLeg: { at: [-0.06, 0, -0.02], heel: 15 },
            rightArm: { flex: 88, abduct: -32 },
            leftArm: { flex: 66, abduct: -32 },
          },
          [JACK_APEX, { arms: { abduct: 30 } }],
        ],
        2.3,
      ),
    },
    {
      name: 'Scissor jack',
      aliases: ['Split jack', 'Cross-country skier'],
      level: 'beginner',
      view: 65,
      steps: [
        'Stand with one foot forward and the opposite arm raised in front.',
        'Hop and swap your feet and arms in the air.',
        'Keep switching on the balls of your feet.',
      ],
      mistakes: ['Feet landing on one tightrope line.', 'Slamming the back heel down.'],
      levelNote: 'Shorten the stride to go faster with less jolt.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.85, 0],
              pitch: 4,
              leftLeg: { at: [0.11, 0, 0.42] },
              rightLeg: { at: [0.11, 0, -0.3], heel: 38 },
              rightArm: { flex: 115 },
              leftArm: { flex: -35 },
            },
          ],
          [createFlight(0.11, 0.06), { arms: { flex: 35 } }],
        ],
        1.2,
      ),
    },
    {
      name: 'Squat jack',
      aliases: ['In-and-out squat'],
      view: 22,
      steps: [
        'Sit into a half squat with feet together and hands at your chest.',
        'Hop your feet wide without standing up.',
        'Hop them back in, staying low throughout.',
      ],
      mistakes: ['Rising a little with every hop.', 'Knees landing inside your feet.'],
      levelNote: 'Step out and in to take away the impact.',
      motion: loopPoses(
        [
          [POSE.stand, ARMS.prayer, { hips: [0, 0.68, -0.17], pitch: 30, nod: -18 }],
          { hips: [0, 0.8, -0.14], legs: { at: [0.24, 0.07, 0.1], heel: 20 } },
          { hips: [0, 0.58, -0.18], legs: { at: [0.38, 0, 0.12], toeOut: 28 } },
          { hips: [0, 0.8, -0.14], legs: { at: [0.24, 0.07, 0.1], heel: 20 } },
        ],
        1.3,
      ),
    },
    {
      name: 'Dumbbell press jack',
      aliases: ['Press jack'],
      tier: 3,
      targetMuscles: ['shoulders', 'calves', 'quads'],
      view: 25,
      props: [PROP.gobletDumbbell([1, 0, 0])],
      steps: [
        'Hold one light dumbbell by its ends at your chest.',
        'Jump your feet wide as you press it overhead.',
        'Jump in and bring it back to your chest.',
      ],
      mistakes: ['Arching under the weight.', 'Using a weight that you cannot keep in rhythm.'],
      levelNote: 'Two kilograms is enough.',
      motion: loopPoses(
        [
          [
            JACK_CLOSED,
            { arms: { chest: [0.13, -0.08, 0.22], elbow: [0.5, -1, 0.2], palm: 'in' } },
          ],
          [createFlight(0.22, 0.06), { arms: { chest: [0.13, 0.3, 0.28] } }],
          {
            hips: [0, 0.84, -0.02],
            legs: { at: [0.4, 0, 0.12], toeOut: 20 },
            arms: { chest: [0.13, 0.6, 0.08] },
          },
          [createFlight(0.22, 0.06), { arms: { chest: [0.13, 0.3, 0.28] } }],
        ],
        1.4,
      ),
    },
    {
      name: 'Star jump',
      aliases: ['Power jack'],
      level: 'advanced',
      met: 9,
      defaultReps: 10,
      view: 15,
      steps: [
        'Crouch with feet close and hands by your shins.',
        'Explode up and spread your arms and legs into an X.',
        'Close them before you land, and sink into the next crouch.',
      ],
      mistakes: ['Landing with your legs still wide.', 'Rounding over instead of squatting.'],
      levelNote: 'A few big jumps beat many small ones.',
      motion: loopPoses(
        [
          [POSE.stand, createCrouch(0.12), { arms: { flex: 40 } }],
          [createFlight(0.13, 0), { arms: { flex: 15, abduct: 65 } }],
          {
            hips: [0, 1.24, 0.03],
            pitch: 0,
            nod: 0,
            legs: { at: [0.56, 0.38, 0.12], heel: 45 },
            arms: { flex: 0, abduct: 138, bend: 4 },
          },
          [createFlight(0.13, 0), { arms: { flex: 15, abduct: 65 } }],
        ],
        1.4,
      ),
    },
    {
      name: 'Jump squat',
      aliases: ['Squat jump'],
      tier: 1,
      defaultReps: 10,
      steps: [
        'Squat with feet shoulder-width apart.',
        'Drive through the floor and jump straight up, swinging your arms down.',
        'Land toes first and melt into the next squat.',
      ],
      mistakes: ['Loud, straight-legged landings.', 'Knees knocking together on take-off.'],
      levelNote: 'Pause and reset between jumps at first.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            POSE.feetApart,
            POSE.squat,
            { hips: [0, 0.52, -0.21], arms: { flex: 70, bend: 80 } },
          ],
          [createFlight(0.23, 0), { arms: { flex: 5, bend: 30 } }],
          [createFlight(0.2, 0.24), { arms: { flex: -25, bend: 8 } }],
          [createFlight(0.23, 0), { arms: { flex: 20, bend: 45 } }],
        ],
        1.4,
      ),
    },
    {
      name: 'Sumo jump squat',
      aliases: ['Plié jump'],
      targetMuscles: ['glutes', 'adductors', 'quads'],
      defaultReps: 10,
      view: 18,
      steps: [
        'Stand very wide with toes turned out and sink straight down.',
        'Spring up, keeping your legs wide.',
        'Land softly with your knees over your toes.',
      ],
      mistakes: ['Knees collapsing forward of the turnout.', 'Chest pitching down.'],
      levelNote: 'Rise onto your toes instead of jumping to scale it.',
      motion: loopPoses(
        [
          [POSE.stand, POSE.feetWide, ARMS.prayer, { hips: [0, 0.54, -0.1], pitch: 16 }],
          { hips: [0, 0.92, 0], pitch: 3, legs: { heel: 35 } },
          { hips: [0, 1.14, 0], pitch: 0, legs: { at: [0.4, 0.21, 0.1], heel: 45 } },
          { hips: [0, 0.92, 0], pitch: 3, legs: { heel: 35 } },
        ],
        1.4,
      ),
    },
    {
      name: 'Pop squat',
      aliases: ['Drop squat', 'Touchdown jack'],
      view: 28,
      steps: [
        'Stand with your feet together.',
        'Hop wide into a squat and reach one hand toward the floor.',
        'Pop back to standing and use the other hand next time.',
      ],
      mistakes: [
        'Reaching the floor by rounding your back.',
        'Landing on your toes with heels up.',
      ],
      levelNote: 'Reach only to knee height if your chest drops.',
      motion: alternateSides(
        [
          [POSE.stand, { hips: [0, 0.9, 0] }],
          createFlight(0.2, 0.06),
          {
            hips: [0, 0.46, -0.2],
            pitch: 48,
            nod: -28,
            legs: { at: [0.34, 0, 0.12], toeOut: 26 },
            rightArm: { flex: 52, abduct: -12 },
            leftArm: { flex: -25, abduct: 25 },
          },
          createFlight(0.2, 0.06),
        ],
        2.8,
      ),
    },
    {
      name: 'Dumbbell jump squat',
      aliases: ['Weighted jump squat'],
      level: 'advanced',
      tier: 3,
      met: 9,
      defaultReps: 8,
      props: [PROP.dumbbells()],
      steps: [
        'Hold light dumbbells at your sides and dip into a half squat.',
        'Jump as high as you can with your arms hanging still.',
        'Absorb the landing and reset.',
      ],
      mistakes: [
        'Shrugging or swinging the weights.',
        'Going so heavy that you barely leave the floor.',
      ],
      levelNote: 'Use about a tenth of your body weight in total.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            createCrouch(0.14),
            { pitch: 34, arms: { upright: true, flex: 0, abduct: 14, bend: 4 } },
          ],
          createFlight(0.14, 0),
          createFlight(0.14, 0.18),
          createFlight(0.14, 0),
        ],
        1.5,
      ),
    },
    {
      name: 'Jump lunge',
      aliases: ['Jumping lunge', 'Split jump', 'Switch lunge'],
      level: 'advanced',
      tier: 1,
      met: 9,
      defaultReps: 12,
      view: 68,
      steps: [
        'Lower into a lunge with the opposite arm forward.',
        'Jump up and swap legs in the air.',
        'Land in a lunge on the other side with your chest tall.',
      ],
      mistakes: ['Back knee hitting the floor.', 'Landing with your feet too close together.'],
      levelNote: 'Alternate quick reverse lunges until you land steadily.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            ARMS_BENT,
            {
              hips: [0, 0.55, 0],
              pitch: 8,
              leftLeg: { at: [0.11, 0, 0.5] },
              rightLeg: { at: [0.11, 0, -0.42], heel: 72 },
              rightArm: { flex: 45 },
              leftArm: { flex: -40 },
            },
          ],
          {
            hips: [0, 0.9, 0],
            leftLeg: { at: [0.11, 0.02, 0.44], heel: 25 },
            rightLeg: { at: [0.11, 0.02, -0.38], heel: 60 },
          },
          [createFlight(0.11, 0.16), { arms: { flex: 0 } }],
          {
            hips: [0, 0.9, 0],
            rightLeg: { at: [0.11, 0.02, 0.44], heel: 25 },
            leftLeg: { at: [0.11, 0.02, -0.38], heel: 60 },
            leftArm: { flex: 45 },
            rightArm: { flex: -40 },
          },
        ],
        2.4,
      ),
    },
    {
      name: 'Reverse lunge to hop',
      aliases: ['Lunge hop', 'Runner’s lunge jump'],
      isUnilateral: true,
      defaultReps: 8,
      view: 68,
      steps: [
        'Step one foot back into a lunge.',
        'Drive that knee forward and up, hopping off the front foot.',
        'Land on the same foot and reach back into the lunge.',
      ],
      mistakes: ['Pushing mainly from the back foot.', 'Front knee wobbling on landing.'],
      levelNote: 'Leave out the hop until the knee drive is balanced.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            POSE.lunge,
            ARMS_BENT,
            { hips: [0, 0.56, -0.28], pitch: 22, rightArm: { flex: 55 }, leftArm: { flex: -30 } },
          ],
          {
            hips: [0.04, 0.88, -0.04],
            pitch: 10,
            rightLeg: { at: [0.11, 0.2, -0.1], heel: 55 },
            arms: { flex: 5 },
          },
          {
            hips: [0.04, 1.12, 0.03],
            pitch: 0,
            leftLeg: { at: [0.11, 0.14, 0.125], heel: 42 },
            rightLeg: { at: [0.11, 0.62, 0.48], heel: 25 },
            leftArm: { flex: 60 },
            rightArm: { flex: -40 },
          },
          {
            hips: [0.04, 0.86, -0.04],
            pitch: 10,
            rightLeg: { at: [0.11, 0.2, -0.1], heel: 55 },
            arms: { flex: 5 },
          },
        ],
        1.7,
      ),
    },
    {
      name: 'Tuck jump',
      aliases: ['Knee tuck jump'],
      level: 'advanced',
      met: 10,
      defaultReps: 8,
      targetMuscles: ['quads', 'hip_flexors', 'calves'],
      steps: [
        'Dip your knees and swing your arms back.',
        'Jump high and pull both knees up toward your hands.',
        'Get your feet back under you and land quietly.',
      ],
      mistakes: [
        'Bringing your chest down to your knees.',
        'Kicking your heels back instead of lifting your knees.',
      ],
      levelNote: 'Do single jumps with a full reset before you link them.',
      motion: loopPoses(
        [
          CROUCH,
          [createFlight(0.14, 0), { arms: { flex: 50, bend: 60 } }],
          {
            hips: [0, 1.3, -0.04],
            pitch: 8,
            nod: 0,
            legs: { at: [0.12, 0.84, 0.3], heel: 40 },
            arms: { flex: 45, bend: 65, turn: 170 },
          },
          [createFlight(0.14, 0), { arms: { flex: 20, bend: 40 } }],
        ],
        1.4,
      ),
    },
    {
      name: 'Broad jump',
      aliases: ['Standing long jump'],
      defaultReps: 6,
      view: 75,
      steps: [
        'Hinge and swing your arms behind you.',
        'Throw them forward and leap as far as you can off both feet.',
        'Stick the landing in a squat, then walk back.',
      ],
      mistakes: ['Landing on stiff heels.', 'Chasing distance that you cannot stop.'],
      levelNote: 'Jump at three-quarter effort until every landing is still.',
      motion: loopPoses(
        [
          CROUCH,
          [ARMS_UP, { hips: [0, 0.92, 0.36], pitch: 26, legs: { heel: 50 } }],
          {
            hips: [0, 1.1, 0.68],
            pitch: 18,
            legs: { at: [0.16, 0.36, 0.75], heel: 20 },
            arms: { flex: 120 },
          },
          createLanding(1.1),
          createStance(1.1),
          createBackStep(1.1, 0.55),
          createBackStep(0, 0.55),
          createStance(0),
        ],
        3.2,
      ),
    },
    {
      name: 'Box jump',
      tier: 1,
      defaultReps: 8,
      view: 72,
      props: [PROP.box(0.68)],
      steps: [
        'Stand a short step from a stable box, dip and swing your arms.',
        'Jump and land softly with both feet fully on top.',
        'Stand tall, then step down one foot at a time.',
      ],
      mistakes: [
        'Choosing a box so high that you land in a deep crouch.',
        'Jumping down backward.',
      ],
      levelNote: 'Start at mid-shin height.',
      motion: loopPoses(
        [
          CROUCH,
          [createFlight(0.16, 0.03), ARMS_UP, { hips: [0, 1, 0.14], pitch: 10 }],
          {
            hips: [0, 1.22, 0.26],
            pitch: 24,
            legs: { at: [0.16, 0.56, 0.42], heel: 20 },
            arms: { flex: 110 },
          },
          createLanding(0.6, 0.4),
          createStance(0.6, 0.4),
          [
            createStance(0.6, 0.4),
            { hips: [0, 1.2, 0.44], pitch: 16, rightLeg: { at: [0.16, 0.42, 0.26], heel: 30 } },
          ],
          [
            createStance(0),
            {
              hips: [0, 0.93, 0.2],
              pitch: 18,
              leftLeg: { at: [0.16, 0.4, 0.72] },
              rightLeg: { heel: 15 },
            },
          ],
          [createStance(0), { leftLeg: { at: [0.16, 0.42, 0.34], heel: 20 } }],
          createStance(0),
        ],
        3.6,
      ),
    },
    {
      name: 'Frog jump',
      aliases: ['Frog squat jump'],
      defaultReps: 10,
      view: 32,
      steps: [
        'Squat deeply with toes turned out and fingertips near the floor.',
        'Leap up and reach overhead.',
        'Land wide and sink back down to touch.',
      ],
      mistakes: [
        'Hips staying high while your head drops.',
        'Crashing into the bottom of the squat.',
      ],
      levelNote: 'Use a shallower squat if your heels lift.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.42, -0.19],
              pitch: 48,
              nod: -30,
              legs: { at: [0.32, 0, 0.12], toeOut: 32 },
              arms: { flex: 55, abduct: -6 },
            },
          ],
          [createFlight(0.32, 0), { arms: { flex: 110 } }],
          [createFlight(0.26, 0.24), { arms: { flex: 168, abduct: 8 } }],
          [createFlight(0.32, 0), { arms: { flex: 90 } }],
        ],
        1.6,
      ),
    },
    {
      name: 'Skater jump',
      aliases: ['Skaters', 'Speed skater', 'Lateral bound'],
      tier: 1,
      targetMuscles: ['glutes', 'quads', 'abductors'],
      view: 0,
      steps: [
        'Balance on one bent leg with the other foot behind you.',
        'Bound sideways and land on the other foot.',
        'Let the free leg and your arms swing across, then bound back.',
      ],
      mistakes: ['Landing knee diving inward.', 'Jumping up rather than across.'],
      levelNote: 'Tap the back toe down whenever you need balance.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              hips: [0.5, 0.72, -0.14],
              pitch: 36,
              twist: 22,
              nod: -20,
              leftLeg: { at: [0.55, 0, 0.12] },
              rightLeg: { at: [-0.85, 0.14, -0.46], heel: 75 },
              rightArm: { flex: 58, abduct: -20, bend: 25 },
              leftArm: { flex: -35, abduct: 35 },
            },
          ],
          {
            hips: [0, 1.03, -0.04],
            pitch: 18,
            twist: 0,
            legs: { at: [0.3, 0.18, 0.02], heel: 35 },
            arms: { flex: 15, abduct: 25 },
          },
        ],
        1.7,
      ),
    },
    {
      name: 'Lateral hop',
      aliases: ['Ski hop', 'Side-to-side hop', 'Ski jump'],
      level: 'beginner',
      targetMuscles: ['calves', 'quads'],
      view: 12,
      steps: [
        'Stand with feet together beside a line on the floor.',
        'Hop sideways over it with both feet.',
        'Rebound straight back with springy knees.',
      ],
      mistakes: [
        'Feet landing one after the other.',
        'Swaying your shoulders further than your hips.',
      ],
      levelNote: 'Start with hops no wider than your shoe is long.',
      motion: alternateSides(
        [
          [
            SPRING,
            {
              hips: [0.16, 0.8, -0.08],
              pitch: 16,
              leftLeg: { at: [0.32, 0, 0.12] },
              rightLeg: { at: [-0.15, 0, 0.12] },
            },
          ],
          createFlight(0.085, 0.1),
        ],
        1.1,
      ),
    },
    {
      name: 'Forward and back hop',
      aliases: ['Line hop'],
      level: 'beginner',
      targetMuscles: ['calves', 'quads'],
      view: 72,
      steps: [
        'Face a line with your feet close together.',
        'Hop forward over it.',
        'Hop backward at once and keep the contacts quick.',
      ],
      mistakes: ['Heels thudding on the backward hop.', 'Bending over to watch the line.'],
      levelNote: 'Add a small bounce on each side to slow it down.',
      motion: loopPoses(
        [
          SPRING,
          createFlight(0.08, 0.09, 0.16),
          { hips: [0, 0.86, 0.27], legs: { at: [0.08, 0, 0.48] } },
          createFlight(0.08, 0.09, 0.16),
        ],
        1.1,
      ),
    },
    {
      name: 'Pogo jump',
      aliases: ['Ankle hop', 'Pogo hop'],
      level: 'beginner',
      targetMuscles: ['calves'],
      met: 7,
      defaultSeconds: 20,
      steps: [
        'Stand tall with your knees almost straight.',
        'Bounce from your ankles on the balls of your feet.',
        'Spend as little time on the floor as you can.',
      ],
      mistakes: ['Squatting into each bounce.', 'Letting your heels slap down.'],
      levelNote: 'A good first jump drill; build up gradually to spare your Achilles.',
      motion: loopPoses(
        [
          [SPRING, { hips: [0, 0.92, 0], pitch: 2, arms: { flex: -15 } }],
          [createFlight(0.08, 0.12), { arms: { flex: 18 } }],
        ],
        0.6,
      ),
    },
    {
      name: 'Single-leg hop',
      aliases: ['One-leg hop'],
      isUnilateral: true,
      targetMuscles: ['calves', 'quads', 'glutes'],
      defaultSeconds: 15,
      steps: [
        'Stand on one leg with the other foot tucked behind.',
        'Hop on the spot with a soft knee.',
        'Keep your hips level, then change legs.',
      ],
      mistakes: ['The free hip dropping on landing.', 'Wandering around the floor.'],
      levelNote: 'Rest a hand on a wall to begin.',
      motion: loopPoses(
        [
          [SPRING, { hips: [-0.06, 0.85, -0.04], leftLeg: { at: [0.06, 0.28, -0.3], heel: 85 } }],
          {
            hips: [-0.06, 1.08, 0.02],
            pitch: 3,
            rightLeg: { at: [0.08, 0.1, 0.12], heel: 40 },
            leftLeg: { at: [0.06, 0.48, -0.26] },
            arms: { flex: 22 },
          },
        ],
        0.7,
      ),
    },
    {
      name: 'Twist jump',
      aliases: ['Hip twist hop'],
      level: 'beginner',
      targetMuscles: ['obliques', 'calves'],
      met: 7,
      view: 12,
      steps: [
        'Stand with feet together and elbows lifted.',
        'Hop and turn your hips and toes to one side while your chest faces front.',
        'Hop again and turn them the other way.',
      ],
      mistakes: [
        'Twisting while your feet are still on the floor.',
        'Shoulders following your hips.',
      ],
      levelNote: 'Make the turn small and the hop low.',
      motion: alternateSides(
        [
          [
            SPRING,
            {
              roll: 42,
              twist: -52,
              pitch: 4,
              leftLeg: { at: [0.15, 0, 0.04], toeOut: 45 },
              rightLeg: { at: [-0.03, 0, 0.15], toeOut: -45 },
              arms: { flex: 35, abduct: 50 },
            },
          ],
          [createFlight(0.08, 0.07), { roll: 0, twist: 0, legs: { toeOut: 0 } }],
        ],
        1.1,
      ),
    },
    {
      name: '180 jump squat',
      aliases: ['Half-turn jump', '180 jump'],
      level: 'advanced',
      met: 9,
      defaultReps: 10,
      view: 5,
      steps: [
        'Squat facing one side of the room.',
        'Jump and make a half turn in the air.',
        'Land in a squat facing the other side, then turn back the way you came.',
      ],
      mistakes: [
        'Landing before the turn is finished.',
        'Always spinning the same way until dizzy.',
      ],
      levelNote: 'Master quarter turns first.',
      motion: alternateSides(
        [
          [
            POSE.stand,
            {
              yaw: 90,
              hips: [-0.2, 0.56, 0],
              pitch: 38,
              nod: -20,
              leftLeg: { at: [0.12, 0, -0.19], toeOut: 100 },
              rightLeg: { at: [-0.12, 0, 0.19], toeOut: -80 },
              arms: { flex: 70, bend: 75 },
            },
          ],
          {
            yaw: 75,
            hips: [0.02, 0.99, 0],
            pitch: 4,
            nod: 0,
            leftLeg: { at: [0.12, 0.02, -0.17], heel: 40 },
            rightLeg: { at: [-0.12, 0.02, 0.17], heel: 40 },
            arms: { flex: 20 },
          },
          [
            createFlight(0.14, 0.22),
            { yaw: 0, legs: { toeOut: 8 }, arms: { flex: 10, abduct: 25 } },
          ],
          {
            yaw: -75,
            hips: [-0.02, 0.99, 0],
            pitch: 4,
            nod: 0,
            rightLeg: { at: [0.12, 0.02, -0.17], heel: 40, toeOut: 100 },
            leftLeg: { at: [-0.12, 0.02, 0.17], heel: 40, toeOut: -80 },
            arms: { flex: 20 },
          },
        ],
        2.8,
      ),
    },
    {
      name: 'Snap down',
      aliases: ['Landing drill'],
      level: 'beginner',
      tier: 3,
      impact: 'moderate',
      met: 5,
      defaultReps: 8,
      steps: [
        'Rise onto your toes with arms overhead.',
        'Whip your arms down and drop quickly into a half squat.',
        'Freeze for a second with flat feet, then stand.',
      ],
      mistakes: ['Lowering slowly instead of dropping.', 'Knees touching as you stop.'],
      levelNote: 'It teaches the landing that every jump needs.',
      motion: loopPoses(
        [
          [POSE.stand, createStance(0)],
          [createFlight(0.16, 0), ARMS_UP],
          [createFlight(0.16, 0), ARMS_UP],
          createCrouch(0.16),
          createCrouch(0.16),
        ],
        2,
      ),
    },
    {
      name: 'Box toe tap',
      aliases: ['Quick toe taps', 'Soccer toe taps'],
      level: 'beginner',
      pattern: 'conditioning',
      targetMuscles: ['hip_flexors', 'calves'],
      view: 68,
      props: [PROP.box(0.55, 0.22)],
      steps: [
        'Face a low box and rest the ball of one foot on its edge.',
        'Hop and swap feet.',
        'Keep tapping lightly, with your arms pumping.',
      ],
      mistakes: ['Putting weight on the top foot.', 'Drifting so close that you catch your toes.'],
      levelNote: 'Walk the taps for a low-impact version.',
      motion: alternateSides(
        [
          [
            SPRING,
            {
              hips: [0, 0.9, -0.04],
              pitch: 5,
              leftLeg: { at: [0.1, 0, 0.05] },
              rightLeg: { at: [0.1, 0.22, 0.38], heel: 0 },
              leftArm: { flex: 32 },
              rightArm: { flex: -30 },
            },
          ],
          { hips: [0, 1, -0.03], legs: { at: [0.1, 0.2, 0.17], heel: 25 }, arms: { flex: 0 } },
        ],
        0.9,
      ),
    },
  ],
);
