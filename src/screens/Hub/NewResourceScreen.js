import ResourceForm from '../../components/Hub/ResourceForm';

function NewResourceScreen({ route }) {
  return <ResourceForm chapterId={route.params.chapterId} />;
}

export default NewResourceScreen;
