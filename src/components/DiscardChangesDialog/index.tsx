import type {ReactElement} from 'react';

import {Dialog, type DialogContent} from 'components/Dialog';
import type {LeaveGuard} from 'hooks/useLeaveGuard';
import {translate} from 'i18n';

export function DiscardChangesDialog({
  leaveGuard,
}: {
  leaveGuard: Omit<LeaveGuard, 'allowLeave'>;
}): ReactElement {
  const content: DialogContent = {
    title: translate('common.unsavedChanges.title'),
    message: translate('common.unsavedChanges.message'),
    actions: [
      {
        label: translate('common.discard'),
        variant: 'destructive',
        onPress: leaveGuard.confirmLeave,
      },
    ],
    closeLabel: translate('common.unsavedChanges.keep'),
  };
  return (
    <Dialog
      content={leaveGuard.isAsking ? content : undefined}
      onClose={leaveGuard.cancelLeave}
    />
  );
}
