import type { AttendeeSlot } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { CheckboxRow } from '../../ui/form/CheckboxRow';
import { FieldError } from '../../ui/form/FieldError';
import { RadioOption } from '../../ui/form/RadioOption';
import { TextField } from '../../ui/form/TextField';
import { useLayoutAnimation } from '../../ui/motion';
import { SPACING } from '../../ui/theme';
import { formatMealLabel } from '../shared/meal-label';
import type { ReplyEditor } from './use-reply-editor';

interface AttendeeCardProps {
  slot: AttendeeSlot;
  editor: ReplyEditor;
}

export function AttendeeCard({ slot, editor }: AttendeeCardProps): ReactElement {
  const { draft, updateDraft, errors } = editor;
  const { key, guest, selectableMeals } = slot;
  const animateNextLayout = useLayoutAnimation();
  const name = guest?.name ?? 'Plus-one';
  const isAttending = draft.attendeeKeys.includes(key);

  function setIsAttending(isChecked: boolean): void {
    const otherKeys = draft.attendeeKeys.filter((attendeeKey) => attendeeKey !== key);
    animateNextLayout();
    updateDraft({ attendeeKeys: isChecked ? [...otherKeys, key] : otherKeys });
  }

  const details = (
    <View style={styles.details}>
      {guest === null && (
        <TextField
          label="Their name"
          isOptional
          autoCapitalize="words"
          autoCorrect={false}
          value={draft.plusOneNameByKey[key] ?? ''}
          onChangeText={(text) =>
            updateDraft({ plusOneNameByKey: { ...draft.plusOneNameByKey, [key]: text } })
          }
          error={errors[`name.${key}`]}
        />
      )}
      {selectableMeals.map((meal) => (
        <RadioOption
          key={meal.id}
          label={formatMealLabel(meal)}
          accessibilityLabel={`${formatMealLabel(meal)} for ${name}`}
          isMuted={meal.hidden}
          isSelected={draft.mealIdByKey[key] === meal.id}
          onSelect={() => updateDraft({ mealIdByKey: { ...draft.mealIdByKey, [key]: meal.id } })}
        />
      ))}
      <FieldError message={errors[`meal.${key}`]} />
    </View>
  );

  return (
    <RowGroup>
      <View>
        <CheckboxRow title={name} isChecked={isAttending} onChange={setIsAttending} />
        {isAttending && details}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
