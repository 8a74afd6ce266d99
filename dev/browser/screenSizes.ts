export const SCREEN_SIZES = {
  smallPhone: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tabletPortrait: {width: 820, height: 1180},
  tabletLandscape: {width: 1180, height: 820},
};
