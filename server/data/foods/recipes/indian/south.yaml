# Tiffin, curries and sides of Tamil Nadu, Kerala, Karnataka, Andhra Pradesh and Telangana.

- name: Idli
  ingredients: { idli-batter: 38 }
  cookedGrams: 40
  servings: { idli: 40, plate: 120 }
  popularity: 1
  aliases: [idly, steamed rice cake, इडली, இட்லி]

- name: Rava idli
  ingredients: { semolina: 18, curd: 16, carrot: 3, oil-tempering: 2 }
  cookedGrams: 50
  servings: { idli: 50 }
  popularity: 2
  aliases: [sooji idli, रवा इडली]

- name: Ragi idli
  ingredients: { ragi-flour: 7, idli-batter: 20 }
  cookedGrams: 42
  servings: { idli: 42 }
  popularity: 3

- name: Oats idli
  ingredients: { oats: 10, semolina: 5, curd: 15, carrot: 4, oil-tempering: 1 }
  cookedGrams: 45
  servings: { idli: 45 }
  popularity: 3

- name: Thatte idli
  ingredients: { idli-batter: 95 }
  cookedGrams: 100
  servings: { idli: 100 }
  popularity: 3

- name: Podi idli
  ingredients: { idli: 120, idli-podi: 12, ghee: 8 }
  cookedGrams: 140
  servings: { plate: 140 }
  popularity: 2

- name: Idli sambar
  ingredients: { idli: 120, sambar: 150 }
  cookedGrams: 270
  servings: { plate: 270 }
  popularity: 1
  aliases: [इडली सांभर]

- name: Plain dosa
  ingredients: { idli-batter: 85, oil: 4 }
  cookedGrams: 80
  servings: { dosa: 80 }
  popularity: 1
  aliases: [dosa, dosai, sada dosa, डोसा, தோசை]

- name: Masala dosa
  ingredients: { plain-dosa: 90, potato-filling: 85, ghee: 4 }
  cookedGrams: 179
  servings: { dosa: 179 }
  popularity: 1
  aliases: [मसाला डोसा]

- name: Mysore masala dosa
  ingredients: { plain-dosa: 90, potato-filling: 85, coconut-chutney: 15, butter: 9 }
  cookedGrams: 199
  servings: { dosa: 199 }
  popularity: 2

- name: Ghee roast dosa
  ingredients: { idli-batter: 105, ghee: 12 }
  cookedGrams: 90
  servings: { dosa: 90 }
  popularity: 2
  aliases: [ney roast]

- name: Rava dosa
  ingredients: { semolina: 18, rice-flour: 18, maida: 7, onion: 10, oil: 8 }
  cookedGrams: 90
  servings: { dosa: 90 }
  popularity: 2
  aliases: [रवा डोसा]

- name: Onion dosa
  ingredients: { idli-batter: 85, onion: 30, oil: 5 }
  cookedGrams: 105
  servings: { dosa: 105 }
  popularity: 2

- name: Set dosa
  ingredients: { idli-batter: 55, flattened-rice: 3, oil: 2 }
  cookedGrams: 60
  servings: { dosa: 60 }
  popularity: 2
  aliases: [kal dosa]

- name: Neer dosa
  ingredients: { rice: 20, coconut: 2, oil: 1 }
  cookedGrams: 50
  servings: { dosa: 50 }
  popularity: 2

- name: Ragi dosa
  ingredients: { ragi-flour: 22, idli-batter: 25, oil: 4 }
  cookedGrams: 80
  servings: { dosa: 80 }
  popularity: 2

- name: Oats dosa
  ingredients: { oats: 22, rice-flour: 8, curd: 15, oil: 4 }
  cookedGrams: 80
  servings: { dosa: 80 }
  popularity: 3

- name: Wheat dosa
  ingredients: { atta: 32, onion: 8, oil: 4 }
  cookedGrams: 80
  servings: { dosa: 80 }
  popularity: 3
  aliases: [godhuma dosa]

- name: Egg dosa
  ingredients: { plain-dosa: 80, egg: 50, oil: 1 }
  cookedGrams: 125
  servings: { dosa: 125 }
  popularity: 2
  aliases: [mutta dosa]

- name: Cheese dosa
  ingredients: { plain-dosa: 85, cheese: 25, butter: 3 }
  cookedGrams: 113
  servings: { dosa: 113 }
  popularity: 3

- name: Paneer dosa
  ingredients: { plain-dosa: 85, paneer-bhurji: 65 }
  cookedGrams: 150
  servings: { dosa: 150 }
  popularity: 3

- name: Pesarattu
  ingredients: { moong: 35, rice: 4, onion: 10, oil: 4 }
  cookedGrams: 90
  servings: { dosa: 90 }
  popularity: 2
  aliases: [green gram dosa, moong dosa]

- name: Adai
  ingredients: { parboiled-rice: 18, chana: 9, toor-dal: 9, urad: 4, oil: 6 }
  cookedGrams: 90
  servings: { adai: 90 }
  popularity: 2

- name: Uttapam
  ingredients: { idli-batter: 100, onion: 22, tomato: 15, oil: 5 }
  cookedGrams: 125
  servings: { uttapam: 125 }
  popularity: 1
  aliases: [uthappam, onion uttapam, उत्तपम]

- name: Appam
  ingredients: { rice: 22, coconut-milk: 8, sugar: 1.5 }
  cookedGrams: 55
  servings: { appam: 55 }
  popularity: 1
  aliases: [palappam, hoppers, अप्पम]

- name: Idiyappam
  ingredients: { rice-flour: 20, coconut: 2 }
  cookedGrams: 50
  servings: { piece: 50 }
  popularity: 2
  aliases: [string hoppers, nool puttu, sevai]

- name: Puttu
  ingredients: { rice-flour: 52, coconut: 16 }
  cookedGrams: 115
  servings: { piece: 115 }
  popularity: 2
  aliases: [पुट्टू]

- name: Pathiri
  ingredients: { rice-flour: 18 }
  cookedGrams: 32
  servings: { piece: 32 }
  popularity: 3

- name: Kuzhi paniyaram
  ingredients: { idli-batter: 22, onion: 3, oil: 1.2 }
  cookedGrams: 22
  servings: { piece: 22, plate: 132 }
  popularity: 2
  aliases: [paniyaram, appe, paddu, guliyappa, gunta ponganalu]

- name: Medu vada
  ingredients: { urad: 19, onion: 3 }
  absorbedFat: { oil: 6 }
  cookedGrams: 45
  servings: { vada: 45 }
  popularity: 1
  aliases: [vada, vadai, uddina vade, garelu, मेदू वड़ा]

- name: Masala vada
  ingredients: { chana: 18, onion: 6 }
  absorbedFat: { oil: 4.5 }
  cookedGrams: 36
  servings: { vada: 36 }
  popularity: 2
  aliases: [paruppu vadai, dal vada]

- name: Sambar vada
  ingredients: { medu-vada: 90, sambar: 150 }
  cookedGrams: 240
  servings: { plate: 240 }
  popularity: 2

- name: Maddur vada
  ingredients: { semolina: 9, rice-flour: 7, maida: 4, onion: 12 }
  absorbedFat: { oil: 6 }
  cookedGrams: 36
  servings: { vada: 36 }
  popularity: 3

- name: Mysore bonda
  ingredients: { maida: 16, curd: 10 }
  absorbedFat: { oil: 4.5 }
  cookedGrams: 35
  servings: { piece: 35 }
  popularity: 3
  aliases: [goli baje, Mangalore bajji]

- name: Punugulu
  ingredients: { idli-batter: 100, maida: 10, onion: 10 }
  absorbedFat: { oil: 14 }
  cookedGrams: 100
  servings: { plate: 100, piece: 12 }
  popularity: 3

- name: Upma
  ingredients: { semolina: 48, onion: 20, mixed-vegetables: 20, oil-tempering: 10 }
  cookedGrams: 200
  servings: { bowl: 200, katori: 150 }
  popularity: 1
  aliases: [rava upma, uppittu, sooji upma, khara bath, उपमा]

- name: Semiya upma
  ingredients: { vermicelli: 52, onion: 20, mixed-vegetables: 30, oil-tempering: 9 }
  cookedGrams: 200
  servings: { bowl: 200, katori: 150 }
  popularity: 2
  aliases: [vermicelli upma, namkeen seviyan]

- name: Oats upma
  ingredients: { oats: 42, mixed-vegetables: 45, onion: 15, oil-tempering: 7 }
  cookedGrams: 200
  servings: { bowl: 200, katori: 150 }
  popularity: 2

- name: Millet upma
  ingredients: { millet: 46, mixed-vegetables: 40, onion: 15, oil-tempering: 8 }
  cookedGrams: 200
  servings: { bowl: 200, katori: 150 }
  popularity: 3

- name: Ragi mudde
  ingredients: { ragi-flour: 65 }
  cookedGrams: 190
  servings: { ball: 190 }
  popularity: 2
  aliases: [ragi ball, ragi sangati, ragi kali]

- name: Sambar
  ingredients:
    {
      toor-dal: 16,
      drumstick: 12,
      pumpkin: 15,
      onion: 12,
      tomato: 15,
      tamarind: 3,
      spice-mix: 2,
      oil-tempering: 4,
    }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [sambhar, सांभर, சாம்பார்]

- name: Rasam
  ingredients: { tomato: 35, toor-dal: 4, tamarind: 4, pepper: 0.5, ghee-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [saaru, chaaru, रसम]

- name: Vatha kuzhambu
  ingredients: { onion: 30, tamarind: 10, spice-mix: 4, sesame-oil: 9, jaggery: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [kara kuzhambu, puli kuzhambu]

- name: Mor kuzhambu
  ingredients: { curd: 75, ash-gourd: 35, coconut: 10, oil-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [moru curry, majjige huli, pulissery]

- name: Avial
  ingredients:
    {
      mixed-vegetables: 65,
      plantain: 20,
      yam: 15,
      drumstick: 10,
      coconut: 20,
      curd: 20,
      coconut-oil: 4,
    }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [aviyal, अवियल]

- name: Kootu
  ingredients: { bottle-gourd: 80, moong: 15, coconut: 10, oil-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2

- name: Keerai masiyal
  ingredients: { spinach: 140, moong: 10, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [keerai kootu]

- name: Beans poriyal
  ingredients: { beans: 150, coconut: 10, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [poriyal, beans palya]

- name: Cabbage thoran
  ingredients: { cabbage: 150, coconut: 18, coconut-oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [thoran, cabbage poriyal]

- name: Beetroot poriyal
  ingredients: { beetroot: 145, coconut: 10, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [beetroot sabzi, beetroot thoran]

- name: Carrot poriyal
  ingredients: { carrot: 150, coconut: 10, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Paruppu usili
  ingredients: { beans: 90, toor-dal: 28, oil-tempering: 10 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Olan
  ingredients: { ash-gourd: 90, lobia: 10, coconut-milk: 35, coconut-oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Erissery
  ingredients: { pumpkin: 95, lobia: 12, coconut: 18, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Pachadi
  ingredients: { cucumber: 55, curd: 75, coconut: 12, oil-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Vegetable stew
  ingredients: { mixed-vegetables: 50, potato: 30, onion: 15, coconut-milk: 40, coconut-oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [ishtu]

- name: Vegetable kurma
  ingredients: { mixed-vegetables: 70, potato: 20, coconut-gravy: 55, cashews: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [veg korma]

- name: Mirchi ka salan
  ingredients:
    { chilli: 35, peanuts: 12, sesame: 5, dry-coconut: 5, onion: 20, tamarind: 4, oil: 9 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Bagara baingan
  ingredients: { brinjal: 80, peanuts: 10, sesame: 4, dry-coconut: 4, onion: 20, oil: 9 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Kosambari
  ingredients: { moong: 18, cucumber: 55, carrot: 35, coconut: 8, oil-tempering: 2 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Sundal
  ingredients: { cooked-chickpeas: 138, coconut: 8, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [chana sundal]

- name: Kappa
  ingredients: { cassava: 120, coconut: 14, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [kappa puzhukku, mashed tapioca]

- name: Chicken Chettinad
  ingredients: { chicken: 90, coconut-gravy: 35, onion-tomato-masala: 25, pepper: 1 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2

- name: Chicken 65
  ingredients: { chicken: 150, cornflour: 10, rice-flour: 6, curd: 15, spice-mix: 3 }
  absorbedFat: { oil: 14 }
  cookedGrams: 150
  servings: { plate: 150, piece: 15 }
  popularity: 1
  aliases: [चिकन 65]

- name: Pepper chicken
  ingredients: { chicken: 155, onion: 40, pepper: 3, oil: 9 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2

- name: Chicken fry
  ingredients: { chicken: 170, onion: 25, ginger-garlic-paste: 6, spice-mix: 4, oil: 12 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [kodi vepudu]

- name: Chicken ghee roast
  ingredients: { chicken: 155, curd: 20, ghee: 16, spice-mix: 5, tamarind: 2 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Chicken sukka
  ingredients: { chicken: 135, coconut: 22, onion-tomato-masala: 25, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Kerala chicken curry
  ingredients: { chicken: 85, onion-tomato-masala: 30, coconut-milk: 28 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [nadan kozhi curry]

- name: Chicken stew
  ingredients: { chicken: 60, potato: 25, onion: 15, coconut-milk: 38, coconut-oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Andhra chicken curry
  ingredients: { chicken: 90, onion-tomato-masala: 45, poppy-seeds: 3, chilli-powder: 2, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [kodi kura]

- name: Gongura mutton
  ingredients: { mutton: 90, roselle: 30, onion-tomato-masala: 30, oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Mutton sukka
  ingredients: { mutton: 150, onion: 35, spice-mix: 4, oil: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [mutton chukka, mutton fry]

- name: Kerala beef fry
  ingredients: { beef: 170, onion: 35, coconut: 10, spice-mix: 4, coconut-oil: 10 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [beef ularthiyathu]

- name: Beef curry
  ingredients: { beef: 90, onion-tomato-masala: 45, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Pandi curry
  ingredients: { pork: 105, onion: 30, spice-mix: 4, oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Coorg pork curry]

- name: Kerala fish curry
  ingredients: { king-mackerel: 80, coconut-gravy: 50, tamarind: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [meen curry]

- name: Meen kuzhambu
  ingredients: { king-mackerel: 75, onion-tomato-masala: 30, tamarind: 7, sesame-oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [chepala pulusu]

- name: Fish moilee
  ingredients: { king-mackerel: 75, coconut-milk: 42, onion: 20, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [meen molee]

- name: Fish fry
  ingredients: { king-mackerel: 100, rice-flour: 4, spice-mix: 3 }
  absorbedFat: { oil: 7 }
  cookedGrams: 85
  servings: { piece: 85 }
  popularity: 1
  aliases: [meen varuval, tawa fish, surmai fry, मछली फ्राई]

- name: Meen pollichathu
  ingredients: { pomfret: 130, onion-tomato-masala: 40, coconut-oil: 4 }
  cookedGrams: 140
  servings: { piece: 140 }
  popularity: 3

- name: Prawn masala
  ingredients: { prawns: 125, onion-tomato-masala: 50, oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [prawn roast, jhinga masala, झींगा मसाला]

- name: Prawn fry
  ingredients: { prawns: 190, rice-flour: 8, spice-mix: 4 }
  absorbedFat: { oil: 12 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Crab curry
  ingredients: { crab: 75, coconut-gravy: 60 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [nandu kuzhambu]

- name: Egg roast
  ingredients: { boiled-egg: 85, onion-tomato-masala: 55, onion: 20 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [mutta roast]

- name: Kothu parotta
  ingredients: { malabar-parotta: 110, egg: 50, onion-tomato-masala: 45, onion: 20, oil: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Paper dosa
  ingredients: { idli-batter: 110, oil: 9 }
  cookedGrams: 80
  servings: { dosa: 80 }
  popularity: 2

- name: Benne dosa
  ingredients: { idli-batter: 90, butter: 15 }
  cookedGrams: 95
  servings: { dosa: 95 }
  popularity: 3
  aliases: [butter dosa]

- name: Podi dosa
  ingredients: { plain-dosa: 80, idli-podi: 10, ghee: 5 }
  cookedGrams: 95
  servings: { dosa: 95 }
  popularity: 3

- name: Millet dosa
  ingredients: { millet: 24, urad: 8, oil: 4 }
  cookedGrams: 80
  servings: { dosa: 80 }
  popularity: 3

- name: Mini idli
  ingredients: { idli-batter: 133 }
  cookedGrams: 140
  servings: { plate: 140, piece: 10 }
  popularity: 3
  aliases: [button idli]

- name: Fried idli
  ingredients: { idli: 120, onion-tomato-masala: 20, oil-tempering: 7 }
  cookedGrams: 140
  servings: { plate: 140 }
  popularity: 3
  aliases: [masala idli]

- name: Kori gassi
  ingredients: { chicken: 82, coconut-gravy: 45, coconut-milk: 18 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [Mangalore chicken curry]

- name: Salna
  ingredients: { onion-tomato-masala: 35, coconut-gravy: 30 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [chalna]

- name: Vegetable sagu
  ingredients: { mixed-vegetables: 75, potato: 25, coconut: 14, roasted-chana: 4, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [saagu]

- name: Theeyal
  ingredients: { onion: 55, coconut: 25, tamarind: 4, spice-mix: 3, coconut-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Kaalan
  ingredients: { plantain: 35, yam: 25, curd: 70, coconut: 16, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Pineapple gojju
  ingredients: { pineapple: 70, coconut: 12, jaggery: 7, tamarind: 3, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Squid roast
  ingredients: { squid: 170, onion-tomato-masala: 45, coconut-oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [koonthal roast]
