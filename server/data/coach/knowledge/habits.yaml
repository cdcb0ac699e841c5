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

- id: cold-mornings
  topic: habits
  questions:
    - too cold to get out of bed and exercise
    - how to stay active in winter
    - cant leave my blanket for a morning walk
    - dark mornings kill my motivation
    - winter workout tips
    - i stop exercising every december
    - what to wear for a cold weather run
    - is it ok to exercise in the cold
    - i keep snoozing my workout alarm
    - foggy and freezing outside, dont feel like going
    - wintr laziness
    - thand me exercise ka mann nahi karta
  answer: >-
    Cold, dark mornings are hard for everyone, so make starting easier. Lay out warm layers the night before, put the alarm across the room and switch on a bright light. Promise yourself just five minutes indoors, and warm up for longer than usual. Moving your workout to lunchtime or the evening for the winter is just as good.

- id: rainy-days
  topic: habits
  questions:
    - it is raining so i cant go for my walk
    - how to get steps indoors
    - monsoon workout
    - rainy day exercise ideas
    - does walking inside the house count
    - stuck at home, how to stay active
    - rains always break my routine
    - is spot marching useful
    - indoor alternative to my run
    - roads are waterlogged, no gym today
    - indor walking workout
    - barish me walk kaise kare
  answer: >-
    On rainy days, indoor movement counts just as much. Walk the corridor or a mall, march on the spot during a show, climb dry stairs or dance to five songs; ten minutes gives about 1,000 steps. Keep your usual time so that the habit survives the monsoon. Stay in during lightning, and avoid wading through flood water.

- id: after-work
  topic: habits
  questions:
    - no energy to exercise after work
    - once i sit on the sofa i never get up
    - i plan evening gym and always cancel
    - long commute leaves nothing for workouts
    - how to make myself train after office
    - mentally drained by 7 pm, should i still go
    - evening workouts never happen
    - by the time i reach home i dont feel like it
    - meetings run late and i skip the gym
    - how to get going after a long workday
    - to tired after ofice for gym
    - office ke baad gym jane ki himmat nahi hoti
  answer: >-
    After office hours, tiredness is often more mental than physical, and moving usually lifts it. Have a snack around 4 or 5 pm, change before you sit down and commit to only ten minutes. If you still feel flat, stop with a clear conscience. When evenings keep falling through, try lunchtime, the weekend or walking part of your commute.

- id: comparison
  topic: habits
  questions:
    - everyone in class is fitter than me
    - my friend lifts more than i do
    - i am the slowest in my running group
    - why do others progress faster
    - transformation photos make me feel behind
    - how to stop comparing my fitness
    - my husband loses weight faster than me
    - my sister eats anything and stays slim
    - strava makes me feel slow
    - i used to be so much fitter in college
    - always compairing with gym girls
    - sab mujhse zyada fit hai
  answer: >-
    Comparing is natural, but you cannot see other people's genes, years of practice, free time or edited photos. Bodies respond at different speeds to the same plan, and yours benefits even if you finish last. Pick one measure of your own, such as push-ups or a walk time, and compare it with last month. Mute any feed that discourages you.

- id: rewards
  topic: habits
  questions:
    - how should i reward myself
    - non food rewards for fitness
    - is it ok to treat myself after a workout
    - reward ideas for hitting my goal
    - do rewards help build habits
    - how to celebrate a milestone
    - what is temptation bundling
    - i always reward gym with dessert
    - small incentives to keep going
    - what are non scale victories
    - rewrad system for workouts
    - khud ko kya reward du
  answer: >-
    Rewards work best when they are small, immediate and tied to showing up, not to the scale. Save a favourite show or podcast for workouts, tick a calendar, or put money in a jar towards new kit or a massage. Celebrate wins such as easier stairs, too. Enjoy dessert when you want it, as food never has to be earned.

- id: not-sporty
  topic: habits
  questions:
    - i am not a sporty person
    - i was always bad at pt in school
    - fitness is not for people like me
    - i have no coordination
    - never played any sport in my life
    - i am too unfit to even begin
    - i feel clumsy when i exercise
    - not the gym type at all
    - can a total couch potato get fit
    - do i need to be athletic to work out
    - im just not atheletic
    - main sporty nahi hu
  answer: >-
    You do not need to be sporty to get fit, and school games say little about what you can do now. Walking, strength training and yoga need no talent or competition, and coordination comes with practice. Start with ten minutes, three times a week, in private if you prefer. The least active people gain the most from a small start.

- id: first-class
  topic: habits
  questions:
    - nervous about my first fitness class
    - what to expect in a first yoga class
    - what if i cant keep up in class
    - first zumba class tomorrow, any tips
    - where should i stand in a group class
    - is it ok to take breaks during a class
    - joining a class alone
    - i wont know any of the steps
    - what should i bring to a trial class
    - do i need to be fit before joining a batch
    - frist spin class advice
    - pehli baar class ja rahi hu
  answer: >-
    For your first class, choose a beginner session, arrive ten minutes early and tell the instructor that you are new, along with any health needs. Bring water and a towel, and stand where you can see. Take easier options or a break whenever you like. Everyone misses steps at first, so give it three visits before you decide.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Tell the instructor about your pregnancy or recent birth, or choose a specialist class.

- id: accountability
  topic: habits
  questions:
    - how do i stay accountable
    - does a workout buddy help
    - my gym partner quit
    - i cant exercise alone
    - how to find a fitness friend
    - should i tell people my goals
    - i only show up if someone is waiting
    - is a walking group a good idea
    - how to be disciplined without a trainer
    - motivation vs discipline
    - need acountability partner
    - akele exercise nahi hoti
  answer: >-
    Accountability makes exercise easier than relying on discipline alone. Fix a time with a friend, book a class or join a walking group, or simply message someone after each session. Tell them the specific plan, such as Monday and Thursday at seven, and review your log weekly. Keep a short solo version ready for days when your partner cancels.

- id: unsupportive-family
  topic: habits
  questions:
    - my family doesnt support my fitness
    - in laws think gym is a waste of time
    - i feel guilty taking time for myself
    - mom guilt about working out
    - friends tease me for eating healthy
    - how to get my husband on board
    - parents say girls shouldnt go to the gym
    - is it selfish to exercise when there is housework
    - people at home make fun of my workouts
    - how to ask family for workout time
    - no suport at home for exercise
    - ghar wale gym jane nahi dete
  answer: >-
    Looking after your health is not selfish, and it is hard when people close to you do not see that. Explain why it matters to you, and ask for one specific thing, such as 30 minutes on three mornings. Inviting them on a walk often softens doubts. Home workouts or a women's class can be a start, and one supportive friend helps.

- id: busy-periods
  topic: habits
  questions:
    - how to stay fit during exams
    - deadline week, routine has collapsed
    - guests at home and no time for myself
    - how to keep habits when life is hectic
    - shifting house, cant follow my plan
    - what is the bare minimum on crazy days
    - studying all day for upsc, how to stay active
    - should i pause workouts in a busy month
    - caring for a parent and my routine is gone
    - new job has thrown off my schedule
    - exam time fitnes tips
    - exam ke time exercise kaise kare
  answer: >-
    In exams, deadlines and other hectic weeks, shrink your routine instead of dropping it. Choose a minimum, such as a ten-minute walk, regular meals and a protected bedtime. One short strength session a week holds most of your progress, and movement breaks help concentration. Pick a date to return to your usual plan, with nothing to make up.

- id: wedding-fitness
  topic: habits
  questions:
    - how to get fit for my wedding
    - bridal fitness plan
    - wedding in three months, where do i start
    - want to look good in my lehenga
    - pre wedding workout routine
    - what to do in the week before a big event
    - getting in shape for a beach holiday
    - cousins marriage is coming, want to feel fit
    - bride to be diet tips
    - how early should i start before the big day
    - briadal glow up plan
    - shaadi se pehle fit kaise ho
  answer: >-
    For a wedding or other big event, three months is enough to feel stronger and see some change. Do three strength sessions a week, walk daily, eat regular meals with protein and protect your sleep. Have your outfit fitted to you, not the other way round. In the final week, try nothing new, and skip cleanses and crash diets.
