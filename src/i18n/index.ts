import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { airports } from './en/airports';
import { common } from './en/common';
import { debrief } from './en/debrief';
import { launch } from './en/launch';
import { panel } from './en/panel';
import { recordings } from './en/recordings';
import { settings } from './en/settings';
import { trims } from './en/trims';

const english = { airports, common, debrief, launch, panel, recordings, settings, trims };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english } },
  lng: getLocales()[0].languageTag,
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
