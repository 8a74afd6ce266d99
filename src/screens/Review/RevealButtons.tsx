import Route from 'lucide-react-native/icons/route';
import Type from 'lucide-react-native/icons/type';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {colors, sizes} from 'theme';

import type {CueName} from './cues';
import {styles} from './styles';

const ICONS = {showsDrawingCue: Route, showsTextCue: Type};

interface Props {
  cueNames: CueName[];
  onReveal(name: CueName): void;
}

/** Fills its parent with one button for each of `cueNames`. */
export function RevealButtons({cueNames, onReveal}: Props): ReactElement {
  const hint = translate('study.review.revealHint');
  return (
    <View style={styles.revealButtons}>
      {cueNames.map((name, index) => {
        const Icon = ICONS[name];
        const label = translate(`study.review.reveal.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={label}
            accessibilityHint={hint}
            onPress={() => onReveal(name)}
            style={[styles.revealButton, index > 0 && styles.dividedButton]}>
            <Icon size={sizes.icon} color={colors.highlight} />
            <Text variant="strong" isCentered style={styles.revealLabel}>
              {label}
            </Text>
            <Text variant="caption" color="secondaryText" isCentered>
              {hint}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
