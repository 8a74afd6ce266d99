import type {ReactElement, ReactNode} from 'react';
import {View, type TextInputProps} from 'react-native';

import {ArenaSizePicker} from 'components/controls/ArenaSizePicker';
import {TextField} from 'components/controls/TextField';
import {Text} from 'components/layout/Text';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from 'domain/limits';
import type {DetailsForm} from 'hooks/useDetailsForm';
import {translate} from 'i18n';
import {formatArenaDimensions} from 'i18n/format';
import {fieldStyles} from 'theme';

export function TestNameField({
  form,
  ...inputProps
}: TextInputProps & {form: DetailsForm}): ReactElement {
  return (
    <TextField
      {...inputProps}
      label={translate('tests.form.name')}
      placeholder={translate('tests.form.namePlaceholder')}
      value={form.details.name}
      error={form.nameError}
      lengthLimit={MAX_NAME_LENGTH}
      returnKeyType="done"
      onChangeText={name => form.changeDetails({name})}
    />
  );
}

interface Props {
  form: DetailsForm;
  focusesName?: boolean;
  /** Shown under the arena size. */
  arenaNotice?: ReactNode;
}

export function TestDetailsFields({
  form,
  focusesName,
  arenaNotice,
}: Props): ReactElement {
  const {arenaSize, notes = ''} = form.details;
  return (
    <>
      <TestNameField form={form} autoFocus={focusesName} />
      <View style={fieldStyles.field}>
        <Text variant="caption" color="secondaryText">
          {translate('arena.size')} · {formatArenaDimensions(arenaSize)}
        </Text>
        <ArenaSizePicker
          value={arenaSize}
          onChange={size => form.changeDetails({arenaSize: size})}
        />
      </View>
      {arenaNotice}
      <TextField
        label={translate('tests.form.notes')}
        value={notes}
        error={form.notesError}
        lengthLimit={MAX_NOTES_LENGTH}
        multiline
        onChangeText={text => form.changeDetails({notes: text})}
      />
    </>
  );
}
