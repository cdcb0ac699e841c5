import {
  alternateSides,
  ARMS,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
} from '../../../tools/animation/kit.ts';

const READY: Pose = [
  POSE.stand,
  { hips: [0, 0.91, 0], arms: { flex: 0, abduct: 10, bend: 85, hand: 'grip' } },
];
const LEFT_ARM_FORWARD: Pose = { leftArm: { flex: 34 }, rightArm: { flex: -30 } };
const RIGHT_ARM_FORWARD: Pose = { rightArm: { flex: 34 }, leftArm: { flex: -30 } };
const WIDE: Pose = [READY, { hips: [0, 0.86, -0.03], legs: { at: [0.3, 0, 0.12], toeOut: 15 } }];
const ON_CHAIR: Pose = [POSE.seated, { legs: { at: [0.12, 0, 0.54] } }];
const CHAIR = PROP.chair(-0.06);
const STEP = PROP.box(0.5, 0.18);

/** Both feet on the floor: each is a world `[x, z]`, with the hips between them. */
function placeFeet([leftX, leftZ]: [number, number], [rightX, rightZ]: [number, number]): Pose {
  const distance = Math.hypot(leftX - rightX, leftZ - rightZ);
  return {
    hips: [(leftX + rightX) / 2, 0.92 - distance * 0.1, (leftZ + rightZ) / 2 - 0.12],
    leftLeg: { at: [leftX, 0, leftZ] },
    rightLeg: { at: [-rightX, 0, rightZ] },
  };
}

export default defineFamily(
  {
    type: 'cardio',
    pattern: 'conditioning',
    targetMuscles: ['quads', 'calves', 'glutes'],
    bodyParts: ['full_body'],
    pregnancy: 'suitable',
    met: 4.8,
    defaultSeconds: 45,
    view: 20,
  },
  [
    {
      name: 'March in place',
      aliases: ['Marching on the spot', 'Walk in place', 'Spot marching', 'Marching in place'],
      tier: 1,
      pattern: 'steady_cardio',
      met: 3.5,
      defaultSeconds: 120,
      view: 55,
      steps: [
        'Stand tall with your elbows bent.',
        'Lift one foot, then the other, in a steady walking beat.',
        'Swing the opposite arm with each step.',
      ],
      mistakes: ['Stamping your feet.', 'Watching the floor.'],
      levelNote: 'Quicken the beat until you feel warm but can still chat.',
      motion: alternateSides(
        [
          READY,
          [
            LEFT_ARM_FORWARD,
            { hips: [0.02, 0.925, 0], rightLeg: { at: [0.1, 0.17, 0.24], heel: 28 } },
          ],
        ],
        1.2,
      ),
    },
    {
      name: 'High knee march',
      aliases: ['Power march', 'Low-impact high knees', 'Standing knee lifts'],
      tier: 1,
      targetMuscles: ['hip_flexors', 'quads', 'abs'],
      view: 58,
      steps: [
        'Stand with feet under your hips.',
        'Drive one knee up to hip height as the opposite arm swings forward.',
        'Place it down and drive the other, always keeping one foot on the floor.',
      ],
      mistakes: ['Leaning back to lift the knee.', 'Letting the standing leg buckle.'],
      levelNote: 'Lift only as high as your balance, or your bump, allows.',
      motion: alternateSides(
        [
          READY,
          {
            hips: [0.04, 0.925, 0],
            rightLeg: { at: [0.1, 0.42, 0.5], heel: 15 },
            leftArm: { flex: 58 },
            rightArm: { flex: -42 },
          },
        ],
        1.6,
      ),
    },
    {
      name: 'Step touch',
      aliases: ['Side-to-side step', 'Side step touch'],
      tier: 1,
      met: 4,
      targetMuscles: ['abductors', 'calves', 'quads'],
      view: 10,
      steps: [
        'Step out to one side with soft knees.',
        'Bring the other foot in to tap beside it.',
        'Step back the other way, opening and closing your arms to the beat.',
      ],
      mistakes: ['Stiff, straight legs.', 'Steps so small that your pulse never rises.'],
      levelNote: 'Go wider and lower to work harder.',
      motion: alternateSides(
        [
          [WIDE, { arms: { abduct: 55, bend: 25, hand: 'open' } }],
          {
            hips: [0.24, 0.91, 0],
            rightLeg: { at: [-0.14, 0, 0.12], heel: 35, toeOut: 0 },
            arms: { flex: 35, abduct: 0, rotate: -14, bend: 95 },
          },
        ],
        2,
      ),
    },
    {
      name: 'Step jack',
      aliases: ['Low-impact jumping jack', 'Modified jumping jack', 'Walking jack'],
      tier: 1,
      targetMuscles: ['abductors', 'shoulders', 'calves'],
      view: 12,
      steps: [
        'Stand with feet together and arms down.',
        'Tap one foot out wide as both arms sweep overhead.',
        'Close everything and tap out with the other foot.',
      ],
      mistakes: ['Shrugging as your arms rise.', 'Locking the standing knee.'],
      levelNote: 'Raise your arms only to shoulder height for an easier pace.',
      motion: alternateSides(
        [
          [POSE.stand, { hips: [0, 0.91, 0], arms: { turn: 20 } }],
          {
            hips: [0.04, 0.86, -0.03],
            rightLeg: { at: [0.56, 0, 0.12], heel: 35, toeOut: 20 },
            arms: { abduct: 160 },
          },
        ],
        2,
      ),
    },
    {
      name: 'Side tap with overhead reach',
      aliases: ['Side step and reach'],
      targetMuscles: ['obliques', 'quads', 'shoulders'],
      met: 4.5,
      view: 10,
      steps: [
        'Start in a wide stance with knees bent.',
        'Shift onto one leg, tap the other toe and reach that arm over your head.',
        'Dip through the middle and reach the other way.',
      ],
      mistakes: [
        'Collapsing into your waist instead of reaching long.',
        'Leaving your weight in the centre.',
      ],
      levelNote: 'Dip lower between reaches to involve your thighs more.',
      motion: alternateSides(
        [
          [WIDE, { hips: [0, 0.8, -0.08], pitch: 10 }],
          {
            hips: [0.16, 0.9, 0],
            pitch: 0,
            side: 22,
            rightLeg: { heel: 42 },
            rightArm: { abduct: 165, bend: 15, hand: 'open' },
          },
        ],
        2.4,
      ),
    },
    {
      name: 'Heel dig',
      aliases: ['Front heel tap'],
      met: 3.5,
      targetMuscles: ['quads', 'shins', 'biceps'],
      view: 58,
      steps: [
        'Stand with soft knees and arms by your sides.',
        'Touch one heel to the floor in front, toes up, as you curl both arms.',
        'Step it back and dig the other heel.',
      ],
      mistakes: ['Putting your weight on the front heel.', 'Leaning backward.'],
      levelNote: 'An easy first move for a warm-up.',
      motion: alternateSides(
        [
          [READY, { arms: { bend: 20, turn: 20 } }],
          {
            hips: [0.03, 0.87, -0.04],
            pitch: 5,
            rightLeg: { at: [0.11, 0.08, 0.46], heel: -32 },
            arms: { flex: 15, bend: 125 },
          },
        ],
        1.8,
      ),
    },
    {
      name: 'Step hamstring curl',
      aliases: ['Low-impact butt kick', 'Aerobic hamstring curl'],
      tier: 1,
      targetMuscles: ['hamstrings', 'glutes', 'upper_back'],
      view: 62,
      steps: [
        'Stand wide and reach your arms forward.',
        'Shift onto one leg and curl the other heel toward your bottom, pulling your elbows back.',
        'Step down wide and curl the other heel.',
      ],
      mistakes: [
        'Bringing the knee forward instead of the heel back.',
        'Arching your back on the pull.',
      ],
      levelNote: 'Add a small dip between curls for more effort.',
      motion: alternateSides(
        [
          [WIDE, { legs: { at: [0.24, 0, 0.12] }, arms: { flex: 75, bend: 15 } }],
          {
            hips: [0.15, 0.915, 0],
            pitch: 4,
            rightLeg: { at: [0, 0.58, -0.55], heel: 135, toeOut: 0 },
            arms: { flex: -38, bend: 95 },
          },
        ],
        2,
      ),
    },
    {
      name: 'Grapevine',
      aliases: ['Grapevine step'],
      pregnancy: 'modify',
      targetMuscles: ['abductors', 'adductors', 'calves'],
      met: 5,
      view: 12,
      steps: [
        'Step to the side, then cross the other foot behind.',
        'Step to the side again and tap your feet together.',
        'Travel back the other way with the same four counts.',
      ],
      mistakes: [
        'Crossing so tightly that you trip.',
        'Turning your whole body to face the way you travel.',
      ],
      levelNote: 'Take two plain side steps if crossing feels unsteady.',
      motion: alternateSides(
        [
          [
            READY,
            placeFeet([-0.4, 0.12], [-0.58, 0.12]),
            { arms: { flex: 35, abduct: 0, rotate: -14, bend: 95 } },
          ],
          [placeFeet([0, 0.12], [-0.58, 0.12]), { arms: { flex: 0, abduct: 45, bend: 30 } }],
          placeFeet([0, 0.12], [0.14, -0.16]),
          [placeFeet([0.58, 0.12], [0.14, -0.16]), { arms: { flex: 0, abduct: 45, bend: 30 } }],
        ],
        3.6,
      ),
    },
    {
      name: 'V-step',
      aliases: ['Out-out-in-in step'],
      met: 5,
      view: 28,
      steps: [
        'Step one foot forward and wide, then the other, reaching up with each.',
        'Step the first foot back to the centre.',
        'Close with the second, and change the lead every few rounds.',
      ],
      mistakes: [
        'Landing toe first on the forward steps.',
        'Knees rolling inward in the wide position.',
      ],
      levelNote: 'Sink into a half squat when both feet are wide.',
      motion: loopPoses(
        [
          [READY, placeFeet([0.09, -0.1], [-0.09, -0.1])],
          [placeFeet([0.09, -0.1], [-0.36, 0.35]), { rightArm: { abduct: 140, bend: 8 } }],
          [placeFeet([0.36, 0.35], [-0.36, 0.35]), { arms: { abduct: 140, bend: 8 } }],
          [placeFeet([0.36, 0.35], [-0.09, -0.1]), { leftArm: { abduct: 140, bend: 8 } }],
        ],
        2,
      ),
    },
    {
      name: 'Mambo step',
      aliases: ['Salsa basic step'],
      met: 4.5,
      view: 55,
      steps: [
        'Step one foot forward and rock your weight onto it.',
        'Rock back and bring your feet together.',
        'Step the other foot back, rock onto it and return, letting your hips sway.',
      ],
      mistakes: ['Tapping without moving your weight.', 'Holding your hips rigid.'],
      levelNote: 'Keep the steps small until the rhythm is automatic.',
      motion: loopPoses(
        [
          [READY, { arms: { abduct: 24 } }],
          [
            RIGHT_ARM_FORWARD,
            {
              hips: [0.04, 0.89, 0.2],
              lean: -5,
              side: 8,
              leftLeg: { at: [0.09, 0, 0.48] },
              rightLeg: { heel: 25 },
            },
          ],
          {},
          [
            LEFT_ARM_FORWARD,
            {
              hips: [-0.04, 0.89, -0.2],
              lean: 5,
              side: -8,
              rightLeg: { at: [0.09, 0, -0.24], heel: 12 },
            },
          ],
        ],
        2.2,
      ),
    },
    {
      name: 'Jazz square',
      aliases: ['Jazz box'],
      tier: 3,
      pregnancy: 'modify',
      met: 4.5,
      elevation: 16,
      steps: [
        'Cross one foot over in front of the other.',
        'Step the second foot back, then the first out to the side.',
        'Step forward to finish the square.',
      ],
      mistakes: ['Catching your heel on the crossing step.', 'Staring at your feet.'],
      levelNote: 'Walk the four corners slowly before you add music.',
      motion: loopPoses(
        [
          [READY, placeFeet([0.12, 0.12], [-0.24, -0.08]), { arms: { abduct: 25 } }],
          [placeFeet([0.12, 0.12], [0.2, 0.42]), LEFT_ARM_FORWARD],
          placeFeet([0.18, -0.14], [0.2, 0.42]),
          [placeFeet([0.18, -0.14], [-0.24, -0.08]), RIGHT_ARM_FORWARD],
        ],
        2.2,
      ),
    },
    {
      name: 'Charleston step',
      tier: 3,
      met: 5,
      view: 65,
      steps: [
        'Step forward and swing the other foot through to a low kick.',
        'Step that foot back.',
        'Tap the first foot behind you, swinging your arms in opposition.',
      ],
      mistakes: ['Kicking so high that you lean back.', 'Dropping your weight onto the back tap.'],
      levelNote: 'Swap the kick for a toe tap to keep it gentle.',
      motion: loopPoses(
        [
          [READY, placeFeet([0.1, 0.3], [-0.1, -0.1]), { arms: { bend: 25, hand: 'open' } }],
          {
            hips: [0.04, 0.91, 0.16],
            rightLeg: { at: [0.1, 0.24, 0.74], heel: -10 },
            leftArm: { flex: 65 },
            rightArm: { flex: -40 },
          },
          { pitch: 3 },
          {
            hips: [-0.04, 0.85, -0.24],
            pitch: 18,
            leftLeg: { at: [0.1, 0, -0.66], heel: 55 },
            rightArm: { flex: 70 },
            leftArm: { flex: -35 },
          },
        ],
        2.2,
      ),
    },
    {
      name: 'Back tap with reach',
      aliases: ['Step-back reach', 'Reverse toe tap'],
      met: 4.5,
      targetMuscles: ['glutes', 'quads', 'shoulders'],
      view: 65,
      steps: [
        'Stand with your fists by your ribs.',
        'Tap one foot far behind you as both arms push up and forward.',
        'Pull in and tap back with the other foot.',
      ],
      mistakes: ['Forcing the back heel down.', 'Arching as your arms lift.'],
      levelNote: 'Bend the front knee more to raise your pulse.',
      motion: alternateSides(
        [
          READY,
          {
            hips: [0.03, 0.83, -0.1],
            pitch: 20,
            rightLeg: { at: [0.11, 0, -0.6], heel: 55 },
            arms: { flex: 150, bend: 8 },
          },
        ],
        2.2,
      ),
    },
    {
      name: 'Low-impact skater',
      aliases: ['Skater step', 'Step skater'],
      tier: 1,
      pregnancy: 'modify',
      met: 5.5,
      targetMuscles: ['glutes', 'quads', 'abductors'],
      view: 0,
      steps: [
        'Take a wide step to one side and bend that knee.',
        'Tap the other foot diagonally behind as your arms swing across.',
        'Push off and step to the other side.',
      ],
      mistakes: ['Front knee caving inward.', 'Rounding your back to reach.'],
      levelNote: 'Stay higher and tap closer if your knees or pelvis are sensitive.',
      motion: alternateSides(
        [
          [WIDE, { pitch: 12, arms: { bend: 20, hand: 'open' } }],
          {
            hips: [0.25, 0.74, -0.15],
            pitch: 32,
            twist: 22,
            nod: -16,
            rightLeg: { at: [-0.62, 0, -0.42], heel: 60, toeOut: 0 },
            rightArm: { flex: 55, abduct: -18 },
            leftArm: { flex: -35, abduct: 35 },
          },
        ],
        2.4,
      ),
    },
    {
      name: 'Repeater knee',
      aliases: ['Knee drive', 'Runner’s knee drive'],
      isUnilateral: true,
      defaultSeconds: 20,
      met: 5.5,
      pregnancy: 'modify',
      targetMuscles: ['glutes', 'hip_flexors', 'abs'],
      view: 65,
      steps: [
        'Stand in a short lunge with both arms reaching up and forward.',
        'Drive the back knee up as your hands pull down to meet it.',
        'Tap it back and repeat quickly, then change legs.',
      ],
      mistakes: [
        'Bobbing up and down on the standing leg.',
        'Shifting your weight onto the back foot.',
      ],
      levelNote: 'Slow down and hold a wall if you wobble.',
      motion: loopPoses(
        [
          [
            READY,
            {
              hips: [0.04, 0.82, -0.12],
              pitch: 25,
              rightLeg: { at: [0.11, 0, -0.64], heel: 55 },
              arms: { flex: 155, bend: 12 },
            },
          ],
          {
            hips: [0.05, 0.87, -0.07],
            pitch: 8,
            curl: 16,
            rightLeg: { at: [0.1, 0.4, 0.28], heel: 45 },
            arms: { flex: 25, bend: 75 },
          },
        ],
        1.1,
      ),
    },
    {
      name: 'Standing mountain climber',
      tier: 1,
      met: 5.5,
      targetMuscles: ['hip_flexors', 'shoulders', 'abs'],
      view: 45,
      steps: [
        'Stand with your hands up by your shoulders.',
        'Reach one arm high as the opposite knee lifts, as if climbing a ladder.',
        'Pull it down and climb with the other side.',
      ],
      mistakes: ['Half-hearted reaches.', 'Tipping sideways as the knee comes up.'],
      levelNote: 'The wrist-friendly swap for floor climbers.',
      motion: alternateSides(
        [
          [READY, { arms: { flex: 85, abduct: 14, bend: 85, turn: 170, hand: 'open' } }],
          {
            hips: [0.04, 0.925, 0],
            rightLeg: { at: [0.1, 0.42, 0.46], heel: 25 },
            leftArm: { flex: 168, bend: 8 },
            rightArm: { flex: 25, bend: 130 },
          },
        ],
        1.5,
      ),
    },
    {
      name: 'Squat to overhead reach',
      aliases: ['Squat and reach', 'Low-impact jump squat'],
      type: 'hiit',
      tier: 1,
      met: 5.5,
      defaultSeconds: 30,
      view: 55,
      steps: [
        'Squat and swing your hands down by your knees.',
        'Stand up fast, sweeping your arms high and rising onto your toes.',
        'Lower your heels and flow into the next squat.',
      ],
      mistakes: [
        'Bending over instead of sitting down.',
        'Rolling onto the outer edges of your feet at the top.',
      ],
      levelNote: 'Keep your heels down if your balance is off today.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            POSE.feetApart,
            POSE.squat,
            { hips: [0, 0.56, -0.21], arms: { flex: 30, abduct: 20 } },
          ],
          {
            hips: [0, 1, 0.05],
            pitch: 0,
            nod: -8,
            legs: { heel: 35 },
            arms: { flex: 170, abduct: 8 },
          },
        ],
        1.8,
      ),
    },
    {
      name: 'Windmill toe touch',
      aliases: ['Cross-body toe touch', 'Alternating toe touch'],
      pregnancy: 'avoid',
      met: 4,
      targetMuscles: ['hamstrings', 'obliques'],
      view: 22,
      steps: [
        'Stand wide with your arms out in a T.',
        'Hinge and turn to reach one hand toward the opposite foot.',
        'Come all the way up and reach to the other foot.',
      ],
      mistakes: ['Staying bent over between sides.', 'Bouncing to get lower.'],
      levelNote: 'Reach for your shin and bend your knees as much as you need.',
      motion: alternateSides(
        [
          [POSE.stand, ARMS.out, { hips: [0, 0.88, 0], legs: { at: [0.36, 0, 0.12], toeOut: 15 } }],
          {
            hips: [0, 0.8, -0.18],
            pitch: 82,
            curl: 16,
            twist: 65,
            rightArm: { flex: 80, abduct: 50 },
          },
        ],
        3.6,
      ),
    },
    {
      name: 'Basic step',
      aliases: ['Step aerobics', 'Aerobic step basic'],
      pattern: 'steady_cardio',
      met: 5.5,
      defaultSeconds: 180,
      pregnancy: 'modify',
      view: 68,
      props: [STEP],
      steps: [
        'Face a low step and place one whole foot on it, then the other.',
        'Step down with the first foot, then the second.',
        'Keep the up, up, down, down beat and swap the lead each minute.',
      ],
      mistakes: ['Heels hanging off the edge.', 'Stepping down far from the platform.'],
      levelNote: 'Ten to fifteen centimetres is high enough to begin.',
      motion: loopPoses(
        [
          READY,
          [LEFT_ARM_FORWARD, { rightLeg: { at: [0.11, 0.25, 0.24] } }],
          [
            LEFT_ARM_FORWARD,
            { hips: [0, 0.92, 0.17], pitch: 8, rightLeg: { at: [0.11, 0.18, 0.56] } },
          ],
          [
            RIGHT_ARM_FORWARD,
            {
              hips: [0, 1.06, 0.36],
              rightLeg: { at: [0.11, 0.18, 0.56] },
              leftLeg: { at: [0.11, 0.25, 0.26], heel: 30 },
            },
          ],
          { hips: [0, 1.1, 0.43], legs: { at: [0.11, 0.18, 0.56] } },
          [
            RIGHT_ARM_FORWARD,
            {
              hips: [0, 1.06, 0.36],
              leftLeg: { at: [0.11, 0.18, 0.56] },
              rightLeg: { at: [0.11, 0.25, 0.24], heel: 30 },
            },
          ],
          [
            RIGHT_ARM_FORWARD,
            { hips: [0, 0.92, 0.17], pitch: 8, leftLeg: { at: [0.11, 0.18, 0.56] } },
          ],
          [RIGHT_ARM_FORWARD, { leftLeg: { at: [0.11, 0.25, 0.24] } }],
        ],
        2.4,
      ),
    },
    {
      name: 'Seated march',
      aliases: ['Chair march'],
      met: 2.5,
      defaultSeconds: 60,
      targetMuscles: ['hip_flexors', 'quads'],
      view: 55,
      props: [CHAIR],
      steps: [
        'Sit tall toward the front of a chair.',
        'Lift your knees one after the other.',
        'Pump your arms in time.',
      ],
      mistakes: ['Slouching against the backrest.', 'Rocking back with each lift.'],
      levelNote: 'A good option on low-energy days or with sore feet.',
      motion: alternateSides(
        [
          [ON_CHAIR, { arms: { bend: 88, hand: 'grip' } }],
          {
            rightLeg: { at: [0.12, 0.2, 0.53], heel: 15 },
            leftArm: { flex: 42 },
            rightArm: { flex: -14 },
          },
        ],
        1.4,
      ),
    },
    {
      name: 'Seated jack',
      aliases: ['Chair jumping jack'],
      met: 3,
      targetMuscles: ['shoulders', 'abductors'],
      props: [CHAIR],
      steps: [
        'Sit on the front half of a chair with your knees together.',
        'Open your feet wide as your arms circle overhead.',
        'Close them together and keep the rhythm.',
      ],
      mistakes: ['Sliding toward the edge of the seat.', 'Banging your heels down.'],
      levelNote: 'Move one leg at a time to make it lighter.',
      motion: loopPoses(
        [
          [ON_CHAIR, { arms: { abduct: 18, turn: 20 } }],
          { legs: { at: [0.45, 0, 0.5], toeOut: 35 }, arms: { abduct: 160 } },
        ],
        1.5,
      ),
    },
  ],
);
