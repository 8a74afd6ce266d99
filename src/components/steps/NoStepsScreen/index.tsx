import {StackActions, useNavigation} from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {EmptyState} from 'components/layout/EmptyState';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {translate} from 'i18n';

interface Props {
  testId: string;
  title: string;
  /** Why the screen needs steps. */
  message: string;
}

/** Replaces a study screen while its test has no steps, and offers to add one. */
export function NoStepsScreen({testId, title, message}: Props): ReactElement {
  const navigation = useNavigation();
  const replaceScreen = (screenName: 'StepEditor' | 'TestSketchboard'): void =>
    navigation.dispatch(StackActions.replace(screenName, {testId}));

  return (
    <Screen>
      <Header title={title} />
      <EmptyState
        icon={ListOrdered}
        title={translate('study.noSteps.title')}
        message={message}>
        <Button
          variant="primary"
          label={translate('study.noSteps.addStep')}
          icon={Plus}
          onPress={() => replaceScreen('StepEditor')}
        />
        <Button
          label={translate('tests.detail.nextAction.draft')}
          icon={Pencil}
          onPress={() => replaceScreen('TestSketchboard')}
        />
      </EmptyState>
    </Screen>
  );
}
