import type { MapWebViewHandle, TileSource } from '../services/mapServices';
import { encodeBase64 } from '../utils/base64';
import { MapChangeTracker, type MapContent } from './MapChangeTracker';
import type { MapUpdate, TileResponse } from './mapUpdate';
import { parsePageMessage, type TileRequest } from './pageMessage';

export const UPDATE_INTERVAL_MS = 200;
/** Timeouts count ticks, so that time in the background is not taken for a silent page. */
const LOAD_TIMEOUT_TICK_COUNT = 20_000 / UPDATE_INTERVAL_MS;
const UPDATE_TIMEOUT_TICK_COUNT = 5000 / UPDATE_INTERVAL_MS;
/** Keeps a page that fails at once from restarting in a tight loop. */
const RESTART_DELAY_TICK_COUNT = 2000 / UPDATE_INTERVAL_MS;
const TILE_TIMEOUT_MS = 3000;

export type MapPageStatus = 'loading' | 'showing' | 'failed';

export interface MapPageConnectionOptions {
  readonly tileSource: TileSource;
  readonly onStatusChange: (status: MapPageStatus) => void;
  /** The owner replaces the page and this connection. */
  readonly onRestartDue: () => void;
}

/**
 * The app's side of one page's lifetime. At most one update is unanswered at a time, so a slow page
 * builds no backlog, and a frozen page is detected instead of showing an old position.
 */
export class MapPageConnection {
  private webView: MapWebViewHandle | null = null;
  private changeTracker = new MapChangeTracker();
  private tileResponses: TileResponse[] = [];
  private status: MapPageStatus = 'loading';
  /** Ticks until the awaited answer or the restart is due. Null while the page awaits an update. */
  private remainingTickCount: number | null = LOAD_TIMEOUT_TICK_COUNT;

  constructor(private readonly options: MapPageConnectionOptions) {}

  /** Call it every `UPDATE_INTERVAL_MS` while the map is visible. It never throws. */
  runTick(content: MapContent): void {
    try {
      if (this.remainingTickCount === null) this.sendChanges(content);
      else if (--this.remainingTickCount === 0) this.handleTimeout();
    } catch {
      // An uncaught error in a timer would end the app, and the instruments with it.
      this.handleFailure();
    }
  }

  setWebView(webView: MapWebViewHandle | null): void {
    this.webView = webView;
  }

  readonly handleMessage = (text: string): void => {
    const message = parsePageMessage(text);
    if (message === null || this.status === 'failed') return;
    if (message.type === 'tileRequest') {
      void this.answerTileRequest(message);
      return;
    }
    this.remainingTickCount = null;
    if (message.type === 'ready') this.changeTracker = new MapChangeTracker();
    else this.setStatus('showing');
  };

  readonly handleFailure = (): void => {
    this.remainingTickCount = RESTART_DELAY_TICK_COUNT;
    this.setStatus('failed');
  };

  private handleTimeout(): void {
    if (this.status === 'failed') this.options.onRestartDue();
    else this.handleFailure();
  }

  private setStatus(status: MapPageStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.options.onStatusChange(status);
  }

  private sendChanges(content: MapContent): void {
    const update: MapUpdate = {
      ...this.changeTracker.takeChanges(content),
      ...(this.tileResponses.length > 0 && { tiles: this.tileResponses }),
    };
    if (Object.keys(update).length === 0) return;
    this.tileResponses = [];
    this.remainingTickCount = UPDATE_TIMEOUT_TICK_COUNT;
    this.webView?.postMessage(JSON.stringify(update));
  }

  private async answerTileRequest({ requestId, z, x, y }: TileRequest): Promise<void> {
    const timeout = new Promise<null>((resolve) => setTimeout(resolve, TILE_TIMEOUT_MS, null));
    let tileBase64: string | null = null;
    try {
      const tile = await Promise.race([this.options.tileSource.get(z, x, y), timeout]);
      tileBase64 = tile && encodeBase64(tile);
    } catch {
      // A refused tile is answered like a missing one: the page shows the grid.
    }
    this.tileResponses.push({ requestId, tileBase64 });
  }
}
