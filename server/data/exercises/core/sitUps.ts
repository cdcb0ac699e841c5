import {
  alternateSides,
  ARMS,
  defineFamily,
  holdPose,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const KNEES_BENT: Pose = [
  POSE.hookLying,
  { hips: [0, 0.1, 0], pitch: -92, legs: { at: [0.13, 0, 0.72] } },
];
const HALFWAY: Pose = { pitch: -72, curl: 42, nod: 14 };
const SEATED: Pose = { pitch: -24, curl: 26, nod: 4 };
const STRETCHED: Pose = [POSE.supine, ARMS.overhead, { legs: { upright: true, flex: 90 } }];
const V_POSITION: Pose = { pitch: -48, curl: 26, nod: 6, legs: { flex: 146 }, arms: { flex: 102 } };
const RECLINED: Pose = [
  POSE.longSit,
  {
    pitch: -52,
    curl: 16,
    nod: 18,
    legs: { flex: 104, bend: 6, point: 40 },
    arms: { at: [0.25, 0, -0.32] },
  },
];
const TUCKED: Pose = { pitch: -38, curl: 20, nod: 10, legs: { flex: 162, bend: 112 } };
const INTENSE_CAUTION =
  'This builds a lot of pressure in your belly. With cramps or bloating, choose a dead bug today.';

export default defineFamily(
  {
    pattern: 'core_flexion',
    targetMuscles: ['abs', 'hip_flexors'],
    pregnancy: 'avoid',
    level: 'intermediate',
    met: 3.8,
  },
  [
    {
      name: 'Sit-up',
      aliases: ['Situp', 'Full sit-up'],
      level: 'beginner',
      tier: 1,
      steps: [
        'Lie with knees bent and arms folded over your chest.',
        'Curl your head, shoulders and back up until you are sitting.',
        'Roll down through your spine.',
      ],
      mistakes: [
        'Jerking up with a stiff, straight back.',
        'Falling back instead of rolling down.',
      ],
      levelNote: 'Reach your arms forward if your feet keep lifting.',
      motion: repeatPoses([[KNEES_BENT, ARMS.crossed], HALFWAY, SEATED], 2.8),
    },
    {
      name: 'Butterfly sit-up',
      view: 52,
      elevation: 22,
      steps: [
        'Lie with soles together, knees open and arms overhead.',
        'Sweep your arms forward and sit up to reach your feet.',
        'Roll back and touch the floor behind your head.',
      ],
      mistakes: [
        'Bouncing your hips off the floor to start.',
        'Stopping before your shoulders pass your hips.',
      ],
      levelNote: 'A rolled towel under your lower back helps you off the floor.',
      motion: repeatPoses(
        [
          [STRETCHED, { legs: { flex: 104, abduct: 42, rotate: 76, bend: 98 } }],
          [HALFWAY, { arms: { flex: 85 } }],
          { pitch: 2, curl: 34, arms: { flex: 72, abduct: -4 } },
        ],
        2.8,
      ),
    },
    {
      name: 'Twisting sit-up',
      aliases: ['Sit-up with twist', 'Oblique sit-up'],
      pattern: 'core_rotation',
      targetMuscles: ['obliques', 'abs'],
      steps: [
        'Lie with feet flat and fingertips behind your ears.',
        'Sit up and turn one elbow toward the opposite knee.',
        'Face forward as you roll down, then turn the other way.',
      ],
      mistakes: [
        'Wrenching your head round with your hands.',
        'Twisting before your shoulders have left the floor.',
      ],
      levelNote: 'Cross your arms on your chest to shorten the lever.',
      motion: alternateSides(
        [[KNEES_BENT, ARMS.behindHead], HALFWAY, [SEATED, { twist: 45 }], HALFWAY],
        5,
      ),
    },
    {
      name: 'Straight-leg sit-up',
      tier: 3,
      steps: [
        'Lie with legs flat and arms pointing at the ceiling.',
        'Peel up to a tall seat, keeping your hands reaching upward.',
        'Lower slowly with your heels on the floor.',
      ],
      mistakes: ['Heels popping up.', 'Arching your lower back to start the lift.'],
      levelNote: 'Practise only the lowering half until you can control it.',
      motion: repeatPoses(
        [
          [POSE.supine, { legs: { upright: true, flex: 89 }, arms: { reach: [0.02, 0.6, 0.06] } }],
          HALFWAY,
          { pitch: -6, curl: 6 },
        ],
        3,
      ),
    },
    {
      name: 'Weighted sit-up',
      aliases: ['Dumbbell sit-up'],
      defaultReps: 10,
      met: 4.5,
      phaseCaution: INTENSE_CAUTION,
      props: [PROP.gobletDumbbell([1, 0, 0])],
      steps: [
        'Lie with knees bent and hug a dumbbell across your upper chest.',
        'Breathe out and curl all the way up.',
        'Roll down with the weight held in the same spot.',
      ],
      mistakes: [
        'Pushing the weight forward to help you up.',
        'Holding your breath through the lift.',
      ],
      levelNote: 'Add weight once you can do twenty smooth sit-ups.',
      motion: repeatPoses(
        [
          [KNEES_BENT, { arms: { chest: [0.09, -0.06, 0.2], elbow: [0.6, -1, 0], palm: 'in' } }],
          HALFWAY,
          SEATED,
        ],
        2.8,
      ),
    },
    {
      name: 'Medicine ball sit-up',
      aliases: ['Overhead medicine ball sit-up'],
      defaultReps: 10,
      met: 4.5,
      props: [PROP.medicineBall()],
      steps: [
        'Lie with knees bent and the ball held above your chest.',
        'Sit up while you push the ball toward the ceiling.',
        'Finish tall with it overhead, then roll down beneath it.',
      ],
      mistakes: ['Letting the ball fall toward your knees.', 'Slumping at the top.'],
      levelNote: 'Keep the ball at your chest to make it easier.',
      motion: repeatPoses(
        [
          [KNEES_BENT, { arms: { reach: [-0.03, 0.5, 0.06], palm: 'in' } }],
          HALFWAY,
          { pitch: -16, curl: 14, arms: { reach: [-0.03, 0.52, 0.1] } },
        ],
        2.8,
      ),
    },
    {
      name: 'Decline sit-up',
      level: 'advanced',
      defaultReps: 10,
      met: 4.5,
      phaseCaution: INTENSE_CAUTION,
      props: [PROP.declineBench()],
      steps: [
        'Lock your legs under the rollers and lie back with arms crossed.',
        'Curl up until your torso is upright.',
        'Round your back and lower to the pad under control.',
      ],
      mistakes: ['Lowering with an arched back.', 'Rebounding off the bench.'],
      levelNote: 'Make the bench steeper one notch at a time.',
      motion: repeatPoses(
        [
          [POSE.declineLying, ARMS.crossed, { legs: { upright: true, flex: 118 } }],
          { pitch: -88, curl: 44 },
          { pitch: -34, curl: 30 },
        ],
        3,
      ),
    },
    {
      name: 'Sprinter sit-up',
      aliases: ['Sprinter crunch'],
      targetMuscles: ['abs', 'obliques', 'hip_flexors'],
      met: 5,
      steps: [
        'Lie flat with your elbows bent at your sides.',
        'Sit up quickly, driving one knee in and the opposite arm forward like a runner.',
        'Lie back and repeat with the other knee.',
      ],
      mistakes: ['Pushing off the floor with your elbow.', 'Slamming your back down.'],
      levelNote: 'Come only halfway up while you learn the timing.',
      motion: alternateSides(
        [
          [
            POSE.supine,
            {
              legs: { upright: true, flex: 90 },
              arms: { flex: 8, abduct: 12, bend: 90, hand: 'grip' },
            },
          ],
          {
            pitch: -42,
            curl: 26,
            twist: 22,
            leftLeg: { flex: 158, bend: 110 },
            rightArm: { flex: 62 },
            leftArm: { flex: -38 },
          },
        ],
        3.4,
      ),
    },
    {
      name: 'Sit-up with punches',
      aliases: ['Boxer sit-up'],
      targetMuscles: ['abs', 'obliques', 'shoulders'],
      met: 5,
      defaultReps: 10,
      steps: [
        'Lie with knees bent and fists by your chin.',
        'Sit up and punch across your body once with each hand.',
        'Bring your guard back and roll down.',
      ],
      mistakes: ['Punching before you are up.', 'Snapping your elbows straight.'],
      levelNote: 'Tuck your feet under something solid if you tip back.',
      motion: loopPoses(
        [
          [KNEES_BENT, ARMS.guard],
          HALFWAY,
          [SEATED, { twist: 28, rightArm: { chest: [0.2, 0.08, 0.58] } }],
          [SEATED, { twist: -28, leftArm: { chest: [0.2, 0.08, 0.58] } }],
          SEATED,
          HALFWAY,
        ],
        3.2,
      ),
    },
    {
      name: 'V-up',
      aliases: ['Jackknife sit-up', 'V sit-up'],
      level: 'advanced',
      defaultReps: 10,
      met: 5,
      phaseCaution: INTENSE_CAUTION,
      steps: [
        'Lie long with your arms overhead.',
        'Lift your straight legs and torso together and reach for your feet.',
        'Lower both halves at the same speed.',
      ],
      mistakes: [
        'Lifting your legs while your back stays on the floor.',
        'Arching as your legs come down.',
      ],
      levelNote: 'Build up with tuck-ups first.',
      motion: repeatPoses([STRETCHED, V_POSITION], 2.2),
    },
    {
      name: 'Single-leg V-up',
      aliases: ['Alternating V-up', 'Alternating jackknife'],
      met: 4.5,
      steps: [
        'Lie stretched out with arms behind your head.',
        'Raise one straight leg and sit up to reach both hands to it.',
        'Lower and lift the other leg.',
      ],
      mistakes: [
        'Kicking the leg up before your shoulders move.',
        'Letting the resting leg float.',
      ],
      levelNote: 'Bend the resting knee for a steadier base.',
      motion: alternateSides(
        [
          STRETCHED,
          [
            V_POSITION,
            { pitch: -54, leftLeg: { flex: 90 }, rightLeg: { flex: 156 }, arms: { abduct: -4 } },
          ],
        ],
        4,
      ),
    },
    {
      name: 'Tuck-up',
      aliases: ['Tuck crunch', 'Suitcase crunch', 'Cocoon crunch'],
      met: 4.5,
      steps: [
        'Lie with arms overhead and heels hovering.',
        'Sit up and pull your knees in, reaching your hands past your shins.',
        'Stretch back out without resting your heels.',
      ],
      mistakes: [
        'Grabbing your legs to pull yourself up.',
        'Opening out faster than you can control.',
      ],
      levelNote: 'Keep your arms by your sides throughout for an easier version.',
      motion: repeatPoses(
        [
          [STRETCHED, { curl: 10, legs: { flex: 99 } }],
          [TUCKED, { arms: { flex: 62, abduct: 12 } }],
        ],
        2.2,
      ),
    },
    {
      name: 'Oblique V-up',
      aliases: ['Side V-up', 'Side jackknife'],
      pattern: 'core_lateral',
      targetMuscles: ['obliques', 'abs'],
      isUnilateral: true,
      defaultReps: 10,
      view: 82,
      elevation: 18,
      steps: [
        'Lie on one hip with your lower arm on the floor and your top hand behind your head.',
        'Lift both legs and your ribs toward each other.',
        'Lower slowly, then do the other side.',
      ],
      mistakes: [
        'Balancing on your hip bone instead of the side of your glute.',
        'Pulling your head toward your legs.',
      ],
      levelNote: 'Bend your knees to shorten the lever.',
      motion: repeatPoses([
        [
          POSE.sideLying,
          {
            legs: { flex: 18 },
            rightArm: ARMS.behindHead.arms,
            leftArm: { at: [-0.38, 0, 0.45], fingers: 'in', elbow: [1, -0.3, 0] },
          },
        ],
        {
          side: -42,
          curl: 12,
          leftLeg: { flex: 32, abduct: -30 },
          rightLeg: { flex: 32, abduct: 22 },
        },
      ]),
    },
    {
      name: 'Seated knee tuck',
      aliases: ['In and outs', 'Seated in and out'],
      level: 'beginner',
      steps: [
        'Sit with your hands behind you, lean back and lift your feet.',
        'Stretch your legs out as you lean a little further.',
        'Pull your knees and chest back together.',
      ],
      mistakes: ['Sinking between your shoulders.', 'Extending so low that your back arches.'],
      levelNote: 'Extend one leg at a time to make it easier.',
      motion: repeatPoses([RECLINED, TUCKED], 2.2),
    },
    {
      name: 'Bench knee tuck',
      aliases: ['Bench leg pull-in'],
      props: [PROP.bench(-0.45)],
      steps: [
        'Sit on the end of a bench and hold its sides behind your hips.',
        'Lean back and extend your legs just below bench height.',
        'Draw your knees up to your chest.',
      ],
      mistakes: ['Rocking your torso to swing the legs.', 'Sitting so far forward that you slip.'],
      levelNote: 'Keep some bend in your knees as you extend.',
      motion: repeatPoses(
        [
          [
            RECLINED,
            {
              hips: [0, 0.54, 0],
              legs: { flex: 84 },
              arms: { at: [0.18, 0.45, -0.22], hand: 'grip' },
            },
          ],
          TUCKED,
        ],
        2.2,
      ),
    },
    {
      name: 'V-sit hold',
      aliases: ['V-sit', 'V hold'],
      pattern: 'core_stability',
      defaultSeconds: 20,
      steps: [
        'Sit, lean back and find your balance just behind your sit bones.',
        'Straighten your legs into a V and reach toward your ankles.',
        'Hold with a lifted chest and steady breath.',
      ],
      mistakes: ['Collapsing onto your lower back.', 'Shoulders creeping up to your ears.'],
      levelNote: 'Hold behind bent knees until you can balance.',
      motion: holdPose([
        POSE.longSit,
        {
          pitch: -42,
          curl: 14,
          nod: 12,
          legs: { flex: 138, point: 50 },
          arms: { upright: true, flex: 108, abduct: 2 },
        },
      ]),
    },
  ],
);
