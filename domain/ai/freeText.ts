/**
 * Fields of the AI contracts that hold an id, a day or an enum value. Every other string counts as
 * free text, so a field that is added later is pseudonymised unless it is listed here.
 */
const STRUCTURED_FIELD_NAMES = new Set([
  'id',
  'milestoneId',
  'targetMilestoneId',
  'parentStepId',
  'embeddedTaskId',
  'today',
  'day',
  'suggestedDay',
  'dueDate',
  'promotionDate',
  'profession',
  'ladder',
  'country',
  'state',
  'author',
  'rejectionReason',
]);

type TextTransform = (text: string, fieldName: string) => string;

function mapValue(value: unknown, fieldName: string, transform: TextTransform): unknown {
  if (typeof value === 'string') {
    return STRUCTURED_FIELD_NAMES.has(fieldName) ? value : transform(value, fieldName);
  }
  if (Array.isArray(value)) return value.map((item) => mapValue(item, fieldName, transform));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapValue(child, key, transform)]),
  );
}

/** Returns a copy of the JSON `payload` with `transform` applied to each free-text string. */
export function mapFreeText<Payload extends object>(
  payload: Payload,
  transform: TextTransform,
): Payload {
  return mapValue(payload, '', transform) as Payload;
}
