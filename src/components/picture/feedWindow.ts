const FLAG = 'feed';

export const isFeedWindow = (): boolean => new URLSearchParams(location.search).has(FLAG);

/** On a computer only. With no opener, the window gets its own thread, and a busy screen cannot make it stutter. */
export function openFeedWindow(): void {
  const address = new URL(location.href);
  address.searchParams.set(FLAG, '');
  window.open(address, '_blank', 'noopener,popup,width=960,height=540');
}
