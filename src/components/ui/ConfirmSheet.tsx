import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. The safe button is last, where a double tap lands. */
export function ConfirmSheet(props: Props) {
  const t = useTranslator();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), onCancel } = props;
  const buttons = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={props.onConfirm} testID="confirm" />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} testID="cancel" />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <AppText color="secondary">{message}</AppText>
    </Sheet>
  );
}
