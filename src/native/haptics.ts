import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from 'services/types';

export const haptics: Haptics = {
  playTick() {
    trigger('impactLight');
  },
};
