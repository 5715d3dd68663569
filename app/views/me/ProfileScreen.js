import { profileSchema } from '@pinfolk/common/schemas/profile';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/form/FormBody';
import { Notice } from '../../components/Notice';
import { Footer, Screen } from '../../components/Screen';
import { useEditProfile, useMe } from '../../hooks/useMe';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { openTab } from '../../utils/openTab';
import { BeingSeenSection } from './BeingSeenSection';
import { DetailsSection } from './DetailsSection';
import { LinksSection } from './LinksSection';
import { PreviewSection } from './PreviewSection';

const TIMED_SWITCHES = { onMap: 'onMapHours', broadcastLinks: 'broadcastHours' };

/** Leaves out a switch that is on but was not just turned on: its timer may have run out while the form was open. */
function withoutStaleSwitches(change) {
  const isStale = (name) => name in TIMED_SWITCHES && change[name] && change[TIMED_SWITCHES[name]] === undefined;
  return Object.fromEntries(Object.entries(change).filter(([name]) => !isStale(name)));
}

export function ProfileScreen({ navigation, route }) {
  const form = useSchemaForm(profileSchema, useMe());
  const editProfile = useEditProfile();
  const markSaved = useUnsavedWarning(form.formState.isDirty);

  const save = form.submit(async (change) => {
    await editProfile(withoutStaleSwitches(change));
    markSaved();
    openTab(navigation, 'Map');
  });

  return (
    <Screen title="Profile and Privacy">
      <FormBody form={form}>
        {route.params?.welcome && (
          <Notice icon="lock-closed">Welcome. Everything starts hidden, and it stays so until you switch it on.</Notice>
        )}
        <PreviewSection form={form} />
        <BeingSeenSection form={form} />
        <DetailsSection form={form} />
        <LinksSection form={form} />
      </FormBody>
      <Footer>
        <Button sends label="Save" onPress={save} />
      </Footer>
    </Screen>
  );
}
