# `foods` maps catalogue ids to grams. Nutrients and diet come from the catalogue.
- name: 2 moong dal chillas with curd
  meals: [breakfast]
  foods: { moong-dal-chilla: 170, usda-01116: 100 }
- name: 2 besan chillas with green chutney
  meals: [breakfast, dinner]
  foods: { besan-chilla: 170, green-chutney: 30 }
- name: 3 idlis with sambar
  meals: [breakfast, dinner]
  foods: { idli: 120, sambar: 200 }
- name: Poha with a katori of sprouts
  meals: [breakfast]
  foods: { poha: 180, sprouts-salad: 150 }
- name: Oats with milk, banana and nuts
  meals: [breakfast]
  foods: { oats-with-banana-and-nuts: 300 }
- name: Paneer paratha with curd
  meals: [breakfast]
  foods: { paneer-paratha: 115, usda-01116: 100 }
- name: Paneer bhurji with whole wheat toast
  meals: [breakfast]
  foods: { paneer-bhurji: 120, usda-18075: 56 }
- name: Greek yogurt with banana, oats and almonds
  meals: [breakfast]
  foods: { usda-01293: 200, usda-09040: 118, usda-08120: 20, usda-12061: 12 }
- name: Masala omelette with 2 slices of toast
  meals: [breakfast]
  foods: { masala-omelette: 120, usda-18075: 56 }
- name: 2 boiled eggs with toast and a guava
  meals: [breakfast]
  foods: { usda-01129: 100, usda-18075: 28, usda-09139: 110 }
- name: Egg bhurji with 2 phulkas
  meals: [breakfast, dinner]
  foods: { egg-bhurji: 125, phulka: 60 }
- name: 2 pesarattu with tomato chutney
  meals: [breakfast]
  foods: { pesarattu: 180, tomato-chutney: 30 }
- name: Tofu on toast with tomato
  meals: [breakfast]
  foods: { usda-16126: 150, usda-18075: 56, usda-11529: 100 }
- name: Peanut butter toast with a banana
  meals: [breakfast]
  foods: { peanut-butter-toast: 90, usda-09040: 118 }
- name: Vegetable upma with a glass of milk
  meals: [breakfast]
  foods: { upma: 200, toned-milk: 200 }
- name: Chicken sandwich with an orange
  meals: [breakfast, lunch]
  foods: { chicken-sandwich: 142, usda-09200: 130 }
- name: Dal, 2 rotis, bhindi and curd
  meals: [lunch, dinner]
  foods: { plain-dal: 150, roti: 80, bhindi-masala: 100, usda-01116: 100 }
- name: Rajma with rice and salad
  meals: [lunch, dinner]
  foods: { rajma-masala: 200, usda-20445: 150, kachumber-salad: 100 }
- name: Chana masala with 2 rotis and salad
  meals: [lunch, dinner]
  foods: { chana-masala: 200, roti: 80, kachumber-salad: 100 }
- name: Soya chunk curry with 2 rotis and salad
  meals: [lunch, dinner]
  foods: { soya-chunk-curry: 200, roti: 80, kachumber-salad: 100 }
- name: Palak paneer with 2 rotis
  meals: [lunch, dinner]
  foods: { palak-paneer: 180, roti: 80 }
- name: Paneer tikka with dal and salad
  meals: [lunch, dinner]
  foods: { paneer-tikka: 120, moong-dal: 150, green-salad: 150 }
- name: Vegetable khichdi with curd
  meals: [lunch, dinner]
  foods: { vegetable-khichdi: 250, usda-01116: 150 }
- name: Sambar, rice, beans poriyal and curd
  meals: [lunch]
  foods: { sambar: 200, usda-20445: 150, beans-poriyal: 100, usda-01116: 100 }
- name: Tofu and vegetable stir-fry with brown rice
  meals: [lunch, dinner]
  foods: { usda-16126: 180, stir-fried-vegetables: 150, usda-20037: 130 }
- name: Quinoa salad with chickpeas
  meals: [lunch, dinner]
  foods: { quinoa-salad: 220, usda-16057: 100 }
- name: Masoor dal with jowar roti and palak
  meals: [lunch, dinner]
  foods: { masoor-dal: 200, jowar-roti: 58, palak-sabzi: 100 }
- name: Lentil soup with whole wheat toast
  meals: [dinner]
  foods: { lentil-soup: 300, usda-18075: 28 }
- name: Sprouts curry with 2 phulkas
  meals: [lunch, dinner]
  foods: { sprouts-curry: 200, phulka: 60 }
- name: Grilled paneer with vegetables
  meals: [dinner]
  foods: { grilled-paneer-with-vegetables: 210 }
- name: Egg curry with 2 rotis and salad
  meals: [lunch, dinner]
  foods: { egg-curry: 200, roti: 80, kachumber-salad: 100 }
- name: Vegetable omelette with soup
  meals: [dinner]
  foods: { mixed-vegetable-omelette: 135, vegetable-soup: 250 }
- name: Chicken curry with rice and salad
  meals: [lunch, dinner]
  foods: { chicken-curry: 180, usda-20445: 150, kachumber-salad: 100 }
- name: Tandoori chicken with 2 rotis and raita
  meals: [lunch, dinner]
  foods: { tandoori-chicken: 150, roti: 80, cucumber-raita: 100 }
- name: Grilled chicken salad
  meals: [lunch, dinner]
  foods: { grilled-chicken-salad: 300 }
- name: Fish curry with rice and cabbage thoran
  meals: [lunch, dinner]
  foods: { fish-curry: 180, usda-20445: 150, cabbage-thoran: 100 }
- name: Grilled fish with vegetables and sweet potato
  meals: [lunch, dinner]
  foods: { grilled-fish: 130, sauteed-vegetables: 150, usda-11510: 150 }
- name: A handful of roasted chana
  meals: [snack]
  foods: { roasted-chana: 35 }
- name: A katori of sprouts salad
  meals: [snack]
  foods: { sprouts-salad: 150 }
- name: Greek yogurt with strawberries
  meals: [snack]
  foods: { usda-01293: 150, usda-09316: 100 }
- name: Roasted makhana with a glass of chaas
  meals: [snack]
  foods: { roasted-makhana: 25, chaas: 250 }
- name: An apple with peanut butter
  meals: [snack]
  foods: { usda-09003: 150, usda-16098: 16 }
- name: Hummus with carrot and cucumber
  meals: [snack]
  foods: { hummus: 50, usda-11124: 60, usda-11205: 100 }
- name: 2 boiled eggs
  meals: [snack]
  foods: { usda-01129: 100 }
- name: A small plate of paneer tikka
  meals: [snack]
  foods: { paneer-tikka: 90 }
- name: A katori of chana chaat
  meals: [snack]
  foods: { chana-chaat: 150 }
- name: A guava and 10 almonds
  meals: [snack]
  foods: { usda-09139: 110, usda-12061: 12 }
- name: A glass of sattu sharbat
  meals: [snack]
  foods: { sattu-sharbat: 250 }
- name: 3 pieces of dhokla
  meals: [snack]
  foods: { dhokla: 90 }
- name: A small plate of chicken tikka
  meals: [snack]
  foods: { chicken-tikka: 100 }
