import { INTERFACE_LANGUAGES } from '../../domain/languages';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Sheet } from '../ui/Sheet';
import { LanguageGrid } from './LanguageGrid';

export function InterfaceLanguageSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslator();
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
