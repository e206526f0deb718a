import { router } from 'expo-router';

/** Dismisses the screens above the tabs and shows the Squad tab's leaderboard. */
export function openSquadTab(): void {
  router.dismissTo('/squad');
}
