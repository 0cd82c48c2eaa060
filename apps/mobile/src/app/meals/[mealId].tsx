import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MealScreen } from '../../features/replies/MealScreen';

export default function MealRoute(): ReactElement {
  const { mealId } = useLocalSearchParams<{ mealId: string }>();
  return <MealScreen mealId={mealId} />;
}
