import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePreferences } from '../../../src/contexts/preferences-context';
import { ServicesProvider } from '../../../src/contexts/services-context';
import { useSession } from '../../../src/contexts/session-context';
import { useAppLock } from '../../../src/hooks/use-app-lock';
import { useBiometricLock } from '../../../src/hooks/use-biometric-lock';
import { TestDevice } from '../../support/app/test-device';

jest.mock('../../../src/contexts/preferences-context', () => ({
  usePreferences: jest.fn(),
}));
jest.mock('../../../src/contexts/session-context', () => ({
  useSession: jest.fn(),
}));

let device;

beforeEach(() => {
  device = new TestDevice();
});

function renderOnDevice(useHook) {
  const services = device.createServices();
  const queryClient = new QueryClient();
  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ServicesProvider services={services}>{children}</ServicesProvider>
      </QueryClientProvider>
    ),
  });
}

test('a session that ended while locked leaves no check for the next sign-in', () => {
  usePreferences.mockReturnValue({ isBiometricLockEnabled: true });
  useSession.mockReturnValue({ status: 'loading' });
  const { rerender } = renderOnDevice(useAppLock);

  usePreferences.mockReturnValue({ isBiometricLockEnabled: false });
  useSession.mockReturnValue({ status: 'signedIn' });
  rerender();

  expect(device.biometrics.authenticate).not.toHaveBeenCalled();
});

test('turning the setting on in the background leaves no cover on return', () => {
  usePreferences.mockReturnValue({ isBiometricLockEnabled: false });
  useSession.mockReturnValue({ status: 'signedIn' });
  const { result, rerender } = renderOnDevice(useAppLock);
  act(() => device.setAppState('background'));
  usePreferences.mockReturnValue({ isBiometricLockEnabled: true });
  rerender();

  act(() => device.setAppState('active'));

  expect(result.current.isLocked).toBe(false);
});

test('the setting becomes available on return from enrolling a fingerprint', async () => {
  usePreferences.mockReturnValue({ isBiometricLockEnabled: false });
  device.biometrics.isEnrolled.mockResolvedValueOnce(false);
  const { result } = renderOnDevice(useBiometricLock);
  await act(async () => device.setAppState('background'));

  device.setAppState('active');

  await waitFor(() => expect(result.current.isAvailable).toBe(true));
});
