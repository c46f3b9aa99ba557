export type ColorScheme = 'light' | 'dark';
export type AccentName = 'indigo' | 'teal' | 'amber';

const LIGHT_BASE_COLORS = {
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceSunken: '#E9EBF3',
  /** Track of a segmented control or a slider. */
  track: '#E9EBF3',
  /** Fill of a secondary key or a disabled button. */
  neutralFill: '#DDE0EB',
  border: '#DDE0EB',
  grid: '#ECEEF5',
  axis: '#9A9FB4',
  text: '#14172B',
  textMuted: '#5B6078',
  /** The default value in an empty field. */
  placeholder: '#70758C',
  onAccent: '#FFFFFF',
  error: '#C81E2B',
  errorTint: '#FDEEEF',
  backdrop: 'rgba(13, 15, 26, 0.45)',
  shadow: 'rgba(20, 23, 43, 0.14)',
};

type BaseColors = typeof LIGHT_BASE_COLORS;

const DARK_BASE_COLORS: BaseColors = {
  background: '#0D0F1A',
  surface: '#181B2B',
  surfaceRaised: '#292D44',
  surfaceSunken: '#121523',
  track: '#181B2B',
  neutralFill: '#1D2033',
  border: '#2A2E45',
  grid: '#23273B',
  axis: '#5D627D',
  text: '#F1F2F9',
  textMuted: '#A0A5BF',
  placeholder: '#80859F',
  onAccent: '#0D0F1A',
  error: '#FF8189',
  errorTint: '#3A1A21',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export interface ThemeColors extends BaseColors {
  accent: string;
  accentTint: string;
  /** Background of a hero card: the accent in the light scheme, its tint in the dark scheme. */
  hero: string;
  onHero: string;
  /** Emphasized content of a hero card. */
  onHeroEmphasis: string;
  /** Background of a chip on a hero card. */
  heroChip: string;
}

export type ColorName = keyof ThemeColors;

function createLightColors(accent: string, accentTint: string): ThemeColors {
  return {
    ...LIGHT_BASE_COLORS,
    accent,
    accentTint,
    hero: accent,
    onHero: LIGHT_BASE_COLORS.onAccent,
    onHeroEmphasis: LIGHT_BASE_COLORS.onAccent,
    heroChip: 'rgba(0, 0, 0, 0.16)',
  };
}

function createDarkColors(accent: string, accentTint: string): ThemeColors {
  return {
    ...DARK_BASE_COLORS,
    accent,
    accentTint,
    hero: accentTint,
    onHero: DARK_BASE_COLORS.text,
    onHeroEmphasis: accent,
    heroChip: 'rgba(255, 255, 255, 0.08)',
  };
}

export const THEME_COLORS: Record<ColorScheme, Record<AccentName, ThemeColors>> = {
  light: {
    indigo: createLightColors('#4F46E5', '#ECEBFD'),
    teal: createLightColors('#08756A', '#E0F4F1'),
    amber: createLightColors('#9A5B00', '#FDF1DA'),
  },
  dark: {
    indigo: createDarkColors('#A5A0FF', '#25244D'),
    teal: createDarkColors('#4FD8C4', '#10332F'),
    amber: createDarkColors('#FFC15E', '#382A12'),
  },
};

export const BRAND_ACCENT: AccentName = 'indigo';

/** A reciprocal function has the accent of the function that it is the reciprocal of. */
export const ACCENT_BY_FUNCTION = {
  sin: 'indigo',
  csc: 'indigo',
  cos: 'teal',
  sec: 'teal',
  tan: 'amber',
  cot: 'amber',
} as const satisfies Record<string, AccentName>;
