import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const FEEDBACK_CLASSES = { opacity: 'active:opacity-60', highlight: 'active:bg-muted' };

interface TouchableProps extends PressableProps {
  feedback?: keyof typeof FEEDBACK_CLASSES;
}

/** The base of every control: a button with a pressed state. */
export function Touchable({
  feedback = 'opacity',
  className = '',
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable role="button" className={`${FEEDBACK_CLASSES[feedback]} ${className}`} {...pressableProps} />
  );
}
