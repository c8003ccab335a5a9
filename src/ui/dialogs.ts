// Questions that any code can ask and await. DialogHost shows them one at a time.
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { t } from '../i18n';
import type { IconName } from './Icon';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface ChoiceOption<Key extends string = string> {
  key: Key;
  label: string;
  icon?: IconName;
  hint?: string;
  danger?: boolean;
  /** Give it on every option of a list in which one is current. */
  selected?: boolean;
}

export interface Choice<Key extends string = string> {
  title: string;
  message?: string;
  options: readonly ChoiceOption<Key>[];
}

interface Question {
  id: number;
  content: Confirmation | Choice;
  answer: (key: string | null) => void;
}

export const CONFIRMED = 'confirmed';

export const useQuestions = create<{ queue: Question[] }>(() => ({ queue: [] }));

let lastId = 0;

function ask(content: Question['content']): Promise<string | null> {
  const { queue } = useQuestions.getState();
  // A double tap asks once, and acts once.
  if (queue.some((open) => JSON.stringify(open.content) === JSON.stringify(content)))
    return Promise.resolve(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (key: string | null) => {
      useQuestions.setState((state) => ({ queue: state.queue.filter((open) => open.id !== id) }));
      resolve(key);
    };
    useQuestions.setState({ queue: [...queue, { id, content, answer }] });
  });
}

/** Calls `listener` whenever a dialog is queued. Returns the unsubscribe function. */
export function onDialogOpen(listener: () => void): () => void {
  return useQuestions.subscribe((state, previous) => {
    if (state.queue.length > previous.queue.length) listener();
  });
}

export function cancelDialogs(): void {
  for (const question of useQuestions.getState().queue) question.answer(null);
}

export async function confirm(confirmation: Confirmation): Promise<boolean> {
  return (await ask(confirmation)) === CONFIRMED;
}

/** An action sheet. It gives the chosen key, or null when it is closed. */
export async function choose<Key extends string>(choice: Choice<Key>): Promise<Key | null> {
  const key = await ask(choice);
  return choice.options.find((option) => option.key === key)?.key ?? null;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t.common.discardTitle,
    message: t.common.discardMessage,
    confirmLabel: t.common.discard,
    cancelLabel: t.common.keepEditing,
    danger: true,
  });
}
