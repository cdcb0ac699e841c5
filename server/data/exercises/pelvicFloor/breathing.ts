import {
  ARMS,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const HANDS_ON_RIBS: Pose = {
  arms: { chest: [0.17, -0.19, 0.03], elbow: [1, -0.3, -0.4], fingers: [-0.5, 0, 0.9], palm: 'in' },
};
const CHAIR_SEAT: Pose = [
  POSE.seated,
  { arms: { touch: 'thigh', offset: [0.01, 0.1, -0.05], palm: 'down' } },
];
const INHALE: Pose = { breath: 1, curl: -3 };

export default defineFamily(
  {
    type: 'mobility',
    pattern: 'breathing',
    targetMuscles: ['pelvic_floor', 'abs'],
    pregnancy: 'suitable',
    met: 1.5,
    defaultSeconds: 60,
    view: 35,
  },
  [
    {
      name: 'Diaphragmatic breathing',
      aliases: ['Belly breathing'],
      tier: 1,
      steps: [
        'Sit comfortably with your hands on your belly.',
        'Breathe in through your nose and let your belly and lower ribs widen.',
        'Breathe out slowly and feel them settle.',
      ],
      mistakes: ['Lifting your shoulders to breathe in.', 'Forcing the breath.'],
      levelNote: 'Lie on your side or back if sitting is tiring.',
      motion: repeatPoses([[POSE.crossLegged, ARMS.belly], INHALE], 5),
    },
    {
      name: '360 breathing',
      aliases: ['Rib cage breathing'],
      tier: 1,
      steps: [
        'Kneel or sit with your hands wrapped around your lower ribs.',
        'Breathe in so that they widen to the front, sides and back.',
        'Breathe out and feel them draw together.',
      ],
      mistakes: ['Pushing only your belly forward.', 'Arching your back to take in more air.'],
      levelNote: 'Tie a scarf around your ribs to feel the back of the breath.',
      motion: repeatPoses([[POSE.heelSit, HANDS_ON_RIBS], INHALE], 5),
    },
    {
      name: 'Connection breath',
      aliases: ['Core breath', 'Piston breath', 'Deep core breathing'],
      tier: 1,
      props: [PROP.chair()],
      steps: [
        'Sit on your sitting bones with one hand on your belly and one on your ribs.',
        'Breathe in and let your belly and pelvic floor soften.',
        'Breathe out and lift the pelvic floor as your belly draws in.',
      ],
      mistakes: ['Lifting as you breathe in.', 'Squeezing at full strength.'],
      levelNote: 'The usual starting point for rebuilding your core after birth.',
      motion: repeatPoses(
        [
          [POSE.seated, HANDS_ON_RIBS, { leftArm: ARMS.belly.arms }, INHALE],
          { breath: 0, curl: 1, squeeze: 1 },
        ],
        5,
      ),
    },
    {
      name: 'Pursed-lip breathing',
      view: 48,
      props: [PROP.chair()],
      steps: [
        'Sit leaning slightly forward and breathe in through your nose for two counts.',
        'Purse your lips as if cooling a drink.',
        'Blow out gently for four counts.',
      ],
      mistakes: ['Puffing the air out hard.', 'Hunching your shoulders.'],
      levelNote: 'It helps you get your breath back after a hard set.',
      motion: loopPoses(
        [
          [CHAIR_SEAT, { pitch: 14, arms: { touch: 'knee', offset: [0, 0.09, -0.07] } }],
          INHALE,
          { breath: 0.5 },
        ],
        6,
      ),
    },
    {
      name: 'Crocodile breathing',
      aliases: ['Prone belly breathing'],
      pregnancy: 'avoid',
      view: 72,
      steps: [
        'Lie face down with your head over your stacked hands.',
        'Breathe in so that your belly presses into the floor and your lower back rises.',
        'Breathe out and sink.',
      ],
      mistakes: ['Breathing into your upper chest.', 'Holding tension in your glutes.'],
      levelNote: 'The floor gives clear feedback if belly breathing is new to you.',
      motion: repeatPoses(
        [
          [
            POSE.prone,
            {
              nod: -14,
              arms: {
                at: [0.08, 0, 0.66],
                elbow: [1, 0.3, 0.1],
                fingers: [-1, 0, 0.4],
                palm: 'down',
              },
            },
          ],
          { breath: 1 },
        ],
        5,
      ),
    },
    {
      name: '90/90 breathing',
      aliases: ['Feet-on-wall breathing'],
      pregnancy: 'modify',
      view: 92,
      hasMat: true,
      props: [PROP.wall(0.52)],
      steps: [
        'Lie with your feet on a wall and your hips and knees at right angles.',
        'Breathe out fully until your ribs settle and your back meets the floor.',
        'Keep it there as you breathe in through your nose.',
      ],
      mistakes: ['Pushing yourself away from the wall.', 'Letting your ribs flare on the way in.'],
      levelNote: 'Rest your calves on a chair for a more relaxed version.',
      motion: repeatPoses(
        [
          [POSE.supine, ARMS.belly, { legs: { at: [0.11, 0.65, 0.515], heel: -90 } }],
          { breath: 1 },
        ],
        5,
      ),
    },
    {
      name: 'Hypopressive breathing',
      aliases: ['Hypopressives'],
      tier: 3,
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultReps: 3,
      view: 45,
      steps: [
        'Stand tall with soft knees and press your hands lightly outward by your hips.',
        'Take two wide breaths and breathe all the way out.',
        'Without letting air in, spread your ribs so that your belly hollows, then breathe normally.',
      ],
      mistakes: ['Pulling your belly in with your abdominals.', 'Holding until you feel dizzy.'],
      levelNote: 'Learn it from a trained teacher, and avoid it with high blood pressure.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.9, 0],
              pitch: 4,
              arms: {
                hips: [0.26, 0.04, 0.14],
                elbow: 'out',
                hand: 'flat',
                fingers: 'in',
                palm: 'down',
              },
            },
          ],
          INHALE,
          {},
          { squeeze: 1, curl: -5 },
          { squeeze: 1, curl: -5 },
        ],
        7,
      ),
    },
    {
      name: 'Stomach vacuum',
      aliases: ['Ab vacuum'],
      targetMuscles: ['abs'],
      level: 'intermediate',
      pregnancy: 'avoid',
      defaultSeconds: 15,
      view: 70,
      phaseCaution:
        'This pulls hard on your belly. Leave it out while you have cramps or a heavy flow.',
      steps: [
        'Lean forward with soft knees and your hands on your thighs.',
        'Breathe all the way out and draw your navel in and up toward your spine.',
        'Keep it there while you take small sips of air, then release.',
      ],
      mistakes: ['Holding your breath until you feel faint.', 'Practising straight after a meal.'],
      levelNote:
        'It trains your deep abdominals and does not burn belly fat. Start with five seconds.',
      motion: loopPoses(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.82, -0.16],
              pitch: 46,
              breath: 1,
              arms: { touch: 'thigh', offset: [0.02, 0.03, 0.07], palm: 'back' },
            },
          ],
          { breath: 0, pitch: 36, curl: 18 },
          { breath: 0, pitch: 36, curl: 18 },
        ],
        5,
      ),
    },
  ],
);
