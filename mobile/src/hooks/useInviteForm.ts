import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { zCreateInviteRequest } from '../api/generated/zod.gen';
import { trimBefore } from '../lib/validation';
import { useSchemaForm } from './useSchemaForm';

const inviteSchema = z.object({
  email: trimBefore(zCreateInviteRequest.shape.email),
  role: zCreateInviteRequest.shape.role,
});

export type InviteValues = z.output<typeof inviteSchema>;

export function useInviteForm(): UseFormReturn<InviteValues, unknown, InviteValues> {
  return useSchemaForm<InviteValues, InviteValues>(inviteSchema, { email: '', role: 'viewer' });
}
