import { useRef, useState } from 'react';
import { create } from 'zustand';
import { wordError } from './i18n/problems';

export interface Action {
  label: string;
  onPress(): unknown;
}

interface Toast {
  message: string;
  failed?: boolean;
  /** It is something to attend to, so it carries a bell rather than a tick. */
  reminder?: boolean;
  action?: Action;
}

export interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export const useFeedback = create<{
  toast?: Toast;
  question?: Question & { answer(confirmed: boolean): void };
}>(() => ({}));

/** Confirms what was done, with an action such as Undo. */
export function toast(message: string, action?: Action): void {
  useFeedback.setState({ toast: { message, action } });
}

export function toastError(error: unknown): void {
  useFeedback.setState({ toast: { message: wordError(error), failed: true } });
}

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: undefined });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

/** Runs a control's action. While an async one runs it is busy and ignores taps; a failure shows. */
export function useAction(action: () => unknown): { run(): void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const mark = (value: boolean): void => setBusy((running.current = value));
  const run = (): void => {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    mark(true);
    result.catch(toastError).finally(() => mark(false));
  };
  return { run, busy };
}
