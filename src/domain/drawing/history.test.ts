import {addStroke, buildDrawing} from '../../../test/support/builders';
import {
  buildCircle,
  LARGE_CONTEXT,
  listGaitSummaries,
  listLines,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {
  changeStep,
  chooseGait,
  drawStrokes,
  joinWithPrevious,
  setStepGait,
  toggleHalt,
  undoInputs,
} from '../../../test/support/drawingActions';
import {correctStepMarkers} from '../editing/correctMarkers';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {EMPTY_DRAWING} from './drawing';
import {drawSegment} from './drawSegment';
import {canUndo, clearDrawing, redoInput, undoInput} from './history';
import {getPen} from './pen';

function respellStep(drawing, stepIndex, letters) {
  return {
    ...drawing,
    steps: correctStepMarkers(drawing.steps, stepIndex, [...letters], 'large'),
  };
}

describe('Undo', () => {
  it('removes a halt alone', () => {
    const drawing = buildDrawing(['AX']);

    expect(undoInputs(toggleHalt(drawing)).steps).toEqual(drawing.steps);
  });

  it('removes the line back to the last pause', () => {
    expect(
      listMarkers(undoInputs(addStroke(EMPTY_DRAWING, ['AX', 'XCMB'])).steps),
    ).toEqual(['AX']);
  });

  it('keeps the gait that was chosen for the removed stroke', () => {
    const drawing = drawStrokes(chooseGait(buildDrawing(['AX']), 'walk'), 'XC');

    expect(getPen(undoInputs(drawing), LARGE_CONTEXT).gait).toBe('walk');
  });

  it('keeps the text and the letters of a join when half of it is removed', () => {
    const joined = joinWithPrevious(
      respellStep(buildDrawing(['MXK', 'KAF']), 0, 'MK'),
      1,
    );

    const {steps} = undoInputs(changeStep(joined, 0, {typedText: 'Lengthen'}));

    expect([listTexts(steps), listMarkers(steps)]).toEqual([
      ['Lengthen'],
      ['MK'],
    ]);
  });
});

describe('a circle with a hesitation', () => {
  const points = buildMarkerPath(
    ['B'],
    'large',
    buildCircle('B', 'right', 30).figure,
  );
  const drawing = [
    {points: points.slice(0, 30), startsStroke: true},
    {points: points.slice(29), startsStroke: false},
  ].reduce(
    (result, segment) => drawSegment(result, segment, LARGE_CONTEXT).drawing,
    EMPTY_DRAWING,
  );
  const undone = undoInput(drawing, LARGE_CONTEXT);

  it('is undone back to the hesitation', () => {
    expect(listLines(undone.drawing.steps).flat().at(-1)).toEqual(points[29]);
  });

  it('is restored by Redo', () => {
    expect(redoInput(undone.drawing, undone.redoEntry)).toEqual(drawing);
  });

  it('cannot be redone after its first piece is removed', () => {
    expect(
      redoInput({...undone.drawing, steps: []}, undone.redoEntry),
    ).toBeUndefined();
  });
});

describe('after a named step is undone', () => {
  const named = changeStep(
    setStepGait(
      respellStep(buildDrawing(['HCM', 'MXK']), 1, 'MK'),
      1,
      'extendedTrot',
    ),
    1,
    {
      typedText: 'Lengthen',
    },
  );
  const {drawing, redoEntry} = undoInput(named, LARGE_CONTEXT);

  function describeLastStep({steps}) {
    return [listMarkers, listTexts, listGaitSummaries].map(listValues =>
      listValues(steps).at(-1),
    );
  }

  it('Redo keeps a correction made to another step since', () => {
    const corrected = changeStep(drawing, 0, {typedText: 'Bend'});

    expect(listTexts(redoInput(corrected, redoEntry).steps)).toEqual([
      'Bend',
      'Lengthen',
    ]);
  });

  it('drawing it again after an inserted circle restores its letters, text and gait', () => {
    const redrawn = drawStrokes(drawing, buildCircle('M', 'right', 20), 'MXK');

    expect(describeLastStep(redrawn)).toEqual([
      'MK',
      'Lengthen',
      'Extended trot',
    ]);
  });

  it('drawing it again keeps a gait chosen since', () => {
    expect(
      describeLastStep(drawStrokes(chooseGait(drawing, 'walk'), 'MXK')),
    ).toEqual(['MK', 'Lengthen', 'Walk']);
  });

  it('drawing another route restores nothing', () => {
    expect(describeLastStep(drawStrokes(drawing, 'MBF'))).toEqual([
      'MBF',
      'Follow the track',
      'Working trot',
    ]);
  });
});

it('restores a named join when its route is drawn again', () => {
  const joined = changeStep(
    joinWithPrevious(buildDrawing(['MXK', 'KAF']), 1),
    0,
    {typedText: 'Lengthen'},
  );

  expect(
    listTexts(drawStrokes(undoInputs(joined, 2), 'MXK', 'KAF').steps),
  ).toEqual(['Lengthen']);
});

it('restores the texts of a repeated route in driving order', () => {
  const drawn = buildDrawing(['KXM', 'MCHEK', 'KXM']);
  const named = changeStep(changeStep(drawn, 0, {typedText: 'First'}), 3, {
    typedText: 'Second',
  });

  const {steps} = drawStrokes(undoInputs(named, 3), 'KXM', 'MCHEK', 'KXM');

  expect(listTexts(steps)).toEqual(listTexts(named.steps));
});

describe('after part of a step is undone', () => {
  const halted = toggleHalt(buildDrawing(['AX']));
  const joined = joinWithPrevious(buildDrawing(['AX', 'XB']), 1);

  it.each([
    ['halt', halted],
    ['second half', joined],
  ])(
    'text typed since its %s was undone is restored with the rest',
    (_name, drawing) => {
      const named = changeStep(undoInputs(drawing), 0, {typedText: 'Salute'});

      const {steps} = drawStrokes(undoInputs(named), 'AX');

      expect(listTexts(steps)).toEqual(['Salute']);
    },
  );

  it('a later step on the same route does not get its text', () => {
    const named = changeStep(halted, 0, {typedText: 'Enter and salute'});

    const {steps} = drawStrokes(undoInputs(named), 'XBFA', 'AX');

    expect(listTexts(steps).at(-1)).toBe('Down the centre line');
  });

  it('Redo adds no halt at a letter where the step no longer ends', () => {
    const {drawing, redoEntry} = undoInput(halted, LARGE_CONTEXT);

    expect(redoInput(respellStep(drawing, 0, 'AG'), redoEntry)).toBeUndefined();
  });
});

describe('Clear', () => {
  const drawing = buildDrawing(['AX', 'XC']);

  it('can be undone', () => {
    expect(undoInputs(clearDrawing(drawing))).toEqual(drawing);
  });

  it('cannot be undone once something new is drawn', () => {
    expect(canUndo(undoInputs(drawStrokes(clearDrawing(drawing), 'KXM')))).toBe(
      false,
    );
  });
});
