import Feature from 'ol/Feature';
import type Geometry from 'ol/geom/Geometry';
import Style, { type Options as StyleOptions } from 'ol/style/Style';

/** Creates a feature that is drawn once with each of `styles`, the last on top. */
export function createFeature(geometry: Geometry, ...styles: StyleOptions[]): Feature {
  const feature = new Feature(geometry);
  feature.setStyle(styles.map((options) => new Style(options)));
  return feature;
}
