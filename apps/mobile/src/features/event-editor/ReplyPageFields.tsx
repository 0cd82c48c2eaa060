import { getEventDateRange, LIMITS } from '@rsvp/contract';
import { useStore } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { DateField } from '../../ui/form/DateField';
import { TextField } from '../../ui/form/TextField';
import { MapPinIcon } from '../../ui/icons';
import { TextButton } from '../../ui/TextButton';
import { useEvent } from '../session/session-context';
import { getLengthError } from '../shared/text-validation';
import { getReplyByDateError } from './event-form-values';
import type { EventForm } from './use-event-form';

/** The optional details of the reply page. They stay collapsed until the couple uses one. */
export function ReplyPageFields({ form }: { form: EventForm }): ReactElement {
  const event = useEvent();
  const messageRef = useRef<TextInput>(null);
  const eventDate = useStore(form.store, (state) => state.values.date) ?? event.date;
  const [isExpanded, setIsExpanded] = useState(
    Boolean(event.venue || event.replyByDate || event.replyPageMessage),
  );

  if (!isExpanded) {
    return (
      <RowGroup>
        <ActionRow
          icon={MapPinIcon}
          title="Venue, reply-by date and message"
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <form.Field
        name="venue"
        validators={{ onDynamic: ({ value }) => getLengthError(value, LIMITS.venueLength) }}
      >
        {(field) => (
          <TextField
            label="Venue"
            isOptional
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => messageRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field
        name="replyByDate"
        validators={{ onDynamic: () => getReplyByDateError(form.state.values) }}
      >
        {(field) => (
          <DateField
            label="Reply-by date"
            isOptional
            labelAccessory={
              field.state.value !== null && (
                <TextButton
                  label="Remove"
                  accessibilityLabel="Remove reply-by date"
                  onPress={() => field.handleChange(null)}
                />
              )
            }
            hint="Shown on the reply page and in reminders. It doesn’t close the list."
            value={field.state.value}
            defaultDate={eventDate}
            range={{ ...getEventDateRange(eventDate), maximumDate: eventDate }}
            onChange={field.handleChange}
            error={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
      <form.Field
        name="replyPageMessage"
        validators={{
          onDynamic: ({ value }) => getLengthError(value, LIMITS.replyPageMessageLength),
        }}
      >
        {(field) => (
          <TextField
            ref={messageRef}
            label="Message to your guests"
            isOptional
            multiline
            hint="Shown on the reply page."
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
    </>
  );
}
