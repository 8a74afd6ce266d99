export const split = {
  title: {one: '1 step found', other: '%{count} steps found'},
  save: {one: 'Save 1 step', other: 'Save %{count} steps'},
  saved: {one: '1 step saved', other: '%{count} steps saved'},
  tidy: 'Tidy',
  more: 'More corrections',
  correctMarkers: 'Correct markers',
  changeFigure: 'Change figure',
  addHalt: 'Add a halt after',
  addReinBack: 'Add a rein back after',
  remove: 'Remove step',
  tooManySteps:
    'A test can have at most %{limit} steps. Join or remove %{excessCount}, or go back and undo part of the drawing.',
  emptyTitle: 'No steps to save',
  tooShortMessage:
    'The drawing is too short. Draw a line from one letter to another.',
  allRemovedMessage: 'You removed every step of this drawing.',
  restart: 'Split it again',
  backToDrawing: 'Back to the drawing',
};
