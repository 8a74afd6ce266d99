import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Panel} from 'components/layout/Panel';
import {StopSymbol} from 'components/steps/GaitSymbol';
import {GAITS, STOP_KINDS, type StopKind} from 'domain/steps/types';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {cardStyles, colors, radius, sizes, spacing} from 'theme';

import {GaitMenuButton, GaitOptions, type GaitProps} from './GaitOptions';
import {RailButton} from './RailButton';

/** The rail's padding, border and dividers. */
const FRAME_HEIGHT = 28;

interface Props extends GaitProps {
  stops: Record<StopKind, boolean>;
  isStopDisabled?: boolean;
  onToggleStop(kind: StopKind): void;
  /** Up to two buttons, in one row above the gaits. */
  header?: ReactNode;
  /** Up to two buttons, in one row below the switches. */
  footer?: ReactNode;
}

/** Goes in a row, beside an arena. Where that row is short, the six gaits collapse into one button. */
export function GaitRail({
  stops,
  isStopDisabled,
  onToggleStop,
  header,
  footer,
  ...gaitProps
}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const rowCount = GAITS.length + [header, footer].filter(Boolean).length;
  const isCollapsed =
    size !== undefined &&
    size.height < rowCount * sizes.touchTarget + FRAME_HEIGHT;
  const divider = <View style={styles.divider} />;

  return (
    <View testID="gait-rail" onLayout={handleLayout} style={styles.container}>
      <Panel style={styles.rail}>
        {header && <View style={styles.row}>{header}</View>}
        {header && divider}
        {isCollapsed ? (
          <GaitMenuButton {...gaitProps} />
        ) : (
          <GaitOptions {...gaitProps} />
        )}
        {divider}
        {STOP_KINDS.map(kind => (
          <RailButton
            key={kind}
            role="switch"
            aria-checked={stops[kind]}
            label={translate(`steps.gait.${kind}`)}
            disabled={isStopDisabled}
            onPress={() => onToggleStop(kind)}
            style={stops[kind] && cardStyles.selected}>
            <StopSymbol kind={kind} />
          </RailButton>
        ))}
        {footer && divider}
        {footer && <View style={styles.row}>{footer}</View>}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center', overflow: 'hidden'},
  rail: {
    minWidth: sizes.rail,
    gap: 0,
    padding: spacing.xs / 2,
    borderRadius: radius.card,
  },
  row: {flexDirection: 'row', justifyContent: 'center'},
  divider: {
    height: 1,
    marginVertical: spacing.xs / 2,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.controlBorder,
  },
});
