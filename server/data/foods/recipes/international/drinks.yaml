# Cafe drinks, shakes, smoothies and juices.

- name: Cappuccino
  ingredients: { espresso: 36, whole-milk: 144 }
  cookedGrams: 180
  servings: { cup: 180, large cup: 300 }
  popularity: 1

- name: Latte
  ingredients: { espresso: 36, whole-milk: 214 }
  cookedGrams: 250
  servings: { cup: 250, large cup: 350 }
  popularity: 1
  aliases: [cafe latte]

- name: Flat white
  ingredients: { espresso: 50, whole-milk: 125 }
  cookedGrams: 175
  servings: { cup: 175 }
  popularity: 3

- name: Mocha
  ingredients: { espresso: 36, whole-milk: 190, chocolate-syrup: 24 }
  cookedGrams: 250
  servings: { cup: 250 }
  popularity: 2
  aliases: [cafe mocha]

- name: Iced latte
  ingredients: { espresso: 45, whole-milk: 170 }
  cookedGrams: 300
  servings: { glass: 300 }
  popularity: 2
  aliases: [iced coffee]

- name: Cold coffee
  ingredients: { toned-milk: 210, instant-coffee: 2, sugar: 18 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 1
  aliases: [कोल्ड कॉफ़ी]

- name: Coffee frappe
  ingredients: { whole-milk: 160, ice-cream: 60, espresso: 35, sugar: 20, heavy-cream: 15 }
  cookedGrams: 350
  servings: { glass: 350 }
  popularity: 2
  aliases: [frappuccino, cold coffee with ice cream]

- name: Matcha latte
  ingredients: { green-tea: 50, whole-milk: 190, sugar: 10 }
  cookedGrams: 250
  servings: { cup: 250 }
  popularity: 3

- name: Malted milk drink
  ingredients: { toned-milk: 185, malt: 18 }
  cookedGrams: 203
  servings: { glass: 203 }
  popularity: 2

- name: Lemon iced tea
  ingredients: { tea: 220, lemon: 10, sugar: 20 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2

- name: Green tea with honey
  ingredients: { green-tea: 190, honey: 7, lemon: 3 }
  cookedGrams: 200
  servings: { cup: 200 }
  popularity: 2

- name: Bubble tea
  ingredients: { tea: 180, whole-milk: 110, sago: 25, brown-sugar: 30 }
  cookedGrams: 400
  servings: { glass: 400 }
  popularity: 3
  aliases: [boba]

- name: Virgin mojito
  ingredients: { soda: 200, lemon: 22, sugar: 24, mint: 3 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2

- name: Banana shake
  ingredients: { toned-milk: 170, banana: 80, sugar: 10 }
  cookedGrams: 260
  servings: { glass: 260 }
  popularity: 1
  aliases: [banana milkshake, बनाना शेक]

- name: Mango shake
  ingredients: { toned-milk: 150, mango: 95, sugar: 12 }
  cookedGrams: 257
  servings: { glass: 257 }
  popularity: 1
  aliases: [mango milkshake, मैंगो शेक]

- name: Chikoo shake
  ingredients: { toned-milk: 170, chikoo: 75, sugar: 9 }
  cookedGrams: 254
  servings: { glass: 254 }
  popularity: 3

- name: Chocolate milkshake
  ingredients: { whole-milk: 170, ice-cream: 80, chocolate-syrup: 28 }
  cookedGrams: 278
  servings: { glass: 278 }
  popularity: 2
  aliases: [chocolate shake]

- name: Strawberry milkshake
  ingredients: { whole-milk: 150, ice-cream: 60, strawberry: 60, sugar: 12 }
  cookedGrams: 282
  servings: { glass: 282 }
  popularity: 2

- name: Dry fruit shake
  ingredients: { toned-milk: 210, dates: 22, almonds: 10, cashews: 8 }
  cookedGrams: 250
  servings: { glass: 250 }
  popularity: 3
  aliases: [date shake]

- name: Banana smoothie
  ingredients: { banana: 100, curd: 80, toned-milk: 70, honey: 6 }
  cookedGrams: 256
  servings: { glass: 256 }
  popularity: 1
  aliases: [smoothie]

- name: Berry smoothie
  ingredients: { strawberry: 60, blueberry: 45, banana: 40, curd: 105, honey: 6 }
  cookedGrams: 256
  servings: { glass: 256 }
  popularity: 2

- name: Mango smoothie
  ingredients: { mango: 130, curd: 115, honey: 5 }
  cookedGrams: 250
  servings: { glass: 250 }
  popularity: 2

- name: Green smoothie
  ingredients: { spinach: 35, banana: 70, apple: 55, lemon: 5 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [spinach smoothie]

- name: Peanut butter oat smoothie
  ingredients: { toned-milk: 190, banana: 75, oats: 20, peanut-butter: 16 }
  cookedGrams: 301
  servings: { glass: 301 }
  popularity: 3

- name: Protein shake with water
  ingredients: { whey-protein: 32 }
  cookedGrams: 280
  servings: { glass: 280 }
  popularity: 1
  aliases: [protein shake, whey shake]

- name: Protein shake with milk
  ingredients: { whey-protein: 32, toned-milk: 250 }
  cookedGrams: 282
  servings: { glass: 282 }
  popularity: 1

- name: Banana protein smoothie
  ingredients: { whey-protein: 30, toned-milk: 200, banana: 90 }
  cookedGrams: 320
  servings: { glass: 320 }
  popularity: 2

- name: Watermelon juice
  ingredients: { watermelon: 245, lemon: 4 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [tarbooz juice]

- name: Beetroot carrot apple juice
  ingredients: { beetroot: 55, carrot: 75, apple: 90 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
  aliases: [ABC juice]

- name: Mixed fruit juice
  ingredients: { orange-juice: 120, pineapple: 50, apple: 45, pomegranate: 25, sugar: 6 }
  cookedGrams: 250
  servings: { glass: 250, cup: 150 }
  popularity: 2
