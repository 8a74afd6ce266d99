import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {StepLayers} from 'components/arena/StepLayers';
import {Panel} from 'components/layout/Panel';
import {ProgressRing} from 'components/layout/ProgressRing';
import {StudyCard} from 'components/steps/StudyCard';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {layoutStyles} from 'theme';

import {styles} from './styles';
import {TextCue} from './TextCue';
import type {Cues} from './useReviewViewModel';

const NUMBER_RING_SIZE = {diameter: 240, fontSize: 88};

interface Props {
  arenaSize: ArenaSize;
  steps: ResolvedStep[];
  stepIndex: number;
  cues: Cues;
  driveCount: number;
  onDrive(): void;
}

/** The cues that are switched on, or the step's number when both are off. */
export function StepCues({
  arenaSize,
  steps,
  stepIndex,
  cues,
  driveCount,
  onDrive,
}: Props): ReactElement {
  const step = steps[stepIndex];

  if (cues.showsDrawingCue) {
    return (
      <>
        <Arena arenaSize={arenaSize}>
          <StepLayers
            steps={steps}
            stepIndex={stepIndex}
            driveCount={driveCount}
          />
          <ArenaTapArea onTap={onDrive} />
        </Arena>
        {cues.showsTextCue && (
          <StudyCard contentKey={step.id}>
            <TextCue step={step} />
          </StudyCard>
        )}
      </>
    );
  }

  return (
    <Panel style={layoutStyles.fill}>
      <ScrollView
        key={step.id}
        indicatorStyle="white"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.centeredContent}>
        {cues.showsTextCue ? (
          <TextCue step={step} isLarge />
        ) : (
          <ProgressRing
            text={String(stepIndex + 1)}
            fraction={(stepIndex + 1) / steps.length}
            color="highlight"
            {...NUMBER_RING_SIZE}
          />
        )}
      </ScrollView>
    </Panel>
  );
}
