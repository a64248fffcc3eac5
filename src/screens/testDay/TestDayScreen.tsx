import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { LinkCard, Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { getGuideSteps, GUIDE } from '../../data/guide';
import { useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { LanguageRule } from './LanguageRule';
import { PhraseList } from './PhraseList';
import { VisitStep } from './VisitStep';

const TRANSLATOR_RULES = [
  { stage: 'checkIn', isAllowed: true },
  { stage: 'drive', isAllowed: false },
  { stage: 'result', isAllowed: true },
] as const;

export function TestDayScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel } = useProfile();
  return (
    <Screen header={<Header title={t('common.testDay')} />}>
      <LanguageRule />

      <SectionHeading title={t('testDay.whenLost.title')} hint={t('testDay.whenLost.message')} />
      <PhraseList phraseIds={GUIDE.whenLostPhraseIds} />
      <LinkCard
        icon="id-card"
        accent="warning"
        title={t('testDay.card.title')}
        subtitle={t('testDay.card.hint')}
        onPress={() => navigation.navigate('ExaminerCard')}
        testID="examiner-card"
      />

      <SectionHeading title={t('testDay.stepsTitle')} />
      {getGuideSteps(testLevel).map((step, index) => (
        <VisitStep key={step.id} step={step} stepNumber={index + 1} />
      ))}

      <SectionHeading title={t('testDay.translator.title')} />
      <Card style={styles.rules}>
        {TRANSLATOR_RULES.map(({ stage, isAllowed }) => (
          <Row
            key={stage}
            icon={isAllowed ? 'check' : 'x'}
            accent={isAllowed ? 'success' : 'error'}
            title={t(`testDay.translator.${stage}`)}
            subtitle={t(`testDay.translator.${isAllowed ? 'allowed' : 'notAllowed'}`)}
          />
        ))}
      </Card>
      <Notice
        icon="languages"
        accent="primary"
        title={t('testDay.frenchExaminer.title')}
        message={t('testDay.frenchExaminer.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.md },
});
