import type { StorageNotice } from '@sconce/core/storage';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
}

export interface NoticesState {
  toast: Toast | null;
  hasUnreadableData: boolean;
  hasWriteFailure: boolean;
  showToast(tone: Toast['tone'], message: string): void;
  applyStorageNotice(notice: StorageNotice): void;
}

export function createNoticesStore(): StoreApi<NoticesState> {
  return createStore<NoticesState>((setState, getState) => ({
    toast: null,
    hasUnreadableData: false,
    hasWriteFailure: false,
    showToast(tone, message) {
      // Every value of a failing slider drag reports the same message.
      if (getState().toast?.message !== message) setState({ toast: { tone, message } });
    },
    applyStorageNotice({ type }) {
      setState(
        type === 'unreadable'
          ? { hasUnreadableData: true }
          : { hasWriteFailure: type === 'writeFailed' },
      );
    },
  }));
}
