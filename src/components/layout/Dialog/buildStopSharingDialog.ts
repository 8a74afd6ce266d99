import {translate} from 'i18n';

import type {DialogContent} from './index';

export function buildStopSharingDialog(
  {name, code}: {name: string; code: string},
  onConfirm: () => void,
): DialogContent {
  return {
    title: translate('sharing.stop.title', {name}),
    message: translate('sharing.stop.message', {code}),
    isCentered: true,
    closeLabel: translate('sharing.stop.keep'),
    actions: [
      {
        label: translate('sharing.stop.action'),
        variant: 'primary',
        onPress: onConfirm,
      },
    ],
  };
}
