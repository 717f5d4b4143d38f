import { z } from 'zod';
import {
  displayNameSchema,
  emailSchema,
  localeSchema,
  userSchema,
  verificationCodeSchema,
} from './common.js';
import { defineOperation } from './operation.js';

const MAX_PASSWORD_LENGTH = 128;
const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

const verificationCodeRequestSchema = z
  .object({ email: emailSchema, locale: localeSchema })
  .meta({ id: 'VerificationCodeRequest' });

const confirmSignUpRequestSchema = z
  .object({
    email: emailSchema,
    code: verificationCodeSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    locale: localeSchema,
  })
  .meta({ id: 'ConfirmSignUpRequest' });

const confirmPasswordResetRequestSchema = z
  .object({ email: emailSchema, code: verificationCodeSchema, password: newPasswordSchema })
  .meta({ id: 'ConfirmPasswordResetRequest' });

const signInRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) })
  .meta({ id: 'SignInRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const authOperations = {
  requestSignUpCode: defineOperation({
    summary: 'Mail a sign-up code',
    method: 'post',
    path: '/auth/sign-up',
    isPublic: true,
    body: verificationCodeRequestSchema,
    response: { status: 202 },
  }),
  confirmSignUp: defineOperation({
    summary: 'Create an account with a mailed code',
    method: 'post',
    path: '/auth/sign-up/confirm',
    isPublic: true,
    body: confirmSignUpRequestSchema,
    response: { status: 200, schema: sessionSchema },
  }),
  requestPasswordReset: defineOperation({
    summary: 'Mail a password reset code',
    method: 'post',
    path: '/auth/reset',
    isPublic: true,
    body: verificationCodeRequestSchema,
    response: { status: 202 },
  }),
  confirmPasswordReset: defineOperation({
    summary: 'Set a new password with a mailed code and revoke all other sessions',
    method: 'post',
    path: '/auth/reset/confirm',
    isPublic: true,
    body: confirmPasswordResetRequestSchema,
    response: { status: 200, schema: sessionSchema },
  }),
  signInWithEmail: defineOperation({
    summary: 'Sign in with email and password',
    method: 'post',
    path: '/auth/email',
    isPublic: true,
    body: signInRequestSchema,
    response: { status: 200, schema: sessionSchema },
  }),
  signOut: defineOperation({
    summary: 'Revoke the session token and the device tokens that it registered',
    method: 'post',
    path: '/auth/sign-out',
    response: { status: 204 },
  }),
};

export type VerificationCodeRequest = z.infer<typeof verificationCodeRequestSchema>;
export type ConfirmSignUpRequest = z.infer<typeof confirmSignUpRequestSchema>;
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
