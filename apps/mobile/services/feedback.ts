import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toast: string | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useFeedback = create<Feedback>(() => ({
  toast: null,
  question: null,
}));

export function toast(message: string): void {
  useFeedback.setState({ toast: message });
}

/** Asks in a dialog, and resolves to whether the teacher confirmed. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}
