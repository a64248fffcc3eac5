import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useHeardLanguage } from '../../hooks/useProfile';

export function DrillIntroScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startButton = (
    <Button
      label={t('drill.start')}
      onPress={() => navigation.dispatch(StackActions.replace('Drill'))}
      testID="start-drill"
    />
  );
  return (
    <Screen header={<Header title={t('common.modes.drill')} />} footer={startButton}>
      <EnglishAudioBanner heardLanguage={useHeardLanguage()} />
      <EmptyState picture="drive" title={t('drill.introTitle')} message={t('drill.introMessage')} />
    </Screen>
  );
}
