import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it('plays a medium impact for a press', () => {
  haptics.playFeedback('press');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

it.each(['success', 'warning'] as const)('plays the system pattern for %s', (feedback) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});
