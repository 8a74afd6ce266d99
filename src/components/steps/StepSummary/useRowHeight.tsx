import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {LineSpacer} from 'components/layout/LineSpacer';
import {spacing, textVariants} from 'theme';

export const ROW_GAP = spacing.sm;

const LINE_COUNT = 3;

interface RowHeight {
  rowHeight: number;
  /** The distance between the tops of two rows. */
  rowInterval: number;
  /** An invisible view to render beside the list. It measures the lines at the system's font size. */
  measuringView: ReactElement;
}

/** The one height of every list row with a `ThreeLineSummary`, which lets a list scroll to a row that it has not rendered. */
export function useRowHeight(): RowHeight {
  const [textHeight, setTextHeight] = useState(
    LINE_COUNT * textVariants.body.lineHeight,
  );
  const rowHeight = textHeight + spacing.md;
  return {
    rowHeight,
    rowInterval: rowHeight + ROW_GAP,
    measuringView: (
      <View
        onLayout={({nativeEvent}) =>
          setTextHeight(Math.round(nativeEvent.layout.height) || textHeight)
        }
        style={styles.measuringView}>
        <LineSpacer lineCount={LINE_COUNT} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  measuringView: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
