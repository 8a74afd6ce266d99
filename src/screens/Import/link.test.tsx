import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildShareLink} from 'domain/sharing/shareCode';

import {buildDressageTest} from '../../../test/support/builders';
import {
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import {
  completeSignIn,
  createSignedInServices,
  insertShare,
  openLink,
  renderImport,
} from '../../../test/support/sharing';

const SHARED_TEST = buildDressageTest();

let services;
let link;

function launchFromLink(tests = []) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  return renderApp({services, tests});
}

beforeEach(async () => {
  services = await createSignedInServices();
  link = buildShareLink(insertShare(services, SHARED_TEST));
});

describe('a link that starts the app', () => {
  it('opens the preview', async () => {
    await launchFromLink();

    expect(screen.getByText('Import test')).toBeOnTheScreen();
  });

  it('imports under a unique name while the list is still loading', async () => {
    jest
      .spyOn(services.keyValueStore, 'getAllKeys')
      .mockReturnValueOnce(new Promise(() => {}));
    await launchFromLink([SHARED_TEST]);

    await pressControl('Import test');

    expect(screen.getByText('Level 1 Test A (2)')).toBeOnTheScreen();
  });

  it('keeps the preview when the list cannot be loaded', async () => {
    jest
      .spyOn(services.keyValueStore, 'getAllKeys')
      .mockRejectedValue(new Error('read failed'));
    await launchFromLink();

    await pressControl('Import test');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be loaded/);
    expect(screen.getByText('Import test')).toBeOnTheScreen();
  });
});

describe('a link that arrives while Import is open', () => {
  beforeEach(() => renderImport(services));

  it('opens the preview', async () => {
    await openLink(link);

    expect(screen.getByText('Import test')).toBeOnTheScreen();
  });

  it('opens the preview a second time', async () => {
    await openLink(link);
    await pressControl('Back');

    await openLink(link);

    expect(screen.getByText('Import test')).toBeOnTheScreen();
  });

  it('keeps a partly typed code', async () => {
    await typeText('Share code', 'K7M');

    await openLink(link);
    await pressControl('Import test');
    await pressControl('Back');

    expect(screen.getByLabelText('Share code')).toHaveDisplayValue('K7M');
  });
});

describe("a link that arrives during Import's sign-in", () => {
  beforeEach(async () => {
    services.shareApi.expireSessions();
    await launchFromLink();
  });

  it('keeps the typed email', async () => {
    await typeText('Email address', 'driver@');

    await openLink(link);

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
      'driver@',
    );
  });

  it('adds no second Import screen', async () => {
    await openLink(link);
    await completeSignIn();

    await pressControl('Import test');
    await pressControl('Back');

    expect(screen.getByRole('button', {name: 'New test'})).toBeOnTheScreen();
  });

  it("replaces the earlier link's test", async () => {
    const code = insertShare(services, buildDressageTest({name: 'Novice'}));

    await openLink(buildShareLink(code));
    await completeSignIn();

    expect(screen.getByText('Novice')).toBeOnTheScreen();
  });
});

describe('a link that arrives over unsaved work', () => {
  beforeEach(async () => {
    await renderApp({services});
    await pressControl('New test');
    await typeText('Name', 'Unsaved name');
  });

  it('keeps the work', async () => {
    await openLink(link);
    await pressControl('Import test');
    await pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved name');
  });

  it('hides a dialog that would cover the preview', async () => {
    await pressControl('Back');
    const dialogTitle = screen.getByText('Discard your changes?');

    await openLink(link);

    expect(dialogTitle).not.toBeOnTheScreen();
  });
});
