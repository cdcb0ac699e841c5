import { hash } from 'node:crypto';

export interface DemoRecord {
  type: string;
  id: string;
  date: string | null;
  data: object;
}

export interface DemoDay {
  date: string;
  daysAgo: number;
  /** ISO weekday. */
  weekday: number;
  /** 1 on the first day of a period. */
  cycleDay: number;
}

/** A fraction from 0 to 1 that depends only on its arguments, so every sign-in gives one history. */
export function getNoise({ date }: DemoDay, topic: string): number {
  return hash('sha256', date + topic, 'buffer').readUInt16BE() / 0x10000;
}

export function pickItem<T>(day: DemoDay, topic: string, items: readonly T[]): T {
  return items[Math.floor(getNoise(day, topic) * items.length)]!;
}

/** The instant of a local time on `day`. */
export function createInstant({ date }: DemoDay, time: string): string {
  return new Date(`${date}T${time}:00`).toISOString();
}
