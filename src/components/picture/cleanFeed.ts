// A computer's HDMI output: a window with nothing but the picture. It has its own link to the host, so it plays on
// while the app's page is reloaded, hidden or closed.
import { receivePictures } from '../../services/preview';
import { FEED_PATH } from '../../services/previewWire';
import { WATERMARK, type DisplaySetup } from '../../show/media/service';
import { FIXED, RADII, SIZES } from '../../theme/tokens';
import { followAppAddress } from './feedWindow';
import { mountPictureCanvas } from './pictureCanvas';

function add<Tag extends 'div' | 'button'>(tag: Tag, style: Partial<CSSStyleDeclaration>, text = '') {
  const element = document.body.appendChild(document.createElement(tag));
  Object.assign(element.style, { position: 'fixed', left: '50%', translate: '-50% -50%' }, style);
  element.textContent = text;
  return element;
}

function addFullScreenButton(): void {
  const button = add(
    'button',
    {
      bottom: '0',
      height: `${SIZES.target}px`,
      padding: '0 24px',
      border: 'none',
      borderRadius: `${RADII.card}px`,
      background: FIXED.action,
      color: FIXED.white,
      font: '600 14px system-ui',
      cursor: 'pointer',
    },
    'Full screen',
  );
  button.onclick = () => document.documentElement.requestFullscreen({ navigationUI: 'hide' });
  document.onfullscreenchange = () => {
    button.hidden = !!document.fullscreenElement;
    document.documentElement.style.cursor = button.hidden ? 'none' : '';
  };
}

/** By Dapple's button, or by the browser's own, such as F11. */
const fillsScreen = () => !!document.fullscreenElement || matchMedia('(display-mode: fullscreen)').matches;

/** Returns the switch for the words on a held picture. A full screen may be on camera, so there only the title tells. */
function addHeldNote(): (isHeld: boolean) => void {
  const note = add(
    'div',
    {
      top: '16px',
      translate: '-50% 0',
      width: 'min(80vw, 420px)',
      padding: '12px 16px',
      borderRadius: `${RADII.card}px`,
      background: FIXED.black,
      color: FIXED.white,
      font: '14px/20px system-ui',
      textAlign: 'center',
    },
    'Dapple stopped, so the last frame is held. Start Dapple and open the project in this browser, and the feed carries on.',
  );
  note.role = 'status';
  let isHeld = false;
  function refresh(): void {
    document.title = isHeld ? 'Held: Dapple clean feed' : 'Dapple clean feed';
    note.hidden = !isHeld || fillsScreen();
  }
  addEventListener('resize', refresh);
  document.addEventListener('fullscreenchange', refresh);
  refresh();
  return (held) => {
    isHeld = held;
    refresh();
  };
}

function keepAwake(): void {
  // A browser may refuse, as on a low battery, and drops the lock whenever the window is hidden.
  const ask = () => document.hidden || navigator.wakeLock?.request('screen').catch(() => undefined);
  document.addEventListener('visibilitychange', ask);
  void ask();
}

export function startCleanFeed(socketUrl: (path: string) => string): void {
  document.body.replaceChildren();
  document.body.style.background = document.documentElement.style.background = FIXED.black;

  const frame = add('div', { top: '50%' });
  const watermark = add(
    'div',
    {
      top: '50%',
      whiteSpace: 'nowrap',
      font: '700 7vw system-ui',
      color: FIXED.white,
      textShadow: `0 0 1vw ${FIXED.black}`,
      opacity: '0.6',
    },
    WATERMARK,
  );
  frame.hidden = watermark.hidden = true;
  const showHeld = addHeldNote();
  addFullScreenButton();
  keepAwake();

  const canvas = mountPictureCanvas(frame);
  let isHeld = false;

  function configure(setup: DisplaySetup): void {
    watermark.hidden = !setup.watermark;
    // A Dapple that has just restarted has no project open. The lamps hold meanwhile, and so does the picture.
    if (isHeld && setup.picture === 'none' && setup.mode !== 'clean') return;
    showHeld((isHeld = false));
    frame.hidden = setup.mode !== 'clean' || setup.picture === 'none';
  }

  const connect = () =>
    receivePictures(socketUrl(FEED_PATH), {
      onFrame(image, aspect) {
        Object.assign(frame.style, { width: `min(100vw, ${100 * aspect}vh)`, aspectRatio: aspect });
        canvas.show(image);
      },
      onMessage: (message) => ('setup' in message ? configure(message.setup) : canvas.grade(message.grade)),
      onLost: () => showHeld((isHeld = true)),
    });
  let disconnect = connect();
  followAppAddress(() => {
    disconnect();
    disconnect = connect();
  });
}
