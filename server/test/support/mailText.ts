export function extractVerificationCode({ text }: { text: string }) {
  return /^\d{6}$/m.exec(text)?.[0];
}

export function extractInviteToken({ text }: { text: string }) {
  return /^[\da-f]{40}$/m.exec(text)?.[0];
}
