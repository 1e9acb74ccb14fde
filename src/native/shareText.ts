import { Share } from 'react-native';

import type { Services } from '../services/services';

export const shareText: Services['shareText'] = async ({ title, message }) => {
  // iOS ignores `title` and takes an email's subject from the options.
  await Share.share({ title, message }, { subject: title, dialogTitle: title });
};
