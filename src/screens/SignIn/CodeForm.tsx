import MailCheck from 'lucide-react-native/icons/mail-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {CodeField} from 'components/controls/CodeField';
import {FormIntro} from 'components/layout/FormIntro';
import {FormScreen} from 'components/layout/FormScreen';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from 'domain/sharing/signInCode';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {styles} from './styles';
import {useCodeForm} from './useCodeForm';

interface Props {
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({email, onChangeEmail}: Props): ReactElement {
  const form = useCodeForm(email);
  return (
    <FormScreen
      title={translate('account.signIn')}
      footer={
        <Button
          variant="gradient"
          label={translate('account.signIn')}
          isLoading={form.isVerifying}
          onPress={form.submitCode}
        />
      }>
      <FormIntro
        icon={MailCheck}
        title={translate('account.code.title')}
        message={translate('account.code.message', {
          email,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeField
        label={translate('account.code.label')}
        value={form.codeText}
        error={form.error}
        autoFocus
        autoComplete="email-otp"
        textContentType="oneTimeCode"
        inputMode="numeric"
        onChangeText={form.changeCodeText}
        onSubmitEditing={form.submitCode}
      />
      <View style={layoutStyles.wrappingRow}>
        <Button
          label={translate('account.code.resend')}
          isLoading={form.isResending}
          isDisabled={form.isVerifying}
          onPress={form.resendCode}
          style={styles.secondaryAction}
        />
        <Button
          label={translate('account.code.changeEmail')}
          isDisabled={form.isVerifying}
          onPress={onChangeEmail}
          style={styles.secondaryAction}
        />
      </View>
    </FormScreen>
  );
}
