interface Paragraph {
  heading: string;
  text: string;
}

const PRIVACY: Paragraph[] = [
  {
    heading: 'What Ritu keeps',
    text: 'Your e-mail address, your profile, and what you log: food, water, weight, workouts, cycle days, check-ins, habits, reminders and coach messages. It is linked to your account so that it can sync between your phones.',
  },
  {
    heading: 'Where it is kept',
    text: 'On your phone, where it is encrypted, and on Ritu’s own server. It travels between them over an encrypted connection. It is not end-to-end encrypted: the server can read it, to sync it and to answer you.',
  },
  {
    heading: 'Who else gets it',
    text: 'Ritu has no ads, analytics or trackers, and doesn’t sell or share your data. Apple or Google are involved only when you sign in or pay through them, or use your phone’s speech recognition or barcode reader. Ritu never sends them your logs.',
  },
  {
    heading: 'The coach',
    text: 'The coach runs on Ritu’s server. Each message carries your profile and a summary of your last week. Your notes are left out unless you include them. In voice mode your phone turns speech into text; where it can’t do that by itself, its maker’s speech service does.',
  },
  {
    heading: 'Meal photos',
    text: 'A photo is sent without its location, recognised, and then discarded. If you confirm the meal, Ritu keeps a numeric fingerprint of the photo, for you alone, to recognise that meal next time.',
  },
  {
    heading: 'Your choices',
    text: 'Export everything as one file, or delete your account, under Privacy and data. Deleting erases your data from the server at once and from each phone when it next connects. Server backups expire within 30 days.',
  },
];

const TERMS: Paragraph[] = [
  {
    heading: 'What Ritu is',
    text: 'A tool for tracking and general wellness guidance, for people aged 13 and over. It is not a medical device, and it doesn’t replace a doctor, dietitian or trainer.',
  },
  {
    heading: 'Estimates',
    text: 'Cycle dates, calories, nutrients and photo results are estimates and can be wrong. Never use Ritu for contraception, or to decide on a medicine or an allergy.',
  },
  {
    heading: 'Your account',
    text: 'You sign in with your e-mail address, so keep access to it. What you log belongs to you. Don’t use Ritu to harm others or to disrupt the service.',
  },
  {
    heading: 'Premium',
    text: 'Tracking is free. Premium is a subscription sold by your phone’s app store. It renews until you cancel it there, and refunds follow that store’s rules.',
  },
  { heading: 'Leaving', text: 'You can export your data and delete your account at any time.' },
];

const CREDITS: Paragraph[] = [
  {
    heading: 'Foods',
    text: 'Basic foods and ingredients come from the USDA National Nutrient Database for Standard Reference, Release 28 (public domain). Dishes are calculated from Ritu’s own typical recipes, so yours may differ.',
  },
  {
    heading: 'Packaged foods',
    text: 'Product data © Open Food Facts contributors (openfoodfacts.org), under the Open Database Licence.',
  },
  {
    heading: 'Photo recognition',
    text: 'Built on MobileNetV3, and trained on the GroceryStoreDataset by Marcus Klasson, Cheng Zhang and Hedvig Kjellström, and on Indian food photo collections by l33tc0d3r and Sourav Banerjee.',
  },
  {
    heading: 'The coach',
    text: 'Understands language with Google’s Universal Sentence Encoder (Apache 2.0). Its guidance, the exercise instructions and the recipes were written with an AI model and haven’t been reviewed by a clinician.',
  },
  {
    heading: 'Type and icons',
    text: 'Barlow by Jeremy Tribby (SIL Open Font Licence) and Ionicons (MIT).',
  },
];

export const LEGAL_PAGES = {
  privacy: { title: 'Privacy policy', paragraphs: PRIVACY },
  terms: { title: 'Terms', paragraphs: TERMS },
  credits: { title: 'Data credits', paragraphs: CREDITS },
};
