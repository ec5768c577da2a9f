// Runs in the page, before the app: a phone with WebXR, in a scanned room.
import { SyntheticEnvironmentModule } from '@iwer/sem';
import { metaQuest3, XRDevice } from 'iwer';

const device = new XRDevice(
  { ...metaQuest3, userAgent: 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile' },
  { fovy: (65 * Math.PI) / 180 },
);
device.installRuntime({ forceInstall: true });
device.installSEM(SyntheticEnvironmentModule);

// The room is drawn in software, which would starve the frames. Draw it only when the phone has moved.
const sem = device.sem!;
const render = sem.render.bind(sem);
let drawnFrom = '';
sem.render = (time) => {
  const pose = [...device.position.vec3, ...device.quaternion.quat].join();
  if (pose !== drawnFrom) render(time);
  drawnFrom = pose;
};

// The emulator has no DOM overlay. This gives it a phone's: only the overlay's root shows, over the camera picture.
const xr = navigator.xr!;
const requestSession = xr.requestSession.bind(xr);
xr.requestSession = async (mode, options) => {
  if (window.phone.refusal) throw new DOMException('Refused', window.phone.refusal);
  const session = await requestSession(mode, options);
  const root = options!.domOverlay!.root as HTMLElement;
  const style = document.head.appendChild(document.createElement('style'));
  root.dataset.xrOverlay = '';
  device.canvasContainer.dataset.xrCamera = '';
  style.textContent = `body > * { visibility: hidden; }
    [data-xr-overlay] { visibility: visible; position: fixed; inset: 0; }
    [data-xr-camera] { visibility: visible; z-index: -1 !important; }`;
  session.addEventListener('end', () => style.remove());
  return session;
};

window.phone = { device };

declare global {
  interface Window {
    /** `refusal` names the error with which the browser turns sessions down. */
    phone: { device: XRDevice; refusal?: string };
  }
}
