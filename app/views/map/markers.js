import { getFaceName } from '@pinfolk/common/faces';
import { formatPinLabel } from '../../utils/eventTimes';
import { isSmallCluster } from './clusters';
import { describeItems, getItemLayers } from './layers';
import { ClusterPin, EventPin, OwnPositionPin, PersonPin, PromotionPin, SearchedPlacePin, StackedPin } from './Pins';

// Reference points are lowest, so that they never intercept a tap on a pin.
const REFERENCE_POINT_Z_INDEX = 0;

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

/** Returns the item that represents a small cluster: an event, else a photo, else a promotion, else the nearest. */
const getFeaturedItem = (items) =>
  items.find(({ layer }) => layer === 'events') ??
  items.find(({ data }) => data.photoUrl) ??
  items.find(({ layer }) => layer === 'promotions') ??
  items[0];

function buildSmallClusterMarker(items) {
  const { layer, data } = getFeaturedItem(items);
  const featured = MARKER_BUILDERS[layer](data);
  if (items.length === 1) return featured;
  return {
    key: `${featured.key}:${items.length}`,
    label: describeItems(items),
    renderContent: (redraw) => <StackedPin extraCount={items.length - 1}>{featured.renderContent(redraw)}</StackedPin>,
  };
}

const buildLargeClusterMarker = (items) => ({
  key: `${items[0].id}:${describeItems(items)}`,
  label: describeItems(items),
  renderContent: () => <ClusterPin count={items.length} layers={getItemLayers(items)} />,
});

/**
 * @param {import('./clusters').Cluster} cluster
 * @returns {import('../../services/device/MapView').MapMarker}
 */
export function createClusterMarker(cluster, onPress) {
  const { lat, lng, items } = cluster;
  const appearance = isSmallCluster(cluster) ? buildSmallClusterMarker(items) : buildLargeClusterMarker(items);
  return { ...appearance, lat, lng, zIndex: items.length, onPress };
}

export const createOwnPositionMarker = ({ lat, lng }) => ({
  key: 'ownPosition',
  label: 'You are here',
  renderContent: () => <OwnPositionPin />,
  lat,
  lng,
  zIndex: REFERENCE_POINT_Z_INDEX,
});

export const createSearchedPlaceMarker = ({ name, lat, lng }) => ({
  key: 'searchedPlace',
  label: name,
  renderContent: () => <SearchedPlacePin />,
  lat,
  lng,
  zIndex: REFERENCE_POINT_Z_INDEX,
});
