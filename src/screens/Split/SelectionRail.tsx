import type {ReactElement} from 'react';

import {GaitRail} from 'components/steps/GaitRail';
import {hasStop} from 'domain/editing/stops';
import {TRAVEL_GAITS} from 'domain/steps/types';

import type {SplitViewModel} from './useSplitViewModel';

/** The gait and stops of the selected step or section. With several gaits, none is checked. */
export function SelectionRail({
  viewModel: {drawing, steps, stepIndex, section, setGait, toggleStop},
}: {
  viewModel: SplitViewModel;
}): ReactElement {
  const {parts} = drawing.steps[stepIndex];
  const lastPartIndex = section && section.endIndex - 1;
  const selectedParts = steps[stepIndex].parts.slice(
    section?.startIndex,
    section?.endIndex,
  );
  const gaits = TRAVEL_GAITS.filter(gait =>
    selectedParts.some(part => part.gait === gait),
  );
  return (
    <GaitRail
      gait={gaits.length === 1 ? gaits[0] : undefined}
      isGaitDisabled={gaits.length === 0}
      onGaitChange={setGait}
      stops={{
        halt: hasStop(parts, 'halt', lastPartIndex),
        reinBack: hasStop(parts, 'reinBack', lastPartIndex),
      }}
      onToggleStop={toggleStop}
    />
  );
}
