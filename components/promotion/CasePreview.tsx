import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { type CaseOptions, selectPromotionCase } from '@/store/promotion/caseSelectors';
import { getCaseText } from '@/store/promotion/caseThunks';

/** Says what the period holds, and opens the exact wording that would be shared. */
export function CasePreview({ options }: { options: CaseOptions }): ReactElement {
  const dispatch = useAppDispatch();
  const { winCount, milestones } = useAppSelector((state) => selectPromotionCase(state, options));
  const [lines, setLines] = useState<string[] | null>(null);

  if (winCount === 0 && milestones.length === 0) {
    return <Banner message={translate('promotion.export.emptyPeriod')} />;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="eye-outline"
          title={translate('promotion.export.preview')}
          subtitle={translate('promotion.export.contents', {
            wins: translate('tools.wins.count', { count: winCount }),
            milestones: translate('promotion.export.milestoneCount', { count: milestones.length }),
          })}
          onPress={() => setLines(dispatch(getCaseText(options)).split('\n'))}
        />
      </RowGroup>
      <Sheet
        isOpen={lines !== null}
        title={translate('promotion.title')}
        isScrollable={false}
        onClose={() => setLines(null)}
      >
        <FlatList
          data={lines}
          // A space gives a blank line its height.
          renderItem={({ item: line }) => <AppText>{line || ' '}</AppText>}
          initialNumToRender={30}
          indicatorStyle="white"
        />
      </Sheet>
    </>
  );
}
