# Dishes of Gujarat, Maharashtra, Goa and Sindh.

- name: Poha
  ingredients: { flattened-rice: 50, onion: 25, potato: 20, peanuts: 7, oil-tempering: 8, sugar: 1 }
  cookedGrams: 180
  servings: { plate: 180, katori: 120 }
  popularity: 1
  aliases: [kanda poha, pohe, batata poha, aval upma, पोहा]

- name: Indori poha
  ingredients: { poha: 170, sev: 15, pomegranate: 10 }
  cookedGrams: 195
  servings: { plate: 195 }
  popularity: 3

- name: Dadpe pohe
  ingredients: { flattened-rice: 45, coconut: 20, onion: 25, peanuts: 6, oil-tempering: 5 }
  cookedGrams: 130
  servings: { plate: 130 }
  popularity: 3

- name: Dhokla
  ingredients: { besan: 9, sugar: 1.2, oil-tempering: 1 }
  cookedGrams: 30
  servings: { piece: 30, plate: 120 }
  popularity: 1
  aliases: [khaman, khaman dhokla, ढोकला]

- name: Khatta dhokla
  ingredients: { rice: 8, urad: 3, curd: 4, oil-tempering: 0.8 }
  cookedGrams: 30
  servings: { piece: 30, plate: 120 }
  popularity: 3
  aliases: [white dhokla, idada]

- name: Rava dhokla
  ingredients: { semolina: 10, curd: 8, oil-tempering: 1 }
  cookedGrams: 32
  servings: { piece: 32, plate: 128 }
  popularity: 3

- name: Khandvi
  ingredients: { besan: 4, curd: 8, coconut: 0.6, oil-tempering: 0.7 }
  cookedGrams: 20
  servings: { piece: 20, plate: 120 }
  popularity: 2
  aliases: [suralichi vadi, खांडवी]

- name: Handvo
  ingredients:
    { rice: 16, chana: 8, toor-dal: 5, bottle-gourd: 25, curd: 12, sesame: 1, oil-tempering: 6 }
  cookedGrams: 85
  servings: { piece: 85 }
  popularity: 2
  aliases: [हांडवो]

- name: Muthia
  ingredients: { atta: 22, besan: 12, bottle-gourd: 50, sugar: 2, oil-tempering: 6 }
  cookedGrams: 100
  servings: { plate: 100, piece: 20 }
  popularity: 2
  aliases: [मुठिया]

- name: Patra
  ingredients: { taro-leaves: 25, besan: 28, jaggery: 8, tamarind: 4, oil-tempering: 6 }
  cookedGrams: 100
  servings: { plate: 100, piece: 25 }
  popularity: 3
  aliases: [alu vadi, patrode]

- name: Fafda
  ingredients: { besan: 34, oil: 2 }
  absorbedFat: { oil: 14 }
  cookedGrams: 50
  servings: { plate: 50, piece: 12 }
  popularity: 2
  aliases: [फाफड़ा]

- name: Gathiya
  ingredients: { besan: 21 }
  absorbedFat: { oil: 10 }
  cookedGrams: 30
  servings: { handful: 30, katori: 50 }
  popularity: 3
  aliases: [गाठिया]

- name: Khichu
  ingredients: { rice-flour: 45, oil: 6, cumin: 1 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Sev khamani
  ingredients: { chana: 42, sugar: 5, oil-tempering: 8, sev: 10 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Undhiyu
  ingredients:
    {
      hyacinth-beans: 35,
      potato: 25,
      yam: 20,
      brinjal: 20,
      plantain: 15,
      besan: 8,
      coconut: 6,
      oil: 12,
    }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [उंधियू]

- name: Lilva kachori
  ingredients: { maida: 14, peas: 18, coconut: 2 }
  absorbedFat: { oil: 6 }
  cookedGrams: 40
  servings: { piece: 40 }
  popularity: 3
  aliases: [matar kachori]

- name: Misal pav
  ingredients: { matki-usal: 140, namkeen-mixture: 25, onion: 20, oil: 4, pav: 80 }
  cookedGrams: 320
  servings: { plate: 320 }
  popularity: 1
  aliases: [misal, मिसळ पाव]

- name: Pithla
  ingredients: { besan: 28, onion: 25, oil-tempering: 8 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [pitla, पिठलं]

- name: Zunka
  ingredients: { besan: 48, onion: 50, oil-tempering: 13 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [jhunka]

- name: Kothimbir vadi
  ingredients: { besan: 11, coriander: 8, sesame: 0.5 }
  absorbedFat: { oil: 2.5 }
  cookedGrams: 28
  servings: { piece: 28, plate: 112 }
  popularity: 3
  aliases: [कोथिंबीर वडी]

- name: Bhakarwadi
  ingredients: { maida: 5, besan: 3, dry-coconut: 1.5, sugar: 1, sesame: 0.5 }
  absorbedFat: { oil: 3.5 }
  cookedGrams: 14
  servings: { piece: 14 }
  popularity: 2
  aliases: [bakarwadi]

- name: Valachi usal
  ingredients: { val-beans: 35, coconut-gravy: 35, jaggery: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [dalimbi usal]

- name: Koshimbir
  ingredients: { cucumber: 95, curd: 35, peanuts: 10, tomato: 10 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [कोशिंबीर]

- name: Chicken Kolhapuri
  ingredients: { chicken: 88, onion-tomato-masala: 40, dry-coconut: 7, chilli-powder: 2, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Tambda rassa
  ingredients: { mutton: 35, onion-tomato-masala: 22, dry-coconut: 4, chilli-powder: 2, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Malvani chicken
  ingredients: { chicken: 85, coconut-gravy: 62 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Bombil fry
  ingredients: { white-fish: 50, semolina: 9, spice-mix: 2 }
  absorbedFat: { oil: 6 }
  cookedGrams: 65
  servings: { piece: 65 }
  popularity: 3
  aliases: [Bombay duck fry]

- name: Bangda fry
  ingredients: { mackerel: 95, semolina: 7, spice-mix: 3 }
  absorbedFat: { oil: 5 }
  cookedGrams: 88
  servings: { piece: 88 }
  popularity: 3
  aliases: [mackerel fry]

- name: Pomfret fry
  ingredients: { pomfret: 125, semolina: 8, spice-mix: 3 }
  absorbedFat: { oil: 7 }
  cookedGrams: 115
  servings: { piece: 115 }
  popularity: 2
  aliases: [paplet fry]

- name: Goan fish curry
  ingredients: { king-mackerel: 72, coconut-gravy: 65 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [xitt kodi]

- name: Prawn curry
  ingredients: { prawns: 80, coconut-gravy: 62 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [Goan prawn curry, shrimp curry, jhinga curry]

- name: Pork vindaloo
  ingredients: { pork: 90, onion-tomato-masala: 40, vinegar: 10, chilli-powder: 2 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [vindaloo]

- name: Chicken xacuti
  ingredients: { chicken: 85, coconut-gravy: 55, poppy-seeds: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Chicken cafreal
  ingredients: { chicken-thigh: 165, coriander: 20, ginger-garlic-paste: 8, oil: 9 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Sorpotel
  ingredients: { pork: 80, chicken-liver: 20, onion-tomato-masala: 35, vinegar: 10 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Sali boti
  ingredients: { mutton: 80, onion-tomato-masala: 45, potato: 25, jaggery: 2 }
  absorbedFat: { oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Patra ni machhi
  ingredients: { pomfret: 110, coconut: 18, coriander: 12, lemon: 5 }
  cookedGrams: 120
  servings: { piece: 120 }
  popularity: 3

- name: Sai bhaji
  ingredients: { spinach: 85, chana: 15, mixed-vegetables: 20, onion-tomato-masala: 25 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Dal pakwan
  ingredients: { chana-dal: 150, maida: 45 }
  absorbedFat: { oil: 16 }
  cookedGrams: 215
  servings: { plate: 215 }
  popularity: 3
  aliases: [दाल पकवान]

- name: Bhutte ka kees
  ingredients: { sweetcorn: 110, toned-milk: 50, ghee-tempering: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3

- name: Prawn koliwada
  ingredients: { prawns: 150, besan: 18, spice-mix: 3 }
  absorbedFat: { oil: 14 }
  cookedGrams: 150
  servings: { plate: 150 }
  popularity: 3

- name: Poee
  ingredients: { atta: 25, maida: 22, yeast: 0.5 }
  cookedGrams: 70
  servings: { piece: 70 }
  popularity: 3
  aliases: [Goan poi]

- name: Amboli
  ingredients: { idli-batter: 80, oil: 3 }
  cookedGrams: 80
  servings: { piece: 80 }
  popularity: 3

- name: Sev usal
  ingredients: { ghugni: 200, sev: 25, onion: 15 }
  cookedGrams: 240
  servings: { bowl: 240 }
  popularity: 3
