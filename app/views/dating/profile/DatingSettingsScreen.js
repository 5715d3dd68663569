import { DATING_LIMITS, GENDERS } from '@pinfolk/common/schemas/dating';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RowsCard } from '../../../components/Card';
import { useDialog } from '../../../components/contexts/DialogContext';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Body, Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { GENDER_LABELS } from '../../../constants/dating';
import { useDatingProfile, useDatingProfileActions } from '../../../hooks/useDatingProfile';
import { useMe } from '../../../hooks/useMe';
import { closeScreen } from '../../../utils/closeScreen';
import { showToast } from '../../../utils/toast';
import { DatingCard } from '../DatingCard';
import { PROFILE_SECTIONS } from './sections';

const DELETE_CONFIRMATION = {
  title: 'Delete your dating profile?',
  message: 'Your dating photos, likes, matches and dating chats are erased for good. To take a break, pause instead.',
  confirmLabel: 'Delete',
  destructive: true,
};

function formatPreferences({ interestedIn, ageMin, ageMax, maxKm }) {
  const labels = interestedIn.map((gender) => GENDER_LABELS[gender].plural);
  const genders = labels.length === GENDERS.length ? 'Everyone' : labels.join(', ');
  return `${genders} · ${ageMin} to ${ageMax} · ${maxKm} km`;
}

function SectionRow({ section, ...rowProps }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('DatingEditor', { section });
  return <Row title={PROFILE_SECTIONS[section].title} onPress={openEditor} {...rowProps} />;
}

function ProfileSettings({ profile }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { earlyUser } = useMe();
  const { saveProfile, deleteProfile } = useDatingProfileActions();

  async function handleDelete() {
    if (!(await dialog.confirm(DELETE_CONFIRMATION))) return;
    await deleteProfile();
    showToast('Your dating profile is deleted');
    closeScreen(navigation);
  }

  return (
    <Body>
      <Section title="How daters see you">
        <View style={styles.preview}>
          <DatingCard card={profile} />
        </View>
      </Section>
      <RowsCard>
        <SectionRow section="details" icon="person" subtitle="Name, gender and bio" />
        <SectionRow
          section="photos"
          icon="images"
          subtitle={`${profile.photos.length} of ${DATING_LIMITS.photoCount}`}
        />
        <SectionRow section="preferences" icon="options" subtitle={formatPreferences(profile)} />
      </RowsCard>
      <RowsCard>
        <SwitchRow
          sends
          icon="pause"
          title="Pause dating"
          subtitle="Hides your card, keeps your chats"
          value={profile.paused}
          onChange={(paused) => saveProfile({ paused })}
        />
        <Row sends icon="trash" mood="danger" title="Delete dating profile" onPress={handleDelete} />
      </RowsCard>
      {earlyUser && <Notice icon="sparkles">Free for life, because you joined Pinfolk early.</Notice>}
    </Body>
  );
}

export function DatingSettingsScreen() {
  const { data: profile } = useDatingProfile();
  return <Screen title="Dating settings">{profile && <ProfileSettings profile={profile} />}</Screen>;
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1 },
});
