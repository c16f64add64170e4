/** Bundles `src/map/page/`, OpenLayers and the label font into the document that the app shows. */
import { buildMapPage } from './map/buildMapPage';
import { writeGeneratedJson } from './writeGeneratedJson';

writeGeneratedJson('src/map/generated/page.json', { html: buildMapPage() });
