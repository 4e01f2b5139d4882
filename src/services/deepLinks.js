import { addEventListener, getInitialURL, parse } from 'expo-linking';

/** Delivers links of the form `quanlive://open?shopId=…&targetRef=…`, the launch link included. */
export function addLinkListener(listener) {
  function handleUrl(url) {
    const { shopId, targetRef = '' } = (url && parse(url).queryParams) ?? {};
    if (shopId) listener({ shopId: String(shopId), targetRef: String(targetRef) });
  }
  getInitialURL().then(handleUrl);
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
