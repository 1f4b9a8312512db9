import { once } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { App } from '../../app/App.js';
import { createRuntime } from '../../app/src/runtime.js';
import * as training from '../../app/src/store/training/index.js';
import { signInAs } from '../panel/signInAs.js';
import { createStandIns } from '../standIns/index.js';
import { browserServices, speaker } from './services.js';
import { createTextSize, ScaledText } from './textSize.js';

// On a phone, a drag that has begun takes the finger from the scroll view. A browser would still
// start scrolling, and cancel the drag, unless the move is prevented.
document.addEventListener(
  'touchmove',
  event => event.target.closest('[data-testid="dragged"]') && event.preventDefault(),
  { passive: false },
);

// A phone never scrolls a view that only clips. A browser does, to focus a sheet that is still rising.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  },
  true,
);

// Lists then fill on a timer, as on a phone. After a scroll, Chromium may never report being idle.
InteractionManager.setDeadline(10);

const phone = document.getElementById('phone');
const services = {
  ...browserServices,
  textSize: await createTextSize(browserServices.storage, phone),
  ...(await createStandIns({
    storage: browserServices.storage,
    apiUrl: `${location.origin}/api`,
    speaker,
  })),
};
const runtime = createRuntime(services);
createRoot(phone).render(
  <ScaledText textSize={services.textSize}>
    <App runtime={runtime} />
  </ScaledText>,
);

const panel = document.getElementById('panel');
const drawPanel = once(async () => {
  const { DevPanel } = await import('../panel/DevPanel.js');
  createRoot(panel).render(<DevPanel runtime={runtime} />);
});
new ResizeObserver(() => panel.offsetWidth && drawPanel()).observe(panel);
window.addEventListener(
  'keydown',
  ({ key }) => key === 'F2' && panel.classList.toggle('open'),
  true,
);

// For the console, browser tests and benchmarks.
window.tercet = { runtime, services, training, signInAs: login => signInAs(runtime, login) };
