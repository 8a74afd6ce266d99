import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {parseEmail} from 'domain/sharing/email';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from 'domain/sharing/signInCode';
import {useBackOverride} from 'hooks/useBackOverride';
import {useRequest} from 'hooks/useRequest';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {selectIsSignedIn, signInCodeSent} from 'store/accountSlice';
import {useAppDispatch, useAppSelector} from 'store/hooks';

interface SignInViewModel {
  emailText: string;
  error?: string;
  isSending: boolean;
  /** The address that a code has been sent to. The screen asks for the code while this is set. */
  recipient?: string;
  changeEmailText(text: string): void;
  sendCode(): void;
  editEmail(): void;
}

export function useSignInViewModel({
  navigation,
}: ScreenProps<'SignIn'>): SignInViewModel {
  const {shareApi} = useServices();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isFocused = useIsFocused();
  const request = useRequest();
  const dispatch = useAppDispatch();
  const sentCode = useAppSelector(state => state.account.sentCode);
  const [emailText, setEmailText] = useState(sentCode?.email ?? '');
  const [isMalformed, setIsMalformed] = useState(false);
  const [recipient, setRecipient] = useState(() =>
    sentCode && Date.now() < sentCode.expiresAtMs ? sentCode.email : undefined,
  );
  const editEmail = (): void => setRecipient(undefined);

  useBackOverride(recipient !== undefined && !isSignedIn, editEmail);

  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isSignedIn, isFocused, navigation]);

  return {
    emailText,
    error: isMalformed
      ? translate('account.email.invalid')
      : request.errorMessage,
    isSending: request.isPending,
    recipient,
    changeEmailText: text => {
      setEmailText(text);
      setIsMalformed(false);
      request.clearError();
    },
    sendCode: () => {
      const email = parseEmail(emailText);
      setIsMalformed(!email);
      if (email) {
        request.runTask(async () => {
          await shareApi.requestSignInCode(email);
          const expiresAtMs =
            Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60000;
          dispatch(signInCodeSent({email, expiresAtMs}));
          setRecipient(email);
        });
      }
    },
    editEmail,
  };
}
