import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {correctMarkers} from '../editing/correctMarkers';
import {listParts} from '../steps/parts';
import {resolveSteps} from '../steps/resolveSteps';
import {isSameRoute} from './isSameRoute';

function buildCircle(letters, diameterM) {
  return {letters, figure: {kind: 'circle', direction: 'left', diameterM}};
}

const DEVIATION = {letters: 'HK', figure: {kind: 'deviation', depthM: 10}};
const HALF_CIRCLE = {
  letters: 'BE',
  figure: {kind: 'halfCircle', direction: 'left', diameterM: 40},
};
const SERPENTINE = {
  letters: 'AC',
  figure: {kind: 'serpentine', direction: 'left', loopCount: 4},
};

function matchesParts(letters, parts, arenaSize = 'large') {
  const [step] = resolveSteps([{id: 'step', parts}], arenaSize);
  return isSameRoute([...letters], step, arenaSize);
}

function matchesOutline(letters, outline, arenaSize) {
  return matchesParts(letters, buildSteps([outline])[0].parts, arenaSize);
}

describe.each(['small', 'large'])('in the %s arena', arenaSize => {
  it.each([
    ['XCMFAK', 'omits a letter of the long side', 'XCMBFAK'],
    ['XGCMBFAK', 'adds a letter of the centre line', 'XCMBFAK'],
    ['KM', 'omits X on a diagonal', 'KXM'],
    ['HXF', 'adds X on a diagonal', 'HF'],
    ['BA', 'omits a corner letter', 'BFA'],
    [
      'FM',
      'omits the letter between two parts',
      ['FB', {letters: 'BM', gait: 'walk'}],
    ],
    [
      'MCCH',
      'repeats the letter of a circle',
      ['MC', buildCircle('C', 30), 'CH'],
    ],
    ['BXB', 'adds the far side of a 20 m circle', buildCircle('B', 20)],
    ['BEB', 'adds the far side of a 40 m circle', buildCircle('B', 40)],
    ['HEKAFB', 'adds the middle of a deviation', [DEVIATION, 'KAFB']],
  ])('accepts %s, which %s', (letters, _description, outline) => {
    expect(matchesOutline(letters, outline, arenaSize)).toBe(true);
  });

  it.each([
    ['', 'is empty', 'AX'],
    ['AXG', 'ends elsewhere', 'AX'],
    ['DX', 'starts elsewhere', 'AX'],
    ['MXK', 'is the reverse', 'KXM'],
    ['XK', 'names only the ends of a long route', 'XCMBFAK'],
    ['XCHEK', 'turns the other way', 'XCMBFAK'],
    ['XMBFAK', 'omits a turn', 'XCMBFAK'],
    ['XCMAK', 'omits a whole long side', 'XCMBFAK'],
    ['XCBMFAK', 'has two letters out of order', 'XCMBFAK'],
    ['KM', 'is the diagonal instead of the track', 'KEHCM'],
    ['KEHCM', 'is the track instead of the diagonal', 'KXM'],
    ['MH', 'crosses the arena instead of passing C', 'MCH'],
    ['BFA', 'is the track instead of a straight line', 'BA'],
    ['AXDX', 'goes back on itself', 'AX'],
    ['XCX', 'leaves a halt', {letters: 'X', gait: 'halt'}],
    ['FM', 'omits a circle', ['FB', buildCircle('B', 20), 'BM']],
    ['BEB', 'is a larger circle', buildCircle('B', 20)],
    ['BXE', 'is a line instead of a half circle', HALF_CIRCLE],
    ['AXC', 'is a line instead of a serpentine', SERPENTINE],
    ['HXK', 'is a deeper deviation', DEVIATION],
    ['HCMBFAK', 'is the track instead of a deviation', DEVIATION],
  ])('rejects "%s", which %s', (letters, _description, outline) => {
    expect(matchesOutline(letters, outline, arenaSize)).toBe(false);
  });
});

it('rejects the long diagonal for a short one between the same ends', () => {
  expect(matchesOutline('KXM', 'KVXRM')).toBe(false);
});

it.each([
  ['BIE', true],
  ['BLE', false],
])('determines the direction of a half circle from %s', (letters, expected) => {
  expect(matchesOutline(letters, HALF_CIRCLE)).toBe(expected);
});

describe('for a drawn step', () => {
  const parts = listParts(buildDrawing(['XCMBFAK']).steps);

  it('accepts other letters for its route', () => {
    expect(matchesParts('XCMFAK', parts)).toBe(true);
  });

  it('compares with the drawn route, not with the letters that the user gave it', () => {
    const respelledParts = correctMarkers(parts, [...'XCK'], 'large');

    expect(matchesParts('XCMBFAK', respelledParts)).toBe(true);
    expect(matchesParts('XGCK', respelledParts)).toBe(false);
  });
});
