import {createContext, use, useMemo, type ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CARD_GAP = 10;
export const ICON_TILE_SIZE = 40;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const PRESSED_OPACITY = 0.6;

const LARGE_TEXT_SCALE = 1.3;

export type Theme = {
  colors: Colors;
  isDark: boolean;
  fontScale: number;
  /** Side-by-side layouts stack, and decoration gives way to text. */
  isLargeText: boolean;
  windowWidth: number;
};

const ThemeContext = createContext<Theme | null>(null);

/** Follows the system's appearance and text size. */
export function ThemeProvider({children}: {children: ReactNode}) {
  const isDark = useColorScheme() === 'dark';
  const {fontScale, width} = useWindowDimensions();
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText: fontScale > LARGE_TEXT_SCALE,
      windowWidth: width,
    }),
    [isDark, fontScale, width],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) {
    throw new Error('useTheme was called outside ThemeProvider');
  }
  return theme;
}

/** Returns a hook for the styles of the current theme, which are built once per theme. */
export function createStylesHook<Styles>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
