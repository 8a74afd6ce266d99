export const editor = {
  list: {
    title: 'Edit steps',
    addStep: 'Add step',
    emptyTitle: 'No steps yet',
    emptyMessage:
      'Add each movement from your test sheet by tapping its letters in the arena.',
    options: 'Options for step %{number}',
    insertAfter: 'Insert after',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: 'Moved to step %{number}',
    deleted: {one: 'Step %{number} deleted', other: '%{count} steps deleted'},
    joined: 'Steps %{first} and %{second} joined',
    split: 'Step %{number} split in two',
    cannotJoin: 'Not joined. %{reason}.',
  },
  step: {
    saveAndAddNext: 'Save and add next',
    notes: 'Notes (optional)',
    previousEnd: 'Step %{number} ended at %{letter}',
    restoreText: 'Use the suggested text',
    figureHint:
      'Tap one letter for a circle, or both ends of a half circle, serpentine or deviation.',
    useMarkerPath: 'Use marker path',
  },
  drawnPath: {
    title: 'Replace the path you drew?',
    markersMessage:
      'You can keep your drawing with the new markers, or use the path through them.',
    replaceMessage: 'The step gets a path made from its markers instead.',
    keep: 'Keep my drawing',
    replace: 'Replace drawing',
  },
  redraw: {
    title: 'Redraw path',
    hint: 'Draw this step’s path with a finger.',
    empty: 'Nothing drawn yet',
    passes: 'Your path passes\n%{markers}',
    useMarkers: 'Use these markers',
    keepMarkers: 'Keep %{markers}',
  },
};
