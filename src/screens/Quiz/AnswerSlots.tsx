import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import {clampNumber} from 'domain/geometry/point.worklet';
import {MAX_MARKERS_PER_STEP} from 'domain/limits';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';

import {styles} from './styles';

/** The number of full-height slots that can shrink to fit in one row on a small phone. */
const MAX_LARGE_SLOT_COUNT = 8;
const MAX_FONT_SCALE = 1.3;

interface Props {
  markerCount: number;
  given: string[];
}

/** One slot for each marker of the step, and one for each letter typed beyond them. */
export function AnswerSlots({markerCount, given}: Props): ReactElement {
  const slotCount = clampNumber(
    given.length,
    markerCount,
    MAX_MARKERS_PER_STEP,
  );
  const isSmall = slotCount > MAX_LARGE_SLOT_COUNT;
  const label = [
    translate('study.quiz.slots', {
      givenCount: given.length,
      total: markerCount,
    }),
    formatMarkers(given),
  ]
    .filter(Boolean)
    .join(': ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.slots, isSmall && styles.smallSlots]}>
      {Array.from({length: slotCount}, (_, index) => (
        <View
          key={index}
          testID="answer-slot"
          style={[
            styles.slot,
            isSmall && styles.smallSlot,
            index === given.length && styles.nextSlot,
            index >= markerCount && styles.extraSlot,
          ]}>
          <Text
            variant={isSmall ? 'symbol' : 'title'}
            color="highlight"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {given[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}
