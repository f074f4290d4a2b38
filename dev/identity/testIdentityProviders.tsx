import type { IdentityProvider, SignInButtonProps } from '@/services/identityProvider';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';

import { TestLoginButton } from './TestLoginButton';
import { DEV_STORAGE_KEYS } from '../storageKeys';

function createTestIdentityProvider(
  name: IdentityProvider['name'],
  label: string,
): IdentityProvider {
  let selectedSubject = '';

  function SignInButton({ onPress }: SignInButtonProps): ReactElement {
    function selectSubject(subject: string): void {
      selectedSubject = subject;
      onPress();
    }
    return <TestLoginButton label={label} onSelect={selectSubject} />;
  }

  return {
    name,
    SignInButton,
    async requestCredential() {
      const subjectOverride = await AsyncStorage.getItem(DEV_STORAGE_KEYS.subjectOverride);
      return { provider: name, identityToken: `test-login:${subjectOverride ?? selectedSubject}` };
    },
  };
}

/** Only the development server accepts their identity tokens. */
export const testIdentityProviders = [
  createTestIdentityProvider('apple', 'Sign in with Apple'),
  createTestIdentityProvider('google', 'Sign in with Google'),
];
