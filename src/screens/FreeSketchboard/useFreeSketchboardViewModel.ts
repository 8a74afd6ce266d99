import {useState} from 'react';

import type {SketchboardOptions} from 'components/arena/Sketchboard/useSketchboard';
import {useToast} from 'components/layout/Toast';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {EMPTY_DRAWING} from 'domain/drawing/drawing';
import {mapDrawingToArena} from 'domain/drawing/mapDrawingToArena';
import type {Step} from 'domain/steps/types';
import {useDetailsForm, type DetailsForm} from 'hooks/useDetailsForm';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import {useShowNewTest} from 'hooks/useShowNewTest';
import {translate} from 'i18n';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {addTest} from 'store/testThunks';

const NO_STEPS: Step[] = [];

interface FreeSketchboardViewModel {
  /** Holds the sketch's arena size, and its name once it is saved. */
  form: DetailsForm;
  boardOptions: SketchboardOptions;
  leaveGuard: LeaveGuard;
  isNaming: boolean;
  changeArenaSize(arenaSize: ArenaSize): void;
  startNaming(): void;
  closeDialog(): void;
  saveAsTest(): void;
}

export function useFreeSketchboardViewModel(): FreeSketchboardViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showNewTest = useShowNewTest();
  const initialSpeed = useAppSelector(state => state.settings.playbackSpeed);
  const grouping = useAppSelector(state => state.settings.grouping);
  const form = useDetailsForm({name: '', arenaSize: 'large'});
  const [drawing, setDrawing] = useState({...EMPTY_DRAWING, grouping});
  const [isNaming, setIsNaming] = useState(false);
  const hasSteps = drawing.steps.length > 0;
  const leaveGuard = useLeaveGuard(hasSteps);

  return {
    form,
    boardOptions: {
      arenaSize: form.details.arenaSize,
      savedSteps: NO_STEPS,
      drawing,
      initialSpeed,
      onDrawingChange: setDrawing,
    },
    leaveGuard,
    isNaming,
    changeArenaSize: arenaSize => {
      setDrawing(mapDrawingToArena(drawing, form.details.arenaSize, arenaSize));
      form.changeDetails({arenaSize});
    },
    startNaming: () =>
      hasSteps
        ? setIsNaming(true)
        : showToast(translate('sketchboard.drawFirst')),
    closeDialog: () => {
      setIsNaming(false);
      leaveGuard.cancelLeave();
    },
    saveAsTest: () => {
      if (form.validate()) {
        setIsNaming(false);
        leaveGuard.allowLeave();
        showNewTest(dispatch(addTest(form.details, drawing)).id, [
          'TestSketchboard',
          'Split',
        ]);
      }
    },
  };
}
