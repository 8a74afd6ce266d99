import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';

import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {useToast} from 'components/layout/Toast';
import {translate} from 'i18n';

import {buildDeleteDialog} from './buildDeleteDialog';

interface MenuTest {
  id: string;
  name: string;
}

interface Props {
  /** The menu is open while this is set. */
  test: MenuTest | undefined;
  onClose(): void;
  onEdit(testId: string): void;
  /** Resolves to the copy, or to undefined when the test cannot be opened. */
  onDuplicate(testId: string): Promise<MenuTest | undefined>;
  onDelete(testId: string): void;
}

/** Edit details, Duplicate, and Delete with its confirmation. */
export function TestMenu({
  test,
  onClose,
  onEdit,
  onDuplicate,
  onDelete,
}: Props): ReactElement {
  const showToast = useToast();
  const [testToDelete, setTestToDelete] = useState<MenuTest>();

  async function handleDuplicate(testId: string): Promise<void> {
    const copy = await onDuplicate(testId);
    if (copy) {
      showToast(translate('tests.menu.duplicated', {name: copy.name}), {
        confirmsSave: true,
      });
    } else {
      showToast(translate('storage.openFailed'));
    }
  }

  function handleClose(): void {
    setTestToDelete(undefined);
    onClose();
  }

  const menu: DialogContent | undefined = test && {
    title: test.name,
    actions: [
      {
        label: translate('tests.menu.edit'),
        icon: Pencil,
        onPress: () => onEdit(test.id),
      },
      {
        label: translate('tests.menu.duplicate'),
        icon: Copy,
        onPress: () => handleDuplicate(test.id),
      },
      {
        label: translate('common.delete'),
        icon: Trash,
        variant: 'destructive',
        onPress: () => setTestToDelete(test),
      },
    ],
  };
  const confirmation =
    testToDelete &&
    buildDeleteDialog(testToDelete.name, () => onDelete(testToDelete.id));

  return <Dialog content={confirmation ?? menu} onClose={handleClose} />;
}
