import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted, so its queries do not refetch by themselves when the user returns to it. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
