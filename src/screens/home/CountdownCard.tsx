import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { TestDateSheet } from '../../components/profile/TestDateSheet';
import { AppText } from '../../components/ui/AppText';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Touchable } from '../../components/ui/Touchable';
import { getDaysUntil } from '../../domain/countdown';
import { toPercent } from '../../domain/mastery';
import { useProfile, useToday } from '../../hooks/useProfile';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { palette, radius, spacing } from '../../theme/tokens';
import { MasteryRoad } from './MasteryRoad';

function Message({ title, hint }: { title: string; hint: string }) {
  return (
    <>
      <AppText variant="heading" weight="extrabold" color="white">
        {title}
      </AppText>
      <AppText variant="small" color="white">
        {hint}
      </AppText>
    </>
  );
}

function Countdown() {
  const t = useTranslator();
  const { testDate, interfaceLanguage } = useProfile();
  const today = useToday();
  if (testDate === null)
    return <Message title={t('common.testDate.set')} hint={t('home.noDateHint')} />;

  const dayCount = getDaysUntil(testDate, today);
  const caption = `${t('home.roadTest')} · ${formatDate(testDate, 'weekdayAndDate', interfaceLanguage)}`;
  if (dayCount < 0)
    return <Message title={t('home.pastDateTitle')} hint={t('home.pastDateHint')} />;
  if (dayCount === 0) return <Message title={t('home.testDayToday')} hint={caption} />;
  return (
    <>
      <AppText variant="small" color="white">
        {caption}
      </AppText>
      <View style={styles.dayCount}>
        <AppText variant="display" language="en" color="white" testID="days-left">
          {dayCount}
        </AppText>
        <AppText variant="heading" weight="semibold" color="white">
          {t('home.daysLeft', { count: dayCount })}
        </AppText>
      </View>
    </>
  );
}

export function CountdownCard({ masteryRatio }: { masteryRatio: number }) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const percent = toPercent(masteryRatio);
  return (
    <>
      <Touchable
        accessibilityHint={t('home.changeDate')}
        onPress={() => setIsPickerOpen(true)}
        testID="countdown"
        style={styles.card}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="countdownBackground" x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={palette.brandBlue} />
                <Stop offset="1" stopColor={palette.brandBlueDark} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#countdownBackground)" />
          </Svg>
        </View>
        <View style={styles.summary}>
          <View style={[styles.texts, isLargeText && styles.fullWidth]}>
            <Countdown />
          </View>
          <View role="img" aria-label={t('common.percentMastered', { percent })}>
            <ProgressRing
              ratio={masteryRatio}
              size={76}
              strokeWidth={7}
              color={palette.laneYellow}
              trackColor={`${palette.white}38`}
            >
              <AppText language="en" weight="bold" color="white" maxFontSizeMultiplier={1.2}>
                {`${percent}%`}
              </AppText>
            </ProgressRing>
          </View>
        </View>
        <MasteryRoad ratio={masteryRatio} />
      </Touchable>
      {isPickerOpen && <TestDateSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: palette.brandBlue },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
  fullWidth: { minWidth: '100%' },
  dayCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
