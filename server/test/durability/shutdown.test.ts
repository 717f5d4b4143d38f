import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import { setUpServerProcess } from './serverProcess.js';

describe('SIGTERM', () => {
  it('finishes an open request and its background task before the process exits', async () => {
    const { server } = await setUpServerProcess();
    const request = createRequest(`${server.url}/auth/reset`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = server.sendSignal('SIGTERM');
    await server.waitForLogEntry('Shutting down');
    request.end(JSON.stringify({ email: 'ingrid@example.com', locale: 'en' }));
    const [response] = await once(request, 'response');

    expect(response.resume().statusCode).toBe(202);
    expect(await exitCode).toBe(0);
    expect(server.inbox.getLatestMessage('ingrid@example.com').subject).toMatch(/password/i);
  });
});
