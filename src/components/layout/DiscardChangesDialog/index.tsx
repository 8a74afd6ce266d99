import type {ReactElement} from 'react';

import {Dialog, type DialogContent} from 'components/layout/Dialog';
import type {LeaveGuard} from 'hooks/useLeaveGuard';
import {translate} from 'i18n';

export function DiscardChangesDialog({
  leaveGuard,
  textKey = 'common.unsavedChanges',
}: {
  textKey?: 'common.unsavedChanges' | 'study.quiz.leave';
  leaveGuard: Omit<LeaveGuard, 'allowLeave'>;
}): ReactElement {
  const content: DialogContent = {
    title: translate(`${textKey}.title`),
    message: translate(`${textKey}.message`),
    actions: [
      {
        label: translate(`${textKey}.confirm`),
        variant: 'destructive',
        onPress: leaveGuard.confirmLeave,
      },
    ],
    closeLabel: translate(`${textKey}.cancel`),
  };
  return (
    <Dialog
      content={leaveGuard.isConfirmationOpen ? content : undefined}
      onClose={leaveGuard.cancelLeave}
    />
  );
}
