- id: yoga
  topic: mobility
  questions:
    - is yoga enough for fitness
    - can yoga help weight loss
    - yoga vs gym
    - benefits of yoga
    - which yoga for beginners
    - yoga se wajan kam hota hai kya
  answer: >-
    Yoga improves flexibility, balance and stress, and builds some strength. Gentle styles use about 150 to 200 kcal an hour, so the effect on weight is modest. Start with 20 minutes of hatha two or three times a week, or vinyasa for more challenge. Adding brisk walks and some resistance training covers your heart and bones too.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Choose prenatal classes and avoid hot yoga.

- id: surya-namaskar
  topic: mobility
  questions:
    - how many surya namaskar should i do
    - sun salutation benefits
    - is surya namaskar a full workout
    - '108 surya namaskars'
    - sun salutations daily
    - surya namaskar kitne kare
  answer: >-
    Surya namaskar, or sun salutation, is a flow of 12 yoga poses that gives whole-body mobility and light cardio. Start with 3 to 4 slow rounds and build towards 12, moving with your breath. Fifteen minutes uses roughly 60 to 100 kcal, less than is often claimed. Step back instead of jumping and lower your knees if needed. It has no pulling movement, so add rows.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Ask a prenatal or postnatal teacher for a modified version.

- id: pilates
  topic: mobility
  questions:
    - is pilates effective
    - pilates vs weights
    - does pilates tone you
    - wall pilates
    - pilates or yoga
    - pilates kya hota hai
  answer: >-
    Pilates is a low-impact method of slow, controlled exercises that builds core strength and flexibility, and mat classes work well without a reformer. Two or three sessions a week bring noticeable changes in about eight weeks. It cannot lengthen muscles or target fat. For the most muscle and bone benefit, combine it with progressively heavier resistance training and some brisk walking.

- id: warm-up
  topic: mobility
  questions:
    - how should i warm up
    - is warm up necessary
    - stretch before workout
    - dynamic stretches
    - warmup routine before lifting
    - warm up kaise kare
  answer: >-
    A good warm-up takes 5 to 10 minutes and makes the session feel better. Start with brisk walking or marching, then do leg swings, arm circles and ten bodyweight squats. Before heavy lifts, add one or two lighter sets of the same exercise. Save long, held stretches for afterwards, and take a little longer on cold mornings.

- id: cool-down
  topic: mobility
  questions:
    - do i need to cool down
    - stretching after workout
    - cool down routine
    - does stretching prevent soreness
    - what to do after exercise
    - workout ke baad stretching zaruri hai kya
  answer: >-
    A cool-down of 3 to 5 minutes of easy walking lets your heart rate settle and helps prevent light-headedness after hard effort. Stretching afterwards feels good and builds flexibility, although it does little to prevent soreness. If you enjoy it, hold calf, thigh, hip and chest stretches for about 30 seconds each, breathing slowly.

- id: flexibility
  topic: mobility
  questions:
    - how to get more flexible
    - cant touch my toes
    - tight hamstrings and hips
    - mobility routine
    - how long to hold a stretch
    - body flexible kaise banaye
  answer: >-
    To get more flexible, stretch warm muscles for 30 to 60 seconds, two or three times each, on at least three days a week. Go to mild tension, never pain, and avoid bouncing. Most people notice a change in 3 to 6 weeks. Strength exercises through a full range, like deep squats and Romanian deadlifts, improve flexibility too.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Joints can be looser in pregnancy, so stay within a comfortable range.

- id: balance
  topic: mobility
  questions:
    - how to improve balance
    - i wobble in lunges
    - stability exercises
    - cant stand on one leg
    - balance training
    - balance kaise banaye
  answer: >-
    Balance improves quickly with a few minutes of practice on most days. Stand on one leg for 30 seconds beside a counter, walk heel to toe, or try tree pose. In lunges, keep your feet hip-width apart and hold a wall at first. See a doctor if unsteadiness is new or comes with dizziness, and urgently if it is sudden.

- id: sports-bra
  topic: mobility
  questions:
    - how to choose a sports bra
    - what to wear for workouts
    - exercise with a large bust
    - can i work out in a salwar
    - gym me kya pehne
  answer: >-
    For workouts, a supportive sports bra and comfortable shoes matter most, and any clothes you can move in are fine, salwar included. The bra band should be snug and level, with separate cups for larger busts or running. Choose cushioned shoes for running and flat, firm ones for lifting. Change out of sweaty clothes soon afterwards.

- id: desk-stiffness
  topic: mobility
  questions:
    - stiff neck and shoulders from my laptop
    - tight hips from sitting all day
    - quick stretches at my desk
    - i feel creaky when i get up in the morning
  answer: >-
    Stiffness from sitting eases with frequent movement. Stand up every 30 to 60 minutes, and stretch for two minutes with shoulder rolls, slow neck turns, a chest opener and a hip flexor stretch. Strength work for your back and glutes twice a week helps it stay away.

- id: yoga-styles
  topic: mobility
  questions:
    - types of yoga
    - hatha vs vinyasa
    - what is power yoga
    - what is yin yoga
    - is hot yoga better
    - what is ashtanga
    - iyengar yoga meaning
    - which style of yoga is the most intense
    - what is restorative yoga
    - do i need to be flexible to start yoga
    - is aerial yoga worth trying
    - vinyasa or ashtang for me
    - kaunsa yoga style sahi hai
  answer: >-
    Yoga styles differ mainly in pace. Hatha is steady and suits beginners, Iyengar uses props for alignment, and yin and restorative hold gentle poses for minutes. Vinyasa, ashtanga and power yoga flow quickly and build more strength. Hot yoga adds sweat but little extra benefit. You do not need to be flexible to begin any of them.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Choose prenatal classes and avoid hot yoga.

- id: mobility-vs-flexibility
  topic: mobility
  questions:
    - what is mobility training
    - mobility vs flexibility
    - static vs dynamic stretching
    - what are mobility drills
    - is it ok to stretch every day
    - how to improve ankle mobility
    - how do i learn to sit in a deep squat
    - shoulder mobility work
    - want to sit cross legged on the floor easily
    - do i need a separate mobility day
    - mobilty meaning in fitness
    - mobility kya hoti hai
  answer: >-
    Flexibility is how far a muscle can stretch, and mobility is how far you can move a joint under your own control. Dynamic stretches keep moving and suit warm-ups, while static ones are held and suit afterwards. For mobility, do five minutes on most days of ankle rocks, supported deep squats, hip rotations and wall slides, within a comfortable range.
