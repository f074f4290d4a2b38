import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { appleIdentityProvider } from '@/services/device/appleIdentityProvider';
import { createGoogleIdentityProvider } from '@/services/device/googleIdentityProvider';

const mockAppleSignIn = jest.fn();
const mockGoogleSignIn = jest.fn();

jest.mock('expo-apple-authentication', () => ({
  signInAsync: (options: object) => mockAppleSignIn(options),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: () => mockGoogleSignIn(),
    signOut: jest.fn(),
  },
}));

describe('Apple', () => {
  beforeEach(() => {
    mockAppleSignIn.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  });

  test('the credential carries the nonce that Apple received', async () => {
    const credential = await appleIdentityProvider.requestCredential();

    expect(credential).toEqual({
      provider: 'apple',
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: String(mockAppleSignIn.mock.calls[0][0].nonce),
    });
  });

  test('neither name nor email is requested', async () => {
    await appleIdentityProvider.requestCredential();

    expect(mockAppleSignIn).toHaveBeenCalledWith(expect.objectContaining({ requestedScopes: [] }));
  });

  test('a cancellation gives no credential', async () => {
    mockAppleSignIn.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    await expect(appleIdentityProvider.requestCredential()).resolves.toBeNull();
  });

  test('any other failure rejects', async () => {
    mockAppleSignIn.mockRejectedValue(new Error('request failed'));

    await expect(appleIdentityProvider.requestCredential()).rejects.toThrow('request failed');
  });
});

describe('Google', () => {
  const provider = createGoogleIdentityProvider({ webClientId: 'web', iosClientId: 'ios' });

  beforeEach(() => {
    mockGoogleSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user: { email: 'ada@example.com' } },
    });
  });

  test('the credential holds only the identity token', async () => {
    const credential = await provider.requestCredential();

    expect(credential).toEqual({ provider: 'google', identityToken: 'token' });
  });

  test('the SDK is signed out, so that it keeps no profile', async () => {
    await provider.requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('a cancellation gives no credential', async () => {
    mockGoogleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    await expect(provider.requestCredential()).resolves.toBeNull();
  });
});
