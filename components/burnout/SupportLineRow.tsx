import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import type { SupportLine } from '@/content/supportLines';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { buildPhoneUrl } from '@/domain/burnout/phoneNumber';
import { getText } from '@/i18n/getText';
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
        accessibilityLabel={getText('burnout.support.visit', { name })}
        onPress={() => openUrl(websiteUrl, getText('burnout.support.websiteFailed'))}
      />
    );
  }
  return (
    <Row
      icon="call-outline"
      iconColor={iconColor}
      title={`${name}\n${number}`}
      subtitle={description}
      accessibilityLabel={getText('burnout.support.call', { name, number })}
      onPress={() =>
        openUrl(buildPhoneUrl(number), getText('burnout.support.callFailed', { number }))
      }
    />
  );
}
