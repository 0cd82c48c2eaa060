import { router } from 'expo-router';

/** Goes back, or to the start if a deep link opened this screen as the only one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openHousehold(householdId: string): void {
  router.navigate(`/households/${householdId}`);
}
