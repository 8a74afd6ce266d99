import {fireEvent, screen} from '@testing-library/react-native';

import {buildDressageTest} from '../../../../test/support/builders';
import {
  advanceTime,
  pressControl,
  renderTestScreen,
} from '../../../../test/support/renderApp';

function getSlider() {
  return screen.getByLabelText('Position in the test');
}

describe('a drag from the start to the middle', () => {
  beforeEach(async () => {
    await renderTestScreen(buildDressageTest({steps: ['AC']}), 'Sketchboard');
    await pressControl('Animate', 'radio');
    fireEvent(getSlider(), 'slidingStart', 0);
    fireEvent(getSlider(), 'valueChange', 0.5);
    await advanceTime(100);
  });

  it('sends the native slider no value while the finger is down', () => {
    expect(getSlider().props.value).toBeUndefined();
  });

  it('leaves the thumb where the finger lifts', () => {
    fireEvent(getSlider(), 'valueChange', 0.501);
    fireEvent(getSlider(), 'slidingComplete', 0.501);

    expect(getSlider().props.value).toBeCloseTo(0.501, 5);
  });
});
