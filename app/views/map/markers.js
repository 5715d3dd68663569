import { getFaceName } from '@pinfolk/common/faces';
import { formatPinLabel } from '../../utils/eventTimes';
import { describeItems, getItemLayers } from './layers';
import { ClusterPin, EventPin, OwnPositionPin, PersonPin, PromotionPin, SearchedPlacePin } from './Pins';

// Reference points are lowest, so that they never intercept a tap on a pin.
const Z_INDEX = { referencePoint: 0, item: 1, cluster: 2 };

/** The `key`, `label` and `renderContent` of a single item's MapMarker, by layer. */
const MARKER_BUILDERS = {
  people: (person) => ({
    key: `${person.id}:${person.photoUrl}`,
    label: getFaceName(person),
    renderContent: (redraw) => <PersonPin person={person} onPhotoDisplay={redraw} />,
  }),
  events: (event) => ({
    key: `${event.id}:${formatPinLabel(event)}`,
    label: event.title,
    renderContent: () => <EventPin timeLabel={formatPinLabel(event)} />,
  }),
  promotions: (promotion) => ({
    key: `${promotion.id}:${promotion.category}`,
    label: promotion.name,
    renderContent: () => <PromotionPin category={promotion.category} />,
  }),
};

/**
 * @param {import('./clusters').Cluster} cluster
 * @returns {import('../../services/device/MapView').MapMarker}
 */
export function createClusterMarker({ lat, lng, items }, onPress) {
  const [{ id, layer, data }] = items;
  if (items.length === 1) return { ...MARKER_BUILDERS[layer](data), lat, lng, zIndex: Z_INDEX.item, onPress };

  const label = describeItems(items);
  const renderContent = () => <ClusterPin count={items.length} layers={getItemLayers(items)} />;
  return { key: `${id}:${label}`, label, renderContent, lat, lng, zIndex: Z_INDEX.cluster, onPress };
}

export const createOwnPositionMarker = ({ lat, lng }) => ({
  key: 'ownPosition',
  label: 'You are here',
  renderContent: () => <OwnPositionPin />,
  lat,
  lng,
  zIndex: Z_INDEX.referencePoint,
});

export const createSearchedPlaceMarker = ({ name, lat, lng }) => ({
  key: 'searchedPlace',
  label: name,
  renderContent: () => <SearchedPlacePin />,
  lat,
  lng,
  zIndex: Z_INDEX.referencePoint,
});
