- id: macros
  topic: nutrition
  questions:
    - what are macros
    - best macro split
    - protein carb fat ratio
    - do i need to count macros
    - calories or macros which matters
    - macros kya hote hai
  answer: >-
    Macros are protein, carbohydrate and fat, the three nutrients that supply energy. Protein and carbs give 4 kcal per gram and fat gives 9. Calories drive weight change, protein supports muscle, and the split between carbs and fat is largely preference. Landing within about 10% of your targets on most days is plenty accurate.

- id: balanced-plate
  topic: nutrition
  questions:
    - what does a balanced meal look like
    - healthy thali
    - how to eat healthy
    - plate method
    - simple diet for working women
    - santulit khana kaisa ho
  answer: >-
    To eat healthy, build a balanced plate of about half vegetables, a quarter protein and a quarter grains, with a little fat. As a thali, that is sabzi and salad, a generous katori of dal or chana, and two rotis or a cup of rice. A tofu stir-fry with noodles works the same way. Add fruit daily, and aim for most meals, not all.

- id: portions
  topic: nutrition
  questions:
    - how to control portions
    - portion size without weighing
    - how big is a katori
    - hand portion guide
    - how many rotis should i eat
    - kitni roti khani chahiye
  answer: >-
    For portions without scales, use your hand: a palm of protein, a fist or two of vegetables, a cupped hand or two of grains and a thumb of fat per meal. A standard katori holds about 150 ml. Two or three medium rotis suit many women. Serve onto a plate, eat slowly and have more if you are still hungry.

- id: calorie-counting
  topic: nutrition
  questions:
    - do i have to count calories
    - how to track home cooked food
    - weigh food raw or cooked
    - how accurate is calorie counting
    - lose weight without tracking
    - ghar ke khane ki calories kaise gine
  answer: >-
    Calorie counting is an optional learning tool, and estimates are often out by 10 to 20%. For home cooking, pick the closest dish and pay most attention to oil. Match raw or cooked weights to the entry, as rice roughly triples when cooked. If tracking makes you anxious, stop and use the half-plate-of-vegetables method instead.

- id: carbs
  topic: nutrition
  questions:
    - are carbs bad
    - should i cut carbs
    - good carbs vs bad carbs
    - do carbs make you fat
    - how many carbs do women need
    - carbs chhod du kya
  answer: >-
    Carbs are not fattening in themselves, and they are your main fuel for training. With equal calories and protein, low-carb and higher-carb diets give similar fat loss. Around 45 to 60% of your energy suits most women. Get most from whole grains, pulses, fruit and vegetables, such as roti, oats, rajma and bananas, and enjoy refined ones sometimes.

- id: healthy-fats
  topic: nutrition
  questions:
    - what are healthy fats
    - how much fat do i need
    - is a zero oil diet good
    - good fat sources
    - should i eat low fat
    - fat khana zaruri hai kya
  answer: >-
    You need fat for hormones and for absorbing vitamins A, D, E and K, so aim for 20 to 35% of your calories. Favour nuts, seeds, avocado and oils such as mustard, groundnut or olive. Keep fried snacks and vanaspati occasional. Fat is energy-dense, at about 45 kcal per teaspoon of oil, so measuring helps more than cutting it out.

- id: fibre
  topic: nutrition
  questions:
    - how much fibre do i need
    - high fibre foods
    - fiber benefits
    - is isabgol good daily
    - how to eat more roughage
    - fibre kisme hota hai
  answer: >-
    Fibre is the part of plant foods that you cannot digest. Aim for about 25 to 30 g a day for digestion, heart health and fullness. A cup of rajma gives around 11 g, a guava 5 g, a bowl of oats 4 g and a whole-wheat roti 3 g. Increase over a few weeks and drink more water, so that your gut has time to adjust.

- id: snacks
  topic: nutrition
  questions:
    - healthy snack ideas
    - what to eat with evening tea
    - office snacks
    - low calorie munchies
    - '4 pm hunger'
    - shaam ko kya khau
  answer: >-
    A satisfying snack pairs protein or fibre with something you enjoy, at around 150 to 200 kcal. Try roasted chana, steamed sprouts chaat, dhokla, makhana with peanuts, hummus with carrots or an apple with peanut butter. Keep one in your bag for the 4 pm dip. Serving it in a bowl makes it easier to notice and enjoy.
  variants:
    - when: { diet: [veg, eggetarian, non_veg] }
      text: >-
        Curd with fruit or a glass of chaas works well too.

- id: dinner
  topic: nutrition
  questions:
    - healthy dinner ideas
    - what to eat at night
    - light dinner options
    - quick weeknight meals
    - is soup and salad enough for dinner
    - raat ko kya khana chahiye
  answer: >-
    A good dinner has protein, vegetables and some carbs, so you do not go to bed hungry. Try moong khichdi with extra vegetables, tofu bhurji with two rotis, dosa with sambar, or a bean and vegetable pasta. Soup or salad alone is rarely enough, so add chickpeas and bread. Finishing 2 to 3 hours before bed helps digestion.
  variants:
    - when: { diet: [non_veg] }
      text: >-
        Fish curry with rice or grilled chicken also fits well.

- id: meal-prep
  topic: nutrition
  questions:
    - how to meal prep
    - no time to cook
    - batch cooking on sunday
    - what can i cook ahead for the week
    - hafte bhar ka khana pehle kaise banaye
    - weekly meal planning
  answer: >-
    Meal prep works best when you prepare a few building blocks twice a week. Boil chana or rajma, make chilla batter, chop vegetables and cook one base masala. Then lunch is a ten-minute wrap, pulao or grain bowl. Cooked food keeps about three days in the fridge; cool rice quickly and use it within a day.

- id: hunger
  topic: nutrition
  questions:
    - why am i always hungry
    - filling foods
    - how to stay full longer
    - hungry on a diet
    - volume eating
    - baar baar bhook lagti hai
  answer: >-
    Constant hunger usually means your meals are too small or low in protein and fibre, or you are short of sleep. Aim for 20 to 30 g of protein a meal, and add filling foods like dal, potatoes, oats, soup and fruit. Hunger is information, so eat a little more. See a doctor if it comes with unusual thirst or weight loss.

- id: sugar-cravings
  topic: nutrition
  questions:
    - how to stop sugar cravings
    - sweet tooth after meals
    - craving junk food
    - am i addicted to sugar
    - i always want dessert
    - meetha khane ki craving kaise roke
  answer: >-
    Sugar cravings are strongest when you are under-fed, tired or banning sweets altogether. Eat regular meals with protein, and plan a small portion of something you love, like two squares of chocolate or one peda, without guilt. For habit cravings, try fruit, saunf or a ten-minute walk first. They often pass, and it is fine when they do not.

- id: emotional-eating
  topic: nutrition
  questions:
    - how to stop stress eating
    - i eat when bored
    - emotional eating
    - mindful eating tips
    - late night snacking habit
    - tension me zyada khati hu
  answer: >-
    Eating for comfort when stressed or bored is human, and shame only feeds the cycle. Pause and ask whether you need food, rest or company. Regular meals help, as does a five-minute alternative like a walk or a call. If you do eat, sit down and enjoy it. If eating often feels out of control, a doctor or therapist can help.

- id: overeating
  topic: nutrition
  questions:
    - i overate yesterday what now
    - went over my calories
    - are cheat days ok
    - cheat meal
    - ate too much at a party
    - aaj zyada kha liya ab kya karu
  answer: >-
    One big meal or day over your calories changes very little, and there is nothing to make up for. Eat your next meal as normal, drink some water and move as you usually would. Any jump on the scale is mostly water and settles in 2 to 3 days. Including favourite foods through the week works better than cheat days.

- id: workout-food-before
  topic: nutrition
  questions:
    - what to eat before a workout
    - pre workout snack
    - how long after eating can i exercise
    - food before morning gym
    - banana before exercise
    - gym se pehle kya khaye
  answer: >-
    Before a workout, have easy carbs 30 to 60 minutes ahead, such as a banana, a few dates, toast or a small bowl of poha. After a full meal, wait 2 to 3 hours before hard training. Keep fried, very spicy and high-fibre food for later, and drink a glass of water. A gentle walk needs no special fuel.

- id: workout-food-after
  topic: nutrition
  questions:
    - what to eat after a workout
    - post workout meal
    - recovery food after gym
    - do i need a shake after training
    - hungry after exercise
    - gym ke baad kya khaye
  answer: >-
    After a workout, eat a normal meal with about 20 to 30 g of protein and some carbs within a couple of hours. Rajma with rice, tofu bhurji with roti, or a soya milk and banana smoothie all work. Drink a glass or two of water as well. A shake is only a convenience, and eating does not undo your session.
  variants:
    - when: { diet: [non_veg] }
      text: >-
        Chicken or fish with rice is another good choice.
    - when: { diet: [eggetarian] }
      text: >-
        Eggs on toast with curd is a quick option.

- id: exercise-calories
  topic: nutrition
  questions:
    - are smartwatch calories accurate
    - how many calories does a workout burn
    - diet or exercise which matters more
    - workout se kitni calorie jalti hai
  answer: >-
    Exercise calorie figures are rough, and watches can be out by 30% or more. A half-hour workout typically uses 120 to 300 kcal. Your Ritu target already includes your usual activity, so keep eating about the same on training and rest days, with an extra snack after unusually long sessions. Food never has to be earned.

- id: bloating
  topic: nutrition
  questions:
    - why am i bloated
    - how to reduce gas
    - bloating after meals
    - dal and rajma give me gas
    - stomach feels puffy
    - pet me gas banti hai
  answer: >-
    Bloating usually comes from gas, constipation, eating quickly or a sudden rise in fibre. Eat slowly, limit fizzy drinks and walk for ten minutes after meals. Soak pulses overnight and cook them well; moong is the gentlest. See a doctor if you are bloated most days for three weeks, or have weight loss, pain or get full very quickly.

- id: constipation
  topic: nutrition
  questions:
    - what helps constipation
    - not able to pass motion
    - hard stools
    - constipated on high protein diet
    - foods for regular bowels
    - kabz ke liye kya kare
  answer: >-
    Constipation, or trouble passing a motion, usually improves with more fibre, fluid and movement. Try two kiwis, a guava, a few prunes or a spoon of ground flaxseed daily, with about two litres of fluid and a walk. Raising your feet on a stool in the toilet helps. See a doctor if it lasts over two weeks or comes with blood, pain or weight loss.

- id: acidity
  topic: nutrition
  questions:
    - how to avoid acidity
    - acid reflux diet
    - heartburn after meals
    - reflux during workouts
    - foods that trigger gerd
    - acidity me kya khaye
  answer: >-
    Acidity often eases with smaller meals and finishing dinner three hours before lying down. Common triggers are fried or very spicy food, strong tea, coffee and alcohol. Leave two hours between a meal and hard exercise. See a doctor if it happens most weeks or swallowing is difficult, and treat chest pressure or breathlessness as an emergency.

- id: eating-out
  topic: nutrition
  questions:
    - what to order at a restaurant
    - healthy eating out
    - swiggy zomato healthy options
    - fast food choices
    - dining out on a diet
    - bahar khane me kya order karu
  answer: >-
    When eating out, choose a protein and a vegetable dish, then add whatever you most fancy. Tandoori dishes, chana, dal, idli with sambar, stir-fries and burrito bowls are lighter than creamy or deep-fried options. Ask for sauces on the side and share dessert. Eat normally beforehand, and log a rough estimate; one meal does not decide your week.

- id: festivals
  topic: nutrition
  questions:
    - how to eat during diwali
    - wedding season diet
    - festival sweets
    - managing mithai
    - holiday eating tips
    - tyohar me diet kaise kare
  answer: >-
    Festivals and weddings are meant to be enjoyed, and holding steady through them is a success. Eat regular meals so you do not arrive ravenous, pick the 1 or 2 sweets you really love, and fill the rest of your plate with protein and vegetables. Dancing and family walks count as movement. Afterwards, simply return to your routine, with no detox.

- id: family-meals
  topic: nutrition
  questions:
    - how to eat healthy with family food
    - mother in law cooks oily food
    - cant cook separately
    - relatives force me to eat
    - ghar ka khana khakar diet kaise kare
  answer: >-
    You can eat well from family or mess meals without cooking separately. Change the proportions: more dal, sabzi and salad, and rice or roti to your appetite. Keep add-ons handy, such as roasted chana, steamed sprouts, peanuts or fruit. When someone presses you to take more, a warm compliment and a small spoonful usually satisfy everyone.

- id: travel
  topic: nutrition
  questions:
    - how to stay fit while travelling
    - healthy travel food
    - eating on a train journey
    - exercise on holiday
    - safar me kya khaye
  answer: >-
    While travelling, aim to keep a little going instead of your full routine. Walk to explore, and do 10 minutes of squats, push-ups and planks every other day if you like. Pack nuts, fruit, thepla or roasted chana, and drink safe water. A week or two away costs very little fitness, so enjoy the local food.

- id: food-labels
  topic: nutrition
  questions:
    - how to read nutrition labels
    - are digestive biscuits healthy
    - ultra processed food
    - are protein bars good
    - is packaged diet food ok
    - packet ka label kaise padhe
  answer: >-
    On a food label, compare products per 100 g and check the real serving size. Over 22.5 g of sugar, 5 g of saturated fat or 1.5 g of salt per 100 g is high. Ingredients are listed by weight, so multigrain biscuits may still be mostly maida. Packaged foods can fit, with simple home-style meals as your base.

- id: going-vegan
  topic: nutrition
  questions:
    - how to go vegan healthily
    - what do vegans lack
    - plant based diet nutrients
    - is a vegetarian diet enough for fitness
    - dairy free diet
    - vegan diet kaise shuru kare
  answer: >-
    A well-planned vegan or vegetarian diet can support any fitness goal. Eat pulses or soya at most meals, use calcium-fortified plant milk and iodised salt, and add a spoon of flax or chia daily. Vitamin B12 must come from supplements or fortified foods if you eat no animal products. Ask a doctor about checking iron, B12 and vitamin D.

- id: jain-diet
  topic: nutrition
  questions:
    - jain diet protein
    - no onion no garlic healthy meals
    - sattvic diet for fitness
    - jain food for gym
    - eating before sunset and training
    - jain khane me protein kaise le
  answer: >-
    A Jain or sattvic diet can meet your protein needs through dals, chana, tofu, soya, peanuts and dairy if you take it. Moong chilla, dal dhokli and rajma without onion or garlic all work; aim for about 20 g a meal. If you finish eating by sunset, train earlier so a meal follows. Keep an eye on B12 and iron.

- id: food-intolerance
  topic: nutrition
  questions:
    - i am lactose intolerant, what can i eat
    - allergic to peanuts, other snacks
    - are food intolerance tests reliable
    - how do i find which food upsets me
  answer: >-
    An intolerance upsets digestion, and a two-week food and symptom diary finds it better than home test kits. Curd and lactose-free milk suit lactose intolerance, but not a milk allergy. With an allergy, avoid the food fully and ask your doctor which swaps, such as soya or seeds, are safe; my meal ideas do not check for allergens. Throat swelling or trouble breathing is an emergency.

- id: immunity-skin
  topic: nutrition
  questions:
    - what foods boost immunity
    - what to eat for glowing skin
    - are oranges good for vitamin c
    - which foods have vitamin c
    - diet for strong nails
  answer: >-
    No single food boosts immunity or skin, but a varied diet supports both. Get vitamin C from amla, guava, oranges and other fruit, eat colourful vegetables, nuts and enough protein, and keep up your water and sleep. Supplements add little unless you are deficient.

- id: weight-loss-meals
  topic: weight
  questions:
    - what to eat to lose weight
    - indian diet plan for weight loss
    - sample day of eating for fat loss
    - veg diet chart to slim down
    - which foods should i eat while slimming
    - what should breakfast lunch and dinner be on a diet
    - foods to avoid for weight loss
    - can i slim down on normal home food
    - kindly share one diet chart
    - simple menu for slimming
    - wieght loss meal plan
    - wajan kam karne ke liye kya khaye
  answer: >-
    For slimming, choose filling home food, built on protein and vegetables. A sample day is moong chillas for breakfast, two rotis with dal, sabzi and salad for lunch, fruit and roasted chana at teatime, and tofu curry with rice and vegetables for dinner. Size portions to your calorie target. Nothing is banned, but oil, fried snacks and sweet drinks are easiest to trim.
  variants:
    - when: { diet: [veg] }
      text: >-
        Curd and low-fat paneer are easy extra protein.
    - when: { diet: [eggetarian] }
      text: >-
        Eggs and curd are easy extra protein.
    - when: { diet: [non_veg] }
      text: >-
        Eggs, chicken or fish can replace the tofu.
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        While pregnant or breastfeeding, eat to your appetite and ask your clinician before eating less.

- id: muscle-gain-meals
  topic: nutrition
  questions:
    - what to eat to build muscle
    - diet for muscle gain
    - indian gym diet for women
    - what do women who lift eat in a day
    - sample menu for gaining muscle
    - veg meal plan for lifting
    - what should i eat to get toned
    - foods for strength training
    - full day of eating for gains
    - kindly suggest gym diet chart
    - mucsle building foods
    - muscle banane ke liye kya khaye
  answer: >-
    To build muscle, eat enough overall, with about 25 g of protein four times a day. Try oats with soya milk and peanut butter, rajma rice with tofu, a sattu drink with roasted chana, and soya chunk curry with rotis and dal. Generous portions of these give roughly 90 to 100 g. Keep the carbs, as they fuel your lifting.
  variants:
    - when: { diet: [veg, eggetarian] }
      text: >-
        Paneer, hung curd and milk make the total easier.
    - when: { diet: [non_veg] }
      text: >-
        A palm-sized piece of chicken or fish covers one meal's protein.

- id: rest-day-food
  topic: nutrition
  questions:
    - what to eat on rest days
    - eat less on rest days
    - do i need protein on days i dont train
    - should i cut carbs on off days
    - why am i hungrier on my rest day
    - same calories on non workout days
    - is a shake needed when i skip gym
    - what is carb cycling
    - no workout today so should i change my meals
    - rest day diet
    - restday nutriton
    - rest day par kya khaye
  answer: >-
    On rest days, eat about the same as on training days, because muscle repairs and refuels between sessions. Keep protein at each meal and keep your carbs; just leave out any training fuel you do not fancy. Feeling hungrier the day after hard training is normal. Carb cycling, or varying carbs by day, has no proven advantage for most people.

- id: tiffin
  topic: nutrition
  questions:
    - healthy tiffin ideas
    - office lunch box
    - what to pack for lunch
    - high protein dabba ideas
    - lunch that stays good without a fridge
    - no microwave at work, what can i carry
    - bored of roti sabzi in my tiffin
    - college lunchbox options
    - dry lunch that wont leak
    - healthy packed lunch
    - tifin recipes for working women
    - tiffin me kya le jau
  answer: >-
    A good tiffin has a protein, a vegetable and a grain. Try rotis with dry chana and sabzi, a tofu roll, soya pulao, moong chilla with chutney, or idlis with sundal, plus fruit. Without a fridge, pack freshly cooked dry dishes in a box that keeps them hot or cold, and eat within about four hours. Rice, coconut chutney and dairy spoil fastest in the heat.
  variants:
    - when: { diet: [veg, eggetarian] }
      text: >-
        Paneer bhurji makes a good roll, packed with an ice pack in summer.
    - when: { diet: [non_veg] }
      text: >-
        An egg or chicken roll works too, packed with an ice pack.

- id: hostel-food
  topic: nutrition
  questions:
    - hostel mess diet
    - how to eat healthy in a hostel
    - protein in pg food
    - no kitchen, what can i eat
    - healthy food with only a kettle
    - what to stock in my hostel room
    - mess dal is like water
    - no cook meals for students
    - college canteen healthy choices
    - living on maggi in my pg
    - hostle diet for girls
    - hostel me healthy kaise khaye
  answer: >-
    In a hostel or PG, take extra dal, chana or rajma and salad at the mess, and leave oily gravy behind. Stock your room with roasted chana, peanuts, sattu, oats, peanut butter and fruit. A kettle is enough for oats, poha or soya granules, which also make instant noodles more filling. Keep a snack for missed mess timings.
  variants:
    - when: { diet: [veg] }
      text: >-
        Packets of milk and curd are cheap extra protein.
    - when: { diet: [eggetarian, non_veg] }
      text: >-
        Boiled eggs, milk and curd are cheap extra protein.

- id: shift-work-meals
  topic: nutrition
  questions:
    - what to eat on night shift
    - night shift diet and exercise
    - meal timing for rotating shifts
    - i am a nurse on 12 hour duties, when do i eat
    - working us shift, how to plan meals
    - snacks for 3 am at work
    - should i eat before sleeping after night duty
    - call centre job and eating healthy
    - odd working hours mess up my meals
    - graveyard shift food
    - nite shift meal plan
    - night shift me kya khaye
  answer: >-
    On night shifts, eat your main meal before work, a light one around midnight and only a small snack in the early hours, when your body handles food least well. Pack khichdi, a chilla, fruit or nuts. Stop caffeine about six hours before you sleep, and have a small breakfast so hunger does not wake you. Exercise fits best after waking.

- id: bedtime-snack
  topic: nutrition
  questions:
    - hungry at bedtime, what can i have
    - healthy midnight snack
    - is it ok to snack after dinner
    - light snack before sleeping
    - studying late, what to munch
    - which foods help you sleep
    - does warm milk help sleep
    - should i go to bed hungry
    - i wake up hungry at 2 am
    - is haldi doodh at night good
    - late nite snack options
    - sone se pehle bhook lage to kya khaye
  answer: >-
    If you are hungry at bedtime, have a small snack, as hunger disturbs sleep too. A banana, a kiwi, a few nuts, toast with peanut butter or a little porridge is easy to digest. No food reliably brings on sleep, but fried food, chocolate and caffeine can spoil it. If this happens most nights, make dinner a little bigger.
  variants:
    - when: { diet: [veg, eggetarian, non_veg] }
      text: >-
        Warm milk, with or without haldi, is a soothing choice.

- id: desserts
  topic: nutrition
  questions:
    - healthy dessert ideas
    - can i eat ice cream and still be fit
    - is dark chocolate healthy
    - which mithai is lightest
    - can i have a treat every day
    - how to fit cake into my diet
    - low calorie sweet options
    - are date and nut laddoos better
    - rasgulla or gulab jamun
    - how much chocolate is ok
    - healthy desert for after dinner
    - diet me mithai kha sakte hai kya
  answer: >-
    A small daily treat of about 100 to 200 kcal fits a healthy diet. That is two or three squares of dark chocolate, a scoop of ice cream, a rasgulla or a small laddoo. Fried and syrupy sweets are richer, and date or jaggery versions have similar calories to the originals. Fruit, frozen banana or a little chikki also make good desserts.

- id: street-food
  topic: nutrition
  questions:
    - can i eat pani puri on a diet
    - healthiest street food
    - is chaat unhealthy
    - are momos ok
    - how often can i have samosa
    - is vada pav very bad
    - can i eat pizza and burgers sometimes
    - is biryani ok once a week
    - is maggi bad for me
    - pakoras in the rains, ok or not
    - steet food better options
    - golgappe kha sakti hu kya
  answer: >-
    Street food and takeaways can fit once or twice a week. Bhel, chana chaat, bhutta, idli, pani puri and steamed momos are lighter, while a samosa or vada pav has about 250 to 300 kcal. Treat biryani, pizza or instant noodles as the meal, and add protein or salad. Choose busy stalls with hot food and safe water.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        In pregnancy, skip raw chutneys, pani and cut fruit from stalls.

- id: lighter-cooking
  topic: nutrition
  questions:
    - how to cook with less oil
    - is an air fryer healthier
    - make indian food healthier
    - healthy swaps in cooking
    - creamy gravy without cream
    - does pressure cooking destroy nutrients
    - is microwaving food safe
    - steamed vs fried
    - how to make paratha lighter
    - healthy food tastes bland, any tricks
    - airfryer worth it or not
    - kam tel me khana kaise banaye
  answer: >-
    To make cooking lighter, measure oil with a spoon and add splashes of water as the masala fries. Thicken gravies with onion, tomato or blended dal, and lean on spices, herbs and lemon. An air fryer uses far less oil than deep-frying. Steaming, pressure cooking and microwaving are all safe and keep most nutrients.

- id: vegetables
  topic: nutrition
  questions:
    - how to eat more vegetables
    - i dont like veggies
    - how many servings of vegetables a day
    - raw or cooked vegetables
    - are frozen peas and veg as good as fresh
    - is salad compulsory
    - which leafy greens are best
    - how to hide veg in meals
    - fussy eater, hate lauki and karela
    - does sabzi count as my five a day
    - vegitables intake tips
    - sabzi zyada kaise khaye
  answer: >-
    Aim for about 300 g of veggies a day, or three katoris, in a mix of colours with leafy greens often. Cooked sabzi, frozen vegetables and raw salad all count. Grate or blend them into dal, chilla, paratha and pasta sauce, or roast them with spices. Skip the ones you dislike, and add one extra serving of those you enjoy.

- id: grocery-list
  topic: nutrition
  questions:
    - healthy grocery list
    - what should i keep in my kitchen
    - pantry staples for fitness
    - what to buy at the supermarket
    - weekly shopping list for one
    - healthy things to order on blinkit
    - fridge essentials for eating well
    - just moved out, what ration to stock
    - is organic food worth the price
    - how to shop so i eat better
    - grocerry list indian veg
    - ghar me kya saman rakhe healthy khane ke liye
  answer: >-
    A healthy grocery list covers protein, such as dals, chana, rajma, soya and tofu, and grains, such as atta, rice, oats and a millet. Add seasonal vegetables and fruit, frozen peas, peanuts, seeds, cooking oil and iodised salt. Plan three or four meals before you shop. Organic food is optional, as ordinary produce, washed well, is just as nourishing.
  variants:
    - when: { diet: [veg] }
      text: >-
        Add milk, curd and paneer.
    - when: { diet: [eggetarian, non_veg] }
      text: >-
        Add eggs, milk and curd.

- id: south-indian-food
  topic: nutrition
  questions:
    - is idli dosa healthy
    - south indian diet for weight loss
    - how to add protein to south indian meals
    - is dosa fattening
    - we eat rice three times a day in chennai
    - idli or dosa which is better
    - is coconut chutney ok daily
    - is curd rice healthy
    - healthy kerala meals
    - are appam and puttu good
    - sauth indian healthy options
    - idli dosa roz kha sakte hai
  answer: >-
    South Indian food is healthy, though idli, dosa and rice meals are often light on protein. Take plenty of thick sambar, add sundal or kadala curry, and rotate in pesarattu or adai. Fill half the plate with poriyal, kootu or avial. Coconut chutney and dosa oil add up quickly, so keep to about two tablespoons and one teaspoon.
  variants:
    - when: { diet: [veg, eggetarian] }
      text: >-
        A bowl of curd adds protein too.
    - when: { diet: [non_veg] }
      text: >-
        Fish curry or egg roast is an easy way to add protein.

- id: slow-eating
  topic: nutrition
  questions:
    - how to eat more slowly
    - i finish my food in five minutes
    - what is intuitive eating
    - how do i know when i am full
    - does chewing more help
    - is eating in front of the tv bad
    - i always finish my kids leftovers
    - how to listen to hunger cues
    - eat till 80 percent full
    - i feel i must clear my plate
    - eating too fast habbit
    - jaldi jaldi khane ki aadat
  answer: >-
    Eating slowly helps you notice fullness, which takes about 15 to 20 minutes to register. Sit down without a screen, start with a smaller serving and pause halfway to check your hunger. Stop when comfortable, and put leftovers in the fridge instead of finishing them. Intuitive eating builds on this, using hunger and satisfaction in place of diet rules.

- id: calories-basics
  topic: nutrition
  questions:
    - what is a calorie
    - difference between kcal and calories
    - how many calories does an average woman need
    - what does kcal stand for
    - kilojoules to kcal
    - what are calorie dense foods
    - calories in calories out explained
    - is 2000 kcal right for everyone
    - do negative calorie foods exist
    - calaries meaning
    - calorie kya hoti hai
  answer: >-
    A food calorie, written kcal on labels, is a unit of energy equal to about 4.2 kilojoules. Maintenance is the intake that keeps your weight steady, about 1,600 to 2,400 kcal a day for most women, depending on size and activity. Vegetables give few per bite and oil many, but no food has negative calories.
  variants:
    - when: { lifeStage: [pregnant, postpartum] }
      text: >-
        Later pregnancy and breastfeeding add several hundred a day.

- id: small-appetite
  topic: nutrition
  questions:
    - not hungry after a workout
    - i get full very fast on high protein meals
    - cant finish my calorie target
    - is it ok to be under my calories some days
    - i forget to eat lunch when busy
    - appetite drops in summer
    - should i eat if i am not hungry
    - how to eat enough with a small appetite
    - too much food in my plan to finish
    - easy ways to make small meals count
    - low apetite after gym
    - workout ke baad bhook nahi lagti
  answer: >-
    Appetite often dips after hard exercise, in heat or on busy days, and one lighter day does no harm. Regularly falling short slows recovery and can disturb periods, so eat smaller meals at set times. Smoothies, nuts, dates and peanut butter add a lot in little space. See a doctor if poor appetite or early fullness lasts two weeks, or you lose weight without trying.
