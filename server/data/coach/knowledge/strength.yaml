- id: strength-benefits
  topic: strength
  questions:
    - why should women lift weights
    - benefits of strength training
    - is weight training safe for ladies
    - does lifting harm the uterus
    - is resistance training necessary
    - ladkiyo ko weight uthana chahiye kya
  answer: >-
    Strength training builds muscle and bone, improves blood sugar and mood, and makes daily life easier. Lifting does not harm your uterus or fertility. Two full-body sessions of 30 minutes a week bring most of the health benefit. Bodyweight, bands and dumbbells all count, as long as the last few repetitions feel challenging.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Check with your clinician first, and keep loads moderate.

- id: strength-start
  topic: strength
  questions:
    - how do i start strength training
    - beginner workout routine
    - never exercised before
    - first time in gym what to do
    - new to weights
    - exercise kaise shuru karu
  answer: >-
    To start strength training, do two or three full-body sessions a week with a day between. Choose a squat, a hip hinge or bridge, a push, a row and a plank, for two sets of 8 to 12 repetitions. Finish feeling that you could do three more. If you have a heart condition or other illness, ask your doctor first.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Get your clinician's go-ahead and keep the effort light.

- id: bulking-fear
  topic: strength
  questions:
    - will lifting make me bulky
    - i dont want to look muscular
    - will weights make me manly
    - heavy weights bulk women
    - scared of big arms
    - gym se body mardana ho jayegi kya
  answer: >-
    Lifting weights will not make you bulky by accident. Even with dedicated training, most women gain only about 0.25 to 0.5 kg of muscle a month at first, and it slows after that. What you will notice is feeling firmer and stronger. A very muscular look takes years of deliberate work, so you stay in control throughout.

- id: toning
  topic: strength
  questions:
    - how do i tone up
    - toned arms and legs
    - light weights high reps for toning
    - get lean and defined
    - body toning workout
    - body tone kaise kare
  answer: >-
    Toning means building some muscle while keeping body fat at a level where it shows. There are no special toning moves: train each area twice a week with 2 to 3 sets of 8 to 15 challenging repetitions, and eat enough protein. Very light weights work only if taken close to fatigue. Expect visible changes in about 8 to 12 weeks.

- id: muscle-gain
  topic: strength
  questions:
    - how to build muscle
    - hypertrophy for women
    - do i need a calorie surplus
    - not gaining muscle
    - lean bulk
    - muscle kaise banaye
  answer: >-
    To build muscle, train each muscle group twice a week, ending sets 1 to 3 repetitions short of failure, and add weight or repetitions over time. Eat about 1.6 g of protein per kg and at least maintenance calories; 200 kcal extra helps if you are lean. Sleep well, and judge results over three months.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        About 6 to 10 sets per muscle a week is plenty.
    - when: { fitnessLevel: [intermediate, advanced] }
      text: >-
        Work towards 10 to 20 sets per muscle a week.

- id: progressive-overload
  topic: strength
  questions:
    - what is progressive overload
    - when should i increase weight
    - how to progress in workouts
    - workout feels too easy
    - how to get stronger
    - weight kab badhana chahiye
  answer: >-
    Progressive overload means asking a little more of your muscles over time. Pick a range such as 8 to 12 repetitions; when you reach the top on every set with good form, add 1 to 2.5 kg and start again at the bottom. Without heavier weights, add a set, slow the lowering or choose a harder version.
  variants:
    - when: { fitnessLevel: [advanced] }
      text: >-
        At your level, progress may come monthly instead of weekly.
    - when: { lifeStage: [pregnant] }
      text: >-
        In pregnancy, aim to maintain instead of chasing heavier lifts.

- id: sets-reps
  topic: strength
  questions:
    - how many sets and reps
    - best rep range
    - high reps or heavy weight
    - is 3x12 good
    - reps for strength
    - kitne set aur reps kare
  answer: >-
    Two to four sets of 6 to 15 repetitions per exercise suit most goals. Muscle grows across a wide range, provided that the last few repetitions are hard, while heavier sets build the most strength. Five or six exercises make a complete session. Good form and steady progress matter more than finding the perfect number.
  variants:
    - when: { goal: [strength] }
      text: >-
        Take your main lifts to 3 to 6 heavier repetitions once your form is solid.
    - when: { fitnessLevel: [beginner] }
      text: >-
        Two sets are enough for your first month.

- id: choosing-weight
  topic: strength
  questions:
    - how heavy should i lift
    - how do i know a weight is too light
    - are 2 kg dumbbells enough
    - starting weight for a beginner
    - which dumbbell weight to start with
    - kitne kg ka dumbbell lu
  answer: >-
    Choose a weight that leaves you about 2 to 3 good repetitions in reserve, which is an effort of 7 or 8 out of 10. Many women start with 2 to 5 kg dumbbells for arms and shoulders and 5 to 10 kg for legs. If your form changes, go lighter. You do not need to train to failure.

- id: rest-between-sets
  topic: strength
  questions:
    - how long to rest between sets
    - rest time in gym
    - are short breaks better
    - gap between exercises
    - set ke beech kitna rest le
  answer: >-
    Rest about 60 to 90 seconds between sets of smaller exercises and 2 to 3 minutes after heavy squats, deadlifts or presses. You are ready when your breathing has settled and you can repeat the set with good form. Shorter rests do not burn meaningfully more fat. To save time, alternate two exercises for different muscles as a superset.

- id: training-frequency
  topic: strength
  questions:
    - how many days a week should i work out
    - is 3 days enough
    - how long should a workout be
    - weekly exercise schedule
    - hafte me kitne din exercise kare
  answer: >-
    Three workouts a week of 30 to 45 minutes is enough for good progress. The health guideline is 150 minutes of moderate activity plus two strength sessions weekly. Full-body sessions suit 2 to 3 days, and an upper and lower split suits four or more. The best schedule is one that you can keep in a busy week.
  variants:
    - when: { fitnessLevel: [advanced] }
      text: >-
        Five days can work well if at least one is lighter.

- id: home-workouts
  topic: strength
  questions:
    - can i get fit at home
    - no equipment workout
    - is home workout as good as gym
    - what equipment should i buy
    - ghar par exercise kaise kare
  answer: >-
    Home workouts can build real strength and fitness, as muscles respond to effort wherever you are. Squats, lunges, push-ups, bridges and backpack rows cover the whole body in about 25 minutes. When 15 repetitions feel easy, move to single-leg versions or add load. A mat, a resistance band and adjustable dumbbells are the most useful purchases.

- id: machines-free-weights
  topic: strength
  questions:
    - machines or free weights
    - are dumbbells better than machines
    - is the smith machine ok
    - barbell or dumbbell
    - machine ya dumbbell kya better hai
  answer: >-
    Machines and free weights build muscle about equally well, so use what you enjoy and can access. Machines are easy to learn, while dumbbells and barbells train balance too. Start a session with 2 or 3 compound moves that use several joints, such as leg presses, rows and presses, then add smaller exercises for areas you care about.

- id: glutes
  topic: strength
  questions:
    - how to grow glutes
    - best butt exercises
    - can i fix hip dips
    - cant feel my glutes
    - rounder hips workout
    - hips ki shape kaise banaye
  answer: >-
    To build your glutes, train them 2 to 3 times a week with hip thrusts, squats, Romanian deadlifts and lunges, for three sets of 8 to 12. Add weight gradually and eat enough protein. Pausing at the top of a bridge helps you feel them work. Hip dips come from your bone shape and are completely normal.

- id: core
  topic: strength
  questions:
    - how to strengthen my core
    - how to get abs
    - should i do abs daily
    - best core exercises
    - six pack for women
    - abs kaise banaye
  answer: >-
    For a stronger core, do planks, side planks, dead bugs and loaded carries 2 to 3 times a week, about ten minutes each time. Daily ab work is unnecessary. Visible abs depend mostly on genes and low body fat, which for some women is too low for regular periods, so strength is the kinder and more useful goal.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Choose gentle breathing and bird dogs, and avoid moves that make your belly dome.

- id: first-push-up
  topic: strength
  questions:
    - i cant do a push up
    - how to get my first pull up
    - weak upper body
    - push up progression
    - build arm strength
    - push up nahi hota kya karu
  answer: >-
    To get your first push-up, start with your hands on a wall or counter and lower the surface once three sets of ten feel steady. For a pull-up, use rows, band assistance and slow lowering. Practise 2 to 3 times a week. A push-up often takes a couple of months and a pull-up much longer, which is normal.

- id: chest-training
  topic: strength
  questions:
    - do chest exercises reduce breast size
    - can exercise lift sagging breasts
    - should women train chest
    - increase bust with exercise
    - will i lose breast size with weight loss
    - breast size exercise se badalta hai kya
  answer: >-
    Chest exercises do not shrink, enlarge or lift breast tissue, which is fat and glands with no muscle in it. They strengthen the muscle underneath and make pushing and carrying easier. Breast size may change with overall weight, hormones and age. Include push-ups or presses twice a week, along with rows, and wear a supportive bra.

- id: lifting-breathing
  topic: strength
  questions:
    - how to breathe while lifting
    - when to exhale in exercise
    - should i hold my breath
    - how to brace my core
    - breathing during workout
    - exercise me saans kaise le
  answer: >-
    When lifting, breathe in as you lower the weight and out during the hardest part. Before each repetition, gently tighten your middle as though preparing to cough. Experienced lifters briefly hold their breath on heavy sets, but avoid that if you are pregnant or have high blood pressure or pelvic floor symptoms. Being able to count aloud is a good check.

- id: strength-plateau
  topic: strength
  questions:
    - my lifts have stalled
    - not getting stronger
    - should i change my workout often
    - muscle confusion
    - stuck on the same weight in gym
    - strength nahi badh rahi
  answer: >-
    When strength stalls for three weeks or more, check sleep, food and rest first. Then take an easier week and rebuild with smaller weight jumps or a different repetition range. Muscles do not need confusing, so keep your main exercises for 6 to 12 weeks. Progress naturally slows with experience, and one extra repetition still counts.

- id: results-timeline
  topic: strength
  questions:
    - how long until i see results
    - when will my body change
    - one month of gym no change
    - how soon will i get fit
    - is my workout working
    - result kab dikhega
  answer: >-
    Most women feel results, such as better energy and sleep, within 2 to 3 weeks, get stronger within 4 to 6, and see visible changes after 8 to 12. Early gains come from your nerves learning the movements, so they are real even when the mirror looks the same. Compare your logs month to month, not day to day.

- id: posture
  topic: strength
  questions:
    - how to improve posture
    - rounded shoulders
    - desk job stiffness
    - sitting all day
    - exercises for slouching
    - posture kaise theek kare
  answer: >-
    There is no single perfect posture, and changing position often helps more than sitting rigidly upright. Stand and move for two minutes every 30 to 60 minutes, and raise your screen to eye level. Rows, wall slides and bridges twice a week build the strength to sit comfortably. See a physiotherapist for ongoing pain, tingling or numbness.

- id: joint-strength
  topic: strength
  questions:
    - how can i strengthen my knees
    - are squats bad for knees
    - is running hard on the joints
    - should my knees go past my toes
    - is lifting bad for the back
    - how to keep joints healthy as i age
  answer: >-
    Squats, lifting and running do not wear out healthy joints; built up gradually, they make them stronger. Train your thighs, glutes and core twice a week with moves such as squats, step-ups and bridges. Warm up, add weight slowly and keep good form. It is fine for your knees to pass your toes.

- id: checking-form
  topic: strength
  questions:
    - how do i know if my form is correct
    - no trainer to check my technique
    - should i film my lifts
    - do i need a mirror to exercise
    - does form have to be perfect
    - common beginner mistakes in the gym
    - form or heavier weight, what matters more
    - what is ego lifting
    - what does neutral spine mean
    - how to learn a new exercise by myself
    - am i doing excercises the right way
    - form sahi hai ya nahi kaise pata kare
  answer: >-
    To check your form, film a light set from the side and compare it with a demonstration. Look for a controlled pace, a full range and a neutral spine, meaning its natural curve. Your last repetition should resemble the first; swinging a weight that is too heavy is ego lifting. Fix one thing at a time, as form needs to be steady, not perfect.
