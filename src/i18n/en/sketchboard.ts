export const sketchboard = {
  mode: {title: 'Mode', draw: 'Draw', step: 'Step', animate: 'Animate'},
  redo: 'Redo',
  clear: 'Clear',
  cleared: 'Drawing cleared. Undo brings it back.',
  pen: 'Pen',
  hint: 'Draw the path with a finger. Pause or lift where a step ends.',
  tapHint: 'Drag your finger inside the arena to draw a line',
  drawingFull:
    'This drawing is full (%{limit} points). Save it as steps, then carry on.',
  pathEnd: 'The path ends at %{letter}',
  pausedAt: 'Paused at %{letter}',
  splitIntoSteps: 'Split into steps',
  drawFirst: 'Draw a path first',
  help: {
    title: 'How to draw',
    message:
      'Draw the test as you would drive it. Rest your finger for a moment, or lift it, where a step ends. Corners, circles and serpentines are found for you.\n\nUndo goes back to your last pause. Two fingers zoom and move the arena.',
  },
  noSteps: 'No steps yet. Draw the path, then split it into steps.',
  playback: {
    play: 'Play',
    pause: 'Pause',
    position: 'Position in the test',
    speed: 'Speed',
    empty: 'Draw or add a path first',
    drawingPart: 'Your drawing',
  },
  free: {
    title: 'Quick sketch',
    saveAsTest: 'Save as test',
    leaveTitle: 'Keep this sketch?',
    leaveMessage: 'A quick sketch is not saved unless you make it a test.',
    keepDrawing: 'Keep drawing',
  },
};
