import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { ExportRow } from '@/components/account/ExportRow';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useOpenUrl } from '@/hooks/account/useOpenUrl';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { STORE_SUBSCRIPTIONS_URL } from '@/services/account/storeSubscriptionsUrl';
import { deletionRequested } from '@/store/account/accountSlice';
import { selectIsOnline } from '@/store/lifecycle/lifecycleSlice';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const openUrl = useOpenUrl();
  const [typedText, setTypedText] = useState('');
  const confirmationWord = getText('account.deletion.confirmationWord');
  const isConfirmed = typedText.trim().toUpperCase() === confirmationWord;

  return (
    <Screen
      leading="back"
      title={getText('account.deletion.title')}
      header={
        !isOnline && (
          <Banner icon="cloud-offline-outline" message={getText('account.deletion.offline')} />
        )
      }
      footer={
        // DeletionGate takes over as soon as the request is recorded.
        <Button
          variant="danger"
          label={getText('account.deletion.confirm')}
          isDisabled={!isConfirmed || !isOnline}
          onPress={() => dispatch(deletionRequested())}
        />
      }
    >
      <Card title={getText('account.deletion.summaryTitle')} gap="xs">
        <AppText variant="secondary">{getText('account.deletion.summary')}</AppText>
      </Card>
      <Banner
        title={getText('account.deletion.subscriptionTitle')}
        message={getText('account.deletion.subscriptionNote')}
        actionLabel={getText('account.deletion.manageSubscription')}
        onAction={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
      />
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <TextField
        label={getText('account.deletion.confirmationLabel', { word: confirmationWord })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </Screen>
  );
}
