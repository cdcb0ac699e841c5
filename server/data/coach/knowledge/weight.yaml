- id: weight-loss-basics
  topic: weight
  questions:
    - how do i lose weight
    - best way to reduce fat
    - what is a calorie deficit
    - weight loss tips
    - i want to reduce 10 kgs kindly guide
    - wajan kaise kam kare
  answer: >-
    To lose weight and reduce fat, eat a little less energy than you use, called a calorie deficit, in a way you can live with. A gap of about 300 to 500 kcal a day is plenty for steady weight loss. Fill half your plate with vegetables, include protein at each meal, measure cooking oil and walk daily. Strength training twice a week protects muscle, and no food needs banning.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy is not a time for a deficit, so follow your clinician's advice.
    - when: { lifeStage: [postpartum] }
      text: >-
        While recovering or breastfeeding, ask your clinician before eating less.

- id: weight-loss-rate
  topic: weight
  questions:
    - how fast can i lose weight
    - how many kg per month is safe
    - realistic weight loss timeline
    - slim down before a wedding
    - can i lose 5 kg in a month
    - ek mahine me kitna wajan kam hoga
  answer: >-
    A realistic rate of weight loss is about 0.25 to 0.75 kg a week, so you can safely lose 1 to 3 kg a month. The first week is often faster because of water. Rushing for a date tends to cost muscle, hair and energy, and the weight often returns. Judge progress over four weeks, and tell a doctor about any unexplained loss.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        These rates do not apply while pregnant or establishing breastfeeding.

- id: weight-plateau
  topic: weight
  questions:
    - why has my weight loss stalled
    - plateau
    - scale stuck for weeks
    - doing everything right but not losing
    - weight is not reducing at all
    - wajan atak gaya hai
  answer: >-
    A weight plateau is 3 to 4 weeks with no change in your average, and it is normal. A lighter body uses less energy, and portions drift. Log carefully for a week, including oil, drinks and weekends, then try 2,000 more steps a day. Check your waist too, since water can hide fat loss.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        At this stage, put nourishment and recovery ahead of the scale.

- id: scale-fluctuations
  topic: weight
  questions:
    - why did i gain 1 kg overnight
    - weight fluctuates daily
    - water weight
    - scale went up suddenly
    - heavier in the evening
    - ek din me wajan kaise badh gaya
  answer: >-
    Daily weight swings of 1 to 2 kg are water and food in transit, not fat. Salt, carbs, a late dinner, constipation, hard training and your cycle all move the scale. Gaining 1 kg of fat takes roughly 7,700 extra kcal. Carry on as usual and compare weekly averages, which tell a much calmer story.

- id: weighing-frequency
  topic: weight
  questions:
    - how often should i weigh myself
    - best time to check weight
    - daily or weekly weigh in
    - should i weigh every day
    - morning or night weight
    - wajan kab check kare
  answer: >-
    Weigh yourself as often as feels neutral: once a week is enough, and daily works if you look only at the trend. Use the same scale in the morning, after the toilet and before eating. If the number affects your mood or meals, take a break from it and follow your strength, energy and how clothes fit instead.

- id: belly-fat
  topic: weight
  questions:
    - how to lose belly fat
    - flat stomach exercises
    - lower belly pooch
    - do crunches reduce tummy
    - how to reduce my tummy
    - pet ki charbi kaise kam kare
  answer: >-
    Belly fat reduces as overall body fat does, because no exercise or drink can target one spot. Regular cardio, two strength sessions a week, enough sleep and fewer sugary drinks all lower the deeper fat that matters for health. Crunches strengthen the muscle underneath. A soft lower belly is normal anatomy, and it changes through the day.
  variants:
    - when: { lifeStage: [postpartum] }
      text: >-
        After birth, your tummy needs months to recover, so start with gentle core work.
    - when: { lifeStage: [pregnant] }
      text: >-
        A growing belly is healthy now, so leave fat loss until later.

- id: spot-reduction
  topic: weight
  questions:
    - how to lose arm fat
    - reduce thigh fat
    - face fat and double chin
    - love handles exercise
    - can i spot reduce
    - jangh ki charbi kaise ghataye
  answer: >-
    You cannot spot-reduce fat from your arms, thighs, hips or face, because genes decide where it leaves first. You can change an area's shape by building the muscle there, with rows and presses for arms or squats and lunges for legs, twice a week. Give it 8 to 12 weeks. Sweat belts and wraps only shift water.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy is not a time for a deficit, so follow your clinician's advice.

- id: weight-gain
  topic: weight
  questions:
    - how to gain weight healthily
    - i am too thin
    - underweight diet
    - foods to put on weight
    - cant gain weight
    - wajan kaise badhaye
  answer: >-
    To gain weight healthily, add about 300 to 500 kcal a day and strength train 2 to 3 times a week. Good foods for putting on weight include nuts, peanut butter, banana smoothies, dates, another roti and a spoon more oil. Aim for around 1 kg a month. See a doctor if your BMI is under 18.5, periods stop or you lose weight without trying.

- id: recomposition
  topic: weight
  questions:
    - can i lose fat and gain muscle together
    - body recomposition
    - skinny fat
    - losing inches but not weight
    - gained weight after starting gym
    - inch loss ho raha hai wajan nahi
  answer: >-
    You can lose fat and gain muscle together, which is called recomposition, especially when new to strength training, so inches may drop while weight stays put. New training also makes muscles hold a little water. Lift 2 to 4 times a week, eat about 1.6 g of protein per kg and keep calories near maintenance. Check measurements and strength monthly.
  variants:
    - when: { fitnessLevel: [advanced] }
      text: >-
        With years of training this is slower, and separate phases may work better.
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy is not a time for a deficit, so follow your clinician's advice.

- id: bmi
  topic: weight
  questions:
    - what is a healthy bmi
    - ideal weight for my height
    - is bmi accurate
    - bmi for indian women
    - healthy waist size
    - height ke hisab se wajan kitna ho
  answer: >-
    BMI is your weight in kg divided by your height in metres squared. It is a rough screening tool, with 18.5 to 24.9 the usual healthy range and 23 often used as the upper limit for South Asians. It cannot tell muscle from fat, and there is no single ideal weight. A waist under half your height is another useful guide. Blood pressure, blood tests and fitness complete the picture.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        BMI and waist guides do not apply during pregnancy.

- id: body-fat
  topic: weight
  questions:
    - what is a healthy body fat percentage
    - are smart scales accurate
    - inbody reading
    - body fat kitna hona chahiye
  answer: >-
    Healthy body fat for women spans roughly 21 to 35%, varying with age and build. Smart scales can be out by several points and shift with hydration, so take single readings lightly. A monthly tape measurement at the waist and hips, how clothes fit and what you can lift are more useful ways to see your progress.

- id: metabolism
  topic: weight
  questions:
    - how to boost metabolism
    - is my metabolism slow
    - what is bmr and tdee
    - starvation mode
    - metabolism boosting foods
    - metabolism kaise badhaye
  answer: >-
    Your metabolism is mostly the energy used at rest, called BMR, plus digestion and movement, which together make your TDEE. No food or spice boosts it meaningfully. Daily walking and building muscle are the parts you can influence. Dieting lowers it modestly but does not break it. If you are always cold and tired, ask about a thyroid test.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy is not a time for a deficit, so follow your clinician's advice.

- id: maintenance
  topic: weight
  questions:
    - how to maintain weight after losing
    - keep the weight off
    - reached my goal weight now what
    - reverse dieting
    - stop yo yo dieting
    - wajan maintain kaise kare
  answer: >-
    To maintain your weight, add back about 200 to 400 kcal a day and keep the habits that you found easiest. Expect around 1 kg of water to return. Regular activity, protein-rich meals and an occasional weigh-in are what long-term maintainers tend to share. Think of your weight as a 2 kg range, not a single number.

- id: crash-diets
  topic: weight
  questions:
    - do crash diets work
    - gm diet
    - is 1200 calories enough
    - liquid diet results
    - are meal replacement shakes good
    - crash diet sahi hai kya
  answer: >-
    Crash diets give a quick drop that is largely water and muscle, and it usually returns. They can also bring hair loss, gallstones and missed periods. Most active women find that 1,200 calories is not enough, and Ritu never sets a target below that. A modest change lasts longer. If eating feels stressful or rule-bound, a doctor or dietitian can help.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy is not a time for a deficit, so follow your clinician's advice.

- id: loose-skin
  topic: weight
  questions:
    - how to get rid of cellulite
    - loose skin after weight loss
    - stretch marks
    - can exercise tighten skin
    - dimples on thighs
    - stretch marks kaise hataye
  answer: >-
    Cellulite, stretch marks and some loose skin are normal, and around 8 in 10 women have cellulite at any size. Creams and massage have little lasting effect. Building muscle can make an area look firmer, stretch marks fade with time, and skin keeps adjusting for a year or two after weight change. A dermatologist can explain other options.

- id: weight-loss-medication
  topic: weight
  questions:
    - should i take weight loss injections
    - ozempic and exercise
    - glp 1 diet tips
    - mounjaro muscle loss
    - weight loss medicine
    - wajan ghatane ki dawai
  answer: >-
    Weight-loss medicines can help some people, but whether one suits you is a decision for your doctor, and they should never be bought without a prescription. If you take one, protect muscle with two strength sessions a week and protein at every meal, and drink regularly. They are not for pregnancy or breastfeeding, and some make the pill less reliable. Severe stomach pain or persistent vomiting needs urgent care.

- id: progress-photos
  topic: weight
  questions:
    - how to take progress photos
    - how to take body measurements
    - where do i measure my waist
    - how to measure progress without the scale
    - how often should i use the tape
    - what is waist to hip ratio
    - i cant see any change in the mirror
    - best way to track inches
    - before and after pictures tips
    - how to measure hips and thighs
    - body mesurements guide
    - kamar kaise nape
  answer: >-
    To track progress beyond the scale, measure once a month, in the morning and at the same point of your cycle. Hold the tape level, midway between your lowest rib and hip bone for the waist, and at the widest part for hips. Take photos in the same light, clothes and pose. If either upsets you, follow your strength and energy instead.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Body measurements are not a useful guide during pregnancy.

- id: visceral-fat
  topic: weight
  questions:
    - what is visceral fat
    - visceral vs subcutaneous fat
    - my scan shows high visceral fat
    - is fat around the organs dangerous
    - apple or pear body shape
    - why do indians store fat at the waist
    - can slim people have hidden fat
    - how to lower visceral fat level
    - what does thin outside fat inside mean
    - is hip fat healthier than waist fat
    - viseral fat meaning
    - andar ki charbi kya hoti hai
  answer: >-
    Visceral fat lies deep around your organs and is more closely linked to diabetes and heart disease than the subcutaneous fat you can pinch. South Asians tend to store more at a lower weight. A waist over 80 cm is a better clue than a smart scale, and a reason to check blood sugar. Regular exercise lowers it even when weight stays the same.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Waist guides do not apply during pregnancy.
