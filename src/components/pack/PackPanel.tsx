import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { toPercent } from '../../domain/mastery';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PackStatus } from '../../store/packStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { PackButtons } from './PackButtons';
import { getFailureText, getPackMegabytes, getStatusText, toMegabytes } from './packText';

function DownloadProgress({ pack }: { pack: PackStatus }) {
  const t = useTranslator();
  const ratio = pack.bytesTotal === 0 ? 0 : pack.bytesDone / pack.bytesTotal;
  const percent = toPercent(ratio);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('pack.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <ProgressBar ratio={ratio} accent={pack.state === 'downloading' ? 'primary' : 'warning'} />
      <View style={styles.figures}>
        <AppText variant="small" color="secondary" style={styles.size}>
          {t('pack.progress', {
            value: toMegabytes(pack.bytesDone),
            total: getPackMegabytes(pack),
          })}
        </AppText>
        <AppText variant="small" weight="bold" language="en">{`${percent}%`}</AppText>
      </View>
    </View>
  );
}

function getHintKey({ state, isUpdateAvailable }: PackStatus) {
  if (state === 'absent') return 'pack.hint';
  if (isUpdateAvailable) return 'pack.updateHint';
  return state === 'downloading' ? 'pack.downloadingHint' : null;
}

/** The state of the French pack and every action on it. */
export function PackPanel() {
  const t = useTranslator();
  const pack = useStore(useRuntime().packStore);
  const { state, failure } = pack;
  const isUpToDate = state === 'ready' && !pack.isUpdateAvailable;
  const hasProgress =
    state === 'downloading' || state === 'paused' || (state === 'failed' && pack.bytesDone > 0);
  const hintKey = getHintKey(pack);
  const statusText = getStatusText(t, pack);
  const failureText = failure && getFailureText(t, failure);
  useAnnouncement(failureText);

  return (
    <Card testID="pack-panel" style={styles.card}>
      <View aria-live="polite">
        <Row
          icon={isUpToDate ? 'circle-check' : 'cloud-download'}
          accent={isUpToDate ? 'success' : 'primary'}
          title={t('pack.title')}
          subtitle={statusText}
        />
      </View>
      {hasProgress && <DownloadProgress pack={pack} />}
      {failureText && (
        <Notice
          icon={failure.reason === 'offline' ? 'wifi-off' : 'circle-alert'}
          message={failureText}
        />
      )}
      <PackButtons pack={pack} />
      {hintKey && (
        <AppText variant="small" color="secondary" align="center">
          {t(hintKey)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  progress: { gap: spacing.xs },
  figures: { flexDirection: 'row', gap: spacing.sm },
  size: { flex: 1 },
});
