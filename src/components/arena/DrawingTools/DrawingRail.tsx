import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';

import {IconButton} from 'components/controls/IconButton';
import {GaitRail} from 'components/steps/GaitRail';
import {RailAction} from 'components/steps/GaitRail/RailButton';
import {PenButton} from 'components/steps/PenPicker';
import {canUndo} from 'domain/drawing/history';
import {hasEndStop} from 'domain/drawing/toggleEndStop';
import {translate} from 'i18n';
import {useScreenClass} from 'theme';

import type {DrawingEditor} from './useDrawingEditor';

interface Props {
  editor: DrawingEditor;
  /** Whether there is a path at whose end a halt or a rein back can be added. */
  hasPath: boolean;
}

/** On a tablet the pen is in the `DrawingFooter` instead. */
export function DrawingRail({editor, hasPath}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const {drawing, pen} = editor;
  return (
    <GaitRail
      gait={pen.gait}
      onGaitChange={editor.chooseGait}
      stops={{
        halt: hasEndStop(drawing, 'halt'),
        reinBack: hasEndStop(drawing, 'reinBack'),
      }}
      isStopDisabled={!hasPath}
      onToggleStop={editor.toggleStop}
      header={
        <>
          <IconButton
            label={translate('common.undo')}
            icon={Undo}
            isRepeatable
            isDisabled={!canUndo(drawing)}
            onPress={editor.undo}
          />
          <IconButton
            label={translate('sketchboard.redo')}
            icon={Redo}
            isRepeatable
            isDisabled={!editor.canRedo}
            onPress={editor.redo}
          />
        </>
      }
      footer={
        <>
          {!isTablet && (
            <PenButton
              value={pen.lineStyle}
              onChange={editor.chooseLineStyle}
            />
          )}
          <RailAction
            label={translate('sketchboard.clear')}
            icon={Trash}
            disabled={drawing.steps.length === 0}
            onPress={editor.clear}
          />
        </>
      }
    />
  );
}
