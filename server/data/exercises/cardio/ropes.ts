import {
  alternateSides,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
} from '../../../tools/animation/kit.ts';

const GROUNDED: Pose = [
  POSE.stand,
  {
    hips: [0, 0.9, 0],
    legs: { at: [0.08, 0, 0.125], heel: 12 },
    arms: { abduct: 16, rotate: 45, bend: 42, turn: 20 },
  },
];
const AIRBORNE: Pose = { hips: [0, 1.07, 0.02], legs: { at: [0.08, 0.1, 0.11], heel: 35 } };
const BRACED: Pose = [
  POSE.stand,
  POSE.feetApart,
  {
    hips: [0, 0.74, -0.15],
    pitch: 26,
    nod: -16,
    arms: { upright: true, flex: 15, abduct: 8, bend: 35, turn: 90 },
  },
];
const ARM_RAISED = { flex: 48, bend: 68 };
const BATTLE_ROPE_FIELDS = {
  type: 'hiit',
  pattern: 'conditioning',
  impact: 'low',
  pregnancy: 'modify',
  met: 8,
  defaultSeconds: 20,
  view: 68,
} as const;

export default defineFamily(
  {
    type: 'cardio',
    pattern: 'jump',
    targetMuscles: ['calves', 'quads'],
    bodyParts: ['full_body'],
    impact: 'high',
    pregnancy: 'avoid',
    level: 'intermediate',
    met: 11,
    view: 40,
  },
  [
    {
      name: 'Jump rope',
      aliases: ['Skipping', 'Skipping rope', 'Single unders'],
      level: 'beginner',
      tier: 1,
      defaultSeconds: 60,
      props: [PROP.jumpRope()],
      steps: [
        'Hold the handles at hip height with elbows close.',
        'Turn the rope with your wrists.',
        'Hop just high enough to clear it, landing on the balls of your feet.',
      ],
      mistakes: ['Jumping too high.', 'Swinging from your shoulders.'],
      levelNote: 'Start with twenty-second rounds.',
      motion: loopPoses([GROUNDED, AIRBORNE], 0.75),
    },
    {
      name: 'Alternate-foot jump rope',
      aliases: ['Running step skipping'],
      defaultSeconds: 60,
      props: [PROP.jumpRope(2)],
      steps: [
        'Start with a few two-footed skips.',
        'Change to landing on one foot per turn, as if jogging.',
        'Keep the free foot low and slightly forward.',
      ],
      mistakes: [
        'Kicking your heels back into the rope.',
        'Putting in an extra hop between turns.',
      ],
      levelNote: 'Once learned, it is less tiring than two-footed skipping.',
      motion: alternateSides(
        [
          [GROUNDED, { hips: [0.03, 0.91, 0], rightLeg: { at: [0.08, 0.2, 0.14], heel: 42 } }],
          AIRBORNE,
        ],
        1.2,
      ),
    },
    {
      name: 'High-knee jump rope',
      type: 'hiit',
      level: 'advanced',
      met: 12,
      targetMuscles: ['hip_flexors', 'calves', 'quads'],
      props: [PROP.jumpRope(2)],
      steps: [
        'Skip from foot to foot at a steady pace.',
        'Lift each knee to hip height as the rope passes.',
        'Hold your hands low and still.',
      ],
      mistakes: ['Hands rising with your knees, which shortens the rope.', 'Leaning back.'],
      levelNote: 'Mix ten high knees with twenty easy skips.',
      motion: alternateSides(
        [
          [GROUNDED, { hips: [0.03, 0.93, 0], rightLeg: { at: [0.08, 0.46, 0.44], heel: 25 } }],
          [AIRBORNE, { legs: { at: [0.08, 0.17, 0.14] } }],
        ],
        1.2,
      ),
    },
    {
      name: 'Double under',
      aliases: ['Double unders'],
      type: 'hiit',
      level: 'advanced',
      met: 12,
      defaultSeconds: 20,
      props: [PROP.jumpRope(3)],
      steps: [
        'Find a relaxed rhythm of single skips.',
        'Jump higher and flick your wrists twice so that the rope passes two times.',
        'Land tall on the balls of your feet.',
      ],
      mistakes: ['Piking your feet forward.', 'Arms drifting wide.'],
      levelNote: 'Put one double between every three singles to learn it.',
      motion: loopPoses(
        [
          GROUNDED,
          AIRBORNE,
          { hips: [0, 0.87, -0.02] },
          { hips: [0, 1.17, 0.02], legs: { at: [0.08, 0.19, 0.11], heel: 38 } },
          { hips: [0, 1.26, 0.02], legs: { at: [0.08, 0.28, 0.11], heel: 38 } },
          { hips: [0, 1.15, 0.02], legs: { at: [0.08, 0.17, 0.11], heel: 38 } },
        ],
        1.5,
      ),
    },
    {
      name: 'Single-leg jump rope',
      isUnilateral: true,
      level: 'advanced',
      tier: 3,
      defaultSeconds: 15,
      props: [PROP.jumpRope()],
      steps: [
        'While skipping, lift one foot and hold it in front.',
        'Keep hopping on the other with a soft knee.',
        'Change feet before the calf tires.',
      ],
      mistakes: ['Free foot snagging the rope.', 'Landing on your heel.'],
      levelNote: 'Begin with two hops on each side.',
      motion: loopPoses(
        [
          [GROUNDED, { hips: [-0.05, 0.89, 0], leftLeg: { at: [0.08, 0.24, 0.16], heel: 42 } }],
          [AIRBORNE, { hips: [-0.05, 1.07, 0.02], leftLeg: { at: [0.08, 0.4, 0.18] } }],
        ],
        0.7,
      ),
    },
    {
      name: 'Jump rope jack',
      aliases: ['Side straddle jump rope'],
      tier: 3,
      view: 22,
      targetMuscles: ['calves', 'abductors'],
      props: [PROP.jumpRope(2)],
      steps: [
        'Skip with your feet together.',
        'On the next turn, land with them shoulder-width apart.',
        'Alternate narrow and wide with every turn.',
      ],
      mistakes: [
        'Going so wide that the rope catches.',
        'Opening your feet before the rope has passed.',
      ],
      levelNote: 'Rehearse the footwork without the rope.',
      motion: loopPoses(
        [GROUNDED, AIRBORNE, { hips: [0, 0.87, 0], legs: { at: [0.28, 0, 0.125] } }, AIRBORNE],
        1.3,
      ),
    },
    {
      ...BATTLE_ROPE_FIELDS,
      name: 'Battle rope alternating wave',
      aliases: ['Battle ropes', 'Battle rope waves'],
      level: 'beginner',
      tier: 1,
      targetMuscles: ['shoulders', 'abs', 'biceps'],
      props: [PROP.battleRopes()],
      steps: [
        'Hold an end in each hand and sit into a quarter squat with some slack in the rope.',
        'Whip one arm up as the other goes down.',
        'Keep the waves travelling all the way to the anchor.',
      ],
      mistakes: ['Standing so far back that the rope is taut.', 'Rising out of the squat.'],
      levelNote: 'Work for fifteen seconds and rest for forty-five.',
      motion: alternateSides([[BRACED, { rightArm: ARM_RAISED }]], 0.7),
    },
    {
      ...BATTLE_ROPE_FIELDS,
      name: 'Battle rope double wave',
      targetMuscles: ['shoulders', 'abs', 'lats'],
      props: [PROP.battleRopes(false)],
      steps: [
        'Take an athletic stance with both ends in front of your hips.',
        'Flick both arms up and down together.',
        'Let your knees pulse with each wave.',
      ],
      mistakes: ['Rocking your torso back and forth.', 'Gripping until your forearms burn out.'],
      levelNote: 'Step closer to the anchor to make it heavier.',
      motion: loopPoses(
        [BRACED, { hips: [0, 0.79, -0.12], pitch: 20, arms: { flex: 55, bend: 65 } }],
        0.7,
      ),
    },
    {
      ...BATTLE_ROPE_FIELDS,
      name: 'Battle rope slam',
      aliases: ['Rope slam'],
      pregnancy: 'avoid',
      met: 10,
      targetMuscles: ['lats', 'abs', 'shoulders'],
      props: [PROP.battleRopes(false)],
      steps: [
        'Lift both ends overhead, rising onto your toes.',
        'Drop into a squat and smash them into the floor.',
        'Stand straight into the next lift.',
      ],
      mistakes: ['Leaning back at the top.', 'Rounding over with straight legs.'],
      levelNote: 'Lift only to eye level to begin with.',
      motion: loopPoses(
        [
          [BRACED, { hips: [0, 0.6, -0.22], pitch: 42, arms: { flex: 25, bend: 12 } }],
          {
            hips: [0, 0.97, 0.03],
            pitch: 0,
            nod: 0,
            legs: { heel: 25 },
            arms: { flex: 145, bend: 35 },
          },
        ],
        1.2,
      ),
    },
    {
      ...BATTLE_ROPE_FIELDS,
      name: 'Kneeling battle rope wave',
      tier: 3,
      met: 7,
      targetMuscles: ['shoulders', 'abs', 'forearms'],
      props: [PROP.battleRopes()],
      steps: [
        'Kneel tall on a mat with an end in each hand.',
        'Squeeze your glutes and make quick alternating waves.',
        'Keep your trunk from being pulled around.',
      ],
      mistakes: ['Sinking onto your heels.', 'Arching your lower back.'],
      levelNote: 'Without your legs to help, short rounds are enough.',
      motion: alternateSides(
        [
          [
            POSE.kneel,
            {
              pitch: 8,
              legs: { upright: true, abduct: 8 },
              arms: { upright: true, flex: 15, abduct: 8, bend: 45, turn: 90 },
              rightArm: ARM_RAISED,
            },
          ],
        ],
        0.7,
      ),
    },
  ],
);
