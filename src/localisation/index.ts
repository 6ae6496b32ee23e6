import { I18n } from 'i18n-js';
import { findBestLanguageTag } from 'react-native-localize';
import en from './lang/en/locale.json';

export type LocaleKey = keyof typeof en;

const translations = { en };

const i18n = new I18n(translations, {
    locale: findBestLanguageTag(Object.keys(translations))?.languageTag ?? 'en',
    enableFallback: true,
});

/** The words for a key. `count` also picks the plural form. */
export function t(key: LocaleKey, values?: Record<string, string | number>): string {
    return i18n.t(key, values);
}

/** "a, b and c". */
export function joinWords(words: string[]): string {
    const connector = t('list-and');
    return i18n.toSentence(words, { twoWordsConnector: connector, lastWordConnector: connector });
}
