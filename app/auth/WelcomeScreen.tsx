import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { DemoSheet } from '@/components/auth/DemoSheet';
import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { VStack } from '@/components/VStack';
import { Wordmark } from '@/components/Wordmark';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

export function WelcomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [isDemoSheetOpen, setIsDemoSheetOpen] = useState(false);

  return (
    <Screen
      sideMargin="lg"
      footer={
        <VStack>
          <Button
            label={getText('auth.signIn.action')}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label={getText('auth.signUp.action')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label={getText('auth.demo.action')}
            variant="ghost"
            onPress={() => setIsDemoSheetOpen(true)}
          />
        </VStack>
      }
    >
      <WelcomeIllustration />
      <VStack gap="xs">
        <Wordmark isLarge />
        <AppText role="heading" variant="title">
          {getText('auth.welcome.promise')}
        </AppText>
        <AppText color="textSecondary">{getText('auth.welcome.audience')}</AppText>
      </VStack>
      <DemoSheet isOpen={isDemoSheetOpen} onClose={() => setIsDemoSheetOpen(false)} />
    </Screen>
  );
}
