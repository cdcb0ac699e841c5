import { createRituExport, NUTRITION_CSV, WEIGHTS_CSV } from '../../../../test/fixtures/imports';
import { getDataByDate, readImport } from '../../../../test/readImport';
import { createSampleRecord } from '../../../../test/sampleRecords';

async function readCycleDays(...documents: unknown[]) {
  const contents = documents.map((document) =>
    typeof document === 'string' ? document : JSON.stringify(document),
  );
  return getDataByDate(await readImport(contents), 'cycleDay');
}

describe('drip', () => {
  const HEADER = 'date,bleeding.value,bleeding.exclude,note.value,pain.tenderBreasts,mood.sad\n';

  test('level 0 is spotting, and an empty level is no answer', async () => {
    expect(
      await readCycleDays(`${HEADER}2026-02-03,0,false,,,\n2026-02-04,,,,TRUE,true`),
    ).toMatchObject({
      '2026-02-03': { flow: 'spotting' },
      '2026-02-04': { flow: null, symptoms: ['Tender breasts'], mood: 2 },
    });
  });

  test('excluded bleeding is spotting', async () => {
    expect(await readCycleDays(`${HEADER}2026-02-03,3,true,,,`)).toMatchObject({
      '2026-02-03': { flow: 'spotting' },
    });
  });

  test.each([
    ['so ""tired"" now', 'so "tired" now'],
    ['""tired"" now', '"tired" now'],
    ['"tea,""chai""\nthen bed"', 'tea,"chai"\nthen bed'],
    ['padded\0', 'padded'],
  ])('the note field %j is the note %j', async (field, note) => {
    expect(
      await readCycleDays(`${HEADER}2026-02-03,,,${field},,\n2026-02-04,2,false,,,`),
    ).toMatchObject({
      '2026-02-03': { note },
      '2026-02-04': { flow: 'medium' },
    });
  });

  test('a note above the limit is truncated and reported', async () => {
    const parsed = await readImport(`${HEADER}2026-02-03,,,a${'🌙'.repeat(1000)},,`);
    expect(getDataByDate(parsed, 'cycleDay')['2026-02-03'].note).toBe(`a${'🌙'.repeat(999)}`);
    expect(parsed.skipCounts).toEqual({ truncated: 1 });
  });
});

describe('Clue', () => {
  const period = { type: 'period', date: '2026-02-03', value: { option: 'very_heavy' } };

  test('the measurements of a date merge into one day', async () => {
    const days = await readCycleDays([
      period,
      { type: 'spotting', date: '2026-02-03', value: [{ option: 'red' }] },
      {
        type: 'pain',
        date: '2026-02-03',
        value: [{ option: 'lower_back' }, { option: 'leg_pain' }],
      },
      { type: 'energy', date: '2026-02-03', value: [{ option: 'exhausted' }] },
      { type: 'notes', date: '2026-02-03', value: { text: 'Stayed in' } },
    ]);
    expect(days).toEqual({
      '2026-02-03': {
        flow: 'heavy',
        symptoms: ['Back ache', 'Leg pain'],
        mood: null,
        energy: 1,
        note: 'Stayed in',
      },
    });
  });

  test('cycle attributes exclude a cycle of the measurements', async () => {
    const days = await readCycleDays([{ startDate: '2026-02-03', excluded: true }], [period]);
    expect(days['2026-02-03'].excludesCycle).toBe(true);
  });

  test('an exclusion within a cycle of a backup moves to its first day', async () => {
    const data = [
      { day: '2020-08-10T00:00:00Z', period: 'light' },
      { day: '2020-08-20T00:00:00Z', marks_excluded_cycle: true },
    ];
    expect(await readCycleDays({ data })).toEqual({
      '2020-08-10': expect.objectContaining({ excludesCycle: true }),
    });
  });
});

describe('Flo', () => {
  const createExport = (cycles: object[], events: object[] = []) => ({
    operationalData: { cycles },
    pointEventsManualData: { point_events_manual_v2: events },
  });

  test('each day of a period has its logged intensity, or medium', async () => {
    const cycle = {
      period_start_date: '2026-02-03 00:00:00.0',
      period_end_date: '2026-02-04 00:00:00.0',
      period_intensity: '{"1":3}',
    };
    expect(await readCycleDays(createExport([cycle]))).toMatchObject({
      '2026-02-03': { flow: 'medium' },
      '2026-02-04': { flow: 'heavy' },
    });
  });

  test('days after today are not imported', async () => {
    const cycles = [
      { period_start_date: '2027-05-04', period_end_date: '2027-05-08' },
      { period_start_date: '2027-06-01' },
    ];
    expect(Object.keys(await readCycleDays(createExport(cycles)))).toEqual(['2027-05-04']);
  });

  test('an event is on its local date, unless it was deleted', async () => {
    const event = { date: '2026-02-02 21:00:00.0', local_date: '2026-02-03', category: 'Symptom' };
    const events = [
      { ...event, subcategory: 'DrawingPain' },
      { ...event, subcategory: 'Acne', deleted: true },
    ];
    expect(await readCycleDays(createExport([], events))).toEqual({
      '2026-02-03': expect.objectContaining({ symptoms: ['Cramps'] }),
    });
  });
});

describe('MyFitnessPal', () => {
  test('rows add up to one total for each meal, and a custom meal is a snack', async () => {
    expect(getDataByDate(await readImport(NUTRITION_CSV), 'foodLog')).toMatchObject({
      '2026-02-03': {
        meal: 'lunch',
        grams: null,
        kcal: 500.5,
        protein: 15,
        carb: 80,
        fat: 14,
        fibre: 6,
      },
      '2026-02-17': { meal: 'snack', kcal: 1200 },
    });
  });

  test('overlapping exports do not add up', async () => {
    expect(await readImport([NUTRITION_CSV, NUTRITION_CSV])).toEqual(
      await readImport(NUTRITION_CSV),
    );
  });

  test('weights without a unit need an answer', async () => {
    await expect(readImport(WEIGHTS_CSV)).rejects.toMatchObject({
      question: { kind: 'weightUnit', value: 149 },
    });
  });

  test('the exercise summary determines the weight unit', async () => {
    const parsed = await readImport([WEIGHTS_CSV, 'Date,Exercise,Exercise Calories,Pounds\n']);
    expect(getDataByDate(parsed, 'weightEntry')['2026-02-17']).toEqual({ kg: 67.59 });
  });
});

describe('Ritu', () => {
  const water = createSampleRecord('waterLog', '2026-02-03', 250);
  const cycleDay = createSampleRecord('cycleDay', '2026-02-03', 1);

  test.each(
    Object.entries({
      'a value above its limit': { ...water, data: { ...water.data, ml: 5001 } },
      'an unknown type': { ...water, type: 'toString' },
      'an invalid id': { ...water, id: 'a/b' },
      'no date': { ...water, date: null },
      'a date before 1900': { ...water, date: '1899-12-31' },
      'an id other than its date': { ...cycleDay, id: 'other' },
      'NUL in a text': { ...cycleDay, data: { ...cycleDay.data, note: '\0' } },
      'no content': null,
    }),
  )('a record with %s is skipped', async (_, record) => {
    expect(await readImport(createRituExport([record, water]))).toMatchObject({
      records: [water],
      skipCounts: { invalid: 1 },
    });
  });
});
