import {Share} from 'react-native';

import type {ShareSheet} from 'services/types';

export const shareSheet: ShareSheet = {
  async shareText({title, message}) {
    // Android reads the email subject from `title`, and iOS from `subject`.
    await Share.share({title, message}, {subject: title});
  },
};
