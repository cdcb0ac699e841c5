import {
  createFlowSample,
  createHealthXml,
  createSample,
  createWaterSample,
  createWeightSample,
  STEP_SAMPLE,
} from '../../../../test/fixtures/imports';
import { getDataByDate, IMPORT_DATE, readImport } from '../../../../test/readImport';
import { HistoryBuilder } from '../HistoryBuilder';
import { AppleHealthParser } from './appleHealth';

const readSamples = (...samples: string[]) => readImport(createHealthXml(...samples));

test('flow has the date as written and the heaviest value of that date', async () => {
  const parsed = await readSamples(
    createFlowSample('2026-02-03', 'MenstrualFlowHeavy'),
    createFlowSample('2026-02-03', 'MenstrualFlowLight'),
    createFlowSample('2026-02-04', 'VaginalBleedingUnspecified'),
    createFlowSample('2026-02-05', 'VaginalBleedingNone'),
  );
  expect(getDataByDate(parsed, 'cycleDay')).toMatchObject({
    '2026-02-03': { flow: 'heavy' },
    '2026-02-04': { flow: 'medium' },
    '2026-02-05': { flow: 'none' },
  });
});

test('a symptom is imported unless it is marked as not present', async () => {
  const parsed = await readSamples(
    createSample(
      'HKCategoryTypeIdentifierHotFlashes',
      '2026-02-03 09:00:00',
      'HKCategoryValueSeverityMild',
    ),
    createSample(
      'HKCategoryTypeIdentifierAcne',
      '2026-02-03 09:00:00',
      'HKCategoryValueSeverityNotPresent',
    ),
  );
  expect(getDataByDate(parsed, 'cycleDay')['2026-02-03'].symptoms).toEqual(['Hot flushes']);
});

test('the latest body mass of a date is its weight, in kilograms', async () => {
  const parsed = await readSamples(
    createWeightSample('2026-02-03 20:00:00', 150, 'lb'),
    createWeightSample('2026-02-03 07:00:00', 70),
    createSample('HKQuantityTypeIdentifierLeanBodyMass', '2026-02-03 21:00:00', 48, 'kg'),
  );
  expect(getDataByDate(parsed, 'weightEntry')).toEqual({ '2026-02-03': { kg: 68.04 } });
});

test('water above the limit of one log is split', async () => {
  const { records } = await readSamples(
    createWaterSample('2026-02-03', 5, 'L'),
    createWaterSample('2026-02-03', 8, 'fl_oz_us'),
  );
  expect(records.map(({ data }) => data)).toMatchObject([{ ml: 5000 }, { ml: 237 }]);
});

test('a duplicate attribute does not stop the parser', async () => {
  const { records } = await readSamples(
    '<Workout startDate="a" startDate="b"/>',
    createFlowSample('2026-02-03'),
  );
  expect(records).toHaveLength(1);
});

test('correlated and commented samples do not count, at any chunk boundary', async () => {
  const water = createWaterSample('2026-02-03', 300);
  const xml = createHealthXml(
    ...[
      STEP_SAMPLE,
      water,
      STEP_SAMPLE,
      '<Correlation>',
      STEP_SAMPLE,
      water,
      STEP_SAMPLE,
      '</Correlation>',
    ],
    ...[STEP_SAMPLE, '<!--', water, STEP_SAMPLE, '-->', STEP_SAMPLE, water, STEP_SAMPLE],
  );
  for (let index = 0; index < xml.length; index += 1) {
    const history = new HistoryBuilder(IMPORT_DATE, {});
    const parser = new AppleHealthParser(history);
    parser.writeText(xml.slice(0, index));
    parser.writeText(xml.slice(index));
    parser.close();
    expect((await history.build(async () => {})).records).toMatchObject([{ data: { ml: 600 } }]);
  }
});
