import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';

import {IconButton} from 'components/controls/IconButton';
import {TextField} from 'components/controls/TextField';
import {MAX_NOTES_LENGTH, MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import {hasTypedText} from 'domain/steps/parts';
import {translate} from 'i18n';
import {formatStepText} from 'i18n/formatStep';

import type {StepForm} from './useStepForm';

export function TextFields({form}: {form: StepForm}): ReactElement {
  const {step, resolvedStep, setTexts} = form;
  const suggestedText = resolvedStep ? formatStepText(resolvedStep) : '';
  const isSuggested = !hasTypedText(step);
  const restoreSuggestion = (): void => setTexts({typedText: undefined});

  return (
    <>
      <TextField
        label={translate('steps.text')}
        isLabelInline
        placeholder={suggestedText || translate('steps.text')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        selectTextOnFocus={isSuggested}
        value={step.typedText ?? suggestedText}
        error={form.getError('text')}
        lengthLimit={MAX_STEP_TEXT_LENGTH}
        accessory={
          !isSuggested && (
            <IconButton
              label={translate('editor.step.restoreText')}
              icon={WandSparkles}
              onPress={restoreSuggestion}
            />
          )
        }
        onChangeText={text =>
          setTexts({typedText: text === suggestedText ? undefined : text})
        }
        onBlur={isSuggested ? restoreSuggestion : undefined}
      />
      <TextField
        label={translate('editor.step.notes')}
        isLabelInline
        multiline
        value={step.notes ?? ''}
        error={form.getError('notes')}
        lengthLimit={MAX_NOTES_LENGTH}
        onChangeText={notes => setTexts({notes})}
      />
    </>
  );
}
