import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { buildLevelOption } from '@/components/career/buildLevelOption';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import {
  getDefaultTargetLevelId,
  getPromotionLevelIds,
  getTargetLevels,
} from '@/content/career/ladders';
import { hasSameLevels, type LevelPair } from '@/domain/career/levelPair';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

/** The top level has no higher target, so it is its own. */
function pairWithDefaultTarget(currentLevel: string): LevelPair {
  return { currentLevel, targetLevel: getDefaultTargetLevelId(currentLevel) ?? currentLevel };
}

export function PlanTargetScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isPromotion } = useRouteParams<'PlanTarget'>();
  const { currentLevel, targetLevel, country } = useAppSelector(selectProfile);
  const plan = useAppSelector(selectCurrentPlan);
  const [nextLevelId = targetLevel] = getPromotionLevelIds(currentLevel, targetLevel);
  const [levels, setLevels] = useState(
    isPromotion ? pairWithDefaultTarget(nextLevelId) : { currentLevel, targetLevel },
  );
  const targetLevels = getTargetLevels(levels.currentLevel, country);

  return (
    <Screen
      title={getText(isPromotion ? 'career.target.promotionTitle' : 'career.target.title')}
      leading="back"
      footer={
        <Button
          label={getText('career.target.preview')}
          isDisabled={plan !== null && hasSameLevels(plan, levels)}
          onPress={() => navigation.navigate('PlanDraft', levels)}
        />
      }
    >
      {isPromotion && (
        <>
          <AppText variant="secondary">{getText('career.target.congratulations')}</AppText>
          <ChipGroup
            label={getText('career.target.newLevel')}
            options={getTargetLevels(currentLevel, country).map(({ id, label }) => ({
              value: id,
              label,
            }))}
            selected={levels.currentLevel}
            onSelect={(levelId) => setLevels(pairWithDefaultTarget(levelId))}
          />
        </>
      )}
      {targetLevels.length > 0 ? (
        <Field label={getText('career.target.nextTarget')}>
          <ChoiceGroup
            accessibilityLabel={getText('career.target.nextTarget')}
            options={targetLevels.map(buildLevelOption)}
            value={levels.targetLevel}
            onChange={(levelId) => setLevels({ ...levels, targetLevel: levelId })}
          />
        </Field>
      ) : (
        <Banner tone="accent" icon="ribbon-outline" message={getText('career.target.topLevel')} />
      )}
      {plan && <AppText variant="caption">{getText('career.target.historyNote')}</AppText>}
    </Screen>
  );
}
