import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { getPropertyPrefix } from '../offline/accountStorage';
import { useCurrentUser } from '../store/session';
import { useToast } from '../store/toast';
import { useErrorMessage } from './useErrorMessage';

interface ChecklistState {
  checkedIds: string[];
  saveCheckedIds: (checkedIds: string[]) => void;
}

async function loadCheckedIds(storageKey: string): Promise<string[]> {
  const json = await AsyncStorage.getItem(storageKey);
  return z.array(z.string()).parse(JSON.parse(json ?? '[]'));
}

/** The checked items of one checklist. They are stored on this device only. */
export function useChecklist(propertyId: string, checklistName: string): ChecklistState {
  const user = useCurrentUser();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const storageKey = `${getPropertyPrefix(user.id, propertyId)}checklist/${checklistName}`;

  useEffect(() => {
    loadCheckedIds(storageKey)
      .then(setCheckedIds)
      .catch((error: unknown) => console.warn(`storageKey (${storageKey}) is unreadable`, error));
  }, [storageKey]);

  function saveCheckedIds(ids: string[]): void {
    setCheckedIds(ids);
    AsyncStorage.setItem(storageKey, JSON.stringify(ids)).catch((error: unknown) =>
      toast.showError(getErrorMessage(error)),
    );
  }

  return { checkedIds, saveCheckedIds };
}
