import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Dialog} from 'components/layout/Dialog';
import {PenSample} from 'components/steps/GaitSymbol';
import {GAIT_PENS} from 'domain/steps/pens';
import {TRAVEL_GAITS, type TravelGait} from 'domain/steps/types';
import {translate} from 'i18n';
import {cardStyles, colors, layoutStyles, sizes} from 'theme';

import {RailButton} from './RailButton';

export interface GaitProps {
  /** Undefined when the selection has several gaits, or none. */
  gait: TravelGait | undefined;
  onGaitChange(gait: TravelGait): void;
  isGaitDisabled?: boolean;
}

/** The six gaits, as a column of the rail or as the tiles of a dialog. */
export function GaitOptions({
  gait,
  onGaitChange,
  isGaitDisabled,
  isTiled,
}: GaitProps & {isTiled?: boolean}): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={translate('steps.gaitTitle')}
      style={isTiled && layoutStyles.wrappingRow}>
      {TRAVEL_GAITS.map(option => (
        <RailButton
          key={option}
          role="radio"
          aria-label={translate(`steps.gait.${option}`)}
          aria-checked={option === gait}
          label={translate(`steps.${isTiled ? 'gait' : 'shortGait'}.${option}`)}
          disabled={isGaitDisabled}
          onPress={() => onGaitChange(option)}
          style={[
            isTiled && [cardStyles.card, styles.tile],
            option === gait && cardStyles.selected,
          ]}>
          <PenSample {...GAIT_PENS[option]} />
        </RailButton>
      ))}
    </View>
  );
}

/** Shows the current gait, and opens a dialog with all six. */
export function GaitMenuButton({
  gait,
  onGaitChange,
  isGaitDisabled,
}: GaitProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = translate('steps.gaitTitle');
  const body = (
    <GaitOptions
      isTiled
      gait={gait}
      onGaitChange={option => {
        setIsOpen(false);
        onGaitChange(option);
      }}
    />
  );
  return (
    <>
      <RailButton
        aria-label={
          gait ? `${title}, ${translate(`steps.gait.${gait}`)}` : title
        }
        label={gait ? translate(`steps.shortGait.${gait}`) : title}
        disabled={isGaitDisabled}
        onPress={() => setIsOpen(true)}
        style={gait && cardStyles.selected}>
        <View style={layoutStyles.row}>
          {gait && <PenSample {...GAIT_PENS[gait]} />}
          <ChevronDown size={sizes.penSample.height} color={colors.text} />
        </View>
      </RailButton>
      <Dialog
        content={isOpen ? {title, body} : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexBasis: '40%'},
});
