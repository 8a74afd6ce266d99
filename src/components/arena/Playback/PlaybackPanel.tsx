import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {SpeedPicker} from 'components/controls/SpeedPicker';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {layoutStyles, sizes, spacing} from 'theme';

import {ScrubBar} from './ScrubBar';
import type {Playback} from './usePlayback';

interface Props {
  playback: Playback;
  stepIndex: number;
  stepCount: number;
  onSelect(stepIndex: number): void;
  /** Describes the current step. */
  children: ReactNode;
}

export function PlaybackPanel({
  playback,
  stepIndex,
  stepCount,
  onSelect,
  children,
}: Props): ReactElement {
  const {timeline, isPlaying} = playback;
  return (
    <Panel style={styles.panel}>
      {timeline ? (
        children
      ) : (
        <View style={styles.row}>
          <Text color="secondaryText" isCentered style={layoutStyles.fill}>
            {translate('sketchboard.playback.empty')}
          </Text>
        </View>
      )}
      <ScrubBar playback={playback} />
      <View style={styles.row}>
        <IconButton
          label={translate('steps.previous')}
          isRepeatable
          icon={SkipBack}
          isDisabled={!timeline}
          onPress={() => onSelect(Math.max(0, stepIndex - 1))}
        />
        <IconButton
          variant="primary"
          label={translate(
            isPlaying
              ? 'sketchboard.playback.pause'
              : 'sketchboard.playback.play',
          )}
          icon={isPlaying ? Pause : Play}
          isRepeatable
          isDisabled={!timeline}
          onPress={playback.togglePlaying}
        />
        <IconButton
          label={translate('steps.next')}
          isRepeatable
          icon={SkipForward}
          isDisabled={!timeline || stepIndex >= stepCount - 1}
          onPress={() => onSelect(stepIndex + 1)}
        />
        <View style={layoutStyles.fill} />
        <SpeedPicker
          isCompact
          value={playback.speed}
          onChange={playback.setSpeed}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingTop: 0, paddingBottom: spacing.sm},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
