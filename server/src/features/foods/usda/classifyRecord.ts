import type { CatalogueFood, DietTag } from '../catalogueFood.ts';
import type { Sr28Record } from './readSr28Records.ts';

type ClassifiedFields = Pick<Sr28Record, 'foodGroup' | 'description'>;

const FOOD_GROUP = {
  dairyAndEggs: '0100',
  spices: '0200',
  babyFoods: '0300',
  fatsAndOils: '0400',
  poultry: '0500',
  sausages: '0700',
  fruit: '0900',
  pork: '1000',
  vegetables: '1100',
  nutsAndSeeds: '1200',
  beef: '1300',
  fish: '1500',
  legumes: '1600',
  lambAndGame: '1700',
  grains: '2000',
  alaskaNativeFoods: '3500',
};

const { beef, pork, lambAndGame, poultry, sausages, fish } = FOOD_GROUP;
const { fruit, vegetables, nutsAndSeeds, legumes, grains, spices } = FOOD_GROUP;
const MEAT_GROUPS = [beef, pork, lambAndGame, poultry, sausages, fish];
const PLANT_GROUPS = [fruit, vegetables, nutsAndSeeds, legumes, grains, spices];

const MEAT_SUBSTITUTE = /meatless|vegetarian|veggie|vegan|morningstar|worthington|loma linda/i;
const MEAT =
  /\b(beef|pork|chicken|turkey|ham|bacon|sausages?|franks?|frankfurters?|pepperoni|lamb|mutton|veal|duck|goose|steak|meatballs?|meatloaf|(ham|cheese)burger|fish|tuna|salmon|shrimp|clam|crab|lobster|lard|tallow|gelatins?|with meat|con carne)\b/i;
const EGG = /\b(eggs?|eggnog|mayonnaise|meringue|custards?|souffle)\b/i;
const DAIRY = /\b(cheese|yogurt|buttermilk|whey|(with|whole) milk|butter (added|sauce))\b/i;
const MIXED_DISH =
  /home-prepared|pudding|salad|gratin|scalloped|mashed|pancake|sauce|candied|chili|refried|breaded|cream|\bmix\b/i;

const BUTCHERS_CUT = /separable|trimmed to|variety meats|mechanically|imported|broiler|giblets/i;
const INDUSTRIAL_INGREDIENT = /industrial|usda commodity|school lunch|formula\b/i;

/** Returns null unless the food group or the description determines the tag. */
export function deriveDietTag({ foodGroup, description }: ClassifiedFields): DietTag | null {
  if (MEAT_SUBSTITUTE.test(description)) return null;
  if (MEAT_GROUPS.includes(foodGroup) || MEAT.test(description)) return 'non_veg';
  if (EGG.test(description)) return 'egg';
  if (foodGroup === FOOD_GROUP.dairyAndEggs) return 'veg';
  if (foodGroup === FOOD_GROUP.fatsAndOils && description.startsWith('Oil, ')) return 'vegan';
  if (!PLANT_GROUPS.includes(foodGroup) || MIXED_DISH.test(description)) return null;
  return DAIRY.test(description) ? 'veg' : 'vegan';
}

/** The popularity of a food that `usdaCommonFoods.txt` does not list. */
export function derivePopularity({
  foodGroup,
  description,
}: ClassifiedFields): CatalogueFood['popularity'] {
  const isRawOrCutMeat =
    [beef, pork, lambAndGame, poultry].includes(foodGroup) &&
    (BUTCHERS_CUT.test(description) || /\braw\b/.test(description));
  const isRarelyLogged =
    isRawOrCutMeat ||
    [FOOD_GROUP.babyFoods, FOOD_GROUP.alaskaNativeFoods].includes(foodGroup) ||
    INDUSTRIAL_INGREDIENT.test(description);
  return isRarelyLogged ? 5 : 4;
}
