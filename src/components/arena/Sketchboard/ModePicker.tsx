import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/controls/SegmentedControl';
import {translate} from 'i18n';

import {SKETCHBOARD_MODES, type SketchboardMode} from './useSketchboard';

const MODE_ICONS = {draw: Pencil, step: ListOrdered, animate: Play};

const OPTIONS = SKETCHBOARD_MODES.map(mode => ({
  value: mode,
  label: translate(`sketchboard.mode.${mode}`),
  icon: MODE_ICONS[mode],
}));

export function ModePicker(props: {
  value: SketchboardMode;
  onChange(mode: SketchboardMode): void;
}): ReactElement {
  return (
    <SegmentedControl
      {...props}
      label={translate('sketchboard.mode.title')}
      options={OPTIONS}
    />
  );
}
