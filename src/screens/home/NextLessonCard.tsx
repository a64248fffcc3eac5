import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SpotPicture } from '../../components/illustrations/SpotPicture';
import { MeaningPicture } from '../../components/phrase/MeaningPicture';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { getMeanings } from '../../data/content';
import type { SectionId } from '../../domain/content';
import { summarizeMastery } from '../../domain/mastery';
import { useLessonPlan } from '../../hooks/useLessonPlan';
import { useProfile } from '../../hooks/useProfile';
import { useProgressMap } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

const PICTURE_WIDTH = 88;

export function NextLessonCard() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel } = useProfile();
  const progressMap = useProgressMap();
  const meanings = useLessonPlan().cards.map((card) => card.meaning);
  const [firstMeaning] = meanings;

  if (!firstMeaning) {
    return (
      <Card style={styles.row}>
        <SpotPicture name="all_mastered" width={PICTURE_WIDTH} />
        <View style={styles.texts}>
          <AppText weight="semibold">{t('home.allMasteredTitle')}</AppText>
          <AppText variant="small" color="secondary">
            {t('home.allMasteredMessage')}
          </AppText>
        </View>
      </Card>
    );
  }

  const sectionId = firstMeaning.collectionId as SectionId;
  const { masteredCount, phraseCount } = summarizeMastery(
    getMeanings(testLevel, sectionId),
    progressMap,
  );
  const picturedMeaning = meanings.find((meaning) => meaning.illustrationId !== null);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {picturedMeaning ? (
          <MeaningPicture meaning={picturedMeaning} width={PICTURE_WIDTH} />
        ) : (
          <SpotPicture name="opening_statement" width={PICTURE_WIDTH} />
        )}
        <View style={styles.texts}>
          <AppText variant="small" color="secondary">
            {t('home.upNext')}
          </AppText>
          <AppText weight="semibold">{t(`common.sections.${sectionId}`)}</AppText>
          <AppText variant="small" color="secondary">
            {masteredCount > 0
              ? t('home.masteredOfTotal', { value: masteredCount, total: phraseCount })
              : t('common.phraseCount', { count: meanings.length })}
          </AppText>
        </View>
      </View>
      <Button
        label={t('home.continueLearning')}
        onPress={() => navigation.navigate('Lesson')}
        testID="continue-learning"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
