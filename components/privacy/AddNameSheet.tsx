import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useQuickAddClient } from '@/hooks/privacy/useQuickAddClient';
import { translate } from '@/i18n/translate';

import { OutgoingTextReview } from './OutgoingTextReview';

interface AddNameSheetProps {
  text: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddNameSheet({ text, isOpen, onClose }: AddNameSheetProps): ReactElement {
  const { name, errorMessage, changeName, submitName } = useQuickAddClient();
  const hasTypedName = name.trim() !== '';

  function addTypedNameAndClose(): void {
    if (!hasTypedName || submitName(name)) onClose();
  }

  function discardAndClose(): void {
    changeName('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={translate('privacy.preview.title')}
      description={translate('privacy.preview.description')}
      hasUnsavedChanges={hasTypedName}
      onClose={discardAndClose}
      footer={<Button label={translate('common.done')} onPress={addTypedNameAndClose} />}
    >
      <TextField
        label={translate('privacy.preview.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={name}
        error={errorMessage}
        onChangeText={changeName}
        onSubmitEditing={() => hasTypedName && submitName(name)}
        trailing={
          <IconButton
            icon="add-circle"
            color="accent"
            accessibilityLabel={translate('privacy.preview.add')}
            isDisabled={!hasTypedName}
            onPress={() => submitName(name)}
          />
        }
      />
      <OutgoingTextReview text={text} onAddName={submitName} />
    </Sheet>
  );
}
