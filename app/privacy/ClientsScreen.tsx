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
import { getText } from '@/i18n/getText';
import { selectClientsByName } from '@/store/privacy/privacySelectors';

const MIN_SEARCHABLE_CLIENT_COUNT = 8;

export function ClientsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const clients = useAppSelector(selectClientsByName);
  const [query, setQuery] = useState('');
  const isSearchable = clients.length >= MIN_SEARCHABLE_CLIENT_COUNT || query !== '';

  if (clients.length === 0) {
    return (
      <Screen leading="back" title={getText('privacy.clients.title')}>
        <EmptyState
          icon="shield-checkmark-outline"
          title={getText('privacy.clients.emptyTitle')}
          message={getText('privacy.clients.emptyMessage')}
          actionLabel={getText('privacy.clients.add')}
          onAction={() => navigation.navigate('ClientEditor')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      leading="back"
      title={getText('privacy.clients.title')}
      subtitle={getText('privacy.clients.count', { count: clients.length })}
      isScrollable={false}
      header={
        isSearchable && (
          <TextField
            label={getText('privacy.clients.search')}
            placeholder={getText('privacy.clients.search')}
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
          label={getText('privacy.clients.add')}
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
            <AppText variant="secondary">{getText('privacy.clients.hint')}</AppText>
          ) : null
        }
        ListEmptyComponent={
          <AppText variant="secondary">{getText('privacy.clients.noMatch')}</AppText>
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
