import ExternalLink from 'lucide-react-native/icons/external-link';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTheme } from '@/theme/theme';

/** A row that opens `url` in the system browser. */
export function LinkRow({ url, ...row }: ListRowProps & { url: string }) {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...row}
      accessory={<ExternalLink size={16} color={colors.textSecondary} />}
      onPress={() => openUrl(url)}
    />
  );
}
