import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { type CaseOptions, selectPromotionCase } from '@/store/promotion/caseSelectors';
import { getCaseText } from '@/store/promotion/caseThunks';

/** Says what the period holds, and opens the exact wording that would be shared. */
export function CasePreview({ options }: { options: CaseOptions }): ReactElement {
  const dispatch = useAppDispatch();
  const { winCount, milestones } = useAppSelector((state) => selectPromotionCase(state, options));
  const [lines, setLines] = useState<string[] | null>(null);

  if (winCount === 0 && milestones.length === 0) {
    return <Banner message={getText('promotion.export.emptyPeriod')} />;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="eye-outline"
          title={getText('promotion.export.preview')}
          subtitle={getText('promotion.export.contents', {
            wins: getText('tools.wins.count', { count: winCount }),
            milestones: getText('promotion.export.milestoneCount', { count: milestones.length }),
          })}
          onPress={() => setLines(dispatch(getCaseText(options)).split('\n'))}
        />
      </RowGroup>
      <Sheet
        isOpen={lines !== null}
        title={getText('promotion.title')}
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
