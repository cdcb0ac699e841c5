# Raitas, chutneys, pickles and salads.

- name: Plain raita
  ingredients: { curd: 130, cumin: 0.5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [raita, रायता]

- name: Boondi raita
  ingredients: { curd: 120, besan: 8 }
  absorbedFat: { oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [बूंदी रायता]

- name: Cucumber raita
  ingredients: { curd: 105, cucumber: 45 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [kheera raita, खीरा रायता]

- name: Vegetable raita
  ingredients: { curd: 100, onion: 18, tomato: 16, cucumber: 16 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [onion raita]

- name: Lauki raita
  ingredients: { curd: 100, bottle-gourd: 55 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Pineapple raita
  ingredients: { curd: 105, pineapple: 38, sugar: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [fruit raita]

- name: Sweet curd
  ingredients: { curd: 138, sugar: 12 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [dahi shakkar, meetha dahi]

- name: Kachumber salad
  ingredients: { cucumber: 45, tomato: 32, onion: 20, lemon: 3 }
  cookedGrams: 100
  servings: { katori: 100, plate: 150 }
  popularity: 1
  aliases: [kachumber, कचूमर]

- name: Green chutney
  ingredients: { coriander: 45, mint: 20, chilli: 6, lemon: 10, roasted-chana: 4 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 1
  aliases: [mint chutney, pudina chutney, coriander chutney, hari chutney, हरी चटनी]

- name: Tamarind chutney
  ingredients: { tamarind: 16, jaggery: 28, dates: 6 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 2
  aliases: [imli chutney, meethi chutney, saunth, इमली की चटनी]

- name: Coconut chutney
  ingredients: { coconut: 42, roasted-chana: 8, chilli: 3, oil-tempering: 4 }
  cookedGrams: 100
  servings: { serving: 40, tablespoon: 15, small katori: 100 }
  popularity: 1
  aliases: [nariyal chutney, thengai chutney, नारियल चटनी]

- name: Tomato chutney
  ingredients: { tomato: 110, onion: 30, oil-tempering: 8 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 2
  aliases: [kara chutney, टमाटर की चटनी]

- name: Peanut chutney
  ingredients: { peanuts: 35, onion: 12, tamarind: 2, oil-tempering: 4 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 2
  aliases: [groundnut chutney, palli chutney]

- name: Garlic chutney
  ingredients: { garlic: 30, dry-coconut: 40, peanuts: 22, chilli-powder: 12 }
  cookedGrams: 100
  servings: { teaspoon: 5, tablespoon: 12 }
  popularity: 3
  aliases: [lahsun chutney, लहसुन की चटनी]

- name: Gongura pachadi
  ingredients: { roselle: 120, chilli: 10, oil-tempering: 16 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 3
  aliases: [gongura chutney]

- name: Thecha
  ingredients: { chilli: 65, garlic: 20, peanuts: 20, oil: 10 }
  cookedGrams: 100
  servings: { teaspoon: 5, tablespoon: 15 }
  popularity: 3
  aliases: [ठेचा]

- name: Idli podi
  ingredients: { urad: 45, chana: 32, sesame: 12, chilli-powder: 14 }
  cookedGrams: 100
  servings: { teaspoon: 5, tablespoon: 10 }
  popularity: 2
  aliases: [gunpowder, milagai podi]

- name: Mango pickle
  ingredients: { raw-mango: 75, mustard-oil: 14, mustard-seed: 4, spice-mix: 5 }
  cookedGrams: 100
  servings: { teaspoon: 8, tablespoon: 20 }
  popularity: 1
  aliases: [achar, aam ka achar, avakaya, अचार]

- name: Lemon pickle
  ingredients: { lime: 80, oil: 6, spice-mix: 5 }
  cookedGrams: 100
  servings: { teaspoon: 8, tablespoon: 20 }
  popularity: 2
  aliases: [nimbu ka achar, lime pickle, नींबू का अचार]

- name: Mixed vegetable pickle
  ingredients: { carrot: 35, cauliflower: 25, lime: 15, mustard-oil: 14, spice-mix: 6 }
  cookedGrams: 100
  servings: { teaspoon: 8, tablespoon: 20 }
  popularity: 2

- name: Chhundo
  ingredients: { raw-mango: 60, sugar: 58, chilli-powder: 1 }
  cookedGrams: 100
  servings: { tablespoon: 15, small katori: 100, teaspoon: 5 }
  popularity: 3
  aliases: [sweet mango chutney]

- name: Amla murabba
  ingredients: { gooseberry: 25, sugar: 22 }
  cookedGrams: 42
  servings: { piece: 42 }
  popularity: 3
  aliases: [आंवला मुरब्बा]
