import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { QuickAddClientField } from '@/components/privacy/QuickAddClientField';
import { Sheet } from '@/components/Sheet';
import { useQuickAddClient } from '@/hooks/privacy/useQuickAddClient';
import { getText } from '@/i18n/getText';

import { OutgoingTextReview } from './OutgoingTextReview';

interface AddNameSheetProps {
  text: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddNameSheet({ text, isOpen, onClose }: AddNameSheetProps): ReactElement {
  const quickAdd = useQuickAddClient();
  const { name, hasTypedName, changeName, submitName } = quickAdd;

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
      title={getText('privacy.preview.title')}
      description={getText('privacy.preview.description')}
      hasUnsavedChanges={hasTypedName}
      onClose={discardAndClose}
      footer={<Button label={getText('common.done')} onPress={addTypedNameAndClose} />}
    >
      <QuickAddClientField
        quickAdd={quickAdd}
        label={getText('privacy.preview.name')}
        addButtonLabel={getText('privacy.preview.add')}
      />
      <OutgoingTextReview text={text} onAddName={submitName} />
    </Sheet>
  );
}
