import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TextLink } from '@/components/TextLink';
import { useTimeZone, useToday } from '@/context/ClockContext';
import { getLocalTime, getLogicalDate } from '@/domain/time/zonedTime';
import { formatRelativeDay, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { RequestLogEntry } from '@/store/ai/requestLogSlice';

import { HighlightedCodeNames } from './HighlightedCodeNames';
import { OutgoingText } from './OutgoingText';

function getSummaryText({ payload }: RequestLogEntry): string {
  if ('transcript' in payload) return payload.transcript;
  if ('messages' in payload) return payload.messages.at(-1)?.text ?? '';
  return getText('privacy.requestLog.stepSummary');
}

export function RequestLogCard({ entry }: { entry: RequestLogEntry }): ReactElement {
  const today = useToday();
  const timeZone = useTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);
  const sentAt = new Date(entry.sentAt);

  return (
    <Card gap="xxs">
      <AppText role="heading" variant="bodyStrong">
        {getText(`privacy.requestLog.kinds.${entry.kind}`)}
      </AppText>
      <AppText variant="caption">
        {getText('privacy.requestLog.sentAt', {
          day: formatRelativeDay(getLogicalDate(sentAt, timeZone), today),
          time: formatTime(getLocalTime(sentAt, timeZone)),
        })}
      </AppText>
      <AppText numberOfLines={4}>
        <HighlightedCodeNames text={getSummaryText(entry)} />
      </AppText>
      <TextLink
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={getText(isExpanded ? 'privacy.requestLog.collapse' : 'privacy.requestLog.expand')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <OutgoingText isJson text={JSON.stringify(entry.payload, null, 1)} />}
    </Card>
  );
}
