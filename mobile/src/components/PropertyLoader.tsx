import type { ReactElement } from 'react';
import type { Property } from '../api/generated';
import { usePropertyQuery } from '../hooks/properties';
import { ElevationContext } from '../store/palette';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

interface PropertyLoaderProps {
  propertyId: string;
  children: (property: Property) => ReactElement;
}

/** Delays a form until the property that supplies its default values has loaded. */
export function PropertyLoader({ propertyId, children }: PropertyLoaderProps): ReactElement {
  const propertyQuery = usePropertyQuery(propertyId);
  if (propertyQuery.data) return children(propertyQuery.data);
  return (
    <ElevationContext value>
      <Screen>
        <QueryFallback query={propertyQuery} />
      </Screen>
    </ElevationContext>
  );
}
