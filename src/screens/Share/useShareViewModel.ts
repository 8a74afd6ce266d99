import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import {useState, type ComponentProps} from 'react';

import type {Button} from 'components/controls/Button';
import type {DialogContent} from 'components/layout/Dialog';
import {buildStopSharingDialog} from 'components/layout/Dialog/buildStopSharingDialog';
import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import {buildShareLink} from 'domain/sharing/shareCode';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';

import {useTestShare, type TestShare} from './useTestShare';

type ButtonProps = ComponentProps<typeof Button>;

interface ShareViewModel extends Pick<
  TestShare,
  'request' | 'pendingTaskName' | 'code' | 'isOutdated'
> {
  /** False while there is neither a code to show nor a way to create one. */
  hasContent: boolean;
  mainAction: ButtonProps;
  dialog?: DialogContent;
  confirmStop(code: string): void;
  closeDialog(): void;
}

export function useShareViewModel(test: DressageTest): ShareViewModel {
  const {name} = test;
  const {shareSheet} = useServices();
  const showToast = useToast();
  const share = useTestShare(test);
  const [dialog, setDialog] = useState<DialogContent>();
  const isPublishing = share.pendingTaskName === 'publish';
  const canPublish = share.isLoaded && share.request.errorKind !== 'offline';

  function sendCode(code: string): void {
    const link = buildShareLink(code);
    const message = [
      translate('sharing.share.messageIntro', {name}),
      translate('sharing.share.messageInstructions', {code, link}),
    ].join('\n\n');
    shareSheet
      .shareText({title: name, message})
      .catch(() => showToast(translate('sharing.share.sendFailed')));
  }

  function confirmReplace(code: string): void {
    setDialog({
      title: translate('sharing.share.replaceTitle'),
      message: translate('sharing.share.replaceMessage', {code}),
      isCentered: true,
      actions: [
        {
          label: translate('sharing.share.confirmReplace'),
          variant: 'primary',
          onPress: share.shareCurrentVersion,
        },
      ],
    });
  }

  function getMainAction({code, isOutdated}: TestShare): ButtonProps {
    if (!code) {
      return {
        label: translate('sharing.share.publish'),
        icon: QrCode,
        isLoading: isPublishing,
        onPress: share.shareCurrentVersion,
      };
    }
    if (isOutdated && test.steps.length > 0) {
      return {
        label: translate('sharing.share.replace'),
        icon: RefreshCw,
        isLoading: isPublishing,
        onPress: () => confirmReplace(code),
      };
    }
    return {
      label: translate('sharing.share.send'),
      icon: Share,
      onPress: () => sendCode(code),
    };
  }

  return {
    request: share.request,
    pendingTaskName: share.pendingTaskName,
    code: share.code,
    isOutdated: share.isOutdated,
    hasContent: share.code !== undefined || canPublish,
    mainAction: getMainAction(share),
    dialog,
    confirmStop: code =>
      setDialog(
        buildStopSharingDialog({name, code}, () => share.stopSharing(code)),
      ),
    closeDialog: () => setDialog(undefined),
  };
}
