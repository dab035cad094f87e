async function openExternally(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

// Most sites refuse to load in a frame, so every link opens in a new tab.
export default {
  WebView: null,
  canEmbedPages: async () => false,
  canEmbedPdf: false,
  openExternally,
};
