function toWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Connectives, amounts and household units, which a matching food need not contain. */
export const OPTIONAL_WORDS = toWordSet(`
  a an and the of with in on for my some n ka ki ke aur wala wali wale का की के और
  one two three half ek g gm gms gram grams ml cup cups glass glasses bowl bowls katori plate
  piece pieces pc pcs slice slices spoon tbsp tsp scoop serving handful small medium large
  homemade home made ghar style simple normal regular plain fresh hot warm spicy leftover calories
`);

/** Words that do not turn a food into a different one, so a name may have them at little cost. */
export const NEUTRAL_WORDS = toWordSet(`
  and of with in or ka ki ke raw cooked boiled plain fresh whole
`);

const SYNONYM_GROUPS = `
  aloo potato batata, gobi gobhi cauliflower, palak spinach, matar mutter peas, bhindi okra ladyfinger,
  baingan brinjal eggplant aubergine, gajar carrot, tamatar tomato, pyaz pyaaz onion kanda,
  mooli radish, kheera cucumber, kaddu pumpkin, lauki dudhi ghiya, methi fenugreek, pudina mint,
  dhania coriander cilantro, adrak ginger, lahsun lehsun garlic, nimbu lemon lime, imli tamarind,
  makai makki corn, chukandar beetroot beet, jeera cumin, haldi turmeric, til sesame, gur gud jaggery,
  aam mango, kela banana, seb apple, anar pomegranate, santra orange, tarbooz watermelon,
  nariyal coconut, badam almond, kaju cashew, pista pistachio, moongphali peanut groundnut,
  khajur dates, anda ande egg, murgh murg kozhi chicken, gosht mutton goat lamb,
  machli macher meen fish, jhinga chingri prawn shrimp, keema mince, doodh milk,
  dahi curd yogurt yoghurt, makhan butter, chawal rice rais sadam bhaat, roti chapati phulka,
  chana chole chickpea, dal lentil, sooji suji rava semolina, ragi nachni, soya soy soyabean soybean,
  chai tea, pani water, cheeni sugar, tel oil, achar pickle, ubla uble ubli boiled steamed,
  bhuna bhune roasted, kachcha raw uncooked, sukhi sukha dry dried, meetha meethi sweet,
  namkeen salted, veg vegetable veggie, mix mixed, sabzi sabji bhaji, curry gravy,
  fry fried, grill grilled, omelette omelet, biscuit cookie, chilli chili mirch mirchi,
  laddu ladoo, barfi burfi, pulao pilaf, kheer payasam, chilla cheela, kebab kabab, shake milkshake,
  donut doughnut, skim skimmed nonfat, wholemeal wholewheat, soup shorba, bhurji scrambled,
  pav pao, paratha parantha, parle glucose, horlicks bournvita malted, no without bina,
  lasagne lasagna
`;

const SYNONYMS = new Map(
  SYNONYM_GROUPS.split(',').flatMap((group) => {
    const words = [...toWordSet(group)];
    return words.map((word) => [word, words.filter((other) => other !== word)] as const);
  }),
);

/** Returns translations and equivalents of one normalized word. */
export function getSynonyms(word: string): readonly string[] {
  return SYNONYMS.get(word) ?? [];
}
