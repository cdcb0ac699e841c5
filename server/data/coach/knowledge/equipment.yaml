- id: resistance-bands
  topic: equipment
  questions:
    - are resistance bands effective
    - which resistance band should i buy
    - bands vs dumbbells
    - can i build muscle with only bands
    - loop band or tube with handles
    - do booty bands work
    - what do the band colours mean
    - my mini band keeps rolling up
    - how to progress with a theraband
    - resistence band for beginners
    - how to anchor a band safely
    - resistance band se fayda hota hai kya
  answer: >-
    Resistance bands build strength about as well as weights, provided that the last few repetitions are hard. Long loops or tubes suit rows, presses and squats, while fabric mini bands suit hips and roll less. Colours vary by brand, so buy a light, medium and heavy set. Progress by shortening or doubling the band, and check for tears and a secure anchor.

- id: kettlebells
  topic: equipment
  questions:
    - are kettlebells good for women
    - what weight kettlebell should i start with
    - kettlebell vs dumbbell
    - what is a kettlebell for
    - are kettlebell swings cardio or strength
    - is one kettlebell enough for home
    - kettle bell benefits
    - is 8 kg kettlebell too heavy for a beginner
    - i was gifted a kettlebell, where to begin
    - how often can i train with kettlebells
    - ketlebell size guide
    - kettlebell kitne kg ka lu
  answer: >-
    A kettlebell is a ball-shaped weight with a handle that trains strength and cardio together. Many women start with 6 to 8 kg for presses and 8 to 12 kg for squats and swings. Learn the deadlift first, as a swing comes from your hips, not your arms. One bell and 20 minutes, two or three times a week, works your whole body.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Choose slow lifts instead of swings until your clinician clears more.

- id: exercise-balls
  topic: equipment
  questions:
    - what is a medicine ball for
    - what weight medicine ball should i get
    - slam ball vs medicine ball
    - is a swiss ball useful
    - what size gym ball do i need
    - should i sit on a stability ball at work
    - are med ball slams good
    - what is a bosu ball
    - wall ball benefits
    - is the big exercise ball worth buying
    - medicin ball for beginners
    - gym ball ke fayde
  answer: >-
    A medicine ball is a weighted ball for throws, slams and twists that build power; 2 to 4 kg is enough to start, and slams need the non-bouncing kind. A Swiss or stability ball is the large inflatable one for core work, usually 55 cm, or 65 cm if you are over 170 cm tall. Like the half-dome Bosu, both are optional.

- id: treadmill
  topic: equipment
  questions:
    - is incline walking good
    - what treadmill incline should i use
    - does 12 3 30 work
    - treadmill vs walking outside
    - what speed on the treadmill for a beginner
    - is it ok to hold the treadmill handles
    - incline walk or running
    - is a walking pad worth it
    - is running on a tredmill as good as the road
    - how long should i be on the treadmill
    - under desk treadmill any use
    - treadmill par kitni speed rakhe
  answer: >-
    A treadmill works as well as walking or running outside, and incline raises the effort without impact. Start at 4 to 5 km/h and 2 to 4% for 20 minutes. The 12-3-30 workout is a 12% incline at 4.8 km/h for 30 minutes, so build up to it. If you need to hold the rails, lower the slope. Flat walking pads count too.

- id: cardio-machines
  topic: equipment
  questions:
    - which cardio machine is best
    - elliptical vs treadmill
    - is the cross trainer effective
    - is the rowing machine good
    - stairmaster benefits
    - exercise bike or elliptical for home
    - which gym machine burns the most calories
    - how long on the eliptical
    - is a stepper worth buying
    - rower or cross trainer
    - what resistance level on the crosstrainer
    - cross trainer ke fayde
  answer: >-
    The best cardio machine is the one you will use, as effort matters more than the machine. The elliptical, or cross-trainer, and the bike are gentle on joints, the rower adds your back and arms, and the stair climber is hard work for your legs. Do 15 to 30 minutes at a pace where you can talk, and treat calorie displays as rough.

- id: skipping-rope
  topic: equipment
  questions:
    - is skipping rope good
    - how many skips a day
    - jump rope for beginners
    - skipping vs running
    - does skipping harm the uterus
    - how long should my skipping rope be
    - i keep tripping on the rope
    - is 1000 skips daily ok
    - does jump rope help weight loss
    - can i skip rope on a tiled floor
    - skiping rope benefits for ladies
    - rassi kudne ke fayde
  answer: >-
    Skipping rope is vigorous cardio that helps your bones, uses about 100 kcal in ten minutes and does not harm your uterus. Start with ten rounds of 20 seconds on alternate days, with low jumps, cushioned shoes and a supportive bra. A mat or wooden floor is kinder than tiles. Stand on the rope to size it: the handles should reach your armpits.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Choose walking in pregnancy and for at least 12 weeks after birth, until your clinician agrees.

- id: shoes
  topic: equipment
  questions:
    - which shoes for gym
    - how to choose running shoes
    - when should i replace my trainers
    - walking shoes vs running shoes
    - is it ok to work out barefoot at home
    - can i walk in chappals
    - do i need expensive sports shoes
    - shoes for flat feet
    - what footwear for squats and deadlifts
    - should sports shoes be a size bigger
    - best shoos for zumba
    - running ke liye kaunse joote le
  answer: >-
    Choose shoes by comfort, not price or arch type, with a thumb's width beyond your longest toe. Cushioned shoes suit running and long walks, flat firm ones suit lifting, and court or training shoes suit badminton and dance. Barefoot is fine for yoga and home strength work, while chappals suit only a stroll. Replace running shoes after about 500 to 800 km.

- id: lifting-accessories
  topic: equipment
  questions:
    - do i need a lifting belt
    - are gym gloves necessary
    - when to use lifting straps
    - should i wear knee sleeves
    - what are wrist wraps for
    - is a weight belt needed for squats
    - what is gym chalk for
    - which lifting gear is worth buying
    - everyone wears a belt for deadlifts, should i
    - gloves or bare hands for weights
    - do i need a barbell pad for hip thrusts
    - gym belt pehenna zaruri hai kya
  answer: >-
    You do not need a belt, gloves or sleeves to lift safely. A belt helps experienced lifters brace on very heavy sets, but does not replace technique. Straps and chalk help when grip limits you, while gloves, wrist wraps and knee sleeves are mainly for comfort. A bar pad is worth having for hip thrusts.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Skip the lifting belt for now, as it adds pressure on your belly and pelvic floor.

- id: weighted-walking
  topic: equipment
  questions:
    - are weighted vests worth it
    - should i walk with ankle weights
    - what is rucking
    - how heavy should a weighted vest be
    - is a weight vest good in menopause
    - carrying dumbbells on my evening round
    - are wrist weights useful
    - walk with a loaded backpack
    - weighted vest is all over instagram, does it work
    - ankle weights good or bad
    - wieghted walking benefits
    - wajan bandh kar walk karna sahi hai kya
  answer: >-
    A weighted vest, or a loaded backpack as in rucking, makes a walk somewhat harder, but skeletal benefits are unproven and it does not replace strength training. Start with a vest of 2 to 4 kg for 20 minutes, adding load gradually. Ankle and wrist weights alter your stride, so keep them for floor exercises.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Walk without added weight until your clinician clears it.

- id: household-weights
  topic: equipment
  questions:
    - what can i use instead of dumbbells
    - can i use water bottles as weights
    - household items for workouts
    - no weights at home, any substitute
    - is a backpack with books ok for squats
    - diy gym equipment
    - can i lift a rice bag
    - what to use in place of a bench
    - my dumbbells are too light and i cant buy more
    - do i need a yoga mat or will a towel do
    - home made weights ideas
    - dumbbell nahi hai to kya use kare
  answer: >-
    Household items make good substitutes for dumbbells. A litre bottle of water weighs 1 kg, a bag of rice or atta 5 kg, and a backpack of books up to about 10 kg. A stable sofa or step replaces a bench, and a non-slip rug a mat. When a weight feels light, slow down, do up to 30 repetitions or use one leg.

- id: fitness-trackers
  topic: equipment
  questions:
    - do i need a fitness tracker
    - is a smartwatch worth buying
    - how accurate is my step count
    - phone and watch show different steps
    - is wrist heart rate reliable
    - are sleep scores accurate
    - smart ring or fitness band
    - chest strap vs watch
    - should i trust my fitbit
    - i feel pressured to close my rings
    - fitnes band really useful or not
    - smartwatch lena chahiye kya
  answer: >-
    A fitness tracker is optional, and your phone counts steps well enough when you carry it. Watches and rings are fairly accurate for steps, steady heart rate and time asleep, but poor for calories and sleep stages. Devices disagree, so follow the trend on one. If scores make you anxious or override how you feel, take a break from it.

- id: fitness-gadgets
  topic: equipment
  questions:
    - do waist trainers work
    - are vibration plates effective
    - does a tummy trimmer work
    - ems belt for abs
    - is a weighted hula hoop useful
    - does shapewear reduce the waist
    - vibrating slimming machine results
    - is the ab roller worth it
    - saw a twister disc ad, should i buy
    - do sauna suits help
    - slimming centre machines real or fake
    - tummy trimmer se pet kam hota hai kya
  answer: >-
    Waist trainers, sauna suits, vibration plates and electrical ab belts do not remove meaningful fat. Waist trainers squeeze you temporarily and restrict breathing, and sauna suits risk overheating. Hula hoops, ab rollers and tummy trimmers do give some exercise, but cannot target your belly. Dumbbells, bands or good shoes are a better use of the money.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Avoid all of these in pregnancy.
