import { AppText, type AppTextProps } from './AppText';

export function SectionLabel(props: Pick<AppTextProps, 'children' | 'style'>) {
  return <AppText role="heading" variant="overline" color="textSecondary" {...props} />;
}
