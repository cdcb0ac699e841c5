# A unit's grams apply only to a food that has no serving unit of that label.
units:
  g: { grams: 1, words: [gm, gms, gram, grams, grm] }
  kg: { grams: 1000, words: [kilo] }
  ml: { grams: 1, words: [mls] }
  litre: { grams: 1000, words: [l, liter, litres, liters, ltr] }
  oz: { grams: 28.35, words: [ounce, ounces] }
  katori: { grams: 150, words: [katoris, vati, wati] }
  bowl: { grams: 200, words: [bowls] }
  plate: { grams: 250, words: [plates] }
  cup: { grams: 200, words: [cups, mug, mugs] }
  glass: { grams: 250, words: [glasses, gilas, tumbler] }
  bottle: { grams: 500, words: [bottles] }
  tbsp: { grams: 15, words: [tablespoon, tablespoons, spoon, spoons, spoonful, chammach] }
  tsp: { grams: 5, words: [teaspoon, teaspoons] }
  handful: { grams: 30, words: [handfuls, mutthi] }
  scoop: { grams: 30, words: [scoops] }
  slice: { grams: 30, words: [slices] }
  packet: { grams: 70, words: [packets, pack] }

# Words of a request or question that are never part of a food's name.
fillers: >-
  a about actually add added after afternoon again ago all almost already also am amount an another any
  approx approximately are around as at ate average be been before better between big bit breakfast brunch
  by can calorie calories carb carbohydrate carbohydrates carbs calcium check coach compare consumed contain
  contains content could count daily demolished devoured diary did diet dinner do does done dont down drank
  drink each earlier eat eaten eating energy enter entry evening exactly fattening few fewer fiber fibre
  finished food for forgot from get give gives going good got grabbed had has have havent having healthier
  healthy hello help here hey hi high higher home homemade how i id if ill im in info instead into iron is
  it its ive kill killed kindly know large last late less let light lighter like little log logged lol loss
  lot lots low lower lunch macro macros made make many mark me meal medium mine more morning most much
  munched my need night no note now nutrients nutrition nutritional of off office ok okay on out over pc pcs per
  piece pieces please portion provide put record regular rich roughly same save serving servings should
  single size sized small snack snacked snacks some source starving supper take taken tell thanks that the
  them there these this those to too took total track typical u uh um umm up us usual value values want was
  we weight were what whats which whole why will wise would yes you your
  aaj abhi apna bata batao bhi diya dopahar gaya hai hain ho hota hote hoti hu ka kar karo ke kha khaayi
  khaaya khai khaya khaye khayi ki kiya kitna kitne kitni ko kya li likh liya liye lo mai main maine mein
  mera mere meri naashta nashta nashte pe pee pi piya raat se sham shaam subah tha the thi thoda thodi yaar
