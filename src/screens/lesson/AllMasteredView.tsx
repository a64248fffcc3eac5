import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';

export function AllMasteredView() {
  const t = useTranslator();
  const navigation = useNavigation();
  const fullTestButton = (
    <Button
      label={t('common.modes.full')}
      onPress={() => navigation.dispatch(StackActions.replace('Briefing'))}
    />
  );
  return (
    <Screen header={<Header exit="close" />} footer={fullTestButton}>
      <EmptyState
        picture="all_mastered"
        title={t('home.allMasteredTitle')}
        message={t('home.allMasteredMessage')}
      />
    </Screen>
  );
}
