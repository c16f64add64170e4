import { useTranslation } from 'react-i18next';
import type { IconName } from '../Icon';
import { PillButton } from '../PillButton';
import { ProgressBar } from '../ProgressBar';
import { StatusMessage } from '../StatusMessage';

export interface TaskProgressProps {
  iconName: IconName;
  title: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ iconName, title, progress, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  return (
    <StatusMessage iconName={iconName} title={title}>
      <ProgressBar label={title} progress={progress} />
      <PillButton emphasis="secondary" label={t('common.cancel')} onPress={onCancel} />
    </StatusMessage>
  );
}
