import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { LevelOptions } from '../../components/profile/LevelOptions';
import { TestDateSheet } from '../../components/profile/TestDateSheet';
import { Button } from '../../components/ui/Button';
import { LinkCard } from '../../components/ui/Row';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { OnboardingStep } from './OnboardingStep';

export function LevelScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel, testDate, interfaceLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const footer = (
    <Button
      label={t('common.continue')}
      onPress={() => navigation.navigate('OnboardingTestLanguage')}
      testID="confirm-level"
    />
  );

  return (
    <OnboardingStep
      stepNumber={1}
      title={t('onboarding.level.title')}
      subtitle={t('onboarding.level.subtitle')}
      footer={footer}
    >
      <LevelOptions
        label={t('onboarding.level.title')}
        selectedLevel={testLevel}
        onSelect={(level) => updateProfile({ testLevel: level })}
      />
      <LinkCard
        icon="calendar-days"
        title={t('common.testDate.title')}
        subtitle={
          testDate
            ? formatDate(testDate, 'long', interfaceLanguage)
            : t('onboarding.level.dateOptional')
        }
        onPress={() => setIsPickerOpen(true)}
        testID="onboarding-date"
      />
      {isPickerOpen && <TestDateSheet onClose={() => setIsPickerOpen(false)} />}
    </OnboardingStep>
  );
}
