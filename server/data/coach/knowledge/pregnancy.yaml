- id: pregnancy-exercise
  topic: pregnancy
  questions:
    - is exercise safe in pregnancy
    - prenatal workout
    - can i walk daily while pregnant
    - first trimester exercise
    - i am expecting can i do yoga
    - pregnancy me exercise kar sakte hai
  answer: >-
    Exercise is safe and beneficial in most pregnancies, once your clinician agrees. Build towards 150 minutes a week of walking, swimming, prenatal yoga or light strength work, at a pace where you can talk. Stop and seek urgent care for bleeding, leaking fluid, dizziness, chest pain, calf swelling or regular contractions. On tired days, ten minutes counts.

- id: pregnancy-exercise-limits
  topic: pregnancy
  questions:
    - which exercises to avoid when pregnant
    - can i lift weights in pregnancy
    - lying on back pregnant
    - crunches while expecting
    - third trimester workout changes
    - pregnancy me kaunsi exercise nahi karni
  answer: >-
    In pregnancy, avoid contact sports, activities with a fall risk, scuba diving, hot yoga and long spells flat on your back after about 16 weeks. Moderate weights are usually fine if you breathe out on the effort and do not strain. Swap crunches for bird dogs or side planks on your knees, and check your plan with your clinician.

- id: pregnancy-nutrition
  topic: pregnancy
  questions:
    - what to eat in pregnancy
    - how many extra calories when pregnant
    - pregnancy diet
    - should i eat for two
    - protein while expecting
    - pregnancy me kya khana chahiye
  answer: >-
    In pregnancy you need no extra energy in the first trimester, then about 340 kcal more a day in the second and 450 in the third. Spend it on protein, iron and calcium, from foods such as dal, tofu, ragi, nuts and fruit. Take the supplements your clinician advises, and follow their guidance over any app target.
  variants:
    - when: { diet: [vegan, veg] }
      text: >-
        Ask about B12, iodine and DHA as well.

- id: pregnancy-food-safety
  topic: pregnancy
  questions:
    - foods to avoid in pregnancy
    - is papaya safe when pregnant
    - can i have coffee while expecting
    - fish in pregnancy
    - street food pregnant
    - pregnancy me kya nahi khana chahiye
  answer: >-
    In pregnancy, avoid alcohol, unpasteurised milk, raw sprouts, undercooked meat or eggs, liver and high-mercury fish such as shark and swordfish. Keep caffeine under 200 mg a day. Unripe papaya is best skipped, while ripe papaya and pineapple in normal portions are considered fine. Choose freshly cooked, hot food, wash produce well and check herbal products with your clinician.

- id: pregnancy-weight
  topic: pregnancy
  questions:
    - how much weight should i gain in pregnancy
    - can i diet while pregnant
    - pregnancy weight gain
    - lose weight when expecting
    - gaining too fast in second trimester
    - pregnancy me kitna wajan badhna chahiye
  answer: >-
    Healthy pregnancy weight gain is about 11.5 to 16 kg if you began at a BMI of 18.5 to 25, less from a higher weight and more from a lower one. Pregnancy is not a time to diet, so Ritu sets no deficit. Your clinician will give you a personal range; report sudden gain with swelling or headache straight away.

- id: pregnancy-nausea
  topic: pregnancy
  questions:
    - what helps morning sickness
    - pregnancy nausea food
    - food aversions first trimester
    - queasy while expecting
    - ginger for nausea
    - pregnancy me ji michlata hai
  answer: >-
    Pregnancy nausea often eases with small, plain meals every 2 to 3 hours, such as toast, khakhra, idli or banana. Ginger helps some women, and sipping fluids between meals is easier than large drinks. It usually improves by 16 to 20 weeks. Contact your clinician the same day if you cannot keep fluids down or are losing weight.

- id: gestational-diabetes
  topic: pregnancy
  questions:
    - gestational diabetes diet
    - gdm what to eat
    - sugar high in pregnancy
    - walking for gestational diabetes
    - can i eat rice with gdm
    - pregnancy me sugar badh gayi
  answer: >-
    Gestational diabetes is high blood sugar that starts in pregnancy. It is driven by hormones and is not your fault. It helps to spread carbs over three meals and 2 to 3 snacks, pair roti or rice with dal and vegetables, skip juice and walk for 15 minutes after eating. Do not cut out carbs. Your maternity team should set your glucose targets and any treatment.
