import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/form/FormBody';
import { Footer, Screen } from '../../../components/Screen';
import { useDatingProfile, useDatingProfileActions } from '../../../hooks/useDatingProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../../hooks/useUnsavedWarning';
import { closeScreen } from '../../../utils/closeScreen';
import { PROFILE_SECTIONS } from './sections';

/** Route params: `{ section }`, a key of `PROFILE_SECTIONS`. The profile must already be loaded. */
export function DatingEditorScreen({ navigation, route }) {
  const { title, schema, Fields } = PROFILE_SECTIONS[route.params.section];
  const form = useSchemaForm(schema, useDatingProfile().data);
  const { saveProfile } = useDatingProfileActions();
  const markSaved = useUnsavedWarning(form.formState.isDirty);

  const saveSection = form.submit(async (values) => {
    await saveProfile(values);
    markSaved();
    closeScreen(navigation);
  });

  return (
    <Screen title={title}>
      <FormBody form={form}>
        <Fields form={form} />
      </FormBody>
      <Footer>
        <Button sends label="Save" onPress={saveSection} />
      </Footer>
    </Screen>
  );
}
