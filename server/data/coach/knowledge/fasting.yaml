- id: intermittent-fasting
  topic: fasting
  questions:
    - does intermittent fasting work
    - '16:8 for women'
    - is fasting bad for female hormones
    - time restricted eating
    - should i try an eating window
    - intermittent fasting karu kya
  answer: >-
    Intermittent fasting means eating only within set hours, such as eight a day. It works about as well as other ways of eating a little less, with no special fat-burning advantage. If it appeals, start with 12 hours overnight and keep meals nourishing. Stop if your periods, sleep or mood change. It is unsuitable if you are pregnant, breastfeeding, under 18, on diabetes medicine or have had an eating disorder.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, please do not fast without talking to your clinician first.

- id: navratri-fasting
  topic: fasting
  questions:
    - what to eat in navratri fast
    - healthy vrat food
    - protein during upvas
    - is sabudana healthy
    - workout during navratri
    - vrat me kya khaye
  answer: >-
    During a Navratri fast, build meals from kuttu, rajgira or samak with peanuts, makhana, fruit and permitted vegetables. Sabudana is mostly starch, so add peanuts for protein, and roast more often than you fry. Drink regularly and keep workouts to walks, yoga or lighter weights. Ask your doctor first if you are pregnant, breastfeeding or have diabetes.
  variants:
    - when: { diet: [veg, eggetarian, non_veg] }
      text: >-
        Curd, milk and paneer are the easiest vrat proteins.
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, please do not fast without talking to your clinician first.

- id: ramadan-fasting
  topic: fasting
  questions:
    - how to exercise in ramadan
    - what to eat at suhoor
    - healthy iftar
    - sehri ideas
    - gym during ramzan
    - roze me workout kab kare
  answer: >-
    In Ramadan, train lightly just before iftar or more fully 1 to 2 hours after it, aiming to maintain your fitness. At suhoor, choose oats or roti with protein, fruit and water. Break the fast with water and dates, then a balanced meal, and sip through the evening. Seek medical advice first if you are pregnant, breastfeeding, have diabetes or take regular medicine.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, please do not fast without talking to your clinician first.

- id: one-day-fast
  topic: fasting
  questions:
    - karwa chauth fasting tips
    - nirjala vrat
    - ekadashi fast and exercise
    - weekly religious fast
    - how to break a fast
    - upvas ke din exercise kare kya
  answer: >-
    For a one-day fast such as Karwa Chauth or Ekadashi, drink well beforehand and eat a meal with protein and slow carbs. Skip hard exercise and stay out of the heat, especially without water. Break it with fluids and something light, and end it early if you feel faint. Pregnancy, breastfeeding and diabetes call for your doctor's advice first.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        As you are pregnant, please do not fast without talking to your clinician first.

- id: fasted-training
  topic: fasting
  questions:
    - is it ok to work out on an empty stomach
    - fasted cardio
    - does fasted exercise burn more fat
    - morning gym without breakfast
    - walk before eating
    - khali pet exercise karna sahi hai
  answer: >-
    Training on an empty stomach is fine for easy sessions under an hour, but it does not lead to more fat loss over time. Harder workouts usually go better after a banana, a few dates or toast. Choose what feels good and eat a proper meal afterwards. If you get shaky or light-headed, stop and eat first next time.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        While pregnant or breastfeeding, have a snack first.

- id: skipping-breakfast
  topic: fasting
  questions:
    - is skipping breakfast bad
    - not hungry in the morning
    - is breakfast necessary
    - how many meals a day
    - small frequent meals or three
    - din me kitni baar khana chahiye
  answer: >-
    Breakfast is optional for most adults, and the number of meals you eat does not change your metabolism. Three meals with a snack or two suits many women because it makes protein easier and evening hunger calmer. If mornings are hard, try fruit and nuts a little later. Eat regularly if you are pregnant, breastfeeding or have diabetes.
