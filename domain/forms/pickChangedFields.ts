/** Saving only these fields preserves what another device changed while the editor was open. */
export function pickChangedFields<Fields extends object>(
  initialFields: NoInfer<Fields>,
  submittedFields: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const field in submittedFields) {
    if (JSON.stringify(submittedFields[field]) !== JSON.stringify(initialFields[field])) {
      changedFields[field] = submittedFields[field];
    }
  }
  return changedFields;
}
