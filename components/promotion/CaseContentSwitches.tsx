import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { getText } from '@/i18n/getText';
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
      title={getText('promotion.export.contentsSection')}
      footnote={getText('promotion.export.wellbeingNote')}
    >
      {SWITCH_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={getText(`promotion.export.switches.${name}.title`)}
          subtitle={getText(`promotion.export.switches.${name}.hint`)}
          isOn={options[name]}
          onChange={(isOn) => onChange({ [name]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
