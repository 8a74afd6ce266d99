import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {memo, useCallback, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import {FigurePicker} from 'components/FigurePicker';
import {GaitPicker} from 'components/GaitPicker';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import type {Gait} from 'domain/dressageTest/types';
import {listFigures} from 'domain/figures/listFigures';
import {MAX_NOTES_LENGTH, MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import {translate} from 'i18n';

import {styles} from './styles';
import type {StepEditorViewModel} from './useStepEditorViewModel';

const MemoizedGaitPicker = memo(GaitPicker);

/** The step's figure, text, gait and notes. */
export function StepFields({
  viewModel: {form, pathChanges, fieldScroll},
}: {
  viewModel: StepEditorViewModel;
}): ReactElement {
  const {draft, step, context, changeDraft} = form;
  const isTextSuggested = draft.typedText === undefined;
  const allowsFigure = useMemo(
    () => listFigures(step.markers, context.arenaSize).length > 0,
    [step.markers, context.arenaSize],
  );
  const handleGaitChange = useCallback(
    (gait: Gait) => changeDraft({gait}),
    [changeDraft],
  );
  const restoreTextButton = (
    <IconButton
      label={translate('editor.step.restoreText')}
      icon={WandSparkles}
      onPress={() => changeDraft({typedText: undefined})}
    />
  );

  return (
    <>
      <View style={styles.figure}>
        {allowsFigure ? (
          <FigurePicker
            markers={step.markers}
            context={context}
            value={step.path?.figure}
            onChange={pathChanges.setFigure}
          />
        ) : (
          <Text variant="caption" color="secondaryText">
            {translate('editor.step.figureHint')}
          </Text>
        )}
      </View>
      <View onLayout={fieldScroll.handleTextLayout}>
        <TextField
          label={translate('steps.text')}
          isLabelInline
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          selectTextOnFocus={isTextSuggested}
          value={step.text}
          error={form.getError('text')}
          lengthLimit={MAX_STEP_TEXT_LENGTH}
          accessory={draft.typedText === '' && restoreTextButton}
          onChangeText={typedText => changeDraft({typedText})}
        />
      </View>
      <MemoizedGaitPicker
        isWrapped
        value={step.gait}
        onChange={handleGaitChange}
      />
      <TextField
        label={translate('editor.step.notes')}
        isLabelInline
        multiline
        value={step.notes ?? ''}
        error={form.getError('notes')}
        lengthLimit={MAX_NOTES_LENGTH}
        onChangeText={notes => changeDraft({notes})}
      />
    </>
  );
}
