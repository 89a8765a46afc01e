import type {ReactElement} from 'react';
import {Button} from '../../../src/components/primitives/Button';
import type {SignInButtonProps} from '../../../src/platform/IdentityProvider';

export function BrowserSignInButton({
  provider,
  onPress,
}: SignInButtonProps): ReactElement {
  const isApple = provider === 'apple';
  return (
    <Button
      variant={isApple ? 'inverse' : 'secondary'}
      icon={provider}
      label={`Sign in with ${isApple ? 'Apple' : 'Google'}`}
      onPress={onPress}
    />
  );
}
