import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';

import {Arena} from 'components/arena/Arena';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {IconButton} from 'components/controls/IconButton';
import {Header} from 'components/layout/Header';
import {Panel} from 'components/layout/Panel';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {NoStepsScreen} from 'components/steps/NoStepsScreen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {layoutStyles, useScreenClass} from 'theme';

import {Page} from './Page';
import {useWrittenViewViewModel} from './useWrittenViewViewModel';

export function WrittenViewScreen({
  route,
}: ScreenProps<'WrittenView'>): ReactElement {
  const {isWide} = useScreenClass();
  const {test, steps, exportText} = useWrittenViewViewModel(
    route.params.testId,
  );
  const title = translate('study.written.title');

  if (steps.length === 0) {
    return (
      <NoStepsScreen
        testId={test.id}
        title={title}
        message={translate('study.written.noSteps')}
      />
    );
  }

  const diagram = (
    <Panel style={layoutStyles.fill}>
      <Arena arenaSize={test.arenaSize}>
        <LineLayer steps={steps} variant="diagram" />
      </Arena>
    </Panel>
  );

  return (
    <Screen>
      <Header
        title={title}
        action={
          <IconButton
            label={translate('study.written.export')}
            icon={Share}
            onPress={exportText}
          />
        }
      />
      <TwoPane side={isWide && diagram}>
        <Page test={test} steps={steps} />
      </TwoPane>
    </Screen>
  );
}
