- id: perimenopause-basics
  topic: menopause
  questions:
    - what is perimenopause
    - signs of menopause
    - am i starting menopause at 43
    - menopause age
    - changes in periods after 40
    - menopause ke lakshan kya hai
  answer: >-
    Perimenopause is the run-up to menopause, usually starting in your 40s and lasting several years. Cycles change, and hot flushes, poor sleep or mood shifts may appear. Menopause means 12 months without a period, at around 46 to 48 on average in India. See a doctor for troubling symptoms, changes before 40 or any bleeding after menopause.

- id: perimenopause-training
  topic: menopause
  questions:
    - best exercise in perimenopause
    - workout after 40
    - menopause strength training
    - am i too old to start lifting
    - fitness at 50
    - '40 ke baad kaunsi exercise kare'
  answer: >-
    In perimenopause and beyond, strength training 2 to 3 times a week is the most useful addition, because it protects muscle and bone. Add 150 minutes of brisk walking or other cardio and some balance work. Women gain strength at every age, so it is never too late. Allow an easier day after a poor night's sleep.
  variants:
    - when: { fitnessLevel: [beginner] }
      text: >-
        Start with chair squats, wall push-ups and band rows.

- id: menopause-weight
  topic: menopause
  questions:
    - menopause weight gain
    - belly fat after 45
    - why am i gaining in my forties
    - perimenopause waist
    - does metabolism slow with age
    - menopause me wajan kyu badhta hai
  answer: >-
    Around menopause, falling oestrogen shifts fat towards the waist, while less muscle, movement and sleep can add weight gradually. Metabolism itself changes less than people expect before 60. Strength training twice a week, protein at each meal, daily walks and less alcohol all help. Ask your doctor about thyroid, blood sugar and cholesterol checks if the change is rapid.

- id: hot-flushes
  topic: menopause
  questions:
    - what helps hot flushes
    - hot flashes
    - night sweats in perimenopause
    - should i consider hrt
    - natural remedies for menopause
    - menopause me garmi lagti hai
  answer: >-
    Hot flushes are sudden waves of heat around menopause, and are often easier with light layers, a cool bedroom and fewer triggers such as alcohol, caffeine and spicy food. Cognitive behavioural therapy reduces how much they bother you, while evidence for soya and herbs is mixed. Hormone therapy is the most effective treatment and non-hormonal medicines exist too, so ask your doctor which suits you.

- id: menopause-food
  topic: menopause
  questions:
    - what to eat in perimenopause
    - menopause diet
    - nutrition after 50
    - protein for older women
    - foods for low oestrogen
    - menopause me kya khana chahiye
  answer: >-
    In perimenopause and after, focus on protein, calcium and heart-friendly foods. Aim for at least 1.2 g of protein per kg and 1,000 to 1,200 mg of calcium a day, from foods like tofu, dal, ragi, sesame and milk or fortified alternatives. Add vegetables, nuts and whole grains. No food replaces oestrogen, and vitamin D is worth discussing with your doctor.

- id: menopause-sleep
  topic: menopause
  questions:
    - menopause insomnia
    - brain fog in perimenopause
    - waking at 3am since my forties
    - forgetful around menopause
    - perimenopause mood and sleep
    - menopause me neend nahi aati
  answer: >-
    Broken sleep and brain fog are common in perimenopause, and the fog usually improves afterwards. A fixed waking time, a cool room, daytime exercise and less evening alcohol help. Cognitive behavioural therapy for insomnia works well, as does treating night sweats. See a doctor if it affects daily life, since thyroid, iron and mood are worth checking too.

- id: bone-health
  topic: menopause
  questions:
    - how to keep bones strong
    - prevent osteoporosis
    - exercise for bone density
    - osteopenia workout
    - do i need a dexa scan
    - haddiyan mazboot kaise kare
  answer: >-
    Bones stay strong with strength training twice a week, some impact such as stairs, dancing or hops, and enough calcium, vitamin D and food overall. Bone density falls faster around menopause. Ask a doctor about a scan after early menopause, long gaps in periods or a fracture from a minor fall. With osteoporosis, get a physiotherapist's advice before jumping.
