import type { Tone } from '@/constants/theme';
import type { ImportSource } from '@/domain/import/types';

import type { IconName } from '../Icon';

interface SourceGuide {
  name: string;
  icon: IconName;
  tone: Tone;
  contents: string;
  steps: string[];
  note: string;
}

export const SOURCE_GUIDES: Record<ImportSource, SourceGuide> = {
  clue: {
    name: 'Clue',
    icon: 'sync-circle',
    tone: 'fertile',
    contents: 'Periods, symptoms, notes and weight',
    steps: [
      'In Clue, open Settings and choose “Download my data”. Keep the password it shows you.',
      'Save the ZIP from Clue’s e-mail to your phone.',
      'Choose the ZIP here, and enter that password.',
    ],
    note: 'An older .cluedata backup works too.',
  },
  flo: {
    name: 'Flo',
    icon: 'flower',
    tone: 'period',
    contents: 'Periods, symptoms, moods and notes',
    steps: [
      'In Flo, open Help, choose “Contact us” and ask for your data as JSON.',
      'Save the file from Flo’s e-mail to your phone.',
      'Choose the ZIP or the .json file here, not the .txt one.',
    ],
    note: 'Periods that Flo predicts for the future are left out.',
  },
  drip: {
    name: 'drip',
    icon: 'water',
    tone: 'luteal',
    contents: 'Bleeding, pain, moods and notes',
    steps: [
      'In drip, open Settings and choose “Manage your data”.',
      'Choose “Export data” and save the file to your phone.',
      'Choose the .csv file here.',
    ],
    note: 'Bleeding that you excluded in drip comes in as spotting.',
  },
  appleHealth: {
    name: 'Apple Health',
    icon: 'heart',
    tone: 'error',
    contents: 'Periods, symptoms, weight and water',
    steps: [
      'In Health, tap your picture at the top right.',
      'Choose “Export All Health Data”, then “Save to Files”.',
      'Choose export.zip here. There’s no need to unzip it.',
    ],
    note: 'A large export can take several minutes to read.',
  },
  myFitnessPal: {
    name: 'MyFitnessPal',
    icon: 'restaurant',
    tone: 'water',
    contents: 'Meal totals and weight',
    steps: [
      'In MyFitnessPal, open Nutrition or Progress and choose “Export”. It needs MyFitnessPal Premium.',
      'Save the ZIP from their e-mail.',
      'Choose the ZIP here, or the .csv files inside it.',
    ],
    note: 'Their export has no food names, so each meal comes in as one total.',
  },
  ritu: {
    name: 'Ritu',
    icon: 'archive',
    tone: 'primary',
    contents: 'Everything in an earlier export',
    steps: [
      'In the account you’re moving from, open Settings, then “Privacy and data”, and choose “Export my data”.',
      'Save the file to your phone.',
      'Choose the .json file here.',
    ],
    note: 'On a new phone, just sign in. Your history is already in your account.',
  },
};
