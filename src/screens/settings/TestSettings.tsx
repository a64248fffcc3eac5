import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { PackPanel } from '../../components/pack/PackPanel';
import { getStatusText } from '../../components/pack/packText';
import { LevelOptions } from '../../components/profile/LevelOptions';
import { TestDateSheet } from '../../components/profile/TestDateSheet';
import { LinkRow, RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { TestLanguageSheet } from './TestLanguageSheet';

export function TestSettings() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel, testLanguage, testDate, interfaceLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const packStatusText = useStore(useRuntime().packStore, (pack) => getStatusText(t, pack));
  const [openSheet, setOpenSheet] = useState<'level' | 'language' | 'date' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup title={t('settings.groups.test')}>
        <LinkRow
          icon="car-front"
          title={t('settings.level')}
          subtitle={t(`common.levels.${testLevel}.title`)}
          onPress={() => setOpenSheet('level')}
          testID="setting-level"
        />
        <LinkRow
          icon="calendar-days"
          title={t('common.testDate.title')}
          subtitle={
            testDate ? formatDate(testDate, 'long', interfaceLanguage) : t('common.testDate.set')
          }
          onPress={() => setOpenSheet('date')}
          testID="setting-test-date"
        />
        <LinkRow
          icon="speech"
          title={t('settings.testLanguage')}
          subtitle={t(`common.testLanguages.${testLanguage}`)}
          onPress={() => setOpenSheet('language')}
          testID="setting-test-language"
        />
        {testLanguage === 'en' && (
          <LinkRow
            icon="cloud-download"
            title={t('pack.title')}
            subtitle={packStatusText}
            onPress={() => navigation.navigate('FrenchPack')}
            testID="setting-pack"
          />
        )}
      </RowGroup>
      {testLanguage === 'fr' && <PackPanel />}

      {openSheet === 'level' && (
        <Sheet title={t('settings.level')} onClose={closeSheet}>
          <LevelOptions
            label={t('settings.level')}
            selectedLevel={testLevel}
            onSelect={(level) => {
              updateProfile({ testLevel: level });
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {openSheet === 'language' && <TestLanguageSheet onClose={closeSheet} />}
      {openSheet === 'date' && <TestDateSheet onClose={closeSheet} />}
    </>
  );
}
