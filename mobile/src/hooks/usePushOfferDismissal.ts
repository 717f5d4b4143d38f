import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getPropertyPrefix } from '../offline/accountStorage';
import { useCurrentUser } from '../store/session';

interface PushOfferDismissal {
  /** Also true until the stored answer has been read. */
  isDismissed: boolean;
  dismissOffer: () => void;
}

export function usePushOfferDismissal(propertyId: string): PushOfferDismissal {
  const queryClient = useQueryClient();
  const storageKey = `${getPropertyPrefix(useCurrentUser().id, propertyId)}pushOfferDismissed`;
  const queryKey = ['pushOfferDismissed', propertyId];
  const { data: isDismissed = true } = useQuery({
    queryKey,
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) !== null,
    networkMode: 'always',
  });

  function dismissOffer(): void {
    queryClient.setQueryData(queryKey, true);
    AsyncStorage.setItem(storageKey, 'true').catch((error: unknown) =>
      console.warn(`storageKey (${storageKey}) is not writable`, error),
    );
  }

  return { isDismissed, dismissOffer };
}
