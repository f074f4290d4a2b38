import type { ComponentType } from 'react';

import type { IdentityCredential } from './api/accountApi';

export interface SignInButtonProps {
  onPress: () => void;
}

export interface IdentityProvider {
  name: IdentityCredential['provider'];
  /** The provider's own button, which its brand rules require. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Shows the provider's sign-in sheet. Resolves to null when the user cancels. */
  requestCredential: () => Promise<IdentityCredential | null>;
}
