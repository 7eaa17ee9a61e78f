import { create } from 'zustand';

import { currentT } from './preferences';

export interface Answer<Value extends string = string> {
  value: Value;
  label: string;
  destructive?: boolean;
}

export interface Question<Value extends string = string> {
  title: string;
  message?: string;
  answers: readonly Answer<Value>[];
  /** The way out that every dialog has. "Cancel" unless given. */
  cancelLabel?: string;
}

interface DialogState {
  /** The first is on screen. */
  waiting: (Question & { settle: (value: string | null) => void })[];
}

export const useDialog = create<DialogState>(() => ({ waiting: [] }));

/** Shows the app's one dialog. Resolves to the chosen answer, or null when it is cancelled. */
export function ask<const Value extends string>(question: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const settle = (value: string | null): void => {
      useDialog.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other.settle !== settle) }));
      resolve(value as Value | null);
    };
    useDialog.setState(({ waiting }) => ({ waiting: [...waiting, { ...question, settle }] }));
  });
}

export async function confirm(question: Omit<Question, 'answers'> & Omit<Answer, 'value'>): Promise<boolean> {
  const { label, destructive, ...rest } = question;
  return (await ask({ ...rest, answers: [{ value: 'yes', label, destructive }] })) === 'yes';
}

export async function inform(title: string, message: string): Promise<void> {
  await ask({ title, message, answers: [], cancelLabel: currentT()('common.ok') });
}

export function confirmDiscard(message?: string): Promise<boolean> {
  const t = currentT();
  return confirm({
    title: t('common.discard.title'),
    message: message ?? t('common.discard.message'),
    label: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
}
