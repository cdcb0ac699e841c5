# Dishes of Bengal, Odisha, Bihar and Jharkhand.

- name: Macher jhol
  ingredients: { carp: 70, potato: 25, tomato: 20, spice-mix: 2, mustard-oil: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [maach jhol, Bengali fish curry, rohu curry, মাছের ঝোল]

- name: Shorshe ilish
  ingredients: { shad: 90, mustard-seed: 7, mustard-oil: 8 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [hilsa curry, ilish bhapa]

- name: Doi maach
  ingredients: { carp: 80, curd: 40, onion: 20, mustard-oil: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Rui kalia
  ingredients: { carp: 80, onion-tomato-masala: 40, curd: 10, mustard-oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [fish kalia]

- name: Chingri malai curry
  ingredients: { prawns: 80, coconut-milk: 42, onion: 20, mustard-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [prawn malai curry]

- name: Maach bhaja
  ingredients: { carp: 90, turmeric: 1 }
  absorbedFat: { mustard-oil: 6 }
  cookedGrams: 75
  servings: { piece: 75 }
  popularity: 3
  aliases: [rohu fry]

- name: Bhetki paturi
  ingredients: { white-fish: 85, mustard-seed: 5, coconut: 8, mustard-oil: 5 }
  cookedGrams: 90
  servings: { piece: 90 }
  popularity: 3

- name: Kosha mangsho
  ingredients: { mutton: 115, onion: 45, curd: 20, spice-mix: 3, mustard-oil: 10 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [mutton kosha]

- name: Murgir jhol
  ingredients: { chicken: 70, potato: 30, onion-tomato-masala: 28, mustard-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Bengali chicken curry]

- name: Chicken rezala
  ingredients: { chicken: 82, korma-gravy: 60, poppy-seeds: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Dimer dalna
  ingredients: { boiled-egg: 50, potato: 35, onion-tomato-masala: 35, mustard-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Aloo posto
  ingredients: { potato: 125, poppy-seeds: 14, mustard-oil: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [आलू पोस्तो]

- name: Shukto
  ingredients:
    {
      bitter-gourd: 15,
      plantain: 25,
      sweet-potato: 20,
      brinjal: 20,
      drumstick: 15,
      toned-milk: 25,
      poppy-seeds: 3,
      mustard-oil: 5,
    }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Begun bhaja
  ingredients: { brinjal: 70, rice-flour: 2 }
  absorbedFat: { mustard-oil: 7 }
  cookedGrams: 52
  servings: { piece: 52 }
  popularity: 2
  aliases: [baingan fry, brinjal fry]

- name: Beguni
  ingredients: { brinjal: 22, besan: 11 }
  absorbedFat: { oil: 6 }
  cookedGrams: 40
  servings: { piece: 40 }
  popularity: 3
  aliases: [baingan pakora]

- name: Chorchori
  ingredients: { pumpkin: 55, potato: 40, brinjal: 35, spinach: 40, mustard-oil: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Dhokar dalna
  ingredients: { chana: 28, potato: 20, onion-tomato-masala: 30 }
  absorbedFat: { oil: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Chanar dalna
  ingredients: { chhena: 50, potato: 25, onion-tomato-masala: 35 }
  absorbedFat: { oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Potoler dorma
  ingredients: { parwal: 70, chhena: 25, onion-tomato-masala: 35, mustard-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Radhaballabhi
  ingredients: { maida: 26, urad: 8 }
  absorbedFat: { oil: 8 }
  cookedGrams: 52
  servings: { piece: 52 }
  popularity: 3

- name: Mughlai paratha
  ingredients: { maida: 55, egg: 50, chicken-keema: 35, onion: 15 }
  absorbedFat: { oil: 18 }
  cookedGrams: 175
  servings: { paratha: 175 }
  popularity: 3

- name: Vegetable chop
  ingredients: { beetroot: 22, boiled-potato: 22, peanuts: 3, breadcrumbs: 8 }
  absorbedFat: { oil: 6 }
  cookedGrams: 60
  servings: { piece: 60 }
  popularity: 3

- name: Kolkata fish fry
  ingredients: { white-fish: 65, egg: 10, breadcrumbs: 18 }
  absorbedFat: { oil: 10 }
  cookedGrams: 95
  servings: { piece: 95 }
  popularity: 3
  aliases: [fish cutlet]

- name: Litti
  ingredients: { atta: 28, sattu: 14, onion: 5, mustard-oil: 2, ghee: 3 }
  cookedGrams: 65
  servings: { litti: 65 }
  popularity: 2
  aliases: [लिट्टी]

- name: Chokha
  ingredients: { brinjal: 85, boiled-potato: 50, tomato: 30, onion: 12, mustard-oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [baingan chokha, चोखा]

- name: Aloo chokha
  ingredients: { boiled-potato: 132, onion: 14, mustard-oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [aloo bharta, aloo pitika, aloo sheddho, आलू चोखा]

- name: Litti chokha
  ingredients: { litti: 130, chokha: 120 }
  cookedGrams: 250
  servings: { plate: 250 }
  popularity: 2
  aliases: [लिट्टी चोखा]

- name: Dahi chura
  ingredients: { flattened-rice: 45, curd: 130, jaggery: 15 }
  cookedGrams: 220
  servings: { bowl: 220 }
  popularity: 3
  aliases: [chuda dahi, दही चूड़ा]

- name: Champaran mutton
  ingredients: { mutton: 105, onion: 55, garlic: 6, mustard-oil: 11, spice-mix: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [ahuna mutton]

- name: Dal pitha
  ingredients: { rice-flour: 20, chana: 8 }
  cookedGrams: 55
  servings: { piece: 55 }
  popularity: 3
  aliases: [fara, दाल पीठा]

- name: Dhuska
  ingredients: { rice: 16, chana: 8 }
  absorbedFat: { oil: 6 }
  cookedGrams: 48
  servings: { piece: 48 }
  popularity: 3
  aliases: [धुस्का]

- name: Santula
  ingredients: { pumpkin: 45, potato: 35, brinjal: 35, beans: 25, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Macha besara
  ingredients: { carp: 78, mustard-seed: 6, tomato: 20, mustard-oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Chakuli pitha
  ingredients: { idli-batter: 65, oil: 2 }
  cookedGrams: 62
  servings: { piece: 62 }
  popularity: 3

- name: Dahibara aloodum
  ingredients: { medu-vada: 70, curd: 80, dum-aloo: 60, ghugni: 40 }
  cookedGrams: 250
  servings: { plate: 250 }
  popularity: 3

- name: Labra
  ingredients:
    { pumpkin: 45, sweet-potato: 30, brinjal: 30, radish: 25, cabbage: 25, mustard-oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Jhinge posto
  ingredients: { ridge-gourd: 175, poppy-seeds: 13, mustard-oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Muri ghonto
  ingredients: { carp: 45, rice: 22, potato: 20, mustard-oil: 7, spice-mix: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
