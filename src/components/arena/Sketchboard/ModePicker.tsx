import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/controls/SegmentedControl';
import {translate} from 'i18n';

import {SKETCHBOARD_MODES, type SketchboardMode} from './useSketchboard';

const MODE_ICONS = {draw: Pencil, step: ListOrdered, animate: Play};

interface Props {
  value: SketchboardMode;
  onChange(mode: SketchboardMode): void;
  hasIcons: boolean;
}

export function ModePicker({hasIcons, ...controlProps}: Props): ReactElement {
  const options = SKETCHBOARD_MODES.map(mode => ({
    value: mode,
    label: translate(`sketchboard.mode.${mode}`),
    icon: hasIcons ? MODE_ICONS[mode] : undefined,
  }));
  return (
    <SegmentedControl
      {...controlProps}
      label={translate('sketchboard.mode.title')}
      options={options}
    />
  );
}
