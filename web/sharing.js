/** Resolves on cancel too. */
export async function openShareSheet(data) {
  try {
    await navigator.share(data);
  } catch (error) {
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}

export default {
  isAvailable: 'share' in navigator,
  shareText: (text) => openShareSheet({ text }),
};
