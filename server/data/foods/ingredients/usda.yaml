# Ingredient key to USDA SR28 NDB number, grouped by diet tag. Each comment is the USDA description.

vegan:
  almonds: '12061' # Nuts, almonds
  amaranth: '20001' # Amaranth grain, uncooked
  amaranth-leaves: '11003' # Amaranth leaves, raw
  apple: '09003' # Apples, raw, with skin
  ash-gourd: '11593' # Waxgourd, (chinese preserving melon), raw
  atta: '20080' # Wheat flour, whole-grain
  avocado: '09037' # Avocados, raw, all commercial varieties
  bagel: '18001' # Bagels, plain, enriched, with calcium propionate (includes onion, poppy, sesame)
  baked-beans: '16006' # Beans, baked, canned, plain or vegetarian
  bamboo-shoot: '11026' # Bamboo shoots, raw
  banana: '09040' # Bananas, raw
  basil: '02044' # Basil, fresh
  beans: '11052' # Beans, snap, green, raw
  beetroot: '11080' # Beets, raw
  besan: '16157' # Chickpea flour (besan)
  bitter-gourd: '11024' # Balsam-pear (bitter gourd), pods, raw
  black-beans: '16015' # Beans, black, mature seeds, cooked, boiled, without salt
  blueberry: '09050' # Blueberries, raw
  boiled-potato: '11367' # Potatoes, boiled, cooked without skin, flesh, without salt
  boiled-white-rice: '20445' # Rice, white, long-grain, regular, unenriched, cooked without salt
  bottle-gourd: '11218' # Gourd, white-flowered (calabash), raw
  bread: '18069' # Bread, white, commercially prepared (includes soft bread crumbs)
  breadcrumbs: '18079' # Bread crumbs, dry, grated, plain
  brinjal: '11209' # Eggplant, raw
  broccoli: '11090' # Broccoli, raw
  brown-bread: '18075' # Bread, whole-wheat, commercially prepared
  brown-sugar: '19334' # Sugars, brown
  buckwheat-flour: '20011' # Buckwheat flour, whole-groat
  bulgur: '20012' # Bulgur, dry
  bun: '18350' # Rolls, hamburger or hotdog, plain
  cabbage: '11109' # Cabbage, raw
  capsicum: '11333' # Peppers, sweet, green, raw
  cardamom: '02006' # Spices, cardamom
  carrot: '11124' # Carrots, raw
  cashews: '12087' # Nuts, cashew nuts, raw
  cassava: '11134' # Cassava, raw
  cauliflower: '11135' # Cauliflower, raw
  celery: '11143' # Celery, raw
  chana: '16056' # Chickpeas (garbanzo beans, bengal gram), mature seeds, raw
  chia: '12006' # Seeds, chia seeds, dried
  chikoo: '09313' # Sapodilla, raw
  chilli: '11670' # Peppers, hot chili, green, raw
  chilli-powder: '02031' # Spices, pepper, red or cayenne
  chilli-sauce: '06631' # Sauce, hot chile, sriracha
  chocolate-syrup: '14181' # Beverages, chocolate syrup
  cinnamon: '02010' # Spices, cinnamon, ground
  cocoa: '19165' # Cocoa, dry powder, unsweetened
  coconut: '12104' # Nuts, coconut meat, raw
  coconut-milk: '12117' # Nuts, coconut milk, raw (liquid expressed from grated meat and water)
  coconut-oil: '04047' # Oil, coconut
  coffee: '14209' # Beverages, coffee, brewed, prepared with tap water
  collards: '11161' # Collards, raw
  cooked-chickpeas: '16057' # Chickpeas (garbanzo beans, bengal gram), mature seeds, cooked, boiled, without salt
  cooked-pasta: '20421' # Pasta, cooked, unenriched, without added salt
  cooked-rajma: '16028' # Beans, kidney, all types, mature seeds, cooked, boiled, without salt
  coriander: '11165' # Coriander (cilantro) leaves, raw
  coriander-seed: '02013' # Spices, coriander seed
  corn-tortilla: '18363' # Tortillas, ready-to-bake or -fry, corn
  cornflakes: '08020' # Cereals ready-to-eat, KELLOGG, KELLOGG'S Corn Flakes
  cornflour: '20027' # Cornstarch
  couscous: '20028' # Couscous, dry
  croutons: '18242' # Croutons, plain
  cucumber: '11205' # Cucumber, with peel, raw
  cumin: '02014' # Spices, cumin seed
  dates: '09087' # Dates, deglet noor
  dried-apricots: '09032' # Apricots, dried, sulfured, uncooked
  dried-figs: '09094' # Figs, dried, uncooked
  dried-peas: '16085' # Peas, green, split, mature seeds, raw
  drumstick: '11620' # Drumstick pods, raw
  drumstick-leaves: '11222' # Drumstick leaves, raw
  dry-coconut: '12108' # Nuts, coconut meat, dried (desiccated), not sweetened
  espresso: '14210' # Beverages, coffee, brewed, espresso, restaurant-prepared
  fennel: '02018' # Spices, fennel seed
  fenugreek-seed: '02019' # Spices, fenugreek seed
  flaxseed: '12220' # Seeds, flaxseed
  french-bread: '18029' # Bread, french or vienna (includes sourdough)
  garlic: '11215' # Garlic, raw
  ginger: '11216' # Ginger root, raw
  gooseberry: '09107' # Gooseberries, raw
  grapes: '09132' # Grapes, red or green (European type, such as Thompson seedless), raw
  green-tea: '14278' # Beverages, tea, green, brewed, regular
  guava: '09139' # Guavas, common, raw
  hyacinth-beans: '11224' # Hyacinth-beans, immature seeds, raw
  instant-coffee: '14214' # Beverages, coffee, instant, regular, powder
  instant-noodles: '06583' # Soup, ramen noodle, any flavor, dry
  jackfruit: '09144' # Jackfruit, raw
  jam: '19297' # Jams and preserves
  jowar-flour: '20648' # Sorghum flour, whole-grain
  ketchup: '11935' # Catsup
  kiwi: '09148' # Kiwifruit, green, raw
  lambsquarters: '11244' # Lambsquarters, raw
  lemon: '09152' # Lemon juice, raw
  lettuce: '11251' # Lettuce, cos or romaine, raw
  lime: '09159' # Limes, raw
  lobia: '16062' # Cowpeas, common (blackeyes, crowder, southern), mature seeds, raw
  lotus-root: '11254' # Lotus root, raw
  lotus-seeds: '12013' # Seeds, lotus seeds, dried
  maida: '20481' # Wheat flour, white, all-purpose, unenriched
  maize-flour: '20020' # Cornmeal, whole-grain, yellow
  mango: '09176' # Mangos, raw
  marinara: '06931' # Sauce, pasta, spaghetti/marinara, ready-to-serve
  masoor: '16069' # Lentils, raw
  melon-seeds: '12174' # Seeds, watermelon seed kernels, dried
  millet: '20031' # Millet, raw
  mint: '02065' # Spearmint, fresh
  miso: '16112' # Miso
  molasses: '19304' # Molasses
  moong: '16080' # Mung beans, mature seeds, raw
  moong-sprouts: '11043' # Mung beans, mature seeds, sprouted, raw
  moth-beans: '16078' # Mothbeans, mature seeds, raw
  mushroom: '11260' # Mushrooms, white, raw
  mustard-greens: '11270' # Mustard greens, raw
  mustard-oil: '04583' # Oil, mustard
  mustard-seed: '02024' # Spices, mustard seed, ground
  natto: '16113' # Natto
  oats: '08120' # Cereals, oats, regular and quick, not fortified, dry
  oil: '04044' # Oil, soybean, salad or cooking
  okra: '11278' # Okra, raw
  olive-oil: '04053' # Oil, olive, salad or cooking
  olives: '09193' # Olives, ripe, canned (small-extra large)
  onion: '11282' # Onions, raw
  orange: '09200' # Oranges, raw, all commercial varieties
  orange-juice: '09206' # Orange juice, raw
  papad: '42200' # Papad
  papaya: '09226' # Papayas, raw
  parboiled-rice: '20446' # Rice, white, long-grain, parboiled, unenriched, dry
  parsley: '11297' # Parsley, fresh
  pasta: '20420' # Pasta, dry, unenriched
  peanut-butter: '16098' # Peanut butter, smooth style, with salt
  peanuts: '16087' # Peanuts, all types, raw
  peas: '11304' # Peas, green, raw
  pepper: '02030' # Spices, pepper, black
  pineapple: '09266' # Pineapple, raw, all varieties
  pistachios: '12151' # Nuts, pistachio nuts, raw
  pita: '18413' # Bread, pita, white, unenriched
  plantain: '09277' # Plantains, raw
  pomegranate: '09286' # Pomegranates, raw
  poppy-seeds: '02033' # Spices, poppy seed
  potato: '11352' # Potatoes, flesh and skin, raw
  puff-pastry: '18337' # Puff pastry, frozen, ready-to-bake
  pumpkin: '11422' # Pumpkin, raw
  quinoa: '20035' # Quinoa, uncooked
  radish: '11429' # Radishes, raw
  raisins: '09298' # Raisins, seedless
  rajma: '16027' # Beans, kidney, all types, mature seeds, raw
  raw-brown-rice: '20036' # Rice, brown, long-grain, raw
  rice: '20444' # Rice, white, long-grain, regular, raw, unenriched
  rice-flour: '20061' # Rice flour, white, unenriched
  rice-noodles: '20133' # Rice noodles, dry
  ridge-gourd: '11220' # Gourd, dishcloth (towelgourd), raw
  roselle: '09311' # Roselle, raw
  sago: '20068' # Tapioca, pearl, dry
  salsa: '06164' # Sauce, salsa, ready-to-serve
  seaweed: '11446' # Seaweed, laver, raw
  semolina: '20466' # Semolina, unenriched
  sesame: '12023' # Seeds, sesame seeds, whole, dried
  sesame-oil: '04058' # Oil, sesame, salad or cooking
  shortening: '04031' # Shortening, household, soybean (partially hydrogenated)-cottonseed (partially hydrogenated)
  soda: '14121' # Beverages, carbonated, club soda
  soy-flour: '16117' # Soy flour, defatted
  soy-sauce: '16123' # Soy sauce made from soy and wheat (shoyu)
  spinach: '11457' # Spinach, raw
  spring-onion: '11291' # Onions, spring or scallions (includes tops and bulb), raw
  sticky-rice: '20054' # Rice, white, glutinous, unenriched, uncooked
  strawberry: '09316' # Strawberries, raw
  sugar: '19335' # Sugars, granulated
  sweet-potato: '11507' # Sweet potato, raw, unprepared
  sweetcorn: '11168' # Corn, sweet, yellow, cooked, boiled, drained, without salt
  tahini: '12166' # Seeds, sesame butter, tahini, from roasted and toasted kernels (most common type)
  tamarind: '09322' # Tamarinds, raw
  taro: '11518' # Taro, raw
  taro-leaves: '11520' # Taro leaves, raw
  tea: '14355' # Beverages, tea, black, brewed, prepared with tap water
  tofu: '16427' # Tofu, raw, regular, prepared with calcium sulfate
  tomato: '11529' # Tomatoes, red, ripe, raw, year round average
  tomato-puree: '11547' # Tomato products, canned, puree, without salt added
  toor-dal: '16101' # Pigeon peas (red gram), mature seeds, raw
  tortilla: '18364' # Tortillas, ready-to-bake or -fry, flour, refrigerated
  tortilla-chips: '19056' # Snacks, tortilla chips, plain, white corn, salted
  turmeric: '02043' # Spices, turmeric, ground
  turnip: '11564' # Turnips, raw
  urad: '16083' # Mungo beans, mature seeds, raw
  val-beans: '16067' # Hyacinth beans, mature seeds, raw
  vermicelli: '20420' # Pasta, dry, unenriched
  vinegar: '02053' # Vinegar, distilled
  walnuts: '12155' # Nuts, walnuts, english
  water-chestnut: '11588' # Waterchestnuts, chinese, (matai), raw
  watermelon: '09326' # Watermelon, raw
  wholewheat-pasta: '20124' # Pasta, whole-wheat, dry
  yam: '11601' # Yam, raw
  yeast: '18375' # Leavening agents, yeast, baker's, active dry
  zucchini: '11477' # Squash, summer, zucchini, includes skin, raw

veg:
  buffalo-milk: '01108' # Milk, indian buffalo, fluid
  butter: '01145' # Butter, without salt
  cheddar: '01009' # Cheese, cheddar
  cheese: '01042' # Cheese, pasteurized process, American, fortified with vitamin D
  condensed-milk: '01095' # Milk, canned, condensed, sweetened
  cream: '01052' # Cream, fluid, light whipping
  cream-cheese: '01017' # Cheese, cream
  curd: '01116' # Yogurt, plain, whole milk, 8 grams protein per 8 ounce
  dark-chocolate: '19902' # Chocolate, dark, 45- 59% cacao solids
  dry-curd: '01014' # Cheese, cottage, nonfat, uncreamed, dry, large or small curd
  feta: '01019' # Cheese, feta
  ghee: '01003' # Butter oil, anhydrous
  granola: '08037' # Cereals ready-to-eat, granola, homemade
  greek-yogurt: '01256' # Yogurt, Greek, plain, nonfat
  heavy-cream: '01053' # Cream, fluid, heavy whipping
  honey: '19296' # Honey
  ice-cream: '19095' # Ice creams, vanilla
  malt: '14317' # Beverages, malted drink mix, chocolate, powder
  mozzarella: '01026' # Cheese, mozzarella, whole milk
  parmesan: '01033' # Cheese, parmesan, hard
  pesto: '06626' # Sauce, pesto, ready-to-serve, refrigerated
  queso: '01228' # Cheese, fresh, queso fresco
  skim-milk: '01151' # Milk, nonfat, fluid, without added vitamin A and vitamin D (fat free or skim)
  sour-cream: '01056' # Cream, sour, cultured
  whey-protein: '14066' # Beverages, Protein powder whey based
  whole-greek-yogurt: '01293' # Yogurt, Greek, plain, whole milk
  whole-milk: '01211' # Milk, whole, 3.25% milkfat, without added vitamin A and vitamin D

egg:
  boiled-egg: '01129' # Egg, whole, cooked, hard-boiled
  egg: '01123' # Egg, whole, raw, fresh
  egg-white: '01124' # Egg, white, raw, fresh
  egg-yolk: '01125' # Egg, yolk, raw, fresh
  mayonnaise: '04025' # Salad dressing, mayonnaise, regular

non_veg:
  bacon: '10862' # Pork, cured, bacon, pre-sliced, cooked, pan-fried
  beef: '23093' # Beef, chuck for stew, separable lean and fat, all grades, raw
  beef-mince: '23567' # Beef, ground, 85% lean meat / 15% fat, raw
  caesar-dressing: '43015' # Salad dressing, caesar dressing, regular
  carp: '15008' # Fish, carp, raw
  chicken: '05011' # Chicken, broilers or fryers, meat only, raw
  chicken-breast: '05062' # Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw
  chicken-liver: '05027' # Chicken, liver, all classes, raw
  chicken-mince: '05332' # Chicken, ground, raw
  chicken-sausage: '07024' # Frankfurter, chicken
  chicken-stock: '06172' # Soup, stock, chicken, home-prepared
  chicken-thigh: '05096' # Chicken, broilers or fryers, dark meat, thigh, meat only, raw
  chicken-wings: '05100' # Chicken, broilers or fryers, wing, meat and skin, raw
  cooked-chicken: '05064' # Chicken, broilers or fryers, breast, meat only, cooked, roasted
  crab: '15139' # Crustaceans, crab, blue, raw
  dried-fish: '15018' # Fish, cod, Atlantic, dried and salted
  duck: '05141' # Duck, domesticated, meat only, raw
  fish-sauce: '06179' # Sauce, fish, ready-to-serve
  goat: '17168' # Goat, raw
  ham: '07028' # Ham, sliced, packaged (96% fat free, water added)
  king-mackerel: '15049' # Fish, mackerel, king, raw
  lamb: '17011' # Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/4" fat, choice, raw
  lamb-mince: '17224' # Lamb, ground, raw
  mackerel: '15046' # Fish, mackerel, Atlantic, raw
  pomfret: '15068' # Fish, pompano, florida, raw
  pork: '10080' # Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean and fat, raw
  prawns: '15149' # Crustaceans, shrimp, mixed species, raw (may have been previously frozen)
  salmon: '15236' # Fish, salmon, Atlantic, farmed, raw
  shad: '15094' # Fish, shad, american, raw
  squid: '15175' # Mollusks, squid, mixed species, raw
  tuna: '15121' # Fish, tuna, light, canned in water, drained solids
  white-fish: '15261' # Fish, tilapia, raw
