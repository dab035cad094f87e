import { StyleSheet } from 'react-native';
import { useChapterOverviews } from '../../api/administration';
import ChapterOverviewCard from '../../components/Administration/ChapterOverviewCard';
import FloatingButton from '../../components/Controls/FloatingButton';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

/** Every chapter, for state officers. A federation has at least one, so the list is never empty. */
function ChapterListScreen({ navigation }) {
  const query = useChapterOverviews();
  const count = query.items.filter((chapter) => chapter.active).length;
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('chapterList.title')}
          subtitle={query.data && translate('chapterList.count', { count })}
        />
      }
    >
      <PagedList
        isCards
        hasFloatingButton
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(chapter) => <ChapterOverviewCard chapter={chapter} />}
      />
      <FloatingButton
        icon="plus"
        label={translate('chapterEditor.create.title')}
        onPress={() => navigation.navigate('ChapterEditor')}
      />
    </ScreenFrame>
  );
}

export default ChapterListScreen;
