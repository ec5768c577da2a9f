import type { MessageKey } from '@jobsite/shared/i18n';
import { create } from 'zustand';

export interface PassingMessage {
  key: MessageKey;
  values?: Record<string, string | number>;
  tone?: 'done' | 'failed' | 'note';
  /** One button beside the text. */
  action?: { key: MessageKey; onPress: () => void };
}

export interface Question {
  title: string;
  body?: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  /** True, the default, makes that button red. */
  destructive?: boolean;
}

interface MessagesState {
  message: PassingMessage | null;
  question: (Question & { answer: (agreed: boolean) => void }) | null;
}

export const useMessagesStore = create<MessagesState>(() => ({ message: null, question: null }));

/** Shows one line at the top of the screen for a few seconds. */
export function tell(message: PassingMessage | null): void {
  useMessagesStore.setState({ message });
}

/** Resolves to whether the person agreed. */
export function ask(question: Question): Promise<boolean> {
  useMessagesStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useMessagesStore.setState({ question: null });
      resolve(agreed);
    };
    useMessagesStore.setState({ question: { ...question, answer } });
  });
}
