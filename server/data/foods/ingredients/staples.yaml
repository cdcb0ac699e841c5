# Ingredients that USDA SR28 lacks. Each is an estimate from USDA rows, not an analysis.

- name: Paneer
  source: 'Proxy: USDA 01228 queso fresco, a fresh pressed whole-milk cheese.'
  ingredients: { queso: 100 }
  cookedGrams: 100
  servings: { serving: 100, cube: 15, katori: 120 }
  popularity: 1
  aliases: [Indian cottage cheese, panir, raw paneer, पनीर]

- name: Low-fat paneer
  source: 'Blend of USDA 01228 queso fresco and 01014 nonfat dry curd, pressed to about 11% fat.'
  ingredients: { queso: 45, dry-curd: 75 }
  cookedGrams: 100
  servings: { serving: 100, cube: 15 }
  popularity: 2
  aliases: [light paneer]

- name: Chhena
  source: USDA 01228 queso fresco at the higher moisture of unpressed curd.
  ingredients: { queso: 82 }
  cookedGrams: 100
  servings: { serving: 100, tablespoon: 15 }
  popularity: 3
  aliases: [chenna, छेना]

- name: Khoa
  source: 'USDA 01108 buffalo milk, evaporated to a quarter of its weight.'
  ingredients: { buffalo-milk: 400 }
  cookedGrams: 100
  servings: { tablespoon: 20, small katori: 100 }
  popularity: 2
  aliases: [khoya, mawa, खोया, मावा]

- name: Toned milk
  source: 'USDA 01211 whole milk and 01151 skim milk, blended to 3% fat.'
  ingredients: { whole-milk: 91, skim-milk: 9 }
  cookedGrams: 100
  servings: { glass: 250, cup: 150, tablespoon: 15 }
  popularity: 1
  aliases: [टोंड दूध]

- name: Double toned milk
  source: 'USDA 01211 whole milk and 01151 skim milk, blended to 1.5% fat.'
  ingredients: { whole-milk: 45, skim-milk: 55 }
  cookedGrams: 100
  servings: { glass: 250, cup: 150 }
  popularity: 2

- name: 'Milk, 6% fat'
  source: 'USDA 01108 buffalo milk and 01211 whole milk, blended to 6% fat.'
  ingredients: { buffalo-milk: 75, whole-milk: 25 }
  cookedGrams: 100
  servings: { glass: 250, cup: 150 }
  popularity: 2

- name: Hung curd
  source: 'Proxy: USDA 01293 whole-milk Greek yogurt, which is strained in the same way.'
  ingredients: { whole-greek-yogurt: 100 }
  cookedGrams: 100
  servings: { small katori: 100, tablespoon: 20 }
  popularity: 2
  aliases: [strained curd]

- name: Malai
  source: 'Proxy: USDA 01052 light whipping cream.'
  ingredients: { cream: 100 }
  cookedGrams: 100
  servings: { tablespoon: 15, teaspoon: 5 }
  popularity: 2
  aliases: [milk cream, मलाई]

- name: Jaggery
  source: 'Unrefined cane sugar, modelled as USDA 19334 brown sugar with 10% of 19304 molasses.'
  ingredients: { brown-sugar: 90, molasses: 10 }
  cookedGrams: 100
  servings: { piece: 10, teaspoon: 5, tablespoon: 15 }
  popularity: 1
  aliases: [gur, gud, bellam, vellam, गुड़]

- name: Flattened rice
  source: 'USDA 20444 unenriched white rice. Iron gained from the rollers varies, so it is unknown.'
  ingredients: { rice: 97 }
  cookedGrams: 100
  unknownNutrients: [ironMg]
  servings: { katori: 50, cup: 70 }
  popularity: 2
  aliases: [raw poha, beaten rice, rice flakes, aval, chira, चिवड़ा]

- name: Puffed rice
  source: 'USDA 20446 unenriched parboiled rice, less the water lost in puffing. The USDA puffed cereal is fortified.'
  ingredients: { parboiled-rice: 104 }
  cookedGrams: 100
  servings: { katori: 15, bowl: 30 }
  popularity: 2
  aliases: [murmura, muri, kurmura, mamra, pori, मुरमुरा]

- name: Ragi flour
  source: >-
    Proxy for macronutrients: USDA 20031 millet at a higher moisture. Calcium is the mean in Anitha et al.
    2024 (doi:10.3389/fsufs.2024.1324046); iron is the midpoint of 3.6-5.3 mg in Teklu et al. 2024
    (doi:10.1038/s41598-023-48749-3).
  ingredients: { millet: 92 }
  cookedGrams: 100
  publishedMinerals: { ironMg: 4.5, calciumMg: 331 }
  servings: { tablespoon: 10, katori: 90 }
  popularity: 2
  aliases: [ragi, finger millet, nachni, mandua, रागी]

- name: Bajra flour
  source: >-
    Proxy for macronutrients: USDA 20031 millet. Minerals are the midpoints of 3.4-9.0 mg of iron and
    8.5-24.9 mg of calcium in Govindaraj et al. 2020 (doi:10.1038/s41598-020-77818-0).
  ingredients: { millet: 97 }
  cookedGrams: 100
  publishedMinerals: { ironMg: 6.2, calciumMg: 17 }
  servings: { tablespoon: 10, katori: 90 }
  popularity: 2
  aliases: [bajra, pearl millet, kambu, बाजरा]

- name: Samak
  source: 'Proxy: USDA 20031 millet. Barnyard millet differs in minerals, so they are unknown.'
  ingredients: { millet: 94 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { serving: 40, tablespoon: 12 }
  popularity: 3
  aliases: [barnyard millet, bhagar, varai, समा के चावल]

- name: Singhara flour
  source: 'Proxy: USDA 11588 Chinese water chestnut, dried. It is another species, so micronutrients are unknown.'
  ingredients: { water-chestnut: 345 }
  cookedGrams: 100
  unknownNutrients: [fibre, ironMg, calciumMg]
  servings: { tablespoon: 10, katori: 90 }
  popularity: 3
  aliases: [water chestnut flour, सिंघाड़े का आटा]

- name: Sattu
  source: 'USDA 16157 chickpea flour, less the water lost in roasting.'
  ingredients: { besan: 103 }
  cookedGrams: 100
  servings: { tablespoon: 10, katori: 90 }
  popularity: 2
  aliases: [roasted gram flour, सत्तू]

- name: Roasted chana
  source: 'USDA 16056 dry chickpeas, less the water lost in roasting.'
  ingredients: { chana: 102 }
  cookedGrams: 100
  servings: { handful: 30, katori: 80 }
  popularity: 1
  aliases: [bhuna chana, roasted gram, roasted chickpeas, phutana, भुना चना]

- name: Makhana
  source: 'Proxy: USDA 12013 dried lotus seeds. Fox nut is another species with less protein; minerals are unknown.'
  ingredients: { lotus-seeds: 106 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { katori: 15, bowl: 30 }
  popularity: 1
  aliases: [fox nuts, phool makhana, मखाना]

- name: Methi leaves
  source: 'Proxy for macronutrients: USDA 11244 lambsquarters, a leafy green. Minerals: UK CoFID 2021, 13-243.'
  ingredients: { lambsquarters: 100 }
  cookedGrams: 100
  publishedMinerals: { ironMg: 8.8, calciumMg: 140 }
  servings: { katori: 40, bunch: 150 }
  popularity: 2
  aliases: [methi, fenugreek leaves, मेथी]

- name: Soya chunks
  source: 'USDA 16117 defatted soy flour, from which the chunks are extruded.'
  ingredients: { soy-flour: 100 }
  cookedGrams: 100
  servings: { handful: 25, katori: 50 }
  popularity: 2
  aliases: [soya nuggets, soya badi, meal maker, textured soy protein, सोया बड़ी]

- name: Horse gram
  source: 'Proxy: USDA 16078 moth beans. Minerals are unknown.'
  ingredients: { moth-beans: 96 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { serving: 30, tablespoon: 12 }
  popularity: 3
  aliases: [kulthi, kollu, कुलथी]

- name: Tindora
  source: 'Proxy: USDA 11220 dishcloth gourd. Fibre and minerals are unknown.'
  ingredients: { ridge-gourd: 100 }
  cookedGrams: 100
  unknownNutrients: [fibre, ironMg, calciumMg]
  servings: { katori: 100 }
  popularity: 3
  aliases: [ivy gourd, tendli, kundru, कुंदरू]

- name: Parwal
  source: 'Proxy: USDA 11220 dishcloth gourd. Fibre and minerals are unknown.'
  ingredients: { ridge-gourd: 100 }
  cookedGrams: 100
  unknownNutrients: [fibre, ironMg, calciumMg]
  servings: { katori: 100, piece: 30 }
  popularity: 3
  aliases: [pointed gourd, potol, परवल]

- name: Tinda
  source: 'Proxy: USDA 11477 summer squash. Minerals are unknown.'
  ingredients: { zucchini: 100 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { katori: 100, piece: 50 }
  popularity: 3
  aliases: [apple gourd, टिंडा]

- name: Raw jackfruit
  source: 'Proxy: USDA 09144 ripe jackfruit at half its solids. Fibre and minerals are unknown.'
  ingredients: { jackfruit: 50 }
  cookedGrams: 100
  unknownNutrients: [fibre, ironMg, calciumMg]
  servings: { katori: 100 }
  popularity: 3
  aliases: [kacha kathal, green jackfruit]

- name: Raw mango
  source: 'Proxy: USDA 09176 ripe mango at 85% of its solids.'
  ingredients: { mango: 85 }
  cookedGrams: 100
  servings: { piece: 120, slice: 15 }
  popularity: 3
  aliases: [kairi, kacha aam, green mango, कच्चा आम]

- name: Sugarcane juice
  source: 'USDA 19335 sugar in water, close to FNDDS 92612010 sugar cane beverage. Minerals are unknown.'
  ingredients: { sugar: 18 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { glass: 250 }
  popularity: 2
  aliases: [ganne ka ras, ganne ka juice, गन्ने का रस]

- name: Amla
  source: 'Proxy: USDA 09107 gooseberries, another species. Minerals are unknown.'
  ingredients: { gooseberry: 100 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { piece: 30 }
  popularity: 2
  aliases: [Indian gooseberry, awla, nellikai, आंवला]

- name: Mosambi
  source: 'Proxy: USDA 09200 orange at 90% of its solids. Minerals are unknown.'
  ingredients: { orange: 90 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { medium: 130 }
  popularity: 2
  aliases: [sweet lime, mausambi, sathukudi, मौसंबी]

- name: Dragon fruit
  source: 'Proxy: USDA 09148 kiwi, close in energy to FNDDS 63116010 dragon fruit. Minerals are unknown.'
  ingredients: { kiwi: 105 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { katori: 110, medium: 200 }
  popularity: 2
  aliases: [pitaya, kamalam, ड्रैगन फ्रूट]

- name: Oat milk
  source: 'USDA oats, oil and sugar in water, close to FNDDS 11360200 oat milk. Fortification varies, so minerals are unknown.'
  ingredients: { oats: 6, oil: 2, sugar: 1 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [oat drink]

- name: Kombucha
  source: 'USDA tea and sugar, close to FNDDS 92306920 kombucha.'
  ingredients: { tea: 96, sugar: 4 }
  cookedGrams: 100
  servings: { glass: 250, bottle: 330 }
  popularity: 3

- name: Foxtail millet
  source: 'Proxy: USDA 20031 millet, uncooked. Foxtail millet differs in minerals, so they are unknown.'
  ingredients: { millet: 94 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { serving: 40, tablespoon: 12 }
  popularity: 3
  aliases: [kangni, thinai, korralu, navane]

- name: Sabja seeds
  source: 'Proxy: USDA 12006 chia seeds, another species. Minerals are unknown.'
  ingredients: { chia: 100 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { teaspoon: 4, tablespoon: 12 }
  popularity: 3
  aliases: [basil seeds, tukmaria, सब्जा]

- name: Snake gourd
  source: 'Proxy: USDA 11220 dishcloth gourd. Fibre and minerals are unknown.'
  ingredients: { ridge-gourd: 100 }
  cookedGrams: 100
  unknownNutrients: [fibre, ironMg, calciumMg]
  servings: { katori: 100 }
  popularity: 3
  aliases: [chichinda, pudalangai, padwal]

- name: 'Rohu, raw'
  source: 'Proxy: USDA 15008 common carp, which is fatter. Minerals are unknown.'
  ingredients: { carp: 100 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { piece: 80 }
  popularity: 3
  aliases: [rohu, rui, रोहू]

- name: 'Chana dal, uncooked'
  source: 'USDA 16056 whole dry chickpeas, which have more fibre than the split dal.'
  ingredients: { chana: 100 }
  cookedGrams: 100
  servings: { serving: 30, tablespoon: 12 }
  popularity: 3
  aliases: [dry chana dal, raw chana dal, split Bengal gram]

- name: 'Moong dal, uncooked'
  source: 'USDA 16080 whole dry mung beans, which have more fibre than the split dal.'
  ingredients: { moong: 100 }
  cookedGrams: 100
  servings: { serving: 30, tablespoon: 12 }
  popularity: 3
  aliases: [dry moong dal, raw moong dal, split green gram]

- name: Dry dates
  source: 'USDA 09087 dates, less the water lost in further drying.'
  ingredients: { dates: 112 }
  cookedGrams: 100
  servings: { piece: 6 }
  popularity: 3
  aliases: [chuara, kharik, छुहारा]
