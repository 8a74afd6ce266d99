export const editor = {
  list: {
    title: 'Edit steps',
    addStep: 'Add step',
    emptyTitle: 'No steps yet',
    emptyMessage:
      'Add each movement from your test sheet by tapping its letters in the arena.',
    options: 'Options for step %{number}',
    insertAfter: 'Add a step after',
    drawAfter: 'Draw a step after',
    drawTitle: 'Draw step %{number}',
    redraw: 'Redraw',
    redrawTitle: 'Redraw step %{number}',
    moveUp: 'Move up',
    moveDown: 'Move down',
  },
  undo: {
    added: {one: 'Step %{number} added', other: '%{count} steps added'},
    changed: 'Step %{number} changed',
    redrawn: 'Step %{number} redrawn',
    moved: 'Moved to step %{number}',
    deleted: {one: 'Step %{number} deleted', other: '%{count} steps deleted'},
    joined: 'Steps %{first} and %{second} joined',
    split: 'Step %{number} split in two',
    stageReset: 'The test is no longer marked %{stage}',
  },
  step: {
    saveAndAddNext: 'Save and add next',
    addPart: 'Then',
    removePart: 'Remove part %{number}',
    notes: 'Notes (optional)',
    previousEnd: 'Step %{number} ended at %{letter}',
    partGap:
      'The line breaks off at %{endLetter} and goes on from %{startLetter}',
    restoreText: 'Use the suggested text',
    figureHint:
      'Tap one letter for a circle, or both ends of a half circle, serpentine or deviation.',
    redraw: 'Redraw path',
    useMarkerPath: 'Use marker path',
    useGaitPen: 'Use the gait’s pen',
  },
};
