/** The colors of the system's light or dark appearance. */
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '@/constants/tokens';
import { useDevice } from './DeviceContext';

const PaletteContext = createContext(palettes.light);

export function PaletteProvider({ children }) {
  const { systemUi } = useDevice();
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  useEffect(() => {
    systemUi.setBackgroundColor(palette.background);
  }, [systemUi, palette]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}
