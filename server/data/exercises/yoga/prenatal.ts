import {
  ARMS,
  cyclePose,
  defineFamily,
  enterPose,
  POSE,
  PROP,
} from '../../../tools/animation/kit.ts';

export default defineFamily({ type: 'yoga', pregnancy: 'suitable' }, [
  {
    name: 'Seated heart opener',
    aliases: ['Seated backbend'],
    targetMuscles: ['chest', 'shoulders', 'upper_back'],
    tier: 1,
    pattern: 'backbend',
    met: 2,
    view: 62,
    steps: [
      'Sit cross-legged and put your hands on the floor behind you.',
      'Press down and draw your shoulder blades together.',
      'Lift your breastbone and look slightly up.',
    ],
    mistakes: [
      'Pushing your belly forward instead of lifting your chest.',
      'Letting your head fall back.',
    ],
    levelNote: 'A backbend that puts no weight on your belly.',
    motion: enterPose(
      [
        [
          POSE.crossLegged,
          {
            pitch: -20,
            curl: 8,
            arms: { at: [0.2, 0, -0.26], fingers: [0.4, 0, -1], elbow: 'back' },
          },
        ],
        { pitch: -4, curl: -26, nod: -8 },
      ],
      4,
    ),
  },
  {
    name: 'Kickstand tree pose',
    aliases: ['Low tree pose'],
    targetMuscles: ['abductors', 'calves'],
    isUnilateral: true,
    pattern: 'balance',
    view: 15,
    steps: [
      'Shift your weight onto one foot.',
      'Turn the other knee out and rest that heel on your ankle, toes on the floor.',
      'Join your palms and stand tall.',
    ],
    mistakes: ['Leaning on the resting foot.', 'Forcing the knee back until your hips turn.'],
    levelNote: 'Your toes stay down, so it suits days when your balance is off.',
    motion: enterPose(
      [
        POSE.stand,
        [
          ARMS.prayer,
          { hips: [0.07, 0.925, 0], rightLeg: { at: [0.05, 0, 0.09], heel: 58, toeOut: 62 } },
        ],
      ],
      4,
    ),
  },
  {
    name: 'Half dog at the wall',
    aliases: ['Wall downward dog', 'Right angle pose'],
    targetMuscles: ['hamstrings', 'lats', 'shoulders'],
    pattern: 'forward_fold',
    met: 2,
    view: 88,
    props: [PROP.wall(0.92)],
    steps: [
      'Put your hands on a wall at about hip height.',
      'Step back until your arms and spine make one level line.',
      'Reach your hips away from the wall.',
    ],
    mistakes: [
      'Letting your chest hang below your arms.',
      'Standing so close that your back rounds.',
    ],
    levelNote: 'Gives the length of downward dog with your head level with your heart.',
    motion: enterPose(
      [
        [
          POSE.stand,
          {
            hips: [0, 0.88, 0.04],
            pitch: 58,
            legs: { at: [0.15, 0, 0.1] },
            arms: {
              at: [0.2, 1.02, 0.92],
              hand: 'flat',
              fingers: 'up',
              palm: 'forward',
              elbow: 'out',
            },
          },
        ],
        { hips: [0, 0.92, -0.07], pitch: 86, curl: -4 },
      ],
      4,
    ),
  },
  {
    name: 'Kneeling hip circles',
    aliases: ['Tabletop hip circles'],
    targetMuscles: ['lower_back', 'glutes', 'pelvic_floor'],
    pattern: 'hip_opener',
    defaultReps: 8,
    met: 2,
    view: 125,
    elevation: 24,
    canSlide: true,
    steps: [
      'Come to hands and knees with your knees wide.',
      'Circle your hips to the side, back toward your heels and round to the front.',
      'Change direction when you like.',
    ],
    mistakes: [
      'Letting your belly hang and your back sag.',
      'Loading your wrists at the front of the circle.',
    ],
    levelNote: 'Often eases backache in late pregnancy.',
    motion: cyclePose(
      POSE.allFours,
      (cosine, sine) => ({
        pin: ['knees', [0, 0, 0]],
        pitch: 82,
        leftLeg: { flex: 12 + 16 * cosine, abduct: 10 + 11 * sine, bend: 102 + 16 * cosine },
        rightLeg: { flex: 12 + 16 * cosine, abduct: 10 - 11 * sine, bend: 102 + 16 * cosine },
      }),
      3.5,
    ),
  },
]);
