import {render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {Screen} from './index';

it('keeps its content inside the safe area', () => {
  const metrics = {
    insets: {top: 47, right: 10, bottom: 34, left: 20},
    frame: {x: 0, y: 0, width: 390, height: 844},
  };

  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <Screen />
    </SafeAreaProvider>,
  );

  expect(screen.root).toHaveStyle({
    paddingTop: 47,
    paddingRight: 22,
    paddingBottom: 38,
    paddingLeft: 32,
  });
});
