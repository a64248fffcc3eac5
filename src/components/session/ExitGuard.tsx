import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { ConfirmSheet } from '../ui/ConfirmSheet';

type Props = {
  messages: 'fullTest.quit' | 'session.unsaved';
  onOpenChange?: (isOpen: boolean) => void;
};

/** While mounted, asks before every exit: the close button, Android back and the iOS swipe. */
export function ExitGuard({ messages, onOpenChange }: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => changePendingAction(data.action));

  function changePendingAction(action: NavigationAction | null) {
    setPendingAction(action);
    onOpenChange?.(action !== null);
  }

  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      title={t(`${messages}.title`)}
      message={t(`${messages}.message`)}
      confirmLabel={t(`${messages}.confirm`)}
      cancelLabel={t(`${messages}.cancel`)}
      onConfirm={() => {
        changePendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => changePendingAction(null)}
    />
  );
}
