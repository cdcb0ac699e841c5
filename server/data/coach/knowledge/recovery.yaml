- id: soreness
  topic: recovery
  questions:
    - why am i sore after a workout
    - what is doms
    - how to relieve muscle soreness
    - should i exercise when sore
    - stiff two days after leg day
    - workout ke baad body akad gayi
  answer: >-
    Muscle soreness after new or harder exercise, called DOMS, is normal, peaks at 24 to 72 hours and lessens as you adapt. Gentle walking, a warm shower, protein and sleep help recovery. If it is mild, train lightly or work other muscles; if it changes how you move, rest. Sharp or joint pain needs a check, and marked swelling or cola-coloured urine needs urgent care.

- id: no-soreness
  topic: recovery
  questions:
    - not sore after workout did it work
    - is soreness needed for growth
    - no pain no gain
    - i never get doms now
    - how to know a workout was effective
    - soreness nahi hui to fayda hua kya
  answer: >-
    You do not need to be sore for a workout to count. Soreness mostly reflects doing something new, and it fades within a few weeks of regular training while progress continues. Better signs are more repetitions, heavier weights or the same walk feeling easier. If the last 2 to 3 repetitions were challenging, you did enough.

- id: rest-days
  topic: recovery
  questions:
    - how many rest days do i need
    - is it ok to work out every day
    - what to do on a rest day
    - active recovery
    - feel guilty about resting
    - rest day lena zaruri hai kya
  answer: >-
    Take 1 to 3 rest days a week, because your body gets stronger between sessions. Give each muscle group about 48 hours after hard training. Easy movement such as a walk or gentle yoga is fine every day, and so is doing nothing. Eat normally on rest days, since repair takes energy. Rest is part of the plan.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Training on alternate days is ideal for now.

- id: overtraining
  topic: recovery
  questions:
    - am i overtraining
    - signs i need a break from gym
    - workouts getting harder and always drained
    - exercise burnout
    - zyada exercise ke nuksan
  answer: >-
    Signs of doing too much include falling performance, lasting soreness, poor sleep, irritability, frequent colds and changing periods. Take a deload week with about half your usual sets, and eat and sleep more. Many women benefit from one every 6 to 8 weeks of hard training. See a doctor if two easier weeks do not help.

- id: illness
  topic: recovery
  questions:
    - should i exercise with a cold
    - workout when sick
    - returning to gym after fever
    - exercise after covid or dengue
    - training with a cough
    - sardi zukam me exercise kare kya
  answer: >-
    With a mild cold, an easy workout or a walk is fine if you feel like it. Rest completely when you are sick with a fever, body aches, a chesty cough or an upset stomach. Once recovered, restart at half your usual effort and build over 1 to 2 weeks. After dengue or a severe infection, ask your doctor first; chest pain or palpitations need urgent care.

- id: recovery-tools
  topic: recovery
  questions:
    - does foam rolling work
    - ice bath benefits
    - massage gun
    - hot or cold shower after workout
    - how to recover faster
    - maalish se recovery hoti hai kya
  answer: >-
    Foam rolling, massage and warm baths can ease soreness a little, but sleep, food and easier days do most of your recovery. Roll each muscle for about a minute, avoiding joints. Ice baths reduce soreness, though regular use straight after lifting may slightly blunt muscle growth. Use whatever feels good, and do not feel that you need gadgets.

- id: injury-prevention
  topic: recovery
  questions:
    - how to avoid injuries
    - is it safe to lift without a trainer
    - good discomfort vs bad
    - my knees click when i squat
    - exercise safely
    - chot se kaise bache
  answer: >-
    To prevent injuries, increase only one thing at a time, warm up for five minutes and learn each movement with a light load. Muscle effort and painless clicking are normal. Sharp, one-sided or joint pain is a reason to stop that exercise. See a physiotherapist or doctor for swelling, locking, numbness or pain lasting more than a few days.

- id: stitch
  topic: recovery
  questions:
    - how to avoid a side stitch
    - stitch when jogging
    - queasy after hard workouts
    - why do muscles shake in a plank
    - legs like jelly after training
    - daudte waqt stitch se kaise bache
  answer: >-
    A side stitch, shaky muscles or mild queasiness usually means that you started too fast, worked near your limit or ate too recently. Slow down, breathe deeply and sip water, and it should pass in a few minutes. Next time, leave two hours after a large meal and warm up gradually. See a doctor if symptoms persist, and treat chest pain as an emergency.

- id: tiredness
  topic: recovery
  questions:
    - why am i always tired
    - how to get more energy
    - afternoon slump
    - low energy all day
    - sleepy after lunch
    - din bhar thakan rehti hai
  answer: >-
    Everyday tiredness most often comes from short sleep, stress or eating too little. For two weeks, try 7 to 9 hours in bed, regular meals, enough water and a ten-minute walk in daylight. An afternoon dip is normal. If you still feel drained, see a doctor, as low iron, B12, thyroid problems and low mood are common and treatable.

- id: blood-donation
  topic: recovery
  questions:
    - can i work out after donating blood
    - gave blood yesterday, when can i run
    - what to eat after blood donation
  answer: >-
    After donating blood, skip hard exercise and heavy lifting for at least 24 hours, and drink extra water. Endurance can feel lower for a few weeks, so build back gradually. Iron-rich foods such as dal, beans and greens, with some vitamin C, help you recover.

- id: blisters-chafing
  topic: recovery
  questions:
    - how do i prevent blisters
    - my thighs chafe when i walk
    - calluses from lifting
    - new shoes rub my heel
  answer: >-
    Blisters, chafing and calluses come from friction. Wear well-fitting shoes, moisture-wicking socks and longer shorts, and put petroleum jelly where skin rubs. When lifting, hold the bar at the base of your fingers. Keep broken skin clean and covered.
