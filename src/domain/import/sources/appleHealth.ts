import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import type { LocalDate } from '../../dates';
import { UNITS } from '../../units';
import { parseDate } from '../dateParser';
import { ImportError } from '../errors';
import type { HistoryBuilder } from '../HistoryBuilder';
import { findFlow, toObservation } from '../vocabulary';

const CATEGORY_PREFIX = 'HKCategoryTypeIdentifier';
const FLOW_TYPE = `${CATEGORY_PREFIX}MenstrualFlow`;
const SPOTTING_TYPE = `${CATEGORY_PREFIX}IntermenstrualBleeding`;
const WEIGHT_TYPE = 'HKQuantityTypeIdentifierBodyMass';
const WATER_TYPE = 'HKQuantityTypeIdentifierDietaryWater';
const SYMPTOM_TYPES = [
  'AbdominalCramps',
  'Acne',
  'Bloating',
  'BreastPain',
  'Constipation',
  'Diarrhea',
  'Dizziness',
  'Fatigue',
  'Headache',
  'HotFlashes',
  'LowerBackPain',
  'MoodChanges',
  'Nausea',
  'NightSweats',
  'PelvicPain',
  'SleepChanges',
].map((name) => CATEGORY_PREFIX + name);
const IMPORTED_TYPES = new Set([
  FLOW_TYPE,
  SPOTTING_TYPE,
  WEIGHT_TYPE,
  WATER_TYPE,
  ...SYMPTOM_TYPES,
]);

const FLOW_VALUE_PREFIX = /^HKCategoryValue(MenstrualFlow|VaginalBleeding)/;

const KG_PER_LB = UNITS.imperial.weight.metricPerUnit;
const ML_PER_US_FL_OZ = UNITS.imperial.volume.metricPerUnit;
const ML_PER_IMPERIAL_FL_OZ = 28.4130625;
const KG_PER_UNIT: Record<string, number> = { kg: 1, g: 0.001, lb: KG_PER_LB, st: 14 * KG_PER_LB };
const ML_PER_UNIT: Record<string, number> = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  fl_oz_us: ML_PER_US_FL_OZ,
  cup_us: 8 * ML_PER_US_FL_OZ,
  pt_us: 16 * ML_PER_US_FL_OZ,
  fl_oz_imp: ML_PER_IMPERIAL_FL_OZ,
  cup_imp: 10 * ML_PER_IMPERIAL_FL_OZ,
  pt_imp: 20 * ML_PER_IMPERIAL_FL_OZ,
};
const MAX_DAILY_WATER_ML = 20_000;

const RECORD_START = '<Record ';
const TYPE_ATTRIBUTE = /^[^>]*?\btype="(\w+)"/;

/** These bound the parser's buffers. A real export stays far below both. */
const MAX_CHARACTERS_BETWEEN_TAGS = 20_000_000;
const MAX_DEPTH = 100;

type Attributes = Partial<Record<string, string>>;

export function isAppleHealthXml(head: string): boolean {
  return /<(!DOCTYPE\s+)?HealthData\b/.test(head);
}

/** NaN for an invalid value or an unknown unit. */
function parseQuantity(
  { value = '', unit = '' }: Attributes,
  factors: Record<string, number>,
): number {
  return Number(value.replace(',', '.')) * (factors[unit.toLowerCase()] ?? NaN);
}

/** True if the text from one `<Record ` to the next affects neither the result nor the nesting. */
function isIgnorable(segment: string): boolean {
  const type = TYPE_ATTRIBUTE.exec(segment)?.[1];
  if (type === undefined || IMPORTED_TYPES.has(type)) return false;
  return !['Correlation', '</HealthData', '--'].some((text) => segment.includes(text));
}

/** A streaming parser of `export.xml`. Its memory grows with the number of days, not of samples. */
export class AppleHealthParser {
  private readonly parser = new SaxesParser();
  private readonly openElements: string[] = [];
  private readonly waterMlByDate = new Map<LocalDate, number>();
  private readonly weightTimeByDate = new Map<LocalDate, string>();
  private charactersSinceTag = 0;
  private isComplete = false;

  constructor(private readonly history: HistoryBuilder) {
    // Some iOS versions write duplicate attributes and control characters, so errors are not fatal.
    this.parser.on('error', () => {});
    this.parser.on('opentag', (tag) => this.handleOpenTag(tag));
    this.parser.on('closetag', ({ name }) => {
      this.openElements.pop();
      if (name === 'HealthData') this.isComplete = true;
    });
  }

  /**
   * Steps and heart rates are nearly all of an export, so whole records of such types are dropped
   * before parsing. The first and last segment of `text` may be partial and are always parsed.
   */
  writeText(text: string): void {
    const segments = text.split(RECORD_START);
    const keptSegments = segments.filter(
      (segment, index) => index === 0 || index === segments.length - 1 || !isIgnorable(segment),
    );
    this.history.skipEntries('unsupported', segments.length - keptSegments.length);
    const keptText = keptSegments.join(RECORD_START);
    this.charactersSinceTag += keptText.length;
    this.parser.write(keptText);
    if (this.charactersSinceTag > MAX_CHARACTERS_BETWEEN_TAGS) {
      throw new ImportError(
        'damaged',
        `no XML tag within ${MAX_CHARACTERS_BETWEEN_TAGS} characters`,
      );
    }
  }

  close(): void {
    if (!this.isComplete) throw new ImportError('damaged', 'the XML ends before </HealthData>');
    for (const [date, ml] of this.waterMlByDate) this.history.setWaterTotal(date, ml);
  }

  private handleOpenTag({ name, attributes }: SaxesTagPlain): void {
    this.charactersSinceTag = 0;
    // Each record within a Correlation also appears at the top level.
    if (name === 'Record' && this.openElements.at(-1) !== 'Correlation') this.addSample(attributes);
    this.openElements.push(name);
    if (this.openElements.length > MAX_DEPTH) {
      throw new ImportError('damaged', `XML elements nest deeper than ${MAX_DEPTH}`);
    }
  }

  private addSample(attributes: Attributes): void {
    const { history } = this;
    const { type = '', startDate = '', value = '' } = attributes;
    if (!IMPORTED_TYPES.has(type)) return history.skipEntries('unsupported');
    const date = parseDate(startDate);
    if (!date) return history.skipEntries('invalid');

    if (type === FLOW_TYPE) {
      const flow = findFlow(value.replace(FLOW_VALUE_PREFIX, ''));
      if (flow) history.cycleDays.addFlow(date, flow);
      else history.skipInvalid(date);
    } else if (type === SPOTTING_TYPE) {
      history.cycleDays.addFlow(date, 'spotting');
    } else if (type === WEIGHT_TYPE) {
      this.addWeight(date, startDate, parseQuantity(attributes, KG_PER_UNIT));
    } else if (type === WATER_TYPE) {
      this.addWater(date, parseQuantity(attributes, ML_PER_UNIT));
    } else if (!value.endsWith('NotPresent')) {
      history.cycleDays.addObservation(date, toObservation(type.slice(CATEGORY_PREFIX.length)));
    }
  }

  /** The latest weight of a date is kept; samples are not in chronological order. */
  private addWeight(date: LocalDate, time: string, kg: number): void {
    const { min, max } = FIELD_LIMITS.WeightEntry.kg;
    if (!(kg >= min && kg <= max)) return this.history.skipInvalid(date);
    if (time < (this.weightTimeByDate.get(date) ?? '')) return;
    this.weightTimeByDate.set(date, time);
    this.history.setWeight({ date, value: kg, unit: 'kg' });
  }

  private addWater(date: LocalDate, ml: number): void {
    const totalMl = (this.waterMlByDate.get(date) ?? 0) + ml;
    if (ml >= 0 && totalMl <= MAX_DAILY_WATER_ML) this.waterMlByDate.set(date, totalMl);
    else this.history.skipInvalid(date);
  }
}
