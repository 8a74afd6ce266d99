import {buildShareLink} from 'domain/sharing/shareCode';

import {buildDressageTest} from '../../../test/support/builders';
import type {PreviewPage} from '../../browser/PreviewPage';
import {routeApiRequests} from '../../browser/routeApiRequests';
import {TEST_LOGIN} from '../../testLogin';
import type {Scene, SceneContext} from '../types';

type ScenePart = (preview: PreviewPage, context: SceneContext) => Promise<void>;

const CLUB_TEST = buildDressageTest({name: 'Club evening', arenaSize: 'small'});
const DRAFT_TEST = buildDressageTest({name: 'Championship', steps: []});

async function openShare(preview: PreviewPage, name: string): Promise<void> {
  await preview.openTest(name);
  await preview.tapControl('Share');
}

async function closeShare(preview: PreviewPage): Promise<void> {
  await preview.tapControl('Back');
  await preview.tapControl('Back');
}

const captureSignedOut: ScenePart = async (preview, {captureScreen}) => {
  await preview.tapControl('Settings');
  await captureScreen('settings-signed-out');
  await preview.tapControl('Back');
  await preview.tapControl('Import');
  await captureScreen('import-signed-out');
  await preview.tapControl('Back');
  await openShare(preview, DRAFT_TEST.name);
  await captureScreen('share-empty');
  await closeShare(preview);
};

const captureSignIn: ScenePart = async (
  preview,
  {captureScreen, captureWithKeyboard},
) => {
  await openShare(preview, CLUB_TEST.name);
  await preview.tapControl('Email me a code');
  await captureWithKeyboard('sign-in-error');
  await preview.tapControl('Back');
  await captureScreen('share-signed-out');
  await preview.tapControl('Sign in');
  await preview.fillField('Email address', TEST_LOGIN.email);
  await captureScreen('sign-in');
  await preview.tapControl('Email me a code');
  await preview.fillField('6-digit code', '135790');
  await captureScreen('sign-in-code-error');
  await preview.fillField('6-digit code', '246');
  await captureWithKeyboard('sign-in-code');
  await preview.fillField('6-digit code', TEST_LOGIN.signInCode);
  await preview.getControl('Create share code').waitFor();
  await closeShare(preview);
  await preview.tapControl('Settings');
  await captureScreen('settings-empty');
  await preview.tapControl('Back');
};

const captureShareAndImport: ScenePart = async (
  preview,
  {test, captureScreen, captureWithKeyboard},
) => {
  await openShare(preview, test.name);
  await captureScreen('share-start');
  await preview.tapControl('Create share code');
  const code = await preview.page.getByLabel(/^Share code /).innerText();
  await captureScreen('share');
  await preview.tapControl('Stop sharing');
  await captureScreen('share-stop');
  await preview.tapControl('Keep sharing');
  await closeShare(preview);

  await preview.tapControl('Import');
  await captureScreen('import');
  await preview.fillField('Share code', 'K7M2QX');
  await captureWithKeyboard('import');
  await preview.tapControl('Find test');
  await captureScreen('import-error');
  await preview.tapControl('Scan QR code');
  await captureScreen('import-scan');
  await preview.fillField('Text of the QR code', buildShareLink(code));
  await preview.page.keyboard.press('Enter');
  await captureScreen('import-preview');
  await preview.tapControl('Import test');
  await preview.tapControl('Back');
  await preview.tapControl('Import');
  await preview.fillField('Share code', code);
  await preview.tapControl('Find test');
  await captureScreen('import-again');
  await preview.tapControl('Back');
  await preview.tapControl('Back');
};

const captureChangedShare: ScenePart = async (preview, {captureScreen}) => {
  await openShare(preview, CLUB_TEST.name);
  await preview.tapControl('Create share code');
  await preview.tapControl('Back');
  await preview.tapControl('Test options');
  await preview.tapControl('Edit details');
  await preview.fillField('Level or notes (optional)', 'Novice');
  await preview.tapControl('Save');
  await preview.tapControl('Share');
  await captureScreen('share-changed');
  await preview.tapControl('Share the latest version');
  await captureScreen('share-replace');
  await preview.tapControl('Cancel');
  await closeShare(preview);
};

const captureSettings: ScenePart = async (preview, {captureScreen}) => {
  await preview.tapControl('Settings');
  await captureScreen('settings');
  await preview.tapControl('Delete account');
  await captureScreen('settings-delete');
  await preview.tapControl('Cancel');
  await preview.tapControl('Back');
};

const captureOffline: ScenePart = async (preview, {test, captureScreen}) => {
  // Unlike an aborted request, a captive portal's page leaves no error on the console.
  await routeApiRequests(preview.page, route =>
    route.fulfill({body: 'Captive portal'}),
  );
  await preview.tapControl('Settings');
  await captureScreen('settings-offline');
  await preview.tapControl('Back');
  await openShare(preview, test.name);
  await captureScreen('share-offline');
};

export const captureScene: Scene = async context => {
  const preview = await context.openPreview({
    tests: [context.test, CLUB_TEST, DRAFT_TEST],
  });
  await captureSignedOut(preview, context);
  await captureSignIn(preview, context);
  await captureShareAndImport(preview, context);
  await captureChangedShare(preview, context);
  await captureSettings(preview, context);
  await captureOffline(preview, context);

  const deniedPreview = await context.openPreview({path: '/?camera=denied'});
  await deniedPreview.tapControl('Import');
  await deniedPreview.tapControl('Scan QR code');
  await context.captureScreen('import-camera-denied');
};
