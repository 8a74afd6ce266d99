import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {colors, sizes, spacing, useScreenClass} from 'theme';

import type {SketchboardState} from './useSketchboard';

/** "8 of 16". On a phone it opens the step list, which a tablet always shows. */
export function StepPosition({board}: {board: SketchboardState}): ReactElement {
  const {isTablet} = useScreenClass();
  const position = {number: board.stepIndex + 1, total: board.steps.length};
  const Chevron = board.isListOpen ? ChevronDown : ChevronUp;
  const label = (
    <Text variant="caption" color="secondaryText">
      {translate('sketchboard.position', position)}
    </Text>
  );
  return isTablet ? (
    label
  ) : (
    <Touchable
      aria-label={translate('steps.position', position)}
      aria-expanded={board.isListOpen}
      accessibilityHint={translate('sketchboard.goToStep')}
      onPress={board.toggleList}
      style={styles.button}>
      {label}
      <Chevron size={sizes.smallIcon} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
