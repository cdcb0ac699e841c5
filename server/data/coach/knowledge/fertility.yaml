- id: contraception-training
  topic: fertility
  questions:
    - does the pill affect workouts
    - birth control and muscle gain
    - exercise with an iud
    - contraception and performance
    - do i have phases on the pill
    - pill lete hue gym kar sakte hai
  answer: >-
    Hormonal contraception has little or no average effect on strength, muscle gain or fitness, so train normally. Many methods stop ovulation, which means phase-based advice does not apply. Exercise will not dislodge an IUD, though you may want a couple of easy days after fitting. Talk to your prescriber if your energy or mood changes after starting.

- id: contraception-weight
  topic: fertility
  questions:
    - does birth control cause weight gain
    - pill weight gain
    - contraceptive injection and weight
    - bloated on the pill
    - can i lose weight on ocp
    - pill se wajan badhta hai kya
  answer: >-
    Most contraception, including the pill and IUDs, causes little or no weight gain on average. The injection is the exception, adding about 2 kg in a year for some women. Early water retention usually settles within three months. If a change bothers you, discuss other methods with your prescriber before stopping, so that you stay protected.

- id: stopping-contraception
  topic: fertility
  questions:
    - periods after stopping the pill
    - coming off birth control
    - when will my cycle return after contraception
    - post pill irregular cycle
    - does the pill affect future fertility
    - pill band karne ke baad period kab aayega
  answer: >-
    After stopping the pill, periods usually return within 1 to 3 months, and after the injection it can take up to a year. Contraception does not harm long-term fertility, and you can conceive before your first period. Earlier patterns such as acne or irregular cycles may return. See a doctor if there is no period three months after the pill.

- id: emergency-contraception-cycle
  topic: fertility
  questions:
    - does i pill delay periods
    - morning after pill and cycle
    - period after emergency contraception
    - plan b late period
    - i missed a contraceptive pill
    - ipill ke baad period kab aata hai
  answer: >-
    Emergency contraception can shift your next period by about a week either way and may cause spotting. Take a pregnancy test if your period is over seven days late, or three weeks after sex. If you have missed regular pills or need emergency contraception, speak to a pharmacist or doctor today, as it works best taken early.

- id: fertile-window
  topic: fertility
  questions:
    - when am i most fertile
    - fertile window meaning
    - best days to conceive
    - when does ovulation happen
    - which days can i get pregnant
    - pregnant hone ke liye sahi din
  answer: >-
    Your fertile window is roughly the five days before ovulation and the day itself. Ovulation tends to come about 14 days before the next period, but it moves even in regular cycles. If you are trying to conceive, sex every 2 to 3 days covers it well. Calendar estimates, including Ritu's, must never be used as contraception.

- id: ovulation-signs
  topic: fertility
  questions:
    - how do i know i am ovulating
    - ovulation symptoms
    - egg white discharge
    - do ovulation kits work
    - basal body temperature
    - ovulation ke lakshan
  answer: >-
    Common signs of ovulation are clear, stretchy cervical mucus beforehand and a temperature rise of about 0.3 degrees afterwards. Urine LH kits turn positive around 24 to 36 hours before it, though they are less reliable with PCOS. Many women notice nothing at all. Discharge that itches, smells strong or changes colour is worth showing a doctor.

- id: safe-days
  topic: fertility
  questions:
    - can i use safe days to avoid pregnancy
    - can i get pregnant on my period
    - is the calendar method reliable
    - use this app as birth control
    - safe period
    - safe days kaun se hote hai
  answer: >-
    There are no guaranteed safe days, and Ritu's predictions must not be used as contraception. Ovulation can come early or late, and sperm survive up to five days, so pregnancy is possible even from sex during a period. A doctor or pharmacist can help you choose a reliable method, and condoms also protect against infections.

- id: trying-to-conceive
  topic: fertility
  questions:
    - how to prepare for pregnancy
    - exercise while trying to conceive
    - fertility diet
    - ttc tips
    - when to see a fertility doctor
    - baby plan kar rahe hai kya kare
  answer: >-
    When trying to conceive, start folic acid, eat enough, avoid smoking and alcohol, and keep up moderate exercise, which does not prevent implantation. No fertility diet is proven. Over 8 in 10 couples under 40 conceive within a year. See a doctor after 12 months, after six if you are over 35, or sooner with irregular periods.
