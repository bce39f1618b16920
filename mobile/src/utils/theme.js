/** The signed-in palette. Parts that also appear signed out take theirs from `usePalette`. */
export const colors = {
  dark: true,
  page: '#0A0E1A',
  panel: '#111827',
  card: '#1C2333',
  raised: '#252E40',
  border: '#2D3748',
  outline: '#6B7280',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  accent: '#38BDF8',
  onAccent: '#0A0E1A',
  good: '#34D399',
  caution: '#FCD34D',
  bad: '#F87171',
  scrim: '#000000A6',
};

export const lightColors = {
  ...colors,
  dark: false,
  page: '#F8FAFC',
  panel: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  border: '#E2E8F0',
  text: '#1E293B',
  muted: '#64748B',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  good: '#047857',
  caution: '#92400E',
  bad: '#DC2626',
};

export const hues = {
  sky: '#38BDF8',
  green: '#34D399',
  amber: '#FCD34D',
  violet: '#A78BFA',
  teal: '#2DD4BF',
  orange: '#FB923C',
};

/** A colour at 12 %, for a fill. */
export const tint = (color) => `${color}1F`;

/** A colour at 33 %, for a border. */
export const edge = (color) => `${color}54`;

export const tinted = (color) => ({ backgroundColor: tint(color), borderColor: edge(color) });

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, huge: 48 };

export const radius = { chip: 8, field: 10, button: 14, card: 20, sheet: 28, round: 999 };

export const size = { target: 44, button: 52, field: 48, bar: 56, column: 600 };

export const opacity = { pressed: 0.8, disabled: 0.5 };

export const shadow = { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.14)' };

/** The one centred column that every screen's content sits in. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' };

export const tabularDigits = { fontVariant: ['tabular-nums'] };

export const typography = {
  figure: { fontSize: 26, fontWeight: '800', ...tabularDigits },
  value: { fontSize: 18, fontWeight: '800', ...tabularDigits },
  pageTitle: { fontSize: 24, fontWeight: '800' },
  barTitle: { fontSize: 18, fontWeight: '700' },
  cardTitle: { fontSize: 15, fontWeight: '700' },
  strong: { fontSize: 14, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 12, lineHeight: 17 },
  caps: { fontSize: 11, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
};
