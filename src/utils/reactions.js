export function applyOwnReaction(ownReactions, { emoji, active }) {
  const others = ownReactions.filter((own) => own !== emoji);
  return active ? [...others, emoji] : others;
}

/** Returns `{emoji, count, isOwn}` for each reaction, as it will be once `pendingChanges` are accepted. */
export function listVisibleReactions(reactions, ownReactions, pendingChanges) {
  const expectedReactions = pendingChanges.reduce(
    applyOwnReaction,
    ownReactions
  );
  const counts = new Map(reactions.map(({ emoji, count }) => [emoji, count]));
  for (const emoji of new Set(pendingChanges.map((change) => change.emoji))) {
    const difference =
      Number(expectedReactions.includes(emoji)) -
      Number(ownReactions.includes(emoji));
    counts.set(emoji, (counts.get(emoji) ?? 0) + difference);
  }
  return [...counts]
    .filter(([, count]) => count > 0)
    .map(([emoji, count]) => ({
      emoji,
      count,
      isOwn: expectedReactions.includes(emoji),
    }));
}
