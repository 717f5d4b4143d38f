import { useEffect, useRef } from 'react';
import { useToast } from '../store/toast';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns an `onError` for `useMutation`. It shows a toast if the caller has unmounted while the
 * request was pending, and so cannot render the error.
 */
export function useErrorToastAfterUnmount(): (error: Error) => void {
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (error) => {
    if (!isMountedRef.current) toast.showError(getErrorMessage(error));
  };
}
