import { createMemoryApi, type Fault } from '../../dev/memory-api/memoryApi';
import { createApiClient } from './client';

const api = createMemoryApi();
const client = createApiClient(api.baseUrl);

afterAll(api.close);

function sendFailingRequest(fault: Fault) {
  api.failRequests({ count: 1, fault });
  return client.sendRequest({ method: 'GET', path: '/health' }, null);
}

test('sends the token as a bearer header', async () => {
  const { token, user } = api.createSession();

  expect(await client.sendRequest({ method: 'GET', path: '/me' }, token)).toEqual(user);
});

test.each(['network', 'timeout'] as const)('a %s error is a connection error', async (kind) => {
  await expect(sendFailingRequest(kind)).rejects.toMatchObject({ kind, isConnectionError: true });
});

test('a validation error’s message leaves out the field name', async () => {
  const fieldErrors = { email: 'Enter a valid email address' };

  const request = sendFailingRequest({
    status: 400,
    message: 'email: Enter a valid email address',
    fieldErrors,
  });

  await expect(request).rejects.toMatchObject({ message: fieldErrors.email, fieldErrors });
});

test('a 500’s message is replaced', async () => {
  const request = sendFailingRequest({ status: 500, message: 'Internal server error' });

  await expect(request).rejects.toThrow('Hallway is having trouble right now');
});

test('a 503’s message is kept', async () => {
  const request = sendFailingRequest({ status: 503, message: 'We couldn’t send the email.' });

  await expect(request).rejects.toThrow('We couldn’t send the email.');
});
