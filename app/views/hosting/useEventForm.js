import { eventFormSchema, toFormValues } from '@pinfolk/common/schemas/eventForm';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialog } from '../../components/contexts/DialogContext';
import { useHostingActions } from '../../hooks/useHosting';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { closeScreen } from '../../utils/closeScreen';
import { openTab } from '../../utils/openTab';
import { showToast } from '../../utils/toast';
import { createNewEventValues } from './newEventValues';

const TIME_AND_VENUE_FIELDS = ['startAt', 'endAt', 'tz', 'mode', 'venueName', 'lat', 'lng'];

const NOTIFY_QUESTION = {
  title: 'Change the time or place?',
  message: 'Everyone with a ticket will be told by email or text. Their tickets stay valid.',
  confirmLabel: 'Save and tell guests',
  cancelLabel: 'Keep editing',
};

const DELETE_QUESTION = {
  title: 'Delete this draft?',
  message: 'Nobody else has seen it. This cannot be undone.',
  confirmLabel: 'Delete',
  destructive: true,
};

const CANCEL_QUESTION = {
  title: 'Cancel this event?',
  message: 'Every ticket stops working, every guest is told, and anyone who paid is refunded. This cannot be undone.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep the event',
  destructive: true,
};

/**
 * Returns the Event Editor's `form`, the `savedEvent` if there is one, and its actions.
 * @param {object} [initialEvent] From `useEditableEvent`. Omitted for a new event.
 */
export function useEventForm(initialEvent) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const actions = useHostingActions();
  const [savedEvent, setSavedEvent] = useState(initialEvent);
  const [initialValues] = useState(() => (initialEvent ? toFormValues(initialEvent) : createNewEventValues()));
  const form = useSchemaForm(eventFormSchema, initialValues);
  const { isDirty, dirtyFields } = form.formState;
  const markSaved = useUnsavedWarning(isDirty);

  // The form adopts the saved ids, so that a retry after a failed publish edits this draft instead of creating another.
  async function saveEvent(body) {
    const event = await (savedEvent ? actions.updateEvent(savedEvent.id, body) : actions.createEvent(body));
    setSavedEvent(event);
    form.reset(toFormValues({ ...event, joinUrl: body.joinUrl }));
    return event;
  }

  function restoreRemovedTypes() {
    const currentTypes = form.getValues('ticketTypes');
    const savedTypes = toFormValues(savedEvent).ticketTypes;
    const removedTypes = savedTypes.filter(({ id }) => !currentTypes.some((type) => type.id === id));
    form.setValue('ticketTypes', [...currentTypes, ...removedTypes]);
  }

  function exitToHosting(message) {
    markSaved();
    showToast(message);
    openTab(navigation, 'Events', { section: 'hosting' });
  }

  const saveDraft = form.submit(async (body) => {
    await saveEvent(body);
    exitToHosting('Draft saved');
  });

  const publishDraft = form.submit(async (body) => {
    const { id } = await saveEvent(body);
    await actions.publishEvent(id);
    markSaved();
    showToast('Your event is published');
    navigation.popTo('Event', { eventId: id });
  });

  const saveChanges = form.submit(async (body) => {
    const notifiesGuests = savedEvent.sold > 0 && TIME_AND_VENUE_FIELDS.some((name) => dirtyFields[name]);
    if (notifiesGuests && !(await dialog.confirm(NOTIFY_QUESTION))) return;
    try {
      await saveEvent(body);
    } catch (error) {
      if (error.code === 'type_has_sales') restoreRemovedTypes();
      throw error;
    }
    markSaved();
    showToast('Changes saved');
    closeScreen(navigation);
  });

  async function deleteDraft() {
    if (!(await dialog.confirm(DELETE_QUESTION))) return;
    await actions.deleteDraft(savedEvent.id);
    exitToHosting('Draft deleted');
  }

  async function cancelEvent() {
    if (!(await dialog.confirm(CANCEL_QUESTION))) return;
    await actions.cancelEvent(savedEvent.id);
    exitToHosting('Event cancelled');
  }

  return { form, savedEvent, saveDraft, publishDraft, saveChanges, deleteDraft, cancelEvent };
}
