import ThreadForm from '../../components/Forum/ThreadForm';

function NewThreadScreen({ route, navigation }) {
  return (
    <ThreadForm
      categoryId={route.params?.categoryId}
      onSaved={(thread) =>
        navigation.replace('Thread', { threadId: thread.id })
      }
    />
  );
}

export default NewThreadScreen;
