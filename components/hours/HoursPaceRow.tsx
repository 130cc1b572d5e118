import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { formatPaceStatus } from '@/components/hours/formatPaceStatus';
import { useToday } from '@/context/ClockContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectHoursProgress } from '@/store/hours/hoursSelectors';

export function HoursPaceRow(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const progress = useAppSelector((state) => selectHoursProgress(state, today));

  return (
    <Row
      icon="speedometer-outline"
      title={getText('hours.title')}
      subtitle={progress ? formatPaceStatus(progress.pace) : getText('hours.description')}
      onPress={() => navigation.navigate('HoursPace')}
    />
  );
}
