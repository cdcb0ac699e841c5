# Mithai, halwas and milk desserts.

- name: Gulab jamun
  ingredients: { khoa: 12, maida: 3.5, sugar: 17 }
  absorbedFat: { ghee: 3 }
  cookedGrams: 45
  servings: { piece: 45 }
  popularity: 1
  aliases: [गुलाब जामुन]

- name: Kala jamun
  ingredients: { khoa: 14, chhena: 4, maida: 3, sugar: 17 }
  absorbedFat: { ghee: 4 }
  cookedGrams: 48
  servings: { piece: 48 }
  popularity: 3
  aliases: [pantua]

- name: Jalebi
  ingredients: { maida: 7, sugar: 12 }
  absorbedFat: { ghee: 4 }
  cookedGrams: 28
  servings: { piece: 28, plate: 100 }
  popularity: 1
  aliases: [jilebi, जलेबी]

- name: Imarti
  ingredients: { urad: 8, sugar: 18 }
  absorbedFat: { ghee: 6 }
  cookedGrams: 42
  servings: { piece: 42 }
  popularity: 3
  aliases: [jangiri, इमरती]

- name: Rasgulla
  ingredients: { chhena: 14, sugar: 15 }
  cookedGrams: 50
  servings: { piece: 50 }
  popularity: 1
  aliases: [rosogolla, रसगुल्ला]

- name: Rasmalai
  ingredients: { chhena: 16, whole-milk: 75, sugar: 14, pistachios: 1.5 }
  cookedGrams: 80
  servings: { piece: 80 }
  popularity: 1
  aliases: [ras malai, रसमलाई]

- name: Rajbhog
  ingredients: { chhena: 24, sugar: 24, pistachios: 2 }
  cookedGrams: 78
  servings: { piece: 78 }
  popularity: 3

- name: Cham cham
  ingredients: { chhena: 18, sugar: 16, khoa: 5 }
  cookedGrams: 50
  servings: { piece: 50 }
  popularity: 3
  aliases: [chomchom, चमचम]

- name: Sandesh
  ingredients: { chhena: 24, sugar: 7 }
  cookedGrams: 28
  servings: { piece: 28 }
  popularity: 2
  aliases: [sondesh, संदेश]

- name: Mishti doi
  ingredients: { whole-milk: 135, jaggery: 17 }
  cookedGrams: 100
  servings: { cup: 100, katori: 150 }
  popularity: 2
  aliases: [মিষ্টি দই]

- name: Chhena poda
  ingredients: { chhena: 48, sugar: 14, semolina: 3, ghee: 1 }
  cookedGrams: 60
  servings: { piece: 60 }
  popularity: 3

- name: Patishapta
  ingredients:
    { maida: 10, semolina: 5, whole-milk: 25, coconut: 10, khoa: 6, jaggery: 10, ghee: 2 }
  cookedGrams: 65
  servings: { piece: 65 }
  popularity: 3

- name: Kaju katli
  ingredients: { cashews: 7, sugar: 4.5, ghee: 0.2 }
  cookedGrams: 12
  servings: { piece: 12 }
  popularity: 1
  aliases: [kaju barfi, काजू कतली]

- name: Barfi
  ingredients: { khoa: 22, sugar: 8 }
  cookedGrams: 29
  servings: { piece: 29 }
  popularity: 1
  aliases: [burfi, mawa barfi, milk barfi, बर्फी]

- name: Besan barfi
  ingredients: { besan: 11, ghee: 7, sugar: 11 }
  cookedGrams: 30
  servings: { piece: 30 }
  popularity: 2

- name: Coconut barfi
  ingredients: { coconut: 17, sugar: 12, khoa: 5 }
  cookedGrams: 30
  servings: { piece: 30 }
  popularity: 2
  aliases: [nariyal barfi, नारियल बर्फी]

- name: Badam barfi
  ingredients: { almonds: 11, sugar: 7, ghee: 1 }
  cookedGrams: 20
  servings: { piece: 20 }
  popularity: 3
  aliases: [badam katli]

- name: Anjeer barfi
  ingredients: { dried-figs: 11, dates: 6, cashews: 4, almonds: 3, ghee: 1 }
  cookedGrams: 24
  servings: { piece: 24 }
  popularity: 3

- name: Mohanthal
  ingredients: { besan: 12, ghee: 8, sugar: 11, khoa: 4 }
  cookedGrams: 36
  servings: { piece: 36 }
  popularity: 3
  aliases: [मोहनथाल]

- name: Kalakand
  ingredients: { chhena: 22, condensed-milk: 18 }
  cookedGrams: 37
  servings: { piece: 37 }
  popularity: 2
  aliases: [कलाकंद]

- name: Milk cake
  ingredients: { khoa: 28, sugar: 10, ghee: 1.5 }
  cookedGrams: 40
  servings: { piece: 40 }
  popularity: 2
  aliases: [मिल्क केक]

- name: Peda
  ingredients: { khoa: 17, sugar: 6 }
  cookedGrams: 22
  servings: { piece: 22 }
  popularity: 2
  aliases: [pedha, पेड़ा]

- name: Besan laddu
  ingredients: { besan: 16, ghee: 8, sugar: 12 }
  cookedGrams: 35
  servings: { laddu: 35 }
  popularity: 1
  aliases: [besan ladoo, बेसन लड्डू]

- name: Motichoor laddu
  ingredients: { besan: 10, sugar: 16 }
  absorbedFat: { ghee: 7 }
  cookedGrams: 40
  servings: { laddu: 40 }
  popularity: 1
  aliases: [laddu, ladoo, मोतीचूर लड्डू, लड्डू]

- name: Boondi laddu
  ingredients: { besan: 11, sugar: 17, raisins: 1 }
  absorbedFat: { ghee: 7 }
  cookedGrams: 40
  servings: { laddu: 40 }
  popularity: 2
  aliases: [बूंदी लड्डू]

- name: Bandar laddu
  ingredients: { besan: 13, sugar: 14, cashews: 1, ghee: 3 }
  absorbedFat: { ghee: 5 }
  cookedGrams: 37
  servings: { laddu: 37 }
  popularity: 3
  aliases: [thokkudu laddu]

- name: Rava laddu
  ingredients: { semolina: 13, sugar: 11, ghee: 5, dry-coconut: 2 }
  cookedGrams: 32
  servings: { laddu: 32 }
  popularity: 2
  aliases: [sooji laddu, रवा लड्डू]

- name: Coconut laddu
  ingredients: { dry-coconut: 11, condensed-milk: 16 }
  cookedGrams: 26
  servings: { laddu: 26 }
  popularity: 2
  aliases: [nariyal laddu, narkel naru, नारियल लड्डू]

- name: Til laddu
  ingredients: { sesame: 11, jaggery: 9 }
  cookedGrams: 20
  servings: { laddu: 20 }
  popularity: 2
  aliases: [tilgul, ellu urundai, sesame laddu, तिल के लड्डू]

- name: Gond laddu
  ingredients: { atta: 13, ghee: 9, jaggery: 11, almonds: 4, dry-coconut: 3 }
  cookedGrams: 39
  servings: { laddu: 39 }
  popularity: 3
  aliases: [dink laddu, गोंद के लड्डू]

- name: Dry fruit laddu
  ingredients: { dates: 16, almonds: 5, cashews: 4, pistachios: 2, ghee: 1 }
  cookedGrams: 27
  servings: { laddu: 27 }
  popularity: 2
  aliases: [khajur laddu, date and nut ball]

- name: Ragi laddu
  ingredients: { ragi-flour: 13, jaggery: 10, ghee: 5, sesame: 2 }
  cookedGrams: 30
  servings: { laddu: 30 }
  popularity: 3

- name: Alsi laddu
  ingredients: { flaxseed: 11, atta: 5, jaggery: 10, ghee: 4 }
  cookedGrams: 30
  servings: { laddu: 30 }
  popularity: 3
  aliases: [flaxseed laddu]

- name: Pinni
  ingredients: { atta: 15, ghee: 11, sugar: 12, almonds: 3 }
  cookedGrams: 40
  servings: { piece: 40 }
  popularity: 3
  aliases: [atta laddu, पिन्नी]

- name: Panjiri
  ingredients: { atta: 40, ghee: 24, sugar: 26, almonds: 12 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 70 }
  popularity: 3
  aliases: [पंजीरी]

- name: Churma
  ingredients: { atta: 46, ghee: 24, jaggery: 28 }
  cookedGrams: 100
  servings: { small katori: 70, tablespoon: 15 }
  popularity: 3
  aliases: [चूरमा]

- name: Sukhdi
  ingredients: { atta: 11, ghee: 7, jaggery: 8 }
  cookedGrams: 25
  servings: { piece: 25 }
  popularity: 3
  aliases: [gol papdi]

- name: Mysore pak
  ingredients: { besan: 7, ghee: 13, sugar: 14 }
  cookedGrams: 34
  servings: { piece: 34 }
  popularity: 2
  aliases: [मैसूर पाक]

- name: Soan papdi
  ingredients: { besan: 4.5, maida: 4, ghee: 6, sugar: 11 }
  cookedGrams: 25
  servings: { piece: 25 }
  popularity: 2
  aliases: [सोन पापड़ी]

- name: Peanut chikki
  ingredients: { peanuts: 13, jaggery: 12 }
  cookedGrams: 24.5
  servings: { piece: 24.5 }
  popularity: 1
  aliases: [chikki, kadalai mittai, groundnut brittle, चिक्की]

- name: Gajak
  ingredients: { sesame: 11, jaggery: 13 }
  cookedGrams: 24
  servings: { piece: 24 }
  popularity: 3
  aliases: [til chikki, गजक]

- name: Gajar ka halwa
  ingredients: { carrot: 100, whole-milk: 70, sugar: 16, ghee: 6, khoa: 8, cashews: 3 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 1
  aliases: [carrot halwa, gajrela, गाजर का हलवा]

- name: Sooji halwa
  ingredients: { semolina: 21, ghee: 12, sugar: 21, cashews: 2 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 1
  aliases: [sheera, halwa, rava kesari, kesari bath, सूजी का हलवा, शीरा]

- name: Moong dal halwa
  ingredients: { moong: 19, ghee: 17, sugar: 21, whole-milk: 40, almonds: 2 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 2
  aliases: [मूंग दाल हलवा]

- name: Atta halwa
  ingredients: { atta: 19, ghee: 18, sugar: 20 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 2
  aliases: [kada prasad, आटे का हलवा]

- name: Lauki halwa
  ingredients: { bottle-gourd: 130, whole-milk: 60, sugar: 17, ghee: 6, khoa: 8 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3
  aliases: [dudhi halwa]

- name: Badam halwa
  ingredients: { almonds: 30, sugar: 28, ghee: 14, whole-milk: 30 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Karachi halwa
  ingredients: { cornflour: 5, sugar: 17, ghee: 4, cashews: 2 }
  cookedGrams: 36
  servings: { piece: 36 }
  popularity: 3
  aliases: [Bombay halwa]

- name: Lapsi
  ingredients: { bulgur: 22, jaggery: 19, ghee: 8 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3
  aliases: [लापसी]

- name: Kheer
  ingredients: { rice: 11, whole-milk: 175, sugar: 14, almonds: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [rice kheer, chawal ki kheer, payesh, pal payasam, खीर]

- name: Seviyan kheer
  ingredients: { vermicelli: 14, whole-milk: 140, sugar: 14, ghee: 3, cashews: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [semiya payasam, payasam, vermicelli kheer, sevaiyan, सेवइयां]

- name: Sheer khurma
  ingredients: { vermicelli: 10, whole-milk: 160, dates: 10, sugar: 9, ghee: 4, almonds: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [शीर खुरमा]

- name: Paruppu payasam
  ingredients: { moong: 17, jaggery: 25, coconut-milk: 30, ghee: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [moong dal payasam]

- name: Ada pradhaman
  ingredients: { rice-flour: 15, jaggery: 28, coconut-milk: 40, ghee: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Sakkarai pongal
  ingredients: { rice: 17, moong: 5, jaggery: 23, ghee: 8, cashews: 3 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 2
  aliases: [sweet pongal]

- name: Phirni
  ingredients: { rice: 9, whole-milk: 135, sugar: 14, pistachios: 2 }
  cookedGrams: 120
  servings: { bowl: 120, katori: 150 }
  popularity: 2
  aliases: [firni, फिरनी]

- name: Rabri
  ingredients: { whole-milk: 270, sugar: 13, pistachios: 2 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 2
  aliases: [rabdi, रबड़ी]

- name: Basundi
  ingredients: { whole-milk: 200, sugar: 12, almonds: 2 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3
  aliases: [बासुंदी]

- name: Shrikhand
  ingredients: { hung-curd: 75, sugar: 22, cream: 3, pistachios: 1 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 2
  aliases: [श्रीखंड]

- name: Amrakhand
  ingredients: { hung-curd: 60, mango: 22, sugar: 18 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3
  aliases: [mango shrikhand]

- name: Aamras
  ingredients: { mango: 135, sugar: 8 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [आमरस]

- name: Kulfi
  ingredients: { whole-milk: 150, sugar: 12, pistachios: 2 }
  cookedGrams: 70
  servings: { kulfi: 70 }
  popularity: 2
  aliases: [malai kulfi, matka kulfi, कुल्फी]

- name: Mango kulfi
  ingredients: { whole-milk: 115, mango: 22, sugar: 11 }
  cookedGrams: 70
  servings: { kulfi: 70 }
  popularity: 3

- name: Falooda
  ingredients: { whole-milk: 160, ice-cream: 55, cornflour: 8, sugar: 22, chia: 3 }
  cookedGrams: 300
  servings: { glass: 300 }
  popularity: 2
  aliases: [फालूदा]

- name: Shahi tukda
  ingredients: { bread: 22, rabri: 50, sugar: 10 }
  absorbedFat: { ghee: 8 }
  cookedGrams: 95
  servings: { piece: 95 }
  popularity: 3
  aliases: [शाही टुकड़ा]

- name: Malpua
  ingredients: { maida: 14, whole-milk: 25, khoa: 5, sugar: 14 }
  absorbedFat: { ghee: 6 }
  cookedGrams: 58
  servings: { piece: 58 }
  popularity: 2
  aliases: [मालपुआ]

- name: Ghevar
  ingredients: { maida: 14, sugar: 18, whole-milk: 8 }
  absorbedFat: { ghee: 16 }
  cookedGrams: 55
  servings: { piece: 55 }
  popularity: 3
  aliases: [घेवर]

- name: Gujiya
  ingredients: { maida: 14, khoa: 11, sugar: 8, dry-coconut: 2, ghee: 2 }
  absorbedFat: { ghee: 5 }
  cookedGrams: 43
  servings: { piece: 43 }
  popularity: 2
  aliases: [karanji, गुजिया]

- name: Balushahi
  ingredients: { maida: 17, ghee: 5, sugar: 13 }
  absorbedFat: { ghee: 5 }
  cookedGrams: 42
  servings: { piece: 42 }
  popularity: 3
  aliases: [badusha, बालूशाही]

- name: Shakarpara
  ingredients: { maida: 16, sugar: 7, ghee: 2 }
  absorbedFat: { oil: 5 }
  cookedGrams: 30
  servings: { handful: 30 }
  popularity: 3
  aliases: [shankarpali, शक्करपारा]

- name: Modak
  ingredients: { rice-flour: 12, coconut: 11, jaggery: 8, ghee: 1 }
  cookedGrams: 42
  servings: { piece: 42 }
  popularity: 2
  aliases: [ukadiche modak, kozhukattai, मोदक]

- name: Petha
  ingredients: { ash-gourd: 35, sugar: 28 }
  cookedGrams: 42
  servings: { piece: 42 }
  popularity: 3
  aliases: [पेठा]

- name: Thekua
  ingredients: { atta: 17, jaggery: 8, ghee: 2 }
  absorbedFat: { oil: 4 }
  cookedGrams: 32
  servings: { piece: 32 }
  popularity: 3
  aliases: [ठेकुआ]

- name: Khaja
  ingredients: { maida: 15, sugar: 11, ghee: 3 }
  absorbedFat: { oil: 6 }
  cookedGrams: 36
  servings: { piece: 36 }
  popularity: 3
  aliases: [खाजा]

- name: Adhirasam
  ingredients: { rice-flour: 17, jaggery: 14 }
  absorbedFat: { oil: 5 }
  cookedGrams: 40
  servings: { piece: 40 }
  popularity: 3
  aliases: [ariselu]

- name: Unniyappam
  ingredients: { rice-flour: 10, jaggery: 7, banana: 5, coconut: 1 }
  absorbedFat: { coconut-oil: 3 }
  cookedGrams: 28
  servings: { piece: 28 }
  popularity: 3

- name: Zarda
  ingredients: { rice: 25, sugar: 20, ghee: 6, raisins: 3 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3
  aliases: [meethe chawal, sweet rice]

- name: Qubani ka meetha
  ingredients: { dried-apricots: 38, sugar: 16, cream: 6 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Bebinca
  ingredients: { coconut-milk: 32, egg-yolk: 11, sugar: 16, maida: 7, ghee: 4 }
  cookedGrams: 55
  servings: { slice: 55 }
  popularity: 3

- name: Fruit custard
  ingredients: { toned-milk: 105, cornflour: 6, sugar: 12, banana: 18, apple: 15, grapes: 10 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [फ्रूट कस्टर्ड]

- name: Rewri
  ingredients: { sesame: 9, sugar: 21 }
  cookedGrams: 30
  servings: { handful: 30, piece: 3 }
  popularity: 3
  aliases: [रेवड़ी]

- name: Tilkut
  ingredients: { sesame: 14, jaggery: 17 }
  cookedGrams: 30
  servings: { piece: 30 }
  popularity: 3
  aliases: [तिलकुट]

- name: Anarsa
  ingredients: { rice-flour: 14, jaggery: 11, poppy-seeds: 1 }
  absorbedFat: { ghee: 5 }
  cookedGrams: 32
  servings: { piece: 32 }
  popularity: 3
  aliases: [अनरसा]

- name: Churma laddu
  ingredients: { atta: 19, ghee: 10, jaggery: 12 }
  cookedGrams: 41
  servings: { laddu: 41 }
  popularity: 3

- name: Methi laddu
  ingredients: { atta: 11, fenugreek-seed: 2, ghee: 8, jaggery: 10, almonds: 3 }
  cookedGrams: 33
  servings: { laddu: 33 }
  popularity: 3

- name: Double ka meetha
  ingredients: { bread: 24, whole-milk: 60, sugar: 17, almonds: 2 }
  absorbedFat: { ghee: 9 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Besan halwa
  ingredients: { besan: 21, ghee: 16, sugar: 20, toned-milk: 25 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3

- name: Sweet boondi
  ingredients: { besan: 26, sugar: 42 }
  absorbedFat: { ghee: 18 }
  cookedGrams: 100
  servings: { small katori: 70, tablespoon: 15 }
  popularity: 3

- name: Nolen gur payesh
  ingredients: { rice: 11, whole-milk: 175, jaggery: 17 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [gur ki kheer]

- name: Bal mithai
  ingredients: { khoa: 24, sugar: 13 }
  cookedGrams: 35
  servings: { piece: 35 }
  popularity: 3

- name: Pootharekulu
  ingredients: { rice-flour: 7, jaggery: 12, ghee: 6 }
  cookedGrams: 25
  servings: { piece: 25 }
  popularity: 3

- name: Ela ada
  ingredients: { rice-flour: 24, coconut: 15, jaggery: 13 }
  cookedGrams: 75
  servings: { piece: 75 }
  popularity: 3

- name: Fruit cream
  ingredients: { cream: 50, banana: 30, apple: 30, grapes: 25, sugar: 12 }
  cookedGrams: 147
  servings: { katori: 120 }
  popularity: 3

- name: Ice gola
  ingredients: { sugar: 28, lemon: 3 }
  cookedGrams: 150
  servings: { piece: 150 }
  popularity: 3
  aliases: [baraf ka gola, chuski]
