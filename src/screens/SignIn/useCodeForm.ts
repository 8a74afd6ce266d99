import {useEffect, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {useToast} from 'components/layout/Toast';
import {parseSignInCode} from 'domain/sharing/signInCode';
import {useRequest} from 'hooks/useRequest';
import {translate} from 'i18n';
import {requestSignInCode, signIn} from 'store/accountThunks';
import {useAppDispatch} from 'store/hooks';

import {getSendError} from './getSendError';

interface CodeFormState {
  codeText: string;
  error?: string;
  isVerifying: boolean;
  isResending: boolean;
  /** Submits as soon as `text` is a new, complete code. */
  changeCodeText(text: string): void;
  submitCode(): void;
  resendCode(): void;
}

export function useCodeForm(email: string): CodeFormState {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const verifyRequest = useRequest();
  const resendRequest = useRequest();
  const [codeText, setCodeText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const [sentCode, setSentCode] = useState<string>();
  const typedCode = parseSignInCode(codeText);

  function clearErrors(): void {
    setIsMalformed(false);
    verifyRequest.clearError();
    resendRequest.clearError();
  }

  const verifyCode = useLatestCallback((code: string) => {
    setSentCode(code);
    verifyRequest.runTask(() => dispatch(signIn(email, code)));
  });

  // A code that is corrected during a verification is sent when that one ends.
  useEffect(() => {
    if (typedCode && typedCode !== sentCode && !verifyRequest.isPending) {
      verifyCode(typedCode);
    }
  }, [typedCode, sentCode, verifyRequest.isPending, verifyCode]);

  function getError(): string | undefined {
    if (isMalformed) {
      return translate('account.code.invalid');
    }
    if (!sentCode) {
      return getSendError(resendRequest);
    }
    return verifyRequest.errorKind === 'unauthorized'
      ? translate('account.code.refused')
      : (verifyRequest.errorMessage ?? getSendError(resendRequest));
  }

  return {
    codeText,
    error: getError(),
    isVerifying: verifyRequest.isPending,
    isResending: resendRequest.isPending,
    changeCodeText: text => {
      setCodeText(text);
      clearErrors();
      if (parseSignInCode(text) !== sentCode) {
        setSentCode(undefined);
      }
    },
    submitCode: () =>
      typedCode ? verifyCode(typedCode) : setIsMalformed(true),
    resendCode: () => {
      clearErrors();
      resendRequest.runTask(async () => {
        await dispatch(requestSignInCode(email));
        setCodeText('');
        setSentCode(undefined);
        showToast(translate('account.code.resent'));
      });
    },
  };
}
