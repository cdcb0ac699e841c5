import { ARMS, defineFamily, enterPose, POSE } from '../../../tools/animation/kit.ts';

export default defineFamily(
  { type: 'mobility', pattern: 'static_stretch', pregnancy: 'suitable', tier: 1 },
  [
    {
      name: 'Half-kneeling hip flexor stretch',
      aliases: ['Kneeling hip flexor stretch', 'Hip flexor stretch'],
      targetMuscles: ['hip_flexors', 'quads'],
      isUnilateral: true,
      steps: [
        'Kneel on one knee with the other foot in front.',
        'Tuck your tailbone and ease your hips forward.',
        'Hold where you feel the front of the back hip lengthen.',
      ],
      mistakes: ['Arching your lower back.', 'Lunging so far that the tuck is lost.'],
      levelNote: 'Pad your knee with a folded mat.',
      motion: enterPose([
        [POSE.halfKneel, ARMS.hips],
        { pitch: -4, rightLeg: { flex: -22, bend: 68 } },
      ]),
    },
  ],
);
