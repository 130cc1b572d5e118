import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { type CheckInFormOptions, useCheckInForm } from '@/hooks/burnout/useCheckInForm';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';

import { BurnoutSliders } from './BurnoutSliders';

export function CheckInForm(options: CheckInFormOptions): ReactElement {
  const { control, slot, switchSlot, submitCheckIn, discardDialogProps } = useCheckInForm(options);

  return (
    <Screen
      leading="close"
      title={translate(`burnout.checkIn.slotTitles.${slot}`)}
      subtitle={formatDay(options.day, 'long')}
      actions={
        <IconButton
          icon="swap-horizontal"
          variant="filled"
          accessibilityLabel={translate(`burnout.checkIn.switchFrom.${slot}`)}
          onPress={switchSlot}
        />
      }
      footer={<Button label={translate('common.save')} onPress={submitCheckIn} />}
    >
      <Controller
        control={control}
        name="inputs"
        render={({ field }) => <BurnoutSliders inputs={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="note"
        label={translate('burnout.checkIn.note')}
        multiline
        minLines={1}
        maxLines={4}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
