import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Dialog} from 'components/layout/Dialog';
import {Text} from 'components/layout/Text';
import {StepBadge} from 'components/steps/StepBadge';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {cardStyles, colors, layoutStyles, radius, sizes, spacing} from 'theme';

interface Props {
  steps: ResolvedStep[];
  stepIndex: number;
  onSelect(stepIndex: number): void;
}

function StepTiles({steps, stepIndex, onSelect}: Props): ReactElement {
  return (
    <View style={styles.tiles}>
      {steps.map((step, index) => (
        <Touchable
          key={step.id}
          aria-label={translate('steps.number', {number: index + 1})}
          aria-selected={index === stepIndex}
          onPress={() => onSelect(index)}
          style={[
            cardStyles.card,
            layoutStyles.row,
            styles.tile,
            index === stepIndex && cardStyles.selected,
          ]}>
          <StepBadge number={index + 1} color={step.color} />
          <Text
            variant="label"
            color="highlight"
            numberOfLines={1}
            style={layoutStyles.fill}>
            {formatMarkers(step.markers)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Says "8 of 16", and opens a dialog that jumps to any step. */
export function StepMenuButton({
  steps,
  stepIndex,
  onSelect,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const position = {number: stepIndex + 1, total: steps.length};
  const content = {
    title: translate('sketchboard.goToStep'),
    body: (
      <StepTiles
        steps={steps}
        stepIndex={stepIndex}
        onSelect={index => {
          setIsOpen(false);
          onSelect(index);
        }}
      />
    ),
  };
  return (
    <>
      <Touchable
        aria-label={translate('steps.position', position)}
        accessibilityHint={content.title}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Text variant="caption" color="secondaryText">
          {translate('sketchboard.position', position)}
        </Text>
        <ChevronDown size={sizes.smallIcon} color={colors.secondaryText} />
      </Touchable>
      <Dialog
        content={isOpen ? content : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  tile: {width: '48.5%', padding: spacing.sm, borderRadius: radius.control},
});
