import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {ErrorText} from 'components/layout/ErrorText';
import {translate} from 'i18n';
import {cardStyles, layoutStyles} from 'theme';

interface Props {
  count: number;
  onDelete(): void;
}

/** Reports the tests whose summary is corrupt, and deletes them after a confirmation. */
export function DamagedTestsNotice({count, onDelete}: Props): ReactElement {
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const confirmation: DialogContent = {
    title: translate('tests.damaged.deleteTitle', {count}),
    message: translate('tests.damaged.deleteMessage', {count}),
    isCentered: true,
    actions: [
      {
        label: translate('tests.damaged.confirmDelete', {count}),
        variant: 'primary',
        onPress: onDelete,
      },
    ],
  };

  return (
    <View style={[cardStyles.card, layoutStyles.row]}>
      <View style={layoutStyles.fill}>
        <ErrorText message={translate('storage.listNotice.corrupt', {count})} />
      </View>
      <Button
        variant="destructive"
        label={translate('common.delete')}
        onPress={() => setIsConfirmationOpen(true)}
      />
      <Dialog
        content={isConfirmationOpen ? confirmation : undefined}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </View>
  );
}
