# Indo-Chinese restaurant dishes.

- name: Veg fried rice
  ingredients:
    { boiled-white-rice: 190, mixed-vegetables: 45, spring-onion: 10, soy-sauce: 6, oil: 11 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [fried rice, vegetable fried rice, फ्राइड राइस]

- name: Egg fried rice
  ingredients: { boiled-white-rice: 175, egg: 50, mixed-vegetables: 25, soy-sauce: 6, oil: 11 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1

- name: Chicken fried rice
  ingredients:
    {
      boiled-white-rice: 165,
      cooked-chicken: 40,
      egg: 20,
      mixed-vegetables: 22,
      soy-sauce: 6,
      oil: 11,
    }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1

- name: Schezwan fried rice
  ingredients: { boiled-white-rice: 185, mixed-vegetables: 42, chilli-sauce: 16, oil: 13 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Paneer fried rice
  ingredients: { boiled-white-rice: 170, paneer: 45, mixed-vegetables: 28, soy-sauce: 6, oil: 10 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Prawn fried rice
  ingredients:
    { boiled-white-rice: 170, prawns: 55, egg: 20, mixed-vegetables: 20, soy-sauce: 6, oil: 11 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Veg hakka noodles
  ingredients: { pasta: 68, cabbage: 35, carrot: 20, capsicum: 20, soy-sauce: 8, oil: 13 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [chow mein, chowmein, veg noodles, चाउमीन]

- name: Egg hakka noodles
  ingredients: { pasta: 62, egg: 50, cabbage: 30, carrot: 15, soy-sauce: 8, oil: 13 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [egg chowmein]

- name: Chicken hakka noodles
  ingredients: { pasta: 60, cooked-chicken: 45, cabbage: 30, carrot: 15, soy-sauce: 8, oil: 13 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [chicken chowmein, chicken noodles]

- name: Schezwan noodles
  ingredients: { pasta: 66, cabbage: 35, capsicum: 25, chilli-sauce: 18, oil: 14 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [chilli garlic noodles]

- name: Instant masala noodles
  ingredients: { instant-noodles: 70 }
  cookedGrams: 220
  servings: { packet: 220, katori: 150 }
  popularity: 1
  aliases: [Maggi, instant noodles, मैगी]

- name: Vegetable instant noodles
  ingredients: { instant-noodles: 70, mixed-vegetables: 50, oil: 3 }
  cookedGrams: 270
  servings: { bowl: 270, katori: 150 }
  popularity: 2
  aliases: [vegetable Maggi]

- name: Egg instant noodles
  ingredients: { instant-noodles: 70, egg: 50, oil: 3 }
  cookedGrams: 265
  servings: { bowl: 265 }
  popularity: 3
  aliases: [egg Maggi]

- name: Veg Manchurian
  ingredients: { cabbage: 45, carrot: 20, maida: 10, cornflour: 7, stir-fry-sauce: 55 }
  absorbedFat: { oil: 8 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [Manchurian, मंचूरियन]

- name: Gobi Manchurian
  ingredients: { cauliflower: 90, maida: 14, cornflour: 10, stir-fry-sauce: 40 }
  absorbedFat: { oil: 12 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 1
  aliases: [गोभी मंचूरियन]

- name: Chicken Manchurian
  ingredients: { chicken: 80, cornflour: 10, egg: 8, stir-fry-sauce: 50 }
  absorbedFat: { oil: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2

- name: Chilli chicken
  ingredients: { chicken: 105, cornflour: 10, egg: 8, stir-fry-sauce: 50 }
  absorbedFat: { oil: 8 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 1
  aliases: [चिली चिकन]

- name: Chilli paneer
  ingredients: { paneer: 75, cornflour: 9, stir-fry-sauce: 58 }
  absorbedFat: { oil: 6 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 1
  aliases: [चिली पनीर]

- name: Chilli mushroom
  ingredients: { mushroom: 110, cornflour: 14, stir-fry-sauce: 45 }
  absorbedFat: { oil: 9 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Chilli fish
  ingredients: { white-fish: 105, cornflour: 11, stir-fry-sauce: 48 }
  absorbedFat: { oil: 8 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Honey chilli potato
  ingredients: { potato: 135, cornflour: 12, honey: 10, stir-fry-sauce: 30 }
  absorbedFat: { oil: 13 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 2
  aliases: [chilli potato]

- name: Crispy corn
  ingredients: { sweetcorn: 120, cornflour: 20, onion: 15 }
  absorbedFat: { oil: 14 }
  cookedGrams: 140
  servings: { plate: 140 }
  popularity: 3

- name: Chicken lollipop
  ingredients: { chicken-wings: 35, cornflour: 4, maida: 2 }
  absorbedFat: { oil: 3 }
  cookedGrams: 36
  servings: { piece: 36 }
  popularity: 2

- name: Veg spring roll
  ingredients: { maida: 15, cabbage: 25, carrot: 10, soy-sauce: 2 }
  absorbedFat: { oil: 6 }
  cookedGrams: 55
  servings: { roll: 55 }
  popularity: 2
  aliases: [spring roll]

- name: American chop suey
  ingredients: { pasta: 50, mixed-vegetables: 50, stir-fry-sauce: 90, sugar: 8 }
  absorbedFat: { oil: 18 }
  cookedGrams: 280
  servings: { plate: 280 }
  popularity: 3

- name: Veg Manchow soup
  ingredients: { mixed-vegetables: 45, soy-sauce: 8, cornflour: 7, oil: 3, pasta: 8 }
  absorbedFat: { oil: 3 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2

- name: Hot and sour soup
  ingredients:
    { mixed-vegetables: 40, mushroom: 15, soy-sauce: 8, vinegar: 6, cornflour: 8, oil: 3 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2

- name: Sweet corn soup
  ingredients: { sweetcorn: 60, mixed-vegetables: 25, cornflour: 8, butter: 2 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2

- name: Chicken sweet corn soup
  ingredients: { sweetcorn: 45, cooked-chicken: 28, egg: 12, cornflour: 8 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 2
