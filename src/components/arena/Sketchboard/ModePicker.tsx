import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/controls/SegmentedControl';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import type {SketchboardMode} from './useSketchboard';

const MODE_ICONS = {draw: Pencil, step: ListOrdered, animate: Play};

interface Props {
  modes: SketchboardMode[];
  value: SketchboardMode;
  onChange(mode: SketchboardMode): void;
  isCompact: boolean;
}

export function ModePicker({modes, ...controlProps}: Props): ReactElement {
  const options = modes.map(mode => ({
    value: mode,
    label: translate(`sketchboard.mode.${mode}`),
    icon: MODE_ICONS[mode],
  }));
  return (
    <SegmentedControl
      {...controlProps}
      label={translate('sketchboard.mode.title')}
      options={options}
      style={!controlProps.isCompact && layoutStyles.fill}
    />
  );
}
