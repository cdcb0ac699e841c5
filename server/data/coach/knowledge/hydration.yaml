- id: water-needs
  topic: hydration
  questions:
    - how much water should i drink
    - litres of water per day
    - are 8 glasses necessary
    - daily fluid needs
    - can i drink too much water
    - din me kitna pani peena chahiye
  answer: >-
    Most women need about 2 to 2.5 litres of water and other drinks a day, or roughly 35 ml per kg, with more in heat or after exercise. Pale yellow urine means you are doing well. Forcing more than a litre an hour is unsafe. If you have a heart or kidney condition, follow your doctor's fluid advice.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Add about 300 ml a day in pregnancy.
    - when: { lifeStage: [postpartum] }
      text: >-
        Breastfeeding adds about 700 ml a day.

- id: water-habit
  topic: hydration
  questions:
    - how to drink more water
    - i forget to drink water
    - dont like plain water
    - does tea count as water
    - tips to stay hydrated
    - pani peena bhool jati hu
  answer: >-
    To drink more water, tie it to things you already do: one glass on waking, one with each meal and one after training gives you about 1.25 litres. Keep a bottle in sight, and add lemon, mint or cucumber if plain water bores you. Tea, coffee and soups count towards fluids too, and a Ritu reminder can nudge you.

- id: dehydration
  topic: hydration
  questions:
    - signs of dehydration
    - dark yellow urine
    - am i drinking enough
    - dry mouth and thirst
    - how do i know i need water
    - pani ki kami ke lakshan
  answer: >-
    Signs of mild dehydration are thirst, dark yellow urine, a dry mouth, tiredness and a dull head. Drink a glass or two over the next hour and rest somewhere cool. After vomiting or diarrhoea, oral rehydration solution works better than water. Confusion, fainting or passing almost no urine for eight hours needs urgent medical care.

- id: electrolytes
  topic: hydration
  questions:
    - do i need electrolytes
    - water during workout
    - coconut water after exercise
    - are sports drinks necessary
    - ors for gym
    - workout ke beech pani pee sakte hai
  answer: >-
    Plain water is enough for most workouts under an hour, so sip to thirst, roughly 400 to 800 ml an hour. Electrolytes help when you sweat heavily or train longer in the heat. Nimbu pani with a pinch of salt and sugar does the job, as does coconut water with a salty snack. Daily electrolyte powders are rarely needed.

- id: water-myths
  topic: hydration
  questions:
    - does water help weight loss
    - is drinking water with meals bad
    - cold water vs warm water
    - does cold water make you fat
    - is alkaline water better
    - khane ke saath pani peena chahiye kya
  answer: >-
    Water is fine warm or cold, and drinking it with meals does not harm digestion. It does not melt fat, although a glass or two before a meal helps some people feel fuller, and swapping out sugary drinks makes a real difference. Alkaline and other special waters have no proven advantage. Clean, safe water at a temperature you enjoy is best.

- id: caffeine
  topic: hydration
  questions:
    - how much coffee is ok
    - is chai bad for me
    - caffeine limit
    - black coffee before workout
    - does coffee affect sleep
    - din me kitni chai pee sakte hai
  answer: >-
    Up to 400 mg of caffeine a day is safe for most adults; a mug of coffee has about 100 mg and a cup of chai about 40 mg. A coffee 30 to 60 minutes before training can make it feel easier. Stop around eight hours before bed, and cut back if you feel jittery. Remember the sugar in each cup.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Keep to 200 mg a day while pregnant or breastfeeding.

- id: alcohol
  topic: hydration
  questions:
    - can i drink alcohol and stay fit
    - is wine healthy
    - alcohol and weight loss
    - workout with a hangover
    - lowest calorie drink
    - daru se wajan badhta hai kya
  answer: >-
    Alcohol adds calories, disturbs sleep and slows recovery, and even small amounts raise breast cancer risk, so less is better. A glass of wine or a beer has about 120 to 200 kcal. If you drink, keep to one, with food and water, and have several alcohol-free days weekly. Keep the next day's training easy. A doctor can help you cut down.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        No amount is known to be safe in pregnancy.
    - when: { lifeStage: [postpartum] }
      text: >-
        If breastfeeding, wait at least two hours per drink before feeding.

- id: smoothies
  topic: hydration
  questions:
    - are smoothies healthy
    - smoothie vs juice
    - can a smoothie be my breakfast
    - how to make a filling smoothie
    - is banana shake fattening
    - are green juices worth it
    - does blending destroy fibre
    - homemade protein smoothie without powder
    - is abc juice good
    - are cold pressed juices better
    - smoothy for weight loss
    - banana shake peena sahi hai kya
  answer: >-
    Smoothies keep the fibre that juicing removes, so they are the better choice, though drinks fill you less than food. For a breakfast of about 350 kcal, blend one fruit, a glass of soya milk, two spoons of oats and one of peanut butter. Green and cold-pressed juices have no special powers. Never drink lauki juice that tastes bitter, as it is toxic.
  variants:
    - when: { diet: [veg, eggetarian, non_veg] }
      text: >-
        Milk or curd works just as well as the base.

- id: soft-drinks
  topic: hydration
  questions:
    - are cold drinks bad
    - what can i drink instead of cola
    - how do i give up soft drinks
    - is sparkling water healthy
    - do sugary drinks count as liquid calories
    - are energy drinks safe
    - is packaged juice better than soda
    - healthiest thing to order at a cafe
    - are frappes and bubble tea fattening
    - does plain soda harm bones
    - softdrinks daily ok or not
    - cold drink ki jagah kya piye
  answer: >-
    Soft drinks and packaged juices have about 7 to 9 teaspoons of sugar per 330 ml, and frappes or bubble tea often more, without filling you up. Keep them occasional and small. Plain soda with lime, unsweetened iced tea or a simple coffee are good swaps, and sparkling water does not harm bones. Energy drinks add a lot of caffeine too.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Avoid energy drinks while pregnant or breastfeeding.

- id: summer-drinks
  topic: hydration
  questions:
    - best drinks for summer
    - is buttermilk good daily
    - chaas or lassi
    - can i have coconut water every day
    - is sugarcane juice healthy
    - sattu drink benefits
    - what to drink in hot weather
    - is aam panna or jaljeera ok
    - which foods keep you hydrated
    - is nimbu pani good for me
    - healthy cooling drinks for sumer
    - garmi me kya peena chahiye
  answer: >-
    The best summer drinks are water, buttermilk if you take dairy, lightly sweetened nimbu pani, jaljeera and coconut water, which has about 45 kcal a glass. A sattu drink adds around 6 g of protein. Sugarcane juice, aam panna and sherbets are high in sugar, so enjoy a small glass, made with safe ice. Watermelon and cucumber add fluid too.
  variants:
    - when: { diet: [veg, eggetarian, non_veg] }
      text: >-
        Chaas is a light daily choice, while sweet lassi is more of a dessert.

- id: herbal-tea
  topic: hydration
  questions:
    - are herbal teas good for you
    - is chamomile tea good at night
    - what is matcha
    - how many cups of green tea are safe
    - caffeine free alternatives to chai
    - is tulsi or ginger tea healthy
    - does green tea have caffeine
    - is decaf ok
    - green tea or black tea
    - is kombucha healthy
    - hibiscus and pepermint tea benefits
    - herbal chai ke fayde
  answer: >-
    Herbal teas such as chamomile, tulsi, ginger and peppermint are caffeine-free and count towards your fluids, though their health effects are small. Green tea has about 30 mg of caffeine a cup and matcha, its powdered form, about double; kombucha and decaf have a little. Two or three cups a day are fine. Skip slimming blends and concentrated extracts, and check any herb with your clinician in pregnancy.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Keep to one or two cups, and avoid kombucha.

- id: milk-types
  topic: hydration
  questions:
    - which milk is best
    - toned or full cream milk
    - almond milk vs cow milk
    - is oat milk healthy
    - cow or buffalo milk
    - is a2 milk better
    - which plant milk has the most protein
    - is skimmed milk less nutritious
    - what does double toned mean
    - do i need horlicks or bournvita
    - soya milk or almnd milk
    - kaunsa doodh peena chahiye
  answer: >-
    Toned, skimmed and full-cream milk all have about 8 g of protein per 250 ml and differ mainly in fat, from roughly 90 kcal skimmed to 150 toned and 220 or more for buffalo. Fortified soya is the closest plant milk, as almond and oat have little protein. Evidence for A2 milk is weak, and malt powders often add sugar.
  variants:
    - when: { diet: [vegan] }
      text: >-
        Choose unsweetened soya with added calcium and B12.
