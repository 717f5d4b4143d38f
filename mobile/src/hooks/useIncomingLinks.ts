import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onLink` with the URL that started the app, and with each URL that arrives later. */
export function useIncomingLinks(onLink: (url: string) => void): void {
  const handleLink = useEffectEvent(onLink);
  useEffect(() => {
    void Linking.getInitialURL().then((url) => {
      if (url) handleLink(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
