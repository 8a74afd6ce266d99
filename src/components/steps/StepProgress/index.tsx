import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {translate} from 'i18n';
import {colors, radius, sizes, spacing, type ColorName} from 'theme';

/** With more steps, a segment on a phone would be no wider than a dot. */
const MAX_SEPARATE_STEP_COUNT = 30;

interface Segment {
  color: ColorName;
  stepCount: number;
}

interface Props {
  /** One for each step. */
  stepColors: ColorName[];
  currentIndex: number;
}

function listSegments(
  stepColors: ColorName[],
  mergesEqualColors: boolean,
): Segment[] {
  const segments: Segment[] = [];
  for (const color of stepColors) {
    const lastSegment = segments.at(-1);
    if (mergesEqualColors && lastSegment?.color === color) {
      lastSegment.stepCount++;
    } else {
      segments.push({color, stepCount: 1});
    }
  }
  return segments;
}

/** One segment for each step, or one continuous bar for a long test. */
export function StepProgress({stepColors, currentIndex}: Props): ReactElement {
  const isContinuous = stepColors.length > MAX_SEPARATE_STEP_COUNT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('study.progress')}
      aria-valuemin={0}
      aria-valuemax={stepColors.length}
      aria-valuenow={currentIndex + 1}
      style={[styles.bar, !isContinuous && styles.separateBar]}>
      {listSegments(stepColors, isContinuous).map((segment, index) => (
        <View
          key={index}
          style={[
            !isContinuous && styles.separateSegment,
            {flex: segment.stepCount, backgroundColor: colors[segment.color]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.progressBarHeight,
    flexDirection: 'row',
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  separateBar: {gap: spacing.xs},
  separateSegment: {borderRadius: radius.round},
});
