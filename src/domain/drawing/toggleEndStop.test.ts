import {buildSteps} from '../../../test/support/builders';
import {listTexts} from '../../../test/support/describeSteps';
import {EMPTY_DRAWING} from './drawing';
import {toggleEndStop} from './toggleEndStop';

describe('Halt after the saved steps, with nothing drawn', () => {
  const context = {arenaSize: 'large', previousSteps: buildSteps(['AX'])};
  const {drawing} = toggleEndStop(EMPTY_DRAWING, 'halt', context);

  it('adds a step where they end', () => {
    expect(listTexts(drawing.steps)).toEqual(['Halt at X']);
  });

  it('removes that step on a second tap', () => {
    expect(toggleEndStop(drawing, 'halt', context).drawing.steps).toEqual([]);
  });
});
