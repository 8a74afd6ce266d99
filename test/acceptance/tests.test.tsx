import {screen} from '@testing-library/react-native';

import {buildDressageTest, buildSamples} from '../support/builders';
import {drawStroke} from '../support/canvasTouches';
import {pressControl, renderTestScreen, restartApp} from '../support/renderApp';

describe('check 12: deleting a test with steps and a drawing', () => {
  let services;

  beforeEach(async () => {
    services = await renderTestScreen(buildDressageTest(), 'Sketchboard');
    await drawStroke(buildSamples(['BF']));
    await pressControl('Back');
    await pressControl('Test options');
    await pressControl('Delete');
    await pressControl('Delete test');
  });

  it('removes it from the list', () => {
    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });

  it('leaves none of its data after a restart', async () => {
    await restartApp(services);

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });
});
