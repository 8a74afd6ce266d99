import {useToast} from 'components/layout/Toast';
import {findDrawingProblem, type Grouping} from 'domain/drawing/drawing';
import {findRegroupedIndex, regroupSteps} from 'domain/drawing/grouping';
import {setDrawingSteps} from 'domain/drawing/pen';
import {spliceDrawnSteps} from 'domain/drawing/spliceDrawnSteps';
import {correctStepMarkers} from 'domain/editing/correctMarkers';
import {replaceParts, setTravelFields} from 'domain/editing/editParts';
import {joinSteps, markAsOneStep} from 'domain/editing/joinSteps';
import {redrawParts} from 'domain/editing/redrawParts';
import {splitStep, type SplitPoint} from 'domain/editing/splitStep';
import {toggleStop} from 'domain/editing/stops';
import type {LineStyle} from 'domain/path/types';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import type {Section} from 'domain/steps/listSections';
import {countDrawnPoints, createStep, listParts} from 'domain/steps/parts';
import type {
  Step,
  StepContext,
  StepPart,
  StopKind,
  TravelGait,
} from 'domain/steps/types';
import {formatDrawingProblem, formatStepProblem} from 'i18n/format';

import type {Revision} from './useDrawingHistory';

/** Each acts on the selected step or its selected section. A boolean result is false when a limit refused it. */
export interface Corrections {
  setGrouping(grouping: Grouping): void;
  setGait(gait: TravelGait): void;
  setLineStyle(lineStyle: LineStyle | undefined): void;
  toggleStop(kind: StopKind): void;
  joinPrevious(): void;
  splitAt(splitPoint: SplitPoint): void;
  setMarkers(markers: string[]): boolean;
  replaceSection(section: Section, part: StepPart): void;
  redrawStep(drawnParts: StepPart[]): boolean;
  insertStep(drawnParts: StepPart[]): boolean;
  removeStep(): void;
}

/**
 * Names the limit that the change from `oldSteps` to `newSteps` exceeds. A drawing from format 1 can
 * start beyond a limit, so only growth counts. Text is ignored, since its field shows its own error.
 */
function findLimitMessage(
  oldSteps: Step[],
  newSteps: Step[],
): string | undefined {
  const [oldParts, newParts] = [listParts(oldSteps), listParts(newSteps)];
  const hasGrown =
    newParts.length > oldParts.length ||
    countDrawnPoints(newParts) > countDrawnPoints(oldParts);
  const drawingProblem = hasGrown && findDrawingProblem(newSteps);
  if (drawingProblem) {
    return formatDrawingProblem(drawingProblem);
  }
  const stepProblem = newSteps
    .filter(step => !oldSteps.includes(step))
    .map(({parts}) => findFirstStepProblem({parts}))
    .find(Boolean);
  return stepProblem && formatStepProblem(stepProblem);
}

export function useCorrections(
  {drawing, stepIndex}: Revision,
  selectedSection: Section | undefined,
  {arenaSize, previousSteps}: StepContext,
  applyChange: (change: Partial<Revision>) => void,
): Corrections {
  const showToast = useToast();
  const {steps} = drawing;

  /** Selects the whole step at `stepIndex`, unless `selection` differs. */
  function setSteps(newSteps: Step[], selection?: Partial<Revision>): boolean {
    const message = findLimitMessage(steps, newSteps);
    if (message) {
      showToast(message);
      return false;
    }
    applyChange({
      drawing: setDrawingSteps(drawing, newSteps),
      partIndex: undefined,
      ...selection,
    });
    return true;
  }

  function setParts(parts: StepPart[], section: Section | undefined): void {
    setSteps(steps.with(stepIndex, {...steps[stepIndex], parts}), {
      partIndex: section?.startIndex,
    });
  }

  function setFields(fields: Pick<StepPart, 'chosenGait' | 'lineStyle'>): void {
    const {parts} = steps[stepIndex];
    setParts(setTravelFields(parts, fields, selectedSection), selectedSection);
  }

  function spliceSteps(
    startIndex: number,
    removeCount: number,
    insertedSteps: Step[],
  ): boolean {
    const newSteps = spliceDrawnSteps(
      steps,
      startIndex,
      removeCount,
      insertedSteps,
      previousSteps,
    );
    return setSteps(newSteps, {
      stepIndex: Math.min(startIndex, newSteps.length - 1),
    });
  }

  return {
    setGrouping(grouping) {
      if (grouping !== drawing.grouping) {
        const newSteps = regroupSteps(steps, grouping);
        applyChange({
          drawing: {...drawing, grouping, steps: newSteps},
          stepIndex: findRegroupedIndex(steps, stepIndex, newSteps),
          partIndex: undefined,
        });
      }
    },
    setGait: chosenGait => setFields({chosenGait}),
    setLineStyle: lineStyle => setFields({lineStyle}),
    toggleStop(kind) {
      const parts = toggleStop(
        steps[stepIndex].parts,
        kind,
        selectedSection && selectedSection.endIndex - 1,
      );
      if (parts.length === 0) {
        spliceSteps(stepIndex, 1, []);
      } else {
        const removesSelection = selectedSection?.part.kind === kind;
        setParts(parts, removesSelection ? undefined : selectedSection);
      }
    },
    joinPrevious() {
      const joinedStep = joinSteps(steps[stepIndex - 1], steps[stepIndex]);
      const problem = findFirstStepProblem(joinedStep);
      if (problem) {
        showToast(formatStepProblem(problem));
      } else {
        setSteps(steps.toSpliced(stepIndex - 1, 2, joinedStep), {
          stepIndex: stepIndex - 1,
        });
      }
    },
    splitAt(splitPoint) {
      const pieces = splitStep(steps[stepIndex], splitPoint, arenaSize);
      setSteps(steps.toSpliced(stepIndex, 1, ...pieces));
    },
    setMarkers: markers =>
      setSteps(correctStepMarkers(steps, stepIndex, markers, arenaSize)),
    replaceSection: (section, part) =>
      setParts(replaceParts(steps[stepIndex].parts, section, part), section),
    redrawStep(drawnParts) {
      const step = steps[stepIndex];
      const parts = redrawParts(step.parts, drawnParts, arenaSize);
      return spliceSteps(stepIndex, 1, [{...step, parts}]);
    },
    insertStep: drawnParts =>
      spliceSteps(stepIndex + 1, 0, [
        createStep({parts: markAsOneStep(drawnParts)}),
      ]),
    removeStep: () => spliceSteps(stepIndex, 1, []),
  };
}
