import { AppText } from './AppText';

export interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps) {
  return (
    <AppText role="heading" variant="sectionLabel" color="textSecondary">
      {children}
    </AppText>
  );
}
