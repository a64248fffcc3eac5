import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SECTION_STYLES } from '../../components/phrase/sectionStyles';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Chevron } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
import { getMeanings } from '../../data/content';
import { getSectionIds } from '../../domain/content';
import { summarizeMastery, toPercent } from '../../domain/mastery';
import { QUICK_QUIZ_LENGTH } from '../../domain/quiz';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useProgressMap } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function MasteryCard() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel } = useProfile();
  const heardLanguage = useHeardLanguage();
  const progressMap = useProgressMap();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <AppText weight="semibold" role="heading" style={styles.name}>
            {t('progress.mastery.title')}
          </AppText>
          <AppText variant="small" weight="semibold" color="primary" testID="mastery-scope">
            {`${testLevel} · ${t(`common.testLanguages.${heardLanguage}`)}`}
          </AppText>
        </View>
        <AppText variant="small" color="secondary">
          {t('progress.mastery.hint')}
        </AppText>
      </View>
      {getSectionIds(testLevel).map((sectionId) => {
        const { ratio } = summarizeMastery(getMeanings(testLevel, sectionId), progressMap);
        const name = t(`common.sections.${sectionId}`);
        const percent = toPercent(ratio);
        return (
          <Touchable
            key={sectionId}
            aria-label={`${name}, ${t('common.percentMastered', { percent })}`}
            onPress={() => navigation.navigate('Quiz', { itemCount: QUICK_QUIZ_LENGTH, sectionId })}
            testID={`mastery-${sectionId}`}
            style={styles.section}
          >
            <View style={styles.meter}>
              <View style={styles.labels}>
                <AppText variant="small" style={styles.name}>
                  {name}
                </AppText>
                <AppText variant="small" weight="bold" language="en">{`${percent}%`}</AppText>
              </View>
              <ProgressBar ratio={ratio} accent={SECTION_STYLES[sectionId].accent} />
            </View>
            <Chevron />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  heading: { marginBottom: spacing.xs },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  meter: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
