/** The empty state of each kind of item that the member creates. */
export const LIBRARY_EMPTY_STATES = {
  foods: {
    icon: 'nutrition',
    title: 'Your own foods',
    message: 'Add a food from its label once, and log it in a tap from then on.',
  },
  recipes: {
    icon: 'flame',
    title: 'Cook it your way',
    message: 'List the ingredients and the oil, and Ritu works out each serving.',
  },
  meals: {
    icon: 'bookmark',
    title: 'Save a meal you repeat',
    message: 'In your diary, tap a meal’s name and choose “Save as a meal”.',
  },
  servings: {
    icon: 'cafe',
    title: 'Your bowl, your glass',
    message: 'When you log a food, tap “My serving” to save the size you use at home.',
  },
} as const;
