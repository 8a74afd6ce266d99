import {isPausedAt} from './pauses.worklet';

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
