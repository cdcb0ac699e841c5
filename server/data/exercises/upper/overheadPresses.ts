import {
  alternateSides,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';
import { HEAVY_LIFT_CAUTION } from './shared/cautions.ts';
import { createCablePair } from './shared/props.ts';
import { BACK_SUPPORTED, FREE_HAND_ON_HIP, SHOULDER_WIDTH, STAGGERED } from './shared/stances.ts';

const GOALPOST = {
  arms: { reach: [0.22, 0.17, 0.08], thumb: 'in', elbow: [1, -1, 0.3] },
} satisfies Pose;
const LOCKOUT = { arms: { reach: [0.04, 0.61, 0.01] } } satisfies Pose;
const NEUTRAL_RACK = {
  arms: { reach: [0.06, 0.1, 0.19], thumb: 'back', elbow: [0.25, -0.6, 1] },
} satisfies Pose;
const BELL_RACK = {
  arms: { reach: [-0.02, 0.02, 0.19], thumb: [-0.4, 0, -1], elbow: [0.4, -1, 0.5] },
} satisfies Pose;
const BELL_LOCKOUT = {
  arms: { reach: [0.04, 0.61, 0.01], thumb: [-1, 0, -0.4], elbow: [1, -0.3, 0.6] },
} satisfies Pose;
const BAR_RACK: Pose = {
  nod: -6,
  arms: { reach: [0.12, 0.04, 0.16], thumb: 'in', elbow: [0.4, -1, 0.5] },
};
const BAR_PAST_FACE: Pose = {
  nod: -12,
  arms: { reach: [0.12, 0.32, 0.16], elbow: [0.7, -0.7, 0.8] },
};
const BAR_LOCKOUT: Pose = { nod: 0, arms: { reach: [0.12, 0.6, 0], elbow: [1, -0.3, 0.5] } };
const DIP: Pose = { hips: [0, 0.79, -0.05], pitch: 3 };
const ARNOLD_START: Pose = { arms: { flex: 40, abduct: 0, rotate: 0, bend: 130, turn: 0 } };
const ARNOLD_PATH: Pose[] = [
  { arms: { flex: 85, abduct: 60, bend: 95, turn: 90 } },
  { arms: { flex: 170, abduct: 10, rotate: -45, bend: 8, turn: 135 } },
];
const LANDMINE_RACK: Pose = {
  rightArm: { reach: [0.02, 0, 0.2], thumb: [0, 0.6, -1], elbow: [0.2, -1, 0.1] },
};
const LANDMINE_LOCKOUT: Pose = { pitch: 12, rightArm: { reach: [-0.02, 0.42, 0.44] } };

export default defineFamily(
  {
    pattern: 'vertical_push',
    targetMuscles: ['shoulders', 'triceps'],
    pregnancy: 'suitable',
    defaultReps: 10,
    view: 32,
  },
  [
    {
      name: 'Dumbbell shoulder press',
      aliases: ['Standing dumbbell shoulder press', 'Dumbbell overhead press', 'Shoulder press'],
      tier: 1,
      props: [PROP.dumbbells()],
      steps: [
        'Stand with dumbbells at ear height, palms forward and elbows a little in front.',
        'Press overhead until your arms are beside your ears.',
        'Lower to the start with your ribs down.',
      ],
      mistakes: ['Arching your lower back.', 'Pressing forward instead of straight up.'],
      levelNote: 'Stagger your feet or sit down if your back wants to help.',
      motion: repeatPoses([[POSE.stand, GOALPOST], LOCKOUT]),
    },
    {
      name: 'Seated dumbbell shoulder press',
      aliases: ['Seated dumbbell press', 'Seated overhead press'],
      tier: 1,
      props: [PROP.inclineBench(), PROP.dumbbells()],
      steps: [
        'Sit against an upright bench and bring the dumbbells above your shoulders.',
        'Push them up and slightly together.',
        'Lower until your elbows dip just below shoulder height.',
      ],
      mistakes: ['Sliding forward into an incline press.', 'Stopping halfway down.'],
      levelNote: 'The backrest lets you lift a little more than standing.',
      motion: repeatPoses([[BACK_SUPPORTED, GOALPOST], LOCKOUT]),
    },
    {
      name: 'Neutral-grip dumbbell shoulder press',
      aliases: ['Hammer shoulder press', 'Palms-in shoulder press'],
      view: 45,
      props: [PROP.dumbbells()],
      steps: [
        'Hold dumbbells in front of your shoulders with your palms facing each other.',
        'Press up with your elbows pointing forward.',
        'Bring the weights back until they nearly touch your shoulders.',
      ],
      mistakes: ['Elbows swinging out to the sides.', 'Leaning back at the top.'],
      levelNote: 'A good choice if the wide press pinches.',
      motion: repeatPoses([[POSE.stand, NEUTRAL_RACK], LOCKOUT]),
    },
    {
      name: 'Single-arm dumbbell shoulder press',
      aliases: ['One-arm overhead press'],
      isUnilateral: true,
      props: [PROP.dumbbells('right')],
      steps: [
        'Stand with one dumbbell at your shoulder and your other hand on your hip.',
        'Tighten your middle and press it overhead.',
        'Lower it, complete the set and swap hands.',
      ],
      mistakes: ['Bending sideways away from the weight.', 'Pushing your hip out.'],
      levelNote: 'Start with your weaker arm and match its reps.',
      motion: repeatPoses([
        [SHOULDER_WIDTH, FREE_HAND_ON_HIP, { rightArm: GOALPOST.arms }],
        { rightArm: LOCKOUT.arms },
      ]),
    },
    {
      name: 'Alternating dumbbell shoulder press',
      aliases: ['Alternating overhead press'],
      props: [PROP.dumbbells()],
      steps: [
        'Hold both dumbbells at shoulder height, palms facing in.',
        'Press one overhead while the other waits.',
        'Lower it fully before the other arm goes.',
      ],
      mistakes: ['Swaying from side to side.', 'Letting the waiting elbow collapse.'],
      levelNote: 'Each arm gets a short rest, which helps when moving up a weight.',
      motion: alternateSides([[SHOULDER_WIDTH, NEUTRAL_RACK], { rightArm: LOCKOUT.arms }], 4),
    },
    {
      name: 'Arnold press',
      aliases: ['Dumbbell Arnold press'],
      level: 'intermediate',
      view: 25,
      props: [PROP.inclineBench(), PROP.dumbbells()],
      steps: [
        'Sit with dumbbells in front of your chin, palms toward you.',
        'Open your elbows and turn your palms forward as you press up.',
        'Reverse the spiral on the way down.',
      ],
      mistakes: ['Twisting only at the very top.', 'Dropping your elbows to rest at the bottom.'],
      levelNote: 'Take a lighter pair than for a standard press.',
      motion: repeatPoses([[BACK_SUPPORTED, ARNOLD_START], ...ARNOLD_PATH], 3.2),
    },
    {
      name: 'Half-kneeling dumbbell press',
      aliases: ['Half-kneeling shoulder press'],
      isUnilateral: true,
      targetMuscles: ['shoulders', 'triceps', 'abs'],
      view: 50,
      props: [PROP.dumbbells('right')],
      steps: [
        'Kneel on one knee with a dumbbell at the shoulder of that side.',
        'Squeeze the kneeling glute and press straight up.',
        'Lower with control, and change knee and arm after the set.',
      ],
      mistakes: ['Letting your pelvis tip forward.', 'Leaning toward the front leg.'],
      levelNote: 'This stance teaches you to press without arching.',
      motion: repeatPoses([
        [POSE.halfKneel, FREE_HAND_ON_HIP, { rightArm: NEUTRAL_RACK.arms }],
        { rightArm: LOCKOUT.arms },
      ]),
    },
    {
      name: 'Dumbbell Z press',
      aliases: ['Z press'],
      level: 'advanced',
      tier: 3,
      pregnancy: 'modify',
      defaultReps: 8,
      targetMuscles: ['shoulders', 'triceps', 'abs'],
      view: 45,
      props: [PROP.dumbbells()],
      steps: [
        'Sit on the floor with straight legs apart and dumbbells at your shoulders.',
        'Stay tall on your sit bones and press overhead.',
        'Lower slowly so that you do not tip back.',
      ],
      mistakes: ['Slumping through your lower back.', 'Heels lifting off the floor.'],
      levelNote: 'Sit on a low step if your hamstrings are tight.',
      motion: repeatPoses([[POSE.longSit, { legs: { abduct: 16 } }, GOALPOST], LOCKOUT]),
    },
    {
      name: 'Dumbbell push press',
      level: 'intermediate',
      pregnancy: 'modify',
      targetMuscles: ['shoulders', 'triceps', 'quads'],
      defaultReps: 8,
      met: 5.5,
      view: 50,
      props: [PROP.dumbbells()],
      steps: [
        'Rest the dumbbells at your shoulders and dip your knees a little.',
        'Stand up sharply and let that drive send the weights overhead.',
        'Lower them to your shoulders and reset.',
      ],
      mistakes: ['Sinking into a full squat.', 'Pressing before your legs have finished.'],
      levelNote: 'Learn the strict press first, then add the leg drive.',
      motion: loopPoses([[SHOULDER_WIDTH, NEUTRAL_RACK], DIP, LOCKOUT, LOCKOUT], 2.6),
    },
    {
      name: 'Dumbbell curl to press',
      aliases: ['Curl and press', 'Biceps curl to shoulder press'],
      targetMuscles: ['shoulders', 'biceps', 'triceps'],
      view: 40,
      props: [PROP.dumbbells()],
      steps: [
        'Curl the dumbbells from your thighs to your shoulders.',
        'Turn your palms forward and press overhead.',
        'Return to your shoulders, then uncurl.',
      ],
      mistakes: [
        'Swinging the curl to start the press.',
        'Dropping straight from overhead to your thighs.',
      ],
      levelNote: 'Choose the weight by your curl, which is usually the weaker half.',
      motion: repeatPoses(
        [
          [POSE.stand, { arms: { flex: 4, abduct: 10, rotate: 0, bend: 8, turn: 0 } }],
          { arms: { flex: 18, bend: 138 } },
          { arms: { flex: 170, rotate: -45, turn: 135 } },
        ],
        4,
      ),
    },
    {
      name: 'Barbell overhead press',
      aliases: ['Overhead press', 'Military press', 'OHP', 'Strict press'],
      tier: 1,
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 8,
      met: 5,
      phaseCaution: HEAVY_LIFT_CAUTION,
      props: [PROP.barbell()],
      steps: [
        'Stand with the bar at your collarbones, hands just outside your shoulders.',
        'Draw your chin back and press the bar straight up.',
        'Bring your head through at the top, then lower the same way.',
      ],
      mistakes: ['Curving the bar around your face.', 'Leaning back with loose glutes.'],
      levelNote: 'Add weight in the smallest steps that your gym has.',
      motion: repeatPoses([[SHOULDER_WIDTH, BAR_RACK], BAR_PAST_FACE, BAR_LOCKOUT], 3),
    },
    {
      name: 'Seated barbell shoulder press',
      aliases: ['Seated military press'],
      level: 'intermediate',
      pregnancy: 'modify',
      defaultReps: 8,
      phaseCaution: HEAVY_LIFT_CAUTION,
      props: [PROP.inclineBench(), PROP.barbell()],
      steps: [
        'Sit on an upright bench and take the bar to your upper chest.',
        'Press it past your face to straight arms.',
        'Lower it to just beneath your chin.',
      ],
      mistakes: ['Lowering the bar behind your neck.', 'Pushing your hips off the seat.'],
      levelNote: 'Set the bench inside a rack so that the bar is easy to put back.',
      motion: repeatPoses([[BACK_SUPPORTED, BAR_RACK], BAR_PAST_FACE, BAR_LOCKOUT], 3),
    },
    {
      name: 'Barbell push press',
      aliases: ['Push press'],
      level: 'advanced',
      pregnancy: 'avoid',
      targetMuscles: ['shoulders', 'triceps', 'quads'],
      defaultReps: 5,
      met: 6,
      phaseCaution: HEAVY_LIFT_CAUTION,
      props: [PROP.barbell()],
      steps: [
        'Hold the bar on the front of your shoulders and dip straight down a few centimetres.',
        'Drive through your legs and punch the bar overhead.',
        'Bring it back to your shoulders under control.',
      ],
      mistakes: ['Tipping forward in the dip.', 'Bending your knees again under the bar.'],
      levelNote: 'Lets you move more than a strict press, so build up slowly.',
      motion: loopPoses(
        [[SHOULDER_WIDTH, BAR_RACK], DIP, BAR_PAST_FACE, BAR_LOCKOUT, BAR_PAST_FACE],
        2.8,
      ),
    },
    {
      name: 'Smith machine shoulder press',
      aliases: ['Smith machine overhead press'],
      props: [PROP.inclineBench(), PROP.smith()],
      steps: [
        'Place an upright bench so that the bar passes just in front of your nose.',
        'Unhook the bar and press it to straight arms.',
        'Lower it to chin level.',
      ],
      mistakes: ['Sitting too far behind the bar.', 'Wrists bending backward.'],
      levelNote: 'Set the stops at shoulder height before you load it.',
      motion: repeatPoses([
        [
          BACK_SUPPORTED,
          { pitch: -10, arms: { reach: [0.17, 0.1, 0.15], thumb: 'in', elbow: [0.8, -1, 0.4] } },
        ],
        { arms: { reach: [0.17, 0.56, 0.15] } },
      ]),
    },
    {
      name: 'Kettlebell overhead press',
      aliases: ['Kettlebell shoulder press', 'Kettlebell strict press'],
      isUnilateral: true,
      defaultReps: 8,
      props: [PROP.kettlebell('right', 'rack')],
      steps: [
        'Hold a kettlebell at your collarbone with the bell on the outside of your forearm.',
        'Press up, letting your palm turn forward.',
        'Pull it back down to your chest, and change arms after the set.',
      ],
      mistakes: ['A bent-back wrist.', 'Letting the elbow drift far out.'],
      levelNote: 'Use both hands to get the bell to your shoulder until you can clean it.',
      motion: repeatPoses([
        [SHOULDER_WIDTH, { leftArm: { abduct: 20 }, rightArm: BELL_RACK.arms }],
        { rightArm: BELL_LOCKOUT.arms },
      ]),
    },
    {
      name: 'Double kettlebell press',
      level: 'advanced',
      tier: 3,
      pregnancy: 'modify',
      defaultReps: 6,
      met: 5,
      phaseCaution: HEAVY_LIFT_CAUTION,
      props: [PROP.kettlebell('left', 'rack'), PROP.kettlebell('right', 'rack')],
      steps: [
        'Rack two kettlebells at your chest with your elbows tucked.',
        'Tighten your legs and press both overhead together.',
        'Lower them back into the rack.',
      ],
      mistakes: ['Flaring your ribs to finish.', 'One bell arriving ahead of the other.'],
      levelNote: 'Take one size lighter than your single-arm press.',
      motion: repeatPoses([[SHOULDER_WIDTH, BELL_RACK], BELL_LOCKOUT]),
    },
    {
      name: 'Bottoms-up kettlebell press',
      level: 'advanced',
      tier: 3,
      isUnilateral: true,
      targetMuscles: ['shoulders', 'forearms'],
      defaultReps: 6,
      view: 12,
      props: [PROP.kettlebell('right', 'swing')],
      steps: [
        'Grip a light kettlebell upside down in front of your shoulder.',
        'Squeeze the handle and press slowly, balancing the bell above your fist.',
        'Lower with your forearm vertical.',
      ],
      mistakes: [
        'Letting your elbow slip out from under the bell.',
        'Holding it close to your face.',
      ],
      levelNote: 'Keep your free hand ready to catch it.',
      motion: repeatPoses(
        [
          [SHOULDER_WIDTH, { rightArm: { ...NEUTRAL_RACK.arms, reach: [0.07, 0.17, 0.24] } }],
          { rightArm: LOCKOUT.arms },
        ],
        3,
      ),
    },
    {
      name: 'Resistance band shoulder press',
      aliases: ['Band overhead press'],
      tier: 1,
      defaultReps: 12,
      met: 3.5,
      props: [PROP.band()],
      steps: [
        'Stand on the middle of a band and bring its ends to your shoulders.',
        'Press up until your arms are straight.',
        'Lower without letting the band rush you.',
      ],
      mistakes: ['Being pulled forward at the top.', 'Standing on it with only your toes.'],
      levelNote: 'Stand on it with one foot for less tension.',
      motion: repeatPoses([
        [POSE.stand, POSE.feetApart, GOALPOST],
        { arms: { reach: [0.12, 0.59, 0.08] } },
      ]),
    },
    {
      name: 'Cable shoulder press',
      aliases: ['Standing cable overhead press'],
      tier: 3,
      level: 'intermediate',
      view: 14,
      props: createCablePair(0.2, 0),
      steps: [
        'Stand between two low pulleys with the handles at your shoulders.',
        'Press up and inward above your head.',
        'Resist as the cables draw your elbows down.',
      ],
      mistakes: ['Hands being dragged wide.', 'Bouncing your knees.'],
      levelNote: 'There is no rest at the top, so go lighter than with dumbbells.',
      motion: repeatPoses([[SHOULDER_WIDTH, GOALPOST], LOCKOUT]),
    },
    {
      name: 'Landmine press',
      aliases: ['Single-arm landmine press', 'Landmine shoulder press'],
      isUnilateral: true,
      targetMuscles: ['shoulders', 'chest', 'triceps'],
      view: 75,
      props: [PROP.landmine('right', [-0.15, 0.04, 1.8])],
      steps: [
        'Stand in a split stance with the end of the bar at one shoulder.',
        'Press it up and forward, leaning in slightly.',
        'Lower until your elbow is by your ribs.',
      ],
      mistakes: ['Letting your elbow travel behind your body.', 'Twisting your hips.'],
      levelNote: 'The angle suits shoulders that dislike pressing straight overhead.',
      motion: repeatPoses([[STAGGERED, FREE_HAND_ON_HIP, LANDMINE_RACK], LANDMINE_LOCKOUT]),
    },
    {
      name: 'Half-kneeling landmine press',
      isUnilateral: true,
      tier: 3,
      targetMuscles: ['shoulders', 'chest', 'abs'],
      view: 75,
      props: [PROP.landmine('right', [-0.15, 0.04, 2])],
      steps: [
        'Kneel on one knee and hold the bar end at the shoulder of the same side.',
        'Press along the arc of the bar and reach at the top.',
        'Return slowly, and switch sides after the set.',
      ],
      mistakes: ['Sitting your hips back.', 'Shrugging rather than reaching.'],
      levelNote: 'Kneeling makes the press steeper and removes help from your legs.',
      motion: repeatPoses([
        [POSE.halfKneel, FREE_HAND_ON_HIP, LANDMINE_RACK],
        [LANDMINE_LOCKOUT, { pitch: 8, rightArm: { reach: [-0.02, 0.5, 0.34] } }],
      ]),
    },
    {
      name: 'Plate overhead press',
      aliases: ['Plate shoulder press'],
      tier: 3,
      defaultReps: 12,
      view: 45,
      props: [PROP.plate()],
      steps: [
        'Hold a plate by its sides in front of your upper chest.',
        'Press it past your face and above your head.',
        'Lower it with your elbows pointing forward.',
      ],
      mistakes: ['Finishing with the plate out in front.', 'Tilting your head far back.'],
      levelNote: 'A plate with grip holes is easiest to hold.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            { arms: { reach: [0, -0.02, 0.25], thumb: [0, 0.4, -1], elbow: [0.3, -0.8, 0.8] } },
          ],
          { arms: { reach: [0, 0.32, 0.23] } },
          { arms: { reach: [0, 0.6, 0.04] } },
        ],
        2.8,
      ),
    },
    {
      name: 'Bodyweight shoulder press',
      aliases: ['Air shoulder press', 'Overhead reach press'],
      defaultReps: 20,
      met: 2.5,
      view: 20,
      steps: [
        'Stand with your arms in a goalpost shape and your fists clenched.',
        'Push upward as if against a heavy load.',
        'Pull your elbows back down just as deliberately.',
      ],
      mistakes: ['Waving your arms without tension.', 'Letting your hands fall forward.'],
      levelNote: 'Rehearses the press. Hold water bottles when 20 reps feel easy.',
      motion: repeatPoses([[POSE.stand, GOALPOST, { arms: { hand: 'grip' } }], LOCKOUT], 2.2),
    },
  ],
);
