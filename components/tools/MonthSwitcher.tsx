import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

interface MonthSwitcherProps {
  /** `YYYY-MM`, oldest first. */
  months: readonly string[];
  month: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ months, month, onChange }: MonthSwitcherProps): ReactElement {
  const earlierMonth = months.findLast((candidate) => candidate < month);
  const laterMonth = months.find((candidate) => candidate > month);

  return (
    <HStack>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={getText('tools.concerns.earlierMonth')}
        isDisabled={!earlierMonth}
        onPress={() => onChange(earlierMonth ?? month)}
      />
      <AppText aria-live="polite" variant="button" align="center" flex>
        {formatDay(`${month}-01`, 'monthYear')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={getText('tools.concerns.laterMonth')}
        isDisabled={!laterMonth}
        onPress={() => onChange(laterMonth ?? month)}
      />
    </HStack>
  );
}
