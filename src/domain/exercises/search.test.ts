import { createExercise, loadExercises } from '../../../test/fixtures/exercises';
import { listAlternatives } from './alternatives';
import { createCatalogue } from './catalogue';
import { filterExercises } from './filters';
import { createSearchIndex, searchExercises } from './search';

const catalogue = createCatalogue([
  createExercise('Goblet squat', { equipment: ['dumbbell'] }),
  createExercise('Air squat', { aliases: ['Squat'], tier: 2 }),
  createExercise('Reverse lunge', { pattern: 'lunge' }),
  createExercise('Romanian deadlift', {
    aliases: ['RDL'],
    pattern: 'hinge',
    level: 'intermediate',
    targetMuscles: ['hamstrings'],
    equipment: ['barbell'],
  }),
  createExercise('Push-up', {
    pattern: 'horizontal_push',
    bodyParts: ['chest'],
    targetMuscles: ['chest'],
  }),
  createExercise('Child’s pose', {
    aliases: ['Balasana'],
    pattern: 'restorative',
    type: 'yoga',
    bodyParts: ['back'],
  }),
]);
let searchIndex;

beforeAll(async () => {
  searchIndex = await createSearchIndex(catalogue.exercises);
});

function searchNames(query: string) {
  return searchExercises(searchIndex, query).map(({ name }) => name);
}

describe('search', () => {
  test.each([
    ['squat', 'Air squat'],
    ['squats goblet', 'Goblet squat'],
    ['sqaut', 'Air squat'],
    ['deadlifting', 'Romanian deadlift'],
    ['gobl', 'Goblet squat'],
    ['gob squat', 'Goblet squat'],
    ['goblit sqaut', 'Goblet squat'],
    ['dumbell squat', 'Goblet squat'],
    ['rdl', 'Romanian deadlift'],
    ['dead lift', 'Romanian deadlift'],
    ['hamstring exercises', 'Romanian deadlift'],
    ['pushups', 'Push-up'],
    ['push ups', 'Push-up'],
    ["child's pose", 'Child’s pose'],
    ['Bālāsana', 'Child’s pose'],
  ])('%s finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each(['xylophone', '(((', 'squat xylophone', 'constructor'])('%s finds nothing', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  test('a blank query lists everything', () => {
    expect(searchNames('  ')).toHaveLength(6);
  });

  test('every exercise of the real catalogue is the first result for its name', async () => {
    const exercises = loadExercises();
    const index = await createSearchIndex(exercises);
    const missedNames = exercises
      .map(({ name }) => name)
      .filter((name) => searchExercises(index, name)[0]?.name !== name);
    expect(missedNames).toEqual([]);
  });
});

describe('filters', () => {
  test('an exercise must match every filter', () => {
    const results = filterExercises(catalogue.exercises, {
      bodyPart: 'legs',
      level: 'beginner',
      type: 'strength',
      equipment: 'dumbbell',
    });
    expect(results.map(({ name }) => name)).toEqual(['Goblet squat']);
  });

  test('"none" keeps the exercises without equipment', () => {
    expect(filterExercises(catalogue.exercises, { equipment: 'none' })).toHaveLength(4);
  });
});

test('alternatives have the same pattern first, then a related one', () => {
  const alternatives = listAlternatives(catalogue, catalogue.byId.get('goblet-squat')!);
  expect(alternatives.map(({ name }) => name)).toEqual(['Air squat', 'Reverse lunge']);
});
