# More ways to reach each knowledge entry, by its id: mostly situations rather than questions.
cardio-or-weights:
  - i only get time for one, treadmill or dumbbells
  - been doing just cardio for months, should i add lifting
  - which burns more, running or strength training
walking:
  - all i manage is a 30 min walk, does that count
  - is 10000 steps really needed
  - i get about 4000 steps at work, enough?
walking-after-meals:
  - dad insists on a stroll after food, any real benefit
  - does walking after lunch help digestion
  - khane ke baad tehelna sahi hai kya
hiit:
  - how do i do sprint intervals
  - what are shuttle runs and sprints good for
  - can i do tabata every single day
  - are interval workouts better than jogging
  - what exactly is hiit
running:
  - signed up for a 5k and have never run
  - i can only jog two minutes before i have to walk
  - how do i run longer without stopping
stamina:
  - i am puffing after two flights of stairs, just unfit
  - i run out of steam halfway through class
  - jaldi thak jati hu stamina kaise badhau
heart-rate-zones:
  - watch showed 160 bpm in spin class, felt fine, is that okay
  - what should my pulse be during cardio
  - what is a good resting heart rate
low-impact:
  - neighbours downstairs complain when i jump
  - i am 95 kg and want something gentle on the joints
  - knee friendly cardio, nothing wrong with them just being careful
dance-sport:
  - i play badminton twice a week, is that enough
  - does garba burn calories
  - i prefer swimming to the gym
daily-movement:
  - i sit for ten hours at the office
  - jhadu pocha se calories burn hoti hai kya
  - wfh and barely move all day
sweating:
  - i am drenched after ten minutes, does that mean more fat loss
  - should i wear a sweat belt
  - hardly any sweat today so was it useless
hot-weather:
  - its 42 degrees outside, how do i train
  - chennai humidity makes my runs so hard
  - garmi me workout kaise karu
air-pollution:
  - delhi air is terrible, should i still jog
  - is it better to train indoors on smoggy days
  - mask while running in pollution?
workout-time:
  - only free after 9 pm, too late to train?
  - is 5 am better than evening for the gym
  - subah ya shaam kab exercise karu
pcos-basics:
  - just got diagnosed with pcos and i am confused
  - scan showed small cysts on my ovaries, gynac said pcod
  - chin hair, acne and long cycles, could it be pcos
pcos-diet:
  - i have pcos, do i need to give up rice and dairy
  - breakfast for insulin resistance and pcod
  - my gynac told me to fix my diet for pcos
pcos-exercise:
  - got pcod, should i lift or do yoga
  - heard intense workouts make pcos worse
  - how much should i train with polycystic ovary syndrome
pcos-weight:
  - with pcos the scale never moves whatever i do
  - gained 8 kg since my pcod diagnosis
  - pcod me wajan kam nahi ho raha
pcos-supplements:
  - instagram says myo inositol cures pcos
  - any vitamins worth taking for pcod
  - is berberine useful in pcos
thyroid-weight:
  - my tsh is high and i keep gaining
  - on thyroxine and still cant lose
  - thyroid ki wajah se wajan badh raha hai
thyroid-food:
  - how long after my thyroid tablet can i have chai
  - foods to avoid with hashimotos
  - i take thyronorm, any diet rules
thyroid-exercise:
  - underactive thyroid, what training suits me
  - doctor says my thyroid is under control, can i join a gym
anaemia-signs:
  - blood test says hb is 10.5
  - i look pale and my nails are brittle, could it be iron
  - how do i know if i am anaemic
anaemia-exercise:
  - mildly anaemic, is it okay to keep running
  - my ferritin came low, should i ease off training
endometriosis:
  - my cousin has endometriosis, what is it
  - does any food help with endo
blood-sugar:
  - hba1c came 5.9, what should i change
  - diabetes runs in my family, how do i prevent it
  - what is insulin resistance
cholesterol:
  - best foods for my heart
  - what should i eat for a healthy heart
  - is oats good for the heart
  - lipid profile came back a bit high
  - triglycerides are up, what do i eat
  - doctor asked me to watch my cholesterol
salt-blood-pressure:
  - my bp is slightly high, what food changes help
  - i love pickles and papad, too much salt?
  - is pink salt any better
hair-shedding:
  - so much hair in the shower drain lately
  - what to eat for thicker hair
  - baal bahut jhad rahe hai
acne:
  - i break out on my chin every month
  - what should i eat for clear skin
  - is whey giving me pimples
cycle-phases:
  - what does luteal even mean
  - what is the follicular phase
  - what happens in my body through the month
cycle-syncing:
  - saw a reel about matching workouts to hormones, legit?
  - does my cycle affect my strength
  - am i weaker on some days of my cycle
period-training:
  - got my period this morning, can i still go to the gym
  - is it safe to do squats on my period
  - aunt flo is here, should i cancel my run
  - day one of my period, is cardio fine
period-food:
  - periods ke time kya khana accha hai
  - what should i cook when i am on my period
  - grandma says no curd during periods
  - do i need more iron when i bleed
period-rest:
  - on my period and just want to lie in bed
  - always drained on the first two days of bleeding
  - is it lazy to skip the gym on my period
period-yoga:
  - teacher says no headstand while menstruating
  - gentle stretches for period days
period-products:
  - pool party on day two, what do i use
  - scared of leaking in my leggings during my period
  - are menstrual cups safe
follicular-training:
  - period just ended and i feel great, should i go heavy
  - good time for a personal best after my period?
follicular-food:
  - what should meals look like in the week after bleeding stops
follicular-rest:
  - period is over but still a bit flat
ovulation-training:
  - mid cycle now, any change to my training
  - is injury risk higher around ovulation
ovulation-food:
  - not hungry around mid cycle, what to have
luteal-training:
  - weights feel so heavy the week before my period
  - period due in four days, should i ease up
  - why am i slower just before my period
luteal-food:
  - i could eat the whole fridge before my period
  - do i burn more calories before my period
  - appetite goes crazy in the last week of my cycle
luteal-rest:
  - restless nights just before i am due
  - so sleepy in the days leading up to my period
pms:
  - pms is hitting hard this month
  - the week before my period i feel like a different person
  - anything natural for pms symptoms
pms-mood:
  - i snap at everyone right before my period
  - crying at ads, period is due tomorrow
  - feel anxious and low a few days before periods
period-cravings:
  - all i want is chips and ice cream, period is coming
  - periods se pehle meetha khane ka mann karta hai
  - should i give in to period cravings
period-bloating:
  - up 1.5 kg and my period is due
  - jeans dont button the week before my period
  - feel puffy and heavy around my period
cycle-length:
  - my cycle is 24 days, is that too short
  - my period only lasts three days
  - is 33 days between periods okay
irregular-periods:
  - sometimes 26 days sometimes 40, why
  - my dates keep changing every month
  - periods time pe nahi aate
late-period:
  - a week late and the test is negative
  - period hasnt come yet this month, should i worry
  - can travel or exams delay periods
  - date miss ho gayi
exercise-missed-periods:
  - my cycle got longer since i began marathon training
  - can too much gym affect my period
spotting:
  - noticed a little brown stain two days before my date
  - light pink spotting mid cycle, normal?
period-flow:
  - i use about four pads a day, is that normal
  - flow was very light this time
  - why is my period blood dark
period-digestion:
  - my tummy goes funny every period
  - why do i poop more on my period
breast-tenderness:
  - breasts are tender when my period is due
  - bra feels tight before my period
  - boobs feel fuller and sensitive before my date
seed-cycling:
  - friend eats flax and pumpkin seeds by phase, worth it?
  - how do i balance my hormones naturally
intermittent-fasting:
  - thinking of eating only between 12 and 8
  - my colleague lost weight on 14 hour fasts, should i try
  - will time restricted eating mess up my periods
navratri-fasting:
  - religious fast for several days with fruit and milk, how to plan meals
  - nine days of vrat coming up, how do i manage
  - is sabudana okay while fasting
  - can i go to the gym during navratri
ramadan-fasting:
  - when should i train while keeping roza
  - how to stay hydrated between iftar and sehri
one-day-fast:
  - i keep a monday fast, can i walk that day
  - how should i break my fast tonight
  - fasting for shivratri tomorrow, any tips
fasted-training:
  - i go to the gym at 6 without eating, is that fine
  - khali pet exercise kar sakte hai
skipping-breakfast:
  - i just have tea till noon because i am rushing
  - never feel like eating when i wake up
  - missed breakfast today, is that a problem
contraception-training:
  - started the pill last month, will it change my fitness
  - got a copper t, when can i lift
contraception-weight:
  - feel heavier since going on birth control
  - will the implant make me gain
stopping-contraception:
  - quit the pill two months ago and my cycle is odd
  - what to expect after getting my iud removed
emergency-contraception-cycle:
  - took unwanted 72 last week and my date shifted
  - how does plan b affect my next period
fertile-window:
  - we are planning a baby, which days matter
  - how long does the egg survive
ovulation-signs:
  - noticed clear stretchy discharge today
  - does temperature rise after ovulation
safe-days:
  - can i rely on this app instead of condoms
  - is it safe right after my period ends
trying-to-conceive:
  - want to get pregnant next year, what should i start now
  - is lifting okay when ttc
rice:
  - i am south indian and cant give up rice
  - do i have to switch to brown rice
  - chawal khane se mote hote hai kya
roti-gluten:
  - how many chapatis can i have on a diet
  - everyone is quitting wheat, should i
  - is maida really that bad
millets:
  - mom switched us to ragi and bajra, is it better
  - is quinoa worth the price
ghee:
  - i put a spoon of ghee on my rotis, okay?
  - butter or ghee which is healthier
cooking-oil:
  - mustard, sunflower or olive for indian cooking
  - how much oil should we use a day
sugar-jaggery:
  - i use gur in my tea instead of sugar
  - is brown sugar healthier
  - should i quit sugar completely
sweeteners:
  - do sweeteners do any harm
  - i add sugar free to my coffee, any harm
  - is zero soda fine on a diet
fruit:
  - can i eat mango while losing weight
  - is juice as good as whole fruit
  - no fruit after sunset, true?
detox:
  - want to flush out toxins after the holidays
  - is a liver cleanse useful
morning-drinks:
  - does acv help with weight
  - methi water on an empty stomach, any use
  - will green tea melt my fat
late-eating:
  - we eat dinner at 10 30, is that making me gain
  - got home late, should i still have dinner
keto:
  - my sister dropped 10 kg on keto, should i do it
  - is a no carb diet safe
dairy:
  - milk upsets my tummy
  - should i quit dairy
  - full fat or toned milk
nuts:
  - i snack on cashews all day, too much?
  - is peanut butter okay for weight loss
potatoes:
  - i love aloo, must i stop
  - are boiled potatoes healthy
superfoods:
  - are chia seeds and moringa really magic
  - does haldi milk do anything
habit-building:
  - i start strong and drop it in a week
  - how do i make exercise stick
  - how can i be more disciplined
low-motivation:
  - my bed is too comfy to go train
  - just not in the mood to move today
  - netflix is calling louder than the gym
  - zero willpower this evening
missed-workouts:
  - havent exercised in ten days and feel guilty
  - skipped three sessions in a row
  - been slacking all month
restarting:
  - i was fit two years ago and stopped everything
  - first day back after a long holiday, where do i begin
no-time:
  - two kids and a job, when do i exercise
  - can 20 minutes really do anything
  - got just a few spare minutes a day, worth it?
goal-setting:
  - total beginner and overwhelmed by it all
  - what is a sensible target for three months
gym-anxiety:
  - the weights section is full of men and i feel awkward
  - i feel like everyone is judging me when i work out
  - nervous about my first day at the gym, i wont know the machines
body-image:
  - aunty said i have become fat and it stung
  - instagram makes me feel bad about my body
  - dont like how i look in photos
slow-progress:
  - six weeks of effort and nothing to show
  - working so hard and the mirror hasnt changed
  - is any of this even working
boredom:
  - so tired of doing the same workout
  - sick of the same old exercises
  - same exercises every week, so dull
  - workouts feel like a chore now
  - fed up with my routine, need something fun
weekends:
  - good all week then saturday ruins it
  - had one samosa so the whole day is spoiled
  - one slip and i think might as well eat everything
smoking:
  - i smoke a few a day, does it affect my running
  - trying to quit cigarettes without snacking more
health-checks:
  - turning 35, what tests should i get
  - how often do i need a pap smear
water-needs:
  - is 2 litres enough for me
  - can you drink too much water
  - does tea count towards my fluids
water-habit:
  - i get to evening and my bottle is still full
  - water is so boring
  - pani peena bhool jati hu
dehydration:
  - my lips are dry and i am thirsty all the time
  - so thirsty after exercise
  - what colour should my pee be
electrolytes:
  - should i have ors after a sweaty run
  - are sports drinks needed for a 45 min class
  - can i sip water between sets
water-myths:
  - is it wrong to drink water while standing
  - does hot water reduce fat
caffeine:
  - i have five cups of chai a day
  - is black coffee before the gym good
  - does evening coffee spoil sleep
alcohol:
  - girls night on friday, which drink is lightest
  - hungover, should i work out
  - does beer give you a belly
perimenopause-basics:
  - 44 and my cycles are changing, also night sweats
  - is it perimenopause if my periods are erratic at 47
  - i am 46 and my periods have become unpredictable
  - late forties, skipping months and feeling different
  - at what age do periods stop
perimenopause-training:
  - i am 52, is it too late to start weights
  - my old routine stopped working in my forties
menopause-weight:
  - my waist has thickened since menopause
  - eating the same as ever but gaining at 48
hot-flushes:
  - i suddenly feel boiling hot in meetings, i am 49
  - wake up drenched in sweat since menopause began
menopause-food:
  - do soy foods help in menopause
  - what should my mother eat after menopause
menopause-sleep:
  - since turning 47 i am wide awake at night
  - so forgetful since perimenopause started
bone-health:
  - my mother has osteoporosis and i want to avoid it
  - dexa scan says osteopenia
  - haddiyan mazboot kaise kare
iron-foods:
  - lab report says low iron stores, which foods help
  - my blood work showed low haemoglobin, what to cook
  - doctor said my iron is a little low, what should i eat
  - need to bring my haemoglobin up with veg food
  - are beetroot and dates good for iron
  - which foods raise ferritin
iron-absorption:
  - should i squeeze lemon on my dal for iron
  - does cooking in an iron kadai help
iron-supplements:
  - when is the best time for my iron capsule
  - can i take iron and calcium together
calcium:
  - no dairy in my diet, will my bones suffer
  - how do i look after my bones without milk
  - i cant stand milk, where do i get calcium
  - dairy free and worried about my bones
  - is ragi good for calcium
vitamin-d:
  - test results show low vit d, what now
  - my vitamin d came out as 14
  - i am indoors all day and never see the sun
vitamin-b12:
  - report says b12 is low and i am vegetarian
  - which foods have b12
folate:
  - when should i begin folic acid
magnesium:
  - everyone is taking magnesium glycinate, should i
omega-3:
  - i dont eat fish, how do i get omega 3
  - are flax seeds as good as fish oil
zinc-iodine:
  - is rock salt missing iodine
  - what helps immunity
yoga:
  - i only do yoga, am i missing anything
  - which type of yoga suits a beginner
surya-namaskar:
  - is 12 rounds of surya namaskar enough daily
  - will sun salutations slim me down
pilates:
  - thinking of joining reformer pilates
  - can barre or pilates build muscle
warm-up:
  - i usually jump straight into my sets
  - what should i do before a run to loosen up
cool-down:
  - i rush off right after the last set, is that bad
  - which stretches after leg day
flexibility:
  - i am stiff as a board
  - how long to learn the splits
balance:
  - i keep toppling in tree pose
sports-bra:
  - too much bounce when i run
  - can i lift in running shoes
macros:
  - do macros matter or only calories
  - how should i divide carbs protein and fat
balanced-plate:
  - want to eat better but no idea where to begin
  - what should be on my plate at lunch
  - how many vegetables a day
portions:
  - i always take second helpings
  - no kitchen scale, how do i judge amounts
calorie-counting:
  - how do i log mom's sabzi when i dont know the oil
  - tracking everything is tedious, is there another way
carbs:
  - are bread and pasta the enemy
  - do i need carbs to work out
healthy-fats:
  - does eating fat make you fat
  - should i buy low fat everything
fibre:
  - how do i add more roughage
  - is isabgol good daily
snacks:
  - cleared the junk out of my kitchen, what do i buy instead
  - what goes on a healthy grocery list
  - 4 pm hunger at my desk gets me every day
  - what should i keep at home in place of biscuits and namkeen
  - healthy things to stock in the kitchen
dinner:
  - is soup and salad enough at night
  - should dinner be the smallest meal
meal-prep:
  - too tired to cook on weekdays so i order in
  - what can i batch cook on sunday
hunger:
  - hungry again an hour after lunch
  - my stomach growls all day on this plan
  - bhook bahut lagti hai
sugar-cravings:
  - sugar is killing my progress
  - dessert is my downfall
  - i need something sweet after every meal
  - cant stop thinking about chocolate today
  - late night chips cravings
emotional-eating:
  - deadlines make me raid the snack drawer
  - i munch when i am sad or lonely
overeating:
  - ate way too much at the buffet last night
  - had birthday cake at work and feel i blew it
  - finished a whole pizza, what do i do tomorrow
  - i pigged out at the party
workout-food-before:
  - what is a good snack before the gym
  - gym in 40 minutes and i am peckish
  - banana before running, good idea?
workout-food-after:
  - just got back from the gym, what do i eat
  - do i need a shake right after lifting
exercise-calories:
  - my watch says i burned 600, can i eat that
  - how many calories does an hour of yoga burn
  - calories burned walking 5 km
bloating:
  - chana makes my stomach swell with gas
  - i blow up after eating cabbage
  - i look six months pregnant after dal, so bloated
  - rajma gives me so much gas
  - my belly puffs up by evening
  - feel like a drum after eating beans
  - pet phool jata hai
constipation:
  - havent pooped properly since i upped my protein
  - pet saaf nahi hota
acidity:
  - spicy dinner gives me reflux
  - sour burps after tea
eating-out:
  - team lunch at a punjabi place, what do i pick
  - ordering chinese tonight, lightest option?
festivals:
  - so much mithai at home this week
  - three shaadis this month, help
family-meals:
  - i cant cook separately from my family
  - pg food is all rice and potato
travel:
  - on a work trip all week with no gym
  - going on holiday, how do i not undo everything
food-labels:
  - is this multigrain no added sugar stuff really healthy
  - are protein bars and granola good for me
going-vegan:
  - just turned vegan, what should i watch out for
jain-diet:
  - we dont eat root vegetables or eggs, how do i get enough
postpartum-exercise:
  - doctor cleared me at my 8 week check, what can i do
  - want to work out with my baby at home
  - my baby is 3 months old, can i start working out
  - six weeks after a normal delivery, what is safe
  - delivery ke baad exercise kab shuru karu
caesarean-recovery:
  - two months after my c section, which exercises are allowed
  - what is safe after a caesarean birth
  - had a c section four months ago and healed well, can i plank
  - when can i lift after a cesarean
diastasis-recti:
  - my belly domes when i sit up since the baby
  - still look pregnant a year after birth
postpartum-weight:
  - baby is nine months and i am still 10 kg up
  - delivery ke baad wajan kaise ghataye
breastfeeding-nutrition:
  - nursing makes me ravenous
  - will eating less drop my milk
breastfeeding-exercise:
  - should i feed the baby before or after my run
postpartum-periods:
  - my son is ten months and no sign of a period
  - still nursing and have not had a period since the birth
  - eight months after delivery and my cycle has not returned
  - when do periods come back after a baby
postpartum-mood:
  - newborn at home and i feel teary and worn out
  - is it normal to feel overwhelmed as a new mom
pelvic-floor:
  - how do i find the right muscles for kegels
exercise-leaking:
  - a little pee comes out during jumping jacks
  - wee leaks when i jump
  - i wet myself a little when skipping
  - a few drops come out when i cough or run
  - bladder leaks during workouts since having kids
pregnancy-exercise:
  - 14 weeks pregnant and all is well, can i continue the gym
  - just found out i am expecting, is yoga fine
pregnancy-exercise-limits:
  - are planks and crunches okay in second trimester
  - what moves should i drop now that i have a bump
pregnancy-nutrition:
  - do i really need to eat for two
  - protein needs in third trimester
pregnancy-food-safety:
  - can i have sushi or pineapple while expecting
pregnancy-weight:
  - gained 6 kg by month five, is that on track
pregnancy-nausea:
  - 8 weeks along and the smell of food puts me off
gestational-diabetes:
  - failed my glucose test at 26 weeks, what do i eat
protein-needs:
  - is 50 grams of protein enough for a woman
  - why does everyone go on about protein
vegetarian-protein:
  - pure veg and struggling to reach my protein
  - apart from paneer and dal what has protein
  - no eggs no meat, how do i hit 90 g
vegan-protein:
  - no dairy or eggs, where does my protein come from
complete-protein:
  - is plant protein lower quality
protein-breakfast:
  - my breakfast is all carbs, how do i add protein
protein-safety:
  - can protein shakes harm my liver
  - will a high protein diet harm me
  - papa says so much protein will spoil my kidneys
  - is 120 g protein harmful for the liver
protein-timing:
  - is it okay to have all my protein at dinner
soya-safety:
  - does tofu raise oestrogen or cause cancer
eggs:
  - i eat three whole eggs daily, fine?
  - are eggs too heaty in summer
budget-protein:
  - student with very little money, how to eat well
lean-meat:
  - is mutton bad for me
  - how often can i have red meat
soreness:
  - body feels tight the day after the gym
  - thighs stiff two days after squats
no-soreness:
  - i feel nothing the next day, was it a waste
rest-days:
  - how long should a muscle rest before i train it again
  - can i train the same body part two days in a row
  - what do i do on non workout days
  - i feel guilty on days off
  - what is active recovery
  - can i train seven days straight
  - how should i spend my day off from the gym
overtraining:
  - training six days and getting weaker
  - workouts keep getting worse though i do more
illness:
  - got a sore throat and sniffles, gym or not
  - just recovered from viral fever, when do i restart
  - blocked nose and a mild cough, can i do yoga
  - sardi khansi me exercise karu kya
recovery-tools:
  - hot shower or cold after training
  - is an epsom salt bath useful
injury-prevention:
  - i am nervous about doing something wrong with weights
  - how do i keep my joints safe
stitch:
  - i get a stitch whenever i run after eating
tiredness:
  - i crash every day around 3 pm
  - wake up unrefreshed even after eight hours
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
  - i get by on five hours, is that bad
  - does sleep matter for muscle
better-sleep:
  - i lie awake scrolling till 2
  - mind races when i get into bed
  - i keep waking up at night
training-after-poor-sleep:
  - baby was feeding all night, should i exercise today
  - kids kept me awake, train or sleep in
  - toddler woke me five times, should i still train
  - barely slept last night, workout or skip
  - pulled an all nighter, is the gym a bad idea
naps-shifts:
  - i work nights as a nurse, when do i eat and train
  - is an afternoon nap bad
stress:
  - i feel anxious
  - feeling nervous and tense today
  - i am so stressed
  - work pressure is too much these days
  - feeling anxious and overwhelmed this week
  - bahut tension hai
cortisol:
  - is my stress hormone giving me a belly
breathing-meditation:
  - help me calm down for two minutes
  - is anulom vilom useful
strength-benefits:
  - my family thinks weights are only for men
  - in laws say lifting will damage my uterus
  - does lifting affect fertility
strength-start:
  - never touched a dumbbell, where do i start
  - what should i do on my first week at the gym
bulking-fear:
  - scared my arms will get big like a bodybuilder
toning:
  - i want to look lean and defined, not just thin
muscle-gain:
  - want some visible muscle, what does it take
progressive-overload:
  - when should i move up from 3 kg dumbbells
  - how do i know it is time to add weight
sets-reps:
  - is 3 sets of 12 the right thing
  - should i go to failure on every set
choosing-weight:
  - buying dumbbells, 2 kg or 5 kg
rest-between-sets:
  - is one minute enough between rounds
training-frequency:
  - can only go twice a week, any point
  - how often should i train legs
home-workouts:
  - cant afford a gym, just have a yoga mat
  - small room and no gear, can i still get strong
machines-free-weights:
  - is the smith machine okay for beginners
glutes:
  - my bum is flat, how do i build it
  - i feel squats only in my thighs, not my glutes
core:
  - will daily crunches give me a six pack
first-push-up:
  - my arms give out on the first push up
chest-training:
  - will push ups make my bust smaller
lifting-breathing:
  - do i inhale on the way down or up
strength-plateau:
  - stuck at the same squat weight for two months
results-timeline:
  - when will my clothes start fitting better
  - how many weeks before people notice
posture:
  - i hunch over my laptop all day
  - how do i fix a neck hump
creatine:
  - can creatine harm my kidneys
  - will creatine bloat me or cause hair fall
protein-powder:
  - mom thinks whey is steroids
  - which protein powder should i buy
  - does whey have side effects
multivitamin:
  - do i need any tablets if i eat well
fat-burners:
  - an ad promised these gummies burn fat, real?
collagen:
  - are collagen drinks a waste of money
ashwagandha:
  - are herbal hormone powders any good
workout-supplements:
  - trainer is selling me bcaa and pre workout
probiotics:
  - is curd enough for good gut bacteria
weight-loss-basics:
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
weight-loss-rate:
  - wedding in two months, how much can i realistically lose
  - only half a kilo a week, is that too slow
weight-plateau:
  - the scale has shown the same weight for a month even on my diet
  - weight has not budged in six weeks
  - stuck at 68 for a month though i am eating right
  - lost five kilos and now nothing is moving
  - dieting and exercising but weight is not reducing
scale-fluctuations:
  - gained 2 kg in two days, how
  - a kilo heavier after one dinner out, is it fat
  - heavier this morning than yesterday, how
  - weight went up after i started lifting
weighing-frequency:
  - morning or night for the weighing machine
belly-fat:
  - everything else is slim but my tummy stays
  - how do i lose my love handles
spot-reduction:
  - can i slim just my hips
  - flabby upper arms, what works
weight-gain:
  - naturally skinny and want to put on a few kilos
  - i want to eat more and get curvier
recomposition:
  - should i bulk or cut
  - lose fat first or build muscle first
  - inches are going down but weight is the same
bmi:
  - i am 5 3, what should i weigh
body-fat:
  - gym machine says 34 percent fat
metabolism:
  - i think my metabolism is broken after 30
  - do small frequent meals speed up metabolism
maintenance:
  - i always regain what i lose
crash-diets:
  - friend suggests a 7 day soup diet, is it sensible
  - are meal replacement shakes a good idea
loose-skin:
  - dimples on my thighs, can exercise fix them
weight-loss-medication:
  - doctor started me on mounjaro, how should i eat
