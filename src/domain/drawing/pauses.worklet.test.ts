import {findPauseIndices, findRestIndices, isPausedAt} from './pauses.worklet';

/** Each entry is [y, timeMs] on the centre line. */
function buildSamples(...entries) {
  return entries.map(([y, timeMs]) => ({x: 20, y, timeMs}));
}

describe('isPausedAt', () => {
  it('becomes true 350 ms after the last sample', () => {
    const samples = buildSamples([0, 0], [5, 100]);

    expect(isPausedAt(samples, 449)).toBe(false);
    expect(isPausedAt(samples, 450)).toBe(true);
  });

  it('ignores the jitter of a resting finger', () => {
    expect(isPausedAt(buildSamples([5, 0], [5.3, 150], [4.9, 300]), 350)).toBe(
      true,
    );
  });

  it('is false for a finger that moves at 4 m/s', () => {
    expect(isPausedAt(buildSamples([0, 0], [0.8, 200], [1.6, 400]), 400)).toBe(
      false,
    );
  });

  it('is false for a finger that moves at 2 m/s at 3× zoom', () => {
    expect(
      isPausedAt(buildSamples([0, 0], [0.4, 200], [0.8, 400]), 400, 3),
    ).toBe(false);
  });

  it('is false for a finger that moves steadily at 0.5 m/s', () => {
    const entries = Array.from({length: 41}, (_, index) => [
      index * 0.1,
      index * 200,
    ]);

    expect(isPausedAt(buildSamples(...entries), 8190)).toBe(false);
  });

  it('is false without samples', () => {
    expect(isPausedAt([], 1000)).toBe(false);
  });
});

describe('findPauseIndices', () => {
  it('finds a pause that sends no samples', () => {
    expect(
      findPauseIndices(buildSamples([0, 0], [5, 100], [5.2, 700], [10, 800])),
    ).toEqual([1]);
  });

  it('reports a long rest with drift once', () => {
    expect(
      findPauseIndices(
        buildSamples([0, 0], [5, 100], [5.7, 700], [6.4, 1400], [10, 2100]),
      ),
    ).toEqual([1]);
  });

  it('excludes a rest at the start', () => {
    expect(
      findPauseIndices(buildSamples([0, 0], [0.2, 900], [5, 1000], [10, 1100])),
    ).toEqual([]);
  });

  it('excludes a rest at the end', () => {
    expect(
      findPauseIndices(buildSamples([0, 0], [5, 100], [5.2, 900])),
    ).toEqual([]);
  });
});

describe('findRestIndices', () => {
  it('includes a rest at the end', () => {
    expect(findRestIndices(buildSamples([0, 0], [5, 100], [5.2, 900]))).toEqual(
      [1],
    );
  });
});
