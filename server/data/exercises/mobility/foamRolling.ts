import {
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const FOREARMS_DOWN: Pose = { arms: { at: [0.14, 0, 0.68], elbow: [0.05, -0.4, 1] } };

export default defineFamily(
  {
    type: 'mobility',
    pattern: 'static_stretch',
    pregnancy: 'modify',
    met: 2,
    defaultSeconds: 45,
    canSlide: true,
    view: 76,
  },
  [
    {
      name: 'Foam roll quads',
      aliases: ['Quad foam rolling'],
      targetMuscles: ['quads', 'hip_flexors'],
      pregnancy: 'avoid',
      props: [
        PROP.foamRoller({ on: 'hips', keyframe: 0, offset: [0, 0, -0.2], travel: [0, 0, 0.08] }),
      ],
      steps: [
        'Lie face down on your forearms with the roller under your thighs.',
        'Pull yourself forward until it is just above your knees.',
        'Push back toward your hips, pausing on tender spots.',
      ],
      mistakes: ['Rolling over your kneecaps.', 'Letting your lower back sag.'],
      levelNote: 'Keep one knee on the floor to lessen the pressure.',
      motion: repeatPoses(
        [
          [
            POSE.prone,
            FOREARMS_DOWN,
            {
              hips: [0, 0.23, -0.08],
              pitch: 82,
              curl: -8,
              legs: { upright: true, flex: -88, point: 50 },
            },
          ],
          { hips: [0, 0.225, 0.08], pitch: 78 },
        ],
        3.5,
      ),
    },
    {
      name: 'Foam roll hamstrings',
      aliases: ['Hamstring foam rolling'],
      targetMuscles: ['hamstrings'],
      props: [
        PROP.foamRoller({ on: 'hips', keyframe: 0, offset: [0, 0, 0.33], travel: [0, 0, 0.08] }),
      ],
      steps: [
        'Sit with the roller under your thighs and hands behind you.',
        'Lift your hips off the floor.',
        'Roll from just above your knees to your sitting bones.',
      ],
      mistakes: ['Pressing into the backs of your knees.', 'Sinking into your shoulders.'],
      levelNote: 'Cross one leg over the other for more pressure.',
      motion: repeatPoses(
        [
          [
            POSE.longSit,
            {
              hips: [0, 0.19, 0],
              pitch: -32,
              curl: 12,
              nod: 14,
              legs: { flex: 92, point: 20 },
              arms: { at: [0.24, 0, -0.24] },
            },
          ],
          { hips: [0, 0.22, 0.17], pitch: -50, nod: 26, legs: { flex: 90 } },
        ],
        3.5,
      ),
    },
    {
      name: 'Foam roll calves',
      aliases: ['Calf foam rolling'],
      targetMuscles: ['calves'],
      pregnancy: 'suitable',
      props: [
        PROP.foamRoller({ on: 'hips', keyframe: 0, offset: [0, 0, 0.72], travel: [0, 0, 0.08] }),
      ],
      steps: [
        'Sit with the roller under your lower calves.',
        'Press into your hands and lift your hips.',
        'Roll up toward your knees and back.',
      ],
      mistakes: ['Tensing your feet.', 'Rolling quickly over sore spots.'],
      levelNote: 'Leave your hips down for less pressure; never roll a hot or swollen calf.',
      motion: repeatPoses(
        [
          [
            POSE.longSit,
            {
              hips: [0, 0.14, 0],
              pitch: -20,
              curl: 12,
              nod: 8,
              legs: { flex: 94, point: 20 },
              arms: { at: [0.24, 0, -0.14] },
            },
          ],
          { hips: [0, 0.17, 0.17], pitch: -42, nod: 22, legs: { flex: 93 } },
        ],
        3.5,
      ),
    },
    {
      name: 'Foam roll glutes',
      aliases: ['Piriformis foam rolling', 'Glute foam rolling'],
      targetMuscles: ['glutes', 'abductors'],
      isUnilateral: true,
      pregnancy: 'suitable',
      view: 55,
      props: [PROP.foamRoller({ on: 'hips', keyframe: 0, travel: [0, 0, 0.05] })],
      steps: [
        'Sit on the roller with your hands behind you and cross one ankle over the other knee.',
        'Tip toward the crossed leg’s side.',
        'Roll a few inches back and forth.',
      ],
      mistakes: [
        'Rolling on your tailbone.',
        'Staying on a spot that sends tingling down your leg.',
      ],
      levelNote: 'Uncross your legs for a milder version.',
      motion: repeatPoses(
        [
          [
            POSE.longSit,
            {
              hips: [0, 0.24, 0],
              pitch: -32,
              curl: 10,
              nod: 16,
              roll: -10,
              leftLeg: { at: [0.08, 0, 0.66] },
              rightLeg: { reach: [-0.2, 0.3, 0.3], knee: [1, 0, 0.5], point: 0 },
              arms: { at: [0.24, 0, -0.36], fingers: [0.5, 0, -1] },
            },
          ],
          { hips: [0, 0.24, 0.1], pitch: -42, rightLeg: { reach: [-0.2, 0.32, 0.25] } },
        ],
        3,
      ),
    },
    {
      name: 'Foam roll outer thigh',
      aliases: ['IT band foam rolling', 'Foam roll IT band'],
      targetMuscles: ['abductors', 'quads'],
      isUnilateral: true,
      view: 92,
      props: [
        PROP.foamRoller({ on: 'hips', keyframe: 0, offset: [0, 0, -0.18], travel: [0, 0, 0.08] }),
      ],
      steps: [
        'Lie on your side propped on one arm with the roller below your hip.',
        'Plant your top foot in front of you.',
        'Roll down toward your knee and back.',
      ],
      mistakes: [
        'Grinding over the hip bone or knee.',
        'Pressing so hard that you hold your breath.',
      ],
      levelNote: 'Take more weight in your top foot to soften it.',
      motion: repeatPoses(
        [
          [
            POSE.sidePlank,
            {
              hips: [0, 0.31, -0.06],
              pitch: 83,
              side: 0,
              leftLeg: { abduct: -3 },
              rightLeg: { at: [0.3, 0, -0.42], toeOut: 100, knee: [0.7, 0, 1] },
              leftArm: { at: [-0.24, 0, 0.46] },
              rightArm: ARMS.hips.arms,
            },
          ],
          { hips: [0, 0.31, 0.1] },
        ],
        3.5,
      ),
    },
    {
      name: 'Foam roll upper back',
      aliases: ['Upper back foam rolling'],
      targetMuscles: ['upper_back', 'lats'],
      props: [
        PROP.foamRoller({ on: 'hips', keyframe: 0, offset: [0, 0, -0.27], travel: [0, 0, 0.07] }),
      ],
      steps: [
        'Lie back with the roller under your lower ribs and support your head.',
        'Lift your hips a little.',
        'Bend and straighten your knees to roll up to your shoulder blades.',
      ],
      mistakes: ['Rolling onto your neck or lower back.', 'Letting your head fall back.'],
      levelNote: 'Keep your hips down and shift the roller by hand for less pressure.',
      motion: repeatPoses(
        [
          [
            POSE.supine,
            ARMS.behindHead,
            { hips: [0, 0.2, 0], pitch: -84, curl: 8, nod: 14, legs: { at: [0.12, 0, 0.68] } },
          ],
          { hips: [0, 0.22, 0.15], pitch: -90 },
        ],
        3.5,
      ),
    },
    {
      name: 'Foam roller thoracic extension',
      aliases: ['Thoracic extension'],
      targetMuscles: ['upper_back', 'chest'],
      props: [PROP.foamRoller([0, 0, -0.31])],
      steps: [
        'Sit with the roller across your mid-back and cradle your head.',
        'Keep your hips down and arch back over it.',
        'Curl up, move the roller an inch, and repeat.',
      ],
      mistakes: [
        'Flaring your ribs so that your lower back bends instead.',
        'Pulling on your neck.',
      ],
      levelNote: 'Use a rolled towel if the roller feels too high.',
      motion: repeatPoses(
        [
          [
            POSE.supine,
            ARMS.behindHead,
            { pitch: -66, curl: 14, nod: 12, legs: { at: [0.12, 0, 0.6] } },
          ],
          { pitch: -52, curl: -44, nod: 0 },
        ],
        4,
      ),
    },
    {
      name: 'Foam roll lats',
      aliases: ['Lat foam rolling'],
      targetMuscles: ['lats', 'upper_back'],
      isUnilateral: true,
      view: 92,
      props: [
        PROP.foamRoller({ on: 'hips', keyframe: 0, offset: [0, 0, 0.36], travel: [0, 0, 0.04] }),
      ],
      steps: [
        'Lie on your side with the roller just below your armpit and that arm overhead.',
        'Bend your knees for support.',
        'Roll a few inches down your side and back.',
      ],
      mistakes: ['Pressing into your armpit or breast.', 'Rolling onto your lower ribs.'],
      levelNote: 'Lean slightly back to find the muscle.',
      motion: repeatPoses(
        [
          [
            POSE.sideLying,
            {
              pitch: 73,
              legs: { flex: 40, bend: 75 },
              leftLeg: { abduct: -14 },
              rightLeg: { abduct: 2 },
              leftArm: { reach: [0, -0.1, 0.52], palm: 'up' },
              rightArm: ARMS.hips.arms,
            },
          ],
          { hips: [0, 0.15, 0.09], pitch: 72 },
        ],
        3,
      ),
    },
  ],
);
