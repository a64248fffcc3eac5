import { useState } from 'react';

import { MeaningLanguageGrid } from '../../components/profile/MeaningLanguageGrid';
import { TestLanguageOptions } from '../../components/profile/TestLanguageOptions';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import type { TestLanguage } from '../../domain/languages';
import { isMeaningLanguageAllowed, type Profile } from '../../domain/profile';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';

/** A test language that equals the meaning language is applied only with a new meaning language. */
export function TestLanguageSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslator();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [pendingLanguage, setPendingLanguage] = useState<TestLanguage | null>(null);

  function saveChanges(changes: Partial<Profile>) {
    updateProfile(changes);
    onClose();
  }

  function selectTestLanguage(testLanguage: TestLanguage) {
    if (isMeaningLanguageAllowed(profile.meaningLanguage, testLanguage)) {
      saveChanges({ testLanguage });
    } else {
      setPendingLanguage(testLanguage);
    }
  }

  if (pendingLanguage) {
    return (
      <Sheet
        title={t('settings.newMeaningLanguage.title')}
        onClose={onClose}
        footer={
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
            testID="cancel"
          />
        }
      >
        <AppText color="secondary">{t('settings.newMeaningLanguage.message')}</AppText>
        <MeaningLanguageGrid
          label={t('settings.meaningLanguage')}
          testLanguage={pendingLanguage}
          selectedLanguage={null}
          onSelect={(meaningLanguage) =>
            saveChanges({ testLanguage: pendingLanguage, meaningLanguage })
          }
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('settings.testLanguage')} onClose={onClose}>
      <TestLanguageOptions
        label={t('settings.testLanguage')}
        selectedLanguage={profile.testLanguage}
        onSelect={selectTestLanguage}
      />
      <AppText variant="small" color="secondary">
        {t('settings.testLanguageHint')}
      </AppText>
    </Sheet>
  );
}
