# Gravies, batters and mixes that dishes share. They are not listed in the catalogue.

- name: Mutton
  ingredients: { goat: 65, lamb: 35 }
  cookedGrams: 100

- name: Spice mix
  ingredients:
    {
      coriander-seed: 40,
      chilli-powder: 25,
      cumin: 15,
      turmeric: 12,
      pepper: 4,
      cardamom: 2,
      cinnamon: 2,
    }
  cookedGrams: 100

- name: Ginger-garlic paste
  ingredients: { ginger: 50, garlic: 50 }
  cookedGrams: 100

- name: Oil tempering
  ingredients: { oil: 80, cumin: 6, mustard-seed: 5, chilli-powder: 5, turmeric: 4 }
  cookedGrams: 100

- name: Ghee tempering
  ingredients: { ghee: 75, garlic: 12, cumin: 8, chilli-powder: 5 }
  cookedGrams: 100

- name: Onion-tomato masala
  ingredients: { onion: 70, tomato: 70, ginger-garlic-paste: 8, spice-mix: 4, oil: 10 }
  cookedGrams: 100

- name: Makhani gravy
  ingredients:
    {
      tomato: 100,
      onion: 20,
      cashews: 6,
      butter: 7,
      cream: 10,
      sugar: 2,
      ginger-garlic-paste: 4,
      spice-mix: 2,
    }
  cookedGrams: 100

- name: Korma gravy
  ingredients:
    { onion: 50, cashews: 10, curd: 25, cream: 8, ghee: 5, ginger-garlic-paste: 4, spice-mix: 1 }
  cookedGrams: 100

- name: Coconut gravy
  ingredients:
    {
      coconut: 25,
      onion: 30,
      tomato: 25,
      tamarind: 2,
      ginger-garlic-paste: 4,
      spice-mix: 4,
      coconut-oil: 5,
    }
  cookedGrams: 100

- name: Potato filling
  ingredients: { boiled-potato: 85, onion: 15, chilli: 2, oil-tempering: 4 }
  cookedGrams: 100

- name: Mixed vegetables
  ingredients: { carrot: 30, beans: 25, cauliflower: 25, peas: 20 }
  cookedGrams: 100

- name: Salad vegetables
  ingredients: { cucumber: 40, tomato: 35, onion: 15, lettuce: 10 }
  cookedGrams: 100

- name: Idli batter
  ingredients: { parboiled-rice: 29, urad: 9 }
  cookedGrams: 100

- name: Stir-fry sauce
  ingredients:
    {
      onion: 30,
      capsicum: 25,
      ginger-garlic-paste: 8,
      soy-sauce: 10,
      chilli-sauce: 8,
      ketchup: 8,
      cornflour: 4,
      sugar: 2,
      oil: 8,
    }
  cookedGrams: 100

- name: White sauce
  ingredients: { whole-milk: 95, butter: 6, maida: 6 }
  cookedGrams: 100

- name: Pizza base
  ingredients: { maida: 66, olive-oil: 3, sugar: 1.5, yeast: 1 }
  cookedGrams: 100
