- id: swimming
  topic: sports
  questions:
    - is swimming good for weight loss
    - how many laps should i swim
    - which swimming stroke is best
    - can i learn to swim as an adult
    - does swimming build muscle
    - why am i so hungry after the pool
    - is aqua aerobics effective
    - swimming vs gym
    - i have to stop after every length
    - how often should i go swiming
    - how to protect hair from chlorine
    - tairne ke fayde kya hai
  answer: >-
    Swimming is whole-body, joint-friendly cardio that uses about 200 to 300 kcal in half an hour. Any stroke or aqua class counts. Start with 15 to 20 minutes, resting after each length and breathing out underwater. Adults learn well in lessons; always swim with a lifeguard present. Bring a snack, rinse off chlorine, and add strength work for your bones.
  variants:
    - when: { lifeStage: [postpartum] }
      text: >-
        Wait until bleeding has stopped for a week and any wound has healed.

- id: cycling
  topic: sports
  questions:
    - is cycling good exercise
    - how many km should i cycle
    - cycling vs walking
    - will cycling make my thighs big
    - is a spin class good
    - how high should my bike seat be
    - does cycling to office count
    - stationary bike or outdoor bicycle
    - how to start riding a bicycle for fitness
    - how to make the saddle more comfortable
    - cyclng for weight loss
    - cycle chalane ke fayde
  answer: >-
    Cycling is low-impact cardio, indoors or out, and uses about 150 to 250 kcal in half an hour without making your thighs bulky. Start with 20 minutes, three times a week. Set the saddle so that your knee is slightly bent at the bottom, and try padded shorts for longer rides. Outdoors, wear a helmet and use lights.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        A stationary bike is safer in pregnancy, as there is less risk of falling.

- id: hiking
  topic: sports
  questions:
    - how to train for a trek
    - is hiking good exercise
    - first himalayan trek in two months, how to prepare
    - what to eat on a hike
    - fitness for kedarnath yatra
    - how to get better at climbing hills
    - do trekking poles help
    - how to prepare for high altitude
    - vaishno devi climb preparation
    - what to carry on a day hike
    - treking tips for beginners
    - trek ki taiyari kaise kare
  answer: >-
    To prepare for a trek or hike, allow 6 to 8 weeks of brisk walks, stairs, step-ups and lunges, plus a longer weekly walk in your shoes and pack. Carry water, snacks and layers; poles ease descents. Above 2,500 m, climb gradually. With headache and nausea, go no higher, and descend if it does not settle. Confusion or breathlessness at rest means descend and get help.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Ask your clinician before any trek, especially at altitude.

- id: faster-5k
  topic: sports
  questions:
    - how to run a faster 5k
    - improve my running pace
    - want to get my 5k under 30 minutes
    - what is a good 5k time for a woman
    - what is a tempo run
    - speed work for runners
    - what are strides and fartlek
    - my run times are not improving
    - how do i increase running speed
    - should every run be fast
    - i finish 5 km in 40 min, how to get quicker
    - running speed kaise badhaye
  answer: >-
    To run a faster 5K, run three or four times a week and keep most of it easy. Add one quicker session: six two-minute intervals with jogs between, or a tempo run of 15 to 20 comfortably hard minutes. Strength training helps too. Many recreational women finish in 30 to 40 minutes, and eight weeks can take off a minute or two.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Get comfortable running for 30 minutes before adding speed.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Keep to a talking pace for now, and save speed goals for later.

- id: long-distance-running
  topic: sports
  questions:
    - how to train for a half marathon
    - train for a 10k
    - going from 5k to 10k
    - how long should my long run be
    - how many weeks to prepare for 21 km
    - first marathon tips
    - how to increase weekly mileage
    - what is tapering
    - signed up for a 10 km run next quarter
    - how do i run longer without stopping
    - half marathone plan for women
    - marathon ki taiyari kaise kare
  answer: >-
    From a comfortable 5 km, allow about eight weeks for a 10K, 12 to 16 for a half marathon and six months or more for a marathon. Run three or four times a week, adding about 1 km to one slow long run, with every fourth week easier. Taper, or run less, in the last week or two. Eat more as distance grows.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Talk to your clinician before building distance.

- id: endurance-fuel
  topic: sports
  questions:
    - do i need energy gels
    - what is carb loading
    - race day breakfast
    - what to eat the night before a 10k
    - how to fuel a long bike ride
    - i run out of energy after an hour of running
    - can i use dates instead of gels
    - what is hitting the wall
    - how many carbs per hour in a half marathon
    - marathon nutriton tips
    - race se pehle kya khaye
  answer: >-
    For runs or rides over about 75 minutes, take 30 to 60 g of carbs an hour from gels, dates, bananas or a sports drink, and drink to thirst. Eat a familiar breakfast, such as idli or toast, 2 to 3 hours before. Carb loading, eating extra carbs for a day or two, helps only beyond 90 minutes. Try nothing new on race day.

- id: running-form
  topic: sports
  questions:
    - what is good running form
    - how should i breathe while running
    - nose or mouth breathing on a run
    - heel strike or forefoot
    - what is running cadence
    - how to run properly
    - what do i do with my arms when jogging
    - am i overstriding
    - correct jogging posture
    - my feet slap the ground when i run
    - runing technique tips
    - daudte waqt saans kaise le
  answer: >-
    Good running form is tall and relaxed, with elbows bent and short, quiet steps that land close beneath you. Heel or forefoot landing are both fine. Cadence is your steps per minute, and raising it about 5% helps if you overstride. Breathe through your mouth and nose together, and slow down whenever you cannot speak a sentence.

- id: walking-pace
  topic: sports
  questions:
    - what counts as brisk walking
    - how fast should i walk
    - good walking speed in km per hour
    - how many minutes per km is a good walk
    - is slow walking useless
    - what is japanese interval walking
    - how to make my walks harder
    - what is power walking
    - how many steps make a kilometre
    - speed or distance, which matters in a walk
    - walking pase for fitness
    - kitni tez chalna chahiye
  answer: >-
    Brisk walking is a pace at which you can talk but not sing: about 100 steps a minute or more, or 5 to 6 km/h. A kilometre then takes 10 to 12 minutes and roughly 1,400 steps. Slower walks still benefit your health. For more challenge, add hills or try interval walking, with three minutes fast and three easy, five times.

- id: walking-or-running
  topic: sports
  questions:
    - walking vs running
    - is jogging better than walking
    - which burns more, a walk or a run
    - do i have to run to get fit
    - an hour of walking or 20 minutes of running
    - i dislike running, can i just walk
    - is run walk as good as running nonstop
    - should i switch from walks to jogs
    - what is slow jogging
    - walk or jog for fat loss
    - runing or walking which is best for ladies
    - chalna behtar hai ya daudna
  answer: >-
    Walking and running bring similar health benefits for the same total effort, so you never have to run. Running uses about twice the energy per minute and builds fitness faster, while walking is gentler and easier to do daily. Thirty minutes of brisk walking roughly matches 15 of running. Mixing slow jogs with walks is a good middle way.

- id: racket-team-sports
  topic: sports
  questions:
    - is badminton good cardio
    - is pickleball a good workout
    - how to get fitter for tennis
    - does weekend cricket count as exercise
    - i play football once a week, is that enough
    - how to warm up for badminton
    - how to improve agility and footwork
    - gym exercises to help my sport
    - can sports replace the gym
    - is table tennis exercise
    - taking up badmintion at 35
    - badminton khelne se fitness hoti hai kya
  answer: >-
    Badminton, tennis, pickleball, football and cricket all count as cardio while you are moving, and they train agility and bones too. An hour of social play uses about 250 to 450 kcal. Warm up with side steps and lunges, and wear shoes made for the surface. Two weekly sessions of squats, calf raises and balance work lower your risk of injury.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Avoid sports with a risk of contact or falls in pregnancy.

- id: boxing-martial-arts
  topic: sports
  questions:
    - is boxing good for fitness
    - kickboxing for women
    - should i learn self defence
    - is shadow boxing a real workout
    - martial arts as an adult beginner
    - do i have to spar in a boxing class
    - karate or taekwondo for exercise
    - does punching a bag tone arms
    - do i need hand wraps
    - is mma training ok for ladies
    - kick boxing benifits
    - boxing seekhne ke fayde
  answer: >-
    Boxing, kickboxing and martial arts build stamina, coordination and confidence, and fitness classes need no sparring. Start once or twice a week, or shadow box at home for five two-minute rounds. Wear wraps and gloves for bag work, and keep your wrists straight. For self-defence, choose a course that teaches awareness and escape as well.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        In pregnancy, avoid all contact and keep to gentle shadow boxing.

- id: barre-aerobics
  topic: sports
  questions:
    - what is barre
    - is barre effective
    - barre vs pilates
    - is step aerobics good
    - are aerobics classes enough
    - what is body pump
    - which group class should i choose
    - do i need dance experience for barre
    - does a sculpt class count as strength training
    - is trampoline fitness any good
    - arobics or gym which is better
    - aerobics karne ke fayde
  answer: >-
    Barre is a low-impact class of small, ballet-inspired movements that builds muscular endurance and balance, with no dance experience needed. Aerobics, step and trampoline classes are mainly cardio, while pump and sculpt classes use light weights for many repetitions. Pick what you enjoy two or three times a week, and add some heavier lifting for strength and bone.

- id: vo2-max
  topic: sports
  questions:
    - how to improve vo2max
    - my watch says cardio fitness is low
    - good vo2 max for a woman
    - is the vo2 number on my watch accurate
    - what is aerobic capacity
    - norwegian 4x4 intervals
    - why did my vo2 max drop
    - aerobic vs anaerobic
    - does vo2 max matter for health
    - v02 max meaning
    - vo2 max kya hota hai
  answer: >-
    VO2 max is the most oxygen your body can use during exercise, a measure of aerobic fitness linked to long-term health. Around 30 to 40 is typical for women under 40, and it falls with age. Watches only estimate it, so follow the trend. Regular easy cardio plus one weekly session of four hard 3 to 4 minute intervals raises it within months.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Lower readings are expected for now, so keep your effort moderate.

- id: outdoor-safety
  topic: sports
  questions:
    - is it safe to run alone in the dark
    - safety tips for women runners
    - stray dogs chase me on my walk
    - how to stay safe on early morning walks
    - men stare when i jog outside
    - what to wear for night walks
    - should i run with headphones on the road
    - no footpath in my area, where do i walk
    - how to find a womens running group
    - which side of the road should i run on
    - safty while jogging outdoors
    - andhere me walk karna safe hai kya
  answer: >-
    For safer outdoor exercise, choose lit, busy routes or a group, share your live location and keep one ear free. Face oncoming traffic and wear something reflective. If stray dogs approach, slow to a walk and move away calmly; wash any bite or scratch with soap for 15 minutes, and get rabies care the same day. Harassment is never your fault, so head towards people and call for help.
