import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {StepLayers} from 'components/arena/StepLayers';
import {Panel} from 'components/layout/Panel';
import {ProgressRing} from 'components/layout/ProgressRing';
import {StepDescription} from 'components/steps/StepDescription';
import {StudyCard} from 'components/steps/StudyCard';
import {BottomFade} from 'components/steps/StudyCard/BottomFade';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {sizes, useScreenClass} from 'theme';

import {CUE_NAMES, type CueName, type Cues} from './cues';
import {LargeTextCue} from './LargeTextCue';
import {RevealButtons} from './RevealButtons';
import {styles} from './styles';

interface Props {
  arenaSize: ArenaSize;
  steps: ResolvedStep[];
  stepIndex: number;
  cues: Cues;
  driveCount: number;
  onDrive(): void;
  onReveal(name: CueName): void;
}

/** The visible cues, or the step's number when there is none, and a button for each hidden cue. */
export function StepCues({
  arenaSize,
  steps,
  stepIndex,
  cues,
  driveCount,
  onDrive,
  onReveal,
}: Props): ReactElement {
  const {isShort} = useScreenClass();
  const step = steps[stepIndex];
  const number = stepIndex + 1;
  const hiddenCueNames = CUE_NAMES.filter(name => !cues[name]);

  return (
    <>
      {cues.showsDrawingCue ? (
        <Arena arenaSize={arenaSize}>
          <StepLayers
            steps={steps}
            stepIndex={stepIndex}
            driveCount={driveCount}
          />
          <ArenaTapArea onTap={onDrive} />
        </Arena>
      ) : (
        <Panel style={styles.cuePanel}>
          <ScrollView
            key={step.id}
            persistentScrollbar
            indicatorStyle="white"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.centeredContent}>
            {cues.showsTextCue ? (
              <LargeTextCue step={step} />
            ) : (
              <ProgressRing
                text={String(number)}
                fraction={number / steps.length}
                color="highlight"
                {...sizes.progressRing[isShort ? 'medium' : 'large']}
              />
            )}
          </ScrollView>
          <BottomFade />
        </Panel>
      )}
      {hiddenCueNames.length > 0 ? (
        <StudyCard>
          <RevealButtons cueNames={hiddenCueNames} onReveal={onReveal} />
        </StudyCard>
      ) : (
        <StudyCard
          key={step.id}
          dialogTitle={translate('steps.number', {number})}>
          <StepDescription step={step} />
        </StudyCard>
      )}
    </>
  );
}
