- id: sleep-needs
  topic: sleep-stress
  questions:
    - how much sleep do i need
    - is 6 hours of sleep enough
    - does sleep affect weight
    - sleep and muscle recovery
    - why is sleep important
    - kitne ghante sona chahiye
  answer: >-
    Most women need 7 to 9 hours of sleep a night. Short sleep raises appetite, makes exercise feel harder and slows recovery, so it supports every goal you have. If you get six hours now, move bedtime 15 minutes earlier each week. See a doctor if you snore loudly or wake unrefreshed despite enough time in bed.
  variants:
    - when: { lifeStage: [postpartum] }
      text: >-
        With a baby, broken sleep is expected, so count naps and share nights where you can.

- id: better-sleep
  topic: sleep-stress
  questions:
    - how to sleep better
    - cant fall asleep
    - insomnia tips
    - bedtime routine
    - i keep waking at night
    - neend nahi aati kya karu
  answer: >-
    To sleep better, get up at the same time daily, see morning light and stop caffeine after lunch. Keep the room cool and dark, with a 30-minute bedtime routine away from your phone. If you are awake for 20 minutes, get up and do something calm. See a doctor if it lasts over a month; therapy for insomnia works well.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        From 28 weeks, settle to sleep on your side.

- id: training-after-poor-sleep
  topic: sleep-stress
  questions:
    - should i work out after bad sleep
    - slept 4 hours gym or rest
    - sleep or morning workout
    - exercise when sleep deprived
    - rough night training
    - neend puri nahi hui workout karu kya
  answer: >-
    After one night of poor sleep, light or moderate exercise is fine and may lift your energy. Drop a set, skip maximum lifts and see how the warm-up feels. With under five hours, or several short nights in a row, choose extra sleep or a gentle walk instead. Moving a workout by one day costs you nothing.

- id: naps-shifts
  topic: sleep-stress
  questions:
    - are naps good
    - how long should i nap
    - night shift diet and exercise
    - does afternoon sleep cause weight gain
    - shift work sleep tips
    - dopahar me sona theek hai kya
  answer: >-
    A nap of 10 to 25 minutes before 3 pm restores alertness and does not cause weight gain. If you work night shifts, nap beforehand, eat your main meal before the shift and keep overnight food light. Sleep in a dark, cool room afterwards, and train once you have woken properly. Shorter workouts are fine in those weeks.

- id: stress
  topic: sleep-stress
  questions:
    - how to manage stress
    - feeling stressed with work
    - relaxation tips
    - how to feel calmer
    - too much on my plate
    - tension kaise kam kare
  answer: >-
    Stress and tension ease with small, regular breaks for your body: a ten-minute walk, five minutes of slow breathing, a talk with someone you trust and a steady bedtime. Exercise reliably improves mood, and gentle sessions count. In hard weeks, make your goals smaller. If worry or low mood lasts over two weeks, a doctor or counsellor can really help.

- id: cortisol
  topic: sleep-stress
  questions:
    - how to lower cortisol
    - cortisol belly
    - does stress cause weight gain
    - does exercise spike cortisol
    - adrenal fatigue
    - stress se wajan badhta hai kya
  answer: >-
    Cortisol is a normal hormone that rises each morning and briefly during exercise, which is healthy. Long-term stress can affect weight, mainly through sleep, appetite and routine. Cortisol detoxes are marketing, and adrenal fatigue is not a recognised condition. Prioritise 7 to 9 hours of sleep, and see a doctor for rapid gain with easy bruising or wide purple stretch marks.

- id: breathing-meditation
  topic: sleep-stress
  questions:
    - breathing exercise to relax
    - how to start meditating
    - pranayama benefits
    - does kapalbhati reduce belly
    - box breathing
    - dhyan kaise kare
  answer: >-
    Slow breathing and meditation can calm you within minutes. Breathe in for four counts and out for six, for five minutes, returning gently whenever your mind wanders. Anulom vilom and bhramari work in a similar way. Kapalbhati does not burn belly fat, and forceful breathing or breath holding is best avoided in pregnancy or with high blood pressure.

- id: exercise-mood
  topic: sleep-stress
  questions:
    - does exercise help anxiety
    - can walking lift my mood
    - feeling a bit low, will a workout help
    - best exercise for mental health
    - had a rough day, should i still train
  answer: >-
    Yes, movement lifts mood and eases anxiety, and even a 10-minute walk outdoors can help. Choose something gentle that you enjoy, and count it as a win. If low mood or worry lasts more than two weeks, talk to a doctor or counsellor, as exercise supports treatment but does not replace it.
