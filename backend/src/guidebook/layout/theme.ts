/** A5, in points: readable on a phone, and two pages fill one sheet of A4. */
export const PAGE = { width: 419.53, height: 595.28, margin: 36, top: 40, bottom: 548 } as const;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLORS = {
  ink: '#111827',
  body: '#374151',
  muted: '#626977',
  rule: '#D9DDE3',
  paper: '#FFFFFF',
  accent: '#1D4ED8',
  warning: '#92400E',
} as const;

export const FONT_WEIGHTS = ['Regular', 'Bold'] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: string;
}

export const STYLES = {
  title: { weight: 'Bold', size: 26, lineHeight: 33, color: COLORS.ink },
  heading: { weight: 'Bold', size: 16, lineHeight: 22, color: COLORS.ink },
  subheading: { weight: 'Bold', size: 11.5, lineHeight: 18, color: COLORS.ink },
  lead: { weight: 'Regular', size: 10.5, lineHeight: 16, color: COLORS.body },
  strong: { weight: 'Bold', size: 9.5, lineHeight: 14, color: COLORS.ink },
  body: { weight: 'Regular', size: 9, lineHeight: 14, color: COLORS.body },
  label: { weight: 'Bold', size: 9, lineHeight: 14, color: COLORS.accent },
  caption: { weight: 'Regular', size: 8, lineHeight: 12, color: COLORS.muted },
  strongCaption: { weight: 'Bold', size: 8, lineHeight: 12, color: COLORS.body },
  warning: { weight: 'Bold', size: 8, lineHeight: 12, color: COLORS.warning },
} as const satisfies Record<string, TextStyle>;
