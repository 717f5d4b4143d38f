import { screen } from '@testing-library/react-native';
import type { SignInRequest } from '../../src/api/generated';
import type { FakeGateways } from './fakeGateways';
import { fillField, pressButton } from './interactions';

export async function submitSignIn({ email, password }: SignInRequest) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function submitSignOut({ dialog }: FakeGateways) {
  await pressButton('Settings');
  await pressButton('Sign out');
  await dialog.pressConfirm();
  await screen.findByRole('button', { name: 'Sign in' });
}

/** Starts at Sign-in and requests a sign-up code for Sara Lind. */
export async function submitSignUpProfile(email: string) {
  await pressButton('Create account');
  await fillField('Your name', 'Sara Lind');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
}

export async function submitSignUpCode(code: string, password = 'long-enough') {
  await fillField('6-digit code', code);
  await fillField('New password', password);
  await pressButton('Create account');
}
