# Dishes eaten on fasting days.

- name: Sabudana khichdi
  ingredients: { sago: 55, peanuts: 18, boiled-potato: 35, ghee: 8, sugar: 2 }
  cookedGrams: 180
  servings: { plate: 180, katori: 150 }
  popularity: 1
  aliases: [sago khichdi, साबूदाना खिचड़ी]

- name: Sabudana vada
  ingredients: { sago: 13, boiled-potato: 18, peanuts: 5 }
  absorbedFat: { oil: 6 }
  cookedGrams: 48
  servings: { vada: 48 }
  popularity: 2
  aliases: [साबूदाना वड़ा]

- name: Sabudana kheer
  ingredients: { sago: 13, whole-milk: 135, sugar: 13 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [javvarisi payasam, साबूदाना खीर]

- name: Sabudana thalipeeth
  ingredients: { sago: 22, boiled-potato: 30, peanuts: 8, ghee: 5 }
  cookedGrams: 80
  servings: { piece: 80 }
  popularity: 3

- name: Kuttu puri
  ingredients: { buckwheat-flour: 16, boiled-potato: 8 }
  absorbedFat: { oil: 5 }
  cookedGrams: 32
  servings: { puri: 32 }
  popularity: 3
  aliases: [कुट्टू पूरी]

- name: Kuttu roti
  ingredients: { buckwheat-flour: 30, boiled-potato: 15, ghee: 3 }
  cookedGrams: 60
  servings: { roti: 60 }
  popularity: 2
  aliases: [kuttu paratha, buckwheat roti, कुट्टू की रोटी]

- name: Kuttu pakora
  ingredients: { buckwheat-flour: 28, potato: 65 }
  absorbedFat: { oil: 14 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 3

- name: Rajgira paratha
  ingredients: { amaranth: 32, boiled-potato: 18, ghee: 5 }
  cookedGrams: 65
  servings: { paratha: 65 }
  popularity: 3
  aliases: [rajgira roti, amaranth roti]

- name: Rajgira laddu
  ingredients: { amaranth: 9, jaggery: 7 }
  cookedGrams: 16
  servings: { laddu: 16 }
  popularity: 3

- name: Samak khichdi
  ingredients: { samak: 48, potato: 35, peanuts: 7, ghee: 7 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [vrat ke chawal, samak pulao]

- name: Singhara halwa
  ingredients: { singhara-flour: 20, ghee: 12, sugar: 20 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Vrat wale aloo
  ingredients: { boiled-potato: 135, peanuts: 8, ghee: 7, cumin: 1 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [farali aloo, व्रत के आलू]

- name: Makhana kheer
  ingredients: { makhana: 10, whole-milk: 160, sugar: 12, ghee: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [मखाना खीर]

- name: Farali chivda
  ingredients: { potato: 60, peanuts: 6, sugar: 1.5 }
  absorbedFat: { oil: 8 }
  cookedGrams: 30
  servings: { handful: 30 }
  popularity: 3
