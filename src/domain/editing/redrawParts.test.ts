import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  getPlaybackDistance,
  listGaitSummaries,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {drawStrokes, toggleHalt} from '../../../test/support/drawingActions';
import {listParts} from '../steps/parts';
import {redrawParts} from './redrawParts';

const WALK_HALT_TROT = [
  {letters: 'MC', gait: 'walk'},
  {letters: 'C', gait: 'halt'},
  {letters: 'CH', gait: 'workingTrot'},
];

function applyDrawing(outline, drawing) {
  const [step] = buildSteps([outline]);
  const drawnParts = listParts(drawing.steps);
  return [{...step, parts: redrawParts(step.parts, drawnParts, 'large')}];
}

function redrawOutline(outline, letters) {
  return applyDrawing(outline, buildDrawing([letters]));
}

describe('redrawing the same route', () => {
  it('keeps the text', () => {
    expect(listTexts(redrawOutline('HF', 'HXF'))).toEqual(['Change rein']);
  });

  it('keeps the letters', () => {
    expect(listMarkers(redrawOutline('HF', 'HXF'))).toEqual(['HF']);
  });

  it('keeps the gaits and the halt', () => {
    expect(listGaitSummaries(redrawOutline(WALK_HALT_TROT, 'MCH'))).toEqual([
      'Walk to C · Halt · Working trot',
    ]);
  });

  it('keeps the gaits when its halt is tapped again', () => {
    const drawing = drawStrokes(toggleHalt(buildDrawing(['MC'])), 'CH');

    expect(listGaitSummaries(applyDrawing(WALK_HALT_TROT, drawing))).toEqual([
      'Walk to C · Halt · Working trot',
    ]);
  });

  it('keeps the gaits and the halt when another is added at the end', () => {
    const drawing = toggleHalt(buildDrawing(['MCH']));

    expect(listGaitSummaries(applyDrawing(WALK_HALT_TROT, drawing))).toEqual([
      'Walk to C · Halt · Working trot · Halt',
    ]);
  });

  it('keeps the position of the halt', () => {
    expect(
      getPlaybackDistance(
        redrawOutline(WALK_HALT_TROT, 'MCH'),
        buildSteps([WALK_HALT_TROT]),
      ),
    ).toBeLessThan(0.5);
  });
});

describe('redrawing another route', () => {
  const steps = redrawOutline(
    [
      {letters: 'AX', gait: 'walk'},
      {letters: 'X', gait: 'halt'},
    ],
    'AG',
  );

  it('keeps the gait', () => {
    expect(listGaitSummaries(steps)).toEqual(['Walk · Halt']);
  });

  it('moves the halt to the new end', () => {
    expect(listTexts(steps)).toEqual(['Enter at A, halt at G']);
  });
});
