/** The laptop has no camera scanner. A USB scanner types into the check-in search field. */
export function createConventionServices() {
  return { scanner: null };
}
