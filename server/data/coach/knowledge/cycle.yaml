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

- id: cycle-tracking
  topic: cycle
  questions:
    - why should i track my cycle
    - benefits of period tracking
    - what is the point of logging periods
    - which symptoms are worth tracking
    - my periods are regular, do i still need to track
    - what can my cycle tell me about my health
    - how many months before i see a pattern
    - is tracking mood and energy useful
    - never tracked my dates before, why start
    - how does cycle tracking help fitness
    - why track menstural cycle
    - period track karna kyu zaruri hai
  answer: >-
    Tracking your cycle shows what is normal for you, so you can plan for your period and notice changes early. Log the first day of bleeding and your flow, and add mood, energy and symptoms if you like. About three cycles begin to reveal patterns, and the record is useful to a doctor. Tracking alone is not contraception.

- id: menstrual-phase
  topic: cycle
  questions:
    - what is the menstrual phase
    - why do we get periods
    - what happens in the body during a period
    - what is menstruation
    - is period blood impure
    - which day counts as day 1
    - what do hormones do while i bleed
    - what is period blood made of
    - menstrual phase meaning
    - does a period flush out toxins
    - explain menstration simply
    - periods kyu aate hai
  answer: >-
    The menstrual phase is your period, when the lining of the womb is shed because no pregnancy began. It starts on day 1, the first day of real bleeding, and lasts about 2 to 7 days. Oestrogen and progesterone are low, and mild cramps or tiredness are common. Period blood is ordinary blood and tissue, with nothing toxic or impure in it.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Bleeding in a pill-free week is a withdrawal bleed, which is often lighter.

- id: follicular-phase
  topic: cycle
  questions:
    - what is the follicular phase
    - follicular meaning
    - what happens after my period ends
    - how long is the follicular phase
    - why does the first half vary in length
    - what is a follicle
    - what does oestrogen do in the first half
    - what goes on in the ovary before the egg is ready
    - the app says follicular, what does that mean
    - what does fsh do
    - folicular phase explained
    - follicular phase kya hota hai
  answer: >-
    The follicular phase is the part of your cycle before ovulation, when the hormone FSH ripens an egg inside a follicle and rising oestrogen rebuilds the womb lining. Strictly it begins on day 1, but Ritu shows it from the end of your period. It lasts about two weeks in all and varies more than any other phase. Some women feel brighter now.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Many hormonal methods stop ovulation, so these phases may not apply to you.

- id: ovulatory-phase
  topic: cycle
  questions:
    - what is ovulation
    - ovulatory phase meaning
    - what happens when an egg is released
    - how long does ovulation last
    - what is the lh surge
    - does everyone ovulate on day 14
    - can i have a period without ovulating
    - the app says ovulatory, what does that mean
    - how long does the egg live
    - do we ovulate every month
    - explain ovulaton simply
  answer: >-
    Ovulation is the release of an egg from an ovary, triggered by a surge of the hormone LH, and the ovulatory phase is the few days around it. It happens roughly 14 days before your next period, which is not always day 14, and the egg lives for about a day. An occasional cycle without ovulation is normal, and bleeding can still follow.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Many hormonal methods stop ovulation.

- id: luteal-phase
  topic: cycle
  questions:
    - what is the luteal phase
    - luteal meaning
    - what happens after ovulation
    - how long is the luteal phase
    - what does progesterone do
    - which days come after the egg is released
    - what is the corpus luteum
    - the app says luteal, what does that mean
    - why am i warmer in the second half of my cycle
    - is luteal the same as pms
    - leuteal phase explained
    - luteal phase kya hota hai
  answer: >-
    The luteal phase runs from ovulation to your next period and usually lasts 11 to 17 days. The corpus luteum, left behind by the egg, makes progesterone to prepare the womb lining, which lifts your temperature slightly and can increase appetite. Without a pregnancy, hormones fall and your period starts. PMS, if you get it, comes in the last several days, and many women notice little change.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Many hormonal methods stop ovulation, so these phases may not apply to you.

- id: period-travel
  topic: cycle
  questions:
    - can travel affect my period
    - does jet lag shift your cycle
    - how to manage periods on a trip
    - period due during my holiday
    - what to pack for periods while travelling
    - periods on a long train journey
    - trekking on my period
    - changing pads on a long flight
    - does moving to a new city change cycle dates
    - no clean toilets on the way, how to manage my period
    - travelling during chums tips
    - safar me periods kaise manage kare
  answer: >-
    Travel can shift your period by a few days, as jet lag, stress and lost sleep affect ovulation. Pack supplies even if it is not due, with spare underwear, disposal bags, soap and wipes. Cups and period pants last longer between toilets on journeys and treks; wash your hands with safe water first. Keep drinking normally, even when toilets are scarce.
  variants:
    - when: { lifeStage: [hormonal_contraception] }
      text: >-
        Ask a pharmacist how to time your pill across time zones.

- id: period-hygiene
  topic: cycle
  questions:
    - period hygiene tips
    - how often to change pad
    - can i wash my hair during periods
    - is it ok to bathe on my period
    - do i need intimate wash
    - are cloth pads safe
    - how to dispose of pads
    - how to avoid pad rash
    - are scented pads ok
    - can i wear one pad all night
    - menstrual hygeine basics
    - periods me baal dho sakte hai kya
  answer: >-
    For period hygiene, change pads every 4 to 6 hours, or use a fresh night pad for sleep, and wrap and bin them. Bathing and washing your hair are safe on any day. Rinse the outside with plain water, as intimate washes and scented products can irritate. Cloth pads are fine when washed with soap and dried fully. See a doctor for lasting itching or odour.

- id: menstrual-cup
  topic: cycle
  questions:
    - how to use a menstrual cup
    - which cup size should i get
    - are menstrual cups safe
    - how do i clean my cup
    - can a cup get lost inside
    - can unmarried girls use a cup
    - can i sleep with a cup in
    - my cup keeps leaking
    - how to remove a period cup
    - what is a menstrual disc
    - menstural cup for beginners
    - menstrual cup kaise use kare
  answer: >-
    A menstrual cup is a reusable silicone cup that collects flow, is safe whether or not you have had sex, and cannot get lost inside. With clean hands, fold it, insert it and let it open. Empty it every 4 to 8 hours, and within 12 at most, pinching the base first, and boil it between periods. Ask a clinician if you have an IUD; sudden fever or rash needs urgent care.
  variants:
    - when: { lifeStage: [postpartum] }
      text: >-
        Use pads until after your postnatal check.

- id: period-blood-colour
  topic: cycle
  questions:
    - what does period blood colour mean
    - is brown period blood normal
    - why is period blood dark at the end
    - black blood on the first day
    - bright red vs dark red period
    - is pink period blood ok
    - does colour show hormone levels
    - why does period blood look different each day
    - is old blood brown
    - is it normal for periods to have a smell
    - period color chart true or not
    - period ka khoon kala kyu hota hai
  answer: >-
    Period blood is normally anything from pink or bright red to brown or almost black. It darkens when it leaves the body slowly, usually at the start and end, and the colour says nothing about your hormones or fertility. A mild metallic smell is normal too. See a doctor for grey discharge, a strong odour or fever.

- id: discharge
  topic: cycle
  questions:
    - is white discharge normal
    - why does discharge change through the month
    - what is cervical mucus
    - does white discharge cause weakness
    - creamy discharge before period
    - how much discharge is normal
    - what is leucorrhoea
    - should i wear panty liners daily
    - why does discharge bleach underwear
    - what does healthy discharge look like
    - white dischage reason
    - safed pani aana normal hai kya
  answer: >-
    Clear or white discharge is normal and keeps the vagina healthy; it does not cause weakness. It tends to be wet and stretchy before ovulation and thicker or creamy afterwards, and its natural acidity can fade underwear. Wash only the outside, with water. See a doctor if it turns green, grey or lumpy, smells strong, or comes with itching or pain.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        More is usual in pregnancy, but report watery or bloody discharge straight away.

- id: moving-period
  topic: cycle
  questions:
    - can i postpone my period naturally
    - how to prepone periods
    - period falls on my wedding date
    - can i make my period come early
    - do foods delay periods
    - does papaya bring periods sooner
    - is it possible to shift my period for a puja
    - can i make my period end faster
    - home remedy to delay menses
    - period clashes with race day
    - postpond periods for function
    - period aage kaise badhaye
  answer: >-
    No food or home remedy, including papaya, vinegar or jaggery, reliably delays a period, brings it early or shortens it. A doctor can prescribe hormones to postpone one, so ask a few weeks ahead; they do not suit everyone, so avoid buying them on your own. If it does arrive on the day, it is safe to take part in anything. If it is late and you could be pregnant, take a test.

- id: period-myths
  topic: cycle
  questions:
    - do periods sync with friends
    - does the moon affect my cycle
    - common period myths
    - can i enter the kitchen during periods
    - does touching pickle in periods spoil it
    - my roommate and i get periods together
    - does cold water stop period flow
    - my grandmother says not to do anything on those days
    - are period taboos scientific
    - should my cycle match the full moon
    - period superstitons true or false
    - periods me achar chhu sakte hai kya
  answer: >-
    Most period myths have no scientific basis. Menstruating does not spoil pickle or other food, cold water does not stop your flow, and cooking, bathing and exercise are all safe. Cycles do not truly sync with friends, and there is no good evidence that the moon controls them; different lengths simply overlap sometimes. Which customs you follow is your choice.
