import { StyleSheet, View } from 'react-native';

import { LabelledPlayButton } from '../../components/phrase/PlayButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SAMPLE_PHRASE_ID } from '../../data/content';
import { VOICES } from '../../domain/clip';
import { useHeardLanguage, useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function AudioSettings() {
  const t = useTranslator();
  const { defaultVoice, defaultSpeed } = useProfile();
  const updateProfile = useUpdateProfile();
  const heardLanguage = useHeardLanguage();
  return (
    <RowGroup title={t('settings.groups.audio')}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('settings.voice.label')}
          options={VOICES.map((voice) => ({ value: voice, label: t(`learn.voices.${voice}`) }))}
          value={defaultVoice}
          onChange={(voice) => updateProfile({ defaultVoice: voice })}
        />
        <SegmentedControl
          label={t('settings.speed.label')}
          options={[
            { value: 'normal', label: t('learn.normalSpeed') },
            { value: 'slow', label: t('common.slow') },
          ]}
          value={defaultSpeed}
          onChange={(speed) => updateProfile({ defaultSpeed: speed })}
        />
        <LabelledPlayButton
          phraseId={SAMPLE_PHRASE_ID}
          language={heardLanguage}
          label={t('settings.playSample')}
          isPill={false}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.md + 2 },
});
