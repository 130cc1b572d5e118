import { I18n } from 'i18n-js';

import { englishCatalog } from './catalog';

type Message = string | { one: string; other: string };

/** The dotted path of every message in `Catalog`. */
type MessagePath<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Catalog[Key]>}`;
}[keyof Catalog & string];

export type TranslationKey = MessagePath<typeof englishCatalog>;

const i18n = new I18n();

// The constructor would make a deep copy of the whole catalog during launch.
i18n.translations = { en: englishCatalog };

// The default interpolation replaces one placeholder at a time, so it would also expand a
// placeholder inside user text that it has already inserted.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export function getText(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
