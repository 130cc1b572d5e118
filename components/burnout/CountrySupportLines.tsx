import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/RowGroup';
import {
  DEFAULT_EMERGENCY_NUMBER,
  getCountrySupport,
  type SupportLine,
} from '@/content/supportLines';
import { translate } from '@/i18n/translate';

import { SupportLineRow } from './SupportLineRow';

const LINE_GROUPS = ['crisisLines', 'professionLines'] as const;

export function CountrySupportLines({ countryCode }: { countryCode: string }): ReactElement {
  const support = getCountrySupport(countryCode);
  const emergencyLine: SupportLine = {
    name: translate('burnout.support.emergencyServices'),
    description: translate(`burnout.support.${support ? 'emergencyHint' : 'otherEmergencyHint'}`),
    phoneNumber: support?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER,
    websiteUrl: null,
  };

  return (
    <>
      <RowGroup title={translate('burnout.support.emergency')}>
        <SupportLineRow line={emergencyLine} iconColor="danger" />
      </RowGroup>
      {support === null ? (
        <Banner tone="neutral" message={translate('burnout.support.otherCountryMessage')} />
      ) : (
        LINE_GROUPS.filter((group) => support[group].length > 0).map((group) => (
          <RowGroup key={group} title={translate(`burnout.support.${group}`)}>
            {support[group].map((line) => (
              <SupportLineRow key={line.name} line={line} />
            ))}
          </RowGroup>
        ))
      )}
    </>
  );
}
