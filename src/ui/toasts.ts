// Short messages that any code can show. A plain one gives way to the next; one that offers an
// action stays until it has had its time on screen.
import { create } from 'zustand';

export interface Toast {
  text: string;
  actions?: readonly { label: string; onPress: () => void; testID?: string }[];
  /** Replaces an earlier toast with the same key, so that a run of ticks leaves one Undo. */
  key?: string;
  /** Stays until it is answered or dismissed. */
  sticky?: boolean;
}

export type ShownToast = Toast & { id: number };

interface ToastState {
  toasts: ShownToast[];
  /** The height of what the open screen keeps at its foot. */
  clearance: number;
  /** Open sheets, the topmost last. That one draws the toasts, or they would lie beneath it. */
  sheets: string[];
}

export const useToasts = create<ToastState>(() => ({ toasts: [], clearance: 0, sheets: [] }));

let lastId = 0;

export function showToast(toast: Toast): void {
  const stays = (earlier: Toast) =>
    (earlier.sticky || !!earlier.actions?.length) && (!toast.key || earlier.key !== toast.key);
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(stays), { ...toast, id: ++lastId }],
  }));
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

/** For signing out: a toast may name an item, or hold someone's text. */
export function clearToasts(): void {
  useToasts.setState({ toasts: [] });
}

export function keepToastsAbove(clearance: number): void {
  useToasts.setState({ clearance });
}

/** Moves the toasts onto a sheet, until the returned function is called. */
export function liftToastsTo(sheet: string): () => void {
  useToasts.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () =>
    useToasts.setState(({ sheets }) => ({ sheets: sheets.filter((id) => id !== sheet) }));
}
