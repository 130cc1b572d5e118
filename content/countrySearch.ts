import { COUNTRIES, type Country } from '@/content/countries';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

/** Other names that people type, already normalised. */
const ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ['uae', 'dubai', 'abu dhabi'],
  AT: ['osterreich'],
  CH: ['schweiz', 'suisse'],
  CZ: ['czech republic'],
  DE: ['deutschland'],
  ES: ['espana'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  IT: ['italia'],
  NL: ['the netherlands', 'nederland', 'holland'],
  TR: ['turkey'],
  US: ['usa', 'united states of america'],
};

function listSearchTerms({ code, name }: Country): string[] {
  return [normalizeSearchText(name), code.toLowerCase(), ...(ALIASES_BY_CODE[code] ?? [])];
}

/** Matches `query` against names, codes and aliases: exact matches first, then prefixes. */
export function searchCountries(query: string): Country[] {
  const normalizedQuery = normalizeSearchText(query).trim();
  const entries = COUNTRIES.map((country) => ({ country, terms: listSearchTerms(country) }));

  const matches = [
    ...entries.filter(({ terms }) => terms.includes(normalizedQuery)),
    ...entries.filter(({ terms }) => terms.some((term) => term.startsWith(normalizedQuery))),
    ...entries.filter(({ terms }) => terms.some((term) => term.includes(normalizedQuery))),
  ];
  return [...new Set(matches)].map(({ country }) => country);
}
