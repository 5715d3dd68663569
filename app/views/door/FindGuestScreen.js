import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useOnline } from '../../hooks/useConnection';
import { useDebounced } from '../../hooks/useDebounced';
import { useGuestSearch } from '../../hooks/useDoor';
import { closeScreen } from '../../utils/closeScreen';
import { CheckInButton } from './CheckInButton';
import { GuestCard } from './GuestCard';

function GuestMatches({ eventId, items, more }) {
  if (items.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No guest found"
        message="Try the reference in their confirmation, or the name that the buyer put on the tickets."
      />
    );
  }
  return (
    <>
      {items.map((guest) => (
        <GuestCard
          key={guest.id}
          guest={guest}
          icon={null}
          trailing={<CheckInButton small eventId={eventId} guest={guest} />}
        />
      ))}
      {more && <Notice>There are more matches. Keep typing to narrow them down.</Notice>}
    </>
  );
}

function SearchResults({ eventId, searchText, onLeave }) {
  const query = useGuestSearch(eventId, searchText);

  if (!useOnline()) {
    return (
      <EmptyState
        icon="cloud-offline"
        title="Searching needs a signal"
        message="Names are not saved on this phone. You can still enter a ticket’s reference."
        action={{ label: 'Back to the scanner', onPress: onLeave }}
      />
    );
  }
  if (!query.isEnabled) {
    return (
      <EmptyState
        icon="battery-dead"
        title="No ticket to show?"
        message="Search by the name on the ticket or its reference. A ticket with no name is under its holder’s handle."
      />
    );
  }
  return <Loaded query={query}>{(matches) => <GuestMatches eventId={eventId} {...matches} />}</Loaded>;
}

/** Opened with `{ eventId }`. */
export function FindGuestScreen({ navigation, route }) {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebounced(typedText.trim());

  return (
    <Screen
      title="Find a guest"
      below={<SearchBox autoFocus label="Name, handle or reference" value={typedText} onChangeText={setTypedText} />}
    >
      <Body>
        <SearchResults eventId={route.params.eventId} searchText={searchText} onLeave={() => closeScreen(navigation)} />
      </Body>
    </Screen>
  );
}
