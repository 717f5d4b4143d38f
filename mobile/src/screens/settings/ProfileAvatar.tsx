import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { queries } from '../../api/queries';
import { Avatar } from '../../components/Avatar';
import { useCurrentUser } from '../../store/session';

/** Has the user's colour in the property, or the first colour where no property is open. */
export function ProfileAvatar({ propertyId }: { propertyId: string | undefined }): ReactElement {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const members = propertyId ? queryClient.getQueryData(queries.members(propertyId).queryKey) : [];
  const colorIndex = members?.find(({ userId }) => userId === user.id)?.colorIndex ?? 0;
  return <Avatar name={user.displayName} colorIndex={colorIndex} size={44} />;
}
