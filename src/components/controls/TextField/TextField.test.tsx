import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {DialogModal} from 'components/layout/Dialog/DialogModal';

import {TextField} from './index';

/** Returns the native input, with its commands mocked. */
function renderField(props, wrapper) {
  const ref = createRef();
  render(<TextField ref={ref} label="Text" value="Change rein" {...props} />, {
    wrapper,
  });
  return Object.assign(ref.current, {
    focus: jest.fn(),
    setSelection: jest.fn(),
  });
}

function tapField() {
  fireEvent(screen.getByLabelText('Text'), 'focus');
  jest.runOnlyPendingTimers();
}

describe('a tap on iOS', () => {
  it('selects the whole text with selectTextOnFocus', () => {
    const input = renderField({selectTextOnFocus: true});

    tapField();

    expect(input.setSelection).toHaveBeenCalledWith(0, 'Change rein'.length);
  });

  it('selects nothing without selectTextOnFocus', () => {
    const input = renderField();

    tapField();

    expect(input.setSelection).not.toHaveBeenCalled();
  });
});

describe('autoFocus', () => {
  it('is left to the native input outside a dialog', () => {
    renderField({autoFocus: true});

    expect(screen.getByLabelText('Text')).toHaveProp('autoFocus', true);
  });

  it('is disabled while a dialog opens', () => {
    renderField({autoFocus: true}, DialogModal);

    expect(screen.getByLabelText('Text')).toHaveProp('autoFocus', false);
  });

  it('focuses the field once its dialog is shown', () => {
    const input = renderField({autoFocus: true}, DialogModal);

    fireEvent(screen.root, 'show');

    expect(input.focus).toHaveBeenCalledTimes(1);
  });
});
