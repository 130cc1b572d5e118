import { z } from 'zod/v3';

import { MAX_CLIENT_COUNT, MAX_TITLE_LENGTH } from '@/domain/limits';
import { getFormerNames, getNameError, parseAliases } from '@/domain/privacy/listedNames';
import { type ListedName, MAX_ALIAS_COUNT, MAX_FORMER_NAME_COUNT } from '@/domain/privacy/schemas';
import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { getText } from '@/i18n/getText';
import type { AddClientError } from '@/store/privacy/privacyThunks';

type NameFieldError = AddClientError | 'tooManyAliases' | 'tooManyFormerNames';

const LIMIT_BY_ERROR: Partial<Record<NameFieldError, number>> = {
  tooLong: MAX_TITLE_LENGTH,
  clientLimit: MAX_CLIENT_COUNT,
  tooManyAliases: MAX_ALIAS_COUNT,
  tooManyFormerNames: MAX_FORMER_NAME_COUNT,
};

export function translateNameError(error: NameFieldError): string {
  return getText(`privacy.nameErrors.${error}`, { limit: LIMIT_BY_ERROR[error] ?? 0 });
}

/** The fields that the client editor and the sponsor editor share. */
export const nameFieldsSchema = z.object({
  name: z.string().transform(collapseWhitespace),
  aliases: z.string().transform(parseAliases),
  formerNames: z.array(z.string()),
});

export type NameFieldsInput = z.input<typeof nameFieldsSchema>;
export type NameFieldsOutput = z.output<typeof nameFieldsSchema>;

export function getNameFieldValues(entry: ListedName | null): NameFieldsInput {
  return {
    name: entry?.name ?? '',
    aliases: entry?.aliases.join(', ') ?? '',
    formerNames: entry?.formerNames ?? [],
  };
}

/** Returns the `superRefine` callback for editing `entry`, which is null for a new one. */
export function createNameFieldsValidator(
  entry: ListedName | null,
  entries: readonly ListedName[],
): (values: NameFieldsOutput, context: z.RefinementCtx) => void {
  return ({ name, aliases, formerNames }, context) => {
    function reportError(field: 'name' | 'aliases', error: NameFieldError | null): void {
      if (error)
        context.addIssue({ code: 'custom', path: [field], message: translateNameError(error) });
    }

    // Two devices can each add the same name. That must not block other edits to either entry.
    if (name !== entry?.name) {
      reportError(
        'name',
        getNameError(
          name,
          entries.filter(({ id }) => id !== entry?.id),
        ),
      );
    }
    if (
      entry &&
      getFormerNames({ name: entry.name, formerNames }, name).length > MAX_FORMER_NAME_COUNT
    ) {
      reportError('name', 'tooManyFormerNames');
    }
    if (aliases.length > MAX_ALIAS_COUNT) reportError('aliases', 'tooManyAliases');
    for (const alias of aliases) reportError('aliases', getNameError(alias, []));
  };
}
