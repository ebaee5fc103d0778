import type {TextStyle} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';
import tokens from '../../assets/designTokens.json';

export const {spacing, radius, touchSize, fontSize, markerColors} = tokens;

export const fontFamily = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const shadow = {
  card: '0 1px 4px rgba(7, 25, 82, 0.1)',
  floating: '0 2px 10px rgba(7, 25, 82, 0.2)',
};

export const tabularDigits: TextStyle = {fontVariant: ['tabular-nums']};

/** Keeps forms and messages readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 560;

export type Tone = keyof typeof markerColors;

export type AppTheme = MD3Theme & {
  colors: typeof tokens.colors.light;
  mapColors: typeof tokens.mapColors.light;
};

type FontVariant = MD3Theme['fonts']['bodyLarge'];

// Each weight is its own family, so `fontWeight` must stay at its default.
function buildFontVariant(
  family: string,
  size: number,
  lineHeight: number,
): FontVariant {
  return {
    fontFamily: family,
    fontWeight: '400',
    fontSize: size,
    lineHeight,
    letterSpacing: 0,
  };
}

const fonts = {
  ...configureFonts({
    config: {
      fontFamily: fontFamily.regular,
      fontWeight: '400',
      letterSpacing: 0,
    },
  }),
  displayLarge: buildFontVariant(fontFamily.bold, fontSize.metre, 76),
  displayMedium: buildFontVariant(fontFamily.bold, fontSize.display, 50),
  headlineSmall: buildFontVariant(fontFamily.bold, 28, 34),
  titleLarge: buildFontVariant(fontFamily.bold, fontSize.title, 28),
  titleMedium: buildFontVariant(fontFamily.bold, 17, 22),
  titleSmall: buildFontVariant(fontFamily.bold, fontSize.small, 20),
  bodyLarge: buildFontVariant(fontFamily.regular, fontSize.body, 22),
  bodyMedium: buildFontVariant(fontFamily.regular, fontSize.small, 20),
  labelLarge: buildFontVariant(fontFamily.bold, fontSize.body, 22),
  labelMedium: buildFontVariant(fontFamily.semiBold, fontSize.small, 18),
  labelSmall: buildFontVariant(fontFamily.semiBold, 12, 16),
};

function buildTheme(base: MD3Theme, scheme: 'light' | 'dark'): AppTheme {
  const colors = tokens.colors[scheme];
  return {
    ...base,
    fonts,
    roundness: 4,
    mapColors: tokens.mapColors[scheme],
    colors: {
      ...base.colors,
      ...colors,
      primary: colors.brandText,
      onPrimary: colors.card,
      primaryContainer: colors.action,
      onPrimaryContainer: colors.onBrand,
      secondaryContainer: colors.brandContainer,
      onSecondaryContainer: colors.brandText,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, 'light');
export const darkTheme = buildTheme(MD3DarkTheme, 'dark');

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useToneColors(tone: Tone): {
  color: string;
  backgroundColor: string;
} {
  const {colors} = useAppTheme();
  return {
    color: tone === 'brand' ? colors.brandText : colors[tone],
    backgroundColor: colors[`${tone}Container`],
  };
}
