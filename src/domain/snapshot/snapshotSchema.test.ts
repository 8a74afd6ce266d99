import fc from 'fast-check';

import {
  buildFormat1Snapshot,
  buildSnapshot,
} from '../../../test/contract/buildSnapshot';
import {ARENA_LAYOUTS, ARENA_SIZES} from '../arena/arenaLayout';
import {listFigures} from '../figures/listFigures';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {snapshotSchema} from './snapshotSchema';

function getFirstIssue(snapshot) {
  return snapshotSchema.safeParse(snapshot).error?.issues[0];
}

/** Returns the options for steps with one part for each of `overrides`. */
function buildPartOptions(...overrides) {
  const parts = overrides.map(fields => ({
    kind: 'travel',
    markers: ['X'],
    ...fields,
  }));
  return {step: {parts}};
}

function buildRange(startIndex, endIndex) {
  return {drawnRange: {startIndex, endIndex}};
}

describe('a valid snapshot', () => {
  it.each([
    ['steps with paths', buildSnapshot()],
    ['steps of format 1', buildFormat1Snapshot()],
    ['no steps', buildSnapshot({stepCount: 0})],
    [
      'steps without paths',
      {...buildSnapshot({step: {pathId: undefined}}), paths: []},
    ],
  ])('is unchanged with %s', (_description, snapshot) => {
    expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
  });

  it('strips the private fields of the test', () => {
    const test = {
      stage: 'learned',
      lastStudiedAt: '2026-03-03T07:00:00.000Z',
      importedFromCode: 'ABC234',
      lastScorePct: 80,
    };

    expect(snapshotSchema.parse(buildSnapshot({test}))).toEqual(
      buildSnapshot(),
    );
  });

  it('keeps only x and y of a point', () => {
    const snapshot = buildSnapshot({path: {points: [{x: 1, y: 2, timeMs: 3}]}});

    expect(snapshotSchema.parse(snapshot).paths[0].points).toEqual([
      {x: 1, y: 2},
    ]);
  });

  it.each([buildFormat1Snapshot, buildSnapshot])(
    'has its points rounded when it comes from %p',
    buildAnySnapshot => {
      const snapshot = buildAnySnapshot({
        path: {points: [{x: 1 / 3, y: 1e-7}]},
      });

      expect(snapshotSchema.parse(snapshot).paths[0].points).toEqual([
        {x: 0.33, y: 0},
      ]);
    },
  );

  it('strips the fields of a part that only a drawing has', () => {
    const snapshot = buildSnapshot(
      buildPartOptions({segmentStarts: [], drawnPoints: [], isCorrected: true}),
    );

    expect(snapshotSchema.parse(snapshot)).toEqual(
      buildSnapshot(buildPartOptions({})),
    );
  });
});

describe('an invalid field', () => {
  it.each([
    ['test.name', 'blank', {test: {name: '  '}}],
    ['test.name', 'too long', {test: {name: 'x'.repeat(81)}}],
    ['test.notes', 'too long', {test: {notes: 'x'.repeat(501)}}],
    ['test.arenaSize', 'unknown', {test: {arenaSize: 'medium'}}],
    ['test.updatedAt', 'not ISO 8601', {test: {updatedAt: 'yesterday'}}],
    ['steps', 'too long', {stepCount: 121}],
    ['steps.0.text', 'too long', {step: {text: 'x'.repeat(301)}}],
    ['steps.0.gait', 'unknown', {step: {gait: 'gallop'}}],
    ['steps.0.color', 'not #RRGGBB', {step: {color: 'red'}}],
    ['steps.0.markers', 'empty', {step: {markers: []}}],
    ['steps.0.markers', 'too long', {step: {markers: Array(21).fill('A')}}],
    ['paths.0.points', 'empty', {path: {points: []}}],
    [
      'paths.0.points',
      'too long',
      {path: {points: Array(501).fill({x: 1, y: 1})}},
    ],
    ['paths.0.points', 'not numeric', {path: {points: [{x: '1', y: 1}]}}],
    ['steps.0.parts', 'empty', buildPartOptions()],
    ['steps.0.parts', 'too long', buildPartOptions(...Array(21))],
    [
      'steps.0.parts.0.figure.kind',
      'unknown',
      buildPartOptions({figure: {kind: 'spiral'}}),
    ],
    ['steps.0.parts.0.endPoint', 'null', buildPartOptions({endPoint: null})],
  ])('is reported when %s is %s', (field, _problem, options) => {
    expect(getFirstIssue(buildSnapshot(options)).path.join('.')).toBe(field);
  });

  it('is reported for a newer schemaVersion', () => {
    expect(getFirstIssue({...buildSnapshot(), schemaVersion: 3}).path).toEqual([
      'schemaVersion',
    ]);
  });

  it.each([
    ['string', {test: {updatedAt: 'x'.repeat(1000)}}],
    ['array', {stepCount: 1, step: {parts: Array(1000).fill(null)}}],
  ])(
    'is checked no further when it is a %s that is too long',
    (_type, options) => {
      expect(
        snapshotSchema.safeParse(buildSnapshot(options)).error.issues,
      ).toHaveLength(1);
    },
  );

  it.each([buildFormat1Snapshot, buildSnapshot])(
    'never makes safeParse throw after %p',
    buildAnySnapshot => {
      const figure = {kind: 'halfCircle', direction: 'left', diameterM: 40};
      const options = {test: {}, step: {markers: ['E', 'B']}, path: {figure}};
      const {test, steps, paths} = buildAnySnapshot(options);
      const records = {test, step: steps[0], path: paths[0]};

      const property = fc.property(fc.jsonValue(), value => {
        for (const [name, record] of Object.entries(records)) {
          for (const field of Object.keys(record)) {
            const snapshot = buildAnySnapshot({
              ...options,
              [name]: {...options[name], [field]: value},
            });
            expect(() => snapshotSchema.safeParse(snapshot)).not.toThrow();
          }
        }
      });

      fc.assert(property, {seed: 9, examples: [[[]], [''], [null], [[null]]]});
    },
  );
});

describe('inconsistent fields', () => {
  it.each([
    ['step ids are not unique', {step: {id: 'step'}}],
    ['path ids are not unique', {path: {id: 'path'}}],
    ['steps.1.order is 1, expected 2', {step: {order: 1}}],
    ['steps.0.testId differs from test.id', {step: {testId: 'other'}}],
    ['steps.0.pathId matches no path', {step: {pathId: 'other'}}],
    [
      'steps.0 has a letter that is not in the small arena',
      {test: {arenaSize: 'small'}, step: {markers: ['V']}},
    ],
    [
      'paths.0.points has a point outside the small arena',
      {test: {arenaSize: 'small'}, path: {points: [{x: 20, y: 80.01}]}},
    ],
  ])('are reported as "%s"', (message, options) => {
    expect(getFirstIssue(buildSnapshot(options)).message).toBe(message);
    expect(getFirstIssue(buildFormat1Snapshot(options)).message).toBe(message);
  });
});

describe('parts', () => {
  it.each([
    ['an unknown letter', /letter/, buildPartOptions({markers: ['Z']})],
    [
      'an unknown typed letter',
      /letter/,
      buildPartOptions({typedMarkers: ['Z']}),
    ],
    [
      'an end outside the arena',
      /outside/,
      buildPartOptions({startPoint: {x: 41, y: 0}}),
    ],
    ['an empty range', /drawnRange/, buildPartOptions(buildRange(1, 1))],
    ['a negative range', /drawnRange/, buildPartOptions(buildRange(-1, 1))],
    [
      'a range beyond the path',
      /drawnRange/,
      buildPartOptions(buildRange(0, 3)),
    ],
    [
      'ranges that overlap',
      /drawnRange/,
      buildPartOptions(buildRange(0, 2), buildRange(1, 2)),
    ],
    [
      '21 markers in one step',
      /over 20 markers/,
      buildPartOptions(...Array(7).fill({markers: [...'KXM']})),
    ],
    [
      '243 of them in the test',
      /over 240 parts/,
      {stepCount: 81, ...buildPartOptions({}, {}, {})},
    ],
  ])('are rejected with %s', (_problem, pattern, options) => {
    expect(getFirstIssue(buildSnapshot(options)).message).toMatch(pattern);
  });
});

describe('figures', () => {
  /** Returns one snapshot of each format. */
  function buildFigureSnapshots(markers, figure, arenaSize) {
    const options = {
      test: {arenaSize},
      step: {markers, parts: [{kind: 'travel', markers, figure}]},
      path: {figure, points: buildMarkerPath(markers, arenaSize, figure)},
    };
    return [buildFormat1Snapshot(options), buildSnapshot(options)];
  }

  it.each([
    ['K', {kind: 'circle', direction: 'right', diameterM: 40}],
    ['AC', {kind: 'halfCircle', direction: 'left', diameterM: 20}],
    ['KH', {kind: 'serpentine', direction: 'left', loopCount: 3}],
    ['EB', {kind: 'deviation', depthM: 20}],
  ])(
    'rejects at %s the figure %j, which leaves the arena',
    (letters, figure) => {
      const snapshots = buildFigureSnapshots([...letters], figure, 'large');

      expect(
        snapshots.map(snapshot => getFirstIssue(snapshot).message),
      ).toEqual([
        'the figure at steps.0.markers leaves the large arena',
        'steps.0.parts has a figure that does not fit its markers in the large arena',
      ]);
    },
  );

  it.each(ARENA_SIZES)(
    'accepts every figure offered in the %s arena',
    arenaSize => {
      const letters = ARENA_LAYOUTS[arenaSize].markers.map(
        ({letter}) => letter,
      );
      const markerSequences = letters.flatMap(first => [
        [first],
        ...letters.map(second => [first, second]),
      ]);
      const snapshots = markerSequences.flatMap(markers =>
        [
          {kind: 'line'},
          {kind: 'track'},
          ...listFigures(markers, arenaSize),
        ].flatMap(figure => buildFigureSnapshots(markers, figure, arenaSize)),
      );

      expect(snapshots.filter(getFirstIssue)).toEqual([]);
    },
  );
});
