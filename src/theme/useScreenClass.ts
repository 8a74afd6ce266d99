import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 960;
const SHORT_MAX_HEIGHT = 700;

interface ScreenClass {
  isTablet: boolean;
  /** A turned tablet, which shows the arena in landscape. */
  isWide: boolean;
  isShort: boolean;
}

export function useScreenClass(): ScreenClass {
  const {width, height} = useWindowDimensions();
  return {
    isTablet: width >= TABLET_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH && width > height,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}
