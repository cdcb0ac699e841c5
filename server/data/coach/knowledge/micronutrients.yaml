- id: iron-foods
  topic: micronutrients
  questions:
    - iron rich foods
    - how do i get more iron
    - vegetarian iron sources
    - what to eat to increase haemoglobin
    - is beetroot or jaggery good for iron
    - khoon badhane ke liye kya khaye
  answer: >-
    Good iron foods include dal, rajma, chana, tofu, bajra, sesame, pumpkin seeds and leafy greens. Women who menstruate need about 18 mg a day, or 29 mg by Indian guidelines, as plant iron is harder to absorb; a cup of cooked lentils gives around 6 mg. Add lemon, amla or guava to absorb more. Beetroot and pomegranate contain less iron than their reputation suggests.
  variants:
    - when: { diet: [non_veg] }
      text: >-
        Red meat, sardines and chicken thigh provide iron that is easier to absorb.
    - when: { lifeStage: [pregnant] }
      text: >-
        Iron matters even more in pregnancy, so follow your antenatal supplement advice.

- id: iron-absorption
  topic: micronutrients
  questions:
    - how to absorb iron better
    - does tea block iron
    - chai with meals ok
    - vitamin c and iron
    - cooking in iron kadhai
    - khane ke baad chai pee sakte hai
  answer: >-
    You absorb more iron when a meal includes vitamin C, such as lemon, tomato, capsicum, guava or orange. Tea and coffee reduce absorption, so leave about an hour between them and your main meals. Soaking, sprouting and fermenting pulses help too, and cooking in an iron kadhai adds a little. Take any calcium supplement at another time.

- id: iron-supplements
  topic: micronutrients
  questions:
    - should i take iron tablets
    - iron supplement
    - iron pills cause constipation
    - do i need iron every month
    - is it ok to take iron without test
    - iron ki goli leni chahiye kya
  answer: >-
    Take iron tablets when a blood test or your clinician says you need them, since too much iron is harmful. Constipation, nausea and dark stools are common, and a different form or schedule often helps, so ask before stopping. Rebuilding your stores usually takes about three months after haemoglobin recovers. Keep tablets well away from children.

- id: calcium
  topic: micronutrients
  questions:
    - how much calcium do i need
    - calcium rich foods
    - calcium without milk
    - is ragi good for calcium
    - should i take calcium tablets
    - calcium ke liye kya khaye
  answer: >-
    Most women need about 1,000 mg of calcium a day, ideally from food. A 250 ml glass of milk or fortified soya drink gives around 300 mg, as does about 100 g of ragi flour or calcium-set tofu. Sesame, amaranth leaves and almonds add more. Ask a clinician about supplements only if food regularly falls short.
  variants:
    - when: { diet: [vegan] }
      text: >-
        Choose fortified plant milk and shake it well, as the calcium settles.
    - when: { lifeStage: [perimenopause] }
      text: >-
        After 50, aim for about 1,200 mg.

- id: vitamin-d
  topic: micronutrients
  questions:
    - how do i get vitamin d
    - vit d deficiency
    - how much sunlight is needed
    - vitamin d foods
    - should i take d3
    - vitamin d ki kami kaise puri kare
  answer: >-
    Vitamin D comes mostly from sunlight, and low levels are common even in sunny India. About 15 to 30 minutes of late-morning sun on your arms helps, without burning; darker skin needs longer. Fortified foods and sun-exposed mushrooms add a little. Ask a doctor about testing or supplements, and avoid taking high-strength sachets on your own.
  variants:
    - when: { diet: [non_veg, eggetarian] }
      text: >-
        Egg yolks add a small amount too.
    - when: { diet: [vegan] }
      text: >-
        Lichen-based D3 is vegan.

- id: vitamin-b12
  topic: micronutrients
  questions:
    - b12 sources
    - do vegetarians need b12
    - vitamin b12 deficiency signs
    - my b12 is low
    - should i take a b12 supplement
    - b12 ki kami me kya khaye
  answer: >-
    Vitamin B12 comes reliably only from animal foods, fortified foods and supplements, and adults need about 2.4 micrograms a day. Fermented foods and spirulina are not dependable sources. Low B12 can cause tiredness, a sore tongue or tingling, so ask a doctor for a test if you notice these or take metformin or acid-reducing medicines long term.
  variants:
    - when: { diet: [vegan] }
      text: >-
        On a vegan diet, a supplement or daily fortified foods are essential.
    - when: { diet: [veg, eggetarian] }
      text: >-
        Milk and curd help, but many vegetarians still need a supplement.

- id: folate
  topic: micronutrients
  questions:
    - what is folic acid for
    - folate foods
    - when to start folic acid
    - vitamin b9
    - do i need folate before pregnancy
    - folic acid kab lena chahiye
  answer: >-
    Folate helps make red blood cells and protects a baby's brain and spine in the first weeks of pregnancy. Spinach, chana, moong, peanuts, broccoli and oranges are good sources. If you could become pregnant, a folic acid supplement is recommended from at least one month before conception until week 12. Your clinician will advise the right dose.

- id: magnesium
  topic: micronutrients
  questions:
    - is magnesium worth taking
    - magnesium foods
    - magnesium for sleep
    - magnesium glycinate for pms
    - am i low in magnesium
    - magnesium kis cheez me hota hai
  answer: >-
    Magnesium supports muscles and nerves, and most women can get their 310 to 370 mg a day from food. Pumpkin seeds, almonds, cashews, bajra, beans and spinach are rich sources. Evidence that supplements improve sleep or PMS is weak, and they can loosen your stools. Check with a doctor first if you have kidney problems.

- id: omega-3
  topic: micronutrients
  questions:
    - omega 3 sources
    - should i take fish oil
    - vegetarian omega 3
    - are flax seeds enough for omega
    - dha supplement
    - alsi ke fayde
  answer: >-
    Omega-3 fats support your heart and brain, and a tablespoon of ground flaxseed or chia, or a small handful of walnuts, covers the plant form. Your body converts only a little of it to EPA and DHA, found in oily fish and algae oil. Capsules offer little proven benefit for most healthy people, so start with food.
  variants:
    - when: { diet: [non_veg] }
      text: >-
        Aim for sardines, mackerel or salmon once or twice a week.

- id: zinc-iodine
  topic: micronutrients
  questions:
    - zinc rich foods
    - do i need zinc
    - iodine sources
    - is iodised salt necessary
    - minerals vegetarians miss
    - zinc ke liye kya khaye
  answer: >-
    Zinc and iodine are two minerals that plant-based diets can run short of. For zinc, about 8 to 13 mg a day, eat pumpkin seeds, cashews, chana, sesame and whole grains. For iodine, about 150 micrograms a day, use iodised salt in your normal cooking. Avoid long-term high-strength supplements unless a clinician recommends them.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Pregnancy and breastfeeding raise iodine needs to about 250 micrograms.
