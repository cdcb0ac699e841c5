import { ARMS, defineFamily, POSE, repeatPoses } from '../../../tools/animation/kit.ts';

export default defineFamily(
  { type: 'mobility', pattern: 'dynamic_mobility', pregnancy: 'suitable', tier: 1 },
  [
    {
      name: 'Cat-cow',
      aliases: ['Marjaryasana-Bitilasana'],
      targetMuscles: ['lower_back', 'upper_back'],
      defaultReps: 8,
      steps: [
        'Start on hands and knees.',
        'Breathe in, dip your belly and lift your chest.',
        'Breathe out, round your back and tuck your chin.',
      ],
      mistakes: ['Bending your elbows instead of your spine.', 'Rushing ahead of your breath.'],
      levelNote: 'Stay within a range that feels easy.',
      motion: repeatPoses(
        [[POSE.allFours, { pitch: 106, curl: -42, nod: -25 }], { pitch: 52, curl: 58, nod: 30 }],
        4,
      ),
    },
    {
      name: 'Pilates spine stretch forward',
      aliases: ['Spine stretch forward'],
      targetMuscles: ['lower_back', 'hamstrings'],
      tier: 2,
      pregnancy: 'modify',
      defaultReps: 6,
      steps: [
        'Sit tall with your legs mat-width apart and arms reaching forward.',
        'Breathe out and curl forward from the crown of your head.',
        'Breathe in and stack your spine back up.',
      ],
      mistakes: ['Hinging flat from your hips.', 'Shoulders creeping up.'],
      levelNote: 'Sit on a folded towel if your hamstrings are tight.',
      motion: repeatPoses(
        [[POSE.longSit, ARMS.forward, { legs: { abduct: 12 } }], { pitch: 12, curl: 58, nod: 25 }],
        4,
      ),
    },
  ],
);
