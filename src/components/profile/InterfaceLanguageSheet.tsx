import { useTranslation } from 'react-i18next';

import { INTERFACE_LANGUAGES } from '../../domain/languages';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { Sheet } from '../ui/Sheet';
import { LanguageGrid } from './LanguageGrid';

export function InterfaceLanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <Sheet title={t('common.appLanguage')} onClose={onClose}>
      <LanguageGrid
        label={t('common.appLanguage')}
        languages={INTERFACE_LANGUAGES}
        selectedLanguage={useProfile().interfaceLanguage}
        onSelect={(interfaceLanguage) => {
          updateProfile({ interfaceLanguage });
          onClose();
        }}
      />
    </Sheet>
  );
}
