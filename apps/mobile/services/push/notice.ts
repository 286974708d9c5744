/** What the teacher is shown for one or several notifications. */
export interface Notice {
  id: string;
  /** Whom it is for: a tap opens nothing in another account. */
  uid: string;
  title: string;
  body: string;
  href: string;
}

/** How a platform shows notices. */
export interface Tray {
  /** False in a browser, where notices appear inside the open page. */
  isSystem: boolean;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  raise(notice: Notice): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns how to stop. */
  onTap(listener: (notice: Notice) => void): () => void;
}
