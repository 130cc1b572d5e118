import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TextLink } from '@/components/TextLink';
import { getText } from '@/i18n/getText';

/** A transcript of up to this many characters is always shown whole. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

export function TranscriptCard({ transcript }: { transcript: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = transcript.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Card leadIn={getText('diary.entry.transcript')} gap="xs">
      <AppText
        color="textSecondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {transcript}
      </AppText>
      {isCollapsible && (
        <TextLink
          label={getText(`diary.entry.${isExpanded ? 'showLess' : 'showAll'}`)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
