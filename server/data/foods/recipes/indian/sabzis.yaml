# Home-style vegetable dishes.

- name: Aloo gobi
  ingredients: { potato: 65, cauliflower: 90, onion-tomato-masala: 20, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [potato cauliflower sabzi, gobi aloo, आलू गोभी]

- name: Aloo matar
  ingredients: { potato: 65, peas: 35, onion-tomato-masala: 45 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [potato pea curry, आलू मटर]

- name: Aloo methi
  ingredients: { potato: 120, methi-leaves: 50, oil-tempering: 9 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [potato fenugreek sabzi, आलू मेथी]

- name: Aloo palak
  ingredients: { potato: 80, spinach: 90, onion-tomato-masala: 15, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [saag aloo, आलू पालक]

- name: Aloo baingan
  ingredients: { potato: 65, brinjal: 85, onion-tomato-masala: 20, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [आलू बैंगन]

- name: Aloo shimla mirch
  ingredients: { potato: 95, capsicum: 65, onion: 15, oil-tempering: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [aloo capsicum, आलू शिमला मिर्च]

- name: Aloo beans
  ingredients: { potato: 70, beans: 90, oil-tempering: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [beans sabzi, आलू बीन्स]

- name: Jeera aloo
  ingredients: { boiled-potato: 145, oil-tempering: 9, cumin: 1 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [sukhi aloo sabzi, batata bhaji, cumin potatoes, जीरा आलू]

- name: Aloo sabzi
  ingredients: { potato: 85, tomato: 40, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [aloo tamatar, potato curry, aloo bhaji, आलू की सब्ज़ी]

- name: Dum aloo
  ingredients: { potato: 90, onion-tomato-masala: 35, curd: 20, cashews: 3 }
  absorbedFat: { oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [aloo dum, alur dom, दम आलू]

- name: Aloo fry
  ingredients: { potato: 190, oil-tempering: 14 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [potato fry, aloo bhaja, potato roast]

- name: Bhindi masala
  ingredients: { okra: 140, onion-tomato-masala: 35, oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [bhindi, bhindi sabzi, okra curry, lady finger sabzi, भिंडी मसाला, भिंडी]

- name: Bhindi fry
  ingredients: { okra: 195, onion: 20, oil-tempering: 14 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [okra fry, vendakkai poriyal, भिंडी फ्राई]

- name: Kurkuri bhindi
  ingredients: { okra: 160, besan: 15, spice-mix: 2 }
  absorbedFat: { oil: 16 }
  cookedGrams: 100
  servings: { small katori: 100, katori: 150, tablespoon: 20 }
  popularity: 3
  aliases: [crispy okra]

- name: Baingan bharta
  ingredients: { brinjal: 170, onion-tomato-masala: 45, mustard-oil: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [mashed aubergine, vangyache bharit, बैंगन भरता]

- name: Bharwa baingan
  ingredients: { brinjal: 120, peanuts: 10, dry-coconut: 5, onion-tomato-masala: 25, oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [bharli vangi, stuffed brinjal, ennegayi, gutti vankaya, भरवां बैंगन]

- name: Baingan sabzi
  ingredients: { brinjal: 135, onion-tomato-masala: 35, oil-tempering: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [brinjal curry, baingan masala, eggplant curry, बैंगन की सब्ज़ी]

- name: Lauki sabzi
  ingredients: { bottle-gourd: 160, tomato: 25, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 1
  aliases: [bottle gourd curry, dudhi sabzi, ghiya sabzi, लौकी की सब्ज़ी]

- name: Lauki kofta
  ingredients: { bottle-gourd: 60, besan: 16, onion-tomato-masala: 45 }
  absorbedFat: { oil: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [dudhi kofta, लौकी कोफ्ता]

- name: Turai sabzi
  ingredients: { ridge-gourd: 175, onion: 20, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [tori sabzi, ridge gourd curry, तोरई की सब्ज़ी]

- name: Tinda masala
  ingredients: { tinda: 125, onion-tomato-masala: 40 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [tinda sabzi, टिंडे की सब्ज़ी]

- name: Karela sabzi
  ingredients: { bitter-gourd: 160, onion: 45, oil-tempering: 12 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [karela fry, bitter gourd fry, करेले की सब्ज़ी]

- name: Karela bharta
  ingredients: { bitter-gourd: 130, boiled-potato: 25, onion: 30, mustard-oil: 8, spice-mix: 2 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [mashed bitter gourd, करेला भरता]

- name: Bharwa karela
  ingredients: { bitter-gourd: 70, onion: 25, besan: 4, spice-mix: 2, mustard-oil: 7 }
  cookedGrams: 70
  servings: { piece: 70, katori: 150 }
  popularity: 3
  aliases: [stuffed bitter gourd, भरवां करेला]

- name: Kaddu sabzi
  ingredients: { pumpkin: 170, jaggery: 4, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [pumpkin curry, sitaphal sabzi, कद्दू की सब्ज़ी]

- name: Cabbage sabzi
  ingredients: { cabbage: 165, peas: 15, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [patta gobi sabzi, bandh gobi, kobi bhaji, पत्ता गोभी की सब्ज़ी]

- name: Gobi masala
  ingredients: { cauliflower: 130, onion-tomato-masala: 45, oil: 2 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [gobi sabzi, cauliflower curry, गोभी की सब्ज़ी]

- name: Gajar matar
  ingredients: { carrot: 115, peas: 50, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [carrot pea sabzi, गाजर मटर]

- name: Mixed vegetable sabzi
  ingredients: { mixed-vegetables: 115, potato: 25, onion-tomato-masala: 30, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 1
  aliases: [mix veg, sabzi, sabji, vegetable curry, सब्ज़ी, मिक्स वेज]

- name: Parwal sabzi
  ingredients: { parwal: 120, potato: 40, oil-tempering: 9 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [aloo parwal, परवल की सब्ज़ी]

- name: Tindora fry
  ingredients: { tindora: 190, oil-tempering: 10 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [tendli bhaji, dondakaya fry, kovakkai poriyal]

- name: Arbi masala
  ingredients: { taro: 110, onion-tomato-masala: 30, oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [arbi sabzi, colocasia curry, अरबी की सब्ज़ी]

- name: Kathal sabzi
  ingredients: { raw-jackfruit: 110, onion-tomato-masala: 45, oil: 5 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [jackfruit curry, enchorer dalna, कटहल की सब्ज़ी]

- name: Gawar sabzi
  ingredients: { beans: 155, peanuts: 5, oil-tempering: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [cluster beans sabzi, ग्वार फली]

- name: Sem sabzi
  ingredients: { hyacinth-beans: 120, potato: 35, oil-tempering: 8 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [flat beans sabzi, सेम की सब्ज़ी]

- name: Mooli bhurji
  ingredients: { radish: 140, mustard-greens: 60, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [mooli sabzi, मूली की सब्ज़ी]

- name: Shalgam sabzi
  ingredients: { turnip: 145, onion-tomato-masala: 30, oil-tempering: 3 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [turnip curry, शलगम की सब्ज़ी]

- name: Capsicum besan sabzi
  ingredients: { capsicum: 130, besan: 20, oil-tempering: 10 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [shimla mirch sabzi]

- name: Palak sabzi
  ingredients: { spinach: 220, onion: 20, garlic: 4, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [palak saag, palak bhaji, saag, पालक की सब्ज़ी]

- name: Methi sabzi
  ingredients: { methi-leaves: 170, onion: 30, oil-tempering: 7 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 2
  aliases: [methi bhaji, मेथी की सब्ज़ी]

- name: Chaulai saag
  ingredients: { amaranth-leaves: 210, onion: 20, oil-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [amaranth stir-fry, चौलाई साग]

- name: Bathua saag
  ingredients: { lambsquarters: 170, onion: 15, ghee-tempering: 6 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [बथुआ साग]

- name: Sarson da saag
  ingredients:
    { mustard-greens: 110, spinach: 45, maize-flour: 6, onion-tomato-masala: 15, ghee: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [sarson ka saag, mustard greens curry, सरसों का साग]

- name: Drumstick curry
  ingredients: { drumstick: 80, onion-tomato-masala: 45 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [sahjan sabzi, सहजन की सब्ज़ी]

- name: Mushroom masala
  ingredients: { mushroom: 115, onion-tomato-masala: 50, cashews: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [mushroom curry, मशरूम मसाला]

- name: Matar mushroom
  ingredients: { mushroom: 80, peas: 35, onion-tomato-masala: 50 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 2
  aliases: [मटर मशरूम]

- name: Corn palak
  ingredients: { spinach: 100, sweetcorn: 40, onion-tomato-masala: 25, cream: 6 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3

- name: Sev tamatar
  ingredients: { tomato: 110, sev: 20, oil-tempering: 6, jaggery: 3 }
  cookedGrams: 150
  servings: { katori: 150, bowl: 250 }
  popularity: 3
  aliases: [sev tameta, सेव टमाटर]

- name: Suran sabzi
  ingredients: { yam: 110, onion-tomato-masala: 30, oil: 4 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [jimikand sabzi, yam curry]

- name: Raw banana fry
  ingredients: { plantain: 135, oil-tempering: 11 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [kacha kela sabzi, vazhakkai fry]

- name: Tofu bhurji
  ingredients: { tofu: 130, onion-tomato-masala: 35 }
  cookedGrams: 150
  servings: { katori: 150, small katori: 100 }
  popularity: 3
  aliases: [tofu scramble]
