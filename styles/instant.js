import { applyOpacity, colors } from './theme';

/** Each card gradient is dark enough for white text. */
export const instantGradients = {
  match: ['#0B7480', '#2B3FA8', '#6A2C9B'],
  scratch: ['#0A6C9E', '#08707F', '#0B4F5C'],
  wheel: ['#2B2178', '#141A4D', '#0C2F5A'],
  nacre: ['#7FF0DC', '#6BB8FF', '#D69BFF'],
};

export const cellColor = applyOpacity(colors.background, 0.8);

export const pauaColors = {
  rim: '#10214A',
  bands: ['#1B5FC4', '#18B8B0', '#7A4FE0', '#2E8BEA', '#4BE3B4', '#E58BEA', '#3F6FE8', '#B9F6EC'],
};

export const beachColors = {
  sand: '#F0C674',
  sandShade: '#DDA84E',
  sandMark: '#A8701F',
  wetSand: '#DFB162',
  foam: '#F2FBFA',
  shallows: '#56D0CB',
  gold: '#FBBF24',
  goldShade: '#C98A08',
  goldLight: '#FFE9A3',
  jandal: '#38A9E8',
  starfish: '#FF8A5C',
  scallop: '#F6C9D4',
  scallopRib: '#C9839B',
  kina: '#6FAE7B',
  kinaSpine: '#A9D6A0',
  crab: '#F2666F',
};

export const wheelColors = {
  rim: '#0B0E1E',
  blank: ['#222C66', '#2B3778'],
  prize: ['#4FD1C5', '#FF9CC2'],
  star: ['#FFE39A', '#FBBF24'],
  topPrize: '#FFFFFF',
};
