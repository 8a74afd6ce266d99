import {ArenaSvg} from 'components/arena/Arena/ArenaSvg';

import {buildDressageTest} from '../../../test/support/builders';
import {pressControl, renderTestScreen} from '../../../test/support/renderApp';

jest.mock('components/arena/Arena/ArenaSvg', () => ({
  ArenaSvg: jest.fn(
    jest.requireActual('components/arena/Arena/ArenaSvg').ArenaSvg,
  ),
}));

it('redraws neither the arena nor the diagram of Test Detail when Next stores a viewed step', async () => {
  await renderTestScreen(buildDressageTest(), 'Start review');
  ArenaSvg.mockClear();

  await pressControl('Next');

  const testIds = ArenaSvg.mock.calls.map(([props]) => props.testID);
  expect(testIds).toContain('lines-current');
  expect(testIds).not.toContain('arena-ground');
  expect(testIds).not.toContain('lines-diagram');
});
