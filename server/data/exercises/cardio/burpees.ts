import {
  alternateSides,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const HANDS_DOWN: Pose = { arms: { at: [0.19, 0, 0.47], elbow: [0.5, -0.8, -0.6] } };
const UPRIGHT: Pose = [POSE.stand, { legs: { at: [0.2, 0, 0.12] } }];
const CROUCH: Pose = [
  HANDS_DOWN,
  {
    hips: [0, 0.48, -0.08],
    pitch: 76,
    curl: 20,
    nod: -20,
    legs: { at: [0.26, 0, 0.12], heel: 15, toeOut: 20 },
  },
];
const KICK: Pose = [
  HANDS_DOWN,
  {
    hips: [0, 0.72, 0.02],
    pitch: 112,
    curl: 4,
    legs: { at: [0.16, 0.16, -0.36], heel: 75, toeOut: 0 },
  },
];
const PLANK: Pose = [
  HANDS_DOWN,
  {
    hips: [0, 0.39, 0.07],
    pitch: 73,
    curl: 0,
    nod: -8,
    legs: { at: [0.11, 0, -0.785], heel: 75, toeOut: 0 },
  },
];
const PUSH_UP: Pose = [PLANK, { hips: [0, 0.18, 0.1], pitch: 87 }];
const TAKE_OFF: Pose = {
  hips: [0, 0.86, -0.05],
  pitch: 16,
  legs: { at: [0.26, 0, 0.12], toeOut: 20 },
  arms: { flex: 80, bend: 20 },
};
const JUMP: Pose = {
  hips: [0, 1.18, 0.04],
  legs: { at: [0.16, 0.2, 0.12], heel: 42 },
  arms: { flex: 168 },
};
const STANDING: Pose = [
  POSE.stand,
  { hips: [0, 0.9, -0.02], legs: { at: [0.26, 0, 0.12], toeOut: 20 } },
];
const FLOOR_PLANK: Pose = [POSE.highPlank, { hips: [0, 0.45, 0.05], pitch: 80 }];
const KNEE_IN: Pose = {
  curl: 6,
  hips: [0, 0.48, 0.04],
  pitch: 80,
  rightLeg: { at: [0.1, 0.07, -0.14], heel: 85 },
};
const FEET_PASSING: Pose = {
  hips: [0, 0.56, 0.03],
  pitch: 93,
  curl: 0,
  legs: { at: [0.1, 0.1, -0.5], heel: 82 },
};
const SPIDER_SWING: Pose = {
  hips: [0, 0.52, 0.02],
  pitch: 88,
  rightLeg: { at: [0.32, 0.12, -0.1], heel: 70, toeOut: 20 },
};
const BEAR: Pose = [
  POSE.allFours,
  { hips: [0, 0.58, 0], pitch: 97, nod: -16, legs: { at: [0.13, 0, -0.43], heel: 70 } },
];
const CRAB: Pose = [
  POSE.longSit,
  {
    hips: [0, 0.3, 0],
    pitch: -62,
    nod: 35,
    legs: { at: [0.15, 0, 0.58] },
    arms: { at: [0.23, 0, -0.44], fingers: [0.7, 0, 0.5] },
  },
];
const HANDS_ON_BENCH: Pose = {
  arms: { at: [0.21, 0.45, 0.49], hand: 'flat', elbow: [0.5, -0.8, -0.6] },
};
const INCLINE_PLANK: Pose = [
  HANDS_ON_BENCH,
  { hips: [0, 0.68, -0.04], pitch: 53, legs: { at: [0.11, 0, -0.7], heel: 52, toeOut: 0 } },
];
const INCLINE_CROUCH: Pose = [HANDS_ON_BENCH, { hips: [0, 0.72, -0.15], pitch: 64, nod: -15 }];
const DUMBBELLS_DOWN: Pose = { arms: { at: [0.17, 0.06, 0.45], thumb: 'forward' } };

export default defineFamily(
  {
    type: 'hiit',
    pattern: 'conditioning',
    targetMuscles: ['quads', 'abs', 'shoulders'],
    bodyParts: ['full_body'],
    pregnancy: 'avoid',
    level: 'intermediate',
    view: 68,
  },
  [
    {
      name: 'Burpee',
      tier: 1,
      impact: 'high',
      met: 9,
      defaultReps: 10,
      steps: [
        'Squat, plant your hands and jump your feet back to a plank.',
        'Jump your feet up to your hands.',
        'Leap with arms overhead and land softly.',
      ],
      mistakes: [
        'Hips sagging as you hit the plank.',
        'Landing on your toes with knees jammed forward.',
      ],
      levelNote: 'Find a pace that you can hold for the whole set.',
      motion: loopPoses([STANDING, CROUCH, KICK, PLANK, KICK, CROUCH, TAKE_OFF, JUMP], 2.8),
    },
    {
      name: 'Push-up burpee',
      aliases: ['Burpee with push-up', 'Full burpee'],
      level: 'advanced',
      impact: 'high',
      met: 10,
      defaultReps: 8,
      targetMuscles: ['quads', 'chest', 'abs'],
      steps: [
        'Drop your hands to the floor and kick back to a plank.',
        'Do one complete push-up.',
        'Snap your feet in and finish with a jump.',
      ],
      mistakes: ['Snaking up chest first.', 'Cutting the push-up short as you tire.'],
      levelNote: 'Put your knees down for the push-up if you need to.',
      motion: loopPoses(
        [STANDING, CROUCH, KICK, PLANK, PUSH_UP, PLANK, KICK, CROUCH, TAKE_OFF, JUMP],
        3.6,
      ),
    },
    {
      name: 'Tuck jump burpee',
      aliases: ['Burpee tuck jump'],
      level: 'advanced',
      tier: 3,
      impact: 'high',
      met: 11,
      defaultReps: 6,
      steps: [
        'Jump back to a plank and in again.',
        'From the crouch, spring up and pull your knees to hip height.',
        'Land with bent knees before reaching for the floor.',
      ],
      mistakes: [
        'Rushing the jump before your feet are set.',
        'Falling straight from the landing onto your wrists.',
      ],
      levelNote: 'Keep sets short so that every landing stays clean.',
      motion: loopPoses(
        [
          STANDING,
          CROUCH,
          KICK,
          PLANK,
          KICK,
          CROUCH,
          TAKE_OFF,
          {
            hips: [0, 1.26, -0.04],
            pitch: 8,
            legs: { at: [0.14, 0.78, 0.3], heel: 40 },
            arms: { flex: 45, bend: 65 },
          },
        ],
        3,
      ),
    },
    {
      name: 'Squat thrust',
      aliases: ['Up-down burpee', 'No-jump burpee'],
      impact: 'moderate',
      defaultReps: 10,
      steps: [
        'Crouch and place your hands inside your feet.',
        'Shoot both feet back to a plank, then hop them in.',
        'Stand all the way up without jumping.',
      ],
      mistakes: ['Staying stooped at the top.', 'Hands too far ahead of your shoulders.'],
      levelNote: 'Add the jump to turn it into a burpee.',
      motion: repeatPoses([STANDING, CROUCH, KICK, PLANK], 2.6),
    },
    {
      name: 'Half burpee',
      aliases: ['Plank jump-in', 'Frogger'],
      impact: 'moderate',
      position: 'prone',
      steps: [
        'Start in a high plank.',
        'Jump your feet forward to land outside your hands.',
        'Jump them back without ever standing up.',
      ],
      mistakes: ['Belly dropping on the way back.', 'Landing heavily on your toes.'],
      levelNote: 'Jump only halfway in if your hips are tight.',
      motion: loopPoses(
        [[POSE.highPlank, PLANK], KICK, [CROUCH, { legs: { at: [0.32, 0, 0.2] } }], KICK],
        1.6,
      ),
    },
    {
      name: 'Step-back burpee',
      aliases: ['Low-impact burpee', 'Walking burpee', 'Modified burpee'],
      level: 'beginner',
      tier: 1,
      met: 6,
      defaultReps: 8,
      steps: [
        'Squat and put your hands on the floor.',
        'Step back one foot at a time to a plank, then step in again.',
        'Stand and reach overhead.',
      ],
      mistakes: ['Skipping the straight plank.', 'Standing up with a rounded back.'],
      levelNote: 'Change the leading leg on each rep.',
      motion: loopPoses(
        [
          [STANDING, { arms: { flex: 165 } }],
          CROUCH,
          [
            PLANK,
            {
              hips: [0, 0.54, 0],
              pitch: 89,
              leftLeg: { at: [0.26, 0, 0.12], heel: 40, toeOut: 20 },
            },
          ],
          PLANK,
          [
            PLANK,
            {
              hips: [0, 0.54, 0],
              pitch: 89,
              rightLeg: { at: [0.26, 0, 0.12], heel: 40, toeOut: 20 },
            },
          ],
          CROUCH,
        ],
        4.2,
      ),
    },
    {
      name: 'Incline burpee',
      aliases: ['Bench burpee', 'Elevated burpee'],
      level: 'beginner',
      pregnancy: 'modify',
      met: 5.5,
      defaultReps: 8,
      props: [PROP.crossBench(0.57)],
      steps: [
        'Bend your knees and place your hands on a bench.',
        'Walk your feet back to a sloping plank and in again.',
        'Stand tall and raise your arms.',
      ],
      mistakes: ['Using a bench that can tip or slide.', 'Letting your hips hang in the plank.'],
      levelNote: 'The burpee to choose with a bump or if getting down low makes you dizzy.',
      motion: loopPoses(
        [
          [UPRIGHT, { arms: { flex: 165 } }],
          INCLINE_CROUCH,
          [
            INCLINE_PLANK,
            { hips: [0, 0.7, -0.1], pitch: 57, leftLeg: { at: [0.2, 0, 0.12], heel: 0 } },
          ],
          INCLINE_PLANK,
          [
            INCLINE_PLANK,
            { hips: [0, 0.7, -0.1], pitch: 57, rightLeg: { at: [0.2, 0, 0.12], heel: 0 } },
          ],
          INCLINE_CROUCH,
        ],
        4,
      ),
    },
    {
      name: 'Devil press',
      aliases: ['Devil’s press'],
      level: 'advanced',
      tier: 3,
      impact: 'moderate',
      met: 10,
      defaultReps: 6,
      targetMuscles: ['glutes', 'shoulders', 'chest'],
      props: [PROP.dumbbells()],
      phaseCaution:
        'Heavy and very intense. With cramps or low energy, choose a step-back burpee today.',
      steps: [
        'Grip two dumbbells on the floor, kick back and lower your chest between them.',
        'Press up and jump your feet wide of the weights.',
        'Swing them between your legs and up overhead in one motion.',
      ],
      mistakes: ['Lifting from the floor with a rounded back.', 'Using round dumbbells that roll.'],
      levelNote: 'Go much lighter than for a shoulder press.',
      motion: loopPoses(
        [
          [STANDING, { legs: { at: [0.32, 0, 0.12] }, arms: { flex: 172, thumb: 'back' } }],
          { arms: { flex: 40, bend: 70, thumb: 'up' }, hips: [0, 0.85, -0.08], pitch: 18 },
          [CROUCH, DUMBBELLS_DOWN, { legs: { at: [0.32, 0, 0.12] } }],
          [KICK, DUMBBELLS_DOWN],
          [PUSH_UP, DUMBBELLS_DOWN],
          [PLANK, DUMBBELLS_DOWN],
          [KICK, DUMBBELLS_DOWN],
          [CROUCH, DUMBBELLS_DOWN, { legs: { at: [0.32, 0, 0.12] } }],
          { hips: [0, 0.76, -0.22], pitch: 62, arms: { flex: 38, abduct: -6, thumb: 'forward' } },
          { arms: { flex: 85, bend: 25, thumb: 'up' } },
        ],
        4.4,
      ),
    },
    {
      name: 'Mountain climber',
      aliases: ['Running plank'],
      tier: 1,
      level: 'beginner',
      impact: 'moderate',
      targetMuscles: ['abs', 'hip_flexors', 'shoulders'],
      bodyParts: ['full_body', 'core'],
      steps: [
        'Take a high plank with shoulders over your wrists.',
        'Drive one knee toward your chest.',
        'Switch legs in a quick running rhythm.',
      ],
      mistakes: ['Hips climbing toward the ceiling.', 'Weight drifting back off your hands.'],
      levelNote: 'Step the knees in slowly to learn the position.',
      motion: alternateSides([[FLOOR_PLANK, KNEE_IN], FEET_PASSING], 1),
    },
    {
      name: 'Cross-body mountain climber',
      aliases: ['Twisting mountain climber'],
      targetMuscles: ['obliques', 'abs', 'shoulders'],
      bodyParts: ['full_body', 'core'],
      met: 7,
      view: 42,
      steps: [
        'Hold a high plank.',
        'Draw one knee under you toward the opposite elbow.',
        'Return it and cross with the other knee.',
      ],
      mistakes: ['Shoulders twisting with your hips.', 'Dropping the hip to the floor.'],
      levelNote: 'Slower reps work your waist more; faster ones your lungs.',
      motion: alternateSides(
        [
          [FLOOR_PLANK, { legs: { knee: [0, 0.3, 1] } }],
          [
            KNEE_IN,
            {
              hips: [0, 0.52, 0.03],
              pitch: 86,
              roll: 26,
              twist: -26,
              rightLeg: { at: [-0.1, 0.1, -0.16], knee: [-0.5, 0.8, 0.6] },
            },
          ],
        ],
        1.9,
      ),
    },
    {
      name: 'Incline mountain climber',
      aliases: ['Bench mountain climber'],
      level: 'beginner',
      pregnancy: 'modify',
      met: 5.5,
      targetMuscles: ['abs', 'hip_flexors', 'shoulders'],
      props: [PROP.crossBench(0.57)],
      steps: [
        'Set your hands on a bench and walk back to a straight slope.',
        'Bring one knee toward the bench.',
        'Step it back and alternate briskly.',
      ],
      mistakes: ['Sticking your bottom out.', 'Sinking between your shoulders.'],
      levelNote: 'A higher surface takes more weight off your wrists.',
      motion: alternateSides(
        [
          [POSE.highPlank, INCLINE_PLANK],
          { curl: 8, rightLeg: { at: [0.1, 0.22, -0.12], heel: 70 } },
        ],
        1.7,
      ),
    },
    {
      name: 'Slider mountain climber',
      met: 7,
      hasMat: false,
      targetMuscles: ['abs', 'hip_flexors', 'shoulders'],
      props: [PROP.sliders()],
      steps: [
        'Plank with each foot on a slider.',
        'Glide one knee in as the other leg stays long.',
        'Swap them in one continuous motion without lifting your feet.',
      ],
      mistakes: ['Stamping on the sliders.', 'Shortening the stride as you tire.'],
      levelNote: 'Silent and jump-free, so it suits a flat with neighbours.',
      motion: alternateSides(
        [
          [
            FLOOR_PLANK,
            KNEE_IN,
            {
              hips: [0, 0.55, 0.02],
              pitch: 90,
              leftLeg: { at: [0.1, 0, -0.76] },
              rightLeg: { at: [0.1, 0, -0.14], heel: 65 },
            },
          ],
        ],
        1.4,
      ),
    },
    {
      name: 'Spider climber',
      aliases: ['Spider lunge', 'Groiner'],
      met: 6.5,
      targetMuscles: ['hip_flexors', 'abs', 'glutes'],
      view: 55,
      steps: [
        'Begin in a high plank.',
        'Step one foot up to the outside of that hand.',
        'Send it back and step up with the other.',
      ],
      mistakes: ['Foot landing far behind the hand.', 'Rounding your upper back to make room.'],
      levelNote: 'Raise your hands on a step if your hips are tight.',
      motion: alternateSides(
        [
          FLOOR_PLANK,
          SPIDER_SWING,
          {
            hips: [0, 0.42, 0.03],
            pitch: 76,
            rightLeg: { at: [0.4, 0, 0.44], heel: 0, toeOut: 22 },
          },
          SPIDER_SWING,
        ],
        3,
      ),
    },
    {
      name: 'Plank jack',
      tier: 1,
      impact: 'moderate',
      targetMuscles: ['abs', 'abductors', 'shoulders'],
      bodyParts: ['full_body', 'core'],
      view: 128,
      elevation: 24,
      steps: [
        'Hold a high plank with feet together.',
        'Hop both feet out wide.',
        'Hop them back in while your upper body stays still.',
      ],
      mistakes: ['Hips bouncing high.', 'Lower back dipping on each landing.'],
      levelNote: 'Tap one foot out at a time to remove the hop.',
      motion: loopPoses(
        [
          [POSE.highPlank, PLANK],
          { hips: [0, 0.46, 0.06], pitch: 81, legs: { at: [0.24, 0.07, -0.77] } },
          { legs: { at: [0.42, 0, -0.72] } },
          { hips: [0, 0.46, 0.06], pitch: 81, legs: { at: [0.24, 0.07, -0.77] } },
        ],
        1,
      ),
    },
    {
      name: 'Plank ski hop',
      aliases: ['Ski abs'],
      impact: 'moderate',
      level: 'advanced',
      targetMuscles: ['obliques', 'abs', 'shoulders'],
      view: 35,
      elevation: 20,
      steps: [
        'Start in a high plank with your legs together.',
        'Jump both feet forward to one side, knees bent.',
        'Jump back to the plank and then to the other side.',
      ],
      mistakes: ['Feet separating in the air.', 'Elbows buckling as you land.'],
      levelNote: 'Keep the jumps short and close to the midline at first.',
      motion: alternateSides(
        [
          [POSE.highPlank, PLANK],
          [KICK, { hips: [-0.08, 0.7, 0.02] }],
          {
            hips: [-0.14, 0.6, 0],
            pitch: 92,
            curl: 14,
            side: -14,
            rightLeg: { at: [0.44, 0, -0.14], heel: 55 },
            leftLeg: { at: [-0.27, 0, -0.17], heel: 55 },
          },
          [KICK, { hips: [-0.08, 0.7, 0.02] }],
        ],
        2.6,
      ),
    },
    {
      name: 'Bear crawl',
      tier: 1,
      met: 6.5,
      pregnancy: 'modify',
      hasMat: false,
      targetMuscles: ['abs', 'shoulders', 'quads'],
      steps: [
        'Hover your knees on all fours.',
        'Step one hand and the opposite foot forward together, then the other pair.',
        'Crawl a few paces and reverse.',
      ],
      mistakes: ['Hips high and swaying.', 'Taking strides so long that you twist.'],
      levelNote: 'Tiny steps are the most effective.',
      motion: repeatPoses(
        [
          BEAR,
          {
            hips: [0, 0.58, 0.13],
            rightArm: { at: [0.17, 0, 0.73] },
            leftLeg: { at: [0.13, 0, -0.17] },
          },
          {
            hips: [0, 0.58, 0.39],
            rightArm: { at: [0.17, 0, 0.73] },
            leftLeg: { at: [0.13, 0, -0.17] },
            leftArm: { at: [0.17, 0, 0.99] },
            rightLeg: { at: [0.13, 0, 0.09] },
          },
          { hips: [0, 0.58, 0.52], arms: { at: [0.17, 0, 0.99] }, legs: { at: [0.13, 0, 0.09] } },
        ],
        3.6,
      ),
    },
    {
      name: 'Lateral bear crawl',
      aliases: ['Sideways bear crawl'],
      tier: 3,
      met: 6.5,
      hasMat: false,
      targetMuscles: ['abs', 'shoulders', 'abductors'],
      view: 25,
      elevation: 18,
      steps: [
        'Lift your knees just off the floor on all fours.',
        'Move one hand and one foot sideways, then follow with the other two.',
        'Travel a few steps and come back.',
      ],
      mistakes: ['Crossing your hands.', 'Letting your hips trail behind your shoulders.'],
      levelNote: 'Move one limb at a time until it feels coordinated.',
      motion: repeatPoses(
        [
          BEAR,
          {
            hips: [0.14, 0.56, 0],
            leftArm: { at: [0.45, 0, 0.47] },
            leftLeg: { at: [0.41, 0, -0.43] },
          },
          {
            hips: [0.28, 0.58, 0],
            leftArm: { at: [0.45, 0, 0.47] },
            leftLeg: { at: [0.41, 0, -0.43] },
            rightArm: { at: [-0.11, 0, 0.47] },
            rightLeg: { at: [-0.15, 0, -0.43] },
          },
        ],
        2.6,
      ),
    },
    {
      name: 'Lateral plank walk',
      aliases: ['Plank walk'],
      met: 6,
      hasMat: false,
      targetMuscles: ['shoulders', 'abs', 'abductors'],
      view: 28,
      elevation: 20,
      steps: [
        'Take a high plank.',
        'Step one hand and the same foot to the side, then bring the others in.',
        'Go two or three steps each way.',
      ],
      mistakes: ['Piking your hips to move.', 'Slapping your hands down.'],
      levelNote: 'Walk only your hands while you build strength.',
      motion: repeatPoses(
        [
          [POSE.highPlank, PLANK],
          {
            hips: [0.15, 0.38, 0.06],
            leftArm: { at: [0.49, 0, 0.47] },
            leftLeg: { at: [0.41, 0, -0.785] },
          },
          {
            hips: [0.3, 0.39, 0.07],
            leftArm: { at: [0.49, 0, 0.47] },
            leftLeg: { at: [0.41, 0, -0.785] },
            rightArm: { at: [-0.11, 0, 0.47] },
            rightLeg: { at: [-0.19, 0, -0.785] },
          },
        ],
        2.6,
      ),
    },
    {
      name: 'Crab walk',
      aliases: ['Crab crawl'],
      met: 6,
      hasMat: false,
      targetMuscles: ['triceps', 'glutes', 'shoulders'],
      steps: [
        'Sit with hands behind you and feet flat, then lift your hips.',
        'Walk forward with the opposite hand and foot.',
        'After a few steps, walk backward.',
      ],
      mistakes: ['Hips scraping the floor.', 'Shoulders rolling forward.'],
      levelNote: 'Turn your fingers outward if your wrists feel strained.',
      motion: repeatPoses(
        [
          CRAB,
          {
            hips: [0, 0.3, 0.11],
            rightArm: { at: [0.23, 0, -0.22] },
            leftLeg: { at: [0.15, 0, 0.8] },
          },
          {
            hips: [0, 0.3, 0.33],
            rightArm: { at: [0.23, 0, -0.22] },
            leftLeg: { at: [0.15, 0, 0.8] },
            leftArm: { at: [0.23, 0, 0] },
            rightLeg: { at: [0.15, 0, 1.02] },
          },
          { hips: [0, 0.3, 0.44], arms: { at: [0.23, 0, 0] }, legs: { at: [0.15, 0, 1.02] } },
        ],
        3.6,
      ),
    },
    {
      name: 'Crab toe touch',
      aliases: ['Crab kick'],
      met: 6,
      targetMuscles: ['abs', 'triceps', 'glutes'],
      steps: [
        'Lift your hips into a crab position.',
        'Kick one leg up and reach the opposite hand toward it.',
        'Put both down and switch.',
      ],
      mistakes: ['Sitting down between reps.', 'Collapsing into the supporting shoulder.'],
      levelNote: 'Bend the leg and touch your knee instead.',
      motion: alternateSides(
        [
          CRAB,
          {
            curl: 12,
            twist: 24,
            nod: 15,
            leftLeg: { at: [0.08, 1.1, 0.36], heel: -110 },
            rightArm: { reach: [-0.1, 0.3, 0.48] },
          },
        ],
        2.8,
      ),
    },
    {
      name: 'Inchworm',
      aliases: ['Plank walkout', 'Walkout'],
      level: 'beginner',
      tier: 1,
      met: 5,
      defaultReps: 8,
      targetMuscles: ['abs', 'shoulders', 'hamstrings'],
      steps: [
        'Fold forward and put your hands on the floor.',
        'Walk them out to a high plank.',
        'Walk them back to your feet and roll up to stand.',
      ],
      mistakes: ['Hips swinging with each hand step.', 'Walking out until your back sags.'],
      levelNote: 'Bend your knees as much as you need to reach the floor.',
      motion: repeatPoses(
        [
          POSE.stand,
          { hips: [0, 0.91, -0.02], pitch: 128, curl: 28, arms: { at: [0.19, 0, 0.48] } },
          {
            hips: [0, 0.9, 0.26],
            pitch: 132,
            curl: 12,
            legs: { heel: 10 },
            leftArm: { at: [0.19, 0, 0.48] },
            rightArm: { at: [0.19, 0, 0.85] },
          },
          {
            hips: [0, 0.73, 0.67],
            pitch: 118,
            curl: 4,
            legs: { heel: 35 },
            leftArm: { at: [0.19, 0, 1.38] },
            rightArm: { at: [0.19, 0, 0.85] },
          },
          { hips: [0, 0.39, 0.98], pitch: 73, legs: { heel: 75 }, arms: { at: [0.19, 0, 1.38] } },
        ],
        5,
      ),
    },
  ],
);
