import type { Attempt } from '../../domain/attempt';
import { parseLocalDate, toLocalDate } from '../../domain/localDate';
import { useProfile, useToday } from '../../hooks/useProfile';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';

/** Returns the date, the level and the language of `attempt` as one line. */
export function useAttemptCaption({ finishedAt, startedAt, level, language }: Attempt): string {
  const t = useTranslator();
  const { interfaceLanguage } = useProfile();
  const today = useToday();
  const date = toLocalDate(finishedAt ?? startedAt);
  const isThisYear = parseLocalDate(date).year() === parseLocalDate(today).year();
  const dateText =
    date === today
      ? t('progress.calendar.today')
      : formatDate(date, isThisYear ? 'weekdayAndDate' : 'long', interfaceLanguage);
  return [dateText, level, t(`common.testLanguages.${language}`)].join(' · ');
}
