import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { LinkCard } from '../../components/ui/Row';
import type { Attempt } from '../../domain/attempt';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAttemptCaption } from './useAttemptCaption';

const APPEARANCES = {
  passed: { icon: 'circle-check', accent: 'success', labelKey: 'session.result.passed' },
  notPassed: { icon: 'rotate-ccw', accent: 'warning', labelKey: 'session.result.notPassed' },
  quiz: { icon: 'headphones', accent: 'primary', labelKey: 'common.modes.quiz' },
  drill: { icon: 'timer', accent: 'primary', labelKey: 'common.modes.drill' },
  signals: { icon: 'hand', accent: 'primary', labelKey: 'common.modes.signals' },
} as const;

export const AttemptRow = memo(function AttemptRow({ attempt }: { attempt: Attempt }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { mode, correctCount, totalCount } = attempt;
  const verdict = attempt.isPassed ? 'passed' : 'notPassed';
  const { icon, accent, labelKey } = APPEARANCES[mode === 'full' ? verdict : mode];
  const score = t('common.countOfTotal', { value: correctCount, total: totalCount });
  return (
    <LinkCard
      icon={icon}
      accent={accent}
      title={`${score} · ${t(labelKey)}`}
      subtitle={useAttemptCaption(attempt)}
      onPress={() => navigation.navigate('AttemptReview', { attempt })}
      testID="attempt"
    />
  );
});
