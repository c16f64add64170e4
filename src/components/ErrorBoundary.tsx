import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from './PillButton';
import { StatusMessage } from './StatusMessage';

export interface ErrorBoundaryProps {
  children: ReactNode;
  /** Replaces the default `RenderErrorMessage`. */
  renderFallback?: (retry: () => void) => ReactNode;
}

/** Confines a render error to `children`, so that the horizon and the recording continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly retry = () => this.setState({ hasError: false });

  override render() {
    const { children, renderFallback } = this.props;
    if (!this.state.hasError) return children;
    return renderFallback ? (
      renderFallback(this.retry)
    ) : (
      <RenderErrorMessage onRetry={this.retry} />
    );
  }
}

export interface RenderErrorMessageProps {
  onRetry: () => void;
}

export function RenderErrorMessage({ onRetry }: RenderErrorMessageProps) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      iconName="alert-circle-outline"
      title={t('common.renderError.title')}
      message={t('common.renderError.message')}
    >
      <PillButton label={t('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
}
