import {Dimensions} from 'react-native';

import {SCREEN_SIZES} from '../../dev/browser/screenSizes';

/** Every test starts on a phone. Wrap a call in `act` to rotate a rendered app. */
export function setScreenSize(sizeName) {
  Dimensions.set({window: {...SCREEN_SIZES[sizeName], scale: 2, fontScale: 1}});
}
