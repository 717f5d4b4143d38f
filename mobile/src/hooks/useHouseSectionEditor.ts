import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorResponse } from '../api/failure';
import { getProperty, type Property, type UpdateHouseInfoRequest } from '../api/generated';
import { queries } from '../api/queries';
import { useUpdateHouseInfo } from './properties';

export type HouseSectionFields = Omit<UpdateHouseInfoRequest, 'version'>;

interface SaveResult {
  status: 'saved' | 'conflict';
  property: Property;
}

export interface HouseSectionEditor {
  saveDraft: (draft: HouseSectionFields, onSaved: () => void) => void;
  isSaving: boolean;
  isSaved: boolean;
  error: Error | null;
  /** The property with another member's edit of this section. The next save replaces that edit. */
  conflictingProperty: Property | null;
}

function areFieldsEqual(first: HouseSectionFields, second: HouseSectionFields): boolean {
  return hashKey([first]) === hashKey([second]);
}

/**
 * Saves one section of the house info against the version that the user has seen.
 * `selectFields` returns the section's stored values in the shape of a draft.
 */
export function useHouseSectionEditor(
  initialProperty: Property,
  selectFields: (property: Property) => HouseSectionFields,
): HouseSectionEditor {
  const { id } = initialProperty;
  const queryClient = useQueryClient();
  const updateHouseInfo = useUpdateHouseInfo(id);
  // A background refetch must not advance this version: the save would overwrite an unseen edit.
  const [baseProperty, setBaseProperty] = useState(initialProperty);
  const [hasConflict, setHasConflict] = useState(false);

  async function sendDraft(draft: HouseSectionFields, version: number): Promise<SaveResult> {
    try {
      return {
        status: 'saved',
        property: await updateHouseInfo.mutateAsync({ ...draft, version }),
      };
    } catch (error) {
      if (getErrorResponse(error)?.code !== 'version_conflict') throw error;
      return resolveStaleVersion(draft);
    }
  }

  async function resolveStaleVersion(draft: HouseSectionFields): Promise<SaveResult> {
    const { data: property } = await getProperty({ path: { id } });
    queryClient.setQueryData(queries.property(id).queryKey, property);
    const storedFields = selectFields(property);
    // An earlier attempt was stored, and its response was lost.
    if (areFieldsEqual(storedFields, draft)) return { status: 'saved', property };
    const isSectionUnchanged = areFieldsEqual(storedFields, selectFields(baseProperty));
    return isSectionUnchanged
      ? sendDraft(draft, property.version)
      : { status: 'conflict', property };
  }

  const mutation = useMutation({
    mutationFn: (draft: HouseSectionFields) => sendDraft(draft, baseProperty.version),
    onSuccess: ({ status, property }) => {
      setBaseProperty(property);
      setHasConflict(status === 'conflict');
    },
  });

  return {
    saveDraft: (draft, onSaved) =>
      mutation.mutate(draft, {
        onSuccess: ({ status }) => {
          if (status === 'saved') onSaved();
        },
      }),
    isSaving: mutation.isPending,
    isSaved: mutation.data?.status === 'saved',
    error: mutation.error,
    conflictingProperty: hasConflict ? baseProperty : null,
  };
}
