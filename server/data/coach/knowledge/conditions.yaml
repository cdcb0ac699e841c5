- id: pcos-basics
  topic: conditions
  questions:
    - what is pcos
    - pcod vs pcos
    - pcos symptoms
    - do i have polycystic ovaries
    - can pcod be cured
    - pcod kya hota hai
  answer: >-
    PCOS, or polycystic ovary syndrome, often called PCOD, is a common hormonal condition affecting about 1 in 10 women. It can bring irregular periods, acne, extra hair growth and insulin resistance, at any body size. It is not your fault, and although there is no cure, it responds well to treatment, movement and regular meals. A gynaecologist can check for it.

- id: pcos-diet
  topic: conditions
  questions:
    - what should i eat with pcos
    - pcod diet plan
    - foods to avoid in pcos
    - should i quit dairy and gluten for pcos
    - insulin resistance food
    - pcod me kya khana chahiye
  answer: >-
    With PCOS or PCOD, no single diet plan is best, so choose balanced meals you can keep up. Fill half your plate with vegetables, add protein such as dal, tofu or beans, and pick high-fibre carbs like whole-wheat roti, oats or millets. Keep sugary drinks occasional. There is no good evidence that you must give up dairy, gluten or rice.

- id: pcos-exercise
  topic: conditions
  questions:
    - best exercise for pcos
    - pcod workout
    - is hiit bad for pcos
    - can i lift weights having pcod
    - yoga for pcos
    - pcod me kaunsi exercise kare
  answer: >-
    For PCOS, the best exercise is the kind you will repeat, because all types improve insulin sensitivity. Aim for 150 minutes a week of brisk walking, cycling or dancing, plus two strength sessions. The benefits come even if your weight stays the same. Claims that hard workouts worsen PCOS through cortisol are not supported by good evidence.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Start with a 15-minute walk after your largest meal.

- id: pcos-weight
  topic: conditions
  questions:
    - how to lose weight with pcos
    - pcod weight not reducing
    - why is weight loss so hard with pcos
    - pcos belly
    - gaining weight due to pcod
    - pcod me wajan kaise kam kare
  answer: >-
    Weight loss with PCOS is possible, though appetite and insulin changes can make it feel slower. If you are above a healthy weight, losing about 5% can improve cycles and blood sugar. Protein, fibre, strength training and sleep help more than strict rules. If three steady months change nothing, ask your doctor about further support.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Put weight loss aside while pregnant or establishing breastfeeding.

- id: pcos-supplements
  topic: conditions
  questions:
    - does inositol work for pcos
    - pcos supplements
    - spearmint tea for pcod
    - is myo inositol worth it
    - natural remedies for pcos
    - pcod ke liye supplement
  answer: >-
    Supplements for PCOS have limited evidence. Inositol may slightly improve some blood sugar measures, but its effect on ovulation and weight is uncertain. Spearmint tea and cinnamon rest on very small studies. None replaces prescribed treatment, regular meals or movement. Tell your doctor about anything you take, especially if you hope to become pregnant.

- id: thyroid-weight
  topic: conditions
  questions:
    - can i lose weight with hypothyroidism
    - thyroid weight gain
    - is my thyroid making me fat
    - high tsh and weight
    - i am having thyroid problem how to reduce
    - thyroid me wajan kaise ghataye
  answer: >-
    An underactive thyroid usually adds only about 2 to 5 kg, much of it water, and weight responds more normally once treatment is right. Regular meals, walking and strength training still work. If you feel cold, constipated or unusually tired, or your periods have changed, ask your doctor for a thyroid blood test.

- id: thyroid-food
  topic: conditions
  questions:
    - what to eat for thyroid
    - thyroid diet
    - can i eat cabbage and soya with hypothyroid
    - foods to avoid in thyroid
    - tea after thyroid tablet
    - thyroid me kya nahi khana chahiye
  answer: >-
    No special diet treats a thyroid condition, and normal portions of cabbage, cauliflower, millets and soya are fine when you get enough iodine. Use iodised salt and skip kelp supplements. Tea, coffee, soya, calcium and iron can reduce the absorption of thyroid tablets, so ask your doctor or pharmacist how far apart to take them.

- id: thyroid-exercise
  topic: conditions
  questions:
    - can i exercise with thyroid
    - hypothyroid workout
    - is gym safe with hyperthyroidism
    - hashimotos and training
    - yoga to cure thyroid
    - thyroid me exercise kar sakte hai
  answer: >-
    Exercise is safe and helpful with a well-controlled thyroid condition, although no workout or yoga pose cures it. Begin with 20-minute walks and two short strength sessions a week, building up as your energy allows. If your thyroid is overactive or your levels are still unsettled, get your doctor's go-ahead before hard training.

- id: anaemia-signs
  topic: conditions
  questions:
    - signs of anaemia
    - low haemoglobin
    - am i iron deficient
    - what is ferritin
    - my hb is low what to do
    - khoon ki kami ke lakshan
  answer: >-
    Anaemia is low haemoglobin, often from low iron, and commonly shows up as tiredness, pale skin, hair shedding, cold hands and getting puffed easily. Heavy periods make it more likely. Only a blood test can tell, so ask a doctor about haemoglobin and ferritin, your iron store. Haemoglobin under 12 g/dL is generally low outside pregnancy. Food helps, but a true deficiency usually needs treatment.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        Pregnancy has different cut-offs, and your antenatal team will check them.

- id: anaemia-exercise
  topic: conditions
  questions:
    - can i work out with anaemia
    - low iron and exercise
    - gym with low hb
    - does low ferritin affect running
    - training while anaemic
    - khoon ki kami me exercise kare ya nahi
  answer: >-
    With mild anaemia, gentle exercise is usually fine, but everything feels harder because your blood carries less oxygen. Choose walking, easy yoga or light weights with long rests, and ask your doctor before intense training. Energy often improves within 2 to 4 weeks of treatment. Stop and get help for chest pain, faintness or unusual breathlessness.

- id: endometriosis
  topic: conditions
  questions:
    - what is endometriosis
    - endo and exercise
    - diet for endometriosis
    - adenomyosis lifestyle tips
    - can yoga help endometriosis
    - endometriosis me kya kare
  answer: >-
    Endometriosis is a condition in which tissue like the womb lining grows elsewhere, and it affects about 1 in 10 women. Gentle walking, yoga and pelvic physiotherapy help some people, while evidence for special diets is weak. Rest on flare days without guilt. Period pain that disrupts your life deserves a gynaecologist's attention and proper treatment.

- id: blood-sugar
  topic: conditions
  questions:
    - how to keep blood sugar steady
    - prediabetes diet
    - low gi foods
    - do glucose spikes matter
    - diabetes runs in my family what to eat
    - sugar control kaise kare
  answer: >-
    To keep blood sugar steadier, pair carbs with protein and vegetables, and walk for 10 to 15 minutes after meals. Rajma, chana, oats, barley and whole fruit are low GI, meaning that they raise it more slowly than juice or maida. A rise after eating is normal. If you have diabetes or prediabetes, plan changes with your doctor, especially when taking medicine.

- id: cholesterol
  topic: conditions
  questions:
    - how to lower cholesterol
    - high ldl diet
    - heart healthy food
    - triglycerides are high what to eat
    - lipid profile bad
    - cholesterol kam kaise kare
  answer: >-
    To lower cholesterol, swap some ghee, butter and fried snacks for unsaturated fats such as mustard, groundnut or olive oil. Add soluble fibre from oats, beans and fruit, a 30 g handful of nuts, and 150 minutes of activity a week. Genes matter too, so review your results with a doctor and continue any prescribed treatment.

- id: salt-blood-pressure
  topic: conditions
  questions:
    - how much salt per day
    - diet for high bp
    - sodium limit
    - is pink salt healthier
    - blood pressure and food
    - namak kitna khana chahiye
  answer: >-
    Keep salt under about 5 g a day, roughly one teaspoon, to support healthy blood pressure. Pickles, papad, namkeen, sauces and instant noodles add up fastest, so lean on lemon, herbs and spices. Pink and rock salt have similar sodium and usually little iodine. If your blood pressure is high, ask your doctor about treatment and exercise.

- id: hair-shedding
  topic: conditions
  questions:
    - why is my hair falling
    - hair fall diet
    - does biotin work
    - hair loss after dieting
    - food for hair growth
    - baal jhad rahe hai kya khau
  answer: >-
    Hair shedding often follows illness, stress, childbirth or rapid weight loss by 2 to 3 months, and usually settles. Enough calories, protein and iron give hair what it needs, while biotin helps only in rare deficiency. See a doctor for patches, a widening parting or shedding beyond six months, as iron and thyroid are worth checking.

- id: acne
  topic: conditions
  questions:
    - why do i get pimples before my period
    - hormonal acne
    - does dairy cause acne
    - food for clear skin
    - breakouts after workouts
    - pimples kyu aate hai
  answer: >-
    Acne often flares before a period because hormones change how much oil your skin makes. Diet plays a smaller part, with modest links to sugary foods, skimmed milk and whey in some people. Wash gently twice a day and after sweating. See a dermatologist if spots scar or persist for 2 to 3 months.

- id: fibroids-cysts
  topic: conditions
  questions:
    - what are fibroids
    - can i exercise with fibroids
    - is an ovarian cyst common
    - diet for fibroids
  answer: >-
    Fibroids are non-cancerous growths in the wall of the womb, and simple ovarian cysts are fluid-filled sacs; both are common and usually harmless. Most women can exercise as usual, and no diet shrinks them, though iron-rich food helps if your periods are heavy. Ask your gynaecologist whether yours sets any limits, and get care at once for sudden or severe pain.
