import {
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';
import { HEAVY_LOAD_CAUTION } from './shared/cautions.ts';
import { ARMS_AT_SIDES } from './shared/poses.ts';

const BOX_HEIGHT_M = 0.36;
const BOX = PROP.box(0.52, BOX_HEIGHT_M);
const SIDE_BOX = PROP.box(0.05, 0.3, -0.5);

/** The right foot stays on a box at z 0.52 while the left foot steps up to it. */
function listStepUpPoses(arms: Pose, height = BOX_HEIGHT_M): Pose[] {
  return [
    [POSE.stand, arms, { hips: [0, 0.9, 0.1], pitch: 14, rightLeg: { at: [0.11, height, 0.55] } }],
    {
      hips: [-0.04, 0.87 + height, 0.34],
      pitch: 14,
      leftLeg: { at: [0.11, height + 0.08, 0.2], heel: 30 },
    },
    { hips: [0, 0.925 + height, 0.425], pitch: 0, leftLeg: { at: [0.11, height + 0.012, 0.55] } },
  ];
}

function listLateralStepUpPoses(arms: Pose): Pose[] {
  return [
    [
      POSE.stand,
      arms,
      {
        hips: [-0.14, 0.88, -0.06],
        pitch: 15,
        leftLeg: { at: [0.02, 0, 0.125] },
        rightLeg: { at: [0.46, 0.3, 0.125], toeOut: 10 },
      },
    ],
    { hips: [-0.37, 1.18, -0.03], pitch: 8, leftLeg: { at: [-0.08, 0.35, 0.125] } },
    { hips: [-0.38, 1.225, 0], pitch: 0, leftLeg: { at: [-0.28, 0.312, 0.125] } },
  ];
}

export default defineFamily(
  {
    pattern: 'lunge',
    targetMuscles: ['quads', 'glutes'],
    pregnancy: 'modify',
    isUnilateral: true,
    defaultReps: 10,
    met: 5,
    view: 66,
  },
  [
    {
      name: 'Step-up',
      aliases: ['Box step-up'],
      tier: 1,
      props: [BOX],
      steps: [
        'Place one whole foot on a stable box.',
        'Lean forward a little and stand up on that leg.',
        'Lower the other foot back to the floor slowly.',
      ],
      mistakes: ['Springing off the floor leg.', 'Leaving your heel off the edge.'],
      levelNote: 'Choose a height that keeps your knee no higher than your hip.',
      motion: repeatPoses(listStepUpPoses(ARMS.hips), 3),
    },
    {
      name: 'Low step-up',
      aliases: ['Stair step-up'],
      pregnancy: 'suitable',
      met: 4,
      defaultReps: 12,
      props: [PROP.box(0.52, 0.18)],
      steps: [
        'Face a bottom stair or a low step and put one foot on it.',
        'Straighten that knee and bring the other foot up beside it.',
        'Step down backward with the trailing foot.',
      ],
      mistakes: ['Catching your toes on the edge.', 'Landing heavily on the way down.'],
      levelNote: 'Hold the banister for as long as you need it.',
      motion: repeatPoses(listStepUpPoses(ARMS.sides, 0.18), 2.6),
    },
    {
      name: 'Step-up with knee drive',
      aliases: ['Step-up with knee raise'],
      level: 'intermediate',
      met: 5.5,
      targetMuscles: ['glutes', 'quads', 'hip_flexors'],
      props: [BOX],
      steps: [
        'Plant one foot on a box.',
        'Stand on it and sweep the other knee up to hip height.',
        'Pause, then take that foot straight back to the floor.',
      ],
      mistakes: ['Leaning back at the top.', 'Leaving the standing knee bent.'],
      levelNote: 'Touch the box with your toes on the way if you need balance.',
      motion: repeatPoses(
        [
          ...listStepUpPoses(ARMS.hips).slice(0, 2),
          { hips: [-0.06, 1.285, 0.425], pitch: 0, leftLeg: { at: [0.1, 0.8, 0.9], heel: 20 } },
        ],
        3.2,
      ),
    },
    {
      name: 'Dumbbell step-up',
      aliases: ['Weighted step-up'],
      tier: 1,
      level: 'intermediate',
      met: 5.5,
      props: [BOX, PROP.dumbbells()],
      steps: [
        'Hold a dumbbell at each side with one foot up on a box.',
        'Press through that foot until you stand tall on top.',
        'Take two seconds to lower yourself.',
      ],
      mistakes: [
        'Swinging the weights to get going.',
        'Letting your knee dive inward as you push.',
      ],
      levelNote: 'Lower the box when you first add weight.',
      motion: repeatPoses(listStepUpPoses(ARMS_AT_SIDES), 3),
    },
    {
      name: 'Barbell step-up',
      tier: 3,
      level: 'advanced',
      pregnancy: 'avoid',
      defaultReps: 8,
      met: 6,
      view: 50,
      phaseCaution: HEAVY_LOAD_CAUTION,
      props: [BOX, PROP.barbell()],
      steps: [
        'Face a solid box with the bar on your upper back.',
        'Set one foot on it and drive up, keeping the bar level.',
        'Reach back to the floor under control.',
      ],
      mistakes: ['Folding forward as you push.', 'Using a box that can tip or slide.'],
      levelNote: 'Stay well short of your limit, as a missed step is hard to save.',
      motion: repeatPoses(listStepUpPoses(ARMS.backRack), 3),
    },
    {
      name: 'Lateral step-up',
      aliases: ['Side step-up'],
      view: 15,
      targetMuscles: ['glutes', 'quads', 'abductors'],
      props: [SIDE_BOX],
      steps: [
        'Stand side-on to a box and put the near foot on top.',
        'Shift over that foot and straighten the leg.',
        'Lower the outer foot back down beside the box.',
      ],
      mistakes: [
        'Pushing off sideways with the floor leg.',
        'Leaving no room on the box for the second foot.',
      ],
      levelNote: 'Start with a step about shin height.',
      motion: repeatPoses(listLateralStepUpPoses(ARMS.prayer), 3),
    },
    {
      name: 'Dumbbell lateral step-up',
      tier: 3,
      level: 'intermediate',
      met: 5.5,
      view: 15,
      targetMuscles: ['glutes', 'quads', 'abductors'],
      props: [SIDE_BOX, PROP.gobletDumbbell()],
      steps: [
        'Hold a dumbbell at your chest with one foot on a box at your side.',
        'Rise sideways onto the box with your hips level.',
        'Sit back into the top leg to come down.',
      ],
      mistakes: ['Tilting your torso over the box.', 'Dropping the last part of the descent.'],
      levelNote: 'Add weight only when you can land silently.',
      motion: repeatPoses(listLateralStepUpPoses(ARMS.goblet), 3),
    },
    {
      name: 'Lateral step-down',
      aliases: ['Lateral heel tap'],
      level: 'intermediate',
      met: 4,
      view: 25,
      props: [PROP.box(0.05, 0.2, 0.3)],
      steps: [
        'Stand on the edge of a step with one foot hanging off the side.',
        'Bend the standing knee until the free heel brushes the floor.',
        'Straighten up without putting weight on it.',
      ],
      mistakes: [
        'Dropping your hip to reach the floor.',
        'Letting the knee drift over your big toe.',
      ],
      levelNote: 'Good for knee control; begin with a 10 cm step.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            ARMS.hips,
            {
              hips: [0.06, 1.125, 0],
              leftLeg: { at: [0.09, 0.2, 0.125] },
              rightLeg: { at: [0.12, 0.23, 0.17], heel: -8 },
            },
          ],
          {
            hips: [0.05, 0.92, -0.13],
            pitch: 26,
            nod: -14,
            rightLeg: { at: [0.12, 0.05, 0.17], heel: -14 },
          },
        ],
        3,
      ),
    },
    {
      name: 'Forward step-down',
      aliases: ['Step-down'],
      level: 'intermediate',
      met: 4,
      view: 72,
      targetMuscles: ['quads', 'glutes'],
      props: [PROP.box(-0.03, 0.18)],
      steps: [
        'Stand at the front of a low step and hold one foot out ahead.',
        'Bend the other knee slowly until your heel taps the floor.',
        'Press back up onto the step.',
      ],
      mistakes: ['Falling onto the front foot.', 'Lifting the heel that is on the step.'],
      levelNote: 'It trains you for going downstairs; hold a rail at first.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            ARMS.hips,
            {
              hips: [0.05, 1.105, 0],
              leftLeg: { at: [0.09, 0.18, 0.125] },
              rightLeg: { at: [0.1, 0.28, 0.43], heel: -15 },
            },
          ],
          { hips: [0.05, 0.86, 0], pitch: 12, rightLeg: { at: [0.1, 0.06, 0.47], heel: -20 } },
        ],
        3,
      ),
    },
  ],
);
