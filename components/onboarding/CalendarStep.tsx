import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { getText } from '@/i18n/getText';

const FACTS = [
  { name: 'capacity', icon: 'calendar-outline' },
  { name: 'readOnly', icon: 'eye-outline' },
  { name: 'private', icon: 'lock-closed-outline' },
] as const;

/** It has no Allow or Skip button, because Apple rejects both before a permission prompt. */
export function CalendarStep(): ReactElement {
  return (
    <RowGroup footnote={getText('onboarding.calendar.footnote')}>
      {FACTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={getText(`onboarding.calendar.${name}.title`)}
          subtitle={getText(`onboarding.calendar.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
