import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IdentityCredential } from '@/services/api/accountApi';
import type { IdentityProvider, SignInButtonProps } from '@/services/identityProvider';
import { radii, sizes } from '@/theme';

function SignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(): Promise<IdentityCredential | null> {
  const nonce = randomUUID();
  try {
    // Without scopes, Apple shares neither a name nor an email address.
    const { identityToken, authorizationCode } = await signInAsync({ requestedScopes: [], nonce });
    if (identityToken === null) throw new Error('Apple returned no identityToken');
    return { provider: 'apple', identityToken, nonce, authorizationCode };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const appleIdentityProvider: IdentityProvider = {
  name: 'apple',
  SignInButton,
  requestCredential,
};

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.control },
});
