# Cakes, biscuits and puddings.

- name: Chocolate cake
  ingredients:
    { maida: 17, sugar: 22, butter: 11, egg: 12, cocoa: 4, whole-milk: 12, dark-chocolate: 8 }
  cookedGrams: 80
  servings: { slice: 80 }
  popularity: 1

- name: Eggless vanilla cake
  ingredients: { maida: 22, sugar: 16, oil: 9, curd: 20 }
  cookedGrams: 60
  servings: { slice: 60 }
  popularity: 2
  aliases: [eggless cake]

- name: Black Forest pastry
  ingredients: { maida: 13, sugar: 20, egg: 16, heavy-cream: 30, cocoa: 3, dark-chocolate: 6 }
  cookedGrams: 95
  servings: { piece: 95 }
  popularity: 2
  aliases: [Black Forest cake, pastry]

- name: Pineapple pastry
  ingredients: { maida: 14, sugar: 19, egg: 15, heavy-cream: 28, pineapple: 14 }
  cookedGrams: 92
  servings: { piece: 92 }
  popularity: 2

- name: Red velvet cake
  ingredients: { maida: 18, sugar: 26, oil: 9, egg: 10, cream-cheese: 16, butter: 5, cocoa: 1 }
  cookedGrams: 88
  servings: { slice: 88 }
  popularity: 3

- name: Choco lava cake
  ingredients: { dark-chocolate: 26, butter: 13, sugar: 13, egg: 22, maida: 10 }
  cookedGrams: 80
  servings: { piece: 80 }
  popularity: 3

- name: Cupcake
  ingredients: { maida: 14, sugar: 22, butter: 13, egg: 9, whole-milk: 8 }
  cookedGrams: 61
  servings: { cupcake: 61 }
  popularity: 2

- name: Tiramisu
  ingredients:
    { cream-cheese: 25, heavy-cream: 22, egg: 16, sugar: 16, maida: 9, espresso: 14, cocoa: 1 }
  cookedGrams: 100
  servings: { piece: 100 }
  popularity: 3

- name: Chocolate mousse
  ingredients: { dark-chocolate: 26, heavy-cream: 42, whole-milk: 17, sugar: 5 }
  cookedGrams: 90
  servings: { cup: 90 }
  popularity: 3

- name: Caramel custard
  ingredients: { whole-milk: 85, egg: 28, sugar: 20 }
  cookedGrams: 120
  servings: { cup: 120 }
  popularity: 2
  aliases: [creme caramel]

- name: Apple crumble
  ingredients: { apple: 90, maida: 16, oats: 7, butter: 11, brown-sugar: 15 }
  cookedGrams: 120
  servings: { serving: 120 }
  popularity: 3

- name: Ice cream sundae
  ingredients: { ice-cream: 130, chocolate-syrup: 28, cashews: 7 }
  cookedGrams: 165
  servings: { glass: 165 }
  popularity: 3

- name: Oat cookie
  ingredients: { oats: 7, atta: 3, butter: 4, brown-sugar: 5 }
  cookedGrams: 18
  servings: { cookie: 18 }
  popularity: 3

- name: Oat and date bar
  ingredients: { oats: 12, dates: 14, peanut-butter: 8, almonds: 5, honey: 3 }
  cookedGrams: 42
  servings: { bar: 42 }
  popularity: 3
  aliases: [homemade granola bar]

- name: Mango ice cream
  ingredients: { ice-cream: 85, mango: 15 }
  cookedGrams: 100
  servings: { scoop: 66, cup: 100 }
  popularity: 2
