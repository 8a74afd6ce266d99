import type {ReactElement} from 'react';

import {ChipGroup} from 'components/controls/ChipGroup';
import {GAITS, type Gait} from 'domain/dressageTest/types';
import {translate} from 'i18n';

const OPTIONS = GAITS.map(gait => ({
  value: gait,
  label: translate(`steps.gait.${gait}`),
}));

export function GaitPicker(props: {
  value: Gait;
  isWrapped?: boolean;
  onChange(gait: Gait): void;
}): ReactElement {
  return (
    <ChipGroup
      {...props}
      label={translate('steps.gaitTitle')}
      options={OPTIONS}
    />
  );
}
