import type { Control, FieldValues } from 'react-hook-form';

import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';

export interface RecordEditor<StoredRecord, Values extends FieldValues> {
  /** As it was when the editor opened, or null for a new record. */
  record: StoredRecord | null;
  control: Control<Values, unknown, Values>;
  discardDialogProps: DiscardDialogProps;
  submitForm: () => void;
  deleteAndClose: (record: StoredRecord) => void;
}
