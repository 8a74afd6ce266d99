import {usePreventRemove} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {ArenaCanvas} from 'components/arena/ArenaCanvas';
import {useStrokeHistory} from 'components/arena/Sketchboard/useStrokeHistory';
import {IconButton} from 'components/controls/IconButton';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {Header} from 'components/layout/Header';
import {Panel} from 'components/layout/Panel';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import type {Stroke} from 'domain/drawing/types';
import {simplifyPath} from 'domain/path/simplifyPath';
import {findPathMarkers} from 'domain/split/findPathMarkers';
import {findEndPose} from 'domain/steps/stepContext';
import {setDrawnPath} from 'domain/steps/stepDraft';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles} from 'theme';

import {MarkerOffer} from './MarkerOffer';
import {PreviousLine} from './PreviousLine';
import {styles} from './styles';
import type {StepForm} from './useStepForm';

interface Props {
  form: StepForm;
  onClose(): void;
}

/** A full-screen arena on which the step's path is drawn, in one stroke or several. */
export function RedrawView({form, onClose}: Props): ReactElement {
  const {draft, previousSteps, context} = form;
  const {color, dash} = draft;
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const history = useStrokeHistory(strokes, context.arenaSize, setStrokes);
  const lineStyle = useMemo(() => ({color, dash}), [color, dash]);
  const points = useMemo(
    () => simplifyPath(strokes.flatMap(stroke => stroke.points)),
    [strokes],
  );
  const pathMarkers = useMemo(
    () => findPathMarkers(points, context.arenaSize),
    [points, context.arenaSize],
  );
  const hasStrokes = strokes.length > 0;
  usePreventRemove(true, () =>
    hasStrokes ? setIsConfirmationOpen(true) : onClose(),
  );

  function finishDrawing(markers: string[]): void {
    form.changeDraft(setDrawnPath(draft, points, markers, context));
    onClose();
  }

  return (
    <Screen>
      <Header title={translate('editor.redraw.title')} />
      <ArenaCanvas
        arenaSize={context.arenaSize}
        drawing={{
          strokes,
          lineStyle,
          startPoint: findEndPose(context.previousSteps)?.point,
          hint: translate('editor.redraw.hint'),
          onStroke: history.addStroke,
        }}>
        <PreviousLine previousSteps={previousSteps} />
      </ArenaCanvas>
      <Panel style={styles.redrawPanel}>
        <View style={layoutStyles.row}>
          <Text
            variant="strong"
            color={hasStrokes ? 'highlight' : 'secondaryText'}
            style={layoutStyles.fill}>
            {hasStrokes
              ? translate('editor.redraw.passes', {
                  markers: formatMarkers(pathMarkers),
                })
              : translate('editor.redraw.empty')}
          </Text>
          <IconButton
            variant="outlined"
            label={translate('common.undo')}
            isRepeatable
            icon={Undo}
            isDisabled={!history.canUndo}
            onPress={history.undo}
          />
          <IconButton
            variant="outlined"
            label={translate('sketchboard.clear')}
            icon={Trash}
            isDisabled={!history.canClear}
            onPress={history.clear}
          />
        </View>
        <MarkerOffer
          stepMarkers={draft.markers}
          pathMarkers={pathMarkers}
          onChoose={finishDrawing}
        />
      </Panel>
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
