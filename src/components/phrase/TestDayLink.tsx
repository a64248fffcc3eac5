import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../ui/Row';

export function TestDayLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={ClipboardCheck}
      title={t('common.testDay')}
      subtitle={t('common.testDayHint')}
      onPress={() => navigation.navigate('TestDay')}
      testID="test-day"
    />
  );
}
