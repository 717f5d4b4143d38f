import type { MockAccounts } from './accounts.js';

export const SAMPLE_ACCOUNTS: MockAccounts = {
  apple: [
    {
      subject: 'apple-maja',
      firstName: 'Maja',
      lastName: 'Lund',
      email: 'maja@example.com',
      description: 'Member of the sample property: links her account',
    },
    {
      subject: 'apple-erik',
      firstName: 'Erik',
      lastName: 'Holm',
      email: 'k7xq2m9v4t@privaterelay.appleid.com',
      description: 'New user with Hide My Email',
      claims: { is_private_email: 'true' },
    },
  ],
  google: [
    {
      subject: 'google-freja',
      firstName: 'Freja',
      lastName: 'Skov',
      email: 'freja@example.com',
      description: 'New user with a Workspace address',
      claims: { hd: 'example.com' },
    },
    {
      subject: 'google-lukas',
      firstName: 'Lukas',
      lastName: 'Weber',
      email: 'lukas@example.org',
      description: 'Address hosted elsewhere: confirmed by code',
    },
  ],
  facebook: [
    {
      subject: 'facebook-giulia',
      firstName: 'Giulia',
      lastName: 'Conti',
      email: 'giulia@example.com',
      description: 'Address is confirmed by code',
    },
    {
      subject: 'facebook-henri',
      firstName: 'Henri',
      lastName: 'Moreau',
      description: 'Phone-only account without an address',
    },
  ],
};
