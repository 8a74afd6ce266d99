import {screen} from '@testing-library/react-native';

import {buildDressageTest, buildLongTest} from '../../../test/support/builders';
import {
  pressControl,
  pressInDoubleTap,
  renderTestScreen,
} from '../../../test/support/renderApp';

const TEST_WITH_NOTES = buildDressageTest({
  notes: 'Novice',
  steps: [
    {letters: 'AX', gait: 'halt', text: 'Enter and halt', notes: 'Salute'},
    [
      {letters: 'FB', gait: 'walk'},
      {letters: 'B', gait: 'halt'},
      {letters: 'BM', gait: 'workingTrot'},
    ],
  ],
});

function getExportedText({shareSheet}) {
  return shareSheet.shareText.mock.calls[0][0].message;
}

it('shows the name, arena and notes of the test', async () => {
  await renderTestScreen(TEST_WITH_NOTES, 'Written view');

  expect(
    screen.getByRole('heading', {name: 'Level 1 Test A'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Large arena, 40 m × 100 m')).toBeOnTheScreen();
  expect(screen.getByText('Novice')).toBeOnTheScreen();
});

it('shows each step in order with its markers, text, gaits and notes', async () => {
  await renderTestScreen(TEST_WITH_NOTES, 'Written view');

  const rows = screen.getAllByLabelText(/^Step \d+, /);
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(
    ['1', 'A X', 'Enter and halt', 'Working trot', 'Halt', 'Salute'].join(''),
  );
  expect(rows[1]).toHaveTextContent(
    [
      '2',
      'F B M',
      'Follow the track, halt at B',
      'Walk to B',
      'Halt',
      'Working trot',
    ].join(''),
  );
});

it('exports the page as plain text', async () => {
  const services = await renderTestScreen(TEST_WITH_NOTES, 'Written view');

  await pressControl('Export as text');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith({
    title: 'Level 1 Test A',
    message: `Level 1 Test A
Large arena, 40 m × 100 m
Novice

1. A X (Working trot · Halt)
   Enter and halt
   Note: Salute

2. F B M (Walk to B · Halt · Working trot)
   Follow the track, halt at B`,
  });
});

it('exports the steps that the list has not rendered', async () => {
  const services = await renderTestScreen(buildLongTest(120), 'Written view');

  await pressControl('Export as text');

  expect(getExportedText(services).match(/^\d+\. /gm)).toHaveLength(120);
});

it('exports text that resembles a placeholder unchanged', async () => {
  const text = '100% %{gaitSummary} {{number}} $& <b>';
  const services = await renderTestScreen(
    buildDressageTest({steps: [{letters: 'AX', text, notes: text}]}),
    'Written view',
  );

  await pressControl('Export as text');

  expect(getExportedText(services)).toContain(`${text}\n   Note: ${text}`);
});

it('opens one share sheet on a double tap', async () => {
  const services = await renderTestScreen(TEST_WITH_NOTES, 'Written view');

  await pressInDoubleTap('Export as text');

  expect(services.shareSheet.shareText).toHaveBeenCalledTimes(1);
});

it('shows a message when the share sheet fails', async () => {
  const services = await renderTestScreen(TEST_WITH_NOTES, 'Written view');
  services.shareSheet.shareText.mockRejectedValue(new Error('No activity'));

  await pressControl('Export as text');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be exported/);
});

it('offers to add a step instead of an export when the test has no steps', async () => {
  await renderTestScreen(buildDressageTest({steps: []}), 'Written view');

  expect(screen.getByRole('button', {name: 'Add a step'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Export as text'})).toBeNull();
});
