# Tea, coffee, lassi and coolers.

- name: Masala chai
  ingredients: { tea: 80, toned-milk: 75, sugar: 8, ginger: 1 }
  cookedGrams: 150
  servings: { cup: 150, cutting: 80, mug: 250 }
  popularity: 1
  aliases: [chai, milk tea, tea with milk and sugar, cha, चाय, मसाला चाय]

- name: Chai without sugar
  ingredients: { tea: 82, toned-milk: 75 }
  cookedGrams: 150
  servings: { cup: 150, cutting: 80, mug: 250 }
  popularity: 1
  aliases: [tea without sugar, pheeki chai, sugar-free tea, बिना चीनी की चाय]

- name: Ginger tea
  ingredients: { tea: 88, toned-milk: 65, sugar: 7, ginger: 3 }
  cookedGrams: 150
  servings: { cup: 150, mug: 250 }
  popularity: 1
  aliases: [adrak chai, अदरक की चाय]

- name: Elaichi chai
  ingredients: { tea: 80, toned-milk: 75, sugar: 8, cardamom: 0.3 }
  cookedGrams: 150
  servings: { cup: 150, mug: 250 }
  popularity: 2
  aliases: [cardamom tea]

- name: Jaggery chai
  ingredients: { tea: 80, toned-milk: 75, jaggery: 9 }
  cookedGrams: 150
  servings: { cup: 150, mug: 250 }
  popularity: 2
  aliases: [gur ki chai, गुड़ की चाय]

- name: Irani chai
  ingredients: { tea: 55, whole-milk: 90, condensed-milk: 18 }
  cookedGrams: 130
  servings: { cup: 130 }
  popularity: 3

- name: Lemon tea
  ingredients: { tea: 140, lemon: 5, sugar: 6 }
  cookedGrams: 150
  servings: { cup: 150, mug: 250 }
  popularity: 2
  aliases: [lebu cha]

- name: Kahwa
  ingredients: { green-tea: 140, honey: 6, almonds: 3 }
  cookedGrams: 150
  servings: { cup: 150 }
  popularity: 3
  aliases: [कहवा]

- name: Noon chai
  ingredients: { green-tea: 80, whole-milk: 75 }
  cookedGrams: 150
  servings: { cup: 150 }
  popularity: 3
  aliases: [pink tea]

- name: Butter tea
  ingredients: { tea: 120, whole-milk: 25, butter: 7 }
  cookedGrams: 150
  servings: { cup: 150 }
  popularity: 3
  aliases: [gur gur chai]

- name: Kadha
  ingredients: { ginger: 3, pepper: 0.5, jaggery: 5 }
  cookedGrams: 150
  servings: { cup: 150 }
  popularity: 3
  aliases: [kashayam, काढ़ा]

- name: Filter coffee
  ingredients: { coffee: 40, toned-milk: 105, sugar: 8 }
  cookedGrams: 150
  servings: { cup: 150, tumbler: 120 }
  popularity: 1
  aliases: [kaapi, फ़िल्टर कॉफ़ी]

- name: Milk coffee
  ingredients: { instant-coffee: 1.5, toned-milk: 110, sugar: 8 }
  cookedGrams: 150
  servings: { cup: 150, mug: 250 }
  popularity: 1
  aliases: [coffee with milk and sugar, दूध वाली कॉफ़ी]

- name: Milk coffee without sugar
  ingredients: { instant-coffee: 1.5, toned-milk: 110 }
  cookedGrams: 150
  servings: { cup: 150, mug: 250 }
  popularity: 1
  aliases: [coffee without sugar]

- name: Haldi doodh
  ingredients: { toned-milk: 200, turmeric: 1.5, sugar: 5 }
  cookedGrams: 200
  servings: { glass: 200, cup: 150 }
  popularity: 1
  aliases: [turmeric milk, golden milk, हल्दी दूध]

- name: Badam milk
  ingredients: { toned-milk: 195, almonds: 10, sugar: 12 }
  cookedGrams: 200
  servings: { glass: 200, cup: 150 }
  popularity: 2
  aliases: [badam doodh, masala doodh, बादाम दूध]

- name: Milk with sugar
  ingredients: { toned-milk: 240, sugar: 10 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [meetha doodh]

- name: Rose milk
  ingredients: { toned-milk: 220, sugar: 18 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 3

- name: Thandai
  ingredients: { whole-milk: 200, almonds: 8, melon-seeds: 4, poppy-seeds: 2, sugar: 20 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 3
  aliases: [ठंडाई]

- name: Sweet lassi
  ingredients: { curd: 185, sugar: 22 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 1
  aliases: [lassi, meethi lassi, लस्सी]

- name: Salted lassi
  ingredients: { curd: 175, cumin: 0.5 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [namkeen lassi, नमकीन लस्सी]

- name: Mango lassi
  ingredients: { curd: 140, mango: 75, sugar: 15 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [मैंगो लस्सी]

- name: Chaas
  ingredients: { curd: 80, cumin: 0.5, coriander: 1 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 1
  aliases: [chhach, masala buttermilk, mattha, neer mor, majjige, taak, छाछ]

- name: Nimbu pani
  ingredients: { lemon: 20, sugar: 16 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 1
  aliases: [shikanji, lemonade, lime juice with sugar, नींबू पानी]

- name: Lemon water
  ingredients: { lemon: 15 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 1
  aliases: [nimbu pani without sugar]

- name: Honey lemon water
  ingredients: { lemon: 12, honey: 10 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2

- name: Fresh lime soda
  ingredients: { soda: 210, lemon: 20, sugar: 20 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [nimbu soda]

- name: Jaljeera
  ingredients: { lemon: 12, mint: 4, cumin: 1.5, tamarind: 3, sugar: 4 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [जलजीरा]

- name: Jeera water
  ingredients: { cumin: 1 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [cumin water, जीरा पानी]

- name: Aam panna
  ingredients: { raw-mango: 50, sugar: 20, mint: 2 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [आम पन्ना]

- name: Sattu sharbat
  ingredients: { sattu: 25, lemon: 8, onion: 5 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [sattu drink, सत्तू शरबत]

- name: Rose sharbat
  ingredients: { sugar: 24, lemon: 3 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 3
  aliases: [sharbat, शरबत]

- name: Sol kadhi
  ingredients: { coconut-milk: 40, tamarind: 3, garlic: 1 }
  cookedGrams: 150
  servings: { glass: 150 }
  popularity: 3
  aliases: [सोलकढी]

- name: Panakam
  ingredients: { jaggery: 24, lemon: 8, ginger: 1 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 3

- name: Ragi ambali
  ingredients: { ragi-flour: 20, curd: 60 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 3
  aliases: [ragi koozh]

- name: Jigarthanda
  ingredients: { whole-milk: 200, ice-cream: 45, sugar: 20 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 3

- name: Mosambi juice
  ingredients: { orange-juice: 220, sugar: 4 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [sweet lime juice, मौसमी जूस]

- name: Amla juice
  ingredients: { amla: 30 }
  cookedGrams: 100
  unknownNutrients: [fibre]
  servings: { glass: 200, shot: 30 }
  popularity: 3
  aliases: [आंवला जूस]

- name: Lauki juice
  ingredients: { bottle-gourd: 150, lemon: 5 }
  cookedGrams: 250
  servings: { glass: 250 }
  popularity: 3
  aliases: [bottle gourd juice, dudhi juice]

- name: Methi water
  ingredients: { fenugreek-seed: 1 }
  cookedGrams: 250
  servings: { glass: 250 }
  popularity: 3
  aliases: [fenugreek water, methi dana pani]

- name: Papaya shake
  ingredients: { papaya: 100, toned-milk: 150, sugar: 10 }
  cookedGrams: 260
  servings: { glass: 260 }
  popularity: 3
  aliases: [papaya milkshake]
