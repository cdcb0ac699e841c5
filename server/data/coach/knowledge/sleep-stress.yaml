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

- id: yoga-nidra
  topic: sleep-stress
  questions:
    - what is yoga nidra
    - does yoga nidra replace sleep
    - what is nsdr
    - how to do a body scan
    - progressive muscle relaxation
    - is it ok to doze off in yoga nidra
    - yoga nidra vs meditation
    - benefits of shavasana
    - best time for yog nidra
    - guided deep rest, does it work
    - yoga nindra for beginners
    - yog nidra kaise kare
  answer: >-
    Yoga nidra, also called non-sleep deep rest or NSDR, is guided relaxation done lying down. For 10 to 30 minutes, you move your attention slowly through your body, much like a body scan in shavasana. Small studies suggest that it eases stress and helps sleep, though it does not replace sleep. Try it in the afternoon or at bedtime; dozing off is fine.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        After about 16 weeks, lie on your side or propped up.

- id: screens-sleep
  topic: sleep-stress
  questions:
    - does using my phone at night affect sleep
    - how to stop scrolling in bed
    - is blue light bad
    - do blue light glasses work
    - i watch reels till 1 am
    - how long before bed should i stop screens
    - what is revenge bedtime procrastination
    - netflix keeps me up late
    - does night mode help
    - how to cut my screen time
    - doomscroling at night
    - raat ko phone chalane ki aadat
  answer: >-
    Screens harm sleep mainly by keeping you engaged and pushing bedtime later; blue light plays a smaller part, and special glasses show little benefit. Set a stopping alarm 30 minutes before bed, turn off autoplay and charge your phone out of reach. If late scrolling is your only time to yourself, plan some earlier, or swap it for a book or audio.

- id: sleep-schedule
  topic: sleep-stress
  questions:
    - how to fix my sleep schedule
    - how do i become a morning person
    - i am a night owl, is that bad
    - can i catch up on sleep at the weekend
    - what is the best time to go to bed
    - how to wake up early
    - how to reset my body clock
    - what is circadian rhythm
    - how to get over jet lag
    - i sleep at 2 and get up at 10
    - sleep cycle is totaly upside down
    - subah jaldi kaise uthe
  answer: >-
    To reset your body clock, move your waking time 15 to 30 minutes earlier every few days, get outdoor light soon after and dim the lights at night. Regular hours matter more than an early bedtime, and some people are naturally night owls. Keep weekend lie-ins to about an hour. For jet lag, follow local daylight and mealtimes, allowing a day per time zone.

- id: sleep-stages
  topic: sleep-stress
  questions:
    - what is deep sleep
    - how to get more deep sleep
    - what is rem sleep
    - my watch says only 40 minutes deep sleep
    - how long is one sleep cycle
    - light sleep vs deep sleep
    - is dreaming a sign of bad sleep
    - why am i groggy when the alarm rings
    - how much rem do i need
    - does quality matter more than hours
    - sleep stagse explained
    - gehri neend kaise aaye
  answer: >-
    The night moves through light, deep and dreaming REM stages in cycles of roughly 90 minutes. Deep sleep, about 10 to 20% of the total, restores your body, while REM supports memory and mood. Enough hours, regular times, exercise and less alcohol help both. Watches only guess at stages, and some grogginess on waking is normal, so judge by how you feel mid-morning.

- id: racing-thoughts
  topic: sleep-stress
  questions:
    - my mind wont switch off at night
    - how to stop overthinking in bed
    - i keep planning tomorrow when i should sleep
    - does journaling help
    - what is a brain dump
    - how to unwind after work
    - does a gratitude diary work
    - work thoughts keep me awake
    - how to quiet a busy mind
    - what is worry time
    - over thinking at bedtime tips
    - raat ko dimag shant kaise kare
  answer: >-
    To quiet a busy mind, spend ten minutes in the evening journaling: write down what is on it, one next step for each item and something that went well. In bed, lengthen your out-breath or picture unrelated everyday objects one by one. Get up for a while if thoughts keep circling. If worry fills most days for weeks, a counsellor or doctor can help.

- id: sleep-aids
  topic: sleep-stress
  questions:
    - does melatonin work
    - are sleep gummies safe
    - natural sleep aids
    - does white noise help sleep
    - are weighted blankets worth it
    - does lavender oil help you sleep
    - do eye masks and earplugs help
    - is melatonin habit forming
    - too hot to sleep in summer
    - melatonine good or bad
    - neend ke liye melatonin sahi hai kya
  answer: >-
    Melatonin mainly helps jet lag and a shifted body clock, and does little for ordinary poor sleep; ask a doctor or pharmacist before using it or any sleep gummy. A cool, dark, quiet room helps more, so try a fan, light bedding, an eye mask or earplugs. White noise, lavender and weighted blankets have limited evidence but are fine if soothing.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Take no sleep remedy while pregnant or breastfeeding unless your clinician advises it.
