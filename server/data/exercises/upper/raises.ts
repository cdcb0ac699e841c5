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
  SHAPE,
} from '../../../tools/animation/kit.ts';
import { SHORT_BARBELL } from './shared/props.ts';
import { SHOULDER_WIDTH } from './shared/stances.ts';

const SIDE_START = {
  arms: { flex: 8, abduct: 12, bend: 14, rotate: -15, turn: 75 },
} satisfies Pose;
const SIDE_END = { arms: { flex: 25, abduct: 85, rotate: -32 } } satisfies Pose;
const FRONT_START = { arms: { flex: 12, abduct: 3, bend: 8, turn: 180 } } satisfies Pose;
const FRONT_END = { arms: { flex: 88 } } satisfies Pose;
const TWO_HAND_START: Pose = { arms: { flex: 18, abduct: -4, rotate: -50, bend: 14, turn: 130 } };
const UPRIGHT_ROW_START: Pose = {
  arms: { reach: [0.04, -0.6, 0.14], fingers: [0, -1, 0.25], palm: 'back', elbow: [1, 0.2, -0.4] },
};
const UPRIGHT_ROW_END: Pose = { arms: { reach: [0.04, -0.16, 0.19], elbow: [1, 0.7, -0.1] } };
const FREE_HAND_ON_HIP: Pose = { leftArm: ARMS.hips.arms };

export default defineFamily(
  {
    pattern: 'shoulder_raise',
    targetMuscles: ['shoulders'],
    pregnancy: 'suitable',
    met: 3.5,
    view: 18,
  },
  [
    {
      name: 'Dumbbell lateral raise',
      aliases: ['Lateral raise', 'Side raise', 'Side lateral raise'],
      tier: 1,
      props: [PROP.dumbbells()],
      steps: [
        'Stand with light dumbbells at your sides and a slight bend in your elbows.',
        'Lift them out and a little forward to shoulder height.',
        'Lower for a slow count of two.',
      ],
      mistakes: ['Shrugging the weights up.', 'Swinging from your hips.'],
      levelNote: 'Even 1 or 2 kg is plenty at first.',
      motion: repeatPoses([[POSE.stand, SIDE_START], SIDE_END]),
    },
    {
      name: 'Seated lateral raise',
      aliases: ['Seated dumbbell side raise'],
      props: [PROP.bench(-0.4), PROP.dumbbells()],
      steps: [
        'Sit on the end of a bench with the dumbbells hanging beside it.',
        'Raise your arms sideways until they are level.',
        'Bring them down without touching the bench.',
      ],
      mistakes: ['Rocking your torso for momentum.', 'Lifting your hands higher than your elbows.'],
      levelNote: 'Sitting removes any help from your legs, so go lighter.',
      motion: repeatPoses([[POSE.seated, SIDE_START, { arms: { flex: 0, abduct: 16 } }], SIDE_END]),
    },
    {
      name: 'Bent-arm lateral raise',
      aliases: ['90-degree lateral raise', 'Chicken wing raise'],
      view: 30,
      props: [PROP.dumbbells()],
      steps: [
        'Hold the dumbbells in front of you with elbows bent to right angles.',
        'Lift your elbows sideways until your forearms are level with your shoulders.',
        'Lower them back to your ribs.',
      ],
      mistakes: ['Hands drooping below your elbows.', 'Opening the elbow angle on the way up.'],
      levelNote: 'The short lever is easier than a straight-arm raise.',
      motion: repeatPoses([
        [POSE.stand, { arms: { abduct: 10, bend: 90, turn: 90 } }],
        { arms: { abduct: 86 } },
      ]),
    },
    {
      name: 'Leaning lateral raise',
      aliases: ['Lean-away lateral raise'],
      tier: 3,
      level: 'intermediate',
      isUnilateral: true,
      view: 8,
      props: [
        PROP.dumbbells('right'),
        { isSupport: true, heldBy: ['left'], shapes: SHAPE.post([0.3, 1.9, 0.12]) },
      ],
      steps: [
        'Hold a fixed upright, set your feet by its base and lean away on a straight arm.',
        'Raise the dumbbell in your outer hand to just above shoulder height.',
        'Lower it until it hangs, and swap sides after the set.',
      ],
      mistakes: ['Pulling yourself upright as you lift.', 'Sagging at the hip.'],
      levelNote: 'The lean makes the top of the raise harder.',
      motion: repeatPoses([
        [
          POSE.stand,
          {
            pin: ['ankles', [0, 0.075, 0]],
            lean: -17,
            legs: { at: [0.07, 0, 0.125] },
            leftArm: { at: [0.3, 1.25, 0.12], thumb: 'up' },
            rightArm: { ...SIDE_START.arms, abduct: 20 },
          },
        ],
        { rightArm: { ...SIDE_END.arms, abduct: 100 } },
      ]),
    },
    {
      name: 'Side-lying lateral raise',
      aliases: ['Side-lying dumbbell arm raise'],
      tier: 3,
      isUnilateral: true,
      view: 85,
      props: [PROP.dumbbells('right')],
      steps: [
        'Lie on your side with a light dumbbell resting on your top thigh.',
        'Lift that straight arm about two-thirds of the way to vertical.',
        'Lower until it hovers above your leg.',
      ],
      mistakes: ['Rolling backward as you lift.', 'Resting the weight between reps.'],
      levelNote: 'Hardest at the very start, where a standing raise is easy.',
      motion: repeatPoses([
        [
          POSE.sideLying,
          { legs: { flex: 25, bend: 45 }, rightArm: { abduct: 14, bend: 6, turn: 90 } },
        ],
        { rightArm: { abduct: 66 } },
      ]),
    },
    {
      name: 'Cable lateral raise',
      aliases: ['Single-arm cable lateral raise', 'Cable side raise'],
      isUnilateral: true,
      view: 12,
      props: [PROP.cable([0.85, 0.2, 0.3], 'right')],
      steps: [
        'Stand side-on to a low pulley and take the handle in your far hand.',
        'Sweep it across your body and out to shoulder height.',
        'Lower it slowly in front of your thigh.',
      ],
      mistakes: ['Tilting away from the tower to lift.', 'Bending your elbow more as you go up.'],
      levelNote: 'The lightest plate is often enough.',
      motion: repeatPoses([
        [
          SHOULDER_WIDTH,
          FREE_HAND_ON_HIP,
          { rightArm: { ...SIDE_START.arms, flex: 18, abduct: -6 } },
        ],
        { rightArm: SIDE_END.arms },
      ]),
    },
    {
      name: 'Resistance band lateral raise',
      aliases: ['Band side raise'],
      props: [PROP.band()],
      steps: [
        'Stand on a light band and hold an end beside each thigh.',
        'Stretch it by lifting your arms out wide.',
        'Pause at shoulder level, then ease down.',
      ],
      mistakes: ['Choosing a band that stops you halfway.', 'Letting your wrists curl down.'],
      levelNote: 'Put only one foot on the band to lighten it.',
      motion: repeatPoses([[POSE.stand, SIDE_START], SIDE_END]),
    },
    {
      name: 'Machine lateral raise',
      aliases: ['Lateral raise machine'],
      view: 25,
      props: [
        {
          equipment: 'machine',
          isSupport: true,
          heldBy: ['left', 'right'],
          shapes: [
            ...PROP.inclineBench().shapes,
            ...SHAPE.weightStack(0, -0.45, 1.4),
            ...(['left', 'right'] as const).flatMap((side) => {
              const sign = side === 'left' ? 1 : -1;
              return [
                SHAPE.tube(
                  { on: `${side}Elbow`, local: [0.075 * sign, 0.06, 0] },
                  { on: `${side}Elbow`, local: [0.075 * sign, -0.14, 0] },
                  0.045,
                  'pad',
                ),
                ...SHAPE.pipe(
                  [
                    [0.17 * sign, 1, -0.45],
                    [0.17 * sign, 1, -0.16],
                    { on: `${side}Elbow`, local: [0.075 * sign, 0.16, 0] },
                    { on: `${side}Elbow`, local: [0.075 * sign, 0.05, 0] },
                  ],
                  0.018,
                ),
              ];
            }),
          ],
        },
      ],
      steps: [
        'Set the seat so that your shoulders line up with the pivots, arms against the pads.',
        'Push the pads outward with your elbows to shoulder height.',
        'Let them down without resting the stack.',
      ],
      mistakes: ['Pulling with your hands.', 'Sitting so low that your shoulders hunch.'],
      levelNote: 'The fixed path makes it easy to feel the side of your shoulder.',
      motion: repeatPoses([
        [POSE.seated, { arms: { abduct: 14, bend: 88, turn: 90 } }],
        { arms: { abduct: 84 } },
      ]),
    },
    {
      name: 'Bodyweight lateral raise',
      aliases: ['Side arm raise'],
      defaultReps: 20,
      met: 2.5,
      steps: [
        'Stand tall with your arms by your sides and your fists tight.',
        'Lift both arms to a T, reaching wide through your knuckles.',
        'Pause, then lower as if pressing through water.',
      ],
      mistakes: ['Flapping quickly.', 'Letting your neck tense.'],
      levelNote: 'Hold the top for three seconds to make it harder.',
      motion: repeatPoses([[POSE.stand, SIDE_START, { arms: { hand: 'grip' } }], SIDE_END]),
    },
    {
      name: 'Crucifix hold',
      aliases: ['Lateral raise hold', 'Iron cross hold'],
      tier: 3,
      level: 'intermediate',
      defaultSeconds: 20,
      props: [PROP.dumbbells()],
      steps: [
        'Raise two light dumbbells out to shoulder height.',
        'Hold them still with long arms and a long neck.',
        'Lower them before your hands start to sink.',
      ],
      mistakes: ['Leaning back as you tire.', 'Holding your breath.'],
      levelNote: 'Build to 30 seconds before adding weight.',
      motion: holdPose([POSE.stand, SIDE_START, SIDE_END]),
    },
    {
      name: 'Dumbbell front raise',
      aliases: ['Front raise'],
      tier: 1,
      view: 58,
      props: [PROP.dumbbells()],
      steps: [
        'Hold the dumbbells in front of your thighs, palms toward you.',
        'Raise both arms forward to shoulder height.',
        'Lower them with the same control.',
      ],
      mistakes: ['Leaning back as they rise.', 'Flinging the weights above your head.'],
      levelNote: 'Lift one arm at a time if your back arches.',
      motion: repeatPoses([[POSE.stand, FRONT_START], FRONT_END]),
    },
    {
      name: 'Alternating front raise',
      aliases: ['Alternating dumbbell front raise'],
      view: 50,
      props: [PROP.dumbbells()],
      steps: [
        'Stand with a dumbbell resting against each thigh.',
        'Lift one straight ahead to eye level.',
        'Lower it completely, then lift the other.',
      ],
      mistakes: [
        'Twisting toward the lifting arm.',
        'Using the falling arm to swing the other up.',
      ],
      levelNote: 'Easier on your back than raising both together.',
      motion: alternateSides([[SHOULDER_WIDTH, FRONT_START], { rightArm: { flex: 100 } }], 4),
    },
    {
      name: 'Hammer front raise',
      aliases: ['Neutral-grip front raise'],
      tier: 3,
      view: 58,
      props: [PROP.dumbbells()],
      steps: [
        'Let the dumbbells hang by your sides with your palms facing in.',
        'Raise them forward with your thumbs on top.',
        'Stop at shoulder level and return.',
      ],
      mistakes: ['Wrists tipping downward.', 'Bending your elbows into a curl.'],
      levelNote: 'Thumbs up leaves more room in the shoulder joint.',
      motion: repeatPoses([
        [POSE.stand, { arms: { flex: 3, abduct: 11, bend: 8, turn: 90 } }],
        { arms: { flex: 88, abduct: 3 } },
      ]),
    },
    {
      name: 'Plate front raise',
      view: 55,
      props: [PROP.plate([0, 0, 1])],
      steps: [
        'Hold a plate at three and nine o’clock in front of your hips.',
        'Lift it with nearly straight arms until you can look through the hole.',
        'Lower it without touching your legs.',
      ],
      mistakes: ['Thrusting your hips to start.', 'Rounding your shoulders forward.'],
      levelNote: 'A 2.5 or 5 kg plate suits most beginners.',
      motion: repeatPoses([
        [POSE.stand, { arms: { flex: 18, abduct: 0, bend: 14, turn: 90 } }],
        { arms: { flex: 94 } },
      ]),
    },
    {
      name: 'Barbell front raise',
      level: 'intermediate',
      tier: 3,
      defaultReps: 10,
      view: 45,
      props: [SHORT_BARBELL],
      steps: [
        'Hold a light bar overhand against your thighs.',
        'Lift it in an arc until it is level with your shoulders.',
        'Bring it down slowly with your abs tight.',
      ],
      mistakes: ['Bouncing the bar off your legs.', 'Arching to counter the weight.'],
      levelNote: 'Use a short fixed bar, since a full barbell is too heavy for most people.',
      motion: repeatPoses([[SHOULDER_WIDTH, FRONT_START], FRONT_END]),
    },
    {
      name: 'Cable front raise',
      isUnilateral: true,
      view: 70,
      props: [PROP.cable([-0.28, 0.2, -0.75], 'right')],
      steps: [
        'Face away from a low pulley with the handle beside one thigh.',
        'Raise that arm forward to shoulder height.',
        'Let the cable draw it back slowly.',
      ],
      mistakes: ['Tipping forward and back with each rep.', 'Letting the stack touch down.'],
      levelNote: 'Step further out so that there is tension from the start.',
      motion: repeatPoses([
        [POSE.stand, FREE_HAND_ON_HIP, { rightArm: { ...FRONT_START.arms, flex: 0, abduct: 12 } }],
        { rightArm: { flex: 88, abduct: 8 } },
      ]),
    },
    {
      name: 'Resistance band front raise',
      aliases: ['Band front raise'],
      view: 58,
      props: [PROP.band()],
      steps: [
        'Stand on a band with its ends in front of your legs, knuckles forward.',
        'Pull it up until your arms are parallel to the floor.',
        'Lower against the tension.',
      ],
      mistakes: ['Hiking your shoulders near the top.', 'Letting your hands spring down.'],
      levelNote: 'Hold nearer the ends for an easier pull.',
      motion: repeatPoses([[POSE.stand, FRONT_START], FRONT_END]),
    },
    {
      name: 'Dumbbell scaption',
      aliases: ['Scaption', 'Full can raise', 'V raise'],
      view: 30,
      props: [PROP.dumbbells()],
      steps: [
        'Hold very light dumbbells at your sides with thumbs forward.',
        'Raise your arms in a wide V, halfway between front and side, thumbs up.',
        'Stop at shoulder height and lower.',
      ],
      mistakes: ['Turning your thumbs down.', 'Letting your arms drift straight out to the sides.'],
      levelNote: 'The most shoulder-friendly raise, and good for the rotator cuff.',
      motion: repeatPoses([
        [POSE.stand, { arms: { flex: 5, abduct: 12, bend: 6, turn: 80 } }],
        { arms: { flex: 88, abduct: 50 } },
      ]),
    },
    {
      name: 'Front to lateral raise',
      aliases: ['Front and side raise'],
      view: 30,
      defaultReps: 8,
      props: [PROP.dumbbells()],
      steps: [
        'Lift the dumbbells in front of you to shoulder height and lower them.',
        'Next lift them out to the sides and lower again.',
        'Count the pair as one rep.',
      ],
      mistakes: [
        'Speeding up to use the swing.',
        'Choosing a weight that only suits the front raise.',
      ],
      levelNote: 'Twice the lifts per rep, so take your lightest pair.',
      motion: loopPoses(
        [[POSE.stand, SIDE_START], { arms: { flex: 88, abduct: 5, turn: 165 } }, {}, SIDE_END],
        4.4,
      ),
    },
    {
      name: 'Dumbbell around the world',
      aliases: ['Standing around the world'],
      level: 'intermediate',
      tier: 3,
      targetMuscles: ['shoulders', 'chest'],
      defaultReps: 10,
      props: [PROP.dumbbells()],
      steps: [
        'Hold light dumbbells by your thighs with your palms forward.',
        'Sweep them out and up in a full circle until they meet overhead.',
        'Trace the same circle down.',
      ],
      mistakes: ['Ribs popping forward overhead.', 'Letting your arms slip behind your body.'],
      levelNote: 'Stop at shoulder height if the top of the circle pinches.',
      motion: repeatPoses(
        [
          [POSE.stand, { arms: { flex: 0, abduct: 20, bend: 14, turn: 0 } }],
          { arms: { abduct: 168 } },
        ],
        3.4,
      ),
    },
    {
      name: 'Plate bus driver',
      aliases: ['Steering wheel', 'Plate truck driver'],
      tier: 3,
      level: 'intermediate',
      targetMuscles: ['shoulders', 'forearms'],
      defaultSeconds: 25,
      view: 35,
      props: [PROP.plate()],
      steps: [
        'Hold a plate by its sides at arm’s length in front of your chest.',
        'Turn it like a steering wheel until one hand is on top.',
        'Turn it the other way and keep going.',
      ],
      mistakes: ['Letting the plate sink.', 'Bending sideways with each turn.'],
      levelNote: 'Bend your elbows a little to shorten the lever.',
      motion: alternateSides(
        [
          [POSE.stand, { arms: { chest: [0.15, -0.04, 0.55], thumb: 'up', elbow: [0.6, -1, 0] } }],
          {
            rightArm: { chest: [0.07, 0.09, 0.55], thumb: [-0.9, 0.45, 0] },
            leftArm: { chest: [0.07, -0.17, 0.55], thumb: [0.9, 0.45, 0] },
          },
        ],
        2.6,
      ),
    },
    {
      name: 'Dumbbell upright row',
      aliases: ['Upright row'],
      targetMuscles: ['shoulders', 'upper_back'],
      view: 25,
      props: [PROP.dumbbells()],
      steps: [
        'Hold the dumbbells against the front of your thighs.',
        'Lead with your elbows and slide the weights up to your lower chest.',
        'Lower them close to your body.',
      ],
      mistakes: [
        'Elbows going well above your shoulders.',
        'Curling your wrists over the weights.',
      ],
      levelNote: 'Swap it for lateral raises if your shoulder pinches.',
      motion: repeatPoses([[POSE.stand, UPRIGHT_ROW_START], UPRIGHT_ROW_END]),
    },
    {
      name: 'Barbell upright row',
      level: 'intermediate',
      targetMuscles: ['shoulders', 'upper_back'],
      defaultReps: 10,
      view: 28,
      props: [SHORT_BARBELL],
      steps: [
        'Take an overhand grip at least shoulder-width apart.',
        'Draw the bar up your front to the bottom of your chest, elbows high and wide.',
        'Let it down to straight arms.',
      ],
      mistakes: ['Gripping with your hands touching.', 'Heaving it up to your chin.'],
      levelNote: 'A wider grip is kinder to wrists and shoulders.',
      motion: repeatPoses([[SHOULDER_WIDTH, UPRIGHT_ROW_START], UPRIGHT_ROW_END]),
    },
    {
      name: 'Cable upright row',
      targetMuscles: ['shoulders', 'upper_back'],
      view: 55,
      props: [PROP.cable([0, 0.2, 0.75], 'bar')],
      steps: [
        'Face a low pulley and hold a straight bar overhand.',
        'Pull it toward your breastbone with your elbows out.',
        'Straighten your arms slowly.',
      ],
      mistakes: ['Leaning far back.', 'Letting your hands rise above your elbows.'],
      levelNote: 'The forward pull of the cable often feels better than a barbell.',
      motion: repeatPoses([[POSE.stand, UPRIGHT_ROW_START], UPRIGHT_ROW_END]),
    },
    {
      name: 'Kettlebell upright row',
      targetMuscles: ['shoulders', 'upper_back'],
      view: 28,
      props: [PROP.kettlebell()],
      steps: [
        'Hold one kettlebell by the handle with both hands, arms long.',
        'Lift it to mid-chest as your elbows travel out and up.',
        'Lower it back to your thighs.',
      ],
      mistakes: ['Bouncing your knees to help.', 'Letting the bell swing away from you.'],
      levelNote: 'The narrow grip needs mobile shoulders, so keep the pull low.',
      motion: repeatPoses([
        [SHOULDER_WIDTH, UPRIGHT_ROW_START, { arms: { reach: [-0.11, -0.57, 0.19] } }],
        [UPRIGHT_ROW_END, { arms: { reach: [-0.1, -0.15, 0.22] } }],
      ]),
    },
    {
      name: 'Resistance band upright row',
      aliases: ['Band upright row'],
      targetMuscles: ['shoulders', 'upper_back'],
      view: 25,
      props: [PROP.band()],
      steps: [
        'Stand on a band and hold its ends in front of your hips.',
        'Pull your elbows up and out until your hands reach your chest.',
        'Return without letting it go slack.',
      ],
      mistakes: ['Poking your chin forward.', 'Squeezing your hands together at the top.'],
      levelNote: 'Cross the ends for more resistance.',
      motion: repeatPoses([[POSE.stand, UPRIGHT_ROW_START], UPRIGHT_ROW_END]),
    },
    {
      name: 'Kettlebell front raise',
      tier: 3,
      view: 60,
      defaultReps: 10,
      props: [PROP.kettlebell()],
      steps: [
        'Hold a light kettlebell by the handle in both hands.',
        'Raise it forward to chest height using only your shoulders.',
        'Pause and lower it slowly.',
      ],
      mistakes: ['Turning it into a swing.', 'Leaning back on your heels.'],
      levelNote: 'Use a far lighter bell than you swing.',
      motion: repeatPoses([
        [SHOULDER_WIDTH, TWO_HAND_START, { arms: { abduct: -6 } }],
        { arms: { flex: 82 } },
      ]),
    },
  ],
);
