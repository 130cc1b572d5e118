import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { type CheckInFormOptions, useCheckInForm } from '@/hooks/burnout/useCheckInForm';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { BurnoutSliders } from './BurnoutSliders';

export function CheckInForm(options: CheckInFormOptions): ReactElement {
  const { control, slot, switchSlot, submitCheckIn, discardDialogProps } = useCheckInForm(options);

  return (
    <Screen
      leading="close"
      title={getText(`burnout.checkIn.slotTitles.${slot}`)}
      subtitle={formatDay(options.day, 'long')}
      actions={
        <IconButton
          icon="swap-horizontal"
          variant="filled"
          accessibilityLabel={getText(`burnout.checkIn.switchFrom.${slot}`)}
          onPress={switchSlot}
        />
      }
      footer={<Button label={getText('common.save')} onPress={submitCheckIn} />}
    >
      <Controller
        control={control}
        name="inputs"
        render={({ field }) => <BurnoutSliders inputs={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="note"
        label={getText('burnout.checkIn.note')}
        multiline
        minLines={1}
        maxLines={4}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
