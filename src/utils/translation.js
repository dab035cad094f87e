import { I18n } from 'i18n-js';
import { findBestLanguageTag } from 'react-native-localize';
import en from '../../locales/en.json';

const i18n = new I18n({ en }, { defaultLocale: 'en', enableFallback: true });
i18n.locale =
  findBestLanguageTag(Object.keys(i18n.translations))?.languageTag ?? 'en';

/** Returns the string at `key`. `values` fills its placeholders; `values.count` selects a plural. */
export function translate(key, values) {
  return i18n.t(key, values);
}

/** Returns the user's words for a failed request or socket event. */
export function describeError(error) {
  return i18n.t(`errors.${error?.code}`, {
    defaultValue: i18n.t('errors.server_error'),
  });
}
