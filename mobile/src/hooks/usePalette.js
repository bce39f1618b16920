import { createContext, use } from 'react';
import { colors } from '../utils/theme';

export const PaletteContext = createContext(colors);

/** The light palette while signed out, the dark one after. */
export const usePalette = () => use(PaletteContext);
