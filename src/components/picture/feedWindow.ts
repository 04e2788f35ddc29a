const FLAG = 'feed';
const CHANNEL = 'dapple-address';

export const isFeedWindow = (): boolean => new URLSearchParams(location.search).has(FLAG);

function feedAddress(appAddress: string): string {
  const address = new URL(appAddress);
  address.searchParams.set(FLAG, '');
  return address.href;
}

/** On a computer only. With no opener, the window gets its own thread, and a busy screen cannot make it stutter. */
export function openFeedWindow(): void {
  window.open(feedAddress(location.href), '_blank', 'noopener,popup,width=960,height=540');
}

/** The token changes when Dapple restarts, so the app's new page gives its address to the feed windows left open. */
export function tellFeedWindows(): void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.postMessage(location.href);
  channel.close();
}

/** In a feed window: takes on each new address, so that a reload works too, and then calls back. */
export function followAppAddress(onChange: () => void): void {
  new BroadcastChannel(CHANNEL).onmessage = ({ data }: MessageEvent<string>) => {
    const address = feedAddress(data);
    if (address === location.href) return;
    history.replaceState(null, '', address);
    onChange();
  };
}
