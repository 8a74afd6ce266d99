import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {memo, useCallback, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {TextField} from 'components/controls/TextField';
import {Text} from 'components/layout/Text';
import {FigurePicker} from 'components/steps/FigurePicker';
import {GaitPicker} from 'components/steps/GaitPicker';
import type {Gait} from 'domain/dressageTest/types';
import {allowsCurvedFigure} from 'domain/steps/chooseFigure';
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
  const {markers, gait} = step;
  const allowsFigure = useMemo(
    () => allowsCurvedFigure({markers, gait}, context.arenaSize),
    [markers, gait, context.arenaSize],
  );
  const handleGaitChange = useCallback(
    (newGait: Gait) => changeDraft({gait: newGait}),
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
          accessory={!isTextSuggested && restoreTextButton}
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
