import { defineFamily, POSE, type Pose, PROP, repeatPoses } from '../../../tools/animation/kit.ts';
import { SHORT_BARBELL } from './shared/props.ts';
import { SHOULDER_WIDTH } from './shared/stances.ts';

const SIDE_HOLD: Pose = { arms: { abduct: 11, bend: 4, turn: 90, shrug: -0.01 } };
const BAR_HOLD: Pose = { arms: { flex: 11, abduct: 8, bend: 3, thumb: 'in', shrug: -0.01 } };
const SHRUG: Pose = { arms: { shrug: 0.06 } };

export default defineFamily(
  {
    pattern: 'shoulder_raise',
    targetMuscles: ['upper_back', 'neck'],
    bodyParts: ['back', 'shoulders'],
    pregnancy: 'suitable',
    met: 3,
    tier: 3,
    view: 155,
  },
  [
    {
      name: 'Dumbbell shrug',
      aliases: ['Shrug', 'Shoulder shrug with dumbbells'],
      tier: 2,
      props: [PROP.dumbbells()],
      steps: [
        'Stand with a dumbbell hanging at each side.',
        'Lift your shoulders straight toward your ears.',
        'Hold for a second and let them all the way down.',
      ],
      mistakes: ['Rolling your shoulders in circles.', 'Bending your elbows.'],
      levelNote: 'A pause at the top matters more than a heavy weight.',
      motion: repeatPoses([[POSE.stand, SIDE_HOLD], SHRUG], 2),
    },
    {
      name: 'Barbell shrug',
      level: 'intermediate',
      view: 25,
      props: [PROP.barbell()],
      steps: [
        'Hold a barbell overhand in front of your thighs.',
        'Raise your shoulders as high as they go with your arms straight.',
        'Lower into a gentle stretch.',
      ],
      mistakes: ['Pushing your head forward.', 'Dipping your knees to bounce the bar.'],
      levelNote: 'Take the bar from a rack at thigh height to spare your back.',
      motion: repeatPoses([[SHOULDER_WIDTH, BAR_HOLD], SHRUG], 2),
    },
    {
      name: 'Smith machine shrug',
      view: 25,
      props: [PROP.smith()],
      steps: [
        'Set the bar at mid-thigh, stand close and unhook it.',
        'Slide it up the rails by shrugging.',
        'Lower your shoulders fully before the next rep.',
      ],
      mistakes: ['Standing so far back that you lean on the bar.', 'Making tiny, fast reps.'],
      levelNote: 'The rails let you concentrate on the squeeze.',
      motion: repeatPoses([[POSE.stand, BAR_HOLD], SHRUG], 2),
    },
    {
      name: 'Cable shrug',
      view: 130,
      props: [PROP.cable([0, 0.2, 0.6], 'bar')],
      steps: [
        'Stand close to a low pulley holding a bar at arm’s length.',
        'Draw your shoulders up and slightly back.',
        'Let the cable pull them down slowly.',
      ],
      mistakes: ['Rowing the bar with your arms.', 'Looking down at your hands.'],
      levelNote: 'Smooth tension suits sets of 15 or more.',
      motion: repeatPoses([[POSE.stand, BAR_HOLD], SHRUG], 2),
    },
    {
      name: 'Overhead barbell shrug',
      aliases: ['Overhead shrug'],
      level: 'advanced',
      pregnancy: 'modify',
      defaultReps: 10,
      props: [SHORT_BARBELL],
      steps: [
        'Press a light bar overhead with a wide grip and lock your elbows.',
        'Push it higher by lifting your shoulders.',
        'Let your shoulders settle while the bar stays overhead.',
      ],
      mistakes: ['Softening your elbows.', 'Arching to keep the bar back.'],
      levelNote: 'Practise with a broomstick until the overhead position is comfortable.',
      motion: repeatPoses(
        [
          [
            SHOULDER_WIDTH,
            { arms: { flex: 178, abduct: 22, bend: 2, thumb: 'in', shrug: -0.025 } },
          ],
          { arms: { shrug: 0.04 } },
        ],
        2,
      ),
    },
  ],
);
