import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import type {DialogContent} from './index';

function formatSplitLabel(letters: string[], passIndex: number): string {
  const letter = letters[passIndex];
  const number = letters
    .slice(0, passIndex + 1)
    .filter(other => other === letter).length;
  const isRepeated = letters.indexOf(letter) !== letters.lastIndexOf(letter);
  return translate(isRepeated ? 'steps.splitAtRepeat' : 'steps.splitAt', {
    letter,
    number,
  });
}

/** Asks at which of `letters`, from `listSplitLetters`, to split a step. `onSplit` must close the dialog. */
export function buildSplitLetterDialog(
  letters: string[],
  onSplit: (passIndex: number) => void,
): DialogContent {
  return {
    title: translate('steps.splitTitle'),
    message:
      letters.length === 0 ? translate('steps.noSplitLetters') : undefined,
    body: (
      <View style={layoutStyles.wrappingRow}>
        {letters.map((_letter, passIndex) => (
          <Chip
            key={passIndex}
            label={formatSplitLabel(letters, passIndex)}
            onPress={() => onSplit(passIndex)}
          />
        ))}
      </View>
    ),
  };
}
