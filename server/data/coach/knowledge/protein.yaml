- id: protein-needs
  topic: protein
  questions:
    - how much protein do i need
    - protein per kg
    - daily protein requirement for women
    - why is protein important
    - is 60g protein enough
    - roz kitna protein lena chahiye
  answer: >-
    Active women do well on about 1.2 to 1.6 g of protein per kg of body weight a day, or 72 to 96 g at 60 kg. The basic minimum is about 0.8 g per kg. Protein repairs muscle and keeps you full, so build up gradually with a source such as dal, tofu or soya at each meal. With kidney disease, ask your doctor first.
  variants:
    - when: { goal: [lose_weight, strength, tone] }
      text: >-
        For your goal, the upper end helps you keep and build muscle.

- id: vegetarian-protein
  topic: protein
  questions:
    - best vegetarian protein foods
    - how to get protein without meat
    - high protein indian veg food
    - i am pure veg how to complete protein
    - no egg protein options
    - shakahari protein kisme hota hai
  answer: >-
    Good vegetarian protein comes from soya, pulses and, if you eat it, dairy. You get about 15 g from 30 g of dry soya chunks, 12 g from 100 g of firm tofu, 14 g from a cup of chana or rajma, and 7 g from a katori of thick dal. Combine two sources at each meal.
  variants:
    - when: { diet: [veg, eggetarian, non_veg] }
      text: >-
        Paneer gives about 18 g per 100 g, and hung curd or Greek yoghurt about 9 g.
    - when: { diet: [eggetarian] }
      text: >-
        Each egg adds 6 g.

- id: vegan-protein
  topic: protein
  questions:
    - vegan protein sources
    - plant based protein
    - protein without dairy
    - can vegans build muscle
    - tofu tempeh seitan
    - bina doodh paneer ke protein
  answer: >-
    Vegan protein builds muscle just as well when your daily total is enough. Per 100 g, seitan gives about 25 g, tempeh 19 g, firm tofu 12 g and cooked lentils 9 g. A glass of soya milk adds 7 g, whereas almond and oat drinks have little. Eat pulses or soya at every meal, and remember B12.

- id: complete-protein
  topic: protein
  questions:
    - is dal a complete protein
    - do i need to combine proteins
    - is dal enough for protein
    - amino acids in plant food
    - dal rice protein quality
    - kya dal se protein pura hota hai
  answer: >-
    Dal is a useful protein, and eaten with rice or roti over the day it supplies all the essential amino acids. You do not have to combine them in the same meal. Quantity is the usual gap: a katori of thin dal has only 4 to 5 g. Make it thicker and add tofu, soya or chana.

- id: protein-breakfast
  topic: protein
  questions:
    - high protein breakfast ideas
    - healthy indian breakfast
    - what should i eat in the morning
    - protein in breakfast veg
    - quick breakfast options
    - nashte me kya khau
  answer: >-
    A high-protein breakfast aims for about 20 g and keeps you fuller until lunch. Try two moong or besan chillas stuffed with tofu, oats made with soya milk and peanut butter, or idli with plenty of sambar and steamed sprouts. Poha and upma become more filling with peas, peanuts and soya granules. Soaking the night before saves time.
  variants:
    - when: { diet: [eggetarian, non_veg] }
      text: >-
        A three-egg bhurji gives about 18 g.
    - when: { diet: [veg] }
      text: >-
        Paneer bhurji or Greek yoghurt also works well.

- id: protein-safety
  topic: protein
  questions:
    - is too much protein bad
    - does protein damage kidneys
    - high protein side effects
    - protein and uric acid
    - protein gives me gas
    - zyada protein se nuksan hota hai kya
  answer: >-
    Protein up to about 2 g per kg a day has not been shown to harm healthy kidneys. Gas usually comes from a sudden jump in pulses, lactose or sweeteners, so increase slowly and drink enough water. If you have kidney disease, gout, diabetes or a history of kidney stones, agree your protein target with your doctor.

- id: protein-timing
  topic: protein
  questions:
    - when should i eat protein
    - protein per meal
    - anabolic window
    - can the body absorb only 30g protein
    - protein before bed
    - protein kab lena chahiye
  answer: >-
    Protein timing matters much less than your daily total. A practical pattern is 20 to 30 g at each of three meals, with a snack if needed. Your body does absorb larger servings, and there is no 30-minute deadline after training. Breakfast is usually the lightest meal for protein, so it is a good place to begin.

- id: soya-safety
  topic: protein
  questions:
    - is soya bad for hormones
    - soy and oestrogen
    - can i eat soya chunks daily
    - does tofu cause breast cancer
    - soy with pcos
    - soyabean roz kha sakte hai
  answer: >-
    Soya is safe for most women at one to three servings a day. Its isoflavones act far more weakly than your own oestrogen, and soya foods are not linked to higher breast cancer risk. A serving is about 100 g of tofu or 30 g of dry chunks. If you take thyroid tablets, ask about spacing them from soya.

- id: eggs
  topic: protein
  questions:
    - how many eggs can i eat a day
    - is egg yolk bad
    - eggs and cholesterol
    - egg whites or whole eggs
    - are eggs heaty in summer
    - roz anda khana theek hai kya
  answer: >-
    One or two eggs a day suit most healthy people who choose to eat them. Each has about 6 g of protein and 70 kcal, and the yolk holds most of the B12 and choline. They are fine in summer and during periods. If you have diabetes or high cholesterol, ask your doctor what amount suits you.
  variants:
    - when: { diet: [veg, vegan] }
      text: >-
        Tofu bhurji or besan chilla is a good egg-free option.

- id: budget-protein
  topic: protein
  questions:
    - cheap protein sources
    - healthy eating on a budget
    - affordable protein india
    - student diet low cost
    - cant afford expensive diet food
    - sasta protein kya hai
  answer: >-
    The cheapest protein foods are soya chunks, dals, roasted chana, sattu and peanuts. Dry soya chunks are about half protein, and 40 g of sattu or roasted chana gives around 8 g. Buy pulses in bulk and add seasonal vegetables and fruit. Everyday local food is as nourishing as quinoa, avocado or imported berries.
  variants:
    - when: { diet: [eggetarian, non_veg] }
      text: >-
        Eggs are excellent value too.

- id: lean-meat
  topic: protein
  questions:
    - is chicken good for fitness
    - best non veg protein
    - fish or chicken
    - is red meat bad
    - mutton healthy or not
    - chicken roz kha sakte hai
  answer: >-
    Chicken and fish are lean, protein-rich choices if you eat them, with about 22 to 30 g of protein per 100 g cooked. Red meat such as mutton supplies iron and B12; keep it under about 500 g cooked a week and processed meat occasional. Tandoori, grilled and home-style curries use less oil than fried dishes.
  variants:
    - when: { diet: [veg, vegan, eggetarian] }
      text: >-
        You do not need meat: tofu, soya chunks and pulses do the same job.

- id: more-protein
  topic: protein
  questions:
    - how to get more protein
    - how do i reach 100 g protein in a day
    - i always fall short of protein by dinner
    - easy ways to increase protein intake
    - cant hit my protein target
    - how to add protein to every meal
    - more protein without more calories
    - sneak protein into normal home food
    - my meals are mostly carbs, how to up the protein
    - how can i eat more protein without powder
    - increse protien in diet
    - protein kaise badhaye
  answer: >-
    To get more protein, choose it first at each meal, starting with breakfast. Make dal thicker and take a second katori, add soya granules or tofu to sabzi, mix besan or sattu into atta, and snack on roasted chana. Each change adds about 5 to 15 g. Build up by one change a week, so that your digestion can adjust.
  variants:
    - when: { diet: [veg] }
      text: >-
        Hung curd, milk and paneer are easy additions.
    - when: { diet: [eggetarian] }
      text: >-
        Two eggs or a bowl of hung curd add about 12 g.
    - when: { diet: [non_veg] }
      text: >-
        A palm-sized piece of chicken or fish adds about 25 g.
