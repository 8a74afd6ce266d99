import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/controls/SegmentedControl';
import {ARENA_SIZES, type ArenaSize} from 'domain/arena/arenaLayout';
import {translate} from 'i18n';

const OPTIONS = ARENA_SIZES.map(size => ({
  value: size,
  label: translate(`arena.shortName.${size}`),
}));

interface Props {
  value: ArenaSize;
  onChange(arenaSize: ArenaSize): void;
  isCompact?: boolean;
}

export function ArenaSizePicker(props: Props): ReactElement {
  return (
    <SegmentedControl
      {...props}
      label={translate('arena.size')}
      options={OPTIONS}
    />
  );
}
