import { getFaceName } from '@pinfolk/common/faces';
import { BlockReportButtons } from './BlockReportButtons';
import { PersonCard } from './PersonCard';
import { RequestForm } from './RequestForm';
import { Sheet } from './Sheet';

/**
 * The Nearby Person sheet.
 * @param {{ person: import('@pinfolk/common/mapFace').MapFace & { distanceBand?: string }, onClose: () => void }} props
 */
export function PersonSheet({ person, onClose }) {
  const reportTarget = { kind: 'person', targetId: person.id };
  return (
    <Sheet label={getFaceName(person)} onClose={onClose}>
      <PersonCard person={person} />
      <RequestForm toId={person.id} source="map" onOpenChat={onClose} />
      <BlockReportButtons face={person} source="map" reportTarget={reportTarget} onBlocked={onClose} />
    </Sheet>
  );
}
