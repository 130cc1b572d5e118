import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { useTimeZone } from '@/context/ClockContext';
import { useServices } from '@/context/ServicesContext';
import { getLogicalDate } from '@/domain/time/zonedTime';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

interface ConsentRowProps {
  kind: 'wellbeing' | 'ai';
  icon: IconName;
  /** Null while the consent is not given. */
  grantedAt: string | null;
  /** The switch alone grants nothing. The caller first shows the full wording. */
  onRequestGrant: () => void;
  onWithdraw: () => void;
}

export function ConsentRow({
  kind,
  icon,
  grantedAt,
  onRequestGrant,
  onWithdraw,
}: ConsentRowProps): ReactElement {
  const { config } = useServices();
  const timeZone = useTimeZone();
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  const subtitle =
    grantedAt === null
      ? getText(`privacy.consents.${kind}.off`)
      : getText('privacy.consents.grantedOn', {
          day: formatDay(getLogicalDate(new Date(grantedAt), timeZone), 'withYear'),
        });

  return (
    <>
      <SwitchRow
        icon={icon}
        title={getText(`privacy.consents.${kind}.title`)}
        subtitle={subtitle}
        isOn={grantedAt !== null}
        onChange={(isOn) => (isOn ? onRequestGrant() : setIsWithdrawalOpen(true))}
      />
      <ConfirmDialog
        isOpen={isWithdrawalOpen}
        title={getText(`privacy.consents.${kind}.withdrawTitle`)}
        message={getText(`privacy.consents.${kind}.withdrawMessage`, {
          provider: config.aiProviderName,
        })}
        confirmLabel={getText('privacy.consents.withdraw')}
        onClose={() => setIsWithdrawalOpen(false)}
        onConfirm={onWithdraw}
      />
    </>
  );
}
