- id: cardio-or-weights
  topic: cardio
  questions:
    - cardio or weights for fat loss
    - cardio before or after lifting
    - how much cardio do i need
    - is only cardio enough
    - cardio kare ya weight training
  answer: >-
    Cardio and weights do different jobs, so a mix works best: cardio trains your heart, while weights keep muscle and bone. Aim for about 150 minutes of moderate cardio and two strength sessions a week. If you do both together, start with the one that matters more to you. Moderate cardio does not cancel your strength gains.
  variants:
    - when: { goal: [strength, tone] }
      text: >-
        For your goal, lift first.

- id: walking
  topic: cardio
  questions:
    - is walking enough exercise
    - does walking help weight loss
    - how many steps a day
    - do i need 10000 steps
    - brisk walk benefits
    - roz kitna chalna chahiye
  answer: >-
    Walking is excellent exercise, and health benefits build steadily up to about 7,000 to 10,000 steps a day. Start from your current average and add 1,000 steps every week or two. A brisk half hour uses roughly 120 to 150 kcal, and short walks add up just as well. Two strength sessions a week complete the picture.

- id: walking-after-meals
  topic: cardio
  questions:
    - should i walk after dinner
    - post meal walk
    - shatapavali benefits
    - walking after eating good or bad
    - stroll for digestion
    - khane ke baad tehalna chahiye kya
  answer: >-
    A gentle 10 to 15 minute walk after a meal lowers the rise in blood sugar and can ease bloating. You can set off straight away, and pacing at home or on the terrace counts. Keep it comfortable, and save running or hard training for about two hours later. If you choose just one meal, pick your largest.

- id: hiit
  topic: cardio
  questions:
    - is hiit good for women
    - how often should i do hiit
    - hiit vs steady cardio
    - interval training for fat loss
    - hiit kya hota hai
  answer: >-
    HIIT, or high-intensity interval training, alternates short hard efforts with recovery, and it builds fitness in little time. Fat loss is about the same as with steady cardio. One to three sessions of 10 to 20 minutes a week is enough, with easy days between. Try 20 seconds hard and 40 seconds easy. With a heart condition, ask your doctor first.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Build a month of brisk walking first.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Stay with moderate, low-impact effort until your clinician clears more.

- id: running
  topic: cardio
  questions:
    - how to start running
    - couch to 5k
    - jogging for beginners
    - is running bad for knees
    - running kaise shuru kare
  answer: >-
    To start running, alternate one minute of easy jogging with two minutes of walking for 20 minutes, three times a week. Lengthen the jogs gradually, and 5 km is realistic in about 9 to 12 weeks. Go slowly enough to talk. Recreational running does not wear out healthy knees, but pain that changes your stride needs rest and assessment.
  variants:
    - when: { lifeStage: [postpartum] }
      text: >-
        Wait at least 12 weeks after birth, and until your pelvic floor feels ready.
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy is better suited to walking if you are new to running.

- id: stamina
  topic: cardio
  questions:
    - how to increase stamina
    - improve endurance
    - i get tired quickly in workouts
    - build cardio fitness
    - low stamina on stairs
    - stamina kaise badhaye
  answer: >-
    Stamina grows from regular, mostly easy cardio. Do 20 to 30 minutes of brisk walking, cycling or dancing three times a week, adding about five minutes each week, and include a few faster bursts after a month. Most women notice a difference in 4 to 6 weeks. If ordinary activity leaves you unusually breathless, see a doctor.

- id: heart-rate-zones
  topic: cardio
  questions:
    - what is zone 2
    - fat burning zone
    - what heart rate should i train at
    - how hard should cardio be
    - exercise me heart rate kitna ho
  answer: >-
    Heart rate zones are a rough guide to effort, and the talk test works just as well. Zone 2, around 60 to 70% of your maximum, is a pace at which you can speak in sentences, and suits most cardio. The fat-burning zone gives no extra fat loss. A resting rate of 60 to 100 is typical, often lower with fitness.

- id: low-impact
  topic: cardio
  questions:
    - low impact cardio
    - no jumping workout
    - exercise for plus size beginners
    - joint friendly exercise
    - quiet apartment workout
    - bina koode exercise batao
  answer: >-
    Low-impact cardio can be every bit as effective as jumping. Brisk or incline walking, cycling, swimming, the cross-trainer and shadow boxing all raise your heart rate gently. Swap jumping jacks for side steps and burpees for squats with a reach. Begin with 10 to 15 minutes, and build towards 30 at a pace where you can talk.

- id: dance-sport
  topic: cardio
  questions:
    - is zumba a good workout
    - does dancing count as exercise
    - swimming or cycling for fitness
    - dance se wajan kam hota hai kya
  answer: >-
    Dancing, Zumba, swimming, cycling, skipping and badminton all count as cardio, and enjoying them makes you far more likely to continue. A lively half hour uses roughly 150 to 300 kcal and counts towards your 150 weekly minutes. Build up jumping gradually in supportive shoes, and add two strength sessions a week for muscle and bone.

- id: daily-movement
  topic: cardio
  questions:
    - does housework count as exercise
    - what is neat
    - how to be more active at a desk job
    - move more without gym
    - are stairs good exercise
    - jhadu pocha exercise hai kya
  answer: >-
    Housework, stairs and errands all count. This everyday movement, called NEAT, often uses more energy than a workout. Anything that makes you breathe faster, like brisk mopping, adds to your 150 weekly minutes. At a desk, take calls on your feet and move for a few minutes each hour. Strength training adds what chores cannot: gradually increasing load.

- id: sweating
  topic: cardio
  questions:
    - does sweating burn fat
    - i dont sweat much in workouts
    - is a sauna good for weight loss
    - sweat belt
    - why do i sweat so much at the gym
    - paseena aane se fat kam hota hai kya
  answer: >-
    Sweat is your cooling system, not a measure of fat burned or of a good workout. How much you sweat depends on genes, weather and fitness. Weight lost in a sauna or sweat belt is water and returns when you drink. Judge sessions by effort and progress, and replace fluid with 1 to 2 glasses afterwards.

- id: hot-weather
  topic: cardio
  questions:
    - exercising in summer
    - workout in heat and humidity
    - is it too hot to run
    - hot weather training tips
    - garmi me exercise kaise kare
  answer: >-
    In hot or humid weather, exercise early or after sunset, slow down and wear light clothes. Drink beforehand and sip every 15 to 20 minutes, and allow two weeks to adapt. Move indoors in a heatwave or heavy rain. Stop and cool down if you feel dizzy or sick; confusion or collapse in the heat is an emergency.

- id: air-pollution
  topic: cardio
  questions:
    - can i exercise when aqi is high
    - running in pollution
    - smog and morning walk
    - delhi air workout
    - outdoor exercise air quality
    - pollution me walk kare ya nahi
  answer: >-
    When air pollution is high, check the AQI and move hard exercise indoors above about 150, or all exercise above 200. Winter smog is often worst in the early morning, so afternoons and parks away from traffic are better. Yoga and strength work suit indoor days. Be more cautious with asthma or pregnancy, and get advice for any wheezing.

- id: workout-time
  topic: cardio
  questions:
    - best time to work out
    - morning or evening exercise
    - is it ok to exercise at night
    - gym after office
    - does workout timing matter
    - subah ya shaam kab exercise kare
  answer: >-
    The best time to work out is whenever you can do it regularly, as morning and evening give very similar results. Strength is slightly higher later in the day, while mornings are less easily interrupted. Evening exercise rarely harms sleep if hard efforts finish 1 to 2 hours before bed. Try not to trade sleep for an early session.
