# Rotis, parathas and other breads.

- name: Roti
  ingredients: { atta: 30 }
  cookedGrams: 40
  servings: { roti: 40, small roti: 30, large roti: 55 }
  popularity: 1
  aliases: [chapati, chapathi, wheat roti, rotli, poli, रोटी, चपाती]

- name: Phulka
  ingredients: { atta: 23 }
  cookedGrams: 30
  servings: { phulka: 30 }
  popularity: 1
  aliases: [fulka, फुलका]

- name: Roti with ghee
  ingredients: { atta: 30, ghee: 3 }
  cookedGrams: 43
  servings: { roti: 43 }
  popularity: 1
  aliases: [ghee roti, butter roti, ghee chapati, घी रोटी]

- name: Tandoori roti
  ingredients: { atta: 45 }
  cookedGrams: 60
  servings: { roti: 60 }
  popularity: 1
  aliases: [तंदूरी रोटी]

- name: Rumali roti
  ingredients: { maida: 30, atta: 10, toned-milk: 8, oil: 2 }
  cookedGrams: 55
  servings: { roti: 55 }
  popularity: 2
  aliases: [roomali roti, रूमाली रोटी]

- name: Missi roti
  ingredients: { besan: 20, atta: 20, onion: 10, spice-mix: 1, ghee: 3 }
  cookedGrams: 60
  servings: { roti: 60 }
  popularity: 2
  aliases: [besan roti, मिस्सी रोटी]

- name: Makki di roti
  ingredients: { maize-flour: 40, ghee: 4 }
  cookedGrams: 60
  servings: { roti: 60 }
  popularity: 2
  aliases: [makki ki roti, makke ki roti, मक्के की रोटी]

- name: Bajra roti
  ingredients: { bajra-flour: 40 }
  cookedGrams: 55
  servings: { roti: 55 }
  popularity: 1
  aliases: [bajra bhakri, rotla, pearl millet roti, बाजरे की रोटी]

- name: Jowar roti
  ingredients: { jowar-flour: 40 }
  cookedGrams: 58
  servings: { roti: 58 }
  popularity: 1
  aliases: [jowar bhakri, bhakri, jolada rotti, sorghum roti, ज्वार की रोटी]

- name: Ragi roti
  ingredients: { ragi-flour: 40, onion: 10, oil: 3 }
  cookedGrams: 68
  servings: { roti: 68 }
  popularity: 2
  aliases: [nachni bhakri, रागी रोटी]

- name: Multigrain roti
  ingredients: { atta: 18, jowar-flour: 5, besan: 4, oats: 3 }
  cookedGrams: 40
  servings: { roti: 40 }
  popularity: 2
  aliases: [multigrain chapati]

- name: Oats roti
  ingredients: { atta: 18, oats: 12 }
  cookedGrams: 42
  servings: { roti: 42 }
  popularity: 3
  aliases: [oats chapati]

- name: Rice bhakri
  ingredients: { rice-flour: 40 }
  cookedGrams: 62
  servings: { bhakri: 62 }
  popularity: 3
  aliases: [tandlachi bhakri, chawal ki roti]

- name: Khamiri roti
  ingredients: { atta: 30, maida: 25, toned-milk: 10, yeast: 1 }
  cookedGrams: 80
  servings: { roti: 80 }
  popularity: 3
  aliases: [खमीरी रोटी]

- name: Plain paratha
  ingredients: { atta: 40, ghee: 7 }
  cookedGrams: 60
  servings: { paratha: 60 }
  popularity: 1
  aliases: [paratha, parantha, tawa paratha, पराठा]

- name: Aloo paratha
  ingredients: { atta: 45, boiled-potato: 55, onion: 5, spice-mix: 1, ghee: 8 }
  cookedGrams: 120
  servings: { paratha: 120 }
  popularity: 1
  aliases: [potato paratha, aloo ka paratha, आलू पराठा]

- name: Gobi paratha
  ingredients: { atta: 45, cauliflower: 55, spice-mix: 1, ghee: 8 }
  cookedGrams: 110
  servings: { paratha: 110 }
  popularity: 1
  aliases: [cauliflower paratha, गोभी पराठा]

- name: Paneer paratha
  ingredients: { atta: 45, paneer: 40, onion: 8, spice-mix: 1, ghee: 7 }
  cookedGrams: 115
  servings: { paratha: 115 }
  popularity: 1
  aliases: [पनीर पराठा]

- name: Mooli paratha
  ingredients: { atta: 45, radish: 60, spice-mix: 1, ghee: 7 }
  cookedGrams: 110
  servings: { paratha: 110 }
  popularity: 2
  aliases: [radish paratha, मूली पराठा]

- name: Methi paratha
  ingredients: { atta: 40, methi-leaves: 20, spice-mix: 1, oil: 6 }
  cookedGrams: 72
  servings: { paratha: 72 }
  popularity: 2
  aliases: [fenugreek paratha, मेथी पराठा]

- name: Palak paratha
  ingredients: { atta: 40, spinach: 25, oil: 6 }
  cookedGrams: 72
  servings: { paratha: 72 }
  popularity: 2
  aliases: [spinach paratha, पालक पराठा]

- name: Onion paratha
  ingredients: { atta: 45, onion: 35, spice-mix: 1, ghee: 7 }
  cookedGrams: 95
  servings: { paratha: 95 }
  popularity: 2
  aliases: [pyaz paratha, प्याज़ पराठा]

- name: Matar paratha
  ingredients: { atta: 45, peas: 40, spice-mix: 1, ghee: 7 }
  cookedGrams: 105
  servings: { paratha: 105 }
  popularity: 3
  aliases: [peas paratha, मटर पराठा]

- name: Dal paratha
  ingredients: { atta: 40, chana: 15, spice-mix: 1, ghee: 7 }
  cookedGrams: 90
  servings: { paratha: 90 }
  popularity: 3
  aliases: [दाल पराठा]

- name: Sattu paratha
  ingredients: { atta: 40, sattu: 25, onion: 10, mustard-oil: 3, ghee: 5 }
  cookedGrams: 105
  servings: { paratha: 105 }
  popularity: 3
  aliases: [सत्तू पराठा]

- name: Mixed vegetable paratha
  ingredients: { atta: 45, mixed-vegetables: 35, boiled-potato: 15, ghee: 7 }
  cookedGrams: 110
  servings: { paratha: 110 }
  popularity: 2
  aliases: [veg paratha]

- name: Cheese paratha
  ingredients: { atta: 45, cheese: 30, ghee: 6 }
  cookedGrams: 95
  servings: { paratha: 95 }
  popularity: 3

- name: Egg paratha
  ingredients: { atta: 40, egg: 50, onion: 10, oil: 8 }
  cookedGrams: 115
  servings: { paratha: 115 }
  popularity: 2
  aliases: [anda paratha, अंडा पराठा]

- name: Keema paratha
  ingredients: { atta: 45, mutton-keema: 50, ghee: 7 }
  cookedGrams: 120
  servings: { paratha: 120 }
  popularity: 3
  aliases: [कीमा पराठा]

- name: Lachha paratha
  ingredients: { atta: 35, maida: 15, ghee: 12 }
  cookedGrams: 80
  servings: { paratha: 80 }
  popularity: 2
  aliases: [layered paratha, लच्छा पराठा]

- name: Malabar parotta
  ingredients: { maida: 50, oil: 12, sugar: 1 }
  cookedGrams: 85
  servings: { parotta: 85 }
  popularity: 1
  aliases: [parotta, Kerala porotta, barotta]

- name: Naan
  ingredients: { maida: 58, curd: 12, oil: 3, sugar: 2 }
  cookedGrams: 90
  servings: { naan: 90 }
  popularity: 1
  aliases: [plain naan, नान]

- name: Butter naan
  ingredients: { naan: 90, butter: 8 }
  cookedGrams: 98
  servings: { naan: 98 }
  popularity: 1
  aliases: [बटर नान]

- name: Garlic naan
  ingredients: { naan: 90, butter: 6, garlic: 4 }
  cookedGrams: 100
  servings: { naan: 100 }
  popularity: 1
  aliases: [गार्लिक नान]

- name: Cheese naan
  ingredients: { naan: 90, cheese: 25, butter: 4 }
  cookedGrams: 119
  servings: { naan: 119 }
  popularity: 3

- name: Kulcha
  ingredients: { maida: 48, curd: 10, oil: 3, sugar: 1 }
  cookedGrams: 75
  servings: { kulcha: 75 }
  popularity: 2
  aliases: [कुलचा]

- name: Amritsari kulcha
  ingredients: { maida: 60, curd: 10, boiled-potato: 50, onion: 10, butter: 10 }
  cookedGrams: 150
  servings: { kulcha: 150 }
  popularity: 2
  aliases: [aloo kulcha, अमृतसरी कुलचा]

- name: Paneer kulcha
  ingredients: { maida: 55, curd: 10, paneer: 35, butter: 7 }
  cookedGrams: 125
  servings: { kulcha: 125 }
  popularity: 3

- name: Puri
  ingredients: { atta: 16 }
  absorbedFat: { oil: 4.5 }
  cookedGrams: 25
  servings: { puri: 25 }
  popularity: 1
  aliases: [poori, पूरी]

- name: Palak puri
  ingredients: { atta: 16, spinach: 8 }
  absorbedFat: { oil: 4.5 }
  cookedGrams: 28
  servings: { puri: 28 }
  popularity: 3
  aliases: [spinach puri]

- name: Bedmi puri
  ingredients: { atta: 22, urad: 8, spice-mix: 1 }
  absorbedFat: { oil: 8 }
  cookedGrams: 45
  servings: { puri: 45 }
  popularity: 3
  aliases: [बेड़मी पूरी]

- name: Bhatura
  ingredients: { maida: 45, curd: 10, oil: 2 }
  absorbedFat: { oil: 11 }
  cookedGrams: 75
  servings: { bhatura: 75 }
  popularity: 2
  aliases: [bhature, भटूरा]

- name: Luchi
  ingredients: { maida: 17, ghee: 1 }
  absorbedFat: { oil: 4 }
  cookedGrams: 26
  servings: { luchi: 26 }
  popularity: 2
  aliases: [লুচি]

- name: Sheermal
  ingredients: { maida: 50, whole-milk: 25, ghee: 10, sugar: 7 }
  cookedGrams: 85
  servings: { piece: 85 }
  popularity: 3
  aliases: [शीरमाल]

- name: Thepla
  ingredients: { atta: 24, besan: 3, methi-leaves: 8, curd: 5, oil: 4 }
  cookedGrams: 42
  servings: { thepla: 42 }
  popularity: 1
  aliases: [methi thepla, थेपला]

- name: Khakhra
  ingredients: { atta: 13, oil: 1.3, spice-mix: 0.2 }
  cookedGrams: 14
  servings: { khakhra: 14 }
  popularity: 2
  aliases: [खाखरा]

- name: Thalipeeth
  ingredients: { jowar-flour: 20, besan: 10, atta: 10, rice-flour: 5, onion: 20, oil: 6 }
  cookedGrams: 85
  servings: { piece: 85 }
  popularity: 2
  aliases: [थालीपीठ]

- name: Puran poli
  ingredients: { atta: 22, chana: 18, jaggery: 18, ghee: 5 }
  cookedGrams: 80
  servings: { piece: 80 }
  popularity: 2
  aliases: [holige, obbattu, bobbatlu, vedmi, पूरन पोली]

- name: Akki roti
  ingredients: { rice-flour: 45, onion: 15, carrot: 10, coconut: 5, oil: 5 }
  cookedGrams: 95
  servings: { roti: 95 }
  popularity: 2
  aliases: [akki rotti]

- name: Koki
  ingredients: { atta: 45, onion: 15, ghee: 10 }
  cookedGrams: 75
  servings: { piece: 75 }
  popularity: 3
  aliases: [Sindhi koki]

- name: Baati
  ingredients: { atta: 38, semolina: 5, ghee: 11 }
  cookedGrams: 60
  servings: { baati: 60 }
  popularity: 3
  aliases: [बाटी]

- name: Pav
  ingredients: { maida: 26, sugar: 1.5, oil: 1.2, yeast: 0.5 }
  cookedGrams: 40
  servings: { pav: 40 }
  popularity: 1
  aliases: [ladi pav, pao, पाव]

- name: Dal puri
  ingredients: { atta: 24, chana: 10, spice-mix: 0.5 }
  absorbedFat: { oil: 7 }
  cookedGrams: 52
  servings: { puri: 52 }
  popularity: 3
  aliases: [दाल पूरी]

- name: Ajwain paratha
  ingredients: { atta: 40, cumin: 1, ghee: 7 }
  cookedGrams: 60
  servings: { paratha: 60 }
  popularity: 3
  aliases: [namak paratha]

- name: Beetroot paratha
  ingredients: { atta: 42, beetroot: 30, oil: 6 }
  cookedGrams: 82
  servings: { paratha: 82 }
  popularity: 3

- name: Butter tandoori roti
  ingredients: { tandoori-roti: 60, butter: 5 }
  cookedGrams: 65
  servings: { roti: 65 }
  popularity: 2

- name: Khoba roti
  ingredients: { atta: 55, ghee: 10 }
  cookedGrams: 85
  servings: { roti: 85 }
  popularity: 3

- name: Bakarkhani
  ingredients: { maida: 38, ghee: 12, whole-milk: 15, sugar: 4 }
  cookedGrams: 60
  servings: { piece: 60 }
  popularity: 3

- name: Girda
  ingredients: { maida: 50, curd: 6, ghee: 2 }
  cookedGrams: 75
  servings: { piece: 75 }
  popularity: 3
  aliases: [Kashmiri roti]

- name: Mangalore buns
  ingredients: { maida: 30, banana: 16, curd: 6, sugar: 4 }
  absorbedFat: { oil: 7 }
  cookedGrams: 60
  servings: { piece: 60 }
  popularity: 3
