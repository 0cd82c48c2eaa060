import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { FileDownIcon, PlusIcon } from '../../ui/icons';

export function AddHouseholdButtons(): ReactElement {
  return (
    <>
      <Button
        label="Add a household"
        icon={PlusIcon}
        onPress={() => router.navigate('/households/new')}
      />
      <Button
        label="Import or paste a list"
        icon={FileDownIcon}
        variant="secondary"
        onPress={() => router.navigate('/import')}
      />
    </>
  );
}
