import { create } from 'zustand';

import { describeError } from '@/i18n/describe-error';

interface ToastContent {
  title: string;
  message?: string;
  tone?: 'success' | 'warning' | 'danger';
}

type ToastId = number;

interface ToastState {
  latestId: ToastId;
  content: ToastContent | null;
}

export const useToastStore = create<ToastState>(() => ({ latestId: 0, content: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(content: ToastContent): ToastId {
  const id = useToastStore.getState().latestId + 1;
  useToastStore.setState({ latestId: id, content });
  return id;
}

/** Changes the toast and restarts its timeout. Does nothing once it has been hidden or replaced. */
export function updateToast(id: ToastId, changes: Partial<ToastContent>): void {
  const { latestId, content } = useToastStore.getState();
  if (content && id === latestId) useToastStore.setState({ content: { ...content, ...changes } });
}

export function showErrorToast(error: unknown): void {
  showToast({ title: describeError(error), tone: 'danger' });
}

export function hideToast(): void {
  useToastStore.setState({ content: null });
}
