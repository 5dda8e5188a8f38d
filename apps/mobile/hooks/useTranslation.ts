import { t } from 'i18next';
import { createContext, use } from 'react';

export const TranslationContext = createContext({ t });

/** react-i18next's own hook copies and subscribes to i18next for every component that calls it. */
export const useTranslation = () => use(TranslationContext);
