# Dals, kadhis and other pulse dishes.

- name: Plain dal
  ingredients: { toor-dal: 32, ghee-tempering: 3, turmeric: 0.5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [dal, daal, dhal, toor dal, arhar dal, varan, lentil curry, दाल, अरहर दाल]

- name: Dal tadka
  ingredients: { toor-dal: 32, onion: 12, tomato: 18, ghee-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [tadka dal, yellow dal, दाल तड़का]

- name: Dal fry
  ingredients: { toor-dal: 24, masoor: 8, onion-tomato-masala: 30, butter: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [दाल फ्राई]

- name: Dal makhani
  ingredients:
    {
      urad: 24,
      rajma: 6,
      tomato-puree: 25,
      ginger-garlic-paste: 3,
      butter: 8,
      cream: 12,
      spice-mix: 1,
    }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [black dal, kali dal, दाल मखनी]

- name: Moong dal
  ingredients: { moong: 30, tomato: 15, ghee-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [yellow moong dal, mung dal, मूंग दाल]

- name: Masoor dal
  ingredients: { masoor: 30, onion: 12, tomato: 15, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [red lentil dal, मसूर दाल]

- name: Chana dal
  ingredients: { chana: 34, onion-tomato-masala: 25, ghee-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [Bengal gram dal, चना दाल]

- name: Urad dal
  ingredients: { urad: 32, onion-tomato-masala: 20, ghee-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [maa ki dal, उड़द दाल]

- name: Green moong dal
  ingredients: { moong: 32, onion-tomato-masala: 30, oil-tempering: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [sabut moong, whole moong curry, green gram curry, साबुत मूंग]

- name: Panchmel dal
  ingredients:
    { toor-dal: 8, moong: 8, chana: 6, urad: 5, masoor: 5, tomato: 15, ghee-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [mixed dal, panchratna dal, पंचमेल दाल]

- name: Dal palak
  ingredients: { toor-dal: 26, spinach: 45, onion-tomato-masala: 15, ghee-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [spinach dal, palakura pappu, दाल पालक]

- name: Methi dal
  ingredients: { toor-dal: 28, methi-leaves: 25, onion-tomato-masala: 15, ghee-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [मेथी दाल]

- name: Lauki chana dal
  ingredients: { chana: 25, bottle-gourd: 60, onion-tomato-masala: 20, ghee-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [लौकी चना दाल]

- name: Rajma masala
  ingredients: { rajma: 36, onion-tomato-masala: 50 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [rajma, rajma curry, kidney bean curry, राजमा]

- name: Chana masala
  ingredients: { chana: 38, onion-tomato-masala: 50, spice-mix: 1 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [Amritsari chole, chole, chhole, chickpea curry, छोले, चना मसाला]

- name: Pindi chole
  ingredients: { chana: 48, onion-tomato-masala: 25, ghee: 6, spice-mix: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Kala chana curry
  ingredients: { chana: 35, onion-tomato-masala: 42 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [kala chana, black chickpea curry, काला चना]

- name: Sookha kala chana
  ingredients: { chana: 60, oil-tempering: 7, spice-mix: 2 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [dry black chana]

- name: Lobia curry
  ingredients: { lobia: 34, onion-tomato-masala: 42 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [lobia masala, black-eyed pea curry, chawli usal, लोबिया]

- name: Kadhi
  ingredients: { curd: 65, besan: 10, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [plain kadhi, कढ़ी]

- name: Kadhi pakora
  ingredients: { curd: 50, besan: 20, onion: 12, oil-tempering: 4 }
  absorbedFat: { oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [Punjabi kadhi, kadhi pakoda, कढ़ी पकोड़ा]

- name: Gujarati kadhi
  ingredients: { curd: 60, besan: 7, jaggery: 5, ghee-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [गुजराती कढ़ी]

- name: Sindhi kadhi
  ingredients:
    { besan: 12, mixed-vegetables: 35, okra: 15, potato: 15, tamarind: 3, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Gujarati dal
  ingredients: { toor-dal: 22, jaggery: 6, peanuts: 4, tomato: 15, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [khatti meethi dal]

- name: Amti
  ingredients: { toor-dal: 25, tamarind: 3, jaggery: 4, coconut: 4, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [आमटी]

- name: Dal dhokli
  ingredients: { toor-dal: 25, atta: 30, jaggery: 6, peanuts: 6, oil-tempering: 8 }
  cookedGrams: 250
  servings: { bowl: 250, katori: 150 }
  popularity: 2
  aliases: [varan phal, दाल ढोकली]

- name: Cholar dal
  ingredients: { chana: 34, coconut: 6, sugar: 3, ghee-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Dalma
  ingredients:
    { toor-dal: 22, pumpkin: 25, plantain: 15, brinjal: 15, coconut: 4, ghee-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [डालमा]

- name: Tomato pappu
  ingredients: { toor-dal: 28, tomato: 45, tamarind: 2, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [pappu, tomato dal]

- name: Gongura pappu
  ingredients: { toor-dal: 28, roselle: 25, onion: 10, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Parippu curry
  ingredients: { moong: 28, coconut: 12, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [paruppu]

- name: Matki usal
  ingredients: { moth-beans: 35, onion-tomato-masala: 30, coconut: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [usal, moth bean curry, उसळ]

- name: Sprouts curry
  ingredients: { moong: 30, onion-tomato-masala: 38 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [moong usal]

- name: Ghugni
  ingredients: { dried-peas: 35, potato: 15, onion-tomato-masala: 25, mustard-oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [yellow pea curry, घुघनी]

- name: Kadala curry
  ingredients: { chana: 33, coconut-gravy: 45 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2

- name: Kulthi dal
  ingredients: { horse-gram: 30, onion-tomato-masala: 20, ghee-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [gahat dal, horse gram dal]

- name: Soya chunk curry
  ingredients: { soya-chunks: 22, onion-tomato-masala: 55 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [soya curry, nutrela sabzi, सोया करी]

- name: Dhansak
  ingredients:
    { chicken: 50, toor-dal: 14, masoor: 8, pumpkin: 20, onion-tomato-masala: 30, ghee: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [chicken dhansak]

- name: Chainsoo
  ingredients: { urad: 32, onion-tomato-masala: 18, mustard-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Chana madra
  ingredients: { chana: 30, curd: 60, ghee: 8, spice-mix: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [madra]

- name: Boiled dal without tadka
  ingredients: { toor-dal: 32, turmeric: 0.5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [oil-free dal]

- name: Dal ka pani
  ingredients: { moong: 10 }
  cookedGrams: 200
  servings: { bowl: 200, cup: 150 }
  popularity: 3
  aliases: [moong dal water]

- name: Moringa dal
  ingredients: { toor-dal: 28, drumstick-leaves: 20, onion: 12, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [drumstick leaves dal]

- name: Mango dal
  ingredients: { toor-dal: 28, raw-mango: 30, oil-tempering: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [aam dal, mamidikaya pappu]

- name: Dalitoy
  ingredients: { toor-dal: 28, chilli: 3, coconut-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
