import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Pause } from '@/domain/pause/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function PauseCard({ pause }: { pause: Pause }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      <Row
        icon="pause"
        title={getText('pause.card.title', { day: formatDay(pause.resumeDay) })}
        subtitle={getText(`pause.card.${pause.reason}`)}
        onPress={() => navigation.navigate('Pause')}
      />
    </RowGroup>
  );
}
