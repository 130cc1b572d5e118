import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { HStack } from '@/components/HStack';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { CaseContentSwitches } from '@/components/promotion/CaseContentSwitches';
import { CasePeriodFields } from '@/components/promotion/CasePeriodFields';
import { CasePreview } from '@/components/promotion/CasePreview';
import { useCaseExport } from '@/hooks/promotion/useCaseExport';
import { translate } from '@/i18n/translate';

export function CaseExportScreen(): ReactElement {
  const caseExport = useCaseExport();
  const { options, nameError, statementError, pendingFormat, updateOptions, exportCase } =
    caseExport;
  const isInvalid = nameError !== undefined || statementError !== undefined;

  const footer = (
    <>
      {caseExport.hasFailed && (
        <Banner tone="danger" message={translate('promotion.export.failed')} />
      )}
      <HStack>
        <Button
          label={translate('promotion.export.shareText')}
          variant="secondary"
          flex
          isBusy={pendingFormat === 'text'}
          isDisabled={isInvalid}
          onPress={() => exportCase('text')}
        />
        <Button
          label={translate('promotion.export.sharePdf')}
          flex
          isBusy={pendingFormat === 'pdf'}
          isDisabled={isInvalid}
          onPress={() => exportCase('pdf')}
        />
      </HStack>
    </>
  );

  return (
    <Screen title={translate('promotion.export.title')} leading="back" footer={footer}>
      <CasePeriodFields period={options} onChange={updateOptions} />
      <CasePreview options={options} />
      <TextField
        label={translate('promotion.export.nameLabel')}
        value={options.candidateName}
        error={nameError}
        autoCapitalize="words"
        autoComplete="name"
        onChangeText={caseExport.setCandidateName}
      />
      <TextField
        label={translate('promotion.export.statementLabel')}
        placeholder={translate('promotion.export.statementPlaceholder')}
        hint={translate('promotion.export.statementHint')}
        value={options.statement}
        error={statementError}
        multiline
        onChangeText={caseExport.setStatement}
      />
      <CaseContentSwitches options={options} onChange={updateOptions} />
    </Screen>
  );
}
