export const study = {
  noSteps: {title: 'No steps yet', addStep: 'Add a step'},
  written: {
    title: 'Written view',
    noSteps: 'The steps that you write or draw appear here on one page.',
    export: 'Export as text',
    exportFailed: 'The text couldn’t be exported. Try again.',
    stepLine: '%{number}. %{markers} (%{gait})',
    notesPrefix: 'Note:',
  },
};
