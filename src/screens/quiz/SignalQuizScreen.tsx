import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';

import { MeaningPicture } from '../../components/phrase/MeaningPicture';
import { SessionResult } from '../../components/session/SessionResult';
import { getTranslation } from '../../data/translations';
import { generateSignalQuiz } from '../../domain/quiz';
import { useProfile } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { QuizLayout } from './QuizLayout';

export function SignalQuizScreen({ route }: StaticScreenProps<{ phraseIds?: string[] }>) {
  const styles = useStyles();
  const t = useTranslator();
  const { meaningLanguage } = useProfile();
  const session = useSession({
    mode: 'signals',
    generateQuestions: (source) => generateSignalQuiz(source, route.params.phraseIds),
  });
  const { question } = session;

  if (!question) return <SessionResult session={session} />;
  // A signal's note describes the movement of the hand.
  const description = getTranslation(question.meaning.id, meaningLanguage).note ?? undefined;
  return (
    <QuizLayout session={session} question={question} prompt={t('session.signalPrompt')}>
      <View accessible role="img" aria-label={description} style={styles.card}>
        <View style={styles.picture}>
          <MeaningPicture meaning={question.meaning} borderRadius={0} />
        </View>
      </View>
    </QuizLayout>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: theme.primary.tint,
  },
  picture: { height: '100%', maxWidth: '100%', aspectRatio: 4 / 3, justifyContent: 'flex-end' },
}));
