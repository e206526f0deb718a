import { useNotificationRouting } from '@/hooks/useNotificationRouting';

/** The work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useNotificationRouting();
  return null;
}
