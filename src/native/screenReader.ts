import {AccessibilityInfo} from 'react-native';

import type {ScreenReader} from 'services/types';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
