import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
  /** True for an Undo, which must go as soon as there is a newer step. */
  untilNextEdit?: boolean;
}

interface ToastState {
  toast: Toast | null;
  /** The height of what the open screen pins at its foot. The toast floats above it. */
  clearance: number;
  /** While a sheet or dialog is open the toast moves to the top, clear of its buttons. */
  openModals: number;
}

export const useToast = create<ToastState>(() => ({ toast: null, clearance: 0, openModals: 0 }));

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToast.setState({ toast: { message, ...options } });
}

export const hideToast = (): void => useToast.setState({ toast: null });

/** Notes that a sheet or dialog has opened. Returns what notes that it has closed. */
export function makeWayForModal(): () => void {
  const count = (change: number): void =>
    useToast.setState(({ openModals }) => ({ openModals: openModals + change }));
  // An earlier toast would land on the sheet's Close button, with its Undo under the thumb.
  hideToast();
  count(1);
  return () => count(-1);
}
