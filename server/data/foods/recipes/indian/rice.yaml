# Rice dishes, biryanis and khichdis.

- name: Matta rice
  ingredients: { raw-brown-rice: 48 }
  cookedGrams: 150
  servings: { katori: 150, plate: 250 }
  popularity: 2
  aliases: [red rice, Kerala rice]

- name: Jeera rice
  ingredients: { rice: 80, ghee: 8, cumin: 2 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [cumin rice, जीरा राइस]

- name: Ghee rice
  ingredients: { rice: 80, ghee: 14, onion: 20, cashews: 5 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [neychoru]

- name: Veg pulao
  ingredients: { rice: 68, mixed-vegetables: 60, onion: 20, oil: 9, spice-mix: 1 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [pulao, pulav, vegetable pulao, pilaf, पुलाव]

- name: Matar pulao
  ingredients: { rice: 72, peas: 40, onion: 15, ghee: 8 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [peas pulao, मटर पुलाव]

- name: Paneer pulao
  ingredients: { rice: 62, paneer: 45, peas: 15, onion: 20, ghee: 8 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [पनीर पुलाव]

- name: Kashmiri pulao
  ingredients: { rice: 70, ghee: 10, cashews: 8, raisins: 8, apple: 20, toned-milk: 20 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Soya pulao
  ingredients: { rice: 60, soya-chunks: 18, onion-tomato-masala: 30, oil: 5 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Tawa pulao
  ingredients: { boiled-white-rice: 170, mixed-vegetables: 40, onion-tomato-masala: 35, butter: 8 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [तवा पुलाव]

- name: Chicken pulao
  ingredients: { rice: 60, chicken: 80, onion: 25, curd: 15, ghee: 9 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2

- name: Yakhni pulao
  ingredients: { rice: 60, mutton: 70, onion: 25, curd: 15, ghee: 9 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [mutton pulao]

- name: Tehri
  ingredients: { rice: 60, potato: 40, mixed-vegetables: 40, mustard-oil: 9, spice-mix: 2 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [tahari, तहरी]

- name: Veg biryani
  ingredients:
    {
      rice: 72,
      mixed-vegetables: 80,
      potato: 25,
      onion: 35,
      curd: 25,
      ghee: 6,
      oil: 9,
      spice-mix: 3,
    }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 1
  aliases: [vegetable biryani, वेज बिरयानी]

- name: Chicken biryani
  ingredients:
    {
      rice: 66,
      chicken: 100,
      onion: 35,
      curd: 25,
      ghee: 5,
      oil: 9,
      ginger-garlic-paste: 5,
      spice-mix: 3,
    }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 1
  aliases: [biryani, biriyani, Hyderabadi biryani, dum biryani, चिकन बिरयानी, बिरयानी]

- name: Mutton biryani
  ingredients:
    {
      rice: 70,
      mutton: 100,
      onion: 35,
      curd: 25,
      ghee: 8,
      oil: 9,
      ginger-garlic-paste: 5,
      spice-mix: 3,
    }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 1
  aliases: [gosht biryani, lamb biryani, मटन बिरयानी]

- name: Egg biryani
  ingredients: { rice: 68, boiled-egg: 75, onion: 35, curd: 20, oil: 13, spice-mix: 3 }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 2
  aliases: [anda biryani, अंडा बिरयानी]

- name: Paneer biryani
  ingredients: { rice: 68, paneer: 60, onion: 35, curd: 25, oil: 12, spice-mix: 3 }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 2

- name: Prawn biryani
  ingredients: { rice: 70, prawns: 100, onion: 35, curd: 20, oil: 14, spice-mix: 3 }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 3

- name: Fish biryani
  ingredients: { rice: 70, king-mackerel: 95, onion: 35, curd: 20, oil: 15, spice-mix: 3 }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 3

- name: Kolkata biryani
  ingredients:
    { rice: 75, chicken: 80, potato: 60, boiled-egg: 45, onion: 20, ghee: 16, spice-mix: 2 }
  cookedGrams: 380
  servings: { plate: 380, katori: 150 }
  popularity: 3

- name: Khichdi
  ingredients: { rice: 38, moong: 25, ghee-tempering: 8 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 1
  aliases: [moong dal khichdi, dal khichdi, khichri, खिचड़ी]

- name: Vegetable khichdi
  ingredients: { rice: 33, moong: 22, mixed-vegetables: 55, ghee-tempering: 8 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [masala khichdi, मसाला खिचड़ी]

- name: Bajra khichdi
  ingredients: { bajra-flour: 38, moong: 20, ghee: 7 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3
  aliases: [बाजरे की खिचड़ी]

- name: Millet khichdi
  ingredients: { millet: 36, moong: 20, mixed-vegetables: 40, ghee-tempering: 7 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2

- name: Oats khichdi
  ingredients: { oats: 32, moong: 20, mixed-vegetables: 40, ghee-tempering: 6 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3

- name: Curd rice
  ingredients: { boiled-white-rice: 130, curd: 100, toned-milk: 15, oil-tempering: 5 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 1
  aliases: [thayir sadam, dahi chawal, daddojanam, mosaranna, दही चावल]

- name: Lemon rice
  ingredients: { boiled-white-rice: 220, peanuts: 10, oil-tempering: 11, lemon: 10, chana: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 1
  aliases: [chitranna, elumichai sadam, नींबू चावल]

- name: Tamarind rice
  ingredients:
    { boiled-white-rice: 210, tamarind: 12, peanuts: 10, sesame-oil: 12, jaggery: 3, spice-mix: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [puliyogare, pulihora, puliyodarai]

- name: Tomato rice
  ingredients: { boiled-white-rice: 195, onion-tomato-masala: 50, oil-tempering: 5 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [thakkali sadam, tomato bath]

- name: Coconut rice
  ingredients: { boiled-white-rice: 205, coconut: 30, cashews: 5, oil-tempering: 7 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [thengai sadam]

- name: Sambar rice
  ingredients: { boiled-white-rice: 120, sambar: 125, ghee: 5 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [sambar sadam]

- name: Rasam rice
  ingredients: { boiled-white-rice: 130, rasam: 118, ghee: 2 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [rasam sadam]

- name: Bisi bele bath
  ingredients:
    {
      rice: 36,
      toor-dal: 22,
      mixed-vegetables: 50,
      tamarind: 4,
      dry-coconut: 4,
      spice-mix: 3,
      ghee: 9,
    }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [bisibelebath]

- name: Vangi bath
  ingredients:
    { boiled-white-rice: 180, brinjal: 70, oil-tempering: 12, dry-coconut: 4, spice-mix: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [brinjal rice]

- name: Ven pongal
  ingredients: { rice: 42, moong: 20, ghee: 13, cashews: 5, pepper: 1 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 1
  aliases: [pongal, khara pongal, पोंगल]

- name: Masale bhat
  ingredients: { rice: 65, mixed-vegetables: 45, dry-coconut: 5, oil: 10, spice-mix: 3 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [मसाले भात]

- name: Dal chawal
  ingredients: { boiled-white-rice: 180, plain-dal: 170 }
  cookedGrams: 350
  servings: { plate: 350, katori: 150 }
  popularity: 1
  aliases: [dal rice, dal bhat, varan bhaat, दाल चावल]

- name: Rajma chawal
  ingredients: { boiled-white-rice: 180, rajma-masala: 170 }
  cookedGrams: 350
  servings: { plate: 350, katori: 150 }
  popularity: 1
  aliases: [rajma rice, राजमा चावल]

- name: Chole chawal
  ingredients: { boiled-white-rice: 180, chana-masala: 170 }
  cookedGrams: 350
  servings: { plate: 350, katori: 150 }
  popularity: 2
  aliases: [chole rice, छोले चावल]

- name: Kadhi chawal
  ingredients: { boiled-white-rice: 180, kadhi-pakora: 170 }
  cookedGrams: 350
  servings: { plate: 350, katori: 150 }
  popularity: 2
  aliases: [kadhi rice, कढ़ी चावल]

- name: Kanji
  ingredients: { parboiled-rice: 32 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [rice porridge, rice gruel, congee, pej]

- name: Pakhala
  ingredients: { boiled-white-rice: 130, curd: 40 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3
  aliases: [panta bhat, poita bhat, fermented rice]

- name: Basanti pulao
  ingredients: { rice: 72, ghee: 12, sugar: 14, cashews: 6, raisins: 6 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [mishti pulao]

- name: Bhoger khichuri
  ingredients: { rice: 32, moong: 30, potato: 25, mixed-vegetables: 30, ghee: 9, spice-mix: 2 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3
  aliases: [khichuri]

- name: Veg thali
  ingredients:
    {
      roti: 80,
      boiled-white-rice: 150,
      dal-tadka: 150,
      mixed-vegetable-sabzi: 100,
      curd: 80,
      kachumber-salad: 40,
    }
  cookedGrams: 600
  servings: { thali: 600 }
  popularity: 2
  aliases: [thali, North Indian thali, थाली]

- name: South Indian meals
  ingredients:
    {
      boiled-white-rice: 280,
      sambar: 130,
      rasam: 100,
      beans-poriyal: 80,
      curd: 80,
      fried-papad: 12,
    }
  cookedGrams: 682
  servings: { thali: 682 }
  popularity: 2
  aliases: [South Indian thali]

- name: Soya biryani
  ingredients: { rice: 66, soya-chunks: 22, onion: 35, curd: 25, oil: 13, spice-mix: 3 }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 3

- name: Mushroom biryani
  ingredients: { rice: 72, mushroom: 90, onion: 35, curd: 20, oil: 14, spice-mix: 3 }
  cookedGrams: 300
  servings: { plate: 300, katori: 150 }
  popularity: 3

- name: Palak rice
  ingredients: { boiled-white-rice: 200, spinach: 60, onion: 15, oil-tempering: 9 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [spinach rice]

- name: Pudina rice
  ingredients: { boiled-white-rice: 215, mint: 15, onion: 20, oil-tempering: 10 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [mint rice]

- name: Masala rice
  ingredients: { boiled-white-rice: 195, onion-tomato-masala: 35, peas: 20, oil-tempering: 6 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 2
  aliases: [phodnicha bhaat, vagharelo bhaat]

- name: Brown rice pulao
  ingredients: { raw-brown-rice: 64, mixed-vegetables: 65, onion: 20, oil: 8 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3

- name: Quinoa pulao
  ingredients: { quinoa: 56, mixed-vegetables: 70, onion: 20, oil: 7 }
  cookedGrams: 250
  servings: { plate: 250, katori: 150 }
  popularity: 3
  aliases: [quinoa upma]

- name: Daliya khichdi
  ingredients: { bulgur: 32, moong: 20, mixed-vegetables: 40, ghee-tempering: 6 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 3

- name: Millet rice
  ingredients: { millet: 46 }
  cookedGrams: 150
  servings: { katori: 150, plate: 250 }
  popularity: 3
