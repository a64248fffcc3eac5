import { useState } from 'react';
import { View } from 'react-native';

import { SpotPicture } from '../../components/illustrations/SpotPicture';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { RiseIn } from '../../components/ui/RiseIn';
import { GUIDE, type GuideStep } from '../../data/guide';
import { useProfile } from '../../hooks/useProfile';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { PhraseList } from './PhraseList';

type Props = { step: GuideStep; stepNumber: number };

/** Each step opens by itself: closing an earlier one would move this one away from the finger. */
export function VisitStep({ step, stepNumber }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PressableCard
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        testID={`step-${step.id}`}
        style={[styles.header, isOpen && styles.openHeader]}
      >
        {!isLargeText && <SpotPicture name={step.id} width={isCompact ? 72 : 104} />}
        <View style={styles.texts}>
          <AppText variant="caption" weight="semibold" color="primary">
            {t('testDay.stepNumber', { value: stepNumber })}
          </AppText>
          <AppText weight="bold">{t(`testDay.steps.${step.id}.title`)}</AppText>
          <AppText variant="small" color="secondary">
            {t(`testDay.steps.${step.id}.summary`)}
          </AppText>
        </View>
        <Icon icon={isOpen ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </PressableCard>
      {isOpen && <StepDetails step={step} />}
    </View>
  );
}

function StepDetails({ step }: { step: GuideStep }) {
  const styles = useStyles();
  const t = useTranslator();
  const { testLevel, interfaceLanguage } = useProfile();
  return (
    <RiseIn style={styles.details}>
      <AppText>{t(`testDay.steps.${step.id}.details`)}</AppText>
      <Notice
        icon="info"
        title={t(`testDay.steps.${step.id}.noticeTitle`)}
        message={t(`testDay.steps.${step.id}.notice`)}
      />
      {step.id === 'drive' && testLevel === 'G' && (
        <Notice
          icon="calendar-clock"
          accent="test"
          title={t('testDay.shortenedTest.title')}
          message={t('testDay.shortenedTest.message', {
            date: formatDate(GUIDE.shortenedGTestCheckedOn, 'monthAndYear', interfaceLanguage),
          })}
        />
      )}
      <PhraseList title={t('testDay.examinerSays')} phraseIds={step.examinerPhraseIds} />
      <PhraseList title={t('testDay.youSay')} phraseIds={step.learnerPhraseIds} />
    </RiseIn>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  openHeader: { borderColor: theme.primary.fill, backgroundColor: theme.primary.tint },
  texts: { flex: 1 },
  details: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
}));
