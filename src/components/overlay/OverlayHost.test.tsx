import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';

import { Text } from '../Text';
import { requestConfirmation } from './confirmation';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { showToast } from './toast';

function ScreenWithMenu() {
  const [isMenuOpen, setIsMenuOpen] = useState(true);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <>
      <Text>Timeline</Text>
      {isMenuOpen && (
        <MenuSheet
          title="Menu"
          items={[{ label: 'Edit', onPress: () => setIsEditorOpen(true) }]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isEditorOpen && (
        <Sheet title="Editor" onClose={() => setIsEditorOpen(false)}>
          {null}
        </Sheet>
      )}
    </>
  );
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('hides the screen from screen readers while a sheet is open', async () => {
  await renderScreen(<ScreenWithMenu />);

  expect(screen.queryByText('Timeline')).toBeNull();
});

it("moves VoiceOver's focus into a sheet that opens", async () => {
  await renderScreen(<ScreenWithMenu />);
  jest.replaceProperty(Platform, 'OS', 'ios');

  await pressButton('Edit');

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus'),
  );
});

it('announces a sheet that opens to TalkBack', async () => {
  await renderScreen(<ScreenWithMenu />);
  jest.replaceProperty(Platform, 'OS', 'android');

  await pressButton('Edit');

  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Editor'));
});

it('replaces a menu with the sheet that its item opens', async () => {
  await renderScreen(<ScreenWithMenu />);

  await pressButton('Edit');

  expect(screen.getByRole('heading')).toHaveTextContent('Editor');
});

it('hides the toast when a sheet opens', async () => {
  await renderScreen(<ScreenWithMenu />);
  await act(() => showToast({ title: 'Arrive loading' }));

  await pressButton('Edit');

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});

it('unmounts a closed sheet after its exit animation', async () => {
  await renderScreen(<ScreenWithMenu />);

  await pressButton('Close');

  await waitFor(() =>
    expect(screen.queryByText('Menu', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});

it("closes only the top overlay on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(<ScreenWithMenu />);
  jest.replaceProperty(Platform, 'OS', 'android');
  await act(
    () => void requestConfirmation({ title: 'Delete?', message: 'It is kept.', confirmLabel: 'Delete' }),
  );

  await act(() => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 } as never));

  expect(screen.getByRole('heading')).toHaveTextContent('Menu');
});
