import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {CUE_NAMES, type CueName, type Cues} from './cues';
import {styles} from './styles';

interface Props {
  cues: Cues;
  onToggle(name: CueName): void;
}

export function CueSwitches({cues, onToggle}: Props): ReactElement {
  return (
    <View style={[layoutStyles.wrappingRow, styles.cueSwitches]}>
      {CUE_NAMES.map(name => (
        <Chip
          key={name}
          role="switch"
          label={translate(`study.review.switch.${name}`)}
          icon={cues[name] ? Eye : EyeOff}
          isChecked={cues[name]}
          onPress={() => onToggle(name)}
        />
      ))}
    </View>
  );
}
