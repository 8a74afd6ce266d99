import type {ReactElement} from 'react';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {Button} from 'components/controls/Button';
import {Panel} from 'components/layout/Panel';
import {FigurePicker} from 'components/steps/FigurePicker';
import {buildMarkerPath} from 'domain/path/buildMarkerPath';
import {translate} from 'i18n';
import {colors} from 'theme';

import {SplitArena} from './SplitArena';
import type {SplitViewModel} from './useSplitViewModel';

/** Changes the selected step's figure, which is shown dotted over the drawn line. */
export function FigureView({
  viewModel,
  onClose,
}: {
  viewModel: SplitViewModel;
  onClose(): void;
}): ReactElement {
  const {steps, selectedIndex, stepContext, snapsToFigures} = viewModel;
  const {markers, path} = steps[selectedIndex];
  const figurePoints =
    path?.figure && !snapsToFigures
      ? buildMarkerPath(markers, stepContext.arenaSize, path.figure)
      : [];
  return (
    <>
      <SplitArena viewModel={viewModel}>
        <LineLayer
          lines={[
            {points: figurePoints, color: colors.pageText, dash: 'dotted'},
          ]}
          variant="diagram"
        />
      </SplitArena>
      <Panel>
        <FigurePicker
          markers={markers}
          context={stepContext}
          value={path?.figure}
          onChange={viewModel.setFigure}
        />
        <Button
          variant="primary"
          label={translate('common.done')}
          onPress={onClose}
        />
      </Panel>
    </>
  );
}
