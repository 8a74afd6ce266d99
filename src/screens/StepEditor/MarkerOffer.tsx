import isEqual from 'fast-deep-equal';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles} from 'theme';

import {styles} from './styles';

interface Props {
  stepMarkers: string[];
  /** The markers that the drawing passes. Empty while nothing is drawn. */
  pathMarkers: string[];
  onChoose(markers: string[]): void;
}

/** The buttons that finish a drawing, with its own markers or with the step's. */
export function MarkerOffer({
  stepMarkers,
  pathMarkers,
  onChoose,
}: Props): ReactElement {
  const hasPath = pathMarkers.length > 0;
  const hasNewMarkers = hasPath && !isEqual(pathMarkers, stepMarkers);
  return (
    <View style={layoutStyles.buttonRow}>
      {hasNewMarkers && stepMarkers.length > 0 && (
        <Button
          label={translate('editor.redraw.keepMarkers', {
            markers: formatMarkers(stepMarkers),
          })}
          onPress={() => onChoose(stepMarkers)}
          style={styles.footerButton}
        />
      )}
      <Button
        variant="primary"
        label={translate(
          hasNewMarkers ? 'editor.redraw.useMarkers' : 'common.done',
        )}
        isDisabled={!hasPath}
        onPress={() => onChoose(pathMarkers)}
        style={styles.footerButton}
      />
    </View>
  );
}
