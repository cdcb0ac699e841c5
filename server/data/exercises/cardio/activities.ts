import {
  alternateSides,
  cyclePose,
  defineFamily,
  loopPoses,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';

const FLOATING: Pose = [POSE.prone, { hips: [0, 0.66, 0], pitch: 86, legs: { point: 70 } }];

const STAIR_RISE_M = 0.17;
const STAIR_DEPTH_M = 0.28;

/** The leading foot is on `step`, and the other foot pushes off from the step below it. */
function standOnStairs(step: number, leadingLeg: 'leftLeg' | 'rightLeg'): Pose {
  const y = step * STAIR_RISE_M;
  const z = step * STAIR_DEPTH_M + 0.07;
  const armDegrees = leadingLeg === 'rightLeg' ? 25 : -25;
  return {
    hips: [0, y + 0.75, z - 0.3],
    legs: { at: [0.1, y - STAIR_RISE_M, z - STAIR_DEPTH_M], heel: 10 },
    [leadingLeg]: { at: [0.1, y, z], heel: 0 },
    leftArm: { flex: armDegrees },
    rightArm: { flex: -armDegrees },
  };
}

/** One foot bears her weight on `step` while `swingingLeg` passes it. */
function passStair(step: number, swingingLeg: 'leftLeg' | 'rightLeg'): Pose {
  const y = step * STAIR_RISE_M;
  const z = step * STAIR_DEPTH_M + 0.07;
  return {
    hips: [0, y + 0.9, z - 0.15],
    legs: { at: [0.1, y, z], heel: 0 },
    [swingingLeg]: { at: [0.1, y + 0.22, z - 0.06], heel: 25 },
    arms: { flex: 0 },
  };
}

// Tier 3 keeps these out of plans: a gym is assumed to have all equipment, but rarely has theirs.
export default defineFamily(
  {
    type: 'cardio',
    pattern: 'steady_cardio',
    targetMuscles: ['quads', 'glutes', 'calves'],
    tier: 3,
    pregnancy: 'modify',
    defaultSeconds: 600,
    view: 78,
  },
  [
    {
      name: 'Freestyle swimming',
      aliases: ['Swimming', 'Front crawl'],
      targetMuscles: ['lats', 'shoulders', 'glutes'],
      bodyParts: ['full_body'],
      level: 'intermediate',
      met: 5.8,
      hasMat: false,
      isBarefoot: true,
      props: [PROP.pool()],
      steps: [
        'Float face down and kick from your hips with long legs.',
        'Reach one arm ahead and pull it back under your body to your thigh.',
        'Roll to the side to breathe as that arm comes over the water.',
      ],
      mistakes: ['Lifting your head forward to breathe.', 'Kicking from your knees.'],
      levelNote: 'Swim where there is a lifeguard, and rest after each length at first.',
      motion: alternateSides(
        [
          [
            FLOATING,
            {
              roll: -15,
              rightArm: { reach: [0, -0.03, 0.6] },
              leftArm: { reach: [0.08, 0.03, -0.56] },
              rightLeg: { flex: 10, bend: 4 },
              leftLeg: { flex: -6, bend: 18 },
            },
          ],
          {
            roll: -25,
            rightArm: { reach: [0, -0.36, 0.32] },
            leftArm: { reach: [0.3, 0.3, -0.2] },
            rightLeg: { flex: -6, bend: 18 },
            leftLeg: { flex: 10, bend: 4 },
          },
          {
            roll: -10,
            rightArm: { reach: [0, -0.42, -0.16] },
            leftArm: { reach: [0.2, 0.26, 0.32] },
          },
        ],
        2.4,
      ),
    },
    {
      name: 'Breaststroke',
      targetMuscles: ['chest', 'adductors', 'lats'],
      bodyParts: ['full_body'],
      met: 5.3,
      hasMat: false,
      isBarefoot: true,
      props: [PROP.pool()],
      steps: [
        'Glide face down with your arms ahead and legs together.',
        'Sweep your hands out and in to your chest as you lift to breathe.',
        'Draw your heels up, then kick round and together as your arms shoot forward.',
      ],
      mistakes: [
        'Pulling your hands back past your shoulders.',
        'Holding your head up throughout.',
      ],
      levelNote: 'Change stroke if the kick bothers your knees or pelvis.',
      motion: loopPoses(
        [
          [FLOATING, { arms: { reach: [-0.08, -0.03, 0.6] } }],
          { pitch: 80, curl: -8, arms: { reach: [0.34, -0.18, 0.34] } },
          {
            pitch: 70,
            curl: -18,
            nod: -15,
            arms: { reach: [-0.06, -0.22, 0.18] },
            legs: { flex: 22, abduct: 14, bend: 110, point: 0 },
          },
          { legs: { flex: 14, abduct: 28, bend: 40, point: 0 } },
          {},
        ],
        2.8,
      ),
    },
    {
      name: 'Outdoor cycling',
      aliases: ['Cycling', 'Bike ride'],
      met: 6.8,
      pregnancy: 'avoid',
      hasMat: false,
      props: [PROP.bicycle()],
      steps: [
        'Put on a helmet and check your brakes and tyres.',
        'Ride with soft elbows and your eyes well ahead.',
        'Pick a gear in which you can pedal briskly and still talk.',
      ],
      mistakes: ['Grinding along in too heavy a gear.', 'Locking your elbows over bumps.'],
      levelNote:
        'Start on flat, quiet roads. In pregnancy a stationary bike avoids the risk of a fall.',
      motion: cyclePose(
        [
          POSE.seated,
          {
            hips: [0, 0.98, -0.07],
            pitch: 30,
            curl: 10,
            nod: -25,
            arms: { at: [0.23, 1.05, 0.54], thumb: 'in' },
          },
        ],
        (cosine, sine) => ({
          rightLeg: { at: [0.13, 0.3 + 0.16 * cosine, 0.14 + 0.16 * sine], heel: 15 },
          leftLeg: { at: [0.13, 0.3 - 0.16 * cosine, 0.14 - 0.16 * sine], heel: 15 },
        }),
        1.1,
      ),
    },
    {
      name: 'Hula hooping',
      aliases: ['Hula hoop'],
      targetMuscles: ['obliques', 'abs', 'hip_flexors'],
      met: 5,
      pregnancy: 'avoid',
      defaultSeconds: 120,
      view: 30,
      elevation: 16,
      props: [PROP.hulaHoop()],
      steps: [
        'Hold the hoop level against your lower back, with your feet apart.',
        'Spin it firmly and lift your arms clear.',
        'Push your waist into the hoop each time it comes round.',
      ],
      mistakes: ['Making big, slow circles with your hips.', 'Looking down at the hoop.'],
      levelNote: 'A larger hoop turns more slowly and is easier to learn with.',
      motion: cyclePose(
        [POSE.stand, POSE.feetApart, { arms: { abduct: 88, rotate: 70, bend: 85 } }],
        (cosine, sine) => ({
          hips: [0.07 * cosine, 0.89, 0.06 * sine],
          lean: -7 * cosine,
          pitch: -6 * sine,
        }),
        0.9,
      ),
    },
    {
      name: 'Stair climbing',
      aliases: ['Stair walking'],
      met: 6.8,
      defaultSeconds: 180,
      props: [PROP.stairs(STAIR_RISE_M, STAIR_DEPTH_M)],
      steps: [
        'Place your whole foot on each stair.',
        'Lean slightly forward and push through the upper leg.',
        'Come down slowly with a hand near the rail.',
      ],
      mistakes: ['Hauling yourself up by the rail.', 'Hurrying down on tired legs.'],
      levelNote: 'Begin with two or three floors, and rest on the landings.',
      motion: repeatPoses(
        [
          [POSE.stand, { pitch: 10, arms: { bend: 60 } }, standOnStairs(1, 'rightLeg')],
          passStair(1, 'leftLeg'),
          standOnStairs(2, 'leftLeg'),
          passStair(2, 'rightLeg'),
          standOnStairs(3, 'rightLeg'),
        ],
        4,
      ),
    },
  ],
);
