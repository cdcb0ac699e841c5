# Chaat, rolls, momos and fried snacks.

- name: Samosa
  ingredients: { maida: 20, oil: 3, potato-filling: 38, peas: 5 }
  absorbedFat: { oil: 8 }
  cookedGrams: 70
  servings: { samosa: 70, mini samosa: 25 }
  popularity: 1
  aliases: [aloo samosa, singara, समोसा]

- name: Chicken samosa
  ingredients: { maida: 16, chicken-keema: 28 }
  absorbedFat: { oil: 7 }
  cookedGrams: 50
  servings: { samosa: 50 }
  popularity: 3
  aliases: [keema samosa]

- name: Samosa chaat
  ingredients:
    { samosa: 70, chana-masala: 70, curd: 40, tamarind-chutney: 15, green-chutney: 10, sev: 8 }
  cookedGrams: 213
  servings: { plate: 213 }
  popularity: 2
  aliases: [समोसा चाट]

- name: Kachori
  ingredients: { maida: 24, moong: 8, oil: 5, spice-mix: 1 }
  absorbedFat: { oil: 8 }
  cookedGrams: 52
  servings: { kachori: 52 }
  popularity: 1
  aliases: [khasta kachori, dal kachori, कचौरी]

- name: Pyaz kachori
  ingredients: { maida: 34, onion: 30, boiled-potato: 18, oil: 7 }
  absorbedFat: { oil: 11 }
  cookedGrams: 95
  servings: { kachori: 95 }
  popularity: 2
  aliases: [onion kachori, प्याज़ कचौरी]

- name: Raj kachori
  ingredients:
    {
      semolina: 22,
      maida: 10,
      boiled-potato: 40,
      cooked-chickpeas: 25,
      curd: 90,
      tamarind-chutney: 25,
      sev: 12,
    }
  absorbedFat: { oil: 12 }
  cookedGrams: 236
  servings: { plate: 236 }
  popularity: 3
  aliases: [राज कचौरी]

- name: Pani puri
  ingredients:
    { semolina: 20, boiled-potato: 45, cooked-chickpeas: 15, tamarind-chutney: 15, mint: 3 }
  absorbedFat: { oil: 7 }
  cookedGrams: 180
  servings: { plate: 180, piece: 30 }
  popularity: 1
  aliases: [golgappa, gol gappe, puchka, gupchup, पानी पूरी, गोलगप्पे]

- name: Sev puri
  ingredients:
    { papdi: 32, boiled-potato: 45, onion: 15, tamarind-chutney: 15, green-chutney: 10, sev: 15 }
  cookedGrams: 132
  servings: { plate: 132, piece: 22 }
  popularity: 2
  aliases: [सेव पूरी]

- name: Dahi puri
  ingredients:
    { papdi: 25, boiled-potato: 45, curd: 80, tamarind-chutney: 18, green-chutney: 8, sev: 10 }
  cookedGrams: 186
  servings: { plate: 186, piece: 31 }
  popularity: 2
  aliases: [दही पूरी]

- name: Bhel puri
  ingredients:
    {
      puffed-rice: 28,
      sev: 15,
      papdi: 8,
      boiled-potato: 25,
      onion: 20,
      tomato: 18,
      tamarind-chutney: 18,
      green-chutney: 8,
    }
  cookedGrams: 140
  servings: { plate: 140, katori: 70 }
  popularity: 1
  aliases: [bhel, भेल पूरी]

- name: Jhal muri
  ingredients:
    {
      puffed-rice: 30,
      peanuts: 8,
      onion: 15,
      boiled-potato: 15,
      namkeen-mixture: 8,
      mustard-oil: 4,
    }
  cookedGrams: 80
  servings: { cone: 80 }
  popularity: 2
  aliases: [churumuri, sukha bhel, झाल मुड़ी]

- name: Papdi
  ingredients: { maida: 21, oil: 2 }
  absorbedFat: { oil: 7 }
  cookedGrams: 30
  servings: { handful: 30, piece: 5 }
  popularity: 3
  aliases: [papri]

- name: Papdi chaat
  ingredients:
    {
      papdi: 35,
      boiled-potato: 35,
      cooked-chickpeas: 20,
      curd: 70,
      tamarind-chutney: 18,
      green-chutney: 8,
      sev: 6,
    }
  cookedGrams: 192
  servings: { plate: 192 }
  popularity: 2
  aliases: [chaat, पापड़ी चाट]

- name: Aloo tikki
  ingredients: { boiled-potato: 55, cornflour: 4, peas: 4, spice-mix: 1 }
  absorbedFat: { oil: 5 }
  cookedGrams: 62
  servings: { tikki: 62 }
  popularity: 1
  aliases: [potato patty, आलू टिक्की]

- name: Aloo tikki chaat
  ingredients: { aloo-tikki: 124, curd: 50, tamarind-chutney: 18, green-chutney: 10, sev: 6 }
  cookedGrams: 208
  servings: { plate: 208 }
  popularity: 2

- name: Aloo chaat
  ingredients: { potato: 170, tamarind-chutney: 12, green-chutney: 10 }
  absorbedFat: { oil: 10 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 2
  aliases: [आलू चाट]

- name: Chana chaat
  ingredients: { cooked-chickpeas: 100, salad-vegetables: 45, lemon: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [chickpea salad, चना चाट]

- name: Fruit chaat
  ingredients: { apple: 40, banana: 40, papaya: 30, guava: 20, pomegranate: 17, lemon: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [फ्रूट चाट]

- name: Shakarkandi chaat
  ingredients: { sweet-potato: 155, lemon: 6, spice-mix: 1 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [sweet potato chaat, शकरकंदी चाट]

- name: Peanut chaat
  ingredients: { peanuts: 40, salad-vegetables: 55, lemon: 5 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Dahi vada
  ingredients: { urad: 26, curd: 100, tamarind-chutney: 15, sugar: 3 }
  absorbedFat: { oil: 6 }
  cookedGrams: 190
  servings: { plate: 190, piece: 95 }
  popularity: 1
  aliases: [dahi bhalla, thayir vadai, दही वड़ा]

- name: Ragda pattice
  ingredients: { aloo-tikki: 110, ghugni: 120, tamarind-chutney: 15, onion: 10, sev: 6 }
  cookedGrams: 261
  servings: { plate: 261 }
  popularity: 2
  aliases: [रगड़ा पैटीस]

- name: Batata vada
  ingredients: { potato-filling: 42, besan: 10 }
  absorbedFat: { oil: 5 }
  cookedGrams: 58
  servings: { vada: 58 }
  popularity: 2
  aliases: [aloo bonda, bonda, aloo chop, बटाटा वड़ा]

- name: Vada pav
  ingredients: { batata-vada: 65, pav: 42, green-chutney: 8, garlic-chutney: 5 }
  cookedGrams: 120
  servings: { piece: 120 }
  popularity: 1
  aliases: [wada pao, वड़ा पाव]

- name: Pav bhaji
  ingredients:
    {
      boiled-potato: 75,
      mixed-vegetables: 50,
      capsicum: 15,
      onion-tomato-masala: 40,
      butter: 16,
      pav: 80,
    }
  cookedGrams: 290
  servings: { plate: 290 }
  popularity: 1
  aliases: [पाव भाजी]

- name: Bhaji without pav
  ingredients:
    { boiled-potato: 55, mixed-vegetables: 38, capsicum: 12, onion-tomato-masala: 30, butter: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Dabeli
  ingredients: { pav: 42, potato-filling: 45, peanuts: 8, tamarind-chutney: 10, sev: 5, butter: 5 }
  cookedGrams: 115
  servings: { piece: 115 }
  popularity: 2
  aliases: [दाबेली]

- name: Keema pav
  ingredients: { mutton-keema: 150, pav: 80, butter: 5 }
  cookedGrams: 235
  servings: { plate: 235 }
  popularity: 3

- name: Bun maska
  ingredients: { bun: 55, butter: 14 }
  cookedGrams: 69
  servings: { piece: 69 }
  popularity: 2
  aliases: [बन मस्का]

- name: Chole bhature
  ingredients: { chana-masala: 180, bhatura: 150 }
  cookedGrams: 330
  servings: { plate: 330 }
  popularity: 1
  aliases: [chana bhatura, छोले भटूरे]

- name: Chole kulche
  ingredients: { ghugni: 170, kulcha: 130 }
  cookedGrams: 300
  servings: { plate: 300 }
  popularity: 2
  aliases: [matar kulcha, छोले कुलचे]

- name: Puri bhaji
  ingredients: { puri: 100, aloo-sabzi: 150 }
  cookedGrams: 250
  servings: { plate: 250 }
  popularity: 1
  aliases: [aloo puri, poori masala, पूरी भाजी]

- name: Mixed vegetable pakora
  ingredients: { besan: 36, onion: 25, potato: 25, spinach: 10, spice-mix: 1 }
  absorbedFat: { oil: 15 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 1
  aliases: [pakora, pakoda, bhajiya, पकोड़ा]

- name: Onion pakora
  ingredients: { besan: 36, onion: 70, rice-flour: 4 }
  absorbedFat: { oil: 17 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 1
  aliases: [kanda bhaji, onion bhaji, pyaz pakoda, प्याज़ पकोड़ा]

- name: Aloo pakora
  ingredients: { besan: 28, potato: 70 }
  absorbedFat: { oil: 14 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 2
  aliases: [potato bajji, आलू पकोड़ा]

- name: Paneer pakora
  ingredients: { paneer: 22, besan: 8 }
  absorbedFat: { oil: 4 }
  cookedGrams: 38
  servings: { piece: 38, plate: 152 }
  popularity: 2
  aliases: [पनीर पकोड़ा]

- name: Palak pakora
  ingredients: { besan: 40, spinach: 55 }
  absorbedFat: { oil: 18 }
  cookedGrams: 100
  servings: { plate: 100, piece: 17 }
  popularity: 3

- name: Gobi pakora
  ingredients: { besan: 30, cauliflower: 70 }
  absorbedFat: { oil: 15 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 3

- name: Bread pakora
  ingredients: { bread: 28, potato-filling: 30, besan: 18 }
  absorbedFat: { oil: 11 }
  cookedGrams: 98
  servings: { piece: 98 }
  popularity: 2
  aliases: [ब्रेड पकोड़ा]

- name: Mirchi bajji
  ingredients: { chilli: 25, besan: 15 }
  absorbedFat: { oil: 7 }
  cookedGrams: 55
  servings: { piece: 55 }
  popularity: 2
  aliases: [bajji]

- name: Moong dal pakora
  ingredients: { moong: 42, onion: 12 }
  absorbedFat: { oil: 14 }
  cookedGrams: 100
  servings: { plate: 100, piece: 17 }
  popularity: 3
  aliases: [mangode]

- name: Chicken pakora
  ingredients: { chicken: 85, besan: 20, spice-mix: 2 }
  absorbedFat: { oil: 11 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 3

- name: Aloo bread roll
  ingredients: { bread: 28, potato-filling: 40 }
  absorbedFat: { oil: 9 }
  cookedGrams: 75
  servings: { piece: 75 }
  popularity: 3
  aliases: [ब्रेड रोल]

- name: Veg cutlet
  ingredients: { boiled-potato: 30, mixed-vegetables: 18, breadcrumbs: 8 }
  absorbedFat: { oil: 5 }
  cookedGrams: 58
  servings: { piece: 58 }
  popularity: 2
  aliases: [cutlet, कटलेट]

- name: Chicken cutlet
  ingredients: { chicken-mince: 35, boiled-potato: 15, egg: 5, breadcrumbs: 8 }
  absorbedFat: { oil: 5 }
  cookedGrams: 60
  servings: { piece: 60 }
  popularity: 3

- name: Veg puff
  ingredients: { puff-pastry: 42, potato-filling: 35 }
  cookedGrams: 70
  servings: { piece: 70 }
  popularity: 2
  aliases: [aloo patties, veg patties]

- name: Egg puff
  ingredients: { puff-pastry: 42, boiled-egg: 25, onion-tomato-masala: 15 }
  cookedGrams: 75
  servings: { piece: 75 }
  popularity: 2

- name: Chicken puff
  ingredients: { puff-pastry: 42, chicken-keema: 35 }
  cookedGrams: 70
  servings: { piece: 70 }
  popularity: 3

- name: Paneer kathi roll
  ingredients: { maida: 45, oil: 8, paneer-tikka: 70, onion: 20, green-chutney: 10 }
  cookedGrams: 170
  servings: { roll: 170 }
  popularity: 2
  aliases: [kathi roll, paneer roll, paneer frankie, काठी रोल]

- name: Chicken kathi roll
  ingredients: { maida: 45, oil: 8, egg: 25, chicken-tikka: 70, onion: 20, green-chutney: 10 }
  cookedGrams: 190
  servings: { roll: 190 }
  popularity: 2
  aliases: [chicken roll, chicken frankie, चिकन रोल]

- name: Egg roll
  ingredients: { maida: 45, oil: 10, egg: 50, salad-vegetables: 30, ketchup: 8 }
  cookedGrams: 155
  servings: { roll: 155 }
  popularity: 2
  aliases: [anda roll, एग रोल]

- name: Veg frankie
  ingredients: { maida: 42, oil: 7, potato-filling: 65, cabbage: 15, onion: 12, ketchup: 8 }
  cookedGrams: 165
  servings: { roll: 165 }
  popularity: 2
  aliases: [veg roll, aloo roll]

- name: Veg momos
  ingredients: { maida: 60, cabbage: 65, carrot: 25, onion: 20, oil: 5 }
  cookedGrams: 180
  servings: { plate: 180, piece: 30 }
  popularity: 1
  aliases: [momos, momo, steamed dumplings, मोमोज]

- name: Chicken momos
  ingredients: { maida: 60, chicken-mince: 80, onion: 25, oil: 3 }
  cookedGrams: 190
  servings: { plate: 190, piece: 32 }
  popularity: 1
  aliases: [chicken dumplings, चिकन मोमोज]

- name: Paneer momos
  ingredients: { maida: 60, paneer: 55, cabbage: 30, onion: 15, oil: 2 }
  cookedGrams: 185
  servings: { plate: 185, piece: 31 }
  popularity: 2

- name: Fried veg momos
  ingredients: { veg-momos: 180 }
  absorbedFat: { oil: 15 }
  cookedGrams: 165
  servings: { plate: 165, piece: 28 }
  popularity: 2
  aliases: [fried momos]

- name: Pork momos
  ingredients: { maida: 60, pork: 80, onion: 25 }
  cookedGrams: 190
  servings: { plate: 190, piece: 32 }
  popularity: 3

- name: Bombay sandwich
  ingredients: { bread: 56, boiled-potato: 35, salad-vegetables: 45, green-chutney: 12, butter: 8 }
  cookedGrams: 156
  servings: { sandwich: 156 }
  popularity: 2
  aliases: [chutney sandwich]

- name: Aloo toast sandwich
  ingredients: { bread: 56, potato-filling: 60, butter: 8 }
  cookedGrams: 118
  servings: { sandwich: 118 }
  popularity: 2
  aliases: [masala toast, aloo sandwich]

- name: Bread omelette
  ingredients: { bread: 56, masala-omelette: 120, butter: 3 }
  cookedGrams: 179
  servings: { plate: 179 }
  popularity: 1
  aliases: [ब्रेड ऑमलेट]

- name: Bhutta
  ingredients: { sweetcorn: 100, lemon: 3, butter: 1 }
  cookedGrams: 95
  servings: { cob: 95 }
  popularity: 2
  aliases: [roasted corn on the cob, भुट्टा]

- name: Masala corn
  ingredients: { sweetcorn: 140, butter: 5, lemon: 4, spice-mix: 1 }
  cookedGrams: 150
  servings: { cup: 150 }
  popularity: 2
  aliases: [corn chaat]

- name: Ram laddu
  ingredients: { moong: 32, chana: 10, radish: 35, green-chutney: 15 }
  absorbedFat: { oil: 14 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Mirchi vada
  ingredients: { chilli: 22, potato-filling: 40, besan: 17 }
  absorbedFat: { oil: 9 }
  cookedGrams: 90
  servings: { piece: 90 }
  popularity: 3
  aliases: [मिर्ची वड़ा]

- name: Masala puri
  ingredients: { papdi: 28, ghugni: 120, onion: 18, tamarind-chutney: 12, sev: 10 }
  cookedGrams: 188
  servings: { plate: 188 }
  popularity: 3

- name: Masala pav
  ingredients: { pav: 42, onion-tomato-masala: 35, butter: 7 }
  cookedGrams: 80
  servings: { piece: 80 }
  popularity: 3

- name: Tandoori momos
  ingredients: { veg-momos: 180, hung-curd: 25, butter: 8, spice-mix: 2 }
  cookedGrams: 190
  servings: { plate: 190, piece: 32 }
  popularity: 3

- name: Baked samosa
  ingredients: { atta: 20, oil: 4, potato-filling: 38, peas: 5 }
  cookedGrams: 62
  servings: { samosa: 62 }
  popularity: 3
