import { BlockReportButtons } from '../../components/BlockReportButtons';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { PersonCard } from '../../components/PersonCard';
import { RequestForm } from '../../components/RequestForm';
import { Body } from '../../components/Screen';
import { useIntroduction } from '../../hooks/useIntroductions';

// The server rejected the code itself, so retrying it would fail again.
const REJECTED_STATUSES = [400, 404];

export function ScanResult({ code, onScanAgain }) {
  const query = useIntroduction(code);

  if (REJECTED_STATUSES.includes(query.error?.status)) {
    return (
      <Body>
        <EmptyState
          icon="qr-code"
          title="That code did not work"
          message={query.error.message}
          action={{ icon: 'scan', label: 'Scan again', onPress: onScanAgain }}
        />
      </Body>
    );
  }

  return (
    <Body>
      <Loaded query={query}>
        {(person) => (
          <>
            <Card>
              <PersonCard person={person} />
              <RequestForm toId={person.id} source="map" />
              <BlockReportButtons
                face={person}
                source="map"
                reportTarget={{ kind: 'person', targetId: person.id }}
                onBlocked={onScanAgain}
              />
            </Card>
            <Button kind="soft" icon="scan" label="Scan another code" onPress={onScanAgain} />
          </>
        )}
      </Loaded>
    </Body>
  );
}
