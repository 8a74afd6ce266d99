import type {ReactElement} from 'react';

import {Text} from 'components/layout/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';

export function ErrorText({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  ) : null;
}
