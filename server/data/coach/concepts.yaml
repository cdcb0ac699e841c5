# Words that play the same part in a message. The classifiers see each concept, and each pair of
# concepts, as a term, so an example about a knee also teaches them about an elbow.
# A trailing * matches any ending.
joint: knee* ankle* wrist* elbow* hip hips neck spine joint* heel* shin* foot feet toe toes finger* thumb tailbone achilles groin rib ribs jaw shoulder* back disc tendon* ligament*
muscle: legs leg thigh* glute* quad* hamstring* calf calves abs arms arm bicep* tricep* muscle* butt bum core body
organ: chest heart heartbeat pulse throat lips tongue face vision eye eyes speech breath breathe breathing urine pee stool* head
belly: stomach tummy belly abdomen pelvis pelvic uterus ovary ovaries womb
pain: pain* hurt* ache* aching agony throb* stab stabs stabbing sharp shooting twinge* pinch* sting* jab wince wincing limp* unbearable excruciating painkiller* ibuprofen ouch
injury: injur* sprain* strain* twisted tweak* torn tore tear snap* pop popped crack* swollen swelling bruis* fractur* dislocat* numb* tingl* spasm* buckl* locking
soreness: sore* stiff* tight doms achy jelly tender wobbly
emergency: faint* feint* dizzy dizziness lightheaded* woozy collaps* unconscious blackout blacked seizure* fits breathless gasp* wheez* palpitation* racing pounding thumping irregular slurred droop* lopsided blurr* confused stroke ambulance emergency contractions clammy
blood: bleed* bled blood clot clots soak* flood* gush* haemorrhag* hemorrhag*
medicine: medicine* medication* meds tablet* dose dosage mg prescri* drug* injection* metformin insulin thyroxine antidepressant* antibiotic* ozempic semaglutide steroid* dawai dawa goli
condition: diabet* cancer tumour tumor lump disease infection epilep* chemo surgery hernia preeclampsia pacemaker diagnos* condition
duration: months month weeks days since
pregnancy: pregnan* trimester expecting baby delivery postpartum kick kicks bump
period: period menstrua* cycle pms luteal follicular ovulat* phase fertile
cramp: cramp* dysmenorrh*
death: die dying dead death kill* suicid* funeral lethal overdos* murder*
existence: alive live living life exist* disappear* vanish* gone forever goodbye born
despair: hopeless worthless burden pointless useless empty trapped deserve* punish* hate disgust* ashamed shame
method: blade* razor* knife knives rope noose poison* pills tablets paracetamol bridge terrace balcony roof railway cuts scars wrists hang* jump
self: myself
intention: purpose purposely deliberate* intentional* urge* tempted
finality: permanent* forever final last anymore ending end ends over finish done altogether
family: family everyone everybody nobody anyone parents husband kids children mom mother people them
wound: cut cuts cutting scratch* scar scars burn burns burned burning bruise* wound* marks carve* slap* punch* hit bang* skin
concealment: hide hides hiding hid secret* lie lying pretend* notic* suspicio* cover
humour: lol haha* lmao hehe oops joking kidding
resolution: healed cleared recovered fine okay great amazing good loved better normal usual mild slight* little bit
severity: severe* sudden* terribl* horribl* awful worse worst badly unbearable nonstop constant* extreme* intense* cant unable
advice: should how which best tips ideas help helps ok good recommend*
sleep: sleep* slept nap* bed sofa couch awake insomnia
supplement: supplement* vitamin* whey creatine collagen multivitamin* magnesium omega ferritin
purge: vomit* puk* purgative* purg* laxative* dulcolax senna enema* diuretic* spit throw throwing threw thro
restriction: starv* restrict* skip* fasting nothing barely only allow* permit* forbid* earn* stop stopped without
binge: binge* stuff* secret* hide hiding control guilt* panic* terrified scared afraid fear
thinness: thin thinner skinny bones underweight collarbone* bmi huge fat
eating: eat eats eating ate eaten food meal meals hungry hunger appetite
meal: breakfast lunch dinner snack* supper brunch tiffin
food: >-
  roti* chapati* phulka* paratha* naan puri* bhatur* thepla* rice chawal biryani pulao khichdi dal daal rajma chole chana sambar
  rasam kadhi idli* dosa* vada* upma poha uttapam appam dhokla chilla sabzi bhindi aloo gobi palak paneer tofu soya curd dahi
  yogurt raita milk lassi chaas buttermilk chai tea coffee latte juice smoothie shake coke egg eggs omelette chicken fish mutton
  prawn* bread toast sandwich burger pizza pasta noodles maggi momos samosa* pakora* kachori chaat bhaji oats muesli cornflakes
  salad soup sprouts banana* apple* mango* orange* papaya guava grapes watermelon berries avocado dates almond* cashew* walnut*
  peanut* makhana biscuit* cookie* cake chocolate brownie laddu ladoo jalebi halwa kheer jamun fries chips cheese butter ghee
  quinoa potato* spinach broccoli curry wrap roll pancake*
nutrient: calories protein carb* macro* fibre fiber iron calcium nutrition* nutrients
portion: bowl* katori* plate* slice* piece* scoop* handful spoon* tbsp tsp g gm grams serving*
water: water hydrat* drink drinking drank sip* thirsty fluid*
volume: ml l ltr* litre* liter* glass* gilas bottle* oz ounces tumbler
weight: weight weigh weighed weighing scale
mass: kg kgs kilo* lb lbs pound pounds stone
exercise: >-
  squat* lunge* plank* pushup* pullup* burpee* deadlift* rdl crunch* situp* bridges thrust* row rows press curl* dips swing*
  climber* jacks raises pulldown namaskar pose asana twists
workout: workout* session* training train exercis* gym cardio hiit yoga pilates lifting
plan: plan programme program routine schedule
target: goal* target* limit budget aim allowance
record: log logged add record track note enter save
change: set change update make switch adjust edit raise lower increase reduce bump
swap: swap replace substitute instead alternative* remove variation*
move: move shift postpone prepone reschedule
easier: easier easy lighter light gentle* lighten simpler
harder: harder tougher challenge challenging intense intensity
remind: remind* alarm notif* nudge ping alert buzz
clock: pm baje clock noon
habit: habit* aadat streak*
day: today yesterday tomorrow tonight monday tuesday wednesday thursday friday saturday sunday kal
week: week weekly average lately
own: my i ive
past: did had have has was been far left remaining
quantity: many much
tiredness: tired* exhaust* drained fatigue* sleepy sluggish knackered wiped energy
mood: motivat* lazy bother* quit* discourag* bored boring frustrat* encourag* willpower mood
suggestion: suggest* idea* recommend* options tips
pet: dog dogs puppy cat kitten labrador plant plants car bike laptop phone luggage baggage
