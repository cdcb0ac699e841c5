# Eggs, porridges, toast and other breakfasts.

- name: Cheese omelette
  ingredients: { egg: 100, cheese: 20, butter: 5 }
  cookedGrams: 115
  servings: { omelette: 115 }
  popularity: 2

- name: Egg white omelette
  ingredients: { egg-white: 100, onion: 15, tomato: 15, oil: 3 }
  cookedGrams: 118
  servings: { omelette: 118 }
  popularity: 2

- name: Mixed vegetable omelette
  ingredients: { egg: 100, capsicum: 20, onion: 15, spinach: 15, oil: 5 }
  cookedGrams: 135
  servings: { omelette: 135 }
  popularity: 2

- name: Mushroom omelette
  ingredients: { egg: 100, mushroom: 45, butter: 6 }
  cookedGrams: 128
  servings: { omelette: 128 }
  popularity: 3

- name: Spanish omelette
  ingredients: { egg: 60, potato: 75, onion: 20, olive-oil: 9 }
  cookedGrams: 135
  servings: { slice: 135 }
  popularity: 3

- name: Scrambled eggs on toast
  ingredients: { egg: 100, toned-milk: 20, butter: 7, brown-bread: 60 }
  cookedGrams: 170
  servings: { plate: 170 }
  popularity: 2

- name: Shakshuka
  ingredients: { egg: 100, tomato: 150, capsicum: 35, onion: 30, olive-oil: 8 }
  cookedGrams: 250
  servings: { serving: 250 }
  popularity: 3

- name: French toast
  ingredients: { bread: 30, egg: 25, toned-milk: 22, sugar: 4, butter: 4 }
  cookedGrams: 72
  servings: { slice: 72 }
  popularity: 2
  aliases: [eggy bread]

- name: Pancakes
  ingredients: { maida: 20, whole-milk: 26, egg: 9, sugar: 4, butter: 3.5 }
  cookedGrams: 55
  servings: { pancake: 55 }
  popularity: 2
  aliases: [pancake]

- name: Banana oat pancakes
  ingredients: { oats: 14, banana: 28, egg: 20, oil: 1.5 }
  cookedGrams: 55
  servings: { pancake: 55 }
  popularity: 3

- name: Waffle
  ingredients: { maida: 30, whole-milk: 36, egg: 15, sugar: 6, butter: 9 }
  cookedGrams: 78
  servings: { waffle: 78 }
  popularity: 2

- name: Crepe
  ingredients: { maida: 16, whole-milk: 34, egg: 14, butter: 3 }
  cookedGrams: 55
  servings: { crepe: 55 }
  popularity: 3

- name: Oats with milk
  ingredients: { oats: 38, toned-milk: 190, sugar: 5 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 1
  aliases: [oats porridge, milk oats, दूध ओट्स]

- name: Oats with water
  ingredients: { oats: 40 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [plain oatmeal]

- name: Oats with banana and nuts
  ingredients: { oats: 38, toned-milk: 170, banana: 60, almonds: 10 }
  cookedGrams: 300
  servings: { bowl: 300 }
  popularity: 2

- name: Overnight oats
  ingredients: { oats: 40, toned-milk: 110, curd: 50, chia: 8, banana: 35, honey: 7 }
  cookedGrams: 250
  servings: { jar: 250 }
  popularity: 1

- name: Chia pudding
  ingredients: { chia: 22, toned-milk: 140, honey: 8 }
  cookedGrams: 170
  servings: { jar: 170 }
  popularity: 2

- name: Muesli with milk
  ingredients: { oats: 30, raisins: 7, almonds: 5, sugar: 3, toned-milk: 180 }
  cookedGrams: 225
  servings: { bowl: 225 }
  popularity: 1

- name: Cornflakes with milk
  ingredients: { cornflakes: 30, toned-milk: 180, sugar: 5 }
  cookedGrams: 215
  servings: { bowl: 215 }
  popularity: 1
  aliases: [cereal with milk]

- name: Granola with yogurt
  ingredients: { granola: 40, curd: 150, honey: 5 }
  cookedGrams: 195
  servings: { bowl: 195 }
  popularity: 2

- name: Yogurt parfait
  ingredients: { greek-yogurt: 140, strawberry: 50, granola: 25, honey: 8 }
  cookedGrams: 223
  servings: { glass: 223 }
  popularity: 3

- name: Smoothie bowl
  ingredients: { banana: 100, blueberry: 60, curd: 90, granola: 25, chia: 5 }
  cookedGrams: 280
  servings: { bowl: 280 }
  popularity: 3

- name: Butter toast
  ingredients: { bread: 28, butter: 6 }
  cookedGrams: 31
  servings: { slice: 31 }
  popularity: 1
  aliases: [bread butter, buttered toast, ब्रेड बटर]

- name: Jam toast
  ingredients: { bread: 28, jam: 15 }
  cookedGrams: 40
  servings: { slice: 40 }
  popularity: 2
  aliases: [bread jam]

- name: Peanut butter toast
  ingredients: { brown-bread: 32, peanut-butter: 16 }
  cookedGrams: 45
  servings: { slice: 45 }
  popularity: 1

- name: Avocado toast
  ingredients: { brown-bread: 36, avocado: 55, olive-oil: 2, lemon: 2 }
  cookedGrams: 92
  servings: { slice: 92 }
  popularity: 2

- name: Cheese toast
  ingredients: { bread: 28, cheese: 22, butter: 3, chilli: 2 }
  cookedGrams: 51
  servings: { slice: 51 }
  popularity: 2
  aliases: [chilli cheese toast]

- name: Beans on toast
  ingredients: { baked-beans: 150, brown-bread: 60, butter: 5 }
  cookedGrams: 210
  servings: { plate: 210 }
  popularity: 3

- name: Bagel with cream cheese
  ingredients: { bagel: 95, cream-cheese: 30 }
  cookedGrams: 125
  servings: { bagel: 125 }
  popularity: 3

- name: English breakfast
  ingredients:
    { egg: 100, bacon: 20, chicken-sausage: 50, baked-beans: 90, tomato: 50, bread: 30, butter: 8 }
  cookedGrams: 330
  servings: { plate: 330 }
  popularity: 3
