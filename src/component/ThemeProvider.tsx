import {createContext, useContext, type ReactNode} from 'react';
import {palettes, type Palette, type ThemeName} from '../constant';

interface ThemeProviderProps {
  name: ThemeName;
  children: ReactNode;
}

const ThemeContext = createContext<ThemeName>('navy');

export function ThemeProvider({name, children}: ThemeProviderProps) {
  return <ThemeContext value={name}>{children}</ThemeContext>;
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return palettes[useThemeName()];
}
