import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ColorPicker} from 'components/controls/ColorPicker';
import {DashPicker} from 'components/controls/DashPicker';
import type {LineStyle} from 'domain/path/types';
import {translate} from 'i18n';
import {useScreenClass} from 'theme';

import {FieldLabel} from './FieldLabel';
import {styles} from './styles';

interface Props extends LineStyle {
  onChange(changes: Partial<LineStyle>): void;
}

export const LineStyleFields = memo(
  ({onChange, ...lineStyle}: Props): ReactElement => {
    const {isTablet} = useScreenClass();
    return (
      <View>
        <FieldLabel text={translate('arena.color.title')} />
        <ColorPicker
          value={lineStyle.color}
          onChange={color => onChange({color})}
          style={[styles.swatches, !isTablet && styles.phoneSwatches]}
        />
        <FieldLabel text={translate('arena.dash.title')} />
        <DashPicker
          value={lineStyle.dash}
          onChange={dash => onChange({dash})}
          style={styles.swatches}
        />
      </View>
    );
  },
);
