import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectRecord } from '@/store/records/recordSelectors';

import { ClientSearchList } from './ClientSearchList';

interface ClientPickerProps {
  clientId: string | null;
  onChange: (clientId: string | null) => void;
}

export function ClientPicker({ clientId, onChange }: ClientPickerProps): ReactElement {
  const client = useAppSelector((state) => selectRecord(state, 'clients', clientId));
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectClient(selectedClientId: string | null): void {
    setIsOpen(false);
    onChange(selectedClientId);
  }

  return (
    <Field label={getText('privacy.picker.label')}>
      <RowGroup>
        <Row
          title={client?.name ?? getText('privacy.picker.none')}
          value={client?.codeName}
          onPress={openSheet}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        isScrollable={false}
        title={getText('privacy.picker.title')}
        onClose={() => setIsOpen(false)}
      >
        <ClientSearchList selectedClientId={client?.id ?? null} onSelect={selectClient} />
      </Sheet>
    </Field>
  );
}
