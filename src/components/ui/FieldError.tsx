import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color="negative">
      {message}
    </AppText>
  );
}
