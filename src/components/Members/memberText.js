import { translate } from '../../utils/translation';

/** "Alder State · ’28" */
export function describeMembership({ chapter, gradYear }) {
  return gradYear
    ? translate('directory.chapterAndYear', {
        chapter: chapter.name,
        year: String(gradYear).slice(-2),
      })
    : chapter.name;
}
