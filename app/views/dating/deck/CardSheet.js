import { Avatar } from '../../../components/Avatar';
import { BlockReportButtons } from '../../../components/BlockReportButtons';
import { RequestForm } from '../../../components/RequestForm';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

/** A card's full bio, with the chat request form, Block and Report. */
export function CardSheet({ card, onClose }) {
  const reportTarget = { kind: 'dating', targetId: card.id };
  return (
    <Sheet label={card.name} onClose={onClose}>
      <Row
        leading={<Avatar handle={card.id} photoUrl={card.photos[0]} size={56} />}
        title={`${card.name}, ${card.age}`}
        subtitle={`${card.distanceBand} away`}
      />
      {Boolean(card.bio) && <Text tone="muted">{card.bio}</Text>}
      <RequestForm toId={card.id} source="dating" onOpenChat={onClose} />
      <BlockReportButtons face={card} source="dating" reportTarget={reportTarget} onBlocked={onClose} />
    </Sheet>
  );
}
