import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { VStack } from '@/components/VStack';
import type { Sponsor, SponsorStance } from '@/domain/sponsors/schemas';
import { getText } from '@/i18n/getText';
import type { Tone } from '@/theme/colors';

import { LastContactRow } from './LastContactRow';

const STANCE_TONES: Record<SponsorStance, Tone> = {
  advocate: 'accent',
  supportive: 'success',
  neutral: 'neutral',
  sceptical: 'warning',
  unknown: 'neutral',
};

interface SponsorCardProps {
  sponsor: Sponsor;
  onEdit: () => void;
}

export function SponsorCard({ sponsor, onEdit }: SponsorCardProps): ReactElement {
  return (
    <Card gap="xs">
      <HStack align="flex-start">
        <VStack gap="xs" flex>
          <AppText role="heading" variant="cardTitle">
            {sponsor.name}
          </AppText>
          <HStack wrap>
            <Badge label={getText(`sponsors.roles.${sponsor.role}`)} />
            <Badge
              tone={STANCE_TONES[sponsor.stance]}
              label={getText(`sponsors.stances.${sponsor.stance}`)}
            />
            <RecordSyncMarker collection="sponsors" id={sponsor.id} />
          </HStack>
        </VStack>
        <IconButton
          icon="create-outline"
          color="textSecondary"
          accessibilityLabel={getText('sponsors.edit', { name: sponsor.name })}
          onPress={onEdit}
        />
      </HStack>
      {sponsor.nextRequest !== '' && (
        <AppText numberOfLines={4}>
          {getText('sponsors.nextRequest', { request: sponsor.nextRequest })}
        </AppText>
      )}
      <LastContactRow sponsor={sponsor} />
    </Card>
  );
}
