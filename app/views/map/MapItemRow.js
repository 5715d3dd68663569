import { HERE_FOR } from '@pinfolk/common/mapFace';
import { Avatar } from '../../components/Avatar';
import { RowsCard } from '../../components/Card';
import { EventRow } from '../../components/EventRow';
import { PromotionRow } from '../../components/PromotionRow';
import { Row } from '../../components/Row';

function PersonRow({ person, onPress }) {
  const details = [person.distanceBand, HERE_FOR[person.hereFor], person.bio];
  return (
    <RowsCard>
      <Row
        leading={<Avatar handle={person.handle} photoUrl={person.photoUrl} size={52} />}
        title={person.displayName ?? person.handle}
        subtitle={details.filter(Boolean).join(' · ')}
        lines={2}
        onPress={onPress}
      />
    </RowsCard>
  );
}

/** @param {{ item: import('./layers').MapItem, onPress: () => void }} props */
export function MapItemRow({ item: { layer, data }, onPress }) {
  if (layer === 'events') return <EventRow event={data} onPress={onPress} />;
  if (layer === 'promotions') return <PromotionRow promotion={data} onPress={onPress} />;
  return <PersonRow person={data} onPress={onPress} />;
}
