import fc from 'fast-check';

import {buildSnapshot} from '../../../test/contract/buildSnapshot';
import {ARENA_LAYOUTS, ARENA_SIZES} from '../arena/arenaLayout';
import {listFigures} from '../figures/listFigures';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {snapshotSchema} from './snapshotSchema';

function getFirstIssue(snapshot) {
  return snapshotSchema.safeParse(snapshot).error?.issues[0];
}

describe('a valid snapshot', () => {
  it.each([
    ['steps with paths', buildSnapshot()],
    ['no steps', buildSnapshot({stepCount: 0})],
    [
      'steps without paths',
      {...buildSnapshot({step: {pathId: undefined}}), paths: []},
    ],
  ])('is unchanged with %s', (_description, snapshot) => {
    expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
  });

  it('loses the private fields of the test', () => {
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
    ['paths.0.figure.kind', 'unknown', {path: {figure: {kind: 'spiral'}}}],
  ])('is reported when %s is %s', (field, _problem, options) => {
    expect(getFirstIssue(buildSnapshot(options)).path.join('.')).toBe(field);
  });

  it('is reported for a newer schemaVersion', () => {
    expect(getFirstIssue({...buildSnapshot(), schemaVersion: 2}).path).toEqual([
      'schemaVersion',
    ]);
  });

  it('never makes safeParse throw', () => {
    const figure = {kind: 'halfCircle', direction: 'left', diameterM: 40};
    const options = {test: {}, step: {markers: ['E', 'B']}, path: {figure}};
    const {test, steps, paths} = buildSnapshot(options);
    const records = {test, step: steps[0], path: paths[0]};

    const property = fc.property(fc.jsonValue(), value => {
      for (const [name, record] of Object.entries(records)) {
        for (const field of Object.keys(record)) {
          const snapshot = buildSnapshot({
            ...options,
            [name]: {...options[name], [field]: value},
          });
          expect(() => snapshotSchema.safeParse(snapshot)).not.toThrow();
        }
      }
    });

    fc.assert(property, {examples: [[[]], [''], [null], [[null]]]});
  });
});

describe('inconsistent fields', () => {
  it.each([
    ['step ids are not unique', {step: {id: 'step'}}],
    ['path ids are not unique', {path: {id: 'path'}}],
    ['steps.1.order is 1, expected 2', {step: {order: 1}}],
    ['steps.0.testId differs from test.id', {step: {testId: 'other'}}],
    ['steps.0.pathId matches no path', {step: {pathId: 'other'}}],
    [
      'steps.0.markers has a letter that is not in the small arena',
      {test: {arenaSize: 'small'}, step: {markers: ['V']}},
    ],
    [
      'paths.0.points has a point outside the small arena',
      {test: {arenaSize: 'small'}, path: {points: [{x: 20, y: 80.01}]}},
    ],
  ])('are reported as "%s"', (message, options) => {
    expect(getFirstIssue(buildSnapshot(options)).message).toBe(message);
  });
});

describe('figures', () => {
  it.each([
    ['K', {kind: 'circle', direction: 'right', diameterM: 40}],
    ['AC', {kind: 'halfCircle', direction: 'left', diameterM: 20}],
    ['KH', {kind: 'serpentine', direction: 'left', loopCount: 3}],
    ['EB', {kind: 'deviation', depthM: 20}],
  ])(
    'rejects at %s the figure %j, which leaves the arena',
    (letters, figure) => {
      const snapshot = buildSnapshot({
        step: {markers: [...letters]},
        path: {figure},
      });

      expect(getFirstIssue(snapshot).message).toBe(
        `the ${figure.kind} at steps.0.markers leaves the large arena`,
      );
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
        ].map(figure =>
          buildSnapshot({
            test: {arenaSize},
            step: {markers},
            path: {figure, points: buildMarkerPath(markers, arenaSize, figure)},
          }),
        ),
      );

      expect(snapshots.filter(getFirstIssue)).toEqual([]);
    },
  );
});
