import { create } from 'zustand';

import { messageOf } from '../model/fault';
import { ConnectionLost } from '../services/showClient';

interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

const BASE_MS = 4000;
const READING_MS_PER_CHARACTER = 40;

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

/** Takes down a toast that has an action, such as Undo. */
export function withdrawOffer(): void {
  if (useToast.getState().toast?.action) dismissToast();
}

export function toast(message: string, action?: Toast['action']): void {
  clearTimeout(timer);
  useToast.setState({ toast: { message, action } });
  timer = setTimeout(dismissToast, BASE_MS + message.length * READING_MS_PER_CHARACTER);
}

/** A lost connection gets no toast: it has the whole screen. */
export function toastFailure(error: unknown): void {
  if (!(error instanceof ConnectionLost)) toast(messageOf(error));
}
