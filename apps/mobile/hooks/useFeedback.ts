import type { FullQuadrant } from '@fourmost/core';
import type { ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { createContext, use } from 'react';

export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Question {
  icon: LucideIconData;
  /** `danger` also makes the confirming button red. */
  color?: ColorName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
}

export interface FullQuestion {
  full: FullQuadrant;
  taskTitle?: string;
  projectId?: string | null;
}

/** The app's one snackbar and one dialog. */
export interface Feedback {
  notify(notice: Notice): void;
  confirm(question: Question): Promise<boolean>;
  /** "Plan is full (10/10)". True means "Save to Later". */
  confirmLater(question: FullQuestion): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback() {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs <FeedbackProvider> above it.');
  return feedback;
}
