import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpotPicture } from '../../components/illustrations/SpotPicture';
import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { LinkCard, Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getSectionIds, type SectionId } from '../../domain/content';
import { QUICK_QUIZ_LENGTH, QUIZ_LENGTHS } from '../../domain/quiz';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SectionPicker } from './SectionPicker';

export function PractiseScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const sectionIds = getSectionIds(useProfile().testLevel);
  const [selectedSectionId, setSelectedSectionId] = useState<SectionId>();
  const [itemCount, setItemCount] = useState<number>(QUICK_QUIZ_LENGTH);
  const pictureWidth = useIsCompact() ? 64 : 104;
  // A change from G to G2 hides a selected Highway.
  const sectionId = sectionIds.find((id) => id === selectedSectionId);

  return (
    <Screen header={<Header exit="none" title={t('common.tabs.practise')} />}>
      <EnglishAudioBanner heardLanguage={useHeardLanguage()} />
      <Card style={styles.quizCard}>
        <Row
          icon="headphones"
          accent="success"
          title={t('common.modes.quiz')}
          subtitle={t('practise.quizHint')}
        />
        <View style={styles.field}>
          <AppText variant="small" weight="semibold" color="secondary">
            {t('practise.section')}
          </AppText>
          <SectionPicker
            sectionIds={sectionIds}
            sectionId={sectionId}
            onChange={setSelectedSectionId}
          />
        </View>
        <View style={styles.field}>
          <AppText variant="small" weight="semibold" color="secondary">
            {t('practise.length')}
          </AppText>
          <SegmentedControl
            label={t('practise.length')}
            options={QUIZ_LENGTHS.map((value) => ({ value, label: String(value) }))}
            value={itemCount}
            onChange={setItemCount}
          />
        </View>
        <Button
          label={t('practise.startQuiz')}
          onPress={() => navigation.navigate('Quiz', { sectionId, itemCount })}
          testID="start-quiz"
        />
      </Card>
      <LinkCard
        leading={<SpotPicture name="drive" width={pictureWidth} />}
        title={t('common.modes.drill')}
        subtitle={t('practise.drillHint')}
        onPress={() => navigation.navigate('DrillIntro')}
        testID="practise-drill"
      />
      <LinkCard
        leading={<SpotPicture name="no_attempts" width={pictureWidth} />}
        title={t('common.modes.full')}
        subtitle={t('practise.fullTestHint')}
        onPress={() => navigation.navigate('Briefing')}
        testID="practise-full-test"
      />
      <AppText variant="caption" color="secondary" align="center">
        {t('practise.notWhileDriving')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quizCard: { gap: spacing.md + 2 },
  field: { gap: spacing.xs + 2 },
});
