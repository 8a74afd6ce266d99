import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {TextField} from 'components/controls/TextField';
import {FormIntro} from 'components/layout/FormIntro';
import {FormScreen} from 'components/layout/FormScreen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';

import {CodeForm} from './CodeForm';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScreen(props: ScreenProps<'SignIn'>): ReactElement {
  const {
    emailText,
    error,
    isSending,
    recipient,
    changeEmailText,
    sendCode,
    editEmail,
  } = useSignInViewModel(props);

  if (recipient) {
    return <CodeForm email={recipient} onChangeEmail={editEmail} />;
  }
  return (
    <FormScreen
      title={translate('account.signIn')}
      footer={
        <Button
          variant="gradient"
          label={translate('account.email.submit')}
          isLoading={isSending}
          onPress={sendCode}
        />
      }>
      <FormIntro
        icon={Mail}
        title={translate('account.email.title')}
        message={translate('account.email.message')}
      />
      <TextField
        label={translate('account.email.label')}
        placeholder={translate('account.email.placeholder')}
        value={emailText}
        error={error}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeEmailText}
        onSubmitEditing={sendCode}
      />
    </FormScreen>
  );
}
