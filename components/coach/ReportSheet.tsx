import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/context/ToastContext';
import { type ReplyReport, replyReportSchema } from '@/domain/coach/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { reportReply } from '@/store/coach/chatThunks';

interface ReportSheetProps {
  reportedRecordId: string;
  text: string;
  onClose: () => void;
}

export function ReportSheet({ reportedRecordId, text, onClose }: ReportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [reason, setReason] = useState<ReplyReport['reason'] | null>(null);
  const options = replyReportSchema.shape.reason.options.map((value) => ({
    value,
    title: getText(`coach.report.reasons.${value}`),
  }));

  function submitReport(): void {
    if (reason === null) return;
    dispatch(reportReply({ reportedRecordId, text, reason }));
    onClose();
    showToast({ message: getText('coach.report.sent') });
  }

  return (
    <Sheet
      isOpen
      title={getText('coach.report.title')}
      description={getText('coach.report.description')}
      onClose={onClose}
      footer={
        <Button
          label={getText('coach.report.submit')}
          isDisabled={reason === null}
          onPress={submitReport}
        />
      }
    >
      <ChoiceGroup
        accessibilityLabel={getText('coach.report.reasonLabel')}
        options={options}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}
