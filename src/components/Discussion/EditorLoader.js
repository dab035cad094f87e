import RequestState from '../Screens/RequestState';
import ScreenFrame from '../Screens/ScreenFrame';
import ScreenHeader from '../Screens/ScreenHeader';

/**
 * Renders the form `children(data)` once `query` has the item to edit. The form stays mounted if the
 * item is deleted meanwhile, so that typed text is not lost.
 */
function EditorLoader({ query, title, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScreenFrame header={<ScreenHeader title={title} />}>
      <RequestState query={query} />
    </ScreenFrame>
  );
}

export default EditorLoader;
