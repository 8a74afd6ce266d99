import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {buildShareLink} from 'domain/sharing/shareCode';

import {buildDressageTest} from '../../../test/support/builders';
import {
  advanceTime,
  pressControl,
  typeText,
} from '../../../test/support/renderApp';
import {
  createSignedInServices,
  insertShare,
  openLink,
  renderImport,
  submitShareCode,
} from '../../../test/support/sharing';

let services;
let code;

function getScanner() {
  return screen.getByTestId('scanner', {includeHiddenElements: true});
}

/** Reports all of `texts` before React renders. */
async function scanTexts(...texts) {
  const scanner = getScanner();
  act(() => texts.forEach(text => fireEvent(scanner, 'scan', text)));
  await advanceTime();
}

beforeEach(async () => {
  services = await createSignedInServices();
  code = insertShare(services, buildDressageTest());
  await renderImport(services);
});

it('does not request the camera when the code is typed', async () => {
  await submitShareCode(code);

  expect(services.qrScanner.requestPermission).not.toHaveBeenCalled();
});

it('stops the camera when another screen covers it', async () => {
  await typeText('Share code', 'K7M');
  await pressControl('Scan QR code');

  await openLink(buildShareLink(code));

  expect(getScanner()).toHaveProp('isActive', false);
});

describe('with the camera permission', () => {
  beforeEach(() => pressControl('Scan QR code'));

  it('runs the camera', () => {
    expect(getScanner()).toHaveProp('isActive', true);
  });

  it('previews the scanned test', async () => {
    await scanTexts(buildShareLink(code));

    expect(screen.getByText('Level 1 Test A')).toBeOnTheScreen();
  });

  it('accepts only the first code', async () => {
    await scanTexts(buildShareLink('AAAAAA'), buildShareLink('BBBBBB'));

    expect(screen.getByLabelText('Share code')).toHaveDisplayValue('AAAAAA');
  });

  it('reports a foreign QR code and keeps scanning', async () => {
    await scanTexts('https://example.com/menu');

    expect(screen.getByText(/isn’t a Wheeltrack QR code/)).toBeOnTheScreen();
    expect(getScanner()).toHaveProp('isActive', true);
  });

  it('stops the camera in the background', () => {
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

    act(() => listener('background'));

    expect(getScanner()).toHaveProp('isActive', false);
  });

  it('reports a camera error beside the code field', () => {
    fireEvent(getScanner(), 'error');

    expect(screen.getByText(/camera couldn’t be started/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Share code')).toBeOnTheScreen();
  });
});

describe('without the camera permission', () => {
  beforeEach(async () => {
    services.qrScanner.requestPermission.mockResolvedValue(false);
    await pressControl('Scan QR code');
  });

  it('still accepts a typed code', async () => {
    await submitShareCode(code);

    expect(screen.getByText('Level 1 Test A')).toBeOnTheScreen();
  });

  it('links to the device settings', async () => {
    await pressControl('Open device settings');

    expect(services.qrScanner.openPermissionSettings).toHaveBeenCalled();
  });
});
