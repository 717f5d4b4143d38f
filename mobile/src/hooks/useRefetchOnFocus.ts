import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refetch` when the user returns to the screen. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
}
