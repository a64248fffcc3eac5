import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/illustrations/AppLogo';
import { InterfaceLanguageSheet } from '../../components/profile/InterfaceLanguageSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { LANGUAGE_DETAILS } from '../../domain/languages';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

const STEP_NUMBERS = [1, 2, 3] as const;

type Props = {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({ stepNumber, title, subtitle, footer, children }: Props) {
  const isCompact = useIsCompact();
  const t = useTranslator();
  const { nativeName } = LANGUAGE_DETAILS[useInterfaceLanguage()];
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const header = (
    <Header exit={stepNumber === 1 ? 'none' : 'back'}>
      {stepNumber === 1 && <AppLogo size={36} />}
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { value: stepNumber, total: STEP_NUMBERS.length })}
        style={styles.steps}
      >
        {STEP_NUMBERS.map((number) => (
          <ProgressBar key={number} ratio={number <= stepNumber ? 1 : 0} style={styles.step} />
        ))}
      </View>
      <Button
        variant="tinted"
        isPill
        icon="languages"
        label={nativeName}
        accessibilityLabel={`${t('common.appLanguage')}: ${nativeName}`}
        onPress={() => setIsPickerOpen(true)}
        testID="interface-language"
      />
    </Header>
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText variant={isCompact ? 'heading' : 'title'} weight="extrabold" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="secondary">{subtitle}</AppText>}
      {children}
      {isPickerOpen && <InterfaceLanguageSheet onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flex: 1, flexDirection: 'row', gap: spacing.xs + 2, paddingHorizontal: spacing.xs },
  step: { flex: 1, height: 6 },
});
