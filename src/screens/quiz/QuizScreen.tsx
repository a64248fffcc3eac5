import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback } from 'react';

import { SessionResult } from '../../components/session/SessionResult';
import type { Speed } from '../../domain/clip';
import { generateQuiz, type QuizRequest } from '../../domain/quiz';
import { useInstructionPlayback } from '../../hooks/useInstructionPlayback';
import { useProfile } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { useTranslator } from '../../i18n/TranslatorContext';
import { QuizLayout } from './QuizLayout';
import { SpeakerCard } from './SpeakerCard';

export function QuizScreen({ route }: StaticScreenProps<QuizRequest>) {
  const t = useTranslator();
  const { defaultVoice, defaultSpeed } = useProfile();
  const session = useSession({
    mode: 'quiz',
    generateQuestions: (source) => generateQuiz(source, route.params),
  });
  const { clip, activeClip, playClip } = useInstructionPlayback(
    session,
    defaultVoice,
    defaultSpeed,
  );

  const { itemIndex, dispatchEvent } = session;
  const replayClip = useCallback(
    async (speed: Speed = defaultSpeed) => {
      if (clip && (await playClip({ ...clip, speed })) === 'failed') {
        dispatchEvent(itemIndex, { type: 'endClip', status: 'unplayable' });
      }
    },
    [clip, defaultSpeed, dispatchEvent, itemIndex, playClip],
  );

  if (!session.question) return <SessionResult session={session} />;
  return (
    <QuizLayout
      session={session}
      question={session.question}
      prompt={t('session.listeningPrompt')}
      isClipPlaying={session.status === 'presenting'}
    >
      <SpeakerCard isPlaying={activeClip !== null} onPlay={replayClip} />
    </QuizLayout>
  );
}
