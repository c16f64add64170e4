import { Platform } from 'react-native';
import { bundledTileSource } from '../../src/map/bundledTileSource';
import { NativeMapWebView } from '../../src/services/expo/NativeMapWebView';
import type { MapServices, TileSource } from '../../src/services/mapServices';
import type { Scenario } from '../scenarios';
import { FrameMapWebView } from './FrameMapWebView';

const EMPTY_TILE_SOURCE: TileSource = { get: async () => null };

export function createFakeMapServices({ hasMapTiles = true }: Scenario): MapServices {
  return {
    tileSource: hasMapTiles ? bundledTileSource : EMPTY_TILE_SOURCE,
    // react-native-webview has no browser implementation.
    MapWebView: Platform.OS === 'web' ? FrameMapWebView : NativeMapWebView,
  };
}
