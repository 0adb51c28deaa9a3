/** Returns the six-digit `hexColor` as an rgba() string with `opacity` from 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

export const colors = {
  background: '#0B0E1E',
  card: '#151D36',
  raised: '#1E2848',
  bar: '#0B1224',
  track: '#4A5578',
  border: applyOpacity('#FFFFFF', 0.07),
  borderStrong: applyOpacity('#FFFFFF', 0.2),
  borderAccent: applyOpacity('#A995FF', 0.35),
  translucent: applyOpacity('#FFFFFF', 0.13),
  scrim: applyOpacity('#03040C', 0.78),

  text: '#FFFFFF',
  muted: '#B8C5D9',
  dim: '#8B9BB5',
  onBright: '#0B0E1E',

  primary: '#6A4DF4',
  link: '#A995FF',
  money: '#2BD98B',
  jackpot: '#FBBF24',
  warning: '#FBBF24',
  error: '#FF7A85',
  info: '#38BDF8',
  infoLight: '#9EE0FF',

  white: '#FFFFFF',
  black: '#000000',
  paper: '#FBFAF5',
  ink: '#16161D',
  inkMuted: '#55607A',
};

export const gameColors = {
  main: '#FBBF24',
  bonus: '#38BDF8',
  order: '#FF8A3D',
  keno: '#FF6FA5',
  target: '#4FD1C5',
  extra: '#DDE3F0',
};

export const gradients = {
  hero: ['#5B39A8', '#2A1F73', '#151D36'],
  win: ['#0E6B4A', '#124842', '#151D36'],
  neutral: ['#27345E', '#1B2545', '#151D36'],
  header: ['#1A2744', '#0B0E1E'],
};

/** Accent colour for each `tone` prop value of Notice, Badge and toasts. */
export const toneColors = {
  neutral: colors.muted,
  accent: colors.link,
  info: colors.info,
  success: colors.money,
  warning: colors.warning,
  error: colors.error,
};

export const radii = { hero: 22, card: 18, control: 14, chip: 10, round: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const sizes = { control: 54, touchTarget: 44, header: 56 };

export const opacities = { pressed: 0.7, disabled: 0.45 };
