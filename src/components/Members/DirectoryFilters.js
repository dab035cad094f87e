import { useState } from 'react';
import { useChapters } from '../../api/federation';
import { zRole } from '../../api/schemas.gen';
import { translate } from '../../utils/translation';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import OptionSheet from '../Dialogs/OptionSheet';

/** The chips of the directory. `filters` is `{chapterId, role}`, where undefined means any. */
function DirectoryFilters({ filters, onChange }) {
  const chapters = useChapters().data?.items ?? [];
  const [openName, setOpenName] = useState(null);
  const menus = [
    {
      name: 'chapterId',
      title: translate('directory.chapter'),
      anyLabel: translate('directory.allChapters'),
      options: chapters.map(({ id, name, campus }) => ({
        value: id,
        label: name,
        description: campus,
      })),
    },
    {
      name: 'role',
      title: translate('directory.role'),
      anyLabel: translate('directory.allRoles'),
      options: zRole.options.map((role) => ({
        value: role,
        label: translate(`roles.${role}`),
      })),
    },
  ];

  return (
    <>
      <ChipRow>
        <FilterChip
          label={translate('directory.everyone')}
          isSelected={!filters.chapterId && !filters.role}
          onPress={() => onChange({ chapterId: undefined, role: undefined })}
        />
        {menus.map(({ name, title, options }) => (
          <FilterChip
            key={name}
            hasMenu
            label={
              options.find(({ value }) => value === filters[name])?.label ??
              title
            }
            isSelected={Boolean(filters[name])}
            onPress={() => setOpenName(name)}
          />
        ))}
      </ChipRow>
      {menus.map(({ name, title, anyLabel, options }) => (
        <OptionSheet
          key={name}
          isVisible={openName === name}
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          selectedValue={filters[name]}
          onSelect={(value) => onChange({ [name]: value })}
          onClose={() =>
            setOpenName((current) => (current === name ? null : current))
          }
        />
      ))}
    </>
  );
}

export default DirectoryFilters;
