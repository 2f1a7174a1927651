import {createContext, useContext, type ReactNode} from 'react';
import {catalogues, type Catalogue, type Language} from '../localization';

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

const CatalogueContext = createContext<Catalogue>(catalogues.en);

export function LanguageProvider({language, children}: LanguageProviderProps) {
  return (
    <CatalogueContext value={catalogues[language]}>{children}</CatalogueContext>
  );
}

export function useText(): Catalogue {
  return useContext(CatalogueContext);
}
