- id: creatine
  topic: supplements
  questions:
    - should women take creatine
    - is creatine safe
    - creatine monohydrate
    - will creatine make me bloated
    - does creatine cause hair loss
    - creatine lena chahiye kya
  answer: >-
    Creatine helps fuel short, hard efforts, and as a monohydrate supplement it gives a small boost to strength when you also lift. It appears safe for healthy adults, and there is no good evidence that it causes hair loss. Expect up to 1 kg of extra water inside your muscles. Choose a third-party tested product, and ask a doctor first if you have kidney disease.
  variants:
    - when: { diet: [veg, vegan, eggetarian] }
      text: >-
        Meat-free diets contain little creatine, so you may notice more benefit.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Safety data in pregnancy and breastfeeding are lacking, so ask your clinician first.

- id: protein-powder
  topic: supplements
  questions:
    - do i need protein powder
    - is whey safe for women
    - whey vs plant protein
    - which protein shake is best
    - does whey have side effects for ladies
    - protein powder lena sahi hai kya
  answer: >-
    Protein powder is concentrated protein from milk (whey) or plants, useful only if meals leave you short of protein. One scoop gives about 20 to 25 g. Whey, soya and pea blends all work, and none makes you bulky. Choose a third-party tested brand with a short ingredient list, and check with a clinician if you are pregnant or have kidney disease.
  variants:
    - when: { diet: [vegan] }
      text: >-
        Whey comes from milk, so pick soya or a pea and rice blend.

- id: multivitamin
  topic: supplements
  questions:
    - should i take a multivitamin
    - which supplements do women need
    - daily vitamins
    - are gummies useful
    - best supplements for ladies
    - multivitamin roz le sakte hai
  answer: >-
    Most women who eat a varied diet do not need a multivitamin. Targeted supplements make more sense: B12 on plant-based diets, folic acid around pregnancy, and iron or vitamin D when levels are low. A basic multivitamin is generally safe, but stacking several products can take you over safe limits. A doctor can suggest which tests are worthwhile.

- id: fat-burners
  topic: supplements
  questions:
    - do fat burners work
    - slimming tea
    - garcinia for weight loss
    - l carnitine
    - are herbal slimming products safe
    - fat burner kaam karta hai kya
  answer: >-
    Fat burners and slimming teas do not produce meaningful, lasting fat loss. Many are mostly caffeine or laxatives, and some have been linked to liver and heart harm or contain hidden drugs. Your money is better spent on filling food and good shoes. If weight is affecting your health, a doctor can discuss treatments that have been properly tested.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, do not take these.

- id: collagen
  topic: supplements
  questions:
    - does collagen work
    - collagen powder
    - collagen for skin
    - is collagen good for joints
    - veg collagen
    - collagen lene se fayda hota hai
  answer: >-
    Collagen is the main protein in skin and tendons, but supplements have weak evidence: some studies show small skin or joint benefits, but many are industry funded. Collagen is also a poor protein for building muscle. Your body makes its own from ordinary protein and vitamin C, so dal with lemon, tofu and guava all contribute. Daily sunscreen does far more for your skin.
  variants:
    - when: { diet: [veg, vegan, eggetarian] }
      text: >-
        True collagen is made from animals or fish.

- id: ashwagandha
  topic: supplements
  questions:
    - is ashwagandha safe
    - shatavari for hormones
    - ayurvedic supplements
    - adaptogens for stress
    - herbs to balance hormones
    - ashwagandha le sakti hu kya
  answer: >-
    Ashwagandha is an Ayurvedic herb that may ease stress or sleep a little in short studies, while evidence for shatavari and other hormone herbs is thin. Natural does not always mean safe: ashwagandha can affect the thyroid and, rarely, the liver, and some products contain heavy metals. Avoid it in pregnancy and breastfeeding, and tell your doctor about any herbs you use.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, avoid ashwagandha and ask your clinician before any other herb.

- id: workout-supplements
  topic: supplements
  questions:
    - do i need pre workout powder
    - are bcaas worth it
    - eaa supplement
    - energy drink before gym
    - gym trainer is suggesting supplements
    - pre workout lena zaruri hai kya
  answer: >-
    You do not need pre-workout powders or BCAAs. BCAAs, three of the amino acids in protein, add little when you eat enough protein, and most of a pre-workout's effect is caffeine, sometimes 300 mg a scoop, which can upset sleep and cause jitters. A banana and a coffee do a similar job. Skip stimulant products if you are pregnant, breastfeeding or have a heart condition.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, do not take these unless your clinician advises it.

- id: probiotics
  topic: supplements
  questions:
    - how to improve gut health
    - do probiotics work
    - fermented foods
    - prebiotic foods
    - food for good digestion
    - pet ki sehat kaise sudhare
  answer: >-
    Gut health depends more on varied, fibre-rich food than on probiotics, which are live, helpful bacteria. Eat a mix of pulses, whole grains, fruit, vegetables, nuts and seeds, and add live fermented foods such as kanji, kimchi or dairy or soya yoghurt. Probiotic benefits depend on the strain and condition. See a doctor for bowel changes lasting over three weeks.
