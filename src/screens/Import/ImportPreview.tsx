import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {FlatList, View, type ListRenderItemInfo} from 'react-native';

import {TestPreview} from 'components/arena/TestPreview';
import {Button} from 'components/controls/Button';
import {Header} from 'components/layout/Header';
import {Panel} from 'components/layout/Panel';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {TwoPane} from 'components/layout/TwoPane';
import {StepSummary} from 'components/steps/StepSummary';
import type {TestContent} from 'domain/dressageTest/createTest';
import {resolveSteps, type ResolvedStep} from 'domain/steps/resolveSteps';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/formatStep';
import {cardStyles, layoutStyles, useScreenClass} from 'theme';

import {EarlierImportNotice} from './EarlierImportNotice';
import {styles} from './styles';

interface Props {
  code: string;
  test: TestContent;
  isImporting: boolean;
  onImport(test: TestContent): void;
}

function renderStep({
  item: step,
  index,
}: ListRenderItemInfo<ResolvedStep>): ReactElement {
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
  code,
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
      <EarlierImportNotice code={code} />
      <FlatList
        data={resolveSteps(test.steps, test.arenaSize)}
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
