import { IconButton } from '../../components/ui/IconButton';
import { useTranslator } from '../../i18n/TranslatorContext';
import { usePhraseProgress } from './usePhraseProgress';

type Props = { phraseId: string; size: number };

export function StarButton({ phraseId, size }: Props) {
  const t = useTranslator();
  const { progress, toggleFlag } = usePhraseProgress(phraseId);
  return (
    <IconButton
      icon={progress.isStarred ? 'star-filled' : 'star'}
      size={size}
      color={progress.isStarred ? 'warning' : 'secondary'}
      label={t(progress.isStarred ? 'learn.removeStar' : 'learn.addStar')}
      onPress={() => toggleFlag('isStarred')}
      testID="star"
    />
  );
}
