import { onCall } from 'firebase-functions/https';
import { SIGN_IN_SECRET, SMTP_PASSWORD } from '../platform/settings.js';

export const runSignInAction = onCall(
  {
    memory: '512MiB',
    timeoutSeconds: 60,
    secrets: [SIGN_IN_SECRET, SMTP_PASSWORD],
  },
  async request => {
    const { handleSignInAction } = await import('./actions.js');
    return handleSignInAction(request);
  },
);
