import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { VStack } from '@/components/VStack';
import { getLevelLabel } from '@/content/career/ladders';
import type { LevelPair } from '@/domain/career/levelPair';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

interface TrackCardProps {
  levels: LevelPair;
  children?: ReactNode;
}

export function TrackCard({ levels, children }: TrackCardProps): ReactElement {
  const { profession, country } = useAppSelector(selectProfile);

  return (
    <Card variant="featured" leadIn={getText(`career.track.${profession}`)}>
      <HStack gap="sm" justify="space-between">
        <VStack gap="none" accessible style={styles.level}>
          <AppText variant="caption">{getText('career.track.current')}</AppText>
          <AppText variant="cardTitle">{getLevelLabel(levels.currentLevel, country)}</AppText>
        </VStack>
        {levels.targetLevel !== levels.currentLevel && (
          <>
            <Icon name="arrow-forward" size={20} color="textSecondary" />
            <VStack gap="none" accessible style={styles.level}>
              <AppText variant="caption" align="right">
                {getText('career.track.target')}
              </AppText>
              <AppText variant="cardTitle" align="right" color="accent">
                {getLevelLabel(levels.targetLevel, country)}
              </AppText>
            </VStack>
          </>
        )}
      </HStack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { flexShrink: 1, minWidth: '35%' },
});
