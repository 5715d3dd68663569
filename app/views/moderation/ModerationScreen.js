import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Segmented } from '../../components/Segmented';
import { useDebounced } from '../../hooks/useDebounced';
import { ActionList } from './ActionList';
import { ReportList } from './ReportList';
import { SuspensionList } from './SuspensionList';

const SECTIONS = [
  { value: 'reports', label: 'Reports' },
  { value: 'suspensions', label: 'Suspended' },
  { value: 'actions', label: 'History' },
];

export function ModerationScreen() {
  const [section, setSection] = useState('reports');
  const [searchText, setSearchText] = useState('');
  const reference = useDebounced(searchText.trim());

  const controls = (
    <>
      <Segmented label="Moderation" options={SECTIONS} value={section} onChange={setSection} />
      {section === 'suspensions' && (
        <SearchBox label="Search by reference" value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );

  return (
    <Screen title="Moderation" below={controls}>
      {section === 'reports' && <ReportList />}
      {section === 'suspensions' && <SuspensionList reference={reference} />}
      {section === 'actions' && <ActionList />}
    </Screen>
  );
}
