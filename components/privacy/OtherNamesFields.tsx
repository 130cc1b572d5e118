import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { HStack } from '@/components/HStack';
import type { NameFieldsInput } from '@/hooks/privacy/nameValidation';
import { getText } from '@/i18n/getText';

/** The aliases and former names of a client or a sponsor. It needs a `FormProvider`. */
export function OtherNamesFields({ aliasesHint }: { aliasesHint: string }): ReactElement {
  const { control } = useFormContext<NameFieldsInput>();
  const {
    field: { value: formerNames, onChange: setFormerNames },
  } = useController({ control, name: 'formerNames' });

  return (
    <>
      <FormTextField
        control={control}
        name="aliases"
        label={getText('privacy.names.aliases')}
        hint={aliasesHint}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
        minLines={2}
      />
      {formerNames.length > 0 && (
        <Field
          label={getText('privacy.names.formerNames')}
          hint={getText('privacy.names.formerNamesHint')}
        >
          <HStack wrap>
            {formerNames.map((name) => (
              <Chip
                key={name}
                icon="close"
                label={name}
                accessibilityLabel={getText('privacy.names.removeFormerName', { name })}
                onPress={() =>
                  setFormerNames(formerNames.filter((formerName) => formerName !== name))
                }
              />
            ))}
          </HStack>
        </Field>
      )}
    </>
  );
}
