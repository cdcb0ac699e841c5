# Pasta, risotto and baked dishes.

- name: White sauce pasta
  ingredients: { cooked-pasta: 135, white-sauce: 90, mixed-vegetables: 20, cheese: 12 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [pasta Alfredo, creamy pasta, व्हाइट सॉस पास्ता]

- name: Red sauce pasta
  ingredients: { cooked-pasta: 150, marinara: 90, capsicum: 15, olive-oil: 7 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [penne arrabbiata, tomato pasta, पास्ता]

- name: Pink sauce pasta
  ingredients: { cooked-pasta: 140, marinara: 55, white-sauce: 45, cream: 10, cheese: 8 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Masala macaroni
  ingredients: { cooked-pasta: 165, onion-tomato-masala: 45, mixed-vegetables: 35, ketchup: 8 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [masala pasta]

- name: Pesto pasta
  ingredients: { cooked-pasta: 195, pesto: 35, tomato: 20, parmesan: 4 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Spaghetti aglio e olio
  ingredients: { cooked-pasta: 225, olive-oil: 18, garlic: 8, parsley: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Spaghetti Bolognese
  ingredients: { cooked-pasta: 170, beef-mince: 65, marinara: 85, olive-oil: 3, parmesan: 6 }
  cookedGrams: 300
  servings: { plate: 300 }
  popularity: 2

- name: Spaghetti carbonara
  ingredients: { cooked-pasta: 185, egg: 35, bacon: 20, parmesan: 16 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Chicken Alfredo pasta
  ingredients: { cooked-pasta: 145, cooked-chicken: 55, white-sauce: 85, cream: 12, parmesan: 8 }
  cookedGrams: 300
  servings: { plate: 300 }
  popularity: 2
  aliases: [chicken pasta]

- name: Macaroni and cheese
  ingredients: { cooked-pasta: 130, white-sauce: 90, cheddar: 34 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [mac and cheese]

- name: Whole wheat vegetable pasta
  ingredients: { wholewheat-pasta: 58, mixed-vegetables: 60, marinara: 60, olive-oil: 6 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Vegetable lasagne
  ingredients:
    { cooked-pasta: 80, marinara: 65, white-sauce: 50, zucchini: 45, spinach: 25, mozzarella: 30 }
  cookedGrams: 250
  servings: { piece: 250 }
  popularity: 2
  aliases: [veg lasagna]

- name: Chicken lasagne
  ingredients:
    { cooked-pasta: 80, marinara: 60, white-sauce: 45, chicken-mince: 65, mozzarella: 30 }
  cookedGrams: 250
  servings: { piece: 250 }
  popularity: 3

- name: Mushroom risotto
  ingredients: { rice: 58, mushroom: 70, onion: 15, butter: 10, parmesan: 12 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [risotto]

- name: Baked vegetables
  ingredients: { mixed-vegetables: 130, white-sauce: 110, cheese: 25 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3
  aliases: [vegetable au gratin]
