- id: ritu-calorie-target
  topic: ritu
  questions:
    - how is my calorie target calculated
    - why is my calorie goal this number
    - which formula does ritu use
    - where does my kcal target come from
    - why did my target change
    - calorie target kaise banta hai
  answer: >-
    Ritu calculates your calorie target from your age, height and latest weight with the Mifflin-St Jeor equation, multiplied by your activity level. For weight loss it subtracts 400 kcal, and it never goes below 1,200. The result is an estimate that follows your weight. A target you set yourself in Settings, under Daily targets, stays until you reset it.

- id: ritu-macro-water-targets
  topic: ritu
  questions:
    - how does ritu set my macros
    - why is my protein target so high
    - how is my water goal calculated
    - where do carb and fat targets come from
    - can i change my targets
    - protein target itna kyu hai
  answer: >-
    Ritu sets your protein target at 1.6 g per kg of body weight, fat at 25% of your calories, and carbs as the remainder. Your water goal is 35 ml per kg, rounded to the nearest 250 ml. These are starting points to work towards gradually. You can set your own in Settings, under Daily targets, and reset them later.

- id: ritu-no-deficit
  topic: ritu
  questions:
    - why wont ritu give me a deficit
    - app refused my target weight
    - why is my target at maintenance
    - minimum calorie target in the app
    - why was my goal rejected
    - app deficit kyu nahi de raha
  answer: >-
    Ritu sets no calorie deficit if you are pregnant or breastfeeding, under 18, have a BMI under 18.5, or are at or below your target weight. It also declines calorie targets under 1,200 and target weights under a BMI of 18.5. These limits protect your health. A doctor or dietitian can advise on your individual needs.

- id: ritu-predictions
  topic: ritu
  questions:
    - how does ritu predict my period
    - how accurate are the predictions
    - why is my prediction a range
    - why did my predicted date change
    - how is ovulation estimated in the app
    - app period ki date kaise batata hai
  answer: >-
    Ritu predicts your period by adding the average of your last six cycles of 21 to 45 days to your latest start, with a range showing how much you vary. Ovulation is estimated 14 days earlier. If your cycles are often outside those lengths, you see a span instead. Predictions are estimates and must not be used for contraception.

- id: ritu-log-period
  topic: ritu
  questions:
    - how do i log my period
    - where to add symptoms
    - record flow and mood
    - edit period dates
    - does spotting start a cycle in the app
    - app me period kaise dale
  answer: >-
    To log your period, open the Cycle tab, tap Period started, or tap Log today and choose light, medium or heavy flow. You can add symptoms, mood, energy and a note there too, and tap a past day to correct it. A new period starts on the first flow day after at least ten flow-free days. Spotting is shown but does not start one.

- id: ritu-life-stage
  topic: ritu
  questions:
    - why cant i see my phase
    - pregnancy mode
    - fertile window is missing
    - change life stage
    - can i use ritu without periods
    - app me phase kyu nahi dikh raha
  answer: >-
    Ritu shows ovulation, the fertile window and all four phases only for a natural cycle with a logged period and reasonably regular lengths. In Settings, under Cycle and life stage, you can choose hormonal contraception, pregnant, postpartum or breastfeeding, perimenopause or no periods. Pregnancy and no periods pause predictions. Food, workouts, water and habits keep working at every stage.

- id: ritu-log-food
  topic: ritu
  questions:
    - how do i log food
    - add a meal in the app
    - my food is not in the list
    - create a custom food
    - what is quick add
    - app me khana kaise add kare
  answer: >-
    To log food, open the Food tab and choose Search, Scan, Photo or Quick add, for when you only know the numbers. Pick the portion, check the calories and macros, and save it to a meal. If a food is missing, create a custom one. You can also tell me what you ate, and confirm the entry that I suggest.

- id: ritu-photo-barcode
  topic: ritu
  questions:
    - how does photo logging work
    - is the food scan accurate
    - barcode not found
    - scan a packet
    - camera for meals
    - photo se khana kaise log kare
  answer: >-
    Photo logging suggests foods and estimated grams from your picture, and you edit or confirm each before saving. It cannot see hidden oil, so treat it as a starting point. Free members get three photo scans a day. For packets, scan the barcode; if it is unknown, save it once as a custom food and the next scan will find it.

- id: ritu-plans
  topic: ritu
  questions:
    - how is my workout plan made
    - how does the plan adapt
    - how to swap an exercise in the app
    - why does ritu ask for effort
    - generate a new plan
    - workout plan kaise banta hai
  answer: >-
    Ritu builds your plan from your goal, fitness level and workout place, with three days a week for beginners, four for intermediate and five for advanced. You can swap exercises or generate a new plan in Workouts. With Premium, an average effort of 4 or less over three sessions adds a set next week, and 9 or more removes one.

- id: ritu-recovery
  topic: ritu
  questions:
    - how does the recovery check in work
    - what does my recovery level mean
    - how is readiness calculated
    - what is training load
    - why is recovery empty
    - recovery level kaise banta hai
  answer: >-
    Ritu estimates recovery from your daily check-in of sleep hours and soreness, your logged energy, and your training load, which is effort times minutes, over the last 7 days compared with the last 28. It gives one of three levels with the reasons, and shows nothing until there is data. Treat it as a suggestion, since how you feel always has the final say.

- id: ritu-privacy
  topic: ritu
  questions:
    - is my data private
    - who can see my period data
    - what does the coach know about me
    - are my notes shared
    - does ritu send data to other companies
    - mera data safe hai kya
  answer: >-
    Your data is kept on your phone and on Ritu's own server, linked to your account, and the coach uses no third-party hosted service. Each coach message carries your profile, seven days of summaries, your phase, recovery, plan and recent messages. Your notes are sent only if you include them. You can export your data or delete your account in Settings, under Privacy and data.

- id: ritu-export-delete
  topic: ritu
  questions:
    - how do i delete my account
    - export my data
    - download my logs
    - erase my history
    - remove all my information
    - account kaise delete kare
  answer: >-
    You can export your data or delete your account in Settings, under Privacy and data. The export is a JSON file of your records. Deleting your account erases your records from this phone and the server at once, and from backups within 30 days, so export first if you want a copy. A Premium subscription is cancelled separately, in your app store.

- id: ritu-premium
  topic: ritu
  questions:
    - what does premium include
    - is ritu free
    - how many coach messages do i get
    - when does my message limit reset
    - restore my purchase
    - premium me kya milta hai
  answer: >-
    Ritu's tracking is free, along with ten coach messages and three photo scans a day, which reset at your local midnight. Premium removes those limits and adapts your workout plan to your effort. You can buy or restore it in Settings, under Ritu Premium. Safety replies are always available and never count towards your daily messages.

- id: ritu-offline
  topic: ritu
  questions:
    - does ritu work offline
    - can i log without internet
    - how does sync work
    - use the app on two phones
    - why does it say needs connection
    - bina internet ke app chalega kya
  answer: >-
    Ritu works offline for logging: everything is saved on your phone first and syncs when you reconnect, including to a second phone on the same account. The coach, photo scans and new barcode lookups need a connection, and your draft is kept until then. Exercise animations that you have already watched are available offline too.

- id: ritu-reminders
  topic: ritu
  questions:
    - how do reminders work
    - not getting notifications
    - where do i add habits
    - turn off reminders
    - why are reminders greyed out
    - reminder kyu nahi aa raha
  answer: >-
    Ritu can remind you about water, workouts, meals, habits and your period, at times you choose in Settings, under Reminders. They follow your local time, even when you travel. If they are greyed out, allow notifications in your phone's settings. Habits are in Settings too, and you tick them off each day from Today.

- id: ritu-coach
  topic: ritu
  questions:
    - what can the coach do
    - are you a doctor
    - are you a real person
    - how do i use voice mode
    - can you change my settings
    - tum kya kya kar sakti ho
  answer: >-
    I am Ritu's automated coach, and I can answer questions about your logs, food, workouts, cycle, recovery and habits, by text or voice. I can also propose logging a meal, water or weight, or changing a goal, reminder or plan; nothing changes until you tap Apply. I give general information, not medical advice, so see a professional about symptoms.

- id: ritu-import
  topic: ritu
  questions:
    - can i import from flo
    - bring my clue history over
    - move my data from another app
    - does it read apple health
    - purane app ka data kaise laye
  answer: >-
    Yes, you can bring your history with you. Export it from your old app, such as Clue, Flo or Apple Health, then open Settings and choose Import your history.

- id: ritu-app-lock
  topic: ritu
  questions:
    - can i lock the app
    - set a passcode
    - hide ritu from people who use my phone
    - turn on face id or fingerprint
    - app lock kaise lagaye
  answer: >-
    Open Settings, then Privacy and data, and turn on App lock. Ritu then asks for your face, fingerprint or passcode, and hides its screen in the app switcher.

- id: ritu-units
  topic: ritu
  questions:
    - switch the app to pounds
    - how do i change units
    - turn on dark mode
    - where are the settings
    - edit my height or goal in my profile
  answer: >-
    Settings opens from the top of Today. Units and colours, including dark mode, are under Units and appearance, and your goal and body details are under Profile and goals.

- id: ritu-doctor-report
  topic: ritu
  questions:
    - share my cycle history with my gynaecologist
    - is there a report for my doctor
    - print my period dates
    - where can i see past cycles
  answer: >-
    Open the Cycle tab and choose Report for your doctor, for a summary of your cycles to take to a visit. Your past cycles and patterns are on the same tab, under History and insights.
