import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ClientCard } from '@/components/privacy/ClientCard';
import { listContentStyle, Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { searchClients } from '@/domain/privacy/listedNames';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectClientsByName } from '@/store/privacy/privacySelectors';

const MIN_SEARCHABLE_CLIENT_COUNT = 8;

export function ClientsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const clients = useAppSelector(selectClientsByName);
  const [query, setQuery] = useState('');
  const isSearchable = clients.length >= MIN_SEARCHABLE_CLIENT_COUNT || query !== '';

  if (clients.length === 0) {
    return (
      <Screen leading="back" title={translate('privacy.clients.title')}>
        <EmptyState
          icon="shield-checkmark-outline"
          title={translate('privacy.clients.emptyTitle')}
          message={translate('privacy.clients.emptyMessage')}
          actionLabel={translate('privacy.clients.add')}
          onAction={() => navigation.navigate('ClientEditor')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      leading="back"
      title={translate('privacy.clients.title')}
      subtitle={translate('privacy.clients.count', { count: clients.length })}
      isScrollable={false}
      header={
        isSearchable && (
          <TextField
            label={translate('privacy.clients.search')}
            placeholder={translate('privacy.clients.search')}
            isLabelHidden
            icon="search"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={translate('privacy.clients.add')}
          onPress={() => navigation.navigate('ClientEditor')}
        />
      }
    >
      <FlatList
        data={searchClients(clients, query)}
        keyExtractor={(client) => client.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          query === '' ? (
            <AppText variant="secondary">{translate('privacy.clients.hint')}</AppText>
          ) : null
        }
        ListEmptyComponent={
          <AppText variant="secondary">{translate('privacy.clients.noMatch')}</AppText>
        }
        renderItem={({ item: client }) => (
          <ClientCard
            client={client}
            onPress={() => navigation.navigate('ClientEditor', { clientId: client.id })}
          />
        )}
      />
    </Screen>
  );
}
