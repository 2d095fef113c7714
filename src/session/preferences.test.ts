import { createTestServices, launchServices } from '@testing/services';

it('keeps the preferences across a restart', async () => {
  const { services, platform } = await createTestServices();

  services.preferences.update({ language: 'ja' });

  expect(launchServices(platform).preferences.state.getState()).toEqual({
    language: 'ja',
    appearance: 'system',
  });
});
