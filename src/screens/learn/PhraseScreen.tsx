import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';

import { MeaningNote } from '../../components/phrase/MeaningText';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { getWording } from '../../data/content';
import { isMastered } from '../../domain/mastery';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProfile } from '../../hooks/useProfile';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { getCollectionTitleKey } from './collectionTitle';
import { MasteredBadge } from './MasteredBadge';
import { OtherWordings } from './OtherWordings';
import { PhraseOverview } from './PhraseOverview';
import { PlaybackGrid } from './PlaybackGrid';
import { StarButton } from './StarButton';
import { usePhraseProgress } from './usePhraseProgress';

export function PhraseScreen({ route }: StaticScreenProps<{ phraseId: string }>) {
  const { phraseId } = route.params;
  const { meaning, phrase } = getWording(phraseId);
  const styles = useStyles();
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const { testLanguage } = useProfile();
  const { progress, toggleFlag } = usePhraseProgress(phraseId);
  useAnnouncement(progress.isKnown ? t('learn.markedKnown') : null);

  const header = (
    <Header title={t(getCollectionTitleKey(meaning.collectionId))}>
      <View style={styles.star}>
        <StarButton phraseId={phraseId} size={24} />
      </View>
    </Header>
  );

  const footer = progress.isKnown ? (
    <View style={styles.known}>
      <Icon icon="circle-check" color="success" />
      <AppText
        weight="semibold"
        color="success"
        style={[styles.knownLabel, isLargeText && styles.wideLabel]}
      >
        {t('learn.markedKnown')}
      </AppText>
      <Button
        variant="plain"
        label={t('learn.undo')}
        onPress={() => toggleFlag('isKnown')}
        testID="undo-known"
        style={isLargeText ? styles.wideUndo : styles.undo}
      />
    </View>
  ) : (
    <Button
      variant="secondary"
      icon="check"
      label={t('learn.markKnown')}
      onPress={() => toggleFlag('isKnown')}
      testID="mark-known"
    />
  );

  return (
    <Screen header={header} footer={footer} scrollKey={phraseId}>
      <PhraseOverview meaning={meaning} phrase={phrase} language={testLanguage} />
      {isMastered({ ...progress, isKnown: false }) && <MasteredBadge />}
      <PlaybackGrid phraseId={phraseId} />
      <MeaningNote meaningId={meaning.id} />
      <OtherWordings phrases={meaning.phrases.filter(({ id }) => id !== phraseId)} />
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  star: { marginEnd: -spacing.md },
  known: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: theme.success.tint,
  },
  knownLabel: { flex: 1 },
  wideLabel: { minWidth: '80%', paddingTop: spacing.sm },
  undo: { maxWidth: '50%' },
  wideUndo: { marginStart: 'auto' },
}));
