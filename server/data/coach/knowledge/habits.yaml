- id: habit-building
  topic: habits
  questions:
    - how to build a habit
    - how to be consistent
    - how long does a habit take
    - habit stacking
    - i start and quit every time
    - aadat kaise banaye
  answer: >-
    To build a habit, make it tiny and stack it on something you already do, like ten squats while the chai boils. Repeat it in the same place and tick it off. Habits take about two months on average to feel automatic, and missing a day makes no real difference. Start with one or two, then grow them.

- id: low-motivation
  topic: habits
  questions:
    - i have no motivation
    - feeling lazy today
    - how to motivate myself to exercise
    - cant get myself to start
    - not in the mood for gym
    - workout ka mann nahi hai
  answer: >-
    Low motivation is normal, and it usually arrives after you start, not before. Make the first step small: put on your shoes and move for five minutes, with full permission to stop. A favourite song or a friend helps. If you are truly exhausted, rest is okay. If nothing has felt enjoyable for two weeks, talk to a doctor.

- id: missed-workouts
  topic: habits
  questions:
    - i missed my workouts this week
    - broke my streak
    - fell off track
    - should i make up a skipped session
    - feel bad for skipping
    - workout miss ho gaya
  answer: >-
    Missing a few workouts does not undo your progress, and there is no need to double up. Fitness holds well for about two weeks. Simply do the next planned session, or a ten-minute version if that feels easier. Notice what got in the way and adjust for it. Coming back is the skill that matters, and you are using it now.

- id: restarting
  topic: habits
  questions:
    - how to restart after a long break
    - back to gym after months
    - will i lose muscle if i stop
    - lost all my fitness
    - starting again
    - gap ke baad dobara kaise shuru kare
  answer: >-
    After a long break, restart with about half your previous weights and sets, two or three times a week, and build back over 4 to 6 weeks. Strength returns much faster than it first came, and unused muscle never turns into fat. Expect some soreness in the first week. Finishing with energy to spare makes the next session easier.

- id: no-time
  topic: habits
  questions:
    - no time to exercise
    - is a 10 minute workout enough
    - busy mum fitness
    - quick workout for working women
    - fit exercise around kids and job
    - exercise ke liye time nahi milta
  answer: >-
    Ten minutes of exercise is enough to be worthwhile, and short bouts add up through the day. Try three rounds of squats, push-ups and rows, or a brisk walk during a call. Two 20-minute strength sessions a week are enough to get stronger. Put them in your calendar and ask for cover at home, because your health deserves that time.

- id: goal-setting
  topic: habits
  questions:
    - how to set fitness goals
    - realistic goals
    - where do i begin getting healthy
    - too many things to change
    - what should i focus on first
    - goal kaise set kare
  answer: >-
    Good fitness goals describe actions that you control, such as three 20-minute walks a week or protein at breakfast. Choose one or two that you feel at least 80% sure you can do, and decide when and where. Review after two weeks, making them easier or harder as needed. Small goals that you meet build more confidence than big ones.

- id: gym-anxiety
  topic: habits
  questions:
    - i feel shy at the gym
    - gym anxiety
    - people stare at me in the gym
    - intimidated by the weights section
    - embarrassed to exercise
    - gym jane me sharam aati hai
  answer: >-
    Gym nerves are very common and usually fade after a few visits. Go at a quiet time with a plan of four exercises, and take a friend or headphones. Staff are there to show you the machines, and to act if anyone makes you uncomfortable. You belong there as much as anyone, and home workouts count just as much.

- id: body-image
  topic: habits
  questions:
    - i keep comparing myself to others
    - body confidence
    - relatives comment on my weight
    - instagram makes me feel unfit
    - how to feel better about my body
    - log mere wajan par comment karte hai
  answer: >-
    Your body deserves respect as it is today, and comparisons or comments say nothing about your worth. Mute accounts that leave you feeling worse, and keep a ready line such as "I would rather not discuss my weight". Note one thing your body did well each day. If these thoughts take over or change how you eat, a counsellor can help.

- id: slow-progress
  topic: habits
  questions:
    - progress is so slow
    - feel like quitting my fitness plan
    - discouraged with results
    - is all this effort worth it
    - my friend is getting faster results
    - mehnat ka fal nahi mil raha
  answer: >-
    Slow progress is still progress, and feeling discouraged is a normal part of it. Your heart, blood sugar and strength improve even when the mirror is quiet. Compare today with 4 to 8 weeks ago in energy, sleep and repetitions. Then pick one small thing for this week, such as a daily walk, and let that be enough.

- id: boredom
  topic: habits
  questions:
    - bored of my workouts
    - i hate exercise
    - how to make fitness fun
    - same routine is dull
    - find exercise i enjoy
    - exercise boring lagti hai
  answer: >-
    If exercise bores you, change the activity before blaming yourself. Try dance, badminton, swimming, a class or walks with a friend, and save a favourite podcast just for moving. Keep 2 or 3 main strength exercises so that you can see progress, and swap the rest every month. Enjoyment is one of the best predictors of sticking with it.

- id: weekends
  topic: habits
  questions:
    - i ruin my diet on weekends
    - all or nothing mindset
    - '80 20 rule'
    - good all week then slip
    - perfectionism with diet
    - weekend par diet bigad jati hai
  answer: >-
    Weekends go more smoothly when weekdays are not too strict. Aim for nourishing meals about 80% of the time, and plan the meals out that you look forward to. Keep two anchors on Saturday and Sunday, such as your usual breakfast and a walk. Nothing is ruined by one meal, so there is no need to wait for Monday.

- id: smoking
  topic: habits
  questions:
    - does smoking affect fitness
    - will i gain weight if i quit smoking
    - vaping and exercise
    - how to quit cigarettes
    - hookah harm
    - smoking kaise chhode
  answer: >-
    Stopping smoking is among the best things you can do for your fitness, fertility and bones, and breathing often improves within 2 to 12 weeks. Some people gain a few kilograms, which is far outweighed by the benefits. A brisk five-minute walk takes the edge off cravings. A doctor or quitline can greatly improve your chances, including with hookah or vapes.

- id: health-checks
  topic: habits
  questions:
    - which blood tests should women get
    - annual health check up
    - cervical screening
    - when to see a dietitian
    - do i need a doctor before exercising
    - kaunse test karwane chahiye
  answer: >-
    Useful health checks for women include blood pressure, blood sugar, cholesterol and haemoglobin, with thyroid, B12 or vitamin D when symptoms suggest them. Ask when cervical screening starts for you, usually at 25 to 30, and breast screening, from 40 to 50. Most people can begin gentle exercise straight away; check first if you have heart, kidney or metabolic disease.
