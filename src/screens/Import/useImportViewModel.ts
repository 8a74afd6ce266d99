import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {useToast} from 'components/layout/Toast';
import type {TestContent} from 'domain/dressageTest/createTest';
import {parseShareCode} from 'domain/sharing/shareCode';
import {useBackOverride} from 'hooks/useBackOverride';
import {useRequest} from 'hooks/useRequest';
import {useServices} from 'hooks/useServices';
import {useShowNewTest} from 'hooks/useShowNewTest';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch} from 'store/hooks';
import {importTest} from 'store/shareThunks';

import {useShareLookup, type ShareLookup} from './useShareLookup';

type CameraStatus = 'closed' | 'scanning' | 'denied' | 'failed';

interface ImportViewModel {
  lookup: ShareLookup;
  cameraStatus: CameraStatus;
  isImporting: boolean;
  openScanner(): void;
  closeScanner(): void;
  handleScannedCode(code: string): void;
  handleCameraError(): void;
  importAndOpen(sharedTest: TestContent): void;
}

export function useImportViewModel({
  navigation,
  route: {params},
}: ScreenProps<'Import'>): ImportViewModel {
  const dispatch = useAppDispatch();
  const {qrScanner, haptics} = useServices();
  const showToast = useToast();
  const showNewTest = useShowNewTest();
  const lookup = useShareLookup();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('closed');
  const closeScanner = (): void => setCameraStatus('closed');
  const handleCameraError = (): void => setCameraStatus('failed');
  const permissionRequest = useRequest(handleCameraError);
  const importRequest = useRequest();

  useBackOverride(
    cameraStatus === 'scanning' || lookup.sharedTest !== undefined,
    () => {
      closeScanner();
      lookup.clearSharedTest();
    },
  );

  const openLinkedCode = useLatestCallback((code: string) => {
    const hasOtherCode =
      lookup.codeText !== '' && lookup.codeText !== parseShareCode(code);
    if (hasOtherCode && navigation.isFocused()) {
      // A second Import screen leaves the code on this one as it is.
      navigation.push('Import', {code});
    } else {
      closeScanner();
      lookup.findTest(code);
    }
  });

  // Every link that arrives while this screen or its Sign-in is on top replaces `params`.
  useEffect(() => {
    if (params?.code) {
      openLinkedCode(params.code);
    }
  }, [params, openLinkedCode]);

  return {
    lookup,
    cameraStatus,
    isImporting: importRequest.isPending,
    openScanner: () =>
      permissionRequest.runTask(async () => {
        Keyboard.dismiss();
        const isGranted = await qrScanner.requestPermission();
        setCameraStatus(isGranted ? 'scanning' : 'denied');
      }),
    closeScanner,
    handleScannedCode: code => {
      haptics.playTick();
      closeScanner();
      lookup.findTest(code);
    },
    handleCameraError,
    importAndOpen: sharedTest =>
      importRequest.runTask(async () => {
        const test = await dispatch(importTest(sharedTest));
        if (!test) {
          showToast(translate('storage.listFailed'));
          return;
        }
        showToast(translate('sharing.import.done'), {confirmsSave: true});
        if (navigation.isFocused()) {
          showNewTest(test.id);
        }
      }),
  };
}
