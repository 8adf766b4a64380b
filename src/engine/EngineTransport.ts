export interface TransportListener {
  /** Receives one encoded `EngineReply`. */
  onMessage(message: string): void;
  /** The engine's process has terminated, and its state is lost. */
  onTerminate(): void;
  /** The engine script could not be loaded. */
  onLoadError(): void;
}

/** Carries strings between the client and an engine, in order and asynchronously. */
export interface EngineTransport {
  /** Starts a new engine in place of any previous one, whose pending messages are discarded. */
  connect(listener: TransportListener): void;
  /** Sends one encoded `EngineRequest`. Valid once the engine has replied `ready`. */
  send(message: string): void;
  /** Stops the engine. */
  disconnect(): void;
}
