- id: cycle-phases
  topic: cycle
  questions:
    - what are the cycle phases
    - explain menstrual cycle
    - four phases
    - how do hormones change through the month
    - oestrogen and progesterone
    - periods ka cycle kaise chalta hai
  answer: >-
    The menstrual cycle has four phases: menstrual, follicular, ovulatory and luteal. Day 1 is the first day of real bleeding. Oestrogen then rises until ovulation, roughly 14 days before the next period, and progesterone leads the second half. Women experience these shifts very differently, so your own logs tell you more than any general chart.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Many hormonal methods stop ovulation, so these phases may not apply to you.

- id: cycle-syncing
  topic: cycle
  questions:
    - does cycle syncing work
    - should i train according to my cycle
    - phase based workouts
    - which phase am i strongest
    - do i need different exercise each phase
    - cycle ke hisab se workout kare kya
  answer: >-
    Cycle syncing, or matching workouts to your phases, is not necessary, because research finds only a trivial average effect of cycle phase on strength and endurance. Consistent training matters much more. Individual symptoms are real, though, so keep your usual plan and ease off on days you feel rough. Logging energy for three cycles will show whether you have a pattern of your own.

- id: period-training
  topic: cycle
  questions:
    - is it ok to exercise during periods
    - gym on period
    - can i lift weights while menstruating
    - running on day 2
    - which workout during chums
    - periods me exercise kar sakte hai
  answer: >-
    Exercise during your period is safe, including lifting and running, and it often lifts mood and eases mild cramps. Go by how you feel: keep your normal session, drop a set, or take a 20-minute walk. Resting on a heavy day costs you no progress. See a doctor if bleeding or pain regularly stops your usual activities.

- id: period-food
  topic: cycle
  questions:
    - what to eat during periods
    - menstrual phase foods
    - foods to avoid on period
    - can i eat curd or pickle in periods
    - period diet
    - periods me kya khana chahiye
  answer: >-
    During your period, eat regular meals with iron-rich foods such as dal, rajma, tofu and leafy greens, plus lemon or fruit for vitamin C. Warm khichdi, soup or ginger tea can be comforting. No food is off limits: pickle, curd, sour and cold foods do not harm your flow. Drink as usual and eat to your appetite.

- id: period-rest
  topic: cycle
  questions:
    - why am i so tired on my period
    - is it ok to rest on day 1
    - period fatigue
    - low energy during menses
    - skip workout because of period
    - periods me thakan kyu hoti hai
  answer: >-
    Feeling tired on your period is common, especially in the first two days, and resting is a perfectly good choice. Disturbed sleep and cramps both drain energy. Try an earlier night, regular meals and ten minutes of easy movement if it appeals. If you are exhausted every month or bleed heavily, ask a doctor to check your iron.

- id: period-yoga
  topic: cycle
  questions:
    - can i do yoga on my period
    - inversions during periods
    - yoga poses for menstruation
    - surya namaskar in periods
    - gentle stretches for period days
    - periods me yoga kar sakte hai
  answer: >-
    Yoga is safe during your period, and there is no good evidence that inversions or surya namaskar cause harm. Some traditions suggest skipping them, which is your choice. Child's pose, cat-cow, reclined butterfly and gentle twists feel good to many women. Hold each for 5 to 10 slow breaths, and leave out anything that feels uncomfortable.

- id: period-products
  topic: cycle
  questions:
    - can i swim on my period
    - menstrual cup for workouts
    - pad or tampon for gym
    - worried about leaks while exercising
    - how often to change pad
    - periods me swimming kar sakte hai
  answer: >-
    You can swim and train on your period with whichever product feels comfortable. Tampons, cups and period swimwear work in water, while pads and period pants suit other workouts. Change pads or tampons every 4 to 8 hours and empty a cup as its instructions say. A sudden fever or rash while using an internal product needs urgent care.

- id: follicular-training
  topic: cycle
  questions:
    - how to train in follicular phase
    - follicular workout
    - exercise the week after period
    - is follicular best for heavy lifting
    - what is the follicular phase
    - period ke baad kaunsa workout kare
  answer: >-
    In the follicular phase, between your period and ovulation, train as normal and push a little if you feel good. Some women notice more energy as oestrogen rises, though the average performance difference is trivial. On a strong day, add a rep or a small amount of weight. Keep your usual warm-up and one or two rest days.

- id: follicular-food
  topic: cycle
  questions:
    - what to eat in follicular phase
    - follicular foods
    - diet after period ends
    - nutrition first half of cycle
    - replenish iron after periods
    - period khatam hone ke baad kya khaye
  answer: >-
    The follicular phase needs no special diet, just regular balanced meals. It is a sensible time to keep up iron after your period, with chana, lentils, tofu or greens and a squeeze of lemon. Appetite is a little lower for some women now, so make sure you still eat enough protein and carbs to fuel your training.

- id: follicular-rest
  topic: cycle
  questions:
    - do i need rest days in follicular phase
    - tired after period ends
    - follicular recovery
    - no energy in follicular phase
    - should i feel energetic after my period
    - period ke baad bhi thakan hai
  answer: >-
    You still need rest in the follicular phase, and not everyone feels a surge of energy. Sleep, stress and food affect you more than the calendar does. Keep 7 to 9 hours of sleep and at least one easy day a week. If you feel drained after every period, ask a doctor whether low iron could be involved.

- id: ovulation-training
  topic: cycle
  questions:
    - workout during ovulation
    - ovulatory phase exercise
    - am i stronger when ovulating
    - injury risk at ovulation
    - should i rest around ovulation
    - ovulation me exercise kare kya
  answer: >-
    Around ovulation you can train as usual. Some women feel strong, others a little bloated, and studies show no dependable performance peak. Evidence that ligament injuries rise now is weak, so a good 5 to 10 minute warm-up is all you need. Take an easier day or rest whenever your body asks for one.

- id: ovulation-food
  topic: cycle
  questions:
    - what to eat during ovulation
    - ovulatory phase diet
    - foods for ovulation
    - bloated mid cycle what to eat
    - nutrition in fertile days
    - ovulation me kya khaye
  answer: >-
    No particular food is needed at ovulation, and none reliably triggers it. What supports regular ovulation is eating enough overall, with carbs, protein and healthy fats. Think roti or rice with dal, vegetables, fruit and a handful of nuts. If you feel mildly bloated mid-cycle, smaller meals and a short walk usually help within a day or two.

- id: luteal-training
  topic: cycle
  questions:
    - how to train in luteal phase
    - luteal workout
    - workouts feel harder before my period
    - should i avoid hiit in luteal
    - what is the luteal phase
    - period se pehle workout kaisa ho
  answer: >-
    In the luteal phase, the two weeks or so before your period, you can keep your normal training. Body temperature is about 0.3 degrees higher, and some women find effort feels harder in the last few days. If so, use about 10% less weight or rest longer between sets. There is no need to avoid intense exercise.

- id: luteal-food
  topic: cycle
  questions:
    - what to eat in luteal phase
    - why am i so hungry before my period
    - luteal foods
    - do i burn more calories before period
    - appetite increase pre period
    - period se pehle bhook zyada lagti hai
  answer: >-
    Feeling hungrier in the luteal phase is normal, and many women eat around 100 to 300 kcal more a day before a period. Energy use rises slightly too. In this phase, eat a satisfying extra snack, such as a banana with peanut butter or roasted chana, and keep protein and fibre in your meals. It evens out over the month.

- id: luteal-rest
  topic: cycle
  questions:
    - cant sleep before my period
    - luteal phase fatigue
    - tired the week before periods
    - pms insomnia
    - rest in luteal phase
    - period se pehle neend nahi aati
  answer: >-
    Lighter sleep and tiredness are common in the late luteal phase, as temperature stays higher and hormones fall before your period. Keep the bedroom cool, stop caffeine after lunch and allow 30 extra minutes in bed. Swapping one hard session for a walk is fine. Speak to a doctor if it disrupts your days every month.

- id: pms
  topic: cycle
  questions:
    - how to manage pms
    - premenstrual symptoms
    - what helps pms naturally
    - pms remedies
    - what is premenstrual syndrome
    - pms me kya kare
  answer: >-
    PMS, or premenstrual syndrome, is the mood and body changes in the days before a period that lift once bleeding starts. It often eases with regular exercise, steady sleep and regular meals, along with less alcohol and salt. Getting enough calcium may help a little. Log symptoms for two or three cycles, and see a doctor if they affect work or relationships.

- id: pms-mood
  topic: cycle
  questions:
    - mood swings before period
    - why am i so irritable before periods
    - what is pmdd
    - emotional and teary pre period
    - pms anxiety
    - period se pehle gussa aata hai
  answer: >-
    Mood changes before a period are real, and come from your brain's sensitivity to normal hormone shifts. Movement, sleep and a lighter schedule can soften them. A few women in every hundred have PMDD, or premenstrual dysphoric disorder, a severe and treatable form. If low mood or anger disrupts your life, take two months of logs to a doctor; if you feel unsafe, seek help now.

- id: period-cravings
  topic: cycle
  questions:
    - why do i crave chocolate before my period
    - pms cravings
    - period sweet tooth
    - want junk food in periods
    - how to handle premenstrual cravings
    - periods me meetha khane ka mann karta hai
  answer: >-
    Cravings around your period are common and are not a failure of willpower or a sign of deficiency. Eat regular meals, then enjoy a portion of what you really want, such as a few squares of chocolate or a piece of chikki. Pairing it with nuts or fruit makes it more satisfying. Strict bans tend to make cravings louder.

- id: period-bloating
  topic: cycle
  questions:
    - bloated before period
    - period weight gain
    - water retention pms
    - why is the scale up during periods
    - puffy around my period
    - periods me pet phool jata hai
  answer: >-
    Bloating and a gain of 0.5 to 2 kg around your period are water and slower digestion, not fat. It often peaks on the first day of bleeding and fades within a few days. Walking, drinking normally and going easy on salty snacks help. Compare weight at the same point of each cycle, and see a doctor if bloating persists.

- id: cycle-length
  topic: cycle
  questions:
    - what is a normal cycle length
    - is a 35 day cycle normal
    - how many days should a period last
    - my cycle is 24 days
    - how to count cycle days
    - period kitne din ka normal hai
  answer: >-
    A typical adult cycle lasts about 21 to 35 days, counted from the first day of one period to the day before the next, with 2 to 7 days of bleeding. Few women are exactly 28 days, and a few days' variation is normal. See a doctor if cycles are repeatedly outside that range or your pattern changes noticeably.

- id: irregular-periods
  topic: cycle
  questions:
    - why are my periods irregular
    - how to regulate my cycle
    - irregular menses
    - cycle length keeps changing
    - periods not coming on time every month
    - periods regular kaise kare
  answer: >-
    Irregular periods can come from stress, under-eating, hard training, PCOS, thyroid changes, breastfeeding or perimenopause. Eating enough and sleeping regularly help, but no home remedy reliably regulates a cycle. Keep logging your dates, and see a gynaecologist if cycles are repeatedly under 21 or over 35 days, or you go 90 days without a period.
  variants:
    - when: { lifeStage: [perimenopause] }
      text: >-
        Changing cycle lengths are expected in perimenopause, though very heavy bleeding needs a check.

- id: late-period
  topic: cycle
  questions:
    - why is my period late
    - missed period
    - period delayed by a week
    - can stress delay periods
    - my date has not come yet
    - period nahi aaya kya karu
  answer: >-
    A period that is a few days late is common, often because stress, travel, illness or eating less delayed ovulation. If pregnancy is possible, take a test from the day it was due, and repeat in a few days if negative. Papaya and other remedies do not bring it on. See a doctor after 90 days, or urgently with one-sided pain.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Hormonal methods can stop bleeding, but test if you missed pills.

- id: exercise-missed-periods
  topic: cycle
  questions:
    - can exercise stop periods
    - lost my period after dieting
    - what is red-s
    - hypothalamic amenorrhoea
    - period changed after joining gym
    - gym se periods ruk sakte hai kya
  answer: >-
    Periods can stop when you eat too little for the exercise you do, at any body size. This is hypothalamic amenorrhoea, part of RED-S, or relative energy deficiency in sport. It is a sign that your body needs more fuel, and over time it weakens bones. Add food, especially carbs around training, and reduce intense sessions. Please see a doctor if you miss three periods, so other causes can be checked too.

- id: spotting
  topic: cycle
  questions:
    - what is spotting
    - brown discharge before period
    - spotting between periods
    - is spotting a period
    - light spotting mid cycle
    - spotting kyu hoti hai
  answer: >-
    Spotting is a few drops of pink or brown blood, too light to count as a period. It can happen around ovulation, just before a period or in the first months of hormonal contraception. Log it so you can see any pattern. See a doctor if it recurs, follows sex or comes after menopause, and promptly if you could be pregnant.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        In pregnancy, report any bleeding to your maternity team straight away.

- id: period-flow
  topic: cycle
  questions:
    - how much period flow is normal
    - what counts as a heavy period
    - are small clots normal
    - my periods are very light
    - scanty flow
    - period me kitni bleeding normal hai
  answer: >-
    Normal period flow varies widely, and small clots or lighter months are common. Flow counts as heavy if you change protection every 1 to 2 hours, pass clots over 2.5 cm or bleed beyond seven days; a doctor can treat this and check your iron. Soaking a pad hourly for two hours, or feeling faint, needs urgent care.

- id: period-digestion
  topic: cycle
  questions:
    - loose motions during periods
    - period poops
    - constipated before period
    - why does my digestion change with my cycle
    - gassy on period
    - periods me pet kharab kyu hota hai
  answer: >-
    Digestion often changes around your period: progesterone slows the gut beforehand, then prostaglandins speed it up as bleeding starts. Fibre, water and walking help with constipation, while rice, banana and less coffee suit looser days. It should settle within 2 to 3 days. See a doctor for blood in your stool or painful bowel movements each month.

- id: breast-tenderness
  topic: cycle
  questions:
    - tender breasts before period
    - breasts feel heavy pre period
    - pms breast swelling
    - chest feels fuller in luteal phase
    - is breast tenderness normal
    - period se pehle breast bhari lagte hai
  answer: >-
    Breast tenderness in the week before a period is a common response to hormones and usually fades once bleeding starts. A well-fitted, supportive bra helps most, and you can swap jumping for cycling or weights for a few days. See a doctor for a new lump, skin or nipple changes, or tenderness that stays in one spot.

- id: seed-cycling
  topic: cycle
  questions:
    - does seed cycling work
    - seeds for hormone balance
    - hormone balancing foods
    - flax and pumpkin seeds for periods
    - how to balance hormones naturally
    - hormones balance kaise kare
  answer: >-
    Seed cycling, or eating different seeds in each half of your cycle, has no good evidence for balancing hormones or regulating periods. Flax, pumpkin, sesame and sunflower seeds are still nourishing, so enjoy 1 to 2 tablespoons on any day. Hormone health is best supported by enough food, sleep and movement. If you have irregular periods, acne or unusual hair growth, a doctor can look for the cause.

- id: mild-cramps
  topic: cycle
  questions:
    - does exercise ease mild cramps
    - slight cramps, is a walk ok
    - which foods help with mild cramps
    - does a hot water bag work
    - are light cramps normal
  answer: >-
    Mild cramps in the first day or two of a period are common. Heat, a walk, gentle yoga and regular exercise all ease them, and it is fine to train if you feel up to it. Cramps that keep you from your usual day are not something to put up with, so see a doctor about those.
