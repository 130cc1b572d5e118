import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToday } from '@/context/ClockContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { getText } from '@/i18n/getText';
import { selectTodayDiaryStatus } from '@/store/diary/diarySelectors';

export function TodayDiaryCard(): ReactElement {
  const navigation = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const today = useToday();
  const status = useAppSelector((state) => selectTodayDiaryStatus(state, today));

  return (
    <Card
      gap="xs"
      leadIn={getText('diary.home.today')}
      title={getText(`diary.home.${status}.title`)}
    >
      {!isShortWindow && (
        <AppText variant="secondary">{getText(`diary.home.${status}.hint`)}</AppText>
      )}
      <Button
        icon="mic-outline"
        variant={status === 'recorded' ? 'secondary' : 'primary'}
        label={getText(`diary.home.${status}.action`)}
        onPress={() => navigation.navigate('Diary')}
      />
    </Card>
  );
}
