# East and South-East Asian dishes.

- name: Stir-fried vegetables
  ingredients: { broccoli: 60, carrot: 35, capsicum: 35, mushroom: 35, soy-sauce: 6, oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [vegetable stir-fry]

- name: Chicken stir-fry
  ingredients: { chicken-breast: 130, broccoli: 60, stir-fry-sauce: 70, oil: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Tofu stir-fry
  ingredients: { tofu: 130, broccoli: 60, stir-fry-sauce: 65, oil: 4 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Thai green curry with chicken
  ingredients:
    {
      chicken: 85,
      coconut-milk: 70,
      mixed-vegetables: 50,
      basil: 3,
      fish-sauce: 5,
      sugar: 3,
      oil: 4,
    }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [Thai green curry]

- name: Thai red curry with vegetables
  ingredients:
    { mixed-vegetables: 90, tofu: 30, coconut-milk: 70, chilli-powder: 2, sugar: 3, oil: 4 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [veg Thai curry]

- name: Pad Thai
  ingredients:
    {
      rice-noodles: 70,
      prawns: 45,
      egg: 40,
      moong-sprouts: 30,
      peanuts: 10,
      fish-sauce: 8,
      sugar: 9,
      oil: 13,
    }
  cookedGrams: 300
  servings: { plate: 300 }
  popularity: 2

- name: Tom yum soup
  ingredients: { prawns: 50, mushroom: 35, tomato: 25, fish-sauce: 7, lemon: 8, oil: 2 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3

- name: Khow suey
  ingredients: { pasta: 50, coconut-milk: 75, mixed-vegetables: 55, besan: 6, peanuts: 8, oil: 6 }
  cookedGrams: 350
  servings: { bowl: 350 }
  popularity: 3

- name: Chicken ramen
  ingredients:
    { pasta: 65, chicken-stock: 260, cooked-chicken: 50, boiled-egg: 45, miso: 10, sesame-oil: 4 }
  cookedGrams: 520
  servings: { bowl: 520 }
  popularity: 2
  aliases: [ramen]

- name: Chicken pho
  ingredients:
    { rice-noodles: 55, chicken-stock: 250, cooked-chicken: 55, moong-sprouts: 30, fish-sauce: 6 }
  cookedGrams: 500
  servings: { bowl: 500 }
  popularity: 3
  aliases: [pho]

- name: Vegetable sushi roll
  ingredients:
    { boiled-white-rice: 115, avocado: 25, cucumber: 25, seaweed: 4, sugar: 4, vinegar: 7 }
  cookedGrams: 180
  servings: { roll: 180, piece: 30 }
  popularity: 3
  aliases: [veg sushi]

- name: Salmon sushi roll
  ingredients:
    { boiled-white-rice: 110, salmon: 35, cucumber: 15, seaweed: 4, sugar: 3, vinegar: 8 }
  cookedGrams: 175
  servings: { roll: 175, piece: 29 }
  popularity: 2
  aliases: [sushi]

- name: Miso soup
  ingredients: { miso: 15, tofu: 30, seaweed: 5, spring-onion: 4 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3

- name: Teriyaki chicken
  ingredients: { chicken-thigh: 175, soy-sauce: 16, sugar: 10, oil: 4 }
  cookedGrams: 150
  servings: { serving: 150 }
  popularity: 3

- name: Kung pao chicken
  ingredients: { chicken: 85, capsicum: 20, peanuts: 10, stir-fry-sauce: 48, oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Bibimbap
  ingredients:
    {
      boiled-white-rice: 190,
      egg: 50,
      spinach: 40,
      carrot: 30,
      mushroom: 30,
      moong-sprouts: 30,
      chilli-sauce: 15,
      sesame-oil: 9,
    }
  cookedGrams: 370
  servings: { bowl: 370 }
  popularity: 3

- name: Nasi goreng
  ingredients:
    {
      boiled-white-rice: 190,
      egg: 50,
      cooked-chicken: 35,
      onion: 20,
      soy-sauce: 10,
      sugar: 4,
      oil: 13,
    }
  cookedGrams: 300
  servings: { plate: 300 }
  popularity: 3

- name: Vegetable dim sum
  ingredients: { maida: 8, cornflour: 2, cabbage: 10, mushroom: 8, sesame-oil: 0.7 }
  cookedGrams: 30
  servings: { piece: 30, plate: 120 }
  popularity: 3
  aliases: [dim sum]

- name: Summer roll
  ingredients: { rice-noodles: 14, salad-vegetables: 35, carrot: 12, tofu: 15 }
  cookedGrams: 90
  servings: { roll: 90 }
  popularity: 3
  aliases: [rice paper roll]

- name: Salmon poke bowl
  ingredients:
    {
      boiled-white-rice: 150,
      salmon: 90,
      avocado: 40,
      cucumber: 40,
      carrot: 25,
      soy-sauce: 12,
      sesame-oil: 4,
    }
  cookedGrams: 361
  servings: { bowl: 360 }
  popularity: 3
  aliases: [poke bowl]
