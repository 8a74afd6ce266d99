import {useDeferredValue, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Dialog} from 'components/layout/Dialog';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {FormScreen} from 'components/layout/FormScreen';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {layoutStyles, useScreenClass} from 'theme';

import {PathControls} from './PathControls';
import {RedrawView} from './RedrawView';
import {StepArena} from './StepArena';
import {StepFields} from './StepFields';
import {styles} from './styles';
import {useStepEditorViewModel} from './useStepEditorViewModel';

export function StepEditorScreen(
  props: ScreenProps<'StepEditor'>,
): ReactElement {
  const {isTablet, isShort} = useScreenClass();
  const [isRedrawing, setIsRedrawing] = useState(false);
  const viewModel = useStepEditorViewModel(props, isRedrawing);
  const {form, pathChanges} = viewModel;
  // The fields render after the first frame, so that the screen starts to open at once.
  const showsFields = useDeferredValue(true, false);
  const title = translate('steps.number', {number: form.stepIndex + 1});
  useAnnouncement(form.followsSave ? title : undefined);

  if (isRedrawing) {
    return <RedrawView form={form} onClose={() => setIsRedrawing(false)} />;
  }

  const phoneArenaStyle = isShort ? styles.shortArena : styles.arena;
  const arena = (
    <StepArena
      form={form}
      style={isTablet ? layoutStyles.fill : phoneArenaStyle}
      onPick={pathChanges.addMarker}
    />
  );
  const pathControls = showsFields && (
    <PathControls viewModel={viewModel} onRedraw={() => setIsRedrawing(true)} />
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
        scrollRef={viewModel.fieldScroll.scrollRef}
        footer={footer}>
        <View style={layoutStyles.column}>
          {isTablet ? (
            pathControls
          ) : (
            <View style={styles.arenaRow}>
              {arena}
              <View style={layoutStyles.fill}>{pathControls}</View>
            </View>
          )}
          {showsFields && <StepFields viewModel={viewModel} />}
        </View>
      </FormScreen>
      {pathChanges.confirmation ? (
        <Dialog
          content={pathChanges.confirmation}
          onClose={pathChanges.closeConfirmation}
        />
      ) : (
        <DiscardChangesDialog leaveGuard={viewModel.leaveGuard} />
      )}
    </>
  );
}
