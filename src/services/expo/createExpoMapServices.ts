import { bundledTileSource } from '../../map/bundledTileSource';
import type { MapServices } from '../mapServices';
import { NativeMapWebView } from './NativeMapWebView';

export function createExpoMapServices(): MapServices {
  return { tileSource: bundledTileSource, MapWebView: NativeMapWebView };
}
