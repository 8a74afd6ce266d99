import {createContext, memo, useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';

import {StepCard, type StepCardProps} from './StepCard';
import {SwipeToDelete} from './SwipeToDelete';

/** Carries the card's props past `SwipeToDelete`, so that renumbering does not re-render its gesture. */
const CardContext = createContext<StepCardProps | undefined>(undefined);

const CARD = (
  <CardContext.Consumer>
    {cardProps => cardProps && <StepCard {...cardProps} />}
  </CardContext.Consumer>
);

interface Props extends StepCardProps {
  height: number;
  /** Such a row mounts in the background, after the delete or scroll that brought it near. */
  isBelowViewport: boolean;
}

export const StepRow = memo(
  ({height, isBelowViewport, ...cardProps}: Props): ReactElement => {
    const isMountPending = useDeferredValue(false, isBelowViewport);
    if (isMountPending && isBelowViewport) {
      return <View style={{height}} />;
    }
    return (
      <CardContext value={cardProps}>
        <SwipeToDelete
          height={height}
          stepId={cardProps.step.id}
          onDelete={cardProps.onDelete}>
          {CARD}
        </SwipeToDelete>
      </CardContext>
    );
  },
);
