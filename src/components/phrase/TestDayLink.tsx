import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { LinkCard } from '../ui/Row';

export function TestDayLink() {
  const t = useTranslator();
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
