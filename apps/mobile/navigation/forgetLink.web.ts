/** Takes the fragment, where a mailed link holds its address and code, out of the address bar. */
export function forgetLink() {
  const { hash, pathname, search } = window.location;
  if (hash) window.history.replaceState(window.history.state, '', pathname + search);
}
