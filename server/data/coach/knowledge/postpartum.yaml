- id: postpartum-exercise
  topic: postpartum
  questions:
    - when can i exercise after delivery
    - postpartum workout
    - getting fit after baby
    - postnatal exercise plan
    - when can i run after giving birth
    - delivery ke baad exercise kab shuru kare
  answer: >-
    After an uncomplicated birth, gentle walking, breathing and pelvic floor exercises can begin within days. Build up strength work after your postnatal check at about six weeks, and leave running and jumping until at least 12 weeks. Heavier bleeding, leaking, pelvic heaviness or pain mean you should ease back and see your clinician. There is no deadline.

- id: caesarean-recovery
  topic: postpartum
  questions:
    - exercise after c section
    - caesarean recovery
    - when can i lift after cesarean
    - abs after c sec
    - workout after lscs
    - operation se delivery ke baad exercise
  answer: >-
    After a caesarean, start with short walks and gentle breathing, and lift nothing much heavier than your baby for about six weeks. It is major surgery, so get your clinician's go-ahead before strength work and allow at least 12 weeks before impact. Roll to your side to get up. A red, oozing or increasingly painful scar needs prompt care.

- id: diastasis-recti
  topic: postpartum
  questions:
    - what is diastasis recti
    - ab separation after pregnancy
    - mummy tummy
    - belly doming
    - still look pregnant after delivery
    - delivery ke baad pet kaise andar kare
  answer: >-
    Diastasis recti is a widening between the tummy muscles that is normal in late pregnancy and narrows over the following months. Begin with deep breathing, heel slides and bridges, and scale back moves that make your belly dome. Belts may feel supportive but do not close it. See a women's health physiotherapist if it is still obvious after eight weeks.

- id: postpartum-weight
  topic: postpartum
  questions:
    - how to lose baby weight
    - postpartum weight loss
    - can i diet while breastfeeding
    - weight not reducing after delivery
    - when will i get my body back
    - delivery ke baad wajan kaise kam kare
  answer: >-
    Postpartum weight usually changes gradually over 6 to 12 months or more, and recovery comes first. Regular meals, walks and whatever sleep you can get are enough to begin with. Ritu sets no calorie deficit while you are breastfeeding, because feeding takes a lot of energy. Ask your clinician before actively trying to lose weight.

- id: breastfeeding-nutrition
  topic: postpartum
  questions:
    - what to eat while breastfeeding
    - extra calories for nursing
    - foods to increase milk supply
    - lactation diet
    - do methi and gond laddoo help milk
    - doodh badhane ke liye kya khaye
  answer: >-
    Breastfeeding needs about 330 to 600 extra kcal a day, with more protein and fluid. Add snacks such as nuts, chilla or ragi porridge, and drink to thirst. Frequent, effective feeding drives milk supply; evidence for methi and special laddoos is weak, though you can enjoy them. See a lactation consultant or doctor if your baby's weight worries you.
  variants:
    - when: { diet: [vegan, veg] }
      text: >-
        Reliable B12 is essential for your baby, so ask about a supplement.

- id: breastfeeding-exercise
  topic: postpartum
  questions:
    - does exercise reduce breast milk
    - workout while breastfeeding
    - nursing mother gym
    - does exercise make milk sour
    - feed before or after workout
    - feeding mother exercise kar sakti hai
  answer: >-
    Moderate exercise does not reduce breast milk supply or quality, provided you eat and drink enough. Feeding or expressing just before a workout is more comfortable, as is a supportive bra that does not dig in. Keep water and a snack nearby. A hot, red area on the breast or a fever needs a doctor's advice promptly.

- id: postpartum-periods
  topic: postpartum
  questions:
    - when do periods return after birth
    - no period while breastfeeding
    - first period after delivery
    - can i get pregnant while nursing
    - irregular cycle postpartum
    - delivery ke baad period kab aata hai
  answer: >-
    Periods often return 6 to 12 weeks after birth if you are not breastfeeding, and can stay away for many months if you are. The first few cycles may be irregular. You can become pregnant from three weeks after birth, before any period, so discuss contraception early. Very heavy bleeding or large clots need urgent medical advice.

- id: postpartum-mood
  topic: postpartum
  questions:
    - what are baby blues
    - new mum exhaustion
    - postpartum mood changes
    - overwhelmed with a newborn
    - how to look after myself after baby
    - delivery ke baad mood kharab rehta hai
  answer: >-
    Baby blues, with tearfulness and mood swings, are very common and usually pass within two weeks of birth. Accept help, eat regularly and try for one protected stretch of sleep. Low mood or anxiety that lasts longer deserves a doctor's care and is very treatable. If you have thoughts of harming yourself or your baby, get emergency help now.

- id: pelvic-floor
  topic: postpartum
  questions:
    - how to do kegels
    - pelvic floor exercises
    - strengthen pelvic muscles
    - how many kegels a day
    - mula bandha
    - kegel exercise kaise kare
  answer: >-
    Kegels train your pelvic floor, the muscles that support your bladder, womb and bowel. Squeeze and lift as if holding in wind and urine, then relax fully. Build up to ten holds of 5 to 10 seconds and ten quick squeezes, three times a day, breathing normally. Expect results in about three months. If it hurts or you cannot feel the lift, see a pelvic health physiotherapist.

- id: exercise-leaking
  topic: postpartum
  questions:
    - i leak urine when i jump
    - pee when sneezing
    - stress incontinence
    - bladder leaks while running
    - leaking during skipping
    - koodne par urine nikal jata hai
  answer: >-
    Leaking urine when you jump, run or sneeze affects about 1 in 3 women and is very treatable. Three months of pelvic floor training helps most. Meanwhile, swap jumps for step-ups or cycling, breathe out as you lift, and keep drinking normally. A pelvic health physiotherapist can help, especially if you also feel heaviness or a bulge.
