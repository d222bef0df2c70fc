import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { EmailForm } from './EmailForm';
import { FooterLinks } from './FooterLinks';
import { SocialButtons } from './SocialButtons';
import { Welcome } from './Welcome';

export function SignInScreen() {
  return (
    <Screen>
      {/* A spacer with a limit, so the form stays in place when the providers have loaded. */}
      <View className="max-h-20 min-h-3 grow" />
      <Welcome />
      <EmailForm />
      <SocialButtons />
      <FooterLinks />
    </Screen>
  );
}
