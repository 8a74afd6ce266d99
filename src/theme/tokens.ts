import {colors} from './colors';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {symbol: 2, control: 12, card: 18, panel: 24, round: 999};

export const sizes = {
  touchTarget: 44,
  control: 48,
  mainButton: 54,
  largeIcon: 26,
  icon: 22,
  smallIcon: 18,
  smallBadge: 22,
  /** Split's gait summary and text field together: four lines, or three with text at 130%. */
  stepText: 108,
  stopSymbol: 11,
  positionDot: 14,
  /** The Step Editor's arena on a phone. */
  markerArena: {width: 166, height: 336},
  shortMarkerArena: {width: 152, height: 312},
  penSample: {width: 30, height: 12},
  /** The width of a single column of content on a tablet. */
  column: 600,
  sidePane: 330,
  thumbnailWidth: {card: 42, shortWelcome: 80, welcome: 112},
  welcomeMessageWidth: 300,
  tileLabelMinWidth: 66,
  /** The Written View's number, and its number and markers together. */
  writtenColumns: {numberWidth: 20, maxLeadingWidth: 190},
  progressBarHeight: 5,
  answerSlot: {width: 40, height: 44},
  smallAnswerSlot: {width: 22, height: 24},
  inlineButtonMinWidth: 120,
  studyCard: {minHeight: 110, maxHeight: 156},
  progressRing: {
    small: {diameter: 108, fontSize: 28},
    medium: {diameter: 168, fontSize: 42},
    large: {diameter: 240, fontSize: 88},
  },
  rail: 94,
};

export const lineWidths = {thumbnail: 1.3, thin: 2.5, regular: 3, bold: 4.5};

export const opacities = {
  pressed: 0.65,
  disabled: 0.35,
  translucentCarriage: 0.45,
  /** From the newest line of a drawing backwards. */
  drawnLines: [1, 0.6, 0.5, 0.4, 0.3],
};

export const accentShadow = `0 4px 14px ${colors.accentGlow}`;

/** Android ignores a custom font that has a `fontWeight`, so each weight is a family. */
const fontFamilies = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const textVariants = {
  caption: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20},
  /** A letter or a number in a shape of fixed size. It ignores the system's font size. */
  symbol: {fontFamily: fontFamilies.extraBold, fontSize: 14, lineHeight: 18},
  body: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22},
  strong: {fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22},
  markers: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 1,
  },
  heading: {fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24},
  title: {fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 30},
  display: {fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 38},
};
