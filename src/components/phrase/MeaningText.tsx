import { memo, type ComponentProps } from 'react';

import { getTranslation } from '../../data/translations';
import { useProfile } from '../../hooks/useProfile';
import { AppText } from '../ui/AppText';
import { DirectionView } from '../ui/DirectionView';
import { Notice } from '../ui/Notice';

type Props = Omit<ComponentProps<typeof AppText>, 'language' | 'children'> & { meaningId: string };

/** A meaning in the learner's language. */
export const MeaningText = memo(function MeaningText({ meaningId, ...textProps }: Props) {
  const { meaningLanguage } = useProfile();
  return (
    <AppText language={meaningLanguage} {...textProps}>
      {getTranslation(meaningId, meaningLanguage).text}
    </AppText>
  );
});

/** Renders nothing for a meaning that has no note. */
export function MeaningNote({ meaningId }: { meaningId: string }) {
  const { meaningLanguage } = useProfile();
  const { note } = getTranslation(meaningId, meaningLanguage);
  if (note === null) return null;
  return (
    <DirectionView language={meaningLanguage}>
      <Notice icon="lightbulb" message={note} language={meaningLanguage} />
    </DirectionView>
  );
}
