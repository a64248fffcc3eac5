import { MEANING_LANGUAGES, type MeaningLanguage, type TestLanguage } from '../../domain/languages';
import { isMeaningLanguageAllowed } from '../../domain/profile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Notice } from '../ui/Notice';
import { LanguageGrid } from './LanguageGrid';

type Props = {
  label: string;
  testLanguage: TestLanguage;
  selectedLanguage: MeaningLanguage | null;
  onSelect: (language: MeaningLanguage) => void;
};

export function MeaningLanguageGrid({ testLanguage, ...gridProps }: Props) {
  const t = useTranslator();
  return (
    <>
      <LanguageGrid
        languages={MEANING_LANGUAGES}
        isLanguageAllowed={(language) => isMeaningLanguageAllowed(language, testLanguage)}
        {...gridProps}
      />
      {testLanguage === 'fr' && (
        <Notice icon="info" accent="primary" message={t('common.frenchIsTestLanguage')} />
      )}
    </>
  );
}
