import {useState, type ComponentProps} from 'react';

import type {DialogContent} from 'components/layout/Dialog';
import {buildStopSharingDialog} from 'components/layout/Dialog/buildStopSharingDialog';
import {useToast} from 'components/layout/Toast';
import type {PlaybackSpeed} from 'domain/playback/types';
import {useRequest} from 'hooks/useRequest';
import {translate} from 'i18n';
import type {ShareSummary} from 'services/shareApi/types';
import {deleteAccount, signOut} from 'store/accountThunks';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';

import type {AccountPanel} from './AccountPanel';
import {useShareList, type ShareList} from './useShareList';

interface SettingsViewModel {
  account: ComponentProps<typeof AccountPanel>;
  playbackSpeed: PlaybackSpeed;
  shareList: ShareList;
  dialog?: DialogContent;
  changePlaybackSpeed(speed: PlaybackSpeed): void;
  confirmStop(share: ShareSummary): void;
  closeDialog(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const email = useAppSelector(state => state.account.email);
  const playbackSpeed = useAppSelector(state => state.settings.playbackSpeed);
  const shareList = useShareList(email);
  const deleteRequest = useRequest();
  const [dialog, setDialog] = useState<DialogContent>();
  const isTokenRefused = [
    shareList.listRequest,
    shareList.revokeRequest,
    deleteRequest,
  ].some(request => request.errorKind === 'unauthorized');

  function confirmStop(share: ShareSummary): void {
    setDialog(
      buildStopSharingDialog(share, () => shareList.stopSharing(share.code)),
    );
  }

  function confirmDelete(): void {
    setDialog({
      title: translate('settings.account.deleteTitle'),
      message: translate('settings.account.deleteMessage'),
      isCentered: true,
      actions: [
        {
          label: translate('settings.account.confirmDelete'),
          variant: 'primary',
          onPress: () =>
            deleteRequest.runTask(async () => {
              await dispatch(deleteAccount());
              showToast(translate('settings.account.deleted'));
            }),
        },
      ],
    });
  }

  return {
    account: {
      email,
      isTokenRefused,
      deleteRequest,
      onSignOut: () => dispatch(signOut()),
      onDelete: confirmDelete,
    },
    playbackSpeed,
    shareList,
    dialog,
    changePlaybackSpeed: speed =>
      dispatch(settingsChanged({playbackSpeed: speed})),
    confirmStop,
    closeDialog: () => setDialog(undefined),
  };
}
