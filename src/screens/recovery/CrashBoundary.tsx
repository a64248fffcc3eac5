import { Component, type ReactNode } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { CrashReporter } from '../../services/crashReporter';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const t = useTranslator();
  return (
    <Screen footer={<Button label={t('recovery.crash.action')} onPress={onRestart} />}>
      <EmptyState
        picture="breakdown"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}
      />
    </Screen>
  );
}

type Props = { crashReporter: CrashReporter; children: ReactNode };

/** Reports a rendering error, and mounts `children` again from the first screen on request. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
