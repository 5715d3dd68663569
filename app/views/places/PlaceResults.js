import { RowsCard } from '../../components/Card';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Body } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDebounced } from '../../hooks/useDebounced';
import { usePlaceSearch } from '../../hooks/usePlaces';
import { PlaceRow } from './PlaceRow';

const SUGGESTION_TITLES = { saved: 'Your pins', town: 'Towns nearby', venue: 'Venues nearby' };

/** Returns the non-empty sections to render: one for search results, or one for each kind of suggestion. */
function groupPlaces(places, query, canDropPin) {
  // A caller that accepts a dropped pin needs an exact position, so venues come before towns.
  const kinds = canDropPin ? ['saved', 'venue', 'town'] : ['saved', 'town', 'venue'];
  const sections = query
    ? [{ title: 'Best matches', places }]
    : kinds.map((kind) => ({ title: SUGGESTION_TITLES[kind], places: places.filter((place) => place.kind === kind) }));
  return sections.filter((section) => section.places.length > 0);
}

function NoPlaces({ query, canDropPin }) {
  if (!query) {
    return <EmptyState icon="earth" title="Anywhere in the world" message="Type the name of a town or a venue." />;
  }
  const message = canDropPin
    ? 'Check the spelling, or drop a pin on the map and name it yourself.'
    : 'Check the spelling, or try the nearest large town.';
  return <EmptyState icon="search" title="No places found" message={message} />;
}

/** Lists the places that match `searchText`, or suggestions while it is empty. */
export function PlaceResults({ searchText, canDropPin, onSelect }) {
  const { cell } = useLocation();
  const debouncedText = useDebounced(searchText.trim());
  const search = usePlaceSearch(debouncedText, cell);

  function renderPlaces({ query, places }) {
    if (places.length === 0) return <NoPlaces query={query} canDropPin={canDropPin} />;
    return groupPlaces(places, query, canDropPin).map((section) => (
      <Section key={section.title} title={section.title}>
        <RowsCard role="group" aria-label={query ? `Matches for ${query}` : section.title}>
          {section.places.map((place) => (
            <PlaceRow key={place.id} place={place} origin={cell} onPress={() => onSelect(place)} />
          ))}
        </RowsCard>
      </Section>
    ));
  }

  // The key resets the scroll position for each new set of results.
  return (
    <Body key={search.data?.query}>
      <Loaded query={search}>{renderPlaces}</Loaded>
    </Body>
  );
}
