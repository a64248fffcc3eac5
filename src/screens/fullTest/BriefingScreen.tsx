import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DriveScenery } from '../../components/illustrations/DriveScenery';
import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { PlayButton } from '../../components/phrase/PlayButton';
import { TestDayLink } from '../../components/phrase/TestDayLink';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getWording, SAMPLE_PHRASE_ID } from '../../data/content';
import { getPlainText } from '../../domain/content';
import { getFullTestLength, getPassThreshold } from '../../domain/fullTest';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { radius, spacing } from '../../theme/tokens';
import { RouteStepper } from './RouteStepper';

export function BriefingScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel, testLanguage } = useProfile();
  const heardLanguage = useHeardLanguage();
  const [isPicturesOnly, setIsPicturesOnly] = useState(false);
  const isCompact = useIsCompact();
  const itemCount = getFullTestLength(testLevel);

  const sampleButton = (
    <PlayButton
      phraseId={SAMPLE_PHRASE_ID}
      language={heardLanguage}
      speed="normal"
      text={getPlainText(getWording(SAMPLE_PHRASE_ID).phrase, heardLanguage)}
    />
  );
  const startButton = (
    <Button
      label={t('fullTest.briefing.start')}
      onPress={() => navigation.dispatch(StackActions.replace('Drive', { isPicturesOnly }))}
      testID="start-drive"
    />
  );

  return (
    <Screen header={<Header title={t('common.modes.full')} />} footer={startButton}>
      <EnglishAudioBanner heardLanguage={heardLanguage} />
      <View style={styles.scenery}>
        <DriveScenery setting="street" isMoving={false} style={StyleSheet.absoluteFill} />
      </View>
      <View>
        <AppText variant="title" role="heading">
          {t('fullTest.briefing.title', { level: testLevel })}
        </AppText>
        <AppText color="secondary">
          {`${t('common.instructionCount', { count: itemCount })} · ${t('session.result.needed', { value: getPassThreshold(itemCount) })}`}
        </AppText>
      </View>
      <RouteStepper level={testLevel} />
      <Card style={styles.rules}>
        <Row
          icon="user-round-x"
          accent="warning"
          title={t(`fullTest.briefing.languageRule.${testLanguage}`)}
          subtitle={t('fullTest.briefing.languageHint')}
        />
        <Row
          {...(isCompact
            ? { leading: sampleButton }
            : { icon: 'volume-2', trailing: sampleButton })}
          title={t('fullTest.briefing.onePlayRule')}
          subtitle={t('fullTest.briefing.onePlayHint')}
        />
        <Row
          icon="message-circle-question-mark"
          accent="success"
          title={t('fullTest.briefing.repeatRule')}
          subtitle={t('fullTest.briefing.repeatHint')}
        />
      </Card>
      <Card style={styles.option}>
        <SwitchRow
          title={t('session.result.picturesOnly')}
          subtitle={t('fullTest.briefing.picturesOnlyHint')}
          isOn={isPicturesOnly}
          onChange={setIsPicturesOnly}
          testID="pictures-only"
        />
      </Card>
      <TestDayLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scenery: { height: 116, borderRadius: radius.lg, overflow: 'hidden' },
  rules: { gap: spacing.md, padding: spacing.md + 2 },
  option: { paddingVertical: spacing.sm },
});
