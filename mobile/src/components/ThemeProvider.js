import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';
// Paper's Babel plugin has no path for these two, and would bundle the whole library for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { useSelector } from 'react-redux';
import { PaletteContext } from '../hooks/usePalette';
import { selectRestored, selectSignedIn } from '../store/session';
import { colors, lightColors } from '../utils/theme';

const paperThemeOf = (base, palette) => ({
  ...base,
  colors: {
    ...base.colors,
    primary: palette.accent,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    backdrop: palette.scrim,
    elevation: { ...base.colors.elevation, level2: palette.raised, level3: palette.card },
  },
});

const DARK_PAPER = paperThemeOf(MD3DarkTheme, colors);
const LIGHT_PAPER = paperThemeOf(MD3LightTheme, lightColors);

export function ThemeProvider({ children }) {
  // Until the session is known the page stays dark, as the splash screen is.
  const dark = useSelector((state) => selectSignedIn(state) || !selectRestored(state));
  return (
    <PaletteContext value={dark ? colors : lightColors}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <PaperProvider theme={dark ? DARK_PAPER : LIGHT_PAPER}>{children}</PaperProvider>
    </PaletteContext>
  );
}
