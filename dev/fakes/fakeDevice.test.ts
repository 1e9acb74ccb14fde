import { createFakeDevice } from './fakeDevice';

describe('fake location', () => {
  it('prompts instead of reporting while the permission is not asked', () => {
    const device = createFakeDevice({ state: { locationAccess: 'notAsked' } });
    const listener = jest.fn();

    device.services.location.watchPosition(listener);

    expect(device.getState().isLocationPromptVisible).toBe(true);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the answer to the prompt', () => {
    const device = createFakeDevice({ state: { locationAccess: 'notAsked' } });
    const listener = jest.fn();
    device.services.location.watchPosition(listener);

    device.setState({ locationAccess: 'denied' });

    expect(listener.mock.calls).toEqual([[{ status: 'denied' }]]);
  });
});

describe('fake connectivity', () => {
  it('does not report a change of another setting', () => {
    const device = createFakeDevice();
    const listener = jest.fn();
    device.services.connectivity.subscribe(listener);

    device.setState({ timeZone: 'America/New_York' });

    expect(listener.mock.calls).toEqual([[true]]);
  });
});

describe('fake push gateway', () => {
  it('resolves to null when push is not allowed', async () => {
    const device = createFakeDevice({ state: { isPushAllowed: false } });

    await expect(device.services.pushGateway.register()).resolves.toBeNull();
  });
});

describe('fake links', () => {
  it('rejects a URL whose scheme is unsupported', async () => {
    const device = createFakeDevice({ state: { unsupportedUrlSchemes: ['nmap'] } });

    await expect(device.services.links.openUrl('nmap://route')).rejects.toThrow('nmap://route');
  });
});
