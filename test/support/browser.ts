import { chromium } from 'playwright-core';

import { findChromium } from '../../scripts/programs.mjs';

/** Chromium's own toolbar and address box, which no test sees, cost a second of CPU for each window. */
const WINDOW_FEATURES = `InitialWebUI PreloadTopChromeWebUI WebUIOmniboxPopup WebUIOmniboxAimPopup WebUIOmniboxFullPopup
  WebUIReloadButton`;
/** Playwright turns these off, but Chromium reads only the last list that it is given. */
const PLAYWRIGHT_FEATURES = `AimEnabled AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync
  DestroyProfileOnBrowserClose HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay MediaRouter
  NetworkTimeServiceQuerying OptimizationHints PaintHolding PreconnectToSearch SuppressFullscreenFromUnfocusedView
  TcpPortRandomizationWin ThirdPartyStoragePartitioning`;

export function launchBrowser(graphics = ['--disable-gpu']) {
  const features = `${WINDOW_FEATURES} ${PLAYWRIGHT_FEATURES}`.split(/\s+/);
  const args = ['--disable-quic', '--disable-sync', `--disable-features=${features}`, ...graphics];
  return chromium.launch({ executablePath: findChromium(), args });
}
