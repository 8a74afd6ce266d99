import {useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {DrawStepView} from 'components/arena/DrawStepView';
import {Button} from 'components/controls/Button';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {FormScreen} from 'components/layout/FormScreen';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {layoutStyles, useScreenClass} from 'theme';

import {FieldLabel} from './FieldLabel';
import {GaitControls} from './GaitControls';
import {PartBar} from './PartBar';
import {PathControls} from './PathControls';
import {StepArena} from './StepArena';
import {styles} from './styles';
import {TextFields} from './TextFields';
import {useStepEditorViewModel} from './useStepEditorViewModel';

export function StepEditorScreen(
  props: ScreenProps<'StepEditor'>,
): ReactElement {
  const {isTablet, isShort} = useScreenClass();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewModel = useStepEditorViewModel(props, fieldName =>
    fieldName === 'text' || fieldName === 'notes'
      ? scrollRef.current?.scrollToEnd()
      : scrollRef.current?.scrollTo({y: 0}),
  );
  const {form, setIsRedrawing} = viewModel;
  const title = translate('steps.number', {
    number: form.context.previousSteps.length + 1,
  });
  useAnnouncement(form.followsSave ? title : undefined);

  if (viewModel.isRedrawing) {
    return (
      <DrawStepView
        title={translate('editor.step.redraw')}
        context={form.context}
        oldStep={form.resolvedStep}
        onDone={viewModel.finishRedraw}
        onClose={() => setIsRedrawing(false)}
      />
    );
  }

  const phoneArenaStyle = isShort ? styles.shortArena : styles.arena;
  const arena = (
    <StepArena
      form={form}
      style={isTablet ? layoutStyles.fill : phoneArenaStyle}
    />
  );
  const footer = (
    <View style={layoutStyles.buttonRow}>
      <Button
        label={translate('editor.step.saveAndAddNext')}
        onPress={viewModel.saveAndAddNext}
        style={styles.footerButton}
      />
      <Button
        variant="primary"
        label={translate('common.save')}
        onPress={viewModel.saveAndClose}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <>
      <FormScreen
        title={title}
        isNarrow={false}
        mainPane={isTablet && arena}
        scrollRef={scrollRef}
        footer={footer}>
        <View style={layoutStyles.column}>
          <PartBar form={form} />
          <View style={styles.arenaRow}>
            {!isTablet && arena}
            <PathControls form={form} onRedraw={() => setIsRedrawing(true)} />
          </View>
          {isTablet && <FieldLabel text={translate('steps.gaitTitle')} />}
          <GaitControls partEditor={form.partEditor} />
          <TextFields form={form} />
        </View>
      </FormScreen>
      <DiscardChangesDialog leaveGuard={viewModel.leaveGuard} />
    </>
  );
}
