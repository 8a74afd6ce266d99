import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {styles} from './styles';
import type {Cues} from './useReviewViewModel';

const SWITCHES = [
  {name: 'showsDrawingCue', label: translate('study.review.showDrawing')},
  {name: 'showsTextCue', label: translate('study.review.showText')},
] as const;

interface Props {
  cues: Cues;
  onToggle(name: keyof Cues): void;
}

export const CueSwitches = memo(({cues, onToggle}: Props): ReactElement => (
  <View style={[layoutStyles.wrappingRow, styles.cueSwitches]}>
    {SWITCHES.map(({name, label}) => (
      <Chip
        key={name}
        role="switch"
        label={label}
        icon={cues[name] ? Eye : EyeOff}
        isChecked={cues[name]}
        onPress={() => onToggle(name)}
      />
    ))}
  </View>
));
