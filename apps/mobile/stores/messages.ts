import { create } from 'zustand';

export interface ToastMessage {
  tone: 'success' | 'info' | 'danger';
  text: string;
}

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  accept: string;
  destructive?: boolean;
}

interface MessagesState {
  toast: ToastMessage | null;
  question: (Question & { answer: (accepted: boolean) => void }) | null;
}

export const useMessages = create<MessagesState>(() => ({ toast: null, question: null }));
