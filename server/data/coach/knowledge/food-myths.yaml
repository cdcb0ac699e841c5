- id: rice
  topic: food-myths
  questions:
    - does rice make you fat
    - rice or roti which is better
    - can i eat rice at night
    - brown rice vs white rice
    - should i stop rice to lose weight
    - chawal khane se motapa hota hai kya
  answer: >-
    Rice does not cause weight gain by itself, at lunch or at night. A cup of cooked rice has about 200 kcal, similar to two medium rotis. Roti and brown rice have more fibre, so they may fill you for longer. Choose what you enjoy, and serve it with plenty of dal and vegetables to steady your blood sugar.

- id: roti-gluten
  topic: food-myths
  questions:
    - is roti bad for weight loss
    - should i go gluten free
    - is wheat unhealthy
    - multigrain atta
    - is bread or maida bad
    - gehu ki roti chhod du kya
  answer: >-
    Whole-wheat roti is a nourishing staple, with about 100 kcal and 3 g each of protein and fibre. Going gluten-free has no weight or hormone benefit unless you have coeliac disease or a wheat intolerance. Maida and white bread have less fibre but are fine sometimes. If wheat upsets your gut, get tested before you cut it out.

- id: millets
  topic: food-myths
  questions:
    - are millets better than wheat
    - ragi jowar bajra benefits
    - millets for weight loss
    - is quinoa better than rice
    - are oats healthy
    - bajre ki roti ke fayde
  answer: >-
    Millets such as ragi, jowar and bajra are nutritious whole grains, but they have about the same calories as wheat, rice, oats or quinoa. Ragi is rich in calcium and bajra in iron, and their fibre helps you feel full. Rotate them into a few meals a week for variety. You do not need to replace grains that you love.

- id: ghee
  topic: food-myths
  questions:
    - is ghee healthy
    - does ghee make you fat
    - how much ghee per day
    - ghee on empty stomach
    - ghee or butter
    - ghee khana chahiye ya nahi
  answer: >-
    Ghee can fit a healthy diet at about 1 to 2 teaspoons a day, though it does not burn fat. Each teaspoon has around 45 kcal, mostly from saturated fat, which raises LDL cholesterol in larger amounts. Enjoy it for flavour on dal or roti, and use unsaturated oils for most cooking. Taking it on an empty stomach has no proven benefit.
  variants:
    - when: { diet: [vegan] }
      text: >-
        Ghee is dairy, so try sesame or groundnut oil for flavour.

- id: cooking-oil
  topic: food-myths
  questions:
    - which cooking oil is best
    - are seed oils bad
    - is coconut oil healthy
    - how much oil per day
    - olive oil for indian cooking
    - kaunsa tel use kare
  answer: >-
    Mustard, groundnut, rice bran, sunflower and olive oil are all good cooking oils, and the amount matters more than the brand. About 4 to 5 teaspoons per person a day is a sensible guide. Good evidence does not show that seed oils are harmful. Coconut oil is high in saturated fat, so use less, and avoid reheating frying oil repeatedly.

- id: sugar-jaggery
  topic: food-myths
  questions:
    - is jaggery better than sugar
    - honey instead of sugar
    - how much sugar a day
    - should i quit sugar
    - is brown sugar healthy
    - gud ya cheeni kya behtar hai
  answer: >-
    Jaggery, honey and brown sugar affect your body much like white sugar, with similar calories and only small amounts of minerals. Use whichever tastes best, and keep added sugar under about 25 g, or six teaspoons, a day. You do not need to quit it. Sweet drinks and several cups of sugary chai are the easiest places to trim.

- id: sweeteners
  topic: food-myths
  questions:
    - are artificial sweeteners safe
    - is stevia ok
    - diet coke for weight loss
    - sugar free tablets
    - aspartame side effects
    - sugar free lena theek hai kya
  answer: >-
    Approved sweeteners such as stevia, sucralose and aspartame are considered safe in normal amounts. Swapping a regular cola for a diet one saves about 140 kcal, although long-term weight benefits are uncertain. Sugar-free sweets still contain calories, and sugar alcohols can cause gas. Treat them as a handy option, with water as your main drink.

- id: fruit
  topic: food-myths
  questions:
    - is fruit sugar bad
    - are mangoes and bananas fattening
    - best time to eat fruit
    - juice or whole fruit
    - best fruits for weight loss
    - aam khane se wajan badhta hai kya
  answer: >-
    Whole fruit is good for you at any time of day, including mango and banana. A banana or a cup of mango has about 100 kcal, with fibre and vitamins, and people who eat fruit tend to have better health. Aim for two portions daily. Juice loses the fibre and is easy to overdrink, so keep it to a small glass.

- id: detox
  topic: food-myths
  questions:
    - do detox diets work
    - juice cleanse
    - detox water
    - how to flush out toxins
    - cleanse after festival
    - body detox kaise kare
  answer: >-
    Detox diets and cleanses do not remove toxins, because your liver and kidneys already do that all day. Any weight lost is mostly water and returns quickly, and detox teas often contain laxatives. If you feel sluggish, try three days of regular home-style meals, vegetables, water, walks and early nights. Cucumber or mint water is fine simply for its taste.

- id: morning-drinks
  topic: food-myths
  questions:
    - does lemon honey water burn fat
    - jeera water for weight loss
    - apple cider vinegar
    - does green tea reduce fat
    - methi or chia water in the morning
    - garam pani se charbi kam hoti hai kya
  answer: >-
    Lemon water, jeera water, green tea and apple cider vinegar do not burn fat in any meaningful way. They can help by replacing sugary drinks, and a warm morning cup is a pleasant habit. Always dilute vinegar, as it can harm teeth and worsen acidity. Regular meals and a 30-minute walk will do far more for you.

- id: late-eating
  topic: food-myths
  questions:
    - does eating late cause weight gain
    - dinner after 8 pm
    - carbs at night
    - what time should i have dinner
    - is it bad to eat before bed
    - raat ko der se khana
  answer: >-
    Eating late does not automatically cause weight gain, because your total for the day matters most. Large, late meals can worsen reflux, sleep and blood sugar a little, so leave about two hours before bed when you can. If dinner is at 10 pm, have a proper snack around 6 pm so that you are not ravenous.

- id: keto
  topic: food-myths
  questions:
    - is keto good for women
    - low carb high fat diet
    - should i try keto
    - keto side effects
    - paleo or keto
    - keto diet karu kya
  answer: >-
    Keto is a very low-carb, high-fat diet. It can reduce weight, but after a year results are similar to other diets, and the fast early drop is water. It cuts out dal, roti, rice and most fruit, and may cause constipation, higher cholesterol and flat workouts. Avoid it while pregnant or breastfeeding, and speak to a doctor first if you have diabetes or kidney disease.

- id: dairy
  topic: food-myths
  questions:
    - is milk good for me
    - does dairy cause inflammation
    - lactose intolerance
    - is paneer fattening
    - curd at night
    - doodh peena chahiye ya nahi
  answer: >-
    Dairy is a good source of protein, calcium and B12 if you choose it, and it is not inflammatory for most people. Curd at night is fine. Paneer has about 260 to 300 kcal per 100 g, so portions matter. If milk gives you gas, curd, lactose-free milk or fortified soya milk is usually easier to digest.
  variants:
    - when: { diet: [vegan] }
      text: >-
        Fortified soya milk and calcium-set tofu are the closest plant matches.

- id: nuts
  topic: food-myths
  questions:
    - are nuts fattening
    - how many almonds a day
    - soaked almonds benefits
    - is peanut butter healthy
    - dry fruits daily
    - badam roz kitne khaye
  answer: >-
    A daily 30 g handful of nuts, about 23 almonds, is good for your heart and is not linked to weight gain. It provides around 170 kcal and 6 g of protein. Peanuts are as useful as pricier nuts, and soaking changes the texture more than the nutrition. Spoon out nut butter, as a tablespoon is about 95 kcal.

- id: potatoes
  topic: food-myths
  questions:
    - are potatoes fattening
    - sweet potato vs potato
    - can i eat aloo on a diet
    - is starchy veg bad
    - should i avoid potato
    - aloo khane se mote hote hai kya
  answer: >-
    Potatoes are not fattening in themselves: boiled, they have about 85 kcal per 100 g and are among the most filling foods. Frying is what triples that. Sweet potato has similar calories with more vitamin A. Count aloo as the carb part of your plate, and add dal or another protein and a green vegetable alongside.

- id: superfoods
  topic: food-myths
  questions:
    - which superfoods should i eat
    - anti inflammatory diet
    - is turmeric good
    - moringa and amla benefits
    - foods to boost immunity
    - immunity kaise badhaye
  answer: >-
    No single superfood transforms health or boosts immunity, but a varied diet does support both. Amla, moringa, turmeric, berries and greens are all good as part of about 400 g of vegetables and fruit a day. Add pulses, nuts, sleep and movement. Concentrated extracts are different from food, and turmeric capsules have occasionally been linked to liver injury.

- id: mediterranean-diet
  topic: food-myths
  questions:
    - what is the mediterranean diet
    - which diet is the healthiest
    - mediterranean diet with indian food
    - what is the dash diet
    - best diet to follow long term
    - can a vegetarian eat mediterranean
    - what does flexitarian mean
    - so many diets, which one do i pick
    - what do people in blue zones eat
    - diet for a long life
    - mediteranean diet benefits
    - sabse achhi diet kaunsi hai
  answer: >-
    The Mediterranean diet is built on vegetables, fruit, pulses, whole grains, nuts and unsaturated oil, with some fish and little red meat or sugar. Along with the similar, lower-salt DASH and mostly vegetarian flexitarian diets, it has the best evidence for long-term health. An Indian version is dal, sabzi, roti or millets, nuts and mustard or groundnut oil.

- id: fad-diets
  topic: food-myths
  questions:
    - does the blood type diet work
    - what is the alkaline diet
    - is the carnivore diet healthy
    - raw food diet
    - are dna diet tests useful
    - should i eat for my body type
    - is food combining real
    - endomorph diet
    - what is whole30
    - how to spot a fad diet
    - blood grup diet true or false
    - blood group ke hisab se diet sahi hai kya
  answer: >-
    Blood type, alkaline, body type, DNA and food-combining diets have no good evidence behind their rules. Carnivore, raw and Whole30 plans cut out nourishing foods and are hard to sustain. Any weight change comes from eating less overall. Be wary of a diet that bans food groups, promises quick results or sells products, and choose one you could keep for years.

- id: clean-eating
  topic: food-myths
  questions:
    - what is clean eating
    - do i have to eat clean
    - what is flexible dieting
    - iifym meaning
    - are all calories the same
    - what are empty calories
    - is there good food and bad food
    - does food quality matter if calories fit
    - can i eat anything within my calories
    - must i eat only boiled food to be fit
    - eating cleen necessary or not
    - kya sirf ubla khana khana padega
  answer: >-
    Clean eating loosely means choosing minimally processed food, while flexible dieting, or IIFYM, allows anything that fits your calories and macros. Calories decide weight change, and food quality shapes fullness and health, so use both ideas. Eat mostly home-style meals, with room for treats. No food is dirty or needs to be plain boiled, and rigid rules tend to backfire.

- id: label-claims
  topic: food-myths
  questions:
    - what does no added sugar mean
    - is low fat on the packet healthier
    - are baked chips better
    - is brown bread really whole wheat
    - are muesli and granola healthy
    - hidden names for sugar
    - is diet namkeen actually diet
    - can i trust high protein claims on packs
    - does natural on a label mean anything
    - are cornflakes a healthy breakfast
    - zero cholestrol oil claim
    - packet par sugar free likha hai to healthy hai kya
  answer: >-
    Claims on the front of a packet are marketing, so check the back. "No added sugar" can still mean dates or juice concentrate, "low fat" may be sugary, and baked or diet snacks often have similar calories. Syrup, dextrose and jaggery are all sugar, common in cereals and granola. In bread, look for whole wheat as the first ingredient.

- id: seeds
  topic: food-myths
  questions:
    - are chia seeds good for me
    - chia vs sabja
    - how to eat flax seeds
    - pumpkin seeds benefits
    - how many spoons of seeds a day
    - should seeds be soaked or roasted
    - which seeds are healthiest
    - is a seed mix worth buying
    - do chia seeds help weight loss
    - are sunflower and sesame seeds good
    - chiya seeds daily ok
    - chia seeds kaise khaye
  answer: >-
    Seeds add fibre, minerals and healthy fat, and 1 to 2 tablespoons a day is plenty, at about 50 kcal each. Chia and flax give omega-3, pumpkin gives zinc, and sesame gives calcium. Grind flax, and soak chia or sabja before eating, as they swell. Sprinkle them on oats, salad or chutney. They help fullness but do not burn fat.

- id: sprouts
  topic: food-myths
  questions:
    - are sprouts healthy
    - raw or boiled sprouts
    - how much protein do sprouts really have
    - can i eat sprouts every day
    - does sprouting increase protein
    - is moong sprout salad enough as a meal
    - how to sprout safely at home
    - sprouts or dal which is better
    - can i have sprouts at night
    - soaked chana in the morning benefits
    - sprots good or bad
    - ankurit moong ke fayde
  answer: >-
    Sprouts are a good source of fibre and folate, and sprouting makes their iron easier to absorb. It does not add protein: a katori of home-sprouted moong has about 5 to 7 g, so pair it with another source. Raw sprouts can carry bacteria, so rinse, refrigerate and cook them until steaming hot, always so in pregnancy. Any time of day is fine.
  variants:
    - when: { lifeStage: [pregnant] }
      text: >-
        In pregnancy, eat them only thoroughly cooked.

- id: leftovers
  topic: food-myths
  questions:
    - is it safe to eat leftovers
    - how long does cooked food last in the fridge
    - can i reheat rice
    - does reheating destroy nutrients
    - can i freeze dal and rotis
    - is yesterdays food unhealthy
    - does cooled rice have fewer calories
    - what is resistant starch
    - food was left out overnight, can i eat it
    - how long can i keep dosa batter
    - left overs ok or not
    - basi khana kha sakte hai kya
  answer: >-
    Leftovers are safe and still nutritious if refrigerated within two hours, or one in hot weather. Use most within three days and rice within one, and reheat once until steaming. Discard food left out overnight. Dal and rotis freeze well for two months. Cooling rice or potatoes forms some resistant starch, a kind of fibre, but barely changes the calories.

- id: spicy-food
  topic: food-myths
  questions:
    - is spicy food bad for me
    - does chilli burn fat
    - are indian masalas healthy
    - is pickle ok daily
    - do heaty and cooling foods exist
    - does spicy food cause ulcers
    - is achar unhealthy
    - should i eat bland food to get fit
    - do spices have calories
    - does cinnamon or ginger help slimming
    - too much mirchi side efects
    - teekha khana nuksan karta hai kya
  answer: >-
    Spicy food is fine for most people and does not cause ulcers, although it can worsen reflux. Spices add flavour for almost no calories, but chilli, ginger and cinnamon do not burn meaningful fat. Pickle is salty and oily, so a teaspoon is enough. Heating and cooling foods are a tradition without good evidence, so go by what suits you.
