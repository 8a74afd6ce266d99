import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ColorPicker, ColorSwatch} from 'components/controls/ColorPicker';
import {DashPicker, DashSample} from 'components/controls/DashPicker';
import {IconButton} from 'components/controls/IconButton';
import {Touchable} from 'components/controls/Touchable';
import {Dialog} from 'components/layout/Dialog';
import {Panel} from 'components/layout/Panel';
import type {LineStyle} from 'domain/path/types';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {colors, layoutStyles, sizes, spacing} from 'theme';

import type {StrokeHistory} from './useStrokeHistory';

/** Twelve buttons, their dividers and the padding. */
const UNFOLDED_HEIGHT = 12 * sizes.touchTarget + 25;

interface PenProps {
  lineStyle: LineStyle;
  onLineStyleChange(lineStyle: LineStyle): void;
}

/** Where the height is short, colour and dash fold into one pen button. */
export function ToolRail({
  history,
  ...penProps
}: PenProps & {history: StrokeHistory}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const isFolded = size !== undefined && size.height < UNFOLDED_HEIGHT;
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <Panel style={styles.rail}>
        <IconButton
          label={translate('common.undo')}
          isRepeatable
          icon={Undo}
          isDisabled={!history.canUndo}
          onPress={history.undo}
        />
        <IconButton
          label={translate('sketchboard.redo')}
          isRepeatable
          icon={Redo}
          isDisabled={!history.canRedo}
          onPress={history.redo}
        />
        <View style={styles.divider} />
        {isFolded ? <PenButton {...penProps} /> : <PenPickers {...penProps} />}
        <View style={styles.divider} />
        <IconButton
          label={translate('sketchboard.clear')}
          icon={Trash}
          isDisabled={!history.canClear}
          onPress={history.clear}
        />
      </Panel>
    </View>
  );
}

function PenPickers({
  lineStyle,
  onLineStyleChange,
  isHorizontal,
}: PenProps & {isHorizontal?: boolean}): ReactElement {
  const style = isHorizontal && styles.pickerRow;
  return (
    <>
      <ColorPicker
        value={lineStyle.color}
        onChange={color => onLineStyleChange({...lineStyle, color})}
        style={style}
      />
      <View style={styles.divider} />
      <DashPicker
        value={lineStyle.dash}
        onChange={dash => onLineStyleChange({...lineStyle, dash})}
        style={style}
      />
    </>
  );
}

function PenButton(penProps: PenProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = translate('sketchboard.pen');
  const body = (
    <View style={layoutStyles.column}>
      <PenPickers {...penProps} isHorizontal />
    </View>
  );
  return (
    <>
      <Touchable
        aria-label={title}
        onPress={() => setIsOpen(true)}
        style={styles.penButton}>
        <ColorSwatch color={penProps.lineStyle.color} isSelected />
        <DashSample dash={penProps.lineStyle.dash} />
      </Touchable>
      <Dialog
        content={
          isOpen
            ? {title, body, closeLabel: translate('common.done')}
            : undefined
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center', overflow: 'hidden'},
  rail: {gap: 0, padding: spacing.xs},
  divider: {
    height: 1,
    marginVertical: 2,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.controlBorder,
  },
  pickerRow: {flexDirection: 'row', justifyContent: 'space-evenly'},
  penButton: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
