# Home breakfasts, light snacks and namkeen.

- name: Besan chilla
  ingredients: { besan: 32, onion: 15, tomato: 15, oil: 4 }
  cookedGrams: 85
  servings: { chilla: 85 }
  popularity: 1
  aliases: [chilla, cheela, besan puda, बेसन चीला]

- name: Moong dal chilla
  ingredients: { moong: 32, onion: 10, oil: 4 }
  cookedGrams: 85
  servings: { chilla: 85 }
  popularity: 1
  aliases: [मूंग दाल चीला]

- name: Oats chilla
  ingredients: { oats: 22, besan: 10, mixed-vegetables: 20, curd: 12, oil: 4 }
  cookedGrams: 90
  servings: { chilla: 90 }
  popularity: 2

- name: Sooji chilla
  ingredients: { semolina: 30, curd: 20, mixed-vegetables: 20, oil: 4 }
  cookedGrams: 95
  servings: { chilla: 95 }
  popularity: 3

- name: Paneer chilla
  ingredients: { moong-dal-chilla: 85, paneer: 30 }
  cookedGrams: 115
  servings: { chilla: 115 }
  popularity: 3

- name: Vegetable daliya
  ingredients: { bulgur: 45, mixed-vegetables: 55, oil-tempering: 6 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 1
  aliases: [dalia, namkeen daliya, broken wheat upma, दलिया]

- name: Milk daliya
  ingredients: { bulgur: 28, toned-milk: 180, sugar: 10 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [meetha daliya, sweet dalia, broken wheat porridge]

- name: Masala oats
  ingredients: { oats: 40, mixed-vegetables: 45, tomato: 20, oil-tempering: 4 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 1
  aliases: [savoury oats, मसाला ओट्स]

- name: Ragi porridge
  ingredients: { ragi-flour: 24, toned-milk: 130, jaggery: 12 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [ragi malt, ragi java, ragi kanji]

- name: Bread upma
  ingredients: { bread: 75, onion-tomato-masala: 40, oil-tempering: 4 }
  cookedGrams: 130
  servings: { plate: 130 }
  popularity: 3

- name: Sprouts salad
  ingredients: { moong: 36, salad-vegetables: 55, lemon: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [sprouts chaat, moong chaat, अंकुरित सलाद]

- name: Roasted makhana
  ingredients: { makhana: 27, ghee: 3 }
  cookedGrams: 30
  servings: { bowl: 30, katori: 18 }
  popularity: 1
  aliases: [masala makhana, भुना मखाना]

- name: Masala peanuts
  ingredients: { peanuts: 21, besan: 6, spice-mix: 0.5 }
  absorbedFat: { oil: 3 }
  cookedGrams: 30
  servings: { handful: 30, katori: 90 }
  popularity: 2
  aliases: [sing bhujia]

- name: Sev
  ingredients: { besan: 20, spice-mix: 0.3 }
  absorbedFat: { oil: 10.5 }
  cookedGrams: 30
  servings: { handful: 30, tablespoon: 8, katori: 50 }
  popularity: 2
  aliases: [omapodi, सेव]

- name: Aloo bhujia
  ingredients: { besan: 11, boiled-potato: 18, cornflour: 3 }
  absorbedFat: { oil: 12 }
  cookedGrams: 30
  servings: { handful: 30, tablespoon: 8, katori: 50 }
  popularity: 2
  aliases: [bhujia, भुजिया]

- name: Namkeen mixture
  ingredients: { sev: 15, peanuts: 5, flattened-rice: 5, chana: 2 }
  absorbedFat: { oil: 3 }
  cookedGrams: 30
  servings: { handful: 30, katori: 55 }
  popularity: 1
  aliases: [namkeen, mixture, farsan, chanachur, नमकीन]

- name: Poha chivda
  ingredients: { flattened-rice: 19, peanuts: 5, roasted-chana: 2, sugar: 1, oil-tempering: 4 }
  cookedGrams: 30
  servings: { handful: 30, katori: 45 }
  popularity: 2
  aliases: [chivda, chiwda]

- name: Fried moong dal
  ingredients: { moong: 26 }
  absorbedFat: { oil: 6 }
  cookedGrams: 30
  servings: { handful: 30, katori: 80 }
  popularity: 3
  aliases: [moong dal namkeen]

- name: Chana jor garam
  ingredients: { chana: 27, spice-mix: 1 }
  absorbedFat: { oil: 3 }
  cookedGrams: 30
  servings: { handful: 30, katori: 50 }
  popularity: 3

- name: Mathri
  ingredients: { maida: 11, semolina: 1, ghee: 2 }
  absorbedFat: { oil: 3 }
  cookedGrams: 16
  servings: { piece: 16 }
  popularity: 2
  aliases: [मठरी]

- name: Namak pare
  ingredients: { maida: 21, oil: 3 }
  absorbedFat: { oil: 6 }
  cookedGrams: 30
  servings: { handful: 30, katori: 55 }
  popularity: 2
  aliases: [nimki, नमक पारे]

- name: Murukku
  ingredients: { rice-flour: 11, urad: 3, butter: 0.7 }
  absorbedFat: { oil: 5 }
  cookedGrams: 19
  servings: { piece: 19 }
  popularity: 2
  aliases: [chakli, chakri, चकली]

- name: Thattai
  ingredients: { rice-flour: 8, chana: 1.5 }
  absorbedFat: { oil: 3 }
  cookedGrams: 12
  servings: { piece: 12 }
  popularity: 3
  aliases: [nippattu, chekkalu]

- name: Ribbon pakoda
  ingredients: { rice-flour: 13, besan: 8 }
  absorbedFat: { oil: 9.5 }
  cookedGrams: 30
  servings: { handful: 30 }
  popularity: 3

- name: Kerala banana chips
  ingredients: { plantain: 55 }
  absorbedFat: { coconut-oil: 9 }
  cookedGrams: 30
  servings: { handful: 30, katori: 50 }
  popularity: 2
  aliases: [nendran chips, upperi]

- name: Pazham pori
  ingredients: { plantain: 50, maida: 12, sugar: 3 }
  absorbedFat: { coconut-oil: 6 }
  cookedGrams: 70
  servings: { piece: 70 }
  popularity: 3
  aliases: [banana fritter, ethakka appam]

- name: Roasted papad
  ingredients: { papad: 12 }
  cookedGrams: 11
  servings: { papad: 11 }
  popularity: 1
  aliases: [papadum, पापड़]

- name: Fried papad
  ingredients: { papad: 10 }
  absorbedFat: { oil: 3 }
  cookedGrams: 12
  servings: { papad: 12 }
  popularity: 2
  aliases: [appalam, pappadam]

- name: Masala papad
  ingredients: { fried-papad: 15, onion: 18, tomato: 18 }
  cookedGrams: 51
  servings: { papad: 51 }
  popularity: 2

- name: Khari biscuit
  ingredients: { maida: 6, shortening: 3.7 }
  cookedGrams: 10
  servings: { piece: 10 }
  popularity: 3
  aliases: [khari]

- name: Marie biscuit
  ingredients: { maida: 3.8, sugar: 1.1, shortening: 0.6 }
  cookedGrams: 5.2
  servings: { biscuit: 5.2 }
  popularity: 1
  aliases: [tea biscuit]

- name: Glucose biscuit
  ingredients: { maida: 3.3, sugar: 1.3, shortening: 0.7 }
  cookedGrams: 5.1
  servings: { biscuit: 5.1 }
  popularity: 1

- name: Nankhatai
  ingredients: { maida: 7, besan: 3, ghee: 5, sugar: 5 }
  cookedGrams: 19.5
  servings: { piece: 19.5 }
  popularity: 3
  aliases: [नानखटाई]

- name: Moonglet
  ingredients: { moong: 50, mixed-vegetables: 35, onion: 15, butter: 9 }
  cookedGrams: 160
  servings: { piece: 160 }
  popularity: 3

- name: Rava uttapam
  ingredients: { semolina: 35, curd: 25, onion: 18, tomato: 12, oil: 5 }
  cookedGrams: 120
  servings: { uttapam: 120 }
  popularity: 3

- name: Ragi chilla
  ingredients: { ragi-flour: 26, besan: 6, mixed-vegetables: 20, curd: 10, oil: 4 }
  cookedGrams: 90
  servings: { chilla: 90 }
  popularity: 3

- name: Masala murmura
  ingredients: { puffed-rice: 23, peanuts: 4, oil-tempering: 3 }
  cookedGrams: 30
  servings: { bowl: 30 }
  popularity: 2
  aliases: [bhadang, roasted murmura]

- name: Gur chana
  ingredients: { roasted-chana: 20, jaggery: 10 }
  cookedGrams: 30
  servings: { handful: 30 }
  popularity: 2
  aliases: [गुड़ चना]

- name: Soya sticks
  ingredients: { soy-flour: 6, rice-flour: 15 }
  absorbedFat: { oil: 9 }
  cookedGrams: 30
  servings: { handful: 30 }
  popularity: 3

- name: Digestive biscuit
  ingredients: { maida: 45, atta: 17, shortening: 20, sugar: 18 }
  cookedGrams: 96
  servings: { biscuit: 12 }
  popularity: 2
  aliases: [digestives]

- name: Masala corn puffs
  ingredients: { maize-flour: 28, rice-flour: 32, besan: 6, chilli-powder: 2 }
  absorbedFat: { oil: 34 }
  cookedGrams: 97
  servings: { small packet: 35, handful: 20 }
  popularity: 2
  aliases: [kurkure]

- name: Mixed seeds
  ingredients: { flaxseed: 25, melon-seeds: 25, sesame: 25, chia: 25 }
  cookedGrams: 100
  servings: { tablespoon: 10, handful: 25 }
  popularity: 2
  aliases: [seed mix]

- name: Mukhwas
  ingredients: { fennel: 55, sesame: 20, sugar: 25 }
  cookedGrams: 100
  servings: { teaspoon: 3 }
  popularity: 3
  aliases: [मुखवास]

- name: Besan toast
  ingredients: { bread: 28, besan: 15, onion: 12, tomato: 8, oil: 4 }
  cookedGrams: 72
  servings: { slice: 72 }
  popularity: 3
