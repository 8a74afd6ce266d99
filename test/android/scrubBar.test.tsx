import Slider from '@react-native-community/slider';
import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {pressControl, renderTestScreen} from '../support/renderApp';

it('stretches the native slider to the height of a touch target', async () => {
  await renderTestScreen(buildDressageTest(), 'Sketchboard');

  await pressControl('Animate', 'radio');

  expect(screen.UNSAFE_getByType(Slider).props.style).toEqual({height: 44, flexDirection: 'row'});
});
