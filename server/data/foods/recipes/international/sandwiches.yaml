# Sandwiches, burgers, wraps and pizzas.

- name: Veg sandwich
  ingredients: { bread: 56, salad-vegetables: 60, butter: 7 }
  cookedGrams: 123
  servings: { sandwich: 123 }
  popularity: 1
  aliases: [sandwich, vegetable sandwich, सैंडविच]

- name: Grilled cheese sandwich
  ingredients: { bread: 56, cheese: 35, butter: 8 }
  cookedGrams: 94
  servings: { sandwich: 94 }
  popularity: 1
  aliases: [cheese sandwich, cheese toastie]

- name: Grilled veg cheese sandwich
  ingredients: { bread: 56, salad-vegetables: 45, capsicum: 15, cheese: 22, butter: 8 }
  cookedGrams: 138
  servings: { sandwich: 138 }
  popularity: 2
  aliases: [grilled sandwich]

- name: Paneer sandwich
  ingredients: { brown-bread: 62, paneer: 50, salad-vegetables: 30, butter: 5 }
  cookedGrams: 142
  servings: { sandwich: 142 }
  popularity: 2

- name: Corn and spinach sandwich
  ingredients: { brown-bread: 62, sweetcorn: 30, spinach: 25, white-sauce: 25, cheese: 15 }
  cookedGrams: 148
  servings: { sandwich: 148 }
  popularity: 3

- name: Egg sandwich
  ingredients: { bread: 56, boiled-egg: 55, mayonnaise: 12 }
  cookedGrams: 123
  servings: { sandwich: 123 }
  popularity: 2
  aliases: [egg mayo sandwich]

- name: Chicken sandwich
  ingredients: { bread: 56, cooked-chicken: 60, mayonnaise: 14, lettuce: 12 }
  cookedGrams: 142
  servings: { sandwich: 142 }
  popularity: 1

- name: Chicken tikka sandwich
  ingredients: { brown-bread: 62, chicken-tikka: 65, onion: 15, mayonnaise: 10 }
  cookedGrams: 152
  servings: { sandwich: 152 }
  popularity: 3

- name: Tuna sandwich
  ingredients: { brown-bread: 62, tuna: 60, mayonnaise: 14, celery: 10 }
  cookedGrams: 146
  servings: { sandwich: 146 }
  popularity: 2

- name: Club sandwich
  ingredients:
    {
      bread: 84,
      cooked-chicken: 50,
      boiled-egg: 40,
      cheese: 18,
      salad-vegetables: 40,
      mayonnaise: 16,
    }
  cookedGrams: 248
  servings: { sandwich: 248 }
  popularity: 2

- name: Ham and cheese sandwich
  ingredients: { bread: 56, ham: 45, cheese: 22, butter: 5 }
  cookedGrams: 128
  servings: { sandwich: 128 }
  popularity: 3

- name: BLT sandwich
  ingredients: { bread: 56, bacon: 24, tomato: 40, lettuce: 15, mayonnaise: 12 }
  cookedGrams: 147
  servings: { sandwich: 147 }
  popularity: 3

- name: Peanut butter and jam sandwich
  ingredients: { bread: 56, peanut-butter: 26, jam: 18 }
  cookedGrams: 100
  servings: { sandwich: 100 }
  popularity: 2
  aliases: [PBJ]

- name: Veg sub
  ingredients:
    { french-bread: 78, salad-vegetables: 100, olives: 8, cheese: 14, eggless-mayonnaise: 12 }
  cookedGrams: 212
  servings: { sub: 212 }
  popularity: 3

- name: Chicken sub
  ingredients: { french-bread: 78, cooked-chicken: 70, salad-vegetables: 80, mayonnaise: 12 }
  cookedGrams: 240
  servings: { sub: 240 }
  popularity: 3

- name: Veg burger
  ingredients: { bun: 55, veg-cutlet: 70, salad-vegetables: 25, eggless-mayonnaise: 12, ketchup: 6 }
  cookedGrams: 168
  servings: { burger: 168 }
  popularity: 1
  aliases: [burger, veggie burger, aloo tikki burger, बर्गर]

- name: Paneer burger
  ingredients:
    { bun: 55, paneer: 55, breadcrumbs: 10, salad-vegetables: 25, eggless-mayonnaise: 14 }
  absorbedFat: { oil: 7 }
  cookedGrams: 166
  servings: { burger: 166 }
  popularity: 2

- name: Chicken burger
  ingredients: { bun: 55, chicken-mince: 75, breadcrumbs: 12, salad-vegetables: 25, mayonnaise: 14 }
  absorbedFat: { oil: 6 }
  cookedGrams: 172
  servings: { burger: 172 }
  popularity: 1

- name: Veg wrap
  ingredients: { tortilla: 58, salad-vegetables: 55, cooked-chickpeas: 40, hummus: 25 }
  cookedGrams: 178
  servings: { wrap: 178 }
  popularity: 2

- name: Paneer wrap
  ingredients: { tortilla: 58, paneer-tikka: 75, salad-vegetables: 40, hung-curd: 15 }
  cookedGrams: 188
  servings: { wrap: 188 }
  popularity: 2

- name: Chicken wrap
  ingredients: { tortilla: 58, cooked-chicken: 70, salad-vegetables: 45, mayonnaise: 12 }
  cookedGrams: 185
  servings: { wrap: 185 }
  popularity: 2

- name: Margherita pizza
  ingredients: { pizza-base: 52, marinara: 20, mozzarella: 26, olive-oil: 1 }
  cookedGrams: 90
  servings: { slice: 90, personal pizza: 260 }
  popularity: 1
  aliases: [pizza, cheese pizza, पिज़्ज़ा]

- name: Veg pizza
  ingredients:
    {
      pizza-base: 52,
      marinara: 18,
      mozzarella: 24,
      capsicum: 10,
      onion: 8,
      mushroom: 8,
      olive-oil: 1,
    }
  cookedGrams: 105
  servings: { slice: 105, personal pizza: 300 }
  popularity: 1
  aliases: [vegetable pizza, farmhouse pizza]

- name: Paneer pizza
  ingredients: { pizza-base: 52, marinara: 18, mozzarella: 22, paneer-tikka: 24 }
  cookedGrams: 106
  servings: { slice: 106, personal pizza: 310 }
  popularity: 2

- name: Chicken pizza
  ingredients: { pizza-base: 52, marinara: 18, mozzarella: 24, chicken-tikka: 22 }
  cookedGrams: 106
  servings: { slice: 106, personal pizza: 310 }
  popularity: 2

- name: Cheese garlic bread
  ingredients: { french-bread: 28, butter: 5, garlic: 1, mozzarella: 13 }
  cookedGrams: 44
  servings: { slice: 44 }
  popularity: 2

- name: Bruschetta
  ingredients: { french-bread: 22, tomato: 30, olive-oil: 3, basil: 1 }
  cookedGrams: 53
  servings: { piece: 53 }
  popularity: 3
