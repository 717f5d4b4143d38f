import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type EmailParams = { email: string };
type ProfileParams = EmailParams & { displayName: string };
type OAuthParams = ProfileParams & { pendingToken: string };

/** Each flow has a screen that requests a code by email, and a screen that submits it. */
export type AuthRoutes = {
  SignIn: undefined;
  SignUp: EmailParams;
  SignUpCode: ProfileParams;
  PasswordReset: EmailParams;
  PasswordResetCode: EmailParams;
  OAuthEmail: OAuthParams;
  OAuthEmailCode: OAuthParams;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
