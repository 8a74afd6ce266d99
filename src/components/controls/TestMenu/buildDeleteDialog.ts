import type {DialogContent} from 'components/layout/Dialog';
import {translate} from 'i18n';

/** The confirmation for deleting the test called `name`. */
export function buildDeleteDialog(
  name: string,
  onDelete: () => void,
): DialogContent {
  return {
    title: translate('tests.menu.deleteTitle', {name}),
    message: translate('tests.menu.deleteMessage'),
    isCentered: true,
    actions: [
      {
        label: translate('tests.menu.confirmDelete'),
        variant: 'primary',
        onPress: onDelete,
      },
    ],
  };
}
