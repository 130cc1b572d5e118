import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import type { IconName } from '@/components/Icon';
import { ResumeDayFields } from '@/components/pause/ResumeDayFields';
import { Screen } from '@/components/Screen';
import { useToday } from '@/context/ClockContext';
import { isValidResumeDay } from '@/domain/pause/pauseRules';
import { type Pause, pauseSchema } from '@/domain/pause/schemas';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { useAppDispatch } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { endPause, savePause } from '@/store/pause/pauseThunks';
import type { AppThunk } from '@/store/types';

const REASON_ICONS: Record<Pause['reason'], IconName> = {
  crunch: 'flame-outline',
  leave: 'sunny-outline',
};

export function PauseScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  // Read once, so that the layout does not change while the screen closes after a save.
  const [pause] = useState(useActivePause());
  const [reason, setReason] = useState(pause?.reason ?? 'crunch');
  const [resumeDay, setResumeDay] = useState(pause?.resumeDay ?? addDays(today, DAYS_PER_WEEK));

  const reasonOptions = pauseSchema.shape.reason.options.map((value) => ({
    value,
    icon: REASON_ICONS[value],
    title: getText(`pause.reasons.${value}.title`),
    description: getText(`pause.reasons.${value}.description`),
  }));

  function dispatchAndClose(thunk: AppThunk): void {
    dispatch(thunk);
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <Button
        label={getText('pause.submit', { day: formatDay(resumeDay) })}
        isDisabled={!isValidResumeDay(resumeDay, today)}
        onPress={() => dispatchAndClose(savePause({ reason, resumeDay }))}
      />
      {pause && (
        <Button
          variant="secondary"
          label={getText('pause.end')}
          onPress={() => dispatchAndClose(endPause())}
        />
      )}
    </>
  );

  return (
    <Screen
      title={getText(pause ? 'pause.activeTitle' : 'pause.title')}
      leading="close"
      footer={footer}
    >
      <AppText variant="secondary">{getText('pause.description')}</AppText>
      <ChoiceGroup
        accessibilityLabel={getText('pause.reasonLabel')}
        options={reasonOptions}
        value={reason}
        onChange={setReason}
      />
      <ResumeDayFields resumeDay={resumeDay} onChange={setResumeDay} />
    </Screen>
  );
}
