import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Text} from 'components/layout/Text';
import {FigurePicker} from 'components/steps/FigurePicker';
import {MarkerField} from 'components/steps/MarkerField';
import {listPartFigures} from 'domain/editing/partFigures';
import {removeDrawnLine} from 'domain/editing/partGroups';
import {countDrawnPoints, listParts} from 'domain/steps/parts';
import {resolveParts} from 'domain/steps/resolveParts';
import {translate} from 'i18n';

import {FieldLabel} from './FieldLabel';
import {PartGapNotice} from './PartGapNotice';
import {styles} from './styles';
import type {StepForm} from './useStepForm';

interface Props {
  form: StepForm;
  onRedraw(): void;
}

/** The markers and the figure of the selected part, and the source of the step's line. */
export function PathControls({form, onRedraw}: Props): ReactElement {
  const {step, partEditor} = form;
  const {arenaSize, previousSteps} = form.context;
  const {groups, selectedIndex, markers} = partEditor;
  const [part] = groups[selectedIndex];
  const previousPart = resolveParts(
    [
      ...listParts(previousSteps),
      ...groups.slice(0, selectedIndex).flat(),
    ].filter(other => other.markers.length > 0),
    arenaSize,
  ).at(-1);

  return (
    <View style={styles.pathControls}>
      <FieldLabel text={translate('steps.markers')} />
      <MarkerField
        markers={markers}
        error={form.getError('markers')}
        onChange={partEditor.setMarkers}
      />
      <Button
        label={translate('editor.step.redraw')}
        icon={Pencil}
        onPress={onRedraw}
        style={styles.pathButton}
      />
      {countDrawnPoints(step.parts) > 0 && (
        <Button
          label={translate('editor.step.useMarkerPath')}
          onPress={() =>
            partEditor.replaceAllParts(
              step.parts.map(other => removeDrawnLine(other, arenaSize)),
            )
          }
          style={styles.pathButton}
        />
      )}
      <FieldLabel text={translate('steps.figure.title')} />
      <FigurePicker
        part={part}
        arenaSize={arenaSize}
        heading={previousPart?.heading}
        onChange={partEditor.replacePart}
      />
      {listPartFigures(part, arenaSize).length === 0 && (
        <Text variant="caption" color="secondaryText">
          {translate('editor.step.figureHint')}
        </Text>
      )}
      {previousPart && groups.length === 1 && markers.length === 0 && (
        <Text variant="caption" color="highlight">
          {translate('editor.step.previousEnd', {
            number: previousSteps.length,
            letter: previousPart.markers[previousPart.markers.length - 1],
          })}
        </Text>
      )}
      {form.resolvedStep && (
        <PartGapNotice parts={groups.map(group => group[0])} />
      )}
    </View>
  );
}
