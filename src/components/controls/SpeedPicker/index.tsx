import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/controls/SegmentedControl';
import {PLAYBACK_SPEEDS, type PlaybackSpeed} from 'domain/playback/types';
import {translate} from 'i18n';

const OPTIONS = PLAYBACK_SPEEDS.map(speed => ({
  value: speed,
  label: `${speed}×`,
}));

export function SpeedPicker(props: {
  value: PlaybackSpeed;
  onChange(speed: PlaybackSpeed): void;
  isCompact?: boolean;
}): ReactElement {
  return (
    <SegmentedControl
      {...props}
      label={translate('sketchboard.playback.speed')}
      options={OPTIONS}
    />
  );
}
