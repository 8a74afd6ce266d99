import Check from 'lucide-react-native/icons/check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {SegmentedControl} from 'components/controls/SegmentedControl';
import {GROUPINGS} from 'domain/drawing/drawing';
import {countGroupedSteps} from 'domain/drawing/grouping';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import type {SplitViewModel} from './useSplitViewModel';

/** The two groupings with their step counts, and Tidy. */
export function GroupingBar({
  viewModel: {drawing, snapsToFigures, setGrouping, toggleSnapping},
}: {
  viewModel: SplitViewModel;
}): ReactElement {
  const options = GROUPINGS.map(grouping => ({
    value: grouping,
    label: translate(`split.grouping.${grouping}`, {
      stepCount:
        grouping === drawing.grouping
          ? drawing.steps.length
          : countGroupedSteps(drawing.steps, grouping),
    }),
  }));
  return (
    <View style={layoutStyles.row}>
      <SegmentedControl
        label={translate('split.grouping.title')}
        options={options}
        value={drawing.grouping}
        onChange={setGrouping}
        style={layoutStyles.fill}
        textVariant="label"
      />
      <Chip
        role="switch"
        label={translate('split.tidy')}
        icon={snapsToFigures ? Check : WandSparkles}
        isChecked={snapsToFigures}
        onPress={toggleSnapping}
      />
    </View>
  );
}
