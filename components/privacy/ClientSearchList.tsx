import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { findEntryByName, searchClients } from '@/domain/privacy/listedNames';
import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { useQuickAddClient } from '@/hooks/privacy/useQuickAddClient';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectClientsByName } from '@/store/privacy/privacySelectors';
import { spacing } from '@/theme/spacing';

interface ClientSearchListProps {
  selectedClientId: string | null;
  onSelect: (clientId: string | null) => void;
}

export function ClientSearchList({
  selectedClientId,
  onSelect,
}: ClientSearchListProps): ReactElement {
  const clients = useAppSelector(selectClientsByName);
  const { name, errorMessage, changeName, submitName } = useQuickAddClient();
  const query = collapseWhitespace(name);
  const matchingClients = searchClients(clients, query);

  function addAndSelectClient(): void {
    const client = submitName(name);
    if (client) onSelect(client.id);
  }

  return (
    <>
      <TextField
        label={getText('privacy.picker.search')}
        placeholder={getText('privacy.picker.search')}
        isLabelHidden
        icon="search"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        error={errorMessage}
        onChangeText={changeName}
      />
      {query !== '' && !findEntryByName(matchingClients, query) && (
        <Button
          variant="secondary"
          icon="add"
          label={getText('privacy.picker.add')}
          onPress={addAndSelectClient}
        />
      )}
      {query === '' && clients.length === 0 && (
        <AppText variant="secondary">{getText('privacy.picker.emptyHint')}</AppText>
      )}
      <FlatList
        data={matchingClients}
        keyExtractor={(client) => client.id}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: client }) => (
          <Row
            title={client.name}
            value={client.codeName}
            hasChevron={false}
            trailing={
              client.id === selectedClientId && <Icon name="checkmark-circle" color="accent" />
            }
            onPress={() => onSelect(client.id)}
          />
        )}
      />
      {query === '' && selectedClientId !== null && (
        <Button
          variant="neutral"
          label={getText('privacy.picker.none')}
          onPress={() => onSelect(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Rows have their own side padding, which lines their text up with the sheet's.
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
});
