import { StyleSheet, View } from 'react-native';

import { PhraseRow } from '../../components/phrase/PhraseRow';
import { AppText } from '../../components/ui/AppText';
import { getWording } from '../../data/content';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme/tokens';

type Props = { phraseIds: string[]; title?: string };

export function PhraseList({ phraseIds, title }: Props) {
  const { testLanguage } = useProfile();
  return (
    <View style={styles.list}>
      {title !== undefined && (
        <AppText variant="small" weight="semibold" color="secondary" role="heading">
          {title}
        </AppText>
      )}
      {phraseIds.map((phraseId) => (
        <PhraseRow key={phraseId} {...getWording(phraseId)} language={testLanguage} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
