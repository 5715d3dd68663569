import { mapFace } from '@pinfolk/common/mapFace';
import { SECOND } from '@pinfolk/common/time';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { PersonCard } from '../../components/PersonCard';
import { QrCode } from '../../components/QrCode';
import { Body } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useOwnCode } from '../../hooks/useIntroductions';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../utils/format';

// Fits a 320 pt screen together with the code's quiet zone and the card's padding.
const CODE_SIZE = 208;

function CodeCard({ code, expiresAt, onRenew }) {
  const remainingMs = Date.parse(expiresAt) - useNow(SECOND);

  if (remainingMs <= 0) {
    return (
      <Card>
        <EmptyState
          icon="timer"
          title="Your code has expired"
          message="Each lasts two minutes, so a photo of it is soon useless."
          action={{ sends: true, label: 'Show a new code', onPress: onRenew }}
        />
      </Card>
    );
  }
  return (
    <Card>
      <QrCode value={code} label="Your QR code" size={CODE_SIZE} />
      <Tag icon="timer" label={`Expires in ${formatCountdown(remainingMs)}`} style={styles.countdown} />
    </Card>
  );
}

export function OwnCode() {
  const me = useMe();
  const query = useOwnCode();

  return (
    <Body>
      <Loaded query={query}>
        {({ code, expiresAt }) => (
          <>
            <CodeCard
              key={code}
              code={code}
              expiresAt={expiresAt}
              onRenew={() => query.refetch({ throwOnError: true })}
            />
            <Section
              title="Whoever scans it sees"
              note="They can send you a chat request. The code carries no location."
            >
              <Card>
                <PersonCard person={mapFace(me)} />
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Body>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'center' },
});
