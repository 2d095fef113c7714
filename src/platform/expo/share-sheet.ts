import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportMimeType } from '../export-files';
import type { ShareSheet } from '../share-sheet';

const IOS_TYPE_IDENTIFIERS: Record<ExportMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName }),

  // expo-sharing takes only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
