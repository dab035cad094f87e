import { translate } from '../../utils/translation';
import StatusTag from './StatusTag';

const TAG_PROPS_BY_ROLE = {
  chapter_officer: { tone: 'tonal' },
  chapter_president: { tone: 'tertiary' },
  state_officer: { tone: 'gold', icon: 'star' },
};

/** A leader's role. Plain members carry no tag. */
function RoleTag({ role }) {
  const tagProps = TAG_PROPS_BY_ROLE[role];
  return tagProps ? (
    <StatusTag label={translate(`roles.${role}`)} {...tagProps} />
  ) : null;
}

export default RoleTag;
