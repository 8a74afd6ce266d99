import {screen} from '@testing-library/react-native';

import {buildDrawing, buildDressageTest} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';

it.each([
  ['without steps', []],
  ['with steps', ['AX']],
])('names the unfinished drawing of a test %s', async (_description, steps) => {
  const test = {...buildDressageTest({steps}), drawing: buildDrawing(['XC'])};

  await renderApp({tests: [test]});

  expect(screen.getByLabelText(/, Unfinished drawing, /)).toHaveTextContent(
    /Unfinished drawing/,
  );
});

it('does not truncate a name of 80 characters', async () => {
  const name = 'National championship '.repeat(4).slice(0, 80);

  await renderApp({tests: [buildDressageTest({name})]});

  expect(screen.getByText(name)).not.toHaveProp('numberOfLines');
});
