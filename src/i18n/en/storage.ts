export const storage = {
  writeFailed:
    'Your latest changes are not saved yet. Free some space, then try again.',
  openFailed: 'This test can’t be opened',
  listFailed: 'Your tests can’t be loaded',
  problem: {
    corrupt: 'Its saved data is damaged. Nothing has been changed or deleted.',
    newerVersion: 'Update the app to open this test',
    readFailed: 'The device’s storage did not answer. Nothing has been lost.',
  },
  listNotice: {
    corrupt: {
      one: '1 test is damaged and can’t be shown.',
      other: '%{count} tests are damaged and can’t be shown.',
    },
    newerVersion: {
      one: 'Update the app to open 1 more test.',
      other: 'Update the app to open %{count} more tests.',
    },
  },
  drawingProblem: {
    title: 'Your unfinished drawing can’t be opened',
    corrupt:
      'It is damaged. Your saved steps are safe. A new drawing replaces it.',
    newerVersion:
      'Update the app to open it. Your saved steps are safe. A new drawing replaces it.',
    replace: 'Start a new drawing',
  },
  correctionsProblem: {
    title: 'Your drawing’s names and corrections can’t be opened',
    corrupt: 'They are damaged. Your lines and your saved steps are safe.',
    newerVersion:
      'Update the app to open them. Your lines and your saved steps are safe.',
    replace: 'Carry on without them',
  },
};
