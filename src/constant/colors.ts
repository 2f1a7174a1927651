const navy = {
  background: '#081041',
  card: '#2C2F5B',
  divider: '#2C2F5B',
  handle: '#4A5399',
  scrim: 'rgba(2, 5, 24, 0.72)',
  text: '#FFFFFF',
  muted: '#A0A3BD',
  accent: '#FED428',
  onAccent: '#081041',
  /** The accent where it is a line or a letter and must stand out alone. */
  accentInk: '#FED428',
  /** Green means free and nothing else. */
  free: '#35D97F',
  onFree: '#081041',
  freeInk: '#35D97F',
  paidFill: '#0C1238',
  paidOutline: '#B4B7CE',
  danger: '#FF9C9C',
  rider: '#4C9AFF',
  staleBanner: '#565A70',
  onStaleBanner: '#FFFFFF',
  /** The tab bar and toasts. */
  paper: '#FFFFFF',
  onPaper: '#081041',
  onPaperMuted: '#62668A',
  alertEdge: '#E5484D',
};

export type Palette = typeof navy;

const light: Palette = {
  ...navy,
  background: '#FFFFFF',
  card: '#EBEDF7',
  divider: '#D9DCEC',
  handle: '#B4B7CE',
  scrim: 'rgba(8, 16, 65, 0.5)',
  text: '#081041',
  muted: '#52577D',
  accentInk: '#081041',
  freeInk: '#08753A',
  paidFill: '#FFFFFF',
  paidOutline: '#62668A',
  danger: '#B3202A',
  rider: '#1767DB',
};

export const palettes = {navy, light};

export type ThemeName = keyof typeof palettes;
