import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DeferredContent } from '@/components/DeferredContent';
import { HStack } from '@/components/HStack';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { CaseContentSwitches } from '@/components/promotion/CaseContentSwitches';
import { CasePeriodFields } from '@/components/promotion/CasePeriodFields';
import { CasePreview } from '@/components/promotion/CasePreview';
import { useCaseExport } from '@/hooks/promotion/useCaseExport';
import { getText } from '@/i18n/getText';

export function CaseExportScreen(): ReactElement {
  const caseExport = useCaseExport();
  const { options, nameError, statementError, pendingFormat, updateOptions, exportCase } =
    caseExport;
  const isInvalid = nameError !== undefined || statementError !== undefined;

  const footer = (
    <>
      {caseExport.hasFailed && (
        <Banner tone="danger" message={getText('promotion.export.failed')} />
      )}
      <HStack>
        <Button
          label={getText('promotion.export.shareText')}
          variant="secondary"
          flex
          isBusy={pendingFormat === 'text'}
          isDisabled={isInvalid}
          onPress={() => exportCase('text')}
        />
        <Button
          label={getText('promotion.export.sharePdf')}
          flex
          isBusy={pendingFormat === 'pdf'}
          isDisabled={isInvalid}
          onPress={() => exportCase('pdf')}
        />
      </HStack>
    </>
  );

  return (
    <Screen title={getText('promotion.export.title')} leading="back" footer={footer}>
      <CasePeriodFields period={options} onChange={updateOptions} />
      <CasePreview options={options} />
      <TextField
        label={getText('promotion.export.nameLabel')}
        value={options.candidateName}
        error={nameError}
        autoCapitalize="words"
        autoComplete="name"
        onChangeText={caseExport.setCandidateName}
      />
      <TextField
        label={getText('promotion.export.statementLabel')}
        placeholder={getText('promotion.export.statementPlaceholder')}
        hint={getText('promotion.export.statementHint')}
        value={options.statement}
        error={statementError}
        multiline
        onChangeText={caseExport.setStatement}
      />
      <DeferredContent>
        <CaseContentSwitches options={options} onChange={updateOptions} />
      </DeferredContent>
    </Screen>
  );
}
