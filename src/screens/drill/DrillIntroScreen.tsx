import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionPicture } from '../../components/illustrations/ActionPicture';
import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useHeardLanguage } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

// The last one shows the dotted arrow that the message explains.
const EXAMPLE_ILLUSTRATION_IDS = [
  'turn_left_at_lights',
  'turn_right_at_stop_sign',
  'change_lane_left',
  'parallel_park',
];

export function DrillIntroScreen() {
  const styles = useStyles();
  const t = useTranslator();
  const navigation = useNavigation();
  const startButton = (
    <Button
      label={t('drill.start')}
      onPress={() => navigation.dispatch(StackActions.replace('Drill'))}
      testID="start-drill"
    />
  );
  return (
    <Screen header={<Header title={t('common.modes.drill')} />} footer={startButton}>
      <EnglishAudioBanner heardLanguage={useHeardLanguage()} />
      <View aria-hidden style={styles.examples}>
        {EXAMPLE_ILLUSTRATION_IDS.map((illustrationId) => (
          <View key={illustrationId} style={styles.example}>
            <ActionPicture illustrationId={illustrationId} />
          </View>
        ))}
      </View>
      <AppText variant={useIsCompact() ? 'heading' : 'title'} role="heading">
        {t('drill.introTitle')}
      </AppText>
      <AppText color="secondary">{t('drill.introMessage')}</AppText>
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  examples: {
    flexGrow: 1,
    maxHeight: 400,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm + 2,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: theme.primary.tint,
  },
  example: { width: '48.5%', aspectRatio: 4 / 3, borderRadius: radius.md, overflow: 'hidden' },
}));
