// Translates a zod schema to a rules condition. A schema that it cannot translate is an error, so
// that no field is left unvalidated by accident.
import { z } from 'zod/v3';

import {
  daySchema,
  instantSchema,
  monthSchema,
  timeOfDaySchema,
} from '@/domain/records/fieldSchemas';

/** The patterns that many fields share, by the name of their rules function. */
export const PATTERN_SCHEMAS = {
  isDay: daySchema,
  isMonth: monthSchema,
  isTimeOfDay: timeOfDaySchema,
  isInstant: instantSchema,
};

export function formatList(values: readonly string[]): string {
  return `[${values.map((value) => `'${value}'`).join(', ')}]`;
}

export function buildStringCondition(path: string, schema: z.ZodString): string {
  const regexCheck = schema._def.checks.find((check) => check.kind === 'regex');
  if (regexCheck) return `${path}.matches('${regexCheck.regex.source.replaceAll('\\', '\\\\')}')`;
  if (schema.maxLength === null) throw new TypeError(`String ${path} needs max() or regex()`);
  return `isText(${path}, ${schema.minLength ?? 0}, ${schema.maxLength})`;
}

function buildNumberCondition(path: string, { isInt, minValue, maxValue }: z.ZodNumber): string {
  if (minValue === null) throw new TypeError(`Number ${path} needs min()`);
  if (maxValue === null) return `${path} is ${isInt ? 'int' : 'number'} && ${path} >= ${minValue}`;
  return `${isInt ? 'isInteger' : 'isNumber'}(${path}, ${minValue}, ${maxValue})`;
}

function buildListCondition(path: string, schema: z.ZodArray<z.ZodTypeAny>): string {
  const { exactLength, minLength, maxLength } = schema._def;
  const maxCount = (exactLength ?? maxLength)?.value;
  if (maxCount === undefined) throw new TypeError(`Array ${path} needs max() or length()`);

  const sizeCondition = `isList(${path}, ${(exactLength ?? minLength)?.value ?? 0}, ${maxCount})`;
  const { element } = schema;
  if (element instanceof z.ZodEnum)
    return `${sizeCondition} && ${path}.hasOnly(${formatList(element.options)})`;
  if (element instanceof z.ZodBoolean) return `${sizeCondition} && ${path}.hasOnly([true, false])`;
  if (element instanceof z.ZodString && element.maxLength !== null) {
    return `${sizeCondition} && hasTextItems(${path}, ${element.maxLength})`;
  }
  // Rules cannot inspect other items. Each device validates them when it pulls the document.
  return sizeCondition;
}

export function buildCondition(path: string, schema: z.ZodTypeAny): string {
  const [functionName] =
    Object.entries(PATTERN_SCHEMAS).find(([, pattern]) => pattern === schema) ?? [];
  if (functionName) return `${functionName}(${path})`;

  if (schema instanceof z.ZodNullable)
    return `(${path} == null || ${buildCondition(path, schema.unwrap())})`;
  if (schema instanceof z.ZodString) return buildStringCondition(path, schema);
  if (schema instanceof z.ZodNumber) return buildNumberCondition(path, schema);
  if (schema instanceof z.ZodBoolean) return `${path} is bool`;
  if (schema instanceof z.ZodEnum) return `${path} in ${formatList(schema.options)}`;
  if (schema instanceof z.ZodArray) return buildListCondition(path, schema);
  throw new TypeError(`Schema ${schema.constructor.name} of ${path} has no rules equivalent`);
}
