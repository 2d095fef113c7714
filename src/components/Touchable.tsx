import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const FEEDBACK_CLASSES = { opacity: 'active:opacity-60', highlight: 'active:bg-muted' };

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** Receives no event, so a function with optional parameters, such as `refetch`, can be passed as it is. */
  onPress?: () => void;
  feedback?: keyof typeof FEEDBACK_CLASSES;
}

/** The base of every control: a button with a pressed state. */
export function Touchable({
  onPress,
  feedback = 'opacity',
  className = '',
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress?.()}
      className={`${FEEDBACK_CLASSES[feedback]} ${className}`}
      {...pressableProps}
    />
  );
}
