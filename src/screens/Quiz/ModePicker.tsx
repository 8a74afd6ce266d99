import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pointer from 'lucide-react-native/icons/pointer';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import type {QuizMode} from 'domain/study/types';
import {translate} from 'i18n';
import {cardStyles, colors, layoutStyles, sizes} from 'theme';

import {styles} from './styles';

const OPTIONS = [
  {mode: 'tap', Icon: Pointer},
  {mode: 'type', Icon: Keyboard},
] as const;

interface Props {
  value: QuizMode;
  onChange(mode: QuizMode): void;
}

export function ModePicker({value, onChange}: Props): ReactElement {
  const title = translate('study.quiz.mode.title');
  return (
    <View role="radiogroup" aria-label={title} style={layoutStyles.column}>
      <Text role="heading" variant="heading" style={styles.listHeading}>
        {title}
      </Text>
      {OPTIONS.map(({mode, Icon}) => {
        const isChecked = mode === value;
        const name = translate(`study.quiz.mode.${mode}.name`);
        const description = translate(`study.quiz.mode.${mode}.description`);
        const RadioIcon = isChecked ? CircleCheck : Circle;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={name}
            aria-checked={isChecked}
            accessibilityHint={description}
            onPress={() => onChange(mode)}
            style={[
              cardStyles.card,
              styles.modeCard,
              isChecked && cardStyles.selected,
            ]}>
            <View style={[layoutStyles.touchTarget, styles.modeIcon]}>
              <Icon size={sizes.icon} color={colors.highlight} />
            </View>
            <View style={layoutStyles.fill}>
              <Text variant="heading">{name}</Text>
              <Text variant="caption" color="secondaryText">
                {description}
              </Text>
            </View>
            <RadioIcon
              size={sizes.icon}
              color={isChecked ? colors.text : colors.secondaryText}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
