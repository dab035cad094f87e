import { useChapterResource } from '../../api/hub';
import EditorLoader from '../../components/Discussion/EditorLoader';
import ResourceForm from '../../components/Hub/ResourceForm';
import { translate } from '../../utils/translation';

function EditResourceScreen({ route }) {
  const query = useChapterResource(route.params.resourceId);
  return (
    <EditorLoader query={query} title={translate('hub.resources.edit')}>
      {(resource) => (
        <ResourceForm resource={resource} chapterId={resource.chapterId} />
      )}
    </EditorLoader>
  );
}

export default EditResourceScreen;
