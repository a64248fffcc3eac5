import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';

export function AllMasteredView() {
  const { t } = useTranslation();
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
