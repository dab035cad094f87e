import LoadedScreen from '../Screens/LoadedScreen';

/** A LoadedScreen whose form stays mounted if its item is deleted, so that typed text is not lost. */
function EditorLoader({ query, title, children }) {
  return query.data === undefined ? (
    <LoadedScreen query={query} title={title} />
  ) : (
    children(query.data)
  );
}

export default EditorLoader;
