import type { PropsWithChildren, ReactElement } from 'react';
import { formatCount, formatPersonCount } from '../../domain/text-format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CheckboxRow } from '../../ui/form/CheckboxRow';
import { IconButton } from '../../ui/IconButton';
import { CheckCheckIcon, PencilIcon, SearchIcon } from '../../ui/icons';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useAnnouncement } from '../../ui/use-announcement';
import { closeScreen } from '../navigation/navigation';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { describePreviewItem } from './import-texts';
import { useAddHouseholds } from './use-add-households';
import type { Review } from './use-import-review';

interface PreviewStepProps extends PropsWithChildren {
  review: Review;
  /** Null for pasted text. */
  fileName: string | null;
  onChangeSource: () => void;
}

/** `children` are the options that change how the list is read. */
export function PreviewStep({
  review,
  fileName,
  onChangeSource,
  children,
}: PreviewStepProps): ReactElement {
  const { items, isSelected, setIsSelected } = review;
  const disableDiscardGuard = useDiscardGuard(fileName === null || items.some(isSelected));
  const addAction = useAddHouseholds(() => {
    disableDiscardGuard();
    closeScreen();
  });
  const title = items.length === 0 ? 'No guests found' : formatCount(items.length, 'household');
  useAnnouncement(title);

  if (items.length === 0) {
    const label = fileName === null ? 'Edit your list' : 'Start again';
    return (
      <Screen footer={<Button label={label} variant="secondary" onPress={onChangeSource} />}>
        <ScrollBody>
          <EmptyState
            icon={SearchIcon}
            title={title}
            message="If their names are in this list, choose the column that has them."
          >
            {children}
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const selectedHouseholds = items.filter(isSelected).map(({ household }) => household);
  const personCount = items.reduce((sum, { household }) => sum + household.maxParty, 0);
  const hasSelection = selectedHouseholds.length > 0;
  return (
    <Screen
      footer={
        <Button
          label={
            hasSelection
              ? `Add ${formatCount(selectedHouseholds.length, 'household')}`
              : 'Nothing to add'
          }
          isDisabled={!hasSelection}
          isBusy={addAction.isRunning}
          onPress={() => addAction.run(selectedHouseholds)}
        />
      }
    >
      <CardList
        items={items}
        header={
          <>
            <PageHeading
              title={title}
              subtitle={`Up to ${formatPersonCount(personCount)}, from ${fileName ?? 'your pasted list'}`}
            >
              {fileName === null && (
                <IconButton
                  icon={PencilIcon}
                  accessibilityLabel="Edit your list"
                  onPress={onChangeSource}
                />
              )}
            </PageHeading>
            {children}
            {items.every(({ isDuplicate }) => isDuplicate) && (
              <Banner
                tone="success"
                icon={CheckCheckIcon}
                text="Everyone here is already on your list"
              />
            )}
          </>
        }
        renderRow={(item) => (
          <CheckboxRow
            title={item.household.label}
            subtitle={describePreviewItem(item)}
            isChecked={isSelected(item)}
            onChange={(isChecked) => setIsSelected(item, isChecked)}
          />
        )}
      />
    </Screen>
  );
}
