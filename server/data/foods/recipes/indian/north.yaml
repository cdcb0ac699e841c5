# Curries and grills of Punjab, Kashmir, Awadh, Rajasthan and the hills.

- name: Palak paneer
  ingredients: { spinach: 95, paneer: 42, onion-tomato-masala: 22, cream: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [saag paneer, spinach paneer, पालक पनीर]

- name: Paneer butter masala
  ingredients: { paneer: 55, makhani-gravy: 92, butter: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [paneer makhani, butter paneer, पनीर बटर मसाला]

- name: Kadai paneer
  ingredients: { paneer: 58, capsicum: 35, onion-tomato-masala: 58, oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [karahi paneer, कड़ाही पनीर]

- name: Matar paneer
  ingredients: { paneer: 40, peas: 35, onion-tomato-masala: 48 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [mutter paneer, paneer curry, paneer sabzi, मटर पनीर]

- name: Shahi paneer
  ingredients: { paneer: 55, korma-gravy: 65, makhani-gravy: 25 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [शाही पनीर]

- name: Paneer bhurji
  ingredients: { paneer: 100, onion-tomato-masala: 38, capsicum: 15 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [scrambled paneer, पनीर भुर्जी]

- name: Paneer tikka
  ingredients: { paneer: 110, hung-curd: 20, capsicum: 20, onion: 20, spice-mix: 3, oil: 4 }
  cookedGrams: 150
  servings: { plate: 150, piece: 25 }
  popularity: 1
  aliases: [grilled paneer, tandoori paneer, पनीर टिक्का]

- name: Paneer tikka masala
  ingredients: { paneer-tikka: 70, makhani-gravy: 45, onion-tomato-masala: 30 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [पनीर टिक्का मसाला]

- name: Paneer lababdar
  ingredients: { paneer: 58, makhani-gravy: 55, onion-tomato-masala: 32 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [पनीर लबाबदार]

- name: Paneer do pyaza
  ingredients: { paneer: 55, onion: 40, onion-tomato-masala: 50 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Paneer korma
  ingredients: { paneer: 52, korma-gravy: 88 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Methi malai matar
  ingredients: { methi-leaves: 25, peas: 45, korma-gravy: 60, cream: 15 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [मेथी मलाई मटर]

- name: Malai kofta
  ingredients: { paneer: 22, boiled-potato: 28, cornflour: 4, korma-gravy: 45, makhani-gravy: 40 }
  absorbedFat: { oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [kofta, kofta curry, मलाई कोफ्ता]

- name: Navratan korma
  ingredients: { mixed-vegetables: 55, paneer: 12, pineapple: 10, raisins: 3, korma-gravy: 70 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [नवरतन कोरमा]

- name: Kaju curry
  ingredients: { cashews: 25, makhani-gravy: 55, onion-tomato-masala: 35 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [kaju masala, काजू करी]

- name: Veg kolhapuri
  ingredients: { mixed-vegetables: 90, onion-tomato-masala: 50, dry-coconut: 6, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2

- name: Kadai vegetables
  ingredients: { mixed-vegetables: 85, capsicum: 25, onion-tomato-masala: 50, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [veg kadai]

- name: Veg makhanwala
  ingredients: { mixed-vegetables: 70, makhani-gravy: 85 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Soya chaap masala
  ingredients: { soy-flour: 16, maida: 14, makhani-gravy: 40, onion-tomato-masala: 35, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [soya chaap, सोया चाप]

- name: Tandoori mushroom
  ingredients: { mushroom: 170, hung-curd: 25, spice-mix: 3, oil: 6 }
  cookedGrams: 150
  servings: { plate: 150, piece: 15 }
  popularity: 3
  aliases: [mushroom tikka]

- name: Hara bhara kabab
  ingredients: { boiled-potato: 18, spinach: 12, peas: 8, besan: 3 }
  absorbedFat: { oil: 3 }
  cookedGrams: 38
  servings: { piece: 38 }
  popularity: 2
  aliases: [हरा भरा कबाब]

- name: Dahi kabab
  ingredients: { hung-curd: 22, paneer: 8, besan: 5 }
  absorbedFat: { oil: 3 }
  cookedGrams: 36
  servings: { piece: 36 }
  popularity: 3
  aliases: [दही कबाब]

- name: Butter chicken
  ingredients: { chicken-tikka: 62, makhani-gravy: 85, butter: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [murgh makhani, chicken makhani, बटर चिकन]

- name: Chicken curry
  ingredients: { chicken: 85, onion-tomato-masala: 50, oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [chicken masala, chicken gravy, murgh curry, चिकन करी]

- name: Chicken tikka
  ingredients: { chicken-thigh: 180, hung-curd: 25, ginger-garlic-paste: 6, spice-mix: 3, oil: 5 }
  cookedGrams: 150
  servings: { plate: 150, piece: 25 }
  popularity: 1
  aliases: [murgh tikka, चिकन टिक्का]

- name: Chicken tikka masala
  ingredients: { chicken-tikka: 65, makhani-gravy: 45, onion-tomato-masala: 35 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [चिकन टिक्का मसाला]

- name: Tandoori chicken
  ingredients: { chicken-thigh: 150, curd: 20, ginger-garlic-paste: 5, spice-mix: 3, oil: 4 }
  cookedGrams: 120
  servings: { leg piece: 120, half chicken: 300 }
  popularity: 1
  aliases: [tandoori murgh, तंदूरी चिकन]

- name: Kadai chicken
  ingredients: { chicken: 95, capsicum: 25, onion-tomato-masala: 50, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [chicken karahi, कड़ाही चिकन]

- name: Chicken korma
  ingredients: { chicken: 80, korma-gravy: 78 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [चिकन कोरमा]

- name: Palak chicken
  ingredients: { chicken: 80, spinach: 70, onion-tomato-masala: 35 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [saag chicken]

- name: Methi chicken
  ingredients: { chicken: 85, methi-leaves: 25, onion-tomato-masala: 40, curd: 15 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Chicken do pyaza
  ingredients: { chicken: 90, onion: 40, onion-tomato-masala: 40, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Bhuna chicken
  ingredients: { chicken: 140, onion-tomato-masala: 45, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [dry chicken masala]

- name: Chicken keema
  ingredients: { chicken-mince: 105, peas: 15, onion-tomato-masala: 45 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [minced chicken curry]

- name: Malai tikka
  ingredients: { chicken-breast: 165, cream: 18, cheese: 10, hung-curd: 15, cashews: 5 }
  cookedGrams: 150
  servings: { plate: 150, piece: 25 }
  popularity: 2
  aliases: [chicken malai tikka]

- name: Chicken seekh kabab
  ingredients: { chicken-mince: 62, onion: 8, spice-mix: 1, oil: 1.5 }
  cookedGrams: 50
  servings: { piece: 50 }
  popularity: 2
  aliases: [chicken kebab]

- name: Mutton seekh kabab
  ingredients: { mutton: 62, onion: 8, spice-mix: 1, ghee: 2 }
  cookedGrams: 50
  servings: { piece: 50 }
  popularity: 2
  aliases: [seekh kebab, सीख कबाब]

- name: Shami kabab
  ingredients: { mutton: 35, chana: 7, egg: 5, onion: 5 }
  absorbedFat: { oil: 3 }
  cookedGrams: 45
  servings: { piece: 45 }
  popularity: 2
  aliases: [शामी कबाब]

- name: Galouti kabab
  ingredients: { mutton: 38, sattu: 3, cashews: 2, ghee: 4 }
  cookedGrams: 36
  servings: { piece: 36 }
  popularity: 3
  aliases: [galawati kebab]

- name: Mutton curry
  ingredients: { mutton: 85, onion-tomato-masala: 50, oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [goat curry, lamb curry, mutton masala, मटन करी]

- name: Rogan josh
  ingredients: { mutton: 90, curd: 30, onion: 20, mustard-oil: 9, spice-mix: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [mutton rogan josh, रोगन जोश]

- name: Mutton keema
  ingredients: { mutton: 100, peas: 20, onion-tomato-masala: 45 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [keema, keema matar, qeema, कीमा]

- name: Mutton korma
  ingredients: { mutton: 80, korma-gravy: 75 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [मटन कोरमा]

- name: Nihari
  ingredients: { mutton: 80, atta: 5, onion: 20, ghee: 9, spice-mix: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [निहारी]

- name: Haleem
  ingredients: { mutton: 70, bulgur: 25, chana: 8, masoor: 8, onion: 20, ghee: 14 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [khichda, हलीम]

- name: Laal maas
  ingredients: { mutton: 90, curd: 25, onion: 25, ghee: 9, chilli-powder: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [लाल मांस]

- name: Mutton yakhni
  ingredients: { mutton: 80, curd: 70, ghee: 5, fennel: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Goshtaba
  ingredients: { lamb-mince: 70, curd: 70, ghee: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Kaleji masala
  ingredients: { chicken-liver: 125, onion-tomato-masala: 45, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [liver fry, कलेजी]

- name: Egg curry
  ingredients: { boiled-egg: 65, onion-tomato-masala: 52 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [anda curry, egg masala, अंडा करी]

- name: Egg bhurji
  ingredients: { egg: 100, onion: 25, tomato: 25, chilli: 2, oil: 6 }
  cookedGrams: 125
  servings: { plate: 125, katori: 150 }
  popularity: 1
  aliases: [anda bhurji, akuri, अंडा भुर्जी]

- name: Masala omelette
  ingredients: { egg: 100, onion: 20, tomato: 15, chilli: 2, oil: 5 }
  cookedGrams: 120
  servings: { omelette: 120 }
  popularity: 1
  aliases: [मसाला ऑमलेट]

- name: Fish curry
  ingredients: { carp: 80, onion-tomato-masala: 45, mustard-oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [machli curry, fish masala, मछली करी]

- name: Amritsari fish
  ingredients: { white-fish: 140, besan: 20, spice-mix: 2 }
  absorbedFat: { oil: 14 }
  cookedGrams: 150
  servings: { plate: 150, piece: 30 }
  popularity: 3
  aliases: [fish pakora]

- name: Fish tikka
  ingredients: { king-mackerel: 175, hung-curd: 20, spice-mix: 3, oil: 6 }
  cookedGrams: 150
  servings: { plate: 150, piece: 25 }
  popularity: 2
  aliases: [tandoori fish]

- name: Haak
  ingredients: { collards: 130, mustard-oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Kashmiri saag]

- name: Nadru yakhni
  ingredients: { lotus-root: 70, curd: 70, mustard-oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [lotus stem curry]

- name: Gatte ki sabzi
  ingredients: { besan: 30, curd: 50, oil-tempering: 10, spice-mix: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [gatta curry, गट्टे की सब्ज़ी]

- name: Papad ki sabzi
  ingredients: { papad: 15, curd: 55, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Mangodi ki sabzi
  ingredients: { moong: 26, onion-tomato-masala: 35, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Dal baati churma
  ingredients: { panchmel-dal: 180, baati: 120, churma: 50 }
  cookedGrams: 350
  servings: { plate: 350 }
  popularity: 2
  aliases: [दाल बाटी चूरमा]

- name: Dal baati
  ingredients: { panchmel-dal: 180, baati: 120 }
  cookedGrams: 300
  servings: { plate: 300 }
  popularity: 2
  aliases: [दाल बाटी]

- name: Kafuli
  ingredients: { spinach: 130, methi-leaves: 25, rice-flour: 5, curd: 15, mustard-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Aloo ke gutke
  ingredients: { boiled-potato: 145, mustard-oil: 8, spice-mix: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Siddu
  ingredients: { atta: 50, walnuts: 8, poppy-seeds: 6, ghee: 4 }
  cookedGrams: 105
  servings: { piece: 105 }
  popularity: 3

- name: Nimona
  ingredients: { peas: 70, potato: 25, onion-tomato-masala: 25, mustard-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [निमोना]

- name: Afghani chicken
  ingredients: { chicken-thigh: 160, cream: 15, curd: 20, cashews: 7, butter: 4 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Chicken reshmi kabab
  ingredients: { chicken-mince: 52, cream: 5, cashews: 3, butter: 1 }
  cookedGrams: 46
  servings: { piece: 46 }
  popularity: 3
  aliases: [reshmi kebab]

- name: Chicken handi
  ingredients: { chicken: 85, onion-tomato-masala: 40, korma-gravy: 30 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Paneer pasanda
  ingredients: { paneer: 55, cashews: 4, cornflour: 3, korma-gravy: 42, makhani-gravy: 35 }
  absorbedFat: { oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Paneer jalfrezi
  ingredients: { paneer: 55, capsicum: 35, carrot: 15, onion-tomato-masala: 42 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Veg jalfrezi
  ingredients: { mixed-vegetables: 80, capsicum: 35, onion-tomato-masala: 42, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Veg kofta
  ingredients:
    { mixed-vegetables: 35, boiled-potato: 25, besan: 8, onion-tomato-masala: 45, cream: 5 }
  absorbedFat: { oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [vegetable kofta]

- name: Veg seekh kabab
  ingredients: { mixed-vegetables: 22, boiled-potato: 20, besan: 6, oil: 3 }
  cookedGrams: 46
  servings: { piece: 46 }
  popularity: 3

- name: Soya kabab
  ingredients: { soya-chunks: 9, boiled-potato: 14, onion: 5, oil: 3 }
  cookedGrams: 45
  servings: { piece: 45 }
  popularity: 3
  aliases: [soya cutlet, soya tikki]

- name: Tandoori soya chaap
  ingredients: { soy-flour: 26, maida: 22, hung-curd: 20, spice-mix: 3, butter: 7 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Palak tofu
  ingredients: { spinach: 95, tofu: 55, onion-tomato-masala: 25 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Mutton kofta
  ingredients: { mutton: 80, besan: 5, onion-tomato-masala: 48, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [meatball curry]

- name: Paya
  ingredients: { mutton: 55, onion-tomato-masala: 25, ghee: 5 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3
  aliases: [trotter soup]

- name: Dal bafla
  ingredients: { plain-dal: 180, atta: 70, maize-flour: 12, ghee: 20 }
  cookedGrams: 330
  servings: { plate: 330 }
  popularity: 3
  aliases: [दाल बाफला]
