import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {pressElement} from '../../../../test/support/renderApp';
import {ErrorBoundary} from './index';

it('renders its children again after Try again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  pressElement(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
