import type {RequestState} from 'hooks/useRequest';
import {translate} from 'i18n';

/** Returns the message for a failed code request, whose only field is the email. */
export function getSendError({
  errorKind,
  errorMessage,
}: RequestState): string | undefined {
  return errorKind === 'invalid'
    ? translate('account.email.rejected')
    : errorMessage;
}
