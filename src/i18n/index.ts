import {I18n} from 'i18n-js';

import {en} from './en';

type Message = string | {one: string; other: string};

type KeyPaths<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends Message
    ? Key
    : `${Key}.${KeyPaths<Catalog[Key]>}`;
}[keyof Catalog & string];

type TextKey = KeyPaths<typeof en>;

const i18n = new I18n({en});

export function translate(
  key: TextKey,
  parameters?: Record<string, string | number>,
): string {
  return i18n.t(key, parameters);
}
