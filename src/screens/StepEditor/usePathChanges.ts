import {useState} from 'react';

import type {DialogAction, DialogContent} from 'components/layout/Dialog';
import type {Figure} from 'domain/figures/types';
import type {Point} from 'domain/geometry/point.worklet';
import {setStepMarkers, type StepDraft} from 'domain/steps/stepDraft';
import {translate} from 'i18n';

import type {StepForm} from './useStepForm';

export interface PathChanges {
  confirmation: DialogContent | undefined;
  closeConfirmation(): void;
  addMarker(letter: string): void;
  setMarkers(markers: string[]): void;
  setFigure(figure: Figure | undefined): void;
  restoreGeneratedPath(): void;
}

/** The changes that regenerate the step's path. Each asks before it replaces a drawn one. */
export function usePathChanges({
  draft,
  context,
  changeDraft,
}: StepForm): PathChanges {
  const [confirmation, setConfirmation] = useState<DialogContent>();
  // Once the user has kept a drawing, further marker changes keep it without asking.
  const [keptPoints, setKeptPoints] = useState<Point[]>();
  const drawnPoints = draft.drawnPath?.points;

  function buildReplaceAction(changes: Partial<StepDraft>): DialogAction {
    return {
      label: translate('editor.drawnPath.replace'),
      variant: 'destructive',
      onPress: () => changeDraft({...changes, drawnPath: undefined}),
    };
  }

  function confirmReplacement(changes: Partial<StepDraft>): void {
    setConfirmation({
      title: translate('editor.drawnPath.title'),
      message: translate('editor.drawnPath.replaceMessage'),
      actions: [buildReplaceAction(changes)],
      closeLabel: translate('editor.drawnPath.keep'),
    });
  }

  function setMarkers(markers: string[]): void {
    const nextDraft = setStepMarkers(draft, markers, context);
    if (!drawnPoints || drawnPoints === keptPoints) {
      changeDraft(nextDraft);
      return;
    }
    const keepAction: DialogAction = {
      label: translate('editor.drawnPath.keep'),
      onPress: () => {
        setKeptPoints(drawnPoints);
        changeDraft(nextDraft);
      },
    };
    setConfirmation({
      title: translate('editor.drawnPath.title'),
      message: translate('editor.drawnPath.markersMessage'),
      actions: [keepAction, buildReplaceAction({markers})],
    });
  }

  return {
    confirmation,
    closeConfirmation: () => setConfirmation(undefined),
    addMarker: letter => setMarkers([...draft.markers, letter]),
    setMarkers,
    setFigure: figure =>
      drawnPoints ? confirmReplacement({figure}) : changeDraft({figure}),
    restoreGeneratedPath: () => confirmReplacement({}),
  };
}
