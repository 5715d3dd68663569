import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import { ExternalLinkRow } from './ExternalLinkRow';

export function AboutSection() {
  const navigation = useNavigation();
  const { supportEmail, termsUrl, privacyUrl } = useServiceInfo();

  return (
    <Section title="About">
      <RowsCard>
        {supportEmail && (
          <ExternalLinkRow icon="mail" title="Contact us" subtitle={supportEmail} url={`mailto:${supportEmail}`} />
        )}
        {termsUrl && <ExternalLinkRow icon="document-text" title="Terms of use" url={termsUrl} />}
        {privacyUrl && <ExternalLinkRow icon="lock-closed" title="Privacy policy" url={privacyUrl} />}
        <Row icon="ribbon" title="Credits" onPress={() => navigation.navigate('Credits')} />
      </RowsCard>
    </Section>
  );
}
