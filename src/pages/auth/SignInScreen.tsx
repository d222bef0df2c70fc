import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Reveal } from '../../components/Reveal';
import { ScreenBackground } from '../../components/ScreenBackground';
import { useBottomClearance, useScreenScroll } from '../../hooks/useScreenScroll';
import { EmailForm } from './EmailForm';
import { FooterLinks } from './FooterLinks';
import { SocialButtons } from './SocialButtons';
import { Welcome } from './Welcome';

/** Keeps the email field's error and the submit button above the keyboard. */
const FOCUSED_FIELD_MARGIN = 130;

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const scrollProps = useScreenScroll();

  return (
    <ScreenBackground>
      <Reveal style={{ flex: 1, paddingTop: insets.top }}>
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={FOCUSED_FIELD_MARGIN}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-3 px-gutter" style={{ paddingBottom: bottomClearance }}>
            {/* Its limit keeps the form in place when the providers' buttons appear. */}
            <View className="max-h-20 grow" />
            <Welcome />
            <EmailForm />
            <SocialButtons />
            <FooterLinks />
          </View>
        </KeyboardAwareScrollView>
      </Reveal>
    </ScreenBackground>
  );
}
