import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TestDayLink } from '../../components/phrase/TestDayLink';
import { LinkTile, TileRow } from '../../components/ui/TileRow';
import { getMeanings } from '../../data/content';
import { getSectionIds, getWordings } from '../../domain/content';
import { summarizeMastery } from '../../domain/mastery';
import { useProfile } from '../../hooks/useProfile';
import { useProgressMap } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SectionLink } from './SectionLink';

/** The sections in route order, and the links to the other study material. */
export function LearnOverview() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel } = useProfile();
  const progressMap = useProgressMap();
  const sectionIds = getSectionIds(testLevel);
  const speechPhraseCount = getWordings(getMeanings(testLevel, 'learner_says')).length;

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View>
        {sectionIds.map((sectionId, index) => (
          <SectionLink
            key={sectionId}
            sectionId={sectionId}
            mastery={summarizeMastery(getMeanings(testLevel, sectionId), progressMap)}
            isFirst={index === 0}
            isLast={index === sectionIds.length - 1}
          />
        ))}
      </View>
      <TileRow>
        <LinkTile
          icon="hand"
          accent="warning"
          title={t('learn.handSignals')}
          subtitle={t('learn.signalCount', { count: getMeanings(testLevel, 'signals').length })}
          onPress={() => navigation.navigate('Signals')}
          testID="hand-signals"
        />
        <LinkTile
          icon="mic"
          accent="test"
          title={t('learn.phrasesYouSay')}
          subtitle={t('common.phraseCount', { count: speechPhraseCount })}
          onPress={() => navigation.navigate('SpeechPhrases')}
          testID="phrases-you-say"
        />
      </TileRow>
      <TestDayLink />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
