import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { chooseLanguage, translatorFor } from '../locales/index.js';
import { createFormat } from '../utils/format.js';
import { useServices } from './ServicesContext.js';

const LanguageContext = createContext(null);

export function LanguageProvider({ children }) {
  const { preferences, useLocales } = useServices();
  const chosen = useStore(preferences.store, (state) => state.language);
  const language = chooseLanguage([
    chosen,
    ...useLocales().map(({ languageCode }) => languageCode),
  ]);

  const wording = useMemo(() => {
    const t = translatorFor(language);
    return { language, t, format: createFormat(t, language) };
  }, [language]);

  return <LanguageContext value={wording}>{children}</LanguageContext>;
}

/** `{ t, format, language }` in the language chosen in Settings, or else the phone's. */
export const useWording = () => useContext(LanguageContext);
