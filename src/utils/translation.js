import { I18n } from 'i18n-js';
import { findBestLanguageTag } from 'react-native-localize';
import community from '../../locales/community.json';
import leaderConsole from '../../locales/console.json';
import convention from '../../locales/convention.json';
import conversation from '../../locales/conversation.json';
import en from '../../locales/en.json';
import events from '../../locales/events.json';
import media from '../../locales/media.json';
import meetings from '../../locales/meetings.json';
import people from '../../locales/people.json';

const i18n = new I18n({}, { defaultLocale: 'en', enableFallback: true });
[
  community,
  leaderConsole,
  convention,
  conversation,
  events,
  media,
  meetings,
  people,
  en,
].forEach((strings) => i18n.store({ en: strings }));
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
