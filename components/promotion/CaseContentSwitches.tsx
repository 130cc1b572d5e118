import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { translate } from '@/i18n/translate';
import type { CaseOptions } from '@/store/promotion/caseSelectors';

const SWITCH_NAMES = [
  'usesClientCodeNames',
  'usesPersonCodeNames',
  'includesMilestones',
  'includesUntaggedWins',
] as const;

interface CaseContentSwitchesProps {
  options: CaseOptions;
  onChange: (editedOptions: Partial<CaseOptions>) => void;
}

export function CaseContentSwitches({ options, onChange }: CaseContentSwitchesProps): ReactElement {
  return (
    <RowGroup
      title={translate('promotion.export.contentsSection')}
      footnote={translate('promotion.export.wellbeingNote')}
    >
      {SWITCH_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={translate(`promotion.export.switches.${name}.title`)}
          subtitle={translate(`promotion.export.switches.${name}.hint`)}
          isOn={options[name]}
          onChange={(isOn) => onChange({ [name]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
