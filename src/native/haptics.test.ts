import {trigger} from 'react-native-haptic-feedback';

import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it('plays a tick as one light impact', () => {
  haptics.playTick();

  expect(trigger.mock.calls).toEqual([['impactLight']]);
});
