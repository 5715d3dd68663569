import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useExportData } from '../../hooks/useAccountData';
import { useSignOut } from '../../hooks/useSignOut';

/** @param {{ contact?: string }} props `contact` is the account's email address or number. */
export function AccountSection({ contact }) {
  const navigation = useNavigation();
  const exportData = useExportData();
  const signOut = useSignOut();

  return (
    <Section title="Account">
      <RowsCard>
        <Row
          sends
          icon="download"
          title="Export my data"
          subtitle="All that we hold, in one file"
          onPress={exportData}
        />
        <Row icon="log-out" label="Sign out" title="Sign out" subtitle={contact} lines={1} onPress={signOut} />
        <Row icon="trash" mood="danger" title="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </RowsCard>
    </Section>
  );
}
