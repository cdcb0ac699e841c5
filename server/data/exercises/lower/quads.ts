import {
  alternateSides,
  ARMS,
  defineFamily,
  POSE,
  type Pose,
  PROP,
  repeatPoses,
} from '../../../tools/animation/kit.ts';
import { SEAT_GRIP } from './shared/poses.ts';
import { createAnchoredBand, createDumbbellAlong } from './shared/props.ts';

const CHAIR_SEAT: Pose = [POSE.seated, SEAT_GRIP, { rightLeg: { flex: 91, bend: 84, point: 0 } }];
const ONE_KNEE_BENT: Pose = [POSE.hookLying, { hips: [0, 0.1, 0], pitch: -92 }];
/** The handle passes between the insteps, with one head resting on them. */
const FOOT_DUMBBELL = createDumbbellAlong((distance) => ({
  on: 'ankles',
  local: [0, distance - 0.045, 0.1],
}));

export default defineFamily(
  {
    pattern: 'knee_extension',
    targetMuscles: ['quads'],
    pregnancy: 'suitable',
    isUnilateral: true,
    met: 3,
    view: 68,
  },
  [
    {
      name: 'Seated knee extension',
      aliases: ['Chair leg extension', 'Long arc quad'],
      tier: 1,
      met: 2.5,
      defaultReps: 15,
      props: [PROP.chair()],
      steps: [
        'Sit well back on a chair and hold the sides of the seat.',
        'Straighten one knee and pull your toes toward you.',
        'Tighten your thigh for a second, then lower.',
      ],
      mistakes: ['Leaning back to raise the leg.', 'Stopping short of a straight knee.'],
      levelNote: 'Add an ankle weight when twenty are easy.',
      motion: repeatPoses([CHAIR_SEAT, { rightLeg: { bend: 3 } }]),
    },
    {
      name: 'Resistance band leg extension',
      aliases: ['Banded leg extension'],
      tier: 1,
      props: [PROP.chair(), PROP.bandBetween('rightAnkle', [-0.19, 0.08, -0.16])],
      steps: [
        'Tie a band from a back leg of your chair to one ankle.',
        'Straighten that knee against the pull.',
        'Bend it again slowly.',
      ],
      mistakes: ['Lifting your thigh off the seat.', 'Letting the band whip your foot back.'],
      levelNote: 'Shorten the band to make it harder.',
      motion: repeatPoses([CHAIR_SEAT, { rightLeg: { bend: 6 } }]),
    },
    {
      name: 'Dumbbell leg extension',
      isUnilateral: false,
      pregnancy: 'modify',
      met: 3.5,
      props: [PROP.box(0.1, 0.6), FOOT_DUMBBELL],
      steps: [
        'Sit on a high box or bench and clamp a dumbbell between your feet.',
        'Straighten both knees until your shins are nearly level.',
        'Lower with your feet still squeezing.',
      ],
      mistakes: ['Pointing your toes so that the weight slides.', 'Rocking backward.'],
      levelNote: 'Wear shoes, and keep the weight light enough to grip.',
      motion: repeatPoses([
        [
          POSE.seated,
          SEAT_GRIP,
          { hips: [0, 0.69, 0], pitch: -8, legs: { flex: 82, abduct: -2, bend: 80, point: 0 } },
        ],
        { legs: { bend: 12 } },
      ]),
    },
    {
      name: 'Single-leg extension',
      aliases: ['Single-leg machine leg extension'],
      pregnancy: 'modify',
      met: 3.5,
      view: 58,
      props: [PROP.legExtension()],
      steps: [
        'Set up in the machine with one shin behind the roller and the other leg tucked back.',
        'Straighten the working knee fully.',
        'Lower over two seconds.',
      ],
      mistakes: ['Twisting in the seat.', 'Using the same weight as for two legs.'],
      levelNote: 'Start with less than half your two-leg weight.',
      motion: repeatPoses([
        [
          POSE.seated,
          SEAT_GRIP,
          { hips: [0, 0.66, 0], pitch: -10, legs: { flex: 80, bend: 95, point: 0 } },
        ],
        { rightLeg: { bend: 6 } },
      ]),
    },
    {
      name: 'Terminal knee extension',
      aliases: ['TKE'],
      met: 2.5,
      defaultReps: 15,
      view: 80,
      props: [createAnchoredBand('rightKnee', [-0.1, 0.48, 0.9])],
      steps: [
        'Loop an anchored band behind one knee and step back until it pulls the knee bent.',
        'Press your heel down and straighten the knee.',
        'Hold, then let it bend a little again.',
      ],
      mistakes: ['Pushing your hips back instead.', 'Slamming the knee straight.'],
      levelNote: 'A gentle way to wake up the quads around a sore knee.',
      motion: repeatPoses(
        [
          [
            POSE.stand,
            ARMS.hips,
            { hips: [0, 0.915, 0], leftLeg: { at: [0.11, 0, -0.05] }, rightLeg: { heel: 28 } },
          ],
          { hips: [0, 0.925, -0.02], rightLeg: { heel: 0 } },
        ],
        2.2,
      ),
    },
    {
      name: 'Straight-leg raise',
      aliases: ['Supine straight-leg raise'],
      pregnancy: 'modify',
      met: 2.5,
      targetMuscles: ['quads', 'hip_flexors'],
      steps: [
        'Lie on your back with one knee bent and the other leg straight.',
        'Tighten the straight thigh and lift it to the height of the bent knee.',
        'Lower it slowly.',
      ],
      mistakes: ['Letting the knee soften.', 'Arching your back as the leg comes down.'],
      levelNote: 'It strengthens the thigh without bending the knee.',
      motion: repeatPoses(
        [[ONE_KNEE_BENT, { rightLeg: { flex: 0, bend: 0, point: 0 } }], { rightLeg: { flex: 44 } }],
        2.8,
      ),
    },
    {
      name: 'Short arc quad',
      pregnancy: 'modify',
      met: 2.3,
      defaultReps: 15,
      view: 78,
      props: [PROP.foamRoller([0, 0, 0.41])],
      steps: [
        'Lie with a roller under your knees and your heels down.',
        'Lift one heel until that knee is straight.',
        'Hold for three seconds and lower.',
      ],
      mistakes: ['Lifting the knee off the roller.', 'Relaxing the thigh before the heel lands.'],
      levelNote: 'A tightly rolled towel can replace the roller.',
      motion: repeatPoses(
        [
          [POSE.supine, { legs: { flex: 12, bend: 36, point: 10 } }],
          { rightLeg: { bend: 0, point: 0 } },
        ],
        2.8,
      ),
    },
    {
      name: 'Reverse Nordic curl',
      aliases: ['Reverse Nordic'],
      level: 'intermediate',
      pregnancy: 'avoid',
      isUnilateral: false,
      defaultReps: 8,
      met: 4,
      view: 78,
      targetMuscles: ['quads', 'hip_flexors'],
      steps: [
        'Kneel tall on a mat and squeeze your glutes.',
        'Lean back from your knees in one straight line.',
        'Press your shins down to pull yourself upright.',
      ],
      mistakes: ['Sitting back at the hips.', 'Arching your back to go lower.'],
      levelNote: 'Start with a slight lean and add range over weeks.',
      motion: repeatPoses(
        [
          [POSE.kneel, ARMS.crossed, { legs: { upright: true } }],
          { pitch: -38, nod: 18, legs: { flex: 38, bend: 128 } },
        ],
        3.2,
      ),
    },
    {
      name: 'Banded psoas march',
      aliases: ['Standing banded march'],
      isUnilateral: false,
      defaultReps: 20,
      met: 3.5,
      view: 68,
      pattern: 'core_stability',
      targetMuscles: ['hip_flexors', 'quads'],
      props: [PROP.miniBand('Ankle')],
      steps: [
        'Stand tall with a mini band around your feet or ankles.',
        'Drive one knee up toward hip height.',
        'Lower it under control and change legs.',
      ],
      mistakes: ['Leaning back as the knee rises.', 'Bending the standing leg.'],
      levelNote: 'Hold a wall until you can balance against the band.',
      motion: alternateSides(
        [
          [POSE.stand, ARMS.hips],
          { hips: [0.05, 0.925, 0], rightLeg: { at: [0.11, 0.38, 0.42], heel: 0 } },
        ],
        3,
      ),
    },
  ],
);
