import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import type { SupportLine } from '@/content/supportLines';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { buildPhoneUrl } from '@/domain/burnout/phoneNumber';
import { translate } from '@/i18n/translate';
import type { ColorName } from '@/theme/colors';

interface SupportLineRowProps {
  line: SupportLine;
  iconColor?: ColorName;
}

export function SupportLineRow({ line, iconColor }: SupportLineRowProps): ReactElement {
  const { links } = useServices();
  const { showToast } = useToast();
  const { name, description, phoneNumber: number, websiteUrl } = line;

  function openUrl(url: string | null, failureMessage: string): void {
    const showFailure = (): void => showToast({ message: failureMessage });
    if (url === null) showFailure();
    else links.openUrl(url).catch(showFailure);
  }

  if (number === null) {
    return (
      <Row
        icon="globe-outline"
        title={name}
        subtitle={description}
        accessibilityLabel={translate('burnout.support.visit', { name })}
        onPress={() => openUrl(websiteUrl, translate('burnout.support.websiteFailed'))}
      />
    );
  }
  return (
    <Row
      icon="call-outline"
      iconColor={iconColor}
      title={`${name}\n${number}`}
      subtitle={description}
      accessibilityLabel={translate('burnout.support.call', { name, number })}
      onPress={() =>
        openUrl(buildPhoneUrl(number), translate('burnout.support.callFailed', { number }))
      }
    />
  );
}
