import {usePreventRemove} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {ArenaCanvas} from 'components/arena/ArenaCanvas';
import {DrawingFooter} from 'components/arena/DrawingTools/DrawingFooter';
import {DrawingRail} from 'components/arena/DrawingTools/DrawingRail';
import {useDrawingEditor} from 'components/arena/DrawingTools/useDrawingEditor';
import {Button} from 'components/controls/Button';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {useToast} from 'components/layout/Toast';
import {listStepParts, startStepDrawing} from 'domain/drawing/singleStep';
import {redrawParts} from 'domain/editing/redrawParts';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import {listParts} from 'domain/steps/parts';
import {resolveParts} from 'domain/steps/resolveParts';
import {resolveSteps, type ResolvedStep} from 'domain/steps/resolveSteps';
import type {Step, StepContext, StepPart} from 'domain/steps/types';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import {layoutStyles} from 'theme';

interface Props {
  title: string;
  context: StepContext;
  /** The step to redraw. It is shown faded, and gives the starting pen. */
  oldStep?: ResolvedStep;
  /** The parts have a `chosenGait` or a `lineStyle` only if the user changed the pen. */
  onDone(parts: StepPart[]): void;
  onClose(): void;
}

/** A full screen on which one step is drawn, in one stroke or several. */
export function DrawStepView({
  title,
  context,
  oldStep,
  onDone,
  onClose,
}: Props): ReactElement {
  const {arenaSize, previousSteps} = context;
  const showToast = useToast();
  const [startDrawing] = useState(() => startStepDrawing(context, oldStep));
  const [drawing, setDrawing] = useState(startDrawing);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const editor = useDrawingEditor(drawing, context, setDrawing);
  const step =
    drawing.steps.length > 0
      ? {...drawing.steps[0], parts: listParts(drawing.steps)}
      : undefined;
  const previousStepParts = resolveParts(
    listParts(previousSteps),
    arenaSize,
  ).slice(listParts(previousSteps.slice(0, -1)).length);
  usePreventRemove(true, () =>
    step ? setIsConfirmationOpen(true) : onClose(),
  );

  /** Resolves the step that Done would give, with what it keeps of `oldStep`. */
  function resolveResult({id, parts}: Step): ResolvedStep {
    const resultParts = oldStep
      ? redrawParts(
          oldStep.sections.map(section => section.part),
          listStepParts(drawing, startDrawing, context),
          arenaSize,
        )
      : parts;
    return resolveSteps(
      [{id, parts: resultParts}],
      arenaSize,
      previousSteps,
    )[0];
  }

  function finishDrawing(): void {
    const problem = step && findFirstStepProblem(step);
    if (!step) {
      showToast(translate('sketchboard.drawFirst'));
    } else if (problem) {
      showToast(formatStepProblem(problem));
    } else {
      onDone(listStepParts(drawing, startDrawing, context));
    }
  }

  return (
    <Screen>
      <Header title={title} />
      <View style={layoutStyles.fillRow}>
        <ArenaCanvas arenaSize={arenaSize} drawing={editor.canvas}>
          <LineLayer
            steps={[{parts: previousStepParts}, ...(oldStep ? [oldStep] : [])]}
            variant="background"
          />
        </ArenaCanvas>
        <DrawingRail editor={editor} hasPath={step !== undefined} />
      </View>
      <DrawingFooter
        editor={editor}
        step={step && resolveResult(step)}
        number={previousSteps.length + 1}
      />
      <Button
        variant="gradient"
        label={translate('common.done')}
        icon={Check}
        onPress={finishDrawing}
      />
      <DiscardChangesDialog
        leaveGuard={{
          isConfirmationOpen,
          cancelLeave: () => setIsConfirmationOpen(false),
          confirmLeave: onClose,
        }}
      />
    </Screen>
  );
}
