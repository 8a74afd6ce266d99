import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {STAGES, type Stage} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {colors, radius, spacing} from 'theme';

/** One bar for each stage after draft, and the stage's name. */
export function StageIndicator({stage}: {stage: Stage}): ReactElement {
  const reachedColor = stage === 'learned' ? colors.success : colors.highlight;
  return (
    <View style={styles.indicator}>
      {STAGES.slice(1).map((barStage, barIndex) => (
        <View
          key={barStage}
          style={[
            styles.bar,
            barIndex < STAGES.indexOf(stage) && {backgroundColor: reachedColor},
          ]}
        />
      ))}
      <Text variant="label" style={styles.label}>
        {translate(`tests.stage.${stage}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  bar: {
    width: 22,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  label: {marginLeft: spacing.xs},
});
