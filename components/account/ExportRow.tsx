import { type ReactElement, useState } from 'react';

import { Row } from '@/components/Row';
import { useToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { exportAccountData } from '@/store/account/accountThunks';

export function ExportRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  function startExport(): void {
    setIsExporting(true);
    // Serialising years of records blocks the JavaScript thread, so the row renders first.
    requestAnimationFrame(() => {
      dispatch(exportAccountData())
        .catch(() => showToast({ message: translate('account.export.failed') }))
        .finally(() => setIsExporting(false));
    });
  }

  return (
    <Row
      icon="download-outline"
      title={translate('account.export.title')}
      subtitle={translate(isExporting ? 'account.export.inProgress' : 'account.export.subtitle')}
      isDisabled={isExporting}
      hasChevron={false}
      onPress={startExport}
    />
  );
}
