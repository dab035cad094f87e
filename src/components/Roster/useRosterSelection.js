import { useState } from 'react';

/**
 * The members selected for a change of standing.
 *
 * "Select all" covers pages that are not loaded, so it is stored as `filter` minus `toggledIds`.
 * It ends when `filter` changes; members selected one by one stay selected across searches.
 */
export function useRosterSelection(filter, matchCount) {
  // Null outside selection mode.
  const [selection, setSelection] = useState(null);
  const filterKey = JSON.stringify(filter);
  if (selection?.filterKey && selection.filterKey !== filterKey) {
    setSelection({ toggledIds: [] });
  }
  const isAll = Boolean(selection?.filterKey);
  const toggledIds = selection?.toggledIds ?? [];

  function toggleMember(id) {
    setSelection({
      ...selection,
      toggledIds: toggledIds.includes(id)
        ? toggledIds.filter((other) => other !== id)
        : [...toggledIds, id],
    });
  }

  return {
    isActive: selection !== null,
    isAll,
    count: isAll ? matchCount - toggledIds.length : toggledIds.length,
    requestFields: isAll
      ? { filter, excludedIds: toggledIds }
      : { profileIds: toggledIds },
    isSelected: (member) =>
      member.canManage && toggledIds.includes(member.id) !== isAll,
    toggleMember,
    selectNone: () => setSelection({ toggledIds: [] }),
    selectAll: () => setSelection({ toggledIds: [], filterKey }),
    endSelection: () => setSelection(null),
  };
}
