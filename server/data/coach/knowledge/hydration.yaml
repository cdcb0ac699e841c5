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
