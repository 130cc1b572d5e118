import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { translate } from '@/i18n/translate';

const FACTS = [
  { name: 'capacity', icon: 'calendar-outline' },
  { name: 'readOnly', icon: 'eye-outline' },
  { name: 'private', icon: 'lock-closed-outline' },
] as const;

/** It has no Allow or Skip button, because Apple rejects both before a permission prompt. */
export function CalendarStep(): ReactElement {
  return (
    <RowGroup footnote={translate('onboarding.calendar.footnote')}>
      {FACTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={translate(`onboarding.calendar.${name}.title`)}
          subtitle={translate(`onboarding.calendar.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
