import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IdentityCredential } from '@/services/api/accountApi';
import type { IdentityProvider, SignInButtonProps } from '@/services/identityProvider';

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

function SignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      onPress={onPress}
      style={styles.button}
    />
  );
}

async function requestCredential(): Promise<IdentityCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // The SDK would otherwise keep the user's name and email, and skip its account chooser next time.
  await GoogleSignin.signOut();
  if (response.data.idToken === null) throw new Error('Google returned no idToken');
  return { provider: 'google', identityToken: response.data.idToken };
}

export function createGoogleIdentityProvider(clientIds: GoogleClientIds): IdentityProvider {
  GoogleSignin.configure(clientIds);
  return { name: 'google', SignInButton, requestCredential };
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
