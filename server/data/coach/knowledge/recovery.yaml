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

- id: active-recovery
  topic: recovery
  questions:
    - what is active recovery
    - active recovery ideas
    - active rest vs complete rest
    - is a walk ok as recovery
    - how easy should a recovery session be
    - does yoga count as active recovery
    - light movement the day after a hard workout
    - what is a recovery run
    - how long should active recovery be
    - i feel restless on off days, what gentle thing can i do
    - activ recovery meaning
    - active recovery kya hoti hai
  answer: >-
    Active recovery is easy movement on a day off or after hard training, such as a walk, gentle yoga, a swim or relaxed cycling. Keep it to 15 to 30 minutes at an effort of about 3 out of 10, so that you finish fresher than you began. It eases stiffness for a while, but complete rest restores you just as well.

- id: hrv
  topic: recovery
  questions:
    - what is hrv
    - heart rate variability meaning
    - what is a good hrv
    - my watch shows low hrv
    - how to improve hrv
    - should i train when hrv is down
    - does hrv drop before periods
    - my friend has a higher hrv than me
    - why does my hrv change every night
    - can i trust hrv on my ring
    - heart rate variabilty explained
    - hrv kya hota hai
  answer: >-
    HRV, or heart rate variability, is the small variation in time between heartbeats, and a rough sign of recovery. It differs widely between people, so compare only with your own weekly average. Poor sleep, stress, alcohol, hard training and the luteal phase all lower it. One low reading means little; if it stays down and you feel tired, take easier days.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        HRV normally falls during pregnancy.

- id: resting-heart-rate
  topic: recovery
  questions:
    - normal resting heart rate
    - what is a good resting pulse for women
    - how to lower resting heart rate
    - how do i measure my pulse
    - does resting heart rate rise before periods
    - what does rhr mean
    - do fit people have a slower pulse
    - is 75 bpm at rest fine
    - what does morning pulse say about recovery
    - why does resting pulse vary day to day
    - resting hart rate range
    - normal pulse kitni honi chahiye
  answer: >-
    A normal resting heart rate is about 60 to 100 beats a minute, and often lower in fit people. Count your pulse for a minute before getting up. Regular cardio lowers it over months, while poor sleep, heat, alcohol and the luteal phase add a few beats. See a doctor if it stays above 100, is irregular or is under 50 with tiredness, and urgently with faintness or chest pain.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        A rise of 10 to 20 beats is usual in pregnancy.

- id: time-off
  topic: recovery
  questions:
    - will i lose progress if i take a week off
    - how fast do you lose fitness
    - is a two week break from gym ok
    - will i lose muscle if i stop
    - does muscle turn into fat
    - what is muscle memory
    - gym is closed for ten days
    - what is detraining
    - going on vacation, will my gains go
    - will i gain weight if i pause gym
    - taking a brake from workouts
    - gym chhodne se wajan badhta hai kya
  answer: >-
    A week or two off costs very little, and you may come back fresher. Stamina starts to dip after about two weeks and strength after three or four. Muscle never turns into fat, and it returns faster than it first came, which is called muscle memory. For a longer break, walking, enough protein and one short weekly session keep most of it.

- id: sauna-steam
  topic: recovery
  questions:
    - is a steam bath good after gym
    - sauna benefits
    - sauna vs steam room
    - how long should i sit in the sauna
    - does sauna help recovery
    - steam before or after workout
    - can i use the sauna on my period
    - is infrared sauna better
    - how often can i take steam
    - do epsom salt baths work
    - suana safe for women
    - steam lene ke fayde
  answer: >-
    A sauna, steam room or warm bath is relaxing and may ease stiffness, but it does not burn fat or remove toxins, and Epsom salts add little. Use it after training for 10 to 15 minutes, drink water and leave if you feel light-headed. Skip it in pregnancy, when unwell or after alcohol, and ask your doctor if you have heart or blood pressure problems.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Avoid saunas, steam rooms and hot tubs in pregnancy.

- id: workout-hygiene
  topic: recovery
  questions:
    - should i shower right after a workout
    - do i need to wash my hair after every workout
    - is it ok to exercise with makeup
    - how to manage sweaty hair
    - gym clothes smell even after washing
    - can i rewear my leggings
    - bath before or after exercise
    - do i need sunscreen for morning walks
    - how to avoid body odour at the gym
    - no shower at office after gym
    - skincare for work outs
    - exercise ke baad kab nahana chahiye
  answer: >-
    You can shower as soon as you have cooled down after a workout. If you cannot, wipe down and change into dry clothes and underwear. Hair needs no daily wash: let it dry, and shampoo when your scalp feels oily. Remove heavy makeup first, wear sunscreen outdoors in daylight, and wash sweaty kit after each use.

- id: muscle-cramps
  topic: recovery
  questions:
    - what causes muscle cramps in exercise
    - how to prevent calf cramps
    - do bananas stop leg cramps
    - why do feet cramp in pilates
    - how to avoid cramping while swimming
    - what is a charley horse
    - are night leg cramps from low magnesium
    - does salt prevent muscle cramp
    - best stretch for a calf cramp
    - why do runners cramp late in a race
    - mucle cramp prevention
    - nas chadhne se kaise bache
  answer: >-
    Muscle cramps mostly come from tired muscles doing more than they are used to, sometimes with heavy sweating. Stretch gently until it releases; for a calf, pull your toes towards you. Build training gradually, and replace fluid and salt on long, hot sessions. Evidence for bananas and magnesium is weak. Frequent cramps need a doctor, and one swollen, warm calf needs urgent care.
