import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRefetchProperty } from '../../hooks/properties';

const POLL_INTERVAL_MS = 30_000;

/** Refetches the property when its screen gets focus, and at an interval while it is visible. */
export function usePropertyPolling(propertyId: string): void {
  const refetchProperty = useRefetchProperty(propertyId);
  useFocusEffect(
    useCallback(() => {
      void refetchProperty();
      const timer = setInterval(() => {
        if (focusManager.isFocused()) void refetchProperty();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetchProperty]),
  );
}
