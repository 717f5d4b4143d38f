import { useState, type ReactElement } from 'react';
import type { Member, Property } from '../../api/generated';
import { ModalSheet } from '../../components/ModalSheet';
import { SheetContent } from '../../components/SheetContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MemberActions } from './MemberActions';
import { RemoveMemberConfirmation } from './RemoveMemberConfirmation';

interface MemberSheetProps {
  property: Property;
  member: Member;
  isOnlyOwner: boolean;
  onClose: () => void;
}

export function MemberSheet({
  property,
  member,
  isOnlyOwner,
  onClose,
}: MemberSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  // The sheet stays open when the user loses the permission, so that the 403 message is readable.
  const disabled = !isOnline || !property.permissions.includes('manageMembers');
  const contentProps = { propertyId: property.id, member, disabled, onClose };

  return (
    <ModalSheet label={member.displayName} onClose={onClose}>
      <SheetContent>
        {isConfirmingRemoval ? (
          <RemoveMemberConfirmation
            {...contentProps}
            onCancel={() => setIsConfirmingRemoval(false)}
          />
        ) : (
          <MemberActions
            {...contentProps}
            isOnlyOwner={isOnlyOwner}
            onRemove={() => setIsConfirmingRemoval(true)}
          />
        )}
      </SheetContent>
    </ModalSheet>
  );
}
