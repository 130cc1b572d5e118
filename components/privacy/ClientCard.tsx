import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { VStack } from '@/components/VStack';
import type { Client } from '@/domain/privacy/schemas';

interface ClientCardProps {
  client: Client;
  onPress: () => void;
}

export function ClientCard({ client, onPress }: ClientCardProps): ReactElement {
  const otherNames = [...client.aliases, ...client.formerNames];

  return (
    <Card onPress={onPress}>
      <HStack>
        <VStack gap="none" flex>
          <AppText variant="bodyStrong">{client.name}</AppText>
          {otherNames.length > 0 && (
            <AppText variant="secondary" numberOfLines={2}>
              {otherNames.join(', ')}
            </AppText>
          )}
          <RecordSyncMarker collection="clients" id={client.id} />
        </VStack>
        <Badge tone="accent" label={client.codeName} />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </HStack>
    </Card>
  );
}
