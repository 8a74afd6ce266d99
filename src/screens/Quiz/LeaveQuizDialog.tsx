import type {ReactElement} from 'react';

import {Dialog, type DialogContent} from 'components/Dialog';
import type {LeaveGuard} from 'hooks/useLeaveGuard';
import {translate} from 'i18n';

export function LeaveQuizDialog({
  isAsking,
  confirmLeave,
  cancelLeave,
}: LeaveGuard): ReactElement {
  const content: DialogContent = {
    title: translate('study.quiz.leave.title'),
    message: translate('study.quiz.leave.message'),
    actions: [
      {
        label: translate('study.quiz.leave.confirm'),
        variant: 'destructive',
        onPress: confirmLeave,
      },
    ],
    closeLabel: translate('study.quiz.leave.cancel'),
  };
  return (
    <Dialog content={isAsking ? content : undefined} onClose={cancelLeave} />
  );
}
