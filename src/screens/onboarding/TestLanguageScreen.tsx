import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { PackPanel } from '../../components/pack/PackPanel';
import { TestLanguageOptions } from '../../components/profile/TestLanguageOptions';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { OnboardingStep } from './OnboardingStep';

export function TestLanguageScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const packState = useStore(useRuntime().packStore, (state) => state.state);
  const isPostponing = testLanguage === 'fr' && (packState === 'absent' || packState === 'failed');

  const footer = (
    <Button
      variant={isPostponing ? 'secondary' : 'primary'}
      label={t(isPostponing ? 'onboarding.testLanguage.later' : 'common.continue')}
      onPress={() => navigation.navigate('OnboardingMeaningLanguage')}
      testID="confirm-test-language"
    />
  );

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('onboarding.testLanguage.title')}
      subtitle={t('onboarding.testLanguage.subtitle')}
      footer={footer}
    >
      <TestLanguageOptions
        label={t('onboarding.testLanguage.title')}
        selectedLanguage={testLanguage}
        onSelect={(language) => updateProfile({ testLanguage: language })}
      />
      {testLanguage === 'fr' && <PackPanel />}
      <Notice
        icon="user-round-x"
        title={t('onboarding.testLanguage.ruleTitle')}
        message={t('onboarding.testLanguage.ruleMessage')}
      />
    </OnboardingStep>
  );
}
