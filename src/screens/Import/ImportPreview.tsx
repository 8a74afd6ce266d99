import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {FlatList, View, type ListRenderItemInfo} from 'react-native';

import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {StepSummary} from 'components/StepSummary';
import {TestPreview} from 'components/TestPreview';
import {Text} from 'components/Text';
import {TwoPane} from 'components/TwoPane';
import type {TestContent} from 'domain/dressageTest/createTest';
import type {StepContent} from 'domain/dressageTest/types';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/format';
import {cardStyles, layoutStyles, useScreenClass} from 'theme';

import {styles} from './styles';

interface Props {
  test: TestContent;
  isImporting: boolean;
  onImport(test: TestContent): void;
}

function renderStep({
  item: step,
  index,
}: ListRenderItemInfo<StepContent>): ReactElement {
  return (
    <View
      accessible
      aria-label={formatStepLabel(step, index + 1)}
      style={[cardStyles.card, layoutStyles.row]}>
      <StepSummary step={step} number={index + 1} />
    </View>
  );
}

export function ImportPreview({
  test,
  isImporting,
  onImport,
}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  useAnnouncement(test.name);

  const preview = <TestPreview test={test} fillsParent={isTablet} />;
  const notes = test.notes ? (
    <Panel style={styles.textPanel}>
      <Text color="secondaryText">{test.notes}</Text>
    </Panel>
  ) : null;
  const details = (
    <>
      <FlatList
        data={test.steps}
        renderItem={renderStep}
        windowSize={3}
        contentContainerStyle={layoutStyles.column}
        ListHeaderComponent={
          isTablet ? (
            notes
          ) : (
            <View style={layoutStyles.column}>
              {preview}
              {notes}
            </View>
          )
        }
      />
      <Button
        variant="gradient"
        label={translate('sharing.import.submit')}
        icon={Download}
        isLoading={isImporting}
        onPress={() => onImport(test)}
      />
    </>
  );

  return (
    <Screen>
      <Header title={translate('sharing.import.title')} />
      {isTablet ? <TwoPane side={details}>{preview}</TwoPane> : details}
    </Screen>
  );
}
