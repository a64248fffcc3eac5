import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../ui/Row';

export function TestDayLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="clipboard-check"
      title={t('common.testDay')}
      subtitle={t('common.testDayHint')}
      onPress={() => navigation.navigate('TestDay')}
      testID="test-day"
    />
  );
}
