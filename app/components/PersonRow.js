import { HERE_FOR } from '@pinfolk/common/mapFace';
import { Avatar } from './Avatar';
import { RowsCard } from './Card';
import { Row } from './Row';

/** A map face as a card in a list. */
export function PersonRow({ person, onPress }) {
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
