import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {parseEmail} from 'domain/sharing/email';
import {useBackOverride} from 'hooks/useBackOverride';
import {useRequest} from 'hooks/useRequest';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {selectIsSignedIn} from 'store/accountSlice';
import {requestSignInCode} from 'store/accountThunks';
import {useAppDispatch, useAppSelector} from 'store/hooks';

import {getSendError} from './getSendError';

interface SignInViewModel {
  emailText: string;
  error?: string;
  isSending: boolean;
  /** The address that a code has been sent to. The screen shows the code form while this is set. */
  recipient?: string;
  changeEmailText(text: string): void;
  sendCode(): void;
  editEmail(): void;
}

export function useSignInViewModel({
  navigation,
}: ScreenProps<'SignIn'>): SignInViewModel {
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
      : getSendError(request),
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
          await dispatch(requestSignInCode(email));
          setRecipient(email);
        });
      }
    },
    editEmail,
  };
}
