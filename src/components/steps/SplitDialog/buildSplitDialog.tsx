import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import type {DialogContent} from 'components/layout/Dialog';
import type {SplitPoint} from 'domain/editing/splitStep';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

function formatSplitPoint({letter, stopKind}: SplitPoint): string {
  return translate(
    stopKind ? `steps.splitBefore.${stopKind}` : 'steps.splitAt',
    {letter},
  );
}

function numberRepeatedLabel(
  label: string,
  index: number,
  labels: string[],
): string {
  const number = labels
    .slice(0, index + 1)
    .filter(other => other === label).length;
  return labels.indexOf(label) === labels.lastIndexOf(label)
    ? label
    : translate('steps.splitAtRepeat', {label, number});
}

/** Offers each of a step's `splitPoints`. `onSplit` must close the dialog. */
export function buildSplitDialog(
  splitPoints: SplitPoint[],
  onSplit: (splitPoint: SplitPoint) => void,
): DialogContent {
  const labels = splitPoints.map(formatSplitPoint).map(numberRepeatedLabel);
  return {
    title: translate('steps.splitTitle'),
    message:
      labels.length === 0 ? translate('steps.noSplitLetters') : undefined,
    body: (
      <View style={layoutStyles.wrappingRow}>
        {labels.map((label, index) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onSplit(splitPoints[index])}
          />
        ))}
      </View>
    ),
  };
}
