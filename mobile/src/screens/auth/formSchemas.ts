import { z } from 'zod';
import {
  zConfirmSignUpRequest,
  zSignInRequest,
  zVerificationCodeRequest,
} from '../../api/generated/zod.gen';
import { trimBefore } from '../../lib/validation';

export const emailFormSchema = z.object({
  email: trimBefore(zVerificationCodeRequest.shape.email),
});
export const signInFormSchema = emailFormSchema.extend({ password: zSignInRequest.shape.password });
export const profileFormSchema = emailFormSchema.extend({
  displayName: trimBefore(zConfirmSignUpRequest.shape.displayName),
});
export const codeFormSchema = zConfirmSignUpRequest.pick({ code: true });
export const newPasswordFormSchema = zConfirmSignUpRequest.pick({ code: true, password: true });

export type ProfileValues = z.output<typeof profileFormSchema>;
export type NewPasswordValues = z.output<typeof newPasswordFormSchema>;
