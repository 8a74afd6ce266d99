import Download from 'lucide-react-native/icons/download';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {CodeField} from 'components/controls/CodeField';
import {FormIntro} from 'components/layout/FormIntro';
import {FormScreen} from 'components/layout/FormScreen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';

import {AccountStatus} from './AccountStatus';
import {CameraNotice} from './CameraNotice';
import {ImportPreview} from './ImportPreview';
import {Scanner} from './Scanner';
import {useImportViewModel} from './useImportViewModel';

export function ImportScreen(props: ScreenProps<'Import'>): ReactElement {
  const {
    lookup,
    cameraStatus,
    isImporting,
    openScanner,
    closeScanner,
    handleScannedCode,
    handleCameraError,
    importAndOpen,
  } = useImportViewModel(props);
  const submitCode = (): void => lookup.findTest(lookup.codeText);

  if (lookup.sharedTest) {
    return (
      <ImportPreview
        code={lookup.codeText}
        test={lookup.sharedTest}
        isImporting={isImporting}
        onImport={importAndOpen}
      />
    );
  }
  if (cameraStatus === 'scanning') {
    return (
      <Scanner
        onCode={handleScannedCode}
        onError={handleCameraError}
        onClose={closeScanner}
      />
    );
  }
  return (
    <FormScreen
      title={translate('sharing.import.title')}
      footer={
        <Button
          variant="gradient"
          label={translate('sharing.import.find')}
          isLoading={lookup.isPending}
          onPress={submitCode}
        />
      }>
      {cameraStatus === 'closed' ? (
        <FormIntro
          icon={Download}
          title={translate('sharing.import.introTitle')}
          message={translate('sharing.import.introMessage')}
        />
      ) : (
        <CameraNotice problem={cameraStatus} />
      )}
      <CodeField
        label={translate('sharing.import.label')}
        value={lookup.codeText}
        error={lookup.error}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={lookup.changeCodeText}
        onSubmitEditing={submitCode}
      />
      <Button
        label={translate('sharing.scan.action')}
        icon={ScanLine}
        isDisabled={lookup.isPending}
        onPress={openScanner}
      />
      <AccountStatus onSignIn={() => props.navigation.navigate('SignIn')} />
    </FormScreen>
  );
}
