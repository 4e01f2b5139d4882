import { createStore } from 'zustand';

export const createSessionStore = () =>
  createStore(() => ({
    isRestored: false,
    token: null,
    account: null,
    // The address to offer on Sign in after the server ended the session.
    expiredEmail: null,
    // True from a sign-in until its first list of shops has been shown.
    isNewSignIn: false,
  }));
