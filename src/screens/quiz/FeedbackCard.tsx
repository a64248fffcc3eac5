import { ScrollView, View } from 'react-native';

import { MeaningPicture } from '../../components/phrase/MeaningPicture';
import { MeaningNote } from '../../components/phrase/MeaningText';
import { PhraseText } from '../../components/phrase/PhraseText';
import { LabelledPlayButton } from '../../components/phrase/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { RiseIn } from '../../components/ui/RiseIn';
import { getPlainText } from '../../domain/content';
import type { Question } from '../../domain/questions';
import { useProfile } from '../../hooks/useProfile';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import type { Session } from '../../hooks/useSession';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const LONG_PHRASE_LENGTH = 48;

type Props = { session: Session; question: Question };

export function FeedbackCard({ session, question }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  const { testLanguage } = useProfile();
  const { meaning, phrase, choices } = question;
  const { language } = session.attempt;
  const wrongChoice = choices.find(
    ({ id }) => id === session.answer?.chosenId && id !== meaning.id,
  );
  const hasPicture = meaning.illustrationId !== null;
  const hasNote = meaning.note !== null;
  // Without a note there is room for a large picture above the text.
  const isStacked = !isCompact && (!hasNote || !hasPicture);
  const align = isStacked ? 'center' : 'start';
  const isLongPhrase = getPlainText(phrase, language).length > LONG_PHRASE_LENGTH;
  const regularVariant = isLongPhrase ? 'body' : 'heading';

  const texts = (
    <View style={!isStacked && styles.fill}>
      {!isCompact && meaning.kind === 'instruction' && (
        <AppText variant="small" color="secondary" align={align}>
          {t('session.examinerSaid')}
        </AppText>
      )}
      <PhraseText
        phrase={phrase}
        language={language}
        variant={isCompact ? 'small' : regularVariant}
        weight="bold"
        align={align}
      />
      {testLanguage !== language && (
        <PhraseText
          phrase={phrase}
          language={testLanguage}
          variant="small"
          color="secondary"
          align={align}
        />
      )}
    </View>
  );

  return (
    <RiseIn testID="feedback" style={[styles.card, isCompact && styles.compactCard]}>
      <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.content}>
        {isStacked ? (
          <>
            {!hasNote && (
              <View style={styles.pictureArea}>
                <View style={styles.largePicture}>
                  <MeaningPicture meaning={meaning} borderRadius={radius.md} />
                </View>
              </View>
            )}
            {texts}
          </>
        ) : (
          <View style={styles.row}>
            <MeaningPicture meaning={meaning} width={isCompact ? 80 : 140} />
            {texts}
          </View>
        )}
        {!isCompact && <MeaningNote meaningId={meaning.id} />}
      </ScrollView>
      {session.status === 'answered' && (
        <View style={[styles.buttons, isLargeText && styles.wrapped]}>
          <LabelledPlayButton
            phraseId={phrase.id}
            language={language}
            label={t(isCompact ? 'common.listen' : 'session.hearAgain')}
            style={styles.button}
          />
          {wrongChoice && (
            <LabelledPlayButton
              phraseId={wrongChoice.phrases[0].id}
              language={language}
              icon="ear"
              label={t('session.yourChoice')}
              style={styles.button}
            />
          )}
        </View>
      )}
    </RiseIn>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  compactCard: { gap: spacing.xs, padding: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  pictureArea: { flexGrow: 1, minHeight: 72, maxHeight: 200, alignItems: 'center' },
  largePicture: { position: 'absolute', height: '100%', aspectRatio: 4 / 3 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center' },
  button: { flexGrow: 1, flexShrink: 1 },
}));
