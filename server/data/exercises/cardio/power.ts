import {
  ARMS,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';

const STANCE: Pose = [POSE.stand, POSE.feetApart, { hips: [0, 0.915, 0] }];
const SQUAT: Pose = [POSE.squat, { hips: [0, 0.48, -0.2], pitch: 28 }];
const DIP: Pose = { hips: [0, 0.77, -0.1], pitch: 12 };
const HANG: Pose = { hips: [0, 0.82, -0.18], pitch: 44, nod: -16 };
const FLOOR: Pose = { hips: [0, 0.54, -0.27], pitch: 60, nod: -28 };
const EXTENSION: Pose = { hips: [0, 0.98, 0.03], pitch: -4, nod: 0, legs: { heel: 28 } };
const DUMBBELLS_OVERHEAD: Pose = { arms: { chest: [0.2, 0.63, 0.02] } };
const DUMBBELLS_DOWN: Pose = { arms: { reach: [0.12, -0.62, 0], elbow: 'back', thumb: 'forward' } };
const DUMBBELLS_PULLED: Pose = {
  arms: { reach: [0.12, -0.4, 0.12], elbow: [0.5, 0, -1], thumb: 'forward', shrug: 0.03 },
};
const BAR_AT_KNEES: Pose = { arms: { reach: [0.09, -0.62, 0.02], elbow: 'out', thumb: 'in' } };
const BAR_AT_HIPS: Pose = { arms: { reach: [0.09, -0.58, 0.15], elbow: 'out', thumb: 'in' } };
const BAR_PULLED: Pose = {
  arms: { reach: [0.09, -0.26, 0.2], elbow: [1, 0.6, -0.2], thumb: 'in', shrug: 0.03 },
};
const BAR_OVERHEAD: Pose = {
  arms: { chest: [0.25, 0.62, 0], elbow: [1, 0, 0.4], fingers: [0, 1, -0.3], palm: [0, 0.3, 1] },
};
const FREE_ARM: Pose = { leftArm: { upright: true, abduct: 35, bend: 12 } };
const RIGHT_OVERHEAD: Pose = { rightArm: { reach: [0.02, 0.62, 0], elbow: 'out', thumb: 'in' } };
const RIGHT_PULLED: Pose = {
  rightArm: { reach: [-0.02, -0.1, 0.24], elbow: [1, 0.6, -0.2], thumb: 'in' },
};
const BALL_AT_CHEST: Pose = {
  effort: 0,
  arms: { reach: [-0.03, -0.14, 0.26], elbow: [0.4, -1, 0], palm: 'in' },
};
const BALL_OVERHEAD: Pose = [EXTENSION, { effort: 0, arms: { reach: [-0.03, 0.52, 0.04] } }];
const HEAVY_CAUTION =
  'A heavy, explosive lift. With cramps or low energy, go lighter or choose a steadier exercise today.';
const TALL_WALL: Prop = {
  equipment: 'wall',
  isSupport: true,
  shapes: [SHAPE.box([0, 1.3, 0.83], [0.8, 2.6, 0.06], 'wall')],
};

/** The bell hangs below the right hand, and `travel` moves it onto the forearm at full effort. */
function createTurningKettlebell(travel: [number, number, number]): Prop {
  const bell = { on: 'rightHand', offset: [0, -0.135, -0.05], travel } satisfies Parameters<
    typeof SHAPE.ball
  >[0];
  return {
    equipment: 'kettlebell',
    heldBy: ['right'],
    shapes: [
      SHAPE.ball(bell, 0.085, 'dark'),
      {
        kind: 'ring',
        from: 'rightHand',
        to: bell,
        radius: 0.065,
        thickness: 0.013,
        across: [1, 0.01, 0.3],
        color: 'dark',
      },
    ],
  };
}

export default defineFamily(
  {
    type: 'hiit',
    pattern: 'conditioning',
    targetMuscles: ['glutes', 'quads', 'shoulders'],
    bodyParts: ['full_body'],
    pregnancy: 'avoid',
    level: 'intermediate',
    defaultReps: 10,
    view: 52,
  },
  [
    {
      name: 'Medicine ball slam',
      aliases: ['Ball slam', 'Slam ball'],
      level: 'beginner',
      tier: 1,
      targetMuscles: ['abs', 'lats', 'shoulders'],
      props: [PROP.medicineBall({ on: 'hands', travel: [0, -0.36, 0] })],
      steps: [
        'Lift a no-bounce ball overhead and rise onto your toes.',
        'Throw it down just ahead of your feet with your whole body.',
        'Squat to pick it up and go again.',
      ],
      mistakes: [
        'Using a bouncy ball that can hit your face.',
        'Scooping it up with a rounded back.',
      ],
      levelNote: 'Three or four kilograms lets you move fast.',
      motion: loopPoses(
        [
          [STANCE, BALL_AT_CHEST],
          BALL_OVERHEAD,
          { effort: 0, hips: [0, 0.86, -0.08], pitch: 18, arms: { reach: [-0.03, 0.05, 0.5] } },
          { effort: 1, hips: [0, 0.66, -0.22], pitch: 48, arms: { reach: [-0.03, -0.44, 0.24] } },
          {
            effort: 0,
            hips: [0, 0.42, -0.22],
            pitch: 58,
            curl: 8,
            nod: -20,
            arms: { reach: [-0.03, -0.47, 0.16] },
          },
          { effort: 0, hips: [0, 0.7, -0.16], pitch: 30, arms: { reach: [-0.03, -0.36, 0.24] } },
        ],
        2.1,
      ),
    },
    {
      name: 'Rotational medicine ball slam',
      aliases: ['Rainbow slam', 'Side slam'],
      isUnilateral: true,
      defaultReps: 8,
      view: 25,
      targetMuscles: ['obliques', 'lats', 'shoulders'],
      props: [PROP.medicineBall({ on: 'hands', travel: [0, -0.36, 0] })],
      steps: [
        'Arc the ball up over your head.',
        'Pivot and slam it down outside one foot.',
        'Bend your knees to collect it, and change sides after the set.',
      ],
      mistakes: ['Twisting with both feet glued down.', 'Slamming it onto your toes.'],
      levelNote: 'Get the straight slam right before you add the turn.',
      motion: loopPoses(
        [
          [STANCE, BALL_AT_CHEST],
          BALL_OVERHEAD,
          {
            effort: 0,
            yaw: -28,
            hips: [0, 0.86, -0.06],
            pitch: 18,
            arms: { reach: [-0.03, 0.05, 0.5] },
          },
          {
            effort: 1,
            yaw: -55,
            hips: [0.06, 0.66, -0.1],
            pitch: 48,
            leftLeg: { heel: 40, toeOut: -35 },
            rightLeg: { toeOut: 35 },
            arms: { reach: [-0.03, -0.44, 0.24] },
          },
          {
            effort: 0,
            yaw: -55,
            hips: [0.06, 0.45, -0.12],
            pitch: 62,
            curl: 8,
            nod: -20,
            leftLeg: { heel: 55, toeOut: -35 },
            rightLeg: { toeOut: 35 },
            arms: { reach: [-0.03, -0.47, 0.16] },
          },
          {
            effort: 0,
            yaw: -25,
            hips: [0, 0.72, -0.12],
            pitch: 30,
            arms: { reach: [-0.03, -0.36, 0.24] },
          },
        ],
        2.3,
      ),
    },
    {
      name: 'Wall ball',
      aliases: ['Wall ball shot'],
      defaultReps: 15,
      view: 96,
      props: [PROP.medicineBall({ on: 'hands', travel: [0, 0.48, 0.42] }), TALL_WALL],
      steps: [
        'Face a wall with the ball under your chin and squat deeply.',
        'Stand fast and throw it to a spot high on the wall.',
        'Catch it and ride it down into the next squat.',
      ],
      mistakes: [
        'Throwing with your arms after your legs have stopped.',
        'Letting the catch pull your chest down.',
      ],
      levelNote: 'Lower the target before you lighten the ball.',
      motion: repeatPoses(
        [
          [STANCE, BALL_AT_CHEST, SQUAT, { arms: { reach: [-0.03, -0.06, 0.24] } }],
          { effort: 0, hips: [0, 0.88, -0.03], pitch: 4, arms: { reach: [-0.03, 0.08, 0.24] } },
          [EXTENSION, { effort: 0.1, arms: { reach: [-0.03, 0.47, 0.2] } }],
          {
            effort: 1,
            hips: [0, 0.915, 0],
            pitch: 0,
            nod: -28,
            arms: { reach: [-0.03, 0.47, 0.22] },
          },
        ],
        2.2,
      ),
    },
    {
      name: 'Medicine ball chest pass',
      aliases: ['Wall chest pass'],
      level: 'beginner',
      pregnancy: 'modify',
      met: 6,
      defaultReps: 15,
      view: 94,
      targetMuscles: ['chest', 'triceps', 'abs'],
      props: [PROP.medicineBall({ on: 'hands', travel: [0, 0.04, 0.52] }), PROP.wall(1.25)],
      steps: [
        'Stand a long step from a solid wall with the ball at your chest.',
        'Push it hard into the wall with both hands.',
        'Catch the rebound with soft elbows and throw again.',
      ],
      mistakes: ['Elbows flaring to shoulder height.', 'Catching with stiff fingers.'],
      levelNote: 'A light ball thrown fast does more than a heavy one pushed slowly.',
      motion: loopPoses(
        [
          [
            STANCE,
            BALL_AT_CHEST,
            { hips: [0, 0.86, -0.05], pitch: 6, arms: { reach: [-0.03, -0.14, 0.2] } },
          ],
          { effort: 0.05, arms: { reach: [-0.03, -0.04, 0.5] } },
          { effort: 1, pitch: 9, arms: { reach: [-0.03, -0.02, 0.52] } },
          { effort: 0.05, arms: { reach: [-0.03, -0.08, 0.46] } },
        ],
        1.2,
      ),
    },
    {
      name: 'Dumbbell thruster',
      aliases: ['Thruster', 'Squat to press', 'Squat to overhead press'],
      level: 'beginner',
      tier: 1,
      pregnancy: 'modify',
      met: 7,
      props: [PROP.dumbbells()],
      steps: [
        'Hold dumbbells at your shoulders and squat.',
        'Drive up and let that speed carry them overhead.',
        'Bring them to your shoulders as you start the next squat.',
      ],
      mistakes: ['Pressing before your hips have opened.', 'Elbows dropping at the bottom.'],
      levelNote: 'Pick the weight by what you can press, not by what you can squat.',
      motion: repeatPoses(
        [
          [STANCE, ARMS.shoulderRack, SQUAT],
          { hips: [0, 0.88, -0.03], pitch: 4, nod: 0 },
          [DUMBBELLS_OVERHEAD, { hips: [0, 0.915, 0], pitch: 0, curl: 0, nod: 0 }],
        ],
        2.4,
      ),
    },
    {
      name: 'Barbell thruster',
      level: 'advanced',
      met: 9,
      defaultReps: 8,
      view: 40,
      phaseCaution: HEAVY_CAUTION,
      props: [PROP.barbell()],
      steps: [
        'Rest the bar on the front of your shoulders and sink into a front squat.',
        'Stand explosively and press it overhead in the same motion.',
        'Guide it back to your shoulders.',
      ],
      mistakes: [
        'Bar rolling forward as your elbows fall.',
        'Pressing around your face instead of moving your head back.',
      ],
      levelNote: 'Be at home with the front squat and push press first.',
      motion: repeatPoses(
        [
          [STANCE, ARMS.frontRack, SQUAT],
          { hips: [0, 0.88, -0.03], pitch: 2, nod: -8 },
          {
            hips: [0, 0.915, 0],
            pitch: -4,
            nod: -12,
            arms: {
              chest: [0.25, 0.32, 0.16],
              elbow: [0.5, -0.6, 1],
              fingers: [0, 1, -0.6],
              palm: [0, 0.6, 1],
            },
          },
          [BAR_OVERHEAD, { hips: [0, 0.915, 0], pitch: 0, curl: 0, nod: 0 }],
        ],
        2.8,
      ),
    },
    {
      name: 'Kettlebell thruster',
      aliases: ['Single-arm kettlebell thruster'],
      isUnilateral: true,
      defaultReps: 8,
      props: [PROP.kettlebell('right', 'rack')],
      steps: [
        'Rack one kettlebell at your shoulder and squat, with the free arm out.',
        'Stand up hard and punch the bell to the ceiling.',
        'Pull it back into the rack.',
      ],
      mistakes: ['Tilting away from the weight.', 'Wrist bending back under the bell.'],
      levelNote: 'Start with six to eight kilograms.',
      motion: repeatPoses(
        [
          [
            STANCE,
            FREE_ARM,
            SQUAT,
            { rightArm: { chest: [0.1, 0, 0.18], elbow: [0.2, -1, 0.2], thumb: 'back' } },
          ],
          { hips: [0, 0.88, -0.03], pitch: 4, nod: 0 },
          {
            hips: [0, 0.915, 0],
            pitch: 0,
            curl: 0,
            nod: 0,
            rightArm: { chest: [0.18, 0.63, 0.02] },
          },
        ],
        2.4,
      ),
    },
    {
      name: 'Resistance band thruster',
      aliases: ['Band squat to press'],
      level: 'beginner',
      pregnancy: 'modify',
      met: 6,
      defaultReps: 12,
      props: [PROP.band()],
      steps: [
        'Stand on the band and hold its ends at your shoulders.',
        'Squat, then rise and stretch the band overhead.',
        'Lower your hands under control before squatting again.',
      ],
      mistakes: [
        'Band sitting under your toes, where it can slip.',
        'Arching to finish the press.',
      ],
      levelNote: 'A narrower stance leaves more slack.',
      motion: repeatPoses(
        [
          [STANCE, ARMS.shoulderRack, SQUAT, { arms: { chest: [0.26, 0.06, 0.12] } }],
          { hips: [0, 0.88, -0.03], pitch: 4, nod: 0 },
          { hips: [0, 0.915, 0], pitch: 0, curl: 0, nod: 0, arms: { chest: [0.26, 0.62, 0.04] } },
        ],
        2.4,
      ),
    },
    {
      name: 'Dumbbell snatch',
      aliases: ['Single-arm dumbbell snatch'],
      tier: 1,
      isUnilateral: true,
      defaultReps: 8,
      view: 40,
      props: [PROP.dumbbells('right')],
      steps: [
        'Squat with a flat back and grip a dumbbell between your feet.',
        'Stand explosively, pulling it up close to your body.',
        'Punch under it and finish with your arm locked overhead.',
      ],
      mistakes: ['Swinging it out in a wide arc.', 'Lifting with your arm before your legs.'],
      levelNote: 'Start from knee height until the pull feels smooth.',
      motion: loopPoses(
        [
          [
            STANCE,
            FREE_ARM,
            FLOOR,
            {
              hips: [0, 0.47, -0.25],
              pitch: 64,
              rightArm: { reach: [-0.12, -0.6, 0.03], elbow: 'out', thumb: 'in' },
            },
          ],
          [HANG, { rightArm: { reach: [-0.1, -0.6, 0.04] } }],
          [EXTENSION, RIGHT_PULLED],
          [DIP, RIGHT_OVERHEAD, { nod: 0 }],
          [RIGHT_OVERHEAD, { hips: [0, 0.915, 0], pitch: 0, nod: 0 }],
          {
            hips: [0, 0.9, -0.02],
            pitch: 5,
            nod: 0,
            rightArm: { reach: [0, -0.02, 0.25], elbow: 'down' },
          },
          [HANG, { rightArm: { reach: [-0.1, -0.56, 0.06] } }],
        ],
        3,
      ),
    },
    {
      name: 'Dumbbell hang clean',
      aliases: ['Dumbbell clean'],
      met: 7,
      targetMuscles: ['glutes', 'hamstrings', 'upper_back'],
      props: [PROP.dumbbells()],
      steps: [
        'Hinge until the dumbbells hang beside your knees.',
        'Snap your hips forward and shrug so that they float up.',
        'Dip and catch them on your shoulders, then stand.',
      ],
      mistakes: ['Curling the weights up.', 'Catching on straight legs.'],
      levelNote: 'Think of jumping without leaving the floor.',
      motion: loopPoses(
        [
          [POSE.stand, DUMBBELLS_DOWN],
          HANG,
          [EXTENSION, DUMBBELLS_PULLED],
          [DIP, ARMS.shoulderRack],
          ARMS.shoulderRack,
        ],
        2.5,
      ),
    },
    {
      name: 'Dumbbell clean and press',
      aliases: ['Clean and press'],
      tier: 1,
      defaultReps: 8,
      props: [PROP.dumbbells()],
      steps: [
        'Squat to bring the dumbbells beside your shins.',
        'Stand fast and catch them at your shoulders.',
        'Press them overhead, then lower in two stages.',
      ],
      mistakes: [
        'Rounding your back at the start.',
        'Rushing the press before the catch is stable.',
      ],
      levelNote: 'Use a small knee dip to help the press as you tire.',
      motion: loopPoses(
        [
          [POSE.stand, DUMBBELLS_DOWN],
          [FLOOR, { pitch: 52 }],
          [EXTENSION, DUMBBELLS_PULLED],
          [DIP, ARMS.shoulderRack],
          ARMS.shoulderRack,
          [ARMS.shoulderRack, DUMBBELLS_OVERHEAD],
          ARMS.shoulderRack,
        ],
        3.8,
      ),
    },
    {
      name: 'Kettlebell clean',
      isUnilateral: true,
      met: 7,
      defaultReps: 8,
      targetMuscles: ['glutes', 'hamstrings', 'upper_back'],
      props: [createTurningKettlebell([-0.09, 0.06, 0.08])],
      steps: [
        'Hinge and hike the bell back between your legs.',
        'Drive your hips through and keep your elbow by your ribs.',
        'Slip your hand around the bell so that it settles at your chest.',
      ],
      mistakes: [
        'Letting it flip over and bang your forearm.',
        'Casting it away from you on the drop.',
      ],
      levelNote: 'Loosen your grip as it rises; a tight fist causes bruises.',
      motion: repeatPoses(
        [
          [
            STANCE,
            FREE_ARM,
            HANG,
            { pitch: 58, rightArm: { reach: [-0.14, -0.56, -0.2], elbow: 'back', thumb: 'in' } },
          ],
          { hips: [0, 0.915, 0], pitch: 0, nod: 0, rightArm: { reach: [-0.02, -0.4, 0.28] } },
          {
            hips: [0, 0.9, 0],
            pitch: -2,
            nod: 0,
            rightArm: { reach: [0.02, 0, 0.25], elbow: 'down' },
          },
        ],
        2,
      ),
    },
    {
      name: 'Kettlebell snatch',
      level: 'advanced',
      isUnilateral: true,
      met: 10,
      defaultReps: 8,
      phaseCaution: HEAVY_CAUTION,
      props: [createTurningKettlebell([0, 0.03, -0.05])],
      steps: [
        'Swing the bell back between your legs with one hand.',
        'Snap your hips and guide it up with a bent elbow.',
        'Spear your hand through to lock out overhead, then let it fall into the next swing.',
      ],
      mistakes: ['Bell crashing onto your wrist.', 'Finishing with your arm in front of your ear.'],
      levelNote: 'Learn the one-arm swing and the clean first.',
      motion: repeatPoses(
        [
          [
            STANCE,
            FREE_ARM,
            HANG,
            { pitch: 60, rightArm: { reach: [-0.14, -0.58, -0.08], elbow: 'out', thumb: 'in' } },
          ],
          { hips: [0, 0.915, 0], pitch: -2, nod: 0, rightArm: { reach: [-0.04, -0.1, 0.5] } },
          [RIGHT_OVERHEAD, { hips: [0, 0.915, 0], pitch: 0, nod: 0 }],
        ],
        2.2,
      ),
    },
    {
      name: 'Sumo deadlift high pull',
      aliases: ['Kettlebell sumo high pull'],
      met: 7,
      defaultReps: 12,
      view: 30,
      targetMuscles: ['glutes', 'upper_back', 'shoulders'],
      props: [PROP.kettlebell()],
      steps: [
        'Stand wide over a kettlebell and grip it with both hands.',
        'Stand up fast and continue the pull to your chest, elbows high.',
        'Straighten your arms, then bend your legs to lower it.',
      ],
      mistakes: ['Bending your arms before your hips finish.', 'Hands rising above your elbows.'],
      levelNote: 'Stop at your lower ribs if your shoulders pinch.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            POSE.feetWide,
            {
              hips: [0, 0.53, -0.2],
              pitch: 48,
              nod: -22,
              arms: { reach: [-0.11, -0.6, 0.02], elbow: 'out', thumb: 'in' },
            },
          ],
          { hips: [0, 0.85, -0.02], pitch: 4, nod: 0, arms: { reach: [-0.11, -0.55, 0.2] } },
          {
            hips: [0, 0.87, 0],
            pitch: -2,
            nod: 0,
            arms: { reach: [-0.11, -0.1, 0.25], elbow: [1, 0.7, -0.1] },
          },
        ],
        2.2,
      ),
    },
    {
      name: 'Power clean',
      aliases: ['Barbell clean', 'Barbell power clean'],
      level: 'advanced',
      met: 7,
      defaultReps: 5,
      view: 42,
      phaseCaution: HEAVY_CAUTION,
      targetMuscles: ['glutes', 'hamstrings', 'upper_back'],
      props: [PROP.barbell(0.22)],
      steps: [
        'Set your back and push the floor away to bring the bar past your knees.',
        'Extend your hips violently and shrug.',
        'Whip your elbows under, catch it on your shoulders in a quarter squat and stand.',
      ],
      mistakes: ['Yanking the bar off the floor.', 'Catching with low elbows on your wrists.'],
      levelNote: 'Worth learning with a coach and an empty bar.',
      motion: loopPoses(
        [
          [STANCE, FLOOR, BAR_AT_KNEES, { hips: [0, 0.57, -0.24], legs: { at: [0.15, 0, 0.12] } }],
          HANG,
          [EXTENSION, BAR_PULLED],
          [DIP, ARMS.frontRack, { nod: 0 }],
          [ARMS.frontRack, { hips: [0, 0.92, 0], pitch: 0, nod: 0 }],
          [BAR_PULLED, { hips: [0, 0.92, 0], pitch: 0, nod: 0 }],
          [BAR_AT_HIPS, { hips: [0, 0.9, -0.03], pitch: 5, nod: 0 }],
          HANG,
        ],
        3.4,
      ),
    },
    {
      name: 'Hang power clean',
      aliases: ['Barbell hang clean', 'Hang clean'],
      level: 'advanced',
      tier: 3,
      met: 7,
      defaultReps: 5,
      view: 42,
      phaseCaution: HEAVY_CAUTION,
      targetMuscles: ['glutes', 'hamstrings', 'upper_back'],
      props: [PROP.barbell()],
      steps: [
        'Stand with the bar at your thighs and hinge until it is just above your knees.',
        'Jump it upward, keeping it close to your shirt.',
        'Meet it on your shoulders with bent knees and high elbows.',
      ],
      mistakes: ['Bumping the bar forward with your hips.', 'Jumping your feet very wide.'],
      levelNote: 'Simpler than a clean from the floor, so learn this one first.',
      motion: loopPoses(
        [
          [POSE.stand, BAR_AT_HIPS, { legs: { at: [0.15, 0, 0.12] } }],
          [HANG, BAR_AT_KNEES],
          [EXTENSION, BAR_PULLED],
          [DIP, ARMS.frontRack],
          ARMS.frontRack,
          BAR_PULLED,
        ],
        2.8,
      ),
    },
    {
      name: 'Power snatch',
      aliases: ['Barbell snatch'],
      level: 'advanced',
      tier: 3,
      met: 7,
      defaultReps: 3,
      view: 38,
      phaseCaution: HEAVY_CAUTION,
      props: [PROP.barbell(0.22, 0.9)],
      steps: [
        'Take a very wide grip and lift the bar to your thighs with your chest over it.',
        'Explode through your hips and pull it up close.',
        'Drop under to catch it overhead on locked arms, then stand.',
      ],
      mistakes: ['Pressing the bar out at the top.', 'Letting it loop away from your body.'],
      levelNote: 'Drill it with a broom handle, ideally with a coach.',
      motion: loopPoses(
        [
          [
            STANCE,
            FLOOR,
            {
              hips: [0, 0.52, -0.23],
              arms: { reach: [0.26, -0.55, 0.03], elbow: 'out', thumb: 'in' },
            },
          ],
          HANG,
          [EXTENSION, { arms: { reach: [0.26, -0.14, 0.22], elbow: [1, 0.7, -0.2] } }],
          [DIP, { nod: 0, arms: { reach: [0.26, 0.56, -0.03] } }],
          { hips: [0, 0.915, 0], pitch: 0, nod: 0, arms: { reach: [0.26, 0.56, -0.02] } },
          { hips: [0, 0.915, 0], pitch: 0, nod: 0, arms: { reach: [0.26, 0.05, 0.3] } },
          { hips: [0, 0.89, -0.04], pitch: 6, nod: 0, arms: { reach: [0.26, -0.52, 0.14] } },
          HANG,
        ],
        3.4,
      ),
    },
  ],
);
