import { formatCount } from '../../utils/format';

/** The map's layers, in display order. */
export const LAYERS = {
  people: { label: 'People', singular: 'person', plural: 'people', icon: 'people' },
  events: { label: 'Events', singular: 'event', plural: 'events', icon: 'ticket' },
  promotions: { label: 'Promotions', singular: 'promotion', plural: 'promotions', icon: 'storefront' },
};

/**
 * One person, event or promotion on the map.
 * @typedef {object} MapItem
 * @property {string} id
 * @property {keyof LAYERS} layer
 * @property {number} lat
 * @property {number} lng
 * @property {object} data The person, event or promotion as the API returns it.
 */

/** Returns the layers that occur in `items`, in display order. */
export const getItemLayers = (items) =>
  Object.keys(LAYERS).filter((layer) => items.some((item) => item.layer === layer));

/** Returns a count for each layer, such as "7 people, 1 event". */
export const describeItems = (items) =>
  getItemLayers(items)
    .map((layer) => {
      const count = items.filter((item) => item.layer === layer).length;
      return formatCount(count, LAYERS[layer].singular, LAYERS[layer].plural);
    })
    .join(', ');
