import { Platform, useColorScheme, type TextStyle } from 'react-native';
import { getStatColor, STAT_COLORS, type Stat, type StatColor } from '../domain/stat';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 12, card: 16 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** Android 7 and 8 draw every weight below 700 as regular. */
const SEMIBOLD = Platform.OS === 'android' ? '700' : '600';

export const typography = {
  display: { fontSize: 40, fontWeight: '700' },
  total: { fontSize: 26, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: SEMIBOLD },
  body: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: SEMIBOLD },
  caption: { fontSize: 13, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export const LIGHT_COLORS = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#E2E5EA',
  inputBorder: '#8A93A2',
  text: '#14181F',
  secondaryText: '#5B6472',
  accent: '#1D4ED8',
  accentSurface: '#E6EDFD',
  onAccent: '#FFFFFF',
  ahead: '#15703B',
  behind: '#9A4A00',
  danger: '#B42318',
  inverseSurface: '#232933',
  inverseText: '#F1F3F6',
  inverseAccent: '#A9C4FF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0E1116',
  surface: '#1A1F27',
  border: '#2E3541',
  inputBorder: '#6B7585',
  text: '#F1F3F6',
  secondaryText: '#9BA5B4',
  accent: '#8AB0FF',
  accentSurface: '#232F4A',
  onAccent: '#0E1116',
  ahead: '#5FD38D',
  behind: '#F5B25C',
  danger: '#FF9088',
  inverseSurface: '#E2E5EA',
  inverseText: '#14181F',
  inverseAccent: '#1D4ED8',
};

export const DARK_STAT_COLORS: Record<StatColor, string> = {
  [STAT_COLORS[0]]: '#66ADFF',
  [STAT_COLORS[1]]: '#FF9A5C',
  [STAT_COLORS[2]]: '#43CFAE',
  [STAT_COLORS[3]]: '#E58AD6',
};

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

export function useStatColor(stat: Pick<Stat, 'color' | 'position'>): string {
  const color = getStatColor(stat);
  return useIsDarkMode() ? DARK_STAT_COLORS[color] : color;
}
