import {
  ARMS,
  defineFamily,
  holdPose,
  POSE,
  type Pose,
  PROP,
  type Prop,
  repeatPoses,
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { HEAVY_LOAD_CAUTION } from './shared/cautions.ts';
import { ARMS_AT_SIDES } from './shared/poses.ts';

const FOOT_STRAP: Prop = {
  equipment: 'suspension_trainer',
  isSupport: true,
  shapes: [
    SHAPE.disc([0, 2.1, -0.85], 0.025, 0.3, 'frame'),
    SHAPE.tube('rightAnkle', [0, 2.1, -0.85], 0.009, 'dark'),
    SHAPE.disc({ on: 'rightAnkle', offset: [0, -0.04, -0.02] }, 0.018, 0.13, 'amber'),
  ],
};
const SPLIT_STANCE: Pose = [POSE.stand, POSE.splitStance];
const REAR_BENCH = PROP.crossBench(-0.85);
/** The right instep rests on `REAR_BENCH`. */
const BULGARIAN_TOP: Pose = [
  POSE.stand,
  { hips: [0.02, 0.89, -0.15], pitch: 10, rightLeg: { at: [0.1, 0.51, -0.83], heel: 140 } },
];
const BULGARIAN_BOTTOM: Pose = { hips: [0.02, 0.53, -0.26], pitch: 18, nod: -10 };

export default defineFamily(
  {
    pattern: 'lunge',
    targetMuscles: ['quads', 'glutes'],
    pregnancy: 'modify',
    isUnilateral: true,
    defaultReps: 10,
    view: 68,
  },
  [
    {
      name: 'Split squat',
      aliases: ['Static lunge', 'Stationary lunge'],
      tier: 1,
      steps: [
        'Take a long stride and lift your back heel.',
        'Lower straight down until the back knee is just off the floor.',
        'Rise without moving your feet.',
      ],
      mistakes: [
        'Rocking forward instead of dropping down.',
        'Standing with one foot directly behind the other.',
      ],
      levelNote: 'Learn this before lunges, as there is no step to control.',
      motion: repeatPoses([[SPLIT_STANCE, ARMS.hips], POSE.lunge]),
    },
    {
      name: 'Supported split squat',
      aliases: ['Assisted lunge'],
      pregnancy: 'suitable',
      met: 3.5,
      props: [PROP.chair(-0.2, 1, 0.52)],
      steps: [
        'Stand in a long stride with one hand on the back of a chair beside you.',
        'Bend both knees as far as is comfortable.',
        'Push through the front foot to rise.',
      ],
      mistakes: ['Leaning your weight onto the chair.', 'Keeping the back leg stiff.'],
      levelNote: 'Move from a full grip to fingertips as you get steadier.',
      motion: repeatPoses([
        [SPLIT_STANCE, ARMS.hips, { leftArm: { at: [0.38, 0.92, -0.38], hand: 'grip' } }],
        [POSE.lunge, { hips: [0, 0.57, -0.32] }],
      ]),
    },
    {
      name: 'Lunge pulse',
      aliases: ['Split squat pulse'],
      defaultReps: 15,
      met: 4.5,
      steps: [
        'Lower into a lunge with your hands at your chest.',
        'Lift a few centimetres and sink again, over and over.',
        'Stay in the bottom half until the set ends.',
      ],
      mistakes: ['Tapping your knee on the floor.', 'Drifting onto the front toes.'],
      levelNote: 'Pulse from a higher position to ease the burn.',
      motion: repeatPoses(
        [
          [
            SPLIT_STANCE,
            ARMS.prayer,
            POSE.lunge,
            { hips: [0, 0.63, -0.32], rightLeg: { heel: 66 } },
          ],
          POSE.lunge,
        ],
        1,
      ),
    },
    {
      name: 'Lunge hold',
      aliases: ['Isometric split squat'],
      defaultSeconds: 20,
      met: 3.5,
      steps: [
        'Drop into a lunge with both knees at right angles.',
        'Hover the back knee just above the floor.',
        'Hold still with your shoulders over your hips.',
      ],
      mistakes: ['Resting the knee down.', 'Arching your back to stay upright.'],
      levelNote: 'Start with ten seconds a side.',
      motion: holdPose([SPLIT_STANCE, ARMS.hips, POSE.lunge, { hips: [0, 0.54, -0.33] }]),
    },
    {
      name: 'Dumbbell split squat',
      aliases: ['Dumbbell static lunge'],
      tier: 1,
      met: 5,
      props: [PROP.dumbbells()],
      steps: [
        'Set a long stance with a dumbbell in each hand.',
        'Sink until the weights hang beside your front shin.',
        'Drive up through the front leg, feet fixed.',
      ],
      mistakes: ['Letting the weights round your shoulders.', 'Pushing mostly from the back foot.'],
      levelNote: 'Start with your weaker leg in front and match it on the other side.',
      motion: repeatPoses([[SPLIT_STANCE, ARMS_AT_SIDES], POSE.lunge]),
    },
    {
      name: 'Goblet split squat',
      met: 5,
      props: [PROP.gobletDumbbell()],
      steps: [
        'Hold a dumbbell upright at your chest in a split stance.',
        'Lower your back knee with your torso tall.',
        'Press up, keeping the weight close.',
      ],
      mistakes: ['Tipping forward after the weight.', 'Letting the front knee wobble inward.'],
      levelNote: 'The front load helps you learn an upright posture.',
      motion: repeatPoses([[SPLIT_STANCE, ARMS.goblet], POSE.lunge]),
    },
    {
      name: 'Barbell split squat',
      level: 'intermediate',
      defaultReps: 8,
      met: 5.5,
      view: 48,
      phaseCaution: HEAVY_LOAD_CAUTION,
      props: [PROP.barbell()],
      steps: [
        'With the bar on your back, step into a long, hip-width stance.',
        'Lower until the back knee almost touches.',
        'Stand, and finish the set before bringing your feet together.',
      ],
      mistakes: [
        'Setting your feet too narrow to balance the bar.',
        'Bouncing the knee off the floor.',
      ],
      levelNote: 'Work inside a rack with the safety arms up.',
      motion: repeatPoses([[SPLIT_STANCE, ARMS.backRack], POSE.lunge]),
    },
    {
      name: 'Smith machine split squat',
      met: 5,
      view: 48,
      props: [PROP.smith()],
      steps: [
        'Split your feet so that the bar sits midway between them.',
        'Slide down until your front thigh is level.',
        'Push the bar back up through the front heel.',
      ],
      mistakes: [
        'Placing the front foot so close that its heel lifts.',
        'Twisting your hips under the bar.',
      ],
      levelNote: 'With balance taken care of, you can focus on depth.',
      motion: repeatPoses([
        [SPLIT_STANCE, ARMS.backRack],
        [POSE.lunge, { hips: [0, 0.51, -0.3] }],
      ]),
    },
    {
      name: 'Resistance band split squat',
      aliases: ['Resistance band lunge'],
      view: 52,
      props: [PROP.band('leftFoot')],
      steps: [
        'Trap a long band under your front foot and hold the ends at your shoulders.',
        'Lower into the split squat as the band eases.',
        'Stand up against its pull.',
      ],
      mistakes: ['Letting your hands sink as you rise.', 'Lifting the foot that pins the band.'],
      levelNote: 'Hold the ends by your hips for less tension.',
      motion: repeatPoses([[SPLIT_STANCE, ARMS.shoulderRack], POSE.lunge]),
    },
    {
      name: 'Front-foot-elevated split squat',
      level: 'intermediate',
      met: 5,
      props: [PROP.box(0.12, 0.13), PROP.dumbbells()],
      steps: [
        'Put your whole front foot on a low step, holding two dumbbells.',
        'Sink until your hip is below your front knee.',
        'Push down into the step to rise.',
      ],
      mistakes: ['Hanging your heel off the edge.', 'Stopping at the depth of a flat split squat.'],
      levelNote: 'Get used to the extra range without weights.',
      motion: repeatPoses([
        [
          SPLIT_STANCE,
          ARMS_AT_SIDES,
          { hips: [0, 0.86, -0.28], leftLeg: { at: [0.11, 0.13, 0.17] } },
        ],
        { hips: [0, 0.51, -0.27], pitch: 10, rightLeg: { heel: 75 } },
      ]),
    },
    {
      name: 'Knees-over-toes split squat',
      aliases: ['ATG split squat'],
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 8,
      view: 78,
      targetMuscles: ['quads', 'hip_flexors', 'glutes'],
      steps: [
        'Take an extra-long stance with your back leg nearly straight.',
        'Glide forward and down until your hamstring meets your calf.',
        'Push back up with the back knee off the floor throughout.',
      ],
      mistakes: ['Forcing the knee forward through pain.', 'Arching your lower back.'],
      levelNote: 'Raise the front foot on a step to make it easier.',
      motion: repeatPoses(
        [
          [SPLIT_STANCE, ARMS.hips, { hips: [0, 0.76, -0.36], rightLeg: { at: [0.11, 0, -0.92] } }],
          { hips: [0, 0.42, -0.16], pitch: 10, rightLeg: { heel: 72 } },
        ],
        3,
      ),
    },
    {
      name: 'Bulgarian split squat',
      aliases: ['Rear-foot-elevated split squat'],
      tier: 1,
      level: 'intermediate',
      met: 5,
      props: [REAR_BENCH],
      steps: [
        'Stand a stride ahead of a bench and rest the top of one foot on it.',
        'Lower until your front thigh is level with the floor.',
        'Push through the front foot to rise.',
      ],
      mistakes: [
        'Standing so close that your front heel lifts.',
        'Pressing into the bench with the back foot.',
      ],
      levelNote: 'A sofa works at home; a lower support is easier on tight hips.',
      motion: repeatPoses([[BULGARIAN_TOP, ARMS.hips], BULGARIAN_BOTTOM], 2.8),
    },
    {
      name: 'Dumbbell Bulgarian split squat',
      tier: 1,
      level: 'intermediate',
      met: 5.5,
      defaultReps: 8,
      targetMuscles: ['glutes', 'quads'],
      props: [REAR_BENCH, PROP.dumbbells()],
      steps: [
        'Pick up two dumbbells and set your back foot on a bench, laces down.',
        'Lean forward slightly and lower the weights toward the floor.',
        'Drive up through your front heel.',
      ],
      mistakes: ['Hopping into position with heavy weights.', 'Letting your hips twist open.'],
      levelNote: 'Lean further for more glute work, or stay upright for quads.',
      motion: repeatPoses(
        [
          [BULGARIAN_TOP, ARMS_AT_SIDES],
          [BULGARIAN_BOTTOM, { pitch: 26 }],
        ],
        2.8,
      ),
    },
    {
      name: 'Barbell Bulgarian split squat',
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 6,
      met: 6,
      view: 50,
      phaseCaution: HEAVY_LOAD_CAUTION,
      props: [REAR_BENCH, PROP.barbell()],
      steps: [
        'Unrack the bar, then reach one foot back onto a bench.',
        'Descend slowly with the bar above your front heel.',
        'Stand, and take the foot down before you walk to the rack.',
      ],
      mistakes: [
        'Searching for the bench with an unbraced trunk.',
        'Going to failure without safety arms.',
      ],
      levelNote: 'Use it only once dumbbells have become too heavy to hold.',
      motion: repeatPoses([[BULGARIAN_TOP, ARMS.backRack], BULGARIAN_BOTTOM], 2.8),
    },
    {
      name: 'Smith machine Bulgarian split squat',
      level: 'intermediate',
      defaultReps: 8,
      met: 5.5,
      view: 50,
      targetMuscles: ['glutes', 'quads'],
      props: [REAR_BENCH, PROP.smith()],
      steps: [
        'Place a bench behind the machine and rest your back foot on it.',
        'Unhook the bar and sit down and back along the rails.',
        'Press up through the front leg.',
      ],
      mistakes: [
        'Keeping the front foot directly under the bar.',
        'Sinking onto the bench with the back leg.',
      ],
      levelNote: 'Steadier than dumbbells, so your legs tire before your balance does.',
      motion: repeatPoses(
        [
          [BULGARIAN_TOP, ARMS.backRack],
          [BULGARIAN_BOTTOM, { pitch: 24 }],
        ],
        2.8,
      ),
    },
    {
      name: 'Suspension split squat',
      aliases: ['TRX split squat', 'TRX suspended lunge'],
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 8,
      met: 5,
      props: [FOOT_STRAP],
      steps: [
        'Face away from the anchor with one foot in both cradles.',
        'Send that foot back as you bend the standing knee.',
        'Stand and draw the strap back in.',
      ],
      mistakes: ['Pressing down into the cradle.', 'Letting the strap swing sideways.'],
      levelNote: 'Keep a chair within reach for your first sets.',
      motion: repeatPoses(
        [
          [
            BULGARIAN_TOP,
            ARMS.prayer,
            { hips: [0.05, 0.92, -0.04], pitch: 5, rightLeg: { at: [0.08, 0.4, -0.6] } },
          ],
          [BULGARIAN_BOTTOM, { hips: [0.04, 0.54, -0.24], rightLeg: { at: [0.08, 0.38, -0.95] } }],
        ],
        3,
      ),
    },
  ],
);
