import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareFile: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, dialogTitle: fileName }),
  shareText: message => Share.share({ message }),
};
