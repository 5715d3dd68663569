import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { Card, RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useOwnSuspension } from '../../hooks/useOwnSuspension';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import { useTickets } from '../../hooks/useTickets';
import { formatDay } from '../../utils/format';
import { AccountSection } from '../settings/AccountSection';
import { ExternalLinkRow } from '../settings/ExternalLinkRow';

const createAppealUrl = (supportEmail, { reference }) =>
  `mailto:${supportEmail}?subject=${encodeURIComponent(`Appeal ${reference}`)}`;

export function SuspendedScreen({ navigation }) {
  const { supportEmail } = useServiceInfo();
  const { data: suspension } = useOwnSuspension();
  // Keeps the offline copy fresh, since BackgroundWork does not run during a suspension.
  useTickets();

  return (
    <Screen title="Suspended">
      <Body>
        <Card>
          {suspension && <Tag icon="flag" mood="danger" label={REPORT_REASONS[suspension.reason]} />}
          <Text role="heading" aria-level={2} variant="heading">
            A moderator has suspended your account
          </Text>
          <Text tone="muted">
            Nobody can see or message you, and any upcoming events of yours are cancelled and refunded. Deleting the
            account does not end the suspension.
          </Text>
          {suspension && (
            <Text selectable variant="caption" tone="faint">
              {formatDay(suspension.createdAt)} · Reference {suspension.reference}
            </Text>
          )}
        </Card>
        <RowsCard>
          {supportEmail && suspension && (
            <ExternalLinkRow
              icon="mail"
              title="Appeal"
              subtitle={supportEmail}
              url={createAppealUrl(supportEmail, suspension)}
            />
          )}
          <Row
            icon="ticket"
            title="My Tickets"
            subtitle="They still get you in"
            onPress={() => navigation.navigate('SuspendedTickets')}
          />
        </RowsCard>
        <AccountSection />
      </Body>
    </Screen>
  );
}
