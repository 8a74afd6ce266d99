import Palette from 'lucide-react-native/icons/palette';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ColorPicker} from 'components/controls/ColorPicker';
import {DashPicker} from 'components/controls/DashPicker';
import {Dialog} from 'components/layout/Dialog';
import {RailAction} from 'components/steps/GaitRail/RailButton';
import type {LineStyle} from 'domain/path/types';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

interface Props {
  value: LineStyle;
  onChange(lineStyle: LineStyle): void;
}

/** The colours and the dashes, in one row where they fit. */
export function PenPicker({value, onChange}: Props): ReactElement {
  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <ColorPicker
        value={value.color}
        onChange={color => onChange({color, dash: value.dash})}
        style={styles.row}
      />
      <DashPicker
        value={value.dash}
        onChange={dash => onChange({color: value.color, dash})}
        style={styles.row}
      />
    </View>
  );
}

/** Opens a `PenPicker` in a dialog. */
export function PenButton(props: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const content = {
    title: translate('sketchboard.pen'),
    body: <PenPicker {...props} />,
    closeLabel: translate('common.done'),
  };
  return (
    <>
      <RailAction
        label={content.title}
        icon={Palette}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        content={isOpen ? content : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
});
