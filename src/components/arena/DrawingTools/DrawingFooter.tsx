import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {LineSpacer} from 'components/layout/LineSpacer';
import {Text} from 'components/layout/Text';
import {PenPicker} from 'components/steps/PenPicker';
import {StepSummary} from 'components/steps/StepSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/formatStep';
import {layoutStyles, sizes, spacing, useScreenClass} from 'theme';

import type {DrawingEditor} from './useDrawingEditor';

interface Props {
  editor: DrawingEditor;
  /** The step just drawn. */
  step: ResolvedStep | undefined;
  number: number;
  /** A button after the caption. */
  action?: ReactNode;
}

/** The caption under a drawing, and a tablet's pen. Its height is fixed, so that the arena keeps its size. */
export function DrawingFooter({
  editor,
  step,
  number,
  action,
}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const letter = editor.canvas.lastPart?.markers.at(-1);
  useAnnouncement(step && formatStepLabel(step, number));

  return (
    <>
      {isTablet && (
        <PenPicker
          value={editor.pen.lineStyle}
          onChange={editor.chooseLineStyle}
        />
      )}
      <View testID="drawing-caption" style={styles.caption}>
        <LineSpacer lineCount={2} />
        {step ? (
          <StepSummary step={step} number={number} maxTextLines={1} />
        ) : (
          <Text
            color="secondaryText"
            isCentered
            numberOfLines={2}
            style={layoutStyles.fill}>
            {letter
              ? translate('sketchboard.drawFrom', {letter})
              : translate('sketchboard.hint')}
          </Text>
        )}
        {action}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
});
