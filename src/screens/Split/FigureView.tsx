import type {ReactElement} from 'react';

import {ArenaSvg} from 'components/arena/Arena/ArenaSvg';
import {MergedPaths} from 'components/arena/Arena/MergedPaths';
import {Button} from 'components/controls/Button';
import {FigurePicker} from 'components/steps/FigurePicker';
import {PartChips} from 'components/steps/PartChips';
import {mergeLines} from 'domain/path/mergeLines';
import {getFigureLine} from 'domain/steps/partLine';
import {translate} from 'i18n';
import {colors, lineWidths} from 'theme';

import {CorrectionLayout} from './CorrectionLayout';
import {SplitArena} from './SplitArena';
import type {SubviewProps} from './types';

/** Changes the figure of any section of the selected step. Its exact line is dotted over the drawn one. */
export function FigureView({viewModel, onClose}: SubviewProps): ReactElement {
  const {steps, stepIndex, snapsToFigures} = viewModel;
  const {arenaSize} = viewModel.stepContext;
  const {sections} = steps[stepIndex];
  const section = viewModel.section ?? sections[0];
  const arena = (
    <SplitArena viewModel={viewModel}>
      {section.part.figure && !snapsToFigures && (
        <ArenaSvg testID="figure-line">
          <MergedPaths
            lines={mergeLines([
              {
                points: getFigureLine(section.part, arenaSize),
                color: colors.pageText,
                dash: 'dotted',
              },
            ])}
            width={lineWidths.thin}
          />
        </ArenaSvg>
      )}
    </SplitArena>
  );
  return (
    <CorrectionLayout arena={arena}>
      {sections.length > 1 && (
        <PartChips
          parts={sections.map(({part}) => part)}
          selectedIndex={sections.indexOf(section)}
          onSelect={index =>
            viewModel.selectStep(stepIndex, sections[index].startIndex)
          }
        />
      )}
      <FigurePicker
        part={section.part}
        arenaSize={arenaSize}
        onChange={part => viewModel.replaceSection(section, part)}
      />
      <Button
        variant="primary"
        label={translate('common.done')}
        onPress={onClose}
      />
    </CorrectionLayout>
  );
}
