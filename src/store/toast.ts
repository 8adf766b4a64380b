import { create } from 'zustand';

export type ToastTone = 'info' | 'success' | 'error';

export interface ToastOptions {
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast. Callable from outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
