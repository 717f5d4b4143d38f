import { useLostPropertyCleanup, useLostPropertyExit } from '../hooks/membershipLoss';
import { usePropertiesQuery } from '../hooks/properties';
import { usePrefetch } from '../hooks/usePrefetch';

/**
 * Synchronizes the offline cache with the user's properties. It is a component so that its many
 * query updates re-render no screen.
 */
export function OfflineSync(): null {
  const propertiesQuery = usePropertiesQuery();
  usePrefetch(propertiesQuery.data);
  useLostPropertyExit(propertiesQuery);
  useLostPropertyCleanup(propertiesQuery.data);
  return null;
}
