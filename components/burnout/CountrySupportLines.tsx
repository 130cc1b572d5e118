import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/RowGroup';
import {
  DEFAULT_EMERGENCY_NUMBER,
  getCountrySupport,
  type SupportLine,
} from '@/content/supportLines';
import { getText } from '@/i18n/getText';

import { SupportLineRow } from './SupportLineRow';

const LINE_GROUPS = ['crisisLines', 'professionLines'] as const;

export function CountrySupportLines({ countryCode }: { countryCode: string }): ReactElement {
  const support = getCountrySupport(countryCode);
  const emergencyLine: SupportLine = {
    name: getText('burnout.support.emergencyServices'),
    description: getText(`burnout.support.${support ? 'emergencyHint' : 'otherEmergencyHint'}`),
    phoneNumber: support?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER,
    websiteUrl: null,
  };

  return (
    <>
      <RowGroup title={getText('burnout.support.emergency')}>
        <SupportLineRow line={emergencyLine} iconColor="danger" />
      </RowGroup>
      {support === null ? (
        <Banner tone="neutral" message={getText('burnout.support.otherCountryMessage')} />
      ) : (
        LINE_GROUPS.filter((group) => support[group].length > 0).map((group) => (
          <RowGroup key={group} title={getText(`burnout.support.${group}`)}>
            {support[group].map((line) => (
              <SupportLineRow key={line.name} line={line} />
            ))}
          </RowGroup>
        ))
      )}
    </>
  );
}
