import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/form/FormBody';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { space } from '../../constants/theme';
import { AboutSection } from './AboutSection';
import { TicketsSection } from './TicketsSection';
import { TimeSection } from './TimeSection';
import { useEventForm } from './useEventForm';
import { VenueSection } from './VenueSection';

/** @param {{ initialEvent?: object }} props `initialEvent` is omitted for a new event. */
export function EventForm({ initialEvent }) {
  const { form, savedEvent, ...actions } = useEventForm(initialEvent);
  const { isSubmitting } = form.formState;
  const isPublished = savedEvent?.status === 'published';

  return (
    <>
      <FormBody form={form}>
        {!isPublished && <Notice icon="lock-closed">Only you can see this event until you publish it.</Notice>}
        <AboutSection form={form} />
        <VenueSection form={form} />
        <TimeSection form={form} />
        <TicketsSection form={form} />
        {isPublished && <Button sends kind="softDanger" label="Cancel event" onPress={actions.cancelEvent} />}
        {savedEvent?.status === 'draft' && (
          <Button sends kind="softDanger" label="Delete draft" onPress={actions.deleteDraft} />
        )}
      </FormBody>
      <Footer>
        {isPublished ? (
          <Button sends label="Save changes" onPress={actions.saveChanges} />
        ) : (
          <View style={styles.buttons}>
            <Button
              sends
              kind="soft"
              label="Save draft"
              disabled={isSubmitting}
              onPress={actions.saveDraft}
              style={styles.button}
            />
            <Button
              sends
              label="Publish"
              disabled={isSubmitting}
              onPress={actions.publishDraft}
              style={styles.button}
            />
          </View>
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
