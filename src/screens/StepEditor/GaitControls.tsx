import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {ChipGroup} from 'components/controls/ChipGroup';
import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {PenSample, StopSymbol} from 'components/steps/GaitSymbol';
import {PenPicker} from 'components/steps/PenPicker';
import {hasStop} from 'domain/editing/stops';
import {getCarriedGait} from 'domain/steps/parts';
import {GAIT_PENS} from 'domain/steps/pens';
import {STOP_KINDS, TRAVEL_GAITS} from 'domain/steps/types';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import type {PartEditor} from './buildPartEditor';
import {styles} from './styles';

const GAIT_OPTIONS = TRAVEL_GAITS.map(gait => ({
  value: gait,
  label: translate(`steps.gait.${gait}`),
}));

/** The gait, the stops and the pen of the selected part. */
export function GaitControls({
  partEditor: {groups, selectedIndex, setFields, toggleStop},
}: {
  partEditor: PartEditor;
}): ReactElement {
  const [isPenOpen, setIsPenOpen] = useState(false);
  const group = groups[selectedIndex];
  const gait = getCarriedGait(group);
  const pen = group[0].lineStyle ?? GAIT_PENS[gait];
  const penDialog: DialogContent = {
    title: translate('sketchboard.pen'),
    body: (
      <PenPicker value={pen} onChange={lineStyle => setFields({lineStyle})} />
    ),
    actions: [
      {
        label: translate('editor.step.useGaitPen'),
        isDisabled: !group[0].lineStyle,
        onPress: () => setFields({lineStyle: undefined}),
      },
    ],
    closeLabel: translate('common.done'),
  };

  return (
    <>
      <ChipGroup
        label={translate('steps.gaitTitle')}
        options={GAIT_OPTIONS}
        isWrapped
        value={gait}
        onChange={chosenGait => setFields({chosenGait})}
      />
      <View style={layoutStyles.wrappingRow}>
        {STOP_KINDS.map(kind => (
          <Chip
            key={kind}
            role="switch"
            label={translate(`steps.gait.${kind}`)}
            symbol={<StopSymbol kind={kind} />}
            isChecked={hasStop(group, kind)}
            onPress={() => toggleStop(kind)}
          />
        ))}
        <Chip
          label={penDialog.title}
          symbol={<PenSample {...pen} />}
          onPress={() => setIsPenOpen(true)}
          style={styles.penChip}
        />
      </View>
      <Dialog
        content={isPenOpen ? penDialog : undefined}
        onClose={() => setIsPenOpen(false)}
      />
    </>
  );
}
