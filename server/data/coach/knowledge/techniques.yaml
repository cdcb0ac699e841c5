- id: rpe
  topic: techniques
  questions:
    - what is rpe
    - rpe meaning
    - what does rpe 8 mean
    - reps in reserve
    - what is rir in lifting
    - rate of percieved exertion
    - how do i rate my effort out of 10
    - my programme says rpe 7, no idea what that is
    - difference between rpe and rir
    - kindly explain the rpe scale
    - how to judge how hard a set was
    - rpe kya hota hai
  answer: >-
    RPE, or rate of perceived exertion, is how hard an effort feels from 1 to 10. In lifting, RPE 8 means you could have done two more repetitions, also called two reps in reserve (RIR), and 10 means none. Most sets belong at 7 or 8. For cardio, 3 to 4 is easy conversation and 8 allows only a few words.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Stay around 6 or 7 while you learn the movements.

- id: supersets
  topic: techniques
  questions:
    - what are supersets
    - superset meaning
    - how do i do a super set
    - are supersets better than straight sets
    - which exercises can i pair back to back
    - my trainer wrote a1 a2, what does it mean
    - do supersets save time
    - supersets for beginers
    - what is a giant set or tri set
    - how much rest after a superset
    - is supersetting good for ladies
    - superset kaise karte hai
  answer: >-
    A superset is two exercises done back to back, followed by a rest; three or more make a tri-set or giant set. Pair different muscles, such as a row with a push-up, then rest 60 to 90 seconds. You build about as much muscle as with straight sets in roughly a third less time. Do your heaviest lifts on their own.

- id: drop-sets
  topic: techniques
  questions:
    - what is a drop set
    - dropset meaning
    - are drop sets good for muscle growth
    - how much weight to drop in a dropset
    - should i do drop sets on every exercise
    - what are pyramid sets
    - trainer keeps reducing the weight without rest, why
    - drop sets vs normal sets
    - what is rest pause training
    - do begginers need drop sets
    - reverse pyramid training explained
    - drop set kya hota hai
  answer: >-
    A drop set means finishing a hard set, cutting the weight by about a quarter and continuing without rest. Rest-pause keeps the weight and adds a few repetitions after 20 seconds, while pyramid sets change the weight each set. All build about the same muscle as normal sets. Use them on one or two machine or dumbbell exercises a session.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Normal sets are all you need for your first six months.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Leave these for later, and stop each set well before you strain.

- id: deload
  topic: techniques
  questions:
    - what is a deload week
    - deload meaning
    - how often should i deload
    - how do i do a deload
    - will i lose strength in a de-load
    - been lifting hard for 8 weeks, time for a light week
    - deload or full week off
    - should i cut weight or sets when deloading
    - do beginners need deloads
    - is a planned easy week necessary
    - can i deload in my period week
    - deload kab karna chahiye
  answer: >-
    A deload is a planned easy week that lets fatigue clear. Keep your usual exercises, do about half the sets and use 10 to 20% less weight. Take one every 6 to 8 weeks of hard training, or when your lifts slip for several sessions. You will not lose strength, so eat normally and return to your usual loads afterwards.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        In your first months, holidays and busy weeks usually provide enough of a break.

- id: tempo
  topic: techniques
  questions:
    - what is tempo in lifting
    - should i lift slow or fast
    - what does 3 1 1 tempo mean
    - time under tension
    - are slow reps better
    - what is the eccentric part of a rep
    - what are negatives in the gym
    - how many seconds should one rep take
    - concentric vs eccentric
    - do pause reps help
    - i rush through my reps, does speed matter
    - reps dheere kare ya tez
  answer: >-
    Tempo is the speed of a repetition, which sets its time under load: 3-1-1 means three seconds lowering, a one-second pause and one second lifting. Lowering is the eccentric, or negative, and lifting is the concentric. About two seconds down and a strong lift suits most exercises. Very slow reps build no more muscle, but they make a light weight harder.

- id: training-to-failure
  topic: techniques
  questions:
    - should i train to failure
    - what does going to failure mean
    - is muscle failure needed for growth
    - do i have to lift till i cant do another rep
    - is it bad to hit failure every set
    - what is technical failure
    - gym bro says last set must be till failure
    - how close to failure should i go
    - training till failiure good or bad
    - should i stop a set before i am fully spent
    - is failure safe without a spotter
    - failure tak set karna zaruri hai kya
  answer: >-
    Training to failure means continuing a set until you cannot complete another repetition with good form, and it is not needed. Stopping 1 to 3 repetitions short builds about as much strength and muscle with less fatigue. Try it occasionally on a machine or a curl to learn your limit, and never on barbell squats or bench presses without safety bars.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        For now, stay three or more repetitions short and keep breathing.

- id: workout-splits
  topic: techniques
  questions:
    - what is a workout split
    - full body or split
    - what is push pull legs
    - ppl vs upper lower
    - is a bro split good for women
    - one body part per day is ok or not
    - which muscles should i train together
    - best 4 day split
    - how to divide muscle groups across the week
    - how many leg days a week
    - chest monday back tuesday, is that the right way
    - kis din kaunsa body part kare
  answer: >-
    A split is how you divide muscle groups across the week. Full body suits two or three days, upper and lower suits four, and push, pull, legs suits five or six. Results are similar when weekly sets are equal, so pick the one that fits your days. Training each muscle, legs included, about twice a week is a good aim.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Full body is the simplest start, and a missed day matters less.

- id: circuits
  topic: techniques
  questions:
    - are circuits good for fat loss
    - how do i make my own circuit
    - circuit vs straight sets
    - how many rounds in a circuit
    - is circuit training cardio or strength
    - what is a bootcamp workout
    - going station to station with no rest, is it effective
    - curcuit workout benefits
    - how much rest between rounds
    - can circuits build muscle
    - circuit training kya hoti hai
  answer: >-
    Circuit training is a series of exercises done one after another with little rest, so it works both your muscles and your heart. Choose five, such as squats, push-ups, rows, bridges and marching. Do 40 seconds each, rest a minute after the round, and complete 3 or 4 rounds. It saves time, though longer rests are better for building maximum strength.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Leave out jumps and keep to a pace at which you can talk.

- id: emom-amrap
  topic: techniques
  questions:
    - what is emom
    - what does amrap mean
    - emom vs amrap
    - every minute on the minute workout
    - as many rounds as possible
    - the class board said 12 min amrap
    - how do i pace an emom
    - give an example of an emom
    - what does for time mean in a wod
    - are emoms ok for beginners
    - e.m.o.m full form
    - emom ka matlab kya hai
  answer: >-
    EMOM means every minute on the minute: do a set, such as ten squats, and rest for what remains of that minute. AMRAP means as many rounds, or reps, as possible in a fixed time, while "for time" means finishing set work quickly. Start with 8 to 10 minutes at a steady pace, and cut the repetitions when your form slips.

- id: tabata
  topic: techniques
  questions:
    - what is tabata
    - tabata meaning
    - is a 4 minute tabata enough
    - '20 seconds on 10 seconds off'
    - tabata vs hiit difference
    - which moves work for tabata
    - how many rounds is one tabata
    - does tabata burn more fat
    - tabatha workout
    - how to set a tabata timer
    - youtube tabata videos, are they effective
    - tabata kya hota hai
  answer: >-
    Tabata is a four-minute form of HIIT: 20 seconds of very hard work and 10 seconds of rest, repeated eight times. It builds fitness quickly but uses few calories, as it is so short. Warm up first, choose simple moves such as cycling or fast squats, and do it once or twice a week. With a heart condition, ask your doctor first.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Start with 20 seconds brisk and 40 seconds easy instead.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Stay with moderate, low-impact effort until your clinician clears more.

- id: compound-isolation
  topic: techniques
  questions:
    - compound vs isolation
    - what is a compound exercise
    - what are isolation moves
    - are compound lifts enough
    - which order should i do my exercises in
    - big lifts first or small ones
    - what are accessory exercises
    - do i need curls if i already row
    - multi joint movements meaning
    - what are the big three lifts
    - compund exercises examples
    - compound exercise kya hoti hai
  answer: >-
    Compound exercises move several joints at once, like squats, deadlifts, presses and rows. Isolation or accessory exercises move one, like curls and leg extensions. Compounds train the most muscle in the least time, so put 2 to 4 of them first, while you are fresh. Then add one or two isolation moves for areas you care about.

- id: one-rep-max
  topic: techniques
  questions:
    - what is 1rm
    - one rep max meaning
    - how do i calculate my max lift
    - what does pr mean in the gym
    - should i test my one rep max
    - programme says 70 percent of 1rm
    - what is a pb in lifting
    - estimate my max from 10 reps
    - how often to max out
    - is maxing out safe
    - '1 rep maximum formula'
    - one rep max kaise nikale
  answer: >-
    Your one-rep max, or 1RM, is the heaviest weight you can lift once, and a PR or PB is any personal best. You can estimate it without testing: a weight you can just lift ten times is about 75% of it, and five times about 87%. Test only with solid technique, a full warm-up and a spotter or safety bars, and not with high blood pressure.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Leave maximum lifts until you have recovered from the birth and your clinician agrees.

- id: gym-terms
  topic: techniques
  questions:
    - what is a rep
    - what does set mean in exercise
    - what does 3x10 mean
    - difference between sets and reps
    - what is training volume
    - gym lingo explained
    - what is a working set
    - i dont understand gym words
    - '3 sets of 12 means what exactly'
    - basic workout terminology
    - rep aur set ka matlab kya hai
  answer: >-
    A rep, or repetition, is one complete movement, and a set is a group of reps followed by a rest, so 3x10 means three sets of ten. Working sets are the challenging ones after your warm-up. Volume is how many of those you do for a muscle each week, load is the weight, and hypertrophy simply means muscle growth.

- id: mind-muscle
  topic: techniques
  questions:
    - what is mind muscle connection
    - should i feel the muscle working
    - i only feel rows in my arms
    - do i need activation exercises
    - is the pump important
    - does the burn mean it is working
    - i feel squats only in my thighs, is that wrong
    - how to engage the right muscle
    - mind muscle conection real or myth
    - does squeezing at the top help
    - cant feel my back in lat pulldowns
    - muscle feel nahi hota exercise me
  answer: >-
    The mind-muscle connection means focusing on the muscle you are working. It may help a little on small exercises, but muscles still grow when you cannot feel them, and neither the burn nor the pump measures progress. Try a lighter warm-up set with slow lowering and a one-second squeeze. On big lifts, think about moving the weight well instead.

- id: range-of-motion
  topic: techniques
  questions:
    - what is range of motion
    - full reps or half reps
    - do partial reps count
    - how deep should a squat be
    - what does rom mean in gym
    - is going below parallel necessary
    - my heels lift when i squat low
    - heavier with short range or lighter with full
    - are pulses effective
    - do i need to lock out each rep
    - full range of motoin benefits
    - squat me kitna neeche jana chahiye
  answer: >-
    Range of motion, or ROM, is how deep or far you move in each repetition. A full, controlled range usually builds more muscle and flexibility than half reps or pulses, even with a lighter weight. In squats, go as deep as is comfortable with your feet flat; a wider stance or slightly raised heels often helps. Bodies differ, and depth improves with practice.

- id: isometrics
  topic: techniques
  questions:
    - what are isometric exercises
    - how long should i hold a plank
    - are wall sits useful
    - do static holds build muscle
    - is a 5 minute plank worth it
    - isometric vs normal reps
    - i can only plank for 20 seconds
    - good plank time for a woman
    - benefits of holding a position
    - isometrics meaning
    - how to increase my plank time
    - plank kitni der karna chahiye
  answer: >-
    Isometric exercises work a muscle without movement, as in a plank or wall sit. Two or three holds of 20 to 60 seconds are enough, and ten seconds is a fine start. Add five seconds a week, then choose a harder version instead of holding for minutes. Keep breathing throughout, as holding your breath raises blood pressure, and combine holds with moving exercises for all-round strength.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Use an incline or your knees, and stop if your belly domes.

- id: plyometrics
  topic: techniques
  questions:
    - what are plyometrics
    - is jump training good for women
    - how to start box jumps
    - what does plyo mean
    - how do i become more explosive
    - how to land softly from a jump
    - how to jump higher
    - are jump squats necessary
    - power training vs strength
    - how many jumps per session
    - plyometrix for beginners
    - jumping wali exercise ke fayde
  answer: >-
    Plyometrics are quick jumping and hopping exercises that build power and help your bones. Begin with 20 to 40 small hops or low jumps, twice a week, after a warm-up. Land softly with bent knees in line with your toes, and step down from boxes. Ask a physiotherapist first if you have osteoporosis, joint trouble or bladder leaks.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Leave jump training out in pregnancy and for at least 12 weeks after birth, until your clinician agrees.

- id: uneven-strength
  topic: techniques
  questions:
    - one arm is stronger than the other
    - my left side is weaker
    - how to fix a muscle imbalance
    - what are unilateral exercises
    - one glute is bigger than the other
    - should i do extra reps on my weak side
    - are single leg exercises better
    - bar tilts to one side when i press
    - right leg does all the work
    - is uneven strength normal
    - muscle imbalence correction
    - ek side zyada strong hai
  answer: >-
    Having one stronger side is normal. Unilateral exercises, which work one arm or leg at a time, help even it out: try split squats, single-arm rows and dumbbell presses. Start with the weaker side and match its repetitions on the other, for 8 to 12 weeks. Sudden weakness on one side is different, and is an emergency.

- id: grip-strength
  topic: techniques
  questions:
    - how to improve grip strength
    - my grip gives out before my legs
    - dumbbells slip from my hands
    - what is a farmers carry
    - do dead hangs help
    - forearms tire first in deadlifts
    - are hand grippers useful
    - cant hold the bar for long
    - why does grip strength matter
    - how to build wrist and forearm strength
    - cant open jars, want a stronger grip
    - pakad mazboot kaise kare
  answer: >-
    To build grip strength, finish two workouts a week with farmer's carries, walking with a heavy weight in each hand, or dead hangs from a bar. Do three rounds of 20 to 40 seconds. Chalk helps with sweaty palms, and straps let your legs keep working when your forearms tire first. Expect a difference within about six weeks.

- id: bulking-cutting
  topic: weight
  questions:
    - what is bulking and cutting
    - should i bulk or cut first
    - what does a cut mean
    - do women need a bulking phase
    - how long should a cut last
    - clean bulk vs dirty bulk
    - what is a mini cut
    - everyone at gym talks about cutting season
    - when to switch from bulk to cut
    - is bulk and cut necesary
    - what is shredding
    - bulking cutting kya hota hai
  answer: >-
    Bulking means eating a little extra to build muscle, and cutting means eating a little less to lose fat while you keep lifting. Most women need neither, and progress well near maintenance with enough protein. If you try them, keep the change to about 200 to 400 kcal a day. End a cut if your periods, sleep or mood change.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Cutting is not suitable while pregnant or breastfeeding.

- id: calisthenics
  topic: techniques
  questions:
    - what is calisthenics
    - can bodyweight training build muscle
    - calisthenics vs weights
    - how to start calisthenics as a woman
    - how do i make bodyweight moves harder
    - calisthenics for beginners
    - is a park bar workout effective
    - how to learn a pistol squat
    - want to learn a handstand
    - calesthenics benefits
    - bodyweight squats have become easy, what next
    - calisthenics kaise shuru kare
  answer: >-
    Calisthenics is strength training with your own body weight, and it builds muscle well when sets are challenging. Start with squats, incline push-ups, rows under a low bar and planks, three times a week. Once 15 repetitions are easy, take a harder version, such as split squats. Skills like handstands and pistol squats take months of short, regular practice.

- id: crossfit-functional
  topic: techniques
  questions:
    - what is crossfit
    - is crossfit safe for women
    - what is functional training
    - what is hyrox
    - crossfit vs regular gym
    - should i join a crossfit box
    - is functional fitness better than weights
    - how to prepare for a hyrox race
    - can a beginner do cross fit
    - battle ropes and sled pushes, are they worth it
    - what is hybrid training
    - functional training kya hoti hai
  answer: >-
    Functional training uses whole-body moves such as lifting, carrying and pushing. CrossFit mixes these with barbells and fast intervals, and Hyrox is a race that alternates running with workout stations. They build strength and stamina together, with injury rates like other sports. Choose a coach who scales workouts, start with two sessions a week and put technique before speed. Dark urine or badly swollen muscles afterwards need urgent care.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Check with your clinician, and ask for a version without jumps or straining.

- id: gym-etiquette
  topic: techniques
  questions:
    - gym etiquette
    - unwritten rules of the gym
    - how do i ask to share a machine
    - what does working in mean
    - do i have to put the weights back
    - how to ask someone for a spot
    - what does a spotter do
    - what to pack in my gym bag
    - someone is hogging the squat rack
    - should i wipe the bench after use
    - gym ettiquete for newbies
    - gym me kya le jana chahiye
  answer: >-
    Gym etiquette is simple: put weights back, wipe benches, give lifters space and keep others out of your videos. If equipment is busy, ask how many sets are left or to work in, which means taking turns. Anyone can ask for a spotter, who stands ready to help with a heavy lift. Pack water, a towel, clean shoes and a lock.

- id: personal-trainer
  topic: techniques
  questions:
    - do i need a personal trainer
    - how to choose a good trainer
    - is pt worth the money
    - gym is pushing me to take personal training
    - red flags in a fitness trainer
    - how do i pick a gym
    - what certification should a trainer have
    - online trainer or in person
    - should i ask for a lady trainer
    - what to check before taking gym membership
    - how many pt sessions to learn the basics
    - personal trainer lena chahiye kya
  answer: >-
    A personal trainer is optional, though 4 to 6 sessions can teach you the basics quickly. Look for a recognised qualification and someone who asks about your health, explains things and asks before touching you. Walk away from shaming, crash diets or supplement selling. Choose a gym that is close and feels safe, and try a month before paying for a year.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Ask for a trainer with a prenatal and postnatal qualification.
