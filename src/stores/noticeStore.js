import { createStore } from 'zustand';

/** Holds the short message that is shown over every screen. */
export const createNoticeStore = () =>
  createStore((set) => ({
    message: '',
    isVisible: false,
    showNotice: (message) => set({ message, isVisible: true }),
    hideNotice: () => set({ isVisible: false }),
  }));
