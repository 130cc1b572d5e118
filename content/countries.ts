import countryNames from '@/content/countryNames.json';

export interface Country {
  /** ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
}

/** Sorted by name. The names are bundled because Hermes lacks `Intl.DisplayNames`. */
export const COUNTRIES: readonly Country[] = countryNames;

export function getCountryName(code: string): string {
  return COUNTRIES.find((country) => country.code === code)?.name ?? code;
}
