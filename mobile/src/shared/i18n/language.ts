import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next, { changeLanguage, use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createDeviceStorage } from '../lib';
import { de } from './de';
import { en } from './en';

export type Language = 'de' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

/** `chosenLanguage` is null while the app follows the device. */
export const useLanguageStore = create<{ chosenLanguage: Language | null }>()(
  persist((): { chosenLanguage: Language | null } => ({ chosenLanguage: null }), {
    name: 'language',
    version: 1,
    storage: createDeviceStorage(),
    skipHydration: true,
  }),
);

function resolveLanguage(): Language {
  const deviceLanguage = getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'de' || code === 'en');
  return useLanguageStore.getState().chosenLanguage ?? deviceLanguage ?? 'en';
}

export async function restoreLanguage(): Promise<void> {
  await useLanguageStore.persist.rehydrate();
  await registerPlugin(initReactI18next).init({
    lng: resolveLanguage(),
    resources: { de: { translation: de }, en: { translation: en } },
    // Translations are rendered as text nodes, never as markup.
    interpolation: { escapeValue: false },
  });
}

/** Android keeps the app running when the device's language changes. */
export async function refreshLanguage(): Promise<void> {
  if (resolveLanguage() !== i18next.language) await changeLanguage(resolveLanguage());
}

export async function chooseLanguage(chosenLanguage: Language | null): Promise<void> {
  useLanguageStore.setState({ chosenLanguage });
  await refreshLanguage();
}

export function getLanguage(): Language {
  return i18next.language === 'de' ? 'de' : 'en';
}
