import Expand from 'lucide-react-native/icons/maximize-2';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {Touchable} from 'components/controls/Touchable';
import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {LineSpacer} from 'components/layout/LineSpacer';
import {Text} from 'components/layout/Text';
import {GaitSummary} from 'components/steps/GaitSummary';
import {StepBadge} from 'components/steps/StepBadge';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {formatStepText} from 'i18n/formatStep';
import {layoutStyles, sizes, useScreenClass} from 'theme';

interface Props {
  step: ResolvedStep;
  number: number;
  /** At the end of the first row. */
  children: ReactNode;
}

function StepMarkers({
  step,
  maxLines,
}: {
  step: ResolvedStep;
  maxLines?: number;
}): ReactElement {
  return (
    <Text variant="markers" color="highlight" numberOfLines={maxLines}>
      {formatMarkers(step.markers)}
    </Text>
  );
}

function StepDescription({step}: {step: ResolvedStep}): ReactElement {
  return (
    <>
      <Text variant="strong">{formatStepText(step)}</Text>
      <GaitSummary step={step} />
      {step.notes ? <Text color="secondaryText">{step.notes}</Text> : null}
    </>
  );
}

/** A step at a fixed height, so that the arena keeps its size. A longer text scrolls, and opens in a dialog. */
export function StepCaption({step, number, children}: Props): ReactElement {
  const lineCount = useScreenClass().isShort ? 2 : 3;
  const [dialog, setDialog] = useState<DialogContent>();
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const overflows =
    frameSize !== undefined && contentHeight > frameSize.height + 1;

  function showWholeStep(): void {
    setDialog({
      title: translate('steps.number', {number}),
      body: (
        <>
          <StepMarkers step={step} />
          <StepDescription step={step} />
        </>
      ),
      closeLabel: translate('common.close'),
    });
  }

  return (
    <View testID="step-caption">
      <View style={layoutStyles.row}>
        <Touchable
          aria-label={`${translate('steps.number', {number})}, ${formatMarkers(step.markers)}`}
          onPress={showWholeStep}
          style={[layoutStyles.row, styles.title]}>
          <StepBadge number={number} color={step.color} />
          <View style={layoutStyles.fill}>
            <StepMarkers step={step} maxLines={1} />
          </View>
        </Touchable>
        {children}
      </View>
      <View
        testID="step-text-frame"
        onLayout={handleFrameLayout}
        style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <LineSpacer lineCount={lineCount} />
          <ScrollView
            key={step.id}
            testID="step-text"
            persistentScrollbar
            indicatorStyle="white"
            alwaysBounceVertical={false}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={StyleSheet.absoluteFill}>
            <StepDescription step={step} />
          </ScrollView>
        </View>
        {overflows && (
          <IconButton
            label={translate('sketchboard.readStep')}
            icon={Expand}
            onPress={showWholeStep}
          />
        )}
      </View>
      <Dialog content={dialog} onClose={() => setDialog(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1, minHeight: sizes.touchTarget},
});
