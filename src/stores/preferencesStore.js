import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Holds the settings that belong to the phone and survive a sign-out. */
export const createPreferencesStore = (storage) =>
  createStore(
    persist(
      // A null `language` follows the device.
      () => ({ language: null }),
      { name: 'preferences', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
