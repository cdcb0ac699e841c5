import { round } from 'es-toolkit';

import { formatNumber, type Limits, validateNumber, type Validation } from './numbers';
import type { Profile } from './records';

export type UnitSystem = Profile['units'];

/** A unit for display and entry. Stored values are always metric. */
export interface Unit {
  symbol: string;
  metricPerUnit: number;
  /** Decimals shown in this unit. */
  decimalCount: number;
  /** Decimals stored in the metric unit, enough for a typed value to read back unchanged. */
  storedDecimalCount: number;
}

export interface Units {
  system: UnitSystem;
  weight: Unit;
  volume: Unit;
}

export const UNITS: Record<UnitSystem, Units> = {
  metric: {
    system: 'metric',
    weight: { symbol: 'kg', metricPerUnit: 1, decimalCount: 1, storedDecimalCount: 2 },
    volume: { symbol: 'ml', metricPerUnit: 1, decimalCount: 0, storedDecimalCount: 0 },
  },
  imperial: {
    system: 'imperial',
    weight: { symbol: 'lb', metricPerUnit: 0.45359237, decimalCount: 1, storedDecimalCount: 2 },
    volume: { symbol: 'fl oz', metricPerUnit: 29.5735296, decimalCount: 1, storedDecimalCount: 0 },
  },
};

export function toDisplayValue(metricValue: number, unit: Unit): number {
  return round(metricValue / unit.metricPerUnit, unit.decimalCount);
}

export function toMetricValue(displayValue: number, unit: Unit): number {
  return round(displayValue * unit.metricPerUnit, unit.storedDecimalCount);
}

/** `1,250` for 1250 ml. */
export function formatAmount(metricValue: number, unit: Unit): string {
  return formatNumber(toDisplayValue(metricValue, unit), unit.decimalCount);
}

/** `1,250 ml`, `154.3 lb`. */
export function formatQuantity(metricValue: number, unit: Unit): string {
  return `${formatAmount(metricValue, unit)} ${unit.symbol}`;
}

/** Parses `text` as typed in `unit` and returns the metric value. `metricLimits` bound it. */
export function validateQuantity(
  text: string,
  metricLimits: Limits,
  unit: Unit,
): Validation<number> {
  const limits = {
    min: Math.ceil(metricLimits.min / unit.metricPerUnit),
    max: Math.floor(metricLimits.max / unit.metricPerUnit),
  };
  const result = validateNumber(text, limits, { unit: unit.symbol });
  return result.error === undefined ? { value: toMetricValue(result.value, unit) } : result;
}
