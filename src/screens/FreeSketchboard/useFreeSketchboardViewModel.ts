import {useState} from 'react';

import type {SketchboardOptions} from 'components/arena/Sketchboard/useSketchboard';
import {useToast} from 'components/layout/Toast';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {mapStrokesToArena} from 'domain/drawing/strokes';
import type {Stroke} from 'domain/drawing/types';
import type {StepContent} from 'domain/dressageTest/types';
import {useDetailsForm, type DetailsForm} from 'hooks/useDetailsForm';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import {useShowNewTest} from 'hooks/useShowNewTest';
import {translate} from 'i18n';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {addTest} from 'store/testThunks';

const NO_STEPS: StepContent[] = [];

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
  const form = useDetailsForm({name: '', arenaSize: 'large'});
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isNaming, setIsNaming] = useState(false);
  const leaveGuard = useLeaveGuard(strokes.length > 0);

  return {
    form,
    boardOptions: {
      steps: NO_STEPS,
      strokes,
      initialMode: 'draw',
      initialSpeed,
      onStrokesChange: setStrokes,
    },
    leaveGuard,
    isNaming,
    changeArenaSize: arenaSize => {
      setStrokes(mapStrokesToArena(strokes, form.details.arenaSize, arenaSize));
      form.changeDetails({arenaSize});
    },
    startNaming: () =>
      strokes.length > 0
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
        showNewTest(dispatch(addTest(form.details, strokes)).id, [
          'TestSketchboard',
          'Split',
        ]);
      }
    },
  };
}
