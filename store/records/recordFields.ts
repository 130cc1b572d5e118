import type { AnyRecord } from './recordTypes';

export function areValuesEqual(left: unknown, right: unknown): boolean {
  return (
    left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}

export function listChangedFields(before: AnyRecord, after: AnyRecord): string[] {
  return Object.keys(after).filter((field) => !areValuesEqual(before[field], after[field]));
}

function isEmptyValue(value: unknown): boolean {
  return (
    value === null ||
    value === false ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}

export function listNonEmptyFields(record: AnyRecord): string[] {
  return Object.keys(record).filter((field) => !isEmptyValue(record[field]));
}

export function pickFields(record: AnyRecord, fields: readonly string[]): Record<string, unknown> {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}
