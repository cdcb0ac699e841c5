# Grills, sides, and Middle Eastern and Mexican dishes.

- name: Grilled chicken
  ingredients: { chicken-breast: 165, olive-oil: 4, lemon: 4 }
  cookedGrams: 125
  servings: { piece: 125 }
  popularity: 1
  aliases: [grilled chicken breast]

- name: Roast chicken with vegetables
  ingredients: { chicken-thigh: 170, potato: 110, carrot: 55, olive-oil: 10 }
  cookedGrams: 270
  servings: { plate: 270 }
  popularity: 3

- name: Fried chicken
  ingredients: { chicken-thigh: 100, maida: 16, egg: 6 }
  absorbedFat: { oil: 12 }
  cookedGrams: 108
  servings: { piece: 108 }
  popularity: 2
  aliases: [crispy chicken]

- name: Chicken nuggets
  ingredients: { chicken-mince: 12, breadcrumbs: 3, maida: 1 }
  absorbedFat: { oil: 1.8 }
  cookedGrams: 17
  servings: { piece: 17, plate: 102 }
  popularity: 2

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
  ingredients: { white-fish: 130, maida: 28, french-fries: 130 }
  absorbedFat: { oil: 15 }
  cookedGrams: 285
  servings: { plate: 285 }
  popularity: 3

- name: Fish fingers
  ingredients: { white-fish: 19, breadcrumbs: 5, maida: 1 }
  absorbedFat: { oil: 2.5 }
  cookedGrams: 26
  servings: { piece: 26 }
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
  aliases: [cottage pie]

- name: Chilli con carne
  ingredients: { beef-mince: 75, cooked-rajma: 65, tomato: 90, onion: 25, oil: 3 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3

- name: French fries
  ingredients: { potato: 240 }
  absorbedFat: { oil: 16 }
  cookedGrams: 115
  servings: { serving: 115, small serving: 70, large serving: 150 }
  popularity: 1
  aliases: [fries, finger chips, फ्रेंच फ्राइज़]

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

- name: Steamed vegetables
  ingredients: { mixed-vegetables: 100, broccoli: 50 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [boiled vegetables]

- name: Sauteed mushrooms
  ingredients: { mushroom: 220, butter: 8, garlic: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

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

- name: Onion rings
  ingredients: { onion: 65, maida: 24, breadcrumbs: 10 }
  absorbedFat: { oil: 18 }
  cookedGrams: 100
  servings: { serving: 100 }
  popularity: 3

- name: Butter popcorn
  ingredients: { popcorn: 24, butter: 7 }
  cookedGrams: 30
  servings: { bowl: 30, tub: 90 }
  popularity: 2

- name: Trail mix
  ingredients: { almonds: 8, cashews: 6, walnuts: 4, raisins: 8, pumpkin-seeds: 4 }
  cookedGrams: 30
  servings: { handful: 30 }
  popularity: 2
  aliases: [mixed dry fruits, dry fruits]

- name: Hummus
  ingredients: { cooked-chickpeas: 62, tahini: 12, olive-oil: 8, lemon: 8, garlic: 1 }
  cookedGrams: 100
  servings: { serving: 50, tablespoon: 15 }
  popularity: 2
  aliases: [houmous]

- name: Falafel
  ingredients: { chana: 10, onion: 3, parsley: 1 }
  absorbedFat: { oil: 3 }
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
  aliases: [kabsa]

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
