import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  confirmOAuthEmail,
  confirmPasswordReset,
  confirmSignUp,
  requestOAuthEmailCode,
  requestPasswordReset,
  requestSignUpCode,
  signInWithEmail,
  type ConfirmOAuthEmailRequest,
  type ConfirmPasswordResetRequest,
  type ConfirmSignUpRequest,
  type Session,
  type SignInRequest,
  type VerificationCodeRequest,
} from '../api/generated';
import { getCurrentLocale } from '../i18n/i18n';
import { useSession } from '../store/session';

/** Mails a verification code to the address that it is called with. */
export type CodeMutation = UseMutationResult<unknown, Error, string>;
type SessionMutation<Body> = UseMutationResult<void, Error, Body>;

function useCodeMutation(
  sendRequest: (body: VerificationCodeRequest) => Promise<unknown>,
): CodeMutation {
  return useMutation({ mutationFn: (email) => sendRequest({ email, locale: getCurrentLocale() }) });
}

function useSessionMutation<Body>(
  sendRequest: (body: Body) => Promise<{ data: Session }>,
  onSuccess?: () => void,
): SessionMutation<Body> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (body) => startSession((await sendRequest(body)).data),
    onSuccess,
  });
}

export function useSignIn(): SessionMutation<SignInRequest> {
  return useSessionMutation((body) => signInWithEmail({ body }));
}

export function useRequestSignUpCode(): CodeMutation {
  return useCodeMutation((body) => requestSignUpCode({ body }));
}

export function useConfirmSignUp(): SessionMutation<Omit<ConfirmSignUpRequest, 'locale'>> {
  return useSessionMutation((body) =>
    confirmSignUp({ body: { ...body, locale: getCurrentLocale() } }),
  );
}

export function useRequestPasswordReset(): CodeMutation {
  return useCodeMutation((body) => requestPasswordReset({ body }));
}

/** Signing in unmounts the caller, so a callback passed to `mutate` would never run. */
export function useConfirmPasswordReset(
  onSuccess: () => void,
): SessionMutation<ConfirmPasswordResetRequest> {
  return useSessionMutation((body) => confirmPasswordReset({ body }), onSuccess);
}

export function useRequestOAuthEmailCode(pendingToken: string): CodeMutation {
  return useCodeMutation((body) => requestOAuthEmailCode({ body: { ...body, pendingToken } }));
}

export function useConfirmOAuthEmail(): SessionMutation<Omit<ConfirmOAuthEmailRequest, 'locale'>> {
  return useSessionMutation((body) =>
    confirmOAuthEmail({ body: { ...body, locale: getCurrentLocale() } }),
  );
}
