import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en/index.js';
import ja from './ja/index.js';

/** Each in its own language, so a player can find theirs whichever is showing. */
export const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };

const i18n = createInstance();
i18n.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: { en: { translation: en }, ja: { translation: ja } },
  // React Native draws text, never markup.
  interpolation: { escapeValue: false },
});

export const translatorFor = (language) => i18n.getFixedT(language);

export const chooseLanguage = (preferred) =>
  preferred.find((code) => Object.hasOwn(LANGUAGE_NAMES, code)) ?? 'en';
