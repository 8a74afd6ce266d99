import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  getPlaybackDistance,
  listGaitSummaries,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {listParts} from '../steps/parts';
import {redrawParts} from './redrawParts';

const WALK_HALT_TROT = [
  {letters: 'MC', gait: 'walk'},
  {letters: 'C', gait: 'halt'},
  {letters: 'CH', gait: 'workingTrot'},
];

function redrawOutline(outline, letters) {
  const [step] = buildSteps([outline]);
  const drawnParts = listParts(buildDrawing([letters]).steps);
  return [{...step, parts: redrawParts(step.parts, drawnParts, 'large')}];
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
