export interface PushMessage {
  title: string;
  body: string;
  exhibitionId: string;
  /** True when the user tapped the notification; false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface PushGateway {
  /** Resolves to the device's push token, or to null when registration is refused. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the listener. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  unregister: () => Promise<void>;
}
