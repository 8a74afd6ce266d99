export const colors = {
  background: '#000000',
  panel: '#0E0E10',
  card: '#15161B',
  raised: '#2C2E35',
  border: 'rgba(255, 255, 255, 0.08)',
  controlBorder: 'rgba(255, 255, 255, 0.14)',
  swatchBorder: 'rgba(255, 255, 255, 0.4)',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',

  accent: '#C91D24',
  accentSurface: '#2B0709',
  accentBorder: '#5E1013',
  accentGlow: 'rgba(201, 29, 36, 0.3)',
  gradientEdge: '#7A0C10',
  gradientCenter: '#B3151B',
  gradientBorder: '#E5482F',
  highlight: '#F1D48D',
  success: '#3CCB7F',
  error: '#FF6B66',

  text: '#FFFFFF',
  secondaryText: '#A8A8A8',

  arenaSurface: '#EFE2C4',
  arenaGrid: '#DDCBA3',
  arenaBorder: '#FFFFFF',
  arenaLetter: '#6F5E38',

  page: '#FBF6EA',
  pageText: '#1B1B1F',
  pageSecondaryText: '#4D4026',
  pageAccent: '#A3141A',

  qrBackground: '#FFFFFF',
  qrForeground: '#000000',

  horseCoat: '#8A4B22',
  horseMane: '#2E1A0C',
  carriageBody: '#1B1B1F',
};

export type ColorName = keyof typeof colors;
