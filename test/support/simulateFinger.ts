import fc from 'fast-check';

import type {Sample} from 'domain/stroke/types';

/** Two slow drifts and a tremor. Together they deviate by up to 1.5 m along each axis. */
const WAVES = [
  {amplitudeM: 0.9, periodMs: 1900},
  {amplitudeM: 0.45, periodMs: 700},
  {amplitudeM: 0.15, periodMs: 140},
];

/** Returns the exact `samples` as an imprecise finger draws them. An equal `seed` gives an equal result. */
export function simulateFinger(samples: Sample[], seed: number): Sample[] {
  const phases = fc
    .sample(fc.noBias(fc.nat(999)), {seed, numRuns: 2 * WAVES.length})
    .map(value => value / 1000);
  const getErrorM = (timeMs: number, axisIndex: number): number =>
    WAVES.reduce((errorM, {amplitudeM, periodMs}, index) => {
      const cycleCount = timeMs / periodMs + phases[2 * index + axisIndex];
      return errorM + amplitudeM * Math.sin(2 * Math.PI * cycleCount);
    }, 0);
  return samples.map(({x, y, timeMs}) => ({
    x: x + getErrorM(timeMs, 0),
    y: y + getErrorM(timeMs, 1),
    timeMs,
  }));
}
