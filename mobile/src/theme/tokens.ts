export const colors = {
  // The dark shell behind and around the map.
  shell: '#000000',
  shellCard: '#1A1A1A',
  shellBorder: '#2F3437',
  onShell: '#FFFFFF',
  onShellMuted: '#B4B8BF',

  // Light surfaces.
  surface: '#FFFFFF',
  card: '#F9FAFB',
  hairline: '#F3F4F6',
  border: '#E5E7EB',
  fieldBorder: '#D1D5DB',
  // Translucent, so that a button stands out equally on a card and on a white page.
  control: 'rgba(17, 24, 39, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.55)',

  // Text and accents. Each has a contrast of 4.5 or more on light surfaces and on its own tint.
  heading: '#111827',
  body: '#4B5563',
  secondary: '#626977',
  selected: '#000000',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  danger: '#C81E1E',
  dangerTint: '#FEF2F2',

  // For icons only.
  star: '#F59E0B',
} as const;
export type ColorName = keyof typeof colors;

export const mapColors = {
  water: '#05080D',
  land: '#1F2226',
  border: '#484D55',
  grid: '#383C43',
  district: '#33363C',
  park: '#21402F',
  ring: '#484D55',
  road: '#30343A',
  network: '#7B828D',
  station: '#7B828D',
  dot: '#7B828D',
  annotation: '#A0A6B0',
  route: '#7DB1FF',
  transit: '#FFFFFF',
  walk: '#FFFFFF',
  userHalo: 'rgba(59, 130, 246, 0.3)',
} as const;

export const tones = {
  neutral: { foreground: 'body', background: 'hairline' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = { badge: 8, field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, searchPill: 50, field: 55, tabBar: 60 } as const;

// One family for each weight: Android does not select a bundled font by `fontWeight`.
export const fonts = {
  regular: 'Pretendard-Regular',
  bold: 'Pretendard-Bold',
  black: 'Pretendard-Black',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, color: colors.heading },
  display: { fontFamily: fonts.black, fontSize: 28, lineHeight: 34, color: colors.heading },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, color: colors.heading },
  subtitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.heading },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.heading },
  lead: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24, color: colors.body },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20, color: colors.heading },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.body },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, color: colors.secondary },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, color: colors.secondary },
} as const;

/** Large type grows less than small type with the phone's text size, as the system's own does. */
export const maxFontScales: Record<keyof typeof typography, number> = {
  hero: 1.1,
  display: 1.15,
  title: 1.25,
  subtitle: 1.6,
  heading: 1.75,
  lead: 1.75,
  strong: 2,
  body: 2,
  label: 2,
  caption: 2,
};

/** For text in a bar, a pill or a grid, which cannot wrap or scroll. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

export const shadows = {
  floating: '0 2px 4px rgba(0, 0, 0, 0.15)',
  tabBar: '0 4px 14px rgba(0, 0, 0, 0.3)',
  drawer: '0 -2px 8px rgba(0, 0, 0, 0.2)',
} as const;

// Reanimated 4 defaults to a mass of 4.
export const spring = { damping: 15, stiffness: 100, mass: 1 } as const;
