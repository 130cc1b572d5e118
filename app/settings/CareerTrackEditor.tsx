import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { LevelFields } from '@/components/settings/LevelFields';
import { ProfessionFields } from '@/components/settings/ProfessionFields';
import { useProfileEditor } from '@/hooks/settings/useProfileEditor';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { getText } from '@/i18n/getText';

type EditorStep = 'profession' | 'levels';

/** A new profession or ladder has other levels, so its edit continues with the `levels` step. */
export function CareerTrackEditor({ initialStep }: { initialStep: EditorStep }): ReactElement {
  const { form, hasErrors, discardDialogProps, submitForm } = useProfileEditor();
  const [step, setStep] = useState(initialStep);
  const currentLevel = useWatch({ control: form.control, name: 'currentLevel' });
  const needsLevelsStep = step === 'profession' && currentLevel === '';
  useAndroidBack(step !== initialStep, () => setStep(initialStep));

  async function openLevelsStep(): Promise<void> {
    if (await form.trigger(['pqeYears', 'ladder', 'areas', 'typedArea'])) setStep('levels');
  }

  return (
    <Screen
      key={step}
      leading="back"
      title={getText(`settings.profile.${step}`)}
      onLeadingPress={step === initialStep ? undefined : () => setStep(initialStep)}
      footer={
        <>
          {hasErrors && <FieldError message={getText('settings.profile.incomplete')} />}
          <Button
            label={getText(needsLevelsStep ? 'common.continue' : 'common.save')}
            onPress={needsLevelsStep ? openLevelsStep : submitForm}
          />
        </>
      }
    >
      {step === 'profession' ? <ProfessionFields form={form} /> : <LevelFields form={form} />}
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
