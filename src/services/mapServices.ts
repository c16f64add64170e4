import type { ComponentType, Ref } from 'react';

export interface TileSource {
  /** Resolves to a zlib-compressed Mapbox vector tile, or to null if there is none. */
  get(z: number, x: number, y: number): Promise<Uint8Array | null>;
}

export interface MapWebViewHandle {
  postMessage(message: string): void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The page failed to load or its process ended. The view stays blank until it is remounted. */
  onFailure: () => void;
}

export interface MapServices {
  readonly tileSource: TileSource;
  /** Fills its parent with the page, and lets the page navigate nowhere. */
  readonly MapWebView: ComponentType<MapWebViewProps>;
}
