# Grills, sides, and Middle Eastern and Mexican dishes.

- name: Grilled chicken
  ingredients: { chicken-breast: 165, olive-oil: 4, lemon: 4 }
  cookedGrams: 125
  servings: { piece: 125 }
  popularity: 1

- name: Roast chicken with vegetables
  ingredients: { chicken-thigh: 170, potato: 110, carrot: 55, olive-oil: 10 }
  cookedGrams: 270
  servings: { plate: 270 }
  popularity: 3

- name: Barbecue chicken wings
  ingredients: { chicken-wings: 45, ketchup: 6, honey: 1.5 }
  cookedGrams: 36
  servings: { wing: 36 }
  popularity: 3

- name: Grilled fish
  ingredients: { white-fish: 160, olive-oil: 5, lemon: 5 }
  cookedGrams: 130
  servings: { fillet: 130 }
  popularity: 1

- name: Baked salmon with vegetables
  ingredients: { salmon: 140, broccoli: 80, carrot: 45, olive-oil: 5 }
  cookedGrams: 230
  servings: { plate: 230 }
  popularity: 3

- name: Fish and chips
  ingredients: { white-fish: 130, maida: 28, potato: 250 }
  absorbedFat: { oil: 32 }
  cookedGrams: 285
  servings: { plate: 285 }
  popularity: 3

- name: Garlic butter prawns
  ingredients: { prawns: 175, butter: 12, garlic: 6 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Shepherd pie
  ingredients:
    { lamb-mince: 70, boiled-potato: 125, mixed-vegetables: 45, toned-milk: 20, butter: 6 }
  cookedGrams: 250
  servings: { serving: 250 }
  popularity: 3

- name: Chilli con carne
  ingredients: { beef-mince: 75, cooked-rajma: 65, tomato: 90, onion: 25, oil: 3 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3

- name: Potato wedges
  ingredients: { potato: 210, oil: 10 }
  cookedGrams: 150
  servings: { serving: 150 }
  popularity: 2

- name: Mashed potatoes
  ingredients: { boiled-potato: 120, whole-milk: 24, butter: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2

- name: Sauteed vegetables
  ingredients: { broccoli: 50, carrot: 40, beans: 35, zucchini: 40, olive-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [grilled vegetables, roasted vegetables]

- name: Herbed rice
  ingredients: { boiled-white-rice: 143, butter: 6, parsley: 2 }
  cookedGrams: 150
  servings: { katori: 150, plate: 250 }
  popularity: 3

- name: Vegetable couscous
  ingredients: { couscous: 55, mixed-vegetables: 75, olive-oil: 7 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Ratatouille
  ingredients: { brinjal: 55, zucchini: 50, tomato: 55, capsicum: 25, olive-oil: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Cheese balls
  ingredients: { boiled-potato: 10, cheese: 9, breadcrumbs: 4 }
  absorbedFat: { oil: 2.5 }
  cookedGrams: 24
  servings: { piece: 24 }
  popularity: 3

- name: Eggless mayonnaise
  ingredients: { oil: 55, toned-milk: 36, vinegar: 6, sugar: 3 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 2
  aliases: [veg mayonnaise]

- name: Hummus
  ingredients: { cooked-chickpeas: 62, tahini: 12, olive-oil: 8, lemon: 8, garlic: 1 }
  cookedGrams: 100
  servings: { serving: 50, tablespoon: 15 }
  popularity: 2

- name: Falafel
  ingredients: { chana: 10, onion: 3, parsley: 1 }
  absorbedFat: { oil: 4 }
  cookedGrams: 22
  servings: { piece: 22, plate: 110 }
  popularity: 2

- name: Falafel wrap
  ingredients: { pita: 60, falafel: 66, hummus: 25, salad-vegetables: 50 }
  cookedGrams: 201
  servings: { wrap: 201 }
  popularity: 2

- name: Chicken shawarma
  ingredients: { pita: 60, chicken-tikka: 85, mayonnaise: 18, salad-vegetables: 35 }
  cookedGrams: 198
  servings: { roll: 198 }
  popularity: 1
  aliases: [shawarma, शावरमा]

- name: Chicken mandi
  ingredients: { rice: 80, chicken-thigh: 150, onion: 25, ghee: 13, raisins: 5 }
  cookedGrams: 370
  servings: { plate: 370 }
  popularity: 3

- name: Tabbouleh
  ingredients: { bulgur: 20, parsley: 30, tomato: 45, olive-oil: 9, lemon: 12 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Baba ganoush
  ingredients: { brinjal: 130, tahini: 12, olive-oil: 5, lemon: 6 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 3

- name: Tzatziki
  ingredients: { hung-curd: 68, cucumber: 28, olive-oil: 3, garlic: 1 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 3

- name: Guacamole
  ingredients: { avocado: 78, tomato: 10, onion: 8, lemon: 4 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 3

- name: Bean burrito
  ingredients: { tortilla: 70, black-beans: 80, boiled-white-rice: 60, cheddar: 20, salsa: 30 }
  cookedGrams: 260
  servings: { burrito: 260 }
  popularity: 2
  aliases: [burrito]

- name: Chicken burrito bowl
  ingredients:
    {
      boiled-white-rice: 130,
      cooked-chicken: 80,
      black-beans: 60,
      sweetcorn: 30,
      salsa: 45,
      sour-cream: 20,
      oil: 5,
    }
  cookedGrams: 370
  servings: { bowl: 370 }
  popularity: 3

- name: Chicken taco
  ingredients:
    { corn-tortilla: 28, cooked-chicken: 38, salad-vegetables: 20, cheddar: 8, salsa: 12, oil: 2 }
  cookedGrams: 108
  servings: { taco: 108 }
  popularity: 2
  aliases: [taco]

- name: Veg quesadilla
  ingredients: { tortilla: 58, cheddar: 38, capsicum: 25, sweetcorn: 22, oil: 3 }
  cookedGrams: 138
  servings: { quesadilla: 138 }
  popularity: 2
  aliases: [quesadilla]

- name: Nachos with cheese
  ingredients: { tortilla-chips: 60, cheese: 32, salsa: 40 }
  cookedGrams: 132
  servings: { plate: 132 }
  popularity: 2
  aliases: [nachos]

- name: Grilled paneer with vegetables
  ingredients: { paneer: 90, broccoli: 55, capsicum: 45, zucchini: 45, olive-oil: 4 }
  cookedGrams: 210
  servings: { plate: 210 }
  popularity: 2
  aliases: [paneer steak]

- name: Chicken and rice bowl
  ingredients: { boiled-white-rice: 150, cooked-chicken: 100, broccoli: 70, olive-oil: 6 }
  cookedGrams: 326
  servings: { bowl: 326 }
  popularity: 2

- name: Chicken fajitas
  ingredients: { tortilla: 58, cooked-chicken: 70, capsicum: 45, onion: 30, oil: 6 }
  cookedGrams: 195
  servings: { wrap: 195 }
  popularity: 3

- name: Mexican rice
  ingredients: { boiled-white-rice: 170, cooked-rajma: 30, sweetcorn: 20, salsa: 30, oil: 7 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Chicken meatballs in tomato sauce
  ingredients: { chicken-mince: 115, breadcrumbs: 12, egg: 10, marinara: 90, olive-oil: 4 }
  cookedGrams: 200
  servings: { bowl: 200 }
  popularity: 3

- name: Baked sweet potato fries
  ingredients: { sweet-potato: 190, olive-oil: 7 }
  cookedGrams: 130
  servings: { serving: 130 }
  popularity: 3

- name: Spinach quiche
  ingredients: { maida: 22, butter: 12, egg: 32, cream: 20, spinach: 25, cheddar: 12 }
  cookedGrams: 112
  servings: { slice: 112 }
  popularity: 3
  aliases: [quiche]

- name: Vegetable sizzler
  ingredients:
    {
      herbed-rice: 120,
      veg-cutlet: 70,
      mixed-vegetables: 90,
      potato-wedges: 60,
      stir-fry-sauce: 40,
    }
  cookedGrams: 380
  servings: { plate: 380 }
  popularity: 3
