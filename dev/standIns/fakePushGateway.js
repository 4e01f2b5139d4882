/** A PushGateway that stores its tokens and delivers the taps that `fireTap` is given. */
export function createFakePushGateway(overrides) {
  const tapListeners = new Set();
  const tokenListeners = new Set();
  const addListener = (listeners, listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const fake = {
    permission: 'granted',
    // The user's answer to the permission prompt.
    promptResult: 'granted',
    deviceToken: { token: `fake-${Math.random().toString(36).slice(2)}`, platform: 'android' },
    dismissalCount: 0,
    registeredTokens: new Set(),
    // A tap that started the app.
    launchTap: null,

    fireTap: (tap) => tapListeners.forEach((listener) => listener(tap)),

    refreshToken(token) {
      fake.deviceToken = { ...fake.deviceToken, token };
      tokenListeners.forEach((listener) => listener(fake.deviceToken));
    },

    /** @returns {import('../../src/services/types').PushGateway} */
    connect: (saveToken) => ({
      getPermission: async () => fake.permission,
      requestPermission: async () => {
        fake.permission = fake.promptResult;
      },
      getDeviceToken: async () => fake.deviceToken,
      register: async (token, platform) => {
        await saveToken(token, platform);
        fake.registeredTokens.add(token);
      },
      unregister: async () => fake.registeredTokens.clear(),
      dismissNotifications: async () => {
        fake.dismissalCount += 1;
      },
      addTokenListener: (listener) => addListener(tokenListeners, listener),
      addTapListener: (listener) => {
        if (fake.launchTap) listener(fake.launchTap);
        return addListener(tapListeners, listener);
      },
      ...overrides,
    }),
  };
  return fake;
}
