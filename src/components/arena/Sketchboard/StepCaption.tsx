import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {LineSpacer} from 'components/layout/LineSpacer';
import {Text} from 'components/layout/Text';
import {GaitSummary} from 'components/steps/GaitSummary';
import {StepBadge} from 'components/steps/StepBadge';
import {StudyCard} from 'components/steps/StudyCard';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {formatStepText} from 'i18n/formatStep';
import {layoutStyles, sizes} from 'theme';

/** One line of gaits and two of text. */
const LINE_COUNT = 3;

interface Props {
  step: ResolvedStep;
  number: number;
  /** At the end of the first row. */
  children: ReactNode;
}

/** A step at a fixed height, so that the arena keeps its size. A longer text scrolls, and opens in a dialog. */
export function StepCaption({step, number, children}: Props): ReactElement {
  const markers = formatMarkers(step.markers);
  return (
    <View key={step.id} testID="step-caption">
      <View style={[layoutStyles.row, styles.heading]}>
        <StepBadge number={number} color={step.color} />
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={layoutStyles.fill}>
          <Text variant="markers" color="highlight">
            {markers}
          </Text>
        </ScrollView>
        {children}
      </View>
      <View>
        <LineSpacer lineCount={LINE_COUNT} />
        <StudyCard
          isEmbedded
          dialogTitle={`${translate('steps.number', {number})}: ${markers}`}>
          <GaitSummary step={step} />
          <Text variant="strong">{formatStepText(step)}</Text>
          {step.notes !== undefined && (
            <Text variant="caption" color="secondaryText">
              {step.notes}
            </Text>
          )}
        </StudyCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: sizes.touchTarget},
});
