import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {TestPreview} from 'components/arena/TestPreview';
import {Button} from 'components/controls/Button';
import {Dialog} from 'components/layout/Dialog';
import {ErrorText} from 'components/layout/ErrorText';
import {InfoRow} from 'components/layout/InfoRow';
import {TwoPane} from 'components/layout/TwoPane';
import type {DressageTest} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {cardStyles, useScreenClass} from 'theme';

import {CodePanel} from './CodePanel';
import {ContentsPanel} from './ContentsPanel';
import {RequestStatus} from './RequestStatus';
import {styles} from './styles';
import {useShareViewModel} from './useShareViewModel';

export function ShareContent({test}: {test: DressageTest}): ReactElement {
  const {isTablet, isShort} = useScreenClass();
  const {
    request,
    pendingTaskName,
    code,
    isOutdated,
    hasContent,
    mainAction,
    dialog,
    confirmStop,
    closeDialog,
  } = useShareViewModel(test);

  if (!hasContent) {
    return <RequestStatus request={request} />;
  }

  const preview = <TestPreview test={test} fillsParent={isTablet} />;
  // On a short phone it goes last, to keep the notice about notes in view.
  const phonePreview = !code && !isTablet && preview;
  const details = (
    <>
      <ScrollView key={code} contentContainerStyle={styles.content}>
        {isOutdated && (
          <View style={[cardStyles.card, styles.changedNotice]}>
            <InfoRow
              icon={TriangleAlert}
              title={translate('sharing.share.changedTitle')}
              caption={translate('sharing.share.changedMessage')}
            />
          </View>
        )}
        {!isShort && phonePreview}
        {code ? <CodePanel name={test.name} code={code} /> : <ContentsPanel />}
        {isShort && phonePreview}
      </ScrollView>
      <ErrorText message={request.errorMessage} />
      {code !== undefined && (
        <Button
          variant="destructive"
          label={translate('sharing.stop.action')}
          isDisabled={pendingTaskName === 'publish'}
          isLoading={pendingTaskName === 'stop'}
          onPress={() => confirmStop(code)}
        />
      )}
      <Button
        variant="gradient"
        isDisabled={pendingTaskName === 'stop'}
        {...mainAction}
      />
    </>
  );

  return (
    <>
      {isTablet ? <TwoPane side={details}>{preview}</TwoPane> : details}
      <Dialog content={dialog} onClose={closeDialog} />
    </>
  );
}
