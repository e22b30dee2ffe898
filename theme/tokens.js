const FILLS = {
  accent: '#FFAC32',
  onAccent: '#1F2328',
  win: '#17703A',
  loss: '#B4232D',
  draw: '#5B626B',
  onFill: '#FFFFFF',
  onBarMuted: '#C9CED4',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const PALETTES = {
  light: {
    ...FILLS,
    canvas: '#F2F2F0',
    card: '#FFFFFF',
    well: '#F2F2F0',
    line: '#E0E0DC',
    text: '#1F2328',
    muted: '#5B626B',
    accentText: '#8A4B00',
    accentSoft: '#FFF0D6',
    good: '#17703A',
    bad: '#B4232D',
    badSoft: '#FCE9EA',
    bar: '#1F2328',
  },
  dark: {
    ...FILLS,
    canvas: '#121416',
    card: '#1E2226',
    well: '#2C3136',
    line: '#363C43',
    text: '#F1F2F3',
    muted: '#A6ADB5',
    accentText: '#FFAC32',
    accentSoft: '#3A2C14',
    good: '#6FD394',
    bad: '#FF9AA0',
    badSoft: '#41201F',
    bar: '#2C3136',
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };

export const RADIUS = { sm: 8, md: 12, lg: 20, round: 999 };

export const SIZE = { touch: 48, action: 56, icon: 24, tile: 40 };

export const TYPE = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};
