import { View, type ViewProps } from 'react-native';

import { getDirection, type Language } from '../../domain/languages';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';

type Props = ViewProps & { language?: Language };

/** Lays out its children in the direction of `language`; the interface language when omitted. */
export function DirectionView({ language, style, ...viewProps }: Props) {
  const interfaceLanguage = useInterfaceLanguage();
  const direction = getDirection(language ?? interfaceLanguage);
  return <View style={[style, { direction }]} {...viewProps} />;
}
