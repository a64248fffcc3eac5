import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton';
import { palette } from '../../theme/tokens';
import { usePhraseProgress } from './usePhraseProgress';

type Props = { phraseId: string; size: number };

export function StarButton({ phraseId, size }: Props) {
  const { t } = useTranslation();
  const { progress, toggleFlag } = usePhraseProgress(phraseId);
  return (
    <IconButton
      icon={Star}
      size={size}
      color={progress.isStarred ? 'warning' : 'secondary'}
      isFilled={progress.isStarred}
      fillColor={palette.laneYellow}
      label={t(progress.isStarred ? 'learn.removeStar' : 'learn.addStar')}
      onPress={() => toggleFlag('isStarred')}
      testID="star"
    />
  );
}
