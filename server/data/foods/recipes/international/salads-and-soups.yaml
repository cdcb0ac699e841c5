# Salads and soups.

- name: Green salad
  ingredients: { cucumber: 50, tomato: 35, carrot: 25, onion: 20, lettuce: 17, lemon: 3 }
  cookedGrams: 150
  servings: { plate: 150, katori: 100 }
  popularity: 1
  aliases: [salad, garden salad, vegetable salad, सलाद]

- name: Greek salad
  ingredients: { salad-vegetables: 150, feta: 30, olives: 12, olive-oil: 8 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 2

- name: Caesar salad
  ingredients: { lettuce: 110, croutons: 16, parmesan: 9, caesar-dressing: 22 }
  cookedGrams: 157
  servings: { bowl: 157 }
  popularity: 2

- name: Chicken Caesar salad
  ingredients: { caesar-salad: 157, cooked-chicken: 80 }
  cookedGrams: 237
  servings: { bowl: 237 }
  popularity: 2

- name: Grilled chicken salad
  ingredients: { cooked-chicken: 90, salad-vegetables: 145, olive-oil: 7, lemon: 8 }
  cookedGrams: 250
  servings: { bowl: 250 }
  popularity: 1
  aliases: [chicken salad]

- name: Paneer salad
  ingredients: { paneer: 70, salad-vegetables: 120, olive-oil: 3, lemon: 7 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 2

- name: Egg salad
  ingredients: { boiled-egg: 100, mayonnaise: 15, salad-vegetables: 35 }
  cookedGrams: 150
  servings: { bowl: 150 }
  popularity: 3

- name: Tuna salad
  ingredients: { tuna: 85, salad-vegetables: 100, olive-oil: 7, lemon: 8 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 3

- name: Quinoa salad
  ingredients: { quinoa: 38, salad-vegetables: 75, cooked-chickpeas: 30, olive-oil: 7, lemon: 8 }
  cookedGrams: 220
  servings: { bowl: 220 }
  popularity: 2

- name: Rajma salad
  ingredients: { cooked-rajma: 110, salad-vegetables: 60, sweetcorn: 22, olive-oil: 4, lemon: 4 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 3
  aliases: [bean salad]

- name: Corn salad
  ingredients: { sweetcorn: 90, salad-vegetables: 52, olive-oil: 3, lemon: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Beetroot salad
  ingredients: { beetroot: 90, carrot: 50, lemon: 7, olive-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Russian salad
  ingredients:
    { boiled-potato: 45, mixed-vegetables: 55, pineapple: 20, eggless-mayonnaise: 22, curd: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2

- name: Coleslaw
  ingredients: { cabbage: 62, carrot: 18, eggless-mayonnaise: 16, sugar: 3, vinegar: 1 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 2

- name: Pasta salad
  ingredients: { cooked-pasta: 115, salad-vegetables: 65, olives: 10, olive-oil: 10 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 3

- name: Caprese salad
  ingredients: { tomato: 100, mozzarella: 55, basil: 3, olive-oil: 7 }
  cookedGrams: 165
  servings: { plate: 165 }
  popularity: 3

- name: Watermelon feta salad
  ingredients: { watermelon: 170, feta: 27, mint: 3 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 3

- name: Fruit salad
  ingredients: { apple: 45, banana: 45, papaya: 45, grapes: 30, orange: 35 }
  cookedGrams: 200
  servings: { bowl: 200, katori: 150 }
  popularity: 1
  aliases: [fruit bowl, mixed fruit]

- name: Buddha bowl
  ingredients:
    { quinoa: 40, cooked-chickpeas: 70, sweet-potato: 70, broccoli: 50, avocado: 30, tahini: 12 }
  cookedGrams: 340
  servings: { bowl: 340 }
  popularity: 3

- name: Tomato soup
  ingredients: { tomato: 210, onion: 20, butter: 5, cornflour: 4, sugar: 3 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 1
  aliases: [tamatar shorba, टमाटर सूप]

- name: Vegetable soup
  ingredients: { mixed-vegetables: 90, cabbage: 20, onion: 15, oil: 2 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 1
  aliases: [clear soup, veg soup]

- name: Chicken soup
  ingredients: { chicken: 60, mixed-vegetables: 30, onion: 15, oil: 2 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 1
  aliases: [chicken clear soup, chicken shorba]

- name: Cream of mushroom soup
  ingredients: { mushroom: 85, white-sauce: 80, onion: 15, cream: 10 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2
  aliases: [mushroom soup]

- name: Spinach soup
  ingredients: { spinach: 100, onion: 20, toned-milk: 45, butter: 4, cornflour: 3 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2
  aliases: [palak soup]

- name: Broccoli almond soup
  ingredients: { broccoli: 95, almonds: 9, toned-milk: 50, onion: 15, butter: 3 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3
  aliases: [broccoli soup]

- name: Pumpkin soup
  ingredients: { pumpkin: 170, onion: 20, cream: 10, olive-oil: 3 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3

- name: Carrot ginger soup
  ingredients: { carrot: 135, onion: 20, ginger: 4, butter: 4 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3

- name: Lentil soup
  ingredients: { masoor: 35, carrot: 25, onion: 20, tomato: 25, olive-oil: 4 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2
  aliases: [dal soup, dal shorba]

- name: Minestrone
  ingredients: { mixed-vegetables: 60, tomato: 60, cooked-rajma: 25, pasta: 12, olive-oil: 4 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3

- name: Lemon coriander soup
  ingredients: { mixed-vegetables: 55, coriander: 8, lemon: 10, cornflour: 5, oil: 2 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3
