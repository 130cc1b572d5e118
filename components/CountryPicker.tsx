import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceCard } from '@/components/ChoiceCard';
import { TextField } from '@/components/TextField';
import { VStack } from '@/components/VStack';
import { getCountryName } from '@/content/countries';
import { searchCountries } from '@/content/countrySearch';
import { getText } from '@/i18n/getText';

const SUGGESTED_CODES = ['GB', 'US', 'DE', 'FR', 'NL', 'IE', 'CH'];
const MAX_RESULT_COUNT = 8;

interface CountryPickerProps {
  /** An ISO 3166-1 alpha-2 code, or '' while none is chosen. */
  value: string;
  onChange: (code: string) => void;
}

function listSuggestedCodes(selectedCode: string): string[] {
  return selectedCode === '' || SUGGESTED_CODES.includes(selectedCode)
    ? SUGGESTED_CODES
    : [selectedCode, ...SUGGESTED_CODES];
}

export function CountryPicker({ value, onChange }: CountryPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const codes =
    query.trim() === ''
      ? listSuggestedCodes(value)
      : searchCountries(query).map((country) => country.code);

  function selectCountry(code: string): void {
    Keyboard.dismiss();
    onChange(code);
  }

  return (
    <VStack>
      <TextField
        label={getText('common.countries.search')}
        placeholder={getText('common.countries.search')}
        isLabelHidden
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <VStack role="radiogroup" aria-label={getText('common.countries.label')} gap="xs">
        {codes.slice(0, MAX_RESULT_COUNT).map((code) => (
          <ChoiceCard
            key={code}
            title={getCountryName(code)}
            isSelected={code === value}
            onPress={() => selectCountry(code)}
          />
        ))}
      </VStack>
      {codes.length === 0 && (
        <AppText variant="secondary">{getText('common.countries.noMatch')}</AppText>
      )}
    </VStack>
  );
}
