import type {ReactElement} from 'react';

import {ChipGroup} from 'components/controls/ChipGroup';
import {TRAVEL_GAITS, type TravelGait} from 'domain/steps/types';
import {translate} from 'i18n';

const OPTIONS = TRAVEL_GAITS.map(gait => ({
  value: gait,
  label: translate(`steps.gait.${gait}`),
}));

export function GaitPicker(props: {
  value: TravelGait;
  isWrapped?: boolean;
  onChange(gait: TravelGait): void;
}): ReactElement {
  return (
    <ChipGroup
      {...props}
      label={translate('steps.gaitTitle')}
      options={OPTIONS}
    />
  );
}
