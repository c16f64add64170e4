/** The entry point of the map page. Run `npm run generate:map-page` after any change here. */
import { sendToApp, subscribeToUpdates } from './appBridge';
import { MapRenderer } from './MapRenderer';
import { LABEL_FONT_FAMILY } from './styleParts';

const renderer = new MapRenderer(document.body);
subscribeToUpdates((update) => renderer.applyUpdate(update));
// A canvas does not draw its text again when a font arrives.
void document.fonts.load(`1px ${LABEL_FONT_FAMILY}`).finally(() => sendToApp({ type: 'ready' }));
