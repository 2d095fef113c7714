import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each([
  ['application/pdf', 'com.adobe.pdf'],
  ['text/csv', 'public.comma-separated-values-text'],
] as const)('shares %s with the type that each system reads', async (mimeType, expectedTypeIdentifier) => {
  await shareSheet.shareFile({ uri: 'file:///cache/Report', fileName: 'Report', mimeType });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Report', {
    mimeType,
    UTI: expectedTypeIdentifier,
    dialogTitle: 'Report',
  });
});

it("shares text through React Native's share sheet", async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction', activityType: null });

  await shareSheet.shareText('Invite code K7M2QX');

  expect(share).toHaveBeenCalledWith({ message: 'Invite code K7M2QX' });
});
