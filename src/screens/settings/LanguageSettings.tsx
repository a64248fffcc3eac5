import { useState } from 'react';

import { InterfaceLanguageSheet } from '../../components/profile/InterfaceLanguageSheet';
import { MeaningLanguageGrid } from '../../components/profile/MeaningLanguageGrid';
import { LinkRow, RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { LANGUAGE_DETAILS } from '../../domain/languages';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';

export function LanguageSettings() {
  const t = useTranslator();
  const { testLanguage, meaningLanguage, interfaceLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const [openSheet, setOpenSheet] = useState<'meaning' | 'interface' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup title={t('settings.groups.languages')}>
        <LinkRow
          icon="languages"
          accent="test"
          title={t('settings.meaningLanguage')}
          subtitle={LANGUAGE_DETAILS[meaningLanguage].nativeName}
          subtitleLanguage={meaningLanguage}
          onPress={() => setOpenSheet('meaning')}
          testID="setting-meaning-language"
        />
        <LinkRow
          icon="globe"
          accent="test"
          title={t('common.appLanguage')}
          subtitle={LANGUAGE_DETAILS[interfaceLanguage].nativeName}
          onPress={() => setOpenSheet('interface')}
          testID="setting-interface-language"
        />
      </RowGroup>

      {openSheet === 'meaning' && (
        <Sheet title={t('settings.meaningLanguage')} onClose={closeSheet}>
          <MeaningLanguageGrid
            label={t('settings.meaningLanguage')}
            testLanguage={testLanguage}
            selectedLanguage={meaningLanguage}
            onSelect={(language) => {
              updateProfile({ meaningLanguage: language });
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {openSheet === 'interface' && <InterfaceLanguageSheet onClose={closeSheet} />}
    </>
  );
}
