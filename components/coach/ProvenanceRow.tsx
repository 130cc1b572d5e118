import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ReportSheet } from '@/components/coach/ReportSheet';
import { HStack } from '@/components/HStack';
import { Icon, type IconName } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import type { Provenance } from '@/domain/coach/schemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectRecord } from '@/store/records/recordSelectors';
import { spacing } from '@/theme/spacing';

const PROVENANCE_ICONS: Record<Provenance, IconName> = {
  ai: 'sparkles-outline',
  catalog: 'book-outline',
  user: 'create-outline',
};

interface ProvenanceRowProps {
  record: { id: string; provenance: Provenance; text: string; rationale?: string };
}

/** Labels the author of a reply or a step. AI output can be reported from here. */
export function ProvenanceRow({ record }: ProvenanceRowProps): ReactElement {
  const { id, provenance, text, rationale = '' } = record;
  const isReported = useAppSelector((state) => selectRecord(state, 'replyReports', id) !== null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <HStack gap="xxs">
      <Icon name={PROVENANCE_ICONS[provenance]} size={13} color="textSecondary" />
      <AppText variant="caption" flex>
        {getText(`coach.provenance.${provenance}`)}
      </AppText>
      {isReported && <AppText variant="caption">{getText('coach.report.reported')}</AppText>}
      {provenance === 'ai' && !isReported && (
        <View style={styles.action}>
          <TextLink
            label={getText('coach.report.action')}
            accessibilityLabel={getText('coach.report.actionLabel')}
            color="textSecondary"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <ReportSheet
          reportedRecordId={id}
          text={`${text}\n${rationale}`}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The 44-point target extends into the surrounding padding.
  action: { marginVertical: -spacing.sm },
});
