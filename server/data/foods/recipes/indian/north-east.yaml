# Dishes of Assam, Manipur, Meghalaya, Mizoram, Nagaland, Tripura, Arunachal Pradesh and Sikkim.

- name: Masor tenga
  ingredients: { carp: 68, tomato: 50, lemon: 6, mustard-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Assamese sour fish curry]

- name: Khar
  ingredients: { bottle-gourd: 140, masoor: 6, mustard-oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Xaak bhaji
  ingredients: { mustard-greens: 110, spinach: 80, garlic: 4, mustard-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Duck curry
  ingredients: { duck: 85, ash-gourd: 45, onion: 20, mustard-oil: 7, spice-mix: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [haah kumura]

- name: Til pitha
  ingredients: { sticky-rice: 16, sesame: 6, jaggery: 7 }
  cookedGrams: 32
  servings: { piece: 32 }
  popularity: 3

- name: Eromba
  ingredients: { boiled-potato: 90, bamboo-shoot: 30, dried-fish: 6, chilli: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [iromba]

- name: Kangshoi
  ingredients: { cabbage: 40, potato: 30, beans: 25, dried-fish: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [chamthong]

- name: Singju
  ingredients: { cabbage: 70, lotus-root: 20, sesame: 5, sattu: 6 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Ooti
  ingredients: { dried-peas: 32, rice: 4, bamboo-shoot: 10, mustard-oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Chak-hao kheer
  ingredients: { raw-brown-rice: 14, whole-milk: 150, sugar: 14 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [black rice kheer]

- name: Jadoh
  ingredients: { rice: 62, pork: 70, onion: 20, oil: 5 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Dohneiiong
  ingredients: { pork: 100, sesame: 9, onion: 25, mustard-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [pork with black sesame]

- name: Doh khleh
  ingredients: { pork: 160, onion: 35, ginger: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [Khasi pork salad]

- name: Pumaloi
  ingredients: { rice-flour: 50 }
  cookedGrams: 100
  servings: { piece: 100 }
  popularity: 3

- name: Pork with bamboo shoot
  ingredients: { pork: 110, bamboo-shoot: 40, chilli: 5, ginger-garlic-paste: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Naga pork curry]

- name: Smoked pork with axone
  ingredients: { pork: 120, natto: 15, tomato: 20, chilli: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [akhuni pork]

- name: Galho
  ingredients: { rice: 38, mustard-greens: 50, pork: 30 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3

- name: Bai
  ingredients: { mustard-greens: 50, beans: 30, potato: 25, bamboo-shoot: 15, rice: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Mizo vegetable stew]

- name: Sawhchiar
  ingredients: { rice: 38, chicken: 60, onion: 10 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3

- name: Chakhwi
  ingredients: { bamboo-shoot: 55, raw-jackfruit: 30, pork: 30, rice-flour: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Mosdeng
  ingredients: { tomato: 100, chilli: 10, onion: 15, dried-fish: 5 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 3

- name: Veg thukpa
  ingredients: { pasta: 42, mixed-vegetables: 60, cabbage: 25, oil: 5, soy-sauce: 5 }
  cookedGrams: 350
  servings: { bowl: 350 }
  popularity: 2
  aliases: [thukpa, थुकपा]

- name: Chicken thukpa
  ingredients: { pasta: 42, chicken: 60, mixed-vegetables: 45, oil: 5, soy-sauce: 5 }
  cookedGrams: 350
  servings: { bowl: 350 }
  popularity: 3

- name: Phagshapa
  ingredients: { pork: 95, radish: 55, chilli: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Gundruk soup
  ingredients: { mustard-greens: 90, potato: 30, tomato: 25, mustard-oil: 4 }
  cookedGrams: 250
  servings: { bowl: 250, cup: 150 }
  popularity: 3

- name: Sel roti
  ingredients: { rice: 30, sugar: 8, ghee: 2 }
  absorbedFat: { oil: 7 }
  cookedGrams: 58
  servings: { piece: 58 }
  popularity: 3

- name: Tingmo
  ingredients: { maida: 42, oil: 2, yeast: 0.5 }
  cookedGrams: 70
  servings: { piece: 70 }
  popularity: 3

- name: Zan
  ingredients: { ragi-flour: 42, spinach: 40, butter: 4 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3
