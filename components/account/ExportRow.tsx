import { type ReactElement, useState } from 'react';

import { Row } from '@/components/Row';
import { useToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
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
        .catch(() => showToast({ message: getText('account.export.failed') }))
        .finally(() => setIsExporting(false));
    });
  }

  return (
    <Row
      icon="download-outline"
      title={getText('account.export.title')}
      subtitle={getText(isExporting ? 'account.export.inProgress' : 'account.export.subtitle')}
      isDisabled={isExporting}
      hasChevron={false}
      onPress={startExport}
    />
  );
}
