import {
  ARMS,
  defineFamily,
  enterPose,
  POSE,
  type Pose,
  PROP,
  type Prop,
  SHAPE,
} from '../../../tools/animation/kit.ts';

const DOOR_FRAME: Prop = {
  equipment: 'wall',
  isSupport: true,
  shapes: [SHAPE.box([-0.48, 0.95, 0.06], [0.2, 1.9, 0.07], 'wall')],
};
const LEFT_LEG_STANCE: Pose = [
  POSE.stand,
  { hips: [0.06, 0.925, 0], leftLeg: { at: [0.09, 0, 0.125] } },
];
const WALL_HANDS: Pose = {
  arms: {
    at: [0.2, 1.28, 0.62],
    hand: 'flat',
    fingers: 'up',
    palm: 'forward',
    elbow: [0.4, -1, 0],
  },
};
const FIGURE_FOUR_SEATED: Pose = {
  rightLeg: { reach: [-0.25, 0.11, 0.36], knee: [1, 0.1, 0.6], point: 0 },
};

export default defineFamily(
  { type: 'mobility', pattern: 'static_stretch', pregnancy: 'suitable' },
  [
    {
      name: 'Standing quad stretch',
      aliases: ['Quad stretch'],
      targetMuscles: ['quads', 'hip_flexors'],
      tier: 1,
      isUnilateral: true,
      pregnancy: 'modify',
      view: 80,
      steps: [
        'Stand on one leg and bend the other knee.',
        'Hold that ankle and draw your heel toward your seat.',
        'Keep your knees together and tuck your tailbone.',
      ],
      mistakes: ['Letting the knee swing out to the side.', 'Arching your lower back.'],
      levelNote: 'Hold a wall with your free hand for balance.',
      motion: enterPose(
        [
          [
            LEFT_LEG_STANCE,
            {
              rightLeg: { flex: 0, bend: 142, point: 45 },
              rightArm: { touch: 'ankle', offset: [0.04, 0.07, 0], elbow: 'back' },
              leftArm: ARMS.hips.arms,
            },
          ],
          { rightLeg: { flex: -14, bend: 148 } },
        ],
        4,
      ),
    },
    {
      name: 'Side-lying quad stretch',
      aliases: ['Lying quad stretch'],
      targetMuscles: ['quads', 'hip_flexors'],
      isUnilateral: true,
      view: 100,
      elevation: 35,
      steps: [
        'Lie on your side with your head on your lower arm.',
        'Bend your top knee and hold the ankle behind you.',
        'Ease the thigh back while your hips stay stacked.',
      ],
      mistakes: [
        'Lifting the top knee toward the ceiling.',
        'Pulling on your toes instead of your ankle.',
      ],
      levelNote: 'Loop a towel round your ankle if it is out of reach.',
      motion: enterPose(
        [
          [
            POSE.sideLying,
            {
              leftLeg: { flex: 20, bend: 30 },
              rightLeg: { flex: 2, abduct: -2, bend: 144, point: 45 },
              rightArm: { touch: 'ankle', offset: [0.02, 0.05, 0.06], elbow: 'back' },
            },
          ],
          { rightLeg: { flex: -18, bend: 146 } },
        ],
        4,
      ),
    },
    {
      name: 'Couch stretch',
      aliases: ['Wall quad stretch'],
      targetMuscles: ['hip_flexors', 'quads'],
      isUnilateral: true,
      level: 'intermediate',
      pregnancy: 'modify',
      view: 88,
      hasMat: true,
      props: [PROP.wall(-0.19)],
      steps: [
        'Kneel with one knee close to a wall and that shin up against it.',
        'Step your other foot forward into a lunge.',
        'Squeeze your glutes and bring your torso upright.',
      ],
      mistakes: ['Arching your back to get upright.', 'Kneeling on a hard floor.'],
      levelNote: 'Move your knee further from the wall to soften it.',
      motion: enterPose(
        [
          [
            POSE.halfKneel,
            {
              pitch: 38,
              leftLeg: { at: [0.13, 0, 0.72] },
              rightLeg: { flex: -32, bend: 134, point: 72 },
              arms: { touch: 'thigh', offset: [0.04, 0.12, 0] },
              rightArm: { touch: 'otherThigh', offset: [0.06, 0.12, 0] },
            },
          ],
          { pitch: 8, curl: -4, rightLeg: { flex: -26, bend: 140 } },
        ],
        4,
      ),
    },
    {
      name: 'Runner’s lunge stretch',
      aliases: ['Runner’s lunge'],
      targetMuscles: ['hip_flexors', 'hamstrings'],
      isUnilateral: true,
      pregnancy: 'modify',
      view: 78,
      hasMat: true,
      steps: [
        'Step one foot far back and put your hands either side of the front foot.',
        'Keep your back knee lifted and reach through that heel.',
        'Let your hips sink while your chest stays long.',
      ],
      mistakes: ['Front knee pushing far past your toes.', 'Dropping your head.'],
      levelNote: 'Put your hands on blocks if the floor is hard to reach.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.52, -0.1],
              pitch: 86,
              curl: 10,
              nod: -20,
              leftLeg: { at: [0.1, 0, 0.46] },
              rightLeg: { at: [0.1, 0, -0.85], heel: 62 },
              arms: { at: [0.25, 0, 0.36] },
            },
          ],
          { hips: [0, 0.39, -0.06], pitch: 70, curl: 6 },
        ],
        4,
      ),
    },
    {
      name: 'Standing hamstring stretch',
      aliases: ['Hamstring stretch'],
      targetMuscles: ['hamstrings', 'calves'],
      tier: 1,
      isUnilateral: true,
      view: 78,
      steps: [
        'Put one heel in front of you with your toes up.',
        'Bend your other knee and send your hips back.',
        'Lean forward with a long back until you feel the back of your thigh.',
      ],
      mistakes: ['Rounding your spine.', 'Pressing down on your kneecap.'],
      levelNote: 'Stay higher if you feel it behind the knee.',
      motion: enterPose(
        [
          [
            POSE.stand,
            ARMS.hips,
            { hips: [0.03, 0.85, -0.02], rightLeg: { at: [0.11, 0, 0.49], heel: -30 } },
          ],
          {
            hips: [0.03, 0.79, -0.15],
            pitch: 52,
            nod: -12,
            arms: { touch: 'thigh', offset: [0.02, 0.08, 0.05], palm: 'down' },
          },
        ],
        4,
      ),
    },
    {
      name: 'Lying hamstring stretch',
      aliases: ['Supine hamstring stretch'],
      targetMuscles: ['hamstrings', 'calves'],
      tier: 1,
      isUnilateral: true,
      pregnancy: 'modify',
      steps: [
        'Lie on your back with one foot on the floor.',
        'Raise the other leg and hold behind the thigh.',
        'Straighten that knee until you feel a steady stretch.',
      ],
      mistakes: ['Lifting your hips off the floor.', 'Straining your head forward.'],
      levelNote: 'A slightly bent knee still gives a good stretch.',
      motion: enterPose(
        [
          [
            POSE.hookLying,
            {
              rightLeg: { flex: 105, bend: 85, point: 10 },
              rightArm: { touch: 'thigh', offset: [0.08, -0.05, 0], elbow: 'out' },
              leftArm: { touch: 'otherThigh', offset: [0.08, -0.05, 0], elbow: 'out' },
            },
          ],
          { rightLeg: { flex: 100, bend: 8, point: 0 } },
        ],
        4,
      ),
    },
    {
      name: 'Chair hamstring stretch',
      aliases: ['Seated hamstring stretch'],
      targetMuscles: ['hamstrings', 'calves'],
      isUnilateral: true,
      view: 75,
      props: [PROP.chair(-0.1)],
      steps: [
        'Sit at the front of a chair with one leg straight and its heel down.',
        'Rest your hands on your thighs and sit tall.',
        'Tip forward from your hips and hold.',
      ],
      mistakes: [
        'Slumping your chest toward your knee.',
        'Sitting so far back that the seat presses into your thigh.',
      ],
      levelNote: 'A steady choice in pregnancy or at a desk.',
      motion: enterPose(
        [
          [
            POSE.seated,
            {
              rightLeg: { at: [0.13, 0, 0.86], heel: -48 },
              leftLeg: { at: [0.18, 0, 0.5] },
              arms: { touch: 'thigh', offset: [0.02, 0.1, -0.07], palm: 'down' },
            },
          ],
          { pitch: 36, nod: -10 },
        ],
        4,
      ),
    },
    {
      name: 'Wall calf stretch',
      aliases: ['Calf stretch', 'Gastrocnemius stretch'],
      targetMuscles: ['calves'],
      tier: 1,
      isUnilateral: true,
      view: 90,
      props: [PROP.wall(0.62)],
      steps: [
        'Put your hands on a wall and step one foot well back.',
        'Keep that knee straight and the heel down.',
        'Bend your front knee and lean in.',
      ],
      mistakes: ['Turning the back foot out.', 'Letting the back heel rise.'],
      levelNote: 'Step further back for a stronger stretch.',
      motion: enterPose(
        [
          [
            POSE.stand,
            WALL_HANDS,
            {
              hips: [0, 0.87, -0.04],
              pitch: 18,
              leftLeg: { at: [0.11, 0, 0.36] },
              rightLeg: { at: [0.11, 0, -0.27], toeOut: 0 },
            },
          ],
          { hips: [0, 0.8, 0.08], pitch: 22 },
        ],
        4,
      ),
    },
    {
      name: 'Soleus stretch',
      aliases: ['Bent-knee calf stretch', 'Achilles stretch'],
      targetMuscles: ['calves'],
      isUnilateral: true,
      view: 90,
      props: [PROP.wall(0.62)],
      steps: [
        'Face a wall with one foot a short step behind the other.',
        'Keep both heels down and bend both knees.',
        'Sink until you feel it low in the back calf.',
      ],
      mistakes: ['Taking too long a step.', 'Rolling onto the inside of your foot.'],
      levelNote: 'Ease off if your Achilles tendon is sore.',
      motion: enterPose(
        [
          [
            POSE.stand,
            WALL_HANDS,
            {
              hips: [0, 0.91, 0.1],
              pitch: 6,
              leftLeg: { at: [0.11, 0, 0.42] },
              rightLeg: { at: [0.11, 0, 0.08], toeOut: 0 },
            },
          ],
          { hips: [0, 0.77, 0.08], pitch: 8 },
        ],
        4,
      ),
    },
    {
      name: 'Standing calf stretch',
      aliases: ['Heel-back calf stretch'],
      targetMuscles: ['calves'],
      tier: 1,
      isUnilateral: true,
      view: 80,
      steps: [
        'With your hands on your hips, take a long step back.',
        'Point both feet forward and press the back heel down.',
        'Shift your weight onto your bent front leg.',
      ],
      mistakes: ['Bending the back knee.', 'Placing your feet on one line so that you wobble.'],
      levelNote: 'Shorten the step until the heel stays down.',
      motion: enterPose(
        [
          [
            POSE.stand,
            ARMS.hips,
            {
              hips: [0, 0.87, -0.07],
              pitch: 4,
              leftLeg: { at: [0.12, 0, 0.33] },
              rightLeg: { at: [0.12, 0, -0.28], toeOut: 0 },
            },
          ],
          { hips: [0, 0.79, 0.09], pitch: 18 },
        ],
        4,
      ),
    },
    {
      name: 'Kneeling shin stretch',
      aliases: ['Shin stretch', 'Tibialis anterior stretch'],
      targetMuscles: ['shins', 'quads'],
      pregnancy: 'modify',
      view: 80,
      canSlide: true,
      steps: [
        'Sit on your heels with the tops of your feet flat.',
        'Put your hands on the floor behind you.',
        'Lean back and let your knees lift slightly.',
      ],
      mistakes: ['Letting your ankles roll outward.', 'Leaning back through knee pain.'],
      levelNote: 'Keep your knees down if your ankles are stiff.',
      motion: enterPose(
        [
          [
            POSE.heelSit,
            {
              pin: ['ankles', [0, 0, -0.42]],
              pitch: -22,
              curl: 0,
              arms: { reach: [0.08, -0.55, -0.14], fingers: 'forward', palm: 'down', hand: 'flat' },
            },
          ],
          { pitch: -32, curl: 12, legs: { flex: 84, bend: 162, point: 82 } },
        ],
        4,
      ),
    },
    {
      name: 'Kneeling toe stretch',
      aliases: ['Plantar fascia stretch', 'Toe squat'],
      targetMuscles: ['calves'],
      view: 85,
      steps: [
        'Kneel and tuck all ten toes under.',
        'Sit your hips back toward your heels.',
        'Rest your hands on your thighs and breathe slowly.',
      ],
      mistakes: ['Leaving your little toes untucked.', 'Staying through sharp pain.'],
      levelNote: 'Keep some weight on your hands at first.',
      motion: enterPose(
        [
          [
            POSE.heelSit,
            {
              pitch: 18,
              legs: { flex: 35, bend: 138, point: -8 },
              arms: { offset: [0.02, 0.12, 0.04] },
            },
          ],
          { pitch: 0, legs: { flex: 56, bend: 158 }, arms: { offset: [0.02, 0.12, -0.04] } },
        ],
        4,
      ),
    },
    {
      name: 'Lying figure-four stretch',
      aliases: ['Figure 4 stretch', 'Reclined pigeon', 'Supta Kapotasana', 'Glute stretch'],
      targetMuscles: ['glutes', 'abductors'],
      tier: 1,
      isUnilateral: true,
      pregnancy: 'modify',
      view: 55,
      elevation: 24,
      steps: [
        'Lie on your back and cross one ankle over the opposite thigh.',
        'Lift the lower foot and hold behind that thigh.',
        'Draw both legs toward you while the crossed knee eases away.',
      ],
      mistakes: [
        'Letting the crossed foot go floppy.',
        'Curling your tailbone high off the floor.',
      ],
      levelNote: 'Leave the lower foot down for a milder stretch.',
      motion: enterPose(
        [
          [
            POSE.supine,
            {
              leftLeg: { flex: 70, bend: 100 },
              rightLeg: { hips: [-0.13, -0.03, 0.36], knee: [1, 0, 0.4], point: 0 },
              arms: { reach: [0, 0.2, 0.45], elbow: 'out' },
            },
          ],
          {
            leftLeg: { flex: 112, bend: 100 },
            rightLeg: { hips: [-0.13, 0.21, 0.3] },
            leftArm: { touch: 'thigh', offset: [0.08, -0.02, 0.04] },
            rightArm: { touch: 'otherThigh', offset: [0.08, -0.05, 0.04] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Seated figure-four stretch',
      aliases: ['Chair pigeon', 'Seated piriformis stretch'],
      targetMuscles: ['glutes', 'abductors'],
      tier: 1,
      isUnilateral: true,
      view: 35,
      props: [PROP.chair()],
      steps: [
        'Sit on a chair and rest one ankle on the opposite thigh.',
        'Flex that foot and let the knee drop outward.',
        'Lean forward with a long spine.',
      ],
      mistakes: ['Pushing down on the knee.', 'Rounding your back.'],
      levelNote: 'Simply sitting tall may be stretch enough.',
      motion: enterPose(
        [
          [
            POSE.seated,
            FIGURE_FOUR_SEATED,
            {
              rightArm: { touch: 'knee', offset: [0, 0.08, -0.04], palm: 'down' },
              leftArm: { touch: 'otherAnkle', offset: [0, 0.07, -0.04], palm: 'down' },
            },
          ],
          { pitch: 26, nod: -10, rightLeg: { knee: [1, -0.2, 0.6] } },
        ],
        4,
      ),
    },
    {
      name: 'Standing figure-four stretch',
      aliases: ['Standing pigeon', 'Eka Pada Utkatasana'],
      targetMuscles: ['glutes', 'abductors'],
      isUnilateral: true,
      level: 'intermediate',
      pregnancy: 'modify',
      view: 35,
      steps: [
        'Cross one ankle just above the opposite knee.',
        'Bend your standing leg and sit your hips back.',
        'Keep your chest lifted with your palms together.',
      ],
      mistakes: ['Resting the ankle on your kneecap.', 'Letting the standing knee cave in.'],
      levelNote: 'Hold a counter so that you can relax into it.',
      motion: enterPose(
        [
          [
            LEFT_LEG_STANCE,
            ARMS.prayer,
            {
              hips: [0.06, 0.88, -0.04],
              pitch: 8,
              rightLeg: { reach: [-0.2, -0.26, 0.22], knee: [1, 0, 0.7], point: 0 },
            },
          ],
          {
            hips: [0.06, 0.68, -0.19],
            pitch: 38,
            nod: -20,
            rightLeg: { reach: [-0.21, -0.08, 0.34], knee: [1, -0.4, 0.5] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Single knee-to-chest stretch',
      aliases: ['Knee to chest', 'Ardha Pavanamuktasana', 'Knee-to-chest stretch'],
      targetMuscles: ['lower_back', 'glutes'],
      tier: 1,
      isUnilateral: true,
      pregnancy: 'modify',
      steps: [
        'Lie on your back with your legs long.',
        'Hug one knee toward your chest with both hands.',
        'Keep the other leg heavy and your shoulders down.',
      ],
      mistakes: ['Pulling on your kneecap.', 'Lifting your head to meet the knee.'],
      levelNote: 'Bend the resting leg if your back prefers it.',
      motion: enterPose(
        [
          [
            POSE.supine,
            {
              rightLeg: { flex: 108, bend: 115 },
              rightArm: { touch: 'knee', offset: [0.07, -0.02, 0], elbow: 'out' },
              leftArm: { touch: 'otherKnee', offset: [0.07, -0.02, 0], elbow: 'out' },
            },
          ],
          { rightLeg: { flex: 134, bend: 135 }, arms: { offset: [0.06, 0.03, 0.05] } },
        ],
        4,
      ),
    },
    {
      name: 'Knee-to-opposite-shoulder stretch',
      aliases: ['Piriformis stretch'],
      targetMuscles: ['glutes', 'abductors'],
      isUnilateral: true,
      pregnancy: 'modify',
      view: 45,
      elevation: 30,
      steps: [
        'Lie on your back and lift one knee.',
        'Take it in the opposite hand.',
        'Draw it diagonally toward that shoulder with both hips on the floor.',
      ],
      mistakes: [
        'Rolling your pelvis over into a twist.',
        'Pulling until the front of your hip pinches.',
      ],
      levelNote: 'Aim the knee lower if your groin feels squeezed.',
      motion: enterPose(
        [
          [
            POSE.supine,
            {
              rightLeg: { flex: 105, bend: 100 },
              leftArm: { touch: 'otherKnee', offset: [0.02, 0.02, -0.04], elbow: 'out' },
              rightArm: { at: [0.6, 0, -0.25], fingers: 'out' },
            },
          ],
          {
            rightLeg: { flex: 124, abduct: -26, rotate: 22, bend: 105 },
            leftArm: { offset: [-0.05, 0.04, 0] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Standing IT band stretch',
      aliases: ['IT band stretch', 'Outer hip stretch'],
      targetMuscles: ['abductors', 'obliques'],
      isUnilateral: true,
      view: 14,
      steps: [
        'Cross your right leg behind your left.',
        'Reach your right arm overhead and lean to the left.',
        'Push your right hip out until its outer side stretches.',
      ],
      mistakes: ['Bending forward instead of sideways.', 'Twisting your hips.'],
      levelNote: 'Stand beside a wall if crossing your legs upsets your balance.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.91, 0],
              leftLeg: { at: [0, 0, 0.2] },
              rightLeg: { at: [-0.16, 0, 0.0] },
              leftArm: ARMS.hips.arms,
              rightArm: { abduct: 150, bend: 10, turn: 0 },
            },
          ],
          { hips: [-0.06, 0.89, 0], lean: 10, side: 24, rightArm: { abduct: 176, bend: 20 } },
        ],
        4,
      ),
    },
    {
      name: 'Standing inner thigh stretch',
      aliases: ['Adductor stretch', 'Side lunge stretch', 'Groin stretch'],
      targetMuscles: ['adductors', 'hamstrings'],
      tier: 1,
      isUnilateral: true,
      view: 18,
      steps: [
        'Stand with your feet very wide.',
        'Bend one knee and shift your hips toward it and back.',
        'Keep the other leg straight with its foot flat.',
      ],
      mistakes: [
        'Bent knee collapsing inward.',
        'Rolling onto the edge of the straight leg’s foot.',
      ],
      levelNote: 'Stay high if you have pelvic girdle pain.',
      motion: enterPose(
        [
          [POSE.stand, ARMS.hips, { legs: { at: [0.48, 0, 0.12], toeOut: 15 } }],
          { hips: [0.22, 0.65, -0.15], pitch: 30, nod: -16 },
        ],
        4,
      ),
    },
    {
      name: '90/90 hip stretch',
      aliases: ['90/90 stretch'],
      targetMuscles: ['glutes', 'abductors', 'hip_flexors'],
      isUnilateral: true,
      pregnancy: 'modify',
      view: 25,
      elevation: 28,
      steps: [
        'Sit with one shin across in front of you and the other leg bent out to the side.',
        'Make a right angle at each knee.',
        'Lean your chest over the front shin.',
      ],
      mistakes: ['Collapsing your back to get lower.', 'Ignoring pain inside either knee.'],
      levelNote: 'Sit on a cushion to level your hips.',
      motion: enterPose(
        [
          [
            POSE.longSit,
            {
              hips: [0, 0.11, 0],
              pitch: 10,
              rightLeg: { flex: 84, abduct: 8, rotate: 90, bend: 90, point: 20 },
              leftLeg: { flex: 84, abduct: 85, rotate: -90, bend: 90, point: 30 },
              arms: { reach: [0.1, -0.45, 0.25] },
            },
          ],
          { pitch: 48, curl: 10, nod: -15, arms: { at: [0.24, 0, 0.6] } },
        ],
        4,
      ),
    },
    {
      name: 'Cross-body shoulder stretch',
      aliases: ['Shoulder stretch', 'Posterior shoulder stretch'],
      targetMuscles: ['shoulders', 'upper_back'],
      tier: 1,
      isUnilateral: true,
      view: 10,
      steps: [
        'Bring one straight arm across your chest.',
        'Hook the other forearm in front of it, just above the elbow.',
        'Hug it in while that shoulder stays low.',
      ],
      mistakes: ['Turning your torso with the arm.', 'Pressing on the elbow joint.'],
      levelNote: 'Lower the arm a little if the top of your shoulder pinches.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              rightArm: { flex: 84, abduct: -30, bend: 3, protract: 0.02 },
              leftArm: { chest: [-0.02, 0, 0.3], elbow: [0, -1, 0.3], palm: 'back' },
            },
          ],
          {
            look: -15,
            rightArm: { abduct: -68, protract: 0.05 },
            leftArm: { chest: [0.04, 0.04, 0.21] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Overhead triceps stretch',
      aliases: ['Triceps stretch'],
      targetMuscles: ['triceps', 'lats'],
      tier: 1,
      isUnilateral: true,
      view: 150,
      steps: [
        'Raise one arm and drop that hand behind your neck.',
        'Hold the elbow with your other hand.',
        'Ease it back and toward the middle.',
      ],
      mistakes: ['Pushing your head forward.', 'Flaring your ribs.'],
      levelNote: 'Push the elbow up from the front if you cannot reach over.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              rightArm: { chest: [0.1, 0.16, -0.17], elbow: [0.3, 1, 0.4], palm: 'forward' },
              leftArm: { chest: [-0.04, 0.36, 0.05], elbow: [1, 0.4, 0.2], palm: 'down' },
            },
          ],
          {
            side: 7,
            rightArm: { chest: [0.02, 0.1, -0.14], elbow: [0.1, 1, 0] },
            leftArm: { chest: [-0.05, 0.35, -0.02] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Wall chest stretch',
      aliases: ['Doorway chest stretch', 'Pec stretch', 'Doorway stretch'],
      targetMuscles: ['chest', 'shoulders'],
      isUnilateral: true,
      view: 155,
      props: [DOOR_FRAME],
      steps: [
        'Put your forearm on a door frame or wall corner with the elbow at shoulder height.',
        'Step the same-side foot forward.',
        'Ease your chest ahead and turn slightly away.',
      ],
      mistakes: ['Rolling the shoulder forward.', 'Leaning in until your fingers tingle.'],
      levelNote: 'Lower your elbow for a gentler stretch.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              hips: [0, 0.9, -0.03],
              rightLeg: { at: [0.11, 0, 0.34] },
              leftLeg: { at: [0.11, 0, -0.1] },
              rightArm: {
                at: [0.43, 1.6, 0.02],
                hand: 'flat',
                fingers: 'up',
                palm: 'forward',
                elbow: [0.6, -1, 0],
              },
            },
          ],
          { hips: [0, 0.87, 0.06], pitch: 5, twist: 14, look: 20 },
        ],
        4,
      ),
    },
    {
      name: 'Standing chest stretch',
      aliases: ['Chest opener', 'Clasped-hands chest stretch'],
      targetMuscles: ['chest', 'shoulders', 'biceps'],
      tier: 1,
      view: 85,
      steps: [
        'Lace your fingers behind your back.',
        'Roll your shoulders back and straighten your arms.',
        'Lift your hands a little and raise your breastbone.',
      ],
      mistakes: ['Tipping forward to get your hands higher.', 'Arching your lower back.'],
      levelNote: 'Hold a towel between your hands if they do not meet.',
      motion: enterPose(
        [
          [POSE.stand, { arms: { chest: [0.03, -0.46, -0.2], elbow: [1, 0, -0.5], hand: 'grip' } }],
          { curl: -12, nod: -8, arms: { chest: [0.025, -0.36, -0.38], protract: -0.03 } },
        ],
        4,
      ),
    },
    {
      name: 'Standing biceps stretch',
      aliases: ['Biceps stretch'],
      targetMuscles: ['biceps', 'chest', 'forearms'],
      view: 50,
      steps: [
        'Lift your straight arms out to the sides, just below shoulder height.',
        'Turn your thumbs down and back.',
        'Reach your arms behind you until the fronts of them stretch.',
      ],
      mistakes: ['Bending your elbows.', 'Hunching your shoulders forward.'],
      levelNote: 'Keep your arms lower if you feel tingling.',
      motion: enterPose(
        [
          [POSE.stand, { arms: { flex: 0, abduct: 55, bend: 0, turn: 60 } }],
          { curl: -6, arms: { flex: -62, abduct: 52, rotate: -40, turn: 170 } },
        ],
        4,
      ),
    },
    {
      name: 'Upper back stretch',
      aliases: ['Rhomboid stretch'],
      targetMuscles: ['upper_back', 'shoulders'],
      tier: 1,
      view: 100,
      steps: [
        'Lace your fingers in front of you at chest height.',
        'Push your hands away and round your upper back.',
        'Drop your chin and breathe between your shoulder blades.',
      ],
      mistakes: ['Shrugging toward your ears.', 'Bending from your hips.'],
      levelNote: 'It works seated too.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              arms: {
                reach: [-0.12, -0.08, 0.32],
                elbow: 'out',
                fingers: [-1, 0, 0.3],
                palm: 'back',
              },
            },
          ],
          {
            hips: [0, 0.89, -0.02],
            pitch: -10,
            curl: 38,
            nod: 28,
            arms: { reach: [-0.09, -0.02, 0.52], protract: 0.05 },
          },
        ],
        4,
      ),
    },
    {
      name: 'Side neck stretch',
      aliases: ['Neck stretch', 'Upper trapezius stretch'],
      targetMuscles: ['neck', 'upper_back'],
      tier: 1,
      isUnilateral: true,
      defaultSeconds: 20,
      view: 10,
      steps: [
        'Stand tall and let one arm hang heavy.',
        'Tip your opposite ear toward its shoulder.',
        'Rest that side’s hand on your head for a little extra weight.',
      ],
      mistakes: ['Pulling on your head.', 'Turning your chin up or down.'],
      levelNote: 'Leave the hand off if your neck is tender.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              leftArm: {
                head: [0.05, 0.21, 0],
                elbow: [1, 0.3, 0.2],
                fingers: [-1, -0.2, 0],
                palm: 'down',
              },
            },
          ],
          { tilt: 36, rightArm: { abduct: 16, shrug: -0.02 } },
        ],
        4,
      ),
    },
    {
      name: 'Levator scapulae stretch',
      aliases: ['Armpit sniff stretch'],
      targetMuscles: ['neck', 'upper_back'],
      isUnilateral: true,
      defaultSeconds: 20,
      view: 30,
      steps: [
        'Turn your head halfway to one side.',
        'Nod your nose down toward that armpit.',
        'Rest the same-side hand on the back of your head.',
      ],
      mistakes: ['Letting the far shoulder lift.', 'Curling your whole back forward.'],
      levelNote: 'The weight of your hand is all the pressure you need.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              look: 38,
              leftArm: {
                head: [0.03, 0.21, 0],
                elbow: [0.6, 0.2, 1],
                fingers: [-0.3, -0.3, -1],
                palm: 'down',
              },
              rightArm: ARMS.behindBack.arms,
            },
          ],
          { nod: 40, tilt: 16 },
        ],
        4,
      ),
    },
    {
      name: 'Wrist flexor stretch',
      aliases: ['Forearm stretch'],
      targetMuscles: ['forearms'],
      tier: 1,
      isUnilateral: true,
      defaultSeconds: 20,
      view: 60,
      steps: [
        'Hold one arm straight out with the palm facing away and fingers up.',
        'Lay your other hand across the fingers.',
        'Draw them gently back toward you.',
      ],
      mistakes: ['Bending the elbow.', 'Pulling on just your fingertips.'],
      levelNote: 'Bend the elbow slightly if it feels too sharp.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              rightArm: {
                chest: [0.04, -0.04, 0.55],
                hand: 'flat',
                fingers: [0, 0.7, 0.7],
                palm: [0, -0.7, 0.7],
              },
              leftArm: { chest: [0.05, 0.03, 0.52], fingers: [-1, 0.1, 0.5], palm: 'back' },
            },
          ],
          {
            rightArm: { fingers: [0, 1, -0.2], palm: [0, 0.2, 1] },
            leftArm: { chest: [0.04, 0.06, 0.49], fingers: [-1, 0, 0.2] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Wrist extensor stretch',
      aliases: ['Tennis elbow stretch'],
      targetMuscles: ['forearms'],
      isUnilateral: true,
      defaultSeconds: 20,
      view: 60,
      steps: [
        'Hold one arm straight out with the palm down.',
        'Let the hand drop so that your fingers point to the floor.',
        'Press the back of it toward you with your other hand.',
      ],
      mistakes: ['Hiking the shoulder.', 'Pressing hard enough to hurt the wrist.'],
      levelNote: 'Make a loose fist to deepen it.',
      motion: enterPose(
        [
          [
            POSE.stand,
            {
              rightArm: {
                chest: [0.04, -0.04, 0.54],
                fingers: [0, -0.5, 0.8],
                palm: [0, -0.8, -0.5],
              },
              leftArm: { chest: [0.05, -0.06, 0.52], fingers: [-1, 0, 0.5], palm: 'back' },
            },
          ],
          {
            rightArm: { fingers: [0, -1, -0.1], palm: [0, 0.1, -1] },
            leftArm: { chest: [0.04, -0.11, 0.49], fingers: [-1, 0, 0.3] },
          },
        ],
        4,
      ),
    },
    {
      name: 'Kneeling lat stretch',
      aliases: ['Lat stretch', 'Chair prayer stretch'],
      targetMuscles: ['lats', 'shoulders', 'triceps'],
      view: 80,
      props: [PROP.chair(1, -1)],
      steps: [
        'Kneel in front of a chair and put your hands on the seat.',
        'Move your hips back over your knees with straight arms.',
        'Let your chest sink between your arms.',
      ],
      mistakes: ['Sagging through your lower back.', 'Letting your elbows splay.'],
      levelNote: 'Turn your thumbs up if your shoulders pinch.',
      motion: enterPose(
        [
          [
            POSE.allFours,
            {
              pin: ['knees', [0, 0, 0]],
              pitch: 66,
              arms: { at: [0.13, 0.45, 0.85], hand: 'flat' },
            },
          ],
          { pitch: 92, curl: -12, nod: 8, legs: { flex: 14, bend: 104 } },
        ],
        4,
      ),
    },
    {
      name: 'Standing side stretch',
      aliases: ['Side bend stretch', 'Oblique stretch', 'Side stretch'],
      targetMuscles: ['obliques', 'lats'],
      tier: 1,
      isUnilateral: true,
      view: 10,
      steps: [
        'Stand with your feet hip-width apart and one hand on your hip.',
        'Reach the other arm straight up.',
        'Arc over toward the hand on your hip and breathe into your ribs.',
      ],
      mistakes: ['Letting your top shoulder roll forward.', 'Lifting a heel.'],
      levelNote: 'Grow taller on each breath in before you lean further.',
      motion: enterPose(
        [
          [POSE.stand, { leftArm: ARMS.hips.arms, rightArm: { abduct: 165, bend: 5, turn: 0 } }],
          { hips: [-0.04, 0.92, 0], side: 38, tilt: 6, rightArm: { abduct: 178, bend: 20 } },
        ],
        4,
      ),
    },
    {
      name: 'Seated chair twist',
      aliases: ['Chair spinal twist'],
      targetMuscles: ['obliques', 'upper_back'],
      isUnilateral: true,
      pregnancy: 'modify',
      view: 30,
      props: [PROP.chair()],
      steps: [
        'Sit tall with both feet flat.',
        'Put one hand on the outside of the opposite thigh.',
        'Turn your ribs that way and look over your shoulder.',
      ],
      mistakes: ['Cranking yourself round with your arms.', 'Letting one knee slide forward.'],
      levelNote: 'In pregnancy turn only your shoulders and upper back.',
      motion: enterPose(
        [
          [POSE.seated, { arms: { touch: 'thigh', offset: [0.02, 0.1, -0.06], palm: 'down' } }],
          {
            twist: -50,
            look: -35,
            leftArm: { touch: 'otherThigh', offset: [-0.05, 0.1, -0.04] },
            rightArm: { at: [0.2, 0.5, -0.1], hand: 'grip', elbow: 'back' },
          },
        ],
        4,
      ),
    },
    {
      name: 'Lying full-body stretch',
      aliases: ['Full-body stretch', 'Pencil stretch'],
      targetMuscles: ['abs', 'lats', 'shoulders'],
      pregnancy: 'modify',
      steps: [
        'Lie on your back and take your arms overhead.',
        'Reach your fingers and toes in opposite directions.',
        'Breathe in as you lengthen and soften as you breathe out.',
      ],
      mistakes: ['Arching hard through your lower back.', 'Holding your breath.'],
      levelNote: 'Take your arms wider if your shoulders are tight.',
      motion: enterPose(
        [
          [POSE.supine, { arms: { flex: 90 } }],
          { arms: { flex: 176, abduct: 6, shrug: 0.03 }, legs: { point: 68 } },
        ],
        4,
      ),
    },
  ],
);
