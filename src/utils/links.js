export function isWebUrl(url) {
  return /^https?:\/\/[^\s/?#\\]/i.test(url);
}

/** A fast test that every web address passes, with or without its scheme. */
export function canContainLink(text) {
  return /\.\S|:\/\//.test(text);
}

/** Returns the host to show for a web URL. Credentials are dropped, since they can imitate a host. */
export function getDisplayHost(url) {
  const authority = url.replace(/^https?:\/\//i, '').split(/[/?#\\]/)[0];
  return authority
    .split('@')
    .pop()
    .toLowerCase()
    .replace(/^www\./, '');
}
