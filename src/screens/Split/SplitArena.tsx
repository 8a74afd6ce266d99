import type {ReactElement, ReactNode} from 'react';

import {Arena} from 'components/arena/Arena';
import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {getStepLine} from 'domain/steps/stepPath';

import {styles} from './styles';
import type {SplitViewModel} from './useSplitViewModel';

const END_DOT_SIZE = 12;

interface Props {
  viewModel: SplitViewModel;
  hidesLetters?: boolean;
  children?: ReactNode;
}

/** The whole drawing faded, and the selected step highlighted with a dot at each end. */
export function SplitArena({
  viewModel: {steps, selectedIndex, stepContext},
  hidesLetters,
  children,
}: Props): ReactElement {
  const lines = steps.map(getStepLine);
  const {points} = lines[selectedIndex];
  return (
    <Arena arenaSize={stepContext.arenaSize} hidesLetters={hidesLetters}>
      <LineLayer lines={lines} variant="background" />
      <LineLayer lines={[lines[selectedIndex]]} variant="current" />
      {[...points.slice(0, 1), ...points.slice(-1)].map((point, index) => (
        <ArenaPin
          key={index}
          point={point}
          size={END_DOT_SIZE}
          style={styles.endDot}
        />
      ))}
      {children}
    </Arena>
  );
}
