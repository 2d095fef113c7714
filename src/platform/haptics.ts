export type HapticFeedback = 'press' | 'success' | 'warning';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
