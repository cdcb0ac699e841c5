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
  source: 'Proxy: USDA 20031 millet at a higher moisture. Finger millet differs in minerals, so they are unknown.'
  ingredients: { millet: 92 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
  servings: { tablespoon: 10, katori: 90 }
  popularity: 2
  aliases: [ragi, finger millet, nachni, mandua, रागी]

- name: Bajra flour
  source: 'Proxy: USDA 20031 millet. Pearl millet differs in minerals, so they are unknown.'
  ingredients: { millet: 97 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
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
  source: 'Proxy for macronutrients: USDA 11244 lambsquarters, a leafy green. Minerals are unknown.'
  ingredients: { lambsquarters: 100 }
  cookedGrams: 100
  unknownNutrients: [ironMg, calciumMg]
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
