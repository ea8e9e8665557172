export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'violet';

interface ToneColors {
  /** For card edges, dots and chart marks. Never for text. */
  edge: string;
  /** Readable on `fill`, on a card and on the background. */
  text: string;
  fill: string;
}

const sharedColors = {
  primary: '#2563EB',
  primaryDeep: '#1E40AF',
  destructive: '#B91C1C',
  onPrimary: '#FFFFFF',
  onPrimaryFill: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(3, 7, 18, 0.6)',
  /** Behind photos, video and QR codes, which look the same in both schemes. */
  mediaDark: '#000000',
  mediaLight: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  selected: '#EFF6FF',
  divider: '#E5E7EB',
  inputBorder: '#6B7280',
  text: '#111827',
  textSecondary: '#4B5563',
  accent: '#2563EB',
  accentOnInset: '#2563EB',
  danger: '#B91C1C',
  series: ['#2563EB', '#7C3AED', '#047857', '#B45309', '#DB2777', '#0E7490', '#4D7C0F', '#475569'],
  tones: {
    neutral: { edge: '#9CA3AF', text: '#4B5563', fill: '#F3F4F6' },
    info: { edge: '#3B82F6', text: '#1E40AF', fill: '#DBEAFE' },
    success: { edge: '#10B981', text: '#065F46', fill: '#D1FAE5' },
    warning: { edge: '#F59E0B', text: '#92400E', fill: '#FEF3C7' },
    danger: { edge: '#EF4444', text: '#991B1B', fill: '#FEE2E2' },
    violet: { edge: '#8B5CF6', text: '#5B21B6', fill: '#EDE9FE' },
  } satisfies Record<Tone, ToneColors>,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#111827',
  card: '#1F2937',
  inset: '#374151',
  selected: '#172554',
  divider: '#374151',
  inputBorder: '#9CA3AF',
  text: '#F9FAFB',
  textSecondary: '#D1D5DB',
  accent: '#60A5FA',
  accentOnInset: '#93C5FD',
  danger: '#FCA5A5',
  series: ['#60A5FA', '#A78BFA', '#34D399', '#FBBF24', '#F472B6', '#22D3EE', '#A3E635', '#94A3B8'],
  tones: {
    neutral: { edge: '#6B7280', text: '#D1D5DB', fill: '#374151' },
    info: { edge: '#3B82F6', text: '#DBEAFE', fill: '#1E3A8A' },
    success: { edge: '#10B981', text: '#D1FAE5', fill: '#064E3B' },
    warning: { edge: '#F59E0B', text: '#FEF3C7', fill: '#78350F' },
    danger: { edge: '#EF4444', text: '#FEE2E2', fill: '#7F1D1D' },
    violet: { edge: '#8B5CF6', text: '#EDE9FE', fill: '#2E1065' },
  },
};

const decorativeTones: Tone[] = ['info', 'violet', 'warning', 'success'];

/** A stable tone for an avatar or a cover, so that neighbors in a list differ. It carries no meaning. */
export function pickDecorativeTone(seed: string): Tone {
  const sum = [...seed].reduce((total, character) => total + (character.codePointAt(0) ?? 0), 0);
  return decorativeTones[sum % decorativeTones.length] ?? 'info';
}
