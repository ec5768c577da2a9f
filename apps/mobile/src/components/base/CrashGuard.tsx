import { Component, type ReactElement, type ReactNode } from 'react';
import { useText } from '../../hooks/useText';
import { ActionButton } from './ActionButton';
import { ScreenFrame } from './ScreenFrame';
import { Vacancy } from './Vacancy';

function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useText();
  return (
    <ScreenFrame title={t('common.appName')} testID="crash-screen">
      <Vacancy icon="alert-circle-outline" title={t('common.crashTitle')} text={t('common.crashBody')}>
        <ActionButton label={t('common.retry')} onPress={onRetry} />
      </Vacancy>
    </ScreenFrame>
  );
}

/** Keeps a fault in one screen from taking the app down. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? <CrashNotice onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
