import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Footer, Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { resolvePlacePick } from '../../hooks/usePickPlace';
import { PlaceResults } from './PlaceResults';

/** The screen that `usePickPlace` opens. */
export function PlacePickerScreen({ navigation, route }) {
  const { title, canDropPin } = route.params;
  const [searchText, setSearchText] = useState('');

  useEffect(() => navigation.addListener('beforeRemove', () => resolvePlacePick(undefined)), [navigation]);

  function handleSelect(place) {
    // The second tap of a double tap would otherwise close the caller's screen too.
    if (!navigation.isFocused()) return;
    resolvePlacePick(place);
    navigation.goBack();
  }

  const searchBox = (
    <SearchBox autoFocus label="Search a town or venue" value={searchText} onChangeText={setSearchText} />
  );

  return (
    <Screen title={title} below={searchBox}>
      <PlaceResults searchText={searchText} canDropPin={canDropPin} onSelect={handleSelect} />
      {canDropPin && (
        <Footer>
          <Button
            kind="soft"
            icon="pin"
            label="Drop a pin"
            onPress={() => navigation.navigate('DropPin', { name: searchText.trim() })}
          />
        </Footer>
      )}
    </Screen>
  );
}
