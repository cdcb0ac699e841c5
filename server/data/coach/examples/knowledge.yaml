# More ways to reach each knowledge entry, by its id: mostly situations rather than questions.
cardio-or-weights:
  - do i lift before or after my run
  - is the elliptical enough or do i need the iron too
  - which should come first in a session, cardio or lifting
  - only ever done aerobics, am i missing out
  - i only get time for one, treadmill or dumbbells
  - been doing just cardio for months, should i add lifting
  - which burns more, running or strength training
  - forty minutes at the gym, spend it on the cross trainer or the racks
  - will jogging alone get me in shape or do i need resistance too
  - pehle treadmill karu ya dumbbell
  - how do i divide my week between running and lifting
  - which changes body shape more, aerobics or iron
walking:
  - my watch says 3k steps on office days
  - is a brisk evening round of the park proper exercise
  - roz kitne kadam chalna chahiye
  - can i slim down by walking alone
  - how fast should my walk be
  - all i manage is a 30 min walk, does that count
  - is 10000 steps really needed
  - i get about 4000 steps at work, enough?
  - i do rounds of my society every evening, is that sufficient
  - is 6000 a day a decent count
  - sirf chalne se patli ho sakti hu kya
  - does incline on the treadmill make strolling more useful
  - is pacing indoors as good as the park
  - how many km should i cover on foot daily
walking-after-meals:
  - shatapavali after dinner, any science
  - stroll right after eating or wait a bit
  - khane ke baad tehelna sahi hai?
  - dad insists on a stroll after food, any real benefit
  - does walking after lunch help digestion
  - khane ke baad tehelna sahi hai kya
  - ten minutes around the block once i've eaten, worth it?
  - is vajrasana or a stroll better post dinner
  - does moving after food lower the sugar spike
hiit:
  - how many interval or tabata workouts a week
  - tabata for beginners
  - are tabata rounds better than a steady jog
  - can i do intervals every single day
  - what are suicide drills and sprint shuttles for
  - those 7 minute all out circuits, any good
  - what is emom or amrap
  - how often is too often for bootcamp style classes
  - how do i do sprint intervals
  - what are shuttle runs and sprints good for
  - can i do tabata every single day
  - are interval workouts better than jogging
  - what exactly is hiit
  - my class is 40 seconds on 20 off, is that good for fat
  - are short intense bursts okay for a newbie
  - is twenty minutes all out equal to an hour of jogging
running:
  - couch potato here, i'd love to run one day
  - i can't jog more than a minute
  - signed up for a 10k with zero training
  - daudna kaise shuru karu
  - how do i go from walking to running
  - training for a half marathon
  - signed up for a 5k and have never run
  - i can only jog two minutes before i have to walk
  - how do i run longer without stopping
  - i can't jog more than a minute, how to build up
  - signed up for a pinkathon and have never run
  - is it cheating to take walk breaks
  - how do i go from 5 to 10 km
stamina:
  - two flights of stairs and i'm huffing
  - i run out of gas halfway through class
  - how do i last longer in cardio
  - jaldi saans phoolti hai jogging me, stamina kaise badhe
  - everyone on the trek overtook me
  - i am puffing after two flights of stairs, just unfit
  - i run out of steam halfway through class
  - jaldi thak jati hu stamina kaise badhau
  - two flights and i'm puffing, how do i get fitter
  - i fade halfway through every dance class
  - jaldi thak jati hu, dum kaise badhau
  - trek in two months, how do i build my wind
  - want to last a full game of badminton
heart-rate-zones:
  - what is zone 2
  - my watch shows 150 bpm on the cross trainer, good?
  - what pulse should i train at
  - is the fat burning zone real
  - how hard should cardio feel
  - watch showed 160 bpm in spin class, felt fine, is that okay
  - what should my pulse be during cardio
  - what is a good resting heart rate
  - my watch shows orange most of the run, what does it mean
  - what bpm should i aim for on the bike
  - is slow cardio better for using fat
low-impact:
  - downstairs neighbours complain when i jump
  - cardio that's kind to the joints
  - i'm heavy and don't want to bounce around
  - something sweaty without jumping
  - neighbours downstairs complain when i jump
  - i am 95 kg and want something gentle on the joints
  - knee friendly cardio, nothing wrong with them just being careful
  - downstairs neighbours complain when i hop
  - i'm heavy and don't want to bounce, how to get my heart going
  - bina koode cardio kaise kare
  - something sweaty that's gentle on joints
dance-sport:
  - does garba night count as a workout
  - i play badminton twice a week, enough?
  - not a runner, what else gets the heart going
  - is swimming a full workout
  - i'm over jogging, other cardio options
  - i play badminton twice a week, is that enough
  - does garba burn calories
  - i prefer swimming to the gym
  - i do bharatanatyam twice a week, is that my cardio
  - can swimming replace the gym
  - does an hour of garba count
  - i play pickleball on weekends, enough?
  - is cycling to work a proper workout
daily-movement:
  - glued to a chair ten hours a day
  - does jhadu pocha count
  - i work from home and hardly move
  - chasing a toddler all day, is that activity
  - i sit for ten hours at the office
  - jhadu pocha se calories burn hoti hai kya
  - wfh and barely move all day
  - jhadu pocha karne se exercise ho jati hai kya
  - i train an hour but sit for the other twelve
  - little ways to move more at a desk job
sweating:
  - i hardly perspire in class
  - is perspiration a sign of a good session
  - my tshirt is dry after gym, did it even work
  - i drip more than everyone in class
  - does more sweat mean more fat melting
  - pasina nahi aata workout me
  - do sauna belts work
  - i am drenched after ten minutes, does that mean more fat loss
  - should i wear a sweat belt
  - hardly any sweat today so was it useless
  - my friend is drenched and i'm dry, is she burning more
  - should i switch off the ac to lose more
  - pasina zyada matlab fat zyada kam?
  - does the steam room take off weight
hot-weather:
  - it's 42 degrees outside, how do i keep training
  - humid mumbai afternoons wipe me out on runs
  - garmi me exercise kaise karu
  - its 42 degrees outside, how do i train
  - chennai humidity makes my runs so hard
  - garmi me workout kaise karu
  - it's 42 degrees here, how do i keep training
  - mumbai is so sticky my runs feel awful
air-pollution:
  - aqi is 300, should i still jog
  - smog season workouts
  - is it ok to run beside traffic
  - delhi air is terrible, should i still jog
  - is it better to train indoors on smoggy days
  - mask while running in pollution?
  - delhi smog is bad, should i still walk outside
  - does a mask help for jogging in bad air
workout-time:
  - only free after 9 pm, is that too late to train
  - is the 5am club better than evenings
  - subah karu ya shaam ko
  - can i exercise right before bed
  - lunch hour sessions any good
  - only free after 9 pm, too late to train?
  - is 5 am better than evening for the gym
  - subah ya shaam kab exercise karu
  - only free at 9 pm, is that too late to train
  - do i burn more at dawn
  - subah karu ya shaam ko exercise
  - is it okay if my timing changes every day
pcos-basics:
  - scan showed polycystic ovaries, what does that mean
  - chin hair and irregular cycles, is that what pcos is
  - does pcos ever go away
  - just got told i have pcod and i'm confused
  - just got diagnosed with pcos and i am confused
  - scan showed small cysts on my ovaries, gynac said pcod
  - chin hair, acne and long cycles, could it be pcos
  - what does polycystic actually mean
  - is pcod something that goes away
  - why is insulin always mentioned with pcos
  - pcod hota kya hai
pcos-diet:
  - is rice off the table with pcod
  - breakfast for someone with polycystic ovaries
  - do i have to go low carb for pcos
  - what should my plate look like with insulin resistance
  - i have pcos, do i need to give up rice and dairy
  - breakfast for insulin resistance and pcod
  - my gynac told me to fix my diet for pcos
  - do i have to give up dairy and gluten for pcod
  - can i have rice with polycystic ovaries
  - what breakfast suits insulin resistant pcos
  - pcod me kya parhez kare
  - are fruits okay for someone with pcos
pcos-exercise:
  - heard intense workouts worsen pcod
  - is lifting good with polycystic ovaries
  - pcod me kaunsi exercise kare
  - yoga or gym for pcos
  - got pcod, should i lift or do yoga
  - heard intense workouts make pcos worse
  - how much should i train with polycystic ovary syndrome
  - heard intense workouts are bad for pcod
  - is lifting or yoga better for polycystic ovaries
  - pcod ke liye kaunsi exercise
  - how many days should a pcos girl train
pcos-weight:
  - the scale won't budge because of my pcod
  - why is it so much harder to slim down with pcos
  - pcos belly
  - with pcos the scale never moves whatever i do
  - gained 8 kg since my pcod diagnosis
  - pcod me wajan kam nahi ho raha
  - with pcod i gain just by breathing
  - is the pcos belly possible to shift
  - pcod me wajan kam nahi hota
  - how much do i need to lose for my pcos to improve
pcos-supplements:
  - is myo inositol worth trying
  - spearmint tea or berberine for pcod
  - any vitamins that help polycystic ovaries
  - instagram says myo inositol cures pcos
  - any vitamins worth taking for pcod
  - is berberine useful in pcos
  - is spearmint tea useful for pcod
  - what about berberine or myo inositol sachets
thyroid-weight:
  - underactive thyroid and the kilos keep creeping
  - is my thyroid why i can't slim down
  - thyroid me wajan kaise kam kare
  - my tsh is high and i keep gaining
  - on thyroxine and still cant lose
  - thyroid ki wajah se wajan badh raha hai
  - underactive gland, is slimming even possible
  - thyroid ki wajah se motapa kaise ghataye
  - levels are controlled but the kilos are slow to go
thyroid-food:
  - which foods clash with thyroxine
  - i'm on thyronorm, anything to avoid eating
  - does calcium or coffee block levothyroxine
  - how long after my thyroid pill can i have chai
  - can i eat cauliflower and soya with hypothyroid
  - diet tips for hashimotos
  - how long after my thyroid tablet can i have chai
  - foods to avoid with hashimotos
  - i take thyronorm, any diet rules
  - must i avoid cabbage and cauliflower being hypothyroid
  - how long after my thyronorm can i have tea
thyroid-exercise:
  - hypothyroid and sluggish, what training suits
  - is gym ok with thyroid
  - underactive thyroid, what training suits me
  - doctor says my thyroid is under control, can i join a gym
  - is the gym okay with hashimoto's
  - which workouts suit a slow thyroid
anaemia-signs:
  - pale and always cold, could it be iron
  - how would i know if i'm anaemic
  - khoon ki kami ke lakshan
  - blood test says hb is 10.5
  - i look pale and my nails are brittle, could it be iron
  - how do i know if i am anaemic
  - how would i know if my iron is low
  - khoon ki kami ke lakshan kya hai
  - what's a normal hb for women
anaemia-exercise:
  - mildly anaemic, can i still go to the gym
  - does low haemoglobin affect my running
  - mildly anaemic, is it okay to keep running
  - my ferritin came low, should i ease off training
  - hb is slightly under, can i keep going to the gym
endometriosis:
  - does movement help with endo
  - what is adenomyosis or endometriosis
  - eating for endometriosis
  - my cousin has endometriosis, what is it
  - does any food help with endo
blood-sugar:
  - hba1c is borderline, what to change in meals
  - how do i avoid glucose spikes
  - both parents are diabetic, what can i do now
  - low gi foods
  - hba1c came 5.9, what should i change
  - diabetes runs in my family, how do i prevent it
  - what is insulin resistance
  - diabetes runs in my family, how should i eat
  - does eating salad first reduce the glucose spike
  - hba1c is borderline, which food swaps help
cholesterol:
  - ldl came a bit high in the office checkup
  - foods that keep the heart healthy
  - how to bring triglycerides down with diet
  - best foods for my heart
  - what should i eat for a healthy heart
  - is oats good for the heart
  - lipid profile came back a bit high
  - triglycerides are up, what do i eat
  - doctor asked me to watch my cholesterol
  - lipid profile was a bit off, what to change in the kitchen
  - which foods raise the good hdl
  - triglycerides kam karne ke liye kya khaye
salt-blood-pressure:
  - how much namak is too much
  - is pink salt better
  - papad and pickle daily, bad for bp?
  - my bp is slightly high, what food changes help
  - i love pickles and papad, too much salt?
  - is pink salt any better
  - is pink himalayan better than regular namak
  - are papad and pickle too much sodium
hair-shedding:
  - my ponytail is half as thick since dieting
  - what to eat for stronger hair
  - baal jhad rahe hai kya khau
  - so much hair in the shower drain lately
  - what to eat for thicker hair
  - baal bahut jhad rahe hai
  - more strands in my comb since i started dieting
  - is biotin the answer for thinning
acne:
  - breaking out along my jaw every month
  - does milk or whey give pimples
  - gym sweat is giving me spots
  - i break out on my chin every month
  - what should i eat for clear skin
  - is whey giving me pimples
  - chin breaks out every month
  - can whey or milk give me spots
  - sweaty workouts and bumps on my back
cycle-phases:
  - explain the four seasons of the cycle
  - what do oestrogen and progesterone do through the month
  - what does luteal even mean
  - what is the follicular phase
  - what happens in my body through the month
  - what actually happens across the month with hormones
  - why do i feel like four different people each month
cycle-syncing:
  - reels say i should plan training around my hormones
  - do i really need different workouts each week of the month
  - is phase based training backed by science
  - saw a reel about matching workouts to hormones, legit?
  - does my cycle affect my strength
  - am i weaker on some days of my cycle
  - is planning workouts around hormones backed by science
  - influencers say only lift in certain weeks, true?
period-training:
  - aunt flo is here, gym or not
  - can i lift on day two
  - is it ok to run while i'm down
  - no cramps this time so can i train normally
  - that time of the month, should i skip leg day
  - can i do heavy squats while bleeding
  - got my period this morning, can i still go to the gym
  - is it safe to do squats on my period
  - aunt flo is here, should i cancel my run
  - day one of my period, is cardio fine
  - can i lift heavy on day two
  - my mom says no exercise during those days
  - mahine ke dino me gym ja sakte hai
  - will running make my flow heavier
  - is ab work okay while menstruating
  - should i cancel zumba when i'm down
period-food:
  - what to put on my plate while bleeding
  - is curd or pickle banned during periods
  - foods to replace what i lose each month
  - period me kya khana chahiye
  - periods ke time kya khana accha hai
  - what should i cook when i am on my period
  - grandma says no curd during periods
  - do i need more iron when i bleed
  - are curd and pickle really off limits in those days
  - what replaces the iron i lose each month
  - periods me kya khana accha hai
  - does papaya or pineapple affect flow
period-rest:
  - no pep when my flow starts
  - flat as a pancake on day one
  - i just want to hibernate when i bleed
  - no strength at all the first two days of my flow
  - is it lazy to rest on my period
  - why does bleeding make me so sleepy
  - on my period and just want to lie in bed
  - always drained on the first two days of bleeding
  - is it lazy to skip the gym on my period
  - first day i only want to lie around, is that lazy
  - energy dips whenever i'm bleeding
  - is taking two days off each month fine
period-yoga:
  - teacher says no upside down poses on those days
  - which asanas feel nice while menstruating
  - shoulder stand during period ok?
  - teacher says no headstand while menstruating
  - gentle stretches for period days
  - teacher says no headstand while menstruating, why
  - is kapalbhati okay in those days
  - which asanas are soothing on day one
period-products:
  - scared of staining my leggings in class
  - cup or tampon for swimming
  - pads chafe when i run
  - pool party on day two, what do i use
  - scared of leaking in my leggings during my period
  - are menstrual cups safe
  - pads shift when i run, what else can i use
  - worried about leaking in leggings
  - can i get in the pool with a cup
follicular-training:
  - can i lift heavy once the bleeding is done
  - period just finished and i feel unstoppable
  - flow has ended, can i push hard now
  - best week of the month for a personal best
  - period just ended and i feel great, should i go heavy
  - good time for a personal best after my period?
  - i feel strongest the week after my period, should i use it
  - bleeding just ended, time to go heavy?
follicular-food:
  - what to eat in the week after bleeding stops
  - meals for the first half of the cycle
  - what should meals look like in the week after bleeding stops
follicular-rest:
  - do i still need days off when energy is high after my period
  - period is over but still a bit flat
ovulation-training:
  - mid cycle i feel so strong
  - are ligaments looser around ovulation
  - mid cycle now, any change to my training
  - is injury risk higher around ovulation
  - is mid cycle the best time for a pr
  - are ligaments looser around day 14
ovulation-food:
  - anything special to eat mid cycle
  - appetite dips around ovulation
  - not hungry around mid cycle, what to have
luteal-training:
  - weights feel twice as heavy the week before i'm due
  - my runs are slow in the second half of my cycle
  - should i back off a few days before my period
  - weights feel so heavy the week before my period
  - period due in four days, should i ease up
  - why am i slower just before my period
  - weights feel heavier the week before i'm due
  - why is my run slower late in my cycle
  - should i back off in the days leading up to my period
luteal-food:
  - bottomless pit in the days before i'm due
  - i could empty the fridge in pms week
  - i could eat the whole fridge before my period
  - do i burn more calories before my period
  - appetite goes crazy in the last week of my cycle
  - i could eat the house the week before my period
  - do i burn extra in the second half of my cycle
  - date se pehle bahut bhook lagti hai
luteal-rest:
  - tossing and turning in the nights before i'm due
  - i run hot and sleep badly premenstrually
  - restless nights just before i am due
  - so sleepy in the days leading up to my period
  - i sleep hot and restless just before i'm due
  - the last week of my cycle i'm always sleepy
pms:
  - the days before my period are rough, what helps
  - natural ways to ease premenstrual symptoms
  - is pms real or in my head
  - pms is hitting hard this month
  - the week before my period i feel like a different person
  - anything natural for pms symptoms
  - the few days before i'm puffy cranky and hungry, what helps
  - does any food or exercise ease the pre period stuff
  - period se pehle wali pareshani kaise kam kare
pms-mood:
  - i turn into a monster right before i'm due
  - crying at ads a few days before bleeding
  - i pick fights with my husband every month like clockwork
  - period se pehle chidchidapan
  - so short tempered this week, period's close
  - i snap at everyone right before my period
  - crying at ads, period is due tomorrow
  - feel anxious and low a few days before periods
  - i cry at ads a few days before i'm due
  - snapping at my family every month like clockwork
  - periods se pehle chidchidapan kyu hota hai
period-cravings:
  - all i want is chocolate and chips when i'm due
  - why the sweet tooth around my period
  - period me meetha khane ka mann
  - all i want is chips and ice cream, period is coming
  - periods se pehle meetha khane ka mann karta hai
  - should i give in to period cravings
  - all i want is chips and brownies when it's that time
  - should i give in to the monthly sweet urge
  - salty food obsession right before i'm due, why
period-bloating:
  - i puff up two kilos every month
  - my waistband digs in the week i'm due
  - rings get tight before i bleed
  - face looks swollen before my period
  - up 1.5 kg and my period is due
  - jeans dont button the week before my period
  - feel puffy and heavy around my period
  - jeans don't button the week i'm due
  - up a kilo and a half every time i'm about to start
  - when does the monthly water weight go
cycle-length:
  - mine comes every 24 days, too short?
  - is a 34 day gap fine
  - how many days should bleeding last
  - my cycle is 24 days, is that too short
  - my period only lasts three days
  - is 33 days between periods okay
  - mine comes every 25 days, is that okay
  - does it have to be exactly 28
  - kitne din ka gap normal hai periods me
  - do i count from the first or last day
irregular-periods:
  - it never arrives on the same date
  - my gaps are all over the place
  - one month early the next month late
  - date aage peeche hoti rehti hai
  - sometimes 26 days sometimes 40, why
  - my dates keep changing every month
  - periods time pe nahi aate
  - sometimes 27 days sometimes 38, why
  - my dates keep shifting around
  - periods time pe nahi aate, kya wajah ho sakti hai
  - can lifestyle make my cycle more predictable
late-period:
  - four days overdue and test is negative
  - can exam stress or travel delay it
  - it should have come on monday
  - a week late and the test is negative
  - period hasnt come yet this month, should i worry
  - can travel or exams delay periods
  - date miss ho gayi
  - five days over and the test is negative
  - can travel push my date back
  - exam month and it hasn't come on time
  - date teen din upar ho gayi
exercise-missed-periods:
  - can hard training make periods vanish
  - does dieting affect my cycle
  - what is red-s
  - my cycle got longer since i began marathon training
  - can too much gym affect my period
  - can too much training mess with a cycle
  - why do some athletes stop menstruating
spotting:
  - tiny pink smear mid month
  - does light staining count as day one
  - a little brown on my liner before it properly starts
  - noticed a little brown stain two days before my date
  - light pink spotting mid cycle, normal?
period-flow:
  - how much blood is normal
  - it only lasts two days now
  - what counts as a heavy period
  - are tiny clots ok
  - i use about four pads a day, is that normal
  - flow was very light this time
  - why is my period blood dark
  - mine only lasts three days, fine?
  - how many pads a day is typical
  - are small clots usual
period-digestion:
  - why do i poop so much on my period
  - constipated before and loose during
  - tummy goes funny every month
  - my tummy goes funny every period
  - why do i poop more on my period
  - why do i run to the toilet more on day one
  - tummy gets sluggish just before i'm due
breast-tenderness:
  - jumping is uncomfortable for my chest in pms week
  - breasts are tender when my period is due
  - bra feels tight before my period
  - boobs feel fuller and sensitive before my date
  - my bra feels tighter the week before my period
  - why do boobs get sensitive each month
seed-cycling:
  - should i eat sesame and sunflower in the second half
  - do seed laddoos balance hormones
  - friend eats flax and pumpkin seeds by phase, worth it?
  - how do i balance my hormones naturally
  - flax and pumpkin first half, sesame and sunflower second, legit?
  - do those hormone laddoos do anything
intermittent-fasting:
  - is a 16 hour eating gap ok for women
  - my colleague swears by an 8 hour window
  - does time restricted eating mess with hormones
  - is 14 10 gentler
  - thinking of eating only between 12 and 8
  - my colleague lost weight on 14 hour fasts, should i try
  - will time restricted eating mess up my periods
  - does black coffee break the window
  - is time restricted eating bad for female hormones
  - is skipping to two meals in eight hours better than normal dieting
  - 16 ghante wala fast karu kya
navratri-fasting:
  - sabudana and kuttu all week, how to get protein
  - nine day vrat without feeling weak
  - what's healthy farali food
  - religious fast for several days with fruit and milk, how to plan meals
  - nine days of vrat coming up, how do i manage
  - is sabudana okay while fasting
  - can i go to the gym during navratri
  - nine days of sabudana and aloo, how not to gain
  - kuttu and samak only, where do i get protein
  - upvas me healthy kya kha sakte hai
  - can i keep training through the navratras
ramadan-fasting:
  - what should sehri include
  - best suhoor and iftar meals
  - what to eat before dawn in ramzan
  - sehri ideas that keep me full
  - when to train during roza
  - how do i not overdo iftar
  - when should i train while keeping roza
  - how to stay hydrated between iftar and sehri
  - should i train before or after iftar
  - what sehri keeps me going all day
  - roze me workout kab karu
  - iftar is all fried stuff, how to balance
one-day-fast:
  - nirjala karwa chauth tips
  - i fast every thursday, should i work out that day
  - how to break a day long fast
  - paryushan or ekadashi and exercise
  - i keep a monday fast, can i walk that day
  - how should i break my fast tonight
  - fasting for shivratri tomorrow, any tips
  - what should i have for sargi
  - keeping ekadashi tomorrow, gym or not
  - teej ka vrat hai, kaise taiyari karu
  - how to break a day long puja fast gently
fasted-training:
  - empty stomach cardio burns more?
  - khali pet workout theek hai?
  - i train at 6 am with nothing in me
  - i go to the gym at 6 without eating, is that fine
  - khali pet exercise kar sakte hai
  - i walk before eating anything, is that better for fat
  - can i lift first thing with only water
skipping-breakfast:
  - i just have chai till noon
  - is breakfast really the most important meal
  - can't face food early
  - i just have tea till noon because i am rushing
  - never feel like eating when i wake up
  - missed breakfast today, is that a problem
  - i only have chai till noon, problem?
  - is the morning meal really the most important
  - food doesn't appeal to me before 11
contraception-training:
  - does the pill blunt my gains
  - working out with an iud
  - do i have phases on birth control
  - started the pill last month, will it change my fitness
  - got a copper t, when can i lift
contraception-weight:
  - gained a bit since starting the pill
  - will the implant or injection make me heavier
  - feel heavier since going on birth control
  - will the implant make me gain
stopping-contraception:
  - came off the pill, when will my cycle settle
  - what to expect after removing my iud
  - quit the pill two months ago and my cycle is odd
  - what to expect after getting my iud removed
emergency-contraception-cycle:
  - took an ipill and my dates shifted
  - does the morning after pill delay periods
  - took unwanted 72 last week and my date shifted
  - how does plan b affect my next period
fertile-window:
  - which days are best for conceiving
  - how many days a month can a woman get pregnant
  - we are planning a baby, which days matter
  - how long does the egg survive
ovulation-signs:
  - egg white like mucus, what's that
  - how can i tell i'm ovulating
  - slippery discharge two weeks after my period
  - noticed clear stretchy discharge today
  - does temperature rise after ovulation
safe-days:
  - can i count on the non fertile days to avoid pregnancy
  - can i use the calendar instead of condoms
  - is it safe to have unprotected sex outside the fertile days
  - can the app's prediction stop me getting pregnant
  - is the rhythm method reliable
  - can i rely on this app instead of condoms
  - is it safe right after my period ends
trying-to-conceive:
  - we're planning a baby, how should i eat and train
  - does lifting lower my chances of conceiving
  - what to do before pregnancy
  - want to get pregnant next year, what should i start now
  - is lifting okay when ttc
rice:
  - bengali household, rice twice a day, problem?
  - is brown really better than white
  - chawal se mota hote hai kya
  - do i have to swap rice for quinoa
  - i am south indian and cant give up rice
  - do i have to switch to brown rice
  - chawal khane se mote hote hai kya
  - i'm south indian and can't drop my sadam
  - do i have to switch to the brown kind
  - chawal khane se pet nikalta hai kya
  - bhaat twice a day and still slim down, possible?
  - does draining the starch help
roti-gluten:
  - should i go gluten free
  - is wheat making me fat
  - roti or rice which is lighter
  - how many chapatis can i have on a diet
  - everyone is quitting wheat, should i
  - is maida really that bad
  - my friend quit wheat and says i should too
  - is atta making me puffy
  - gehu chhodna zaroori hai kya
  - are chapatis okay every night
millets:
  - is ragi better than wheat
  - jowar bajra worth switching to
  - everyone's on about millets
  - mom switched us to ragi and bajra, is it better
  - is quinoa worth the price
  - should i change my atta to jowar
  - is foxtail really better than rice
  - everyone's into siridhanya, worth it?
  - bajre ki roti roz kha sakte hai
ghee:
  - dadi insists on a spoon of ghee
  - is desi ghee fattening
  - butter or ghee
  - i put a spoon of ghee on my rotis, okay?
  - butter or ghee which is healthier
  - dadi says a spoon daily is good for me
  - should i stop smearing it on my phulkas
  - ghee khane se mote hote hai kya
  - clarified butter in coffee, any benefit
cooking-oil:
  - olive or groundnut for tadka
  - is cold pressed worth the price
  - how much oil a month for a family
  - is coconut oil healthy
  - mustard, sunflower or olive for indian cooking
  - how much oil should we use a day
  - mustard, groundnut or olive for indian food
  - kaunsa tel sabse accha hai
  - is refined sunflower harmful
  - how many spoons of oil a day per person
sugar-jaggery:
  - is gud better than cheeni
  - i swapped sugar for honey
  - how much sugar a day is ok
  - i use gur in my tea instead of sugar
  - is brown sugar healthier
  - should i quit sugar completely
  - i switched to gud in my tea, does that help
  - are date sweetened laddoos guilt free
  - brown or white, is there any difference in sugar
  - shakkar ki jagah shahad theek hai?
sweeteners:
  - is stevia safe
  - is diet soda ok
  - sugar free tablets in tea
  - do sweeteners do any harm
  - i add sugar free to my coffee, any harm
  - is zero soda fine on a diet
  - i put sugar free pellets in my coffee
  - is coke zero fine every day
  - does aspartame make you gain
  - monk fruit drops, okay to use?
fruit:
  - are bananas and chikoo too sugary
  - i ate six mangoes in two days, bad?
  - fruit after sunset ok?
  - juice or whole fruit
  - are grapes fattening
  - can i eat mango while losing weight
  - is juice as good as whole fruit
  - no fruit after sunset, true?
  - can i have aam daily in season
  - someone told me no fruits after sunset
  - is juice as good as eating the whole thing
  - are grapes and chikoo too sweet for dieting
  - kela khane se wajan badhta hai kya
detox:
  - need a cleanse after diwali
  - do liquid only resets flush toxins
  - is a celery juice week useful
  - want to flush out toxins after the holidays
  - is a liver cleanse useful
  - do i need to flush out toxins after the holidays
  - cucumber mint infused water for cleansing, real?
  - influencer is selling a liver reset
  - body ko andar se saaf karne wali diet
morning-drinks:
  - apple cider vinegar shots
  - warm lemon honey on waking
  - is green tea a fat burner
  - does acv help with weight
  - methi water on an empty stomach, any use
  - will green tea melt my fat
  - apple cider vinegar first thing, does it do anything
  - been having saunf ajwain water for a month
  - subah garam pani nimbu se charbi pighalti hai?
  - which drink on waking melts fat
  - is chia water a slimming trick
late-eating:
  - we have dinner at 10:30, is that why i gain
  - do carbs after 7 turn into fat
  - midnight snacks bad?
  - we eat dinner at 10 30, is that making me gain
  - got home late, should i still have dinner
  - we have dinner at 10 30 in our house
  - does food turn to fat if i sleep soon after
  - der raat khane se wajan badhta hai kya
  - must i close the kitchen by seven
  - my shift ends at 11 so i eat at midnight
keto:
  - thinking of going zero carb
  - is keto doable for a vegetarian
  - my friend dropped 10 kg on keto
  - my sister dropped 10 kg on keto, should i do it
  - is a no carb diet safe
  - thinking of going very low carb with lots of butter and cheese
  - can a vegetarian get into ketosis
  - my cousin dropped loads on atkins, should i try
dairy:
  - is milk inflammatory
  - toned or full cream
  - milk upsets my tummy, alternatives
  - is oat milk as good
  - milk upsets my tummy
  - should i quit dairy
  - full fat or toned milk
  - toned or full cream, which to buy
  - is almond milk healthier than cow's
  - reels say milk is bad for women
  - roz dahi khana theek hai kya
nuts:
  - how many badam a day
  - is peanut butter fattening
  - soaked or raw almonds
  - i snack on cashews all day, too much?
  - is peanut butter okay for weight loss
  - i snack on kaju all day, too much?
  - do badam need soaking
  - how big a handful of dry fruits is okay
  - peanuts versus walnuts for dieting
potatoes:
  - is aloo the enemy
  - sweet potato vs regular
  - i love aloo, must i stop
  - are boiled potatoes healthy
  - aloo is in every sabzi at home
  - is shakarkandi really the healthier one
  - do i need to quit spuds to slim
superfoods:
  - are chia and moringa magic
  - do i need imported berries and kale
  - is turmeric latte useful
  - are chia seeds and moringa really magic
  - does haldi milk do anything
  - is moringa powder worth buying
  - do i need quinoa and berries or is local food fine
  - does turmeric calm inflammation
  - amla shots every morning, hype?
habit-building:
  - how do i build discipline
  - willpower never lasts
  - i start every monday and stop by thursday
  - how do i make it stick this time
  - consistency nahi aati
  - how long until it feels automatic
  - i keep switching off the alarm instead of training
  - i'm all or nothing with routines
  - i start strong and drop it in a week
  - how do i make exercise stick
  - how can i be more disciplined
  - how do i make the gym automatic like brushing
  - is the 21 day rule true
  - what's the trick to sticking with things past week two
  - should i change everything at once or one thing
low-motivation:
  - zero drive lately
  - i know what to do but can't make myself
  - my bed is too comfy to go train
  - just not in the mood to move today
  - netflix is calling louder than the gym
  - zero willpower this evening
  - what do people do on days they don't feel like it
  - is discipline more useful than feeling inspired
missed-workouts:
  - skipped the whole week, is it all lost
  - does one missed session set me back
  - should i double up to make up for yesterday
  - havent exercised in ten days and feel guilty
  - skipped three sessions in a row
  - been slacking all month
  - do i need to make up the sessions i didn't do
  - will i lose muscle after one week off
  - should i double up tomorrow since i didn't go today
restarting:
  - haven't trained since last winter
  - coming back after a long layoff
  - all healed and cleared, how do i ease back in
  - where do i pick up after two months off
  - doctor says i'm good to go again, how to begin
  - i was fit two years ago and stopped everything
  - first day back after a long holiday, where do i begin
  - haven't exercised since before covid, how to ease in
  - do i go back to my old weights after three months off
  - lambe gap ke baad kaise shuru karu
no-time:
  - kids and job leave no room for me to exercise
  - office, cooking, kids, repeat, where does exercise fit
  - i have maybe ten spare minutes
  - my day belongs to everybody else
  - time hi nahi milta
  - two kids and a job, when do i exercise
  - can 20 minutes really do anything
  - got just a few spare minutes a day, worth it?
  - two kids and a job, where does exercise fit
  - do three five minute bits add up
  - what's the minimum that still works
  - time hi nahi milta, kya karu
goal-setting:
  - i don't know what to aim for
  - is 10 kg by summer realistic
  - how do i set a fitness target
  - total beginner and overwhelmed by it all
  - what is a sensible target for three months
  - i just want to be fit but that's vague
  - what should i aim for besides a number on the scale
  - how do i break a big target into steps
gym-anxiety:
  - the weights area is all men and i freeze
  - i feel everyone's staring at me
  - too shy to enter a gym
  - the weights section is full of men and i feel awkward
  - i feel like everyone is judging me when i work out
  - nervous about my first day at the gym, i wont know the machines
  - the weights area is all men and i feel watched
  - scared of using a machine wrong in front of people
  - gym me sharam aati hai
body-image:
  - family remarks about my figure upset me
  - people keep pointing out my size
  - relatives always comment on my weight
  - i avoid cameras these days
  - mother in law called me healthy again and it stung
  - instagram bodies make me feel rubbish
  - how do i feel ok in my own skin
  - log taane marte hai
  - aunty said i have become fat and it stung
  - instagram makes me feel bad about my body
  - dont like how i look in photos
  - how do i feel okay in a swimsuit
  - my feed is full of perfect bodies and it gets to me
  - how to handle aunties commenting on my figure
slow-progress:
  - she slimmed down in weeks and i'm inching along
  - why is everyone quicker than me at losing
  - my cousin dropped two sizes and i haven't
  - i keep comparing my pace with others
  - my friend is shrinking faster on the same plan
  - a month in and barely any change
  - everyone else gets results but me
  - it's going at a snail's pace
  - six weeks of effort and nothing to show
  - working so hard and the mirror hasnt changed
  - is any of this even working
  - how to stay patient when change is tiny
  - what other signs show it's working
boredom:
  - the treadmill is so dull
  - bored stiff of my workouts
  - cardio puts me to sleep, how to spice it up
  - tired of the same plan
  - same moves every week, yawn
  - the cross trainer is mind numbing
  - how do i make exercise fun
  - sick to the teeth of my routine
  - the gym bores me stiff
  - so tired of doing the same workout
  - sick of the same old exercises
  - same exercises every week, so dull
  - workouts feel like a chore now
  - fed up with my routine, need something fun
  - how do i make training fun
  - what if i just don't like any kind of exercise
weekends:
  - angel on weekdays, disaster on saturday
  - sunday brunch undoes everything
  - good all week then saturday ruins it
  - had one samosa so the whole day is spoiled
  - one slip and i think might as well eat everything
  - perfect monday to friday and then it all goes
  - one slip and i write off the day, how to stop that
  - saturday outings cancel my deficit
smoking:
  - does vaping affect fitness
  - will i gain if i quit cigarettes
  - i smoke a few a day, does it affect my running
  - trying to quit cigarettes without snacking more
health-checks:
  - which blood tests should a woman get yearly
  - when should i start pap smears
  - turning 35, what tests should i get
  - how often do i need a pap smear
  - turning 35, what should i get screened for
  - is a full body package worth it
  - kaunse test karwane chahiye saal me
water-needs:
  - is eight glasses a rule
  - how much fluid in peak summer
  - din me kitna paani peena chahiye
  - how much should i drink on gym days
  - is 2 litres enough for me
  - can you drink too much water
  - does tea count towards my fluids
  - is the eight glasses thing true
  - do tea and buttermilk count towards fluids
  - is 4 litres overdoing it
  - do i need more in summer
water-habit:
  - my bottle comes home full
  - plain water is so boring
  - i never feel thirsty in winter
  - i get to evening and my bottle is still full
  - water is so boring
  - pani peena bhool jati hu
  - my bottle sits full on the desk all day
  - thand me pyaas hi nahi lagti
  - i avoid drinking because office toilets are far
dehydration:
  - how do i know if i'm drinking too little
  - dry lips and yellow pee
  - my lips are dry and i am thirsty all the time
  - so thirsty after exercise
  - what colour should my pee be
  - how can i tell if i'm low on fluids
  - what colour should pee be
  - dry lips by evening, not drinking enough?
electrolytes:
  - do i need ors or gatorade after gym
  - is nariyal pani good after a run
  - should i have ors after a sweaty run
  - are sports drinks needed for a 45 min class
  - can i sip water between sets
  - is nimbu pani enough after a sweaty class
  - do i need gatorade for a 45 minute session
  - white salt marks on my t shirt after runs
  - ors or coconut water after a long ride
water-myths:
  - does cold water make you fat
  - water with meals dilutes digestion?
  - is standing and drinking bad
  - is it wrong to drink water while standing
  - does hot water reduce fat
  - mom says never drink while eating
  - does fridge water make you fat
  - khade hoke pani peena galat hai kya
  - is warm better than cold for slimming
caffeine:
  - i run on five cups of chai
  - is black coffee before gym ok
  - how late can i have coffee
  - can't function without tea, how much is fine
  - i have five cups of chai a day
  - is black coffee before the gym good
  - does evening coffee spoil sleep
  - i'm on five cups of tea a day
  - how late can i have my last espresso
  - din me kitni chai theek hai
  - is black coffee before the gym helpful
alcohol:
  - does weekend wine undo my work
  - lowest calorie drink at a party
  - hungover, should i train
  - girls night on friday, which drink is lightest
  - hungover, should i work out
  - does beer give you a belly
  - a couple of cocktails on saturdays, does it ruin progress
  - which drink is lightest at a party
  - does beer go to the belly
  - can i train the morning after a few drinks
perimenopause-basics:
  - 44 and my body feels different
  - what happens in the years before menopause
  - brain fog and shifting cycles in my forties
  - 44 and my cycles are changing, also night sweats
  - is it perimenopause if my periods are erratic at 47
  - i am 46 and my periods have become unpredictable
  - late forties, skipping months and feeling different
  - at what age do periods stop
perimenopause-training:
  - how should workouts change after 45
  - is it too late to lift at 52
  - i am 52, is it too late to start weights
  - my old routine stopped working in my forties
menopause-weight:
  - middle has thickened since my periods ended
  - same food but gaining at 50
  - my waist has thickened since menopause
  - eating the same as ever but gaining at 48
hot-flushes:
  - sudden waves of heat and soaked nighties
  - what calms hot flashes
  - i suddenly feel boiling hot in meetings, i am 49
  - wake up drenched in sweat since menopause began
menopause-food:
  - what should a 55 year old woman eat
  - does soy help in menopause
  - do soy foods help in menopause
  - what should my mother eat after menopause
menopause-sleep:
  - wide awake at 3 since the change began
  - night sweats ruin my rest
  - since turning 47 i am wide awake at night
  - so forgetful since perimenopause started
bone-health:
  - osteopenia runs in the family
  - haddiyan majboot kaise kare
  - my mother has osteoporosis and i want to avoid it
  - dexa scan says osteopenia
  - haddiyan mazboot kaise kare
iron-foods:
  - blood report says my iron stores are lowish, what to eat
  - vegetarian ways to get my haemoglobin up
  - is palak really rich in iron
  - low ferritin diet
  - khoon badhane ke liye kya khaye
  - lab report says low iron stores, which foods help
  - my blood work showed low haemoglobin, what to cook
  - doctor said my iron is a little low, what should i eat
  - need to bring my haemoglobin up with veg food
  - are beetroot and dates good for iron
  - which foods raise ferritin
iron-absorption:
  - does chai after meals block iron
  - why squeeze lemon on dal
  - does an iron kadhai help
  - should i squeeze lemon on my dal for iron
  - does cooking in an iron kadai help
iron-supplements:
  - should every woman take iron
  - iron tablets constipate me
  - when is the best time for my iron capsule
  - can i take iron and calcium together
calcium:
  - no dairy in my diet, where's the calcium
  - is ragi or til good for calcium
  - no dairy in my diet, will my bones suffer
  - how do i look after my bones without milk
  - i cant stand milk, where do i get calcium
  - dairy free and worried about my bones
  - is ragi good for calcium
vitamin-d:
  - i never see the sun
  - how long in sunlight for vitamin d
  - test results show low vit d, what now
  - my vitamin d came out as 14
  - i am indoors all day and never see the sun
vitamin-b12:
  - pure veg, will i run low on b12
  - sources of b12
  - report says b12 is low and i am vegetarian
  - which foods have b12
folate:
  - when to start folic acid
  - foods with folate
  - when should i begin folic acid
magnesium:
  - is magnesium glycinate good for sleep
  - magnesium rich foods
  - everyone is taking magnesium glycinate, should i
omega-3:
  - no fish, where do i get omega 3
  - flaxseed or fish oil
  - i dont eat fish, how do i get omega 3
  - are flax seeds as good as fish oil
zinc-iodine:
  - do i need iodised salt
  - zinc foods for vegetarians
  - is rock salt missing iodine
  - what helps immunity
yoga:
  - is yoga alone enough to get fit
  - what is savasana for
  - which style of yoga for a beginner
  - why do we lie in corpse pose
  - i only do yoga, am i missing anything
  - which type of yoga suits a beginner
  - i do an hour of hatha daily, do i need anything else
  - power or ashtanga for slimming
  - kya sirf yog se fit reh sakte hai
  - do asanas build muscle
surya-namaskar:
  - how many sun salutations a day
  - is 12 rounds a full workout
  - is 12 rounds of surya namaskar enough daily
  - will sun salutations slim me down
  - is 108 rounds a good goal
  - are twelve salutations each morning a full workout
  - suryanamaskar se kitni calorie jalti hai
pilates:
  - reformer or mat
  - will pilates tone me
  - pilates vs gym
  - thinking of joining reformer pilates
  - can barre or pilates build muscle
  - is reformer worth the money
  - does the wall version from instagram work
  - will mat classes give me long lean muscles
warm-up:
  - can i skip straight to the weights
  - what to do in the first five minutes
  - stretch before or after
  - i usually jump straight into my sets
  - what should i do before a run to loosen up
  - can i just go straight into the first set
  - what to do in the five minutes before lifting
  - should i hold stretches before a run
cool-down:
  - stretches to do at the end of a session
  - how should i close out my workout
  - how do i wind down after a session
  - a few stretches to close the session
  - best way to wrap up after a run
  - i rush off right after the last set, is that bad
  - which stretches after leg day
  - i rush to the shower right after, is that bad
  - what should the last five minutes look like
  - workout ke baad stretching zaroori hai kya
flexibility:
  - i bend like a plank of wood
  - my toes are miles away when i fold
  - how do i get the splits
  - i'm so inflexible
  - body bahut stiff hai, lachak kaise laye
  - i am stiff as a board
  - how long to learn the splits
  - i'm stiff as a board, can that change
  - how long to get the splits as an adult
  - sharir lachila kaise banaye
  - my hands only reach my shins
balance:
  - i wobble on one leg
  - keep toppling in tree pose
  - i keep toppling in tree pose
  - i topple in tree pose
  - can't stand on one leg for long
  - how to be steadier as i age
sports-bra:
  - what shoes and clothes do i need
  - too much bounce when i run
  - can i lift in running shoes
  - too much bounce when i jog
  - big bust, what support do i need
  - can i exercise in a regular bra and kurti
macros:
  - what are macros
  - what split of carbs protein fat is best
  - do macros matter or only calories
  - how should i divide carbs protein and fat
  - what do the p c f numbers mean
  - does the ratio matter or only total calories
  - someone said 40 30 30, what's that
  - explain protein carbs and fat like i'm five
balanced-plate:
  - healthy shopping list
  - what staples to buy
  - what does a healthy thali look like
  - i just want to eat better, where to begin
  - what groceries should i keep at home
  - cleared out the junk, what do i fill the kitchen with
  - want to eat better but no idea where to begin
  - what should be on my plate at lunch
  - how many vegetables a day
  - how much of my thali should be sabzi
  - is dal roti sabzi a complete meal
  - what should go on my plate at each meal
  - santulit khana kaisa hota hai
  - i just want to eat properly without rules, what does that look like
portions:
  - how many rotis is right
  - i don't own a kitchen scale
  - i always take seconds
  - i always take second helpings
  - no kitchen scale, how do i judge amounts
  - how many rotis is reasonable at one sitting
  - i always go back for seconds
  - ek baar me kitna chawal lena chahiye
  - how big is one serving in katoris
  - i eat healthy stuff but probably too much of it
calorie-counting:
  - weighing everything is tedious, any shortcut
  - do i have to track forever
  - how accurate is logging home food
  - how do i log mom's sabzi when i dont know the oil
  - tracking everything is tedious, is there another way
  - mom cooks for six, how do i work out my share
  - should i weigh rice raw or cooked
  - can i slim down without logging every bite
  - how do i account for the oil in the tadka
  - how exact does my tracking have to be
carbs:
  - are carbs evil
  - good carbs vs bad carbs
  - do i need to cut bread and pasta
  - are bread and pasta the enemy
  - do i need carbs to work out
  - my whole diet is starch, is that a problem
  - trainer says no roti or rice after 6
  - which are the good and bad kinds of carbohydrate
  - can i get lean while still eating bread and pasta
  - kya carbs band karne padenge
healthy-fats:
  - which fats are good
  - does eating fat make you fat
  - should i buy low fat everything
  - should i buy everything low fat
  - does eating fat turn into body fat
  - is zero oil cooking a good idea
  - do hormones need some fat in the diet
fibre:
  - how do i get more roughage
  - how much fibre do women need
  - how do i add more roughage
  - is isabgol good daily
  - is isabgol a good way to top up
  - i barely reach 12 g, what adds bulk
  - fibre kis cheez me zyada hota hai
snacks:
  - 5 pm is when the biscuit tin calls
  - what to keep in my desk drawer
  - i graze all evening after dinner
  - munchies that aren't fried
  - how do i quit nibbling at night
  - cleared the junk out of my kitchen, what do i buy instead
  - what goes on a healthy grocery list
  - 4 pm hunger at my desk gets me every day
  - what should i keep at home in place of biscuits and namkeen
  - healthy things to stock in the kitchen
  - namkeen with chai is my weak spot, what can replace it
  - what can i keep in my office drawer to munch
  - something crunchy that isn't fried
  - chai ke saath biscuit ki jagah kya lu
dinner:
  - should dinner be the lightest meal
  - is soup enough at night
  - is soup and salad enough at night
  - should dinner be the smallest meal
  - should the evening meal be the smallest
  - is only soup at night a good idea
  - raat ka khana kaisa hona chahiye
  - what makes a supper light but filling
meal-prep:
  - cooking every day is such a chore
  - batch cooking on sunday tips
  - lazy ways to have healthy food ready
  - tiffin planning is a nightmare
  - no energy to cook after work
  - too tired to cook on weekdays so i order in
  - what can i batch cook on sunday
  - can i cook on sunday for the whole week
  - how many days does cooked dal keep in the fridge
  - i reach home at 9 and end up ordering
  - which things can i chop and freeze ahead
  - mornings are chaos, how do i get tiffin ready faster
hunger:
  - stomach growls an hour after lunch
  - how do i feel full on fewer calories
  - har waqt bhook lagti hai
  - hungry again an hour after lunch
  - my stomach growls all day on this plan
  - bhook bahut lagti hai
  - an hour after lunch i want to eat again
  - poha never holds me till noon
  - baar baar bhook kyu lagti hai
  - what gives the most fullness for few calories
  - since i started exercising my appetite has doubled
  - tummy rumbles at bedtime on this diet
sugar-cravings:
  - need something sweet after every meal
  - i'd do anything for a rasgulla right now
  - the ice cream in the freezer is calling my name
  - how to tame a sweet tooth
  - craving jalebi so badly
  - sugar is killing my progress
  - dessert is my downfall
  - i need something sweet after every meal
  - cant stop thinking about chocolate today
  - late night chips cravings
  - a meal doesn't feel finished without something sweet
  - 4 pm hits and i hunt for chocolate
  - khane ke baad meetha chahiye hi chahiye
  - how do i break up with dessert
  - can't walk past the mithai box
  - i think about ice cream every night
emotional-eating:
  - bad day equals chips
  - i raid the kitchen when i'm anxious
  - i munch out of boredom
  - deadlines make me raid the snack drawer
  - i munch when i am sad or lonely
  - deadlines send me straight to the biscuit tin
  - i open the fridge whenever i've nothing to do
  - after the kids sleep i munch just to unwind
  - how do i tell real hunger from a mood
  - food is my reward after a hard day, how to change that
overeating:
  - went overboard at dinner, now what
  - caved and had pizza and cake, have i blown it
  - one cheat day ruined everything?
  - kal bahut zyada kha liya
  - gave in and ordered takeaway
  - ate way too much at the buffet last night
  - had birthday cake at work and feel i blew it
  - finished a whole pizza, what do i do tomorrow
  - i pigged out at the party
  - had a massive dinner, should today be any different
  - went 900 above at a birthday, does it matter
  - kal bahut zyada kha liya ab kya karu
  - how much damage does one buffet do
  - is a weekly treat day a bad idea
  - what's the sensible thing the morning after a feast
workout-food-before:
  - what should i nibble before aerobics
  - is a banana enough before yoga
  - hungry but class starts in 40 minutes
  - what can i munch 30 minutes ahead of a workout
  - snack an hour before swimming or aerobics
  - what to grab before a 6 am class
  - small bite ahead of my run?
  - how long before gym should i eat
  - fuel before dance class
  - gym se pehle kya khau
  - what is a good snack before the gym
  - gym in 40 minutes and i am peckish
  - banana before running, good idea?
  - i train at 6 am, banana or nothing
  - how long after lunch can i exercise
  - gym jane se pehle kya khana chahiye
  - i go straight from office and have no fuel
  - what sits well before a run
workout-food-after:
  - best meal after an evening run
  - what to have once i'm back from swimming
  - just finished lifting, what do i refuel with
  - do i need to eat right after training
  - gym ke baad kya khau
  - just got back from the gym, what do i eat
  - do i need a shake right after lifting
  - just got back from lifting, do i need to eat right away
  - i finish at 9 pm, is dinner enough for recovery
  - exercise ke baad kya lena chahiye
  - is chai and toast fine once i'm done training
  - best way to refuel after a long run
exercise-calories:
  - treadmill says 400 burnt, can i eat that
  - is my watch's calorie burn right
  - my watch says i burned 600, can i eat that
  - how many calories does an hour of yoga burn
  - calories burned walking 5 km
  - my watch says 500 burned, can i eat that extra
  - does a workout earn me more food
  - treadmill and fitbit show different burn
  - why doesn't my budget go up when i train
bloating:
  - chickpeas and rajma puff me up
  - why does chana give gas
  - flat in the morning, drum by evening
  - beans make me so gassy
  - why does my tummy inflate after lunch
  - chana makes my stomach swell with gas
  - i blow up after eating cabbage
  - i look six months pregnant after dal, so bloated
  - rajma gives me so much gas
  - my belly puffs up by evening
  - feel like a drum after eating beans
  - pet phool jata hai
  - flat in the morning and a balloon by night
  - chole makes me so gassy
  - pet phoola phoola rehta hai
  - have to unbutton my pants after lunch
  - since adding protein i'm very windy
  - raw salad puffs me up
constipation:
  - things aren't moving since i upped protein
  - i only go every third day
  - havent pooped properly since i upped my protein
  - pet saaf nahi hota
  - haven't been regular since i changed my diet
  - pet saaf nahi hota subah
  - travel always blocks me up
  - what gets things moving in the morning
  - more protein and now it's hard to go
acidity:
  - sour burps after spicy food
  - reflux when i work out after eating
  - heartburn at night
  - spicy dinner gives me reflux
  - sour burps after tea
  - tea on an empty stomach gives me heartburn
  - khatti dakar aati hai, kya avoid karu
  - late dinners make food come up a bit when i lie down
eating-out:
  - what to order at a dhaba
  - team lunch at a pizza place
  - i live on swiggy
  - team lunch at a punjabi place, what do i pick
  - ordering chinese tonight, lightest option?
  - team lunch at a punjabi place, what's the smart pick
  - what's the least bad thing on zomato
  - bahar khana ho to kya order karu
  - client dinners three times a week, how to manage
  - going to a cafe with friends and want to stay on track
  - is tandoori better than gravy when dining out
festivals:
  - mithai boxes everywhere this month
  - three weddings back to back
  - how to survive christmas parties
  - so much mithai at home this week
  - three shaadis this month, help
  - house is full of sweets till bhai dooj
  - five functions this week, how do i not gain
  - tyohar me diet kaise sambhalu
  - onam sadya coming up, any strategy
  - christmas baking is everywhere, how to enjoy it sensibly
family-meals:
  - i can't cook separately for myself
  - mother in law's food is oily
  - hostel mess food, how to manage
  - i cant cook separately from my family
  - pg food is all rice and potato
  - i can't make separate food just for me
  - my mother in law cooks with a lot of oil
  - pg food is all potato and rice
  - ghar me sab ke liye ek hi khana banta hai
  - they keep serving me more and it's rude to refuse
travel:
  - living out of hotels this month
  - train journey food
  - how to stay on track on holiday
  - on a work trip all week with no gym
  - going on holiday, how do i not undo everything
  - twenty hours on a train, what do i carry
  - on the road for work every other week
  - how not to undo everything on vacation
  - airport food options that are okay
food-labels:
  - how do i read the back of a packet
  - are digestive biscuits really healthy
  - is this multigrain no added sugar stuff really healthy
  - are protein bars and granola good for me
  - packet says multigrain and baked, is it actually good
  - what should i check on the back of the box
  - no added sugar but tastes very sweet, how
  - per 100 g or per serve, which do i look at
going-vegan:
  - quitting all animal products, what to watch
  - what nutrients do vegans miss
  - just turned vegan, what should i watch out for
  - dropping all animal products, what do i need to watch
  - quitting milk and paneer for ethical reasons
  - can i train well on only plants
jain-diet:
  - no root vegetables and nothing after sunset
  - jain protein options
  - we dont eat root vegetables or eggs, how do i get enough
  - we don't eat root vegetables, how do i balance meals
  - i finish eating before sunset, how to get enough
  - satvik food only, any tips for nutrition
postpartum-exercise:
  - delivered two months ago, when can i begin
  - getting moving again after baby
  - delivery ke baad exercise kab
  - doctor cleared me at my 8 week check, what can i do
  - want to work out with my baby at home
  - my baby is 3 months old, can i start working out
  - six weeks after a normal delivery, what is safe
  - delivery ke baad exercise kab shuru karu
caesarean-recovery:
  - when are abs safe after a cesarean
  - c sec was five months ago, can i lift
  - two months after my c section, which exercises are allowed
  - what is safe after a caesarean birth
  - had a c section four months ago and healed well, can i plank
  - when can i lift after a cesarean
diastasis-recti:
  - there's a gap down the middle of my abs
  - belly domes when i sit up
  - mummy pouch
  - my belly domes when i sit up since the baby
  - still look pregnant a year after birth
postpartum-weight:
  - baby is one and i'm still in maternity jeans
  - when will my pre pregnancy weight return
  - baby is nine months and i am still 10 kg up
  - delivery ke baad wajan kaise ghataye
breastfeeding-nutrition:
  - feeding round the clock and always famished
  - will a deficit hurt my milk supply
  - what to eat while nursing
  - nursing makes me ravenous
  - will eating less drop my milk
breastfeeding-exercise:
  - does a workout turn milk sour
  - feed before or after the gym
  - should i feed the baby before or after my run
postpartum-periods:
  - my baby is nine months and my cycle isn't back
  - still nursing and no sign of my cycle
  - when does it come back after delivery
  - my son is ten months and no sign of a period
  - still nursing and have not had a period since the birth
  - eight months after delivery and my cycle has not returned
  - when do periods come back after a baby
postpartum-mood:
  - what are baby blues
  - a bit weepy and overwhelmed as a new mum
  - newborn at home and i feel teary and worn out
  - is it normal to feel overwhelmed as a new mom
pelvic-floor:
  - how do i do kegels
  - strengthening down there after birth
  - how do i find the right muscles for kegels
exercise-leaking:
  - i wee myself a bit when jumping
  - urine leaks in star jumps
  - a few drops escape when i skip
  - i pee a little on the trampoline or when i cough
  - need a liner for running because of leaks
  - a little pee comes out during jumping jacks
  - wee leaks when i jump
  - i wet myself a little when skipping
  - a few drops come out when i cough or run
  - bladder leaks during workouts since having kids
pregnancy-exercise:
  - expecting, may i carry on with my classes
  - 18 weeks and want to stay active
  - is lifting ok with a bump
  - 14 weeks pregnant and all is well, can i continue the gym
  - just found out i am expecting, is yoga fine
pregnancy-exercise-limits:
  - which moves to avoid while expecting
  - can i lie on my back or plank in pregnancy
  - are planks and crunches okay in second trimester
  - what moves should i drop now that i have a bump
pregnancy-nutrition:
  - do i really eat for two
  - what nutrients does the baby need
  - do i really need to eat for two
  - protein needs in third trimester
pregnancy-food-safety:
  - papaya and pineapple while expecting
  - is sushi or coffee ok in pregnancy
  - can i have sushi or pineapple while expecting
pregnancy-weight:
  - how many kilos should i put on over nine months
  - gained 6 kg by month five, is that on track
pregnancy-nausea:
  - queasy all first trimester, what stays down
  - smells put me off food since conceiving
  - 8 weeks along and the smell of food puts me off
gestational-diabetes:
  - meal tips for gdm
  - sugar was a bit high in my pregnancy test
  - failed my glucose test at 26 weeks, what do i eat
protein-needs:
  - how many grams per kilo
  - is 40 g a day too little
  - do women need as much protein
  - is 50 grams of protein enough for a woman
  - why does everyone go on about protein
  - i'm 60 kg, what grams should i be getting
  - is 40 g a day too little for a woman
  - do i need more on a diet or when lifting
  - does a non gym person need much protein
vegetarian-protein:
  - no meat no eggs in our house, where's the protein
  - is dal enough
  - shakahari protein
  - hitting 90 g as a veggie feels impossible
  - pure veg and struggling to reach my protein
  - apart from paneer and dal what has protein
  - no eggs no meat, how do i hit 90 g
  - pure veg household, can't reach my grams
  - bored of paneer, what else has plenty
  - shakahari logo ke liye protein kaha se
  - no eggs no meat and always 30 g short
  - how do i add protein to a dal chawal diet
  - in laws don't allow non veg at home, what are my best sources
vegan-protein:
  - plant only, no paneer or curd, how to get enough
  - best dairy free protein
  - no dairy or eggs, where does my protein come from
  - no dairy and no meat, where do the grams come from
  - is tempeh or seitan better for building muscle
  - hitting 80 g without any animal foods
complete-protein:
  - do i need to pair dal with rice
  - is plant protein incomplete
  - is plant protein lower quality
  - they say lentils are mostly carbs and lack amino acids
  - must rice and beans be eaten together
protein-breakfast:
  - poha and toast leave me hungry by 11
  - how to get 25 g in the morning
  - my breakfast is all carbs, how do i add protein
  - my mornings are all poha and upma, how to add protein
  - how to get 25 g in before work
  - nashte me protein kaise badhau
  - eggless morning meal that keeps me full
protein-safety:
  - papa says protein ruins kidneys
  - is a high protein diet hard on the liver
  - can protein shakes harm my liver
  - will a high protein diet harm me
  - papa says so much protein will spoil my kidneys
  - is 120 g protein harmful for the liver
  - dad says all this protein will spoil my kidneys
  - is 100 g daily dangerous for a healthy woman
  - does high protein cause heat in the body
protein-timing:
  - is the 30 minute window real
  - all my protein is at dinner, ok?
  - is it okay to have all my protein at dinner
  - most of my protein lands at dinner, does it matter
  - is there really a 30 minute window
  - can the body use only 30 g at once
soya-safety:
  - do soya chunks disturb hormones
  - is daily soy milk ok for women
  - does tofu raise oestrogen or cause cancer
  - heard nutrela messes with estrogen
  - is tofu every day okay for women
  - soyabean roz khana safe hai?
eggs:
  - should i throw the yolk
  - how many eggs a day
  - are eggs heaty in summer
  - i eat three whole eggs daily, fine?
  - are eggs too heaty in summer
  - should i throw away the yellow
  - three a day, bad for cholesterol?
  - garmi me ande kha sakte hai
  - are brown ones better than white
budget-protein:
  - student budget, cheap protein
  - whey is too costly
  - student with very little money, how to eat well
  - i'm a student and whey is too costly
  - most protein for the fewest rupees
  - eating well seems so expensive
lean-meat:
  - chicken or mutton or fish
  - is red meat bad
  - is mutton bad for me
  - how often can i have red meat
  - mutton or fish when trying to slim
  - is broiler daily okay
  - breast versus leg piece
  - how often is red meat fine
soreness:
  - why do muscles ache two days later
  - do i have to suffer to improve
  - is it true that it has to hurt to work
  - body feels tight the day after the gym
  - thighs stiff two days after squats
  - why is the second day after gym the stiffest
  - is it lactic acid that makes muscles tender
  - will i always be this stiff after every new workout
no-soreness:
  - woke up feeling nothing after leg day, did it count
  - i never get sore anymore
  - i feel nothing the next day, was it a waste
  - felt nothing the next day, was it a waste
  - i don't get stiff anymore, should i go harder
rest-days:
  - what do i do on a day off
  - is training seven days a week ok
  - i feel guilty resting
  - do i eat the same on non gym days
  - how long should a muscle rest before i train it again
  - can i train the same body part two days in a row
  - what do i do on non workout days
  - i feel guilty on days off
  - what is active recovery
  - can i train seven days straight
  - how should i spend my day off from the gym
  - i feel like i lose progress if i take sunday off
  - is walking allowed on my off day
  - roz exercise karna theek hai ya gap du
  - can i train the same muscles back to back
overtraining:
  - each session is a slog lately and i'm irritable
  - getting weaker and moodier despite training hard
  - lifts going backwards and i'm grumpy and wired
  - what is a deload
  - am i doing too much
  - workouts keep feeling tougher though i train more
  - training six days and getting weaker
  - workouts keep getting worse though i do more
  - training more but performing worse
  - how do i know if i'm doing too much
  - should i take an easy week every so often
illness:
  - sniffles, gym or bed
  - back on my feet after flu, how to restart
  - how soon after covid can i train
  - got a sore throat and sniffles, gym or not
  - just recovered from viral fever, when do i restart
  - blocked nose and a mild cough, can i do yoga
  - sardi khansi me exercise karu kya
  - sniffles and a scratchy throat, gym or not
  - zukam me exercise kar sakte hai
  - how soon after getting over flu can i lift
  - can you sweat out a cold
recovery-tools:
  - are massage guns a gimmick
  - ice bath or steam after training
  - epsom salt soak useful?
  - hot shower or cold after training
  - is an epsom salt bath useful
  - is a theragun worth buying
  - do epsom salt soaks do anything
  - hot or cold shower after training
injury-prevention:
  - how do i stay injury free
  - nervous about getting hurt as a newbie
  - how do i look after my knees and back
  - will squats or running wear out my joints
  - clicking joints with no pain
  - i am nervous about doing something wrong with weights
  - how do i keep my joints safe
  - i train alone at home, how do i stay safe
  - what mistakes get beginners hurt
  - how fast can i ramp up without problems
stitch:
  - side catches when i jog after eating
  - calf cramps up in the pool
  - i get a stitch whenever i run after eating
tiredness:
  - i hit a slump every afternoon
  - battery always at ten percent
  - eight hours of sleep and still groggy
  - i crash every day around 3 pm
  - wake up unrefreshed even after eight hours
  - what habits give steady energy through the day
  - is the afternoon slump about food or sleep
  - how to feel less drained as a working mom
ritu-calorie-target:
  - where did my calorie number come from
ritu-predictions:
  - the app got my period date wrong
ritu-log-period:
  - my period started today, log it
  - mark my period for yesterday
  - add bloating to my symptoms
ritu-log-food:
  - how do i edit or delete something i logged
  - remove my last food entry
ritu-photo-barcode:
  - can i scan a packet
ritu-plans:
  - how do i record a walk or a workout i did outside
  - log a 30 minute run
ritu-privacy:
  - do you sell my information
ritu-premium:
  - how do i cancel my subscription
ritu-reminders:
  - turn off my reminders
sleep-needs:
  - is six hours enough
  - does sleep matter for fat loss
  - i slept eleven hours, too much?
  - i get by on five hours, is that bad
  - does sleep matter for muscle
  - i manage on five hours, does it affect my weight
  - can i catch up on weekends
  - do active women need longer in bed
better-sleep:
  - mind races when i lie down
  - staring at the ceiling past midnight
  - i scroll till late and can't drop off
  - neend nahi aati raat ko
  - i lie awake scrolling till 2
  - mind races when i get into bed
  - i keep waking up at night
  - mind keeps racing when the lights go off
  - i toss and turn till 2
  - raat ko der tak neend nahi aati
  - what's a good wind down routine
  - phone keeps me up, what else can i do at bedtime
training-after-poor-sleep:
  - up half the night, gym or not
  - stayed up watching a series, should i work out
  - only four hours last night, lift anyway?
  - baby was feeding all night, should i exercise today
  - kids kept me awake, train or sleep in
  - toddler woke me five times, should i still train
  - barely slept last night, workout or skip
  - pulled an all nighter, is the gym a bad idea
  - was up most of the night, is the morning class still worth it
  - choose between an extra hour in bed and my run
  - late party yesterday, lift or leave it
naps-shifts:
  - i work nights, when do i eat and train
  - is an afternoon nap good
  - i work nights as a nurse, when do i eat and train
  - is an afternoon nap bad
  - i work us hours, how do i manage sleep and meals
  - is an afternoon siesta bad for weight
  - rotating duty messes up my body clock
stress:
  - deadlines have me tense all the time
  - how do i switch off after work
  - feeling frazzled
  - bahut tension hai, relax kaise karu
  - work is getting on top of me
  - i feel anxious
  - feeling nervous and tense today
  - i am so stressed
  - work pressure is too much these days
  - feeling anxious and overwhelmed this week
  - bahut tension hai
  - work pressure is nonstop, how do i unwind
  - tension kam kaise karu
  - always on edge with deadlines, what helps
  - can being stressed stall my progress
cortisol:
  - is cortisol belly a thing
  - does hiit spike stress hormones
  - is my stress hormone giving me a belly
  - reels say my puffy face is from stress hormones
  - does intense exercise spike the stress hormone in women
  - is that adrenal cocktail thing real
breathing-meditation:
  - teach me a calming breath
  - is pranayama useful
  - can't sit still to meditate
  - help me calm down for two minutes
  - is anulom vilom useful
  - something quick to calm down before a presentation
  - i can't sit still to meditate, tips
  - how does box breathing go
  - dhyan kaise lagaye
strength-benefits:
  - why should women lift
  - what's in it for me if i don't want muscles
  - my family thinks weights are only for men
  - in laws say lifting will damage my uterus
  - does lifting affect fertility
  - my mom says weights are for men
  - what do i get from lifting that yoga doesn't give
  - why does everyone tell women to pick up dumbbells
strength-start:
  - never touched a dumbbell
  - first day at the gym, what do i do
  - total newbie to weights
  - never touched a dumbbell, where do i start
  - what should i do on my first week at the gym
  - never touched a barbell, what do i do on day one
  - joined a gym and just wander between machines
  - weight training kaise shuru karu
  - which few lifts should a total newbie learn
  - is 42 too late to begin lifting
bulking-fear:
  - i don't want to look like a man
  - will heavy weights give me huge arms
  - weights se body mardon jaisi ho jayegi?
  - scared my arms will get big like a bodybuilder
  - i don't want arms like a wrestler
  - will squats make my thighs huge
  - dumbbell uthane se mardana body ho jayegi kya
  - husband says i'll look manly if i go heavy
toning:
  - i just want definition
  - light weights high reps to tone?
  - how to firm up flabby bits
  - i want to look lean and defined, not just thin
  - i don't need to lose much, just firm up
  - how to get that lean defined look
  - pink dumbbells and lots of reps for sculpting?
  - body tight kaise kare
muscle-gain:
  - how do i put on lean mass
  - i want visible biceps
  - want some visible muscle, what does it take
  - i want visible shoulders, what does it take
  - do i need to eat in surplus to add size
  - lifting for months and no muscle to show
  - how much lean mass can a woman add in a year
progressive-overload:
  - when do i move up from 3 kg
  - it's become easy, what next
  - when should i move up from 3 kg dumbbells
  - how do i know it is time to add weight
  - the 5 kg ones feel easy now, what next
  - do i add reps or load first
  - same routine same weights since june, is that bad
  - how big should each jump in load be
sets-reps:
  - 3 sets of 10 or 15
  - should i go until i can't do another rep
  - is training to failure needed
  - is 3 sets of 12 the right thing
  - should i go to failure on every set
  - is 3 x 12 right for everything
  - fewer heavy or more light repetitions
  - ek exercise kitni baar karni chahiye
  - how many exercises in one session
choosing-weight:
  - which dumbbells should i buy
  - how heavy is heavy enough
  - buying dumbbells, 2 kg or 5 kg
  - buying my first pair, 2 kg or 5
  - how do i know if the load is too light
  - kitne kilo ka dumbbell lu
  - should the last rep be a struggle
rest-between-sets:
  - how long do i wait before the next set
  - is one minute break enough
  - is one minute enough between rounds
  - is scrolling for three minutes between rounds too long
  - do i go again straight away or wait
  - shorter breaks for fat loss?
training-frequency:
  - is twice a week enough
  - how many days should i hit the gym
  - full body or split
  - can only go twice a week, any point
  - how often should i train legs
  - can i get anywhere with only weekends
  - hafte me kitne din gym jana chahiye
  - is six days too many for a beginner
  - how often should each muscle be trained
home-workouts:
  - no gym nearby, can i get results in my bedroom
  - are resistance bands enough
  - cant afford a gym, just have a yoga mat
  - small room and no gear, can i still get strong
  - can't afford a membership, can my living room do
  - what should i buy for a tiny flat setup
  - ghar pe hi fit ho sakte hai kya
  - are water bottles and a mat enough to get strong
machines-free-weights:
  - smith machine or barbell
  - are machines useless
  - is the smith machine okay for beginners
  - i stick to the seated equipment because it feels safer, okay?
  - is the smith as good as a real barbell
  - cables versus dumbbells for a beginner
glutes:
  - how do i grow my bum
  - should i feel bridges in my butt
  - my glutes burn during thrusts, good sign?
  - flat backside fixes
  - my bum is flat, how do i build it
  - i feel squats only in my thighs, not my glutes
  - my bum is flat, can it get rounder
  - squats only grow my thighs not my backside
  - can hip dips be filled in
  - how long to build a booty
core:
  - do crunches give abs
  - how do i get a stronger middle
  - will daily crunches give me a six pack
  - is a daily plank enough for a strong middle
  - what does it take for a six pack to show
  - should i train my midsection every day
first-push-up:
  - can't do even one from my toes
  - how to progress from knee push ups
  - my arms give out on the first push up
  - stuck on my knees for months, how to get to toes
  - i just hang there and can't pull myself up
  - i flop on the way down in press ups, how to progress
chest-training:
  - will bench press change my bust
  - should women train chest
  - will push ups make my bust smaller
  - will bench press make my bust smaller
  - can any workout make them perkier
  - should women even train pecs
lifting-breathing:
  - when do i exhale in a lift
  - i keep holding my breath in squats and planks
  - how to breathe and brace
  - do i inhale on the way down or up
  - i catch myself holding my breath in squats
  - in on the way down or up
  - what does bracing mean
strength-plateau:
  - my deadlift has sat at the same kilos for weeks
  - can't add weight to my squat
  - same dumbbells for two months and can't go up
  - my lifts have stalled
  - stuck at the same squat weight for two months
  - can't get past 30 kg on bench
  - my numbers stopped going up
  - been at the same dumbbells forever and the next pair won't move
results-timeline:
  - when will the mirror show it
  - how many weeks until i notice
  - kitne din me farak dikhega
  - when will my clothes start fitting better
  - how many weeks before people notice
  - three weeks in, when will the mirror show it
  - when do other people start noticing
  - can i look different in two months
posture:
  - i hunch like a prawn at my laptop
  - rounded shoulders fix
  - i hunch over my laptop all day
  - how do i fix a neck hump
  - i hunch in every photo
  - getting a hump at the base of my neck from the phone
  - how do i stand taller
  - jhuk ke baithne ki aadat kaise sudhare
creatine:
  - will creatine bloat me
  - is creatine for women too
  - can creatine harm my kidneys
  - will creatine bloat me or cause hair fall
  - will that monohydrate stuff make me puffy
  - gym guy says take 5 g daily, is it for girls too
  - do i need a loading week
protein-powder:
  - is whey a steroid
  - isolate or plant powder
  - do i need shakes
  - mom thinks whey is steroids
  - which protein powder should i buy
  - does whey have side effects
  - my family thinks the shake is steroids
  - isolate or concentrate for a beginner
  - will a scoop a day make me fat
  - dabba wala protein lena chahiye kya
  - is pea powder as good as the milk one
  - can i have a shake on days i don't train
multivitamin:
  - my shelf is full of bottles, which matter
  - do i need any vitamins at all
  - are hair gummies useful
  - do i need any tablets if i eat well
  - is a daily women's tablet worth it if i eat well
  - those hair and nail gummies, useful?
fat-burners:
  - do slimming capsules work
  - l carnitine for fat loss
  - an ad promised these gummies burn fat, real?
  - ad says this capsule melts 5 kilos, scam?
  - does green coffee extract do anything
  - is l carnitine or garcinia useful
  - will green tea make me thin
collagen:
  - is collagen powder a scam
  - collagen for skin and joints
  - are collagen drinks a waste of money
  - marine peptides for skin, waste of money?
  - does that beauty protein powder help joints
  - should i start collagen at 35
ashwagandha:
  - does ashwagandha calm you
  - shatavari and other herbs
  - are herbal hormone powders any good
  - are ayurvedic stress herbs worth trying
  - what does ksm 66 do
  - maca and adaptogens for women, any proof
workout-supplements:
  - do i need bcaa
  - is pre workout safe
  - trainer is selling me bcaa and pre workout
  - everyone sips coloured amino drinks at my gym
  - do i need an energy scoop before lifting
  - is glutamine or eaa necessary
probiotics:
  - is curd enough for gut health
  - are probiotic capsules needed
  - is curd enough for good gut bacteria
  - is homemade curd enough for good bacteria
  - yakult daily, any use
  - kombucha and kanji for my microbiome
weight-loss-basics:
  - how big a deficit is sensible
  - i want to slim down the healthy way
  - where do i start to shed some kilos
  - wajan kaise ghataye
  - i want to lose 20 kg
  - i need to drop 15 kilos
  - i have 25 kg to lose, how do i begin
  - desperate to lose weight, what works
  - i am dying to slim down
  - does eating spicy or oily food slow weight loss
  - will one dessert hurt my weight loss
  - need to drop about 8 kilos, where do i start
  - i want to slim down sensibly
  - how do i lose weight without giving up everything i like
  - i'm 78 kg and have no clue where to begin
  - what actually makes the kilos come off
  - just tell me the simple way to slim down
  - is it diet or exercise that matters more for getting lighter
  - put on a lot since marriage and want to shed it
  - mota pa kam karne ka seedha tarika batao
  - i want to drop two dress sizes sensibly
  - how to reduce without going to gym
  - eating less than i burn, is that really all there is
  - work from home made me gain 9 kilos, how to reverse it
weight-loss-rate:
  - is half a kilo a week too slow
  - how much can i safely drop in a month
  - wedding in two months, how much can i realistically lose
  - only half a kilo a week, is that too slow
  - my brother's wedding is in 10 weeks, how much can i realistically drop
  - how many months will 12 kilos take
  - ek mahine me kitna kam ho sakta hai
  - only 1.5 kg down in a month, is that decent
  - what's a sensible weekly drop to expect
  - lost quickly the first week and now it's slower
  - can i be 4 kg lighter by march
weight-plateau:
  - why am i not losing any weight
  - not losing weight even though i diet and exercise
  - why is my weight not going down
  - why have i stopped losing weight
  - i am not losing weight
  - same reading for six weeks though i'm careful
  - weight not going down anymore
  - the scale has shown the same figure for a month
  - dieting but my weight is frozen
  - it was coming off and now nothing
  - the scale has shown the same weight for a month even on my diet
  - weight has not budged in six weeks
  - stuck at 68 for a month though i am eating right
  - lost five kilos and now nothing is moving
  - dieting and exercising but weight is not reducing
  - first six kilos went easily and now nothing
  - same diet that worked before has stopped working
  - stuck at 68 since november
  - wajan ek jagah atak gaya hai
  - has my body got used to the diet
  - doing everything the same but the loss has dried up
  - can't get below 70 whatever i try
  - in a deficit on paper but no drop for a month
  - my graph has been a flat line for weeks
scale-fluctuations:
  - up a kilo overnight
  - heavier after starting gym, why
  - gained 2 kg in two days, how
  - a kilo heavier after one dinner out, is it fat
  - heavier this morning than yesterday, how
  - weight went up after i started lifting
  - had chinese last night and i'm 1.2 up
  - how can i be heavier in the evening than the morning
  - started lifting and the number went up
  - ek din me ek kilo kaise badh gaya
  - monday i'm always heavier than friday
  - is it fat or water when it jumps that fast
  - came off a flight two kilos heavier
  - ate perfectly yesterday and weigh more today
weighing-frequency:
  - daily or weekly weigh ins
  - best time to step on the scale
  - morning or night for the weighing machine
  - should i get on the scale daily or weekly
  - before or after the toilet and tea for weighing
  - wajan kab check karna chahiye
  - is once a month enough to check my kilos
  - does it matter what time i stand on the machine
belly-fat:
  - how do i get rid of this pooch
  - i want my tummy gone
  - muffin top won't shift
  - pet andar kaise kare
  - everything else is slim but my tummy stays
  - how do i lose my love handles
  - arms and legs are slim but the tummy sticks out
  - lower pooch won't budge
  - will a hundred crunches a day shrink my stomach
  - tond kaise andar kare
  - my saree petticoat shows a tyre, how to lose it
  - everything i eat goes to my middle
  - do sweat belts reduce the waist
  - side fat spilling over my jeans
  - i want a flatter midsection for a crop top
spot-reduction:
  - only my thighs need to shrink
  - can i target bingo wings
  - how to lose face fat
  - just want smaller hips
  - can i slim just my hips
  - flabby upper arms, what works
  - my upper arms jiggle when i wave
  - can i slim only my hips and keep the rest
  - bra bulge on my back, how do i target it
  - chehre ki charbi kaise ghataye
  - chubby cheeks, any way to lose from just the face
  - i lose from my chest first and never my legs
  - saddlebags, can i melt just those
weight-gain:
  - people call me a stick, how do i fill out
  - can't put on weight whatever i eat
  - wajan badhana hai
  - naturally skinny and want to put on a few kilos
  - i want to eat more and get curvier
  - everyone calls me a stick and i want to fill out
  - i eat a lot but never put anything on
  - wajan badhane ke liye kya khau
  - want to go from 44 to 50 kg the right way
  - small appetite, how do i fit in more calories
  - how to put on some curves without junk
recomposition:
  - lose fat and build muscle together?
  - scale is the same but clothes are looser
  - skinny fat
  - should i bulk or cut
  - lose fat first or build muscle first
  - inches are going down but weight is the same
  - clothes are looser but the kilos are the same
  - normal weight but soft all over
  - inches going down, scale not, what's happening
  - should i slim first or build first
  - i'm skinny fat, what's the approach
bmi:
  - is bmi meaningful for indians
  - what's a healthy weight for my height
  - i am 5 3, what should i weigh
  - i'm 5 ft 3, what should i weigh
  - is 65 kg too much for 160 cm
  - are the cutoffs different for indians
  - height ke hisab se kitna wajan hona chahiye
  - chart says overweight but i'm muscular
body-fat:
  - what body fat percent is healthy for women
  - are smart scales accurate
  - gym machine says 34 percent fat
  - gym machine says 34 percent, is that high
  - can i trust the inbody printout
  - what does the visceral number on my scale mean
  - how do i measure fat without a machine
metabolism:
  - is my metabolism broken
  - how do i speed up metabolism
  - i think my metabolism is broken after 30
  - do small frequent meals speed up metabolism
  - i look at food and gain, is my system just slow
  - does the body burn less after 35
  - will six small meals speed up my burn
  - did years of dieting wreck my engine
  - my friend eats double and stays thin, why
maintenance:
  - reached my goal, how do i stay here
  - i always regain it
  - i always regain what i lose
  - reached my number, how do i eat now
  - every time i stop the diet it creeps back
  - how do i come out of a deficit without rebounding
  - kam kiya hua wajan wapas na aaye iske liye kya karu
  - do i need to track forever to stay here
crash-diets:
  - is the gm diet any good
  - do military or soup diets work
  - friend suggests a 7 day soup diet, is it sensible
  - are meal replacement shakes a good idea
  - my colleague did the cabbage soup week, does it last
  - are those seven day miracle charts any good
  - is the military diet legit
  - why does the weight return after shake based programmes
loose-skin:
  - will my skin sag after losing
  - can i get rid of cellulite or stretch marks
  - dimples on my thighs, can exercise fix them
  - dimples on the back of my thighs, can they go
  - will my tummy hang once i've slimmed
  - white lines on my hips after gaining, do they fade
  - orange peel texture even though i'm fit
weight-loss-medication:
  - what are these weight loss injections everyone mentions
  - how do glp 1 drugs work
  - doctor started me on mounjaro, how should i eat
  - everyone is talking about mounjaro, what is it
  - how do those glp 1 jabs work
  - do people regain after the slimming shots
food-intolerance:
  - milk doesn't suit me but curd does
  - can't have nuts, what gives the same benefits
  - doodh hazam nahi hota, kya lu
immunity-skin:
  - i catch every cold going round the office, can food help
  - what should i eat for a bridal glow
  - does kadha really build resistance
  - chehre pe nikhar ke liye kya khau
joint-strength:
  - bad knees run in my family, how do i protect mine
  - will lunges wear out my cartilage
  - my knees crackle with no discomfort, can i squat
desk-stiffness:
  - nine hours in a chair and i feel like a plank of wood
  - what can i do between calls to loosen up
  - baithe baithe sharir akad jata hai
exercise-mood:
  - why do i feel happier after a run
  - which kind of movement is best for a grumpy day
  - can working out make me calmer
mild-cramps:
  - just a light dull crampy feeling, will stretching help
  - does a hot water bag or moving work better for small cramps
