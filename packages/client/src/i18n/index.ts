/**
 * Every string that a player reads, one file per feature. Set-up is
 * synchronous, so the first frame already has its text.
 */
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';

import account from './locales/en/account.json';
import arcade from './locales/en/arcade.json';
import common from './locales/en/common.json';
import community from './locales/en/community.json';
import library from './locales/en/library.json';
import onboarding from './locales/en/onboarding.json';
import pads from './locales/en/pads.json';
import tracks from './locales/en/tracks.json';
import tutorials from './locales/en/tutorials.json';
import wallet from './locales/en/wallet.json';

const en = {
  account,
  arcade,
  common,
  community,
  library,
  onboarding,
  pads,
  tracks,
  tutorials,
  wallet
};
const resources = { en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: findBestLanguageTag(Object.keys(resources))?.languageTag,
  fallbackLng: 'en',
  initAsync: false,
  // Nothing is rendered as HTML, and a name such as "{{x}}" stays as typed.
  interpolation: { escapeValue: false, skipOnVariables: true }
});

/** For code outside components. */
export const t = i18n.t;
