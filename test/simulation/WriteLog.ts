import assert from 'node:assert/strict';

import { isMatch } from 'es-toolkit/compat';

import type { RecordChange, SyncRecord } from '@/domain/records';

export function getRecordKey({ type, id }: RecordChange) {
  return `${type}/${id}`;
}

/** The server fills in defaults, so its copy may have more fields than the written one. */
function hasData(record: SyncRecord, data: RecordChange['data']) {
  return data === null ? record.data === null : isMatch(record.data ?? {}, data);
}

/** The oracle: it knows each write that a phone showed as saved, and nothing of the sync code. */
export class WriteLog {
  /** Each phone's last write to each record, with the last stamp under which it was sent. */
  private readonly lastWrites = new Map<string, SyncRecord>();
  private readonly allWrites: SyncRecord[] = [];
  private readonly overwrittenRecords: SyncRecord[] = [];

  addWrite(phoneName: string, record: SyncRecord, overwrittenRecord?: SyncRecord) {
    this.lastWrites.set(`${phoneName} ${getRecordKey(record)}`, { ...record });
    this.allWrites.push(record);
    // All habit checks have equal data, so an overwritten one cannot be told from a later one.
    if (overwrittenRecord?.data && record.type !== 'habitCheck') {
      this.overwrittenRecords.push(overwrittenRecord);
    }
  }

  addSentRecords(phoneName: string, records: SyncRecord[]) {
    for (const record of records) {
      const write = this.lastWrites.get(`${phoneName} ${getRecordKey(record)}`);
      if (write && hasData(record, write.data)) write.updatedAt = record.updatedAt;
    }
  }

  verify(finalRecords: Map<string, SyncRecord>) {
    for (const [name, write] of this.lastWrites) {
      const finalRecord = finalRecords.get(getRecordKey(write));
      assert(
        finalRecord && finalRecord.updatedAt >= write.updatedAt,
        `The write of ${name} was lost`,
      );
    }
    for (const record of this.overwrittenRecords) {
      const key = getRecordKey(record);
      assert(!hasData(finalRecords.get(key)!, record.data), `An overwritten value of ${key} won`);
    }
    for (const [key, record] of finalRecords) {
      const isWritten = this.allWrites.some(
        (write) => getRecordKey(write) === key && hasData(record, write.data),
      );
      assert(isWritten, `The final value of ${key} was never saved`);
    }
  }
}
