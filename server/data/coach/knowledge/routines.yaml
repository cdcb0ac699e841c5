- id: short-workout
  topic: routines
  questions:
    - give me a 15 minute workout
    - quick 10 minute routine
    - '5 minute workout idea'
    - i have only 20 minutes, what should i do
    - does the 7 minute workout work
    - short full body session
    - something fast before office
    - what are exercise snacks
    - mini workouts through the day
    - express routine for a busy day
    - quik routine for today
    - '10 minute ki exercise batao'
  answer: >-
    For a quick full-body session, march for a minute, then repeat 10 squats, 8 push-ups against a counter, 10 glute bridges, 6 reverse lunges a side and a 20-second plank. One round takes about five minutes, so do as many as your time allows. Single rounds spread through the day, sometimes called exercise snacks, count just as well.
  variants:
    - when: { fitnessLevel: [intermediate, advanced] }
      text: >-
        Add a loaded backpack or use floor push-ups and split squats.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Once your clinician agrees, go gently and swap the plank and bridges for bird dogs.

- id: office-workout
  topic: routines
  questions:
    - exercises i can do at the office
    - desk workout
    - chair exercises at work
    - lunch break workout without sweating
    - how to exercise in formal clothes
    - discreet moves for my cubicle
    - wfh workout between meetings
    - seated exercises during calls
    - is a standing desk worth it
    - '9 hours in office, what can i do there'
    - ofice exercise ideas
    - office me baithe baithe exercise
  answer: >-
    For an office workout without sweat, do 10 chair sit-to-stands, 10 desk push-ups, 15 calf raises and 10 shoulder-blade squeezes, two or three times a day. Use a chair without wheels. On calls, try seated leg extensions or pace about, and walk for ten minutes at lunch. A standing desk helps you change position, but it is not exercise.

- id: hotel-workout
  topic: routines
  questions:
    - hotel room workout
    - exercise on a work trip
    - hotel has no gym
    - workout in a tiny room
    - what fitness gear should i pack
    - the hotel gym has only a few dumbbells
    - routine for business travel
    - exercise in my pg room with no space
    - workout with just a suitcase and a bed
    - staying at a guest house, how to train
    - hotle workout no equipment
    - hotel me exercise kaise kare
  answer: >-
    A hotel or small-room workout needs only a mat's worth of floor. Do three rounds of 12 squats, 10 push-ups against the desk, 8 split squats a side, 12 rows with your bag and a 30-second side plank. It takes about 20 quiet minutes. A resistance band packs easily, and two sessions a week maintain your strength on a trip.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Once your clinician agrees, keep the bag light and plank from your knees.

- id: morning-routine
  topic: routines
  questions:
    - gentle morning exercises
    - stretches after waking up
    - what should a healthy morning look like
    - '5 minute wake up flow'
    - exercises i can do in bed
    - how to start my day well
    - morning mobility sequence
    - something simple before my bath
    - best thing to do first thing in the morning
    - easy moves to feel fresh on waking
    - mornig routine ideas
    - subah uthkar kya kare
  answer: >-
    A good start to the morning can take five minutes. Stretch long in bed and rock your knees from side to side, then do eight each of cat-cow, arm circles, hip circles and slow squats. Add a glass of water, some daylight and a breakfast with protein. Tie it to something fixed, such as the kettle, and there is no need to rise at five.

- id: bedtime-stretching
  topic: routines
  questions:
    - stretches before bed
    - bedtime yoga
    - night time stretching routine
    - yoga poses for better sleep
    - is legs up the wall useful
    - gentle moves to unwind in the evening
    - relaxing stretch after a long day
    - can i stretch right before sleeping
    - '10 minute wind down flow'
    - asanas to do at night
    - bed time streches
    - sone se pehle kaunsa yoga kare
  answer: >-
    Gentle stretching before bed can help you unwind. In dim light, spend about a minute each in child's pose, cat-cow, a lying twist on both sides and reclined butterfly, then rest with your legs up the wall for three minutes. Breathe out for longer than you breathe in, and keep every stretch easy, as the aim is to relax.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        After about 16 weeks, choose seated or side-lying positions instead of lying flat.

- id: weekend-only-training
  topic: routines
  questions:
    - can i work out only on weekends
    - is two days a week enough
    - weekend warrior good or bad
    - only free on saturday and sunday
    - is once a week gym of any use
    - minimum exercise to stay healthy
    - least i can do to maintain muscle
    - can i lift two days in a row
    - weekdays are impossible for exercise
    - is one long session as good as many short
    - wekend only workouts
    - sirf sunday ko exercise kare to chalega
  answer: >-
    Exercising on only one or two days a week brings much the same health benefit as spreading the same minutes out. Two full-body sessions build strength, and even one maintains it. On back-to-back days, make one mostly strength and the other a long walk, ride or sport. Build up gradually, and add short weekday walks where you can.

- id: twice-a-day
  topic: routines
  questions:
    - can i work out twice a day
    - yoga in the morning and gym in the evening
    - are two a days ok
    - can i split my workout into two halves
    - morning run and evening weights
    - how many hours between two sessions
    - is a double session better for results
    - walk and gym on the same day
    - zumba and strength both in one day
    - will two workouts give faster results
    - excercise 2 times daily good or bad
    - din me do baar exercise kar sakte hai
  answer: >-
    Two sessions a day are fine when one is easy, such as a walk or yoga plus strength training, and splitting one workout in half works too. Two hard sessions rarely speed up results. Leave about six hours between demanding ones, eat enough for both and keep a weekly rest day. Cut back if your sleep, mood or periods change.

- id: family-exercise
  topic: routines
  questions:
    - how to exercise with a toddler around
    - workouts i can do with my kids
    - family fitness ideas
    - can my teenage daughter lift weights
    - exercise with my husband as a couple
    - my child climbs on me during workouts
    - active games for the whole family
    - how much exercise do children need
    - stroller walks count or not
    - no childcare, how do i train
    - excercise with childern at home
    - bachcho ke saath exercise kaise kare
  answer: >-
    Exercising with family works best as play: dance, cycle, play tag or badminton, or walk briskly with the pram. With a toddler, do five-minute rounds of squats and animal walks, and keep weights out of reach. School-age children need about an hour of activity a day, and supervised lifting is safe for teenagers. Talk about fun and strength, not weight.

- id: older-beginners
  topic: routines
  questions:
    - exercise for my 65 year old mother
    - safe workouts for seniors
    - how can my elderly mum get stronger
    - is chair yoga useful for older people
    - starting exercise at 60
    - how to prevent falls in old age
    - should my grandmother lift weights
    - what is sarcopenia
    - fitness after retirement
    - how to keep muscle in my seventies
    - senior citizen excercise
    - buzurgo ke liye exercise
  answer: >-
    Older adults gain strength at any age, which counters sarcopenia, the loss of muscle with age, and helps prevent falls. Start with a daily walk, plus chair sit-to-stands, wall push-ups and band rows twice a week. Practise balance beside a counter on three days, and include protein at each meal. Check with a doctor first after falls or with heart or bone conditions.

- id: fitness-challenges
  topic: routines
  questions:
    - do 30 day challenges work
    - is 75 hard a good idea
    - '100 squats a day challenge'
    - are youtube workouts effective
    - two week ab challenge results
    - should i follow an influencer programme
    - '21 day transformation real or not'
    - is a daily plank challenge useful
    - random online videos or a proper plan
    - how to tell if fitness advice online is reliable
    - '30 days chalenge for beginners'
    - youtube dekh kar exercise kare kya
  answer: >-
    Fitness challenges and online videos can start a habit, but they will not transform your body in a few weeks. Choose ones with rest days, easier options and gradual progress, and repeat workouts so that you can see improvement. Skip all-or-nothing rules like 75 Hard, and distrust anyone who promises spot reduction or sells a quick fix.

- id: teen-fitness
  topic: routines
  questions:
    - is gym safe for teenagers
    - does lifting weights stunt height
    - right age to join a gym
    - can exercise increase height
    - i am 16, how should i get fit
    - do hanging exercises make you taller
    - should teens take protein powder
    - fitness tips for school girls
    - what should a teenage athlete eat
    - can i grow taller after 20
    - gym for teenagres
    - gym se height ruk jati hai kya
  answer: >-
    Supervised strength training is safe for teenagers and does not stunt growth. No exercise adds height either, which is mostly genetic. Aim for an hour of activity a day, learn technique with light weights and sleep 8 to 10 hours. Growing bodies need regular meals, with calcium and iron, instead of diets or supplements. Ritu sets no calorie deficit under 18.
