import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Pause } from '@/domain/pause/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';

export function PauseCard({ pause }: { pause: Pause }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      <Row
        icon="pause"
        title={translate('pause.card.title', { day: formatDay(pause.resumeDay) })}
        subtitle={translate(`pause.card.${pause.reason}`)}
        onPress={() => navigation.navigate('Pause')}
      />
    </RowGroup>
  );
}
