import { useState } from 'react';
import { useChapterResources } from '../../api/hub';
import { openScreen } from '../../navigation/navigationRef';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import ResourceCard from './ResourceCard';
import SearchableSection from './SearchableSection';

function ResourcesSection({ chapterId, canEdit }) {
  const [searchText, setSearchText] = useState('');
  const query = useChapterResources(
    chapterId,
    useDebouncedValue(searchText.trim())
  );
  return (
    <SearchableSection
      stringsKey="hub.resources"
      icon="folder-outline"
      query={query}
      renderItem={(resource) => <ResourceCard resource={resource} />}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      canEdit={canEdit}
      onCreate={() => openScreen('NewResource', { chapterId })}
    />
  );
}

export default ResourcesSection;
